title: {en: Mulled apple cider, fr: Jus de pomme chaud aux épices, es: Zumo de manzana caliente con especias}
short: {en: Mulled cider, fr: Jus de pomme chaud, es: Zumo especiado}
description:
  en: Cloudy apple juice, slowly warmed with orange, cinnamon and cloves.
  fr: Du jus de pomme trouble, chauffé lentement avec orange, cannelle et girofle.
  es: Zumo de manzana sin filtrar, calentado despacio con naranja, canela y clavo.
cuisine: american
category: hot-drink
picture:
  vessel: glass-mug
  layers:
    - {part: liquid, level: [0, 0.86], colour: '#d9862a'}
    - {part: fruit-slice, n: 3, at: [0, 24], spread: [22, 32], size: 1.6, accent: red}
    - {part: cinnamon-stick, at: [20, -50], turn: -62, size: 1.5}
    - {part: citrus-slice, at: [-26, -34], colour: orange, size: 1.3}
    - {part: star-anise, at: [-54, 72], size: 1.5, over: true}
vibes: [cozy, comforting]
effort: medium
servings: 6
minutes: {active: 10, total: 55}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: orange, amount: 1, prep: scrubbed}
  - {item: clove, amount: 6}
  - {item: apple-juice, amount: 1.5 l}
  - {item: cinnamon-stick, amount: 2}
  - {item: star-anise, amount: 1}
  - {item: ginger, amount: 15 g, prep: sliced}
  - {item: apple, amount: 1, prep: cored-sliced}
  - {item: lemon-juice, amount: 1 tbsp}
steps:
  - uses: [orange, clove]
    en: Pare wide strips of zest from the orange, avoiding the bitter pith, and pin the cloves through them. Squeeze the juice and set it aside.
    fr: Prélevez de larges rubans de zeste sur l'orange, sans la peau blanche, et piquez-y les clous de girofle. Pressez le fruit et réservez le jus.
    es: Saca tiras anchas de piel de la naranja, sin la parte blanca, y pincha en ellas los clavos. Exprime la naranja y reserva el zumo.
  - uses: [apple-juice, cinnamon-stick, star-anise, ginger]
    timers: [{en: Cider, fr: Jus épicé, es: Zumo especiado}]
    en: Heat the apple juice with the zest, cinnamon, star anise and ginger until about to simmer. Cover and keep over the lowest heat for 30 minutes, without boiling, until it tastes clearly of spice.
    fr: Chauffez le jus de pomme avec les zestes, la cannelle, la badiane et le gingembre jusqu'à la limite du frémissement. Couvrez et laissez infuser 30 minutes à feu très doux, sans faire bouillir, jusqu'à ce que le jus soit bien parfumé.
    es: Calienta el zumo de manzana con las pieles, la canela, el anís estrellado y el jengibre hasta que esté a punto de hervir. Tapa y déjalo 30 minutos a fuego mínimo, sin que hierva, hasta que sepa claramente a especias.
  - uses: [apple, lemon-juice]
    timers: [{en: Apple, fr: Pomme, es: Manzana}]
    en: Scoop out the spices and zest. Add the apple and the orange and lemon juices, and heat for 5 minutes, until the slices bend. Ladle into mugs with some apple in each.
    fr: Retirez les épices et les zestes. Ajoutez la pomme et les jus d'orange et de citron, et chauffez 5 minutes, jusqu'à ce que les lamelles soient souples. Servez à la louche, avec un peu de pomme dans chaque tasse.
    es: Retira las especias y las pieles. Añade la manzana y los zumos de naranja y de limón, y calienta 5 minutos, hasta que las láminas estén flexibles. Sirve en tazas, con algo de fruta en cada una.
