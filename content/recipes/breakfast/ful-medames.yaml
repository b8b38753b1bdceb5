title: {en: Ful medames, fr: Foul medammas, es: Ful medames}
short: {en: Ful medames, fr: Foul medammas, es: Ful medames}
description:
  en: Egypt's morning bowl of warm fava beans, pungent with garlic, cumin and green chili.
  fr: Les fèves chaudes des matins égyptiens, relevées d'ail, de cumin et de piment vert.
  es: Las habas calientes del desayuno egipcio, con ajo crudo, comino y guindilla verde.
cuisine: middle-eastern
category: pulses
picture:
  vessel: bowl
  colour: teal
  layers:
    - {part: sauce, colour: '#8a5028'}
    - {part: beans, n: 44, size: 1.9, colour: '#b9783c'}
    - {part: ladled, of: tahini, at: [-6, -8], spread: 32, colour: '#f6e6c0'}
    - {part: dice, of: tomato, n: 14, place: heap, at: [-6, -8], spread: 18, size: 1.4, colour: tomato}
    - {part: chili, n: 6, spread: 52, size: 1.4, colour: green}
    - {part: flat-leaf, n: 6, spread: 50, size: 1.5}
    - {part: tortilla-quarter, n: 2, place: row, at: [50, 50], spread: 12, size: 1.2, turn: -45, colour: '#f3dcaa', over: true}
alsoFor: [lunch, dinner]
vibes: [adventurous, cozy]
effort: easy
servings: 4
minutes: {active: 15, total: 22}
needs: []
ingredients:
  - {item: canned-fava-beans, amount: 700 g}
  - {item: water, amount: 240 ml}
  - {item: ground-cumin, amount: 2 tsp}
  - {item: garlic-clove, amount: 2, prep: peeled}
  - {item: green-chili, amount: 1, prep: seeded-chopped}
  - {item: salt, amount: 1/2 tsp}
  - {item: lemon-juice, amount: 3 tbsp}
  - {item: tahini, amount: 2 tbsp}
  - {item: tomato, amount: 2, prep: finely-diced}
  - {item: parsley, amount: 4 tbsp, prep: chopped}
  - {item: olive-oil, amount: 4 tbsp}
  - {item: pita, amount: 4}
steps:
  - uses: [canned-fava-beans, water, ground-cumin]
    timers: [{en: Beans, fr: Fèves, es: Habas}]
    en: Rinse the fava beans and put them in a saucepan with the water and cumin. Simmer over medium heat for 10–12 minutes, until very soft and about half the liquid is gone. Add a splash of water if it starts to stick.
    fr: Rincez les fèves et mettez-les dans une casserole avec l'eau et le cumin. Laissez frémir 10 à 12 minutes à feu moyen, jusqu'à ce qu'elles soient fondantes et que le liquide ait réduit de moitié. Ajoutez un peu d'eau si le fond attache.
    es: Enjuaga las habas y ponlas en un cazo con el agua y el comino. Cuécelas a fuego medio de 10 a 12 minutos, hasta que estén muy blandas y el líquido se reduzca a la mitad. Añade un chorrito de agua si las habas empiezan a pegarse.
  - uses: [garlic-clove, green-chili, salt, lemon-juice]
    en: Meanwhile, pound the garlic, chili and salt to a paste in a mortar, and loosen it with the lemon juice.
    fr: Pendant ce temps, pilez l'ail, le piment et le sel au mortier, puis détendez cette pâte avec le jus de citron.
    es: Mientras, maja el ajo, la guindilla y la sal en el mortero, y aligera la pasta con el zumo de limón.
  - uses: [tahini]
    en: Off the heat, crush about half the beans against the side of the pan. Stir in the tahini and the garlic paste; the ful should be thick but scoopable.
    fr: Hors du feu, écrasez environ la moitié des fèves contre la paroi. Incorporez le tahini et la pâte d'ail, pour obtenir un foul épais mais onctueux.
    es: Fuera del fuego, aplasta más o menos la mitad de las habas contra la pared del cazo. Añade el tahini y el majado; el ful debe quedar espeso pero cremoso.
  - uses: [tomato, parsley, olive-oil]
    en: Spread in a warm dish, heap the tomatoes and parsley in the middle and pour the olive oil all around.
    fr: Étalez dans un plat chaud, disposez les tomates et le persil au centre et versez l'huile d'olive tout autour.
    es: Extiéndelo en una fuente templada, amontona en el centro los tomates y el perejil, y vierte el aceite de oliva alrededor.
  - uses: [pita]
    en: Warm the pitas in a toaster until they puff, and tear off pieces to scoop up the beans.
    fr: Faites gonfler les pains pita au grille-pain, puis détachez-en des morceaux pour prendre les fèves.
    es: Calienta los panes de pita en la tostadora hasta que se inflen y pártelos en trozos para usarlos a modo de cuchara.
