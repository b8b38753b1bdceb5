title: {en: Beef bulgogi lettuce wraps, fr: Bulgogi de bœuf en feuilles de laitue, es: Bulgogi de ternera en hojas de lechuga}
short: {en: Bulgogi wraps, fr: Bulgogi, es: Bulgogi}
description:
  en: Sweet, charred beef to bundle up in cold lettuce with cucumber and radish.
  fr: Du bœuf caramélisé à rouler dans la laitue bien fraîche, avec concombre et radis.
  es: Ternera caramelizada para envolver en lechuga fresca, con pepino y rabanitos.
cuisine: korean
category: meat
picture:
  vessel: plate
  colour: slate
  layers:
    - {part: lettuce-scoop, n: 3, place: ring, spread: 44, size: 1.15}
    - {part: rice, at: [0, -44], spread: [25, 20]}
    - {part: rice, at: [38, 22], spread: 22}
    - {part: rice, at: [-38, 22], spread: 22}
    - {part: meat-strip, n: 7, place: heap, at: [0, -44], spread: 13, colour: gravy}
    - {part: meat-strip, n: 7, place: heap, at: [38, 22], spread: 13, colour: gravy}
    - {part: meat-strip, n: 7, place: heap, at: [-38, 22], spread: 13, colour: gravy}
    - {part: spring-onion, n: 16, spread: 50}
    - {part: seeds, n: 36, spread: 54}
    - {part: disc, of: radish, n: 3, place: row, at: [-60, -36], spread: 12, turn: -55, accent: berry}
    - {part: cucumber, n: 3, place: row, at: [60, -36], spread: 12, size: 0.9, turn: 55}
    - {part: ramekin, at: [0, 64], size: 0.75, colour: '#b5261a'}
vibes: [fresh, light]
effort: medium
servings: 4
minutes: {active: 40, total: 45}
needs: []
ingredients:
  - {item: pear, amount: 1/2, prep: peeled-grated}
  - {item: garlic-clove, amount: 3, prep: grated}
  - {item: soy-sauce, amount: 4 tbsp}
  - {item: brown-sugar, amount: 1 tbsp}
  - {item: sesame-oil, amount: 1 tbsp}
  - {item: sirloin, amount: 600 g, prep: thinly-sliced}
  - {item: jasmine-rice, amount: 280 g, prep: rinsed}
  - {item: gochujang, amount: 2 tbsp}
  - {item: miso, amount: 1 tbsp}
  - {item: rice-vinegar, amount: 3 tbsp}
  - {item: cucumber, amount: 1, prep: in-matchsticks}
  - {item: radish, amount: 8, prep: in-thin-rounds}
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: spring-onion, amount: 3, prep: in-thin-rounds}
  - {item: sesame-seeds, amount: 1 tbsp, prep: toasted}
  - {item: lettuce-leaf, amount: 20}
steps:
  - uses: [pear, garlic-clove, soy-sauce, brown-sugar, sesame-oil, sirloin]
    timers: [{en: Marinade, fr: Marinade, es: Marinar la ternera}]
    en: Mix the pear, garlic, soy sauce, sugar and sesame oil, and work them into the steak with your hands. Leave for 15 minutes, until it has drunk most of the marinade.
    fr: Mélangez la poire, l'ail, la sauce soja, la cassonade et l'huile de sésame, puis enrobez-en le faux-filet en le massant. Laissez reposer 15 minutes, le temps qu'il absorbe presque toute la marinade.
    es: Mezcla la pera, el ajo, la salsa de soja, el azúcar y el aceite de sésamo y frota bien la ternera con esta mezcla. Déjala 15 minutos, hasta que absorba casi toda la marinada.
  - uses: [jasmine-rice]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Meanwhile, boil the rice in plenty of water for 10–12 minutes, until tender, then drain and cover it.
    fr: Pendant ce temps, faites cuire le riz 10 à 12 minutes dans un grand volume d'eau bouillante, jusqu'à ce qu'il soit tendre, puis égouttez-le et couvrez-le.
    es: Mientras, cuece el arroz de 10 a 12 minutos en abundante agua hirviendo, hasta que esté tierno; escúrrelo y tápalo.
  - uses: [gochujang, miso, rice-vinegar 1/3]
    en: For the dipping paste, stir the gochujang and miso smooth with a little of the vinegar.
    fr: Pour le condiment, délayez le gochujang et le miso avec une partie du vinaigre.
    es: Para la salsa, deslíe el gochujang y el miso con parte del vinagre.
  - uses: [cucumber, radish, rice-vinegar 2/3]
    en: Toss the cucumber and radishes in the remaining vinegar and keep them cold.
    fr: Arrosez le concombre et les radis du reste de vinaigre et gardez-les au frais.
    es: Aliña el pepino y los rabanitos con el resto del vinagre y guárdalos en la nevera.
  - uses: [vegetable-oil]
    timers: [{en: Beef, fr: Bœuf, es: Ternera}]
    en: Heat a film of the vegetable oil in a large frying pan until smoking. Sear the beef in uncrowded batches for 2–3 minutes, turning once, until the edges caramelize. Wipe the pan between batches.
    fr: Dans une grande poêle, chauffez un filet d'huile neutre jusqu'à ce qu'elle fume. Saisissez le bœuf par petites fournées 2 à 3 minutes, en le retournant une fois, jusqu'à ce qu'il caramélise. Essuyez la poêle entre les fournées.
    es: Calienta un hilo de aceite de girasol en una sartén grande hasta que humee. Marca la carne por tandas, sin amontonarla, de 2 a 3 minutos, dándole la vuelta una vez, hasta que los bordes se caramelicen. Limpia la sartén entre tandas.
  - uses: [spring-onion, sesame-seeds, lettuce-leaf]
    en: Shower the beef with scallions and sesame seeds. At the table, fill each lettuce leaf with rice, meat, vegetables and a dab of paste, and fold it shut.
    fr: Parsemez la viande d'oignons nouveaux et de sésame. À table, garnissez chaque feuille de laitue de riz, de bœuf, de légumes et d'une pointe de condiment, puis repliez.
    es: Cubre la carne con la cebolleta fina y el sésamo. En la mesa, rellena cada hoja de lechuga con arroz, ternera, verduras y un toque de salsa, y ciérrala.
