title: {en: Cherry clafoutis, fr: Clafoutis aux cerises, es: Clafoutis de cerezas}
short: {en: Clafoutis, fr: Clafoutis, es: Clafoutis}
description:
  en: Dark cherries baked in a tender batter, halfway between custard and pancake.
  fr: Des cerises noires prises dans une pâte tendre, entre le flan et la crêpe.
  es: Cerezas horneadas en una masa tierna, a medio camino entre el flan y la crepe.
cuisine: french
category: cake
picture:
  vessel: tart-tin
  colour: white
  layers:
    - {part: puree, spread: 82, colour: '#d9963a'}
    - {part: dough, spread: 76, colour: '#f6d482'}
    - {part: syrup-ball, of: cherry, n: 22, spread: 64, size: 0.45, colour: '#7c1228'}
    - {part: dusting, of: powdered-sugar, spread: 60, colour: white}
    - {part: cherry, n: 2, place: row, at: [4, 4], spread: 10, size: 1.7}
vibes: [comforting]
effort: project
servings: 6
minutes: {active: 25, total: 80}
needs: [oven]
smallest: {servings: 2, because: tin}
pan: {kind: dish, cm: [25]}
ingredients:
  - {item: butter, amount: 30 g, prep: melted}
  - {item: sugar, amount: 100 g}
  - {item: cherry, amount: 500 g, prep: pitted}
  - {item: egg, amount: 3}
  - {item: salt, amount: pinch}
  - {item: flour, amount: 75 g}
  - {item: milk, amount: 300 ml}
  - {item: vanilla, amount: 1 tsp}
  - {item: powdered-sugar, amount: for dusting}
steps:
  - uses: [butter 1/3, sugar 1/5, cherry]
    en: Heat the oven to 180 °C (350 °F). Brush a {pan} baking dish with a little of the butter and coat it with a little of the sugar. Pat the cherries dry and spread them in it.
    fr: Préchauffez le four à 180 °C (350 °F). Badigeonnez un plat de {pan} avec un peu de beurre et saupoudrez-le d'un peu de sucre. Épongez les cerises et rangez-les au fond.
    es: Precalienta el horno a 180 °C (350 °F). Pinta una fuente de {pan} con parte de la mantequilla y espolvoréala con parte del azúcar. Seca las cerezas y repártelas dentro.
  - uses: [egg, sugar 4/5, salt, flour]
    en: Whisk the eggs with the salt and remaining sugar, then beat in the flour until there are no lumps.
    fr: Fouettez les œufs avec le sel et le reste du sucre, puis incorporez la farine sans laisser de grumeaux.
    es: Bate los huevos con la sal y el resto del azúcar, e incorpora la harina sin dejar grumos.
  - uses: [milk, vanilla, butter 2/3]
    en: Gradually add the milk, vanilla and remaining butter, to make a thin batter. Pour it gently over the fruit.
    fr: Délayez peu à peu avec le lait, la vanille et le reste du beurre, comme pour une pâte à crêpes. Versez doucement sur les fruits.
    es: Añade poco a poco la leche, la vainilla y el resto de la mantequilla, hasta tener una masa fluida. Viértela despacio sobre la fruta.
  - timers: [{en: Clafoutis, fr: Clafoutis, es: Clafoutis}]
    en: Bake for 35–40 minutes, until puffed and golden and a knife in the center comes out clean.
    fr: Enfournez 35 à 40 minutes, jusqu'à ce que le clafoutis soit gonflé et doré et qu'une lame plantée au centre ressorte propre.
    es: Hornea de 35 a 40 minutos, hasta que el clafoutis esté hinchado y dorado y, al pinchar el centro, el cuchillo salga limpio.
  - uses: [powdered-sugar]
    timers: [{en: Clafoutis cooling, fr: Repos du clafoutis, es: Reposo del clafoutis}]
    en: Cool for 15 minutes, until it sinks and is just warm. Dust with powdered sugar and serve from the dish.
    fr: Laissez tiédir 15 minutes, le temps que le clafoutis retombe. Saupoudrez de sucre glace et servez dans le plat.
    es: Deja templar 15 minutos, hasta que baje. Espolvoréalo con azúcar glas y sírvelo en la misma fuente.
