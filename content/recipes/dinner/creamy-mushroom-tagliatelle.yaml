title: {en: Creamy mushroom tagliatelle, fr: Tagliatelles à la crème et aux champignons, es: Tallarines con champiñones a la crema}
short: {en: Mushroom pasta, fr: Pâtes forestières, es: Pasta a la crema}
description:
  en: Deeply browned mushrooms, white wine and thyme in a cream sauce that clings.
  fr: Des champignons bien dorés, du vin blanc et du thym dans une crème nappante.
  es: Champiñones bien dorados, vino blanco y tomillo en una cremosa salsa de nata.
cuisine: italian
category: pasta
picture:
  vessel: plate
  colour: slate
  layers:
    - {part: sauce, spread: 74, colour: '#ecd6a8'}
    - {part: ribbon-nest, spread: 76, colour: '#f6dfa0'}
    - {part: mushroom, n: 10, spread: 52, size: 1.3, colour: '#bd8850'}
    - {part: needles, size: 1.2, turn: -30}
    - {part: flakes, n: 12, spread: 54}
    - {part: grated-cheese, n: 10, spread: 30}
vibes: [comforting, indulgent, cozy]
effort: easy
servings: 4
minutes: {active: 25, total: 30}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: olive-oil, amount: 2 tbsp}
  - {item: mushroom, amount: 500 g, prep: sliced}
  - {item: butter, amount: 30 g}
  - {item: shallot, amount: 2, prep: snipped}
  - {item: garlic-clove, amount: 2, prep: finely-chopped}
  - {item: thyme-sprig, amount: 4, prep: leaves}
  - {item: salt, amount: 3 tsp}
  - {item: white-wine, amount: 120 ml}
  - {item: heavy-cream, amount: 240 ml}
  - {item: tagliatelle, amount: 350 g}
  - {item: vegetarian-hard-cheese, amount: 40 g, prep: finely-grated}
  - {item: black-pepper, amount: to taste}
steps:
  - uses: [olive-oil, mushroom]
    timers: [{en: Mushrooms, fr: Champignons, es: Champiñones}]
    en: Put a pot of water on for the pasta. Heat the oil in a {pan} frying pan over high heat and fry the mushrooms for 8–10 minutes, stirring seldom, until their juices have gone and they are well browned.
    fr: Mettez de l'eau à chauffer pour les pâtes. Dans une poêle de {pan}, saisissez les champignons dans l'huile 8 à 10 minutes à feu vif, en remuant peu, jusqu'à ce que leur eau se soit évaporée et qu'ils soient bien dorés.
    es: Pon agua a calentar para la pasta. En una sartén de {pan}, saltea los champiñones en el aceite de 8 a 10 minutos a fuego fuerte, sin moverlos mucho, hasta que pierdan el agua y se doren bien.
  - uses: [butter, shallot, garlic-clove, thyme-sprig, salt 1/4]
    timers: [{en: Shallots, fr: Échalotes, es: Chalotas}]
    en: Turn the heat to medium. Add the butter, shallots, garlic, thyme and a little of the salt and cook for 3 minutes, until the shallots are translucent.
    fr: Passez à feu moyen. Ajoutez le beurre, les échalotes, l'ail, le thym et une partie du sel, et faites suer 3 minutes, jusqu'à ce que les échalotes soient translucides.
    es: Baja a fuego medio. Añade la mantequilla, las chalotas, el ajo, el tomillo y parte de la sal, y rehoga 3 minutos, hasta que las chalotas estén transparentes.
  - uses: [white-wine, heavy-cream]
    timers: [{en: Wine, fr: Vin, es: Vino}, {en: Cream, fr: Crème, es: Nata}]
    en: Pour in the wine and bubble for 2 minutes, scraping the pan, until nearly dry. Add the cream and simmer gently for 3 minutes, until it coats a spoon.
    fr: Déglacez au vin et laissez réduire 2 minutes, presque à sec. Versez la crème et laissez frémir 3 minutes, jusqu'à ce qu'elle nappe la cuillère.
    es: Vierte el vino y redúcelo 2 minutos, rascando el fondo, hasta que casi desaparezca. Añade la nata y cuece a fuego suave 3 minutos, hasta que nape la cuchara.
  - uses: [salt 3/4, tagliatelle]
    timers: [{en: Pasta, fr: Pâtes, es: Pasta}]
    en: Meanwhile, boil the tagliatelle with the remaining salt for 5–6 minutes, until al dente, then lift them straight into the sauce with tongs.
    fr: Pendant ce temps, faites cuire les tagliatelles 5 à 6 minutes dans l'eau bouillante avec le reste du sel. Dès qu'elles sont al dente, déposez-les dans la sauce à l'aide d'une pince.
    es: Mientras, cuece los tallarines con el resto de la sal de 5 a 6 minutos, hasta que estén al dente, y pásalos con unas pinzas a la salsa.
  - uses: [vegetarian-hard-cheese, black-pepper]
    en: Toss with the cheese, plenty of pepper and as much pasta water as it takes for the ribbons to slide freely.
    fr: Mélangez avec le fromage, beaucoup de poivre et ce qu'il faut d'eau de cuisson pour que la sauce enrobe les pâtes sans qu'elles collent.
    es: Mezcla con el queso, abundante pimienta y el agua de cocción necesaria para que los tallarines queden jugosos.
