title: {en: Macaroni with chorizo and tomato, fr: Macaronis au chorizo et à la tomate, es: Macarrones con chorizo}
short: {en: Chorizo macaroni, fr: Pâtes au chorizo, es: Macarrones}
description:
  en: 'Spain''s childhood favorite: pasta in tomato sauce with chorizo and cheese.'
  fr: 'Le plat d''enfance des Espagnols : des pâtes à la tomate, au chorizo et au fromage.'
  es: Los de toda la vida, con tomate, chorizo y queso por encima.
cuisine: spanish
category: pasta
picture:
  vessel: stoneware-bowl
  colour: yellow
  layers:
    - {part: sauce, colour: '#dc5424'}
    - {part: macaroni, n: 42, size: 2, colour: '#ee8c38'}
    - {part: sausage-slice, n: 8, size: 1.45, colour: '#a82818'}
    - {part: grated-cheese, n: 14, spread: 30, size: 1.4}
alsoFor: [lunch]
vibes: [comforting, cozy]
effort: easy
servings: 4
minutes: {active: 20, total: 30}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: olive-oil, amount: 2 tbsp}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: chorizo, amount: 150 g, prep: diced}
  - {item: garlic-clove, amount: 2, prep: finely-chopped}
  - {item: passata, amount: 480 ml}
  - {item: sugar, amount: 1 tsp}
  - {item: salt, amount: to taste}
  - {item: macaroni, amount: 350 g}
  - {item: manchego, amount: 60 g, prep: grated}
steps:
  - uses: [olive-oil, onion]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Put a large pot of water on to boil. Soften the onion in the oil in a deep {pan} skillet over medium heat for 5 minutes, until translucent.
    fr: Mettez une grande casserole d'eau à bouillir. Dans une sauteuse de {pan}, faites fondre l'oignon dans l'huile 5 minutes à feu moyen, jusqu'à ce qu'il soit translucide.
    es: Pon a hervir una olla grande de agua. Pocha la cebolla en el aceite 5 minutos a fuego medio en una sartén honda de {pan}, hasta que esté transparente.
  - uses: [chorizo, garlic-clove]
    timers: [{en: Chorizo, fr: Chorizo, es: Chorizo}]
    en: Add the chorizo and garlic and fry for 2 minutes, until the oil turns red.
    fr: Ajoutez le chorizo et l'ail et faites revenir 2 minutes, jusqu'à ce que l'huile rougisse.
    es: Añade el chorizo y el ajo y sofríe 2 minutos, hasta que el aceite se tiña de rojo.
  - uses: [passata, sugar, salt]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Add the passata, sugar and a little salt. Simmer, half covered, for 12 minutes, until thick. Add a splash of water if it starts to stick.
    fr: Versez le coulis, ajoutez le sucre et salez légèrement. Laissez épaissir 12 minutes à demi couvert. Ajoutez un peu d'eau si la sauce attache.
    es: Agrega el tomate, el azúcar y un poco de sal. Cuece 12 minutos a medio tapar, hasta que la salsa espese. Si empieza a pegarse, echa un chorrito de agua.
  - uses: [macaroni, salt]
    timers: [{en: Macaroni, fr: Macaronis, es: Macarrones}]
    en: Meanwhile, salt the boiling water and cook the macaroni for 9 minutes, until just tender. Drain.
    fr: Pendant ce temps, salez l'eau bouillante et cuisez-y les macaronis 9 minutes, jusqu'à ce qu'ils soient al dente. Égouttez.
    es: Mientras, sala el agua hirviendo y cuece los macarrones 9 minutos, hasta que estén al dente. Escúrrelos.
  - uses: [manchego]
    timers: [{en: Cheese, fr: Fromage, es: Queso}]
    en: Stir the macaroni into the sauce, scatter with the cheese and cover off the heat for 2 minutes, until it melts.
    fr: Mêlez les macaronis à la sauce, parsemez de fromage et laissez-le fondre 2 minutes à couvert, hors du feu.
    es: Mezcla los macarrones con la salsa, esparce el queso y deja la sartén tapada 2 minutos fuera del fuego, hasta que el queso se funda.
