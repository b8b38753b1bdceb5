title: {en: Patatas bravas, fr: Patatas bravas, es: Patatas bravas}
short: {en: Patatas bravas, fr: Patatas bravas, es: Patatas bravas}
description:
  en: Twice-fried potatoes under a hot, smoky Madrid-style paprika sauce.
  fr: Des pommes de terre frites en deux bains, nappées de sauce piquante au paprika.
  es: Tiernas por dentro, crujientes por fuera y con salsa de pimentón a la madrileña.
cuisine: spanish
category: vegetables
picture:
  vessel: bowl
  colour: clay
  layers:
    - {part: potato, n: 26, spread: 66, size: 1.5, colour: '#f3c764'}
    - {part: drizzle, spread: [54, 46], colour: '#d13a14', size: 3.2, turn: 35}
    - {part: drizzle, spread: [40, 44], colour: '#c9300f', size: 2.4, turn: -40}
    - {part: serving-pick, n: 2, spread: [40, 20]}
vibes: [comforting, indulgent, cozy]
effort: medium
servings: 4
minutes: {active: 50, total: 70}
needs: [blender, deep-frying]
smallest: {servings: 2, because: blend}
ingredients:
  - {item: olive-oil, amount: 3 tbsp}
  - {item: onion, amount: 1/2, prep: chopped}
  - {item: garlic-clove, amount: 2, prep: chopped}
  - {item: smoked-paprika, amount: 1 tbsp}
  - {item: cayenne, amount: 1/2 tsp}
  - {item: flour, amount: 1 tbsp}
  - {item: vegetable-stock, amount: 240 ml}
  - {item: sherry-vinegar, amount: 2 tsp}
  - {item: salt, amount: 1 tsp}
  - {item: potato, amount: 800 g, prep: peeled}
  - {item: vegetable-oil, amount: for frying}
steps:
  - uses: [olive-oil, onion, garlic-clove]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Soften the onion and garlic in the olive oil in a small saucepan over medium-low heat for 8 minutes, until pale gold.
    fr: Dans une petite casserole, faites fondre l'oignon et l'ail dans l'huile d'olive 8 minutes à feu assez doux, jusqu'à ce qu'ils blondissent.
    es: Pocha la cebolla y el ajo con el aceite de oliva en un cazo, a fuego medio-bajo, 8 minutos, hasta que empiecen a dorarse.
  - uses: [smoked-paprika, cayenne, flour, vegetable-stock]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Off the heat, so that they don't scorch, stir in the paprika, cayenne and flour. Whisk in the stock and simmer over low heat for 8 minutes, until it coats a spoon.
    fr: Incorporez le paprika, le piment et la farine hors du feu, pour qu'ils ne brûlent pas. Versez le bouillon en fouettant et laissez frémir 8 minutes à feu doux, jusqu'à ce que la sauce nappe la cuillère.
    es: Añade el pimentón, la cayena y la harina fuera del fuego, para que no se quemen. Deslíe con el caldo y cuece 8 minutos a fuego bajo, hasta que la salsa nape la cuchara.
  - uses: [sherry-vinegar, salt 1/4]
    en: Blend the sauce smooth with the vinegar and a quarter of the salt, and keep it warm.
    fr: Mixez finement la sauce avec le vinaigre et le quart du sel, puis gardez-la au chaud.
    es: Tritura la salsa con el vinagre y una cuarta parte de la sal y mantenla caliente.
  - uses: [potato, vegetable-oil]
    timers: [{en: 'Potatoes, first fry', fr: 'Pommes de terre, premier bain', es: 'Patatas, primera fritura'}]
    en: Cut the potatoes into rough bite-size chunks and dry them well. Fill a wide, deep pot a third full of vegetable oil and heat to 140 °C (285 °F). Fry, in batches if they crowd the pot, for 10–12 minutes, until tender but pale, and lift out.
    fr: Coupez les pommes de terre en gros dés irréguliers et séchez-les. Remplissez d'huile neutre une grande cocotte jusqu'au tiers et chauffez à 140 °C (285 °F). Faites-y frire les dés, en plusieurs fois au besoin, 10 à 12 minutes, pour les attendrir sans les colorer, puis sortez-les.
    es: Corta las patatas en trozos irregulares del tamaño de un bocado y sécalas. Llena de aceite de girasol una cazuela honda hasta un tercio de su altura y caliéntalo a 140 °C (285 °F). Fríe las patatas, por tandas si hace falta, de 10 a 12 minutos, hasta que estén tiernas, sin dorarse, y sácalas.
  - timers: [{en: 'Potatoes, second fry', fr: 'Pommes de terre, second bain', es: 'Patatas, segunda fritura'}]
    en: Raise the oil to 190 °C (375 °F). Fry the potatoes again in batches for 3–4 minutes, until deep gold and crisp, and drain on paper towels.
    fr: Montez l'huile à 190 °C (375 °F). Replongez-y les pommes de terre en plusieurs fois, 3 à 4 minutes, jusqu'à ce qu'elles soient dorées et croustillantes, et égouttez sur du papier absorbant.
    es: Sube la temperatura del aceite a 190 °C (375 °F). Vuelve a freír las patatas por tandas de 3 a 4 minutos, hasta que estén doradas y crujientes, y escúrrelas sobre papel de cocina.
  - uses: [salt 3/4]
    en: Toss with the remaining salt, spoon the sauce over and serve at once with toothpicks.
    fr: Saupoudrez du reste de sel, nappez de sauce et servez aussitôt avec des piques.
    es: Sazónalas con el resto de la sal, echa la salsa por encima y sírvelas al momento con palillos.
