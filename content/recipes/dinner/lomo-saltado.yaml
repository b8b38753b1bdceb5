title: {en: Lomo saltado, fr: Bœuf sauté à la péruvienne, es: Lomo saltado}
short: {en: Lomo saltado, fr: Lomo saltado, es: Lomo saltado}
description:
  en: Peru's smoky stir-fry of steak, onion and tomato, with fries tossed into the juices.
  fr: Bœuf, oignon et tomate saisis au wok, avec des frites qui s'imbibent de jus.
  es: Ternera, cebolla y tomate a fuego vivo, con patatas fritas que se empapan del jugo.
cuisine: peruvian
category: stir-fry
picture:
  vessel: plate
  layers:
    - {part: sauce, spread: 66, colour: '#8a4a22'}
    - {part: fries, n: 26, spread: 56, size: 1.35}
    - {part: meat-strip, n: 10, spread: 44, size: 1.35, colour: '#74361c'}
    - {part: tomato-wedge, n: 5, spread: 50, size: 1.2}
    - {part: onion-sliver, n: 8, spread: 50, size: 1.4, colour: '#a5508c'}
    - {part: fries, n: 5, spread: 40, size: 1.2}
    - {part: flat-leaf, n: 4, spread: 40, size: 1.3}
alsoFor: [lunch]
vibes: [indulgent, comforting]
effort: medium
servings: 4
minutes: {active: 25, total: 40}
needs: [oven]
ingredients:
  - {item: frozen-fries, amount: 600 g}
  - {item: sirloin, amount: 600 g, prep: in-strips}
  - {item: salt, amount: 1/2 tsp}
  - {item: ground-cumin, amount: 1/2 tsp}
  - {item: soy-sauce, amount: 3 tbsp}
  - {item: red-wine-vinegar, amount: 2 tbsp}
  - {item: oyster-sauce, amount: 1 tbsp}
  - {item: beef-stock, amount: 60 ml}
  - {item: vegetable-oil, amount: 3 tbsp}
  - {item: red-onion, amount: 2, prep: in-wedges}
  - {item: red-chili, amount: 1, prep: in-thin-strips}
  - {item: garlic-clove, amount: 3, prep: finely-chopped}
  - {item: tomato, amount: 3, prep: in-wedges}
  - {item: cilantro, amount: 4 tbsp, prep: chopped}
steps:
  - uses: [frozen-fries]
    timers: [{en: Fries, fr: Frites, es: Patatas}]
    en: Heat the oven to 220 °C (425 °F). Spread the fries on a baking sheet and bake for 20–22 minutes, until very crisp, while you cut everything else. If they need several sheets, swap these halfway through.
    fr: Préchauffez le four à 220 °C (425 °F). Étalez les frites sur une plaque et enfournez 20 à 22 minutes, jusqu'à ce qu'elles soient très croustillantes. S'il faut plusieurs plaques, intervertissez-les à mi-cuisson. Pendant ce temps, découpez les autres ingrédients.
    es: Precalienta el horno a 220 °C (425 °F). Extiende las patatas en una bandeja y hornéalas de 20 a 22 minutos, hasta que estén muy crujientes. Si necesitas varias bandejas, intercámbialas a media cocción. Mientras, corta todo lo demás.
  - uses: [sirloin, salt, ground-cumin, soy-sauce, red-wine-vinegar, oyster-sauce, beef-stock]
    en: Dry the steak and toss it with the salt and cumin. Mix the soy sauce, vinegar, oyster sauce and stock in a bowl and set it by the stove.
    fr: Épongez le faux-filet et mélangez-le avec le sel et le cumin. Réunissez dans un bol la sauce soja, le vinaigre, la sauce d'huître et le bouillon.
    es: Seca la ternera y sazónala con la sal y el comino. Mezcla en un bol la salsa de soja, el vinagre, la salsa de ostras y el caldo, y ten esta salsa a mano.
  - uses: [vegetable-oil 2/3]
    timers: [{en: Steak, fr: Bœuf, es: Carne}]
    en: When the fries are nearly done, heat most of the oil in a wok until it smokes. Sear the meat in small batches for 2 minutes, until charred outside and pink within, and lift it out.
    fr: Quand les frites sont presque prêtes, chauffez dans un wok la plus grande partie de l'huile jusqu'à ce qu'elle fume. Saisissez la viande par petites quantités 2 minutes, pour qu'elle soit grillée en surface et rosée à cœur, puis retirez-la.
    es: Cuando las patatas estén casi listas, calienta casi todo el aceite en un wok hasta que humee. Saltea la carne en tandas pequeñas 2 minutos, hasta que esté tostada por fuera y rosada por dentro, y sácala.
  - uses: [vegetable-oil 1/3, red-onion, red-chili, garlic-clove, tomato]
    timers: [{en: Onions, fr: Oignons, es: Cebolla}, {en: Tomatoes, fr: Tomates, es: Tomate}]
    en: Still on high heat, blister the onions and chili (fresh ají amarillo, or else red chili) in the remaining oil for 2 minutes, keeping their crunch. Add the garlic and tomatoes for 1 minute, until just softening. Work in batches if crowded.
    fr: Toujours à feu vif, faites sauter les oignons et le piment (ají amarillo frais ou, à défaut, piment rouge) dans le reste d'huile 2 minutes, en les gardant croquants. Ajoutez l'ail et les tomates et faites sauter encore 1 minute, juste pour les attendrir. Procédez en plusieurs fois au besoin.
    es: Siempre a fuego fuerte, saltea las cebollas y el ají amarillo fresco (o, en su lugar, la guindilla) en el aceite restante 2 minutos, sin que dejen de estar crujientes. Añade el ajo y los tomates y saltea 1 minuto, hasta que empiecen a ablandarse. Hazlo por tandas si falta espacio.
  - uses: [cilantro]
    en: Return the meat, pour the sauce down the side of the wok and let it boil up. Fold in the fries and cilantro, in a large warm bowl if the wok is too full, and serve before they soften.
    fr: Remettez la viande, versez la sauce le long de la paroi et donnez un bouillon. Ajoutez les frites et la coriandre, dans un grand saladier chaud si le wok est trop plein, et servez avant que les frites ne ramollissent.
    es: Devuelve la carne al wok, vierte la salsa por el borde y deja que dé un hervor. Mezcla con las patatas y el cilantro, en una fuente grande y caliente si no caben en el wok, y sirve antes de que las patatas se ablanden.
