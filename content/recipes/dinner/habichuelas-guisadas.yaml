title: {en: Puerto Rican stewed beans with rice, fr: Haricots mijotés à la portoricaine et riz, es: Habichuelas guisadas con arroz}
short: {en: Stewed beans, fr: Haricots mijotés, es: Habichuelas guisadas}
description:
  en: Beans stewed with squash, olives and cilantro, ladled over white rice.
  fr: Des haricots mijotés avec courge, olives et coriandre, servis sur du riz blanc.
  es: Habichuelas guisadas con calabaza, aceitunas y cilantro, sobre arroz blanco.
cuisine: caribbean
category: pulses
picture:
  vessel: stoneware-bowl
  colour: teal
  layers:
    - {part: sauce, colour: '#cf5a24'}
    - {part: rice, at: [-46, -28], spread: [40, 50]}
    - {part: beans, n: 44, at: [20, 14], spread: 52, size: 1.5, colour: '#a53c2c'}
    - {part: chunk, of: butternut-squash, n: 8, at: [20, 14], spread: 44, size: 1.35, colour: '#f9a02a'}
    - {part: olive, n: 6, at: [20, 14], spread: 44, size: 1.2, colour: '#9aa83c'}
    - {part: flat-leaf, n: 5, at: [20, 14], spread: 36, size: 1.3}
alsoFor: [lunch]
vibes: [cozy, comforting]
effort: easy
servings: 4
minutes: {active: 20, total: 35}
needs: []
pan: {kind: skillet, cm: [24]}
ingredients:
  - {item: olive-oil, amount: 2 tbsp}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: garlic-clove, amount: 3, prep: finely-chopped}
  - {item: ground-cumin, amount: 1 tsp}
  - {item: dried-oregano, amount: 1 tsp}
  - {item: passata, amount: 180 ml}
  - {item: kidney-beans, amount: 480 g}
  - {item: butternut-squash, amount: 250 g, prep: peeled-diced}
  - {item: green-olives, amount: 40 g}
  - {item: water, amount: 420 ml}
  - {item: salt, amount: to taste}
  - {item: rice, amount: 280 g}
  - {item: cilantro, amount: 15 g, prep: chopped}
steps:
  - uses: [olive-oil, onion, garlic-clove, ground-cumin, dried-oregano]
    timers: [{en: Sofrito, fr: Oignon, es: Sofrito}]
    en: Put a pot of water on to boil for the rice. In a separate {pan} pot, soften the onion in the oil over medium heat for 4 minutes. Stir in the garlic, cumin and oregano until fragrant.
    fr: Mettez une casserole d'eau à bouillir pour le riz. Dans une cocotte de {pan}, faites fondre l'oignon dans l'huile 4 minutes à feu moyen. Faites-y revenir un instant l'ail, le cumin et l'origan.
    es: Pon a hervir una olla de agua para el arroz. En una cazuela de {pan}, pocha la cebolla en el aceite 4 minutos a fuego medio. Añade el ajo, el comino y el orégano y rehógalos hasta que suelten su aroma.
  - uses: [passata, kidney-beans, butternut-squash, green-olives, water, salt]
    timers: [{en: Beans, fr: Haricots, es: Habichuelas}]
    en: Add the passata, beans, squash, olives, water and some salt. Simmer, half covered, for 15 minutes, topping up if dry, until the squash is soft.
    fr: Ajoutez le coulis, les haricots, la courge, les olives et l'eau, et salez. Laissez mijoter 15 minutes à demi couvert, en rajoutant de l'eau au besoin, jusqu'à ce que la courge soit fondante.
    es: Añade el tomate, las habichuelas (alubias rojas), la calabaza, las aceitunas, el agua y sal. Cuece 15 minutos a medio tapar, reponiendo agua si hace falta, hasta que la calabaza esté blanda.
  - uses: [rice, salt]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Meanwhile, salt the boiling water and cook the rice for 13 minutes, until tender. Drain.
    fr: Pendant ce temps, salez l'eau bouillante et cuisez-y le riz 13 minutes, jusqu'à ce qu'il soit tendre. Égouttez.
    es: Mientras, sala el agua hirviendo y cuece el arroz 13 minutos, hasta que esté tierno. Escúrrelo.
  - uses: [cilantro]
    en: Crush some of the squash to thicken the sauce, stir in the cilantro and ladle over the rice.
    fr: Écrasez un peu de courge pour lier la sauce, ajoutez la coriandre et servez sur le riz.
    es: Aplasta parte de la calabaza para espesar el caldo, añade el cilantro y sirve sobre el arroz.
