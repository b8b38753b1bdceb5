title: {en: Tuna noodle casserole, fr: Gratin de nouilles au thon, es: Gratinado de pasta con atún}
short: {en: Tuna casserole, fr: Gratin au thon, es: Gratinado de atún}
description:
  en: Noodles, tuna and peas in mushroom sauce, under a crunchy cheddar top.
  fr: Nouilles, thon et petits pois en sauce aux champignons, sous une croûte au cheddar.
  es: Pasta, atún y guisantes en salsa de champiñones, bajo una costra de cheddar.
cuisine: american
category: casserole
picture:
  vessel: baking-dish
  colour: blue
  layers:
    - {part: sauce, colour: '#f3dca0'}
    - {part: ribbon-nest, spread: [84, 72]}
    - {part: canned-tuna-flake, n: 7, at: [26, 0], spread: [42, 50], size: 1.3, colour: '#dca080'}
    - {part: mushroom, n: 3, at: [30, 0], spread: [36, 46], size: 1.2, colour: '#c48a4c'}
    - {part: peas, n: 18, at: [24, 0], spread: [48, 56], size: 1.4}
    - {part: melted-cheese, at: [-56, 0], spread: [42, 84], colour: '#f6c458'}
    - {part: mince, of: panko, n: 40, at: [-48, 0], spread: [28, 60], size: 0.9, colour: '#e9ae54'}
vibes: [comforting, cozy]
effort: medium
servings: 4
minutes: {active: 25, total: 50}
needs: [oven]
pan: {kind: dish, cm: [20, 30]}
ingredients:
  - {item: egg-noodles, amount: 250 g}
  - {item: salt, amount: to taste}
  - {item: butter, amount: 50 g}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: mushroom, amount: 200 g, prep: sliced}
  - {item: flour, amount: 35 g}
  - {item: milk, amount: 720 ml}
  - {item: canned-tuna, amount: 280 g}
  - {item: peas, amount: 150 g}
  - {item: black-pepper, amount: to taste}
  - {item: cheddar, amount: 120 g, prep: grated}
  - {item: panko, amount: 40 g}
steps:
  - uses: [egg-noodles, salt]
    timers: [{en: Noodles, fr: Nouilles, es: Fideos}]
    en: Heat the oven to 200 °C (400 °F). Boil the noodles in salted water for 4 minutes, until still firm, and drain.
    fr: Préchauffez le four à 200 °C (400 °F). Cuisez les nouilles 4 minutes à l'eau bouillante salée, en les gardant fermes, et égouttez.
    es: Calienta el horno a 200 °C (400 °F). Cuece los fideos 4 minutos en agua con sal, de modo que queden algo duros, y escúrrelos.
  - uses: [butter, onion, mushroom]
    timers: [{en: Mushrooms, fr: Champignons, es: Champiñones}]
    en: Meanwhile, cook the onion and mushrooms in the butter in a large, deep pan over medium-high heat for 7 minutes, until dry and golden.
    fr: Pendant ce temps, faites revenir l'oignon et les champignons au beurre 7 minutes à feu assez vif dans une grande sauteuse, jusqu'à ce que leur eau soit évaporée et qu'ils soient dorés.
    es: Mientras, saltea la cebolla y los champiñones con la mantequilla 7 minutos a fuego medio-alto en una cazuela grande, hasta que pierdan el agua y se doren.
  - uses: [flour, milk, canned-tuna, peas, salt, black-pepper]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Over medium heat, stir in the flour, then the milk little by little. Simmer for 4 minutes, stirring, until it coats a spoon. Fold the sauce, tuna and peas into the noodles in their pot, and season.
    fr: À feu moyen, incorporez la farine, puis le lait peu à peu. Laissez frémir 4 minutes en remuant, jusqu'à ce que la sauce soit nappante. Versez-la sur les nouilles, dans leur casserole, ajoutez le thon et les petits pois, mélangez délicatement et assaisonnez.
    es: Rehoga la harina a fuego medio y añade la leche poco a poco. Cuece 4 minutos sin dejar de remover, hasta que la salsa nape la cuchara. Mézclala con los fideos en su olla, incorpora el atún y los guisantes, y salpimienta.
  - uses: [cheddar, panko]
    timers: [{en: Casserole, fr: Gratin, es: Gratinado}]
    en: Spread in a {pan} baking dish and top with the cheddar and panko. Bake for 20 minutes, until golden and bubbling.
    fr: Versez dans un plat de {pan} et parsemez de cheddar et de panko. Enfournez 20 minutes, jusqu'à ce que le gratin dore et bouillonne.
    es: Pasa todo a una fuente de {pan} y cubre con el cheddar y el panko. Hornea 20 minutos, hasta que se dore y burbujee.
