title: {en: Pork medallions with garlic and peppers, fr: Médaillons de porc à l'ail et aux poivrons, es: Solomillo de cerdo con ajos y pimientos}
short: {en: Pork with peppers, fr: Porc aux poivrons, es: Cerdo con pimientos}
description:
  en: Paprika-rubbed tenderloin with sweet roasted peppers and bread for the juices.
  fr: Du filet mignon au paprika, des poivrons grillés et du pain pour saucer.
  es: Solomillo al pimentón con pimientos asados y pan para mojar.
cuisine: spanish
category: meat
picture:
  vessel: square-dinner-plate
  colour: cream
  layers:
    - {part: broth, spread: 72, colour: '#e08a3c'}
    - {part: pepper-strip, n: 30, spread: 58, size: 1.6}
    - {part: seared-medallion, n: 4, place: ring, spread: 36, size: 1.2, colour: '#dca060'}
    - {part: golden-garlic, n: 6, spread: 58, size: 0.9}
vibes: [comforting]
effort: easy
servings: 2
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: pork-tenderloin, amount: 350 g}
  - {item: smoked-paprika, amount: 1 tsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: olive-oil, amount: 2 tbsp}
  - {item: garlic-clove, amount: 3, prep: sliced}
  - {item: roasted-peppers, amount: 250 g, prep: in-strips}
  - {item: sherry-vinegar, amount: 2 tsp}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [pork-tenderloin, smoked-paprika, salt]
    en: Cut the pork into finger-thick rounds, press them a little flatter and rub with the paprika and salt.
    fr: Coupez le porc en médaillons épais d'un doigt, aplatissez-les un peu et frottez-les de paprika et de sel.
    es: Corta el solomillo en medallones de un dedo de grosor, aplástalos un poco y frótalos con el pimentón y la sal.
  - uses: [olive-oil]
    timers: [{en: Pork, fr: Porc, es: Solomillo}]
    en: Fry in the oil in a {pan} skillet over medium-high heat for 5 minutes, turning halfway, until browned and at 63 °C (145 °F). Rest on a plate.
    fr: Faites-les dorer dans l'huile 5 minutes à feu assez vif dans une poêle de {pan}, en les retournant à mi-cuisson, jusqu'à 63 °C (145 °F) à cœur. Laissez reposer sur une assiette.
    es: Dóralos en el aceite 5 minutos a fuego medio-alto en una sartén de {pan}, dándoles la vuelta a media cocción, hasta que alcancen 63 °C (145 °F). Déjalos reposar en un plato.
  - uses: [garlic-clove, roasted-peppers, sherry-vinegar, country-bread]
    timers: [{en: Peppers, fr: Poivrons, es: Pimientos}]
    en: Lower the heat and stir the garlic in the pan until pale gold. Add the peppers and vinegar and cook for 3 minutes, until glossy. Serve with the pork, its juices and bread.
    fr: Baissez le feu et faites blondir l'ail dans la poêle en remuant. Ajoutez les poivrons et le vinaigre et laissez cuire 3 minutes, jusqu'à ce que les poivrons soient brillants. Servez avec le porc, son jus et du pain.
    es: Baja el fuego y dora ligeramente el ajo en la sartén. Añade los pimientos y el vinagre y rehoga 3 minutos, hasta que brillen. Sírvelos con la carne, su jugo y pan.
