title: {en: Seared mushrooms on tahini beans, fr: Champignons poêlés sur purée de haricots au tahini, es: Champiñones sobre puré de alubias con tahini}
short: {en: Mushrooms and beans, fr: Champignons épicés, es: Puré con champiñones}
description:
  en: Spiced mushrooms over a warm, lemony mash of white beans.
  fr: Des champignons aux épices sur une purée tiède et citronnée de haricots blancs.
  es: Champiñones especiados sobre un puré templado de alubias al limón.
cuisine: middle-eastern
category: pulses
picture:
  vessel: side-bowl
  colour: teal
  layers:
    - {part: mash, colour: '#f6e4b8'}
    - {part: swirl, of: olive-oil, spread: [74, 36], colour: '#e3b030'}
    - {part: beans, n: 12, at: [0, 8], spread: [62, 18], size: 1.6, colour: '#fffaea'}
    - {part: button-mushroom, at: [-2, -44], size: 1.55, turn: 8, over: true}
    - {part: button-mushroom, at: [-42, -22], size: 1.5, turn: -25, over: true}
    - {part: button-mushroom, at: [40, -24], size: 1.5, turn: 28, over: true}
    - {part: button-mushroom, at: [0, -10], size: 1.6, turn: -8, over: true}
    - {part: flat-leaf, n: 2, place: row, at: [0, -28], spread: 22, size: 1.5, over: true}
    - {part: herbs, n: 14, size: 1.3}
alsoFor: [lunch]
vibes: [adventurous, comforting]
effort: easy
servings: 2
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: olive-oil, amount: 3 tbsp}
  - {item: mushroom, amount: 350 g, prep: quartered}
  - {item: white-beans, amount: 480 g, prep: then-rinsed}
  - {item: water, amount: 120 ml}
  - {item: tahini, amount: 3 tbsp}
  - {item: lemon-juice, amount: 2 tbsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: garlic-clove, amount: 2, prep: finely-chopped}
  - {item: ground-cumin, amount: 1 tsp}
  - {item: cinnamon, amount: 1/4 tsp}
  - {item: parsley, amount: 2 tbsp, prep: chopped}
steps:
  - uses: [olive-oil, mushroom]
    timers: [{en: Mushrooms, fr: Champignons, es: Champiñones}]
    en: Heat the oil in a {pan} skillet over high heat. Sear the mushrooms for 8 minutes, tossing halfway, until deep brown.
    fr: Chauffez l'huile à feu vif dans une poêle de {pan}. Saisissez-y les champignons 8 minutes en remuant à mi-cuisson, jusqu'à ce qu'ils soient bien dorés.
    es: Calienta el aceite a fuego fuerte en una sartén de {pan}. Saltea los champiñones 8 minutos, removiendo a media cocción, hasta que estén bien dorados.
  - uses: [white-beans, water, tahini, lemon-juice, salt 1/2]
    timers: [{en: Beans, fr: Haricots, es: Alubias}]
    en: Meanwhile, simmer the beans in the water for 4 minutes, until very soft. Mash with the tahini, lemon juice and half the salt, adding a splash of water if the mash is stiff.
    fr: Pendant ce temps, faites frémir les haricots dans l'eau 4 minutes, jusqu'à ce qu'ils soient fondants. Écrasez-les avec le tahini, le jus de citron et la moitié du sel, en ajoutant un peu d'eau si la purée est trop ferme.
    es: Mientras, cuece las alubias en el agua 4 minutos, hasta que estén muy tiernas. Aplástalas con el tahini, el zumo de limón y la mitad de la sal, y añade un chorrito de agua si el puré queda muy espeso.
  - uses: [garlic-clove, ground-cumin, cinnamon, salt 1/2, parsley]
    en: Stir the garlic, cumin, cinnamon and remaining salt into the mushrooms until fragrant. Pile onto the mash and scatter with the parsley.
    fr: Ajoutez aux champignons l'ail, le cumin, la cannelle et le reste du sel, et remuez jusqu'à ce que les épices embaument. Dressez sur la purée et parsemez de persil.
    es: Añade a los champiñones el ajo, el comino, la canela y el resto de la sal, y remueve hasta que suelten su aroma. Sirve sobre el puré, con el perejil.
