title: {en: Peas with ham and eggs, fr: Petits pois au jambon et aux œufs, es: Guisantes con jamón y huevo}
short: {en: Peas with ham, fr: Petits pois et œufs, es: Guisantes con jamón}
description:
  en: Sweet peas braised with serrano ham, with eggs set on top.
  fr: Des petits pois étuvés au jambon serrano, avec des œufs cuits dessus.
  es: Guisantes rehogados con jamón serrano y coronados con huevos cuajados.
cuisine: spanish
category: vegetables
picture:
  vessel: earthen-casserole
  colour: clay
  layers:
    - {part: sauce, colour: '#5c8f2c'}
    - {part: peas, n: 190, size: 1.6}
    - {part: lardon, n: 16, size: 1.5, colour: '#b5383c'}
    - {part: fried-egg, n: 2, place: row, spread: 32, size: 1.2, turn: -30}
    - {part: flakes, n: 8, spread: 40}
alsoFor: [lunch]
vibes: [cozy, light]
effort: easy
servings: 2
minutes: {active: 15, total: 20}
needs: []
pan: {kind: skillet, cm: [24]}
ingredients:
  - {item: olive-oil, amount: 2 tbsp}
  - {item: onion, amount: 1/2, prep: finely-chopped}
  - {item: serrano-ham, amount: 80 g, prep: diced}
  - {item: peas, amount: 400 g}
  - {item: chicken-stock, amount: 120 ml}
  - {item: egg, amount: 4, whole: true}
  - {item: black-pepper, amount: to taste}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [olive-oil, onion, serrano-ham]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Heat the oil in a {pan} skillet over medium heat. Soften the onion for 4 minutes, then stir in the ham.
    fr: Chauffez l'huile à feu moyen dans une poêle de {pan}. Faites-y fondre l'oignon 4 minutes, puis incorporez le jambon.
    es: Calienta el aceite a fuego medio en una sartén de {pan}. Pocha la cebolla 4 minutos, hasta que se ablande, y añade el jamón.
  - uses: [peas, chicken-stock]
    timers: [{en: Peas, fr: Petits pois, es: Guisantes}]
    en: Add the peas and stock, cover and cook over high heat for 5 minutes, until bubbling and bright green. Add a splash of water if it starts to stick.
    fr: Ajoutez les petits pois et le bouillon, couvrez et cuisez 5 minutes à feu vif, jusqu'à ce que le liquide bouillonne et que les petits pois soient vert vif. Ajoutez un peu d'eau si le fond attache.
    es: Añade los guisantes y el caldo, tapa y cuece 5 minutos a fuego fuerte, hasta que el caldo hierva y los guisantes estén de un verde vivo. Echa un chorrito de agua si empiezan a pegarse.
  - uses: [egg, black-pepper, country-bread]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Make hollows and crack in the eggs. Cover and cook over medium-low heat for 4 minutes, until the whites set. Season with pepper and serve with bread. The yolks stay runny, so use pasteurized eggs for anyone vulnerable.
    fr: Creusez des nids et cassez-y les œufs. Couvrez et cuisez 4 minutes à feu assez doux, jusqu'à ce que le blanc soit pris. Poivrez et servez avec du pain. Le jaune reste coulant ; prenez des œufs pasteurisés pour les personnes fragiles.
    es: Haz huecos y casca en ellos los huevos. Tapa y cuece 4 minutos a fuego medio-bajo, hasta que cuaje la clara. Sazona con pimienta y sirve con pan. La yema queda líquida, así que usa huevos pasteurizados para personas vulnerables.
