title: {en: Warm goat cheese salad, fr: Salade de chèvre chaud, es: Ensalada templada de queso de cabra}
short: {en: Goat cheese salad, fr: Chèvre chaud, es: Ensalada de queso}
description:
  en: Honeyed, melting cheese toasts on leaves with apple and walnuts.
  fr: Des toasts de chèvre au miel sur un mesclun aux noix et à la pomme.
  es: Tostas de queso fundido con miel sobre lechugas, manzana y nueces.
cuisine: french
category: salad
picture:
  vessel: plate
  colour: white
  layers:
    - {part: leaves, spread: 76}
    - {part: spinach, n: 6, colour: wine}
    - {part: fruit-slice, n: 6, place: ring, spread: 56, size: 1.1, turn: 30}
    - {part: grilled-goat-toast, n: 3, place: ring, spread: 32, size: 1.15}
    - {part: ridged-nut-half, n: 6, place: ring, spread: 58, size: 1.1}
alsoFor: [dinner]
vibes: [indulgent, fresh]
effort: easy
servings: 4
minutes: {active: 15, total: 28}
needs: [oven]
ingredients:
  - {item: baguette, amount: 1/2}
  - {item: walnuts, amount: 60 g}
  - {item: goat-cheese-log, amount: 300 g, prep: in-rounds}
  - {item: honey, amount: 2 tbsp}
  - {item: dried-thyme, amount: 1/2 tsp}
  - {item: dijon-mustard, amount: 2 tsp}
  - {item: red-wine-vinegar, amount: 1 tbsp}
  - {item: salt, amount: 1/4 tsp}
  - {item: olive-oil, amount: 3 tbsp}
  - {item: salad-leaves, amount: 200 g}
  - {item: apple, amount: 1, prep: cored-sliced}
steps:
  - uses: [baguette, walnuts]
    timers: [{en: Toasts, fr: Toasts, es: Tostas}]
    en: Preheat the oven to 200 °C (400 °F). Cut a slice of baguette for each round of cheese and bake on a sheet with the walnuts for 4 minutes, until dry to the touch. Set the nuts aside. If the sheet is crowded, bake in batches.
    fr: Préchauffez le four à 200 °C (400 °F). Coupez une tranche de baguette par rondelle de fromage de chèvre. Posez les tranches sur une plaque avec les noix et enfournez 4 minutes, jusqu'à ce que le pain soit sec au toucher. Réservez les noix. Si la plaque est trop chargée, faites plusieurs fournées.
    es: Precalienta el horno a 200 °C (400 °F). Corta una rebanada de pan por cada rodaja de queso y hornea el pan en una bandeja con las nueces 4 minutos, hasta que esté seco al tacto. Reserva las nueces. Si no cabe todo, hornea por tandas.
  - uses: [goat-cheese-log, honey, dried-thyme]
    timers: [{en: Cheese, fr: Chèvre, es: Queso}]
    en: Turn the toasts over and top with the goat cheese, honey and thyme. Bake for 6–7 minutes, until the cheese slumps and its edges color.
    fr: Retournez les toasts et garnissez-les de chèvre, de miel et de thym. Enfournez 6 à 7 minutes, jusqu'à ce que le fromage s'affaisse et dore sur les bords.
    es: Da la vuelta a las tostas y pon encima el rulo de cabra, la miel y el tomillo. Hornea de 6 a 7 minutos, hasta que el queso se ablande y se dore por los bordes.
  - uses: [dijon-mustard, red-wine-vinegar, salt, olive-oil]
    en: Meanwhile, whisk the mustard, vinegar and salt in a large bowl, then whisk in the olive oil.
    fr: Pendant ce temps, fouettez la moutarde, le vinaigre et le sel dans un saladier, puis montez la vinaigrette à l'huile.
    es: Mientras, bate la mostaza, el vinagre y la sal en una ensaladera y añade el aceite sin dejar de batir.
  - uses: [salad-leaves, apple]
    en: Toss the salad leaves and apple in the dressing and divide among plates.
    fr: Mélangez le mesclun et la pomme à la vinaigrette et répartissez dans les assiettes.
    es: Aliña las lechugas y la manzana con la vinagreta y repártelas en los platos.
  - en: Break the walnuts over the top, add the hot toasts and serve before the leaves wilt.
    fr: Concassez les noix par-dessus, posez les toasts brûlants et servez aussitôt.
    es: Trocea las nueces por encima, coloca las tostas calientes y sirve al momento.
