title: {en: Banana bread, fr: Cake à la banane, es: Pan de plátano}
short: {en: Banana bread, fr: Cake à la banane, es: Pan de plátano}
description:
  en: A moist one-bowl loaf that puts the blackest bananas to good use.
  fr: Un cake moelleux, préparé dans un seul saladier, pour sauver les bananes trop mûres.
  es: Un bizcocho jugoso que se hace en un solo bol y aprovecha los plátanos más maduros.
cuisine: american
category: cake
picture:
  vessel: board
  colour: '#e3c79a'
  layers:
    - {part: banana-loaf, at: [0, -2], size: 1.05}
    - {part: banana, n: 3, place: row, at: [62, 34], spread: 16, turn: -60, size: 1.3}
alsoFor: [breakfast, snack]
vibes: [comforting, cozy]
effort: project
servings: 10
minutes: {active: 15, total: 105}
needs: [oven]
smallest: {servings: 5, because: tin}
pan: {kind: loaf, cm: [23]}
ingredients:
  - {item: banana, amount: 3, prep: ripe}
  - {item: butter, amount: 115 g, prep: melted}
  - {item: brown-sugar, amount: 150 g}
  - {item: egg, amount: 2}
  - {item: yogurt, amount: 60 g}
  - {item: vanilla, amount: 1 tsp}
  - {item: flour, amount: 250 g}
  - {item: baking-soda, amount: 1 tsp}
  - {item: cinnamon, amount: 1 tsp}
  - {item: salt, amount: 1/2 tsp}
steps:
  - uses: [banana]
    en: Heat the oven to 175 °C (350 °F) and line a {pan} loaf pan with parchment. Peel the bananas and mash them in a large bowl.
    fr: Préchauffez le four à 175 °C (350 °F) et chemisez de papier cuisson un moule à cake de {pan}. Épluchez les bananes et écrasez-les dans un saladier.
    es: Precalienta el horno a 175 °C (350 °F) y forra con papel de horno un molde alargado de {pan}. Pela los plátanos y aplástalos en un bol grande.
  - uses: [butter, brown-sugar, egg, yogurt, vanilla]
    en: Whisk in the butter, sugar, eggs, yogurt and vanilla until smooth.
    fr: Incorporez au fouet le beurre, la cassonade, les œufs, le yaourt et la vanille, jusqu'à obtenir un mélange lisse.
    es: Incorpora con las varillas la mantequilla, el azúcar, los huevos, el yogur y la vainilla, hasta obtener una mezcla homogénea.
  - uses: [flour, baking-soda, cinnamon, salt]
    en: Sift in the flour, baking soda, cinnamon and salt and fold just until no dry flour shows. Scrape into the pan.
    fr: Tamisez au-dessus la farine, le bicarbonate, la cannelle et le sel, et mélangez juste assez pour les incorporer. Versez dans le moule.
    es: Tamiza encima la harina, el bicarbonato, la canela y la sal y mezcla lo justo para integrarlos. Vierte en el molde.
  - timers: [{en: Banana bread, fr: Cake, es: Pan de plátano}, {en: Cooling loaf, fr: Repos du cake, es: Enfriar el pan}]
    en: Bake for 60 minutes, until a skewer comes out clean, covering with foil if it darkens early. Cool for 30 minutes before turning out and slicing.
    fr: Enfournez 60 minutes, jusqu'à ce qu'une lame ressorte sèche ; couvrez d'aluminium si le cake brunit trop vite. Laissez tiédir 30 minutes avant de démouler et de trancher.
    es: Hornea 60 minutos, hasta que al pinchar el pan con una brocheta esta salga limpia; cúbrelo con papel de aluminio si se oscurece antes de tiempo. Deja enfriar 30 minutos antes de desmoldar y cortar.
