title: {en: Coconut chickpea and spinach curry, fr: Curry de pois chiches et d'épinards au lait de coco, es: Curry de garbanzos con coco y espinacas}
short: {en: Chickpea curry, fr: Pois chiches coco, es: Curry de garbanzos}
description:
  en: A mild, creamy curry from cans, ready when the rice is.
  fr: Un curry doux et crémeux avec les réserves du placard, prêt en même temps que le riz.
  es: Un curry suave y cremoso de despensa, listo a la vez que el arroz.
cuisine: indian
category: curry
picture:
  vessel: stoneware-bowl
  colour: purple
  layers:
    - {part: sauce, colour: '#f0b648'}
    - {part: rice, at: [-44, -30], spread: [42, 50]}
    - {part: spinach, n: 10, at: [20, 16], spread: 48, size: 1.1}
    - {part: chickpeas, n: 44, at: [20, 16], spread: 50, size: 1.45, colour: '#e9b45c'}
vibes: [cozy, comforting]
effort: easy
servings: 4
minutes: {active: 15, total: 25}
needs: []
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: rice, amount: 300 g, prep: rinsed}
  - {item: water, amount: 540 ml}
  - {item: vegetable-oil, amount: 2 tbsp}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: ginger, amount: 1 tbsp, prep: grated}
  - {item: curry-powder, amount: 1 tbsp}
  - {item: chickpeas, amount: 480 g, prep: then-rinsed}
  - {item: coconut-milk, amount: 400 ml}
  - {item: tomato-paste, amount: 2 tbsp}
  - {item: salt, amount: 1 tsp}
  - {item: spinach, amount: 150 g}
  - {item: lime-juice, amount: 1 tbsp}
steps:
  - uses: [rice, water]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Bring the rice and water to a boil in a saucepan. Cover and cook on low for 15 minutes, until the water is absorbed, adding a splash more if the rice dries too soon. Leave covered off the heat. Prepare the rest while it cooks.
    fr: Portez le riz et l'eau à ébullition dans une casserole. Couvrez et laissez cuire 15 minutes à feu doux, jusqu'à absorption, en ajoutant un peu d'eau si le riz sèche trop vite. Gardez à couvert hors du feu. Préparez la suite pendant la cuisson.
    es: Lleva a ebullición el arroz con el agua en un cazo. Tapa y cuece 15 minutos a fuego suave, hasta que se absorba el agua; añade un chorrito más si el arroz se seca antes de tiempo. Déjalo tapado fuera del fuego. Prepara lo demás mientras se hace.
  - uses: [vegetable-oil, onion, ginger, curry-powder]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Soften the onion in the oil in a deep {pan} skillet over medium heat for 5 minutes. Stir in the ginger and curry powder until fragrant.
    fr: Faites fondre l'oignon dans l'huile 5 minutes à feu moyen, dans une sauteuse de {pan}. Ajoutez le gingembre et le curry et remuez jusqu'à ce qu'ils embaument.
    es: Pocha la cebolla en el aceite 5 minutos a fuego medio, en una sartén honda de {pan}. Añade el jengibre y el curry y remueve hasta que suelten su aroma.
  - uses: [chickpeas, coconut-milk, tomato-paste, salt]
    timers: [{en: Curry, fr: Curry, es: Curry}]
    en: Add the chickpeas, coconut milk, tomato paste and salt. Simmer for 8 minutes, until the sauce coats a spoon. Add a splash of water if it starts to stick.
    fr: Ajoutez les pois chiches, le lait de coco, le concentré de tomate et le sel. Laissez mijoter 8 minutes, jusqu'à ce que la sauce nappe la cuillère. Ajoutez un peu d'eau si elle attache.
    es: Añade los garbanzos, la leche de coco, el concentrado de tomate y la sal. Cuece 8 minutos, hasta que la salsa nape la cuchara. Si empieza a pegarse, echa un chorrito de agua.
  - uses: [spinach, lime-juice]
    en: Stir in the spinach until wilted, add the lime juice and serve over the rice.
    fr: Faites tomber les épinards dans la sauce, ajoutez le jus de citron vert et servez sur le riz.
    es: Incorpora las espinacas y remueve hasta que pierdan volumen, añade el zumo de lima y sirve sobre el arroz.
