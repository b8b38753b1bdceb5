title: {en: Stuffed tomatoes with rice, fr: Tomates farcies et riz, es: Tomates rellenos con arroz}
short: {en: Stuffed tomatoes, fr: Tomates farcies, es: Tomates rellenos}
description:
  en: Big tomatoes filled with garlicky pork and baked until they slump, with rice.
  fr: De grosses tomates garnies de farce à l'ail et au persil, confites au four, avec du riz.
  es: Tomates grandes rellenos de carne con ajo y perejil, asados y servidos con arroz.
cuisine: french
category: meat
picture:
  vessel: side-plate
  colour: sky
  layers:
    - {part: rice, at: [0, 38], spread: [72, 26]}
    - {part: lid-stuffed-tomato, at: [-38, 0], size: 1.2}
    - {part: lid-stuffed-tomato, at: [32, 16], size: 1.35}
vibes: [comforting, cozy]
effort: medium
servings: 4
minutes: {active: 20, total: 75}
needs: [oven]
pan: {kind: dish, cm: [23, 33]}
ingredients:
  - {item: tomato, amount: 8, whole: true}
  - {item: salt, amount: 2 tsp}
  - {item: ground-pork, amount: 500 g}
  - {item: shallot, amount: 2, prep: finely-chopped}
  - {item: garlic-clove, amount: 2, prep: finely-chopped}
  - {item: parsley, amount: 15 g, prep: chopped}
  - {item: breadcrumbs, amount: 30 g}
  - {item: egg, amount: 1}
  - {item: black-pepper, amount: to taste}
  - {item: olive-oil, amount: 2 tbsp}
  - {item: rice, amount: 250 g}
steps:
  - uses: [tomato, salt 1/4]
    en: Heat the oven to 190 °C (375 °F). Cut a lid from each tomato and scoop out the pulp, keeping it. Sprinkle the insides with a quarter of the salt and drain upside down.
    fr: Préchauffez le four à 190 °C (375 °F). Découpez un chapeau sur les tomates et évidez-les en gardant la pulpe. Saupoudrez l'intérieur avec le quart du sel et retournez les tomates pour les égoutter.
    es: Calienta el horno a 190 °C (375 °F). Corta una tapa a cada tomate y vacíalo, reservando la pulpa. Sala los tomates por dentro con un cuarto de la sal y déjalos escurrir boca abajo.
  - uses: [ground-pork, shallot, garlic-clove, parsley, breadcrumbs, egg, salt 1/2, black-pepper]
    en: Mix the pork with the shallots, garlic, parsley, breadcrumbs, egg, half the salt and some pepper. Fill the tomatoes and put their lids on.
    fr: Mélangez le porc, les échalotes, l'ail, le persil, la chapelure, l'œuf, la moitié du sel et un peu de poivre. Farcissez les tomates et coiffez-les de leur chapeau.
    es: Mezcla la carne con las chalotas, el ajo, el perejil, el pan rallado, el huevo, la mitad de la sal y pimienta. Rellena los tomates y ponles la tapa.
  - uses: [olive-oil]
    timers: [{en: Tomatoes, fr: Tomates, es: Tomates}]
    en: Chop the pulp and spread it in a {pan} baking dish. Set the tomatoes on it, drizzle with the oil and bake for 50 minutes, basting halfway, until wrinkled and 71 °C (160 °F) in the center.
    fr: Hachez la pulpe et étalez-la dans un plat de {pan}. Posez-y les tomates, versez l'huile en filet et enfournez 50 minutes, en les arrosant à mi-cuisson, jusqu'à ce qu'elles soient fripées et à 71 °C (160 °F) à cœur.
    es: Pica la pulpa y extiéndela en una fuente de {pan}. Coloca encima los tomates, rocíalos con el aceite y hornea 50 minutos, regándolos con su jugo a media cocción, hasta que se arruguen y el centro alcance 71 °C (160 °F).
  - uses: [rice, salt 1/4]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Toward the end, boil the rice with the remaining salt for 13 minutes, until tender, and drain. Serve with the tomatoes and their juices.
    fr: Vers la fin, cuisez le riz 13 minutes à l'eau bouillante avec le reste du sel, jusqu'à ce qu'il soit tendre, et égouttez-le. Servez avec les tomates et leur jus.
    es: Hacia el final, hierve el arroz 13 minutos en agua con el resto de la sal, hasta que esté tierno, y escúrrelo. Sírvelo con los tomates y su jugo.
