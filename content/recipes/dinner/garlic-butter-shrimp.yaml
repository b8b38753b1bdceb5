title: {en: Garlic butter shrimp with couscous, fr: Crevettes au beurre d'ail et semoule, es: Gambas con mantequilla de ajo y cuscús}
short: {en: Garlic shrimp, fr: Crevettes à l'ail, es: Gambas con cuscús}
description:
  en: Shrimp and peas in lemony garlic butter, with couscous to soak it up.
  fr: Crevettes et petits pois dans un beurre d'ail citronné, sur de la semoule.
  es: Gambas y guisantes en mantequilla de ajo y limón, sobre un lecho de cuscús.
cuisine: american
category: fish
picture:
  vessel: plate
  colour: navy
  layers:
    - {part: grains, spread: 74, size: 1.15, colour: '#f0d794'}
    - {part: peas, n: 28, spread: 62, size: 1.25}
    - {part: shrimp, n: 8, spread: 44, size: 1.5}
    - {part: herbs, n: 20, spread: 54}
    - {part: citrus-wedge, at: [54, 52], size: 1.4, turn: -45}
vibes: [fresh, indulgent]
effort: easy
servings: 4
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: water, amount: 300 ml}
  - {item: couscous, amount: 250 g}
  - {item: salt, amount: 3/4 tsp}
  - {item: butter, amount: 60 g}
  - {item: garlic-clove, amount: 5, prep: finely-chopped}
  - {item: peas, amount: 200 g}
  - {item: shrimp, amount: 600 g, prep: patted-dry}
  - {item: lemon, amount: 1, prep: juiced}
  - {item: parsley, amount: 3 tbsp, prep: chopped}
steps:
  - uses: [water, couscous, salt 1/3]
    timers: [{en: Couscous, fr: Semoule, es: Cuscús}]
    en: Bring the water to a boil in a saucepan. Off the heat, stir in the couscous and a little of the salt, cover and leave for 5 minutes, until tender. Go on to the next step while it swells.
    fr: Portez l'eau à ébullition dans une casserole. Hors du feu, versez la semoule et une partie du sel, remuez, couvrez et laissez gonfler 5 minutes, jusqu'à ce que les grains soient tendres. Pendant ce temps, passez à l'étape suivante.
    es: Hierve el agua en un cazo. Fuera del fuego, añade el cuscús y parte de la sal, tapa y deja reposar 5 minutos, hasta que esté tierno. Sigue con la receta mientras tanto.
  - uses: [butter, garlic-clove, peas]
    timers: [{en: Peas, fr: Petits pois, es: Guisantes}]
    en: Melt the butter in a {pan} skillet over medium heat. Cook the garlic and peas for 3 minutes, until the peas are hot, without letting the garlic brown.
    fr: Faites fondre le beurre à feu moyen dans une poêle de {pan}. Faites-y revenir l'ail et les petits pois 3 minutes, le temps que ces derniers soient chauds, sans laisser l'ail brunir.
    es: Derrite la mantequilla a fuego medio en una sartén de {pan}. Rehoga el ajo y los guisantes 3 minutos, hasta que los guisantes estén calientes, sin que el ajo se dore.
  - uses: [shrimp, salt 2/3]
    timers: [{en: Shrimp, fr: Crevettes, es: Gambas}]
    en: Raise the heat and add the shrimp and remaining salt. Cook for 4 minutes, turning halfway, until pink and opaque.
    fr: Montez le feu et ajoutez les crevettes et le reste du sel. Cuisez 4 minutes en les retournant à mi-cuisson, jusqu'à ce qu'elles soient roses et opaques.
    es: Sube el fuego y añade las gambas y el resto de la sal. Saltéalas 4 minutos, dándoles la vuelta a media cocción, hasta que estén rosadas y opacas.
  - uses: [lemon, parsley]
    en: Off the heat, add the lemon juice and parsley. Fluff the couscous and spoon everything over it.
    fr: Hors du feu, ajoutez le jus de citron et le persil. Égrenez la semoule et servez-la garnie des crevettes, des petits pois et du beurre de cuisson.
    es: Fuera del fuego, añade el zumo de limón y el perejil. Suelta el cuscús con un tenedor y reparte por encima las gambas y los guisantes con su salsa.
