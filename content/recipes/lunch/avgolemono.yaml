title: {en: Avgolemono soup, fr: Soupe avgolemono, es: Sopa avgolémono}
short: {en: Avgolemono, fr: Avgolemono, es: Avgolémono}
description:
  en: Greek chicken soup, turned to velvet with whisked egg and lots of lemon.
  fr: La soupe de poulet grecque, liée à l'œuf mousseux et très citronnée.
  es: La sopa griega de pollo, ligada con huevo batido y mucho limón.
cuisine: greek
category: soup
picture:
  vessel: side-bowl
  colour: blue
  layers:
    - {part: puree, colour: '#f9e48c'}
    - {part: seeds, of: orzo, n: 34, size: 2.4, colour: '#fffae4'}
    - {part: shreds, n: 5, at: [-16, -8], spread: [40, 18], size: 1.1, colour: '#f3dcb4'}
    - {part: citrus-slice, at: [44, -20], size: 1.5}
    - {part: dill, n: 3, at: [-14, -10], spread: [42, 16], size: 1.1}
    - {part: flakes, n: 8}
    - {part: citrus-wedge, at: [-60, 68], size: 1.6, turn: 15, over: true}
alsoFor: [dinner]
vibes: [cozy, comforting]
effort: easy
servings: 4
minutes: {active: 15, total: 30}
needs: []
ahead: {en: cooked chicken, fr: du poulet cuit, es: pollo cocido}
ingredients:
  - {item: chicken-stock, amount: 1.5 l}
  - {item: orzo, amount: 120 g}
  - {item: cooked-chicken, amount: 300 g, prep: pulled}
  - {item: egg, amount: 3, prep: room-temperature}
  - {item: lemon-juice, amount: 5 tbsp}
  - {item: salt, amount: to taste}
  - {item: black-pepper, amount: to taste}
  - {item: dill, amount: 3 tbsp, prep: chopped}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [chicken-stock, orzo]
    timers: [{en: Orzo, fr: Orzo, es: Orzo}]
    en: Bring the stock to a boil in a roomy saucepan, or a large pot for a crowd. Add the orzo and simmer over medium heat for 6 minutes, until almost tender.
    fr: Portez le bouillon à ébullition dans une grande casserole, ou dans un faitout pour une grande tablée. Ajoutez l'orzo et laissez cuire 6 minutes à feu moyen, jusqu'à ce qu'il soit presque tendre.
    es: Lleva el caldo a ebullición en una cazuela, o en una olla grande si preparas mucha cantidad. Añade el orzo y cuécelo 6 minutos a fuego medio, hasta que esté casi tierno.
  - uses: [cooked-chicken]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Add the chicken and simmer for 3 minutes, until it is 74 °C (165 °F) throughout. Take the pan off the heat.
    fr: Ajoutez le poulet et laissez frémir 3 minutes, jusqu'à ce qu'il atteigne 74 °C (165 °F) à cœur. Retirez du feu.
    es: Incorpora el pollo y cuece 3 minutos, hasta que alcance 74 °C (165 °F) por dentro. Aparta del fuego.
  - uses: [egg, lemon-juice]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Whisk the eggs hard in a large bowl for 2 minutes, until pale and frothy, then whisk in the lemon juice.
    fr: Fouettez vivement les œufs 2 minutes dans un saladier, jusqu'à ce qu'ils soient pâles et mousseux, puis incorporez le jus de citron au fouet.
    es: Bate los huevos con energía 2 minutos en un bol grande, hasta que estén pálidos y espumosos, y añade el zumo de limón.
  - en: Still whisking, trickle in hot broth a ladle at a time until the bowl feels hot. This keeps the eggs from curdling.
    fr: Sans cesser de fouetter, versez du bouillon chaud en filet, louche après louche, jusqu'à ce que le saladier soit chaud. Ainsi, les œufs ne coaguleront pas.
    es: Sin dejar de batir, vierte caldo caliente en hilo, cucharón a cucharón, hasta que notes el bol caliente. Así el huevo no se cortará.
  - timers: [{en: Soup, fr: Soupe, es: Sopa}]
    en: Pour it all back into the pan and stir over low heat for 3–4 minutes, until the soup coats the spoon and reaches 71 °C (160 °F). Do not let it boil.
    fr: Reversez le tout dans la casserole et remuez 3 à 4 minutes à feu doux, jusqu'à ce que la soupe nappe la cuillère et atteigne 71 °C (160 °F). Elle ne doit pas bouillir.
    es: Devuélvelo todo a la cazuela y remueve a fuego bajo de 3 a 4 minutos, hasta que la sopa nape la cuchara y llegue a 71 °C (160 °F). No debe hervir.
  - uses: [salt, black-pepper, dill, country-bread]
    en: Season with salt and pepper and top with the dill. Serve with bread.
    fr: Rectifiez l'assaisonnement et parsemez d'aneth. Accompagnez de pain.
    es: Ajusta de sal y pimienta y esparce el eneldo por encima. Acompaña con pan.
