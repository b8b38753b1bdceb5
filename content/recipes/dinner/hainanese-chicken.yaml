title: {en: Hainanese poached chicken, fr: Poulet poché de Hainan, es: Pollo escalfado de Hainan}
short: {en: Hainanese chicken, fr: Poulet de Hainan, es: Pollo de Hainan}
description:
  en: Silky poached chicken with broth-cooked rice, cucumber and a raw chili sauce.
  fr: Un poulet poché tout en douceur, du riz cuit au bouillon et une sauce crue au piment.
  es: Pollo jugoso con arroz cocido en su caldo, pepino y una salsa cruda de guindilla.
cuisine: malaysian
category: poultry
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: rice, at: [-30, -34], spread: 38, colour: '#f6e6b4'}
    - {part: cucumber, n: 5, place: row, at: [-42, 44], spread: 22, size: 1.15, turn: 45}
    - {part: broth, at: [16, 24], spread: [52, 32], turn: -25, colour: '#a5642c'}
    - {part: poached-slice, n: 7, place: row, at: [16, 22], spread: 40, size: 1.25, turn: -25}
    - {part: flat-leaf, n: 4, place: heap, at: [18, 20], size: 1.4}
    - {part: ramekin, at: [42, -42], colour: '#e0401c'}
alsoFor: [lunch]
vibes: [light, comforting, adventurous]
effort: medium
servings: 4
minutes: {active: 30, total: 65}
needs: []
pan: {kind: skillet, cm: [24]}
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: chicken-stock, amount: 1.5 l}
  - {item: ginger, amount: 60 g, prep: peeled-sliced}
  - {item: spring-onion, amount: 4}
  - {item: salt, amount: 1 tsp}
  - {item: chicken-breast, amount: 700 g}
  - {item: sesame-oil, amount: 1 tbsp}
  - {item: garlic-clove, amount: 4, prep: finely-chopped}
  - {item: jasmine-rice, amount: 250 g, prep: rinsed}
  - {item: red-chili, amount: 3, prep: seeded-chopped}
  - {item: sugar, amount: 1 tsp}
  - {item: lime-juice, amount: 2 tbsp}
  - {item: soy-sauce, amount: 2 tbsp}
  - {item: cucumber, amount: 1, prep: in-thin-rounds}
  - {item: cilantro, amount: to serve}
steps:
  - uses: [chicken-stock, ginger 2/3, spring-onion, salt 1/2, chicken-breast]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: In a {pan} pot, bring the stock to a boil with most of the ginger, the scallions and half the salt. Slip in the chicken, cover and poach over the lowest heat, without bubbling, for 18–20 minutes, until it reaches 74 °C (165 °F).
    fr: Dans un faitout de {pan}, portez le bouillon à ébullition avec la plus grande partie du gingembre, les oignons nouveaux et la moitié du sel. Plongez-y le poulet, couvrez et pochez 18 à 20 minutes à feu très doux, sans laisser bouillir, jusqu'à 74 °C (165 °F) à cœur.
    es: En una olla de {pan}, hierve el caldo con la mayor parte del jengibre, las cebolletas finas y la mitad de la sal. Sumerge el pollo, tapa y escálfalo con el fuego al mínimo, sin que borbotee, de 18 a 20 minutos, hasta que alcance 74 °C (165 °F).
  - timers: [{en: Cooling chicken, fr: Poulet dans l'eau froide, es: Enfriar el pollo}]
    en: Move the chicken to a bowl of very cold water for 5 minutes, until just warm, then drain and cover. Strain the broth and keep it hot.
    fr: Plongez le poulet 5 minutes dans de l'eau très froide, jusqu'à ce qu'il soit à peine tiède, puis égouttez-le et couvrez-le. Filtrez le bouillon et gardez-le chaud.
    es: Pasa el pollo a un bol de agua muy fría 5 minutos, hasta que esté apenas tibio; escúrrelo y tápalo. Cuela el caldo y mantenlo caliente.
  - uses: [sesame-oil 1/2, garlic-clove 3/4, jasmine-rice]
    timers: [{en: Rice, fr: Riz, es: Arroz}, {en: Resting rice, fr: Repos du riz, es: Reposo del arroz}]
    en: Sizzle most of the garlic in half the sesame oil in a saucepan over medium heat and stir in the rice. Add broth to a fingertip above it and bring to a boil. Cover and cook over low heat for 12 minutes, until absorbed, then rest for 5 minutes.
    fr: Dans une casserole, faites grésiller à feu moyen presque tout l'ail dans la moitié de l'huile et incorporez le riz. Mouillez de bouillon jusqu'à un doigt au-dessus des grains et portez à ébullition. Cuisez 12 minutes à couvert et à feu doux, jusqu'à absorption, puis laissez reposer 5 minutes.
    es: Sofríe casi todo el ajo a fuego medio en un cazo con la mitad del aceite y añade el arroz. Cubre con caldo hasta un dedo por encima. Cuando hierva, tapa y cuece 12 minutos a fuego bajo, hasta que el arroz lo absorba, y deja reposar 5 minutos.
  - uses: [red-chili, ginger 1/3, garlic-clove 1/4, sugar, salt 1/2, lime-juice]
    en: Meanwhile, pound the chilies in a mortar with the remaining ginger and garlic, the sugar and the rest of the salt. Thin with the lime juice and a splash of broth.
    fr: Pendant ce temps, pilez les piments au mortier avec le sucre et le reste du gingembre, de l'ail et du sel. Détendez avec le jus de citron vert et un filet de bouillon.
    es: Mientras, maja las guindillas en el mortero con el azúcar y el resto del jengibre, del ajo y de la sal. Aligera con el zumo de lima y un chorrito de caldo.
  - uses: [soy-sauce, sesame-oil 1/2, cucumber, cilantro]
    en: Slice the chicken onto the cucumber, drizzle with the soy sauce and remaining sesame oil, and top with cilantro. Serve with the rice, the chili sauce and small bowls of hot broth.
    fr: Tranchez le poulet, posez-le sur le concombre, arrosez de sauce soja et du reste de l'huile, et parsemez de coriandre. Servez avec le riz, la sauce au piment et de petits bols de bouillon chaud.
    es: Corta el pollo en lonchas, ponlo sobre el pepino, riégalo con la salsa de soja y el aceite restante, y añade cilantro. Sirve con el arroz, la salsa picante y cuencos de caldo caliente.
