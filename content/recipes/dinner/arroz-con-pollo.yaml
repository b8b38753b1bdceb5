title: {en: Arroz con pollo, fr: Riz au poulet à la cubaine, es: Arroz con pollo}
short: {en: Arroz con pollo, fr: Riz au poulet, es: Arroz con pollo}
description:
  en: Chicken and golden rice cooked in one pan with sofrito, peppers and peas.
  fr: Du poulet et du riz doré cuits ensemble avec tomate, poivron et petits pois.
  es: Pollo y arroz amarillo hechos en la misma sartén, con sofrito y guisantes.
cuisine: cuban
category: rice
picture:
  vessel: earthen-casserole
  colour: blue
  layers:
    - {part: rice, size: 1.2, colour: '#f0b030'}
    - {part: pepper-strip, n: 10}
    - {part: peas, n: 30, size: 1.2}
    - {part: crisp-thigh, n: 3, place: ring, spread: 40, size: 1.3}
    - {part: citrus-wedge, at: [0, 4], size: 1.1, colour: lime}
alsoFor: [lunch]
vibes: [comforting, cozy]
effort: medium
servings: 4
minutes: {active: 25, total: 60}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: bone-in-chicken-thigh, amount: 4, whole: true}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: olive-oil, amount: 2 tbsp}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: red-bell-pepper, amount: 1, prep: diced}
  - {item: garlic-clove, amount: 3, prep: finely-chopped}
  - {item: ground-cumin, amount: 1 tsp}
  - {item: turmeric, amount: 1/2 tsp}
  - {item: passata, amount: 120 ml}
  - {item: rice, amount: 300 g}
  - {item: chicken-stock, amount: 600 ml}
  - {item: peas, amount: 140 g}
  - {item: lime, amount: 1, prep: in-wedges}
steps:
  - uses: [bone-in-chicken-thigh, salt 2/3, olive-oil]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Season the chicken with two thirds of the salt. Brown it in the oil in a deep {pan} skillet over medium-high heat for 10 minutes, turning halfway, until golden. Lift it out.
    fr: Assaisonnez le poulet avec les deux tiers du sel. Dans une sauteuse de {pan}, faites-le dorer dans l'huile 10 minutes à feu assez vif, en le retournant à mi-cuisson. Réservez.
    es: Sazona el pollo con dos tercios de la sal. En una sartén honda de {pan}, dóralo en el aceite 10 minutos a fuego medio-alto, dándole la vuelta a media cocción. Sácalo.
  - uses: [onion, red-bell-pepper, garlic-clove, ground-cumin, turmeric, passata]
    timers: [{en: Sofrito, fr: Oignon et poivron, es: Sofrito}]
    en: Soften the onion and bell pepper in the pan over medium heat for 6 minutes. Add the garlic, spices and passata and stir until thick.
    fr: Dans la même sauteuse, faites fondre l'oignon et le poivron 6 minutes à feu moyen. Ajoutez l'ail, les épices et le coulis et remuez jusqu'à épaississement.
    es: En la misma sartén, sofríe la cebolla y el pimiento 6 minutos a fuego medio, hasta que se ablanden. Añade el ajo, las especias y el tomate y remueve hasta que el sofrito espese.
  - uses: [rice, chicken-stock, salt 1/3]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Stir in the rice, stock and remaining salt and bring to a boil. Set the chicken on top, cover and cook over low heat for 22 minutes, until the rice is tender and the chicken reaches 74 °C (165 °F).
    fr: Ajoutez le riz, le bouillon et le reste du sel, et portez à ébullition. Posez le poulet dessus, couvrez et cuisez 22 minutes à feu doux, jusqu'à ce que le riz soit tendre et le poulet à 74 °C (165 °F).
    es: Añade el arroz, el caldo y la sal restante y lleva a ebullición. Pon el pollo encima, tapa y cuece 22 minutos a fuego bajo, hasta que el arroz esté tierno y el pollo alcance 74 °C (165 °F).
  - uses: [peas, lime]
    timers: [{en: Peas, fr: Petits pois, es: Guisantes}]
    en: Scatter the peas over, cover and leave on the lowest heat for 5 minutes, until they are hot through. Fluff the rice and serve with the lime.
    fr: Parsemez de petits pois, couvrez et laissez 5 minutes à feu très doux, le temps de bien les réchauffer. Égrenez le riz et servez avec le citron vert.
    es: Esparce los guisantes, tapa y deja 5 minutos con el fuego al mínimo, hasta que estén bien calientes. Suelta el arroz con un tenedor y sirve con la lima.
