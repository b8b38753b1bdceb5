title: {en: French herb omelet, fr: Omelette aux fines herbes, es: Tortilla francesa a las finas hierbas}
short: {en: Herb omelet, fr: Omelette aux herbes, es: Tortilla de hierbas}
description:
  en: A pale, rolled omelet, green with parsley, chives and tarragon.
  fr: Une omelette roulée, blonde et baveuse, au persil, à la ciboulette et à l'estragon.
  es: Enrollada, pálida y jugosa, con mucho perejil, cebollino y estragón.
cuisine: french
category: eggs
picture:
  vessel: plate
  colour: navy
  layers:
    - {part: leaves, at: [26, -38], spread: [42, 32], size: 0.8}
    - {part: french-omelet, at: [-2, 16], size: 1.08, turn: 18}
    - {part: herbs, n: 22, at: [-2, 14], spread: [42, 16]}
    - {part: needles, at: [-4, 10], turn: 30}
alsoFor: [lunch, dinner]
vibes: [fresh, comforting]
effort: easy
servings: 2
minutes: {active: 15, total: 15}
needs: []
ingredients:
  - {item: egg, amount: 6}
  - {item: salt, amount: 1/4 tsp}
  - {item: black-pepper, amount: pinch}
  - {item: parsley, amount: 2 tbsp, prep: finely-chopped}
  - {item: chives, amount: 2 tbsp, prep: snipped}
  - {item: tarragon, amount: 2 tsp, prep: finely-chopped}
  - {item: butter, amount: 20 g}
  - {item: salad-leaves, amount: to serve}
steps:
  - uses: [egg, salt, black-pepper, parsley, chives, tarragon]
    en: Beat the eggs with the salt and pepper until smooth, then stir in the parsley, chives and tarragon. The center stays soft, so use pasteurized eggs for anyone vulnerable.
    fr: Battez les œufs avec le sel et le poivre, puis ajoutez le persil, la ciboulette et l'estragon. L'omelette étant baveuse, prenez des œufs pasteurisés pour les personnes fragiles.
    es: Bate bien los huevos con la sal y la pimienta, y añade el perejil, el cebollino y el estragón. El centro queda jugoso, así que usa huevos pasteurizados para personas vulnerables.
  - uses: [butter]
    en: Make one omelet per person. For each, heat its share of the butter in a 20 cm (8-inch) nonstick pan over medium heat until it foams without browning.
    fr: Faites une omelette par personne. Pour chacune, chauffez sa part de beurre à feu moyen dans une poêle antiadhésive de 20 cm (8 po), jusqu'à ce qu'il mousse sans colorer.
    es: Haz una tortilla por persona. Para cada una, calienta su parte de mantequilla a fuego medio en una sartén antiadherente de 20 cm (8 pulgadas), hasta que espume sin dorarse.
  - en: Pour in one portion of egg. Stir briskly with a spatula, shaking the pan, until it looks like very loose scrambled egg.
    fr: Versez une portion d'œufs. Remuez vivement à la spatule en secouant la poêle, jusqu'à obtenir une brouillade très coulante.
    es: Vierte una ración de huevo. Remueve deprisa con una espátula, agitando la sartén, hasta que parezca un revuelto muy poco cuajado.
  - en: Spread it into an even layer and leave it for a moment, until the underside holds together and the top is still moist.
    fr: Étalez en couche régulière et laissez prendre un instant, le temps que le dessous se tienne ; le dessus doit rester baveux.
    es: Extiéndelo en una capa uniforme y déjalo un momento, hasta que la base cuaje y la superficie siga húmeda.
  - uses: [salad-leaves]
    en: Tilt the pan, roll the omelet away from the handle and tip it onto a plate, seam down. Serve at once with salad leaves and make the next.
    fr: Inclinez la poêle, roulez l'omelette en partant du manche et renversez-la sur l'assiette, soudure dessous. Servez aussitôt avec du mesclun et passez à la suivante.
    es: Inclina la sartén, enrolla la tortilla desde el mango y vuélcala en el plato con el cierre hacia abajo. Sírvela enseguida con la mezcla de lechugas y haz la siguiente.
