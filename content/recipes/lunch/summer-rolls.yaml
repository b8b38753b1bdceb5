title: {en: Summer rolls with peanut sauce, fr: "Rouleaux de printemps, sauce cacahuète", es: Rollitos vietnamitas con salsa de cacahuete}
short: {en: Summer rolls, fr: Rouleaux au tofu, es: Rollitos vietnamitas}
description:
  en: Herbs, tofu and crunchy vegetables, rolled in translucent rice paper.
  fr: Herbes, tofu et crudités roulés dans une galette de riz translucide.
  es: Hierbas, tofu y verduras crujientes en obleas de arroz translúcidas.
cuisine: vietnamese
category: vegetables
picture:
  vessel: plate
  colour: navy
  layers:
    - {part: rice-paper-roll, n: 3, place: row, at: [-10, -10], spread: 39, size: 1.12, turn: 60}
    - {part: ramekin, at: [48, 52], size: 1.3, colour: '#b9722e'}
    - {part: chili, n: 3, at: [48, 52], spread: 10}
    - {part: sprig, at: [-48, 54]}
alsoFor: [dinner, snack]
vibes: [fresh, light, adventurous]
effort: medium
servings: 4
minutes: {active: 45, total: 50}
needs: []
ingredients:
  - {item: rice-vermicelli, amount: 80 g}
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: firm-tofu, amount: 280 g, prep: in-sticks}
  - {item: soy-sauce, amount: 2 tbsp}
  - {item: peanut-butter, amount: 4 tbsp}
  - {item: hoisin, amount: 3 tbsp}
  - {item: lime-juice, amount: 2 tbsp}
  - {item: water, amount: 60 ml, prep: hot}
  - {item: red-chili, amount: 1, prep: seeded-chopped}
  - {item: rice-paper, amount: 12}
  - {item: lettuce-leaf, amount: 6, prep: halved}
  - {item: carrot, amount: 1, prep: in-matchsticks}
  - {item: cucumber, amount: 1/2, prep: in-matchsticks}
  - {item: mint, amount: 15 g, prep: leaves}
  - {item: cilantro, amount: 15 g}
steps:
  - uses: [rice-vermicelli]
    timers: [{en: Vermicelli, fr: Vermicelles, es: Fideos}]
    en: Soak the vermicelli in just-boiled water for 4–5 minutes, until tender. Rinse cold and drain on a clean towel.
    fr: Faites tremper les vermicelles 4 à 5 minutes dans de l'eau tout juste bouillie, jusqu'à ce qu'ils soient tendres. Rincez à l'eau froide et égouttez sur un torchon.
    es: Remoja los fideos en agua recién hervida de 4 a 5 minutos, hasta que estén tiernos. Enfríalos bajo el grifo y escúrrelos sobre un paño.
  - uses: [vegetable-oil, firm-tofu, soy-sauce]
    timers: [{en: Tofu, fr: Tofu, es: Tofu}]
    en: Pat the tofu dry and brown it in the oil in a nonstick pan over medium-high heat for 8 minutes, turning, until golden, in batches if need be. Off the heat, toss with the soy sauce and let cool.
    fr: Épongez le tofu. Dans une poêle antiadhésive, faites-le dorer dans l'huile 8 minutes à feu assez vif, en le retournant. Procédez en plusieurs fois au besoin. Hors du feu, enrobez-le de sauce soja et laissez refroidir.
    es: Seca el tofu y saltéalo con el aceite en una sartén antiadherente a fuego medio-alto 8 minutos, girándolo, hasta que se dore. Hazlo por tandas si hace falta. Fuera del fuego, báñalo con la salsa de soja y deja que se enfríe.
  - uses: [peanut-butter, hoisin, lime-juice, water, red-chili]
    en: Whisk the peanut butter, hoisin and lime juice, then thin with the hot water until it drips from the spoon. Top with the chili.
    fr: Fouettez le beurre de cacahuète, la sauce hoisin et le jus de citron vert, puis détendez avec l'eau chaude, jusqu'à ce que la sauce coule de la cuillère. Parsemez de piment.
    es: Bate la crema de cacahuete con la salsa hoisin y el zumo de lima y aligérala con el agua caliente hasta que gotee de la cuchara. Pon encima la guindilla.
  - uses: [rice-paper]
    en: Working one at a time, dip a rice paper wrapper in lukewarm water and lay it on a damp board while still a little stiff. It softens as you fill it.
    fr: Passez une galette de riz à la fois dans de l'eau tiède et posez-la, encore un peu raide, sur une planche humide. Elle s'assouplira pendant que vous la garnissez.
    es: Moja las obleas de una en una en agua tibia y ponlas, aún algo rígidas, sobre una tabla húmeda. Se ablandan mientras las rellenas.
  - uses: [lettuce-leaf, carrot, cucumber, mint, cilantro]
    en: Put a piece of lettuce near the edge closest to you. Fill it sparingly with vermicelli, carrot, cucumber, tofu, mint and cilantro.
    fr: Posez un morceau de laitue sur la galette, près du bord le plus proche de vous. Garnissez-le sans excès de vermicelles, de carotte, de concombre, de tofu, de menthe et de coriandre.
    es: Coloca un trozo de lechuga cerca del borde más próximo a ti. Pon encima una pequeña cantidad de fideos, zanahoria, pepino, tofu, menta y cilantro.
  - en: Pull the near edge snugly over the filling, fold in the sides and roll up tight. Keep the rolls apart under a damp towel, then serve with the sauce.
    fr: Rabattez le bord sur la garniture en serrant, repliez les côtés et roulez. Gardez les rouleaux espacés sous un linge humide, puis servez avec la sauce.
    es: Dobla ese borde de la oblea sobre el relleno, cierra los lados y enrolla apretando. Guarda los rollitos separados bajo un paño húmedo y sírvelos con la salsa.
