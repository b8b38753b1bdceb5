title: {en: Cod with tomatoes and chickpeas, fr: Cabillaud à la tomate et aux pois chiches, es: Bacalao con tomate y garbanzos}
short: {en: Cod and chickpeas, fr: Cabillaud en sauce, es: Bacalao con tomate}
description:
  en: Flaky cod steamed on a bed of smoky tomato chickpeas.
  fr: Du cabillaud nacré, cuit à couvert sur des pois chiches à la tomate.
  es: Bacalao en lascas, hecho sobre garbanzos con tomate y pimentón.
cuisine: portuguese
category: fish
picture:
  vessel: skillet
  layers:
    - {part: sauce}
    - {part: chickpeas, n: 66, size: 1.4}
    - {part: flaky-loin, n: 3, place: ring, spread: 40, size: 1.1}
    - {part: herbs, n: 26, size: 1.2}
vibes: [light, cozy]
effort: easy
servings: 4
minutes: {active: 10, total: 20}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: olive-oil, amount: 3 tbsp}
  - {item: garlic-clove, amount: 3, prep: sliced}
  - {item: smoked-paprika, amount: 1 tsp}
  - {item: canned-tomatoes, amount: 400 g}
  - {item: chickpeas, amount: 480 g, prep: then-rinsed}
  - {item: water, amount: 60 ml}
  - {item: salt, amount: 1 tsp}
  - {item: cod-fillet, amount: 4, whole: true}
  - {item: parsley, amount: 2 tbsp, prep: chopped}
steps:
  - uses: [olive-oil, garlic-clove, smoked-paprika]
    timers: [{en: Garlic, fr: Ail, es: Ajo}]
    en: Warm the oil and garlic in a {pan} skillet over medium heat for 2 minutes, until pale gold. Stir in the paprika.
    fr: Faites blondir l'ail dans l'huile 2 minutes à feu moyen, dans une sauteuse de {pan}. Ajoutez le paprika et remuez.
    es: Dora ligeramente el ajo en el aceite 2 minutos a fuego medio, en una sartén de {pan}. Añade el pimentón.
  - uses: [canned-tomatoes, chickpeas, water, salt 1/2]
    timers: [{en: Chickpeas, fr: Pois chiches, es: Garbanzos}]
    en: At once add the tomatoes, chickpeas, water and half the salt. Cook over high heat for 5 minutes, until bubbling and slightly thickened.
    fr: Ajoutez aussitôt les tomates, les pois chiches, l'eau et la moitié du sel. Cuisez 5 minutes à feu vif, jusqu'à ce que la sauce bouillonne et épaississe un peu.
    es: Echa enseguida el tomate, los garbanzos, el agua y la mitad de la sal. Cuece 5 minutos a fuego fuerte, hasta que la salsa burbujee y espese un poco.
  - uses: [cod-fillet, salt 1/2, parsley]
    timers: [{en: Cod, fr: Cabillaud, es: Bacalao}]
    en: Season the cod with the remaining salt and nestle it in. Cover and simmer gently for 7 minutes, until opaque and flaking. Add a splash of water if it starts to stick. Scatter with the parsley.
    fr: Assaisonnez le cabillaud avec le reste du sel et posez-le dans la sauce. Couvrez et laissez frémir 7 minutes, jusqu'à ce qu'il soit opaque et s'effeuille. Ajoutez un peu d'eau si le fond attache. Parsemez de persil.
    es: Sazona el bacalao con el resto de la sal y ponlo en la salsa. Tapa y cuece 7 minutos a fuego suave, hasta que esté opaco y se separe en lascas. Añade un chorrito de agua si empieza a pegarse. Espolvorea con el perejil.
