title: {en: Penne all'arrabbiata, fr: Penne all'arrabbiata, es: Penne all'arrabbiata}
short: {en: Penne arrabbiata, fr: Penne arrabbiata, es: Penne arrabbiata}
description:
  en: Pasta in a quick tomato sauce with plenty of garlic and chili.
  fr: Des pâtes dans une sauce tomate rapide, bien relevée d'ail et de piment.
  es: Pasta con una salsa de tomate rápida, con mucho ajo y guindilla.
cuisine: italian
category: pasta
picture:
  vessel: plate
  layers:
    - {part: sauce, spread: 72, colour: '#cf301a'}
    - {part: penne, n: 38, spread: 58, size: 1.65, colour: '#f08a3c'}
    - {part: dice, of: canned-tomatoes, n: 10, spread: 54, size: 1.2, colour: '#c9251a'}
    - {part: flakes, n: 22, spread: 56, size: 1.6, colour: '#8f140c'}
    - {part: herbs, n: 20, spread: 56, size: 1.3}
    - {part: flat-leaf, n: 2, place: heap, size: 1.6}
vibes: [cozy, comforting]
effort: easy
servings: 4
minutes: {active: 10, total: 25}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: salt, amount: to taste}
  - {item: olive-oil, amount: 4 tbsp}
  - {item: garlic-clove, amount: 4, prep: sliced}
  - {item: chili-flakes, amount: 1 tsp}
  - {item: canned-tomatoes, amount: 800 g}
  - {item: penne, amount: 400 g}
  - {item: parsley, amount: 3 tbsp, prep: chopped}
steps:
  - uses: [salt, olive-oil, garlic-clove, chili-flakes]
    timers: [{en: Garlic, fr: Ail, es: Ajo}]
    en: Put a pot of salted water on to boil. Warm the oil, garlic and chili flakes in a deep {pan} skillet over medium heat for 2 minutes, until pale gold.
    fr: Mettez une grande casserole d'eau salée à bouillir. Faites blondir l'ail avec le piment dans l'huile 2 minutes à feu moyen, dans une sauteuse de {pan}.
    es: Pon a hervir una olla de agua con sal. En una sartén honda de {pan}, sofríe el ajo y la guindilla en el aceite 2 minutos a fuego medio, hasta que el ajo empiece a dorarse.
  - uses: [canned-tomatoes, salt, penne]
    timers: [{en: Penne, fr: Pennes, es: Pasta}]
    en: Add the tomatoes and salt to the skillet and let them simmer gently, half covered, to thicken, adding a splash of water if they dry out. When the water boils, cook the penne for 11 minutes, until al dente. Save a ladle of the water and drain.
    fr: Ajoutez les tomates dans la sauteuse, salez, couvrez à demi et laissez réduire doucement, en ajoutant un peu d'eau si la sauce attache. Quand l'eau bout, faites-y cuire les pennes 11 minutes, jusqu'à ce qu'elles soient al dente. Gardez une louche d'eau de cuisson et égouttez.
    es: Añade el tomate a la sartén, sálalo y deja que espese a fuego suave, a medio tapar, con un chorrito de agua si se seca. Cuando hierva el agua, cuece las plumas (penne) 11 minutos, hasta que estén al dente. Reserva un cucharón del agua de cocción y escúrrelas.
  - uses: [parsley]
    en: Toss the penne in the sauce with the parsley, adding enough of the saved water to make it glossy.
    fr: Mélangez les pennes à la sauce avec le persil, en ajoutant assez d'eau de cuisson pour bien les enrober.
    es: Mezcla la pasta con la salsa y el perejil, añadiendo el agua reservada que necesite para quedar jugosa.
