title: {en: Matcha latte, fr: Matcha latte, es: Matcha latte}
short: {en: Matcha latte, fr: Matcha latte, es: Matcha latte}
description:
  en: Grassy green tea whisked to a foam and mellowed with hot oat milk.
  fr: Un thé vert fouetté en mousse, adouci par une boisson à l'avoine bien chaude.
  es: Té verde batido hasta hacer espuma y suavizado con bebida de avena caliente.
cuisine: japanese
category: hot-drink
picture:
  vessel: cup
  colour: white
  layers:
    - {part: puree, colour: '#82b244'}
    - {part: latte-heart, at: [0, -24], size: 1.1}
vibes: [cozy, light]
effort: easy
servings: 2
minutes: {active: 10, total: 10}
needs: []
ingredients:
  - {item: water, amount: 120 ml}
  - {item: matcha, amount: 2 tsp}
  - {item: oat-milk, amount: 360 ml}
  - {item: maple-syrup, amount: 2 tsp}
steps:
  - uses: [water, matcha]
    en: Heat the water to about 80 °C (175 °F), steaming but short of a boil, which would turn the tea bitter. Sift the matcha into a wide bowl.
    fr: Chauffez l'eau à environ 80 °C (175 °F), sans la faire bouillir, ce qui rendrait le thé amer. Tamisez le matcha dans un bol large.
    es: Calienta el agua a unos 80 °C (175 °F), sin que hierva, porque amargaría el té. Tamiza el matcha en un cuenco ancho.
  - en: Work a splash of the water into the powder to make a paste. Add the rest and whisk in a fast zigzag until covered in fine foam. Share between mugs.
    fr: Délayez la poudre avec un filet de cette eau pour obtenir une pâte. Versez le reste de l'eau et fouettez vivement en zigzag jusqu'à obtenir une mousse fine. Répartissez dans les tasses.
    es: Haz una pasta con el matcha y un chorrito de esa agua. Añade el resto y bate rápido en zigzag hasta que la superficie se cubra de espuma fina. Reparte el té en tazas.
  - uses: [oat-milk, maple-syrup]
    timers: [{en: Oat milk, fr: Boisson à l'avoine, es: Bebida de avena}]
    en: Heat the oat milk and maple syrup over medium heat for 3 minutes, whisking hard, until steaming and frothy. Pour over the tea and spoon the foam on top.
    fr: Chauffez la boisson à l'avoine avec le sirop d'érable 3 minutes à feu moyen en fouettant vivement, jusqu'à ce qu'elle soit fumante et mousseuse. Versez sur le thé et terminez par la mousse.
    es: Calienta la bebida de avena con el sirope 3 minutos a fuego medio, batiendo con fuerza, hasta que humee y espume. Viértela sobre el té y termina con la espuma.
