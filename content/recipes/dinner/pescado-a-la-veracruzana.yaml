title: {en: Veracruz-style fish, fr: Poisson à la mode de Veracruz, es: Pescado a la veracruzana}
short: {en: Veracruz fish, fr: Poisson Veracruz, es: Pescado veracruzano}
description:
  en: White fish baked in a thin tomato sauce, briny with olives, capers and chili.
  fr: Du poisson blanc cuit au four dans une sauce tomate aux olives, câpres et piment.
  es: Pescado blanco al horno en una salsa ligera de tomate, aceitunas, alcaparras y jalapeño.
cuisine: mexican
category: fish
picture:
  vessel: platter
  colour: blue
  layers:
    - {part: sauce, spread: [82, 60], colour: '#dc4a26'}
    - {part: tomato-wedge, n: 7, place: ring, spread: [66, 46], size: 1.2}
    - {part: flaky-loin, size: 2, turn: -10}
    - {part: dice, of: tomato, n: 7, spread: [34, 14], size: 1.3}
    - {part: olive, n: 8, spread: [62, 44], size: 1.3, colour: '#8fa034'}
    - {part: chili, n: 3, spread: [34, 18], size: 1.5, colour: green}
    - {part: flat-leaf, n: 2, spread: 20, size: 1.6}
alsoFor: [lunch]
vibes: [light]
effort: medium
servings: 4
minutes: {active: 25, total: 55}
needs: [oven]
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: olive-oil, amount: 2 tbsp}
  - {item: onion, amount: 1, prep: thin-half-moons}
  - {item: jalapeno, amount: 2, prep: in-thin-strips}
  - {item: garlic-clove, amount: 3, prep: chopped}
  - {item: tomato, amount: 800 g, prep: diced}
  - {item: bay-leaf, amount: 2}
  - {item: dried-oregano, amount: 1 tsp}
  - {item: salt, amount: 3/4 tsp}
  - {item: green-olives, amount: 70 g, prep: halved}
  - {item: capers, amount: 2 tbsp, prep: rinsed}
  - {item: white-fish, amount: 700 g, prep: patted-dry}
  - {item: lime-juice, amount: 2 tbsp}
  - {item: parsley, amount: 2 tbsp, prep: chopped}
  - {item: corn-tortilla, amount: to serve, prep: hot}
steps:
  - uses: [olive-oil, onion, jalapeno, garlic-clove]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Heat the oven to 190 °C (375 °F). In a {pan} ovenproof pan, cook the onion and jalapeños in the oil over medium heat for 6 minutes, until soft, adding the garlic near the end.
    fr: Préchauffez le four à 190 °C (375 °F). Dans une sauteuse de {pan} allant au four, faites fondre l'oignon et les jalapeños dans l'huile 6 minutes à feu moyen, en ajoutant l'ail vers la fin.
    es: Calienta el horno a 190 °C (375 °F). En una cazuela de {pan} apta para horno, sofríe la cebolla y los jalapeños en el aceite 6 minutos a fuego medio, hasta que se ablanden; añade el ajo casi al final.
  - uses: [tomato, bay-leaf, dried-oregano, salt 1/3]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Add the tomatoes, bay leaves, oregano and a little of the salt. Simmer for 15 minutes, until the tomatoes have broken down but the sauce is still juicy. Add a splash of water if it dries.
    fr: Ajoutez les tomates, le laurier, l'origan et une partie du sel. Laissez mijoter 15 minutes, jusqu'à ce que les tomates se défassent ; la sauce doit rester juteuse. Ajoutez un peu d'eau si elle se dessèche.
    es: Incorpora el tomate, el laurel, el orégano y un poco de sal. Cuece 15 minutos, hasta que el tomate se deshaga pero la salsa siga jugosa. Añade un chorrito de agua si se seca.
  - uses: [green-olives, capers, white-fish, lime-juice, salt 2/3]
    en: Stir in the olives and capers. Sprinkle the fish with the lime juice and remaining salt, lay it in the pan and spoon sauce over each piece.
    fr: Incorporez les olives et les câpres. Assaisonnez le poisson avec le jus de citron vert et le reste du sel, couchez-le dans la sauteuse et nappez-le de sauce.
    es: Añade las aceitunas y las alcaparras. Sazona el pescado con el zumo de lima y la sal restante, ponlo en la cazuela y cúbrelo con salsa.
  - timers: [{en: Fish, fr: Poisson, es: Pescado}]
    en: Bake for 12–15 minutes, until the thickest part is opaque and flakes under a fork.
    fr: Enfournez 12 à 15 minutes, jusqu'à ce que la partie la plus épaisse soit opaque et s'effeuille à la fourchette.
    es: Hornea de 12 a 15 minutos, hasta que la parte más gruesa esté opaca y se abra en lascas.
  - uses: [parsley, corn-tortilla]
    en: Mind the hot handle. Remove the bay, scatter with the parsley and serve with hot tortillas.
    fr: Attention au manche brûlant. Ôtez le laurier, parsemez de persil et servez avec des tortillas chaudes.
    es: Cuidado con las asas, que queman. Retira el laurel, esparce el perejil y sirve con tortillas calientes.
