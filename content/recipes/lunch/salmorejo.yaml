title: {en: Salmorejo, fr: Salmorejo de Cordoue, es: Salmorejo cordobés}
short: {en: Salmorejo, fr: Salmorejo, es: Salmorejo}
description:
  en: Córdoba's thick, cold tomato and bread cream, topped with ham and egg.
  fr: Une crème froide de tomate et de pain, garnie de jambon et d'œuf dur.
  es: Frío, espeso y untuoso, con su jamón y su huevo duro.
cuisine: spanish
category: soup
picture:
  vessel: earthen-casserole
  colour: '#7a4228'
  layers:
    - {part: puree, colour: '#f58448'}
    - {part: swirl, of: olive-oil, spread: 66, size: 0.7, colour: '#ecc83a'}
    - {part: lardon, n: 14, at: [18, 12], spread: 26, size: 1.4, colour: '#a52a30'}
    - {part: dice, of: egg, n: 9, at: [-14, 26], spread: 20, size: 1.1, colour: white}
    - {part: boiled-egg, at: [-18, -20], size: 1.7, turn: -30}
vibes: [fresh, comforting]
effort: easy
servings: 4
minutes: {active: 20, total: 35}
needs: [blender]
smallest: {servings: 2, because: blend}
ahead: {en: well-chilled tomatoes, fr: des tomates bien froides, es: tomates bien fríos}
ingredients:
  - {item: egg, amount: 2, whole: true}
  - {item: tomato, amount: 1 kg, prep: cold}
  - {item: country-bread, amount: 200 g, prep: stale}
  - {item: garlic-clove, amount: 1, prep: sliced}
  - {item: salt, amount: 1 tsp}
  - {item: olive-oil, amount: 120 ml}
  - {item: serrano-ham, amount: 60 g, prep: finely-diced}
steps:
  - uses: [egg]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Put serving bowls in the freezer. Lower the eggs into boiling water and cook for 10 minutes, until hard, then leave them in cold water.
    fr: Placez des bols au congélateur. Faites durcir les œufs 10 minutes à l'eau bouillante, puis laissez-les dans l'eau froide.
    es: Mete unos cuencos en el congelador. Cuece los huevos 10 minutos en agua hirviendo, hasta que estén duros, y déjalos en agua fría.
  - uses: [tomato]
    en: Meanwhile, quarter the tomatoes, which should be very ripe and well chilled. Blend until liquid, in batches if need be, and sieve into a bowl to remove the skins and seeds.
    fr: Pendant ce temps, coupez en quartiers les tomates, très mûres et bien froides. Mixez-les, en plusieurs fois au besoin, et filtrez au-dessus d'un saladier pour ôter peaux et pépins.
    es: Mientras, trocea los tomates, que deben estar muy maduros y bien fríos. Tritúralos, por tandas si hace falta, y cuélalos sobre un bol para quitar pieles y pepitas.
  - uses: [country-bread, garlic-clove, salt]
    timers: [{en: Bread, fr: Pain, es: Pan}]
    en: Trim any hard crust from the bread and tear it into the juice. Add the garlic and salt and refrigerate for 10 minutes, until the bread is sodden.
    fr: Ôtez la croûte du pain si elle est dure, puis déchirez-le en morceaux et plongez-le dans le jus. Ajoutez l'ail et le sel et réservez 10 minutes au frais, jusqu'à ce que le pain soit bien imbibé.
    es: Quita al pan la corteza más dura y trocéalo sobre el tomate. Añade el ajo y la sal y déjalo todo 10 minutos en la nevera, hasta que el pan se empape.
  - uses: [olive-oil]
    timers: [{en: Salmorejo, fr: Salmorejo, es: Salmorejo}]
    en: Blend on high speed for 2 minutes, adding the olive oil in a thin stream, until glossy and thick enough to hold a spoon's trail. If need be, work in batches, sharing out the oil.
    fr: Mixez 2 minutes à pleine puissance en versant l'huile en filet, jusqu'à obtenir une crème brillante où la cuillère laisse une trace. Au besoin, procédez en plusieurs fois en répartissant l'huile.
    es: Tritura 2 minutos a máxima potencia, echando el aceite en hilo, hasta que el salmorejo brille y la cuchara deje surco. Si hace falta, hazlo por tandas, repartiendo el aceite.
  - uses: [serrano-ham]
    en: Peel and chop the eggs. Pour the salmorejo into the cold bowls and top with the egg and ham.
    fr: Écalez et hachez les œufs. Versez le salmorejo dans les bols glacés et garnissez d'œuf et de jambon.
    es: Pela y pica los huevos. Reparte el salmorejo en los cuencos fríos y pon encima el huevo y el jamón.
