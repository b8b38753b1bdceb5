title: {en: Chili-garlic edamame, fr: Edamames à l'ail et au piment, es: Edamame con ajo y guindilla}
short: {en: Spicy edamame, fr: Edamames pimentés, es: Edamame picante}
description:
  en: Steaming pods in a spicy soy glaze that ends up on your fingers.
  fr: Des cosses fumantes, laquées de sauce soja pimentée, à manger avec les doigts.
  es: Vainas humeantes con un glaseado picante de soja, para chuparse los dedos.
cuisine: japanese
category: nibbles
picture:
  vessel: bowl
  colour: black
  layers:
    - {part: edamame-pod, n: 26, spread: 56, size: 1.05}
    - {part: drizzle, spread: 50, colour: '#8a4a1e', size: 0.6}
    - {part: dice, of: garlic-clove, n: 18, spread: 56, size: 0.5, colour: cream}
    - {part: flakes, n: 30, spread: 56, colour: red, size: 1.5}
    - {part: seeds, n: 26, spread: 56}
vibes: [light, cozy]
effort: easy
servings: 4
minutes: {active: 10, total: 20}
needs: []
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: edamame-pods, amount: 400 g, prep: frozen}
  - {item: sesame-oil, amount: 2 tsp}
  - {item: garlic-clove, amount: 3, prep: finely-chopped}
  - {item: chili-flakes, amount: 1/2 tsp}
  - {item: soy-sauce, amount: 2 tbsp}
  - {item: mirin, amount: 1 tbsp}
  - {item: sesame-seeds, amount: 1 tsp, prep: toasted}
steps:
  - uses: [edamame-pods]
    timers: [{en: Edamame, fr: Edamames, es: Edamame}]
    en: Drop the edamame into a large pan of boiling water and cook for 4–5 minutes, until the beans inside are tender. Drain and shake dry.
    fr: Plongez les edamames dans une grande casserole d'eau bouillante et cuisez 4 à 5 minutes, jusqu'à ce que les grains soient tendres. Égouttez bien.
    es: Echa el edamame en abundante agua hirviendo y cuécelo de 4 a 5 minutos, hasta que los granos estén tiernos. Escúrrelo bien.
  - uses: [sesame-oil, garlic-clove, chili-flakes]
    timers: [{en: Garlic, fr: Ail, es: Ajo}]
    en: Warm the sesame oil in a {pan} skillet over medium heat. Stir in the garlic and chili flakes for 1 minute, until fragrant but still pale.
    fr: Chauffez l'huile de sésame à feu moyen dans une poêle de {pan}. Faites-y revenir l'ail et le piment 1 minute en remuant, jusqu'à ce qu'ils embaument, sans coloration.
    es: Calienta el aceite de sésamo a fuego medio en una sartén de {pan}. Rehoga el ajo y los copos de guindilla 1 minuto, hasta que suelten su aroma, sin que tomen color.
  - uses: [soy-sauce, mirin]
    timers: [{en: Glaze, fr: Laquage des edamames, es: Glaseado}]
    en: Add the pods, soy sauce and mirin, turn the heat to high and toss for 2 minutes, until the pan is dry and the pods are glossy.
    fr: Ajoutez les cosses, la sauce soja et le mirin. Faites sauter 2 minutes à feu vif, jusqu'à ce que la sauce ait réduit et que les cosses soient brillantes.
    es: Añade las vainas, la salsa de soja y el mirin. Saltea 2 minutos a fuego fuerte, hasta que no quede líquido y las vainas brillen.
  - uses: [sesame-seeds]
    en: Sprinkle with the sesame seeds. Pull the beans out with your teeth, and set out a bowl for the pods, which aren't eaten.
    fr: Parsemez de graines de sésame. Pressez les cosses entre les dents pour en sortir les grains et prévoyez un bol pour les cosses vides, qui ne se mangent pas.
    es: Espolvorea las semillas de sésamo. Saca los granos con los dientes y ten a mano un cuenco para las vainas, que no se comen.
