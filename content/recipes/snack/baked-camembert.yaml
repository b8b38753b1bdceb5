title: {en: Baked Camembert with honey, fr: Camembert rôti au miel, es: Camembert al horno con miel}
short: {en: Baked Camembert, fr: Camembert rôti, es: Camembert al horno}
description:
  en: A whole molten cheese with thyme and walnuts, and toasts for dunking.
  fr: Un fromage tout coulant, au thym et aux noix, où plonger ses mouillettes.
  es: Un queso entero fundido, con tomillo y nueces, para mojar tostaditas.
cuisine: french
category: dip
picture:
  vessel: board
  layers:
    - {part: bread, n: 3, place: row, at: [60, 2], spread: 42, turn: 90, size: 0.85}
    - {part: molten-camembert, at: [-26, 0], size: 1.12}
    - {part: ridged-nut-half, n: 5, at: [-26, 0], spread: 30, colour: '#b4783c'}
    - {part: needles, n: 2, at: [-26, 0], spread: 22, size: 1.3}
vibes: [indulgent, cozy, comforting]
effort: easy
servings: 4
minutes: {active: 10, total: 30}
needs: [oven]
smallest: {servings: 4, because: whole}
ingredients:
  - {item: camembert, amount: 250 g}
  - {item: garlic-clove, amount: 1, prep: thinly-sliced}
  - {item: thyme-sprig, amount: 3}
  - {item: baguette, amount: 1/2}
  - {item: olive-oil, amount: 1 tbsp}
  - {item: walnuts, amount: 30 g, prep: cracked}
  - {item: honey, amount: 1 tbsp}
  - {item: black-pepper, amount: to taste}
steps:
  - uses: [camembert]
    en: Heat the oven to 190 °C (375 °F). Unwrap the Camembert, set it in a baking dish that just holds it and score the top rind in a crisscross. For a crowd, bake several cheeses, each in its own dish.
    fr: Préchauffez le four à 190 °C (375 °F). Déballez le camembert, posez-le dans un plat juste à sa taille et quadrillez la croûte du dessus. Pour une grande tablée, prévoyez plusieurs fromages, chacun dans son plat.
    es: Precalienta el horno a 190 °C (375 °F). Desenvuelve el camembert, ponlo en una cazuelita en la que quepa justo y haz unos cortes en rejilla en la corteza superior. Si hay muchos comensales, usa varios quesos, cada uno en su cazuelita.
  - uses: [garlic-clove, thyme-sprig]
    timers: [{en: Camembert, fr: Camembert, es: Camembert}]
    en: Push the garlic and tufts of thyme into the cuts. Bake for 10 minutes, until the top begins to puff.
    fr: Glissez l'ail et de petits brins de thym dans les entailles. Enfournez 10 minutes, jusqu'à ce que le dessus commence à gonfler.
    es: Mete el ajo y trocitos de tomillo en los cortes. Hornea 10 minutos, hasta que el queso empiece a hincharse.
  - uses: [baguette, olive-oil]
    en: Meanwhile, slice the baguette thinly, spread it on a baking sheet and brush with the olive oil.
    fr: Pendant ce temps, tranchez finement la baguette, disposez les tranches sur une plaque et badigeonnez-les d'huile d'olive.
    es: Mientras, corta el pan en rebanadas finas, extiéndelas en una bandeja y píntalas con el aceite.
  - uses: [walnuts]
    timers: [{en: Toasts, fr: Pain et camembert, es: Tostadas}]
    en: Scatter the walnuts on the cheese and slide the bread in beside it. Bake for 6–8 minutes, until the toasts are golden and the cheese is liquid under its rind. If the bread doesn't all fit, toast the rest afterward.
    fr: Parsemez le fromage de noix et enfournez le pain à côté. Poursuivez la cuisson 6 à 8 minutes, jusqu'à ce que le pain soit doré et le fromage coulant sous sa croûte. Si tout le pain ne tient pas, faites dorer le reste ensuite.
    es: Reparte las nueces sobre el queso y mete también el pan en el horno. Hornea de 6 a 8 minutos, hasta que el pan se dore y el queso esté líquido bajo la corteza. Si no cabe todo el pan, tuesta el resto después.
  - uses: [honey, black-pepper]
    en: Drizzle with the honey, grind over some pepper and start dipping before it sets.
    fr: Arrosez de miel, donnez un tour de moulin à poivre et servez avant que le fromage ne fige.
    es: Riega el queso con la miel, termina con pimienta recién molida y sírvelo antes de que se enfríe.
