title: {en: Quinoa bowls with chickpeas and tahini, fr: Bols de quinoa aux pois chiches et au tahini, es: Boles de quinoa con garbanzos y tahini}
short: {en: Quinoa bowls, fr: Bols de quinoa, es: Boles de quinoa}
description:
  en: Warm quinoa, cumin chickpeas and raw vegetables under a lemon tahini sauce.
  fr: Quinoa tiède, pois chiches au cumin et crudités, avec une sauce au tahini.
  es: Quinoa templada, garbanzos al comino y hortalizas crudas con salsa de tahini.
cuisine: middle-eastern
category: grains
picture:
  vessel: stoneware-bowl
  colour: purple
  layers:
    - {part: grains, size: 1.1, colour: '#efdcac', accent: '#c9a060'}
    - {part: chickpeas, n: 26, place: heap, at: [-38, -28], spread: 28, size: 1.55, colour: '#d48f38'}
    - {part: cucumber, n: 7, place: heap, at: [40, -24], spread: 24, size: 1.3}
    - {part: cherry-tomato, n: 8, place: heap, at: [4, 48], spread: [32, 16], size: 1.4}
    - {part: dollop, size: 1.3, colour: '#f6e6c0'}
    - {part: citrus-wedge, at: [-54, 30], size: 1.2, turn: 55}
alsoFor: [lunch]
vibes: [fresh, light]
effort: easy
servings: 4
minutes: {active: 20, total: 30}
needs: []
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: quinoa, amount: 250 g, prep: rinsed}
  - {item: water, amount: 540 ml}
  - {item: salt, amount: 1 tsp}
  - {item: olive-oil, amount: 2 tbsp}
  - {item: chickpeas, amount: 480 g, prep: then-rinsed}
  - {item: ground-cumin, amount: 2 tsp}
  - {item: tahini, amount: 4 tbsp}
  - {item: lemon-juice, amount: 3 tbsp}
  - {item: cucumber, amount: 1, prep: diced}
  - {item: cherry-tomato, amount: 250 g, prep: halved}
steps:
  - uses: [quinoa, water 5/6, salt 1/2]
    timers: [{en: Quinoa, fr: Quinoa, es: Quinoa}]
    en: Set a sixth of the water aside for the sauce. Bring the quinoa to a boil with the remaining water and half the salt. Cover and cook on low for 15 minutes, until the water is absorbed, adding a splash if it dries too soon. Leave covered.
    fr: Réservez un sixième de l'eau pour la sauce. Portez le quinoa à ébullition avec le reste de l'eau et la moitié du sel. Couvrez et cuisez 15 minutes à feu doux, jusqu'à absorption, en ajoutant un peu d'eau si le quinoa sèche trop vite. Gardez à couvert.
    es: Reserva una sexta parte del agua para la salsa. Lleva a ebullición la quinoa con el resto del agua y la mitad de la sal. Tapa y cuece 15 minutos a fuego suave, hasta que se absorba el agua. Añade un chorrito más si la quinoa se seca antes de tiempo. Déjala tapada.
  - uses: [olive-oil, chickpeas, ground-cumin]
    timers: [{en: Chickpeas, fr: Pois chiches, es: Garbanzos}]
    en: Meanwhile, dry the chickpeas and fry them in the oil in a {pan} skillet over medium-high heat for 6 minutes, until golden. Toss with the cumin.
    fr: Pendant ce temps, épongez les pois chiches et faites-les dorer avec l'huile dans une poêle de {pan}, 6 minutes à feu assez vif. Ajoutez le cumin et mélangez.
    es: Mientras, seca los garbanzos y dóralos con el aceite en una sartén de {pan}, 6 minutos a fuego medio-alto. Añade el comino.
  - uses: [tahini, lemon-juice, water 1/6, salt 1/2, cucumber, cherry-tomato]
    en: Whisk the tahini and lemon juice with the remaining salt and enough of the reserved water to make a smooth sauce. Top the quinoa with the chickpeas, cucumber and tomatoes, and pour the sauce over.
    fr: Fouettez le tahini et le jus de citron avec le reste du sel, en ajoutant l'eau réservée peu à peu, jusqu'à obtenir une sauce lisse. Garnissez le quinoa de pois chiches, de concombre et de tomates, puis nappez de sauce.
    es: Bate el tahini y el zumo de limón con el resto de la sal, añadiendo poco a poco el agua reservada, hasta obtener una salsa homogénea. Reparte sobre la quinoa los garbanzos, el pepino y los tomates, y riega con la salsa.
