title: {en: Pasta with chickpeas, fr: Pâtes aux pois chiches, es: Pasta con garbanzos}
short: {en: Pasta e ceci, fr: Pasta e ceci, es: Pasta e ceci}
description:
  en: A thick, spoonable pot of pasta and chickpeas with tomato and rosemary.
  fr: Des pâtes et des pois chiches à la tomate et au romarin, à manger à la cuillère.
  es: Un plato de cuchara espeso, con pasta, garbanzos, tomate y romero.
cuisine: italian
category: pasta
picture:
  vessel: stoneware-bowl
  colour: sage
  layers:
    - {part: sauce, colour: '#d9722c'}
    - {part: macaroni, n: 46, size: 1.15, colour: '#f6c46c'}
    - {part: chickpeas, n: 40, size: 1.4, colour: '#e0a04c'}
    - {part: needles, size: 2.1, turn: -30}
    - {part: flakes, n: 16}
alsoFor: [lunch]
vibes: [cozy, comforting]
effort: easy
servings: 4
minutes: {active: 15, total: 30}
needs: []
pan: {kind: skillet, cm: [24]}
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: olive-oil, amount: 4 tbsp}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: garlic-clove, amount: 3, prep: finely-chopped}
  - {item: rosemary-sprig, amount: 1}
  - {item: tomato-paste, amount: 3 tbsp}
  - {item: chickpeas, amount: 480 g}
  - {item: vegetable-stock, amount: 1200 ml}
  - {item: small-pasta, amount: 240 g}
  - {item: salt, amount: to taste}
  - {item: black-pepper, amount: to taste}
steps:
  - uses: [olive-oil 3/4, onion, garlic-clove, rosemary-sprig, tomato-paste]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Soften the onion in most of the oil in a {pan} pot over medium heat for 5 minutes. Stir in the garlic, rosemary and tomato paste until the paste darkens.
    fr: Dans une cocotte de {pan}, faites fondre l'oignon 5 minutes à feu moyen dans la plus grande partie de l'huile. Ajoutez l'ail, le romarin et le concentré et remuez jusqu'à ce que ce dernier fonce.
    es: Pocha la cebolla 5 minutos a fuego medio en una cazuela de {pan} con casi todo el aceite. Rehoga el ajo, el romero y el concentrado de tomate hasta que este se oscurezca.
  - uses: [chickpeas, vegetable-stock]
    en: Add the chickpeas and crush about a third of them with a fork. Pour in the stock, cover and bring to a boil over high heat.
    fr: Ajoutez les pois chiches et écrasez-en environ le tiers à la fourchette. Versez le bouillon, couvrez et portez à ébullition à feu vif.
    es: Añade los garbanzos y aplasta más o menos un tercio con un tenedor. Vierte el caldo, tapa y lleva a ebullición a fuego fuerte.
  - uses: [small-pasta]
    timers: [{en: Pasta, fr: Pâtes, es: Pasta}]
    en: Add the pasta and simmer for 10 minutes, stirring often, until tender and creamy. Add a little water if it gets too thick.
    fr: Versez les pâtes et laissez mijoter 10 minutes en remuant souvent, jusqu'à ce qu'elles soient tendres et la sauce crémeuse. Ajoutez un peu d'eau si elle épaissit trop.
    es: Echa la pasta y cuece 10 minutos, removiendo a menudo, hasta que esté tierna y melosa. Añade un poco de agua si espesa demasiado.
  - uses: [salt, black-pepper, olive-oil 1/4]
    en: Remove the rosemary, season with salt and plenty of pepper and finish with the remaining oil.
    fr: Retirez le romarin, salez, poivrez généreusement et arrosez du reste de l'huile.
    es: Retira el romero, sazona con sal y abundante pimienta y riega con el aceite restante.
