title: {en: Sloppy joes, fr: Sloppy joes au bœuf, es: Sloppy joes de ternera}
short: {en: Sloppy joes, fr: Sloppy joes, es: Sloppy joes}
description:
  en: Sweet and tangy beef piled into toasted buns, with carrot sticks and pickles.
  fr: Du bœuf en sauce aigre-douce dans des pains toastés, avec carottes et cornichons.
  es: Carne en salsa agridulce dentro de panes tostados, con zanahoria y pepinillos.
cuisine: american
category: sandwich
picture:
  vessel: side-plate
  colour: teal
  layers:
    - {part: bun-bottom, at: [-4, 36], size: 1.05}
    - {part: sauce, at: [-4, 18], spread: [64, 22], colour: '#a5341a'}
    - {part: mince, n: 90, at: [-4, 10], spread: [62, 22], size: 1.5, colour: '#a5421f'}
    - {part: mince, n: 9, at: [-30, 58], spread: [30, 6], size: 1.3, colour: '#a5421f'}
    - {part: dice, of: green-bell-pepper, n: 7, at: [-4, 16], spread: [54, 14], colour: green}
    - {part: cucumber, n: 3, place: row, at: [-4, -10], spread: 34, size: 1.2, colour: '#bfc468', accent: '#5c7030'}
    - {part: bun-top, at: [-2, -38], size: 1.05, turn: 6}
    - {part: fries, of: carrot, n: 4, at: [56, 56], spread: 8, size: 1.2, turn: -28, colour: orange}
alsoFor: [lunch]
vibes: [comforting, indulgent]
effort: easy
servings: 4
minutes: {active: 20, total: 30}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: ground-beef, amount: 500 g}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: green-bell-pepper, amount: 1, prep: finely-diced}
  - {item: ketchup, amount: 6 tbsp}
  - {item: passata, amount: 240 ml}
  - {item: worcestershire, amount: 1 tbsp}
  - {item: yellow-mustard, amount: 1 tbsp}
  - {item: brown-sugar, amount: 2 tsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: burger-bun, amount: 4, whole: true}
  - {item: carrot, amount: 4, prep: in-sticks}
  - {item: dill-pickle, amount: 2, prep: in-rounds}
steps:
  - uses: [vegetable-oil, ground-beef, onion, green-bell-pepper]
    timers: [{en: Beef, fr: Bœuf, es: Carne}]
    en: Heat the oil in a {pan} skillet over medium-high heat. Fry the beef, onion and bell pepper for 8 minutes, breaking up the meat, until browned and at 71 °C (160 °F). Spoon off excess fat.
    fr: Dans une poêle de {pan}, faites dorer le bœuf, l'oignon et le poivron dans l'huile 8 minutes à feu assez vif, en égrenant la viande, jusqu'à ce qu'elle atteigne 71 °C (160 °F). Retirez l'excès de gras.
    es: En una sartén de {pan}, sofríe en el aceite la carne, la cebolla y el pimiento 8 minutos a fuego medio-alto, deshaciendo la carne, hasta que se dore y alcance 71 °C (160 °F). Retira el exceso de grasa.
  - uses: [ketchup, passata, worcestershire, yellow-mustard, brown-sugar, salt]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Stir in the ketchup, passata, Worcestershire sauce, mustard, sugar and salt. Simmer gently for 8 minutes, until the mixture mounds on a spoon. Add a splash of water if it dries.
    fr: Incorporez le ketchup, le coulis, la sauce Worcestershire, la moutarde, la cassonade et le sel. Laissez réduire 8 minutes à feu doux, jusqu'à ce que le mélange tienne dans la cuillère. Versez un peu d'eau s'il se dessèche.
    es: Añade el kétchup, el tomate, la salsa Worcestershire, la mostaza, el azúcar y la sal. Cuece 8 minutos a fuego suave, hasta que la mezcla quede bien espesa. Agrega un chorrito de agua si se seca.
  - uses: [burger-bun]
    timers: [{en: Buns, fr: Pains, es: Panes}]
    en: Meanwhile, split the buns and toast them cut side down in a dry pan for 2 minutes, until golden, in batches if need be.
    fr: Pendant ce temps, ouvrez les pains et faites-les dorer 2 minutes à sec dans une poêle, côté mie, en plusieurs fois au besoin.
    es: Mientras, abre los panes y tuéstalos 2 minutos por el lado del corte en una sartén sin aceite, hasta que se doren. Hazlo por tandas si no caben.
  - uses: [carrot, dill-pickle]
    en: Pile the beef into the buns, top with the pickles and serve with the carrot sticks.
    fr: Garnissez les pains avec la viande et les cornichons, et servez avec les bâtonnets de carotte.
    es: Rellena los panes con la carne y los pepinillos y sirve con los bastones de zanahoria.
