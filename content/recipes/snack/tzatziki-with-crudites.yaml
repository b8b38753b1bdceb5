title: {en: Tzatziki with crudités, fr: Tzatziki et crudités, es: Tzatziki con crudités}
short: {en: Tzatziki, fr: Tzatziki, es: Tzatziki}
description:
  en: Cold yogurt with cucumber, garlic and dill, and raw vegetables to dip.
  fr: Un yaourt bien frais au concombre, à l'ail et à l'aneth, et des légumes à croquer.
  es: Yogur frío con pepino, ajo y eneldo, y verduras crudas para mojar.
cuisine: greek
category: dip
picture:
  vessel: plate
  colour: navy
  layers:
    - {part: crudite-stick, of: carrot, n: 6, place: fan, at: [-44, -40], spread: 24, turn: -45, size: 1.1}
    - {part: crudite-stick, of: red-bell-pepper, n: 5, place: fan, at: [46, -38], spread: 22, turn: 45, colour: red, size: 1.1}
    - {part: cucumber, n: 4, at: [-44, 46], spread: 20, size: 1.3}
    - {part: disc, of: radish, n: 5, at: [46, 46], spread: 18, accent: '#d9365a', size: 1.2}
    - {part: ramekin, size: 2, colour: '#fbfaee', accent: sky}
    - {part: dice, of: cucumber, n: 14, spread: 28, size: 0.6, colour: lime}
    - {part: swirl, spread: 24, colour: '#d6bc3a', size: 0.6}
    - {part: dill, size: 1.1, turn: -30}
vibes: [fresh, light]
effort: medium
servings: 4
minutes: {active: 20, total: 65}
needs: []
ingredients:
  - {item: cucumber, amount: 1}
  - {item: salt, amount: 3/4 tsp}
  - {item: greek-yogurt, amount: 300 g}
  - {item: garlic-clove, amount: 1, prep: finely-grated}
  - {item: red-wine-vinegar, amount: 2 tsp}
  - {item: dill, amount: 2 tbsp, prep: chopped}
  - {item: carrot, amount: 3, prep: peeled}
  - {item: red-bell-pepper, amount: 1}
  - {item: radish, amount: 12, prep: trimmed}
  - {item: olive-oil, amount: 2 tsp}
steps:
  - uses: [cucumber, salt 2/3]
    timers: [{en: Cucumber, fr: Concombre, es: Pepino}]
    en: Seed the cucumber and grate it coarsely into a sieve. Toss with most of the salt and leave for 20 minutes, until limp and dripping.
    fr: Épépinez le concombre et râpez-le grossièrement dans une passoire. Mélangez-le avec la plus grande partie du sel et laissez-le dégorger 20 minutes, jusqu'à ce qu'il ait ramolli et rendu son eau.
    es: Quita las semillas al pepino y rállalo grueso sobre un colador. Mézclalo con la mayor parte de la sal y déjalo 20 minutos, hasta que esté blando y suelte el agua.
  - en: Gather it in a clean towel and wring hard until no more liquid comes; this is what keeps the dip thick.
    fr: Enfermez le concombre dans un torchon propre et tordez fort pour en extraire toute l'eau. C'est le secret d'un tzatziki épais.
    es: Envuélvelo en un paño limpio y retuércelo con fuerza hasta que no salga más líquido; así la salsa queda espesa.
  - uses: [greek-yogurt, garlic-clove, red-wine-vinegar, dill, salt 1/3]
    timers: [{en: Tzatziki, fr: Tzatziki, es: Tzatziki}]
    en: Stir it into the yogurt with the garlic, vinegar, dill and remaining salt. Chill for 30 minutes, until the garlic mellows.
    fr: Incorporez le concombre au yaourt avec l'ail, le vinaigre, l'aneth et le reste du sel. Réservez 30 minutes au frais, le temps que l'ail s'adoucisse.
    es: Mézclalo con el yogur, el ajo, el vinagre, el eneldo y el resto de la sal. Refrigera el tzatziki 30 minutos, hasta que el ajo se suavice.
  - uses: [carrot, red-bell-pepper, radish]
    en: Meanwhile, cut the carrots into sticks and the bell pepper into strips, and halve the radishes. Keep them crisp in ice water.
    fr: Pendant ce temps, taillez les carottes en bâtonnets et le poivron en lanières, et coupez les radis en deux. Gardez-les croquants dans de l'eau glacée.
    es: Mientras, corta las zanahorias en bastones, el pimiento en tiras y los rabanitos por la mitad. Mantenlos crujientes en agua helada.
  - uses: [olive-oil]
    en: Dry the vegetables and arrange them around the tzatziki. Finish with a thread of olive oil.
    fr: Séchez les légumes et disposez-les autour du tzatziki, arrosé d'un filet d'huile d'olive.
    es: Seca las verduras y colócalas alrededor del tzatziki. Termina con un hilo de aceite.
