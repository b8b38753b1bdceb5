title: {en: Spaghetti aglio e olio, fr: Spaghettis à l'ail et à l'huile, es: Espaguetis con ajo y aceite}
short: {en: Aglio e olio, fr: Aglio e olio, es: Aglio e olio}
description:
  en: The bare-cupboard supper, glossy with olive oil and sweet golden garlic.
  fr: Le dîner des placards vides, tout brillant d'huile d'olive et d'ail blondi.
  es: Pasta con aceite de oliva y ajo dorado, para cuando la despensa está casi vacía.
cuisine: italian
category: pasta
picture:
  vessel: side-plate
  colour: navy
  layers:
    - {part: spaghetti-mound, at: [0, 10], size: 1.05}
    - {part: golden-garlic, n: 7, at: [0, 4], spread: [50, 30], size: 1.15}
    - {part: flakes, n: 20, at: [0, 6], spread: [54, 34], size: 1.7, colour: red}
    - {part: herbs, n: 22, at: [0, 8], spread: [56, 34], size: 1.4}
    - {part: flat-leaf, at: [0, -36], size: 2.2}
alsoFor: [lunch]
vibes: [comforting]
effort: easy
servings: 4
minutes: {active: 15, total: 25}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: salt, amount: 2 tsp}
  - {item: spaghetti, amount: 400 g}
  - {item: olive-oil, amount: 120 ml}
  - {item: garlic-clove, amount: 8, prep: thinly-sliced}
  - {item: chili-flakes, amount: 1/2 tsp}
  - {item: parsley, amount: 20 g, prep: finely-chopped}
steps:
  - uses: [salt, spaghetti]
    timers: [{en: Pasta, fr: Pâtes, es: Pasta}]
    en: Boil just enough water to cover the pasta well, so that it turns starchy. Add the salt and spaghetti and cook for 8 minutes, until pliable but still chalky at the core.
    fr: Faites bouillir juste assez d'eau pour bien couvrir les pâtes ; l'eau se chargera ainsi d'amidon. Ajoutez le sel et les spaghettis et comptez 8 minutes, jusqu'à ce qu'ils soient souples mais encore fermes à cœur.
    es: Hierve el agua justa para cubrir bien la pasta; así el agua quedará cargada de almidón. Añade la sal y los espaguetis y cuécelos 8 minutos, hasta que estén flexibles pero duros en el centro.
  - uses: [olive-oil, garlic-clove]
    timers: [{en: Garlic, fr: Ail, es: Ajo}]
    en: Meanwhile, warm the oil and garlic together in a {pan} frying pan over medium-low heat for 5–6 minutes, until the slices are pale gold. Any darker and they turn bitter.
    fr: Pendant ce temps, chauffez l'huile et l'ail ensemble dans une poêle de {pan}, 5 à 6 minutes à feu assez doux, jusqu'à ce que les lamelles blondissent. Plus foncées, elles seraient amères.
    es: Mientras, calienta el aceite con el ajo en una sartén de {pan} a fuego medio-bajo de 5 a 6 minutos, hasta que las láminas estén apenas doradas. Si se oscurecen, amargan.
  - uses: [chili-flakes]
    en: Take the pan off the heat and stir in the chili flakes. Stand back and add a ladle of pasta water to stop the frying; it will spit.
    fr: Hors du feu, ajoutez le piment et remuez, puis versez une louche d'eau de cuisson des pâtes pour que l'ail cesse de frire. Attention aux projections.
    es: Fuera del fuego, echa la guindilla y después un cucharón de agua de la pasta para cortar la fritura. Cuidado, que salpica.
  - timers: [{en: Spaghetti in sauce, fr: Spaghettis en sauce, es: Espaguetis en salsa}]
    en: Lift the spaghetti into the pan and toss over high heat for 2 minutes, adding more pasta water, until it is al dente and the oil has become a creamy glaze.
    fr: Transférez les spaghettis dans la poêle et faites-les sauter 2 minutes à feu vif en rajoutant de l'eau de cuisson, jusqu'à ce qu'ils soient al dente et enrobés d'une sauce onctueuse.
    es: Pasa los espaguetis a la sartén y saltéalos 2 minutos a fuego fuerte, añadiendo más agua de cocción, hasta que estén al dente y el aceite haya ligado en una salsa cremosa.
  - uses: [parsley]
    en: Toss with the parsley and serve, scraping all the garlic from the pan over the top.
    fr: Mélangez avec le persil et servez en raclant bien tout l'ail de la poêle.
    es: Mezcla con el perejil y sirve con todo el ajo de la sartén por encima.
