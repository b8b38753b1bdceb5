title: {en: Red curry shrimp noodles, fr: Crevettes au curry rouge et vermicelles, es: Gambas al curry rojo con fideos}
short: {en: Red curry shrimp, fr: Crevettes au curry, es: Gambas al curry}
description:
  en: Shrimp and snow peas in a spicy coconut sauce, over rice vermicelli.
  fr: Crevettes et pois gourmands dans une sauce coco relevée, sur des vermicelles de riz.
  es: Gambas y tirabeques en salsa picante de coco, sobre fideos de arroz.
cuisine: thai
category: curry
picture:
  vessel: stoneware-bowl
  colour: black
  layers:
    - {part: broth, colour: '#e8702c', accent: red}
    - {part: noodles, spread: 54, size: 0.75, colour: '#fdeccc'}
    - {part: wilted-ribbon, of: snow-peas, n: 8, size: 1.2, colour: '#5cab3c'}
    - {part: shrimp, n: 5, place: ring, spread: 42, size: 1.45}
    - {part: citrus-wedge, at: [0, 0], size: 1.2, colour: lime}
vibes: [adventurous, cozy]
effort: easy
servings: 4
minutes: {active: 15, total: 20}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [26]}
ingredients:
  - {item: water, amount: to cover}
  - {item: rice-vermicelli, amount: 250 g}
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: red-curry-paste, amount: 3 tbsp}
  - {item: coconut-milk, amount: 400 ml}
  - {item: brown-sugar, amount: 2 tsp}
  - {item: shrimp, amount: 500 g}
  - {item: snow-peas, amount: 200 g}
  - {item: fish-sauce, amount: 1 tbsp}
  - {item: lime, amount: 1, prep: juiced}
steps:
  - uses: [water, rice-vermicelli]
    timers: [{en: Noodles, fr: Vermicelles, es: Fideos}]
    en: Put the water on to boil and start the sauce meanwhile. Once the water boils, pour it over the vermicelli and soak for 4 minutes, until tender, then drain.
    fr: Mettez l'eau à bouillir et commencez la sauce en attendant. Dès que l'eau bout, versez-la sur les vermicelles, laissez-les tremper 4 minutes, jusqu'à ce qu'ils soient tendres, puis égouttez.
    es: Pon el agua a hervir y, mientras, empieza la salsa. Cuando hierva el agua, viértela sobre los fideos, déjalos en remojo 4 minutos, hasta que estén tiernos, y escúrrelos.
  - uses: [vegetable-oil, red-curry-paste, coconut-milk, brown-sugar]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Fry the curry paste in the oil in a deep {pan} pan over medium heat until fragrant. Add the coconut milk and sugar and simmer for 4 minutes, until smooth.
    fr: Faites revenir la pâte de curry dans l'huile à feu moyen, dans une sauteuse de {pan}, jusqu'à ce qu'elle embaume. Ajoutez le lait de coco et le sucre et laissez frémir 4 minutes, jusqu'à obtenir une sauce lisse.
    es: Sofríe la pasta de curry en el aceite a fuego medio, en una cazuela de {pan}, hasta que suelte su aroma. Añade la leche de coco y el azúcar y cuece 4 minutos, hasta obtener una salsa homogénea.
  - uses: [shrimp, snow-peas, fish-sauce, lime]
    timers: [{en: Shrimp, fr: Crevettes, es: Gambas}]
    en: Add the shrimp and snow peas and simmer for 4 minutes, until the shrimp are pink and opaque. Season with the fish sauce and lime juice and ladle over the noodles.
    fr: Ajoutez les crevettes et les pois gourmands et laissez frémir 4 minutes, jusqu'à ce que les crevettes soient roses et opaques. Assaisonnez de nuoc-mâm et de jus de citron vert et versez sur les vermicelles.
    es: Añade las gambas y los tirabeques y cuece 4 minutos, hasta que las gambas estén rosadas y opacas. Sazona con la salsa de pescado y el zumo de lima y sirve sobre los fideos.
