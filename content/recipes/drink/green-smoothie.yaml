title: {en: Green smoothie, fr: Smoothie vert, es: Batido verde}
short: {en: Green smoothie, fr: Smoothie vert, es: Batido verde}
description:
  en: Spinach and cucumber made bright with pineapple, lime and ginger.
  fr: Épinards et concombre, réveillés par l'ananas, le citron vert et le gingembre.
  es: Espinacas y pepino con la chispa de la piña, la lima y el jengibre.
cuisine: international
category: smoothie
picture:
  vessel: jar
  layers:
    - {part: straw, at: [-14, -30], colour: yellow}
    - {part: liquid, level: [0, 0.9], colour: '#72b53a'}
    - {part: bubbles, level: [0, 0.85], colour: '#2f6f24'}
    - {part: cucumber, at: rim, size: 1.8}
    - {part: spinach, n: 2, at: [-58, 62], spread: [12, 8], size: 1.7, over: true}
alsoFor: [breakfast, snack]
vibes: [fresh, light]
effort: easy
servings: 2
minutes: {active: 8, total: 8}
needs: [blender]
ingredients:
  - {item: spinach, amount: 60 g, prep: rinsed}
  - {item: ginger, amount: 1 tsp, prep: peeled-grated}
  - {item: water, amount: 240 ml, prep: cold}
  - {item: pineapple, amount: 200 g, prep: frozen}
  - {item: cucumber, amount: 1/2, prep: in-chunks}
  - {item: banana, amount: 1/2, prep: ripe}
  - {item: lime-juice, amount: 1 tbsp}
steps:
  - uses: [spinach, ginger, water]
    timers: [{en: Greens, fr: Épinards, es: Espinacas}]
    en: Blend the spinach and ginger with the water alone for 30 seconds, until you have a green juice with no flecks of leaf. For a crowd, make the smoothie in batches.
    fr: Mixez d'abord les épinards et le gingembre avec l'eau pendant 30 secondes, jusqu'à obtenir un jus vert sans morceaux de feuille. Pour une grande tablée, préparez le smoothie en plusieurs fois.
    es: Tritura primero las espinacas y el jengibre con el agua durante 30 segundos, hasta obtener un zumo verde sin trocitos de hoja. Si es para muchos, prepara el batido por tandas.
  - uses: [pineapple, cucumber, banana]
    timers: [{en: Fruit, fr: Fruits, es: Fruta}]
    en: Add the pineapple, cucumber and peeled banana, and blend on high for 1 minute, until thick and smooth.
    fr: Ajoutez l'ananas, le concombre et la banane pelée, puis mixez 1 minute à pleine vitesse, jusqu'à ce que le smoothie soit épais et lisse.
    es: Añade la piña, el pepino y el plátano pelado, y tritura 1 minuto a máxima potencia, hasta que el batido quede espeso y homogéneo.
  - uses: [lime-juice]
    en: Sharpen with the lime juice and drink while it is still frosty.
    fr: Relevez avec le jus de citron vert et buvez bien glacé.
    es: Añade el zumo de lima y toma el batido bien frío.
