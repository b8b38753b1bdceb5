title: {en: Honey lemon ginger tea, fr: Infusion de gingembre au citron et au miel, es: Infusión de jengibre con limón y miel}
short: {en: Ginger tea, fr: Tisane au gingembre, es: Infusión de jengibre}
description:
  en: A steaming, peppery mug that is kind to a scratchy throat.
  fr: Une tasse fumante et piquante qui adoucit la gorge.
  es: Una taza humeante y algo picante que suaviza la garganta.
cuisine: international
category: hot-drink
picture:
  vessel: glass-mug
  layers:
    - {part: liquid, level: [0, 0.86], colour: '#f3c244'}
    - {part: citrus-slice, n: 2, at: [0, 14], spread: [20, 28], size: 1.5}
    - {part: disc, of: ginger, n: 3, at: [0, 54], spread: [28, 12], colour: '#f9e6a0'}
    - {part: ginger-knob, at: [-52, 74], size: 1.35, over: true}
    - {part: rising-steam, at: [0, -76], size: 0.85, over: true}
vibes: [cozy, light, comforting]
effort: easy
servings: 2
minutes: {active: 5, total: 20}
needs: []
ingredients:
  - {item: ginger, amount: 30 g, prep: thinly-sliced}
  - {item: water, amount: 600 ml}
  - {item: lemon, amount: 1}
  - {item: honey, amount: 2 tbsp}
steps:
  - uses: [ginger, water]
    timers: [{en: Ginger, fr: Gingembre, es: Jengibre}]
    en: Bruise the ginger with the back of a spoon and bring it to a boil with the water. Half cover and simmer over low heat for 10 minutes, until pale gold and peppery.
    fr: Écrasez un peu le gingembre du dos d'une cuillère et portez-le à ébullition avec l'eau. Couvrez à moitié et laissez frémir 10 minutes à feu doux, jusqu'à obtenir une infusion blonde et piquante.
    es: Aplasta un poco el jengibre con una cuchara y llévalo a ebullición con el agua. Cuece medio tapado 10 minutos a fuego bajo, hasta que el líquido esté dorado y pique.
  - uses: [lemon]
    en: Meanwhile, cut a thin slice of lemon for each mug and squeeze the rest.
    fr: Pendant ce temps, coupez une fine rondelle de citron par tasse et pressez le reste.
    es: Mientras, corta una rodaja fina de limón por taza y exprime el resto.
  - uses: [honey]
    en: Take the pan off the heat, then stir in the honey and the juice, which stays brighter if it never boils. Strain into the mugs, over the lemon slices.
    fr: Hors du feu, incorporez le miel et le jus de citron, qui garde son parfum s'il ne bout pas. Filtrez dans les tasses, sur les rondelles de citron.
    es: Aparta el cazo del fuego y añade la miel y el zumo, que conserva su aroma si no hierve. Cuela la infusión en las tazas, sobre las rodajas de limón.
