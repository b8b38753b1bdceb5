title: {en: Harissa honey chicken with couscous, fr: 'Poulet au miel et à la harissa, semoule', es: 'Pollo con harissa y miel sobre cuscús'}
short: {en: Harissa chicken, fr: Poulet à la harissa, es: Pollo con harissa}
description:
  en: Hot, sweet and sticky chicken with burst tomatoes.
  fr: Du poulet laqué, piquant et sucré, avec des tomates cerises éclatées.
  es: Pollo glaseado, dulce y picante, con tomates cherry.
cuisine: tunisian
category: poultry
picture:
  vessel: stoneware-bowl
  colour: navy
  layers:
    - {part: grains, size: 1.3, colour: '#f0d794'}
    - {part: sauce, spread: 58, colour: '#a52a16'}
    - {part: chicken, n: 10, spread: 44, size: 1.55, colour: '#e0762c'}
    - {part: cherry-tomato, n: 8, spread: 58, size: 1.3}
    - {part: citrus-wedge, at: [50, 48], size: 1.2, turn: -45}
vibes: [adventurous, cozy]
effort: easy
servings: 4
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: water, amount: 300 ml}
  - {item: couscous, amount: 250 g}
  - {item: salt, amount: 3/4 tsp}
  - {item: olive-oil, amount: 2 tbsp}
  - {item: chicken-thigh, amount: 600 g, prep: bite-size}
  - {item: cherry-tomato, amount: 300 g}
  - {item: harissa, amount: 1 tbsp}
  - {item: honey, amount: 2 tbsp}
  - {item: lemon-juice, amount: 2 tbsp}
steps:
  - uses: [water, couscous, salt 1/3]
    timers: [{en: Couscous, fr: Semoule, es: Cuscús}]
    en: Bring the water to a boil in a saucepan. Off the heat, stir in the couscous and a little of the salt, cover and leave for 5 minutes, until tender. Go on to the next step while it swells.
    fr: Portez l'eau à ébullition dans une casserole. Hors du feu, versez la semoule et une partie du sel, remuez, couvrez et laissez gonfler 5 minutes, jusqu'à ce que les grains soient tendres. Pendant ce temps, passez à l'étape suivante.
    es: Hierve el agua en un cazo. Fuera del fuego, añade el cuscús y parte de la sal, tapa y deja reposar 5 minutos, hasta que esté tierno. Sigue con la receta mientras tanto.
  - uses: [olive-oil, chicken-thigh, salt 2/3]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Heat the oil in a {pan} skillet over high heat. Fry the chicken with the remaining salt for 6 minutes, turning halfway, until browned.
    fr: Chauffez l'huile à feu vif dans une poêle de {pan}. Faites-y dorer le poulet avec le reste du sel 6 minutes, en le retournant à mi-cuisson.
    es: Calienta el aceite a fuego fuerte en una sartén de {pan}. Dora el pollo con el resto de la sal 6 minutos, dándole la vuelta a media cocción.
  - uses: [cherry-tomato, harissa, honey, lemon-juice]
    timers: [{en: Tomatoes, fr: Tomates, es: Tomates}]
    en: Add the tomatoes, harissa, honey and lemon juice. Toss over medium heat for 4 minutes, until the tomatoes split and the chicken is at 74 °C (165 °F). Serve on the fluffed couscous.
    fr: Ajoutez les tomates, la harissa, le miel et le jus de citron. Remuez 4 minutes à feu moyen, jusqu'à ce que les tomates éclatent et que le poulet soit à 74 °C (165 °F). Servez sur la semoule égrenée.
    es: Añade los tomates, la harissa, la miel y el zumo de limón. Saltea 4 minutos a fuego medio, hasta que los tomates se abran y el pollo alcance 74 °C (165 °F). Suelta el cuscús con un tenedor y sirve el pollo encima.
