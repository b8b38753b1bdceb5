title: {en: Mexican noodle soup, fr: Soupe mexicaine aux vermicelles, es: Sopa de fideo con verduras}
short: {en: Sopa de fideo, fr: Soupe de vermicelles, es: Sopa de fideo}
description:
  en: Toasted noodles in tomato broth, made a meal with zucchini, beans and avocado.
  fr: Des pâtes dorées dans un bouillon à la tomate, avec courgette, haricots et avocat.
  es: Fideos dorados en caldillo de tomate, con calabacín, frijoles y aguacate.
cuisine: mexican
category: soup
picture:
  vessel: side-bowl
  colour: teal
  layers:
    - {part: broth, colour: '#d64a22'}
    - {part: julienne, of: spaghetti, n: 50, size: 1.1, colour: '#f0b458'}
    - {part: dice, of: zucchini, n: 8, size: 1.3, colour: '#9cc05a'}
    - {part: beans, n: 10, colour: black}
    - {part: avocado, n: 3, place: row, at: [0, -14], spread: 12, size: 1.2, turn: 70}
    - {part: citrus-wedge, at: [62, -36], size: 1.4, turn: 30, colour: lime, over: true}
alsoFor: [lunch]
vibes: [cozy, comforting, light]
effort: easy
servings: 4
minutes: {active: 20, total: 30}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [24]}
ingredients:
  - {item: vegetable-stock, amount: 1440 ml}
  - {item: spaghetti, amount: 200 g}
  - {item: vegetable-oil, amount: 2 tbsp}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: garlic-clove, amount: 2, prep: finely-chopped}
  - {item: ground-cumin, amount: 1/2 tsp}
  - {item: passata, amount: 360 ml}
  - {item: zucchini, amount: 1, prep: diced}
  - {item: black-beans, amount: 240 g}
  - {item: salt, amount: to taste}
  - {item: avocado, amount: 1, prep: diced}
  - {item: lime, amount: 1, prep: in-wedges}
steps:
  - uses: [vegetable-stock, spaghetti, vegetable-oil]
    timers: [{en: Toasting noodles, fr: Pâtes, es: Dorar los fideos}]
    en: Put the stock on to heat, covered. Use fideo noodles, or snap thin spaghetti into short lengths. Stir them in the oil in a separate {pan} pot over medium heat for 3 minutes, until golden.
    fr: Mettez le bouillon à chauffer à couvert. Prenez des vermicelles, ou cassez des spaghettis fins en petits tronçons. À part, dans une cocotte de {pan}, faites-les dorer dans l'huile 3 minutes à feu moyen, en remuant.
    es: Pon el caldo a calentar, tapado. Usa fideos, o parte espaguetis finos en trozos cortos. Dóralos en el aceite 3 minutos a fuego medio en otra olla, de {pan}, sin dejar de remover.
  - uses: [onion, garlic-clove, ground-cumin, passata]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Add the onion, garlic and cumin and stir for 2 minutes, until fragrant. Pour in the passata and let it bubble up.
    fr: Ajoutez l'oignon, l'ail et le cumin et faites revenir 2 minutes en remuant. Quand le mélange embaume, versez le coulis et laissez-le bouillonner un instant.
    es: Añade la cebolla, el ajo y el comino y rehoga 2 minutos, hasta que suelten su aroma. Vierte el tomate y deja que dé un hervor.
  - uses: [zucchini, black-beans]
    timers: [{en: Soup, fr: Soupe, es: Sopa}]
    en: Add the hot stock, zucchini and beans, cover and bring to a boil. Simmer for 10 minutes, until the noodles and zucchini are tender.
    fr: Ajoutez le bouillon chaud, la courgette et les haricots, couvrez et portez à ébullition. Laissez mijoter 10 minutes, jusqu'à ce que les pâtes et la courgette soient tendres.
    es: Agrega el caldo caliente, el calabacín y los frijoles, tapa y lleva a ebullición. Cuece 10 minutos, hasta que los fideos y el calabacín estén tiernos.
  - uses: [salt, avocado, lime]
    en: Season with salt and serve at once, topped with the avocado and a squeeze of lime.
    fr: Salez et servez aussitôt, avec l'avocat et un filet de citron vert.
    es: Ajusta de sal y sirve enseguida, con el aguacate y un chorrito de zumo de lima.
