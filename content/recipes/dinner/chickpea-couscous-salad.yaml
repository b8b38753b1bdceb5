title: {en: Chickpea and apricot couscous salad, fr: Salade de semoule aux pois chiches et aux abricots, es: Ensalada de cuscús con garbanzos y orejones}
short: {en: Couscous salad, fr: Salade de semoule, es: Ensalada de cuscús}
description:
  en: Lemony couscous with chickpeas, cucumber, almonds and mint.
  fr: Semoule citronnée, pois chiches, concombre, amandes et menthe.
  es: Cuscús al limón con garbanzos, pepino, almendras y menta.
cuisine: moroccan
category: salad
picture:
  vessel: stoneware-bowl
  colour: teal
  layers:
    - {part: grains, size: 1.15, colour: '#efd08a'}
    - {part: chickpeas, n: 32, size: 1.4, colour: '#dca04c'}
    - {part: cucumber, n: 9, size: 0.9}
    - {part: dice, of: dried-apricot, n: 14, size: 1.5, colour: orange}
    - {part: nuts, n: 12, colour: cream}
    - {part: leaf, n: 7, size: 1.2}
alsoFor: [lunch]
vibes: [fresh, light]
effort: easy
servings: 4
minutes: {active: 20, total: 20}
needs: []
ingredients:
  - {item: water, amount: 300 ml}
  - {item: couscous, amount: 250 g}
  - {item: salt, amount: 3/4 tsp}
  - {item: olive-oil, amount: 4 tbsp}
  - {item: lemon, amount: 1, prep: juiced}
  - {item: ras-el-hanout, amount: 2 tsp}
  - {item: chickpeas, amount: 480 g, prep: then-rinsed}
  - {item: cucumber, amount: 1, prep: diced}
  - {item: dried-apricot, amount: 80 g, prep: chopped}
  - {item: mint, amount: 4 tbsp, prep: chopped}
  - {item: sliced-almonds, amount: 40 g}
steps:
  - uses: [water, couscous, salt 1/3]
    timers: [{en: Couscous, fr: Semoule, es: Cuscús}]
    en: Bring the water to a boil in a saucepan. Off the heat, stir in the couscous and a little of the salt, cover and leave for 5 minutes, until tender. Go on to the next step while it swells.
    fr: Portez l'eau à ébullition dans une casserole. Hors du feu, versez la semoule et une partie du sel, remuez, couvrez et laissez gonfler 5 minutes, jusqu'à ce que les grains soient tendres. Pendant ce temps, passez à l'étape suivante.
    es: Hierve el agua en un cazo. Fuera del fuego, añade el cuscús y parte de la sal, tapa y deja reposar 5 minutos, hasta que esté tierno. Sigue con la receta mientras tanto.
  - uses: [olive-oil, lemon, ras-el-hanout, salt 2/3, chickpeas, cucumber, dried-apricot]
    en: Whisk the oil, lemon juice, ras el hanout and remaining salt in a large bowl. Add the chickpeas, cucumber and apricots.
    fr: Fouettez l'huile, le jus de citron, le ras el-hanout et le reste du sel dans un saladier. Ajoutez les pois chiches, le concombre et les abricots.
    es: Bate en una ensaladera el aceite, el zumo de limón, el ras el hanout y el resto de la sal. Añade los garbanzos, el pepino y los orejones.
  - uses: [mint, sliced-almonds]
    en: Fluff the couscous with a fork and toss it in with the mint and almonds. Serve just warm.
    fr: Égrenez la semoule à la fourchette et ajoutez-la dans le saladier avec la menthe et les amandes, puis mélangez. Servez tiède.
    es: Suelta el cuscús con un tenedor y añádelo a la ensaladera con la menta y las almendras. Mezcla y sirve la ensalada templada.
