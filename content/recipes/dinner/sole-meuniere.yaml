title: {en: Sole meunière, fr: Filets de sole meunière, es: Lenguado a la meunière}
short: {en: Sole meunière, fr: Sole meunière, es: Lenguado meunière}
description:
  en: Golden fillets under foaming brown butter, lemon and parsley, with new potatoes.
  fr: Des filets dorés sous un beurre noisette au citron et au persil, avec des pommes de terre.
  es: Filetes dorados con mantequilla tostada, limón y perejil, acompañados de patatas nuevas.
cuisine: french
category: fish
picture:
  vessel: platter
  colour: navy
  layers:
    - {part: broth, spread: [72, 52], colour: '#a8681f'}
    - {part: fish-fillet, n: 2, place: row, at: [-10, 4], spread: 23, size: 1.45, turn: 78, colour: '#f9e2a8', accent: '#c9771f'}
    - {part: new-potato, n: 3, place: row, at: [58, -4], spread: 24, size: 1.1, turn: 80, colour: '#f9e49c'}
    - {part: citrus-slice, n: 2, place: row, at: [-16, 2], spread: 14, turn: -10}
    - {part: herbs, n: 26, spread: [60, 40], size: 1.2}
alsoFor: [lunch]
vibes: [indulgent]
effort: easy
servings: 4
minutes: {active: 25, total: 35}
needs: []
ingredients:
  - {item: new-potato, amount: 700 g, prep: halved}
  - {item: salt, amount: 2 tsp}
  - {item: sole-fillet, amount: 600 g, prep: patted-dry}
  - {item: black-pepper, amount: to taste}
  - {item: flour, amount: 50 g}
  - {item: vegetable-oil, amount: 2 tbsp}
  - {item: butter, amount: 120 g}
  - {item: lemon-juice, amount: 3 tbsp}
  - {item: parsley, amount: 2 tbsp, prep: finely-chopped}
steps:
  - uses: [new-potato, salt 1/2]
    timers: [{en: Potatoes, fr: Pommes de terre, es: Patatas}]
    en: Cover the potatoes with cold water, add half the salt, bring to a boil and simmer for 15 minutes, until a knife meets no resistance. Drain and keep covered.
    fr: Couvrez les pommes de terre d'eau froide, ajoutez la moitié du sel, portez à ébullition et laissez frémir 15 minutes, jusqu'à ce que la lame d'un couteau y entre sans effort. Égouttez et couvrez.
    es: Cubre las patatas con agua fría, añade la mitad de la sal y, cuando hierva, cuécelas 15 minutos, hasta que el cuchillo entre sin esfuerzo. Escúrrelas y tápalas.
  - uses: [sole-fillet, salt 1/2, black-pepper, flour]
    en: When the potatoes are about half done, season the sole with the remaining salt and some pepper. Press into the flour and pat off all but a veil.
    fr: À mi-cuisson des pommes de terre, assaisonnez la sole avec le reste du sel et poivrez-la. Passez les filets dans la farine et tapotez pour n'en laisser qu'un voile.
    es: A media cocción de las patatas, sazona el lenguado con pimienta y el resto de la sal. Pásalo por la harina y sacúdelo para quitar el exceso.
  - uses: [vegetable-oil, butter 1/4]
    timers: [{en: 'Sole, first side', fr: 'Sole, première face', es: 'Lenguado, primera cara'}, {en: 'Sole, second side', fr: 'Sole, seconde face', es: 'Lenguado, segunda cara'}]
    en: Fry the fish in batches in a large nonstick pan over medium-high heat, sharing the oil and a quarter of the butter among them. Cook for 2 minutes, until golden, then turn for 1 minute, until opaque. Move to warm plates.
    fr: Cuisez les filets en plusieurs fois, à feu assez vif, dans une grande poêle antiadhésive, en répartissant l'huile et un quart du beurre entre les tournées. Faites-les dorer 2 minutes, puis 1 minute sur l'autre face, jusqu'à ce qu'ils soient opaques. Gardez au chaud.
    es: Fríe los filetes por tandas a fuego medio-alto en una sartén antiadherente grande, repartiendo entre las tandas el aceite y una cuarta parte de la mantequilla. Dóralos 2 minutos por una cara y 1 minuto por la otra, hasta que estén opacos. Pásalos a platos calientes.
  - uses: [butter 3/4]
    timers: [{en: Brown butter, fr: Beurre noisette, es: Mantequilla}]
    en: Wipe out the pan and cook the rest of the butter over medium heat for 2–3 minutes, until it falls quiet and turns the color of hazelnuts.
    fr: Essuyez la poêle et faites-y cuire le reste du beurre 2 à 3 minutes à feu moyen, jusqu'à ce qu'il cesse de chanter et devienne noisette.
    es: Limpia la sartén y cocina el resto de la mantequilla de 2 a 3 minutos a fuego medio, hasta que deje de chisporrotear y tome color avellana.
  - uses: [lemon-juice, parsley]
    en: Off the heat, add the lemon juice and parsley at arm's length. Spoon the foaming butter over the fish and potatoes.
    fr: Hors du feu, ajoutez le jus de citron et le persil, en prenant garde aux projections. Nappez le poisson et les pommes de terre de ce beurre mousseux.
    es: Fuera del fuego, añade el zumo de limón y el perejil, con cuidado porque salpica. Riega el pescado y las patatas con la mantequilla espumosa.
