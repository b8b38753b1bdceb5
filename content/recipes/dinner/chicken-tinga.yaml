title: {en: Chicken tinga, fr: Tinga de poulet, es: Tinga de pollo}
short: {en: Chicken tinga, fr: Tinga de poulet, es: Tinga de pollo}
description:
  en: Shredded chicken in smoky chipotle and tomato sauce, with tortillas and avocado.
  fr: Du poulet effiloché à la tomate et au chipotle fumé, avec tortillas et avocat.
  es: Pollo desmenuzado en salsa de tomate y chipotle, con tortillas y aguacate.
cuisine: mexican
category: tortillas
picture:
  vessel: stoneware-bowl
  colour: yellow
  layers:
    - {part: sauce, colour: '#9c2816'}
    - {part: shreds, n: 28, size: 1.35, colour: '#dc6230'}
    - {part: onion-sliver, n: 8, colour: '#f3b070'}
    - {part: avocado, n: 3, place: fan, at: [32, -32], spread: 16, size: 1.3, turn: 40}
    - {part: tortilla-quarter, n: 2, place: row, at: [-42, 44], spread: 12, size: 1.25, turn: 45, over: true}
    - {part: citrus-wedge, at: [44, 42], size: 1.3, turn: -40, colour: lime}
alsoFor: [lunch]
vibes: [cozy, comforting]
effort: easy
servings: 4
minutes: {active: 25, total: 30}
needs: []
pan: {kind: skillet, cm: [28]}
ahead: {en: cooked or rotisserie chicken, fr: du poulet cuit ou rôti, es: pollo cocido o asado}
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: vegetable-oil, amount: 2 tbsp}
  - {item: onion, amount: 2, prep: thin-half-moons}
  - {item: garlic-clove, amount: 2, prep: finely-chopped}
  - {item: chipotle, amount: 4 tsp}
  - {item: dried-oregano, amount: 1 tsp}
  - {item: passata, amount: 360 ml}
  - {item: chicken-stock, amount: 120 ml}
  - {item: cooked-chicken, amount: 450 g, prep: pulled}
  - {item: salt, amount: to taste}
  - {item: corn-tortilla, amount: 12}
  - {item: avocado, amount: 1, prep: sliced}
  - {item: romaine, amount: 1/2, prep: shredded}
  - {item: lime, amount: 1, prep: in-wedges}
steps:
  - uses: [vegetable-oil, onion]
    timers: [{en: Onions, fr: Oignons, es: Cebolla}]
    en: Cook the onions in the oil in a deep {pan} skillet over medium heat for 8 minutes, until soft and lightly golden. Shred the chicken meanwhile.
    fr: Dans une sauteuse de {pan}, faites fondre les oignons dans l'huile 8 minutes à feu moyen, jusqu'à ce qu'ils blondissent. Pendant ce temps, effilochez le poulet.
    es: En una sartén honda de {pan}, pocha la cebolla en el aceite 8 minutos a fuego medio, hasta que esté blanda y empiece a dorarse. Mientras, desmenuza el pollo.
  - uses: [garlic-clove, chipotle, dried-oregano, passata, chicken-stock]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Stir in the garlic, chipotle and oregano, then the passata and stock. Simmer for 6 minutes, until the sauce darkens. Add a splash of water if it starts to stick.
    fr: Incorporez l'ail, le chipotle et l'origan, puis le coulis et le bouillon. Laissez mijoter 6 minutes, jusqu'à ce que la sauce fonce. Ajoutez un peu d'eau si elle attache.
    es: Añade el ajo, el chipotle y el orégano, y después el tomate y el caldo. Cuece 6 minutos, hasta que la salsa se oscurezca. Si empieza a pegarse, echa un chorrito de agua.
  - uses: [cooked-chicken, salt]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Add the chicken and simmer for 6 minutes, until it has soaked up most of the sauce and reaches 74 °C (165 °F). Season with salt.
    fr: Ajoutez le poulet et laissez mijoter 6 minutes, jusqu'à ce qu'il ait absorbé presque toute la sauce et atteigne 74 °C (165 °F). Salez.
    es: Incorpora el pollo y cuece 6 minutos, hasta que absorba casi toda la salsa y alcance 74 °C (165 °F). Ajusta de sal.
  - uses: [corn-tortilla, avocado, romaine, lime]
    en: Meanwhile, warm the tortillas in a dry skillet until pliable. Fill with the tinga, lettuce and avocado and serve with the lime.
    fr: Pendant ce temps, assouplissez les tortillas à sec dans une poêle chaude. Garnissez-les de tinga, de salade et d'avocat et servez avec le citron vert.
    es: Mientras, calienta las tortillas en una sartén sin aceite hasta que estén flexibles. Rellénalas con la tinga, la lechuga y el aguacate y sirve con la lima.
