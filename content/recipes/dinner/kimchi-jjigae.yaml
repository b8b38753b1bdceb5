title: {en: Kimchi jjigae, fr: Ragoût coréen au kimchi, es: Guiso coreano de kimchi}
short: {en: Kimchi jjigae, fr: Kimchi jjigae, es: Kimchi jjigae}
description:
  en: A bubbling red stew of pork belly and tofu, best made with old, sour kimchi.
  fr: Un ragoût rouge et bouillonnant de porc et de tofu, meilleur avec un kimchi bien acide.
  es: Un guiso rojo y burbujeante de panceta y tofu, mejor cuanto más ácido sea el kimchi.
cuisine: korean
category: stew
picture:
  vessel: earthen-casserole
  colour: '#35302e'
  layers:
    - {part: broth, colour: '#c9301a', accent: orange}
    - {part: wilted-ribbon, of: kimchi, n: 20, size: 1.5, colour: '#f3843c'}
    - {part: lardon, n: 7, size: 2, colour: '#c9805c'}
    - {part: cheese-cube, n: 4, place: row, at: [0, 4], spread: 44, size: 2, turn: -20, colour: '#fdf0dc'}
    - {part: spring-onion, n: 16, spread: 56, size: 1.3}
alsoFor: [lunch]
vibes: [adventurous, cozy]
effort: medium
servings: 4
minutes: {active: 25, total: 45}
needs: []
pan: {kind: skillet, cm: [24]}
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: sesame-oil, amount: 1 tbsp}
  - {item: pork-belly, amount: 300 g, prep: thinly-sliced}
  - {item: kimchi, amount: 450 g, prep: roughly-chopped}
  - {item: onion, amount: 1, prep: thin-half-moons}
  - {item: garlic-clove, amount: 3, prep: finely-chopped}
  - {item: gochujang, amount: 1 tbsp}
  - {item: soy-sauce, amount: 1 tbsp}
  - {item: sugar, amount: 1 tsp}
  - {item: water, amount: 1080 ml}
  - {item: short-grain-rice, amount: 280 g, prep: rinsed}
  - {item: firm-tofu, amount: 350 g, prep: in-slices}
  - {item: spring-onion, amount: 2, prep: in-thin-rounds}
steps:
  - uses: [sesame-oil, pork-belly]
    timers: [{en: Pork, fr: Porc, es: Panceta}]
    en: Fry the pork belly in the sesame oil in a heavy {pan} pot over medium-high heat for 3 minutes, until its fat begins to melt.
    fr: Dans une cocotte de {pan}, à feu assez vif, faites revenir la poitrine de porc dans l'huile de sésame 3 minutes, jusqu'à ce que le gras commence à fondre.
    es: En una cazuela gruesa de {pan}, a fuego medio-alto, fríe la panceta en el aceite de sésamo 3 minutos, hasta que empiece a soltar grasa.
  - uses: [kimchi, onion, garlic-clove]
    timers: [{en: Kimchi, fr: Kimchi, es: Kimchi}]
    en: Squeeze the kimchi, saving its juice, and add it with the onion and garlic. Stir for 4 minutes, until darker and a little translucent.
    fr: Pressez le kimchi au-dessus d'un bol et gardez le jus. Ajoutez le kimchi, l'oignon et l'ail au porc. Remuez 4 minutes, jusqu'à ce que le kimchi fonce et devienne un peu translucide.
    es: Estruja el kimchi, guardando el jugo, y añádelo con la cebolla y el ajo. Remueve 4 minutos, hasta que el kimchi se oscurezca y quede algo transparente.
  - uses: [gochujang, soy-sauce, sugar, water 2/3]
    timers: [{en: Stew, fr: Ragoût, es: Guiso}]
    en: Add the saved juice, gochujang, soy sauce, sugar and two thirds of the water. Cover and bubble over medium heat for 15 minutes, until the pork is cooked through and tender.
    fr: Ajoutez le jus réservé, le gochujang, la sauce soja, le sucre et les deux tiers de l'eau. Couvrez et laissez bouillonner 15 minutes à feu moyen, jusqu'à ce que le porc soit bien cuit et tendre.
    es: Agrega el jugo reservado, el gochujang, la salsa de soja, el azúcar y dos tercios del agua. Tapa y hierve 15 minutos a fuego medio, hasta que la panceta esté bien hecha y tierna.
  - uses: [short-grain-rice, water 1/3]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: As soon as the stew is covered, bring the rice and the remaining water to a boil in a saucepan. Cook, covered, on low for 14 minutes, until absorbed, adding a splash more if the rice dries too soon. Let it stand.
    fr: Dès que la cocotte est couverte, portez le riz et le reste de l'eau à ébullition dans une casserole. Laissez cuire 14 minutes à couvert et à feu doux, jusqu'à absorption, en ajoutant un peu d'eau si le riz sèche trop vite. Laissez-le reposer.
    es: Nada más tapar el guiso, pon a hervir el arroz con el resto del agua. Cuécelo tapado 14 minutos a fuego suave, hasta que absorba el agua; añade un chorrito más si se seca antes de tiempo. Déjalo reposar.
  - uses: [firm-tofu, spring-onion]
    timers: [{en: Tofu, fr: Tofu, es: Tofu}]
    en: Lay the tofu on the stew and baste it with broth for 4 minutes, until hot through. Scatter with scallions and bring the pot to the table, with the rice alongside.
    fr: Posez le tofu sur le ragoût et arrosez-le de bouillon 4 minutes, pour le chauffer à cœur. Parsemez d'oignons nouveaux et apportez la cocotte à table avec le riz.
    es: Coloca el tofu sobre el guiso y cuécelo 4 minutos, regándolo con el caldo, hasta que esté bien caliente. Esparce la cebolleta fina y lleva la cazuela a la mesa, con el arroz aparte.
