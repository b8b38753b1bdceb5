title: {en: Pork and cabbage gyoza, fr: Gyozas au porc et au chou, es: Gyozas de cerdo y repollo}
short: {en: Gyoza, fr: Gyozas, es: Gyozas}
description:
  en: Hand-pleated dumplings, crisp on the bottom and steamed tender on top.
  fr: Des raviolis plissés à la main, grillés dessous et fondants dessus.
  es: Empanadillas plegadas a mano, tostadas por abajo y tiernas por arriba.
cuisine: japanese
category: dumpling
picture:
  vessel: platter
  colour: slate
  layers:
    - {part: dumpling, n: 5, place: row, at: [-2, -14], spread: 56, size: 1.4, turn: 5}
    - {part: ramekin, at: [30, 48], size: 1.15, colour: '#4a2412'}
    - {part: spring-onion, n: 8, at: [-30, 38], spread: [22, 8], size: 1.2}
    - {part: chopsticks, at: [-4, -62], turn: -4}
alsoFor: [dinner]
vibes: [adventurous, comforting]
effort: project
servings: 4
minutes: {active: 75, total: 95}
needs: []
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: cabbage, amount: 300 g, prep: finely-chopped}
  - {item: salt, amount: 3/4 tsp}
  - {item: ground-pork, amount: 350 g}
  - {item: soy-sauce, amount: 4 tbsp}
  - {item: sesame-oil, amount: 1 tbsp}
  - {item: cornstarch, amount: 2 tsp}
  - {item: ginger, amount: 15 g, prep: peeled-grated}
  - {item: garlic-clove, amount: 2, prep: finely-grated}
  - {item: spring-onion, amount: 3, prep: finely-chopped}
  - {item: gyoza-wrapper, amount: 36}
  - {item: vegetable-oil, amount: 2 tbsp}
  - {item: water, amount: 240 ml}
  - {item: rice-vinegar, amount: 3 tbsp}
steps:
  - uses: [cabbage, salt]
    timers: [{en: Cabbage, fr: Chou, es: Repollo}]
    en: Toss the cabbage with the salt and leave for 15 minutes, until wilted. Squeeze it hard in a towel.
    fr: Mélangez le chou et le sel, et laissez dégorger 15 minutes, jusqu'à ce que le chou ramollisse. Essorez-le fort dans un torchon.
    es: Mezcla el repollo con la sal y déjalo 15 minutos, hasta que se ablande. Estrújalo con fuerza en un paño.
  - uses: [ground-pork, soy-sauce 1/4, sesame-oil, cornstarch, ginger, garlic-clove, spring-onion]
    timers: [{en: Filling, fr: Farce, es: Relleno}]
    en: Knead the pork with a quarter of the soy sauce, the sesame oil and cornstarch for 2 minutes, until sticky. Mix in the cabbage, ginger, garlic and scallions.
    fr: Malaxez le porc 2 minutes avec l'huile de sésame, la fécule et le quart de la sauce soja, jusqu'à ce que la farce soit collante. Incorporez le chou, le gingembre, l'ail et les oignons nouveaux.
    es: Amasa la carne 2 minutos con un cuarto de la salsa de soja, el aceite de sésamo y la maicena, hasta que esté pegajosa. Añade el repollo, el jengibre, el ajo y las cebolletas finas.
  - uses: [gyoza-wrapper]
    en: Put a small spoonful of filling on a wrapper and wet the rim. Fold it up, pleating the near side and pressing each pleat onto the flat back. Stand the gyoza on parchment under a damp cloth.
    fr: Déposez une petite cuillerée de farce sur une feuille à gyoza et mouillez le bord. Pliez en demi-lune, en plissant un seul côté et en soudant chaque pli au côté lisse. Posez les gyozas debout sur du papier cuisson, sous un linge humide.
    es: Pon una cucharadita colmada de relleno en una oblea y moja el borde. Ciérrala haciendo pliegues solo en un lado y pegándolos al otro. Deja las gyozas de pie sobre papel de horno, bajo un paño húmedo.
  - uses: [vegetable-oil]
    timers: [{en: Brown gyoza, fr: Dessous des gyozas, es: Dorar las gyozas}]
    en: Work in batches, sharing out the vegetable oil. Heat it in a {pan} nonstick pan over medium-high heat and fry the gyoza, flat side down, for 2–3 minutes, until golden underneath.
    fr: Procédez en plusieurs fois, en répartissant l'huile neutre. Chauffez-la à feu assez vif dans une poêle antiadhésive de {pan} et dorez la base des gyozas 2 à 3 minutes.
    es: Cocínalas por tandas. Cada vez, calienta parte del aceite de girasol a fuego medio-alto en una sartén antiadherente de {pan} y dora la base de las gyozas de 2 a 3 minutos.
  - uses: [water]
    timers: [{en: Steam gyoza, fr: Gyozas à la vapeur, es: Gyozas al vapor}]
    en: Shielding yourself with the lid, pour in enough of the water to cover the base of the pan. Cover and steam over medium heat for 5–6 minutes, until the filling reaches 71 °C (160 °F).
    fr: En vous abritant derrière le couvercle, versez assez d'eau pour recouvrir le fond de la poêle. Couvrez et laissez cuire 5 à 6 minutes à feu moyen, jusqu'à ce que la farce atteigne 71 °C (160 °F).
    es: Protegiéndote con la tapa, echa el agua justa para cubrir el fondo. Tapa y cuece a fuego medio de 5 a 6 minutos, hasta que el relleno llegue a 71 °C (160 °F).
  - timers: [{en: Crisp gyoza, fr: Gyozas à découvert, es: Tostar las gyozas}]
    en: Uncover and cook for 2 minutes, until the pan is dry and the bases are crisp again and slide freely.
    fr: Découvrez et poursuivez la cuisson 2 minutes, jusqu'à ce que la poêle soit sèche et que les gyozas, de nouveau croustillants, se décollent.
    es: Destapa y cocina 2 minutos, hasta que la sartén se seque y las bases vuelvan a estar crujientes y se suelten.
  - uses: [soy-sauce 3/4, rice-vinegar]
    en: Serve browned side up, with the remaining soy sauce and the vinegar mixed for dipping.
    fr: Servez côté doré vers le haut, avec le reste de la sauce soja mélangé au vinaigre.
    es: Sírvelas con el lado tostado hacia arriba. Para mojar, mezcla el resto de la salsa de soja con el vinagre.
