title: {en: Smoked salmon bagel, fr: Bagel au saumon fumé, es: Bagel de salmón ahumado}
short: {en: Salmon bagel, fr: Bagel au saumon, es: Bagel de salmón}
description:
  en: Dill cream cheese, silky salmon, cucumber and lemony red onion.
  fr: Fromage frais à l'aneth, saumon fondant, concombre et oignon rouge citronné.
  es: Queso crema al eneldo, salmón sedoso, pepino y cebolla morada al limón.
cuisine: american
category: sandwich
picture:
  vessel: side-plate
  colour: navy
  layers:
    - {part: bun-bottom, at: [0, 38], size: 1.1}
    - {part: frill, of: cream-cheese, at: [0, 24], colour: white}
    - {part: cucumber, n: 5, place: row, at: [0, 18], spread: 46, size: 1.1}
    - {part: ruffled-slice, n: 5, at: [0, 8], spread: [48, 6], size: 1.43, turn: 0, colour: '#f67f52'}
    - {part: onion-ring, n: 3, place: row, at: [0, -2], spread: 38, size: 1.1}
    - {part: bagel-lid, at: [0, -28], size: 1.08}
    - {part: peas, n: 7, at: [0, 14], spread: [54, 8], colour: '#6f7f30'}
    - {part: dill, at: [52, 56], turn: -20}
alsoFor: [lunch]
vibes: [indulgent, fresh]
effort: easy
servings: 2
minutes: {active: 12, total: 15}
needs: []
ingredients:
  - {item: red-onion, amount: 1/4, prep: thin-half-moons}
  - {item: lemon-juice, amount: 1 tbsp}
  - {item: cream-cheese, amount: 100 g}
  - {item: dill, amount: 2 tbsp, prep: chopped}
  - {item: lemon-zest, amount: 1/2 tsp}
  - {item: black-pepper, amount: to taste}
  - {item: bagel, amount: 2}
  - {item: cucumber, amount: 1/4, prep: in-thin-rounds}
  - {item: smoked-salmon, amount: 120 g}
  - {item: capers, amount: 1 tbsp, prep: drained}
steps:
  - uses: [red-onion, lemon-juice]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Scrunch the onion with the lemon juice and leave for 10 minutes, until bright pink and mellow.
    fr: Malaxez l'oignon avec le jus de citron et laissez-le mariner 10 minutes, jusqu'à ce qu'il soit rose vif et adouci.
    es: Masajea la cebolla con el zumo de limón y déjala 10 minutos, hasta que se ponga rosa y pierda fuerza.
  - uses: [cream-cheese, dill, lemon-zest, black-pepper]
    en: Beat the cream cheese with the dill, lemon zest and plenty of pepper. It needs no salt, as the salmon and capers bring enough.
    fr: Travaillez le fromage frais avec l'aneth, le zeste de citron et une bonne dose de poivre. Inutile de saler, le saumon et les câpres s'en chargent.
    es: Bate el queso crema con el eneldo, la ralladura de limón y bastante pimienta. No hace falta sal, porque el salmón y las alcaparras ya aportan suficiente.
  - uses: [bagel]
    en: Split the bagels and toast until the cut sides are golden. Let them cool slightly, then spread the cheese over tops and bottoms.
    fr: Ouvrez les bagels et faites-les dorer côté mie. Laissez-les tiédir, puis tartinez de fromage les bases et les chapeaux.
    es: Abre los bagels y tuéstalos hasta que la miga se dore. Deja que se templen y unta el queso en las bases y las tapas.
  - uses: [cucumber, smoked-salmon, capers]
    en: Layer the bottoms with the cucumber, loose folds of salmon, the drained onion and the capers. Close and cut with a bread knife.
    fr: Disposez sur les bases le concombre, le saumon en chiffonnade, l'oignon égoutté et les câpres. Refermez et coupez au couteau à pain.
    es: Coloca sobre las bases el pepino, el salmón formando ondas, la cebolla escurrida y las alcaparras. Cierra y corta con un cuchillo de sierra.
