title: {en: Kuku sabzi with cucumber yogurt, fr: Kuku sabzi et yaourt au concombre, es: Kuku sabzi con yogur y pepino}
short: {en: Kuku sabzi, fr: Kuku sabzi, es: Kuku sabzi}
description:
  en: A Persian omelet that is far more herb than egg, with walnuts and cool yogurt.
  fr: Une omelette persane où les herbes l'emportent sur l'œuf, avec noix et yaourt frais.
  es: Una tortilla persa con nueces y muchas más hierbas que huevo, servida con yogur fresco.
cuisine: persian
category: eggs
picture:
  vessel: plate
  colour: blush
  layers:
    - {part: kuku-wedge, n: 6, place: ring, spread: 44, size: 1.2}
    - {part: nuts, n: 14, spread: 58, size: 1.2}
    - {part: ramekin, size: 0.9, colour: '#f6f6e8', accent: teal}
    - {part: herbs, n: 6, spread: 10}
    - {part: disc, of: radish, n: 6, place: ring, spread: 80, size: 0.8, accent: berry}
alsoFor: [lunch]
vibes: [fresh, adventurous, light]
effort: medium
servings: 4
minutes: {active: 35, total: 55}
needs: []
smallest: {servings: 2, because: tin}
pan: {kind: skillet, cm: [25]}
ingredients:
  - {item: parsley, amount: 100 g}
  - {item: cilantro, amount: 100 g}
  - {item: dill, amount: 50 g}
  - {item: spring-onion, amount: 5, prep: trimmed}
  - {item: egg, amount: 6}
  - {item: turmeric, amount: 1 tsp}
  - {item: baking-powder, amount: 1 tsp}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: walnuts, amount: 40 g, prep: chopped}
  - {item: olive-oil, amount: 2 tbsp}
  - {item: yogurt, amount: 375 g}
  - {item: cucumber, amount: 1, prep: finely-diced}
  - {item: dried-mint, amount: 1 tsp}
  - {item: radish, amount: 8, prep: halved}
  - {item: pita, amount: to serve}
steps:
  - uses: [parsley, cilantro, dill, spring-onion]
    en: Wash the parsley, cilantro and dill and dry them very well. Discard the thick stems and chop the rest finely with the scallions.
    fr: Lavez le persil, la coriandre et l'aneth, puis séchez-les avec soin. Ôtez les grosses tiges et hachez finement le reste avec les oignons nouveaux.
    es: Lava el perejil, el cilantro y el eneldo y sécalos muy bien. Quita los tallos gruesos y pica muy fino el resto junto con las cebolletas finas.
  - uses: [egg, turmeric, baking-powder, salt 2/3, walnuts]
    en: Beat the eggs with the turmeric, baking powder and most of the salt. Fold in the herbs and walnuts; there should seem to be barely enough egg.
    fr: Battez les œufs avec le curcuma, la levure et la plus grande partie du sel. Incorporez les herbes et les noix ; l'œuf doit tout juste les lier.
    es: Bate los huevos con la cúrcuma, la levadura y la mayor parte de la sal. Incorpora las hierbas y las nueces; el huevo apenas debe alcanzar para ligarlas.
  - uses: [olive-oil 1/2]
    timers: [{en: 'Kuku, first side', fr: 'Kuku, première face', es: 'Kuku, primera cara'}]
    en: Heat half the oil in a {pan} nonstick pan over medium heat. Press in the mixture, cover and cook over medium-low heat for 12–15 minutes, until the top is nearly set.
    fr: Chauffez la moitié de l'huile à feu moyen dans une poêle antiadhésive de {pan}. Tassez-y le mélange, couvrez et cuisez 12 à 15 minutes à feu assez doux, jusqu'à ce que le dessus soit presque pris.
    es: Calienta la mitad del aceite a fuego medio en una sartén antiadherente de {pan}. Extiende la mezcla, tapa y cocina de 12 a 15 minutos a fuego medio-bajo, hasta que el kuku esté casi cuajado por arriba.
  - uses: [yogurt, cucumber, dried-mint, salt 1/3]
    en: Meanwhile, stir together the yogurt, cucumber, mint and remaining salt, and keep it cold.
    fr: Pendant ce temps, mélangez le yaourt, le concombre, la menthe et le reste du sel. Gardez au frais.
    es: Mientras, mezcla el yogur con el pepino, la menta y el resto de la sal, y guárdalo en la nevera.
  - uses: [olive-oil 1/2]
    timers: [{en: 'Kuku, second side', fr: 'Kuku, seconde face', es: 'Kuku, segunda cara'}]
    en: Turn the kuku out onto a plate, add the rest of the oil to the pan and slide it back in. Cook uncovered for 5–6 minutes, until firm in the center.
    fr: Retournez le kuku sur une assiette, versez le reste de l'huile dans la poêle et faites-y glisser l'omelette. Cuisez 5 à 6 minutes à découvert, jusqu'à ce que le centre soit ferme.
    es: Da la vuelta al kuku con un plato, echa el aceite restante en la sartén y vuelve a deslizar el kuku dentro. Cocina destapado de 5 a 6 minutos, hasta que el centro esté firme.
  - uses: [radish, pita]
    en: Cut into wedges and serve warm with the cucumber yogurt, radishes and pita.
    fr: Coupez en parts et servez tiède avec le yaourt au concombre, les radis et du pain pita.
    es: Corta el kuku en cuñas y sírvelo templado, acompañado del yogur con pepino, los rabanitos y el pan de pita.
