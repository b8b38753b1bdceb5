title: {en: Tuna and white bean salad, fr: Salade de haricots blancs au thon, es: Ensalada de alubias con atún}
short: {en: Tuna and beans, fr: Haricots au thon, es: Alubias con atún}
description:
  en: A filling Tuscan salad from the pantry, with no cooking.
  fr: Une salade toscane nourrissante, sans cuisson, avec les réserves du placard.
  es: Una ensalada toscana de despensa, completa y sin encender el fuego.
cuisine: italian
category: salad
picture:
  vessel: side-bowl
  colour: blue
  layers:
    - {part: leaves, size: 0.8, colour: green}
    - {part: beans, n: 40, spread: [68, 30], size: 1.6, colour: '#f8efd8'}
    - {part: canned-tuna-flake, n: 5, at: [0, -18], spread: [30, 10], size: 1.15}
    - {part: cherry-tomato, n: 4, place: ring, spread: [58, 24], size: 1.1}
    - {part: onion-sliver, n: 4, size: 1.2, colour: '#a5407a'}
alsoFor: [lunch]
vibes: [fresh, light]
effort: easy
servings: 2
minutes: {active: 10, total: 10}
needs: []
ingredients:
  - {item: red-onion, amount: 1/2, prep: thin-half-moons}
  - {item: red-wine-vinegar, amount: 2 tbsp}
  - {item: salt, amount: 1/4 tsp}
  - {item: white-beans, amount: 400 g, prep: then-rinsed}
  - {item: cherry-tomato, amount: 200 g, prep: halved}
  - {item: olive-oil, amount: 3 tbsp}
  - {item: canned-tuna, amount: 160 g}
  - {item: arugula, amount: 50 g}
  - {item: black-pepper, amount: to taste}
steps:
  - uses: [red-onion, red-wine-vinegar, salt]
    en: Toss the onion with the vinegar and salt in a large bowl, and let it soften while you prepare the rest.
    fr: Mélangez l'oignon, le vinaigre et le sel dans un saladier et laissez mariner pendant que vous préparez le reste.
    es: Mezcla la cebolla con el vinagre y la sal en una ensaladera y deja que se suavice mientras preparas lo demás.
  - uses: [white-beans, cherry-tomato, olive-oil]
    en: Add the beans, tomatoes and oil and stir until coated.
    fr: Ajoutez les haricots, les tomates et l'huile, et mélangez bien.
    es: Añade las alubias, los tomates y el aceite y mezcla bien.
  - uses: [canned-tuna, arugula, black-pepper]
    en: Fold in the tuna in large flakes, then the arugula. Finish with plenty of pepper.
    fr: Incorporez le thon en gros morceaux, puis la roquette. Poivrez généreusement.
    es: Incorpora el atún en lascas grandes y después la rúcula. Termina con abundante pimienta.
