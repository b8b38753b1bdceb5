title: {en: Baba ganoush, fr: Baba ganoush, es: Baba ganoush}
short: {en: Baba ganoush, fr: Baba ganoush, es: Baba ganoush}
description:
  en: Eggplants burnt black on purpose, for a deeply smoky dip.
  fr: Des aubergines brûlées exprès, pour une purée au goût profondément fumé.
  es: Berenjenas quemadas a propósito, para una crema de intenso sabor ahumado.
cuisine: lebanese
category: dip
picture:
  vessel: bowl
  colour: clay
  layers:
    - {part: mash, colour: '#d3bc94'}
    - {part: swirl, spread: 52, colour: '#c9a52a', size: 1.2}
    - {part: raisin, n: 24, spread: 48, colour: '#c4163a', size: 1.2}
    - {part: herbs, n: 22, spread: 56}
    - {part: chip, n: 3, place: fan, at: [46, 44], spread: 20, turn: -45, size: 1.25, colour: '#f0d6a0', over: true}
    - {part: glossy-eggplant, at: [-48, 56], turn: 35, size: 1.15, over: true}
vibes: [adventurous]
effort: medium
servings: 4
minutes: {active: 20, total: 70}
needs: [oven]
ingredients:
  - {item: eggplant, amount: 900 g}
  - {item: tahini, amount: 3 tbsp}
  - {item: lemon-juice, amount: 2 tbsp}
  - {item: garlic-clove, amount: 1, prep: finely-grated}
  - {item: salt, amount: 3/4 tsp}
  - {item: olive-oil, amount: 1 tbsp}
  - {item: pomegranate-seeds, amount: 2 tbsp}
  - {item: parsley, amount: 1 tbsp, prep: chopped}
  - {item: pita, amount: 2}
steps:
  - uses: [eggplant]
    timers: [{en: Eggplants, fr: Aubergines, es: Berenjenas}]
    en: Heat the broiler to high and open a window. Prick the eggplants all over so that they can't burst. Broil on a foil-lined pan for 30–35 minutes, turning now and then, until black and collapsed.
    fr: Allumez le gril du four au maximum et ouvrez une fenêtre. Piquez les aubergines de toutes parts pour qu'elles n'éclatent pas. Grillez-les 30 à 35 minutes sur une plaque tapissée de papier d'aluminium, en les retournant de temps en temps, jusqu'à ce qu'elles soient noires et affaissées.
    es: Enciende el grill al máximo y abre la ventana. Pincha bien las berenjenas para que no revienten. Ásalas en una bandeja forrada con papel de aluminio de 30 a 35 minutos, girándolas de vez en cuando, hasta que estén negras y muy blandas.
  - timers: [{en: "Eggplant, draining", fr: Égouttage des aubergines, es: Escurrir la pulpa}]
    en: Slit them open, minding the steam, and scoop the flesh into a sieve. Drain for 15 minutes, until cool and no longer dripping.
    fr: Fendez les aubergines en prenant garde à la vapeur et recueillez la chair dans une passoire. Laissez-la s'égoutter 15 minutes, le temps qu'elle tiédisse et ne goutte plus.
    es: Ábrelas, con cuidado de no quemarte con el vapor, y pasa la pulpa a un colador. Déjala escurrir 15 minutos, hasta que se temple y deje de gotear.
  - uses: [tahini, lemon-juice, garlic-clove, salt]
    en: Meanwhile, stir the tahini, lemon juice, garlic and salt into a thick paste.
    fr: Pendant ce temps, mélangez le tahini, le jus de citron, l'ail et le sel pour obtenir une pâte épaisse.
    es: Mientras, mezcla el tahini, el zumo de limón, el ajo y la sal hasta obtener una pasta espesa.
  - en: Chop the eggplant to shorten its fibers, then beat it into the paste with a fork until pale, with some texture left.
    fr: Hachez l'aubergine au couteau pour couper les fibres, puis battez-la à la fourchette avec la pâte au tahini, jusqu'à obtenir une purée claire, pas tout à fait lisse.
    es: Pica la berenjena a cuchillo para cortar las hebras e incorpórala a la pasta batiendo con un tenedor, hasta que la crema se aclare pero conserve textura.
  - uses: [olive-oil, pomegranate-seeds, parsley, pita]
    en: Spread in a shallow bowl, top with the olive oil, pomegranate seeds and parsley, and scoop up with the pita, warmed in a dry pan.
    fr: Étalez dans une assiette creuse, arrosez d'huile d'olive, parsemez de graines de grenade et de persil, et servez avec le pain pita tiédi à la poêle.
    es: Extiéndela en un plato hondo, termina con el aceite, la granada y el perejil y sírvela con el pan de pita calentado en una sartén.
