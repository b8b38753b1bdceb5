title: {en: Tofu scramble with spinach, fr: Tofu brouillé aux épinards, es: Revuelto de tofu con espinacas}
short: {en: Tofu scramble, fr: Tofu brouillé, es: Revuelto de tofu}
description:
  en: Soft golden curds, warm with cumin and smoked paprika, and plenty of vegetables.
  fr: Une brouillade dorée et moelleuse au cumin et au paprika fumé, pleine de légumes.
  es: Dorado y jugoso, con comino, pimentón ahumado y mucha verdura.
cuisine: american
category: pulses
picture:
  vessel: skillet
  layers:
    - {part: mash, of: firm-tofu, colour: '#efc33e'}
    - {part: chunk, of: firm-tofu, n: 34, size: 1.05, colour: '#f6d150'}
    - {part: spinach, n: 8, size: 1.2}
    - {part: dice, of: red-bell-pepper, n: 14, size: 1.2, colour: red}
    - {part: cheese-cube, n: 7, colour: '#f7d765'}
    - {part: spring-onion, n: 8}
alsoFor: [lunch]
vibes: [light, cozy]
effort: easy
servings: 2
minutes: {active: 18, total: 18}
needs: []
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: firm-tofu, amount: 350 g, prep: patted-dry}
  - {item: olive-oil, amount: 2 tsp}
  - {item: red-bell-pepper, amount: 1/2, prep: finely-diced}
  - {item: spring-onion, amount: 2, prep: in-thin-rounds}
  - {item: turmeric, amount: 1/2 tsp}
  - {item: ground-cumin, amount: 1/2 tsp}
  - {item: smoked-paprika, amount: 1/2 tsp}
  - {item: oat-milk, amount: 60 ml}
  - {item: soy-sauce, amount: 1 tbsp}
  - {item: spinach, amount: 60 g}
  - {item: salt, amount: to taste}
steps:
  - uses: [firm-tofu]
    en: Crumble the tofu with your fingers into uneven pieces, the largest about the size of a hazelnut.
    fr: Émiettez le tofu du bout des doigts en morceaux irréguliers, pas plus gros qu'une noisette.
    es: Desmenuza el tofu con los dedos en trozos desiguales, no mayores que una avellana.
  - uses: [olive-oil, red-bell-pepper, spring-onion]
    timers: [{en: Vegetables, fr: Légumes, es: Verduras}]
    en: Heat the oil in a {pan} nonstick pan over medium heat. Cook the bell pepper and scallions for 4 minutes, until softened.
    fr: Chauffez l'huile à feu moyen dans une poêle antiadhésive de {pan}. Faites-y revenir le poivron et les oignons nouveaux 4 minutes, jusqu'à ce qu'ils soient tendres.
    es: Calienta el aceite a fuego medio en una sartén antiadherente de {pan}. Rehoga el pimiento y las cebolletas finas 4 minutos, hasta que se ablanden.
  - uses: [turmeric, ground-cumin, smoked-paprika]
    timers: [{en: Tofu, fr: Tofu, es: Tofu}]
    en: Stir in the turmeric, cumin and paprika, then the tofu. Cook for 4–5 minutes, turning often, until evenly yellow and no water is left in the pan.
    fr: Ajoutez le curcuma, le cumin et le paprika, puis le tofu. Faites sauter 4 à 5 minutes, jusqu'à ce que le tofu soit uniformément jaune et ne rende plus d'eau.
    es: Añade la cúrcuma, el comino y el pimentón, y enseguida el tofu. Saltea de 4 a 5 minutos, hasta que el tofu tenga un color amarillo uniforme y no quede agua en la sartén.
  - uses: [oat-milk, soy-sauce, spinach]
    timers: [{en: Spinach, fr: Épinards, es: Espinacas}]
    en: Add the oat milk, soy sauce and spinach. Fold for 1–2 minutes, until the leaves wilt and the scramble is moist but not wet.
    fr: Versez la boisson à l'avoine et la sauce soja, puis ajoutez les épinards. Remuez 1 à 2 minutes, le temps que les feuilles tombent et que la brouillade devienne moelleuse.
    es: Agrega la bebida de avena, la salsa de soja y las espinacas. Remueve de 1 a 2 minutos, hasta que las hojas mengüen y el revuelto quede jugoso.
  - uses: [salt]
    en: Taste, add salt, since tofu takes more than eggs do, and serve steaming hot.
    fr: Goûtez et salez, car le tofu demande plus de sel que les œufs, puis servez bien chaud.
    es: Prueba y ajusta de sal, porque el tofu necesita más que el huevo, y sirve bien caliente.
