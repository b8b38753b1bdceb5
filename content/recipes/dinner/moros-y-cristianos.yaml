title: {en: Cuban black beans and rice, fr: Riz aux haricots noirs à la cubaine, es: Moros y cristianos}
short: {en: Black beans and rice, fr: Riz aux haricots, es: Moros y cristianos}
description:
  en: Rice and black beans cooked together with cumin, with avocado and tomato.
  fr: Du riz et des haricots noirs cuits ensemble au cumin, avec avocat et tomate.
  es: Arroz y frijoles negros cocidos juntos con comino y servidos con aguacate y tomate.
cuisine: cuban
category: rice
picture:
  vessel: plate
  colour: yellow
  layers:
    - {part: rice, at: [-10, 6], spread: 62, size: 1.3, colour: '#d3ac8a', accent: '#f6e6d0'}
    - {part: beans, n: 28, at: [-10, 6], spread: 52, size: 1.25, colour: '#3a242a'}
    - {part: dice, of: green-bell-pepper, n: 8, at: [-10, 6], spread: 46, size: 1.1, colour: green}
    - {part: avocado, n: 4, place: row, at: [44, -36], spread: 15, size: 1.3, turn: -45}
    - {part: tomato-wedge, n: 3, place: row, at: [54, 32], spread: 15, size: 1.3, turn: -60}
alsoFor: [lunch]
vibes: [comforting, cozy]
effort: easy
servings: 4
minutes: {active: 20, total: 35}
needs: []
pan: {kind: skillet, cm: [24]}
ingredients:
  - {item: olive-oil, amount: 3 tbsp}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: green-bell-pepper, amount: 1, prep: finely-diced}
  - {item: garlic-clove, amount: 3, prep: finely-chopped}
  - {item: ground-cumin, amount: 2 tsp}
  - {item: dried-oregano, amount: 1 tsp}
  - {item: rice, amount: 280 g, prep: rinsed}
  - {item: black-beans, amount: 480 g}
  - {item: water, amount: 540 ml, prep: boiling}
  - {item: salt, amount: 1 1/4 tsp}
  - {item: avocado, amount: 2, prep: sliced}
  - {item: tomato, amount: 2, prep: in-wedges}
  - {item: lime, amount: 1, prep: juiced}
steps:
  - uses: [olive-oil, onion, green-bell-pepper, garlic-clove, ground-cumin, dried-oregano]
    timers: [{en: Sofrito, fr: Oignon et poivron, es: Sofrito}]
    en: Put the water on to boil. Soften the onion and bell pepper in the oil in a {pan} pot over medium-high heat for 4 minutes. Stir in the garlic, cumin and oregano until fragrant.
    fr: Mettez l'eau à bouillir. Dans une cocotte de {pan}, faites fondre l'oignon et le poivron dans l'huile 4 minutes à feu assez vif. Faites-y revenir un instant l'ail, le cumin et l'origan.
    es: Pon el agua a hervir. En una cazuela de {pan}, sofríe la cebolla y el pimiento en el aceite 4 minutos a fuego medio-alto, hasta que se ablanden. Añade el ajo, el comino y el orégano y rehógalos hasta que suelten su aroma.
  - uses: [rice, black-beans, water, salt 4/5]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Stir in the rice, beans, boiling water and most of the salt. Cover and cook over low heat for 16 minutes, until the rice is tender and the water absorbed. Add a splash more water if it dries too soon.
    fr: Ajoutez le riz, les haricots, l'eau bouillante et presque tout le sel. Remuez, couvrez et cuisez 16 minutes à feu doux, jusqu'à ce que le riz soit tendre et l'eau absorbée. Ajoutez un peu d'eau si le riz sèche trop vite.
    es: Añade el arroz, los frijoles, el agua hirviendo y casi toda la sal. Tapa y cuece 16 minutos a fuego bajo, hasta que el arroz esté tierno y haya absorbido el agua. Echa un chorrito más si se seca antes de tiempo.
  - uses: [avocado, tomato, lime, salt 1/5]
    en: Meanwhile, dress the avocados and tomatoes with the lime juice and remaining salt.
    fr: Pendant ce temps, assaisonnez les avocats et les tomates avec le jus de citron vert et le reste du sel.
    es: Mientras, aliña el aguacate y el tomate con el zumo de lima y la sal restante.
  - timers: [{en: Resting rice, fr: Repos du riz, es: Reposo del arroz}]
    en: Rest the rice off the heat for 3 minutes, still covered. Fluff with a fork and serve with the salad.
    fr: Laissez reposer le riz 3 minutes hors du feu, à couvert. Égrenez-le à la fourchette et servez avec la salade.
    es: Deja reposar el arroz 3 minutos fuera del fuego, tapado. Suéltalo con un tenedor y sirve con la ensalada.
