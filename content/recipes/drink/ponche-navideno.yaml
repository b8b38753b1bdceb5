title: {en: Mexican Christmas punch, fr: Punch de Noël mexicain, es: Ponche navideño}
short: {en: Christmas punch, fr: Punch de Noël, es: Ponche navideño}
description:
  en: A steaming pot of guava, tamarind and hibiscus, with fruit to eat by the spoon.
  fr: Une marmite fumante de goyave, tamarin et hibiscus, dont on mange les fruits à la cuillère.
  es: La olla de las posadas, con guayaba, tamarindo, jamaica y fruta para comer a cucharadas.
cuisine: mexican
category: hot-drink
picture:
  vessel: glass-mug
  layers:
    - {part: liquid, level: [0, 0.88], colour: '#b9381e'}
    - {part: chunk, of: apple, n: 7, at: [0, 22], spread: [34, 44], colour: '#f6dc9c'}
    - {part: disc, of: guava, n: 3, at: [0, 10], spread: [26, 36], size: 1.6, colour: '#f6a890', accent: '#dcd060'}
    - {part: raisin, n: 4, at: [0, 44], spread: [32, 22], size: 2}
    - {part: cinnamon-stick, at: [24, -54], turn: -60, size: 1.4}
    - {part: tamarind-pod, at: [-50, 78], over: true}
    - {part: rising-steam, at: [-18, -76], size: 0.85, over: true}
vibes: [cozy, adventurous]
effort: medium
servings: 8
minutes: {active: 25, total: 70}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: tamarind-pods, amount: 80 g}
  - {item: water, amount: 2400 ml}
  - {item: dried-hibiscus, amount: 15 g, prep: rinsed}
  - {item: piloncillo, amount: 180 g}
  - {item: cinnamon-stick, amount: 2}
  - {item: apple, amount: 2, prep: diced}
  - {item: pear, amount: 1, prep: diced}
  - {item: prune, amount: 8}
  - {item: guava, amount: 400 g, prep: in-wedges}
  - {item: orange, amount: 1, prep: juiced}
steps:
  - uses: [tamarind-pods, water, dried-hibiscus]
    timers: [{en: Tamarind, fr: Tamarin, es: Tamarindo}]
    en: Crack off the tamarind shells and pull away the strings. Boil the pulp with the water and hibiscus over medium heat for 10 minutes, until deep red. Strain into a large pot, pressing hard.
    fr: Ôtez la coque et les fils du tamarin. Faites bouillir la pulpe avec l'eau et l'hibiscus 10 minutes à feu moyen, jusqu'à ce que le liquide soit rouge foncé. Filtrez dans une marmite en pressant bien.
    es: Quita la cáscara y las hebras al tamarindo. Hierve la pulpa con el agua y la jamaica 10 minutos a fuego medio, hasta que el líquido tenga un color rojo intenso. Cuélalo sobre una olla grande, apretando bien.
  - uses: [piloncillo, cinnamon-stick, apple, pear, prune]
    timers: [{en: Fruit, fr: Fruits, es: Fruta}]
    en: Add the piloncillo, cinnamon, apples, pear and prunes. Simmer, half covered, over low heat for 15 minutes, until the sugar has dissolved and the prunes are plump.
    fr: Ajoutez la panela, la cannelle, les pommes, la poire et les pruneaux. Laissez frémir 15 minutes à feu doux, à demi couvert, jusqu'à ce que le sucre soit fondu et les pruneaux gonflés.
    es: Añade el piloncillo, la canela, las manzanas, la pera y las ciruelas. Cuece medio tapado 15 minutos a fuego bajo, hasta que el piloncillo se disuelva y las ciruelas se hinchen.
  - uses: [guava]
    timers: [{en: Guavas, fr: Goyaves, es: Guayabas}]
    en: Add the guavas and simmer for 12 minutes, until soft but still in one piece.
    fr: Ajoutez les goyaves et poursuivez la cuisson 12 minutes, jusqu'à ce qu'elles soient tendres sans se défaire.
    es: Echa las guayabas y cuece 12 minutos, hasta que estén blandas pero enteras.
  - uses: [orange]
    en: Stir in the orange juice off the heat. Ladle into mugs with plenty of fruit, and hand out spoons.
    fr: Incorporez le jus d'orange hors du feu. Servez à la louche dans de grandes tasses, avec beaucoup de fruits et une cuillère.
    es: Añade el zumo de naranja fuera del fuego. Sirve en tazas, con bastante fruta y una cuchara.
