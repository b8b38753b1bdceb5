title: {en: Stovetop mac and cheese, fr: Macaronis crémeux au cheddar, es: Macarrones cremosos con queso}
short: {en: Mac and cheese, fr: Mac and cheese, es: Macarrones con queso}
description:
  en: Macaroni in a smooth cheddar sauce under buttery crumbs, with no oven needed.
  fr: Des macaronis nappés de cheddar fondu sous une chapelure au beurre, sans allumer le four.
  es: Macarrones en salsa de cheddar con panko crujiente, sin encender el horno.
cuisine: american
category: pasta
picture:
  vessel: side-bowl
  colour: teal
  layers:
    - {part: sauce, colour: '#f6b832'}
    - {part: macaroni, n: 44, at: [0, -16], spread: [66, 34], size: 1.6, colour: '#fbc63e', over: true}
    - {part: seeds, of: panko, n: 40, at: [0, -22], spread: [36, 16], size: 1.2, colour: caramel, over: true}
alsoFor: [lunch]
vibes: [comforting, indulgent, cozy]
effort: easy
servings: 4
minutes: {active: 20, total: 30}
needs: []
ingredients:
  - {item: butter, amount: 45 g}
  - {item: panko, amount: 30 g}
  - {item: salt, amount: 2 tsp}
  - {item: macaroni, amount: 350 g}
  - {item: evaporated-milk, amount: 360 ml}
  - {item: dijon-mustard, amount: 2 tsp}
  - {item: cayenne, amount: pinch}
  - {item: cheddar, amount: 280 g, prep: grated}
  - {item: cornstarch, amount: 2 tsp}
  - {item: salad-leaves, amount: to serve}
steps:
  - uses: [butter 1/3, panko]
    timers: [{en: Crumbs, fr: Panko, es: Panko}]
    en: Put a large pot of water on to boil. Melt a knob of the butter in a small frying pan over medium heat and stir the panko in it for 3 minutes, until deep gold. Tip onto a plate.
    fr: Mettez une grande casserole d'eau à bouillir. Dans une petite poêle, faites dorer le panko 3 minutes à feu moyen avec une noix de beurre, en remuant. Débarrassez sur une assiette.
    es: Pon a hervir una olla grande de agua. Derrite una nuez de mantequilla en una sartén pequeña y tuesta el panko 3 minutos a fuego medio, hasta que esté bien dorado. Sácalo a un plato.
  - uses: [salt, macaroni]
    timers: [{en: Macaroni, fr: Macaronis, es: Macarrones}]
    en: Add the salt and macaroni to the water and boil for 7–8 minutes, until not quite tender. Save a mug of the water and drain.
    fr: Versez le sel et les macaronis dans l'eau bouillante et laissez cuire 7 à 8 minutes ; les pâtes doivent rester un peu fermes. Gardez un bol d'eau de cuisson et égouttez.
    es: Echa la sal y los macarrones al agua y cuécelos de 7 a 8 minutos, hasta que estén casi tiernos. Reserva un tazón del agua de cocción y escúrrelos.
  - uses: [butter 2/3, evaporated-milk, dijon-mustard, cayenne]
    timers: [{en: Milk, fr: Lait, es: Leche}]
    en: In the empty pot, whisk the remaining butter, the evaporated milk, mustard and cayenne over medium heat for 2 minutes, until steaming.
    fr: Dans la casserole vide, fouettez le reste du beurre, le lait concentré, la moutarde et le piment 2 minutes à feu moyen, jusqu'à ce que le mélange fume.
    es: En la olla vacía, calienta el resto de la mantequilla, la leche evaporada, la mostaza y la cayena 2 minutos a fuego medio, batiendo, hasta que la mezcla humee.
  - uses: [cheddar, cornstarch]
    timers: [{en: Cheese, fr: Fromage, es: Queso}]
    en: Toss the cheddar with the cornstarch. Lower the heat and stir it in by handfuls for about 3 minutes, until the sauce is smooth, thick and just starting to bubble.
    fr: Mélangez le cheddar et la fécule. Baissez le feu et incorporez le fromage par poignées, en remuant environ 3 minutes, jusqu'à ce que la sauce soit lisse et épaisse et commence à frémir.
    es: Baja el fuego. Mezcla el queso con la maicena e incorpóralo a puñados durante unos 3 minutos, hasta que la salsa esté lisa y espesa y empiece a burbujear.
  - uses: [salad-leaves]
    en: Fold in the macaroni with enough pasta water to keep things loose, as the sauce firms up in the bowl. Top with the crumbs. Serve with a green salad.
    fr: Ajoutez les macaronis et assez d'eau de cuisson pour garder une sauce coulante, car elle épaissit dans l'assiette. Parsemez de panko doré et accompagnez de mesclun.
    es: Incorpora los macarrones y agua de cocción suficiente para que queden jugosos, porque la salsa espesa en el plato. Reparte el panko tostado por encima. Acompaña con una ensalada verde.
