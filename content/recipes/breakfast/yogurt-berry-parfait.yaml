title: {en: Yogurt and berry parfait, fr: Verrine de yaourt aux fruits rouges, es: Vasito de yogur con frutos rojos}
short: {en: Berry parfait, fr: Verrine de yaourt, es: Vasito de yogur}
description:
  en: Cool yogurt layered with juicy berries and a quick toasted oat crunch.
  fr: Du yaourt frais, des fruits juteux et un croustillant d'avoine fait à la poêle.
  es: Capas de yogur frío, fruta jugosa y un crujiente rápido de avena.
cuisine: american
category: fruit
picture:
  vessel: tall-glass
  layers:
    - {part: liquid, level: [0, 0.18], colour: '#c92a48'}
    - {part: liquid, level: [0.18, 0.4], colour: white, accent: cream}
    - {part: liquid, level: [0.4, 0.56], colour: '#c92a48'}
    - {part: liquid, level: [0.56, 0.9], colour: white, accent: cream}
    - {part: strawberry, n: 4, place: row, at: [0, 10], spread: 36, size: 1.1}
    - {part: raspberry, n: 5, place: row, at: [0, 70], spread: 32, size: 1.2}
    - {part: crumbs, at: [0, -54], spread: [48, 14], over: true}
    - {part: raspberry, n: 2, place: row, at: [0, -62], spread: 26, size: 1.6, over: true}
    - {part: strawberry, at: [0, -70], size: 1.6, over: true}
alsoFor: [snack]
vibes: [light, fresh]
effort: easy
servings: 2
minutes: {active: 12, total: 15}
needs: []
ingredients:
  - {item: oats, amount: 30 g}
  - {item: sliced-almonds, amount: 2 tbsp}
  - {item: honey, amount: 2 tbsp}
  - {item: raspberry, amount: 125 g}
  - {item: strawberry, amount: 150 g, prep: quartered}
  - {item: yogurt, amount: 375 g}
  - {item: lemon-zest, amount: 1/2 tsp}
steps:
  - uses: [oats, sliced-almonds]
    timers: [{en: Oats, fr: Avoine, es: Avena}]
    en: Stir the oats and almonds in a dry skillet over medium heat for 3–4 minutes, until they smell like cookies and the nuts are golden.
    fr: Faites griller à sec les flocons d'avoine et les amandes dans une poêle, 3 à 4 minutes à feu moyen, en remuant, jusqu'à ce qu'ils blondissent et sentent le biscuit.
    es: Tuesta los copos de avena y las almendras en una sartén sin grasa a fuego medio de 3 a 4 minutos, removiendo, hasta que se doren y huelan a galleta.
  - uses: [honey 1/2]
    timers: [{en: Honey, fr: Miel, es: Miel}, {en: Oat crunch, fr: Croustillant, es: Enfriar el crujiente}]
    en: Add half the honey and stir for 1 minute, until it bubbles and turns amber. Spread on parchment paper and leave for 5 minutes, until cool and crisp.
    fr: Ajoutez la moitié du miel et remuez 1 minute, jusqu'à ce qu'il mousse et prenne une teinte ambrée. Étalez sur du papier cuisson et laissez refroidir 5 minutes, le temps que le mélange durcisse.
    es: Añade la mitad de la miel y remueve 1 minuto, hasta que burbujee y tome color ámbar. Extiende sobre papel de horno y deja enfriar 5 minutos, hasta que quede crujiente.
  - uses: [raspberry, strawberry, honey 1/2]
    en: Crush the raspberries with the remaining honey to make a rough sauce, then fold in the strawberries.
    fr: Écrasez grossièrement les framboises avec le reste du miel, puis ajoutez les fraises.
    es: Aplasta las frambuesas con el resto de la miel para hacer una salsa con trocitos y añade las fresas.
  - uses: [yogurt, lemon-zest]
    en: Beat the yogurt smooth with the lemon zest. Layer it with the fruit in tall glasses and crumble the oats on top just before eating.
    fr: Lissez le yaourt avec le zeste de citron. Alternez yaourt et fruits dans de grands verres et émiettez le croustillant dessus au moment de servir.
    es: Bate el yogur con la ralladura de limón. Altérnalo con la fruta en vasos altos y desmenuza el crujiente por encima justo antes de servir.
