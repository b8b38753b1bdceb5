title: {en: Fish tacos with lime slaw, fr: Tacos de poisson au chou et au citron vert, es: Tacos de pescado con col a la lima}
short: {en: Fish tacos, fr: Tacos de poisson, es: Tacos de pescado}
description:
  en: Spice-rubbed fish, crunchy cabbage and chipotle yogurt in warm corn tortillas.
  fr: Poisson aux épices, chou croquant et yaourt au chipotle dans des tortillas chaudes.
  es: Pescado especiado, col crujiente y yogur con chipotle en tortillas calientes.
cuisine: mexican
category: tortillas
picture:
  vessel: side-plate
  colour: blue
  layers:
    - {part: taco-far-side, at: [-22, -10], size: 1.15}
    - {part: chunk, of: red-cabbage, n: 9, at: [-24, -34], spread: [38, 14], size: 1.4, colour: '#7a2a70'}
    - {part: julienne, of: red-cabbage, n: 30, at: [-24, -38], spread: [36, 15], size: 1.2, colour: '#b04ca0'}
    - {part: flaky-loin, at: [-22, -21], size: 1.1, turn: -4}
    - {part: dusting, of: paprika, at: [-22, -26], spread: [28, 10], colour: '#d9601c'}
    - {part: flat-leaf, n: 2, at: [-24, -46], spread: [26, 4], size: 1.4}
    - {part: taco-near-side, at: [-22, -2], size: 1.15}
    - {part: taco-far-side, at: [22, 32], size: 1.2}
    - {part: chunk, of: red-cabbage, n: 9, at: [20, 8], spread: [40, 14], size: 1.4, colour: '#7a2a70'}
    - {part: julienne, of: red-cabbage, n: 30, at: [20, 4], spread: [38, 15], size: 1.2, colour: '#b04ca0'}
    - {part: avocado, at: [42, 2], size: 1.2, turn: 25}
    - {part: flaky-loin, at: [22, 20], size: 1.2, turn: 3}
    - {part: dusting, of: paprika, at: [22, 14], spread: [30, 11], colour: '#d9601c'}
    - {part: flat-leaf, n: 2, at: [4, -2], spread: [18, 4], size: 1.4}
    - {part: taco-near-side, at: [22, 40], size: 1.2}
    - {part: citrus-wedge, at: [-58, 54], size: 1.4, colour: lime}
alsoFor: [lunch]
vibes: [fresh, light]
effort: easy
servings: 4
minutes: {active: 30, total: 30}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: red-cabbage, amount: 300 g, prep: shredded}
  - {item: lime-juice, amount: 4 tbsp}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: cilantro, amount: 20 g, prep: chopped}
  - {item: greek-yogurt, amount: 150 g}
  - {item: chipotle, amount: 2 tsp}
  - {item: white-fish, amount: 600 g, prep: in-strips}
  - {item: paprika, amount: 2 tsp}
  - {item: ground-cumin, amount: 1 tsp}
  - {item: vegetable-oil, amount: 2 tbsp}
  - {item: corn-tortilla, amount: 12}
  - {item: avocado, amount: 1, prep: sliced}
steps:
  - uses: [red-cabbage, lime-juice 3/4, salt 1/2, cilantro]
    en: Scrunch the cabbage with most of the lime juice and half the salt until it softens and turns magenta. Mix in the cilantro.
    fr: Malaxez le chou avec presque tout le jus de citron vert et la moitié du sel, jusqu'à ce qu'il s'assouplisse et vire au fuchsia. Incorporez la coriandre.
    es: Masajea la col con casi todo el zumo de lima y la mitad de la sal, hasta que se ablande y se vuelva fucsia. Añade el cilantro.
  - uses: [greek-yogurt, chipotle, lime-juice 1/4]
    en: Stir the yogurt, chipotle and remaining lime juice into a sauce loose enough to drizzle.
    fr: Mélangez le yaourt, le chipotle et le reste du jus de citron vert pour obtenir une sauce coulante.
    es: Mezcla el yogur, el chipotle y el zumo restante hasta tener una salsa fluida.
  - uses: [white-fish, paprika, ground-cumin, salt 1/2, vegetable-oil]
    timers: [{en: Fish, fr: Poisson, es: Pescado}]
    en: Dry the fish and rub it with the paprika, cumin and remaining salt. Sear in the oil in a {pan} nonstick pan over medium-high heat for 4–5 minutes, turning once, until browned and flaky.
    fr: Épongez le poisson et frottez-le de paprika, de cumin et du reste de sel. Saisissez-le dans l'huile, dans une poêle antiadhésive de {pan}, 4 à 5 minutes à feu assez vif, en le retournant une fois, jusqu'à ce qu'il soit doré des deux côtés et s'effeuille.
    es: Seca el pescado y frótalo con el pimentón, el comino y el resto de la sal. Márcalo con el aceite en una sartén antiadherente de {pan}, de 4 a 5 minutos a fuego medio-alto, dándole la vuelta una vez, hasta que esté dorado y se separe en lascas.
  - uses: [corn-tortilla]
    en: Meanwhile, toast the tortillas, a few at a time, in another hot dry pan, turning once, until freckled and supple, stacking them in a cloth as you go.
    fr: Pendant ce temps, passez les tortillas, plusieurs à la fois, à sec dans une autre poêle bien chaude, en les retournant une fois, jusqu'à ce qu'elles soient tachetées et souples. Empilez-les dans un torchon.
    es: Mientras, calienta las tortillas, varias a la vez, en otra sartén sin aceite, vuelta y vuelta, hasta que estén moteadas y flexibles. Ve guardándolas en un paño.
  - uses: [avocado]
    en: Fill each with slaw, fish and avocado, and drizzle with the sauce.
    fr: Garnissez-les de chou, de poisson et d'avocat et terminez par un filet de sauce.
    es: Rellénalas con la col, el pescado y el aguacate, y termina con un hilo de salsa.
