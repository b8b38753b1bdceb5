title: {en: Peanut noodles with broccoli, fr: 'Nouilles au brocoli, sauce cacahuète', es: Fideos con brócoli y salsa de cacahuete}
short: {en: Peanut noodles, fr: Nouilles cacahuète, es: Fideos con cacahuete}
description:
  en: Chewy udon and broccoli in a rich peanut and lime sauce.
  fr: Des nouilles udon moelleuses et du brocoli dans une sauce onctueuse à la cacahuète.
  es: Udon y brócoli en una salsa cremosa de cacahuete y lima.
cuisine: international
category: noodles
picture:
  vessel: stoneware-bowl
  colour: navy
  layers:
    - {part: noodles, spread: 82, size: 2.1, colour: '#e6b068'}
    - {part: broccoli, n: 8, size: 1.4}
    - {part: nuts, n: 26, spread: 46, size: 1.2, colour: '#ecc890'}
    - {part: chopsticks, at: [10, 62], turn: -22, over: true}
alsoFor: [lunch]
vibes: [comforting, indulgent]
effort: easy
servings: 2
minutes: {active: 15, total: 15}
needs: []
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: peanut-butter, amount: 4 tbsp}
  - {item: soy-sauce, amount: 2 tbsp}
  - {item: lime-juice, amount: 1 tbsp}
  - {item: brown-sugar, amount: 2 tsp}
  - {item: water, amount: 180 ml}
  - {item: broccoli, amount: 250 g, prep: in-florets}
  - {item: udon, amount: 400 g}
  - {item: peanuts, amount: 2 tbsp, prep: chopped}
steps:
  - uses: [peanut-butter, soy-sauce, lime-juice, brown-sugar, water 1/3]
    en: Whisk the peanut butter, soy sauce, lime juice and sugar with some of the water until smooth.
    fr: Fouettez le beurre de cacahuète, la sauce soja, le jus de citron vert et la cassonade avec une partie de l'eau, jusqu'à obtenir une sauce lisse.
    es: Bate la crema de cacahuete, la salsa de soja, el zumo de lima y el azúcar con parte del agua hasta que no queden grumos.
  - uses: [water 2/3, broccoli, udon]
    timers: [{en: Broccoli and noodles, fr: Brocoli et nouilles, es: Brócoli y fideos}]
    en: Bring the remaining water to a boil in a {pan} skillet. Add the broccoli and udon, cover and steam for 4 minutes, until the broccoli is just tender and the noodles separate. Add a splash of water if it starts to stick.
    fr: Portez le reste de l'eau à ébullition dans une poêle de {pan}. Ajoutez le brocoli et les udon et cuisez 4 minutes à couvert, jusqu'à ce que le brocoli soit juste tendre et que les nouilles se séparent. Ajoutez un peu d'eau si le fond attache.
    es: Hierve el resto del agua en una sartén de {pan}. Añade el brócoli y los fideos, tapa y cuece al vapor 4 minutos, hasta que el brócoli esté al dente y los fideos se suelten. Añade un chorrito de agua si empiezan a pegarse.
  - uses: [peanuts]
    en: Pour in the sauce and toss over low heat until creamy. Scatter with the peanuts.
    fr: Versez la sauce et mélangez à feu doux pour bien enrober les nouilles. Parsemez de cacahuètes.
    es: Vierte la salsa y mezcla a fuego suave hasta que quede cremosa. Reparte los cacahuetes por encima.
