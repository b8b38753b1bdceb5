title: {en: Green beans and potatoes with garlic oil, fr: Haricots verts et pommes de terre à l'ail, es: Judías verdes con patatas y ajada}
short: {en: Beans and potatoes, fr: Haricots à l'ail, es: Judías con patatas}
description:
  en: Green beans, potatoes and white beans under sizzling garlic and paprika oil.
  fr: Haricots verts, pommes de terre et haricots blancs, arrosés d'huile à l'ail et au paprika.
  es: Judías verdes, patatas y alubias con un refrito de ajo y pimentón.
cuisine: spanish
category: vegetables
picture:
  vessel: plate
  colour: navy
  layers:
    - {part: broth, spread: 68, colour: '#e07c2c'}
    - {part: beans, n: 24, spread: 60, size: 1.4, colour: cream}
    - {part: green-bean, n: 26, spread: 50, size: 1.5}
    - {part: new-potato, n: 8, spread: 50, size: 1.15}
    - {part: golden-garlic, n: 6, spread: 44, size: 0.8}
    - {part: dusting, of: smoked-paprika, spread: 44, colour: '#c9401c'}
alsoFor: [lunch]
vibes: [light, comforting]
effort: easy
servings: 4
minutes: {active: 15, total: 30}
needs: []
pan: {kind: skillet, cm: [26]}
ingredients:
  - {item: new-potato, amount: 800 g, prep: quartered}
  - {item: water, amount: to cover}
  - {item: salt, amount: to taste}
  - {item: green-beans, amount: 500 g, prep: trimmed}
  - {item: white-beans, amount: 400 g}
  - {item: olive-oil, amount: 6 tbsp}
  - {item: garlic-clove, amount: 5, prep: thinly-sliced}
  - {item: smoked-paprika, amount: 2 tsp}
  - {item: sherry-vinegar, amount: 1 tbsp}
steps:
  - uses: [new-potato, water, salt]
    timers: [{en: Potatoes, fr: Pommes de terre, es: Patatas}]
    en: In a {pan} pot, cover the potatoes generously with hot salted water, put on a lid and bring to a boil. Cook for 5 minutes, until the edges soften. Trim the green beans while you wait.
    fr: Dans un faitout de {pan}, couvrez largement les pommes de terre d'eau chaude salée et portez à ébullition à couvert. Cuisez 5 minutes, pour qu'elles commencent à s'attendrir. Équeutez les haricots verts en attendant.
    es: En una olla de {pan}, cubre bien las patatas con agua caliente, añade sal, tapa y lleva a ebullición. Cuécelas 5 minutos, hasta que empiecen a ablandarse. Aprovecha para limpiar las judías.
  - uses: [green-beans, white-beans]
    timers: [{en: Green beans, fr: Haricots verts, es: Judías verdes}]
    en: Add the green beans and boil for 8 minutes, until they and the potatoes are tender. Add the white beans, bring back to a boil and drain.
    fr: Ajoutez les haricots verts et cuisez 8 minutes, jusqu'à ce que tout soit tendre. Ajoutez les haricots blancs, laissez reprendre l'ébullition et égouttez.
    es: Añade las judías verdes y cuece 8 minutos, hasta que todo esté tierno. Agrega las alubias, deja que vuelva a hervir y escurre.
  - uses: [olive-oil, garlic-clove, smoked-paprika]
    timers: [{en: Garlic, fr: Ail, es: Ajos}]
    en: Meanwhile, fry the garlic in the oil over medium-low heat for 3 minutes, until pale gold. Take off the heat, let the sizzling stop and stir in the paprika.
    fr: Pendant ce temps, faites blondir l'ail dans l'huile 3 minutes à feu assez doux. Hors du feu, attendez que l'huile ne grésille plus et incorporez le paprika.
    es: Mientras, dora ligeramente los ajos en el aceite 3 minutos a fuego medio-bajo. Aparta del fuego, espera a que el aceite deje de chisporrotear y añade el pimentón.
  - uses: [sherry-vinegar, salt]
    en: Pour the garlic oil over the vegetables, sprinkle with the vinegar and salt and toss gently.
    fr: Versez l'huile à l'ail sur les légumes, ajoutez le vinaigre, salez et mélangez délicatement.
    es: Riega las verduras con este refrito (la ajada), añade el vinagre y un poco de sal, y mezcla con cuidado.
