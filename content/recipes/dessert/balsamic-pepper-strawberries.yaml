title: {en: Strawberries with balsamic and black pepper, fr: Fraises au balsamique et au poivre, es: Fresas con balsámico y pimienta}
short: {en: Peppery strawberries, fr: Fraises au poivre, es: Fresas con pimienta}
description:
  en: Vinegar and pepper sound wrong, but they make strawberries taste twice as ripe.
  fr: Le vinaigre et le poivre étonnent, mais réveillent tout le parfum des fraises.
  es: El vinagre y la pimienta sorprenden, pero sacan todo el sabor de las fresas.
cuisine: italian
category: fruit
picture:
  vessel: bowl
  colour: white
  layers:
    - {part: puree, colour: '#6f1420'}
    - {part: strawberry, n: 12, size: 1.8}
    - {part: cut-strawberry, n: 13, size: 1.6}
    - {part: drizzle, spread: 52, colour: '#4a1620', size: 0.8}
    - {part: flakes, n: 24}
    - {part: leaf, n: 4, spread: 44, size: 1.3}
vibes: [fresh, light, adventurous]
effort: easy
servings: 4
minutes: {active: 10, total: 25}
needs: []
ingredients:
  - {item: strawberry, amount: 600 g, prep: ripe}
  - {item: sugar, amount: 2 tbsp}
  - {item: balsamic-vinegar, amount: 4 tsp}
  - {item: peppercorns, amount: 1/4 tsp}
  - {item: basil, amount: 2 tbsp, prep: leaves}
steps:
  - uses: [strawberry]
    en: Rinse the strawberries before hulling them, so that they take in no water. Pat dry, then halve the small ones and quarter the large.
    fr: Rincez les fraises avant de les équeuter, pour qu'elles ne se gorgent pas d'eau. Épongez-les et coupez-les en deux ou en quartiers selon leur taille.
    es: Lava las fresas antes de quitarles el rabito, para que no absorban agua. Sécalas y córtalas en mitades o en cuartos, según su tamaño.
  - uses: [sugar, balsamic-vinegar]
    timers: [{en: Strawberries, fr: Fraises, es: Macerar las fresas}]
    en: Toss gently with the sugar and vinegar. Leave at room temperature for 15 minutes, until the sugar has gone and a dark syrup gathers in the bowl.
    fr: Mélangez-les délicatement avec le sucre et le vinaigre. Laissez macérer 15 minutes à température ambiante, jusqu'à ce qu'un sirop sombre se forme au fond.
    es: Mézclalas con cuidado con el azúcar y el vinagre. Déjalas 15 minutos a temperatura ambiente, hasta que el azúcar se disuelva y se forme un almíbar oscuro en el fondo.
  - uses: [peppercorns]
    en: Crush the peppercorns fairly finely in a mortar or under a heavy pan, and stir them through the fruit.
    fr: Concassez le poivre assez finement, au mortier ou sous une casserole, et mêlez-le aux fruits.
    es: Machaca la pimienta en el mortero o con la base de un cazo hasta dejarla bastante fina, y mézclala con la fruta.
  - uses: [basil]
    en: Spoon into bowls with all the syrup and tear the basil over the top.
    fr: Servez dans des coupelles avec tout le sirop et parsemez de basilic déchiré à la main.
    es: Sirve en cuencos con todo el almíbar y esparce la albahaca troceada a mano.
