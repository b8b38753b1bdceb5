title: {en: Alcohol-free fruit sangria, fr: Sangria sans alcool, es: Sangría sin alcohol}
short: {en: Fruit sangria, fr: Sangria sans alcool, es: Sangría sin alcohol}
description:
  en: Grape juice steeped with citrus and summer fruit, with tea for a wine-like grip.
  fr: Des agrumes et des fruits d'été macérés dans du jus de raisin, avec du thé pour les tanins.
  es: Mosto macerado con cítricos y fruta de verano, con un poco de té que le da cuerpo.
cuisine: spanish
category: cold-drink
picture:
  vessel: wine-glass
  layers:
    - {part: liquid, level: [0, 0.85], colour: '#7f1636'}
    - {part: ice, n: 3, at: [0, -30], spread: [26, 14]}
    - {part: citrus-slice, n: 2, at: [0, -8], spread: [26, 16], colour: orange, size: 1.2}
    - {part: fruit-slice, n: 3, at: [0, -22], spread: [28, 24]}
    - {part: dice, of: peach, n: 7, at: [0, -10], spread: [32, 28], colour: saffron, size: 1.2}
    - {part: citrus-slice, at: [46, -62], colour: orange, size: 1.6, over: true}
    - {part: cinnamon-stick, at: [-22, -64], turn: 65, size: 1.2}
vibes: [fresh, light]
effort: medium
servings: 6
minutes: {active: 15, total: 65}
needs: []
ingredients:
  - {item: black-tea, amount: 2 tsp}
  - {item: cinnamon-stick, amount: 1}
  - {item: water, amount: 180 ml, prep: boiling}
  - {item: orange, amount: 3, prep: scrubbed}
  - {item: lemon, amount: 2, prep: scrubbed}
  - {item: peach, amount: 2, prep: diced}
  - {item: apple, amount: 1, prep: diced}
  - {item: grape-juice, amount: 720 ml, prep: cold}
  - {item: sparkling-water, amount: 360 ml, prep: cold}
  - {item: ice-cube, amount: to serve}
steps:
  - uses: [black-tea, cinnamon-stick, water]
    timers: [{en: Tea, fr: Thé, es: Té}]
    en: Steep the tea and cinnamon in the boiling water for 5 minutes, until strong. Strain, keeping the cinnamon.
    fr: Faites infuser le thé et la cannelle 5 minutes dans l'eau bouillante, pour un thé corsé. Filtrez en gardant la cannelle.
    es: Infusiona el té y la canela en el agua hirviendo 5 minutos, hasta que el té esté cargado. Cuélalo y reserva la canela.
  - uses: [orange, lemon, peach, apple]
    en: Squeeze most of the oranges and lemons into a large pitcher, or more than one, and slice the rest thinly. Add the slices, peaches and apple, and bruise them with a wooden spoon.
    fr: Pressez la plupart des oranges et des citrons dans un ou plusieurs grands pichets et tranchez finement le reste. Ajoutez ces tranches, les pêches et la pomme, et pilez légèrement à la cuillère en bois.
    es: Exprime en una o varias jarras grandes la mayor parte de las naranjas y los limones, y corta el resto en rodajas finas. Añade las rodajas, los melocotones y la manzana, y aplástalos un poco con una cuchara de madera.
  - uses: [grape-juice]
    timers: [{en: Sangria, fr: Sangria, es: Sangría}]
    en: Add the grape juice, tea and cinnamon. Refrigerate for 45 minutes, until cold and the apple is stained pink.
    fr: Ajoutez le jus de raisin, le thé et la cannelle. Laissez macérer 45 minutes au réfrigérateur, jusqu'à ce que la sangria soit froide et la pomme teintée de rose.
    es: Incorpora el mosto, el té y la canela. Deja macerar 45 minutos en la nevera, hasta que la sangría esté fría y la manzana se tiña de rosa.
  - uses: [sparkling-water, ice-cube]
    en: Add the sparkling water at the last moment. Pour over ice and spoon some fruit into every glass.
    fr: Versez l'eau gazeuse au dernier moment. Servez sur des glaçons, avec des fruits dans chaque verre.
    es: Añade el agua con gas en el último momento. Sirve con hielo y con fruta en cada vaso.
