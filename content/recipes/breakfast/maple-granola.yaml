title: {en: Maple pecan granola, fr: Granola à l'érable et aux noix de pécan, es: Granola con pecanas y sirope de arce}
short: {en: Maple granola, fr: Granola à l'érable, es: Granola con pecanas}
description:
  en: Big, toasty clusters of oats and nuts to fill a jar for the week.
  fr: De grosses pépites d'avoine et de fruits secs, à garder en bocal pour la semaine.
  es: Trozos crujientes de avena y frutos secos, un tarro para toda la semana.
cuisine: american
category: grains
picture:
  vessel: jar
  layers:
    - {part: liquid, level: [0, 0.9], colour: '#a5642a'}
    - {part: oat-cluster, n: 50, at: [0, 22], spread: [56, 64], size: 1.3}
    - {part: ridged-nut-half, n: 5, at: [0, 18], spread: [40, 50], size: 1.1, colour: '#9a5228'}
    - {part: raisin, n: 12, at: [0, 18], spread: [48, 56], size: 1.4}
    - {part: seeds, n: 16, at: [0, 18], spread: [48, 56], size: 2.4, colour: '#6f9a3a'}
    - {part: oat-cluster, n: 8, at: [0, -56], spread: [34, 9], size: 1.25, over: true}
    - {part: oat-cluster, n: 3, at: [62, 80], spread: [16, 5], size: 1.2, over: true}
    - {part: ridged-nut-half, n: 2, at: [-58, 80], spread: [16, 5], size: 1.3, colour: '#9a5228', over: true}
alsoFor: [snack]
vibes: [comforting]
effort: project
servings: 10
minutes: {active: 10, total: 85}
needs: [oven]
smallest: {servings: 4, because: tin}
ingredients:
  - {item: maple-syrup, amount: 120 ml}
  - {item: coconut-oil, amount: 70 g, prep: melted}
  - {item: vanilla, amount: 2 tsp}
  - {item: cinnamon, amount: 1 tsp}
  - {item: salt, amount: 3/4 tsp}
  - {item: oats, amount: 315 g}
  - {item: pecans, amount: 100 g, prep: roughly-chopped}
  - {item: pumpkin-seeds, amount: 60 g}
  - {item: ground-almonds, amount: 50 g}
  - {item: raisins, amount: 70 g}
  - {item: oat-milk, amount: to serve}
steps:
  - uses: [maple-syrup, coconut-oil, vanilla, cinnamon, salt]
    en: Heat the oven to 160 °C (325 °F) and line a large rimmed baking sheet. Whisk the maple syrup, coconut oil, vanilla, cinnamon and salt in a big bowl.
    fr: Préchauffez le four à 160 °C (325 °F) et tapissez une grande plaque de papier cuisson. Dans un saladier, fouettez le sirop d'érable, l'huile de coco, la vanille, la cannelle et le sel.
    es: Precalienta el horno a 160 °C (325 °F) y forra una bandeja grande. Bate en un bol el sirope de arce, el aceite de coco, la vainilla, la canela y la sal.
  - uses: [oats, pecans, pumpkin-seeds, ground-almonds]
    en: Stir in the oats, pecans, pumpkin seeds and ground almonds until everything is damp. Spread evenly on the sheet.
    fr: Ajoutez les flocons d'avoine, les noix de pécan, les graines de courge et la poudre d'amandes, et enrobez bien le tout. Étalez sur la plaque.
    es: Añade los copos de avena, las pecanas, las pipas de calabaza y la almendra molida, y remueve hasta que todo se humedezca. Extiende en la bandeja.
  - timers: [{en: "Granola, stir", fr: Granola à remuer, es: Remover la granola}]
    en: Bake for 15 minutes, until the edges begin to color. Stir the edges into the middle, then press the granola flat with a spatula so that it forms clusters.
    fr: Enfournez 15 minutes, jusqu'à ce que les bords blondissent. Ramenez-les au centre, puis tassez bien à la spatule pour former des pépites.
    es: Hornea 15 minutos, hasta que los bordes tomen color. Remueve de fuera hacia dentro y aplasta bien la granola con una espátula para que se formen trozos grandes.
  - timers: [{en: Granola, fr: Granola, es: Granola}]
    en: Bake for 15–18 minutes more without stirring, until evenly golden. It will still feel soft.
    fr: Poursuivez la cuisson 15 à 18 minutes sans remuer, jusqu'à ce que tout soit doré. Le granola est encore mou à ce stade.
    es: Hornea de 15 a 18 minutos más sin remover, hasta que esté dorada por igual. Aún se notará blanda.
  - uses: [raisins, oat-milk]
    timers: [{en: "Granola, cooling", fr: Refroidissement du granola, es: Enfriar la granola}]
    en: Cool on the sheet for 30 minutes, until crisp. Break it up, mix in the raisins and serve with oat milk. Keep the rest in an airtight jar.
    fr: Laissez refroidir 30 minutes sur la plaque, jusqu'à ce que le granola croustille. Cassez-le, ajoutez les raisins secs et servez avec de la boisson à l'avoine. Gardez le reste en bocal hermétique.
    es: Deja enfriar en la bandeja 30 minutos, hasta que la granola esté crujiente. Trocéala, añade las pasas y sirve con bebida de avena. Guarda el resto en un tarro hermético.
