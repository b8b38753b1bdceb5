title: {en: Ginger pork and cabbage bowls, fr: Poêlée de porc et de chou au gingembre, es: Salteado de cerdo y col con jengibre}
short: {en: Pork and cabbage, fr: Porc sauté au chou, es: Cerdo con col}
description:
  en: All the filling of an egg roll, straight from the skillet.
  fr: Toute la farce d'un pâté impérial, servie à la sortie de la poêle.
  es: Todo el relleno de un rollito de primavera, recién salido de la sartén.
cuisine: american
category: stir-fry
vibes: [light, cozy]
effort: easy
servings: 4
minutes: {active: 20, total: 20}
needs: []
ingredients:
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: ground-pork, amount: 600 g}
  - {item: ginger, amount: 1 tbsp, prep: grated}
  - {item: garlic-clove, amount: 3, prep: finely-chopped}
  - {item: cabbage, amount: 600 g, prep: shredded}
  - {item: carrot, amount: 2, prep: grated}
  - {item: soy-sauce, amount: 4 tbsp}
  - {item: rice-vinegar, amount: 1 tbsp}
  - {item: sesame-oil, amount: 2 tsp}
steps:
  - uses: [vegetable-oil, ground-pork]
    timers: [{en: Pork, fr: Porc, es: Cerdo}]
    en: Heat the oil in a wok over high heat. Cook the pork for 6 minutes, breaking it up, until browned and at 71 °C (160 °F). Cut the vegetables meanwhile.
    fr: Chauffez l'huile à feu vif dans un wok. Faites dorer le porc 6 minutes en l'égrenant, jusqu'à 71 °C (160 °F). Pendant ce temps, préparez les légumes.
    es: Calienta el aceite a fuego fuerte en un wok. Dora el cerdo 6 minutos, desmenuzándolo, hasta 71 °C (160 °F). Mientras, prepara las verduras.
  - uses: [ginger, garlic-clove, cabbage, carrot]
    timers: [{en: Cabbage, fr: Chou, es: Col}]
    en: Stir in the ginger and garlic, then the cabbage and carrots. Toss for 5 minutes, until wilted but still a little crisp.
    fr: 'Ajoutez le gingembre et l''ail, puis le chou et les carottes. Faites sauter 5 minutes : le chou doit tomber tout en restant un peu croquant.'
    es: Añade el jengibre y el ajo, y luego la col y las zanahorias. Saltea 5 minutos, hasta que la col merme pero siga algo crujiente.
  - uses: [soy-sauce, rice-vinegar, sesame-oil]
    en: Toss with the soy sauce, vinegar and sesame oil, and pile into bowls.
    fr: Assaisonnez de sauce soja, de vinaigre et d'huile de sésame, mélangez et servez dans des bols.
    es: Aliña con la salsa de soja, el vinagre y el aceite de sésamo, mezcla y sirve en cuencos.
