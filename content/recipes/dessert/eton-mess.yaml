title: {en: Eton mess, fr: Eton mess aux fraises, es: Eton mess de fresas}
short: {en: Eton mess, fr: Eton mess, es: Eton mess}
description:
  en: Crushed strawberries, soft cream and shards of meringue, barely stirred together.
  fr: Fraises écrasées, crème fouettée et éclats de meringue, à peine mélangés.
  es: Fresas machacadas, nata suave y trozos de merengue, apenas mezclados.
cuisine: british
category: cream
picture:
  vessel: sundae-dish
  layers:
    - {part: liquid, level: [0, 0.4], colour: '#d52a40'}
    - {part: liquid, level: [0.3, 0.95], colour: '#fdf6ea'}
    - {part: syrup-streaks, level: [0.1, 0.9], colour: '#e23850'}
    - {part: dollop, n: 4, place: row, at: [0, -6], spread: 46, size: 1.7}
    - {part: dollop, n: 2, place: row, at: [0, -32], spread: 20, size: 1.9}
    - {part: drizzle, at: [0, -20], spread: [50, 24], colour: '#dc2c48', size: 1.3}
    - {part: cut-strawberry, n: 8, at: [0, -4], spread: [52, 40], size: 1.3}
    - {part: chunk, of: meringues, n: 7, at: [0, -26], spread: [44, 22], colour: '#f6e4c0'}
    - {part: strawberry, at: [0, -64], size: 1.7}
vibes: [indulgent, fresh]
effort: easy
servings: 4
minutes: {active: 15, total: 20}
needs: []
ingredients:
  - {item: strawberry, amount: 450 g, prep: hulled}
  - {item: powdered-sugar, amount: 1 tbsp}
  - {item: lemon-juice, amount: 2 tsp}
  - {item: heavy-cream, amount: 300 ml, prep: cold}
  - {item: vanilla, amount: 1 tsp}
  - {item: meringues, amount: 80 g}
steps:
  - uses: [strawberry 1/3, powdered-sugar, lemon-juice]
    en: Crush the softest strawberries with the sugar and lemon juice, using a fork, to make a rough sauce.
    fr: Écrasez les fraises les plus mûres à la fourchette avec le sucre glace et le jus de citron, pour obtenir un coulis grossier.
    es: Aplasta con un tenedor las fresas más maduras con el azúcar glas y el zumo de limón, hasta tener una salsa con trocitos.
  - uses: [strawberry 2/3]
    timers: [{en: Strawberries, fr: Fraises, es: Macerar las fresas}]
    en: Quarter the other strawberries, stir them into the sauce and leave for 10 minutes, until glossy and juicy.
    fr: Coupez les autres fraises en quartiers, mêlez-les au coulis et laissez macérer 10 minutes, jusqu'à ce qu'elles rendent leur jus.
    es: Corta las demás fresas en cuartos, mézclalas con la salsa y déjalas macerar 10 minutos, hasta que suelten su jugo.
  - uses: [heavy-cream, vanilla]
    en: Meanwhile, whip the cream with the vanilla until it holds soft, drooping peaks. It will stiffen more as you fold.
    fr: Pendant ce temps, montez la crème avec la vanille en chantilly souple, car elle se raffermira encore quand vous la mélangerez.
    es: Mientras, monta la nata con la vainilla hasta que haga picos blandos; se pondrá más firme al mezclarla.
  - uses: [meringues 3/4]
    en: Break most of the meringues into the cream in large pieces. Add most of the fruit and fold a few times, leaving red streaks.
    fr: Cassez la plupart des meringues en gros éclats dans la crème. Ajoutez presque tous les fruits et donnez quelques tours de spatule pour marbrer.
    es: Rompe casi todos los merengues en trozos grandes sobre la nata. Añade la mayor parte de la fruta y da unas pocas vueltas, dejando vetas rojas.
  - uses: [meringues 1/4]
    en: Spoon into glasses, top with the remaining fruit and crumble over the last meringues. Serve while they are still crisp.
    fr: Répartissez dans des verres, couvrez du reste des fruits et émiettez les dernières meringues. Servez tant qu'elles croustillent.
    es: Reparte en vasos, corona con el resto de la fruta y desmenuza encima los últimos merengues. Sirve antes de que se ablanden.
