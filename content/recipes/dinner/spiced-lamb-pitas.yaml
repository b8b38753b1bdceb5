title: {en: Spiced lamb pitas, fr: Pitas à l'agneau épicé, es: Pitas de cordero especiado}
short: {en: Lamb pitas, fr: Pitas à l'agneau, es: Pitas de cordero}
description:
  en: Crisp lamb with cumin and cinnamon, cooled by minty cucumber yogurt.
  fr: De l'agneau rissolé au cumin et à la cannelle, avec un yaourt au concombre et à la menthe.
  es: Cordero crujiente al comino y la canela, con salsa de yogur, pepino y menta.
cuisine: middle-eastern
category: sandwich
picture:
  vessel: side-plate
  colour: teal
  layers:
    - {part: pita-pocket-back, at: [0, -2]}
    - {part: tomato-slice, n: 3, place: row, at: [0, -32], spread: 42, size: 1.2}
    - {part: mince, n: 56, at: [0, -14], spread: [52, 18], size: 1.6}
    - {part: dollop, at: [0, -26], size: 1.4}
    - {part: dice, of: cucumber, n: 8, at: [0, -22], spread: [34, 10], colour: lime}
    - {part: sprig, at: [10, -44]}
    - {part: pita-pocket-front, at: [0, 4]}
alsoFor: [lunch]
vibes: [adventurous, fresh]
effort: easy
servings: 4
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: olive-oil, amount: 1 tsp}
  - {item: ground-lamb, amount: 500 g}
  - {item: ground-cumin, amount: 2 tsp}
  - {item: cinnamon, amount: 1/2 tsp}
  - {item: chili-flakes, amount: 1/2 tsp}
  - {item: salt, amount: 1 tsp}
  - {item: greek-yogurt, amount: 200 g}
  - {item: cucumber, amount: 1/2, prep: diced}
  - {item: mint, amount: 3 tbsp, prep: chopped}
  - {item: pita, amount: 4}
  - {item: tomato, amount: 2, prep: diced}
steps:
  - uses: [olive-oil, ground-lamb, ground-cumin, cinnamon, chili-flakes, salt 3/4]
    timers: [{en: Lamb, fr: Agneau, es: Cordero}]
    en: Heat the oil in a {pan} skillet over medium-high heat. Fry the lamb with the cumin, cinnamon, chili flakes and most of the salt for 8 minutes, breaking it up, until crisp and at 71 °C (160 °F). Drain off the fat.
    fr: Chauffez l'huile à feu assez vif dans une poêle de {pan}. Faites rissoler l'agneau 8 minutes en l'égrenant, avec le cumin, la cannelle, le piment et presque tout le sel, jusqu'à ce que la viande soit croustillante et atteigne 71 °C (160 °F). Dégraissez.
    es: Calienta el aceite a fuego medio-alto en una sartén de {pan}. Dora el cordero 8 minutos, desmenuzándolo, con el comino, la canela, la guindilla y casi toda la sal, hasta que esté crujiente y alcance 71 °C (160 °F). Escurre la grasa.
  - uses: [greek-yogurt, cucumber, mint, salt 1/4]
    en: Meanwhile, mix the yogurt, cucumber, mint and remaining salt.
    fr: Pendant ce temps, mélangez le yaourt, le concombre, la menthe et le reste du sel.
    es: Mientras, mezcla el yogur, el pepino, la menta y el resto de la sal.
  - uses: [pita, tomato]
    en: Warm the pitas in a dry pan until soft. Split and fill with the lamb, tomatoes and yogurt.
    fr: Réchauffez les pitas à sec dans une poêle pour les assouplir. Ouvrez-les et garnissez-les d'agneau, de tomates et de yaourt.
    es: Calienta las pitas en una sartén sin aceite hasta que estén tiernas. Ábrelas y rellénalas con el cordero, el tomate y la salsa de yogur.
