title: {en: Onion pakoras, fr: Pakoras à l'oignon, es: Pakoras de cebolla}
short: {en: Pakoras, fr: Pakoras, es: Pakoras}
description:
  en: Spiced tangles of onion in chickpea batter, India's rainy-day snack.
  fr: Des beignets d'oignon épicés, le goûter indien des jours de pluie.
  es: Buñuelos de cebolla con especias, la merienda india de los días de lluvia.
cuisine: indian
category: nibbles
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: onion-pakora, n: 5, place: ring, spread: 46, size: 1.15}
    - {part: onion-pakora, size: 1.2}
    - {part: citrus-wedge, at: [56, 56], size: 1.4, turn: -40}
vibes: [cozy, indulgent, adventurous]
effort: medium
servings: 4
minutes: {active: 35, total: 55}
needs: [deep-frying]
smallest: {servings: 2, because: frying}
ingredients:
  - {item: onion, amount: 400 g, prep: thin-half-moons}
  - {item: salt, amount: 1 tsp}
  - {item: green-chili, amount: 2, prep: finely-chopped}
  - {item: ginger, amount: 15 g, prep: peeled-grated}
  - {item: cilantro, amount: 15 g, prep: chopped}
  - {item: cumin-seeds, amount: 1 tsp}
  - {item: turmeric, amount: 1/2 tsp}
  - {item: chickpea-flour, amount: 130 g}
  - {item: cornstarch, amount: 2 tbsp}
  - {item: water, amount: 3 tbsp}
  - {item: vegetable-oil, amount: for frying}
  - {item: lemon, amount: 1, prep: in-wedges}
steps:
  - uses: [onion, salt]
    timers: [{en: Onions, fr: Oignons, es: Cebolla}]
    en: Scrunch the onions with the salt in a bowl and leave for 15 minutes, until limp and wet. Keep the juice, which will make the batter.
    fr: Malaxez les oignons avec le sel et laissez-les dégorger 15 minutes, jusqu'à ce qu'ils soient souples et humides. Gardez leur jus, qui liera la pâte.
    es: Estruja la cebolla con la sal en un bol y déjala 15 minutos, hasta que esté blanda y húmeda. No tires el jugo, que ligará la masa.
  - uses: [green-chili, ginger, cilantro, cumin-seeds, turmeric]
    en: Mix in the chilies, ginger, cilantro, cumin seeds and turmeric.
    fr: Ajoutez les piments, le gingembre, la coriandre, les graines de cumin et le curcuma, et mélangez.
    es: Añade las guindillas, el jengibre, el cilantro, el comino y la cúrcuma.
  - uses: [chickpea-flour, cornstarch, water]
    en: Work in the chickpea flour and cornstarch, then only as much of the water as it takes to coat every strand in a thick, sticky paste.
    fr: Incorporez la farine de pois chiche et la fécule, puis juste assez d'eau pour enrober chaque lamelle d'une pâte épaisse et collante.
    es: Incorpora la harina de garbanzo y la maicena, y después solo el agua necesaria para que una pasta espesa envuelva cada tira de cebolla.
  - uses: [vegetable-oil]
    en: Fill a deep pot a third full of oil and heat it to 175 °C (350 °F). A speck of batter should sizzle and rise at once.
    fr: Remplissez d'huile une casserole haute jusqu'au tiers et chauffez à 175 °C (350 °F). Une goutte de pâte doit remonter aussitôt en grésillant.
    es: Llena de aceite una cazuela honda hasta un tercio de su altura y caliéntalo a 175 °C (350 °F). Una gota de masa debe subir enseguida burbujeando.
  - timers: [{en: Pakoras, fr: Pakoras, es: Pakoras}]
    en: Slip in loose, straggly spoonfuls, a few at a time. Fry for 4–5 minutes, turning, until deep gold with no wet batter inside.
    fr: Déposez dans l'huile des cuillerées de préparation, sans les tasser et en plusieurs fois. Laissez frire les pakoras 4 à 5 minutes en les retournant, jusqu'à ce qu'ils soient bien dorés et cuits à cœur.
    es: Echa cucharadas de la mezcla, sin apretarlas y por tandas. Fríe las pakoras de 4 a 5 minutos, dándoles la vuelta, hasta que estén muy doradas y sin masa cruda dentro.
  - uses: [lemon]
    en: Drain on a rack and eat piping hot, with a squeeze of lemon.
    fr: Égouttez sur une grille et dégustez brûlant, avec un filet de jus de citron.
    es: Escúrrelas en una rejilla y cómelas muy calientes, con unas gotas de limón.
