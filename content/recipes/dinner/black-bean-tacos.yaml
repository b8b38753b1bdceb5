title: {en: Black bean and avocado tacos, fr: Tacos aux haricots noirs et à l'avocat, es: Tacos de frijoles negros y aguacate}
short: {en: Black bean tacos, fr: Tacos aux haricots, es: Tacos de frijoles}
description:
  en: Crushed cumin beans with crunchy lime cabbage and avocado.
  fr: Haricots écrasés au cumin, chou croquant au citron vert et avocat.
  es: Frijoles machacados con comino, col crujiente con lima y aguacate.
cuisine: mexican
category: tortillas
picture:
  vessel: board
  layers:
    - {part: warm-round, at: [-40, -18], size: 1.2}
    - {part: beans, n: 34, at: [-40, -18], spread: 28, size: 1.4, colour: '#33262c'}
    - {part: julienne, of: red-cabbage, n: 12, at: [-46, -26], spread: 18, colour: '#9a3c8c'}
    - {part: avocado, n: 2, place: row, at: [-30, -8], spread: 7, size: 1.2, turn: 50}
    - {part: warm-round, at: [40, 22], size: 1.2}
    - {part: beans, n: 34, at: [40, 22], spread: 28, size: 1.4, colour: '#33262c'}
    - {part: julienne, of: red-cabbage, n: 12, at: [34, 14], spread: 18, colour: '#9a3c8c'}
    - {part: avocado, n: 2, place: row, at: [50, 32], spread: 7, size: 1.2, turn: 50}
    - {part: citrus-wedge, at: [52, -50], size: 1.4, turn: 20, colour: lime}
    - {part: citrus-wedge, at: [-52, 54], size: 1.3, turn: -10, colour: lime}
alsoFor: [lunch]
vibes: [fresh, comforting]
effort: easy
servings: 4
minutes: {active: 20, total: 20}
needs: []
ingredients:
  - {item: red-cabbage, amount: 200 g, prep: shredded}
  - {item: lime, amount: 1, prep: juiced}
  - {item: salt, amount: 1/2 tsp}
  - {item: olive-oil, amount: 2 tbsp}
  - {item: garlic-clove, amount: 2, prep: finely-chopped}
  - {item: ground-cumin, amount: 2 tsp}
  - {item: black-beans, amount: 500 g, prep: then-rinsed}
  - {item: water, amount: 120 ml}
  - {item: corn-tortilla, amount: 12}
  - {item: avocado, amount: 2, prep: sliced}
steps:
  - uses: [red-cabbage, lime, salt 1/2]
    en: Scrunch the cabbage with the lime juice and half the salt until it softens.
    fr: Malaxez le chou avec le jus de citron vert et la moitié du sel pour l'attendrir.
    es: Masajea la col lombarda con el zumo de lima y la mitad de la sal hasta que se ablande.
  - uses: [olive-oil, garlic-clove, ground-cumin, black-beans, water, salt 1/2]
    timers: [{en: Beans, fr: Haricots, es: Frijoles}]
    en: Fry the garlic and cumin in the oil over medium heat until fragrant. Add the beans, water and remaining salt and simmer for 5 minutes, crushing them roughly, until thick. Add a splash of water if it starts to stick.
    fr: Faites revenir l'ail et le cumin dans l'huile à feu moyen. Dès qu'ils embaument, ajoutez les haricots, l'eau et le reste du sel. Laissez épaissir 5 minutes en écrasant grossièrement les haricots. Ajoutez un peu d'eau si le fond attache.
    es: Sofríe el ajo y el comino en el aceite a fuego medio hasta que suelten su aroma. Añade los frijoles, el agua y el resto de la sal y cuece 5 minutos, machacándolos un poco, hasta que espesen. Añade un chorrito de agua si empiezan a pegarse.
  - uses: [corn-tortilla, avocado]
    en: While the beans simmer, warm the tortillas a few at a time in a hot dry pan until pliable. Fill with the beans, cabbage and avocado.
    fr: Pendant que les haricots mijotent, assouplissez les tortillas à sec dans une poêle bien chaude, en plusieurs fois. Garnissez-les de haricots, de chou et d'avocat.
    es: Mientras se hacen los frijoles, calienta las tortillas por tandas en una sartén sin aceite hasta que estén flexibles. Rellénalas con los frijoles, la col y el aguacate.
