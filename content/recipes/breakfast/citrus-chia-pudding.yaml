title: {en: Chia pudding with citrus, fr: Pudding de chia aux agrumes, es: Pudin de chía con cítricos}
short: {en: Citrus chia pudding, fr: Chia aux agrumes, es: Chía con cítricos}
description:
  en: A cool, orange-scented pudding heaped with grapefruit and orange segments.
  fr: Un pudding frais parfumé à l'orange, couvert de suprêmes d'agrumes.
  es: Un pudin frío con aroma de naranja, cubierto de gajos de pomelo y naranja.
cuisine: international
category: fruit
picture:
  vessel: short-glass
  layers:
    - {part: liquid, level: [0, 0.78], colour: '#e9dec6'}
    - {part: seeds, n: 200, at: [0, 28], spread: [58, 34], size: 0.9, colour: black}
    - {part: peeled-segment, n: 4, place: fan, at: [-4, -40], spread: 36, size: 1.7, turn: 0, colour: '#f2685a', over: true}
    - {part: peeled-segment, n: 3, place: row, at: [0, -26], spread: 36, size: 1.6, over: true}
    - {part: nuts, n: 8, at: [0, -32], spread: [44, 10], colour: lime, over: true}
    - {part: sprig, at: [8, -62], size: 1.1, over: true}
alsoFor: [snack]
vibes: [fresh, light]
effort: medium
servings: 4
minutes: {active: 15, total: 70}
needs: []
ingredients:
  - {item: oat-milk, amount: 420 ml}
  - {item: maple-syrup, amount: 2 tbsp}
  - {item: orange-zest, amount: 1 tsp}
  - {item: ground-cardamom, amount: 1/4 tsp}
  - {item: chia-seeds, amount: 85 g}
  - {item: orange, amount: 2}
  - {item: grapefruit, amount: 1}
  - {item: pistachios, amount: 2 tbsp, prep: cracked}
  - {item: mint, amount: to serve}
steps:
  - uses: [oat-milk, maple-syrup, orange-zest, ground-cardamom, chia-seeds]
    en: Whisk the oat milk, maple syrup, orange zest and cardamom in a bowl, then sprinkle in the chia seeds, still whisking.
    fr: Fouettez la boisson à l'avoine, le sirop d'érable, le zeste d'orange et la cardamome, puis versez les graines de chia en pluie sans cesser de remuer.
    es: Bate en un bol la bebida de avena, el sirope de arce, la ralladura de naranja y el cardamomo, y añade las semillas de chía en lluvia sin dejar de remover.
  - timers: [{en: "Chia, whisk again", fr: Chia à fouetter, es: Remojo de la chía}]
    en: Leave for 10 minutes, until the seeds begin to swell, and whisk again to break up any clumps at the bottom.
    fr: Attendez 10 minutes que les graines commencent à gonfler, puis fouettez de nouveau pour défaire les amas au fond du bol.
    es: Espera 10 minutos, hasta que las semillas empiecen a hincharse, y bate de nuevo para deshacer los grumos del fondo.
  - timers: [{en: Pudding, fr: Pudding, es: Pudin}]
    en: Cover and chill for 50 minutes, until the pudding mounds on a spoon. It can also wait overnight.
    fr: Couvrez et réservez 50 minutes au frais, jusqu'à ce que le pudding tienne sur la cuillère. Il peut aussi attendre toute la nuit.
    es: Tapa y refrigera 50 minutos, hasta que el pudin se sostenga en la cuchara. También puedes dejarlo toda la noche.
  - uses: [orange, grapefruit]
    en: Meanwhile, slice the peel and pith from the oranges and grapefruit. Working over a bowl, cut between the membranes to free the segments, and squeeze what is left for its juice.
    fr: Pendant ce temps, pelez à vif les oranges et le pamplemousse. Levez les suprêmes au-dessus d'un bol, puis pressez les membranes pour en recueillir le jus.
    es: Mientras, pela las naranjas y el pomelo a lo vivo. Saca los gajos sobre un bol, cortando entre las membranas, y exprime lo que quede para aprovechar el zumo.
  - uses: [pistachios, mint]
    en: Loosen the pudding with a little of the juice and spoon it into glasses. Top with the fruit, the pistachios and a few mint leaves.
    fr: Détendez le pudding avec un peu de jus et répartissez-le dans des verres. Garnissez d'agrumes, de pistaches et de quelques feuilles de menthe.
    es: Aligera el pudin con un poco de zumo y repártelo en vasos. Termina con la fruta, los pistachos y unas hojas de menta.
