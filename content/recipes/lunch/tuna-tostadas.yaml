title: {en: Tuna tostadas, fr: Tostadas au thon, es: Tostadas mexicanas de atún}
short: {en: Tuna tostadas, fr: Tostadas au thon, es: Tostadas de atún}
description:
  en: Oven-crisp tortillas piled with limey tuna, jalapeño and avocado.
  fr: Des tortillas dorées au four, garnies d'avocat et de thon au citron vert et au piment.
  es: Tortillas tostadas al horno con atún a la lima, jalapeño y aguacate.
cuisine: mexican
category: tortillas
picture:
  vessel: plate
  colour: blue
  layers:
    - {part: warm-round, at: [-28, -26], size: 1.2, colour: '#efb84c'}
    - {part: julienne, of: cabbage, n: 26, at: [-28, -26], spread: 28, size: 1.2, colour: '#cfe69a'}
    - {part: canned-tuna-flake, n: 7, place: heap, at: [-28, -26], spread: 18, size: 1.1}
    - {part: dice, of: tomato, n: 7, at: [-28, -26], spread: 26, size: 1.3}
    - {part: avocado, n: 2, place: row, at: [-40, -42], spread: 6, turn: -125}
    - {part: warm-round, at: [24, 24], size: 1.3, colour: '#efb84c'}
    - {part: julienne, of: cabbage, n: 30, at: [24, 24], spread: 31, size: 1.2, colour: '#cfe69a'}
    - {part: canned-tuna-flake, n: 8, place: heap, at: [24, 24], spread: 20, size: 1.2}
    - {part: dice, of: tomato, n: 8, at: [24, 24], spread: 30, size: 1.3}
    - {part: avocado, n: 2, place: row, at: [36, 40], spread: 6, size: 1.15, turn: 55}
    - {part: chili, n: 3, at: [18, 14], spread: 18, size: 1.4, colour: green}
    - {part: citrus-wedge, at: [48, -46], size: 1.3, turn: -135, colour: lime}
alsoFor: [dinner]
vibes: [fresh, light]
effort: easy
servings: 4
minutes: {active: 22, total: 30}
needs: [oven]
ingredients:
  - {item: corn-tortilla, amount: 8}
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: red-onion, amount: 1/2, prep: finely-chopped}
  - {item: jalapeno, amount: 1, prep: seeded-chopped}
  - {item: lime-juice, amount: 4 tbsp}
  - {item: salt, amount: 3/4 tsp}
  - {item: canned-tuna, amount: 320 g}
  - {item: tomato, amount: 2, prep: finely-diced}
  - {item: cilantro, amount: 15 g, prep: chopped}
  - {item: avocado, amount: 1, prep: ripe}
  - {item: cabbage, amount: 120 g, prep: shredded}
  - {item: hot-sauce, amount: to serve}
steps:
  - uses: [corn-tortilla, vegetable-oil]
    timers: [{en: Tortillas, fr: Tortillas, es: Tortillas}]
    en: Preheat the oven to 200 °C (400 °F). Brush the tortillas with the oil and bake in a single layer for 10–12 minutes, turning once, until golden and rigid. Use several sheets if need be, and swap them as you turn the tortillas.
    fr: Préchauffez le four à 200 °C (400 °F). Badigeonnez les tortillas d'huile et enfournez-les côte à côte 10 à 12 minutes, en les retournant une fois, jusqu'à ce qu'elles soient dorées et rigides. Au besoin, utilisez plusieurs plaques et intervertissez-les à mi-cuisson.
    es: Precalienta el horno a 200 °C (400 °F). Pinta las tortillas con el aceite y hornéalas en una sola capa de 10 a 12 minutos, dándoles la vuelta una vez, hasta que estén doradas y rígidas. Si hace falta, usa varias bandejas e intercámbialas a media cocción.
  - uses: [red-onion, jalapeno, lime-juice 3/4, salt 2/3]
    en: While they bake, steep the onion and jalapeño in a bowl with most of the lime juice and salt.
    fr: Pendant la cuisson, faites macérer l'oignon et le jalapeño avec la plus grande partie du jus de citron vert et du sel.
    es: Mientras, deja macerar la cebolla y el jalapeño en un bol con la mayor parte del zumo de lima y de la sal.
  - uses: [canned-tuna, tomato, cilantro]
    en: Add the tuna in large flakes with the tomatoes and cilantro, and mix lightly.
    fr: Ajoutez le thon en gros morceaux, les tomates et la coriandre, et mélangez légèrement.
    es: Añade el atún en lascas, los tomates y el cilantro y mezcla con suavidad.
  - uses: [avocado, lime-juice 1/4, salt 1/3]
    en: Mash the avocado flesh with the remaining lime juice and salt and spread it over the cooled tortillas.
    fr: Écrasez la chair de l'avocat avec le reste du jus de citron vert et du sel, et tartinez-en les tortillas refroidies.
    es: Aplasta la pulpa del aguacate con el resto del zumo y de la sal y úntala en las tortillas ya frías.
  - uses: [cabbage, hot-sauce]
    en: Top with the cabbage, then the tuna, leaving its liquid behind. Add hot sauce and eat at once.
    fr: Garnissez de chou, puis de thon, sans son jus. Ajoutez un trait de sauce piquante et mangez aussitôt.
    es: Cúbrelas con el repollo y después con el atún, sin su jugo. Añade salsa picante y cómelas al momento.
