title: {en: Chicken in mushroom cream sauce, fr: Poulet à la crème et aux champignons, es: Pollo con nata y champiñones}
short: {en: Poulet à la crème, fr: Poulet à la crème, es: Pollo con nata}
description:
  en: Golden chicken and mushrooms in white wine and cream, with rice for the sauce.
  fr: Du poulet doré et des champignons au vin blanc et à la crème, servis avec du riz.
  es: Pollo dorado y champiñones con vino blanco y nata, acompañados de arroz.
cuisine: french
category: poultry
picture:
  vessel: skillet
  layers:
    - {part: sauce, colour: '#f6e6bf', accent: '#e3c488'}
    - {part: crisp-thigh, n: 3, place: ring, spread: 38, size: 1.25, colour: '#e9b058'}
    - {part: mushroom, n: 6, place: ring, spread: 62, size: 1.15, turn: 40}
    - {part: sauce, spread: 22, colour: '#f6e6bf', accent: '#e3c488'}
    - {part: mushroom, n: 3, spread: 14, size: 1.1}
    - {part: flakes, n: 14}
vibes: [comforting, indulgent, cozy]
effort: easy
servings: 4
minutes: {active: 25, total: 30}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: chicken-breast, amount: 600 g, prep: in-chunks}
  - {item: salt, amount: to taste}
  - {item: black-pepper, amount: to taste}
  - {item: butter, amount: 30 g}
  - {item: rice, amount: 280 g}
  - {item: mushroom, amount: 250 g, prep: sliced}
  - {item: shallot, amount: 2, prep: finely-chopped}
  - {item: white-wine, amount: 120 ml}
  - {item: heavy-cream, amount: 240 ml}
  - {item: dijon-mustard, amount: 2 tsp}
steps:
  - uses: [chicken-breast, salt, black-pepper, butter]
    timers: [{en: Browning chicken, fr: Poulet, es: Dorar el pollo}]
    en: Put a pot of salted water on to boil. Season the chicken and brown it in the butter in a {pan} sauté pan over medium-high heat for 5 minutes, turning halfway. Move it to a plate.
    fr: Mettez une casserole d'eau salée à bouillir. Assaisonnez le poulet. Dans une sauteuse de {pan}, faites-le dorer au beurre 5 minutes à feu assez vif, en le retournant à mi-cuisson. Réservez.
    es: Pon a hervir una olla de agua con sal. Salpimienta el pollo y dóralo en la mantequilla 5 minutos a fuego medio-alto en una sartén de {pan}, dándole la vuelta a media cocción. Resérvalo.
  - uses: [rice]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Once the water boils, cook the rice for 13 minutes, until tender, then drain. Make the sauce while it cooks.
    fr: Quand l'eau bout, cuisez-y le riz 13 minutes, jusqu'à ce qu'il soit tendre, puis égouttez-le. Préparez la sauce pendant ce temps.
    es: Cuando hierva el agua, cuece el arroz 13 minutos, hasta que esté tierno, y escúrrelo. Mientras, prepara la salsa.
  - uses: [mushroom, shallot, white-wine]
    timers: [{en: Mushrooms, fr: Champignons, es: Champiñones}, {en: Wine, fr: Vin, es: Vino}]
    en: Cook the mushrooms and shallots in the chicken pan for 5 minutes, until golden. Add the wine, scrape the pan and boil for 2 minutes, until reduced by half.
    fr: Faites dorer les champignons et les échalotes 5 minutes dans la sauteuse. Déglacez au vin et laissez-le réduire de moitié, 2 minutes environ.
    es: Dora los champiñones y las chalotas 5 minutos en la sartén del pollo. Vierte el vino, raspa el fondo y deja hervir 2 minutos, hasta que se reduzca a la mitad.
  - uses: [heavy-cream, dijon-mustard]
    timers: [{en: Chicken in sauce, fr: Poulet en sauce, es: Pollo en salsa}]
    en: Add the cream, mustard and chicken. Simmer for 6 minutes, until the sauce coats a spoon and the chicken reaches 74 °C (165 °F). Serve with the rice.
    fr: Ajoutez la crème, la moutarde et le poulet. Laissez frémir 6 minutes, jusqu'à ce que la sauce soit nappante et que le poulet atteigne 74 °C (165 °F). Servez avec le riz.
    es: Añade la nata, la mostaza y el pollo. Cuece 6 minutos, hasta que la salsa nape la cuchara y el pollo alcance 74 °C (165 °F). Sirve con el arroz.
