title: {en: Egg bhurji, fr: Œufs brouillés à l'indienne, es: Revuelto indio con especias}
short: {en: Egg bhurji, fr: Œufs bhurji, es: Huevos bhurji}
description:
  en: Mumbai's spiced scrambled eggs with onion, tomato and green chili.
  fr: Les œufs brouillés de Bombay, à l'oignon, à la tomate et au piment vert.
  es: El revuelto de Bombay, con cebolla, tomate y guindilla verde.
cuisine: indian
category: eggs
picture:
  vessel: plate
  colour: steel
  layers:
    - {part: bread, n: 2, place: row, at: [34, -40], spread: 12, size: 1.15, turn: -50}
    - {part: scrambled-egg, n: 56, place: heap, at: [-10, 14], spread: [50, 44], size: 1.15, colour: '#f6c230'}
    - {part: dice, of: tomato, n: 18, at: [-10, 14], spread: 46}
    - {part: chili, n: 8, at: [-10, 14], spread: 44, colour: green}
    - {part: flat-leaf, n: 6, at: [-10, 14], spread: 40, size: 1.2}
alsoFor: [breakfast,lunch]
vibes: [adventurous, comforting]
effort: easy
servings: 2
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [24]}
ingredients:
  - {item: butter, amount: 30 g}
  - {item: onion, amount: 1/2, prep: finely-chopped}
  - {item: green-chili, amount: 1, prep: seeded-chopped}
  - {item: tomato, amount: 2, prep: diced}
  - {item: turmeric, amount: 1/4 tsp}
  - {item: garam-masala, amount: 1 tsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: egg, amount: 5, prep: beaten}
  - {item: cilantro, amount: 2 tbsp, prep: chopped}
  - {item: bread-slice, amount: 4, prep: toasted}
steps:
  - uses: [butter, onion, green-chili]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Melt the butter in a {pan} skillet over medium-high heat. Fry the onion and chili for 3 minutes, until soft.
    fr: Faites fondre le beurre à feu assez vif dans une poêle de {pan}. Faites-y revenir l'oignon et le piment 3 minutes, jusqu'à ce qu'ils soient tendres.
    es: Derrite la mantequilla a fuego medio-alto en una sartén de {pan}. Sofríe la cebolla y la guindilla 3 minutos, hasta que estén tiernas.
  - uses: [tomato, turmeric, garam-masala, salt]
    timers: [{en: Tomatoes, fr: Tomates, es: Tomates}]
    en: Add the tomatoes, turmeric, garam masala and salt. Cook for 3 minutes, until pulpy.
    fr: Ajoutez les tomates, le curcuma, le garam masala et le sel. Laissez compoter 3 minutes.
    es: Añade los tomates, la cúrcuma, el garam masala y la sal. Sofríe 3 minutos, hasta que los tomates se deshagan.
  - uses: [egg, cilantro, bread-slice]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Lower the heat, add the eggs and stir for 2 minutes, until set in small curds. Add the cilantro and serve with the toast.
    fr: Baissez le feu, versez les œufs et remuez 2 minutes, jusqu'à ce qu'ils soient brouillés et bien pris. Ajoutez la coriandre et servez avec le pain grillé.
    es: Baja el fuego, añade los huevos y remueve 2 minutos, hasta que cuajen en trocitos. Echa el cilantro y sirve con el pan tostado.
