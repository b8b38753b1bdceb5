title: {en: Mango and cucumber with chili and lime, fr: Mangue et concombre au piment et au citron vert, es: Mango y pepino con chile y lima}
short: {en: Chili-lime mango, fr: Mangue pimentée, es: Mango con chile}
description:
  en: Cold spears of fruit that are sweet, sour, salty and hot all at once.
  fr: Des bâtonnets bien frais, à la fois sucrés, acides, salés et piquants.
  es: Bastones bien fríos, dulces, ácidos, salados y picantes a la vez.
cuisine: mexican
category: fruit
picture:
  vessel: platter
  colour: navy
  layers:
    - {part: fruit-spear, of: mango, n: 3, place: row, at: [-34, 0], spread: 24, turn: 12, size: 1.1, colour: '#f9ac22'}
    - {part: fruit-spear, of: cucumber, n: 2, place: row, at: [32, 4], spread: 12, turn: 12, size: 1.1, colour: '#b9dc84'}
    - {part: flakes, of: cayenne, n: 60, spread: [58, 40], colour: red, size: 1.4}
    - {part: cucumber, n: 2, at: [66, -18], spread: [6, 10], size: 1.3}
    - {part: citrus-wedge, at: [56, 44], colour: lime, size: 1.6}
vibes: [fresh, light, adventurous]
effort: easy
servings: 4
minutes: {active: 12, total: 12}
needs: []
ingredients:
  - {item: lime, amount: 2}
  - {item: salt, amount: 1/2 tsp}
  - {item: paprika, amount: 1 tsp}
  - {item: cayenne, amount: 1/4 tsp}
  - {item: mango, amount: 2, prep: cold}
  - {item: cucumber, amount: 1, prep: cold}
  - {item: hot-sauce, amount: to serve}
steps:
  - uses: [lime, salt, paprika, cayenne]
    en: Finely grate a little zest from the limes, saving the fruit. Rub the zest into the salt, paprika and cayenne until it looks like damp red sand.
    fr: Râpez finement un peu de zeste de citron vert et gardez les fruits. Mélangez ce zeste au sel, au paprika et au piment pour obtenir un sel rouge et humide.
    es: Ralla un poco de piel de las limas y resérvalas para exprimirlas. Mezcla la ralladura con la sal, el pimentón y la cayena hasta que parezca arena roja húmeda.
  - uses: [mango]
    en: Peel the mangoes, slice the flesh off each side of the pit and cut it into long spears.
    fr: Épluchez les mangues, levez la chair de chaque côté du noyau et taillez-la en longs bâtonnets.
    es: Pela los mangos, separa la pulpa a ambos lados del hueso y córtala en bastones largos.
  - uses: [cucumber]
    en: Peel the cucumber, scrape out the seeds and cut it to match. Stand the spears upright in glasses.
    fr: Épluchez le concombre, épépinez-le et taillez-le de la même façon. Dressez les bâtonnets debout dans des verres.
    es: Pela el pepino, quítale las semillas y córtalo igual. Coloca los bastones de pie en vasos.
  - uses: [hot-sauce]
    en: Squeeze the limes over the top, shower with the chili salt and add a few drops of hot sauce.
    fr: Pressez les citrons verts par-dessus, poudrez de sel pimenté et ajoutez quelques gouttes de sauce piquante.
    es: Exprime las limas por encima, espolvorea la sal especiada y termina con unas gotas de salsa picante.
