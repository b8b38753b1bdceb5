title: {en: Spanish potato omelet, fr: Tortilla de pommes de terre, es: Tortilla de patatas}
short: {en: Spanish tortilla, fr: Tortilla, es: Tortilla de patatas}
description:
  en: Potato and onion, melted slowly in olive oil and barely held by egg.
  fr: Pommes de terre et oignon confits à l'huile d'olive, à peine liés par l'œuf.
  es: Jugosa y con cebolla, con la patata confitada sin prisa en aceite de oliva.
cuisine: spanish
category: eggs
picture:
  vessel: side-plate
  colour: blue
  layers:
    - {part: spanish-omelet, at: [0, 0], size: 1.05}
alsoFor: [dinner, snack]
vibes: [comforting]
effort: medium
servings: 4
minutes: {active: 45, total: 75}
needs: []
pan: {kind: skillet, cm: [24]}
smallest: {servings: 2, because: frying}
ingredients:
  - {item: olive-oil, amount: for frying}
  - {item: potato, amount: 700 g, prep: peeled-sliced}
  - {item: onion, amount: 1, prep: thin-half-moons}
  - {item: egg, amount: 6}
  - {item: salt, amount: 1 1/4 tsp}
steps:
  - uses: [olive-oil, potato, onion]
    timers: [{en: Potatoes, fr: Pommes de terre, es: Patatas}]
    en: Put the potatoes and onion in a deep, wide pan, or more than one, with enough olive oil to almost cover them. Warm over medium heat and keep at a lazy bubble for 20–25 minutes, turning now and then, until they break under a spoon with hardly any color.
    fr: Dans une sauteuse, ou dans plusieurs, versez de l'huile presque à hauteur sur les pommes de terre et l'oignon. Faites-les confire à feu moyen 20 à 25 minutes à petits bouillons, en les retournant de temps en temps, jusqu'à ce qu'ils cèdent sous la cuillère sans avoir bruni.
    es: Pon las patatas y la cebolla en una sartén honda, o en varias, y cúbrelas casi por completo de aceite. Póchalas a fuego medio de 20 a 25 minutos, con un burbujeo suave y dándoles la vuelta de vez en cuando, hasta que se rompan con la cuchara sin apenas dorarse.
  - en: Drain in a metal colander over a heatproof bowl. Keep the oil; you need a little now, and the rest is good for other cooking.
    fr: Égouttez dans une passoire en métal posée sur un récipient qui supporte la chaleur. Gardez l'huile ; il en faudra un peu pour cuire la tortilla et le reste servira à d'autres plats.
    es: Escúrrelas en un colador metálico sobre un bol resistente al calor. Guarda el aceite; ahora necesitarás un poco y el resto sirve para otros platos.
  - uses: [egg, salt]
    timers: [{en: Potatoes in egg, fr: Repos du mélange, es: Reposo de la mezcla}]
    en: Lightly beat the eggs with the salt in a large bowl. Fold in the warm potatoes and leave for 10 minutes, until the mixture thickens.
    fr: Battez légèrement les œufs avec le sel dans un saladier. Incorporez les pommes de terre chaudes et laissez reposer 10 minutes, jusqu'à ce que le mélange épaississe.
    es: Bate un poco los huevos con la sal en un bol grande. Incorpora las patatas calientes y deja reposar 10 minutos, hasta que la mezcla espese.
  - timers: [{en: "Tortilla, flip", fr: Première face de la tortilla, es: Girar la tortilla}]
    en: Film a {pan} nonstick pan with the saved oil and heat over medium-high. Pour in the mixture, turn to medium-low and cook for 5–6 minutes, tucking in the rim, until the edge is set and it slides freely.
    fr: Graissez une poêle antiadhésive de {pan} avec l'huile réservée et chauffez-la à feu assez vif. Versez le mélange, passez à feu assez doux et cuisez 5 à 6 minutes en arrondissant le bord, jusqu'à ce que celui-ci soit pris et que la tortilla se décolle.
    es: Unta con un poco del aceite reservado una sartén antiadherente de {pan} y caliéntala a fuego medio-alto. Vierte la mezcla, baja a fuego medio-bajo y cuaja de 5 a 6 minutos, redondeando el borde, hasta que este quede firme y la tortilla se deslice.
  - timers: [{en: Tortilla, fr: Tortilla, es: Tortilla}]
    en: Cover with a plate wider than the pan, flip in one confident move and slide the omelet back in. Cook for 3–4 minutes, until springy at the edge and soft in the middle.
    fr: Couvrez d'une assiette plus large que la poêle, retournez d'un geste franc et faites glisser la tortilla dans la poêle. Cuisez 3 à 4 minutes, pour un bord ferme et un cœur moelleux.
    es: Tapa con un plato más ancho que la sartén, da la vuelta a la tortilla con decisión y deslízala de nuevo en la sartén. Cuájala de 3 a 4 minutos, hasta que el borde esté firme y el centro, tierno.
  - timers: [{en: "Tortilla, resting", fr: Repos de la tortilla, es: Reposo de la tortilla}]
    en: Slide onto a clean plate and let it settle for 5 minutes before cutting. The center stays a little runny, so for anyone vulnerable use pasteurized eggs or cook it until firm.
    fr: Laissez la tortilla se raffermir 5 minutes sur une assiette propre avant de la couper. Le cœur reste baveux. Pour les personnes fragiles, prenez des œufs pasteurisés ou prolongez la cuisson jusqu'à ce qu'il soit ferme.
    es: Pásala a un plato limpio y deja que se asiente 5 minutos antes de cortarla. El centro queda poco cuajado; para personas vulnerables, usa huevos pasteurizados o cuájala del todo.
