title: {en: Turkey meatballs with orzo, fr: Boulettes de dinde à la tomate et orzo, es: Albóndigas de pavo con orzo}
short: {en: Turkey meatballs, fr: Boulettes de dinde, es: Albóndigas de pavo}
description:
  en: Tender turkey meatballs simmered in tomato and basil sauce, over orzo.
  fr: De tendres boulettes de dinde mijotées à la tomate et au basilic, sur de l'orzo.
  es: Albóndigas de pavo tiernas en salsa de tomate y albahaca, sobre orzo.
cuisine: american
category: poultry
picture:
  vessel: side-bowl
  colour: teal
  layers:
    - {part: rice, size: 1.7, colour: '#f6dc94'}
    - {part: ladled, at: [0, -12], spread: [60, 28]}
    - {part: meatball, of: ground-turkey, n: 2, place: row, at: [0, -34], spread: 20, size: 1.5, colour: '#c47a3c'}
    - {part: meatball, of: ground-turkey, n: 3, place: row, at: [0, -8], spread: 38, size: 1.55, colour: '#c47a3c'}
    - {part: ladled, at: [0, -26], spread: [30, 11]}
    - {part: grated-cheese, n: 12, at: [0, -22], spread: [36, 14], size: 1.2}
    - {part: sprig, at: [2, -46], size: 1.2}
vibes: [comforting, cozy]
effort: medium
servings: 4
minutes: {active: 30, total: 45}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: ground-turkey, amount: 500 g}
  - {item: breadcrumbs, amount: 50 g}
  - {item: milk, amount: 3 tbsp}
  - {item: egg, amount: 1}
  - {item: parmesan, amount: 30 g, prep: finely-grated}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: olive-oil, amount: 2 tbsp}
  - {item: garlic-clove, amount: 3, prep: finely-chopped}
  - {item: passata, amount: 720 ml}
  - {item: orzo, amount: 300 g}
  - {item: basil, amount: 10 g, prep: torn}
steps:
  - uses: [ground-turkey, breadcrumbs, milk, egg, parmesan, salt 1/3]
    en: Mix the turkey with the breadcrumbs, milk, egg, Parmesan and a third of the salt. With wet hands, shape into walnut-sized balls.
    fr: Mélangez la dinde, la chapelure, le lait, l'œuf, le parmesan et le tiers du sel. Les mains mouillées, façonnez des boulettes de la taille d'une noix.
    es: Mezcla el pavo con el pan rallado, la leche, el huevo, el parmesano y un tercio de la sal. Con las manos húmedas, forma bolas del tamaño de una nuez.
  - uses: [olive-oil]
    timers: [{en: Browning meatballs, fr: Boulettes à la poêle, es: Dorar las albóndigas}]
    en: Put a pot of water on to boil. Brown the meatballs in the oil in a deep {pan} nonstick pan over medium-high heat for 7 minutes, turning gently.
    fr: Mettez une casserole d'eau à bouillir. Dans une sauteuse antiadhésive de {pan}, faites dorer les boulettes dans l'huile 7 minutes à feu assez vif, en les retournant délicatement.
    es: Pon a hervir una olla de agua. Dora las albóndigas en el aceite 7 minutos a fuego medio-alto en una sartén antiadherente honda de {pan}, girándolas con cuidado.
  - uses: [garlic-clove, passata, salt 1/3]
    timers: [{en: Meatballs in sauce, fr: Boulettes en sauce, es: Albóndigas en salsa}]
    en: Add the garlic and, once fragrant, the passata and another third of the salt. Simmer over medium-low heat, half covered, for 15 minutes, until the meatballs reach 74 °C (165 °F).
    fr: Ajoutez l'ail et, dès qu'il embaume, le coulis et un autre tiers du sel. Laissez mijoter 15 minutes à feu assez doux, à demi couvert, jusqu'à ce que les boulettes atteignent 74 °C (165 °F) à cœur.
    es: Rehoga el ajo un momento y añade el tomate y otro tercio de la sal. Tapa a medias y cuece 15 minutos a fuego medio-bajo, hasta que las albóndigas alcancen 74 °C (165 °F).
  - uses: [orzo, salt 1/3, basil]
    timers: [{en: Orzo, fr: Orzo, es: Orzo}]
    en: Meanwhile, boil the orzo with the remaining salt for 9 minutes, until tender, and drain. Serve topped with the meatballs, sauce and basil.
    fr: Pendant ce temps, cuisez l'orzo 9 minutes dans l'eau bouillante avec le reste du sel, jusqu'à ce qu'il soit tendre, et égouttez-le. Servez-le avec les boulettes, la sauce et le basilic.
    es: Mientras, cuece el orzo 9 minutos en el agua con la sal restante, hasta que esté tierno, y escúrrelo. Sírvelo con las albóndigas, la salsa y la albahaca.
