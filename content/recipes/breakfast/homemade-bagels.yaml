title: {en: Homemade sesame bagels, fr: Bagels maison au sésame, es: Bagels caseros con sésamo}
short: {en: Homemade bagels, fr: Bagels maison, es: Bagels caseros}
description:
  en: Boiled, then baked, for a shiny crust and a properly chewy crumb.
  fr: Pochés puis cuits au four, pour une croûte brillante et une mie dense et élastique.
  es: Hervidos y luego horneados, de corteza brillante y miga densa y elástica.
cuisine: american
category: bread
picture:
  vessel: board
  colour: slate
  layers:
    - {part: sesame-bagel, at: [-38, -24], size: 1.08}
    - {part: sesame-bagel, at: [42, -18], size: 1.08}
    - {part: sesame-bagel, at: [0, 28], size: 1.2}
vibes: [comforting, adventurous]
effort: project
servings: 8
minutes: {active: 45, total: 180}
needs: [oven]
smallest: {servings: 4, because: dough}
ingredients:
  - {item: bread-flour, amount: 520 g}
  - {item: yeast, amount: 2 tsp}
  - {item: salt, amount: 2 tsp}
  - {item: brown-sugar, amount: 3 tbsp}
  - {item: water, amount: 300 ml, prep: warm}
  - {item: vegetable-oil, amount: for greasing}
  - {item: baking-soda, amount: 2 tsp}
  - {item: sesame-seeds, amount: 50 g}
steps:
  - uses: [bread-flour, yeast, salt, brown-sugar 1/3, water]
    timers: [{en: Knead dough, fr: Pétrissage de la pâte, es: Amasado}]
    en: Mix the flour, yeast, salt and a third of the brown sugar with the water. Knead for 12 minutes, until satiny. The dough should be much stiffer than for ordinary bread.
    fr: Mélangez la farine, la levure, le sel et un tiers de la cassonade avec l'eau. Pétrissez 12 minutes, jusqu'à ce que la pâte soit satinée. Elle doit être bien plus ferme qu'une pâte à pain.
    es: Mezcla la harina, la levadura, la sal y un tercio del azúcar moreno con el agua. Amasa 12 minutos, hasta que la masa quede satinada. Debe ser mucho más dura que la de un pan normal.
  - timers: [{en: Dough rising, fr: Pousse de la pâte, es: Levado de la masa}]
    en: Cover and let rise for 1 hour, until almost doubled.
    fr: Couvrez et laissez lever 1 heure, jusqu'à ce que la pâte ait presque doublé.
    es: Tapa y deja levar 1 hora, hasta que casi doble su volumen.
  - uses: [vegetable-oil]
    en: Line a large baking sheet, or more than one, and brush the paper with oil. Cut one piece of dough per serving and roll into tight balls. Push a thumb through each and stretch the hole to 5 cm (2 inches), as it will shrink.
    fr: Tapissez une ou plusieurs grandes plaques de papier cuisson et badigeonnez-le d'huile. Coupez un pâton par portion et boulez serré. Percez chaque boule du pouce et élargissez le trou à 5 cm (2 po), car il se resserre.
    es: Forra una bandeja grande, o varias, y pinta el papel con aceite. Corta una pieza de masa por ración y forma bolas tensas. Atraviesa cada una con el pulgar y abre el agujero hasta 5 cm (2 pulgadas), porque luego encoge.
  - timers: [{en: "Rings, rising", fr: Pousse des anneaux, es: Reposo de los aros}]
    en: Set the rings on the sheet, cover and leave for 20–25 minutes, until slightly puffed and one floats in a bowl of cold water. Meanwhile, put a wide pot of water on to boil and heat the oven to 220 °C (425 °F).
    fr: Laissez les anneaux 20 à 25 minutes à couvert sur la plaque, jusqu'à ce qu'ils aient un peu gonflé et que l'un d'eux flotte dans un bol d'eau froide. Pendant ce temps, mettez de l'eau à bouillir dans un large faitout et préchauffez le four à 220 °C (425 °F).
    es: Deja los aros tapados en la bandeja de 20 a 25 minutos, hasta que se hinchen un poco y uno de ellos flote en un bol de agua fría. Mientras, pon a hervir agua en una olla ancha y precalienta el horno a 220 °C (425 °F).
  - uses: [brown-sugar 2/3, baking-soda]
    timers: [{en: Boil bagels, fr: Pochage des bagels, es: Escaldar los bagels}]
    en: When the water boils, add the remaining sugar and the baking soda, which will foam. Simmer the bagels a few at a time for 90 seconds, turning halfway, until swollen and taut.
    fr: Quand l'eau bout, ajoutez le reste de cassonade et le bicarbonate, qui va mousser. Pochez les bagels 90 secondes dans l'eau frémissante, quelques-uns à la fois, en les retournant à mi-cuisson, jusqu'à ce qu'ils soient gonflés et bien lisses.
    es: Cuando hierva el agua, añade el resto del azúcar y el bicarbonato, que hará espuma. Escalda los bagels por tandas 90 segundos, dándoles la vuelta a media cocción, hasta que estén hinchados y tersos.
  - uses: [sesame-seeds]
    timers: [{en: Bake bagels, fr: Bagels au four, es: Hornear los bagels}]
    en: Drain, press the wet tops into the sesame seeds and return to the sheet, seeds up. Bake a sheet at a time for 20–22 minutes, until shiny and chestnut brown.
    fr: Égouttez-les, pressez le dessus humide dans les graines de sésame et reposez-les sur la plaque, graines en haut. Enfournez plaque par plaque 20 à 22 minutes, jusqu'à ce qu'ils soient brillants et bien bruns.
    es: Escúrrelos, presiona la cara superior, aún húmeda, sobre el sésamo y devuélvelos a la bandeja con las semillas hacia arriba. Hornea cada bandeja por separado de 20 a 22 minutos, hasta que brillen y tengan color castaño.
  - timers: [{en: "Bagels, cooling", fr: Repos des bagels, es: Enfriar los bagels}]
    en: Cool on a rack for 20 minutes, until just warm, or the crumb will be gummy when you slice it.
    fr: Laissez tiédir 20 minutes sur une grille, sans quoi la mie collerait au couteau.
    es: Deja que se templen 20 minutos en una rejilla; si los abres antes, la miga quedará gomosa.
