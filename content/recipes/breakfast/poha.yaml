title: {en: Poha with peas and peanuts, fr: Poha aux petits pois et aux cacahuètes, es: Poha con guisantes y cacahuetes}
short: {en: Poha, fr: Poha, es: Poha}
description:
  en: Fluffy flattened rice with crackling mustard seeds, curry leaves and lime.
  fr: Des flocons de riz légers, aux graines de moutarde, feuilles de curry et citron vert.
  es: Copos de arroz esponjosos con semillas de mostaza, hojas de curry y lima.
cuisine: indian
category: rice
picture:
  vessel: side-bowl
  colour: steel
  layers:
    - {part: rice, size: 1.4, colour: '#f6cf3c'}
    - {part: peas, n: 18, size: 1.3}
    - {part: nuts, n: 12, size: 1.3, colour: '#b5652e'}
    - {part: seeds, n: 24, size: 0.7, colour: black}
    - {part: leaf, n: 3, spread: [44, 20], size: 1.1, colour: spinach}
    - {part: citrus-wedge, at: [48, -36], size: 1.5, turn: 25, colour: lime, over: true}
alsoFor: [lunch]
vibes: [adventurous, cozy]
effort: easy
servings: 2
minutes: {active: 18, total: 20}
needs: []
pan: {kind: skillet, cm: [26]}
ingredients:
  - {item: flattened-rice, amount: 130 g}
  - {item: salt, amount: 1/2 tsp}
  - {item: sugar, amount: 1/2 tsp}
  - {item: vegetable-oil, amount: 4 tsp}
  - {item: mustard-seeds, amount: 1 tsp}
  - {item: curry-leaf, amount: 10}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: green-chili, amount: 1, prep: finely-chopped}
  - {item: peas, amount: 70 g}
  - {item: turmeric, amount: 1/2 tsp}
  - {item: water, amount: 2 tbsp}
  - {item: peanuts, amount: 30 g}
  - {item: cilantro, amount: 3 tbsp, prep: chopped}
  - {item: lime, amount: 1/2, prep: juiced}
steps:
  - uses: [flattened-rice, salt, sugar]
    timers: [{en: Flattened rice, fr: Flocons de riz, es: Copos de arroz}]
    en: Rinse the flattened rice briefly in a sieve, without soaking it. Sprinkle with the salt and sugar and drain for 5 minutes, until a flake crushes easily between your fingers.
    fr: Rincez rapidement les flocons de riz dans une passoire, sans les faire tremper. Saupoudrez de sel et de sucre et laissez égoutter 5 minutes, jusqu'à ce qu'ils s'écrasent entre les doigts.
    es: Enjuaga un momento los copos de arroz en un colador, sin remojarlos. Espolvoréalos con la sal y el azúcar y déjalos escurrir 5 minutos, hasta que se aplasten fácilmente entre los dedos.
  - uses: [vegetable-oil, mustard-seeds, curry-leaf]
    en: Heat the oil in a {pan} sauté pan over medium heat. Fry the mustard seeds until they pop, then drop in the curry leaves and stand back as they splutter.
    fr: Chauffez l'huile à feu moyen dans une sauteuse de {pan}. Faites-y frire les graines de moutarde jusqu'à ce qu'elles éclatent, puis ajoutez les feuilles de curry en prenant garde aux projections.
    es: Calienta el aceite a fuego medio en una sartén honda de {pan}. Fríe las semillas de mostaza hasta que salten, y echa las hojas de curry con cuidado, porque salpican.
  - uses: [onion, green-chili, peas]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Add the onion, chili and peas and cook for 5 minutes, until the onion is translucent but not browned.
    fr: Ajoutez l'oignon, le piment et les petits pois et faites revenir 5 minutes, jusqu'à ce que l'oignon soit translucide, sans colorer.
    es: Añade la cebolla, la guindilla y los guisantes, y rehoga 5 minutos, hasta que la cebolla esté transparente sin dorarse.
  - uses: [turmeric, water]
    timers: [{en: Poha, fr: Poha, es: Poha}]
    en: Stir in the turmeric, then gently fold in the rice. Sprinkle with the water, cover and steam over low heat for 3 minutes, until hot and fluffy.
    fr: Ajoutez le curcuma, puis incorporez délicatement le riz. Arrosez avec l'eau, couvrez et laissez cuire 3 minutes à feu doux, jusqu'à ce que le riz soit chaud et gonflé.
    es: Agrega la cúrcuma e incorpora el arroz con suavidad. Rocía con el agua, tapa y deja 3 minutos a fuego bajo, hasta que esté caliente y esponjoso.
  - uses: [peanuts, cilantro, lime]
    en: Fork through the peanuts, cilantro and lime juice and serve at once.
    fr: Mêlez-y à la fourchette les cacahuètes, la coriandre et le jus de citron vert, et servez aussitôt.
    es: Incorpora con un tenedor los cacahuetes, el cilantro y el zumo de lima, y sirve enseguida.
