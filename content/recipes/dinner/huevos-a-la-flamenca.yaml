title: {en: Flamenco eggs, fr: Œufs à la flamenca, es: Huevos a la flamenca}
short: {en: Flamenco eggs, fr: Œufs à la flamenca, es: Huevos a la flamenca}
description:
  en: Eggs set in tomato, peppers and peas with chorizo and ham, and bread for dipping.
  fr: Des œufs cuits sur un lit de tomates, de poivrons et de petits pois, avec chorizo, jambon et pain.
  es: Huevos cuajados sobre tomate, pimiento y guisantes, con chorizo, jamón y pan.
cuisine: spanish
category: eggs
picture:
  vessel: earthen-casserole
  colour: clay
  layers:
    - {part: sauce}
    - {part: pepper-strip, n: 10}
    - {part: peas, n: 40, size: 1.25}
    - {part: sausage-slice, n: 7, place: ring, spread: 62, size: 1.25, colour: '#a52c18'}
    - {part: fried-egg, n: 3, place: ring, spread: 34, size: 1.1}
    - {part: ruffled-slice, size: 0.9}
alsoFor: [lunch]
vibes: [cozy, comforting]
effort: easy
servings: 4
minutes: {active: 20, total: 30}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: olive-oil, amount: 2 tbsp}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: chorizo, amount: 100 g, prep: in-thin-rounds}
  - {item: canned-tomatoes, amount: 600 g}
  - {item: roasted-peppers, amount: 150 g, prep: in-strips}
  - {item: peas, amount: 200 g}
  - {item: salt, amount: to taste}
  - {item: egg, amount: 8, whole: true}
  - {item: serrano-ham, amount: 60 g, prep: torn}
  - {item: country-bread, amount: 250 g}
steps:
  - uses: [olive-oil, onion, chorizo]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Fry the onion and chorizo in the oil in a {pan} skillet over medium heat for 5 minutes, until the onion is soft.
    fr: Dans une poêle de {pan}, faites revenir l'oignon et le chorizo dans l'huile 5 minutes à feu moyen, jusqu'à ce que l'oignon soit tendre.
    es: En una sartén de {pan}, sofríe la cebolla y el chorizo en el aceite 5 minutos a fuego medio, hasta que la cebolla esté blanda.
  - uses: [canned-tomatoes, roasted-peppers, peas, salt]
    timers: [{en: Sauce, fr: Sauce, es: Sofrito}]
    en: Add the tomatoes, peppers, peas and a little salt. Simmer for 10 minutes, until a spoon leaves a trail.
    fr: Ajoutez les tomates, les poivrons et les petits pois, et salez légèrement. Laissez réduire 10 minutes, jusqu'à ce que la cuillère laisse une trace.
    es: Añade el tomate, los pimientos, los guisantes y un poco de sal. Cuece 10 minutos, hasta que la cuchara deje un surco.
  - uses: [egg]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Make a hollow for each egg and crack it in. Cover and cook gently for 6 minutes, until the whites are set. The yolks stay runny, so use pasteurized eggs for anyone vulnerable.
    fr: 'Creusez des puits et cassez-y les œufs. Couvrez et cuisez 6 minutes à feu doux, jusqu''à ce que le blanc soit pris. Le jaune reste coulant : prenez des œufs pasteurisés pour les personnes fragiles.'
    es: 'Haz unos huecos y casca dentro los huevos. Tapa y cuece 6 minutos a fuego suave, hasta que cuaje la clara. La yema queda líquida: usa huevos pasteurizados para personas vulnerables.'
  - uses: [serrano-ham, country-bread]
    en: Lay the ham between the eggs and serve from the pan with the bread.
    fr: Disposez le jambon entre les œufs et servez dans la poêle, avec le pain.
    es: Reparte el jamón entre los huevos y sirve en la misma sartén, con el pan.
