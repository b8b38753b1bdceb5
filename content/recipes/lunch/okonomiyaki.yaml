title: {en: Okonomiyaki, fr: Okonomiyaki, es: Okonomiyaki}
short: {en: Okonomiyaki, fr: Okonomiyaki, es: Okonomiyaki}
description:
  en: Osaka's thick cabbage and bacon pancake, with sauce and dancing bonito.
  fr: L'épaisse galette d'Osaka au chou et au lard, nappée de sauce et couverte de bonite.
  es: La gruesa torta de repollo y beicon de Osaka, con salsa y copos de bonito.
cuisine: japanese
category: pancakes
picture:
  vessel: plate
  colour: sky
  layers:
    - {part: dough, spread: 76, colour: '#e2ac56'}
    - {part: julienne, of: cabbage, n: 22, place: ring, spread: 68, turn: 30, colour: '#b9cf6c'}
    - {part: sauce, spread: 62, colour: '#5f2a14'}
    - {part: drizzle, of: mayonnaise, spread: 60, size: 1.3}
    - {part: drizzle, of: mayonnaise, spread: 58, turn: 90}
    - {part: scrambled-egg, of: bonito-flakes, n: 14, place: heap, spread: 20, size: 0.75, colour: '#dfae8c'}
    - {part: spring-onion, n: 18, spread: 52}
alsoFor: [dinner]
vibes: [adventurous, indulgent]
effort: medium
servings: 2
minutes: {active: 35, total: 55}
needs: []
ingredients:
  - {item: flour, amount: 100 g}
  - {item: baking-powder, amount: 1/2 tsp}
  - {item: water, amount: 120 ml}
  - {item: soy-sauce, amount: 2 tsp}
  - {item: ketchup, amount: 2 tbsp}
  - {item: worcestershire, amount: 1 tbsp}
  - {item: oyster-sauce, amount: 1 tbsp}
  - {item: egg, amount: 2}
  - {item: cabbage, amount: 300 g, prep: finely-chopped}
  - {item: spring-onion, amount: 2, prep: thinly-sliced}
  - {item: ginger, amount: 15 g, prep: peeled-grated}
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: bacon-slice, amount: 4, prep: halved}
  - {item: mayonnaise, amount: 3 tbsp}
  - {item: bonito-flakes, amount: 5 g}
steps:
  - uses: [flour, baking-powder, water, soy-sauce]
    timers: [{en: Batter, fr: Repos de la pâte, es: Masa}]
    en: Whisk the flour, baking powder, water and soy sauce in a large bowl. Rest for 15 minutes, until smooth and slack.
    fr: Fouettez la farine, la levure, l'eau et la sauce soja dans un saladier. Laissez la pâte se détendre 15 minutes.
    es: Bate la harina, la levadura, el agua y la salsa de soja en un bol grande. Deja reposar la masa 15 minutos, hasta que esté lisa y fluida.
  - uses: [ketchup, worcestershire, oyster-sauce]
    en: For the glaze, stir the ketchup, Worcestershire sauce and oyster sauce together in a cup.
    fr: Pour le nappage, mélangez dans une tasse le ketchup, la sauce Worcestershire et la sauce d'huître.
    es: Para el glaseado, mezcla en una taza el kétchup, la salsa Worcestershire y la salsa de ostras.
  - uses: [egg, cabbage, spring-onion, ginger]
    en: Fold the eggs, cabbage, scallions and ginger into the batter. It should look like barely coated cabbage.
    fr: Incorporez à la pâte les œufs, le chou, les oignons nouveaux et le gingembre. Le chou doit être tout juste enrobé.
    es: Incorpora a la masa los huevos, el repollo, las cebolletas finas y el jengibre. La masa apenas debe envolver el repollo.
  - uses: [vegetable-oil, bacon-slice]
    timers: [{en: "Pancake, first side", fr: "Galette, 1re face", es: "Torta, primera cara"}]
    en: Heat a little oil in a nonstick pan over medium-low heat. Shape one serving of the mixture into a thumb-thick round and lay its share of bacon on top. Cover and cook for 5 minutes, until browned underneath. For a crowd, keep several pans going.
    fr: Chauffez un peu d'huile à feu assez doux dans une poêle antiadhésive. Formez-y une galette individuelle épaisse comme le pouce et couvrez-la de sa part de poitrine fumée. Cuisez 5 minutes à couvert, jusqu'à ce que le dessous dore. Pour une grande tablée, utilisez plusieurs poêles à la fois.
    es: Calienta un poco de aceite en una sartén antiadherente a fuego medio-bajo. Con una ración de la mezcla, forma en ella una torta de un dedo de grosor y cúbrela con su parte del beicon. Tapa y cocina 5 minutos, hasta que la base se dore. Si preparas muchas, usa varias sartenes a la vez.
  - timers: [{en: Bacon side, fr: Côté poitrine fumée, es: Lado del beicon}, {en: Pancake center, fr: Cœur de la galette, es: Centro de la torta}]
    en: Flip with a wide spatula, without pressing. Cover and cook for 5 minutes, until the bacon is browned. Flip again and cook uncovered for 2 minutes, until no wet batter shows in the center. Keep it warm under foil and repeat with the rest.
    fr: Retournez la galette avec une large spatule, sans appuyer. Couvrez et laissez dorer la poitrine fumée 5 minutes. Retournez de nouveau et comptez 2 minutes à découvert, jusqu'à ce que la pâte soit prise au centre. Gardez la galette au chaud sous de l'aluminium et cuisez les suivantes.
    es: Da la vuelta a la torta con una espátula ancha, sin aplastarla. Tapa y cocina 5 minutos, hasta que el beicon se dore. Gírala otra vez y déjala 2 minutos sin tapa, hasta que cuaje el centro. Mantenla caliente bajo papel de aluminio y repite con el resto.
  - uses: [mayonnaise, bonito-flakes]
    en: Brush with the glaze, zigzag with the mayonnaise and scatter with the bonito flakes, which wave in the heat.
    fr: Badigeonnez de nappage, tracez des zigzags de mayonnaise et parsemez de bonite, qui ondule à la chaleur.
    es: Pinta las tortas con el glaseado, dibuja un zigzag de mayonesa y esparce los copos de bonito, que bailan con el calor.
