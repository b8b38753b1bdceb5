title: {en: Smashed cucumber salad, fr: Concombre écrasé à la chinoise, es: Ensalada china de pepino machacado}
short: {en: Smashed cucumber, fr: Concombre écrasé, es: Pepino machacado}
description:
  en: Cold, craggy cucumber that soaks up raw garlic, vinegar and chili.
  fr: Du concombre éclaté, bien froid, gorgé d'ail, de vinaigre et de piment.
  es: Pepino frío, roto a golpes para que se empape de ajo, vinagre y guindilla.
cuisine: chinese
category: salad
picture:
  vessel: bowl
  colour: white
  layers:
    - {part: broth, colour: '#a9501a'}
    - {part: smashed-cucumber, n: 22, size: 1.2}
    - {part: dice, of: garlic-clove, n: 14, spread: 56, size: 0.5, colour: cream}
    - {part: flakes, n: 34, colour: red, size: 1.5}
    - {part: seeds, n: 24}
    - {part: flat-leaf, n: 4}
vibes: [fresh, light, adventurous]
effort: easy
servings: 4
minutes: {active: 10, total: 25}
needs: []
ingredients:
  - {item: cucumber, amount: 2, prep: cold}
  - {item: salt, amount: 3/4 tsp}
  - {item: garlic-clove, amount: 3, prep: finely-chopped}
  - {item: rice-vinegar, amount: 2 tbsp}
  - {item: soy-sauce, amount: 1 tbsp}
  - {item: sugar, amount: 2 tsp}
  - {item: sesame-oil, amount: 2 tsp}
  - {item: chili-flakes, amount: 1 tsp}
  - {item: cilantro, amount: 3 tbsp, prep: roughly-chopped}
  - {item: sesame-seeds, amount: 2 tsp, prep: toasted}
steps:
  - uses: [cucumber]
    en: Trim the cucumbers and whack them with a rolling pin until they split along their length. Cut on a slant into rough bite-size pieces.
    fr: Éboutez les concombres et frappez-les au rouleau à pâtisserie pour les fendre sur toute la longueur. Coupez-les en biais, en morceaux de la taille d'une bouchée.
    es: Despunta los pepinos y golpéalos con un rodillo hasta que se abran a lo largo. Córtalos al bies en trozos del tamaño de un bocado.
  - uses: [salt]
    timers: [{en: Cucumber, fr: Concombre, es: Pepino}]
    en: Toss with the salt in a colander set over a bowl. Chill for 15 minutes, until a pool of juice has collected.
    fr: Mélangez les morceaux avec le sel dans une passoire posée sur un bol. Laissez dégorger 15 minutes au frais, le temps qu'ils rendent leur eau.
    es: Mézclalos con la sal en un colador puesto sobre un bol. Déjalos 15 minutos en la nevera, hasta que suelten el agua.
  - uses: [garlic-clove, rice-vinegar, soy-sauce, sugar, sesame-oil, chili-flakes]
    en: Stir the garlic, vinegar, soy sauce, sugar, sesame oil and chili flakes in a serving bowl until the sugar dissolves.
    fr: Dans un saladier, mélangez l'ail, le vinaigre, la sauce soja, le sucre, l'huile de sésame et le piment jusqu'à ce que le sucre soit dissous.
    es: Remueve en una ensaladera el ajo, el vinagre, la salsa de soja, el azúcar, el aceite de sésamo y los copos de guindilla hasta disolver el azúcar.
  - uses: [cilantro, sesame-seeds]
    en: Shake the cucumber dry and toss it in the dressing with the cilantro and sesame seeds. Eat while it is cold and crunchy.
    fr: Égouttez bien le concombre et mélangez-le à la sauce avec la coriandre et les graines de sésame. Dégustez-le froid et croquant.
    es: Escurre bien el pepino y mézclalo con el aliño, el cilantro y las semillas de sésamo. Tómalo frío y crujiente.
