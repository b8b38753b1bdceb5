title: {en: Basque hake in green sauce, fr: Merlu en sauce verte, es: Merluza en salsa verde}
short: {en: Hake in green sauce, fr: Merlu sauce verte, es: Merluza en salsa}
description:
  en: Hake and clams barely simmered in a garlic and parsley sauce, with peas.
  fr: Merlu et palourdes à peine pochés dans une sauce basque à l'ail et au persil.
  es: El clásico vasco, con almejas, guisantes y una salsa ligada con el vaivén de la cazuela.
cuisine: spanish
category: fish
picture:
  vessel: earthen-casserole
  colour: clay
  layers:
    - {part: sauce, colour: '#a9c268'}
    - {part: herbs, n: 70, size: 1.2}
    - {part: peas, n: 26, size: 1.25}
    - {part: flaky-loin, n: 2, place: row, spread: 25, size: 1.15, turn: 70}
    - {part: gaping-clam, n: 7, place: ring, spread: 62, size: 0.9, turn: 90}
    - {part: herbs, n: 14, spread: 36}
alsoFor: [lunch]
vibes: [light, comforting]
effort: easy
servings: 4
minutes: {active: 25, total: 30}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: clams, amount: 300 g}
  - {item: hake-fillet, amount: 700 g, prep: patted-dry}
  - {item: salt, amount: 3/4 tsp}
  - {item: olive-oil, amount: 3 tbsp}
  - {item: garlic-clove, amount: 4, prep: finely-chopped}
  - {item: flour, amount: 1 tbsp}
  - {item: white-wine, amount: 120 ml}
  - {item: fish-stock, amount: 300 ml}
  - {item: peas, amount: 120 g}
  - {item: parsley, amount: 30 g, prep: finely-chopped}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [clams, hake-fillet, salt]
    en: Buy the clams already purged of sand. Rinse them well and discard any that are broken or will not close. Cut the hake into portions and sprinkle with the salt.
    fr: Choisissez des palourdes déjà dessablées. Rincez-les et jetez celles qui sont cassées ou ne se ferment pas. Détaillez le merlu en portions et saupoudrez-le de sel.
    es: Compra las almejas ya depuradas. Lávalas bien y tira las rotas o las que no se cierren. Corta la merluza en raciones y sazónala con la sal.
  - uses: [olive-oil, garlic-clove, flour]
    timers: [{en: Garlic, fr: Ail, es: Ajo}, {en: Flour, fr: Farine, es: Harina}]
    en: Warm the oil and garlic in a shallow {pan} casserole over medium-low heat for 2 minutes, until the garlic sizzles but is still pale. Stir in the flour for 1 minute, without browning.
    fr: Chauffez l'huile et l'ail dans une sauteuse de {pan} 2 minutes à feu assez doux, jusqu'à ce que l'ail grésille sans dorer. Ajoutez la farine et remuez 1 minute, sans coloration.
    es: Calienta el aceite con el ajo en una cazuela baja de {pan} 2 minutos a fuego medio-bajo, hasta que el ajo chisporrotee sin dorarse. Rehoga la harina 1 minuto, sin que tome color.
  - uses: [white-wine, fish-stock, peas, parsley 1/2]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Whisk in the wine, then the stock. Add the peas and half the parsley and simmer for 4 minutes, until lightly thickened.
    fr: Versez le vin en fouettant, puis le fumet. Ajoutez les petits pois et la moitié du persil et laissez frémir 4 minutes, jusqu'à ce que la sauce épaississe un peu.
    es: Moja con el vino, sin dejar de remover, y luego con el caldo. Añade los guisantes y la mitad del perejil y cuece 4 minutos, hasta que la salsa espese un poco.
  - timers: [{en: Hake, fr: Merlu, es: Merluza}, {en: Clams, fr: Palourdes, es: Almejas}]
    en: Lay in the hake, skin up, for 2 minutes, until white underneath. Turn it, tuck in the clams and cook, covered, for 4–5 minutes, until they open and the fish flakes. Discard clams that stay closed.
    fr: Déposez le merlu dans la sauce, peau dessus, et laissez-le cuire 2 minutes, jusqu'à ce que le dessous soit opaque. Retournez-le, ajoutez les palourdes et cuisez 4 à 5 minutes à couvert, jusqu'à ce qu'elles s'ouvrent et que le poisson s'effeuille. Jetez les palourdes restées fermées.
    es: Coloca la merluza con la piel hacia arriba y cuécela 2 minutos, hasta que esté blanca por debajo. Dale la vuelta, reparte las almejas, tapa y cuece de 4 a 5 minutos, hasta que se abran y el pescado se separe en lascas. Desecha las almejas que sigan cerradas.
  - uses: [parsley 1/2, country-bread]
    en: Off the heat, add the remaining parsley and rock the pan in small circles until the sauce is glossy and green. Take the pan to the table. Serve with bread.
    fr: Hors du feu, ajoutez le reste du persil et imprimez à la sauteuse de petits mouvements circulaires, jusqu'à ce que la sauce soit verte et brillante. Servez aussitôt dans la sauteuse, avec du pain.
    es: Fuera del fuego, echa el resto del perejil y mueve la cazuela en vaivén hasta que la salsa quede verde y ligada. Sirve en la misma cazuela, con el pan.
