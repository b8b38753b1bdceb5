title: {en: Panzanella, fr: Panzanella toscane, es: Panzanella toscana}
short: {en: Panzanella, fr: Panzanella, es: Panzanella}
description:
  en: Torn bread soaks up ripe tomato juices, olive oil and basil.
  fr: Du pain doré qui s'imbibe de jus de tomate, d'huile d'olive et de basilic.
  es: Pan tostado que se empapa de jugo de tomate, aceite de oliva y albahaca.
cuisine: italian
category: salad
picture:
  vessel: bowl
  colour: blue
  layers:
    - {part: leaves, of: basil, spread: 60, colour: '#4f9d35'}
    - {part: tomato-wedge, n: 12, size: 1.7}
    - {part: cucumber, n: 5, size: 1.2}
    - {part: crouton, n: 10, spread: 56, size: 1.9, colour: '#f0c878'}
    - {part: onion-ring, n: 4, spread: 46, size: 1.1}
    - {part: peas, n: 8, colour: '#6f7f30'}
    - {part: leaf, n: 5, spread: 50, size: 1.5}
vibes: [fresh]
effort: easy
servings: 4
minutes: {active: 20, total: 35}
needs: [oven]
ingredients:
  - {item: tomato, amount: 900 g, prep: in-chunks}
  - {item: salt, amount: 1 tsp}
  - {item: country-bread, amount: 280 g, prep: torn}
  - {item: olive-oil, amount: 6 tbsp}
  - {item: red-wine-vinegar, amount: 2 tbsp}
  - {item: red-onion, amount: 1/2, prep: thin-half-moons}
  - {item: capers, amount: 1 tbsp}
  - {item: cucumber, amount: 1/2, prep: in-rounds}
  - {item: basil, amount: 25 g, prep: leaves}
steps:
  - uses: [tomato, salt]
    en: Preheat the oven to 200 °C (400 °F). Toss the tomatoes with the salt and leave them to drip in a colander set over a large bowl.
    fr: Préchauffez le four à 200 °C (400 °F). Mélangez les tomates et le sel, et laissez-les s'égoutter dans une passoire posée sur un saladier.
    es: Precalienta el horno a 200 °C (400 °F). Mezcla los tomates con la sal y déjalos escurrir en un colador sobre una ensaladera.
  - uses: [country-bread, olive-oil 1/3]
    timers: [{en: Bread, fr: Pain, es: Pan}]
    en: Toss the bread with a third of the olive oil on a baking sheet. Bake for 8–10 minutes, until crisp at the edges but still chewy inside. If the sheet is crowded, bake in batches.
    fr: Sur une plaque, enrobez le pain d'un tiers de l'huile. Enfournez 8 à 10 minutes, pour qu'il croustille sur les bords et reste souple au centre. Si la plaque est trop chargée, faites plusieurs fournées.
    es: Mezcla el pan con un tercio del aceite en una bandeja. Hornea de 8 a 10 minutos, hasta que esté crujiente por fuera y siga tierno por dentro. Si el pan queda amontonado, hornéalo por tandas.
  - uses: [red-wine-vinegar, olive-oil 2/3, red-onion, capers]
    en: Lift off the colander. Whisk the vinegar and remaining oil into the tomato juice, then add the onion and capers.
    fr: Retirez la passoire. Fouettez le jus des tomates avec le vinaigre et le reste d'huile, puis ajoutez l'oignon et les câpres.
    es: Retira el colador. Bate el jugo de los tomates con el vinagre y el resto del aceite y añade la cebolla y las alcaparras.
  - uses: [cucumber]
    timers: [{en: Salad, fr: Repos de la salade, es: Ensalada}]
    en: Add the bread, tomatoes and cucumber and mix with your hands. Leave for 10 minutes, until no dressing is left in the bottom of the bowl.
    fr: Ajoutez le pain, les tomates et le concombre et mélangez à la main. Laissez reposer 10 minutes, jusqu'à ce que toute la sauce soit absorbée.
    es: Agrega el pan, los tomates y el pepino y mezcla con las manos. Deja reposar 10 minutos, hasta que no quede aliño en el fondo.
  - uses: [basil]
    en: Tear in the basil, toss once more and serve at room temperature.
    fr: Ajoutez le basilic déchiré à la main, mélangez une dernière fois et servez à température ambiante.
    es: Trocea la albahaca con las manos por encima, remueve de nuevo y sirve a temperatura ambiente.
