title: {en: Creamy ham and cheese pasta, fr: Coquillettes au jambon, es: Coditos con jamón y queso}
short: {en: Ham and cheese pasta, fr: Coquillettes jambon, es: Coditos con jamón}
description:
  en: 'The French nursery supper: little pasta with ham, peas and melting cheese.'
  fr: 'Le dîner de l''enfance : coquillettes, jambon, petits pois et fromage fondant.'
  es: 'La cena de los niños franceses: pasta pequeña con jamón, guisantes y queso fundido.'
cuisine: french
category: pasta
picture:
  vessel: stoneware-bowl
  colour: red
  layers:
    - {part: sauce, colour: '#f3d684'}
    - {part: macaroni, n: 110, size: 1.15, colour: '#f9dc84'}
    - {part: dice, of: ham-slice, n: 22, size: 1.7, colour: '#f09c9c'}
    - {part: peas, n: 26, size: 1.2}
    - {part: grated-cheese, n: 14, spread: 30}
alsoFor: [lunch]
vibes: [comforting]
effort: easy
servings: 4
minutes: {active: 15, total: 25}
needs: []
ingredients:
  - {item: salt, amount: to taste}
  - {item: small-pasta, amount: 350 g}
  - {item: peas, amount: 200 g}
  - {item: butter, amount: 20 g}
  - {item: ham-slice, amount: 4, prep: diced}
  - {item: sour-cream, amount: 120 g}
  - {item: emmental, amount: 100 g, prep: grated}
  - {item: nutmeg, amount: pinch}
  - {item: black-pepper, amount: to taste}
steps:
  - uses: [salt, small-pasta]
    timers: [{en: Pasta, fr: Pâtes, es: Pasta}]
    en: Bring a large pot of salted water to a boil and cook the pasta for 5 minutes, until almost al dente.
    fr: 'Portez une grande casserole d''eau salée à ébullition et cuisez-y les pâtes 5 minutes : elles doivent rester fermes.'
    es: Lleva a ebullición una olla grande de agua con sal y cuece la pasta 5 minutos, hasta que esté casi al dente.
  - uses: [peas]
    timers: [{en: Peas, fr: Petits pois, es: Guisantes}]
    en: Add the peas and boil for 3 minutes more, until both are tender. Save a ladleful of the water and drain.
    fr: Ajoutez les petits pois et poursuivez 3 minutes, jusqu'à ce que tout soit tendre. Gardez une louche d'eau de cuisson et égouttez.
    es: Añade los guisantes y cuece 3 minutos más, hasta que todo esté tierno. Reserva un cucharón del agua de cocción y escurre.
  - uses: [butter, ham-slice]
    timers: [{en: Ham, fr: Jambon, es: Jamón}]
    en: Melt the butter in the empty pot over medium heat and warm the ham for 1 minute, until it sizzles.
    fr: Faites fondre le beurre à feu moyen dans la casserole vide et faites-y revenir le jambon 1 minute, jusqu'à ce qu'il grésille.
    es: Derrite la mantequilla a fuego medio en la olla vacía y saltea el jamón 1 minuto, hasta que chisporrotee.
  - uses: [sour-cream, emmental, nutmeg, black-pepper]
    en: Off the heat, add the pasta and peas, sour cream, cheese, nutmeg and pepper. Stir in pasta water a little at a time until creamy.
    fr: Hors du feu, ajoutez les pâtes et les petits pois, la crème, le fromage, la muscade et du poivre. Versez peu à peu de l'eau de cuisson en remuant, jusqu'à obtenir une sauce crémeuse.
    es: Fuera del fuego, añade la pasta con los guisantes, la nata agria, el queso, la nuez moscada y la pimienta. Agrega agua de cocción poco a poco, removiendo, hasta que la salsa quede cremosa.
