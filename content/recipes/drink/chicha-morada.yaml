title: {en: Chicha morada, fr: Chicha morada au maïs violet, es: Chicha morada}
short: {en: Chicha morada, fr: Chicha morada, es: Chicha morada}
description:
  en: Peru's inky cooler of purple corn, pineapple and cinnamon.
  fr: La boisson pourpre du Pérou, au maïs violet, à l'ananas et à la cannelle.
  es: El refresco peruano de maíz morado, piña y canela.
cuisine: peruvian
category: cold-drink
picture:
  vessel: tall-glass
  layers:
    - {part: liquid, level: [0, 0.88], colour: '#4f1a5c'}
    - {part: ice, n: 5, at: [0, 0], spread: [22, 40]}
    - {part: dice, of: apple, n: 7, at: [0, -36], spread: [30, 10], colour: cream, size: 1.2}
    - {part: dice, of: pineapple, n: 5, at: [0, -26], spread: [28, 14], colour: yellow, size: 1.2}
    - {part: purple-corn-cob, at: [-42, 40], turn: -66, size: 0.98, over: true}
vibes: [light]
effort: project
servings: 6
minutes: {active: 20, total: 85}
needs: []
smallest: {servings: 3, because: simmer}
ingredients:
  - {item: purple-corn, amount: 400 g, prep: rinsed}
  - {item: water, amount: 1800 ml}
  - {item: pineapple, amount: 300 g, prep: diced}
  - {item: cinnamon-stick, amount: 2}
  - {item: clove, amount: 4}
  - {item: sugar, amount: 100 g}
  - {item: lime-juice, amount: 60 ml}
  - {item: apple, amount: 1, prep: finely-diced}
  - {item: ice-cube, amount: to serve}
steps:
  - uses: [purple-corn, water, pineapple 2/3, cinnamon-stick, clove]
    en: Snap the corn cobs into pieces and put them in a large pot with the water, most of the pineapple, the cinnamon and the cloves. Bring to a boil over high heat.
    fr: Cassez les épis de maïs et mettez-les dans une marmite avec l'eau, la plus grande partie de l'ananas, la cannelle et les clous de girofle. Portez à ébullition à feu vif.
    es: Parte las mazorcas de maíz y ponlas en una olla con el agua, la mayor parte de la piña, la canela y los clavos. Lleva a ebullición a fuego fuerte.
  - timers: [{en: Corn, fr: Maïs, es: Maíz}]
    en: Cover and simmer over medium-low heat for 40 minutes, until the liquid is nearly black and some kernels have split.
    fr: Couvrez et laissez frémir 40 minutes à feu assez doux, jusqu'à ce que le liquide soit presque noir et que des grains éclatent.
    es: Tapa y cuece 40 minutos a fuego medio-bajo, hasta que el líquido esté casi negro y revienten algunos granos.
  - uses: [sugar]
    timers: [{en: Chicha cooling, fr: Chicha au frais, es: Enfriado de la chicha}]
    en: Strain into a large metal bowl and dissolve the sugar in it. Stand the bowl in a sink of iced water and stir often for 15 minutes, until cool.
    fr: Filtrez dans un grand récipient en métal et faites-y fondre le sucre. Posez le récipient dans l'évier rempli d'eau glacée et remuez souvent pendant 15 minutes, jusqu'à refroidissement.
    es: Cuela sobre un bol metálico grande y disuelve el azúcar en el líquido. Pon el bol en el fregadero con agua helada y remueve a menudo durante 15 minutos, hasta que la chicha se enfríe.
  - uses: [lime-juice, apple, pineapple 1/3, ice-cube]
    en: Add the lime juice, which turns it a brighter purple. Serve over ice, with the apple and remaining pineapple in the glasses.
    fr: Ajoutez le jus de citron vert, qui avive la couleur. Servez sur des glaçons, avec la pomme et le reste de l'ananas dans les verres.
    es: Añade el zumo de lima, que aviva el color. Sirve con hielo y reparte en los vasos la manzana y el resto de la piña.
