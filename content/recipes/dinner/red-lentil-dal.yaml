title: {en: Red lentil dal, fr: Dal de lentilles corail, es: Dal de lentejas rojas}
short: {en: Red lentil dal, fr: Dal de lentilles, es: Dal de lentejas}
description:
  en: Soft golden lentils woken up with sizzling cumin and garlic, over basmati rice.
  fr: Des lentilles fondantes relevées de cumin et d'ail frits, sur du riz basmati.
  es: Lentejas melosas con un refrito de comino y ajo, sobre arroz basmati.
cuisine: indian
category: pulses
picture:
  vessel: stoneware-bowl
  colour: steel
  layers:
    - {part: sauce, colour: '#f0b02c'}
    - {part: grains, spread: 74, size: 1.2, colour: '#f3b838'}
    - {part: rice, at: [-48, -32], spread: [38, 46]}
    - {part: swirl, at: [16, 14], spread: 36, colour: '#c9481c'}
    - {part: dice, of: tomato, n: 8, at: [16, 14], spread: 40}
    - {part: seeds, n: 30, at: [16, 14], spread: 34, size: 1.2, colour: chocolate}
    - {part: flat-leaf, n: 5, place: heap, at: [16, 12], size: 1.4}
alsoFor: [lunch]
vibes: [comforting, cozy]
effort: easy
servings: 4
minutes: {active: 20, total: 35}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [20]}
ingredients:
  - {item: red-lentils, amount: 300 g, prep: rinsed}
  - {item: water, amount: 1080 ml}
  - {item: turmeric, amount: 1 tsp}
  - {item: ginger, amount: 4 tsp, prep: peeled-grated}
  - {item: salt, amount: 2 tsp}
  - {item: basmati-rice, amount: 250 g, prep: rinsed}
  - {item: vegetable-oil, amount: 4 tbsp}
  - {item: cumin-seeds, amount: 2 tsp}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: garlic-clove, amount: 4, prep: thinly-sliced}
  - {item: chili-flakes, amount: 1/2 tsp}
  - {item: tomato, amount: 2, prep: diced}
  - {item: lemon-juice, amount: 1 tbsp}
  - {item: cilantro, amount: 2 tbsp, prep: chopped}
steps:
  - uses: [red-lentils, water, turmeric, ginger, salt 3/4]
    timers: [{en: Lentils, fr: Lentilles, es: Lentejas}]
    en: Bring the lentils and water to a boil in a {pan} pot and skim off the foam. Add the turmeric, ginger and most of the salt and simmer on low, lid ajar, for 20 minutes, until the lentils collapse.
    fr: Portez les lentilles et l'eau à ébullition dans une casserole de {pan} et écumez. Ajoutez le curcuma, le gingembre et la plus grande partie du sel, puis laissez mijoter 20 minutes à feu doux, couvercle entrouvert, jusqu'à ce que les lentilles se défassent.
    es: Lleva a ebullición las lentejas con el agua en una olla de {pan} y retira la espuma. Añade la cúrcuma, el jengibre y la mayor parte de la sal y cuece 20 minutos a fuego suave, a medio tapar, hasta que las lentejas se deshagan.
  - uses: [basmati-rice, salt 1/4]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Meanwhile, boil the rice in plenty of water with the remaining salt, as you would pasta, for 10 minutes, until tender. Drain it and leave it covered in its pot.
    fr: Pendant ce temps, faites cuire le riz 10 minutes dans un grand volume d'eau bouillante avec le reste du sel, comme des pâtes, jusqu'à ce qu'il soit tendre. Égouttez-le et gardez-le à couvert.
    es: Entretanto, hierve el arroz 10 minutos en abundante agua con el resto de la sal, como si fuera pasta, hasta que esté tierno. Escúrrelo y déjalo tapado.
  - uses: [vegetable-oil, cumin-seeds, onion]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Heat the oil in a frying pan over medium-high heat and add the cumin. As soon as it crackles, add the onion and fry for 6 minutes, until brown at the edges.
    fr: Chauffez l'huile dans une poêle à feu assez vif et jetez-y le cumin. Dès qu'il crépite, ajoutez l'oignon et faites-le revenir 6 minutes, jusqu'à ce que ses bords brunissent.
    es: Calienta el aceite en una sartén a fuego medio-alto y echa el comino. En cuanto chisporrotee, añade la cebolla y fríela 6 minutos, hasta que se tuesten los bordes.
  - uses: [garlic-clove, chili-flakes, tomato]
    timers: [{en: Garlic, fr: Ail, es: Ajo}, {en: Tomatoes, fr: Tomates, es: Tomates}]
    en: Stir in the garlic and chili flakes for 1 minute, until fragrant, then cook the tomatoes with them for 4 minutes, until pulpy.
    fr: Ajoutez l'ail et le piment et remuez 1 minute, jusqu'à ce qu'ils embaument, puis ajoutez les tomates et laissez-les compoter 4 minutes.
    es: Añade el ajo y la guindilla y rehoga 1 minuto, hasta que suelten su aroma. Agrega los tomates y sofríe 4 minutos, hasta que estén deshechos.
  - uses: [lemon-juice, cilantro]
    en: Whisk the lentils until creamy, then swirl in the contents of the frying pan and the lemon juice. Ladle over the rice and top with cilantro.
    fr: Fouettez les lentilles pour les rendre crémeuses, puis incorporez le contenu de la poêle et le jus de citron. Servez sur le riz, avec la coriandre.
    es: Bate las lentejas con varillas hasta que estén cremosas y añade el refrito y el zumo de limón. Sirve sobre el arroz, con el cilantro.
