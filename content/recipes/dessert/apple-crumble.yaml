title: {en: Apple crumble, fr: Crumble aux pommes, es: Crumble de manzana}
short: {en: Apple crumble, fr: Crumble aux pommes, es: Crumble de manzana}
description:
  en: Soft cinnamon apples bubbling up through a buttery, craggy crust.
  fr: Des pommes fondantes à la cannelle sous une croûte sablée au beurre.
  es: Manzana tierna con canela bajo una capa crujiente de migas de mantequilla.
cuisine: british
category: fruit
picture:
  vessel: baking-dish
  colour: navy
  layers:
    - {part: sauce, colour: '#c47a2a'}
    - {part: fruit-slice, n: 18, size: 1.4, colour: '#f6d67c', accent: '#c4402a'}
    - {part: mince, of: flour, n: 60, at: [-2, -2], spread: [62, 48], size: 1.7, colour: '#efbf68'}
    - {part: scoop, at: [26, 6], size: 1.45}
    - {part: fruit-slice, n: 3, place: fan, at: [-48, 52], spread: 14, size: 1.3, over: true}
vibes: [cozy, comforting]
effort: medium
servings: 6
minutes: {active: 25, total: 75}
needs: [oven]
smallest: {servings: 2, because: tin}
pan: {kind: dish, cm: [23]}
ingredients:
  - {item: flour, amount: 180 g}
  - {item: salt, amount: 1/4 tsp}
  - {item: butter, amount: 120 g, prep: cold-cubed}
  - {item: brown-sugar, amount: 120 g}
  - {item: apple, amount: 6, prep: peeled-diced}
  - {item: lemon-juice, amount: 1 tbsp}
  - {item: cinnamon, amount: 1 tsp}
  - {item: water, amount: 2 tbsp}
  - {item: vanilla-ice-cream, amount: to serve}
steps:
  - uses: [flour, salt, butter]
    en: Heat the oven to 190 °C (375 °F). Mix the flour and salt, then rub in the butter with your fingertips until it looks like coarse crumbs.
    fr: Préchauffez le four à 190 °C (375 °F). Mélangez la farine et le sel, puis incorporez le beurre du bout des doigts, jusqu'à obtenir un sable grossier.
    es: Precalienta el horno a 190 °C (375 °F). Mezcla la harina y la sal, e incorpora la mantequilla con la punta de los dedos hasta obtener migas gruesas.
  - uses: [brown-sugar 3/4]
    en: Stir in most of the sugar and squeeze some of the mixture into clumps. Keep it in the fridge while you prepare the fruit.
    fr: Ajoutez la plus grande partie de la cassonade et pressez un peu de pâte dans la main pour former de grosses miettes. Gardez au frais pendant que vous préparez les fruits.
    es: Añade la mayor parte del azúcar y aprieta parte de la mezcla para formar algunos trozos más grandes. Guárdala en la nevera mientras preparas la fruta.
  - uses: [apple, brown-sugar 1/4, lemon-juice, cinnamon, water]
    en: In a deep {pan} baking dish, toss the apples with the remaining sugar, the lemon juice, cinnamon and water. Level them off.
    fr: Dans un plat creux de {pan}, mélangez les pommes avec le reste de cassonade, le jus de citron, la cannelle et l'eau. Égalisez.
    es: En una fuente honda de {pan}, mezcla las manzanas con el resto del azúcar, el zumo de limón, la canela y el agua. Iguala la superficie.
  - timers: [{en: Crumble, fr: Crumble, es: Crumble}]
    en: Scatter the topping over without pressing. Bake for 40 minutes, until well browned, with juice bubbling at the edges and fruit that yields to a knife.
    fr: Couvrez de pâte sans tasser. Enfournez 40 minutes, jusqu'à ce que le dessus soit bien doré, que le jus bouillonne sur les bords et que les fruits soient tendres.
    es: Reparte las migas por encima sin apretar. Hornea 40 minutos, hasta que estén bien doradas, el jugo burbujee en los bordes y la fruta esté tierna.
  - uses: [vanilla-ice-cream]
    timers: [{en: Crumble resting, fr: Repos du crumble, es: Reposo del crumble}]
    en: Let it stand for 10 minutes, until the juices thicken, and serve with ice cream.
    fr: Laissez reposer 10 minutes, le temps que le jus épaississe, et servez avec la glace.
    es: Deja reposar 10 minutos, hasta que espese el jugo, y sirve con el helado.
