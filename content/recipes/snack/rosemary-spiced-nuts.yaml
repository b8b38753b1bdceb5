title: {en: Warm rosemary spiced nuts, fr: Fruits secs grillés au romarin, es: Frutos secos especiados al romero}
short: {en: Spiced nuts, fr: Fruits secs épicés, es: Frutos secos}
description:
  en: Maple-glazed nuts with a smoky kick, warm from the oven.
  fr: Amandes, noix de cajou et de pécan au sirop d'érable, à grignoter encore chaudes.
  es: Glaseados con sirope de arce, con un punto picante y recién salidos del horno.
cuisine: american
category: nibbles
picture:
  vessel: bowl
  colour: teal
  layers:
    - {part: whole-almond, n: 44, spread: 66, size: 1.4, colour: '#c47c3c'}
    - {part: ridged-nut-half, n: 14, size: 1.4}
    - {part: cashew, n: 11, size: 1.3, colour: '#e6b468'}
    - {part: whole-almond, n: 7, size: 1.4, colour: '#c47c3c'}
    - {part: needles, n: 3, spread: 40, size: 1.5}
vibes: [cozy]
effort: easy
servings: 6
minutes: {active: 10, total: 30}
needs: [oven]
ingredients:
  - {item: maple-syrup, amount: 2 tbsp}
  - {item: olive-oil, amount: 1 tbsp}
  - {item: smoked-paprika, amount: 1/2 tsp}
  - {item: cayenne, amount: 1/4 tsp}
  - {item: salt, amount: 3/4 tsp}
  - {item: almonds, amount: 100 g}
  - {item: cashews, amount: 100 g}
  - {item: pecans, amount: 100 g}
  - {item: rosemary-sprig, amount: 2}
steps:
  - uses: [maple-syrup, olive-oil, smoked-paprika, cayenne, salt]
    en: Heat the oven to 170 °C (340 °F). Whisk the maple syrup, olive oil, paprika, cayenne and salt in a large bowl.
    fr: Préchauffez le four à 170 °C (340 °F). Fouettez dans un saladier le sirop d'érable, l'huile, le paprika, le piment et le sel.
    es: Precalienta el horno a 170 °C (340 °F). Bate en un bol grande el sirope, el aceite, el pimentón, la cayena y la sal.
  - uses: [almonds, cashews, pecans]
    timers: [{en: 'Nuts, add rosemary', fr: 'Ajouter le romarin', es: 'Frutos secos, añadir romero'}]
    en: Coat the almonds, cashews and pecans in the glaze and spread on a parchment-lined sheet pan. Roast for 8 minutes, until the syrup bubbles.
    fr: Enrobez de ce mélange les amandes, les noix de cajou et les noix de pécan, puis étalez-les sur une plaque tapissée de papier cuisson. Enfournez 8 minutes, jusqu'à ce que le sirop bouillonne.
    es: Baña en la mezcla las almendras, los anacardos y las nueces pecanas y extiéndelos en una bandeja con papel de horno. Hornea 8 minutos, hasta que el sirope burbujee.
  - uses: [rosemary-sprig]
    timers: [{en: Nuts, fr: Fruits secs, es: Frutos secos}]
    en: Strip and finely chop the rosemary and stir it through. Roast for another 5–6 minutes, until the cashews are deep gold.
    fr: Effeuillez le romarin, hachez-le finement et mélangez-le aux fruits secs. Poursuivez la cuisson 5 à 6 minutes, jusqu'à ce que les noix de cajou soient bien dorées.
    es: Deshoja el romero, pícalo fino y mézclalo con los frutos secos. Hornea de 5 a 6 minutos más, hasta que los anacardos estén bien dorados.
  - timers: [{en: Glaze setting, fr: Repos des fruits secs, es: Glaseado}]
    en: Leave on the pan for 5 minutes, until the glaze turns crisp. Break up the clusters and serve warm.
    fr: Laissez reposer 5 minutes sur la plaque, jusqu'à ce que l'enrobage soit croquant. Séparez les fruits secs et servez-les encore chauds.
    es: Deja los frutos secos 5 minutos en la bandeja, hasta que el glaseado se endurezca. Separa los que estén pegados y sírvelos aún calientes.
