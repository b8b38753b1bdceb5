title: {en: Beef stroganoff, fr: Bœuf Stroganov, es: Ternera Stroganoff}
short: {en: Beef stroganoff, fr: Bœuf Stroganov, es: Ternera Stroganoff}
description:
  en: Seared beef and mushrooms in sour cream sauce over egg noodles.
  fr: Du bœuf saisi et des champignons dans une sauce à la crème, sur des nouilles aux œufs.
  es: Ternera dorada y champiñones en salsa de nata agria, sobre fideos al huevo.
cuisine: american
category: meat
picture:
  vessel: plate
  colour: navy
  layers:
    - {part: ribbon-nest, spread: 78, colour: '#f7d67c'}
    - {part: sauce, spread: 54, colour: '#ecd0a4'}
    - {part: meat-strip, n: 11, spread: 42, size: 1.2, turn: 30}
    - {part: mushroom, n: 5, place: ring, spread: 38, size: 1.1, colour: '#c9965c'}
    - {part: dollop}
    - {part: flakes, n: 10, spread: 44}
vibes: [comforting, indulgent, cozy]
effort: easy
servings: 4
minutes: {active: 30, total: 30}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: sirloin, amount: 500 g, prep: in-thin-strips}
  - {item: salt, amount: to taste}
  - {item: black-pepper, amount: to taste}
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: butter, amount: 30 g}
  - {item: mushroom, amount: 250 g, prep: sliced}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: egg-noodles, amount: 300 g}
  - {item: flour, amount: 1 tbsp}
  - {item: beef-stock, amount: 300 ml}
  - {item: dijon-mustard, amount: 1 tbsp}
  - {item: sour-cream, amount: 160 g}
steps:
  - uses: [sirloin, salt, black-pepper, vegetable-oil]
    timers: [{en: Beef, fr: Bœuf, es: Ternera}]
    en: Put a pot of salted water on to boil. Season the beef, bought ready cut to save time, and sear it in the oil in a {pan} skillet over high heat for 3 minutes, until browned outside, in batches if crowded. Move it to a plate.
    fr: Mettez une casserole d'eau salée à bouillir. Assaisonnez le bœuf, acheté déjà émincé pour gagner du temps. Dans une poêle de {pan}, saisissez-le dans l'huile 3 minutes à feu vif, en plusieurs fois au besoin, jusqu'à ce qu'il soit doré. Réservez.
    es: Pon a hervir una olla de agua con sal. Salpimienta la ternera, comprada ya en tiras para ahorrar tiempo, y dórala con el aceite en una sartén de {pan}, 3 minutos a fuego fuerte, por tandas si hace falta. Pásala a un plato.
  - uses: [butter, mushroom, onion]
    timers: [{en: Mushrooms, fr: Champignons, es: Champiñones}]
    en: Melt the butter in the skillet over medium-high heat and cook the mushrooms and onion for 7 minutes, until dry and golden.
    fr: Dans la même poêle, faites revenir les champignons et l'oignon au beurre 7 minutes à feu assez vif, jusqu'à ce qu'ils soient secs et dorés.
    es: En la misma sartén, saltea los champiñones y la cebolla con la mantequilla 7 minutos a fuego medio-alto, hasta que pierdan el agua y se doren.
  - uses: [egg-noodles]
    timers: [{en: Noodles, fr: Nouilles, es: Fideos}]
    en: Meanwhile, boil the noodles for 6 minutes, or as the package says, until tender. Drain.
    fr: Pendant ce temps, cuisez les nouilles 6 minutes, ou le temps indiqué sur le paquet, jusqu'à ce qu'elles soient tendres. Égouttez.
    es: Mientras, cuece los fideos 6 minutos, o lo que indique el paquete, hasta que estén tiernos. Escúrrelos.
  - uses: [flour, beef-stock, dijon-mustard]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Stir the flour into the mushrooms, then the stock and mustard. Simmer for 4 minutes, until the sauce coats a spoon.
    fr: Saupoudrez les champignons de farine, remuez, puis incorporez le bouillon et la moutarde. Laissez frémir 4 minutes, jusqu'à ce que la sauce nappe la cuillère.
    es: Rehoga la harina con los champiñones y añade el caldo y la mostaza. Cuece 4 minutos, hasta que la salsa nape la cuchara.
  - uses: [sour-cream]
    en: Over low heat, stir in the sour cream and the beef with its juices. Warm through without boiling and spoon over the noodles.
    fr: À feu doux, incorporez la crème et le bœuf avec son jus. Réchauffez sans faire bouillir et servez sur les nouilles.
    es: A fuego bajo, incorpora la nata agria y la ternera con su jugo. Calienta sin que hierva y sirve sobre los fideos.
