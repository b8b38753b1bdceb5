title: {en: Lime chicken and avocado salad, fr: Salade de poulet à l'avocat et au citron vert, es: Ensalada de pollo y aguacate con lima}
short: {en: Chicken and avocado, fr: Poulet à l'avocat, es: Pollo con aguacate}
description:
  en: Warm cumin chicken over crisp lettuce, corn and avocado.
  fr: Du poulet tiède au cumin sur de la salade croquante, du maïs et de l'avocat.
  es: Pollo templado al comino sobre lechuga crujiente, maíz y aguacate.
cuisine: american
category: salad
picture:
  vessel: stoneware-bowl
  colour: clay
  layers:
    - {part: leaves}
    - {part: corn, n: 36, size: 1.3}
    - {part: cherry-tomato, n: 8, place: ring, spread: 64, size: 1.15}
    - {part: avocado, n: 5, place: fan, at: [8, 38], spread: 26, size: 1.3, turn: -10}
    - {part: carved-cutlet, at: [-2, -18], turn: -14, accent: '#c9772e'}
alsoFor: [lunch]
vibes: [fresh]
effort: easy
servings: 2
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [26]}
ingredients:
  - {item: chicken-breast, amount: 300 g}
  - {item: ground-cumin, amount: 1 tsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: olive-oil, amount: 3 tbsp}
  - {item: lime-juice, amount: 2 tbsp}
  - {item: romaine, amount: 200 g, prep: torn}
  - {item: corn, amount: 140 g, prep: drained}
  - {item: cherry-tomato, amount: 150 g, prep: halved}
  - {item: avocado, amount: 1, prep: diced}
steps:
  - uses: [chicken-breast, ground-cumin, salt 1/2, olive-oil 1/3]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Slice the chicken into thin cutlets and rub with the cumin and half the salt. Fry in a little of the oil in a {pan} skillet over medium-high heat for 7 minutes, turning halfway, until golden and at 74 °C (165 °F). Let it rest.
    fr: Tranchez le poulet en fines escalopes et frottez-les de cumin et de la moitié du sel. Dans une poêle de {pan}, faites-les dorer 7 minutes à feu assez vif dans un peu d'huile, en les retournant à mi-cuisson, jusqu'à 74 °C (165 °F) à cœur. Laissez reposer.
    es: Abre el pollo en filetes finos y frótalos con el comino y la mitad de la sal. En una sartén de {pan}, dóralos 7 minutos a fuego medio-alto con parte del aceite, dándoles la vuelta a media cocción, hasta que alcancen 74 °C (165 °F). Déjalos reposar.
  - uses: [lime-juice, olive-oil 2/3, salt 1/2]
    en: While it cooks, cut the vegetables and whisk the lime juice with the remaining oil and salt in a large bowl.
    fr: Pendant la cuisson, coupez les légumes et fouettez le jus de citron vert avec le reste de l'huile et du sel dans un saladier.
    es: Mientras se hace el pollo, corta las hortalizas y bate el zumo de lima con el resto del aceite y de la sal en una ensaladera.
  - uses: [romaine, corn, cherry-tomato, avocado]
    en: Toss in the lettuce, corn, tomatoes and avocado. Slice the chicken and lay it on top with its juices.
    fr: Ajoutez la salade, le maïs, les tomates et l'avocat, et mélangez. Émincez le poulet et posez-le dessus avec son jus.
    es: Añade la lechuga, el maíz, los tomates y el aguacate y mezcla. Corta el pollo en tiras y ponlo encima con su jugo.
