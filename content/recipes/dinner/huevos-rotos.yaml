title: {en: Huevos rotos with ham, fr: Huevos rotos au jambon, es: Huevos rotos con jamón}
short: {en: Huevos rotos, fr: Huevos rotos, es: Huevos rotos}
description:
  en: Fried eggs broken over soft olive oil potatoes, with serrano ham.
  fr: Des œufs frits que l'on crève sur des pommes de terre fondantes, avec du serrano.
  es: Huevos fritos que se rompen sobre patatas tiernas, con jamón serrano.
cuisine: spanish
category: eggs
picture:
  vessel: plate
  colour: blue
  layers:
    - {part: disc, of: potato, n: 30, spread: 62, size: 1.6, colour: '#f3cc68', accent: golden}
    - {part: broken-egg, at: [-26, 12], size: 1.3, turn: 60}
    - {part: broken-egg, at: [24, -22], size: 1.25}
    - {part: ruffled-slice, at: [-26, -40], size: 1.1, turn: -25}
    - {part: ruffled-slice, at: [30, 36], size: 1.25, turn: -35}
alsoFor: [lunch]
vibes: [indulgent, comforting]
effort: easy
servings: 2
minutes: {active: 30, total: 30}
needs: []
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: olive-oil, amount: for frying}
  - {item: potato, amount: 500 g, prep: peeled-sliced}
  - {item: salt, amount: to taste}
  - {item: egg, amount: 4, whole: true}
  - {item: serrano-ham, amount: 60 g, prep: torn}
steps:
  - uses: [olive-oil, potato]
    timers: [{en: 'Potatoes, to soften', fr: Pommes de terre, es: 'Patatas, pochar'}]
    en: Heat a shallow layer of oil in a {pan} skillet over medium heat. Dry the potatoes, add them and cook for 12 minutes, turning now and then, until tender.
    fr: Chauffez un fond d'huile à feu moyen dans une poêle de {pan}. Séchez les pommes de terre et faites-les cuire dans l'huile 12 minutes en les retournant de temps en temps, jusqu'à ce qu'elles soient tendres.
    es: Calienta un dedo de aceite a fuego medio en una sartén de {pan}. Seca las patatas y póchalas 12 minutos, moviéndolas de vez en cuando, hasta que estén tiernas.
  - uses: [salt]
    timers: [{en: 'Potatoes, to brown', fr: Pommes de terre à feu vif, es: 'Patatas, dorar'}]
    en: Raise the heat and fry for 4 minutes, until the edges are golden. Lift onto a platter with a slotted spoon and season with salt.
    fr: Montez le feu et poursuivez 4 minutes, jusqu'à ce que les bords dorent. Sortez les pommes de terre à l'écumoire, déposez-les sur un plat et salez.
    es: Sube el fuego y fríelas 4 minutos, hasta que se doren los bordes. Pásalas a una fuente con la espumadera y sálalas.
  - uses: [egg]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Carefully ladle out most of the oil. Fry the eggs for 2 minutes, basting, until the whites set. The yolks stay runny, so use pasteurized eggs for anyone vulnerable.
    fr: Retirez prudemment presque toute l'huile à la louche. Faites frire les œufs 2 minutes en les arrosant, jusqu'à ce que le blanc soit pris. Le jaune reste coulant ; prenez des œufs pasteurisés pour les personnes fragiles.
    es: Retira con cuidado casi todo el aceite. Fríe los huevos 2 minutos, regándolos con el aceite que queda, hasta que cuaje la clara. La yema queda líquida, así que usa huevos pasteurizados para personas vulnerables.
  - uses: [serrano-ham]
    en: Lay the eggs and ham on the potatoes and cut through the yolks at the table.
    fr: Posez les œufs et le jambon sur les pommes de terre et crevez les jaunes à table.
    es: Pon los huevos y el jamón sobre las patatas y rompe las yemas en la mesa.
