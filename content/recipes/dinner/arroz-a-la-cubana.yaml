title: {en: Rice with tomato sauce and fried egg, fr: Riz à la cubaine, es: Arroz a la cubana}
short: {en: Arroz a la cubana, fr: Riz à la cubaine, es: Arroz a la cubana}
description:
  en: Garlicky white rice, tomato sauce, a fried egg and a golden banana.
  fr: Du riz à l'ail, de la sauce tomate, un œuf au plat et une banane dorée.
  es: Arroz blanco al ajillo, tomate frito, huevo y plátano dorado.
cuisine: spanish
category: rice
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: pan-fried-banana, at: [36, -2], size: 1.1, turn: -85}
    - {part: pan-fried-banana, at: [56, 0], size: 1.1, turn: -85}
    - {part: rice, at: [-22, -28], spread: 44}
    - {part: sauce, at: [-24, -32], spread: [25, 21]}
    - {part: sauce, at: [-6, -22], spread: [14, 16]}
    - {part: fried-egg, at: [-14, 36], size: 1.55}
alsoFor: [lunch]
vibes: [comforting]
effort: easy
servings: 4
minutes: {active: 25, total: 30}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: olive-oil, amount: 6 tbsp}
  - {item: garlic-clove, amount: 2, prep: crushed}
  - {item: short-grain-rice, amount: 300 g}
  - {item: water, amount: 660 ml}
  - {item: salt, amount: to taste}
  - {item: passata, amount: 480 ml}
  - {item: sugar, amount: 1 tsp}
  - {item: banana, amount: 2}
  - {item: egg, amount: 4, whole: true}
steps:
  - uses: [olive-oil 1/6, garlic-clove, short-grain-rice, water, salt]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Fry the garlic in a little of the oil in a saucepan over medium heat until golden. Stir in the rice, add the water and some salt and bring to a boil. Cover and cook over low heat for 16 minutes, until tender and dry.
    fr: Dans une casserole, faites dorer l'ail à feu moyen dans un peu d'huile. Ajoutez le riz et remuez, puis versez l'eau, salez et portez à ébullition. Couvrez et cuisez 16 minutes à feu doux, jusqu'à ce que le riz soit tendre et l'eau absorbée.
    es: Dora el ajo a fuego medio en un cazo con un poco de aceite. Rehoga el arroz, añade el agua y sal y lleva a ebullición. Tapa y cuece 16 minutos a fuego bajo, hasta que el arroz esté tierno y seco.
  - uses: [olive-oil 1/3, passata, sugar, salt]
    timers: [{en: Tomato sauce, fr: Sauce tomate, es: Tomate}]
    en: Meanwhile, simmer the passata with a third of the oil, the sugar and some salt, half covered, over medium-low heat for 12 minutes, until thick.
    fr: Pendant ce temps, faites épaissir le coulis 12 minutes à feu assez doux, à demi couvert, avec le tiers de l'huile, le sucre et du sel.
    es: Mientras, fríe el tomate con el azúcar, sal y un tercio del aceite 12 minutos a fuego medio-bajo, a medio tapar, hasta que espese.
  - uses: [olive-oil 1/2, banana]
    timers: [{en: Bananas, fr: Bananes, es: Plátanos}]
    en: Peel the bananas and halve them lengthwise. Fry in the remaining oil in a {pan} nonstick skillet over medium heat for 3 minutes, turning halfway, until golden. Lift out.
    fr: Épluchez les bananes et fendez-les dans la longueur. Faites-les dorer 3 minutes à feu moyen dans le reste de l'huile, dans une poêle antiadhésive de {pan}, en les retournant à mi-cuisson. Réservez.
    es: Pela los plátanos y ábrelos a lo largo. Dóralos 3 minutos a fuego medio en una sartén antiadherente de {pan} con el aceite restante, dándoles la vuelta a media cocción. Sácalos.
  - uses: [egg]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Fry the eggs in the same oil for 3 minutes, until the whites are set. The yolks stay runny, so use pasteurized eggs for anyone vulnerable.
    fr: 'Cuisez les œufs au plat 3 minutes dans la même huile, jusqu''à ce que le blanc soit pris. Le jaune reste coulant : prenez des œufs pasteurisés pour les personnes fragiles.'
    es: 'Fríe los huevos 3 minutos en el mismo aceite, hasta que cuaje la clara. La yema queda líquida: usa huevos pasteurizados para personas vulnerables.'
  - en: Pack each portion of rice into a cup and turn it out. Spoon the sauce over and add the egg and banana.
    fr: Tassez chaque portion de riz dans une tasse et démoulez-la. Nappez de sauce et ajoutez l'œuf et la banane.
    es: Aprieta cada ración de arroz en una taza y vuélcala en el plato. Cubre con el tomate y acompaña con el huevo y el plátano.
