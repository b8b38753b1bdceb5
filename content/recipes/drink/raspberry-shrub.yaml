title: {en: Raspberry shrub, fr: Shrub à la framboise, es: Shrub de frambuesa}
short: {en: Raspberry shrub, fr: Shrub framboise, es: Shrub de frambuesa}
description:
  en: A tangy syrup of raw berries and vinegar, lengthened with bubbles.
  fr: Un sirop acidulé de fruits crus et de vinaigre, allongé d'eau pétillante.
  es: Un sirope ácido de fruta cruda y vinagre, rebajado con agua con gas.
cuisine: american
category: cold-drink
picture:
  vessel: short-glass
  layers:
    - {part: liquid, level: [0, 0.85], colour: '#f47f96', accent: '#c9184a'}
    - {part: ice, n: 4, at: [0, 4], spread: [32, 24]}
    - {part: bubbles, level: [0, 0.8], size: 1.3}
    - {part: raspberry, n: 5, at: [0, -10], spread: [38, 22], size: 1.6}
    - {part: sprig, at: [28, -46], size: 1.4, over: true}
    - {part: raspberry, n: 3, at: [-58, 78], spread: [16, 5], size: 1.6, over: true}
vibes: [fresh, light]
effort: project
servings: 8
minutes: {active: 15, total: 1455}
needs: []
ingredients:
  - {item: raspberry, amount: 250 g}
  - {item: sugar, amount: 150 g}
  - {item: cider-vinegar, amount: 120 ml}
  - {item: ice-cube, amount: to serve}
  - {item: sparkling-water, amount: 1.5 l, prep: cold}
  - {item: mint, amount: to serve}
steps:
  - uses: [raspberry, sugar]
    en: Crush the raspberries with the sugar in a very clean glass jar, until no berry is whole.
    fr: Écrasez les framboises avec le sucre dans un bocal en verre bien propre, sans laisser de fruit entier.
    es: Aplasta las frambuesas con el azúcar en un tarro de cristal muy limpio, hasta que no quede ninguna entera.
  - timers: [{en: Raspberries, fr: Framboises, es: Frambuesas}]
    en: Cover and refrigerate for 12 hours, until the fruit is swimming in syrup.
    fr: Couvrez et laissez macérer 12 heures au réfrigérateur, jusqu'à ce que les fruits baignent dans le sirop.
    es: Tapa y refrigera 12 horas, hasta que la fruta quede cubierta de su jugo.
  - uses: [cider-vinegar]
    timers: [{en: Syrup, fr: Sirop, es: Sirope}]
    en: Stir in the vinegar to dissolve the last of the sugar. Chill for 12 hours more, until it smells of fruit first and vinegar second.
    fr: Ajoutez le vinaigre et remuez pour dissoudre le sucre restant. Remettez 12 heures au frais, jusqu'à ce que le parfum du fruit l'emporte sur celui du vinaigre.
    es: Añade el vinagre y remueve para disolver el azúcar que quede. Refrigera otras 12 horas, hasta que la mezcla huela más a fruta que a vinagre.
  - en: Press through a fine sieve, discard the seeds and bottle the syrup. Store it in the fridge.
    fr: Passez au tamis en pressant, jetez les pépins et mettez le sirop en bouteille. Conservez-le au réfrigérateur.
    es: Pásala por un colador fino, apretando bien, desecha las pepitas y embotella el sirope. Consérvalo en la nevera.
  - uses: [ice-cube, sparkling-water, mint]
    en: Pour a finger of syrup into each glass, add ice and top up with the sparkling water. Stir gently and add some mint.
    fr: Versez un doigt de sirop dans chaque verre, ajoutez des glaçons et complétez d'eau gazeuse. Remuez doucement et décorez de menthe.
    es: Pon un dedo de sirope en cada vaso, añade hielo y completa con el agua con gas. Remueve con suavidad y decora con menta.
