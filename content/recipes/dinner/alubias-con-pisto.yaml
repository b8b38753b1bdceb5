title: {en: White beans with pisto, fr: Haricots blancs au pisto, es: Alubias con pisto}
short: {en: Beans with pisto, fr: Haricots au pisto, es: Alubias con pisto}
description:
  en: White beans warmed in La Mancha's stew of zucchini, pepper and tomato, with bread.
  fr: Des haricots blancs dans une compotée de courgette, poivron et tomate, avec du pain.
  es: Alubias blancas con un pisto rápido de calabacín, pimiento y tomate, y pan para mojar.
cuisine: spanish
category: pulses
picture:
  vessel: stoneware-bowl
  colour: navy
  layers:
    - {part: sauce, colour: '#d9502a'}
    - {part: beans, n: 50, size: 1.7, colour: cream}
    - {part: stewed-zucchini, n: 10, size: 1.15}
    - {part: dice, of: green-bell-pepper, n: 9, size: 1.4, colour: green}
    - {part: bread, at: [42, 46], size: 1.1, turn: -40, over: true}
alsoFor: [lunch]
vibes: [comforting, light]
effort: easy
servings: 4
minutes: {active: 25, total: 30}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: olive-oil, amount: 4 tbsp}
  - {item: onion, amount: 1, prep: chopped}
  - {item: green-bell-pepper, amount: 1, prep: finely-diced}
  - {item: zucchini, amount: 2, prep: diced}
  - {item: garlic-clove, amount: 2, prep: finely-chopped}
  - {item: paprika, amount: 1 tsp}
  - {item: passata, amount: 420 ml}
  - {item: salt, amount: to taste}
  - {item: white-beans, amount: 480 g}
  - {item: country-bread, amount: 250 g}
steps:
  - uses: [olive-oil, onion, green-bell-pepper]
    timers: [{en: Onion and pepper, fr: Oignon et poivron, es: Cebolla y pimiento}]
    en: Fry the onion and bell pepper in the oil in a {pan} sauté pan over medium-high heat for 5 minutes, until softening. Dice the zucchini while they cook.
    fr: Dans une sauteuse de {pan}, faites fondre l'oignon et le poivron dans l'huile 5 minutes à feu assez vif. Pendant ce temps, coupez les courgettes en dés.
    es: En una sartén honda de {pan}, sofríe la cebolla y el pimiento en el aceite 5 minutos a fuego medio-alto, hasta que se ablanden. Mientras, corta el calabacín en dados.
  - uses: [zucchini, garlic-clove]
    timers: [{en: Zucchini, fr: Courgettes, es: Calabacín}]
    en: Add the zucchini and garlic and fry for 5 minutes, until lightly golden.
    fr: Ajoutez les courgettes et l'ail et faites-les légèrement dorer 5 minutes.
    es: Añade el calabacín y el ajo y rehoga 5 minutos, hasta que empiecen a dorarse.
  - uses: [paprika, passata, salt]
    timers: [{en: Pisto, fr: Pisto, es: Pisto}]
    en: Stir in the paprika, passata and some salt. Simmer, half covered, over medium-low heat for 8 minutes, until thick and tender. Add a splash of water if it starts to stick.
    fr: Ajoutez le paprika et le coulis, et salez. Laissez compoter 8 minutes à feu assez doux, à demi couvert, jusqu'à ce que les légumes soient fondants. Ajoutez un peu d'eau si le fond attache.
    es: Agrega el pimentón, el tomate y un poco de sal. Cuece a fuego medio-bajo 8 minutos, a medio tapar, hasta que el pisto espese y la verdura esté tierna. Añade un chorrito de agua si empieza a pegarse.
  - uses: [white-beans, country-bread]
    timers: [{en: Beans, fr: Haricots, es: Alubias}]
    en: Fold in the beans and simmer for 3 minutes, until hot. Serve with the bread.
    fr: Incorporez les haricots et réchauffez-les 3 minutes. Servez avec le pain.
    es: Incorpora las alubias y cuece 3 minutos, hasta que estén calientes. Sirve con el pan.
