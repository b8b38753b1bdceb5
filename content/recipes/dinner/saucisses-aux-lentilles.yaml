title: {en: Sausages with lentils, fr: Saucisses aux lentilles, es: Salchichas con lentejas a la francesa}
short: {en: Sausages and lentils, fr: Saucisses lentilles, es: Lentejas y salchicha}
description:
  en: Browned sausages simmered with green lentils, carrots and thyme.
  fr: Des saucisses dorées, mijotées avec des lentilles vertes, des carottes et du thym.
  es: Salchichas doradas y guisadas con lentejas verdes, zanahoria y tomillo.
cuisine: french
category: pulses
picture:
  vessel: plate
  colour: sky
  layers:
    - {part: lentils, spread: 72, colour: '#a08c4c'}
    - {part: carrot, n: 9, spread: 60, size: 1.1}
    - {part: sausage, n: 2, place: row, spread: 20, size: 1.75, turn: 65, colour: '#b95c2a'}
    - {part: needles, at: [-34, 44], size: 1.3, turn: 20}
    - {part: dollop, at: [58, 52], size: 0.9, colour: '#e3b830'}
vibes: [cozy, comforting]
effort: medium
servings: 4
minutes: {active: 20, total: 55}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [26]}
ingredients:
  - {item: olive-oil, amount: 1 tbsp}
  - {item: sausage, amount: 4, whole: true}
  - {item: bacon, amount: 100 g, prep: in-lardons}
  - {item: onion, amount: 1, prep: chopped}
  - {item: carrot, amount: 3, prep: in-rounds}
  - {item: green-lentils, amount: 300 g, prep: rinsed}
  - {item: water, amount: 900 ml}
  - {item: thyme-sprig, amount: 2}
  - {item: bay-leaf, amount: 1}
  - {item: salt, amount: to taste}
  - {item: dijon-mustard, amount: to serve}
steps:
  - uses: [olive-oil, sausage]
    timers: [{en: Sausages, fr: Saucisses, es: Salchichas}]
    en: Brown the sausages in the oil in a heavy {pan} pot over medium-high heat for 6 minutes, turning often. Lift them out.
    fr: Dans une cocotte de {pan}, faites dorer les saucisses dans l'huile 6 minutes à feu assez vif, en les retournant souvent. Réservez.
    es: Dora las salchichas en el aceite 6 minutos a fuego medio-alto en una cazuela de {pan}, girándolas a menudo. Sácalas.
  - uses: [bacon, onion, carrot]
    timers: [{en: Vegetables, fr: Légumes, es: Verduras}]
    en: Cook the bacon, onion and carrots in the pot for 5 minutes, until the onion is soft.
    fr: Dans la même cocotte, faites revenir les lardons, l'oignon et les carottes 5 minutes, jusqu'à ce que l'oignon soit tendre.
    es: En la misma cazuela, rehoga el beicon, la cebolla y las zanahorias 5 minutos, hasta que la cebolla esté blanda.
  - uses: [green-lentils, water, thyme-sprig, bay-leaf]
    timers: [{en: Lentils, fr: Lentilles, es: Lentejas}]
    en: Add the lentils, water, herbs and sausages and bring to a boil. Cover and simmer for 30 minutes, topping up if dry, until the lentils are tender and the sausages reach 71 °C (160 °F).
    fr: Ajoutez les lentilles, l'eau, les herbes et les saucisses, et portez à ébullition. Laissez mijoter 30 minutes à couvert, en rajoutant de l'eau au besoin, jusqu'à ce que les lentilles soient tendres et les saucisses à 71 °C (160 °F).
    es: Añade las lentejas, el agua, las hierbas y las salchichas y lleva a ebullición. Cuece tapado 30 minutos, reponiendo agua si hace falta, hasta que las lentejas estén tiernas y las salchichas alcancen 71 °C (160 °F).
  - uses: [salt, dijon-mustard]
    en: Remove the herbs, season with salt and serve with mustard.
    fr: Retirez les herbes, salez et servez avec de la moutarde.
    es: Retira las hierbas, ajusta de sal y sirve con mostaza.
