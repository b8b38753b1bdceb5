title: {en: Potato and pea curry, fr: Curry de pommes de terre aux petits pois, es: Curry de patatas y guisantes}
short: {en: Aloo matar, fr: Aloo matar, es: Aloo matar}
description:
  en: Aloo matar, the everyday North Indian curry, in a gingery tomato sauce with rice.
  fr: L'aloo matar, curry de tous les jours en Inde du Nord, à la tomate et au gingembre.
  es: Aloo matar, el curry de diario del norte de la India, con tomate, jengibre y arroz.
cuisine: indian
category: curry
picture:
  vessel: stoneware-bowl
  colour: steel
  layers:
    - {part: sauce, colour: '#cf561c'}
    - {part: rice, at: [-50, -34], spread: [40, 48]}
    - {part: peas, n: 30, at: [14, 14], spread: 62, size: 1.4}
    - {part: potato, n: 10, at: [16, 14], spread: 52, size: 1.4, colour: '#f9c850'}
    - {part: peas, n: 18, at: [16, 14], spread: 54, size: 1.4}
vibes: [cozy, adventurous]
effort: easy
servings: 4
minutes: {active: 15, total: 30}
needs: []
pan: {kind: skillet, cm: [26]}
ingredients:
  - {item: rice, amount: 300 g, prep: rinsed}
  - {item: water, amount: 900 ml}
  - {item: vegetable-oil, amount: 3 tbsp}
  - {item: cumin-seeds, amount: 1 tsp}
  - {item: ginger, amount: 1 tbsp, prep: grated}
  - {item: turmeric, amount: 1/2 tsp}
  - {item: garam-masala, amount: 2 tsp}
  - {item: new-potato, amount: 500 g, prep: finely-diced}
  - {item: salt, amount: 1 tsp}
  - {item: passata, amount: 240 ml}
  - {item: peas, amount: 300 g}
steps:
  - uses: [rice, water 3/5]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Bring the rice to a boil with a little more than half the water. Cover and cook on low for 15 minutes, until absorbed, adding a splash more if the rice dries too soon. Leave covered off the heat. Make the curry meanwhile.
    fr: Portez le riz à ébullition avec un peu plus de la moitié de l'eau. Couvrez et cuisez 15 minutes à feu doux, jusqu'à absorption, en ajoutant un peu d'eau si le riz sèche trop vite. Gardez à couvert hors du feu. Préparez le curry pendant ce temps.
    es: Lleva a ebullición el arroz con algo más de la mitad del agua. Tapa y cuece 15 minutos a fuego suave, hasta que el arroz la absorba; añade un chorrito más si se seca antes de tiempo. Déjalo tapado fuera del fuego. Mientras, haz el curry.
  - uses: [vegetable-oil, cumin-seeds, ginger, turmeric, garam-masala]
    en: Heat the oil in a {pan} sauté pan over medium heat. Sizzle the cumin until it darkens, then stir in the ginger, turmeric and garam masala.
    fr: Chauffez l'huile à feu moyen dans une sauteuse de {pan}. Faites-y grésiller le cumin jusqu'à ce qu'il fonce, puis ajoutez le gingembre, le curcuma et le garam masala.
    es: Calienta el aceite a fuego medio en una cazuela de {pan}. Fríe el comino hasta que se oscurezca y añade el jengibre, la cúrcuma y el garam masala.
  - uses: [new-potato, water 2/5, salt]
    timers: [{en: Potatoes, fr: Pommes de terre, es: Patatas}]
    en: Add the potatoes, the remaining water and the salt. Cover and boil for 10 minutes, until tender, topping up if the pan runs dry.
    fr: Ajoutez les pommes de terre, le reste de l'eau et le sel. Couvrez et faites bouillir 10 minutes, jusqu'à ce que les pommes de terre soient tendres, en rajoutant de l'eau au besoin.
    es: Añade las patatas, el resto del agua y la sal. Tapa y hierve 10 minutos, hasta que las patatas estén tiernas, reponiendo agua si hace falta.
  - uses: [passata, peas]
    timers: [{en: Peas, fr: Petits pois, es: Guisantes}]
    en: Add the passata and peas and simmer uncovered for 6 minutes, until thick. Add a splash of water if it starts to stick. Serve with the rice.
    fr: Ajoutez le coulis de tomate et les petits pois et laissez épaissir 6 minutes à découvert. Ajoutez un peu d'eau si le fond attache. Servez avec le riz.
    es: Añade el tomate y los guisantes y cuece 6 minutos sin tapar, hasta que la salsa espese. Si empieza a pegarse, echa un chorrito de agua. Sirve con el arroz.
