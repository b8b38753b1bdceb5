title: {en: Champurrado, fr: Champurrado au chocolat et au maïs, es: Champurrado}
short: {en: Champurrado, fr: Champurrado, es: Champurrado}
description:
  en: Mexican hot chocolate thickened with corn masa until it is almost a meal.
  fr: Un chocolat chaud mexicain, épaissi à la farine de maïs, presque un repas.
  es: Atole de chocolate, canela y piloncillo, tan espeso que es casi una comida.
cuisine: mexican
category: hot-drink
picture:
  vessel: mug
  colour: blue
  layers:
    - {part: puree, colour: '#8f5c3c'}
    - {part: milk-froth, at: [0, -36], spread: [38, 15], colour: '#b98a64'}
    - {part: cinnamon-stick, at: [26, -58], turn: -55, size: 1.3, over: true}
    - {part: chocolate-tile, n: 2, at: [-56, 68], spread: [14, 4], size: 1.3, over: true}
alsoFor: [breakfast]
vibes: [cozy, comforting, indulgent]
effort: medium
servings: 4
minutes: {active: 25, total: 45}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [20]}
ingredients:
  - {item: water, amount: 720 ml}
  - {item: piloncillo, amount: 80 g, prep: chopped}
  - {item: cinnamon-stick, amount: 1}
  - {item: masa-harina, amount: 60 g}
  - {item: milk, amount: 480 ml}
  - {item: dark-chocolate, amount: 100 g, prep: chopped}
  - {item: salt, amount: pinch}
steps:
  - uses: [water 2/3, piloncillo, cinnamon-stick]
    timers: [{en: Syrup, fr: Sirop, es: Piloncillo}]
    en: Simmer most of the water with the piloncillo and cinnamon in a heavy {pan} saucepan over medium heat for 10 minutes, until dissolved and fragrant.
    fr: Dans une casserole de {pan} à fond épais, faites frémir la plus grande partie de l'eau avec la panela et la cannelle 10 minutes à feu moyen, jusqu'à obtenir un sirop léger et parfumé.
    es: Hierve la mayor parte del agua con el piloncillo y la canela en una olla de {pan} con fondo grueso, 10 minutos a fuego medio, hasta que el piloncillo se disuelva y la canela suelte su aroma.
  - uses: [masa-harina, water 1/3]
    en: Whisk the masa harina with the remaining cold water until free of lumps. Pour it through a sieve into the pan, whisking as you go.
    fr: Délayez la masa harina au fouet dans le reste de l'eau, froide, jusqu'à ce qu'il n'y ait plus de grumeaux. Versez dans la casserole à travers une passoire, en fouettant.
    es: Deslíe la harina de maíz en el resto del agua, fría, hasta que no queden grumos. Vierte la mezcla en la olla a través de un colador, sin dejar de batir.
  - uses: [milk, dark-chocolate, salt]
    timers: [{en: Champurrado, fr: Champurrado, es: Champurrado}]
    en: Add the milk, chocolate and salt and bring back to a simmer. Cook over low heat for 15 minutes, scraping the bottom often, until as thick as cream and no longer gritty.
    fr: Ajoutez le lait, le chocolat et le sel, et ramenez à frémissement. Cuisez 15 minutes à feu doux en raclant souvent le fond, jusqu'à obtenir une texture crémeuse, qui ne soit plus granuleuse.
    es: Añade la leche, el chocolate y la sal, y deja que vuelva a hervir. Cuece 15 minutos a fuego bajo, raspando el fondo a menudo, hasta que el champurrado esté espeso como la nata y ya no se note arenoso.
  - en: Remove the cinnamon and roll the whisk between your palms to raise a froth. Sip carefully, as it holds its heat.
    fr: Retirez la cannelle et faites mousser en roulant le fouet entre vos paumes. Buvez prudemment, car le champurrado reste longtemps brûlant.
    es: Retira la canela y haz espuma girando un molinillo o unas varillas entre las palmas. Bebe con cuidado, porque conserva mucho el calor.
