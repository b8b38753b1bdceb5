title: {en: Arepas with chicken and avocado, fr: Arepas au poulet et à l'avocat, es: Arepas reina pepiada}
short: {en: Arepas, fr: Arepas, es: Reina pepiada}
description:
  en: Hot, crusty corn cakes stuffed with Venezuela's creamy reina pepiada salad.
  fr: Des galettes de maïs croustillantes, garnies d'une salade crémeuse de poulet à l'avocat.
  es: Arepas recién hechas, bien rellenas de pollo cremoso con aguacate.
cuisine: venezuelan
category: sandwich
picture:
  vessel: side-plate
  colour: clay
  layers:
    - {part: stuffed-arepa, at: [30, -20], size: 1.05}
    - {part: stuffed-arepa, at: [-16, 20], size: 1.3}
    - {part: herbs, n: 10, at: [-16, 42], spread: [44, 8]}
alsoFor: [dinner, breakfast]
vibes: [comforting, indulgent]
effort: medium
servings: 4
minutes: {active: 35, total: 55}
needs: [oven]
ingredients:
  - {item: chicken-breast, amount: 400 g}
  - {item: water, amount: 420 ml, prep: warm}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: arepa-flour, amount: 260 g}
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: avocado, amount: 2, prep: ripe}
  - {item: mayonnaise, amount: 5 tbsp}
  - {item: lime-juice, amount: 2 tbsp}
  - {item: red-onion, amount: 1/2, prep: finely-chopped}
  - {item: cilantro, amount: 3 tbsp, prep: chopped}
  - {item: butter, amount: 30 g}
steps:
  - uses: [chicken-breast]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Preheat the oven to 200 °C (400 °F). Poach the chicken in a covered pan of barely simmering water for 15–18 minutes, until it reaches 74 °C (165 °F) inside. Lift out to cool.
    fr: Préchauffez le four à 200 °C (400 °F). Pochez le poulet à couvert dans une casserole d'eau frémissante 15 à 18 minutes, jusqu'à 74 °C (165 °F) à cœur. Sortez-le et laissez-le tiédir.
    es: Precalienta el horno a 200 °C (400 °F). Cuece el pollo en un cazo con agua, tapado y con un hervor muy suave, de 15 a 18 minutos, hasta que alcance 74 °C (165 °F) por dentro. Sácalo y deja que se enfríe.
  - uses: [water, salt 2/3, arepa-flour]
    timers: [{en: Dough, fr: Repos de la pâte, es: Masa}]
    en: Meanwhile, put the lukewarm water and most of the salt in a bowl and sprinkle in the cornmeal, mixing by hand until smooth. Rest for 5 minutes, until it feels like soft clay.
    fr: Pendant ce temps, mettez l'eau tiède et la plus grande partie du sel dans un saladier. Versez la farine de maïs en pluie en mélangeant à la main, pour obtenir une pâte lisse. Laissez-la gonfler 5 minutes, jusqu'à ce qu'elle ait la texture d'une pâte à modeler souple.
    es: Mientras, pon el agua templada y la mayor parte de la sal en un bol y añade la harina en lluvia, amasando hasta que no haya grumos. Deja reposar la masa 5 minutos, hasta que esté suave y moldeable.
  - uses: [vegetable-oil]
    timers: [{en: 'Arepas, first side', fr: 'Arepas, première face', es: 'Arepas, primera cara'}, {en: 'Arepas, second side', fr: 'Arepas, seconde face', es: 'Arepas, segunda cara'}]
    en: With wet hands, pat the dough into palm-sized, finger-thick discs. Cook in the oil in a large frying pan over medium heat for 5 minutes, until crusted, then turn and cook for 5 minutes more. Work in batches if need be.
    fr: Les mains mouillées, façonnez des disques larges comme la paume et épais d'un doigt. Dans une grande poêle, faites-les cuire dans l'huile 5 minutes à feu moyen, jusqu'à ce qu'une croûte se forme, puis 5 minutes sur l'autre face. Procédez en plusieurs fois au besoin.
    es: Con las manos mojadas, forma discos del tamaño de la palma y de un dedo de grosor. Ásalos con el aceite en una sartén grande a fuego medio 5 minutos, hasta que formen costra, y otros 5 minutos por la otra cara. Hazlo por tandas si no caben.
  - timers: [{en: Baking arepas, fr: Arepas au four, es: Arepas al horno}]
    en: Move the arepas to the oven rack and bake for 10–12 minutes, until slightly puffed and hollow-sounding when tapped.
    fr: Posez les arepas sur la grille du four et cuisez 10 à 12 minutes, jusqu'à ce qu'elles gonflent un peu et sonnent creux quand on les tapote.
    es: Pasa las arepas a la rejilla del horno y hornéalas de 10 a 12 minutos, hasta que se inflen un poco y suenen a hueco.
  - uses: [avocado, mayonnaise, lime-juice, salt 1/3, red-onion, cilantro]
    en: Mash the avocado flesh with the mayonnaise, lime juice and remaining salt. Shred the chicken finely and fold it in with the onion and cilantro.
    fr: Écrasez la chair des avocats avec la mayonnaise, le jus de citron vert et le reste du sel. Effilochez finement le poulet et incorporez-le avec l'oignon et la coriandre.
    es: Aplasta la pulpa de los aguacates con la mayonesa, el zumo de lima y el resto de la sal. Desmenuza bien el pollo e incorpóralo con la cebolla y el cilantro.
  - uses: [butter]
    en: Slit each hot arepa open like a pocket, spread the inside with butter and stuff until it gapes.
    fr: Fendez chaque arepa chaude comme une poche, tartinez l'intérieur de beurre et garnissez généreusement.
    es: Abre cada arepa caliente como un bolsillo, úntala por dentro con mantequilla y rellénala generosamente.
