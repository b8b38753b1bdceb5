title: {en: Chili con carne, fr: Chili con carne, es: Chili con carne}
short: {en: Chili con carne, fr: Chili con carne, es: Chili con carne}
description:
  en: Beef and red beans, simmered dark and smoky with chipotle and cumin.
  fr: Bœuf et haricots rouges mijotés dans une sauce fumée au chipotle et au cumin.
  es: Ternera y alubias rojas en un guiso oscuro y ahumado, con chipotle y comino.
cuisine: american
category: stew
picture:
  vessel: side-bowl
  colour: navy
  layers:
    - {part: sauce, colour: '#8f2a16'}
    - {part: mince, n: 44, size: 1.4, colour: '#74301a'}
    - {part: beans, n: 30, size: 1.5, colour: '#9c2420'}
    - {part: dice, of: red-bell-pepper, n: 10, size: 1.1, colour: red}
    - {part: chip, n: 3, place: fan, at: [44, -38], spread: 18, size: 1.16, turn: 20, over: true}
    - {part: dollop, at: [-8, -14], size: 1.4}
alsoFor: [lunch]
vibes: [cozy, comforting]
effort: medium
servings: 4
minutes: {active: 25, total: 70}
needs: []
pan: {kind: skillet, cm: [26]}
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: ground-beef, amount: 500 g}
  - {item: onion, amount: 1, prep: chopped}
  - {item: red-bell-pepper, amount: 1, prep: diced}
  - {item: garlic-clove, amount: 3, prep: chopped}
  - {item: ground-cumin, amount: 1 tbsp}
  - {item: paprika, amount: 1 tbsp}
  - {item: dried-oregano, amount: 1 tsp}
  - {item: chipotle, amount: 1 tbsp}
  - {item: canned-tomatoes, amount: 800 g}
  - {item: beef-stock, amount: 240 ml}
  - {item: cocoa, amount: 2 tsp}
  - {item: salt, amount: 1 tsp}
  - {item: kidney-beans, amount: 480 g}
  - {item: cider-vinegar, amount: 2 tsp}
  - {item: sour-cream, amount: to serve}
  - {item: tortilla-chips, amount: to serve}
steps:
  - uses: [vegetable-oil, ground-beef]
    timers: [{en: Beef, fr: Bœuf, es: Carne}]
    en: Heat the oil in a heavy {pan} pot over high heat. Press in the beef and let it form a crust before breaking it up; cook for 7 minutes, until well browned. Work in batches if space is short.
    fr: Chauffez l'huile à feu vif dans une cocotte de {pan}. Étalez-y le bœuf, laissez une croûte se former avant de l'émietter et faites-le bien dorer pendant 7 minutes. Procédez en plusieurs fois si la place manque.
    es: Calienta el aceite a fuego fuerte en una cazuela de {pan}. Extiende la carne, deja que forme una costra antes de desmenuzarla y cocínala 7 minutos, hasta que esté bien dorada. Hazlo por tandas si falta espacio.
  - uses: [onion, red-bell-pepper]
    timers: [{en: Vegetables, fr: Légumes, es: Verduras}]
    en: Lower the heat to medium, add the onion and bell pepper and cook for 6 minutes, until softened.
    fr: Passez à feu moyen, ajoutez l'oignon et le poivron et laissez-les s'attendrir 6 minutes.
    es: Baja a fuego medio, añade la cebolla y el pimiento y sofríe 6 minutos, hasta que se ablanden.
  - uses: [garlic-clove, ground-cumin, paprika, dried-oregano, chipotle]
    timers: [{en: Spices, fr: Épices, es: Especias}]
    en: Stir in the garlic, cumin, paprika, oregano and chipotle for 1 minute, until the fat turns red.
    fr: Ajoutez l'ail, le cumin, le paprika, l'origan et le chipotle, et remuez 1 minute, jusqu'à ce que le gras rougisse.
    es: Echa el ajo, el comino, el pimentón, el orégano y el chipotle, y remueve 1 minuto, hasta que la grasa se tiña de rojo.
  - uses: [canned-tomatoes, beef-stock, cocoa, salt]
    timers: [{en: Chili, fr: Chili, es: Chili}]
    en: Add the tomatoes, stock, cocoa and salt, scraping the bottom. Simmer, half covered, over low heat for 30 minutes, until dark and the beef is tender, well past 71 °C (160 °F). Add water if it sticks.
    fr: Ajoutez les tomates, le bouillon, le cacao et le sel en grattant le fond. Laissez mijoter 30 minutes à feu doux, à demi couvert, jusqu'à ce que la sauce fonce et que la viande soit tendre, bien au-delà de 71 °C (160 °F). Ajoutez de l'eau si la sauce attache.
    es: Incorpora el tomate, el caldo, el cacao y la sal, raspando el fondo. Cuece a medio tapar 30 minutos a fuego bajo, hasta que el guiso se oscurezca y la carne esté tierna, muy por encima de 71 °C (160 °F). Añade agua si se pega.
  - uses: [kidney-beans]
    timers: [{en: Beans, fr: Haricots, es: Alubias}]
    en: Add the beans and cook uncovered for 12 minutes, stirring now and then, until the chili mounds on a spoon.
    fr: Ajoutez les haricots et poursuivez 12 minutes à découvert en remuant de temps en temps, jusqu'à ce que le chili se tienne dans la cuillère.
    es: Añade las alubias y cuece destapado 12 minutos, removiendo de vez en cuando, hasta que el chili esté bien espeso.
  - uses: [cider-vinegar, sour-cream, tortilla-chips]
    en: Stir in the vinegar and ladle into bowls. Top with sour cream and serve with tortilla chips for scooping.
    fr: Incorporez le vinaigre et servez dans des bols, avec de la crème fraîche et des chips de maïs à y tremper.
    es: Añade el vinagre y sirve en cuencos, con nata agria por encima y los totopos (nachos) para mojar.
