title: {en: Fattoush, fr: Fattouche, es: Ensalada fatush}
short: {en: Fattoush, fr: Fattouche, es: Fatush}
description:
  en: Crunchy garden vegetables and shards of pita, tart with sumac.
  fr: Crudités et éclats de pita grillé, acidulés au sumac.
  es: Hortalizas crujientes y trozos de pita tostada, con la acidez del zumaque.
cuisine: lebanese
category: salad
picture:
  vessel: bowl
  colour: navy
  layers:
    - {part: leaves}
    - {part: cucumber, n: 8, size: 1.05}
    - {part: tomato-wedge, n: 8, size: 1.2}
    - {part: radish, n: 8, size: 1.2}
    - {part: chip, of: pita, n: 9, size: 0.99, colour: '#e5b062'}
    - {part: seeds, of: sumac, n: 70, size: 0.7, colour: wine}
    - {part: sprig}
vibes: [fresh, light]
effort: easy
servings: 4
minutes: {active: 20, total: 25}
needs: [oven]
ingredients:
  - {item: pita, amount: 2}
  - {item: olive-oil, amount: 4 tbsp}
  - {item: sumac, amount: 4 tsp}
  - {item: lemon-juice, amount: 3 tbsp}
  - {item: garlic-clove, amount: 1, prep: finely-grated}
  - {item: salt, amount: 3/4 tsp}
  - {item: tomato, amount: 3, prep: in-chunks}
  - {item: cucumber, amount: 1, prep: diced}
  - {item: radish, amount: 8, prep: in-thin-rounds}
  - {item: spring-onion, amount: 3, prep: sliced}
  - {item: romaine, amount: 1, prep: in-strips}
  - {item: mint, amount: 15 g, prep: leaves}
  - {item: parsley, amount: 25 g, prep: roughly-chopped}
steps:
  - uses: [pita, olive-oil 1/4, sumac 1/4]
    en: Preheat the oven to 190 °C (375 °F). Split the pitas into thin rounds, brush with a little of the olive oil and dust with a little of the sumac.
    fr: Préchauffez le four à 190 °C (375 °F). Séparez les pains pita en fins disques, badigeonnez-les d'un peu d'huile et saupoudrez-les d'un peu de sumac.
    es: Precalienta el horno a 190 °C (375 °F). Abre los panes de pita en discos finos, píntalos con un poco de aceite y espolvoréalos con un poco de zumaque.
  - timers: [{en: Pita, fr: Pita, es: Pita}]
    en: Bake on a sheet, in batches if need be, for 6–8 minutes, until golden and dry enough to snap. Leave to cool.
    fr: Enfournez les pains 6 à 8 minutes sur une plaque, en plusieurs fournées au besoin, jusqu'à ce qu'ils soient dorés et cassants. Laissez refroidir.
    es: Hornéalos en una bandeja de 6 a 8 minutos, por tandas si hace falta, hasta que estén dorados y quebradizos. Deja que se enfríen.
  - uses: [lemon-juice, garlic-clove, salt, sumac 3/4, olive-oil 3/4]
    en: Whisk the lemon juice, garlic and salt in a large bowl with the rest of the sumac and oil.
    fr: Dans un grand saladier, fouettez le jus de citron, l'ail et le sel avec le reste du sumac et de l'huile.
    es: Bate en una ensaladera grande el zumo de limón, el ajo y la sal con el resto del zumaque y del aceite.
  - uses: [tomato, cucumber, radish, spring-onion]
    en: Add the tomatoes, cucumber, radishes and scallions and turn them in the dressing.
    fr: Ajoutez les tomates, le concombre, les radis et les oignons nouveaux, et enrobez-les de sauce.
    es: Añade los tomates, el pepino, los rabanitos y las cebolletas finas y mézclalos con el aliño.
  - uses: [romaine, mint, parsley]
    en: At the table, add the romaine, mint and parsley, shatter the pita over the top and toss.
    fr: Au moment de servir, ajoutez la romaine, la menthe et le persil, brisez le pain par-dessus et mélangez.
    es: Justo antes de servir, agrega la lechuga, la menta y el perejil, trocea la pita por encima y remueve.
