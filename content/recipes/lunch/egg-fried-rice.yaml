title: {en: Egg fried rice, fr: Riz sauté aux œufs, es: Arroz frito con huevo}
short: {en: Egg fried rice, fr: Riz sauté aux œufs, es: Arroz frito}
description:
  en: Yesterday's rice, tossed hot with fluffy egg, peas and scallion.
  fr: Le riz de la veille, sauté à feu vif avec des œufs et des petits pois.
  es: El arroz de ayer, salteado a fuego vivo con huevo, guisantes y cebolleta.
cuisine: chinese
category: rice
picture:
  vessel: side-bowl
  colour: blue
  layers:
    - {part: rice, colour: '#ecd090'}
    - {part: rice, at: [0, -22], spread: [66, 40], colour: '#ecd090', over: true}
    - {part: scrambled-egg, n: 9, at: [0, -18], spread: [56, 30], size: 1.1, over: true}
    - {part: peas, n: 18, at: [0, -18], spread: [60, 32], size: 1.2, over: true}
    - {part: dice, of: carrot, n: 12, at: [0, -18], spread: [60, 32], size: 0.9, colour: orange, over: true}
    - {part: spring-onion, n: 9, at: [0, -18], spread: [56, 30], over: true}
    - {part: chopsticks, at: [0, 80], turn: -4, over: true}
alsoFor: [dinner]
vibes: [comforting]
effort: easy
servings: 4
minutes: {active: 20, total: 20}
needs: []
ahead: {en: cold cooked rice, fr: du riz cuit et refroidi, es: arroz cocido y frío}
pan: {kind: skillet, cm: [35]}
ingredients:
  - {item: cooked-rice, amount: 700 g, prep: cold}
  - {item: egg, amount: 5}
  - {item: salt, amount: 1/2 tsp}
  - {item: vegetable-oil, amount: 4 tbsp}
  - {item: carrot, amount: 1, prep: finely-diced}
  - {item: peas, amount: 150 g}
  - {item: garlic-clove, amount: 2, prep: finely-chopped}
  - {item: soy-sauce, amount: 2 tbsp}
  - {item: sesame-oil, amount: 2 tsp}
  - {item: spring-onion, amount: 4, prep: thinly-sliced}
steps:
  - uses: [cooked-rice, egg, salt]
    en: Use rice that was chilled soon after cooking, no earlier than yesterday, and break up its clumps with wet fingers. In another bowl, beat the eggs with the salt.
    fr: Prenez du riz de la veille, mis au frais aussitôt cuit, et égrenez-le avec les doigts mouillés. À part, battez les œufs avec le sel.
    es: Usa arroz de la víspera, refrigerado nada más cocerlo, y suéltalo con los dedos mojados. Aparte, bate los huevos con la sal.
  - uses: [vegetable-oil 1/2]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Heat half the vegetable oil in a {pan} wok over high heat. Pour in the eggs and stir for 1 minute, until puffed and just set, then slide them onto a plate.
    fr: Chauffez la moitié de l'huile neutre à feu vif dans un wok de {pan}. Versez les œufs et remuez 1 minute, jusqu'à ce qu'ils gonflent et soient juste pris, puis réservez-les.
    es: Calienta la mitad del aceite de girasol en un wok de {pan} a fuego fuerte. Vierte los huevos, remueve 1 minuto, hasta que se inflen y cuajen, y sácalos a un plato.
  - uses: [vegetable-oil 1/2, carrot, peas, garlic-clove]
    timers: [{en: Vegetables, fr: Légumes, es: Verduras}]
    en: Add the remaining oil and stir-fry the carrot and peas for 3 minutes, until barely tender. Stir in the garlic.
    fr: Faites sauter la carotte et les petits pois 3 minutes dans le reste d'huile, en les gardant un peu croquants. Ajoutez l'ail et remuez.
    es: Saltea la zanahoria y los guisantes 3 minutos en el resto del aceite, hasta que estén al dente. Añade el ajo.
  - timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Add the rice and fry for 4–5 minutes, pressing it against the wok and tossing, until the grains are separate and steaming hot throughout.
    fr: Ajoutez le riz et faites-le sauter 4 à 5 minutes en le plaquant contre la paroi du wok, jusqu'à ce que les grains se détachent et soient brûlants à cœur.
    es: Echa el arroz y saltéalo de 4 a 5 minutos, apretándolo contra el wok, hasta que esté suelto y muy caliente por todas partes.
  - uses: [soy-sauce, sesame-oil, spring-onion]
    en: Pour the soy sauce around the edge of the wok. Return the eggs, chop them up with the spatula and toss with the sesame oil and scallions.
    fr: Versez la sauce soja le long de la paroi. Remettez les œufs, morcelez-les à la spatule et mélangez avec l'huile de sésame et les oignons nouveaux.
    es: Vierte la salsa de soja por el borde del wok. Vuelve a echar los huevos, trocéalos con la espátula y mézclalo todo con el aceite de sésamo y las cebolletas finas.
