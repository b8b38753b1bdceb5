title: {en: Poached shrimp ceviche, fr: Ceviche de crevettes pochées, es: Ceviche de gambas cocidas}
short: {en: Shrimp ceviche, fr: Ceviche de crevettes, es: Ceviche de gambas}
description:
  en: Just-cooked shrimp, chilled in lime with tomato, cucumber and chili.
  fr: Des crevettes juste cuites, marinées au citron vert avec tomate et piment.
  es: Gambas recién cocidas y marinadas en lima, con tomate, pepino y chile.
cuisine: mexican
category: fish
picture:
  vessel: coupe
  layers:
    - {part: liquid, level: [0, 0.9], colour: '#f3a070'}
    - {part: dice, of: tomato, n: 16, at: [0, -22], spread: [56, 22], size: 1.3, colour: tomato}
    - {part: dice, of: avocado, n: 14, at: [0, -26], spread: [56, 20], size: 1.4, colour: lime}
    - {part: dice, of: red-onion, n: 10, at: [0, -26], spread: [54, 18], colour: '#a5508a'}
    - {part: chip, n: 2, place: row, at: [44, -62], spread: 12, size: 1.2, over: true}
    - {part: shrimp, n: 4, place: row, at: [-6, -46], spread: 46, size: 1.4, over: true}
    - {part: flat-leaf, n: 4, at: [0, -44], spread: [40, 10], size: 1.2, over: true}
alsoFor: [dinner]
vibes: [fresh, light]
effort: medium
servings: 4
minutes: {active: 25, total: 55}
needs: []
ingredients:
  - {item: shrimp, amount: 600 g}
  - {item: lime-juice, amount: 120 ml}
  - {item: orange-juice, amount: 60 ml}
  - {item: salt, amount: 1 tsp}
  - {item: red-onion, amount: 1/2, prep: finely-diced}
  - {item: jalapeno, amount: 1, prep: seeded-chopped}
  - {item: tomato, amount: 3}
  - {item: cucumber, amount: 1/2, prep: peeled}
  - {item: avocado, amount: 1, prep: diced}
  - {item: cilantro, amount: 15 g, prep: chopped}
  - {item: tortilla-chips, amount: to serve}
steps:
  - uses: [shrimp]
    timers: [{en: Shrimp, fr: Crevettes, es: Gambas}]
    en: Bring plenty of water to a boil, add the shrimp and turn the heat to low. Poach for 2–3 minutes, until pink and opaque right through. Work in batches if need be.
    fr: Portez un grand volume d'eau à ébullition, plongez-y les crevettes et baissez le feu. Pochez-les 2 à 3 minutes, jusqu'à ce qu'elles soient roses et opaques à cœur. Procédez en plusieurs fois au besoin.
    es: Pon abundante agua a hervir en una cazuela, echa las gambas y baja el fuego. Cuécelas de 2 a 3 minutos, hasta que estén rosadas y opacas por dentro. Hazlo por tandas si hace falta.
  - en: Cool them at once in very cold water, so that they stay snappy. Pat dry and cut into small bites.
    fr: Rafraîchissez aussitôt les crevettes dans de l'eau glacée pour qu'elles restent fermes. Épongez-les et coupez-les en petits morceaux.
    es: Pásalas enseguida a agua helada para que queden tersas. Sécalas y córtalas en trocitos.
  - uses: [lime-juice, orange-juice, salt, red-onion, jalapeno]
    timers: [{en: Ceviche, fr: Ceviche, es: Ceviche}]
    en: Mix in a glass bowl with the lime juice, orange juice, salt, onion and jalapeño. Refrigerate for 30 minutes, stirring once, until cold and the onion is bright pink.
    fr: Dans un saladier en verre, mélangez les crevettes avec les jus de citron vert et d'orange, le sel, l'oignon et le jalapeño. Réfrigérez 30 minutes en remuant une fois, jusqu'à ce que le ceviche soit froid et l'oignon rose vif.
    es: Mézclalas en un bol de cristal con los zumos de lima y de naranja, la sal, la cebolla y el jalapeño. Refrigera 30 minutos, removiendo una vez, hasta que el ceviche esté frío y la cebolla tenga un color rosa vivo.
  - uses: [tomato, cucumber]
    en: Meanwhile, scoop the seeds out of the tomatoes and cucumber and dice them as small as the shrimp.
    fr: Pendant ce temps, épépinez les tomates et le concombre et taillez-les en dés de la taille des morceaux de crevette.
    es: Mientras, quita las semillas a los tomates y al pepino y córtalos en dados del tamaño de los trozos de gamba.
  - uses: [avocado, cilantro, tortilla-chips]
    en: Fold the diced vegetables, avocado and cilantro into the shrimp. Spoon into glasses with the juices and serve with tortilla chips.
    fr: Mêlez délicatement aux crevettes les légumes, l'avocat et la coriandre. Répartissez dans des verres avec le jus et servez avec des chips de maïs.
    es: Incorpora con cuidado las verduras, el aguacate y el cilantro. Reparte el ceviche en copas con su jugo y sirve con totopos.
