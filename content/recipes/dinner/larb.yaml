title: {en: Chicken larb, fr: Larb de poulet aux herbes, es: Larb de pollo con hierbas}
short: {en: Larb, fr: Larb, es: Larb}
description:
  en: A warm, fiery salad of ground chicken, lime and mint, with toasted rice for crunch.
  fr: Une salade tiède et très relevée de poulet haché, avec citron vert, menthe et riz grillé.
  es: Ensalada templada y picante de pollo picado, lima, menta y arroz tostado.
cuisine: thai
category: salad
picture:
  vessel: plate
  colour: navy
  layers:
    - {part: lettuce-scoop, n: 3, place: fan, at: [-6, -34], spread: 38, size: 0.95, turn: -10}
    - {part: cucumber, n: 4, place: row, at: [-42, 46], spread: 18, size: 1.1, turn: 40}
    - {part: mince, n: 90, place: heap, at: [8, 8], spread: 42, size: 1.4, colour: '#d4a870'}
    - {part: onion-ring, n: 6, at: [8, 8], spread: 36, size: 0.75}
    - {part: leaf, n: 7, at: [8, 8], spread: 36, size: 1.2}
    - {part: flakes, n: 26, at: [8, 8], spread: 38, size: 1.4, colour: red}
    - {part: citrus-wedge, at: [52, 50], size: 1.3, turn: -45, colour: lime}
alsoFor: [lunch]
vibes: [fresh, adventurous, light]
effort: easy
servings: 4
minutes: {active: 35, total: 35}
needs: []
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: rice, amount: 250 g, prep: rinsed}
  - {item: jasmine-rice, amount: 3 tbsp}
  - {item: water, amount: 60 ml}
  - {item: ground-chicken, amount: 600 g}
  - {item: fish-sauce, amount: 3 tbsp}
  - {item: lime-juice, amount: 4 tbsp}
  - {item: chili-flakes, amount: 2 tsp}
  - {item: sugar, amount: 1/2 tsp}
  - {item: shallot, amount: 3, prep: thin-half-moons}
  - {item: mint, amount: 25 g, prep: leaves}
  - {item: cilantro, amount: 25 g, prep: roughly-chopped}
  - {item: romaine, amount: 1}
  - {item: cucumber, amount: 1, prep: in-rounds}
steps:
  - uses: [rice]
    timers: [{en: Rice, fr: Riz long, es: Cocer el arroz}]
    en: Boil the rinsed rice in plenty of water for 12 minutes, until tender, then drain and cover it. Carry on while it cooks.
    fr: Faites cuire le riz long, rincé, 12 minutes dans un grand volume d'eau bouillante, jusqu'à ce qu'il soit tendre, puis égouttez-le et couvrez-le. Poursuivez la recette pendant la cuisson.
    es: Enjuaga el arroz largo y cuécelo 12 minutos en abundante agua hirviendo, hasta que esté tierno; escúrrelo y tápalo. Sigue con la receta mientras se hace.
  - uses: [jasmine-rice]
    timers: [{en: Toasted rice, fr: Riz grillé, es: Arroz tostado}]
    en: Shake the raw jasmine rice in a dry frying pan over medium heat for 6–8 minutes, until tan and smelling of popcorn. Pound it in a mortar to the texture of sand.
    fr: Faites griller le riz thaï cru à sec dans une poêle 6 à 8 minutes à feu moyen, en remuant, jusqu'à ce qu'il soit brun clair et sente le pop-corn. Pilez-le au mortier jusqu'à obtenir une poudre sableuse.
    es: Tuesta el arroz jazmín crudo en una sartén sin aceite de 6 a 8 minutos a fuego medio, hasta que tome color canela y huela a palomitas. Májalo en el mortero hasta que parezca arena.
  - uses: [water, ground-chicken]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Bring the water to a simmer in a {pan} skillet and add the chicken. Break it up over medium-high heat for 6–7 minutes, until crumbly and at 74 °C (165 °F). It should stay pale and juicy.
    fr: Faites frémir l'eau dans une poêle de {pan} et ajoutez le poulet. Égrenez-le 6 à 7 minutes à feu assez vif, jusqu'à ce qu'il atteigne 74 °C (165 °F). Il doit rester pâle et juteux.
    es: Lleva el agua a un hervor suave en una sartén de {pan} y añade el pollo. Cuécelo de 6 a 7 minutos a fuego medio-alto, desmenuzándolo, hasta que esté suelto y alcance 74 °C (165 °F). Debe quedar pálido y jugoso.
  - uses: [fish-sauce, lime-juice, chili-flakes, sugar, shallot]
    en: Off the heat, stir in the fish sauce, lime juice, chili flakes, sugar and shallots, which will mellow in the warmth.
    fr: Hors du feu, incorporez la sauce nuoc-mâm, le jus de citron vert, le piment, le sucre et les échalotes, que la chaleur adoucira.
    es: Fuera del fuego, mezcla con la salsa de pescado, el zumo de lima, los copos de guindilla, el azúcar y las chalotas, que se suavizan con el calor.
  - uses: [mint, cilantro]
    en: Once the meat has stopped steaming, fold in the mint, cilantro and rice powder.
    fr: Quand la viande ne fume plus, incorporez la menthe, la coriandre et la poudre de riz.
    es: Cuando la carne deje de humear, incorpora la menta, el cilantro y el arroz tostado y majado.
  - uses: [romaine, cucumber]
    en: Separate the lettuce into leaves to use as scoops, and put the boiled rice and cucumber alongside to cool the burn.
    fr: Détachez les feuilles de laitue, qui serviront de cuillères, et présentez le riz cuit et le concombre à côté pour apaiser le feu du piment.
    es: Separa las hojas de lechuga para usarlas a modo de cuchara y sirve el arroz cocido y el pepino al lado para calmar el picor.
