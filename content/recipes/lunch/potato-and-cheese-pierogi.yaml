title: {en: Potato and cheese pierogi, fr: Pierogi à la pomme de terre et au fromage, es: Pierogi de patata y queso}
short: {en: Pierogi, fr: Pierogi, es: Pierogi}
description:
  en: Soft, peppery Polish dumplings with buttery onions and sour cream.
  fr: De tendres ravioles polonaises, bien poivrées, aux oignons fondus et à la crème.
  es: Empanadillas polacas hervidas, con cebolla dorada en mantequilla y nata agria.
cuisine: polish
category: dumpling
picture:
  vessel: plate
  colour: blue
  layers:
    - {part: dumpling, at: [-26, -42], size: 1.4, turn: -20, colour: '#f8e6b8'}
    - {part: dumpling, at: [40, -24], size: 1.4, turn: 30, colour: '#f8e6b8'}
    - {part: dumpling, at: [-32, 2], size: 1.45, turn: -10, colour: '#f8e6b8'}
    - {part: dumpling, at: [-12, 46], size: 1.45, turn: 5, colour: '#f8e6b8'}
    - {part: onion-sliver, n: 9, spread: 44, colour: caramel}
    - {part: dollop, at: [46, 26], size: 1.7}
    - {part: flakes, n: 8}
alsoFor: [dinner]
vibes: [comforting, cozy, indulgent]
effort: project
servings: 4
minutes: {active: 85, total: 115}
needs: []
smallest: {servings: 2, because: dough}
ingredients:
  - {item: flour, amount: 360 g}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: water, amount: 180 ml, prep: hot}
  - {item: butter, amount: 80 g}
  - {item: potato, amount: 500 g, prep: peeled-chunks}
  - {item: onion, amount: 2, prep: finely-diced}
  - {item: ricotta, amount: 150 g, prep: drained}
  - {item: feta, amount: 60 g, prep: crumbled}
  - {item: black-pepper, amount: 3/4 tsp}
  - {item: sour-cream, amount: 120 g}
steps:
  - uses: [flour 8/9, salt 1/3, water, butter 1/4]
    timers: [{en: Knead dough, fr: Pétrissage, es: Amasado}, {en: Dough resting, fr: Repos de la pâte, es: Reposo de la masa}]
    en: Melt a quarter of the butter in the hot water and stir into most of the flour with a third of the salt. Knead for 6 minutes, until silky, then cover and rest for 30 minutes, until stretchy.
    fr: Faites fondre le quart du beurre dans l'eau chaude et mélangez à la plus grande partie de la farine avec le tiers du sel. Pétrissez 6 minutes jusqu'à obtenir une pâte soyeuse, puis laissez-la se détendre 30 minutes à couvert.
    es: Derrite un cuarto de la mantequilla en el agua caliente y mezcla este líquido con casi toda la harina y un tercio de la sal. Amasa 6 minutos, hasta que la masa esté sedosa, y déjala reposar tapada 30 minutos, hasta que se estire con facilidad.
  - uses: [potato]
    timers: [{en: Potatoes, fr: Pommes de terre, es: Patatas}]
    en: Meanwhile, boil the potatoes for 15–18 minutes, until a knife slides in. Drain, let them steam dry and mash.
    fr: Pendant ce temps, cuisez les pommes de terre 15 à 18 minutes à l'eau bouillante, jusqu'à ce que le couteau s'y enfonce. Égouttez-les, laissez la vapeur s'échapper et écrasez-les en purée.
    es: Mientras, cuece las patatas de 15 a 18 minutos, hasta que el cuchillo entre sin esfuerzo. Escúrrelas, deja que se sequen y hazlas puré.
  - uses: [butter 3/4, onion]
    timers: [{en: Onions, fr: Oignons, es: Cebolla}]
    en: Cook the onions in the remaining butter in a large skillet over medium-low heat for 15 minutes, until soft and golden.
    fr: Dans une grande poêle, faites fondre les oignons 15 minutes à feu assez doux dans le reste du beurre, jusqu'à ce qu'ils soient dorés.
    es: Pocha las cebollas con el resto de la mantequilla en una sartén grande, a fuego medio-bajo, 15 minutos, hasta que estén blandas y doradas.
  - uses: [ricotta, feta, black-pepper, salt 1/3]
    en: Mix half the onions into the mash with the ricotta, feta, pepper and another third of the salt. Let it cool until stiff.
    fr: Incorporez à la purée la moitié des oignons, la ricotta, la feta, le poivre et un autre tiers du sel. Laissez refroidir cette farce jusqu'à ce qu'elle soit ferme.
    es: Mezcla el puré con la mitad de la cebolla, la ricota, el queso feta, la pimienta y otro tercio de la sal. Deja que el relleno se enfríe y tome cuerpo.
  - uses: [flour 1/9]
    en: Dust the counter and a cloth with the remaining flour. Roll out the dough, part at a time, as thin as a coin and cut 8 cm (3-inch) rounds. Spoon some filling onto each, fold over and pinch firmly, keeping the seam clean. Lay them apart on the cloth and keep them covered.
    fr: Avec le reste de la farine, farinez le plan de travail et un linge. Abaissez la pâte par portions, fine comme une pièce de monnaie, et découpez des disques de 8 cm (3 po). Garnissez, pliez et pincez bien les bords, sans y laisser de farce. Espacez les pierogi sur le linge et couvrez-les.
    es: Espolvorea la encimera y un paño con la harina restante. Estira la masa por partes, fina como una moneda, y corta discos de 8 cm (3 pulgadas). Rellénalos, dóblalos y pellizca bien el borde, sin que quede relleno en el cierre. Deja los pierogi separados sobre el paño y tápalos.
  - uses: [salt 1/3]
    timers: [{en: Pierogi, fr: Pierogi, es: Pierogi}]
    en: Bring a large pot of water to a gentle boil with the last of the salt. Slip in the pierogi in batches and, once they float, cook for 2–3 minutes, until the seams are tender.
    fr: Portez une grande casserole d'eau à petite ébullition avec le reste du sel. Plongez-y les pierogi en plusieurs fois et, dès qu'ils remontent, comptez 2 à 3 minutes, jusqu'à ce que le bord soit tendre.
    es: Lleva a un hervor suave una olla de agua con la sal que queda. Echa los pierogi por tandas y, cuando floten, cuécelos de 2 a 3 minutos, hasta que el borde esté tierno.
  - uses: [sour-cream]
    en: Lift them into the pan of onions and turn over medium heat until glossy, in batches if need be. Serve with the sour cream.
    fr: Avec une écumoire, déposez les pierogi dans la poêle d'oignons et enrobez-les de beurre à feu moyen, en plusieurs fois au besoin. Servez avec la crème.
    es: Pásalos con la espumadera a la sartén de la cebolla y saltéalos a fuego medio hasta que brillen, por tandas si hace falta. Sirve con la nata agria.
