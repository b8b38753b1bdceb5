title: {en: Ground beef tacos, fr: Tacos au bœuf haché, es: Tacos de carne picada}
short: {en: Beef tacos, fr: Tacos au bœuf, es: Tacos de carne}
description:
  en: Spiced beef in warm corn tortillas, with lettuce, tomato and cheddar.
  fr: Du bœuf épicé dans des tortillas de maïs chaudes, avec salade, tomate et cheddar.
  es: Carne especiada en tortillas de maíz calientes, con lechuga, tomate y cheddar.
cuisine: american
category: tortillas
picture:
  vessel: side-plate
  colour: teal
  layers:
    - {part: taco-far-side, at: [-22, -12], size: 1.15}
    - {part: frill, of: lettuce-leaf, at: [-24, -34], size: 0.8, turn: -8}
    - {part: mince, n: 40, at: [-24, -22], spread: [42, 16], size: 1.6}
    - {part: dice, of: tomato, n: 9, at: [-24, -40], spread: [36, 8], size: 1.3}
    - {part: grated-cheese, n: 18, at: [-24, -36], spread: [38, 10], size: 1.5, colour: '#f9a825'}
    - {part: taco-near-side, at: [-22, -12], size: 1.15}
    - {part: taco-far-side, at: [22, 28], size: 1.2}
    - {part: frill, of: lettuce-leaf, at: [20, 4], size: 0.85}
    - {part: mince, n: 44, at: [22, 16], spread: [44, 16], size: 1.6}
    - {part: dice, of: tomato, n: 9, at: [20, -2], spread: [38, 8], size: 1.3}
    - {part: grated-cheese, n: 18, at: [20, 2], spread: [40, 10], size: 1.5, colour: '#f9a825'}
    - {part: taco-near-side, at: [22, 30], size: 1.2}
alsoFor: [lunch]
vibes: [comforting]
effort: easy
servings: 4
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: vegetable-oil, amount: 2 tsp}
  - {item: ground-beef, amount: 500 g}
  - {item: salt, amount: 3/4 tsp}
  - {item: ground-cumin, amount: 2 tsp}
  - {item: smoked-paprika, amount: 2 tsp}
  - {item: garlic-powder, amount: 1 tsp}
  - {item: tomato-paste, amount: 2 tbsp}
  - {item: water, amount: 120 ml}
  - {item: corn-tortilla, amount: 12}
  - {item: lettuce-leaf, amount: 6, prep: shredded}
  - {item: tomato, amount: 2, prep: diced}
  - {item: cheddar, amount: 100 g, prep: grated}
  - {item: hot-sauce, amount: to serve}
steps:
  - uses: [vegetable-oil, ground-beef, salt]
    timers: [{en: Beef, fr: Bœuf, es: Carne}]
    en: Heat the oil in a {pan} skillet over high heat. Add the beef and salt and cook for 6 minutes, breaking it up, until browned and at 71 °C (160 °F). Cut the lettuce and tomatoes meanwhile.
    fr: Chauffez l'huile à feu vif dans une poêle de {pan}. Faites-y dorer le bœuf avec le sel 6 minutes en l'égrenant, jusqu'à ce que la viande atteigne 71 °C (160 °F). Pendant ce temps, coupez la salade et les tomates.
    es: Calienta el aceite a fuego fuerte en una sartén de {pan}. Sofríe la carne con la sal 6 minutos, desmenuzándola, hasta que se dore y alcance 71 °C (160 °F). Mientras, corta la lechuga y los tomates.
  - uses: [ground-cumin, smoked-paprika, garlic-powder, tomato-paste, water]
    timers: [{en: Filling, fr: Bœuf en sauce, es: Relleno}]
    en: Spoon off excess fat. Stir in the cumin, paprika, garlic powder, tomato paste and water. Simmer over medium heat for 4 minutes, until the sauce clings. Add a splash of water if it starts to stick.
    fr: Retirez l'excès de gras. Ajoutez le cumin, le paprika, l'ail en poudre, le concentré de tomate et l'eau. Laissez mijoter 4 minutes à feu moyen, jusqu'à ce que la sauce enrobe la viande. Ajoutez un peu d'eau si le fond attache.
    es: Retira el exceso de grasa. Añade el comino, el pimentón, el ajo en polvo, el concentrado de tomate y el agua. Cuece 4 minutos a fuego medio, hasta que la salsa espese. Añade un chorrito de agua si empieza a pegarse.
  - uses: [corn-tortilla]
    en: Meanwhile, warm the tortillas a few at a time in a hot dry pan until pliable, and wrap them in a towel.
    fr: Pendant ce temps, réchauffez les tortillas à sec dans une poêle, en plusieurs fois, pour les assouplir, puis gardez-les dans un torchon.
    es: Mientras, calienta las tortillas por tandas en una sartén sin aceite hasta que estén flexibles y envuélvelas en un paño.
  - uses: [lettuce-leaf, tomato, cheddar, hot-sauce]
    en: Fill the tortillas with the beef, lettuce, tomatoes and cheddar. Pass the hot sauce at the table.
    fr: Garnissez les tortillas de bœuf, de salade, de tomates et de cheddar. Servez la sauce piquante à part.
    es: Rellena las tortillas con la carne, la lechuga, el tomate y el cheddar. Sirve la salsa picante aparte.
