title: {en: Lemongrass tofu vermicelli bowl, fr: Bo bun au tofu à la citronnelle, es: Fideos de arroz con tofu a la hierba limón}
short: {en: Lemongrass tofu, fr: Bo bun au tofu, es: Fideos con tofu}
description:
  en: Tofu in a hot crust of lemongrass and chili, on cool noodles with handfuls of herbs.
  fr: Du tofu en croûte de citronnelle et de piment, sur des vermicelles frais et des herbes.
  es: Tofu con costra picante de hierba limón, sobre fideos fríos y puñados de hierbas.
cuisine: vietnamese
category: noodles
picture:
  vessel: stoneware-bowl
  colour: teal
  layers:
    - {part: sauce, colour: '#f3ead4', accent: cream}
    - {part: noodles, spread: 86, size: 0.95, colour: '#fdf4dc'}
    - {part: julienne, of: carrot, n: 20, at: [-42, -26], spread: 18, size: 1.3, turn: 60}
    - {part: cucumber, n: 4, place: fan, at: [32, -44], spread: 20, size: 1.2, turn: 30}
    - {part: cheese-cube, n: 10, place: heap, at: [10, 26], spread: [36, 30], size: 1.75, colour: '#e9a634'}
    - {part: sprig, at: [-46, 30], size: 1.5}
    - {part: chili, n: 5, at: [8, 26], spread: 30}
    - {part: nuts, n: 8, spread: 24}
alsoFor: [lunch]
vibes: [fresh, adventurous]
effort: medium
servings: 4
minutes: {active: 40, total: 45}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: rice-vermicelli, amount: 250 g}
  - {item: sugar, amount: 3 tbsp}
  - {item: water, amount: 120 ml, prep: warm}
  - {item: soy-sauce, amount: 5 tbsp}
  - {item: lime-juice, amount: 4 tbsp}
  - {item: lemongrass-stalk, amount: 4}
  - {item: red-chili, amount: 3}
  - {item: garlic-clove, amount: 3}
  - {item: vegetable-oil, amount: 3 tbsp}
  - {item: firm-tofu, amount: 500 g, prep: cubed}
  - {item: turmeric, amount: 1/2 tsp}
  - {item: carrot, amount: 2, prep: peeled-grated}
  - {item: cucumber, amount: 1, prep: in-matchsticks}
  - {item: mint, amount: 20 g, prep: leaves}
  - {item: thai-basil, amount: 20 g, prep: leaves}
  - {item: peanuts, amount: 50 g, prep: cracked}
steps:
  - uses: [rice-vermicelli]
    timers: [{en: Vermicelli, fr: Vermicelles, es: Fideos}]
    en: Boil the vermicelli for 3 minutes, until white and tender. Rinse under cold water and leave to drain well. Cut the vegetables while the water comes to a boil.
    fr: Cuisez les vermicelles 3 minutes à l'eau bouillante, jusqu'à ce qu'ils soient blancs et tendres. Rincez-les à l'eau froide et laissez-les bien égoutter. Taillez les légumes en attendant que l'eau bouille.
    es: Hierve los fideos 3 minutos, hasta que estén blancos y tiernos. Pásalos por agua fría y deja que escurran bien. Corta las verduras mientras esperas a que hierva el agua.
  - uses: [sugar, water, soy-sauce 4/5, lime-juice]
    en: For the dressing, dissolve the sugar in the water, then add the lime juice and most of the soy sauce.
    fr: Pour la sauce, faites dissoudre le sucre dans l'eau, puis ajoutez le jus de citron vert et presque toute la sauce soja.
    es: Para el aliño, disuelve el azúcar en el agua y añade el zumo de lima y casi toda la salsa de soja.
  - uses: [lemongrass-stalk, red-chili, garlic-clove]
    en: Peel the lemongrass down to its pale, tender core and slice it. Mince it with the chilies and garlic until as fine as breadcrumbs.
    fr: Ne gardez que le cœur pâle et tendre de la citronnelle et émincez-le. Hachez-le avec les piments et l'ail, aussi finement que de la chapelure.
    es: Pela la hierba limón hasta llegar al corazón tierno y córtalo en rodajas. Pícalo con las guindillas y los ajos, hasta que todo quede tan fino como pan rallado.
  - uses: [vegetable-oil, firm-tofu]
    timers: [{en: Tofu, fr: Tofu, es: Tofu}]
    en: Dry the tofu and fry it in the oil in a {pan} nonstick pan over medium-high heat for 8 minutes, turning, until it has a golden skin.
    fr: Épongez le tofu et faites-le rissoler dans l'huile, dans une poêle antiadhésive de {pan}, 8 minutes à feu assez vif, en le retournant, jusqu'à ce qu'il soit bien doré.
    es: Seca el tofu y fríelo en el aceite, en una sartén antiadherente de {pan}, 8 minutos a fuego medio-alto, hasta que esté dorado por todos lados.
  - uses: [turmeric, soy-sauce 1/5]
    timers: [{en: Lemongrass, fr: Citronnelle, es: Hierba limón}]
    en: Lower the heat to medium, add the lemongrass mixture and turmeric and stir for 3 minutes, until toasty. Sprinkle in the remaining soy sauce so that it all sticks.
    fr: Passez à feu moyen, ajoutez le hachis de citronnelle et le curcuma et remuez 3 minutes, jusqu'à ce que le mélange soit doré. Arrosez du reste de sauce soja pour que le tout adhère au tofu.
    es: Baja a fuego medio, añade la mezcla de hierba limón y la cúrcuma y remueve 3 minutos, hasta que se tueste. Rocía con la salsa de soja restante para que todo se adhiera al tofu.
  - uses: [carrot, cucumber, mint, thai-basil, peanuts]
    en: Fill bowls with the noodles, carrots, cucumber, mint and basil. Top with the hot tofu and peanuts and douse with dressing.
    fr: Garnissez les bols de vermicelles, de carottes, de concombre, de menthe et de basilic. Ajoutez le tofu chaud et les cacahuètes et arrosez de sauce.
    es: Llena los cuencos con los fideos, la zanahoria, el pepino, la menta y la albahaca. Pon encima el tofu caliente y los cacahuetes y baña con el aliño.
