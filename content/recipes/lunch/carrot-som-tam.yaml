title: {en: Som tam-style carrot and green bean salad, fr: Carottes et haricots verts façon som tam, es: Ensalada de zanahoria y judías al estilo som tam}
short: {en: Carrot som tam, fr: Som tam de carottes, es: Som tam de zanahoria}
description:
  en: A pounded Thai salad that is hot, sour, salty and sweet all at once.
  fr: Une salade thaïe pilée au mortier, à la fois piquante, acide, salée et sucrée.
  es: Una ensalada tailandesa de mortero, picante, ácida, salada y dulce a la vez.
cuisine: thai
category: salad
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: lettuce-scoop, of: cabbage, at: [-38, -32], size: 1.1, turn: 45, colour: '#c3dd8a'}
    - {part: sauce, spread: 56, colour: '#e5862c'}
    - {part: julienne, of: carrot, n: 90, place: heap, spread: 50, size: 1.5, colour: orange}
    - {part: green-bean, n: 11, spread: 46, size: 1.1}
    - {part: cherry-tomato, n: 7, spread: 48, size: 1.2}
    - {part: nuts, n: 16, place: heap, spread: 26, size: 1.1}
    - {part: chili, n: 5, spread: 42}
vibes: [adventurous, fresh, light]
effort: easy
servings: 2
minutes: {active: 25, total: 25}
needs: []
ingredients:
  - {item: green-beans, amount: 120 g, prep: trimmed}
  - {item: garlic-clove, amount: 2}
  - {item: red-chili, amount: 1-2, prep: in-rounds}
  - {item: brown-sugar, amount: 4 tsp}
  - {item: lime-juice, amount: 3 tbsp}
  - {item: fish-sauce, amount: 2 tbsp}
  - {item: cherry-tomato, amount: 10, prep: halved}
  - {item: carrot, amount: 300 g, prep: peeled}
  - {item: peanuts, amount: 40 g, prep: cracked}
  - {item: cabbage, amount: 150 g, prep: in-wedges}
steps:
  - uses: [green-beans]
    timers: [{en: Beans, fr: Haricots, es: Judías}]
    en: Snap the green beans into short lengths and boil for 4–5 minutes, until cooked but still firm. Cool under running water and drain.
    fr: Cassez les haricots verts en tronçons et cuisez-les 4 à 5 minutes à l'eau bouillante, en les gardant fermes. Rafraîchissez et égouttez.
    es: Trocea las judías verdes y hiérvelas de 4 a 5 minutos, hasta que estén al dente. Enfríalas bajo el grifo y escúrrelas.
  - uses: [garlic-clove, red-chili, brown-sugar, lime-juice, fish-sauce]
    en: Pound the garlic, chili and sugar to a rough paste in a mortar. Stir in the lime juice and fish sauce and scrape into a sturdy bowl. For a crowd, divide everything among several bowls.
    fr: Pilez grossièrement l'ail, le piment et la cassonade au mortier. Délayez avec le jus de citron vert et le nuoc-mâm, puis versez dans un saladier solide. Pour une grande tablée, répartissez les ingrédients dans plusieurs saladiers.
    es: Maja el ajo, la guindilla y el azúcar en el mortero hasta obtener una pasta gruesa. Añade el zumo de lima y la salsa de pescado y pásalo todo a un bol resistente. Si preparas mucha cantidad, reparte los ingredientes entre varios boles.
  - uses: [cherry-tomato]
    en: Add the beans and tomatoes and bruise them with the pestle, until the beans split and the tomatoes give up their juice.
    fr: Ajoutez les haricots et les tomates et écrasez-les à peine au pilon, jusqu'à ce que les haricots se fendent et que les tomates rendent leur jus.
    es: Agrega las judías y los tomates y golpéalos con la mano del mortero, hasta que las judías se abran y los tomates suelten su jugo.
  - uses: [carrot]
    timers: [{en: Carrots, fr: Carottes, es: Zanahorias}]
    en: Shred the carrots into long strands with a julienne peeler or coarse grater. Add to the bowl, then pound lightly and turn for 1 minute, until they soften slightly.
    fr: Taillez les carottes en longs filaments, à l'éplucheur à julienne ou à la grosse râpe. Ajoutez-les dans le saladier, puis pilez doucement 1 minute en les retournant, pour les assouplir.
    es: Corta las zanahorias en hebras largas con un pelador de juliana o un rallador grueso. Añádelas al bol y golpéalas con suavidad 1 minuto, removiendo, hasta que se ablanden un poco.
  - uses: [peanuts, cabbage]
    en: Heap onto plates with all the dressing and scatter with the peanuts. Serve with the raw cabbage, to nibble when the heat builds.
    fr: Dressez avec toute la sauce et parsemez de cacahuètes. Servez avec le chou cru, à croquer pour apaiser le feu du piment.
    es: Sirve con todo el aliño y esparce los cacahuetes por encima. Acompaña con el repollo crudo, que alivia el picante.
