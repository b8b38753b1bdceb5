title: {en: Castilian garlic soup, fr: Soupe à l'ail castillane, es: Sopa de ajo}
short: {en: Garlic soup, fr: Soupe à l'ail, es: Sopa de ajo}
description:
  en: Stale bread, garlic and smoked paprika, with ribbons of egg.
  fr: Du pain rassis, de l'ail et du paprika fumé, avec des filaments d'œuf.
  es: Pan de ayer, ajo, pimentón y hebras de huevo, como en Castilla.
cuisine: spanish
category: soup
picture:
  vessel: crock
  colour: clay
  layers:
    - {part: broth, colour: '#d0541c'}
    - {part: wilted-ribbon, of: egg, n: 9, size: 0.9, colour: '#fbe28c'}
    - {part: bread, n: 2, place: row, at: [-2, -18], spread: 24, size: 0.85, turn: -80, colour: '#f0c074'}
    - {part: lardon, n: 7, size: 1.1}
    - {part: golden-garlic, n: 4, spread: [50, 20], size: 1.2}
    - {part: rising-steam, at: [0, -72], over: true}
    - {part: golden-garlic, n: 2, place: row, at: [-62, 74], spread: 12, size: 1.9, colour: white, over: true}
alsoFor: [dinner]
vibes: [cozy, comforting]
effort: easy
servings: 4
minutes: {active: 22, total: 32}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: olive-oil, amount: 5 tbsp}
  - {item: garlic-clove, amount: 8, prep: thinly-sliced}
  - {item: serrano-ham, amount: 80 g, prep: finely-diced}
  - {item: country-bread, amount: 160 g, prep: stale}
  - {item: smoked-paprika, amount: 1 tbsp}
  - {item: chicken-stock, amount: 1.2 l}
  - {item: egg, amount: 4, prep: beaten}
  - {item: salt, amount: to taste}
steps:
  - uses: [olive-oil, garlic-clove]
    timers: [{en: Garlic, fr: Ail, es: Ajos}]
    en: Warm the olive oil and garlic together in a wide pot over medium-low heat for 3–4 minutes, until the slices are pale gold.
    fr: Dans une cocotte, chauffez ensemble l'huile et l'ail 3 à 4 minutes à feu assez doux, jusqu'à ce que les lamelles blondissent.
    es: Calienta el aceite con los ajos en una cazuela ancha a fuego medio-bajo de 3 a 4 minutos, hasta que empiecen a dorarse.
  - uses: [serrano-ham, country-bread]
    timers: [{en: Bread, fr: Pain, es: Pan}]
    en: Cut the bread into small, thin slices and add it with the ham. Turn over medium heat for 3 minutes, until it has soaked up the oil and is lightly toasted.
    fr: Taillez le pain en petites tranches fines et ajoutez-le avec le jambon. Remuez 3 minutes à feu moyen, jusqu'à ce que le pain ait bu l'huile et commence à dorer.
    es: Corta el pan en rebanaditas finas y añádelo con el jamón. Rehoga 3 minutos a fuego medio, hasta que el pan absorba el aceite y se tueste un poco.
  - uses: [smoked-paprika, chicken-stock]
    en: Pull the pot off the heat and stir in the paprika, which burns easily. Pour in the stock at once.
    fr: Hors du feu, ajoutez le paprika, qui brûle vite. Remuez et mouillez aussitôt avec le bouillon.
    es: Aparta la cazuela del fuego y añade el pimentón, que se quema enseguida. Remueve y moja al momento con el caldo.
  - timers: [{en: Soup, fr: Soupe, es: Sopa}]
    en: Bring to a boil, then simmer over low heat for 10 minutes, until the bread is swollen and silky.
    fr: Portez à ébullition, puis laissez mijoter 10 minutes à feu doux, jusqu'à ce que le pain soit gonflé et fondant.
    es: Lleva a ebullición y cuece 10 minutos a fuego suave, hasta que el pan esté hinchado y meloso.
  - uses: [egg, salt]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Pour in the eggs in a thin stream, stirring slowly, and simmer for 2 minutes, until set in ribbons. Taste before adding salt, and serve very hot.
    fr: Versez les œufs en filet en remuant lentement et laissez frémir 2 minutes, jusqu'à ce qu'ils prennent en filaments. Goûtez avant de saler et servez brûlant.
    es: Vierte los huevos en hilo, removiendo despacio, y cuece 2 minutos, hasta que cuajen en hebras. Prueba antes de añadir sal y sirve muy caliente.
