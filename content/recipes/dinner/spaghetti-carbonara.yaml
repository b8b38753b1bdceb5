title: {en: Spaghetti carbonara, fr: Spaghettis à la carbonara, es: Espaguetis a la carbonara}
short: {en: Carbonara, fr: Carbonara, es: Carbonara}
description:
  en: Crisp pancetta, plenty of pepper and a silky sauce of nothing but egg and cheese.
  fr: Pancetta croustillante, beaucoup de poivre et une sauce soyeuse, sans une goutte de crème.
  es: Panceta crujiente, mucha pimienta y una salsa sedosa solo de huevo y queso.
cuisine: italian
category: pasta
picture:
  vessel: plate
  colour: white
  layers:
    - {part: noodles, spread: 76, size: 1.3, colour: '#f9d560'}
    - {part: lardon, n: 14, spread: 50, size: 1.6}
    - {part: grated-cheese, n: 16, spread: 32, size: 1.2}
    - {part: flakes, n: 26, spread: 56}
alsoFor: [lunch]
vibes: [indulgent, comforting]
effort: easy
servings: 4
minutes: {active: 20, total: 25}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: egg, amount: 2}
  - {item: egg-yolk, amount: 4}
  - {item: pecorino, amount: 100 g, prep: finely-grated}
  - {item: black-pepper, amount: 1 tsp}
  - {item: pancetta, amount: 180 g, prep: in-lardons}
  - {item: salt, amount: 2 tsp}
  - {item: spaghetti, amount: 400 g}
steps:
  - uses: [egg, egg-yolk, pecorino 3/4, black-pepper]
    en: Put a large pot of water on to boil. Beat the eggs, yolks, pepper and most of the pecorino to a thick paste. The sauce is barely cooked, so use pasteurized eggs for anyone vulnerable.
    fr: Mettez une grande casserole d'eau à bouillir. Battez les œufs, les jaunes, le poivre et presque tout le pecorino jusqu'à obtenir une crème épaisse. La sauce cuit à peine ; prenez des œufs pasteurisés pour les personnes fragiles.
    es: Pon a hervir una olla grande de agua. Bate los huevos, las yemas, la pimienta y casi todo el queso hasta obtener una crema espesa. La salsa apenas se cocina, así que usa huevos pasteurizados para personas vulnerables.
  - uses: [pancetta]
    timers: [{en: Pancetta, fr: Pancetta, es: Panceta}]
    en: Start the pancetta in a cold {pan} frying pan and cook over medium heat for 7–8 minutes, until the fat has run and the edges are crisp. Take the pan off the heat.
    fr: Mettez la pancetta dans une poêle froide de {pan} et faites-la revenir 7 à 8 minutes à feu moyen, jusqu'à ce qu'elle ait rendu son gras et que les bords croustillent. Retirez du feu.
    es: Pon la panceta en una sartén fría de {pan} y dórala a fuego medio de 7 a 8 minutos, hasta que suelte la grasa y los bordes estén crujientes. Aparta del fuego.
  - uses: [salt, spaghetti]
    timers: [{en: Pasta, fr: Pâtes, es: Pasta}]
    en: Add the salt to the boiling water and cook the spaghetti for 9–10 minutes, until just firm to the bite. Scoop out a mug of the water, then drain.
    fr: Jetez le sel dans l'eau bouillante et faites cuire les spaghettis 9 à 10 minutes, jusqu'à ce qu'ils soient al dente. Prélevez un bol d'eau de cuisson, puis égouttez.
    es: Echa la sal al agua hirviendo y cuece los espaguetis de 9 a 10 minutos, hasta que estén al dente. Reserva un tazón del agua de cocción y escúrrelos.
  - timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Still off the heat, turn the pasta in the pancetta fat. Loosen the egg mixture with a splash of pasta water, pour it in and toss for 1 minute, until it clings like cream. If it stays thin, stir briefly over very low heat.
    fr: Toujours hors du feu, enrobez les pâtes du gras de la pancetta. Détendez les œufs d'un trait d'eau de cuisson, versez-les sur les pâtes et remuez 1 minute, jusqu'à ce que la sauce soit nappante. Si elle reste liquide, remuez brièvement à feu très doux.
    es: Fuera del fuego, remueve la pasta en la grasa de la panceta. Aligera la crema de huevo con un chorrito del agua de cocción, viértela y mezcla 1 minuto, hasta que la salsa quede cremosa. Si sigue líquida, remueve un momento a fuego muy suave.
  - uses: [pecorino 1/4]
    en: Add more pasta water if the strands stick together, and serve at once in warm bowls with the rest of the pecorino.
    fr: Rajoutez de l'eau de cuisson si les pâtes collent et servez aussitôt dans des assiettes chaudes, avec le reste du pecorino.
    es: Añade más agua de cocción si la pasta se apelmaza y sirve enseguida en platos calientes, con el resto del queso.
