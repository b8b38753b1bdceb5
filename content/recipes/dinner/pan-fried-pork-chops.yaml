title: {en: Pan-fried pork chops with apples, fr: Côtes de porc poêlées aux pommes, es: Chuletas de cerdo con manzana}
short: {en: Pork chops, fr: Côtes de porc, es: Chuletas de cerdo}
description:
  en: Golden chops with mustardy apples and crushed new potatoes.
  fr: Des côtes dorées, des pommes à la moutarde et des pommes de terre écrasées.
  es: Chuletas doradas con manzana a la mostaza y patatas nuevas aplastadas.
cuisine: american
category: meat
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: sauce, at: [-4, 16], spread: [60, 46], colour: '#d9a850'}
    - {part: new-potato, n: 5, place: heap, at: [-30, -44], spread: [22, 12], size: 1.15}
    - {part: fruit-slice, n: 4, place: fan, at: [40, -36], spread: 17, size: 1.2, turn: 40, colour: '#f3cf7c'}
    - {part: bone-in-chop, at: [-8, 22], size: 1.35, turn: -8}
    - {part: flakes, n: 12, spread: 50}
vibes: [cozy, comforting]
effort: easy
servings: 4
minutes: {active: 25, total: 30}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: new-potato, amount: 700 g, prep: quartered}
  - {item: water, amount: to cover}
  - {item: salt, amount: 1 tsp}
  - {item: pork-chop, amount: 4, whole: true}
  - {item: black-pepper, amount: to taste}
  - {item: olive-oil, amount: 2 tbsp}
  - {item: apple, amount: 2, prep: cored-sliced}
  - {item: chicken-stock, amount: 120 ml}
  - {item: dijon-mustard, amount: 1 tbsp}
steps:
  - uses: [new-potato, water, salt 1/2]
    timers: [{en: Potatoes, fr: Pommes de terre, es: Patatas}]
    en: Barely cover the potatoes with hot water, add half the salt and bring to a boil with the lid on. Simmer for 12 minutes, until tender. Cook the chops meanwhile.
    fr: Couvrez les pommes de terre d'eau chaude à hauteur, ajoutez la moitié du sel et portez à ébullition à couvert. Laissez cuire 12 minutes, jusqu'à ce qu'elles soient tendres. Occupez-vous des côtes pendant ce temps.
    es: Pon las patatas en una olla con el agua caliente justa para cubrirlas, añade la mitad de la sal, tapa y lleva a ebullición. Cuécelas 12 minutos, hasta que estén tiernas. Mientras, haz las chuletas.
  - uses: [pork-chop, salt 1/2, black-pepper, olive-oil 1/2]
    timers: [{en: Chops, fr: Côtes, es: Chuletas}]
    en: Season finger-thick chops with pepper and the remaining salt. Fry in half the oil in a {pan} skillet over medium-high heat for 8 minutes, turning halfway, until golden and at 63 °C (145 °F). Rest on a plate.
    fr: Assaisonnez les côtes, épaisses d'un doigt, avec du poivre et le reste du sel. Faites-les dorer 8 minutes à feu assez vif dans une poêle de {pan} avec la moitié de l'huile, en les retournant à mi-cuisson, jusqu'à 63 °C (145 °F) à cœur. Laissez-les reposer sur une assiette.
    es: Sazona las chuletas, de un dedo de grosor, con pimienta y el resto de la sal. Dóralas 8 minutos a fuego medio-alto en una sartén de {pan} con la mitad del aceite, dándoles la vuelta a media cocción, hasta que alcancen 63 °C (145 °F). Déjalas reposar.
  - uses: [apple, chicken-stock, dijon-mustard]
    timers: [{en: Apples, fr: Pommes, es: Manzana}]
    en: Fry the apples in the same pan for 4 minutes, until golden. Add the stock and mustard and boil until syrupy, scraping up the browned bits.
    fr: Faites dorer les pommes 4 minutes dans la même poêle. Ajoutez le bouillon et la moutarde et laissez réduire en grattant les sucs, jusqu'à obtenir un jus sirupeux.
    es: Dora la manzana 4 minutos en la misma sartén. Añade el caldo y la mostaza y hierve, raspando el fondo, hasta que la salsa espese.
  - uses: [olive-oil 1/2]
    en: Drain the potatoes and crush them with the rest of the oil. Serve with the chops, apples and pan sauce.
    fr: Égouttez les pommes de terre et écrasez-les avec le reste de l'huile. Servez avec les côtes, les pommes et le jus de cuisson.
    es: Escurre las patatas y aplástalas con el resto del aceite. Sírvelas con las chuletas, la manzana y la salsa.
