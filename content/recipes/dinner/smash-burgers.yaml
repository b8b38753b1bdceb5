title: {en: Smash burgers, fr: Smash burgers, es: Hamburguesas smash}
short: {en: Smash burgers, fr: Smash burgers, es: Hamburguesas smash}
description:
  en: Thin, craggy patties stacked with melted cheese, pickles and burger sauce.
  fr: Des steaks fins et croustillants empilés avec fromage fondu, cornichons et sauce maison.
  es: Carne fina y crujiente en dos pisos, con queso fundido, pepinillos y salsa casera.
cuisine: american
category: sandwich
picture:
  vessel: side-plate
  colour: red
  layers:
    - {part: bun-bottom, at: [0, 46], size: 1.08}
    - {part: frill, of: lettuce-leaf, at: [0, 36], size: 1.1}
    - {part: craggy-patty, at: [0, 22], size: 1.1}
    - {part: draped-cheese, at: [0, 14], size: 1.05}
    - {part: craggy-patty, at: [0, -2], size: 1.1}
    - {part: draped-cheese, at: [0, -10], size: 1.05}
    - {part: onion-ring, n: 3, place: row, at: [0, -22], spread: 36, size: 1.3, colour: white}
    - {part: frill, of: mayonnaise, at: [0, -26], size: 0.9, colour: '#f3ac80'}
    - {part: bun-top, at: [0, -46], size: 1.08}
alsoFor: [lunch]
vibes: [indulgent, comforting]
effort: easy
servings: 4
minutes: {active: 30, total: 30}
needs: []
ingredients:
  - {item: mayonnaise, amount: 4 tbsp}
  - {item: ketchup, amount: 2 tbsp}
  - {item: dijon-mustard, amount: 2 tsp}
  - {item: cornichon, amount: 6, prep: finely-chopped}
  - {item: butter, amount: 20 g, prep: softened}
  - {item: burger-bun, amount: 4, whole: true}
  - {item: ground-beef, amount: 600 g, prep: cold}
  - {item: vegetable-oil, amount: 2 tsp}
  - {item: salt, amount: 1 tsp}
  - {item: cheddar, amount: 160 g, prep: in-slices}
  - {item: lettuce-leaf, amount: 4}
  - {item: onion, amount: 1/2, prep: in-thin-rounds}
steps:
  - uses: [mayonnaise, ketchup, dijon-mustard, cornichon]
    en: Make the sauce by mixing the mayonnaise, ketchup, mustard and cornichons.
    fr: Préparez la sauce en mélangeant la mayonnaise, le ketchup, la moutarde et les cornichons.
    es: Prepara la salsa mezclando la mayonesa, el kétchup, la mostaza y los pepinillos.
  - uses: [butter, burger-bun]
    timers: [{en: Buns, fr: Pains, es: Panes}]
    en: Butter the cut sides of the buns and toast them in a large cast-iron pan over medium heat for 1–2 minutes, until golden, in batches if need be. Wipe the pan and turn the heat to high.
    fr: Tartinez de beurre l'intérieur des pains et dorez-les 1 à 2 minutes à feu moyen dans une grande poêle en fonte, en plusieurs fois au besoin. Essuyez la poêle et passez à feu vif.
    es: Unta con la mantequilla el interior de los panes y dóralos de 1 a 2 minutos a fuego medio en una sartén grande de hierro, por tandas si hace falta. Limpia la sartén y sube el fuego al máximo.
  - uses: [ground-beef, vegetable-oil]
    en: Gather the beef, ideally a fatty grind, into loose balls, two for each bun. Rub the pan with the oil. When it smokes, add a few balls and crush them very thin with a stiff spatula, through a square of parchment.
    fr: Sans tasser, façonnez le bœuf, de préférence assez gras, en boules, à raison de deux par pain. Graissez la poêle avec l'huile. Quand l'huile fume, déposez quelques boules et aplatissez-les au maximum à la spatule, sous un carré de papier cuisson.
    es: Divide la carne, mejor si tiene bastante grasa, en bolas poco apretadas, dos por cada pan. Unta la sartén con el aceite. Cuando humee, pon unas pocas bolas, cúbrelas con un trozo de papel de horno y aplástalas con una espátula rígida hasta dejarlas muy finas.
  - uses: [salt]
    timers: [{en: Patties, fr: Steaks, es: Carne}]
    en: Peel off the paper, season with the salt and leave alone for 2 minutes, until the edges are lacy and dark brown.
    fr: Retirez le papier, saupoudrez de sel et ne touchez plus à rien pendant 2 minutes, jusqu'à ce que les bords soient bruns et dentelés.
    es: Quita el papel, sala las hamburguesas y no las toques durante 2 minutos, hasta que los bordes estén bien tostados y crujientes.
  - uses: [cheddar]
    timers: [{en: Patties and cheese, fr: Steaks et fromage, es: Carne con queso}]
    en: Scrape the patties up with all their crust and flip. Top with the cheddar and cook for 1 minute, until it melts and the meat is at 71 °C (160 °F). Stack in pairs and cook the rest.
    fr: Décollez les steaks avec toute leur croûte et retournez-les. Couvrez de cheddar et laissez cuire 1 minute, jusqu'à ce que le fromage fonde et que la viande atteigne 71 °C (160 °F) à cœur. Empilez les steaks deux par deux et faites cuire les autres.
    es: Despégalas con toda su costra y dales la vuelta. Cúbrelas con el queso y cocina 1 minuto, hasta que se funda y la carne esté a 71 °C (160 °F). Apílalas por parejas y haz el resto.
  - uses: [lettuce-leaf, onion]
    en: Spread the buns with sauce and fill with the lettuce, patties and onion.
    fr: Nappez les pains de sauce et garnissez-les de laitue, de viande et d'oignon.
    es: Unta los panes con la salsa y rellénalos con la lechuga, la carne y la cebolla.
