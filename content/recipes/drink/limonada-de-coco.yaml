title: {en: Colombian coconut limeade, fr: Citronnade colombienne à la noix de coco, es: Limonada de coco}
short: {en: Coconut limeade, fr: Citronnade coco, es: Limonada de coco}
description:
  en: A snow-white slush of rich coconut and sharp lime from the Caribbean coast.
  fr: Un granité tout blanc, crémeux et acidulé, venu de la côte caraïbe.
  es: Un granizado blanco, cremoso y ácido, como en Cartagena de Indias.
cuisine: colombian
category: cold-drink
picture:
  vessel: tall-glass
  layers:
    - {part: liquid, level: [0, 0.97], colour: '#fbfbf0', accent: '#e9efd6'}
    - {part: milk-froth, at: [0, -64], spread: [44, 14], over: true}
    - {part: herbs, of: lime, n: 14, at: [0, -66], spread: [28, 8], over: true}
    - {part: citrus-slice, at: rim, colour: lime, size: 1.6}
    - {part: coconut-half, at: [-50, 62], size: 1.3, turn: -12, over: true}
vibes: [fresh, indulgent]
effort: easy
servings: 2
minutes: {active: 8, total: 8}
needs: [blender]
ingredients:
  - {item: lime, amount: 3}
  - {item: coconut-cream, amount: 180 ml, prep: cold}
  - {item: water, amount: 120 ml, prep: cold}
  - {item: sugar, amount: 3 tbsp}
  - {item: ice-cube, amount: 12}
steps:
  - uses: [lime]
    en: Grate a little zest from the limes and set it aside for the top, then squeeze them into a blender. For a crowd, make the drink in batches.
    fr: Râpez un peu de zeste de citron vert et réservez-le pour le décor, puis pressez les fruits dans le blender. Pour une grande tablée, préparez la boisson en plusieurs fois.
    es: Ralla un poco de piel de las limas para decorar y exprímelas en el vaso de la batidora. Si preparas mucha cantidad, haz la bebida por tandas.
  - uses: [coconut-cream, water, sugar]
    en: Add the coconut cream, water and sugar, and blend until the sugar dissolves. It should taste a little too strong, since the ice will soften it.
    fr: Ajoutez la crème de coco, l'eau et le sucre, et mixez jusqu'à ce que le sucre soit dissous. Le goût doit sembler un peu trop marqué, car la glace l'adoucira.
    es: Añade la crema de coco, el agua y el azúcar, y bate hasta que el azúcar se disuelva. El sabor debe resultar algo fuerte, porque el hielo lo suavizará.
  - uses: [ice-cube]
    timers: [{en: Limeade, fr: Citronnade, es: Limonada}]
    en: Add the ice and blend on high for 45 seconds, until it looks like wet snow. Pour into cold glasses and sprinkle with the zest.
    fr: Ajoutez les glaçons et mixez 45 secondes à pleine vitesse, jusqu'à obtenir une texture de neige fondante. Versez dans des verres froids et parsemez de zeste.
    es: Echa el hielo y tritura 45 segundos a máxima potencia, hasta obtener un granizado fino. Sirve en vasos fríos con la ralladura por encima.
