title: {en: Vegetable bibimbap, fr: Bibimbap aux légumes, es: Bibimbap de verduras}
short: {en: Bibimbap, fr: Bibimbap, es: Bibimbap}
description:
  en: Rice under a ring of sesame vegetables, with a fried egg and fiery gochujang.
  fr: Du riz, une couronne de légumes au sésame, un œuf au plat et du gochujang bien relevé.
  es: Arroz bajo una corona de verduras al sésamo, con huevo frito y gochujang picante.
cuisine: korean
category: rice
picture:
  vessel: stoneware-bowl
  colour: black
  layers:
    - {part: rice}
    - {part: julienne, of: carrot, n: 30, at: [0, -52], spread: [22, 16], size: 1.5, turn: 90, colour: orange}
    - {part: spinach, n: 10, place: heap, at: [46, -26], spread: 17, size: 1.25}
    - {part: julienne, of: bean-sprouts, n: 28, at: [46, 28], spread: 19, size: 1.4, turn: 30, colour: '#f6e49c'}
    - {part: mushroom, n: 7, place: heap, at: [0, 54], spread: 18, size: 1.25, colour: '#9a6236'}
    - {part: cucumber, n: 6, place: heap, at: [-46, 28], spread: 16, size: 1.2}
    - {part: radish, n: 6, place: heap, at: [-46, -26], spread: 17, size: 1.45}
    - {part: fried-egg, size: 1.35}
    - {part: dollop, of: gochujang, at: [24, 20], size: 0.9, colour: '#b02014'}
    - {part: seeds, n: 16}
alsoFor: [lunch]
vibes: [adventurous, fresh]
effort: medium
servings: 4
minutes: {active: 45, total: 50}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: short-grain-rice, amount: 300 g, prep: rinsed}
  - {item: water, amount: 420 ml}
  - {item: gochujang, amount: 4 tbsp}
  - {item: rice-vinegar, amount: 2 tbsp}
  - {item: sugar, amount: 1 tbsp}
  - {item: sesame-oil, amount: 2 tbsp}
  - {item: bean-sprouts, amount: 200 g}
  - {item: spinach, amount: 250 g}
  - {item: garlic-clove, amount: 1, prep: finely-grated}
  - {item: salt, amount: 1/2 tsp}
  - {item: vegetable-oil, amount: 2 tbsp}
  - {item: shiitake, amount: 200 g, prep: sliced}
  - {item: soy-sauce, amount: 1 tbsp}
  - {item: egg, amount: 4, whole: true}
  - {item: carrot, amount: 2, prep: in-matchsticks}
  - {item: cucumber, amount: 1/2, prep: in-thin-rounds}
  - {item: radish, amount: 6, prep: in-thin-rounds}
  - {item: sesame-seeds, amount: 1 tbsp, prep: toasted}
steps:
  - uses: [short-grain-rice, water]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Bring the rice and water to a boil, cover and cook over the lowest heat for 15 minutes, until the water is absorbed. Leave it covered, off the heat, until you serve.
    fr: Portez le riz et l'eau à ébullition, couvrez et laissez cuire 15 minutes à feu très doux, jusqu'à absorption. Gardez le riz couvert, hors du feu, jusqu'au service.
    es: Lleva a ebullición el arroz con el agua, tapa y cuece 15 minutos a fuego mínimo, hasta que el arroz absorba el agua. Déjalo tapado fuera del fuego hasta servir.
  - uses: [gochujang, rice-vinegar, sugar, sesame-oil 1/2]
    en: While the rice cooks, stir the gochujang, vinegar, sugar and half the sesame oil into a glossy sauce.
    fr: Pendant la cuisson du riz, mélangez le gochujang, le vinaigre, le sucre et la moitié de l'huile de sésame jusqu'à obtenir une sauce brillante.
    es: Mientras se hace el arroz, mezcla el gochujang, el vinagre, el azúcar y la mitad del aceite de sésamo hasta obtener una salsa brillante.
  - uses: [bean-sprouts, spinach]
    timers: [{en: Sprouts, fr: Pousses de mungo, es: Brotes}]
    en: Boil the bean sprouts for 2 minutes, until translucent, and scoop them out. Dip the spinach in the same pot, just until wilted. Cool both under the tap and squeeze dry.
    fr: Faites blanchir les pousses de haricot mungo 2 minutes, jusqu'à ce qu'elles soient translucides, et retirez-les. Plongez les épinards un instant dans la même eau, juste pour les faire tomber. Rafraîchissez les deux légumes sous l'eau froide et pressez-les bien.
    es: Escalda los brotes 2 minutos, hasta que estén translúcidos, y sácalos. Mete las espinacas en la misma agua un momento, solo hasta que se ablanden. Enfría los brotes y las espinacas bajo el grifo y escúrrelos apretando con las manos.
  - uses: [sesame-oil 1/2, garlic-clove, salt]
    en: Mix the remaining sesame oil with the garlic and salt, and dress the sprouts and the spinach with it, keeping them apart.
    fr: Mélangez le reste de l'huile de sésame avec l'ail et le sel, puis assaisonnez-en séparément les pousses et les épinards.
    es: Mezcla el resto del aceite de sésamo con el ajo y la sal, y aliña por separado los brotes y las espinacas.
  - uses: [vegetable-oil 1/2, shiitake, soy-sauce]
    timers: [{en: Shiitake, fr: Shiitakés, es: Setas}]
    en: In a large frying pan, cook the shiitake in half the vegetable oil over medium-high heat for 5 minutes, until browned. Toss with the soy sauce, lift out and wipe the pan.
    fr: Dans une grande poêle, faites dorer les shiitakés 5 minutes à feu assez vif dans la moitié de l'huile neutre. Enrobez-les de sauce soja, réservez-les et essuyez la poêle.
    es: En una sartén grande, saltea las setas 5 minutos a fuego medio-alto con la mitad del aceite de girasol, hasta que se doren. Riégalas con la salsa de soja, sácalas y limpia la sartén.
  - uses: [vegetable-oil 1/2, egg]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Fry the eggs, in batches if need be, in the rest of the oil over medium heat for 3 minutes, until the whites are set and the yolks still runny. Use pasteurized eggs for anyone vulnerable.
    fr: Cuisez les œufs au plat 3 minutes à feu moyen dans le reste de l'huile, en plusieurs fois au besoin, jusqu'à ce que le blanc soit pris et le jaune encore coulant. Prenez des œufs pasteurisés pour les personnes fragiles.
    es: Fríe los huevos en el aceite restante 3 minutos a fuego medio, por tandas si hace falta, hasta que la clara esté cuajada y la yema siga líquida. Usa huevos pasteurizados para personas vulnerables.
  - uses: [carrot, cucumber, radish, sesame-seeds]
    en: Share the rice among bowls. Arrange the cooked vegetables and the raw carrots, cucumber and radishes in separate heaps, and top with an egg and sesame seeds. Add sauce at the table and mix everything hard.
    fr: Répartissez le riz dans des bols. Disposez en petits tas les légumes cuits et les crudités (carottes, concombre et radis), puis ajoutez un œuf par bol et les graines de sésame. À table, chacun ajoute de la sauce et mélange vigoureusement.
    es: Reparte el arroz en cuencos. Coloca en montoncitos las verduras cocinadas y la zanahoria, el pepino y los rabanitos crudos, y corona con el huevo y el sésamo. En la mesa, añade salsa y mézclalo todo bien.
