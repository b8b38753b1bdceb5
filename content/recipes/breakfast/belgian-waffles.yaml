title: {en: Belgian waffles, fr: Gaufres de Bruxelles, es: Gofres de Bruselas}
short: {en: Belgian waffles, fr: Gaufres, es: Gofres}
description:
  en: Yeasted, crisp and airy, with whipped cream and strawberries in every square.
  fr: Levées, croustillantes et aériennes, avec chantilly et fraises dans chaque alvéole.
  es: Crujientes y aireados gracias a la levadura, con nata montada y fresas.
cuisine: belgian
category: pancakes
picture:
  vessel: plate
  colour: sky
  layers:
    - {part: belgian-waffle, at: [-18, -18], size: 1.08, turn: -14}
    - {part: belgian-waffle, at: [12, 14], size: 1.12, turn: 12}
    - {part: dusting, of: powdered-sugar, spread: 48, colour: white}
    - {part: whip, at: [22, -4], size: 1.05}
    - {part: strawberry, n: 3, place: row, at: [-14, 52], spread: 30, size: 1.5, turn: 20}
    - {part: strawberry, at: [56, -28], size: 1.5, turn: 30}
alsoFor: [dessert, snack]
vibes: [indulgent, comforting]
effort: project
servings: 4
minutes: {active: 45, total: 85}
needs: [waffle-iron]
smallest: {servings: 2, because: dough}
ingredients:
  - {item: flour, amount: 250 g}
  - {item: yeast, amount: 2 tsp}
  - {item: sugar, amount: 1 tbsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: milk, amount: 360 ml, prep: warm}
  - {item: egg, amount: 3, prep: separated, whole: true}
  - {item: butter, amount: 100 g, prep: melted}
  - {item: heavy-cream, amount: 180 ml, prep: cold}
  - {item: vanilla, amount: 1 tsp}
  - {item: vegetable-oil, amount: for greasing}
  - {item: strawberry, amount: 250 g, prep: halved}
  - {item: powdered-sugar, amount: for dusting}
steps:
  - uses: [flour, yeast, sugar, salt, milk, egg, butter]
    en: Mix the flour, yeast, sugar and salt in a large bowl. Whisk in the milk and egg yolks until smooth, then the butter. Keep the whites in a clean bowl.
    fr: Mélangez la farine, la levure, le sucre et le sel dans un grand saladier. Incorporez au fouet le lait et les jaunes d'œufs jusqu'à obtenir une pâte lisse, puis le beurre. Réservez les blancs dans un bol bien propre.
    es: Mezcla la harina, la levadura, el azúcar y la sal en un bol grande. Añade batiendo la leche y las yemas hasta que no queden grumos, y después la mantequilla. Guarda las claras en un bol limpio.
  - timers: [{en: Batter, fr: Pousse de la pâte, es: Levado de la masa}]
    en: Cover and leave in a warm place for 35 minutes, until bubbly and nearly doubled.
    fr: Couvrez et laissez lever 35 minutes au chaud, jusqu'à ce que la pâte fasse des bulles et ait presque doublé.
    es: Tapa y deja en un sitio cálido 35 minutos, hasta que la masa burbujee y casi doble su volumen.
  - uses: [heavy-cream, vanilla]
    en: Meanwhile, whip the cream with the vanilla to soft peaks and chill it. When the batter is almost ready, heat the waffle iron.
    fr: Pendant ce temps, montez la crème et la vanille en chantilly souple et réservez au frais. Quand la pâte est presque prête, préchauffez le gaufrier.
    es: Mientras, monta la nata con la vainilla sin que quede muy firme y guárdala en la nevera. Cuando la masa esté casi lista, calienta la gofrera.
  - en: With a clean whisk, beat the whites to firm peaks. Fold them into the batter, stopping as soon as the streaks are gone.
    fr: Avec un fouet propre, montez les blancs en neige ferme. Incorporez-les délicatement à la pâte, sans insister.
    es: Con las varillas limpias, monta las claras a punto de nieve. Incorpóralas a la masa con movimientos envolventes, lo justo para que no se vean vetas.
  - uses: [vegetable-oil]
    timers: [{en: Waffle, fr: Gaufre, es: Gofre}]
    en: Brush the iron with oil, ladle in enough batter to cover the grid and cook for 4–5 minutes, until the steam slows and the waffle is deep golden. Serve each as it is ready, or set it on a rack, unstacked, so that it stays crisp.
    fr: Badigeonnez le gaufrier d'huile, versez-y assez de pâte pour couvrir les alvéoles et cuisez 4 à 5 minutes, jusqu'à ce que la vapeur faiblisse et que la gaufre soit bien dorée. Servez au fur et à mesure, ou posez les gaufres sur une grille, sans les empiler.
    es: Pinta la gofrera con aceite, cubre la placa de masa y cocina de 4 a 5 minutos, hasta que apenas salga vapor y el gofre esté bien dorado. Sirve los gofres según salgan o déjalos en una rejilla, sin apilar, para que sigan crujientes.
  - uses: [strawberry, powdered-sugar]
    en: Dust generously with powdered sugar and top with the whipped cream and strawberries.
    fr: Poudrez généreusement de sucre glace et garnissez de chantilly et de fraises.
    es: Espolvorea con abundante azúcar glas y corona con la nata y las fresas.
