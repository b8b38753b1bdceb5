title: {en: Chicken Caesar salad, fr: Salade César au poulet, es: Ensalada César con pollo}
short: {en: Caesar salad, fr: Salade César, es: Ensalada César}
description:
  en: Cold romaine, warm chicken and croutons in a creamy anchovy dressing.
  fr: Romaine croquante, poulet doré et croûtons dans une sauce crémeuse à l'anchois.
  es: Lechuga crujiente, pollo dorado y picatostes con salsa cremosa de anchoas.
cuisine: american
category: salad
picture:
  vessel: bowl
  colour: slate
  layers:
    - {part: lettuce-scoop, n: 7, place: ring, spread: 46, size: 0.95, turn: 90}
    - {part: lettuce-scoop, colour: '#9ccb58'}
    - {part: crouton, n: 8, place: ring, spread: 54, size: 1.4}
    - {part: meat-slice, n: 5, place: row, spread: 34, size: 1.6, turn: 25, colour: '#f6e3c2', accent: caramel}
    - {part: grated-cheese, n: 12, size: 2}
alsoFor: [dinner]
vibes: [fresh, indulgent]
effort: easy
servings: 4
minutes: {active: 30, total: 30}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: olive-oil, amount: 3 tbsp}
  - {item: country-bread, amount: 120 g, prep: cubed}
  - {item: chicken-breast, amount: 500 g}
  - {item: salt, amount: 1/2 tsp}
  - {item: black-pepper, amount: 1/2 tsp}
  - {item: anchovy, amount: 4}
  - {item: garlic-clove, amount: 1, prep: finely-grated}
  - {item: mayonnaise, amount: 6 tbsp}
  - {item: lemon-juice, amount: 2 tbsp}
  - {item: dijon-mustard, amount: 1 tsp}
  - {item: parmesan, amount: 60 g, prep: grated}
  - {item: romaine, amount: 1, prep: torn}
steps:
  - uses: [olive-oil 2/3, country-bread]
    timers: [{en: Croutons, fr: Croûtons, es: Picatostes}]
    en: Heat most of the olive oil in a {pan} frying pan over medium heat. Fry the bread for 5 minutes, tossing, until golden and crunchy, then tip onto a plate.
    fr: Chauffez la plus grande partie de l'huile à feu moyen dans une poêle de {pan}. Faites-y sauter le pain 5 minutes, jusqu'à ce qu'il soit doré et croustillant, puis réservez.
    es: Calienta la mayor parte del aceite en una sartén de {pan} a fuego medio. Saltea el pan 5 minutos, hasta que esté dorado y crujiente, y sácalo a un plato.
  - uses: [chicken-breast, salt, black-pepper]
    en: Slice the chicken breasts horizontally into thin cutlets and season with the salt and pepper.
    fr: Coupez les blancs de poulet dans l'épaisseur pour obtenir des escalopes, puis assaisonnez-les de sel et de poivre.
    es: Corta las pechugas de pollo en horizontal, en filetes finos, y sazónalos con la sal y la pimienta.
  - uses: [olive-oil 1/3]
    timers: [{en: 'Chicken, first side', fr: 'Poulet, première face', es: 'Pollo, primera cara'}, {en: 'Chicken, second side', fr: 'Poulet, seconde face', es: 'Pollo, segunda cara'}]
    en: Sear the chicken in the remaining oil over medium-high heat for 4 minutes, until browned. Turn and cook for 3–4 minutes, until it reaches 74 °C (165 °F) inside. Rest it on a clean board.
    fr: Faites dorer le poulet 4 minutes à feu assez vif dans le reste d'huile. Retournez-le et poursuivez la cuisson 3 à 4 minutes, jusqu'à 74 °C (165 °F) à cœur. Laissez-le reposer sur une planche propre.
    es: Dora el pollo 4 minutos a fuego medio-alto en el resto del aceite. Dale la vuelta y cocínalo de 3 a 4 minutos, hasta que alcance 74 °C (165 °F) por dentro. Déjalo reposar en una tabla limpia.
  - uses: [anchovy, garlic-clove, mayonnaise, lemon-juice, dijon-mustard, parmesan 1/2]
    en: Mash the anchovies and garlic to a paste in a large bowl. Whisk in the mayonnaise, lemon juice, mustard and half the Parmesan.
    fr: Écrasez les anchois et l'ail en pommade dans un saladier. Incorporez au fouet la mayonnaise, le jus de citron, la moutarde et la moitié du parmesan.
    es: Machaca las anchoas con el ajo en una ensaladera hasta obtener una pasta. Añade la mayonesa, el zumo de limón, la mostaza y la mitad del parmesano y bate bien.
  - uses: [romaine, parmesan 1/2]
    en: Toss the romaine and croutons in the dressing until every leaf is coated. Slice the chicken, lay it on top and shower with the remaining Parmesan.
    fr: Enrobez bien de sauce la romaine et les croûtons. Tranchez le poulet, disposez-le dessus et parsemez du reste de parmesan.
    es: Mezcla la lechuga y los picatostes con la salsa hasta que se impregnen. Corta el pollo en tiras, ponlo encima y termina con el resto del parmesano.
