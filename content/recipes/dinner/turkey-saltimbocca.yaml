title: {en: Turkey saltimbocca with white beans, fr: Saltimbocca de dinde aux haricots blancs, es: Saltimbocca de pavo con alubias}
short: {en: Turkey saltimbocca, fr: Saltimbocca de dinde, es: Saltimbocca de pavo}
description:
  en: Thin cutlets under sage and crisp ham, with beans and spinach from the same pan.
  fr: Des escalopes à la sauge et au jambon cru, avec haricots et épinards dans la même poêle.
  es: Filetes con salvia y jamón crujiente, acompañados de alubias y espinacas hechas en la misma sartén.
cuisine: italian
category: poultry
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: spinach, n: 7, at: [30, 38], spread: [28, 20], size: 1.2}
    - {part: beans, n: 20, at: [32, 38], spread: [28, 20], size: 1.5, colour: '#f8efd8'}
    - {part: cutlet, of: turkey-cutlet, at: [-34, 10], size: 1.05, turn: -60, colour: '#efc078'}
    - {part: ruffled-slice, at: [-34, 10], size: 1.55, turn: -40, colour: '#d05a50'}
    - {part: leaf, at: [-34, 10], size: 1.6, turn: -70, colour: '#5f8a48'}
    - {part: cutlet, of: turkey-cutlet, at: [18, -34], size: 1.05, turn: 10, colour: '#efc078'}
    - {part: ruffled-slice, at: [18, -34], size: 1.55, turn: 25, colour: '#d05a50'}
    - {part: leaf, at: [18, -34], size: 1.6, turn: -5, colour: '#5f8a48'}
vibes: [cozy, light]
effort: easy
servings: 2
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: turkey-cutlet, amount: 2, whole: true}
  - {item: black-pepper, amount: to taste}
  - {item: sage-leaf, amount: 4}
  - {item: serrano-ham, amount: 40 g}
  - {item: olive-oil, amount: 2 tbsp}
  - {item: chicken-stock, amount: 120 ml}
  - {item: white-beans, amount: 250 g, prep: then-rinsed}
  - {item: spinach, amount: 100 g}
  - {item: lemon-juice, amount: 1 tbsp}
  - {item: salt, amount: to taste}
steps:
  - uses: [turkey-cutlet, black-pepper, sage-leaf, serrano-ham]
    en: Flatten the cutlets until pencil-thin and season with pepper. Lay the sage on top and press the ham over it so that it sticks.
    fr: Aplatissez les escalopes à l'épaisseur d'un crayon et poivrez-les. Posez la sauge dessus, puis le jambon, en appuyant pour qu'il adhère.
    es: Aplana los filetes hasta dejarlos del grosor de un lápiz y sazónalos con pimienta. Coloca encima la salvia y el jamón, presionando para que se pegue.
  - uses: [olive-oil]
    timers: [{en: Turkey, fr: Dinde, es: Pavo}]
    en: Heat the oil in a {pan} skillet over medium-high heat. Starting ham side down, fry for 6 minutes, turning halfway, until golden and at 74 °C (165 °F). Move to plates.
    fr: Chauffez l'huile à feu assez vif dans une poêle de {pan}. Faites dorer les escalopes 6 minutes, côté jambon d'abord, en les retournant à mi-cuisson, jusqu'à 74 °C (165 °F) à cœur. Réservez.
    es: Calienta el aceite a fuego medio-alto en una sartén de {pan}. Dora los filetes 6 minutos, empezando por el lado del jamón y dándoles la vuelta a media cocción, hasta que alcancen 74 °C (165 °F). Pásalos a los platos.
  - uses: [chicken-stock, white-beans, spinach, lemon-juice, salt]
    timers: [{en: Beans, fr: Haricots, es: Alubias}]
    en: Add the stock and beans to the pan and simmer for 3 minutes, until creamy. Wilt in the spinach, season with the lemon juice and salt, and spoon beside the turkey.
    fr: Versez le bouillon et les haricots dans la poêle et laissez mijoter 3 minutes, jusqu'à ce que le mélange soit crémeux. Faites-y tomber les épinards, ajoutez le jus de citron, salez et servez avec la dinde.
    es: Echa el caldo y las alubias en la sartén y cuece 3 minutos, hasta que estén cremosas. Añade las espinacas y, cuando pierdan volumen, el zumo de limón y sal. Sirve junto al pavo.
