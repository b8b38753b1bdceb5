title: {en: Jaljeera, fr: Jaljeera au cumin et à la menthe, es: Jaljeera de comino y menta}
short: {en: Jaljeera, fr: Jaljeera, es: Jaljeera}
description:
  en: A sour, salty, spicy Indian cooler of toasted cumin and green herbs.
  fr: Une boisson indienne acide, salée et piquante, au cumin grillé et aux herbes.
  es: Un refresco indio ácido, salado y picante, de comino tostado y hierbas.
cuisine: indian
category: cold-drink
picture:
  vessel: short-glass
  layers:
    - {part: liquid, level: [0, 0.85], colour: '#86952f', accent: '#5e5a1e'}
    - {part: ice, n: 4, at: [0, 6], spread: [32, 26]}
    - {part: seeds, n: 36, at: [0, -22], spread: [46, 10], colour: '#5e3a18', size: 1.3}
    - {part: sprig, at: [-20, -44], size: 1.6, over: true}
    - {part: citrus-slice, at: rim, colour: lime, size: 1.5}
    - {part: seeds, n: 26, at: [-58, 82], spread: [22, 6], colour: '#8a5a28', size: 1.5, over: true}
vibes: [adventurous, fresh, light]
effort: easy
servings: 4
minutes: {active: 15, total: 15}
needs: [blender]
smallest: {servings: 2, because: blend}
ingredients:
  - {item: cumin-seeds, amount: 2 tsp}
  - {item: mint, amount: 20 g, prep: leaves}
  - {item: cilantro, amount: 15 g}
  - {item: ginger, amount: 2 tsp, prep: chopped}
  - {item: green-chili, amount: 1/2, prep: seeded-chopped}
  - {item: tamarind-paste, amount: 1 tbsp}
  - {item: sugar, amount: 1 tbsp}
  - {item: water, amount: 840 ml, prep: cold}
  - {item: lime-juice, amount: 3 tbsp}
  - {item: black-salt, amount: 3/4 tsp}
  - {item: ice-cube, amount: to serve}
steps:
  - uses: [cumin-seeds]
    timers: [{en: Cumin, fr: Cumin, es: Comino}]
    en: Shake the cumin in a small dry pan over medium heat for 2 minutes, until a shade darker and smelling nutty. Grind it in a mortar.
    fr: Grillez le cumin à sec 2 minutes à feu moyen en secouant la poêle, jusqu'à ce qu'il fonce un peu et embaume. Pilez-le au mortier.
    es: Tuesta el comino en una sartén sin aceite 2 minutos a fuego medio, removiéndolo, hasta que se oscurezca un poco y suelte su aroma. Májalo en el mortero.
  - uses: [mint, cilantro, ginger, green-chili, tamarind-paste, sugar, water 1/4]
    en: Blend it with the mint, cilantro, ginger, chili, tamarind, sugar and a little of the water to a smooth, dark green liquid.
    fr: Mixez le cumin avec la menthe, la coriandre, le gingembre, le piment, le tamarin, le sucre et une partie de l'eau, jusqu'à obtenir un jus lisse et vert foncé.
    es: Tritúralo con la menta, el cilantro, el jengibre, la guindilla, el tamarindo, el azúcar y parte del agua, hasta obtener un líquido fino y verde oscuro.
  - uses: [water 3/4, lime-juice, black-salt, ice-cube]
    en: Strain into a pitcher, or more than one, and stir in the remaining water, the lime juice and the black salt, whose eggy smell soon fades. Serve over plenty of ice.
    fr: Filtrez dans un ou plusieurs pichets, puis incorporez le reste de l'eau, le jus de citron vert et le sel noir, dont l'odeur soufrée s'estompe vite. Servez avec beaucoup de glaçons.
    es: Cuélalo sobre una o varias jarras y añade el resto del agua, el zumo de lima y la sal negra, cuyo olor a azufre se va enseguida. Sirve con mucho hielo.
