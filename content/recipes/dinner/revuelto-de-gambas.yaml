title: {en: Scrambled eggs with shrimp and asparagus, fr: Brouillade aux crevettes et aux asperges, es: Revuelto de gambas y espárragos}
short: {en: Shrimp revuelto, fr: Œufs aux crevettes, es: Revuelto de gambas}
description:
  en: Spain's soft supper eggs, folded through garlicky shrimp and asparagus.
  fr: Des œufs brouillés à l'espagnole, avec crevettes à l'ail et asperges vertes.
  es: Huevos jugosos con gambas al ajillo y espárragos verdes.
cuisine: spanish
category: eggs
picture:
  vessel: plate
  colour: blue
  layers:
    - {part: bread, at: [42, -48], size: 1.1, turn: 40}
    - {part: puree, at: [-4, 6], spread: 52, colour: '#f3c840'}
    - {part: scrambled-egg, n: 36, place: heap, at: [-4, 6], spread: 54, size: 1.6}
    - {part: asparagus, n: 5, at: [-4, 6], spread: 40, size: 0.9}
    - {part: shrimp, n: 4, place: ring, at: [-4, 6], spread: 38, size: 1.25}
alsoFor: [lunch]
vibes: [light, comforting]
effort: easy
servings: 2
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [24]}
ingredients:
  - {item: olive-oil, amount: 2 tbsp}
  - {item: asparagus, amount: 200 g, prep: bite-size}
  - {item: garlic-clove, amount: 2, prep: sliced}
  - {item: shrimp, amount: 200 g, prep: patted-dry}
  - {item: egg, amount: 4, prep: beaten}
  - {item: salt, amount: 1/4 tsp}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [olive-oil, asparagus]
    timers: [{en: Asparagus, fr: Asperges, es: Espárragos}]
    en: Heat the oil in a {pan} nonstick skillet over medium-high heat. Fry the asparagus for 4 minutes, until just tender.
    fr: Chauffez l'huile à feu assez vif dans une poêle antiadhésive de {pan}. Faites sauter les asperges 4 minutes, jusqu'à ce qu'elles soient juste tendres.
    es: Calienta el aceite a fuego medio-alto en una sartén antiadherente de {pan}. Saltea los espárragos 4 minutos, hasta que estén al dente.
  - uses: [garlic-clove, shrimp]
    timers: [{en: Shrimp, fr: Crevettes, es: Gambas}]
    en: Add the garlic and shrimp and toss for 3 minutes, until pink and opaque.
    fr: Ajoutez l'ail et les crevettes et faites sauter 3 minutes, jusqu'à ce que les crevettes soient roses et opaques.
    es: Añade el ajo y las gambas y saltea 3 minutos, hasta que las gambas estén rosadas y opacas.
  - uses: [egg, salt, country-bread]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: On low heat, add the eggs and salt and fold for 2 minutes, until softly set. Serve at once with bread. Use pasteurized eggs for anyone vulnerable.
    fr: À feu doux, versez les œufs, salez et remuez 2 minutes, jusqu'à ce qu'ils soient à peine pris. Servez aussitôt avec du pain. Prenez des œufs pasteurisés pour les personnes fragiles.
    es: A fuego suave, añade los huevos y la sal y remueve 2 minutos, hasta que cuajen sin secarse. Sirve enseguida con pan. Usa huevos pasteurizados para personas vulnerables.
