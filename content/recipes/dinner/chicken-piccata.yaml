title: {en: Chicken piccata, fr: Piccata de poulet au citron, es: Pollo al limón con alcaparras}
short: {en: Chicken piccata, fr: Piccata de poulet, es: Piccata de pollo}
description:
  en: Thin golden cutlets in a sharp, buttery sauce of lemon and capers, on arugula.
  fr: De fines escalopes dorées dans un beurre au citron et aux câpres, sur de la roquette.
  es: Filetes finos y dorados en salsa de limón, mantequilla y alcaparras, con rúcula.
cuisine: italian
category: poultry
picture:
  vessel: plate
  layers:
    - {part: spinach, n: 14, place: ring, spread: 62, size: 1.2, colour: green}
    - {part: broth, spread: 64, colour: '#f6d65c'}
    - {part: cutlet, n: 2, place: row, spread: 27, size: 1.15, turn: 65, colour: '#e9b45c'}
    - {part: citrus-slice, n: 2, place: row, spread: 30, size: 1.1, turn: 50}
    - {part: peas, of: capers, n: 22, spread: 54, size: 1.1, colour: '#5c6c28'}
    - {part: herbs, n: 12, spread: 46}
vibes: [fresh, indulgent]
effort: easy
servings: 4
minutes: {active: 35, total: 35}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: chicken-breast, amount: 550 g}
  - {item: salt, amount: 3/4 tsp}
  - {item: black-pepper, amount: to taste}
  - {item: flour, amount: 50 g}
  - {item: olive-oil, amount: 3 tbsp}
  - {item: white-wine, amount: 120 ml}
  - {item: chicken-stock, amount: 180 ml}
  - {item: capers, amount: 3 tbsp, prep: rinsed}
  - {item: lemon-juice, amount: 60 ml}
  - {item: butter, amount: 60 g, prep: cold-cubed}
  - {item: parsley, amount: 4 tbsp, prep: chopped}
  - {item: arugula, amount: 120 g}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [chicken-breast, salt, black-pepper, flour]
    en: Slice the chicken through its thickness into cutlets and pound them between sheets of parchment until pencil-thin. Season with the salt and pepper and dust with the flour.
    fr: Tranchez le poulet dans l'épaisseur et aplatissez les escalopes entre des feuilles de papier cuisson, à l'épaisseur d'un crayon. Assaisonnez-les de sel et de poivre et passez-les dans la farine.
    es: Abre el pollo en filetes y aplánalos entre hojas de papel de horno hasta dejarlos del grosor de un lápiz. Salpimiéntalos y pásalos por la harina.
  - uses: [olive-oil]
    timers: [{en: 'Cutlets, first side', fr: 'Escalopes, première face', es: 'Filetes, primera cara'}, {en: 'Cutlets, second side', fr: 'Escalopes, seconde face', es: 'Filetes, segunda cara'}]
    en: Heat the oil in a {pan} frying pan over medium-high heat. Working in batches, brown the cutlets for 3 minutes, then turn and give them 2 minutes, to reach 74 °C (165 °F). Set aside.
    fr: Chauffez l'huile à feu assez vif dans une poêle de {pan}. En plusieurs fois, faites dorer les escalopes 3 minutes, puis 2 minutes sur l'autre face, jusqu'à 74 °C (165 °F) à cœur. Réservez.
    es: Calienta el aceite a fuego medio-alto en una sartén de {pan}. Dora los filetes por tandas 3 minutos, y 2 minutos por el otro lado, hasta que alcancen 74 °C (165 °F). Resérvalos.
  - uses: [white-wine, chicken-stock, capers]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Drain off the oil, pour in the wine and loosen the browned bits. Add the stock and capers and boil for 4 minutes, until reduced by half.
    fr: Dégraissez la poêle et déglacez au vin. Ajoutez le bouillon et les câpres et faites bouillir 4 minutes, jusqu'à ce que le liquide ait réduit de moitié.
    es: Retira el aceite, vierte el vino y rasca el fondo para desglasar. Añade el caldo y las alcaparras y hierve 4 minutos, hasta que el líquido se reduzca a la mitad.
  - uses: [lemon-juice, butter]
    en: On the lowest heat, add the lemon juice and swirl in the cold butter piece by piece, until the sauce turns opaque. Turn the cutlets in it to warm them.
    fr: À feu très doux, ajoutez le jus de citron et montez la sauce avec le beurre froid, morceau par morceau, jusqu'à ce qu'elle devienne opaque. Retournez-y les escalopes pour les réchauffer.
    es: Con el fuego al mínimo, añade el zumo de limón y liga la salsa con la mantequilla fría, dado a dado, hasta que se vuelva opaca. Calienta en ella los filetes.
  - uses: [parsley, arugula, country-bread]
    en: Add the parsley and lay the cutlets on the arugula, letting the sauce dress the leaves. Serve with bread.
    fr: Ajoutez le persil et disposez les escalopes sur la roquette ; la sauce tient lieu de vinaigrette. Accompagnez de pain.
    es: Echa el perejil y sirve los filetes sobre la rúcula, que se aliña con la propia salsa. Acompaña con pan.
