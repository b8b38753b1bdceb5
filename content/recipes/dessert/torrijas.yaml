title: {en: Torrijas, fr: Torrijas à la cannelle, es: Torrijas de leche}
short: {en: Torrijas, fr: Torrijas, es: Torrijas}
description:
  en: Spain's Easter treat of milk-soaked bread, fried and rolled in cinnamon sugar.
  fr: La douceur espagnole de Pâques, du pain gorgé de lait, frit et roulé dans le sucre.
  es: Las de Semana Santa, jugosas por dentro y rebozadas en azúcar y canela.
cuisine: spanish
category: bread
picture:
  vessel: platter
  colour: blue
  layers:
    - {part: sugared-torrija, n: 3, place: row, spread: 44, turn: 15, size: 1.3}
    - {part: cinnamon-stick, at: [10, 52], turn: -8, size: 1.3}
alsoFor: [breakfast, snack]
vibes: [comforting, indulgent]
effort: medium
servings: 4
minutes: {active: 30, total: 45}
needs: []
ahead: {en: day-old bread, fr: du pain de la veille, es: pan del día anterior}
smallest: {servings: 2, because: frying}
ingredients:
  - {item: milk, amount: 480 ml}
  - {item: sugar, amount: 100 g}
  - {item: cinnamon-stick, amount: 1}
  - {item: lemon-zest, amount: 1 tsp}
  - {item: baguette, amount: 3/4, prep: stale}
  - {item: olive-oil, amount: for frying}
  - {item: egg, amount: 2, prep: beaten}
  - {item: cinnamon, amount: 1 tsp}
steps:
  - uses: [milk, sugar 1/2, cinnamon-stick, lemon-zest]
    timers: [{en: Milk, fr: Lait, es: Infusionar la leche}]
    en: Warm the milk with half the sugar, the cinnamon stick and the lemon zest over medium heat until it steams. Pour into a wide dish, or more than one, and leave for 8 minutes, until fragrant and just warm.
    fr: Chauffez le lait à feu moyen avec la moitié du sucre, le bâton de cannelle et le zeste, jusqu'à ce qu'il fume. Versez dans un grand plat, ou dans plusieurs, et laissez infuser 8 minutes, le temps que le lait tiédisse.
    es: Calienta la leche a fuego medio con la mitad del azúcar, la rama de canela y la ralladura hasta que humee. Pásala a una fuente amplia, o a varias, y déjala infusionar 8 minutos, hasta que se temple.
  - uses: [baguette]
    timers: [{en: Bread soaking, fr: Trempage du pain, es: Pan en remojo}]
    en: Cut the baguette on the diagonal into thumb-thick slices. Soak them in the milk for 8 minutes, turning once, until heavy and soft right through.
    fr: Coupez la baguette en biais, en tranches épaisses comme le pouce. Faites-les tremper 8 minutes dans le lait en les retournant, jusqu'à ce qu'elles soient imbibées à cœur.
    es: Corta la barra de pan al bies en rebanadas gruesas como el pulgar. Remójalas en la leche 8 minutos, dándoles la vuelta, hasta que estén empapadas por dentro.
  - uses: [olive-oil]
    en: Meanwhile, heat a finger's depth of mild olive oil in a deep frying pan over medium heat to 175 °C (350 °F), when a crumb sizzles at once.
    fr: Pendant ce temps, chauffez un doigt d'huile d'olive douce à feu moyen dans une sauteuse, jusqu'à 175 °C (350 °F). Une miette doit y grésiller aussitôt.
    es: Mientras, calienta un dedo de aceite de oliva suave a fuego medio en una sartén honda, hasta los 175 °C (350 °F). Una miga debe chisporrotear al instante.
  - uses: [egg]
    timers: [{en: Torrijas, fr: Torrijas, es: Torrijas}]
    en: Let each slice drip, coat it in the egg and slide it into the oil. Fry in batches for 3–4 minutes, turning once, until deep gold. Drain on paper towels.
    fr: Égouttez chaque tranche, passez-la dans l'œuf et glissez-la dans l'huile. Faites frire les tranches en plusieurs fois, 3 à 4 minutes, en les retournant, jusqu'à ce qu'elles soient bien dorées. Déposez-les sur du papier absorbant.
    es: Escurre cada rebanada, pásala por el huevo y échala al aceite con cuidado. Fríe las torrijas por tandas de 3 a 4 minutos, dándoles la vuelta, hasta que se doren bien. Déjalas escurrir sobre papel de cocina.
  - uses: [sugar 1/2, cinnamon]
    en: Mix the remaining sugar with the ground cinnamon and turn the torrijas in it while hot. Eat warm or cold.
    fr: Mélangez le reste du sucre et la cannelle moulue, et roulez-y les torrijas encore chaudes. Dégustez-les tièdes ou froides.
    es: Mezcla el resto del azúcar con la canela molida y reboza las torrijas aún calientes. Tómalas templadas o frías.
