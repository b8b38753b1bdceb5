title: {en: Ají de gallina, fr: Ají de gallina, es: Ají de gallina}
short: {en: Ají de gallina, fr: Ají de gallina, es: Ají de gallina}
description:
  en: Peruvian shredded chicken in a creamy sauce of yellow chili, bread and pecans.
  fr: Du poulet effiloché à la péruvienne, dans une crème de piment jaune, de pain et de noix de pécan.
  es: Pollo deshilachado a la limeña, en una crema de ají amarillo, pan y pecanas.
cuisine: peruvian
category: poultry
picture:
  vessel: plate
  colour: navy
  layers:
    - {part: disc, of: potato, n: 4, place: row, at: [-40, 38], spread: 30, size: 1.9, turn: 45, colour: '#f6e3a4'}
    - {part: sauce, at: [6, -6], spread: 62, colour: '#f5bb30'}
    - {part: shreds, n: 18, place: heap, at: [6, -6], spread: 44, size: 1.25, colour: '#f9d25c'}
    - {part: boiled-egg, n: 2, place: row, at: [44, 34], spread: 16, size: 1.25, turn: -45}
    - {part: olive, n: 3, at: [0, -14], spread: 26, size: 1.35}
alsoFor: [lunch]
vibes: [adventurous, comforting, indulgent]
effort: medium
servings: 4
minutes: {active: 35, total: 60}
needs: [blender]
smallest: {servings: 2, because: blend}
ingredients:
  - {item: chicken-breast, amount: 600 g}
  - {item: chicken-stock, amount: 600 ml}
  - {item: potato, amount: 700 g, prep: in-thick-slices}
  - {item: egg, amount: 2, whole: true}
  - {item: bread-slice, amount: 4, prep: torn}
  - {item: evaporated-milk, amount: 240 ml}
  - {item: pecans, amount: 40 g}
  - {item: vegetable-oil, amount: 3 tbsp}
  - {item: red-onion, amount: 1, prep: finely-chopped}
  - {item: garlic-clove, amount: 3, prep: finely-chopped}
  - {item: aji-amarillo-paste, amount: 4 tbsp}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: parmesan, amount: 40 g, prep: grated}
  - {item: black-olives, amount: 40 g}
steps:
  - uses: [chicken-breast, chicken-stock]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Simmer the chicken in the stock, covered, over low heat for 18 minutes, until it reaches 74 °C (165 °F). Keep the stock, and pull the meat into fine shreds when cool enough.
    fr: Pochez le poulet dans le bouillon frémissant, 18 minutes à couvert, jusqu'à 74 °C (165 °F) à cœur. Gardez le bouillon et effilochez finement la chair une fois tiédie.
    es: Cuece el pollo en el caldo, tapado y a fuego bajo, 18 minutos, hasta que alcance 74 °C (165 °F). Guarda el caldo y deshilacha la carne cuando se temple.
  - uses: [potato, egg, salt 2/3]
    timers: [{en: Potatoes and eggs, fr: Pommes de terre et œufs, es: Patatas y huevos}]
    en: Meanwhile, lower the potatoes and eggs into boiling salted water for 12 minutes, until the potatoes are tender and the eggs hard. Drain and keep the potatoes covered. Cool and peel the eggs.
    fr: Pendant ce temps, plongez les pommes de terre et les œufs 12 minutes dans l'eau bouillante salée, jusqu'à ce que les pommes de terre soient tendres et les œufs durs. Égouttez et couvrez les pommes de terre. Refroidissez et écalez les œufs.
    es: Mientras, cuece las patatas y los huevos 12 minutos en agua hirviendo con sal, hasta que las patatas estén tiernas y los huevos, duros. Escúrrelo todo y tapa las patatas; enfría los huevos y pélalos.
  - uses: [bread-slice, evaporated-milk, pecans]
    en: Soak the bread, without its crusts, in the evaporated milk. Blend with the pecans and half the poaching stock to a smooth cream, in batches if need be.
    fr: Faites tremper le pain sans sa croûte dans le lait concentré. Mixez avec les noix de pécan et la moitié du bouillon, jusqu'à obtenir une crème lisse. Procédez en plusieurs fois au besoin.
    es: Remoja el pan sin corteza en la leche evaporada. Tritúralo con las pecanas y la mitad del caldo hasta tener una crema fina, por tandas si no cabe.
  - uses: [vegetable-oil, red-onion, garlic-clove, aji-amarillo-paste]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}, {en: Ají, fr: Ail et ají amarillo, es: Ají}]
    en: Soften the onion in the oil in a deep pan over medium heat for 7 minutes. Add the garlic and ají amarillo and fry for 4 minutes, until the oil separates.
    fr: Dans une sauteuse, faites fondre l'oignon dans l'huile 7 minutes à feu moyen. Ajoutez l'ail et l'ají amarillo et faites revenir 4 minutes, jusqu'à ce que l'huile se sépare.
    es: En una cazuela, pocha la cebolla en el aceite 7 minutos a fuego medio. Añade el ajo y el ají amarillo y sofríe 4 minutos, hasta que el aceite se separe.
  - uses: [salt 1/3, parmesan]
    timers: [{en: Chicken in sauce, fr: Poulet en sauce, es: Pollo en salsa}]
    en: Add the bread cream, chicken and remaining salt. Stir over low heat for 6 minutes, until thick and bubbling, then add the Parmesan. Loosen with more stock until it slides off the spoon.
    fr: Ajoutez la crème de pain, le poulet et le reste du sel. Remuez 6 minutes à feu doux, jusqu'à ce que le mélange épaississe et bouillonne, puis ajoutez le parmesan. Détendez avec du bouillon pour que la sauce glisse de la cuillère.
    es: Incorpora la crema de pan, el pollo y el resto de la sal. Remueve 6 minutos a fuego bajo, hasta que la salsa espese y burbujee, y añade el parmesano. Aligérala con más caldo hasta que resbale de la cuchara.
  - uses: [black-olives]
    en: Lay the potatoes on plates, cover with the chicken and garnish with the olives and wedges of egg.
    fr: Disposez les pommes de terre dans les assiettes, nappez de poulet en sauce et décorez d'olives et de quartiers d'œuf.
    es: Pon las patatas en los platos, cúbrelas con el pollo en su salsa y decora con las aceitunas y el huevo en cuartos.
