title: {en: Tuna onigiri, fr: Onigiri au thon, es: Onigiri de atún}
short: {en: Onigiri, fr: Onigiri, es: Onigiri}
description:
  en: Soft salted rice triangles hiding creamy tuna, in a crisp nori jacket.
  fr: Des triangles de riz moelleux au cœur de thon crémeux, ceinturés de nori.
  es: Triángulos de arroz tierno con corazón de atún cremoso y nori crujiente.
cuisine: japanese
category: rice
picture:
  vessel: side-plate
  colour: clay
  layers:
    - {part: nori-onigiri, at: [-36, -4], size: 1.2, turn: -5}
    - {part: nori-onigiri, at: [34, 18], size: 1.25, turn: 4, accent: '#e2bc98'}
    - {part: seeds, n: 12, at: [-36, -22], spread: [16, 12], colour: '#c9964a'}
alsoFor: [lunch]
vibes: [comforting]
effort: medium
servings: 4
minutes: {active: 25, total: 75}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: short-grain-rice, amount: 300 g}
  - {item: water, amount: 360 ml}
  - {item: canned-tuna, amount: 110 g}
  - {item: mayonnaise, amount: 2 tbsp}
  - {item: soy-sauce, amount: 1 tsp}
  - {item: salt, amount: 3/4 tsp}
  - {item: nori-sheet, amount: 2}
  - {item: sesame-seeds, amount: 2 tsp, prep: toasted}
steps:
  - uses: [short-grain-rice, water]
    timers: [{en: Rice soaking, fr: Trempage du riz, es: Arroz en remojo}]
    en: Rinse the rice, sushi rice if you have it, until the water runs almost clear. Drain, put in a saucepan with the listed water and soak for 20 minutes, until the grains turn chalk white.
    fr: Rincez le riz, à sushi de préférence, jusqu'à ce que l'eau soit presque claire. Égouttez-le et laissez-le tremper 20 minutes dans une casserole avec la quantité d'eau indiquée, le temps que les grains blanchissent.
    es: Lava el arroz, mejor si es de sushi, hasta que el agua salga casi clara. Escúrrelo y déjalo 20 minutos en remojo en un cazo con el agua indicada, hasta que los granos se vuelvan blancos.
  - timers: [{en: Rice, fr: Riz, es: Arroz}, {en: Rice resting, fr: Repos du riz, es: Reposo del arroz}]
    en: Bring to a boil, cover and cook on the lowest heat for 12 minutes, until the water is absorbed. Leave off the heat, still covered, for 10 minutes to finish softening.
    fr: Portez à ébullition, couvrez et cuisez 12 minutes à feu très doux, jusqu'à absorption de l'eau. Laissez gonfler 10 minutes hors du feu, sans découvrir.
    es: Llévalo a ebullición, tapa y cuece 12 minutos a fuego mínimo, hasta que absorba el agua. Déjalo reposar 10 minutos fuera del fuego, sin destapar.
  - uses: [canned-tuna, mayonnaise, soy-sauce]
    en: Mash the tuna with the mayonnaise and soy sauce. Spread the rice on a plate until it is just cool enough to hold.
    fr: Écrasez le thon avec la mayonnaise et la sauce soja. Étalez le riz sur un plat et laissez-le tiédir juste assez pour pouvoir le prendre en main.
    es: Desmenuza el atún y mézclalo con la mayonesa y la salsa de soja. Extiende el arroz en una fuente y deja que se temple hasta que puedas manipularlo sin quemarte.
  - uses: [salt]
    en: Wet your palms and rub them with a little of the salt. Take a tangerine-sized scoop of rice, hollow it, add a spoonful of tuna and close the rice over it.
    fr: Mouillez vos paumes et frottez-les d'un peu de sel. Prenez une boule de riz grosse comme une clémentine, creusez-la, garnissez-la d'une cuillerée de thon et refermez-la.
    es: Mójate las manos y frótalas con un poco de sal. Toma una bola de arroz del tamaño de una mandarina, haz un hueco, rellénalo de atún y ciérralo.
  - en: Cup one hand over the other like a roof and press gently, turning, to make a thick triangle. Shape the rest, wetting and salting your hands each time.
    fr: Posez l'autre main sur la boule, en forme de toit, et pressez doucement en la faisant tourner, pour former un triangle épais. Façonnez les autres en mouillant et en salant vos mains à chaque fois.
    es: Cubre la bola con la otra mano, doblada en forma de tejado, y presiona con suavidad, girando el arroz, hasta formar un triángulo grueso. Repite con el resto, mojándote y salándote las manos cada vez.
  - uses: [nori-sheet, sesame-seeds]
    en: Cut the nori into wide strips, fold one around each base and sprinkle with the sesame seeds. Eat soon, or wrap and refrigerate for later the same day.
    fr: Coupez le nori en larges bandes, habillez-en la base des onigiri et parsemez de sésame. Mangez-les sans tarder, ou gardez-les filmés au réfrigérateur et consommez-les dans la journée.
    es: Corta el nori en tiras anchas, envuelve con una tira la base de cada onigiri y espolvorea el sésamo. Cómelos pronto o guárdalos envueltos en la nevera para ese mismo día.
