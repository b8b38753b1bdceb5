title: {en: Chicken souvlaki with tzatziki, fr: Souvlakis de poulet et tzatziki, es: Souvlaki de pollo con tzatziki}
short: {en: Souvlaki, fr: Souvlakis, es: Souvlaki}
description:
  en: Lemon and oregano skewers with cold cucumber yogurt and ripe tomatoes.
  fr: Des brochettes au citron et à l'origan, avec yaourt au concombre et tomates mûres.
  es: Brochetas al limón y orégano, con tomate maduro y salsa fría de yogur y pepino.
cuisine: greek
category: poultry
picture:
  vessel: square-dinner-plate
  colour: blue
  layers:
    - {part: warm-round, at: [-22, -18], size: 1.35, colour: '#f3dcaa'}
    - {part: skewer, n: 3, place: row, at: [-12, -12], spread: 33, size: 1.15, turn: 55, colour: '#e0a450'}
    - {part: herbs, n: 18, at: [-12, -10], spread: 38}
    - {part: tomato-wedge, n: 3, place: row, at: [-6, 62], spread: 18, size: 1.2}
    - {part: onion-ring, n: 2, at: [-8, 60], spread: [12, 4]}
    - {part: ramekin, at: [52, 48], size: 1.2, colour: '#f3f6e0', accent: sky}
    - {part: herbs, n: 7, at: [52, 48], spread: 12}
    - {part: citrus-wedge, at: [62, -6], size: 1.1, turn: 80}
alsoFor: [lunch]
vibes: [fresh, light]
effort: medium
servings: 4
minutes: {active: 40, total: 65}
needs: []
ingredients:
  - {item: chicken-breast, amount: 650 g, prep: bite-size}
  - {item: lemon, amount: 1, prep: zested-juiced}
  - {item: dried-oregano, amount: 1 tbsp}
  - {item: olive-oil, amount: 3 tbsp}
  - {item: garlic-clove, amount: 3, prep: finely-grated}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: cucumber, amount: 1/2, prep: grated}
  - {item: greek-yogurt, amount: 250 g}
  - {item: dill, amount: 2 tbsp, prep: chopped}
  - {item: tomato, amount: 4, prep: in-wedges}
  - {item: red-onion, amount: 1/2, prep: thin-half-moons}
  - {item: red-wine-vinegar, amount: 2 tsp}
  - {item: pita, amount: 4, whole: true}
steps:
  - uses: [chicken-breast, lemon, dried-oregano, olive-oil 2/3, garlic-clove 2/3, salt 2/3]
    timers: [{en: Marinade, fr: Marinade, es: Marinar el pollo}]
    en: Toss the chicken with the lemon zest and juice, the oregano and most of the oil, garlic and salt. Marinate in the fridge for 30 minutes. If your skewers are wooden, soak them now.
    fr: Mélangez le poulet avec le zeste et le jus du citron, l'origan et la plus grande partie de l'huile, de l'ail et du sel. Laissez mariner 30 minutes au frais. Si vos piques sont en bois, mettez-les à tremper.
    es: Mezcla el pollo con la ralladura y el zumo del limón, el orégano y la mayor parte del aceite, del ajo y de la sal. Deja marinar 30 minutos en la nevera. Si las brochetas son de madera, ponlas en remojo.
  - uses: [cucumber, greek-yogurt, dill, garlic-clove 1/3, salt 1/3]
    en: Wring the cucumber dry in a cloth. Stir it into the yogurt with the dill and the remaining garlic and salt, and chill.
    fr: Essorez le concombre dans un torchon. Mélangez-le au yaourt avec l'aneth et le reste de l'ail et du sel, puis réservez au frais.
    es: Para el tzatziki, estruja el pepino en un paño hasta que suelte toda el agua. Mézclalo con el yogur, el eneldo y el resto del ajo y de la sal, y guárdalo en la nevera.
  - uses: [tomato, red-onion, red-wine-vinegar, olive-oil 1/3]
    en: Dress the tomatoes and onion with the vinegar and the rest of the oil.
    fr: Assaisonnez les tomates et l'oignon avec le vinaigre et le reste de l'huile.
    es: Aliña los tomates y la cebolla con el vinagre y el aceite restante.
  - timers: [{en: Skewers, fr: Brochettes, es: Brochetas}]
    en: Heat a grill pan over medium-high heat. Thread the chicken loosely onto skewers and grill for 10–12 minutes, turning often, until charred in stripes and 74 °C (165 °F) inside. Work in batches if space is short.
    fr: Chauffez une poêle-gril à feu assez vif. Enfilez le poulet sur les piques sans le serrer et grillez-le 10 à 12 minutes en le tournant souvent, jusqu'à ce qu'il soit bien marqué et à 74 °C (165 °F) à cœur. Procédez en plusieurs fois si la place manque.
    es: Calienta una plancha a fuego medio-alto. Ensarta el pollo en las brochetas, sin apretarlo, y ásalo de 10 a 12 minutos, girándolo a menudo, hasta que esté bien marcado y a 74 °C (165 °F) por dentro. Hazlo por tandas si falta espacio.
  - uses: [pita]
    en: Warm the pitas in the same pan until soft. Serve with the skewers, the tomato salad and the tzatziki.
    fr: Assouplissez les pains pita dans la poêle encore chaude. Servez avec les brochettes, la salade de tomates et le tzatziki.
    es: Calienta el pan de pita en la misma plancha hasta que se ablande. Sirve con las brochetas, la ensalada y el tzatziki.
