title: {en: Adjarian khachapuri, fr: Khatchapouri d'Adjarie, es: Jachapuri de Adjaria}
short: {en: Khachapuri, fr: Khatchapouri, es: Jachapuri}
description:
  en: A Georgian bread boat of molten cheese, with egg and butter stirred in at the table.
  fr: Une barque de pain géorgienne au fromage fondu, où l'on mêle œuf et beurre à table.
  es: Una barca de pan georgiana con queso fundido, huevo y mantequilla para mezclar en la mesa.
cuisine: georgian
category: bread
picture:
  vessel: board
  colour: slate
  layers:
    - {part: khachapuri-boat, size: 1.08, turn: -32}
    - {part: butter-pat, at: [27, -18], size: 0.9}
alsoFor: [lunch, dinner]
vibes: [indulgent, adventurous, cozy]
effort: project
servings: 4
minutes: {active: 45, total: 170}
needs: [oven]
smallest: {servings: 2, because: dough}
ingredients:
  - {item: bread-flour, amount: 390 g}
  - {item: yeast, amount: 1 tsp}
  - {item: sugar, amount: 1 tsp}
  - {item: salt, amount: 1 tsp}
  - {item: milk, amount: 300 ml, prep: warm}
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: mozzarella, amount: 300 g, prep: grated}
  - {item: feta, amount: 200 g, prep: crumbled}
  - {item: yogurt, amount: 60 g}
  - {item: flour, amount: for dusting}
  - {item: egg, amount: 4, whole: true}
  - {item: butter, amount: 40 g}
steps:
  - uses: [bread-flour, yeast, sugar, salt, milk, vegetable-oil]
    timers: [{en: Knead dough, fr: Pétrissage de la pâte, es: Amasado}, {en: Dough rising, fr: Pousse de la pâte, es: Levado de la masa}]
    en: Knead the bread flour, yeast, sugar, salt, milk and oil for 10 minutes, until soft and smooth. Cover and let rise for 75 minutes, until doubled.
    fr: Pétrissez la farine de force, la levure, le sucre, le sel, le lait et l'huile 10 minutes, jusqu'à obtenir une pâte souple et lisse. Couvrez-la et laissez-la lever 75 minutes, jusqu'à ce qu'elle ait doublé.
    es: Amasa la harina de fuerza, la levadura, el azúcar, la sal, la leche y el aceite 10 minutos, hasta tener una masa blanda y lisa. Tapa y deja levar 75 minutos, hasta que doble su volumen.
  - uses: [mozzarella, feta, yogurt]
    en: Heat the oven to 240 °C (475 °F). Mash the mozzarella, feta and yogurt together into a moist, lumpy filling.
    fr: Préchauffez le four à 240 °C (475 °F). Écrasez ensemble la mozzarella, la feta et le yaourt pour obtenir une farce humide et grumeleuse.
    es: Precalienta el horno a 240 °C (475 °F). Aplasta juntos la mozzarella, el queso feta y el yogur hasta tener un relleno húmedo y grumoso.
  - uses: [flour]
    en: Cut one piece of dough per person. With a little flour, roll each into an oval 28 cm (11 inches) long and lay on lined baking sheets. Roll the long edges inward and twist the ends firmly to make a boat.
    fr: Détaillez un pâton par personne. Abaissez les pâtons, avec un peu de farine, en ovales de 28 cm (11 po) de long et posez-les sur des plaques couvertes de papier cuisson. Roulez les grands bords vers l'intérieur et torsadez fermement les pointes pour former des barques.
    es: Corta una porción de masa por persona. Con algo de harina, estira las porciones hasta formar óvalos de 28 cm (11 pulgadas) de largo y pásalos a bandejas forradas. Enrolla los lados largos hacia dentro y retuerce bien las puntas para formar una barca.
  - timers: [{en: "Boats, rising", fr: Pousse des barques, es: Reposo de las barcas}, {en: Khachapuri, fr: Khatchapouri, es: Jachapuri}]
    en: Open the boats wide, fill with the cheese and rest for 15 minutes, until the rims puff. Bake a sheet at a time for 12–14 minutes, until the crust is golden and the cheese bubbles.
    fr: Écartez bien les bords, garnissez de fromage et laissez gonfler 15 minutes. Enfournez plaque par plaque 12 à 14 minutes, jusqu'à ce que la croûte soit dorée et que le fromage bouillonne.
    es: Abre bien las barcas, rellénalas de queso y espera 15 minutos, hasta que se hinchen los bordes. Hornea cada bandeja por separado de 12 a 14 minutos, hasta que la corteza se dore y el queso burbujee.
  - uses: [egg]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: As each sheet comes out, press a hollow in each filling and crack in an egg. Bake for 3–4 minutes, until the white is just turning opaque. It stays runny, so use pasteurized eggs for anyone vulnerable.
    fr: Dès qu'une plaque sort du four, creusez le fromage et cassez un œuf dans chaque barque. Remettez au four 3 à 4 minutes, jusqu'à ce que le blanc commence à prendre. L'œuf restant coulant, prenez des œufs pasteurisés pour les personnes fragiles.
    es: Al sacar cada bandeja, haz un hueco en el queso y casca un huevo en cada barca. Hornea de 3 a 4 minutos, hasta que la clara empiece a blanquear. El huevo queda poco hecho, así que usa huevos pasteurizados para personas vulnerables.
  - uses: [butter]
    en: Top each with a slice of the butter. At the table, beat the egg and butter into the hot cheese with a fork, then tear off the ends and dip.
    fr: Posez sur chaque barque une lamelle de beurre. À table, mêlez à la fourchette l'œuf et le beurre au fromage brûlant, puis détachez les pointes pour les y tremper.
    es: Pon sobre cada barca un trozo de mantequilla. En la mesa, mezcla con un tenedor el huevo, la mantequilla y el queso caliente, arranca las puntas y mójalas en el relleno.
