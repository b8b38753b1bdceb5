title: {en: Grilled cheese with golden onion, fr: Sandwich grillé au cheddar et à l'oignon, es: Sándwich de queso con cebolla dorada}
short: {en: Grilled cheese, fr: Grilled cheese, es: Sándwich de queso}
description:
  en: Sweet onion and molten cheddar inside a crackling butter crust.
  fr: Oignon fondant et cheddar coulant sous une croûte dorée au beurre.
  es: Cebolla dulce y cheddar fundido bajo una costra de mantequilla.
cuisine: american
category: sandwich
picture:
  vessel: side-plate
  colour: navy
  layers:
    - {part: grilled-cheese-half, at: [18, -28], size: 1.15, turn: 6}
    - {part: grilled-cheese-half, at: [-10, 20], size: 1.3}
alsoFor: [dinner]
vibes: [comforting, indulgent]
effort: easy
servings: 2
minutes: {active: 28, total: 30}
needs: []
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: butter, amount: 45 g, prep: softened}
  - {item: onion, amount: 1, prep: thin-half-moons}
  - {item: salt, amount: 1/4 tsp}
  - {item: cider-vinegar, amount: 1 tsp}
  - {item: bread-slice, amount: 4}
  - {item: dijon-mustard, amount: 2 tsp}
  - {item: cheddar, amount: 140 g, prep: grated}
steps:
  - uses: [butter 1/3, onion, salt]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Melt a third of the butter in a {pan} skillet over medium heat. Cook the onion with the salt for 12 minutes, stirring often, until limp and deep gold.
    fr: Faites fondre un tiers du beurre à feu moyen dans une poêle de {pan}. Faites-y revenir l'oignon avec le sel 12 minutes en remuant souvent, jusqu'à ce qu'il soit fondant et bien doré.
    es: Derrite un tercio de la mantequilla en una sartén de {pan} a fuego medio. Sofríe la cebolla con la sal 12 minutos, removiendo a menudo, hasta que esté blanda y bien dorada.
  - uses: [cider-vinegar]
    en: Sprinkle in the vinegar and scrape up the brown bits. Tip the onion onto a plate and wipe the pan clean.
    fr: Déglacez avec le vinaigre en grattant les sucs. Réservez l'oignon sur une assiette et essuyez la poêle.
    es: Rocía con el vinagre y raspa el fondo. Pasa la cebolla a un plato y limpia la sartén con papel.
  - uses: [bread-slice, dijon-mustard, cheddar, butter 2/3]
    en: Spread half the bread with the mustard, then layer on cheddar, onion and more cheddar. Close the sandwiches and spread the remaining butter over both outer sides.
    fr: Tartinez de moutarde la moitié des tranches de pain, puis superposez du cheddar, l'oignon et encore du cheddar. Refermez et étalez le reste du beurre sur les faces extérieures.
    es: Unta la mitad de las rebanadas con la mostaza y pon encima cheddar, la cebolla y más cheddar. Cierra los sándwiches y úntalos por fuera con el resto de la mantequilla.
  - timers: [{en: "Sandwiches, flip", fr: Première face des sandwichs, es: Girar los sándwiches}]
    en: Cook covered over medium-low heat for 3–4 minutes, until evenly golden underneath.
    fr: Faites cuire les sandwichs dans la poêle, à couvert, 3 à 4 minutes à feu assez doux, jusqu'à ce que le dessous soit uniformément doré.
    es: Tuéstalos en la sartén tapada a fuego medio-bajo de 3 a 4 minutos, hasta que la base esté dorada por igual.
  - timers: [{en: Sandwiches, fr: Sandwichs, es: Sándwiches}]
    en: Flip, press with a spatula and cook uncovered for 3 minutes, until the cheese runs at the edges. Cut corner to corner.
    fr: Retournez les sandwichs, appuyez avec une spatule et poursuivez la cuisson 3 minutes à découvert, jusqu'à ce que le fromage coule sur les bords. Coupez en diagonale.
    es: Dales la vuelta, aprieta con la espátula y déjalos 3 minutos sin tapa, hasta que el queso fundido asome por los bordes. Córtalos en diagonal.
