title: {en: Piperade with eggs, fr: Piperade aux œufs, es: Piperrada con huevos}
short: {en: Piperade, fr: Piperade, es: Piperrada}
description:
  en: Basque peppers and tomatoes, softly scrambled with eggs and served on toast.
  fr: Poivrons et tomates à la basque, liés aux œufs et servis sur du pain grillé.
  es: Pimientos y tomate a la vasca, revueltos con huevo y servidos sobre pan tostado.
cuisine: french
category: eggs
alsoFor: [lunch]
vibes: [light, comforting]
effort: easy
servings: 4
minutes: {active: 25, total: 35}
needs: []
ingredients:
  - {item: olive-oil, amount: 3 tbsp}
  - {item: onion, amount: 1, prep: thin-half-moons}
  - {item: red-bell-pepper, amount: 2, prep: in-thin-strips}
  - {item: green-bell-pepper, amount: 1, prep: in-thin-strips}
  - {item: salt, amount: 1 tsp}
  - {item: garlic-clove, amount: 2, prep: finely-chopped}
  - {item: canned-tomatoes, amount: 400 g}
  - {item: espelette-pepper, amount: 1/2 tsp}
  - {item: bread-slice, amount: 8}
  - {item: egg, amount: 8, prep: beaten}
steps:
  - uses: [olive-oil, onion, red-bell-pepper, green-bell-pepper, salt]
    timers: [{en: Peppers, fr: Poivrons, es: Pimientos}]
    en: Cook the onion and peppers with the oil and salt in a wide covered pan over medium heat for 10 minutes, stirring halfway, until soft.
    fr: Dans une sauteuse couverte, faites fondre l'oignon et les poivrons avec l'huile et le sel 10 minutes à feu moyen, en remuant à mi-cuisson.
    es: En una sartén amplia y tapada, pocha la cebolla y los pimientos con el aceite y la sal 10 minutos a fuego medio, removiendo a media cocción.
  - uses: [garlic-clove, canned-tomatoes, espelette-pepper]
    timers: [{en: Tomatoes, fr: Tomates, es: Tomate}]
    en: Add the garlic, tomatoes and Espelette pepper. Cook uncovered for 10 minutes, until no liquid pools in the pan.
    fr: Ajoutez l'ail, les tomates et le piment d'Espelette. Cuisez 10 minutes à découvert, jusqu'à ce que le jus soit évaporé.
    es: Añade el ajo, el tomate y el pimiento de Espelette. Cuece 10 minutos sin tapa, hasta que se evapore el jugo.
  - uses: [bread-slice]
    en: Meanwhile, toast the bread until golden.
    fr: Pendant ce temps, faites griller le pain.
    es: Mientras, tuesta el pan hasta que se dore.
  - uses: [egg]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Lower the heat, pour in the eggs and fold gently for 3 minutes, until set in soft curds with no liquid egg. Spoon over the toast.
    fr: Baissez le feu, versez les œufs et remuez doucement 3 minutes, jusqu'à ce qu'ils soient pris mais moelleux. Servez sur le pain grillé.
    es: Baja el fuego, vierte los huevos y remueve con suavidad 3 minutos, hasta que estén cuajados pero jugosos. Sirve sobre las tostadas.
