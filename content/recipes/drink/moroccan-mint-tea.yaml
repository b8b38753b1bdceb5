title: {en: Moroccan mint tea, fr: Thé à la menthe, es: Té moruno}
short: {en: Mint tea, fr: Thé à la menthe, es: Té moruno}
description:
  en: Sweet green tea packed with fresh mint and poured from a height.
  fr: Du thé vert sucré, gorgé de menthe fraîche et versé de haut.
  es: Té verde dulce, cargado de menta fresca y escanciado desde lo alto.
cuisine: moroccan
category: hot-drink
picture:
  vessel: none
  layers:
    - {part: moroccan-teapot, at: [-22, -14], size: 1.25}
    - {part: sprig, at: [48, -6], size: 1.6}
    - {part: gilded-tea-glass, at: [48, 38], size: 1.1}
    - {part: sprig, at: [-30, 70], size: 1.6}
vibes: [fresh, cozy, light]
effort: easy
servings: 4
minutes: {active: 8, total: 15}
needs: []
ingredients:
  - {item: gunpowder-tea, amount: 1 tbsp}
  - {item: water, amount: 960 ml, prep: boiling}
  - {item: mint, amount: 30 g, prep: rinsed}
  - {item: sugar, amount: 3 tbsp}
steps:
  - uses: [gunpowder-tea, water 1/4]
    en: Put the tea in a teapot, add a quarter of the boiling water and swirl. Pour the water away, keeping the leaves; this rinses off their bitterness. For a crowd, use several teapots.
    fr: Mettez le thé dans une théière, versez le quart de l'eau bouillante et faites tourner la théière pour rincer le thé. Jetez cette eau en gardant les feuilles, qui perdent ainsi leur amertume. Pour une grande tablée, prévoyez plusieurs théières.
    es: Pon el té en una tetera, añade una cuarta parte del agua hirviendo y mueve la tetera en círculos. Tira esa agua y conserva las hojas, que así pierden amargor. Si preparas mucha cantidad, usa varias teteras.
  - uses: [mint, sugar, water 3/4]
    timers: [{en: Tea, fr: Thé, es: Té}]
    en: Pack in the mint, stems and all, with the sugar. Add the remaining water, push the mint under and steep for 5 minutes, until amber.
    fr: Tassez la menthe, avec ses tiges, dans la théière et ajoutez le sucre. Versez le reste de l'eau, immergez bien la menthe et laissez infuser 5 minutes, jusqu'à obtenir une couleur ambrée.
    es: Mete en la tetera la menta, con sus tallos, y el azúcar. Vierte el resto del agua, hunde bien la menta y deja reposar 5 minutos, hasta que el té tome color ámbar.
  - en: Fill a heatproof glass and tip it back into the pot, then do so again to mix. Serve in a thin stream from well above the glasses, so that each gets a collar of foam.
    fr: Remplissez un verre à thé, reversez-le dans la théière et recommencez pour bien mélanger. Servez de haut, en mince filet, pour couronner chaque verre de mousse.
    es: Llena un vaso resistente al calor, vuelve a verter el té en la tetera y repite para mezclar. Sirve desde lo alto, en un chorro fino, para que cada vaso tenga su espuma.
