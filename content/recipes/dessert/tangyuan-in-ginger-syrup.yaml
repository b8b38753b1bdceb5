title: {en: Black sesame tangyuan in ginger syrup, fr: Tangyuan au sésame noir et sirop de gingembre, es: Tangyuan de sésamo negro en almíbar de jengibre}
short: {en: Tangyuan, fr: Tangyuan, es: Tangyuan}
description:
  en: Chewy rice dumplings with molten black sesame centers, in hot ginger broth.
  fr: Des boules de riz gluant au cœur coulant de sésame noir, dans un sirop brûlant.
  es: Bolitas de arroz con corazón fundido de sésamo negro, en caldo dulce de jengibre.
cuisine: chinese
category: dumpling
picture:
  vessel: side-bowl
  colour: red
  layers:
    - {part: broth, colour: '#cf9040'}
    - {part: disc, of: ginger, n: 2, place: row, at: [0, 4], spread: 62, colour: '#f3d678'}
    - {part: syrup-ball, of: glutinous-rice-flour, n: 3, place: row, at: [0, -28], spread: 40, size: 1.05}
    - {part: syrup-ball, of: glutinous-rice-flour, at: [-26, 2], size: 1.15}
    - {part: syrup-ball, of: glutinous-rice-flour, at: [24, 4], size: 1.2}
    - {part: sauce, of: black-sesame-seeds, at: [27, 8], spread: [17, 10], turn: -20, colour: '#2a2224'}
    - {part: seeds, n: 20, at: [-8, -18], spread: [44, 20], colour: black}
    - {part: ginger-knob, at: [-54, 72], size: 1.1, over: true}
vibes: [adventurous, cozy]
effort: medium
servings: 4
minutes: {active: 50, total: 70}
needs: []
smallest: {servings: 2, because: dough}
ingredients:
  - {item: black-sesame-seeds, amount: 60 g}
  - {item: sugar, amount: 40 g}
  - {item: coconut-oil, amount: 35 g, prep: melted}
  - {item: water, amount: 720 ml}
  - {item: ginger, amount: 40 g, prep: sliced}
  - {item: brown-sugar, amount: 70 g}
  - {item: glutinous-rice-flour, amount: 150 g}
steps:
  - uses: [black-sesame-seeds, sugar, coconut-oil]
    timers: [{en: Sesame, fr: Sésame, es: Sésamo}]
    en: Toast the sesame seeds in a dry pan over medium-low heat for 4 minutes, until they crackle. Cool a little, pound finely in a mortar with the sugar and stir in the coconut oil.
    fr: Torréfiez le sésame 4 minutes à sec, à feu assez doux, jusqu'à ce qu'il crépite. Laissez tiédir, pilez finement au mortier avec le sucre et incorporez l'huile de coco.
    es: Tuesta el sésamo en una sartén sin grasa a fuego medio-bajo 4 minutos, hasta que crepite. Deja que se temple, májalo fino en el mortero con el azúcar y añade el aceite de coco.
  - timers: [{en: Filling, fr: Farce au congélateur, es: Congelar el relleno}]
    en: Spread on a plate and freeze for 15 minutes, until firm. Roll into marble-sized balls and return them to the freezer.
    fr: Étalez sur une assiette et faites raffermir 15 minutes au congélateur. Façonnez des billes et remettez-les au congélateur.
    es: Extiende este relleno en un plato y congélalo 15 minutos, hasta que esté firme. Forma bolitas del tamaño de una canica y devuélvelas al congelador.
  - uses: [water 5/6, ginger, brown-sugar]
    timers: [{en: Syrup, fr: Sirop, es: Almíbar}]
    en: Meanwhile, set a sixth of the water aside for the dough. Simmer the rest with the ginger and brown sugar, covered, over low heat for 15 minutes, until it tastes fiery. Keep it hot.
    fr: Pendant ce temps, réservez un sixième de l'eau pour la pâte. Faites frémir le reste avec le gingembre et la cassonade 15 minutes, à couvert et à feu doux, jusqu'à ce que le sirop soit bien relevé. Gardez au chaud.
    es: Mientras, reserva una sexta parte del agua para la masa. Cuece el resto con el jengibre y el azúcar moreno 15 minutos, con tapa y a fuego bajo, hasta que el almíbar esté bien picante. Mantenlo caliente.
  - uses: [water 1/6, glutinous-rice-flour]
    en: Boil the reserved water and stir half of it into the rice flour. Let the rest cool a little, then knead in enough to make a smooth dough as soft as an earlobe.
    fr: Faites bouillir l'eau réservée et mêlez-en la moitié à la farine de riz. Laissez tiédir l'autre moitié, puis incorporez-en juste assez, en pétrissant, pour obtenir une pâte lisse et très souple.
    es: Hierve el agua reservada y mezcla la mitad con la harina de arroz. Deja templar la otra mitad y añade, amasando, la necesaria para lograr una masa lisa y blanda como el lóbulo de la oreja.
  - en: Cut a piece of dough for each ball of filling and keep them under a damp cloth. Press each into a cup, tuck in the filling, close and roll until no cracks show. Set them apart on parchment and cover them too. Meanwhile, put water on to boil.
    fr: Coupez autant de morceaux de pâte que de billes et gardez-les sous un linge humide. Creusez chacun, glissez-y la farce, refermez et roulez sans laisser de fissure. Espacez les boules sur du papier cuisson et couvrez-les aussi. Mettez de l'eau à bouillir entre-temps.
    es: Corta tantos trozos de masa como bolitas de relleno y tápalos con un paño húmedo. Ahueca cada uno, mete el relleno, cierra y bolea hasta que no se vean grietas. Deja las bolas separadas sobre papel de horno y tápalas también. Entretanto, pon agua a hervir.
  - timers: [{en: Dumplings, fr: Tangyuan, es: Tangyuan}]
    en: Slip them into a large pot of boiling water and stir gently. Simmer over medium heat for 5–6 minutes, until they have floated up and swollen.
    fr: Plongez les tangyuan dans une grande casserole d'eau bouillante et remuez doucement. Laissez frémir 5 à 6 minutes à feu moyen, jusqu'à ce qu'ils flottent et aient gonflé.
    es: Echa los tangyuan en una olla de agua hirviendo y remueve con suavidad. Cuece a fuego medio de 5 a 6 minutos, hasta que floten y se hinchen.
  - en: Lift into bowls and strain the syrup over. Take small bites, as they are very hot inside and too sticky for young children or anyone who has trouble swallowing.
    fr: Répartissez dans des bols et couvrez de sirop filtré. Mangez les tangyuan par petites bouchées, car leur cœur est brûlant. Ils sont trop collants pour les jeunes enfants ou les personnes qui ont du mal à avaler.
    es: Pásalos a cuencos y cúbrelos con el almíbar colado. Cómelos a bocaditos, porque queman por dentro y son demasiado pegajosos para niños pequeños o para quien trague con dificultad.
