title: {en: Pad kra pao, fr: Porc sauté au basilic thaï, es: Cerdo salteado con albahaca tailandesa}
short: {en: Pad kra pao, fr: Pad kra pao, es: Pad kra pao}
description:
  en: Bangkok's scorching pork and basil stir-fry, over rice with a lacy fried egg.
  fr: Le sauté très pimenté des rues de Bangkok, sur du riz, avec un œuf frit croustillant.
  es: El salteado más picante de las calles de Bangkok, con arroz y huevo con puntilla.
cuisine: thai
category: stir-fry
picture:
  vessel: plate
  colour: sky
  layers:
    - {part: rice, at: [-24, -20], spread: 50}
    - {part: mince, n: 80, place: heap, at: [20, 26], spread: [44, 36], size: 1.4}
    - {part: leaf, n: 9, at: [20, 28], spread: [40, 32], size: 1.25, colour: spinach}
    - {part: chili, n: 9, at: [20, 28], spread: [40, 32], size: 1.1}
    - {part: fried-egg, at: [-26, -26], size: 1.4}
alsoFor: [lunch]
vibes: [adventurous]
effort: easy
servings: 4
minutes: {active: 30, total: 30}
needs: []
ingredients:
  - {item: jasmine-rice, amount: 300 g, prep: rinsed}
  - {item: water, amount: 480 ml}
  - {item: garlic-clove, amount: 8, prep: peeled}
  - {item: red-chili, amount: 4, prep: roughly-chopped}
  - {item: oyster-sauce, amount: 2 tbsp}
  - {item: fish-sauce, amount: 1 tbsp}
  - {item: soy-sauce, amount: 1 tbsp}
  - {item: sugar, amount: 2 tsp}
  - {item: vegetable-oil, amount: 4 tbsp}
  - {item: egg, amount: 4, whole: true}
  - {item: ground-pork, amount: 500 g}
  - {item: thai-basil, amount: 50 g, prep: leaves}
steps:
  - uses: [jasmine-rice, water]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Put the rice and water in a saucepan, and when it boils, cover and give it 12 minutes on low, until the water has gone. Add a splash of water if the rice dries before it is tender. It can wait under its lid.
    fr: Mettez le riz et l'eau dans une casserole ; à ébullition, couvrez et laissez cuire 12 minutes à feu doux, jusqu'à absorption. Ajoutez un peu d'eau si le riz sèche avant d'être tendre. Réservez à couvert.
    es: Pon el arroz y el agua en un cazo y, cuando hierva, tapa y cuece 12 minutos a fuego suave, hasta que no quede líquido. Añade un chorrito de agua si el arroz se seca antes de estar tierno. Resérvalo tapado.
  - uses: [garlic-clove, red-chili, oyster-sauce, fish-sauce, soy-sauce, sugar]
    en: Pound the garlic and chilies to a rough paste in a mortar. In a cup, stir together the oyster sauce, fish sauce, soy sauce and sugar.
    fr: Pilez grossièrement l'ail et les piments au mortier. Dans une tasse, mélangez la sauce d'huître, la sauce nuoc-mâm, la sauce soja et le sucre.
    es: Maja los ajos y las guindillas en el mortero hasta tener una pasta gruesa. Mezcla en una taza la salsa de ostras, la salsa de pescado, la salsa de soja y el azúcar.
  - uses: [vegetable-oil, egg]
    timers: [{en: Egg, fr: Œuf, es: Huevo}]
    en: Get the oil very hot in a wok and fry the eggs in turn for 1 minute each, basting, until the edges are brown and frilly. The yolks stay runny, so use pasteurized eggs for anyone vulnerable.
    fr: Chauffez fortement l'huile dans un wok et faites-y frire les œufs un par un, 1 minute chacun, en les arrosant, jusqu'à ce que les bords dorent. Le jaune reste coulant ; prenez des œufs pasteurisés pour les personnes fragiles.
    es: Calienta mucho el aceite en un wok y fríe los huevos de uno en uno, 1 minuto cada uno, regándolos con el aceite, hasta que hagan puntilla. La yema queda líquida, así que usa huevos pasteurizados para personas vulnerables.
  - uses: [ground-pork]
    timers: [{en: Pork, fr: Porc, es: Carne}]
    en: Pour off some of the oil and fry the paste over high heat just until pungent. Add the pork and break it up for 5 minutes, until browned and at 71 °C (160 °F). Work in batches if the wok is crowded.
    fr: Retirez un peu d'huile et faites revenir la pâte d'ail et de piment un instant à feu vif, jusqu'à ce qu'elle pique le nez. Ajoutez le porc et égrenez-le 5 minutes, jusqu'à ce qu'il soit doré et à 71 °C (160 °F). Procédez en plusieurs fois si la place manque.
    es: Retira parte del aceite y fríe el majado un momento a fuego fuerte, hasta que suelte su aroma. Añade la carne y saltéala 5 minutos, desmenuzándola, hasta que se dore y alcance 71 °C (160 °F). Hazlo por tandas si falta espacio.
  - uses: [thai-basil]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Toss with the sauce for 1 minute, until the meat shines. Off the heat, wilt in the basil. Pile onto the rice and top with the eggs.
    fr: Versez la sauce et faites sauter 1 minute, jusqu'à ce que la viande brille. Hors du feu, faites-y tomber le basilic. Dressez sur le riz et posez les œufs dessus.
    es: Vierte la salsa y saltea 1 minuto, hasta que la carne brille. Fuera del fuego, añade la albahaca y remueve hasta que se ablande. Sirve sobre el arroz, con los huevos encima.
