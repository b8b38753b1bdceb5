title: {en: Oyakodon, fr: Oyakodon au poulet et à l'œuf, es: Oyakodon de pollo y huevo}
short: {en: Oyakodon, fr: Oyakodon, es: Oyakodon}
description:
  en: Chicken and barely set egg in a sweet soy broth that soaks into the rice below.
  fr: Du poulet et des œufs à peine pris, dans un bouillon doux qui imbibe le riz.
  es: Pollo con huevo apenas cuajado, en un caldo dulce de soja que empapa el arroz.
cuisine: japanese
category: rice
picture:
  vessel: side-bowl
  colour: navy
  layers:
    - {part: rice}
    - {part: sauce, at: [0, -10], spread: [70, 34], colour: '#f6cf58'}
    - {part: scrambled-egg, n: 20, at: [0, -12], spread: [58, 26], size: 1.3}
    - {part: onion-sliver, n: 8, at: [0, -12], spread: [54, 24]}
    - {part: chicken, n: 9, at: [0, -12], spread: [52, 22], size: 1.15, colour: '#dca460'}
    - {part: spring-onion, n: 14, at: [0, -14], spread: [28, 14], size: 1.2}
    - {part: chopsticks, at: [6, -56], turn: -8, over: true}
alsoFor: [lunch]
vibes: [comforting, cozy]
effort: easy
servings: 4
minutes: {active: 20, total: 35}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: short-grain-rice, amount: 360 g, prep: rinsed}
  - {item: water, amount: 480 ml}
  - {item: dashi, amount: 240 ml}
  - {item: soy-sauce, amount: 4 tbsp}
  - {item: mirin, amount: 4 tbsp}
  - {item: sugar, amount: 1 tbsp}
  - {item: onion, amount: 1, prep: thin-half-moons}
  - {item: chicken-thigh, amount: 450 g, prep: bite-size}
  - {item: egg, amount: 6}
  - {item: spring-onion, amount: 2, prep: in-thin-rounds}
steps:
  - uses: [short-grain-rice, water]
    timers: [{en: Rice, fr: Riz, es: Arroz}, {en: Rice rest, fr: Repos du riz, es: Reposo del arroz}]
    en: Bring the rice and water to a boil, cover tightly and cook on low for 13 minutes, until the bubbling stops. Leave it closed, off the heat, for 10 minutes to plump up while you carry on.
    fr: Portez le riz et l'eau à ébullition, couvrez bien et laissez cuire 13 minutes à feu doux, jusqu'à ce que l'eau soit absorbée. Laissez gonfler 10 minutes hors du feu, à couvert, pendant que vous préparez la suite.
    es: Lleva a ebullición el arroz con el agua, tapa bien y cuece 13 minutos a fuego suave, hasta que deje de borbotear. Déjalo reposar 10 minutos sin destapar y fuera del fuego mientras sigues con la receta.
  - uses: [dashi, soy-sauce, mirin, sugar, onion]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: In a {pan} frying pan, simmer the dashi, soy sauce, mirin, sugar and onion over medium heat for 4 minutes, until the onion goes limp.
    fr: Dans une poêle de {pan}, faites frémir le dashi, la sauce soja, le mirin, le sucre et l'oignon 4 minutes à feu moyen, jusqu'à ce que l'oignon soit tendre.
    es: En una sartén de {pan}, cuece el dashi, la salsa de soja, el mirin, el azúcar y la cebolla 4 minutos a fuego medio, hasta que esta se ablande.
  - uses: [chicken-thigh]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Spread the chicken in the broth and poach for 6–7 minutes, turning once, until it reaches 74 °C (165 °F).
    fr: Répartissez le poulet dans le bouillon et pochez-le 6 à 7 minutes en le retournant une fois, jusqu'à 74 °C (165 °F) à cœur.
    es: Reparte el pollo en el caldo y cuécelo de 6 a 7 minutos, dándole la vuelta una vez, hasta que alcance 74 °C (165 °F).
  - uses: [egg 2/3]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Break up the eggs lightly, leaving streaks of white. Pour the larger part over the chicken in a spiral, cover and cook for 1–2 minutes, until just set.
    fr: Battez à peine les œufs, en laissant des filets de blanc. Versez-en la plus grande partie en spirale sur le poulet, couvrez et laissez prendre 1 à 2 minutes.
    es: Bate ligeramente los huevos, dejando vetas de clara. Vierte la mayor parte en espiral sobre el pollo, tapa y cocina de 1 a 2 minutos, hasta que el huevo esté apenas cuajado.
  - uses: [egg 1/3, spring-onion]
    timers: [{en: Eggs off the heat, fr: Reste des œufs, es: Resto del huevo}]
    en: Add the rest of the eggs and the scallions, cover and leave off the heat for 1 minute, until custardy. Slide over bowls of rice with the broth. Use pasteurized eggs for anyone vulnerable.
    fr: Ajoutez le reste des œufs et les oignons nouveaux, couvrez et laissez 1 minute hors du feu, le temps que les œufs prennent tout en restant baveux. Faites glisser sur le riz avec le bouillon. Prenez des œufs pasteurisés pour les personnes fragiles.
    es: Añade el resto del huevo y la cebolleta fina, tapa y deja 1 minuto fuera del fuego, hasta que el huevo quede cremoso. Sírvelo todo en cuencos, sobre el arroz y con su caldo. Usa huevos pasteurizados para personas vulnerables.
