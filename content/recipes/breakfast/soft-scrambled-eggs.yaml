title: {en: Soft scrambled eggs on toast, fr: Œufs brouillés crémeux sur toast, es: Huevos revueltos cremosos con tostada}
short: {en: Scrambled eggs, fr: Œufs brouillés, es: Huevos revueltos}
description:
  en: Small, buttery curds coaxed over low heat and piled on hot toast.
  fr: Des œufs pris tout doucement dans le beurre, servis sur du pain grillé.
  es: Cuajados despacio con mantequilla y servidos sobre pan recién tostado.
cuisine: british
category: eggs
picture:
  vessel: plate
  colour: blue
  layers:
    - {part: toast, size: 1.55, turn: 10}
    - {part: scrambled-egg, n: 18, place: heap, spread: 40, size: 1.75, colour: '#fbd646'}
    - {part: herbs, n: 18, spread: 40, size: 1.2}
    - {part: flakes, n: 8, spread: 36}
vibes: [comforting, indulgent]
effort: easy
servings: 2
minutes: {active: 12, total: 12}
needs: []
pan: {kind: skillet, cm: [20]}
ingredients:
  - {item: egg, amount: 5}
  - {item: salt, amount: 1/4 tsp}
  - {item: bread-slice, amount: 2}
  - {item: butter, amount: 40 g}
  - {item: heavy-cream, amount: 2 tbsp, prep: cold}
  - {item: chives, amount: 1 tbsp, prep: snipped}
  - {item: black-pepper, amount: to taste}
steps:
  - uses: [egg, salt]
    en: Beat the eggs with the salt until no streaks of white remain. They will be served soft, so use pasteurized eggs for anyone vulnerable.
    fr: Battez les œufs avec le sel jusqu'à ce que le mélange soit homogène. Comme ils restent baveux, prenez des œufs pasteurisés pour les personnes fragiles.
    es: Bate los huevos con la sal hasta que no queden hilos de clara. Quedarán poco cuajados, así que usa huevos pasteurizados para personas vulnerables.
  - uses: [bread-slice, butter 1/2]
    en: Toast the bread, spread it with half the butter and set it on warm plates, because the eggs will not wait.
    fr: Faites griller les tranches de pain, tartinez-les avec la moitié du beurre et posez-les sur des assiettes chaudes, car les œufs n'attendent pas.
    es: Tuesta las rebanadas de pan, úntalas con la mitad de la mantequilla y déjalas en platos templados, porque el revuelto no espera.
  - uses: [butter 1/2]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Melt the remaining butter in a {pan} nonstick pan over low heat. Add the eggs and stir with a spatula for 4–5 minutes, scraping the base and sides, until they form small, shiny curds.
    fr: Faites fondre le reste du beurre à feu doux dans une poêle antiadhésive de {pan}. Versez les œufs et remuez à la spatule 4 à 5 minutes, en raclant fond et bords, jusqu'à obtenir une brouillade fine et brillante.
    es: Derrite el resto de la mantequilla a fuego bajo en una sartén antiadherente de {pan}. Echa los huevos y remueve con una espátula de 4 a 5 minutos, rebañando el fondo y las paredes, hasta que cuajen en un revuelto fino y brillante.
  - uses: [heavy-cream]
    en: Take the pan off the heat while the eggs still look slightly wet and stir in the cream, which stops the cooking.
    fr: Retirez la poêle du feu quand les œufs sont encore un peu coulants et incorporez la crème pour arrêter la cuisson.
    es: Aparta la sartén cuando los huevos aún se vean algo húmedos y añade la nata para cortar la cocción.
  - uses: [chives, black-pepper]
    en: Spoon onto the toast and finish with the chives and pepper.
    fr: Déposez sur les toasts, parsemez de ciboulette et donnez un tour de moulin à poivre.
    es: Sirve sobre las tostadas con el cebollino y un poco de pimienta.
