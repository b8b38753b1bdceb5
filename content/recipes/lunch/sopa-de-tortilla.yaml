title: {en: Tortilla soup, fr: Soupe mexicaine à la tortilla, es: Sopa de tortilla}
short: {en: Tortilla soup, fr: Soupe à la tortilla, es: Sopa de tortilla}
description:
  en: Charred tomato and dried chili broth over crisp tortilla strips.
  fr: Un bouillon de tomates grillées et de piment séché sur des tortillas frites.
  es: Caldo de tomate asado y chile ancho sobre tiras de tortilla crujientes.
cuisine: mexican
category: soup
picture:
  vessel: bowl
  colour: blue
  layers:
    - {part: broth, colour: '#b8351a'}
    - {part: fries, of: corn-tortilla, n: 24, place: heap, spread: 28, size: 1.1, colour: '#f0c25c'}
    - {part: dice, of: avocado, n: 9, place: ring, spread: 52, size: 1.6, colour: lime}
    - {part: cheese-cube, of: queso-fresco, n: 12, spread: 48, size: 0.6}
    - {part: dollop, size: 0.9}
    - {part: citrus-wedge, at: [54, 54], size: 1.3, turn: -45, colour: lime}
alsoFor: [dinner]
vibes: [cozy, adventurous]
effort: medium
servings: 4
minutes: {active: 50, total: 70}
needs: [blender]
smallest: {servings: 2, because: blend}
ingredients:
  - {item: ancho-chili, amount: 2}
  - {item: chicken-stock, amount: 1.2 l, prep: hot}
  - {item: tomato, amount: 500 g, prep: halved}
  - {item: onion, amount: 1, prep: in-thick-slices}
  - {item: garlic-clove, amount: 3, prep: peeled}
  - {item: vegetable-oil, amount: for frying}
  - {item: corn-tortilla, amount: 8, prep: in-thin-strips}
  - {item: salt, amount: 1/2 tsp}
  - {item: avocado, amount: 1, prep: diced}
  - {item: queso-fresco, amount: 80 g, prep: crumbled}
  - {item: sour-cream, amount: 4 tbsp}
  - {item: lime, amount: 1, prep: in-wedges}
steps:
  - uses: [ancho-chili, chicken-stock]
    timers: [{en: Chilies, fr: Piments, es: Chiles}]
    en: Open the chilies and discard the stems and seeds. Press them in a dry skillet over medium heat for 30 seconds, until fragrant, then drop them into the hot stock to soften.
    fr: Ouvrez les piments et ôtez queues et graines. Faites-les griller à sec dans une poêle 30 secondes à feu moyen, en appuyant dessus, jusqu'à ce qu'ils embaument, puis laissez-les ramollir dans le bouillon chaud.
    es: Abre los chiles y quítales el tallo y las semillas. Tuéstalos 30 segundos en una sartén sin aceite a fuego medio, hasta que suelten su aroma, y échalos al caldo caliente para que se ablanden.
  - uses: [tomato, onion, garlic-clove]
    timers: [{en: Vegetables, fr: Légumes, es: Verduras}]
    en: Raise the heat to medium-high and char the tomatoes, skin side down, with the onion and garlic for 10 minutes, until blackened in patches. Turn the onion once and take out the garlic as soon as it browns. Work in batches if need be.
    fr: À feu assez vif, faites griller les tomates côté peau avec l'oignon et l'ail 10 minutes, jusqu'à ce que les légumes noircissent par endroits. Retournez l'oignon une fois et sortez l'ail dès qu'il brunit. Procédez en plusieurs fois au besoin.
    es: En la misma sartén, asa los tomates por el lado de la piel, con la cebolla y los ajos, 10 minutos a fuego medio-alto, hasta que tengan manchas negras. Gira la cebolla una vez y saca los ajos en cuanto se doren. Hazlo por tandas si no caben.
  - en: Blend the charred vegetables and the soaked chilies with a ladle of the stock until smooth. Work in batches if need be.
    fr: Mixez finement les légumes grillés et les piments réhydratés avec une louche de bouillon. Procédez en plusieurs fois au besoin.
    es: Tritura las verduras asadas y los chiles remojados con un cucharón de caldo hasta obtener una salsa fina. Hazlo por tandas si hace falta.
  - uses: [vegetable-oil, corn-tortilla]
    timers: [{en: Tortillas, fr: Tortillas, es: Tortillas}]
    en: Heat a finger's depth of oil in a deep pot over medium-high heat. Fry the tortilla strips by the handful for 2 minutes, until golden, and drain on paper towels. Off the heat, spoon out all but a film of oil.
    fr: Chauffez un doigt d'huile à feu assez vif dans une cocotte. Faites dorer les lanières de tortilla 2 minutes, par poignées, et égouttez-les sur du papier absorbant. Hors du feu, ne gardez qu'un film d'huile.
    es: Calienta un dedo de aceite en una olla honda a fuego medio-alto. Fríe las tiras de tortilla a puñados 2 minutos, hasta que se doren, y escúrrelas sobre papel de cocina. Fuera del fuego, retira casi todo el aceite.
  - uses: [salt]
    timers: [{en: Purée, fr: Purée, es: Salsa}, {en: Soup, fr: Soupe, es: Sopa}]
    en: Pour in the purée, standing back as it spits, and stir over medium heat for 5 minutes, until darker. Add the rest of the stock and the salt and simmer for 15 minutes, until the chili tastes mellow.
    fr: Versez la purée de légumes dans la cocotte, en prenant garde aux projections, et remuez 5 minutes à feu moyen, jusqu'à ce qu'elle fonce. Ajoutez le reste du bouillon et le sel et laissez frémir 15 minutes, le temps que le piment s'adoucisse.
    es: Vierte la salsa en la olla con cuidado, que salpica, y remueve 5 minutos a fuego medio, hasta que se oscurezca. Añade el resto del caldo y la sal y cuece 15 minutos, hasta que el chile se suavice.
  - uses: [avocado, queso-fresco, sour-cream, lime]
    en: Pile the strips into bowls and ladle the broth around them. Top with the avocado, queso fresco (or feta) and sour cream, and serve with the lime.
    fr: Répartissez les lanières de tortilla dans des bols et versez le bouillon autour. Garnissez d'avocat, de queso fresco (ou de feta) et de crème, et servez avec le citron vert.
    es: Reparte las tiras en cuencos y vierte el caldo alrededor. Termina con el aguacate, el queso fresco (o feta) y la nata agria y sirve con la lima.
