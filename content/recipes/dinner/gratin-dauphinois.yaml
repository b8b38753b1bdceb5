title: {en: Gratin dauphinois with ham and salad, fr: "Gratin dauphinois, jambon et salade", es: Gratén delfinés con jamón y ensalada}
short: {en: Gratin dauphinois, fr: Gratin dauphinois, es: Gratén delfinés}
description:
  en: Potatoes baked slowly in garlic cream, with cold ham and a sharp green salad.
  fr: Des pommes de terre fondantes à la crème et à l'ail, avec jambon blanc et salade.
  es: Patatas horneadas despacio en nata con ajo, con jamón cocido y ensalada verde.
cuisine: french
category: casserole
picture:
  vessel: baking-dish
  colour: navy
  layers:
    - {part: sauce, colour: '#f9ecc4', accent: golden}
    - {part: dauphinois-tiles}
    - {part: ruffled-slice, n: 2, place: row, at: [34, 66], spread: 12, size: 1.15, colour: pink, over: true}
    - {part: spinach, n: 5, place: heap, at: [66, 56], spread: 12, size: 1.2, colour: '#74b53e', over: true}
vibes: [comforting, indulgent, cozy]
effort: project
servings: 4
minutes: {active: 25, total: 100}
needs: [oven]
smallest: {servings: 2, because: tin}
pan: {kind: dish, cm: [20, 30]}
ingredients:
  - {item: butter, amount: for greasing}
  - {item: potato, amount: 1200 g, prep: peeled-sliced}
  - {item: milk, amount: 420 ml}
  - {item: heavy-cream, amount: 360 ml}
  - {item: garlic-clove, amount: 2, prep: finely-grated}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: nutmeg, amount: pinch}
  - {item: dijon-mustard, amount: 1 tsp}
  - {item: red-wine-vinegar, amount: 1 tbsp}
  - {item: olive-oil, amount: 3 tbsp}
  - {item: salad-leaves, amount: 150 g}
  - {item: ham-slice, amount: 4, whole: true}
steps:
  - uses: [butter]
    en: Heat the oven to 160 °C (325 °F) and butter a {pan} baking dish.
    fr: Préchauffez le four à 160 °C (325 °F) et beurrez un plat à gratin de {pan}.
    es: Precalienta el horno a 160 °C (325 °F) y unta con mantequilla una fuente de {pan}.
  - uses: [potato, milk, heavy-cream, garlic-clove, salt, nutmeg]
    timers: [{en: Potatoes, fr: Pommes de terre, es: Patatas}]
    en: Put the potatoes, unrinsed, in a wide pot (or several) with the milk, cream, garlic, salt and nutmeg. Simmer gently for 8 minutes, stirring often so that they do not stick, until the cream thickens.
    fr: Mettez les pommes de terre, sans les rincer, dans une large casserole (ou plusieurs) avec le lait, la crème, l'ail, le sel et la muscade. Laissez frémir 8 minutes en remuant souvent pour qu'elles n'attachent pas, jusqu'à ce que la crème épaississe.
    es: Pon las patatas, sin enjuagar, en una cazuela ancha (o varias) con la leche, la nata, el ajo, la sal y la nuez moscada. Cuece a fuego suave 8 minutos, removiendo a menudo para que no se peguen, hasta que la nata espese.
  - timers: [{en: Gratin, fr: Gratin, es: Gratén}, {en: Resting gratin, fr: Repos du gratin, es: Reposo del gratén}]
    en: Spread in the dish and bake for 55 minutes, until golden and a knife meets no resistance. Rest for 10 minutes.
    fr: Étalez dans le plat et enfournez 55 minutes, jusqu'à ce que le dessus soit doré et qu'une lame s'enfonce sans résistance. Laissez reposer 10 minutes.
    es: Extiéndelo todo en la fuente y hornea 55 minutos, hasta que el gratén se dore y un cuchillo entre sin resistencia. Deja reposar 10 minutos.
  - uses: [dijon-mustard, red-wine-vinegar, olive-oil, salad-leaves, ham-slice]
    en: Whisk the mustard, vinegar and oil and toss with the leaves. Serve with the gratin and the ham.
    fr: Fouettez la moutarde, le vinaigre et l'huile, puis assaisonnez la salade. Servez avec le gratin et le jambon.
    es: Bate la mostaza, el vinagre y el aceite y aliña la lechuga con esta vinagreta. Sírvela con el gratén y el jamón.
