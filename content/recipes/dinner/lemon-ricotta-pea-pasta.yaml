title: {en: Lemon and ricotta pasta with peas, fr: Pâtes à la ricotta citronnée et aux petits pois, es: Pasta con ricota al limón y guisantes}
short: {en: Lemon ricotta pasta, fr: Pâtes ricotta citron, es: Pasta al limón}
description:
  en: A no-cook sauce, bright with lemon and mint, that is ready before the pasta.
  fr: Une sauce sans cuisson, relevée de citron et de menthe, prête avant les pâtes.
  es: Una salsa sin cocción, con limón y menta, que está lista antes que la pasta.
cuisine: italian
category: pasta
picture:
  vessel: stoneware-bowl
  colour: blue
  layers:
    - {part: sauce, colour: '#f9efcf'}
    - {part: penne, n: 46, size: 1.45, colour: '#f9e4a0'}
    - {part: peas, n: 40, size: 1.3}
    - {part: dollop, n: 3, spread: 34, size: 0.9}
    - {part: leaf, n: 5, size: 1.2}
    - {part: julienne, of: lemon, n: 10, size: 0.6, colour: yellow}
    - {part: citrus-slice, at: [48, 46], size: 1.2}
    - {part: flakes, n: 12}
alsoFor: [lunch]
vibes: [fresh, comforting]
effort: easy
servings: 4
minutes: {active: 10, total: 25}
needs: []
ingredients:
  - {item: salt, amount: 3 tsp}
  - {item: penne, amount: 350 g}
  - {item: ricotta, amount: 250 g}
  - {item: lemon, amount: 1, prep: zested-juiced}
  - {item: olive-oil, amount: 3 tbsp}
  - {item: vegetarian-hard-cheese, amount: 40 g, prep: finely-grated}
  - {item: peas, amount: 300 g}
  - {item: mint, amount: 15 g, prep: leaves}
  - {item: black-pepper, amount: to taste}
steps:
  - uses: [salt 5/6, penne]
    timers: [{en: Pasta, fr: Pâtes, es: Pasta}]
    en: Boil the penne in plenty of water with most of the salt for 8 minutes, until nearly done.
    fr: Faites cuire les pennes 8 minutes dans un grand volume d'eau bouillante avec la plus grande partie du sel, jusqu'à ce qu'elles soient presque cuites.
    es: Cuece las plumas 8 minutos en agua abundante con casi toda la sal, hasta que estén casi hechas.
  - uses: [ricotta, lemon, olive-oil 2/3, vegetarian-hard-cheese, salt 1/6]
    en: While they cook, whisk the ricotta in a large bowl with the lemon zest and juice, most of the oil, the cheese and the remaining salt, until no grains are left.
    fr: Pendant la cuisson, fouettez la ricotta dans un saladier avec le zeste et le jus du citron, la plus grande partie de l'huile, le fromage et le reste du sel, jusqu'à obtenir une crème lisse.
    es: Mientras, bate la ricota en un bol grande con la ralladura y el zumo del limón, casi todo el aceite, el queso y el resto de la sal, hasta que no tenga grumos.
  - uses: [peas]
    timers: [{en: Peas, fr: Petits pois, es: Guisantes}]
    en: Tip the peas into the pot and cook for 3 minutes, until they are bright and the pasta is al dente. Scoop out a mug of water and drain.
    fr: Jetez les petits pois dans la casserole et comptez 3 minutes, jusqu'à ce qu'ils soient vert vif et les pâtes al dente. Prélevez un bol d'eau de cuisson et égouttez.
    es: Echa los guisantes a la olla y cuece 3 minutos, hasta que estén de un verde vivo y la pasta, al dente. Reserva un tazón del agua de cocción y escurre.
  - en: Whisk hot pasta water into the ricotta, a splash at a time, until it pours like cream. Add the pasta and peas and turn to coat.
    fr: Au fouet, délayez peu à peu la ricotta avec de l'eau de cuisson chaude, jusqu'à ce que la sauce coule comme une crème. Enrobez-en les pâtes et les petits pois.
    es: Ve añadiendo agua de cocción caliente a la ricota, batiendo, hasta que quede fluida como la nata. Mézclala con la pasta y los guisantes.
  - uses: [mint, olive-oil 1/3, black-pepper]
    en: Tear in the mint, drizzle with the last of the oil and grind over lots of pepper.
    fr: Parsemez de menthe déchirée, arrosez du reste d'huile et poivrez généreusement.
    es: Esparce la menta troceada a mano, riega con el aceite restante y termina con abundante pimienta recién molida.
