title: {en: Chicken and broccoli stir-fry, fr: Poulet sauté au brocoli, es: Salteado de pollo y brócoli}
short: {en: Chicken and broccoli, fr: Poulet au brocoli, es: Pollo con brócoli}
description:
  en: Tender chicken and crisp broccoli in a glossy garlic sauce, over rice.
  fr: Poulet tendre et brocoli croquant dans une sauce brillante à l'ail, sur du riz.
  es: Pollo tierno y brócoli crujiente en una salsa brillante de ajo, con arroz.
cuisine: chinese
category: stir-fry
picture:
  vessel: stoneware-bowl
  colour: red
  layers:
    - {part: rice}
    - {part: sauce, spread: 60, colour: '#9c5a24'}
    - {part: chicken, n: 12, spread: 50, size: 1.35, colour: '#dc9848'}
    - {part: broccoli, n: 7, spread: 50, size: 1.35}
    - {part: chopsticks, at: [6, 58], size: 0.95, turn: -22, colour: black, over: true}
vibes: [light, comforting]
effort: easy
servings: 4
minutes: {active: 30, total: 30}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: rice, amount: 300 g, prep: rinsed}
  - {item: water, amount: 540 ml}
  - {item: soy-sauce, amount: 4 tbsp}
  - {item: honey, amount: 1 tbsp}
  - {item: cornstarch, amount: 1 tbsp}
  - {item: chicken-stock, amount: 180 ml}
  - {item: vegetable-oil, amount: 2 tbsp}
  - {item: chicken-breast, amount: 500 g, prep: in-thin-strips}
  - {item: garlic-clove, amount: 3, prep: finely-chopped}
  - {item: broccoli, amount: 400 g, prep: in-florets}
steps:
  - uses: [rice, water]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Bring the rice and water to a boil in a saucepan. Cover and cook on low for 15 minutes, until the water is absorbed, adding a splash more if the rice dries too soon. Leave covered off the heat. Prepare the rest while it cooks.
    fr: Portez le riz et l'eau à ébullition dans une casserole. Couvrez et laissez cuire 15 minutes à feu doux, jusqu'à absorption, en ajoutant un peu d'eau si le riz sèche trop vite. Gardez à couvert hors du feu. Préparez la suite pendant la cuisson.
    es: Lleva a ebullición el arroz con el agua en un cazo. Tapa y cuece 15 minutos a fuego suave, hasta que se absorba el agua; añade un chorrito más si el arroz se seca antes de tiempo. Déjalo tapado fuera del fuego. Prepara lo demás mientras se hace.
  - uses: [soy-sauce, honey, cornstarch, chicken-stock 1/3]
    en: Stir the soy sauce, honey, cornstarch and a little of the stock together in a bowl.
    fr: Dans un bol, délayez la fécule avec la sauce soja, le miel et un peu de bouillon.
    es: En un bol, disuelve la maicena con la salsa de soja, la miel y parte del caldo.
  - uses: [vegetable-oil, chicken-breast, garlic-clove]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Heat the oil in a {pan} skillet or a wok over high heat. Stir-fry the chicken for 4 minutes, until golden. Add the garlic and stir until fragrant.
    fr: Chauffez l'huile à feu vif dans une sauteuse de {pan} ou un wok. Faites-y sauter le poulet 4 minutes, jusqu'à ce qu'il soit doré. Ajoutez l'ail et remuez jusqu'à ce qu'il embaume.
    es: Calienta el aceite a fuego fuerte en una sartén honda de {pan} o un wok. Saltea el pollo 4 minutos, hasta que se dore. Añade el ajo y remueve hasta que suelte su aroma.
  - uses: [broccoli, chicken-stock 2/3]
    timers: [{en: Broccoli, fr: Brocoli, es: Brócoli}]
    en: Add the broccoli and the remaining stock. Cover for 3 minutes, until the broccoli is bright green and the chicken is at 74 °C (165 °F). Stir the sauce, pour it in and toss until it boils and thickens. Serve on the rice.
    fr: 'Ajoutez le brocoli et le reste du bouillon. Couvrez et cuisez 3 minutes : le brocoli doit être vert vif et le poulet à 74 °C (165 °F). Remuez la sauce, versez-la sur le poulet et mélangez jusqu''à ce qu''elle bouille et épaississe. Servez sur le riz.'
    es: Añade el brócoli y el resto del caldo. Tapa y cuece 3 minutos, hasta que el brócoli esté de un verde vivo y el pollo alcance 74 °C (165 °F). Remueve la salsa, viértela y saltea hasta que hierva y espese. Sirve sobre el arroz.
