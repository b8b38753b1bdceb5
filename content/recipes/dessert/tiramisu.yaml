title: {en: Tiramisu, fr: Tiramisu, es: Tiramisú}
short: {en: Tiramisu, fr: Tiramisu, es: Tiramisú}
description:
  en: Coffee-soaked ladyfingers layered with a cloud of mascarpone and bitter cocoa.
  fr: Des boudoirs imbibés de café sous un nuage de mascarpone et de cacao amer.
  es: Bizcochos empapados en café entre capas de mascarpone y cacao amargo.
cuisine: italian
category: cream
picture:
  vessel: side-plate
  colour: white
  layers:
    - {part: tiramisu-square, at: [0, -2], size: 1.18}
    - {part: coffee-bean, n: 3, at: [-58, 56], spread: [10, 6]}
vibes: [indulgent, comforting]
effort: project
servings: 8
minutes: {active: 30, total: 390}
needs: [mixer]
ahead: {en: cold strong coffee, fr: du café fort refroidi, es: café cargado ya frío}
smallest: {servings: 2, because: dough}
pan: {kind: dish, cm: [23, 23]}
ingredients:
  - {item: egg, amount: 4, prep: separated, whole: true}
  - {item: salt, amount: pinch}
  - {item: sugar, amount: 100 g}
  - {item: mascarpone, amount: 500 g, prep: cold}
  - {item: coffee, amount: 300 ml, prep: cold}
  - {item: ladyfinger, amount: 250 g}
  - {item: cocoa, amount: 2 tbsp}
steps:
  - uses: [egg, salt, sugar 1/2]
    timers: [{en: Whites, fr: Blancs, es: Claras}]
    en: With an electric mixer, beat the egg whites and salt for 4 minutes, gradually adding half the sugar, until firm and glossy. The eggs stay raw, so use pasteurized ones for anyone vulnerable.
    fr: Au batteur, montez les blancs avec le sel 4 minutes en ajoutant peu à peu la moitié du sucre, jusqu'à ce qu'ils soient fermes et brillants. Comme les œufs restent crus, choisissez-les pasteurisés pour les personnes fragiles.
    es: Con varillas eléctricas, monta las claras con la sal 4 minutos, añadiendo poco a poco la mitad del azúcar, hasta que estén firmes y brillantes. Los huevos quedan crudos, así que úsalos pasteurizados para personas vulnerables.
  - uses: [sugar 1/2, mascarpone]
    timers: [{en: Yolks, fr: Jaunes, es: Yemas}]
    en: In another bowl, beat the yolks with the remaining sugar for 4 minutes, until they fall in a pale ribbon. Mix in the mascarpone at low speed, stopping as soon as it is smooth.
    fr: À part, battez les jaunes et le reste du sucre 4 minutes, jusqu'à ce que le mélange blanchisse et fasse le ruban. Incorporez le mascarpone à petite vitesse et arrêtez dès que la crème est lisse.
    es: En otro bol, bate las yemas con el resto del azúcar 4 minutos, hasta que blanqueen y caigan formando una cinta. Incorpora el mascarpone a velocidad baja y deja de batir en cuanto la crema quede lisa.
  - en: Fold in the whites a scoop at a time, lifting from the bottom to keep the cream airy.
    fr: Ajoutez les blancs en plusieurs fois, en soulevant la masse pour la garder aérée.
    es: Añade las claras por tandas, con movimientos envolventes para que la crema no baje.
  - uses: [coffee 1/2, ladyfinger 1/2]
    en: Dip half the ladyfingers in the coffee, just in and out, and fit them into a deep {pan} dish. Spread with half the cream.
    fr: Trempez très rapidement la moitié des boudoirs dans le café et rangez-les dans un plat de {pan} à bords hauts. Couvrez de la moitié de la crème.
    es: Moja la mitad de los bizcochos en el café, solo un instante, y colócalos en una fuente honda de {pan}. Cubre con la mitad de la crema.
  - uses: [coffee 1/2, ladyfinger 1/2]
    timers: [{en: Tiramisu, fr: Tiramisu, es: Tiramisú}]
    en: Repeat with the remaining ladyfingers, coffee and cream. Smooth the top, cover and refrigerate for 6 hours, until it holds when cut.
    fr: Recommencez avec le reste des boudoirs, du café et de la crème. Lissez, couvrez et réfrigérez 6 heures, jusqu'à ce que le tiramisu se tienne à la découpe.
    es: Repite con el resto de los bizcochos, del café y de la crema. Alisa, tapa y deja 6 horas en la nevera, hasta que el tiramisú mantenga la forma al cortarlo.
  - uses: [cocoa]
    en: Sift the cocoa over just before serving. Keep cold and finish by the next day.
    fr: Tamisez le cacao dessus au moment de servir. Gardez le tiramisu au frais et consommez-le au plus tard le lendemain.
    es: Tamiza el cacao por encima justo antes de servir. Conserva el tiramisú en frío y consúmelo, como muy tarde, al día siguiente.
