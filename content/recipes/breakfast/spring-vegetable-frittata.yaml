title: {en: Spring vegetable frittata, fr: Frittata aux légumes de printemps, es: Frittata de verduras de primavera}
short: {en: Spring frittata, fr: Frittata printanière, es: Frittata de verduras}
description:
  en: Asparagus, peas and handfuls of mint and basil, under a lemony arugula salad.
  fr: Asperges, petits pois, menthe et basilic à foison, sous une roquette citronnée.
  es: Espárragos, guisantes y mucha menta y albahaca, con rúcula al limón por encima.
cuisine: italian
category: eggs
picture:
  vessel: skillet
  layers:
    - {part: dough, colour: '#f7d662'}
    - {part: asparagus, n: 7, place: ring, spread: 44, size: 1.05, turn: 70}
    - {part: peas, n: 28, size: 1.2}
    - {part: dollop, of: ricotta, n: 6, place: ring, spread: 56, size: 0.7}
    - {part: spinach, n: 6, place: heap, spread: 14, colour: green}
    - {part: radish, n: 4, spread: 20, size: 1.1}
alsoFor: [lunch, dinner]
vibes: [fresh, light]
effort: medium
servings: 4
minutes: {active: 22, total: 50}
needs: [oven]
pan: {kind: skillet, cm: [26]}
smallest: {servings: 2, because: tin}
ingredients:
  - {item: egg, amount: 8}
  - {item: salt, amount: 3/4 tsp}
  - {item: mint, amount: 3 tbsp, prep: chopped}
  - {item: basil, amount: 4 tbsp, prep: chopped}
  - {item: lemon-zest, amount: 1 tsp}
  - {item: olive-oil, amount: 1 tbsp}
  - {item: asparagus, amount: 250 g, prep: bite-size}
  - {item: spring-onion, amount: 4, prep: in-rounds}
  - {item: peas, amount: 140 g}
  - {item: ricotta, amount: 80 g}
  - {item: arugula, amount: 40 g}
  - {item: radish, amount: 5, prep: in-thin-rounds}
  - {item: lemon-juice, amount: 1 tbsp}
steps:
  - uses: [egg, salt, mint, basil, lemon-zest]
    en: Heat the oven to 180 °C (350 °F). Beat the eggs with the salt, mint, basil and lemon zest.
    fr: Préchauffez le four à 180 °C (350 °F). Battez les œufs avec le sel, la menthe, le basilic et le zeste de citron.
    es: Precalienta el horno a 180 °C (350 °F). Bate los huevos con la sal, la menta, la albahaca y la ralladura de limón.
  - uses: [olive-oil, asparagus, spring-onion, peas]
    timers: [{en: Vegetables, fr: Légumes, es: Verduras}]
    en: Warm the oil in a {pan} ovenproof nonstick pan over medium heat. Cook the asparagus, scallions and peas for 5–6 minutes, until bright green and still a little crisp.
    fr: Chauffez l'huile à feu moyen dans une poêle antiadhésive de {pan} allant au four. Faites revenir les asperges, les oignons nouveaux et les petits pois 5 à 6 minutes, en les gardant verts et un peu croquants.
    es: Calienta el aceite a fuego medio en una sartén antiadherente de {pan} apta para horno. Saltea los espárragos, las cebolletas finas y los guisantes de 5 a 6 minutos, hasta que estén muy verdes y al dente.
  - uses: [ricotta]
    timers: [{en: Frittata edge, fr: Bord de la frittata, es: Borde de la frittata}]
    en: Pour in the eggs, spread the vegetables evenly and dot with the ricotta. Cook undisturbed for 2 minutes, until the edge sets.
    fr: Versez les œufs, répartissez les légumes et déposez la ricotta par petites cuillerées. Laissez cuire 2 minutes sans remuer, jusqu'à ce que le bord prenne.
    es: Vierte los huevos, reparte bien las verduras y añade la ricota en montoncitos. Deja 2 minutos sin tocar, hasta que cuaje el borde.
  - timers: [{en: Frittata, fr: Frittata, es: Frittata}, {en: "Frittata, resting", fr: Repos de la frittata, es: Reposo de la frittata}]
    en: Bake for 15–18 minutes, until puffed and firm in the center. Minding the hot handle, rest it for 10 minutes, until it shrinks from the sides, then slide it onto a plate.
    fr: Enfournez 15 à 18 minutes, jusqu'à ce que la frittata soit gonflée et ferme au centre. Laissez-la reposer 10 minutes, le temps qu'elle se décolle des bords, puis faites-la glisser sur un plat en prenant garde au manche brûlant.
    es: Hornea de 15 a 18 minutos, hasta que suba y el centro esté firme. Saca la sartén con cuidado, porque el mango quema, deja reposar la frittata 10 minutos, hasta que se despegue de las paredes, y pásala a un plato.
  - uses: [arugula, radish, lemon-juice]
    en: Toss the arugula and radishes with the lemon juice, pile on the frittata and serve just warm.
    fr: Assaisonnez la roquette et les radis avec le jus de citron, dressez-les sur la frittata et servez tiède.
    es: Aliña la rúcula y los rabanitos con el zumo de limón, amontónalos sobre la frittata y sírvela templada.
