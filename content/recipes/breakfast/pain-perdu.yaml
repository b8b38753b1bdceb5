title: {en: French toast, fr: Pain perdu, es: Tostadas francesas}
short: {en: French toast, fr: Pain perdu, es: Tostadas francesas}
description:
  en: Yesterday's bread, soaked in vanilla custard and caramelized in butter.
  fr: Le pain de la veille, imbibé de lait vanillé et caramélisé au beurre.
  es: Pan de ayer empapado en leche con vainilla y caramelizado en mantequilla.
cuisine: french
category: bread
picture:
  vessel: plate
  colour: sage
  layers:
    - {part: toast, at: [-22, -16], size: 1.1, turn: -22, colour: '#e39f3c'}
    - {part: toast, at: [16, 8], size: 1.15, turn: 14, colour: '#e39f3c'}
    - {part: butter-pat, at: [14, -4], size: 1.2}
    - {part: raspberry, n: 5, at: [-6, 46], spread: [40, 16], size: 1.5}
    - {part: blueberry, n: 9, at: [6, 40], spread: [46, 18], size: 1.3}
    - {part: strawberry, at: [-52, 34], size: 1.4}
alsoFor: [dessert, snack]
vibes: [indulgent, comforting, cozy]
effort: easy
servings: 4
minutes: {active: 30, total: 30}
needs: []
ahead: {en: day-old bread, fr: du pain de la veille, es: pan del día anterior}
ingredients:
  - {item: egg, amount: 3}
  - {item: milk, amount: 360 ml}
  - {item: sugar, amount: 50 g}
  - {item: vanilla, amount: 1 tsp}
  - {item: salt, amount: pinch}
  - {item: bread-slice, amount: 8, prep: stale}
  - {item: butter, amount: 50 g}
  - {item: mixed-berries, amount: to serve}
steps:
  - uses: [egg, milk, sugar 1/2, vanilla, salt]
    en: Whisk the eggs, milk, half the sugar, the vanilla and the salt in a wide, shallow dish.
    fr: Dans un grand plat creux, fouettez les œufs, le lait, la moitié du sucre, la vanille et le sel.
    es: En una fuente ancha y poco honda, bate los huevos, la leche, la mitad del azúcar, la vainilla y la sal.
  - uses: [bread-slice]
    timers: [{en: Soak bread, fr: Trempage du pain, es: Remojo del pan}]
    en: Soak the bread, a panful at a time, for 2 minutes, turning it halfway, until heavy but not falling apart. Thick slices work best.
    fr: Faites tremper 2 minutes quelques tranches de pain à la fois, épaisses de préférence, en les retournant une fois, jusqu'à ce qu'elles soient bien imbibées sans se défaire.
    es: Remoja las rebanadas de pan por tandas 2 minutos, dándoles la vuelta, hasta que se empapen sin llegar a romperse. Mejor si son gruesas.
  - uses: [butter]
    timers: [{en: "Toast, flip", fr: Pain à retourner, es: Primera cara}]
    en: Melt some of the butter in a large skillet over medium heat. Let the slices drip, lay them in and cook for 3 minutes, until golden underneath.
    fr: Faites fondre une partie du beurre à feu moyen dans une grande poêle. Égouttez les tranches et faites-les cuire 3 minutes, jusqu'à ce que le dessous soit doré.
    es: Derrite parte de la mantequilla a fuego medio en una sartén grande. Escurre las rebanadas y cocínalas 3 minutos, hasta que se doren por debajo.
  - uses: [sugar 1/2]
    timers: [{en: Sugared side, fr: Caramélisation du pain, es: Caramelizar las tostadas}]
    en: Sprinkle the tops with some of the remaining sugar, flip and cook for 2–3 minutes, until caramelized and set in the middle. Wipe the pan and repeat with the other slices.
    fr: Saupoudrez d'une partie du sucre restant, retournez et laissez caraméliser 2 à 3 minutes, jusqu'à ce que le cœur soit pris. Essuyez la poêle et recommencez avec les autres tranches.
    es: Espolvoréalas con parte del azúcar restante, dales la vuelta y deja que se caramelicen de 2 a 3 minutos, hasta que cuaje el centro. Limpia la sartén y repite con las demás.
  - uses: [mixed-berries]
    en: Serve hot, caramel side up, with the berries.
    fr: Servez chaud, côté caramel dessus, avec les fruits rouges.
    es: Sírvelas calientes, con el caramelo hacia arriba y los frutos rojos al lado.
