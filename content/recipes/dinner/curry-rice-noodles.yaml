title: {en: Curried rice noodles with vegetables, fr: Vermicelles de riz sautés au curry, es: Fideos de arroz salteados al curry}
short: {en: Curry noodles, fr: Vermicelles au curry, es: Fideos al curry}
description:
  en: Singapore-style noodles, golden with curry powder and full of crunch.
  fr: Des vermicelles façon Singapour, dorés au curry, avec des légumes croquants.
  es: Fideos al estilo de Singapur, con curry y verduras crujientes.
cuisine: chinese
category: noodles
picture:
  vessel: stoneware-bowl
  colour: black
  layers:
    - {part: sauce, colour: '#e9ac24'}
    - {part: noodles, spread: 88, size: 1, colour: '#f6be2c'}
    - {part: wilted-ribbon, of: cabbage, n: 7, colour: '#cfe096'}
    - {part: pepper-strip, n: 9, size: 1.2}
    - {part: peas, n: 16, size: 1.6, colour: '#7cbd42'}
    - {part: chopsticks, at: [6, 58], size: 0.95, turn: -22, over: true}
alsoFor: [lunch]
vibes: [adventurous, light]
effort: easy
servings: 2
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: water, amount: to cover}
  - {item: rice-vermicelli, amount: 150 g}
  - {item: vegetable-oil, amount: 2 tbsp}
  - {item: red-bell-pepper, amount: 1, prep: in-thin-strips}
  - {item: cabbage, amount: 150 g, prep: shredded}
  - {item: edamame, amount: 150 g}
  - {item: curry-powder, amount: 1 tbsp}
  - {item: soy-sauce, amount: 2 tbsp}
  - {item: sugar, amount: 1 tsp}
steps:
  - uses: [water, rice-vermicelli]
    timers: [{en: Noodles, fr: Vermicelles, es: Remojo de los fideos}]
    en: Boil the water while you cut the vegetables. Pour it over the vermicelli and soak for 3 minutes, until barely tender. Rinse and drain.
    fr: Faites bouillir l'eau pendant que vous coupez les légumes. Versez-la sur les vermicelles et laissez tremper 3 minutes, jusqu'à ce qu'ils soient à peine tendres. Rincez et égouttez.
    es: Hierve el agua mientras cortas las verduras. Viértela sobre los fideos y déjalos 3 minutos, hasta que estén casi tiernos. Enjuágalos y escúrrelos.
  - uses: [vegetable-oil, red-bell-pepper, cabbage, edamame]
    timers: [{en: Vegetables, fr: Légumes, es: Verduras}]
    en: Heat the oil in a {pan} skillet or a wok over high heat. Stir-fry the bell pepper, cabbage and edamame for 5 minutes, until hot through and lightly charred.
    fr: Chauffez l'huile à feu vif dans une sauteuse de {pan} ou un wok. Faites-y sauter le poivron, le chou et les edamames 5 minutes, jusqu'à ce qu'ils soient bien chauds et légèrement grillés.
    es: Calienta el aceite a fuego fuerte en una sartén honda de {pan} o un wok. Saltea el pimiento, el repollo y el edamame 5 minutos, hasta que estén bien calientes y algo tostados.
  - uses: [curry-powder, soy-sauce, sugar]
    timers: [{en: Noodles in the wok, fr: Vermicelles au wok, es: Fideos en el wok}]
    en: Stir in the curry powder, then the noodles, soy sauce and sugar. Toss for 2 minutes, until evenly golden.
    fr: Ajoutez le curry, puis les vermicelles, la sauce soja et le sucre. Faites sauter 2 minutes, jusqu'à ce que la couleur soit uniforme.
    es: Añade el curry y después los fideos, la salsa de soja y el azúcar. Saltea 2 minutos, hasta que los fideos tengan un color dorado uniforme.
