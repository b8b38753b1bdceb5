title: {en: Warm vanilla pudding, fr: Crème chaude à la vanille, es: Natillas calientes de vainilla}
short: {en: Vanilla pudding, fr: Crème vanille, es: Natillas}
description:
  en: Silky stovetop custard, spooned up before it has time to cool.
  fr: Une crème soyeuse faite à la casserole, à manger sans la laisser refroidir.
  es: Una crema sedosa hecha en un cazo, para comer sin esperar a que se enfríe.
cuisine: american
category: cream
picture:
  vessel: side-bowl
  colour: sky
  layers:
    - {part: puree, colour: '#f9e08e'}
    - {part: swirl, spread: [58, 27], colour: '#fdf0c0', size: 1.4}
    - {part: dusting, of: nutmeg, at: [0, -10], spread: [30, 14], colour: '#a9702f'}
    - {part: serving-pick, at: [44, -8], size: 1.6, colour: steel, turn: 14, over: true}
    - {part: rising-steam, at: [-10, -72], over: true}
vibes: [comforting, cozy]
effort: easy
servings: 4
minutes: {active: 15, total: 20}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: sugar, amount: 70 g}
  - {item: cornstarch, amount: 30 g}
  - {item: salt, amount: pinch}
  - {item: egg-yolk, amount: 3, whole: true}
  - {item: milk, amount: 600 ml}
  - {item: butter, amount: 20 g}
  - {item: vanilla, amount: 2 tsp}
  - {item: nutmeg, amount: for dusting}
steps:
  - uses: [sugar, cornstarch, salt, egg-yolk, milk 1/5]
    en: Off the heat, whisk the sugar, cornstarch and salt in a heavy saucepan. Add the yolks and a little of the milk and whisk to a smooth paste.
    fr: Hors du feu, mélangez le sucre, la fécule et le sel dans une casserole à fond épais. Ajoutez les jaunes et une petite partie du lait, et fouettez pour bien lisser.
    es: Fuera del fuego, mezcla el azúcar, la maicena y la sal en un cazo de fondo grueso. Añade las yemas y una pequeña parte de la leche, y bate hasta que no haya grumos.
  - uses: [milk 4/5]
    timers: [{en: Pudding thickening, fr: Épaississement de la crème, es: 'Natillas, espesar'}]
    en: Add the rest of the milk and cook over medium heat for 6–8 minutes, whisking right into the corners, until it thickens and the first bubbles rise.
    fr: Versez le reste du lait et faites cuire 6 à 8 minutes à feu moyen, en passant bien le fouet sur tout le fond de la casserole, jusqu'à ce que la crème épaississe et que les premières bulles apparaissent.
    es: Vierte el resto de la leche y cuece a fuego medio de 6 a 8 minutos, pasando las varillas por todo el fondo, hasta que espese y salgan las primeras burbujas.
  - timers: [{en: Pudding bubbling, fr: Crème à petits bouillons, es: 'Natillas, hervor suave'}]
    en: Lower the heat and whisk for 1 minute at a slow bubble, until glossy and free of any starchy taste.
    fr: Baissez le feu et fouettez 1 minute à petits bouillons, jusqu'à ce que la crème brille et n'ait plus le goût de fécule.
    es: Baja el fuego y remueve 1 minuto a hervor suave, hasta que las natillas brillen y no sepan a almidón.
  - uses: [butter, vanilla]
    en: Take off the heat and whisk in the butter and vanilla. If you see any lumps, pass it through a sieve.
    fr: Retirez du feu et incorporez au fouet le beurre et la vanille. S'il reste des grumeaux, passez la crème au tamis.
    es: Retira del fuego e incorpora la mantequilla y la vainilla. Si ves algún grumo, pasa las natillas por un colador.
  - uses: [nutmeg]
    timers: [{en: Pudding resting, fr: Repos de la crème, es: Reposo de las natillas}]
    en: Pour into cups, dust with nutmeg and wait 5 minutes, until thick enough to mound on a spoon.
    fr: Versez dans des tasses, poudrez de muscade et attendez 5 minutes, le temps que la crème tienne sur la cuillère.
    es: Reparte en cuencos, espolvorea con nuez moscada y espera 5 minutos, hasta que las natillas se sostengan en la cuchara.
