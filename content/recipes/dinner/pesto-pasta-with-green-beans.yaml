title: {en: Pasta with basil pesto and green beans, fr: Pâtes au pesto et aux haricots verts, es: Pasta al pesto con judías verdes}
short: {en: Pesto pasta, fr: Pâtes au pesto, es: Pasta al pesto}
description:
  en: Just-made pesto with potatoes and beans cooked in the pasta pot, as in Genoa.
  fr: Un pesto minute, des pommes de terre et des haricots cuits avec les pâtes, comme à Gênes.
  es: Pesto recién hecho, con patatas y judías cocidas junto a la pasta, como en Génova.
cuisine: italian
category: pasta
picture:
  vessel: stoneware-bowl
  colour: cream
  layers:
    - {part: sauce, colour: '#5c9430'}
    - {part: penne, n: 42, size: 1.45, colour: '#a9c454'}
    - {part: green-bean, n: 12, size: 1.35, colour: '#35802c'}
    - {part: potato, n: 6, colour: '#dcd878'}
    - {part: herbs, n: 40}
    - {part: nuts, n: 12, size: 0.8, colour: cream}
    - {part: sprig, size: 1.5}
alsoFor: [lunch]
vibes: [fresh, comforting]
effort: easy
servings: 4
minutes: {active: 20, total: 30}
needs: [blender]
smallest: {servings: 2, because: blend}
ingredients:
  - {item: pine-nuts, amount: 40 g}
  - {item: garlic-clove, amount: 1}
  - {item: salt, amount: 3 tsp}
  - {item: basil, amount: 80 g, prep: leaves}
  - {item: olive-oil, amount: 120 ml}
  - {item: parmesan, amount: 60 g, prep: finely-grated}
  - {item: new-potato, amount: 250 g, prep: in-rounds}
  - {item: penne, amount: 350 g}
  - {item: green-beans, amount: 200 g, prep: halved}
steps:
  - uses: [pine-nuts, garlic-clove, salt 1/6]
    en: Set a large pot of water to boil. In a food processor, grind the pine nuts and garlic with a little of the salt until sandy.
    fr: Portez une grande casserole d'eau à ébullition. Au mixeur, réduisez en poudre grossière les pignons et l'ail avec une partie du sel.
    es: Pon al fuego una olla grande de agua. Tritura en la picadora los piñones y el ajo con un poco de sal hasta obtener una textura arenosa.
  - uses: [basil, olive-oil, parmesan]
    en: Add the basil and oil and pulse in short bursts, so that the leaves stay cool and green. Work in batches if need be. Scrape into a serving bowl and stir in the Parmesan.
    fr: Ajoutez le basilic et l'huile et mixez par à-coups, pour que les feuilles restent bien vertes. Procédez en plusieurs fois au besoin. Versez dans le plat de service et incorporez le parmesan.
    es: Añade la albahaca y el aceite y tritura a golpes cortos, para que las hojas no se calienten ni se oscurezcan. Hazlo por tandas si no cabe todo. Pasa el pesto a una fuente honda y mézclalo con el parmesano.
  - uses: [salt 5/6, new-potato, penne]
    timers: [{en: Pasta, fr: Pâtes, es: Pasta}]
    en: Drop the remaining salt, the potatoes and the penne into the boiling water and cook for 6 minutes, until the pasta begins to give.
    fr: Ajoutez le reste du sel à l'eau bouillante, plongez-y les pommes de terre et les pennes, puis laissez cuire 6 minutes, le temps que les pâtes commencent à s'assouplir.
    es: Echa al agua hirviendo el resto de la sal, las patatas y las plumas, y cuece 6 minutos, hasta que la pasta empiece a ablandarse.
  - uses: [green-beans]
    timers: [{en: Beans, fr: Haricots, es: Judías}]
    en: Add the green beans and boil for 5–6 minutes more, until the potatoes are soft and the pasta is al dente. Keep a mug of the water and drain.
    fr: Ajoutez les haricots verts et poursuivez la cuisson 5 à 6 minutes, jusqu'à ce que les pommes de terre soient tendres et les pâtes al dente. Gardez un bol d'eau de cuisson et égouttez.
    es: Incorpora las judías y cuece de 5 a 6 minutos más, hasta que la patata esté tierna y la pasta al dente. Reserva un tazón del agua de cocción y escurre el resto.
  - en: Thin the pesto with a few spoonfuls of the water and toss everything in the bowl, away from the heat. The potatoes will crumble a little and thicken the sauce.
    fr: Allongez le pesto de quelques cuillerées de cette eau et mélangez le tout dans le plat, sans réchauffer. Les pommes de terre se défont un peu et lient la sauce.
    es: Aligera el pesto con unas cucharadas del agua reservada y mézclalo todo en la fuente, sin volver al fuego. La patata se deshará un poco y ligará la salsa.
