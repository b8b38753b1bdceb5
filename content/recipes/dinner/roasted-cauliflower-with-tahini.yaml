title: {en: Roasted cauliflower with tahini and pomegranate, fr: Chou-fleur rôti au tahini et à la grenade, es: Coliflor asada con tahini y granada}
short: {en: Roast cauliflower, fr: Chou-fleur rôti, es: Coliflor asada}
description:
  en: Charred, spiced wedges on lemony sesame sauce, under a tumble of herbs.
  fr: Des quartiers grillés aux épices, une sauce citronnée au sésame et beaucoup d'herbes.
  es: Gajos tostados con especias sobre salsa de sésamo y limón, cubiertos de hierbas.
cuisine: lebanese
category: vegetables
picture:
  vessel: plate
  colour: navy
  layers:
    - {part: ladled, of: tahini, at: [0, 34], spread: [58, 36], colour: '#e2c48c'}
    - {part: chickpeas, n: 14, at: [0, 50], spread: [48, 14], size: 1.35, colour: '#c97a28'}
    - {part: leaf, n: 2, place: row, at: [0, 32], spread: 36, size: 2.2, turn: 0}
    - {part: charred-cauliflower, at: [0, -4], size: 2.05, turn: -12}
    - {part: raisin, n: 14, at: [0, 44], spread: [56, 20], size: 1.3, colour: '#c91f40'}
alsoFor: [lunch]
vibes: [fresh, adventurous]
effort: medium
servings: 4
minutes: {active: 20, total: 55}
needs: [oven]
ingredients:
  - {item: cauliflower, amount: 1200 g}
  - {item: olive-oil, amount: 4 tbsp}
  - {item: ground-cumin, amount: 2 tsp}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: chickpeas, amount: 240 g}
  - {item: red-onion, amount: 1/2, prep: thin-half-moons}
  - {item: sumac, amount: 2 tsp}
  - {item: lemon-juice, amount: 4 tbsp}
  - {item: tahini, amount: 100 g}
  - {item: garlic-clove, amount: 1, prep: finely-grated}
  - {item: water, amount: 6 tbsp, prep: cold}
  - {item: parsley, amount: 30 g, prep: leaves}
  - {item: mint, amount: 15 g, prep: leaves}
  - {item: pomegranate-seeds, amount: 120 g}
  - {item: pita, amount: 4, whole: true}
steps:
  - uses: [cauliflower, olive-oil 3/4, ground-cumin, salt 2/3]
    en: Heat the oven to 230 °C (450 °F). Cut the cauliflower through the core into thick wedges. Rub with most of the oil, the cumin and most of the salt, and lay flat on a large baking sheet, or more than one.
    fr: Préchauffez le four à 230 °C (450 °F). Coupez le chou-fleur en gros quartiers en gardant le trognon. Enrobez-les de cumin et de la plus grande partie de l'huile et du sel, puis couchez-les sur une grande plaque, ou sur plusieurs.
    es: Calienta el horno a 230 °C (450 °F). Corta la coliflor en gajos gruesos, con su tronco. Frótalos con el comino y la mayor parte del aceite y de la sal, y colócalos en una bandeja grande, o en varias.
  - timers: [{en: 'Cauliflower, turn', fr: 'Chou-fleur, retourner', es: 'Coliflor, dar la vuelta'}]
    en: Roast on the lowest rack for 20 minutes, until deep brown underneath.
    fr: Enfournez 20 minutes sur la grille du bas, jusqu'à ce que le dessous soit bien brun.
    es: Asa los gajos 20 minutos en la parte baja del horno, hasta que estén bien tostados por debajo.
  - uses: [chickpeas, olive-oil 1/4]
    timers: [{en: Cauliflower and chickpeas, fr: Chou-fleur et pois chiches, es: Coliflor y garbanzos}]
    en: Turn the wedges, and swap the sheets if there are several. Dry the chickpeas, toss them in the remaining oil, scatter them around and roast for 15 minutes, until the cores are tender to a knife.
    fr: Retournez les quartiers et intervertissez les plaques s'il y en a plusieurs. Séchez les pois chiches, enrobez-les du reste de l'huile, répartissez-les autour du chou-fleur et poursuivez la cuisson 15 minutes, jusqu'à ce que le trognon soit tendre sous la pointe d'un couteau.
    es: Dales la vuelta e intercambia las bandejas si hay varias. Seca los garbanzos, mézclalos con el aceite restante, repártelos alrededor y asa 15 minutos, hasta que el tronco esté tierno al pincharlo.
  - uses: [red-onion, sumac, lemon-juice 1/4]
    en: Meanwhile, scrunch the onion with the sumac and a little of the lemon juice until it goes limp and pink.
    fr: Pendant ce temps, malaxez l'oignon avec le sumac et une partie du jus de citron, jusqu'à ce qu'il s'assouplisse et rosisse.
    es: Mientras, estruja la cebolla con el zumaque y parte del zumo de limón, hasta que se ablande y se ponga rosa.
  - uses: [tahini, garlic-clove, lemon-juice 3/4, salt 1/3, water]
    en: Whisk the tahini with the garlic and the remaining lemon juice and salt. It will seize; whisk in the water a little at a time until it is pale and pours.
    fr: Fouettez le tahini avec l'ail et le reste du jus de citron et du sel. Il va figer ; incorporez l'eau petit à petit en fouettant, jusqu'à obtenir une sauce claire et coulante.
    es: Bate el tahini con el ajo y el resto del zumo y de la sal. Se espesará de golpe; añade el agua poco a poco, sin dejar de batir, hasta obtener una salsa clara y fluida.
  - uses: [parsley, mint, pomegranate-seeds, pita]
    en: Spread the sauce on a platter and set the cauliflower and chickpeas on it. Toss the parsley, mint and pomegranate with the onion and pile on top. Warm the pitas in the cooling oven to go alongside.
    fr: Étalez la sauce sur un plat et posez-y le chou-fleur et les pois chiches. Mêlez le persil, la menthe et la grenade à l'oignon, et couvrez-en le tout. Servez avec les pains pita tiédis dans le four éteint.
    es: Extiende la salsa en una fuente y pon encima la coliflor y los garbanzos. Cubre con el perejil, la menta y la granada mezclados con la cebolla. Acompaña con el pan de pita, templado en el horno apagado.
