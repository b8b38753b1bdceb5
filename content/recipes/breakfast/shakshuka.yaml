title: {en: Shakshuka, fr: Chakchouka aux œufs, es: Shakshuka}
short: {en: Shakshuka, fr: Chakchouka, es: Shakshuka}
description:
  en: Eggs poached in slow-cooked peppers and tomatoes, hot with harissa.
  fr: Des œufs pochés dans une compotée de poivrons et de tomates à la harissa.
  es: Huevos cuajados en un sofrito lento de pimiento y tomate con harissa.
cuisine: tunisian
category: eggs
picture:
  vessel: skillet
  layers:
    - {part: sauce}
    - {part: pepper-strip, n: 16}
    - {part: fried-egg, n: 4, place: ring, spread: 42, size: 1.1}
    - {part: flat-leaf, n: 9}
    - {part: herbs, n: 14}
alsoFor: [lunch, dinner]
vibes: [cozy, comforting]
effort: medium
servings: 4
minutes: {active: 25, total: 50}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: olive-oil, amount: 3 tbsp}
  - {item: onion, amount: 1, prep: thin-half-moons}
  - {item: red-bell-pepper, amount: 2, prep: in-thin-strips}
  - {item: salt, amount: 1 tsp}
  - {item: garlic-clove, amount: 3, prep: finely-chopped}
  - {item: harissa, amount: 1 tbsp}
  - {item: ground-cumin, amount: 1 tsp}
  - {item: paprika, amount: 2 tsp}
  - {item: canned-tomatoes, amount: 800 g}
  - {item: egg, amount: 8, whole: true}
  - {item: parsley, amount: 2 tbsp, prep: chopped}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [olive-oil, onion, red-bell-pepper, salt]
    timers: [{en: Peppers, fr: Poivrons, es: Pimientos}]
    en: Warm the oil in a {pan} sauté pan over medium heat. Cook the onion and peppers with the salt for 12–15 minutes, until slumped and starting to brown.
    fr: Chauffez l'huile à feu moyen dans une sauteuse de {pan}. Faites-y fondre l'oignon et les poivrons avec le sel 12 à 15 minutes, jusqu'à ce qu'ils commencent à dorer.
    es: Calienta el aceite a fuego medio en una sartén honda de {pan}. Pocha la cebolla y los pimientos con la sal de 12 a 15 minutos, hasta que estén blandos y empiecen a dorarse.
  - uses: [garlic-clove, harissa, ground-cumin, paprika]
    timers: [{en: Spices, fr: Épices, es: Especias}]
    en: Stir in the garlic, harissa, cumin and paprika and fry for 1 minute, until the oil turns red.
    fr: Ajoutez l'ail, la harissa, le cumin et le paprika et remuez 1 minute, jusqu'à ce que l'huile rougisse.
    es: Añade el ajo, la harissa, el comino y el pimentón, y remueve 1 minuto, hasta que el aceite se tiña de rojo.
  - uses: [canned-tomatoes]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Add the tomatoes and simmer uncovered for 12–15 minutes, until a spoon drawn through the sauce leaves a trail.
    fr: Versez les tomates et laissez mijoter à découvert 12 à 15 minutes, jusqu'à ce que la cuillère trace un sillon dans la sauce.
    es: Incorpora el tomate y cuece sin tapar de 12 a 15 minutos, hasta que la cuchara deje un surco en la salsa.
  - uses: [egg]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Make hollows in the sauce and crack in the eggs. Cover and cook over low heat for 6–8 minutes, until the whites are set and the yolks soft. Use pasteurized eggs for anyone vulnerable.
    fr: Creusez des nids et cassez-y les œufs. Couvrez et cuisez 6 à 8 minutes à feu doux, jusqu'à ce que le blanc soit pris et le jaune coulant. Prenez des œufs pasteurisés pour les personnes fragiles.
    es: Abre huecos en la salsa y casca en ellos los huevos. Tapa y cocina a fuego bajo de 6 a 8 minutos, hasta que cuaje la clara y la yema siga blanda. Usa huevos pasteurizados para personas vulnerables.
  - uses: [parsley, country-bread]
    en: Scatter with the parsley and bring the pan to the table with plenty of bread.
    fr: Parsemez de persil et posez la sauteuse sur la table, avec beaucoup de pain.
    es: Esparce el perejil y lleva la sartén a la mesa con pan en abundancia.
