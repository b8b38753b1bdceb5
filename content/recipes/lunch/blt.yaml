title: {en: BLT sandwich, fr: Sandwich BLT, es: Sándwich BLT}
short: {en: BLT, fr: Sandwich BLT, es: Sándwich BLT}
description:
  en: Crisp bacon, cold lettuce and ripe tomato on bread toasted in the drippings.
  fr: Poitrine fumée croustillante, laitue et tomate mûre, sur un pain doré à la poêle.
  es: Beicon crujiente, lechuga y tomate maduro en pan dorado en la sartén.
cuisine: american
category: sandwich
picture:
  vessel: side-plate
  colour: sky
  layers:
    - {part: blt-half, at: [18, -28], size: 1.15, turn: 6}
    - {part: blt-half, at: [-10, 24], size: 1.3}
vibes: [indulgent, comforting]
effort: easy
servings: 2
minutes: {active: 20, total: 20}
needs: []
ingredients:
  - {item: bacon-slice, amount: 6, whole: true}
  - {item: tomato, amount: 1, prep: in-thick-slices}
  - {item: salt, amount: pinch}
  - {item: black-pepper, amount: to taste}
  - {item: bread-slice, amount: 4, whole: true}
  - {item: mayonnaise, amount: 3 tbsp}
  - {item: lettuce-leaf, amount: 4, prep: patted-dry}
steps:
  - uses: [bacon-slice]
    timers: [{en: Bacon, fr: Poitrine fumée, es: Beicon}]
    en: Lay the bacon in a large cold frying pan and set it over medium heat. Cook for 8–10 minutes, turning now and then, until deep brown and crisp. Drain on paper towels. If the pan is crowded, fry the bacon, and later the bread, in batches.
    fr: Rangez la poitrine fumée dans une grande poêle froide et chauffez à feu moyen. Laissez cuire 8 à 10 minutes en retournant parfois les tranches, jusqu'à ce qu'elles soient brunes et croustillantes. Égouttez sur du papier absorbant. Au besoin, cuisez-les en plusieurs fois, de même que le pain.
    es: Extiende el beicon en una sartén grande fría y ponla a fuego medio. Cocínalo de 8 a 10 minutos, dándole la vuelta de vez en cuando, hasta que esté tostado y crujiente. Escúrrelo sobre papel de cocina. Si no cabe, fríelo por tandas, y haz lo mismo después con el pan.
  - uses: [tomato, salt, black-pepper]
    en: Meanwhile, spread the tomato out on a plate and season with the salt and plenty of pepper.
    fr: Pendant ce temps, étalez les tranches de tomate sur une assiette, salez-les et poivrez-les généreusement.
    es: Mientras, extiende el tomate en un plato y sazónalo con la sal y bastante pimienta.
  - uses: [bread-slice]
    timers: [{en: Bread, fr: Pain, es: Pan}]
    en: Spoon off all but a film of fat. Fry the bread on one side only for 2 minutes, until golden.
    fr: Ne gardez qu'une pellicule de graisse dans la poêle. Faites-y dorer le pain 2 minutes, sur une seule face.
    es: Deja solo una película de grasa en la sartén. Tuesta el pan por una sola cara 2 minutos, hasta que se dore.
  - uses: [mayonnaise, lettuce-leaf]
    en: Spread the soft sides with the mayonnaise. On half the slices, stack lettuce, tomato, bacon and more lettuce, which keeps the bread dry.
    fr: Tartinez les faces non grillées de mayonnaise. Sur la moitié des tranches, empilez la laitue, la tomate, la poitrine fumée, puis encore de la laitue, qui empêche le pain de se détremper.
    es: Unta la mayonesa en las caras sin tostar. Sobre la mitad de las rebanadas apila lechuga, tomate, beicon y más lechuga, que evita que el pan se moje.
  - en: Close, cut into triangles and eat while the bacon is warm.
    fr: Refermez les sandwichs, coupez-les en triangles et dégustez tant que la poitrine fumée est chaude.
    es: Cierra los sándwiches, córtalos en triángulos y cómelos antes de que el beicon se enfríe.
