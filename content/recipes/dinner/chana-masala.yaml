title: {en: Chana masala, fr: Chana masala, es: Chana masala}
short: {en: Chana masala, fr: Chana masala, es: Chana masala}
description:
  en: Chickpeas in a thick, tangy gravy of browned onion, tomato and warm spices.
  fr: Des pois chiches dans une sauce épaisse et acidulée, à l'oignon doré et aux épices.
  es: Garbanzos en una salsa espesa de cebolla dorada, tomate y especias aromáticas.
cuisine: indian
category: curry
picture:
  vessel: stoneware-bowl
  colour: steel
  layers:
    - {part: sauce, colour: '#b5501c'}
    - {part: chickpeas, n: 95, size: 1.5, colour: '#e39c40'}
    - {part: julienne, of: ginger, n: 7, place: heap, size: 0.9, colour: butter}
    - {part: uncut-chili, at: [-10, -22], size: 1.4, turn: -20, colour: green}
    - {part: tortilla-quarter, n: 2, place: row, at: [48, 48], spread: 12, size: 1.25, turn: -45, colour: '#f3dcaa', over: true}
alsoFor: [lunch]
vibes: [cozy, comforting]
effort: medium
servings: 4
minutes: {active: 25, total: 40}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [26]}
ingredients:
  - {item: vegetable-oil, amount: 3 tbsp}
  - {item: cumin-seeds, amount: 1 tsp}
  - {item: onion, amount: 2, prep: finely-chopped}
  - {item: garlic-clove, amount: 4, prep: grated}
  - {item: ginger, amount: 25 g, prep: peeled-grated}
  - {item: green-chili, amount: 1, prep: finely-chopped}
  - {item: ground-coriander, amount: 1 tbsp}
  - {item: turmeric, amount: 1/2 tsp}
  - {item: canned-tomatoes, amount: 400 g}
  - {item: salt, amount: 1 tsp}
  - {item: chickpeas, amount: 720 g, prep: then-rinsed}
  - {item: water, amount: 300 ml}
  - {item: garam-masala, amount: 2 tsp}
  - {item: lemon-juice, amount: 2 tbsp}
  - {item: pita, amount: 4, whole: true}
steps:
  - uses: [vegetable-oil, cumin-seeds, onion]
    timers: [{en: Onions, fr: Oignons, es: Cebolla}]
    en: Sizzle the cumin in the oil in a {pan} pot over medium-high heat. Add the onions and fry for 8 minutes, stirring often, until properly brown; they give the gravy its depth.
    fr: Dans une sauteuse de {pan}, faites grésiller le cumin dans l'huile à feu assez vif. Ajoutez les oignons et faites-les revenir 8 minutes en remuant souvent, jusqu'à ce qu'ils soient bien bruns ; tout le goût vient de là.
    es: Fríe el comino en el aceite, en una cazuela de {pan} a fuego medio-alto. Añade las cebollas y sofríelas 8 minutos, removiendo a menudo, hasta que estén bien doradas; son las que dan sabor a la salsa.
  - uses: [garlic-clove, ginger, green-chili, ground-coriander, turmeric]
    timers: [{en: Spices, fr: Épices, es: Especias}]
    en: Add the garlic, ginger, chili, coriander and turmeric and keep them moving for 1 minute, until the raw smell has gone.
    fr: Ajoutez l'ail, le gingembre, le piment, la coriandre et le curcuma et remuez 1 minute, le temps que l'odeur de cru disparaisse.
    es: Agrega el ajo, el jengibre, la guindilla, el cilantro molido y la cúrcuma y remueve 1 minuto, hasta que dejen de oler a crudo.
  - uses: [canned-tomatoes, salt]
    timers: [{en: Tomatoes, fr: Tomates, es: Tomate}]
    en: Cook the tomatoes and salt in the pot for 5 minutes, crushing them, until you have a paste with oil showing at its edge.
    fr: Ajoutez les tomates avec le sel et faites-les réduire 5 minutes en les écrasant, jusqu'à ce qu'elles forment une pâte et que l'huile perle sur les bords.
    es: Sofríe el tomate con la sal 5 minutos, aplastándolo, hasta que se forme una pasta y el aceite asome por los bordes.
  - uses: [chickpeas, water]
    timers: [{en: Chickpeas, fr: Pois chiches, es: Garbanzos}]
    en: Add the chickpeas and water and simmer over medium-low heat for 10 minutes, until the gravy is thick. Add a splash of water if it starts to stick. Mash a ladleful against the side of the pot.
    fr: Versez les pois chiches et l'eau et laissez mijoter 10 minutes à feu assez doux, jusqu'à ce que la sauce épaississe. Ajoutez un peu d'eau si le fond attache. Écrasez une louche de pois chiches contre la paroi.
    es: Incorpora los garbanzos y el agua y cuece 10 minutos a fuego medio-bajo, hasta que la salsa espese. Añade un chorrito de agua si empieza a pegarse. Aplasta un cucharón de garbanzos contra la pared de la cazuela.
  - uses: [garam-masala, lemon-juice, pita]
    en: Stir in the garam masala and lemon juice. Warm the pitas in a dry pan and use them for scooping.
    fr: Incorporez le garam masala et le jus de citron. Faites tiédir les pains pita à sec dans une poêle et servez-les pour saucer.
    es: Añade el garam masala y el zumo de limón. Calienta los panes de pita en una sartén y sírvelos para mojar.
