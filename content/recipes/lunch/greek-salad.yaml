title: {en: Greek salad, fr: Salade grecque, es: Ensalada griega}
short: {en: Greek salad, fr: Salade grecque, es: Ensalada griega}
description:
  en: Juicy tomatoes, crunchy cucumber and a slab of feta with oregano.
  fr: Tomates juteuses, concombre croquant et belle tranche de feta à l'origan.
  es: Tomate jugoso, pepino crujiente y un buen trozo de feta con orégano.
cuisine: greek
category: salad
picture:
  vessel: bowl
  colour: blue
  layers:
    - {part: sauce, colour: '#e5703c'}
    - {part: tomato-wedge, n: 12, size: 1.7}
    - {part: cucumber, n: 9, size: 1.3}
    - {part: pepper-strip, n: 6, colour: green}
    - {part: onion-ring, n: 6, size: 1.2}
    - {part: olive, n: 10, size: 1.3}
    - {part: feta-slab, size: 1.1, turn: -15}
alsoFor: [dinner]
vibes: [fresh]
effort: easy
servings: 4
minutes: {active: 15, total: 20}
needs: []
ingredients:
  - {item: red-onion, amount: 1/2, prep: thin-half-moons}
  - {item: red-wine-vinegar, amount: 2 tbsp}
  - {item: tomato, amount: 700 g, prep: in-wedges}
  - {item: salt, amount: 1/2 tsp}
  - {item: cucumber, amount: 1}
  - {item: green-bell-pepper, amount: 1, prep: in-thin-rounds}
  - {item: black-olives, amount: 80 g}
  - {item: olive-oil, amount: 4 tbsp}
  - {item: feta, amount: 200 g}
  - {item: dried-oregano, amount: 1 tsp}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [red-onion, red-wine-vinegar]
    en: Toss the onion with the vinegar in a cup and set it aside to lose its bite.
    fr: Faites macérer l'oignon dans le vinaigre pour l'adoucir.
    es: Mezcla la cebolla con el vinagre en una taza y resérvala para que pierda fuerza.
  - uses: [tomato, salt]
    timers: [{en: Tomatoes, fr: Tomates, es: Tomates}]
    en: Put the tomatoes in a wide bowl, sprinkle with the salt and leave for 10 minutes, until juice pools beneath them.
    fr: Mettez les tomates dans un saladier large, saupoudrez-les de sel et laissez-les rendre leur jus 10 minutes.
    es: Pon los tomates en una ensaladera ancha, espolvoréalos con la sal y déjalos 10 minutos, hasta que suelten jugo.
  - uses: [cucumber]
    en: Meanwhile, peel the cucumber in stripes, split it lengthwise and cut it into thick half-moons.
    fr: Pendant ce temps, épluchez le concombre une bande sur deux, fendez-le dans la longueur et taillez-le en demi-lunes épaisses.
    es: Mientras, pela el pepino a franjas, ábrelo a lo largo y córtalo en medias lunas gruesas.
  - uses: [green-bell-pepper, black-olives, olive-oil 1/2]
    en: Add the cucumber, bell pepper, olives and the onion with its vinegar to the bowl. Pour in half the olive oil and turn gently.
    fr: Ajoutez aux tomates le concombre, le poivron, les olives et l'oignon avec son vinaigre. Versez la moitié de l'huile et mélangez délicatement.
    es: Añade a la ensaladera el pepino, el pimiento, las aceitunas y la cebolla con su vinagre. Riega con la mitad del aceite y mezcla con cuidado.
  - uses: [feta, dried-oregano, olive-oil 1/2, country-bread]
    en: Lay the feta on top in slabs, rub the oregano over it and finish with the remaining oil. Serve with bread for the juices.
    fr: Posez la feta dessus en larges tranches, émiettez l'origan par-dessus et arrosez du reste d'huile. Servez avec du pain pour saucer.
    es: Coloca encima el feta en trozos grandes, espolvorea el orégano frotándolo entre los dedos y termina con el resto del aceite. Sirve con pan para mojar.
