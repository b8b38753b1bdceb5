title: {en: Eggplant parmigiana, fr: Aubergines à la parmigiana, es: Parmigiana de berenjenas}
short: {en: Parmigiana, fr: Parmigiana, es: Parmigiana}
description:
  en: Silky roasted eggplant, layered with tomato sauce and molten mozzarella.
  fr: Des couches d'aubergines fondantes, de sauce tomate et de mozzarella filante.
  es: Capas de berenjena asada, salsa de tomate y mozzarella fundida.
cuisine: italian
category: casserole
picture:
  vessel: baking-dish
  colour: blue
  layers:
    - {part: sauce}
    - {part: eggplant, n: 6, place: grid, spread: [48, 30], size: 1.85}
    - {part: sauce, at: [-26, 0], spread: [24, 16]}
    - {part: sauce, at: [28, 2], spread: [24, 16]}
    - {part: melted-cheese, at: [-40, -22], spread: [18, 14], colour: '#fdf0c8'}
    - {part: melted-cheese, at: [8, 24], spread: [22, 15], colour: '#fdf0c8'}
    - {part: melted-cheese, at: [44, -20], spread: [19, 15], colour: '#fdf0c8'}
    - {part: mozzarella-pool, n: 3, spread: [44, 30], size: 0.9}
    - {part: grated-cheese, n: 20}
    - {part: leaf, n: 4, size: 1.4}
vibes: [indulgent, comforting, cozy]
effort: project
servings: 4
minutes: {active: 35, total: 85}
needs: [oven]
smallest: {servings: 2, because: tin}
pan: {kind: dish, cm: [20, 20]}
ingredients:
  - {item: eggplant, amount: 1 kg}
  - {item: olive-oil, amount: 6 tbsp}
  - {item: salt, amount: 1 tsp}
  - {item: garlic-clove, amount: 3, prep: thinly-sliced}
  - {item: passata, amount: 720 ml}
  - {item: basil, amount: 15 g, prep: leaves}
  - {item: mozzarella, amount: 250 g, prep: patted-dry}
  - {item: vegetarian-hard-cheese, amount: 90 g, prep: finely-grated}
  - {item: breadcrumbs, amount: 2 tbsp}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [eggplant, olive-oil 2/3, salt 1/2]
    en: Heat the oven to 220 °C (425 °F). Cut the eggplants lengthwise into slices as thick as a pencil and spread on lined baking sheets. Brush both sides with most of the oil and sprinkle with half the salt.
    fr: Préchauffez le four à 220 °C (425 °F). Coupez les aubergines dans la longueur, en tranches de l'épaisseur d'un crayon. Étalez-les sur des plaques chemisées, badigeonnez-les des deux côtés avec presque toute l'huile et saupoudrez-les de la moitié du sel.
    es: Precalienta el horno a 220 °C (425 °F). Corta las berenjenas a lo largo en láminas del grosor de un lápiz y extiéndelas en bandejas forradas. Píntalas por ambas caras con casi todo el aceite y échales la mitad de la sal.
  - timers: [{en: Eggplant, fr: Aubergines, es: Berenjenas}]
    en: Roast for 20 minutes, swapping the sheets halfway, until golden and floppy. Work in batches if the oven will not hold it all. Start the sauce meanwhile.
    fr: Enfournez 20 minutes en intervertissant les plaques à mi-cuisson, jusqu'à ce que les aubergines soient dorées et souples. Faites plusieurs fournées si la place manque. Préparez la sauce pendant ce temps.
    es: Ásalas 20 minutos, intercambiando las bandejas a media cocción, hasta que estén doradas y flexibles. Hazlo por tandas si no cabe todo en el horno. Mientras, empieza la salsa.
  - uses: [olive-oil 1/3, garlic-clove, passata, salt 1/2]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Sizzle the garlic in the remaining oil over medium heat until pale gold. Add the passata and the rest of the salt and simmer for 15 minutes, until a spoon leaves a trail.
    fr: Faites blondir l'ail dans le reste de l'huile à feu moyen. Ajoutez le coulis et le reste du sel, puis laissez réduire 15 minutes, jusqu'à ce que la cuillère laisse une trace.
    es: Dora ligeramente el ajo en el aceite restante a fuego medio. Añade el tomate y el resto de la sal, y cuece 15 minutos, hasta que la cuchara deje un surco.
  - uses: [basil, mozzarella, vegetarian-hard-cheese 2/3]
    en: Smear a {pan} baking dish with sauce. Layer the eggplant, sauce, basil, torn mozzarella and most of the grated cheese, repeating and ending with sauce.
    fr: Nappez de sauce un plat de {pan}. Alternez aubergines, sauce, basilic, mozzarella en morceaux et la plus grande partie du fromage râpé, en terminant par de la sauce.
    es: Cubre con salsa el fondo de una fuente de {pan}. Alterna capas de berenjena, salsa, albahaca, mozzarella troceada y la mayor parte del queso rallado, y termina con salsa.
  - uses: [vegetarian-hard-cheese 1/3, breadcrumbs]
    timers: [{en: Parmigiana, fr: Parmigiana, es: Parmigiana}]
    en: Scatter with the remaining cheese and the breadcrumbs. Bake for 20 minutes, until browned and bubbling in the center.
    fr: Parsemez du reste du fromage et de la chapelure. Enfournez 20 minutes, jusqu'à ce que le dessus soit gratiné et que le centre bouillonne.
    es: Reparte el queso restante y el pan rallado. Hornea 20 minutos, hasta que la superficie se dore y la salsa burbujee en el centro.
  - uses: [country-bread]
    timers: [{en: Resting parmigiana, fr: Repos du gratin, es: Reposo de la parmigiana}]
    en: Let it stand for 10 minutes, until the layers are firm enough to cut. Serve with bread.
    fr: Laissez reposer 10 minutes, pour que les couches se tiennent à la découpe. Accompagnez de pain.
    es: Deja reposar 10 minutos, para que las capas se asienten antes de cortar. Acompaña con pan.
