title: {en: Peach iced tea, fr: Thé glacé à la pêche, es: Té helado de melocotón}
short: {en: Peach iced tea, fr: Thé glacé pêche, es: Té de melocotón}
description:
  en: Black tea with ripe peaches, lemon and mint, for a hot afternoon.
  fr: Thé noir, pêches mûres, citron et menthe, pour les après-midi de chaleur.
  es: Té negro con melocotones maduros, limón y menta para una tarde de calor.
cuisine: american
category: cold-drink
picture:
  vessel: tall-glass
  layers:
    - {part: liquid, level: [0, 0.88], colour: '#dc7c26', accent: '#a9400f'}
    - {part: ice, n: 5, at: [0, 0], spread: [22, 40]}
    - {part: fruit-slice, n: 3, at: [0, 20], spread: [14, 42], size: 1.4, colour: '#fbb85a', accent: '#e2482a'}
    - {part: sprig, at: [-14, -64], size: 1.4, over: true}
    - {part: blushing-peach, at: [-52, 62], size: 1.15, over: true}
vibes: [fresh, light]
effort: medium
servings: 4
minutes: {active: 15, total: 55}
needs: [blender]
ingredients:
  - {item: peach, amount: 4, prep: in-wedges}
  - {item: sugar, amount: 65 g}
  - {item: lemon-juice, amount: 2 tbsp}
  - {item: water, amount: 840 ml, prep: cold}
  - {item: black-tea, amount: 4 tsp}
  - {item: mint, amount: to serve}
  - {item: ice-cube, amount: to serve}
steps:
  - uses: [peach 3/4, sugar, lemon-juice]
    timers: [{en: Peaches, fr: Pêches, es: Melocotones}]
    en: Crush most of the peaches with the sugar and lemon juice. Leave for 25 minutes, until they sit in their own syrup.
    fr: Écrasez la plus grande partie des pêches avec le sucre et le jus de citron. Laissez macérer 25 minutes, jusqu'à ce qu'elles baignent dans leur sirop.
    es: Aplasta la mayor parte de los melocotones con el azúcar y el zumo de limón. Deja macerar 25 minutos, hasta que suelten abundante jugo.
  - uses: [water 1/2, black-tea]
    timers: [{en: Tea, fr: Thé, es: Té}]
    en: Meanwhile, boil half the water, pour it over the tea and steep for 4 minutes, until copper colored. Strain without pressing the leaves and let it cool.
    fr: Pendant ce temps, faites bouillir la moitié de l'eau, puis versez-la sur le thé et laissez infuser 4 minutes, jusqu'à obtenir une teinte cuivrée. Filtrez sans presser les feuilles et laissez tiédir.
    es: Mientras, hierve la mitad del agua e infusiona en ella el té 4 minutos, hasta que tome un color cobrizo. Cuélalo sin apretar las hojas y deja que se temple.
  - uses: [water 1/2]
    timers: [{en: Pitcher chilling, fr: Pichet au frais, es: Jarra en la nevera}]
    en: Blend the crushed fruit with the remaining water, in batches if need be, and pass through a fine sieve into a pitcher. Add the tea and refrigerate for 20 minutes, until cool. For a crowd, use several pitchers.
    fr: Mixez les fruits macérés avec le reste de l'eau, en plusieurs fois au besoin, et passez au tamis dans un pichet. Ajoutez le thé et laissez rafraîchir 20 minutes au réfrigérateur. Pour une grande tablée, prévoyez plusieurs pichets.
    es: Tritura la fruta macerada con el resto del agua, por tandas si hace falta, y pásala a una jarra por un colador fino. Añade el té y refrigera 20 minutos, hasta que la bebida esté fresca. Si preparas mucha cantidad, usa varias jarras.
  - uses: [peach 1/4, mint, ice-cube]
    en: Fill glasses with ice, the remaining peach wedges and the mint. Stir the tea and pour it over.
    fr: Répartissez dans les verres les glaçons, le reste des pêches et la menthe. Remuez le thé et versez-le par-dessus.
    es: Llena los vasos con hielo, el melocotón restante y la menta. Remueve el té y sírvelo encima.
