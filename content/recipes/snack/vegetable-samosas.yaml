title: {en: Vegetable samosas, fr: Samoussas aux légumes, es: Samosas de verduras}
short: {en: Samosas, fr: Samoussas, es: Samosas}
description:
  en: Flaky hand-folded cones packed with spiced potato and peas.
  fr: Des cônes de pâte friable, pliés à la main et farcis de pommes de terre épicées.
  es: Conos de masa crujiente, plegados a mano, con patata especiada y guisantes.
cuisine: indian
category: pastry
picture:
  vessel: plate
  colour: steel
  layers:
    - {part: fried-samosa, at: [-34, -24], turn: -18, size: 1.12}
    - {part: fried-samosa, at: [36, -22], turn: 20, size: 1.12}
    - {part: fried-samosa, at: [0, 28], size: 1.2, accent: '#e9bc3a'}
    - {part: flat-leaf, n: 2, place: row, at: [0, 36], spread: 62, size: 1.3}
vibes: [cozy, adventurous, indulgent]
effort: project
servings: 6
minutes: {active: 85, total: 135}
needs: [deep-frying]
smallest: {servings: 3, because: dough}
ingredients:
  - {item: flour, amount: 250 g}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: coconut-oil, amount: 80 g, prep: melted}
  - {item: water, amount: 6 tbsp}
  - {item: potato, amount: 500 g, prep: peeled-chunks}
  - {item: cumin-seeds, amount: 1 tsp}
  - {item: ginger, amount: 15 g, prep: peeled-grated}
  - {item: green-chili, amount: 2, prep: finely-chopped}
  - {item: peas, amount: 100 g}
  - {item: garam-masala, amount: 2 tsp}
  - {item: lemon-juice, amount: 1 tbsp}
  - {item: cilantro, amount: 15 g, prep: chopped}
  - {item: vegetable-oil, amount: for frying}
steps:
  - uses: [flour, salt 1/3, coconut-oil 3/4, water]
    timers: [{en: Dough, fr: Repos de la pâte, es: Masa}]
    en: Rub most of the coconut oil into the flour with a third of the salt. Add the water gradually and knead briefly to a stiff dough. Cover and rest for 30 minutes, until pliable.
    fr: Sablez la farine avec le tiers du sel et la plus grande partie de l'huile de coco. Ajoutez l'eau peu à peu et pétrissez brièvement, jusqu'à obtenir une pâte ferme. Laissez-la s'assouplir 30 minutes à couvert.
    es: Mezcla con los dedos la harina, la mayor parte del aceite de coco y un tercio de la sal. Añade el agua poco a poco y amasa lo justo para obtener una masa firme. Tápala y déjala reposar 30 minutos, hasta que esté flexible.
  - uses: [potato]
    timers: [{en: Potatoes, fr: Pommes de terre, es: Patatas}]
    en: Meanwhile, boil the potatoes for 15 minutes, until tender. Drain, let them steam dry and crush coarsely.
    fr: Pendant ce temps, cuisez les pommes de terre 15 minutes à l'eau bouillante, jusqu'à ce qu'elles soient tendres. Égouttez bien et écrasez grossièrement.
    es: Mientras, cuece las patatas 15 minutos, hasta que estén tiernas. Escúrrelas, deja que se sequen y aplástalas un poco.
  - uses: [coconut-oil 1/4, cumin-seeds, ginger, green-chili, peas]
    timers: [{en: Peas, fr: Petits pois, es: Guisantes}]
    en: Heat the remaining coconut oil in a frying pan over medium heat and let the cumin crackle. Add the ginger, chilies and peas and stir for 3 minutes, until the peas are hot.
    fr: Chauffez le reste de l'huile de coco à feu moyen dans une poêle et faites-y crépiter le cumin. Ajoutez le gingembre, les piments et les petits pois, et remuez 3 minutes, jusqu'à ce que les petits pois soient chauds.
    es: Calienta el resto del aceite de coco en una sartén a fuego medio, echa el comino y deja que crepite. Añade el jengibre, las guindillas y los guisantes y rehoga 3 minutos, hasta que los guisantes estén calientes.
  - uses: [garam-masala, salt 2/3, lemon-juice, cilantro]
    timers: [{en: Filling, fr: Farce à refroidir, es: Relleno}]
    en: Stir in the potatoes, garam masala and remaining salt. Off the heat, add the lemon juice and cilantro, then spread on a plate for 15 minutes, until cool.
    fr: Incorporez les pommes de terre, le garam masala et le reste du sel. Hors du feu, ajoutez le jus de citron et la coriandre, puis laissez refroidir 15 minutes sur un plat.
    es: Incorpora las patatas, el garam masala y el resto de la sal. Fuera del fuego, añade el zumo de limón y el cilantro y deja enfriar el relleno 15 minutos en un plato.
  - en: Divide the dough into egg-sized balls. Roll each into a thin oval as long as your hand and cut it in half crosswise. This stiff dough needs no flour for rolling, but keep the pieces under a damp cloth so that they do not dry out.
    fr: Divisez la pâte en boules de la taille d'un œuf. Abaissez chacune en un ovale fin, long comme la main, et coupez-le par le milieu, dans le sens de la largeur. Cette pâte ferme s'étale sans farine, mais gardez les morceaux sous un linge humide pour qu'ils ne sèchent pas.
    es: Divide la masa en bolas del tamaño de un huevo. Estira cada una en un óvalo fino, largo como la mano, y córtalo por la mitad a lo ancho. Esta masa firme se estira sin harina, pero guarda las piezas bajo un paño húmedo para que no se sequen.
  - en: Wet a straight edge and overlap its ends to make a cone. Pack in some filling, wet the rim and pinch it tightly shut.
    fr: Mouillez le côté coupé de chaque morceau et superposez ses extrémités pour former un cornet. Garnissez de farce, humectez l'ouverture et pincez fort pour la souder.
    es: Humedece el lado recto de cada mitad y solapa un extremo sobre el otro para formar un cucurucho. Rellénalo, moja el borde y séllalo bien con los dedos.
  - uses: [vegetable-oil]
    timers: [{en: Samosas, fr: Samoussas, es: Samosas}]
    en: Fill a deep pot a third full of vegetable oil and heat to just 160 °C (325 °F). Fry in batches for 10–12 minutes, turning, until crisp and golden. Drain on a rack and serve hot.
    fr: Remplissez d'huile neutre une cocotte jusqu'au tiers et chauffez à 160 °C (325 °F), pas plus. Faites frire les samoussas en plusieurs fois, 10 à 12 minutes, en les tournant, jusqu'à ce qu'ils soient dorés et croquants. Égouttez et servez chaud.
    es: Llena de aceite de girasol una cazuela honda hasta un tercio de su altura y caliéntalo solo a 160 °C (325 °F). Fríe las samosas por tandas de 10 a 12 minutos, dándoles la vuelta, hasta que estén crujientes y doradas. Escúrrelas en una rejilla y sírvelas calientes.
