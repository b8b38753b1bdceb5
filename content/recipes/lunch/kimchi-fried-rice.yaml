title: {en: Kimchi fried rice, fr: Riz sauté au kimchi, es: Arroz frito con kimchi}
short: {en: Kimchi rice, fr: Riz au kimchi, es: Arroz con kimchi}
description:
  en: Fiery, sour and crusty underneath, with a fried egg on top.
  fr: Piquant, acidulé, croustillant dessous et coiffé d'un œuf au plat.
  es: Picante, ácido, tostado por debajo y coronado con un huevo frito.
cuisine: korean
category: rice
picture:
  vessel: skillet
  layers:
    - {part: rice, size: 1.2, colour: '#e2622c'}
    - {part: wilted-ribbon, of: kimchi, n: 9, size: 0.9, colour: '#cf3518'}
    - {part: spring-onion, n: 10}
    - {part: fried-egg, size: 1.6}
    - {part: julienne, of: nori-sheet, n: 8, place: heap, at: [30, -34], spread: 14, colour: '#22301f'}
alsoFor: [dinner]
vibes: [adventurous, cozy]
effort: easy
servings: 2
minutes: {active: 22, total: 22}
needs: []
ahead: {en: cold cooked rice, fr: du riz cuit et refroidi, es: arroz cocido y frío}
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: kimchi, amount: 200 g}
  - {item: gochujang, amount: 1 tbsp}
  - {item: soy-sauce, amount: 2 tsp}
  - {item: sugar, amount: 1/2 tsp}
  - {item: vegetable-oil, amount: 3 tbsp}
  - {item: spring-onion, amount: 3, prep: sliced}
  - {item: cooked-rice, amount: 400 g, prep: cold}
  - {item: sesame-oil, amount: 2 tsp}
  - {item: egg, amount: 2, whole: true}
  - {item: nori-sheet, amount: 1, prep: in-thin-strips}
steps:
  - uses: [kimchi, gochujang, soy-sauce, sugar]
    en: Squeeze the kimchi over a bowl, then chop it. Stir the gochujang, soy sauce and sugar into the juice.
    fr: Au-dessus d'un bol, pressez le kimchi, puis hachez-le. Délayez le gochujang, la sauce soja et le sucre dans le jus recueilli.
    es: Estruja el kimchi sobre un bol y pícalo. Disuelve en su jugo el gochujang, la salsa de soja y el azúcar.
  - uses: [vegetable-oil 2/3, spring-onion]
    timers: [{en: Kimchi, fr: Kimchi, es: Kimchi}]
    en: Heat two thirds of the vegetable oil in a {pan} skillet over medium-high heat. Fry the kimchi and scallions for 4 minutes, until browning at the edges.
    fr: Chauffez les deux tiers de l'huile neutre à feu assez vif dans une poêle de {pan}. Faites revenir le kimchi et les oignons nouveaux 4 minutes, jusqu'à ce qu'ils dorent sur les bords.
    es: Calienta dos tercios del aceite de girasol en una sartén de {pan} a fuego medio-alto. Sofríe el kimchi y las cebolletas finas 4 minutos, hasta que se tuesten los bordes.
  - uses: [cooked-rice]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Crumble in the rice, which should have been chilled soon after cooking, and add the sauce. Stir-fry for 4 minutes, until evenly red and steaming hot.
    fr: Égrenez dans la poêle le riz, mis au frais aussitôt après sa cuisson, et versez la sauce. Faites sauter 4 minutes, jusqu'à ce que le riz soit bien rouge et brûlant.
    es: Añade la salsa y el arroz, que debe haberse refrigerado nada más cocerlo. Saltea 4 minutos, deshaciendo los grumos, hasta que el arroz tenga un color rojo uniforme y esté muy caliente.
  - uses: [sesame-oil]
    timers: [{en: Rice crust, fr: Croûte du riz, es: Costra del arroz}]
    en: Stir in the sesame oil, press the rice flat and leave it alone for 2 minutes, until it crackles. Scrape into bowls.
    fr: Incorporez l'huile de sésame, tassez le riz et n'y touchez plus pendant 2 minutes, jusqu'à ce qu'il crépite. Répartissez dans des bols.
    es: Incorpora el aceite de sésamo, aplana el arroz y no lo toques durante 2 minutos, hasta que crepite. Repártelo en cuencos.
  - uses: [vegetable-oil 1/3, egg, nori-sheet]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Wipe the pan and fry the eggs in the remaining oil for 2–3 minutes, until the whites are set. Put them on the rice with the nori. The yolks stay runny, so use pasteurized eggs for anyone vulnerable.
    fr: Essuyez la poêle et faites cuire les œufs au plat 2 à 3 minutes dans le reste d'huile, jusqu'à ce que le blanc soit pris. Posez-les sur le riz avec le nori. Comme le jaune reste coulant, prenez des œufs pasteurisés pour les personnes fragiles.
    es: Limpia la sartén y fríe los huevos en el resto del aceite de 2 a 3 minutos, hasta que cuaje la clara. Ponlos sobre el arroz con el nori. La yema queda líquida, así que usa huevos pasteurizados para personas vulnerables.
