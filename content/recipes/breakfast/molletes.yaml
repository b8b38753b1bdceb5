title: {en: Molletes with pico de gallo, fr: Molletes mexicains aux haricots et au fromage, es: Molletes mexicanos con pico de gallo}
short: {en: Molletes, fr: Molletes, es: Molletes}
description:
  en: Toasted bread spread with refried beans and buried under bubbling cheese.
  fr: Du pain grillé tartiné de haricots écrasés et gratiné sous une couche de fromage.
  es: Pan tostado con frijoles refritos y una buena capa de queso gratinado.
cuisine: mexican
category: sandwich
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: baguette-half, n: 2, place: row, spread: 30, size: 1.08, turn: 70}
    - {part: ladled, of: black-beans, at: [-10, -28], spread: [66, 22], turn: -20, colour: '#6e4434'}
    - {part: ladled, of: black-beans, at: [10, 28], spread: [66, 22], turn: -20, colour: '#6e4434'}
    - {part: mozzarella-pool, n: 6, place: row, at: [-10, -28], spread: 48, size: 1.3, turn: -20, colour: '#fbdc84'}
    - {part: mozzarella-pool, n: 6, place: row, at: [10, 28], spread: 48, size: 1.3, turn: -20, colour: '#fbdc84'}
    - {part: dice, of: tomato, n: 10, at: [-10, -28], spread: [26, 12], size: 1.3, colour: tomato}
    - {part: dice, of: tomato, n: 10, at: [10, 28], spread: [26, 12], size: 1.3, colour: tomato}
    - {part: chili, n: 2, place: row, at: [-10, -28], spread: 38, turn: -20, size: 1.4, colour: green}
    - {part: chili, n: 2, place: row, at: [10, 28], spread: 38, turn: -20, size: 1.4, colour: green}
    - {part: flat-leaf, n: 2, place: row, spread: 30, turn: 70, size: 1.5}
alsoFor: [lunch, dinner]
vibes: [comforting, indulgent]
effort: easy
servings: 4
minutes: {active: 27, total: 30}
needs: [oven]
ingredients:
  - {item: tomato, amount: 2, prep: finely-diced}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: jalapeno, amount: 1, prep: seeded-chopped}
  - {item: cilantro, amount: 3 tbsp, prep: chopped}
  - {item: lime-juice, amount: 1 tbsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: butter, amount: 50 g, prep: softened}
  - {item: black-beans, amount: 400 g}
  - {item: water, amount: 120 ml}
  - {item: baguette, amount: 1}
  - {item: mozzarella, amount: 200 g, prep: grated}
steps:
  - uses: [tomato, onion 1/2, jalapeno, cilantro, lime-juice, salt 1/2]
    en: Heat the broiler. For the pico de gallo, mix the tomatoes, half the onion, the jalapeño, cilantro, lime juice and half the salt.
    fr: Allumez le gril du four. Pour le pico de gallo, mélangez les tomates, la moitié de l'oignon, le jalapeño, la coriandre, le jus de citron vert et la moitié du sel.
    es: Enciende el grill. Para el pico de gallo, mezcla los tomates, la mitad de la cebolla, el jalapeño, el cilantro, el zumo de lima y la mitad de la sal.
  - uses: [butter 1/2, onion 1/2]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Melt half the butter in a skillet over medium heat and cook the rest of the onion for 4 minutes, until golden at the edges.
    fr: Faites fondre la moitié du beurre dans une poêle à feu moyen et faites-y blondir le reste de l'oignon 4 minutes.
    es: Derrite la mitad de la mantequilla en una sartén a fuego medio y sofríe el resto de la cebolla 4 minutos, hasta que empiece a dorarse.
  - uses: [black-beans, water, salt 1/2]
    timers: [{en: Beans, fr: Haricots, es: Frijoles}]
    en: Add the beans, water and remaining salt. Mash as they bubble for 4–5 minutes, until you have a soft, spreadable paste. Add a splash of water if it starts to stick.
    fr: Ajoutez les haricots, l'eau et le reste du sel. Laissez mijoter 4 à 5 minutes en écrasant les haricots, jusqu'à obtenir une purée souple à tartiner. Ajoutez un peu d'eau si le fond attache.
    es: Añade los frijoles, el agua y el resto de la sal. Machácalos al fuego de 4 a 5 minutos, hasta tener una pasta suave que se pueda untar. Añade un chorrito de agua si empieza a pegarse.
  - uses: [baguette, butter 1/2]
    timers: [{en: Bread, fr: Pain, es: Pan}]
    en: Cut the baguette into hand-length pieces, split them and pull out a little crumb. Spread with the remaining butter and broil on a baking sheet for 1–2 minutes, until golden. If they do not all fit, broil them in batches, now and once topped.
    fr: Coupez la baguette en tronçons, ouvrez-les et retirez un peu de mie. Tartinez-les du reste de beurre et passez-les 1 à 2 minutes sous le gril, sur une plaque, pour les dorer. S'ils ne tiennent pas tous, faites plusieurs fournées, ici comme pour les gratiner.
    es: Corta la barra de pan en trozos del largo de una mano, ábrelos y quítales un poco de miga. Úntalos con la mantequilla restante y tuéstalos bajo el grill, en una bandeja, de 1 a 2 minutos, hasta que se doren. Si no caben todos, hazlo por tandas, también al gratinarlos.
  - uses: [mozzarella]
    timers: [{en: Cheese, fr: Fromage, es: Queso}]
    en: Spread thickly with the beans, cover with the mozzarella, which stands in for Oaxaca cheese, and broil for 3 minutes, until bubbling and spotted brown. Spoon on the pico de gallo at the table.
    fr: Garnissez généreusement de haricots, couvrez de mozzarella, qui remplace le fromage Oaxaca, et faites gratiner 3 minutes, jusqu'à ce que le fromage bouillonne et dore. Ajoutez le pico de gallo à table.
    es: Unta el pan con una capa gruesa de frijoles, cúbrelo con la mozzarella, que sustituye al queso Oaxaca, y gratina 3 minutos, hasta que burbujee y se dore. Añade el pico de gallo en la mesa.
