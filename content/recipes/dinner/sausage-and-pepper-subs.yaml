title: {en: Sausage and pepper subs, fr: Sandwichs à la saucisse et aux poivrons, es: Bocadillos de salchicha con pimientos}
short: {en: Sausage and peppers, fr: Saucisse et poivrons, es: Salchicha y pimiento}
description:
  en: Browned sausages with sweet peppers, onion and fennel seed in a crusty roll.
  fr: Saucisses dorées, poivrons et oignon aux graines de fenouil, dans un petit pain.
  es: Salchichas doradas con pimientos, cebolla y un toque de hinojo, en pan crujiente.
cuisine: american
category: sandwich
picture:
  vessel: none
  layers:
    - {part: hoagie-far-side, size: 1.08, turn: 10}
    - {part: sauce, at: [0, -6], spread: [74, 22], turn: 10}
    - {part: sausage, at: [0, -2], size: 2.4, turn: 10}
    - {part: pepper-strip, n: 8, at: [0, -24], spread: [58, 12], size: 1.25}
    - {part: pepper-strip, n: 6, at: [0, -22], spread: [56, 12], size: 1.25, colour: green}
    - {part: onion-sliver, n: 6, at: [0, -22], spread: [52, 12], size: 1.2}
    - {part: hoagie-near-side, at: [-2, 10], size: 1.08, turn: 10}
alsoFor: [lunch]
vibes: [comforting, indulgent]
effort: easy
servings: 4
minutes: {active: 25, total: 30}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: olive-oil, amount: 2 tbsp}
  - {item: sausage, amount: 4, whole: true}
  - {item: red-bell-pepper, amount: 2, prep: in-strips}
  - {item: green-bell-pepper, amount: 1, prep: in-strips}
  - {item: onion, amount: 1, prep: thin-half-moons}
  - {item: fennel-seeds, amount: 1 tsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: passata, amount: 180 ml}
  - {item: red-wine-vinegar, amount: 2 tsp}
  - {item: sandwich-roll, amount: 4, whole: true}
steps:
  - uses: [olive-oil, sausage]
    timers: [{en: Browning sausages, fr: Saucisses, es: Dorar las salchichas}]
    en: Brown the sausages in the oil in a {pan} skillet over medium-high heat for 5 minutes, turning often. Move them to a plate.
    fr: Dans une poêle de {pan}, faites dorer les saucisses dans l'huile 5 minutes à feu assez vif, en les retournant souvent. Réservez.
    es: Dora las salchichas en el aceite 5 minutos a fuego medio-alto en una sartén de {pan}, girándolas a menudo. Pásalas a un plato.
  - uses: [red-bell-pepper, green-bell-pepper, onion, fennel-seeds, salt]
    timers: [{en: Peppers, fr: Poivrons, es: Pimientos}]
    en: Add the peppers, onion, fennel seeds and salt and fry for 6 minutes, until softening and browned at the edges.
    fr: Dans la même poêle, faites revenir les poivrons et l'oignon 6 minutes avec les graines de fenouil et le sel, jusqu'à ce que les légumes commencent à fondre et à dorer.
    es: Saltea los pimientos y la cebolla con las semillas de hinojo y la sal 6 minutos, hasta que empiecen a ablandarse y se doren por los bordes.
  - uses: [passata]
    timers: [{en: Sausages in sauce, fr: Saucisses en sauce, es: Salchichas en salsa}]
    en: Stir in the passata and nestle in the sausages. Cover and simmer over medium-low heat for 10 minutes, until the peppers are soft and the sausages reach 71 °C (160 °F). Add a splash of water if the pan dries.
    fr: Incorporez le coulis et remettez les saucisses. Couvrez et laissez mijoter 10 minutes à feu assez doux, jusqu'à ce que les poivrons soient fondants et que les saucisses atteignent 71 °C (160 °F). Ajoutez un peu d'eau si la sauce attache.
    es: Añade el tomate y las salchichas. Tapa y cuece 10 minutos a fuego medio-bajo, hasta que los pimientos estén tiernos y las salchichas alcancen 71 °C (160 °F). Agrega un chorrito de agua si la salsa se seca.
  - uses: [red-wine-vinegar, sandwich-roll]
    en: Stir in the vinegar. Split the rolls and fill each with a sausage and a heap of peppers.
    fr: Relevez avec le vinaigre. Ouvrez les pains et garnissez chacun d'une saucisse et de poivrons.
    es: Añade el vinagre. Abre los panecillos y rellena cada uno con una salchicha y abundantes pimientos.
