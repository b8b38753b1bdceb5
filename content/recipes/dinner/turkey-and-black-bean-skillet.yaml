title: {en: Turkey and black bean skillet, fr: Poêlée de dinde aux haricots noirs, es: Salteado de pavo con frijoles negros}
short: {en: Turkey skillet, fr: Poêlée de dinde, es: Pavo con frijoles}
description:
  en: Smoky ground turkey, beans and corn, to scoop up with tortilla chips.
  fr: Dinde hachée au paprika fumé, haricots et maïs, à déguster avec des chips de maïs.
  es: Pavo picado con pimentón, frijoles y maíz, para comer con totopos.
cuisine: american
category: poultry
picture:
  vessel: skillet
  layers:
    - {part: sauce, colour: '#c4501e'}
    - {part: mince, of: ground-turkey, n: 44, size: 1.6, colour: '#d0945a'}
    - {part: beans, n: 22, size: 1.3, colour: black}
    - {part: corn, n: 30, size: 1.4}
    - {part: avocado, n: 3, place: row, at: [-10, -10], spread: 12, size: 1.4, turn: -110}
    - {part: chip, n: 3, place: fan, at: [42, 42], spread: 24, size: 1.2, turn: -45, over: true}
    - {part: citrus-wedge, at: [-42, 38], size: 1.3, turn: 35, colour: lime}
vibes: [cozy, comforting]
effort: easy
servings: 4
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: olive-oil, amount: 2 tbsp}
  - {item: ground-turkey, amount: 500 g}
  - {item: salt, amount: 3/4 tsp}
  - {item: ground-cumin, amount: 2 tsp}
  - {item: smoked-paprika, amount: 2 tsp}
  - {item: canned-tomatoes, amount: 400 g}
  - {item: black-beans, amount: 250 g, prep: then-rinsed}
  - {item: corn, amount: 150 g}
  - {item: avocado, amount: 1, prep: diced}
  - {item: lime, amount: 1, prep: in-wedges}
  - {item: tortilla-chips, amount: 120 g}
steps:
  - uses: [olive-oil, ground-turkey, salt]
    timers: [{en: Turkey, fr: Dinde, es: Pavo}]
    en: Heat the oil in a {pan} skillet over high heat. Cook the turkey and salt for 6 minutes, breaking it up, until browned.
    fr: Chauffez l'huile à feu vif dans une poêle de {pan}. Faites dorer la dinde avec le sel 6 minutes, en l'égrenant.
    es: Calienta el aceite a fuego fuerte en una sartén de {pan}. Dora el pavo con la sal 6 minutos, desmenuzándolo.
  - uses: [ground-cumin, smoked-paprika, canned-tomatoes, black-beans, corn]
    timers: [{en: Beans, fr: Haricots, es: Frijoles}]
    en: Stir in the cumin and paprika, then the tomatoes, beans and corn. Simmer over medium heat for 7 minutes, until thick and the turkey is at 74 °C (165 °F).
    fr: Incorporez le cumin et le paprika, puis les tomates, les haricots et le maïs. Laissez épaissir 7 minutes à feu moyen ; la dinde doit atteindre 74 °C (165 °F).
    es: Añade el comino y el pimentón, y luego el tomate, los frijoles (alubias negras) y el maíz. Cuece 7 minutos a fuego medio, hasta que la salsa espese y el pavo alcance 74 °C (165 °F).
  - uses: [avocado, lime, tortilla-chips]
    en: Top with the avocado and serve with the lime and tortilla chips.
    fr: Garnissez d'avocat et servez avec le citron vert et les chips de maïs.
    es: Reparte el aguacate por encima y sirve con la lima y los totopos (nachos).
