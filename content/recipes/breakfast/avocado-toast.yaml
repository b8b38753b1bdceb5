title: {en: Avocado toast with lime and radish, fr: Tartine d'avocat au citron vert et aux radis, es: Tostada de aguacate con lima y rabanitos}
short: {en: Avocado toast, fr: Tartine d'avocat, es: Tostada de aguacate}
description:
  en: Chunky avocado sharpened with lime, under crisp radishes and toasted seeds.
  fr: De l'avocat écrasé au citron vert, des radis croquants et des graines grillées.
  es: Aguacate machacado con lima, rabanitos crujientes y pipas tostadas.
cuisine: australian
category: bread
picture:
  vessel: plate
  colour: blush
  layers:
    - {part: toast, size: 1.55, turn: -12}
    - {part: mash, of: avocado, spread: [48, 50], colour: '#a5c94c'}
    - {part: chunk, of: avocado, n: 16, spread: 38, size: 0.9, colour: '#b7d55c'}
    - {part: radish, n: 6, spread: 32, size: 1.45}
    - {part: seeds, n: 16, spread: 42, size: 2, colour: spinach}
    - {part: flakes, n: 14, spread: 40, colour: red}
    - {part: flat-leaf, n: 3, spread: 30}
    - {part: citrus-wedge, at: [62, 52], size: 1.3, turn: -45, colour: lime}
alsoFor: [lunch, snack]
vibes: [fresh]
effort: easy
servings: 2
minutes: {active: 12, total: 12}
needs: []
ingredients:
  - {item: radish, amount: 4, prep: in-thin-rounds}
  - {item: lime, amount: 1, prep: zested-juiced}
  - {item: pumpkin-seeds, amount: 2 tbsp}
  - {item: avocado, amount: 2, prep: ripe}
  - {item: salt, amount: 1/4 tsp}
  - {item: bread-slice, amount: 4}
  - {item: cilantro, amount: 2 tbsp, prep: leaves}
  - {item: chili-flakes, amount: pinch}
steps:
  - uses: [radish, lime 1/2]
    en: Toss the radishes with half the lime juice and zest, and leave them to turn pink.
    fr: Mélangez les radis avec la moitié du jus et du zeste de citron vert, et laissez-les rosir.
    es: Mezcla los rabanitos con la mitad del zumo y de la ralladura de lima, y deja que se pongan rosados.
  - uses: [pumpkin-seeds]
    timers: [{en: Seeds, fr: Graines, es: Pipas}]
    en: Shake the pumpkin seeds in a small dry pan over medium heat for 2–3 minutes, until they swell and start to pop. Tip onto a saucer.
    fr: Faites griller les graines de courge à sec 2 à 3 minutes à feu moyen, en secouant la poêle, jusqu'à ce qu'elles gonflent et crépitent. Versez-les dans une soucoupe.
    es: Tuesta las pipas de calabaza en una sartén sin aceite a fuego medio de 2 a 3 minutos, hasta que se hinchen y empiecen a saltar. Pásalas a un platito.
  - uses: [avocado, lime 1/2, salt]
    en: Scoop the avocado flesh into a bowl and crush it with the rest of the lime and the salt, leaving plenty of chunks.
    fr: Prélevez la chair des avocats et écrasez-la à la fourchette avec le reste du citron vert et le sel, en gardant des morceaux.
    es: Saca la pulpa de los aguacates y aplástala con un tenedor junto con la sal y el resto del zumo y de la ralladura de lima, dejando trozos.
  - uses: [bread-slice]
    en: Toast the bread until deep golden and firm, then heap on the avocado, right to the crusts.
    fr: Faites bien dorer les tranches de pain au grille-pain, puis couvrez-les d'avocat jusqu'aux bords.
    es: Tuesta las rebanadas de pan hasta que estén bien doradas y firmes, y cúbrelas de aguacate hasta los bordes.
  - uses: [cilantro, chili-flakes]
    en: Top with the drained radishes, the seeds, the cilantro and the chili flakes.
    fr: Garnissez avec les radis égouttés, les graines, la coriandre et le piment.
    es: Reparte por encima los rabanitos escurridos, las pipas, el cilantro y los copos de guindilla.
