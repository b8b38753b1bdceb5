title: {en: Salmon en papillote, fr: Papillotes de saumon au fenouil, es: Salmón en papillote}
short: {en: Salmon parcels, fr: Saumon en papillote, es: Salmón en papillote}
description:
  en: Salmon steamed in paper with fennel, zucchini and lemon, to tear open at the table.
  fr: Du saumon cuit dans sa vapeur avec fenouil, courgette et citron, à ouvrir à table.
  es: Salmón hecho en su vapor con hinojo, calabacín y limón, para abrir en la mesa.
cuisine: french
category: fish
picture:
  vessel: plate
  colour: navy
  layers:
    - {part: papillote, size: 1.04, turn: -25}
    - {part: cucumber, n: 12, place: ring, spread: [46, 34]}
    - {part: onion-sliver, n: 10, spread: [40, 30], colour: '#e3eab8'}
    - {part: salmon, size: 1.15, turn: -25}
    - {part: citrus-slice, n: 2, place: row, spread: 14, size: 0.95, turn: -25}
    - {part: dill, n: 2, spread: [26, 12], size: 1.1}
vibes: [light, fresh]
effort: easy
servings: 4
minutes: {active: 15, total: 35}
needs: [oven]
ingredients:
  - {item: fennel-bulb, amount: 1, prep: thinly-sliced}
  - {item: zucchini, amount: 2, prep: in-thin-rounds}
  - {item: olive-oil, amount: 2 tbsp}
  - {item: salt, amount: 1 tsp}
  - {item: salmon-fillet, amount: 4, prep: skinless, whole: true}
  - {item: black-pepper, amount: to taste}
  - {item: lemon, amount: 1}
  - {item: white-wine, amount: 4 tbsp}
  - {item: dill, amount: 4 tbsp, prep: snipped}
  - {item: country-bread, amount: to serve}
steps:
  - en: Heat the oven to 200 °C (400 °F) with a large baking sheet inside, or more than one. For each person, cut a 40 cm (16-inch) square of parchment paper and crease it down the middle.
    fr: Préchauffez le four à 200 °C (400 °F), avec une ou plusieurs grandes plaques à l'intérieur. Découpez pour chaque convive un carré de papier cuisson de 40 cm (16 po) de côté et marquez un pli au milieu.
    es: Calienta el horno a 200 °C (400 °F) con una bandeja grande dentro, o varias. Para cada persona, corta un cuadrado de papel de horno de 40 cm (16 pulgadas) de lado y marca un pliegue en el centro.
  - uses: [fennel-bulb, zucchini, olive-oil, salt 1/2]
    en: Toss the fennel and zucchini with the oil and half the salt; they must be paper-thin to cook in time. Make a bed of them beside each crease.
    fr: Mélangez le fenouil et les courgettes avec l'huile et la moitié du sel ; les légumes doivent être émincés très finement pour cuire à temps. Faites-en un lit le long de chaque pli.
    es: Mezcla el hinojo y los calabacines con el aceite y la mitad de la sal; las láminas deben ser finísimas para hacerse a tiempo. Forma una cama de verduras junto a cada pliegue.
  - uses: [salmon-fillet, salt 1/2, black-pepper, lemon 1/2, white-wine]
    en: Set the salmon on top and season with the remaining salt and some pepper. Cover with thin slices cut from half the lemon and spoon over the wine.
    fr: Posez le saumon dessus, assaisonnez-le avec le reste du sel et poivrez. Couvrez de fines rondelles taillées dans la moitié du citron et arrosez de vin.
    es: Coloca encima el salmón y sazónalo con pimienta y el resto de la sal. Cúbrelo con la mitad del limón en rodajas finas y riega con el vino.
  - timers: [{en: Parcels, fr: Papillotes, es: Papillotes}]
    en: Fold the paper over and pleat the edges tightly. Bake on the hot sheet for 13–15 minutes, until the parcels puff and the fish flakes; open one to check. If there are several sheets, swap them partway through.
    fr: Rabattez le papier et fermez hermétiquement en plissant les bords. Enfournez sur la plaque chaude 13 à 15 minutes, jusqu'à ce que les papillotes gonflent et que le saumon s'effeuille ; ouvrez-en une pour vérifier. S'il y a plusieurs plaques, intervertissez-les en cours de cuisson.
    es: Dobla el papel y sella los bordes con pliegues apretados. Hornea en la bandeja caliente de 13 a 15 minutos, hasta que los papillotes se inflen y el pescado se separe en lascas; abre uno para comprobarlo. Si hay varias bandejas, intercámbialas durante la cocción.
  - uses: [dill, lemon 1/2, country-bread]
    en: Slit the parcels open on the plates, minding the steam. Add the dill and a squeeze from the rest of the lemon. Serve with bread.
    fr: Fendez les papillotes dans les assiettes en prenant garde à la vapeur. Ajoutez l'aneth et un filet de jus du citron restant. Accompagnez de pain.
    es: Abre los papillotes en el plato, con cuidado de no quemarte con el vapor. Añade el eneldo y exprime el limón restante. Acompaña con pan.
