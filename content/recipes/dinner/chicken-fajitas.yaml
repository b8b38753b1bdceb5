title: {en: Chicken fajitas, fr: Fajitas de poulet, es: Fajitas de pollo}
short: {en: Chicken fajitas, fr: Fajitas de poulet, es: Fajitas de pollo}
description:
  en: Seared chicken, charred peppers and lime, to roll up at the table.
  fr: Poulet saisi, poivrons grillés et citron vert, à rouler à table.
  es: Pollo dorado, pimientos tostados y lima, para enrollar en la mesa.
cuisine: mexican
category: tortillas
picture:
  vessel: skillet
  layers:
    - {part: sauce, colour: '#7a3c1c'}
    - {part: onion-sliver, n: 22, size: 1.5, colour: '#e9c484'}
    - {part: pepper-strip, n: 18, size: 1.4}
    - {part: meat-strip, n: 13, size: 1.3, colour: '#dc9444'}
    - {part: citrus-wedge, at: [-44, -48], size: 1.3, turn: -40, colour: lime}
    - {part: avocado, n: 3, place: row, at: [50, -38], spread: 10, size: 1.1, turn: -40}
    - {part: tortilla-quarter, n: 2, place: row, at: [-48, 50], spread: 12, size: 1.3, turn: 45, colour: '#f6e3b8', over: true}
vibes: [comforting, fresh]
effort: easy
servings: 4
minutes: {active: 30, total: 30}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: chicken-breast, amount: 600 g, prep: in-strips}
  - {item: ground-cumin, amount: 2 tsp}
  - {item: smoked-paprika, amount: 2 tsp}
  - {item: garlic-powder, amount: 1 tsp}
  - {item: salt, amount: 1 tsp}
  - {item: vegetable-oil, amount: 2 tbsp}
  - {item: red-bell-pepper, amount: 2, prep: in-strips}
  - {item: onion, amount: 1, prep: thin-half-moons}
  - {item: lime, amount: 1, prep: juiced}
  - {item: flour-tortilla, amount: 8}
  - {item: avocado, amount: 1, prep: sliced}
steps:
  - uses: [chicken-breast, ground-cumin, smoked-paprika, garlic-powder, salt]
    en: Toss the chicken with the cumin, paprika, garlic powder and salt.
    fr: Mélangez le poulet avec le cumin, le paprika, l'ail en poudre et le sel.
    es: Mezcla el pollo con el comino, el pimentón, el ajo en polvo y la sal.
  - uses: [vegetable-oil 1/2, red-bell-pepper, onion]
    timers: [{en: Peppers, fr: Poivrons, es: Pimientos}]
    en: Heat half the oil in a {pan} skillet over high heat. Fry the peppers and onion for 6 minutes, until charred at the edges. Move to a plate.
    fr: Chauffez la moitié de l'huile à feu vif dans une poêle de {pan}. Faites sauter les poivrons et l'oignon 6 minutes, jusqu'à ce que les bords grillent. Réservez.
    es: Calienta la mitad del aceite a fuego fuerte en una sartén de {pan}. Saltea los pimientos y la cebolla 6 minutos, hasta que se tuesten los bordes. Reserva.
  - uses: [vegetable-oil 1/2, lime]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Sear the chicken in the rest of the oil for 6 minutes, turning halfway, until browned and at 74 °C (165 °F). Toss in the vegetables and lime juice.
    fr: Saisissez le poulet dans le reste de l'huile 6 minutes en le retournant à mi-cuisson, jusqu'à ce qu'il soit doré et à 74 °C (165 °F) à cœur. Ajoutez les légumes et le jus de citron vert, et mélangez.
    es: Dora el pollo en el resto del aceite 6 minutos, dándole la vuelta a media cocción, hasta que alcance 74 °C (165 °F). Mezcla con las verduras y el zumo de lima.
  - uses: [flour-tortilla, avocado]
    en: While the chicken cooks, warm the tortillas in another dry pan until soft. Fill with the chicken, vegetables and avocado, and roll up.
    fr: Pendant que le poulet cuit, réchauffez les tortillas à sec dans une autre poêle pour les assouplir. Garnissez-les de poulet, de légumes et d'avocat, puis roulez-les.
    es: Mientras se hace el pollo, calienta las tortillas en otra sartén, sin aceite, hasta que se ablanden. Rellénalas con el pollo, las verduras y el aguacate, y enróllalas.
