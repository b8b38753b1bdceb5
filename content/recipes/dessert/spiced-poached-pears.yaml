title: {en: Spiced poached pears, fr: Poires pochées aux épices, es: Peras en almíbar con especias}
short: {en: Poached pears, fr: Poires pochées, es: Peras especiadas}
description:
  en: Whole pears, warm and translucent, in a syrup of cinnamon, anise and orange.
  fr: Des poires entières, chaudes et nacrées, dans un sirop à la cannelle et à l'orange.
  es: Peras enteras, calientes y translúcidas, en almíbar de canela, anís estrellado y naranja.
cuisine: french
category: fruit
picture:
  vessel: side-plate
  colour: navy
  layers:
    - {part: broth, at: [0, 42], spread: [70, 25], colour: '#c9802a'}
    - {part: poached-pear, at: [-30, -10], size: 1.15, turn: -5}
    - {part: poached-pear, at: [32, 2], size: 1.15, turn: 6}
    - {part: cinnamon-stick, at: [-30, 58], turn: 12, size: 1.1}
    - {part: star-anise, at: [22, 62], size: 1.2}
vibes: [light, cozy]
effort: medium
servings: 4
minutes: {active: 20, total: 70}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [20]}
ingredients:
  - {item: orange, amount: 1}
  - {item: water, amount: 840 ml}
  - {item: sugar, amount: 130 g}
  - {item: cinnamon-stick, amount: 1}
  - {item: star-anise, amount: 2}
  - {item: clove, amount: 3}
  - {item: pear, amount: 4, whole: true}
  - {item: lemon-juice, amount: 2 tbsp}
steps:
  - uses: [orange, water, sugar, cinnamon-stick, star-anise, clove]
    en: Pare the orange peel in strips and squeeze the juice into a {pan} saucepan. Add the peel, water, sugar, cinnamon, star anise and cloves and bring to a simmer over medium heat.
    fr: Prélevez le zeste de l'orange en rubans et pressez le fruit au-dessus d'une casserole de {pan}. Ajoutez le zeste, l'eau, le sucre, la cannelle, la badiane et les clous de girofle, et faites frémir à feu moyen.
    es: Saca la piel de la naranja en tiras y exprime el zumo en un cazo de {pan}. Añade la piel, el agua, el azúcar, la canela, el anís estrellado y los clavos, y lleva a ebullición a fuego medio.
  - uses: [pear, lemon-juice]
    en: Peel firm pears, keeping the stems. Scoop out the cores from below, trim the bases flat and roll them in the lemon juice.
    fr: Épluchez des poires fermes en gardant la queue. Évidez-les par-dessous, égalisez leur base et roulez-les dans le jus de citron.
    es: Pela unas peras firmes sin quitarles el rabito. Descorazónalas por debajo, iguala la base y pásalas por el zumo de limón.
  - timers: [{en: Pears, fr: Poires, es: Peras}]
    en: Lay them in the syrup with any lemon juice and cover with a round of parchment. Poach over low heat for 20–25 minutes, turning once, until a knife meets no resistance.
    fr: Couchez-les dans le sirop avec le jus de citron et couvrez d'un disque de papier cuisson. Pochez 20 à 25 minutes à feu doux en les retournant une fois, jusqu'à ce qu'une lame entre sans résistance.
    es: Colócalas tumbadas en el almíbar con el zumo de limón y cúbrelas con un disco de papel de horno. Cuece a fuego bajo de 20 a 25 minutos, dándoles la vuelta a media cocción, hasta que el cuchillo entre sin resistencia.
  - timers: [{en: Syrup, fr: Sirop, es: Almíbar}]
    en: Lift the pears into a dish and cover them. Boil the liquid over high heat for 18–22 minutes, until it lightly coats a spoon. Watch it closely, as a small batch is ready much sooner.
    fr: Réservez les poires à couvert. Faites réduire le sirop 18 à 22 minutes à feu vif, jusqu'à ce qu'il nappe légèrement la cuillère. Surveillez-le de près, car une petite quantité réduit bien plus vite.
    es: Pasa las peras a una fuente y tápalas. Reduce el líquido a fuego fuerte de 18 a 22 minutos, hasta que nape ligeramente la cuchara. Vigílalo de cerca, porque una cantidad pequeña se reduce mucho antes.
  - en: Stand the pears in shallow bowls and strain the hot syrup over them.
    fr: Dressez les poires debout dans des assiettes creuses et nappez-les du sirop chaud, filtré.
    es: Pon las peras de pie en platos hondos y báñalas con el almíbar caliente, colado.
