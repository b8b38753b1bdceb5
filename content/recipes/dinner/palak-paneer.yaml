title: {en: Palak paneer, fr: Palak paneer, es: Palak paneer}
short: {en: Palak paneer, fr: Palak paneer, es: Palak paneer}
description:
  en: Golden fried cheese in a buttery, vivid green spinach curry.
  fr: Des cubes de fromage dorés dans un curry d'épinards au beurre et à la crème.
  es: Dados de queso dorados en un curry de espinacas con mantequilla y nata.
cuisine: indian
category: curry
picture:
  vessel: earthen-casserole
  colour: '#c4823a'
  layers:
    - {part: sauce, colour: '#43862c', accent: '#245a1e'}
    - {part: spinach, n: 12, size: 0.9, colour: '#3a7a28'}
    - {part: swirl, of: heavy-cream, spread: 66, size: 1.1}
    - {part: seared-cube, n: 9, spread: 52, size: 1.45}
    - {part: julienne, of: ginger, n: 5, place: heap, size: 0.9, colour: butter}
vibes: [indulgent, cozy]
effort: medium
servings: 4
minutes: {active: 40, total: 50}
needs: [blender]
pan: {kind: skillet, cm: [28]}
smallest: {servings: 2, because: blend}
ingredients:
  - {item: spinach, amount: 500 g}
  - {item: green-chili, amount: 1, prep: seeded-chopped}
  - {item: water, amount: 120 ml}
  - {item: basmati-rice, amount: 250 g, prep: rinsed}
  - {item: butter, amount: 60 g}
  - {item: paneer, amount: 400 g, prep: cubed}
  - {item: cumin-seeds, amount: 1 tsp}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: garlic-clove, amount: 4, prep: finely-chopped}
  - {item: ginger, amount: 4 tsp, prep: peeled-grated}
  - {item: tomato, amount: 1, prep: finely-diced}
  - {item: garam-masala, amount: 1 1/2 tsp}
  - {item: salt, amount: 1 1/4 tsp}
  - {item: heavy-cream, amount: 120 ml}
  - {item: lemon-juice, amount: 2 tsp}
steps:
  - uses: [spinach, green-chili, water]
    timers: [{en: Spinach, fr: Épinards, es: Espinacas}]
    en: Plunge the spinach into boiling water for 1 minute, until wilted, then cool it under the tap to keep its color. Drain and blend with the chili and the fresh water. Blanch and blend in batches if need be.
    fr: Ébouillantez les épinards 1 minute, juste pour les faire tomber, puis rafraîchissez-les pour fixer leur couleur. Égouttez-les et mixez-les avec le piment et l'eau indiquée. Procédez en plusieurs fois au besoin.
    es: Escalda las espinacas 1 minuto, hasta que se ablanden, y enfríalas bajo el grifo para fijar el color. Escúrrelas y tritúralas con la guindilla y el agua indicada. Hazlo por tandas si hace falta.
  - uses: [basmati-rice]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Boil the rice in plenty of water for 10 minutes, until just tender. Drain and keep covered in its pot. Carry on while it cooks.
    fr: Faites cuire le riz 10 minutes dans beaucoup d'eau bouillante, jusqu'à ce qu'il soit juste tendre. Égouttez-le et gardez-le à couvert. Poursuivez la recette pendant la cuisson.
    es: Cuece el arroz 10 minutos en abundante agua hirviendo, hasta que esté en su punto. Escúrrelo y resérvalo tapado. Sigue con la receta mientras se cuece.
  - uses: [butter 1/3, paneer]
    timers: [{en: Paneer, fr: Paneer, es: Paneer}]
    en: Melt some of the butter in a deep {pan} nonstick pan over medium heat. Fry the paneer for 5 minutes, turning, until golden in patches, and lift it out.
    fr: Faites fondre une partie du beurre à feu moyen dans une sauteuse antiadhésive de {pan}. Faites-y dorer le paneer 5 minutes en le retournant, puis réservez-le.
    es: Derrite parte de la mantequilla a fuego medio en una sartén honda antiadherente de {pan}. Fríe el paneer 5 minutos, dándole vueltas, hasta que se dore, y sácalo.
  - uses: [butter 2/3, cumin-seeds, onion]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Add the rest of the butter and the cumin. When the seeds sizzle, add the onion and cook for 8 minutes, until deep gold.
    fr: Ajoutez le reste du beurre et le cumin. Dès que les graines grésillent, ajoutez l'oignon et faites-le revenir 8 minutes, jusqu'à ce qu'il soit bien doré.
    es: Echa el resto de la mantequilla y el comino. Cuando chisporrotee, añade la cebolla y sofríela 8 minutos, hasta que esté bien dorada.
  - uses: [garlic-clove, ginger, tomato, garam-masala, salt]
    timers: [{en: Masala, fr: Masala, es: Masala}]
    en: Stir in the garlic and ginger, then the tomato, garam masala and salt. Cook for 5 minutes, mashing, until the butter separates at the edges.
    fr: Ajoutez l'ail et le gingembre, puis la tomate, le garam masala et le sel. Cuisez 5 minutes en écrasant la tomate, jusqu'à ce que le beurre perle sur les bords.
    es: Añade el ajo y el jengibre, y luego el tomate, el garam masala y la sal. Cocina 5 minutos, aplastando el tomate, hasta que la mantequilla se separe por los bordes.
  - uses: [heavy-cream, lemon-juice]
    timers: [{en: Curry, fr: Curry, es: Curry}]
    en: Add the spinach purée, cream and paneer. Simmer uncovered over low heat for 4 minutes, until hot and still bright green. Stir in the lemon juice and serve with the rice.
    fr: Ajoutez la purée d'épinards, la crème et le paneer. Laissez frémir 4 minutes à feu doux et à découvert, jusqu'à ce que le curry soit chaud mais encore bien vert. Incorporez le jus de citron et servez avec le riz.
    es: Incorpora el puré de espinacas, la nata y el paneer. Cuece destapado 4 minutos a fuego bajo, hasta que el curry esté caliente pero aún muy verde. Añade el zumo de limón y sirve con el arroz.
