title: {en: Roasted butternut squash soup, fr: Velouté de butternut rôtie, es: Crema de calabaza asada}
short: {en: Squash soup, fr: Velouté de butternut, es: Crema de calabaza}
description:
  en: Oven-caramelized squash and apple, with sage and toasted seeds.
  fr: Courge et pomme caramélisées au four, avec de la sauge frite et des graines de courge.
  es: Calabaza y manzana caramelizadas al horno, con salvia y pipas tostadas.
cuisine: american
category: soup
picture:
  vessel: crock
  colour: teal
  layers:
    - {part: puree, colour: '#f59a1e'}
    - {part: swirl, of: olive-oil, spread: [58, 27], colour: '#fdd680'}
    - {part: seeds, n: 14, at: [14, -4], spread: [30, 12], size: 3, colour: '#5f7f30'}
    - {part: leaf, n: 3, place: fan, at: [-16, -22], spread: 14, size: 1.6, colour: '#6f9258'}
    - {part: bread, at: [48, 68], size: 1.1, turn: -12, over: true}
alsoFor: [dinner]
vibes: [cozy, comforting]
effort: medium
servings: 4
minutes: {active: 25, total: 65}
needs: [oven, blender]
smallest: {servings: 2, because: blend}
ingredients:
  - {item: butternut-squash, amount: 1.2 kg, prep: peeled-chunks}
  - {item: onion, amount: 1, prep: in-wedges}
  - {item: apple, amount: 1, prep: peeled-chunks}
  - {item: olive-oil, amount: 4 tbsp}
  - {item: salt, amount: 1 tsp}
  - {item: sage-leaf, amount: 8}
  - {item: pumpkin-seeds, amount: 3 tbsp}
  - {item: vegetable-stock, amount: 1 l}
  - {item: nutmeg, amount: 1/4 tsp}
  - {item: cider-vinegar, amount: 2 tsp}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [butternut-squash, onion, apple, olive-oil 1/2, salt]
    en: Preheat the oven to 220 °C (425 °F). Toss the squash, onion and apple with half the olive oil and the salt, and spread out on a large lined baking sheet, or more than one.
    fr: Préchauffez le four à 220 °C (425 °F). Mélangez la courge, l'oignon et la pomme avec le sel et la moitié de l'huile, puis étalez le tout sur une grande plaque couverte de papier cuisson, ou sur plusieurs.
    es: Precalienta el horno a 220 °C (425 °F). Mezcla la calabaza, la cebolla y la manzana con la sal y la mitad del aceite y extiéndelas en una bandeja grande con papel de horno, o en varias.
  - timers: [{en: Squash, fr: Courge, es: Calabaza}]
    en: Roast for 30–35 minutes, turning once, until the squash is soft and brown at the corners. If there are several sheets, swap them halfway.
    fr: Faites rôtir 30 à 35 minutes en retournant les morceaux une fois, jusqu'à ce que la courge soit tendre et dorée sur les bords. S'il y a plusieurs plaques, intervertissez-les à mi-cuisson.
    es: Asa de 30 a 35 minutos, removiendo una vez, hasta que la calabaza esté blanda y tostada por los bordes. Si hay varias bandejas, intercámbialas a media cocción.
  - uses: [olive-oil 1/2, sage-leaf, pumpkin-seeds]
    timers: [{en: Seeds, fr: Graines, es: Pipas}]
    en: Meanwhile, heat the remaining oil in a large pot over medium heat. Fry the sage and pumpkin seeds for 2 minutes, until the leaves stiffen and the seeds pop. Spoon them onto a plate.
    fr: Entre-temps, chauffez le reste d'huile à feu moyen dans une marmite. Faites frire la sauge et les graines de courge 2 minutes, jusqu'à ce que les feuilles raidissent et que les graines éclatent. Réservez.
    es: Mientras, calienta el resto del aceite en una olla a fuego medio. Fríe la salvia y las pipas 2 minutos, hasta que las hojas estén crujientes y las pipas salten. Sácalas a un plato.
  - uses: [vegetable-stock, nutmeg]
    timers: [{en: Soup, fr: Velouté, es: Crema}]
    en: Tip everything from the oven into the pot with the stock and nutmeg. Simmer for 5 minutes, until the squash falls apart.
    fr: Versez le contenu de la plaque dans la marmite avec le bouillon et la muscade. Laissez frémir 5 minutes, jusqu'à ce que la courge se défasse.
    es: Pasa todo lo asado a la olla y añade el caldo y la nuez moscada. Cuece 5 minutos, hasta que la calabaza se deshaga.
  - uses: [cider-vinegar, country-bread]
    en: Off the heat, add the vinegar and purée with an immersion blender until velvety. Top with the seeds and crumbled sage. Serve with bread.
    fr: Hors du feu, ajoutez le vinaigre et passez au mixeur plongeant jusqu'à obtenir un velouté. Parsemez de graines et de sauge émiettée. Accompagnez de pain.
    es: Fuera del fuego, añade el vinagre y tritura con la batidora de mano hasta obtener una crema sedosa. Termina con las pipas y la salvia desmenuzada. Acompaña con pan.
