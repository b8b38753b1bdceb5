title: {en: Ginger pork and cabbage bowls, fr: Poêlée de porc et de chou au gingembre, es: Salteado de cerdo y repollo con jengibre}
short: {en: Pork and cabbage, fr: Porc sauté au chou, es: Cerdo con repollo}
description:
  en: All the filling of an egg roll, stir-fried with thick noodles.
  fr: Toute la farce d'un pâté impérial, sautée au wok avec des nouilles.
  es: Todo el relleno de un rollito de primavera, salteado con fideos gruesos.
cuisine: american
category: stir-fry
picture:
  vessel: stoneware-bowl
  colour: teal
  layers:
    - {part: noodles, spread: 82, size: 2, colour: '#e3b876'}
    - {part: wilted-ribbon, of: cabbage, n: 18, size: 1.15, colour: '#cfdc8c'}
    - {part: mince, n: 36, spread: 56, size: 1.4, colour: '#a5683c'}
    - {part: julienne, of: carrot, n: 20, size: 1.2}
vibes: [light, cozy]
effort: easy
servings: 2
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: ground-pork, amount: 250 g}
  - {item: ginger, amount: 2 tsp, prep: grated}
  - {item: garlic-clove, amount: 2, prep: finely-chopped}
  - {item: cabbage, amount: 250 g, prep: shredded}
  - {item: carrot, amount: 1, prep: grated}
  - {item: udon, amount: 200 g}
  - {item: soy-sauce, amount: 2 1/2 tbsp}
  - {item: rice-vinegar, amount: 2 tsp}
  - {item: sesame-oil, amount: 1 tsp}
steps:
  - uses: [vegetable-oil, ground-pork]
    timers: [{en: Pork, fr: Porc, es: Cerdo}]
    en: Heat the oil in a {pan} skillet or a wok over high heat. Cook the pork for 6 minutes, breaking it up, until browned and at 71 °C (160 °F). Cut the vegetables meanwhile.
    fr: Chauffez l'huile à feu vif dans une sauteuse de {pan} ou un wok. Faites-y dorer le porc 6 minutes en l'égrenant, jusqu'à ce que la viande atteigne 71 °C (160 °F). Pendant ce temps, préparez les légumes.
    es: Calienta el aceite a fuego fuerte en una sartén honda de {pan} o un wok. Dora el cerdo 6 minutos, desmenuzándolo, hasta que alcance 71 °C (160 °F). Mientras, prepara las verduras.
  - uses: [ginger, garlic-clove, cabbage, carrot, udon]
    timers: [{en: Cabbage, fr: Chou, es: Repollo}]
    en: Stir in the ginger and garlic, then the cabbage, carrot and udon. Toss for 5 minutes, until the noodles separate and the cabbage is wilted but still a little crisp.
    fr: 'Ajoutez le gingembre et l''ail, puis le chou, la carotte et les udon. Faites sauter 5 minutes : les nouilles doivent se détacher les unes des autres et le chou rester un peu croquant.'
    es: Añade el jengibre y el ajo, y luego el repollo, la zanahoria y los fideos. Saltea 5 minutos, hasta que los fideos se suelten y el repollo se ablande pero siga algo crujiente.
  - uses: [soy-sauce, rice-vinegar, sesame-oil]
    en: Toss with the soy sauce, vinegar and sesame oil, and pile into bowls.
    fr: Assaisonnez de sauce soja, de vinaigre et d'huile de sésame, mélangez et servez dans des bols.
    es: Aliña con la salsa de soja, el vinagre y el aceite de sésamo, mezcla y sirve en cuencos.
