title: {en: Tteokbokki, fr: Tteokbokki, es: Tteokbokki}
short: {en: Tteokbokki, fr: Tteokbokki, es: Tteokbokki}
description:
  en: Chewy Korean rice cakes bubbling in a sweet and fiery red sauce.
  fr: Des gâteaux de riz coréens, moelleux et élastiques, en sauce douce et piquante.
  es: Pastelitos de arroz coreanos, elásticos, en una salsa roja dulce y picante.
cuisine: korean
category: rice
picture:
  vessel: skillet
  layers:
    - {part: sauce, colour: '#c9240f'}
    - {part: tteok-cylinder, n: 20, size: 1.1}
    - {part: spring-onion, n: 16, size: 1.4}
    - {part: seeds, n: 30}
alsoFor: [lunch]
vibes: [adventurous, cozy]
effort: easy
servings: 4
minutes: {active: 20, total: 30}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: korean-rice-cakes, amount: 450 g}
  - {item: vegetable-stock, amount: 480 ml}
  - {item: gochujang, amount: 3 tbsp}
  - {item: sugar, amount: 1 1/2 tbsp}
  - {item: soy-sauce, amount: 1 tbsp}
  - {item: garlic-clove, amount: 2, prep: finely-grated}
  - {item: cabbage, amount: 150 g, prep: in-strips}
  - {item: spring-onion, amount: 3, prep: in-sticks}
  - {item: sesame-oil, amount: 1 tsp}
  - {item: sesame-seeds, amount: 1 tsp, prep: toasted}
steps:
  - uses: [korean-rice-cakes]
    timers: [{en: Rice cakes soaking, fr: Trempage des gâteaux, es: Pastelitos en remojo}]
    en: Soak the rice cakes in warm water for 10 minutes, until they pull apart easily, then drain.
    fr: Faites tremper les gâteaux de riz 10 minutes dans de l'eau tiède, jusqu'à ce qu'ils se séparent facilement, puis égouttez-les.
    es: Remoja los pastelitos de arroz 10 minutos en agua templada, hasta que se separen con facilidad, y escúrrelos.
  - uses: [vegetable-stock, gochujang, sugar, soy-sauce, garlic-clove]
    en: In a wide, deep pan, whisk the stock with the gochujang, sugar, soy sauce and garlic, and bring to a boil over high heat.
    fr: Dans une sauteuse, délayez au fouet le gochujang dans le bouillon avec le sucre, la sauce soja et l'ail. Portez à ébullition à feu vif.
    es: En una sartén honda, deslíe el gochujang en el caldo con el azúcar, la salsa de soja y el ajo. Llévalo a ebullición a fuego fuerte.
  - uses: [cabbage]
    timers: [{en: Rice cakes, fr: Gâteaux de riz, es: Pastelitos}]
    en: Add the rice cakes and cabbage. Simmer over medium heat for 8–10 minutes, stirring often so that nothing sticks, until the cakes are soft right through. Add a splash of water if the sauce thickens too soon.
    fr: Ajoutez les gâteaux de riz et le chou. Laissez mijoter 8 à 10 minutes à feu moyen, en remuant souvent pour que rien n'attache, jusqu'à ce que les gâteaux soient tendres à cœur. Versez un peu d'eau si la sauce épaissit trop vite.
    es: Añade los pastelitos y el repollo. Cuece a fuego medio de 8 a 10 minutos, removiendo a menudo para que no se pegue nada, hasta que los pastelitos estén blandos por dentro. Agrega un chorrito de agua si la salsa espesa demasiado pronto.
  - uses: [spring-onion]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Stir in the scallions and bubble for 2 minutes more, until the sauce is thick and glossy.
    fr: Incorporez les oignons nouveaux et laissez réduire 2 minutes, jusqu'à ce que la sauce soit épaisse et brillante.
    es: Incorpora las cebolletas finas y deja reducir 2 minutos, hasta que la salsa esté espesa y brillante.
  - uses: [sesame-oil, sesame-seeds]
    en: Finish with the sesame oil and sesame seeds and eat hot. The cakes are very chewy, so cut them small for children.
    fr: Terminez par l'huile et les graines de sésame, et servez bien chaud. Comme les gâteaux de riz sont très élastiques, coupez-les en petits morceaux pour les enfants.
    es: Termina con el aceite y las semillas de sésamo y sirve caliente. Los pastelitos son muy elásticos, así que córtalos en trozos pequeños para los niños.
