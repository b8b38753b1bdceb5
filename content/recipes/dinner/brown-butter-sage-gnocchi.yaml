title: {en: Gnocchi with brown butter and sage, fr: Gnocchis au beurre noisette et à la sauge, es: Ñoquis con mantequilla tostada y salvia}
short: {en: Sage gnocchi, fr: Gnocchis à la sauge, es: Ñoquis con salvia}
description:
  en: Soft gnocchi browned in nutty butter, with crackling sage and hazelnuts.
  fr: Des gnocchis fondants dorés au beurre, avec sauge croustillante et noisettes.
  es: Ñoquis tiernos dorados en mantequilla, con salvia crujiente y avellanas.
cuisine: italian
category: pasta
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: broth, spread: 74, colour: '#b9782a'}
    - {part: gnocchi, n: 24, spread: 58, size: 1.6, colour: '#f6d68a'}
    - {part: leaf, n: 6, spread: 50, size: 1.55, colour: '#62864c'}
    - {part: nuts, n: 12, spread: 56, size: 1.1, colour: '#b9763c'}
    - {part: grated-cheese, n: 10, spread: 40}
vibes: [indulgent, comforting]
effort: easy
servings: 4
minutes: {active: 25, total: 30}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: hazelnuts, amount: 50 g, prep: cracked}
  - {item: butter, amount: 100 g}
  - {item: sage-leaf, amount: 20}
  - {item: salt, amount: 2 tsp}
  - {item: gnocchi, amount: 800 g}
  - {item: lemon-juice, amount: 2 tsp}
  - {item: black-pepper, amount: to taste}
  - {item: vegetarian-hard-cheese, amount: 50 g, prep: finely-grated}
steps:
  - uses: [hazelnuts]
    timers: [{en: Hazelnuts, fr: Noisettes, es: Avellanas}]
    en: While a large pot of water comes to a boil, toast the hazelnuts in a dry {pan} frying pan over medium heat for 3 minutes, until fragrant. Set them aside.
    fr: Pendant que chauffe une grande casserole d'eau, torréfiez les noisettes à sec dans une poêle de {pan}, 3 minutes à feu moyen, jusqu'à ce qu'elles embaument. Réservez-les.
    es: Mientras se calienta una olla grande de agua, tuesta las avellanas en una sartén de {pan} sin grasa, 3 minutos a fuego medio, hasta que suelten su aroma. Resérvalas.
  - uses: [butter, sage-leaf]
    timers: [{en: Brown butter, fr: Beurre noisette, es: Mantequilla}]
    en: Melt the butter in the same pan, add the sage and swirl for 3–4 minutes, until the foam subsides and brown flecks appear. Lift the crisp leaves onto paper towel and pour most of the butter into a bowl.
    fr: Faites fondre le beurre dans la poêle, ajoutez la sauge et laissez cuire 3 à 4 minutes en remuant, jusqu'à ce que la mousse retombe et que le beurre prenne une couleur noisette. Égouttez les feuilles sur du papier absorbant et versez presque tout le beurre dans un bol.
    es: Derrite la mantequilla en la misma sartén, añade la salvia y cocina de 3 a 4 minutos, moviendo la sartén, hasta que baje la espuma y salgan motas tostadas. Deja las hojas, ya crujientes, sobre papel de cocina y pasa casi toda la mantequilla a un cuenco.
  - uses: [salt, gnocchi]
    timers: [{en: Gnocchi, fr: Gnocchis, es: Cocer los ñoquis}]
    en: Add the salt to the boiling water and poach the gnocchi for 2 minutes, until they bob to the surface. Drain them well, keeping a ladle of the water.
    fr: Ajoutez le sel à l'eau bouillante et pochez les gnocchis 2 minutes, jusqu'à ce qu'ils remontent à la surface. Égouttez-les bien en gardant une louche d'eau de cuisson.
    es: Echa la sal al agua hirviendo y cuece los ñoquis 2 minutos, hasta que floten. Escúrrelos bien y guarda un cucharón del agua de cocción.
  - timers: [{en: Browning gnocchi, fr: Gnocchis à la poêle, es: Dorar los ñoquis}]
    en: Fry the gnocchi in the buttery pan over medium-high heat for 4 minutes, turning only once, until golden in patches. Work in batches if they do not fit in one layer, then return them all to the pan.
    fr: Faites rissoler les gnocchis dans la poêle beurrée 4 minutes à feu assez vif, en ne les retournant qu'une fois, jusqu'à ce qu'ils soient dorés par endroits. S'ils ne tiennent pas en une seule couche, procédez en plusieurs fois, puis remettez-les tous dans la poêle.
    es: Fríe los ñoquis en la sartén de la mantequilla 4 minutos a fuego medio-alto, dándoles la vuelta solo una vez, hasta que se doren por zonas. Si no caben en una sola capa, hazlo por tandas y devuélvelos todos a la sartén al final.
  - uses: [lemon-juice, black-pepper, vegetarian-hard-cheese]
    en: Off the heat, add the brown butter, lemon juice and a splash of the cooking water and shake until glossy. Finish with pepper, the cheese, hazelnuts and sage.
    fr: Hors du feu, ajoutez le beurre noisette, le jus de citron et un trait d'eau de cuisson, puis secouez pour lier. Terminez par le poivre, le fromage, les noisettes et la sauge.
    es: Fuera del fuego, añade la mantequilla tostada, el zumo de limón y un chorrito del agua de cocción, y mueve la sartén hasta que los ñoquis brillen. Termina con pimienta, el queso, las avellanas y la salvia.
