title: {en: Catalan tomato bread, fr: Pain catalan à la tomate, es: Pan con tomate}
short: {en: Pan con tomate, fr: Pain à la tomate, es: Pan con tomate}
description:
  en: Crunchy toast, a hint of garlic and the ripest tomatoes you can find.
  fr: Du pain croustillant, un soupçon d'ail et des tomates mûres à point.
  es: Pan crujiente, un toque de ajo y los tomates más maduros que encuentres.
cuisine: spanish
category: bread
picture:
  vessel: board
  colour: slate
  layers:
    - {part: bread, at: [-16, -28], size: 1.85, turn: -10}
    - {part: ladled, at: [-16, -29], spread: [48, 20], turn: -10, colour: '#e85a30'}
    - {part: dice, of: tomato, n: 22, at: [-16, -29], spread: [42, 15], size: 0.9, colour: '#e2402a'}
    - {part: seeds, of: tomato, n: 14, at: [-16, -29], spread: [40, 14], colour: butter}
    - {part: bread, at: [14, 36], size: 1.85, turn: -10}
    - {part: ladled, at: [14, 35], spread: [48, 20], turn: -10, colour: '#e85a30'}
    - {part: dice, of: tomato, n: 22, at: [14, 35], spread: [42, 15], size: 0.9, colour: '#e2402a'}
    - {part: seeds, of: tomato, n: 14, at: [14, 35], spread: [40, 14], colour: butter}
    - {part: tomato-slice, at: [66, -42], size: 1.6}
    - {part: golden-garlic, n: 2, at: [-70, 42], spread: 10, size: 1.4, colour: cream}
alsoFor: [snack]
vibes: [fresh, light]
effort: easy
servings: 2
minutes: {active: 12, total: 12}
needs: []
ingredients:
  - {item: tomato, amount: 3, prep: ripe}
  - {item: salt, amount: 1/4 tsp}
  - {item: country-bread, amount: 140 g}
  - {item: garlic-clove, amount: 1, prep: halved, whole: true}
  - {item: olive-oil, amount: 4 tsp}
steps:
  - uses: [tomato]
    en: Halve the tomatoes and grate the cut sides on the coarse holes of a grater, until only the skin is left in your hand.
    fr: Coupez les tomates en deux et râpez-les côté chair sur une râpe à gros trous, jusqu'à n'avoir plus que la peau en main.
    es: Parte los tomates por la mitad y rállalos por el lado grueso del rallador, hasta quedarte solo con la piel.
  - uses: [salt]
    en: Stir the salt into the pulp. If it is very watery, let it drip in a sieve while you make the toast.
    fr: Mélangez le sel à la pulpe. Si elle rend beaucoup d'eau, laissez-la s'égoutter dans une passoire fine pendant que le pain grille.
    es: Añade la sal a la pulpa. Si suelta mucha agua, déjala en un colador mientras tuestas el pan.
  - uses: [country-bread]
    timers: [{en: Toast, fr: Pain, es: Pan}]
    en: Slice the bread thickly and toast it in a dry grill pan over medium-high heat for 4 minutes, turning once, until crisp and browned at the edges. Work in batches if need be.
    fr: Coupez le pain en tranches épaisses et faites-le griller à sec 4 minutes dans une poêle-gril, à feu assez vif, en le retournant, jusqu'à ce qu'il soit croustillant et bruni sur les bords. Procédez en plusieurs fois au besoin.
    es: Corta el pan en rebanadas gruesas y tuéstalo en una plancha a fuego medio-alto 4 minutos, dándole la vuelta, hasta que esté crujiente y con los bordes dorados. Hazlo por tandas si no cabe.
  - uses: [garlic-clove, olive-oil]
    en: Rub the hot toast lightly with the garlic, spoon on the tomato and drizzle with the olive oil. Eat before the bread softens.
    fr: Frottez légèrement le pain chaud avec l'ail, couvrez de tomate et arrosez d'huile d'olive. Dégustez avant que le pain ne ramollisse.
    es: Frota ligeramente el pan caliente con el ajo, cúbrelo de tomate y riégalo con el aceite de oliva. Cómelo antes de que se ablande.
