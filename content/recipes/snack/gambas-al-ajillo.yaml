title: {en: Gambas al ajillo, fr: Crevettes à l'ail à l'espagnole, es: Gambas al ajillo}
short: {en: Garlic shrimp, fr: Crevettes à l'ail, es: Gambas al ajillo}
description:
  en: Shrimp still sizzling in garlic oil, with bread for every last drop.
  fr: Des crevettes qui grésillent dans l'huile à l'ail, et du pain pour saucer.
  es: Llegan chisporroteando a la mesa, con pan para no dejar ni gota.
cuisine: spanish
category: fish
picture:
  vessel: pot
  colour: clay
  layers:
    - {part: broth, colour: '#e9a82c'}
    - {part: shrimp, n: 9, size: 1.45}
    - {part: disc, of: garlic-clove, n: 14, size: 0.5, colour: '#fbedc0'}
    - {part: flakes, n: 22, colour: red, size: 1.3}
    - {part: herbs, n: 22}
    - {part: bread, at: [52, 60], turn: -35, over: true}
vibes: [indulgent, cozy]
effort: easy
servings: 4
minutes: {active: 15, total: 15}
needs: []
pan: {kind: skillet, cm: [25]}
ingredients:
  - {item: shrimp, amount: 400 g}
  - {item: salt, amount: 1/2 tsp}
  - {item: olive-oil, amount: 120 ml}
  - {item: garlic-clove, amount: 6, prep: thinly-sliced}
  - {item: chili-flakes, amount: 1/2 tsp}
  - {item: parsley, amount: 1 tbsp, prep: chopped}
  - {item: baguette, amount: 1/2}
steps:
  - uses: [shrimp, salt]
    en: Dry the shrimp very well on paper towels, or the oil will spit, and season with the salt.
    fr: Épongez soigneusement les crevettes pour éviter les projections d'huile, puis salez-les.
    es: Seca muy bien las gambas con papel de cocina, para que no salte el aceite, y sazónalas con la sal.
  - uses: [olive-oil, garlic-clove, chili-flakes]
    timers: [{en: Garlic, fr: Ail, es: Ajos}]
    en: Put the olive oil and garlic in a cold {pan} skillet. Cook over medium-low heat for 4–5 minutes, until the edges turn pale gold, then add the chili flakes.
    fr: Mettez l'huile et l'ail dans une poêle froide de {pan}. Chauffez 4 à 5 minutes à feu assez doux, jusqu'à ce que l'ail blondisse, puis ajoutez le piment.
    es: Pon el aceite y los ajos en frío en una sartén de {pan}. Sofríe a fuego medio-bajo de 4 a 5 minutos, hasta que los ajos empiecen a dorarse, y añade los copos de guindilla.
  - timers: [{en: Shrimp, fr: Crevettes, es: Gambas}]
    en: Raise the heat to medium-high and add the shrimp. Cook for 2–3 minutes, turning once, until pink and just opaque in the center.
    fr: Montez à feu assez vif et ajoutez les crevettes. Faites-les cuire 2 à 3 minutes en les retournant une fois, jusqu'à ce qu'elles soient roses et tout juste opaques à cœur.
    es: Echa las gambas y saltéalas de 2 a 3 minutos a fuego medio-alto, dándoles la vuelta una vez, hasta que estén rosadas y opacas por dentro.
  - uses: [parsley, baguette]
    en: Throw in the parsley and take the pan straight to the table, with the baguette torn up for dipping.
    fr: Parsemez de persil et portez aussitôt la poêle à table, avec la baguette pour saucer.
    es: Espolvorea el perejil y lleva la sartén directamente a la mesa, con el pan para mojar.
