title: {en: Breakfast burrito, fr: Burrito du matin, es: Burrito de desayuno}
short: {en: Breakfast burrito, fr: Burrito du matin, es: Burrito de desayuno}
description:
  en: Crisp bacon, fried potatoes and cheesy eggs in a toasted tortilla.
  fr: Lardons croustillants, pommes de terre sautées et œufs au cheddar dans une tortilla dorée.
  es: Beicon crujiente, patatas salteadas y huevo con queso en una tortilla de trigo dorada.
cuisine: american
category: tortillas
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: breakfast-burrito-half, at: [-32, -2], size: 1.12, turn: 14}
    - {part: breakfast-burrito-half, at: [34, 12], size: 1.12, turn: -12}
alsoFor: [lunch, dinner]
vibes: [indulgent, comforting]
effort: easy
servings: 2
minutes: {active: 32, total: 32}
needs: []
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: bacon, amount: 100 g, prep: in-lardons}
  - {item: potato, amount: 200 g, prep: finely-diced}
  - {item: smoked-paprika, amount: 1/2 tsp}
  - {item: egg, amount: 4, prep: beaten}
  - {item: salt, amount: pinch}
  - {item: cheddar, amount: 60 g, prep: grated}
  - {item: flour-tortilla, amount: 2}
  - {item: avocado, amount: 1/2, prep: sliced}
  - {item: hot-sauce, amount: to taste}
steps:
  - uses: [bacon]
    timers: [{en: Bacon, fr: Lardons, es: Beicon}]
    en: Fry the bacon in a {pan} nonstick pan over medium heat for 5 minutes, until crisp. Lift it out and leave the fat behind.
    fr: Faites rissoler les lardons 5 minutes à feu moyen dans une poêle antiadhésive de {pan}, jusqu'à ce qu'ils croustillent. Retirez-les en laissant la graisse.
    es: En una sartén antiadherente de {pan}, fríe el beicon a fuego medio 5 minutos, hasta que esté crujiente. Sácalo y deja la grasa.
  - uses: [potato, smoked-paprika]
    timers: [{en: Potatoes, fr: Pommes de terre, es: Patatas}]
    en: Add the potatoes, cover and cook for 10–12 minutes, shaking often, until browned and tender to a knife. Toss with the paprika and return the bacon.
    fr: Ajoutez les pommes de terre, couvrez et cuisez 10 à 12 minutes en secouant souvent, jusqu'à ce qu'elles soient dorées et tendres. Saupoudrez de paprika et remettez les lardons.
    es: Echa las patatas, tapa y cocina de 10 a 12 minutos, moviendo la sartén a menudo, hasta que estén doradas y tiernas. Añade el pimentón y vuelve a echar el beicon.
  - uses: [egg, salt, cheddar]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Lower the heat, pour in the eggs with the salt and fold for 2 minutes, until set with no liquid left. Stir in the cheddar, tip onto a plate and wipe the pan.
    fr: Baissez le feu, versez les œufs avec le sel et remuez 2 minutes, jusqu'à ce qu'ils soient bien pris. Incorporez le cheddar, débarrassez dans une assiette et essuyez la poêle.
    es: Baja el fuego, vierte los huevos con la sal y remueve 2 minutos, hasta que cuajen del todo. Incorpora el cheddar, pasa el relleno a un plato y limpia la sartén.
  - uses: [flour-tortilla, avocado, hot-sauce]
    en: Warm the tortillas, the largest you can buy, in the pan until supple. Pile the filling, avocado and hot sauce just below the center, fold in the sides and roll up tightly.
    fr: Assouplissez les tortillas, les plus grandes possible, dans la poêle chaude. Déposez la garniture, l'avocat et la sauce piquante un peu sous le centre, rabattez les côtés et roulez serré.
    es: Calienta en la sartén las tortillas, cuanto más grandes mejor, hasta que estén flexibles. Pon el relleno, el aguacate y la salsa picante algo por debajo del centro, dobla los lados y enrolla apretando.
  - timers: [{en: Burritos, fr: Burritos, es: Burritos}]
    en: Toast the burritos over medium heat for 2 minutes, seam down first and then turned, until sealed and golden.
    fr: Faites dorer les burritos 2 minutes à feu moyen, d'abord côté pli, puis sur l'autre face, jusqu'à ce qu'ils soient bien fermés.
    es: Dora los burritos a fuego medio 2 minutos, primero por el cierre y luego por el otro lado, hasta que queden sellados.
