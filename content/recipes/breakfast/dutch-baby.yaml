title: {en: Dutch baby with lemon, fr: Crêpe soufflée au citron, es: Tortita inflada al horno con limón}
short: {en: Dutch baby, fr: Crêpe soufflée, es: Tortita al horno}
description:
  en: One huge oven pancake with billowing sides and a custardy middle.
  fr: Le Dutch baby, une grande crêpe aux bords gonflés et au cœur de flan.
  es: El Dutch baby, una gran tortita de bordes inflados y centro cremoso.
cuisine: american
category: pancakes
picture:
  vessel: skillet
  layers:
    - {part: dutch-baby-puff}
    - {part: dusting, of: powdered-sugar, spread: 52, size: 1.5, colour: white}
    - {part: citrus-slice, n: 2, place: row, at: [4, 4], spread: 14, size: 1.35, turn: 30}
alsoFor: [dessert]
vibes: [cozy, indulgent]
effort: medium
servings: 2
minutes: {active: 10, total: 45}
needs: [oven]
pan: {kind: skillet, cm: [25]}
smallest: {servings: 2, because: tin}
ingredients:
  - {item: egg, amount: 3, prep: room-temperature}
  - {item: milk, amount: 180 ml, prep: warm}
  - {item: flour, amount: 85 g}
  - {item: sugar, amount: 1 tbsp}
  - {item: lemon-zest, amount: 1 tsp}
  - {item: salt, amount: 1/4 tsp}
  - {item: butter, amount: 40 g}
  - {item: lemon-juice, amount: 1 tbsp}
  - {item: powdered-sugar, amount: 2 tbsp}
steps:
  - en: Put a {pan} cast-iron skillet on the middle rack, with room above it, and heat the oven to 220 °C (425 °F).
    fr: Placez une poêle en fonte de {pan} à mi-hauteur du four, avec de la place au-dessus, et préchauffez à 220 °C (425 °F).
    es: Mete una sartén de hierro de {pan} en el horno, a media altura y con espacio por encima, y precaliéntalo a 220 °C (425 °F).
  - uses: [egg, milk, flour, sugar, lemon-zest, salt]
    timers: [{en: Batter, fr: Repos de la pâte, es: Reposo de la masa}]
    en: Whisk the eggs, milk, flour, sugar, lemon zest and salt to a thin, smooth batter. Rest it for 20 minutes, until the foam settles and the oven is fully hot.
    fr: Fouettez les œufs, le lait, la farine, le sucre, le zeste de citron et le sel jusqu'à obtenir une pâte lisse et fluide. Laissez-la reposer 20 minutes, le temps que la mousse retombe et que le four soit bien chaud.
    es: Bate con varillas los huevos, la leche, la harina, el azúcar, la ralladura de limón y la sal hasta tener una masa líquida y sin grumos. Déjala 20 minutos, hasta que baje la espuma y el horno esté bien caliente.
  - uses: [butter]
    en: With oven mitts, take out the skillet and swirl the butter in it until melted and foaming up the sides. Pour the batter into the center all at once.
    fr: Avec des maniques, sortez la poêle, déposez-y le beurre et inclinez-la en tous sens jusqu'à ce que le beurre fonde, mousse et nappe les parois. Versez toute la pâte au centre, d'un coup.
    es: Ponte manoplas, saca la sartén y derrite en ella la mantequilla, repartiéndola hasta que espume y cubra las paredes. Vierte toda la masa de golpe en el centro.
  - timers: [{en: Dutch baby, fr: Crêpe, es: Tortita}]
    en: Bake for 15–18 minutes without opening the door, until the sides have climbed above the rim and are deep brown.
    fr: Enfournez 15 à 18 minutes sans ouvrir la porte, jusqu'à ce que les bords, bien bruns, dépassent de la poêle.
    es: Hornea de 15 a 18 minutos sin abrir la puerta, hasta que los bordes sobresalgan de la sartén y estén bien tostados.
  - uses: [lemon-juice, powdered-sugar]
    en: Sprinkle with the lemon juice, sift over the powdered sugar and serve straight away, as it sinks quickly.
    fr: Arrosez de jus de citron, saupoudrez de sucre glace et servez sans attendre, car la crêpe retombe vite.
    es: Rocía con el zumo de limón, tamiza encima el azúcar glas y sirve al instante, porque baja enseguida.
