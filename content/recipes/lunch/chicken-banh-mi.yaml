title: {en: Lemongrass chicken banh mi, fr: Banh mi au poulet à la citronnelle, es: Banh mi de pollo con hierba limón}
short: {en: Banh mi, fr: Banh mi, es: Banh mi}
description:
  en: Caramelized chicken, quick pickles, chili and cilantro in a crackly baguette.
  fr: Poulet caramélisé, légumes aigres-doux, piment et coriandre dans une baguette.
  es: Pollo caramelizado, encurtidos, guindilla y cilantro en pan crujiente.
cuisine: vietnamese
category: sandwich
picture:
  vessel: none
  layers:
    - {part: long-roll-base, at: [4, 30], size: 1.06, turn: -12}
    - {part: cucumber, n: 6, place: row, at: [2, 14], spread: 66, size: 1.1, turn: -12}
    - {part: chicken, n: 7, place: row, at: [0, 10], spread: 64, size: 1.2, turn: -12, colour: '#b9662a'}
    - {part: julienne, of: carrot, n: 26, at: [0, -4], spread: [62, 10], size: 1.2, turn: -25, colour: orange}
    - {part: julienne, of: radish, n: 10, at: [0, -4], spread: [56, 8], turn: -5, colour: white}
    - {part: long-roll-lid, at: [-6, -32], size: 1.06, turn: -12}
    - {part: flat-leaf, n: 6, place: row, at: [0, -10], spread: 70, size: 1.6, turn: -12}
    - {part: chili, n: 4, place: row, at: [0, 0], spread: 48, size: 1.3, turn: -12}
alsoFor: [dinner]
vibes: [adventurous, fresh]
effort: medium
servings: 4
minutes: {active: 35, total: 55}
needs: [oven]
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: lemongrass-stalk, amount: 2}
  - {item: garlic-clove, amount: 2, prep: finely-grated}
  - {item: fish-sauce, amount: 2 tbsp}
  - {item: sugar, amount: 3 tbsp}
  - {item: chicken-thigh, amount: 500 g, prep: skinless}
  - {item: rice-vinegar, amount: 6 tbsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: carrot, amount: 2, prep: in-matchsticks}
  - {item: radish, amount: 8, prep: in-thin-rounds}
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: baguette, amount: 2}
  - {item: mayonnaise, amount: 4 tbsp}
  - {item: cucumber, amount: 1/2, prep: in-sticks}
  - {item: red-chili, amount: 1, prep: in-thin-rounds}
  - {item: cilantro, amount: 25 g}
steps:
  - uses: [lemongrass-stalk, garlic-clove, fish-sauce, sugar 1/3, chicken-thigh]
    en: Peel the lemongrass to its pale core and mince it very finely. Mix with the garlic, fish sauce and a third of the sugar, rub into the chicken and refrigerate.
    fr: Ne gardez que le cœur tendre de la citronnelle et hachez-le très fin. Mélangez avec l'ail, le nuoc-mâm et un tiers du sucre, enrobez-en le poulet et mettez au frais.
    es: Pela la hierba limón hasta el corazón tierno y pícala muy fina. Mézclala con el ajo, la salsa de pescado y un tercio del azúcar, frota el pollo con este adobo y mételo en la nevera.
  - uses: [rice-vinegar, sugar 2/3, salt, carrot, radish]
    timers: [{en: Pickles, fr: Légumes marinés, es: Encurtidos}]
    en: Dissolve the remaining sugar and the salt in the vinegar. Add the carrots and radishes, squeeze them in the brine and leave for 20 minutes, until they bend. Preheat the oven to 180 °C (350 °F).
    fr: Dissolvez le reste du sucre et le sel dans le vinaigre. Malaxez-y les carottes et les radis et laissez mariner 20 minutes, jusqu'à ce qu'ils soient souples. Préchauffez le four à 180 °C (350 °F).
    es: Disuelve la sal y el resto del azúcar en el vinagre. Añade las zanahorias y los rabanitos, estrújalos en el líquido y déjalos 20 minutos, hasta que estén flexibles. Precalienta el horno a 180 °C (350 °F).
  - uses: [vegetable-oil]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Heat the oil in a {pan} frying pan over medium heat. Cook the chicken, opened flat, for 12–14 minutes, turning a few times, until caramelized and 74 °C (165 °F) inside. Move to a clean board.
    fr: Chauffez l'huile à feu moyen dans une poêle de {pan}. Cuisez le poulet bien à plat 12 à 14 minutes en le retournant plusieurs fois, jusqu'à ce qu'il soit caramélisé et à 74 °C (165 °F) à cœur. Posez-le sur une planche propre.
    es: Calienta el aceite en una sartén de {pan} a fuego medio. Cocina el pollo bien extendido de 12 a 14 minutos, dándole la vuelta varias veces, hasta que esté caramelizado y a 74 °C (165 °F) por dentro. Pásalo a una tabla limpia.
  - uses: [baguette]
    timers: [{en: Bread, fr: Pain, es: Pan}]
    en: Cut the baguettes into sandwich lengths, slit along one side and pull out some crumb. Bake for 3 minutes, until the crust crackles.
    fr: Coupez les baguettes en tronçons, fendez-les sur un côté et ôtez un peu de mie. Enfournez 3 minutes, jusqu'à ce que la croûte croustille.
    es: Corta las barras en trozos para bocadillo, ábrelos por un lado y quita algo de miga. Hornéalos 3 minutos, hasta que la corteza cruja.
  - uses: [mayonnaise, cucumber, red-chili, cilantro]
    en: Slice the chicken and drain the pickles. Spread the bread with the mayonnaise and pack with cucumber, chicken, pickles, chili and whole sprigs of cilantro.
    fr: Émincez le poulet et égouttez les légumes. Tartinez le pain de mayonnaise et garnissez de concombre, de poulet, de légumes marinés, de piment et de brins de coriandre.
    es: Corta el pollo en tiras y escurre los encurtidos. Unta el pan con la mayonesa y rellénalo con pepino, pollo, encurtidos, guindilla y ramitas de cilantro.
