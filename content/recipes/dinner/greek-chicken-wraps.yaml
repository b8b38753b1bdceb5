title: {en: Lemon chicken and feta wraps, fr: Wraps au poulet citronné et à la feta, es: Wraps de pollo al limón con feta}
short: {en: Chicken wraps, fr: Wraps au poulet, es: Wraps de pollo}
description:
  en: Oregano chicken rolled up with feta yogurt and crisp vegetables.
  fr: Du poulet à l'origan roulé avec un yaourt à la feta et des crudités.
  es: Pollo al orégano enrollado con yogur, feta y hortalizas crujientes.
cuisine: greek
category: sandwich
picture:
  vessel: side-plate
  colour: blue
  layers:
    - {part: standing-wrap, at: [-34, -8], size: 1.1, turn: -10}
    - {part: spinach, of: lettuce-leaf, n: 6, at: [-41, -54], spread: [22, 12], colour: '#74b53e'}
    - {part: chicken, n: 5, at: [-41, -50], spread: [18, 10]}
    - {part: dice, of: tomato, n: 5, at: [-41, -50], spread: [22, 14], size: 1.3}
    - {part: cheese-cube, n: 4, at: [-41, -50], spread: [18, 12], size: 0.6}
    - {part: standing-wrap, at: [32, 8], size: 1.1, turn: 12}
    - {part: spinach, of: lettuce-leaf, n: 6, at: [41, -37], spread: [22, 12], colour: '#74b53e'}
    - {part: chicken, n: 5, at: [41, -33], spread: [18, 10]}
    - {part: dice, of: tomato, n: 5, at: [41, -33], spread: [22, 14], size: 1.3}
    - {part: cheese-cube, n: 4, at: [41, -33], spread: [18, 12], size: 0.6}
alsoFor: [lunch]
vibes: [fresh, light]
effort: easy
servings: 2
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [26]}
ingredients:
  - {item: olive-oil, amount: 1 tbsp}
  - {item: chicken-breast, amount: 300 g, prep: in-strips}
  - {item: dried-oregano, amount: 1 tsp}
  - {item: salt, amount: 1/4 tsp}
  - {item: lemon-juice, amount: 1 tbsp}
  - {item: feta, amount: 60 g}
  - {item: greek-yogurt, amount: 80 g}
  - {item: flour-tortilla, amount: 4}
  - {item: lettuce-leaf, amount: 4}
  - {item: tomato, amount: 1, prep: diced}
steps:
  - uses: [olive-oil, chicken-breast, dried-oregano, salt, lemon-juice]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Heat the oil in a {pan} skillet over medium-high heat. Fry the chicken with the oregano and salt for 7 minutes, turning halfway, until golden and at 74 °C (165 °F). Add the lemon juice.
    fr: Chauffez l'huile à feu assez vif dans une poêle de {pan}. Faites-y dorer le poulet avec l'origan et le sel 7 minutes en le retournant à mi-cuisson, jusqu'à 74 °C (165 °F) à cœur. Ajoutez le jus de citron.
    es: Calienta el aceite a fuego medio-alto en una sartén de {pan}. Dora el pollo con el orégano y la sal 7 minutos, dándole la vuelta a media cocción, hasta que alcance 74 °C (165 °F). Añade el zumo de limón.
  - uses: [feta, greek-yogurt]
    en: Meanwhile, mash the feta into the yogurt with a fork.
    fr: Pendant ce temps, écrasez la feta dans le yaourt à la fourchette.
    es: Mientras, aplasta el feta con un tenedor y mézclalo con el yogur.
  - uses: [flour-tortilla, lettuce-leaf, tomato]
    en: Warm the tortillas in a dry pan and spread with the yogurt. Add the lettuce, tomato and chicken and roll up tightly.
    fr: Réchauffez les tortillas à sec dans une poêle et tartinez-les de yaourt à la feta. Ajoutez la salade, la tomate et le poulet, puis roulez en serrant.
    es: Calienta las tortillas en una sartén sin aceite y úntalas con la crema de yogur y feta. Añade la lechuga, el tomate y el pollo y enróllalas bien apretadas.
