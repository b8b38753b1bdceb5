title: {en: Sweet potato and bean chili, fr: Chili de patate douce aux haricots rouges, es: Chili de boniato y alubias rojas}
short: {en: Sweet potato chili, fr: Chili patate douce, es: Chili de boniato}
description:
  en: A thick, smoky meatless chili that cooks in one pot.
  fr: Un chili sans viande, épais et fumé, dans une seule cocotte.
  es: Un chili sin carne, espeso y ahumado, en una sola olla.
cuisine: american
category: stew
picture:
  vessel: pot
  colour: navy
  layers:
    - {part: sauce, colour: '#a8321a'}
    - {part: beans, n: 40, size: 1.4}
    - {part: cheese-cube, of: sweet-potato, n: 18, size: 1.35, colour: '#f58a28'}
    - {part: flat-leaf, n: 6, size: 1.3}
    - {part: citrus-wedge, at: [40, 40], size: 1.4, turn: -40, colour: lime}
vibes: [cozy, comforting]
effort: easy
servings: 4
minutes: {active: 15, total: 30}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [24]}
ingredients:
  - {item: olive-oil, amount: 2 tbsp}
  - {item: onion, amount: 1, prep: chopped}
  - {item: ground-cumin, amount: 2 tsp}
  - {item: smoked-paprika, amount: 2 tsp}
  - {item: chili-flakes, amount: 1/2 tsp}
  - {item: sweet-potato, amount: 450 g, prep: peeled-diced}
  - {item: canned-tomatoes, amount: 400 g}
  - {item: kidney-beans, amount: 500 g, prep: then-rinsed}
  - {item: water, amount: 360 ml}
  - {item: salt, amount: 1 tsp}
  - {item: cilantro, amount: 3 tbsp, prep: chopped}
  - {item: lime, amount: 1, prep: in-wedges}
steps:
  - uses: [olive-oil, onion]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Soften the onion in the oil in a {pan} pot over medium heat for 4 minutes. Meanwhile, cut the sweet potato into dice no bigger than a fingertip.
    fr: Faites fondre l'oignon dans l'huile 4 minutes à feu moyen, dans une cocotte de {pan}. Pendant ce temps, coupez la patate douce en dés pas plus gros que le bout du doigt.
    es: Pocha la cebolla en el aceite 4 minutos a fuego medio, en una olla de {pan}. Mientras, corta el boniato en dados no más grandes que la yema de un dedo.
  - uses: [ground-cumin, smoked-paprika, chili-flakes, sweet-potato, canned-tomatoes, kidney-beans, water, salt]
    timers: [{en: Chili, fr: Chili, es: Chili}]
    en: Stir in the cumin, paprika and chili flakes. Add the sweet potato, tomatoes, beans, water and salt. Bring to a boil, cover and simmer for 15 minutes, stirring halfway, until the sweet potato is tender.
    fr: Incorporez le cumin, le paprika et le piment, puis ajoutez la patate douce, les tomates, les haricots, l'eau et le sel. Portez à ébullition, couvrez et laissez mijoter 15 minutes en remuant à mi-cuisson, jusqu'à ce que la patate douce soit tendre.
    es: Añade el comino, el pimentón y la guindilla, y luego el boniato, el tomate, las alubias, el agua y la sal. Cuando hierva, tapa y cuece 15 minutos, removiendo a media cocción, hasta que el boniato esté tierno.
  - uses: [cilantro, lime]
    en: Crush a few pieces against the pot to thicken the chili. Serve with the cilantro and lime.
    fr: Écrasez quelques morceaux contre la paroi pour lier le chili. Servez avec la coriandre et le citron vert.
    es: Aplasta unos trozos de boniato contra la olla para espesar el guiso. Sirve con el cilantro y la lima.
