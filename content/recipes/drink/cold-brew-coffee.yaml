title: {en: Cold brew coffee, fr: Café infusé à froid, es: Café infusionado en frío}
short: {en: Cold brew, fr: Cold brew, es: Café en frío}
description:
  en: Steeped overnight without heat, for a smooth black coffee with little bitterness.
  fr: Une nuit d'infusion sans chaleur, pour un café noir rond et sans amertume.
  es: Una noche de reposo sin calor da un café suave y apenas amargo.
cuisine: american
category: cold-drink
picture:
  vessel: short-glass
  layers:
    - {part: liquid, level: [0, 0.86], colour: '#4d230e', accent: '#200d06'}
    - {part: ice, n: 6, at: [0, 4], spread: [36, 34], size: 1.15, colour: '#e9c9a4'}
    - {part: straw, at: [14, -28], colour: steel}
    - {part: coffee-bean, n: 6, at: [-56, 80], spread: [26, 8], size: 1.3, over: true}
vibes: [light]
effort: project
servings: 4
minutes: {active: 15, total: 975}
needs: []
ingredients:
  - {item: ground-coffee, amount: 85 g}
  - {item: water, amount: 1080 ml, prep: cold}
  - {item: ice-cube, amount: to serve}
steps:
  - uses: [ground-coffee, water 2/3]
    en: Put the coffee in a large jar, or more than one, and pour on most of the water. Stir until no dry pockets float on top.
    fr: Mettez le café dans un ou plusieurs grands bocaux et versez la plus grande partie de l'eau. Remuez jusqu'à ce que toute la mouture soit mouillée.
    es: Pon el café en uno o varios tarros grandes y vierte la mayor parte del agua. Remueve hasta que no quede café seco en la superficie.
  - en: Cover and steep in the fridge for 16 hours, until nearly black and most of the grounds have sunk.
    fr: Couvrez et laissez infuser 16 heures au réfrigérateur, jusqu'à ce que le liquide soit presque noir et le marc tombé au fond.
    es: Tapa y deja reposar 16 horas en la nevera, hasta que el café esté casi negro y los posos se hayan hundido.
  - en: Pour through a sieve, then through a rinsed paper filter. Let it drip at its own pace, since pressing makes it muddy.
    fr: Filtrez à travers une passoire, puis à travers un filtre en papier rincé. Laissez couler sans presser, sinon le café se trouble.
    es: Pásalo por un colador y luego por un filtro de papel enjuagado. Deja que gotee a su ritmo, porque si aprietas se enturbia.
  - uses: [water 1/3, ice-cube]
    en: Dilute with the remaining water, tasting as you go, and serve in glasses full of ice.
    fr: Allongez avec le reste de l'eau, en goûtant au fur et à mesure, et servez dans des verres pleins de glaçons.
    es: Rebájalo con el resto del agua, probando sobre la marcha, y sirve en vasos llenos de hielo.
