title: {en: Spinach and ricotta ravioli, fr: Raviolis à la ricotta et aux épinards, es: Raviolis de espinacas y ricota}
short: {en: Spinach ravioli, fr: Raviolis maison, es: Raviolis caseros}
description:
  en: Hand-rolled egg pasta around a soft green filling, dressed in sage butter.
  fr: Une pâte aux œufs faite main, une farce verte et moelleuse, un beurre à la sauge.
  es: Pasta al huevo hecha a mano, con un relleno suave y mantequilla de salvia.
cuisine: italian
category: pasta
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: broth, spread: 66, colour: '#eec458'}
    - {part: square-raviolo, n: 6, place: ring, spread: 48, size: 1.05, turn: 20}
    - {part: square-raviolo, size: 1.15, turn: 10}
    - {part: leaf, n: 5, spread: 46, size: 1.4, colour: '#5f8548'}
    - {part: grated-cheese, n: 16, spread: 46}
vibes: [comforting, indulgent]
effort: project
servings: 4
minutes: {active: 80, total: 120}
needs: []
smallest: {servings: 2, because: dough}
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: flour, amount: 330 g}
  - {item: egg, amount: 3}
  - {item: olive-oil, amount: 1 tbsp}
  - {item: spinach, amount: 400 g}
  - {item: ricotta, amount: 250 g, prep: drained}
  - {item: vegetarian-hard-cheese, amount: 90 g, prep: finely-grated}
  - {item: egg-yolk, amount: 1}
  - {item: nutmeg, amount: 1/4 tsp}
  - {item: salt, amount: 3 tsp}
  - {item: butter, amount: 80 g}
  - {item: sage-leaf, amount: 10}
steps:
  - uses: [flour 10/11, egg, olive-oil]
    timers: [{en: Kneading, fr: Pétrissage, es: Amasado}]
    en: Heap nearly all the flour on the counter, make a well and add the eggs and oil. Draw in the flour with a fork, then knead for 10 minutes, until firm and satiny. Wet your hands if it stays crumbly.
    fr: Versez presque toute la farine en fontaine et mettez-y les œufs et l'huile. Amalgamez à la fourchette, puis pétrissez 10 minutes, jusqu'à obtenir une pâte ferme et satinée. Mouillez-vous les mains si elle s'effrite.
    es: Haz un volcán con casi toda la harina y pon dentro los huevos y el aceite. Mezcla con un tenedor y amasa 10 minutos, hasta que la masa esté firme y satinada. Mójate las manos si se desmigaja.
  - timers: [{en: Dough, fr: Repos de la pâte, es: Masa}]
    en: Wrap the dough and rest it for 45 minutes, until a fingerprint stays in it.
    fr: Filmez la pâte et laissez-la reposer 45 minutes, jusqu'à ce qu'elle garde l'empreinte du doigt.
    es: Envuelve la masa y déjala reposar 45 minutos, hasta que conserve la huella del dedo.
  - uses: [spinach]
    timers: [{en: Spinach, fr: Épinards, es: Espinacas}]
    en: Meanwhile, cook the damp spinach in a covered pot over medium heat for 3 minutes, until collapsed. Cool, wring it as dry as you can in a cloth, and chop finely.
    fr: Pendant ce temps, faites tomber les épinards humides 3 minutes à couvert, à feu moyen. Laissez refroidir, essorez-les à fond dans un torchon et hachez-les finement.
    es: Mientras, cuece las espinacas húmedas en una olla tapada 3 minutos a fuego medio, hasta que mengüen. Déjalas enfriar, estrújalas a fondo en un paño y pícalas finas.
  - uses: [ricotta, vegetarian-hard-cheese 2/3, egg-yolk, nutmeg, salt 1/6]
    en: Beat the spinach with the ricotta, most of the cheese, the yolk, nutmeg and a little of the salt. The filling should stand up on a spoon.
    fr: Travaillez les épinards avec la ricotta, la plus grande partie du fromage, le jaune, la muscade et une partie du sel. La farce doit tenir sur la cuillère.
    es: Mezcla las espinacas con la ricota, la mayor parte del queso, la yema, la nuez moscada y un poco de sal. El relleno debe sostenerse en la cuchara.
  - uses: [flour 1/22]
    en: Take a lemon-sized piece of dough at a time, keeping the rest wrapped. Dust with some of the remaining flour and roll, by machine or with a pin, into a long strip thin enough to show your hand through.
    fr: Prélevez un morceau de pâte gros comme un citron, en gardant le reste couvert. Saupoudrez-le d'un peu de la farine restante et abaissez-le, au laminoir ou au rouleau, en une bande assez fine pour voir votre main au travers.
    es: Toma cada vez un trozo de masa del tamaño de un limón, espolvoréalo con parte de la harina restante y estíralo, a máquina o con rodillo, en una tira larga y tan fina que deje ver la mano al trasluz. Mantén tapado el resto de la masa.
  - uses: [flour 1/22]
    en: Set cherry-sized mounds of filling along one side, well apart. Dampen the edges, fold the pasta over and press out the air around each mound. Cut into squares and lay them, not touching, on a cloth dusted with the last of the flour.
    fr: Alignez sur un côté de la bande des noix de farce bien espacées. Humectez les bords, rabattez la pâte et chassez l'air autour de chaque noix. Découpez en carrés et déposez-les, sans qu'ils se touchent, sur un torchon saupoudré du reste de la farine.
    es: Reparte a lo largo de un lado de la tira montoncitos de relleno del tamaño de una cereza, bien separados. Humedece los bordes, dobla la pasta y saca el aire alrededor de cada montoncito. Corta en cuadrados y déjalos, sin que se toquen, en un paño con el resto de la harina.
  - uses: [butter, sage-leaf]
    timers: [{en: Sage butter, fr: Beurre de sauge, es: Mantequilla}]
    en: Bring a wide pot of water to a boil. In a {pan} frying pan, warm the butter and sage over low heat for 4 minutes, until fragrant and barely golden.
    fr: Portez une large casserole d'eau à ébullition. Dans une poêle de {pan}, faites infuser la sauge dans le beurre 4 minutes à feu doux, jusqu'à ce qu'il embaume et blondisse à peine.
    es: Pon a hervir una olla ancha de agua. En una sartén de {pan}, calienta la mantequilla con la salvia 4 minutos a fuego suave, hasta que suelte su aroma y empiece a dorarse.
  - uses: [salt 5/6, vegetarian-hard-cheese 1/3]
    timers: [{en: Ravioli, fr: Raviolis, es: Raviolis}]
    en: Add the remaining salt to the water and simmer the ravioli in batches for 3–4 minutes, until the seams are tender. Lift them, dripping, into the butter, swirl to coat and serve with the rest of the cheese.
    fr: Ajoutez le reste du sel à l'eau et pochez les raviolis 3 à 4 minutes, en plusieurs fois, jusqu'à ce que les bords soient tendres. Déposez-les à peine égouttés dans le beurre, secouez la poêle pour les enrober et servez avec le reste du fromage.
    es: Echa la sal restante al agua y cuece los raviolis por tandas, de 3 a 4 minutos, hasta que los bordes estén tiernos. Pásalos sin escurrir mucho a la mantequilla, mueve la sartén para que se impregnen y sirve con el resto del queso.
