title: {en: Soupe au pistou, fr: Soupe au pistou, es: Sopa provenzal al pistou}
short: {en: Pistou soup, fr: Soupe au pistou, es: Sopa al pistou}
description:
  en: Provence's summer vegetable soup, lit up by pounded raw basil and garlic.
  fr: La soupe d'été provençale, parfumée de basilic et d'ail pilés.
  es: La sopa de verduras del verano provenzal, con un majado crudo de albahaca y ajo.
cuisine: french
category: soup
picture:
  vessel: side-bowl
  colour: yellow
  layers:
    - {part: broth, colour: '#d9b856'}
    - {part: macaroni, n: 8}
    - {part: beans, n: 14, size: 1.2, colour: cream}
    - {part: green-bean, n: 6, size: 0.6}
    - {part: carrot, n: 7}
    - {part: cucumber, n: 4, size: 0.8}
    - {part: dice, of: tomato, n: 7, colour: tomato}
    - {part: sauce, of: basil, at: [0, -10], spread: [28, 15], colour: '#4f9a2c'}
    - {part: herbs, n: 18, at: [0, -10], spread: [24, 12]}
    - {part: sprig, at: [10, -22]}
alsoFor: [lunch]
vibes: [light, fresh, cozy]
effort: medium
servings: 4
minutes: {active: 30, total: 55}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [24]}
ingredients:
  - {item: olive-oil, amount: 4 tbsp}
  - {item: leek, amount: 1, prep: in-thin-rounds}
  - {item: carrot, amount: 2, prep: peeled-diced}
  - {item: potato, amount: 200 g, prep: peeled-diced}
  - {item: water, amount: 1.5 l}
  - {item: salt, amount: 2 tsp}
  - {item: green-beans, amount: 200 g, prep: bite-size}
  - {item: zucchini, amount: 2, prep: diced}
  - {item: white-beans, amount: 240 g}
  - {item: small-pasta, amount: 60 g}
  - {item: tomato, amount: 2, prep: ripe}
  - {item: garlic-clove, amount: 3, prep: peeled}
  - {item: basil, amount: 50 g, prep: leaves}
  - {item: black-pepper, amount: to taste}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [olive-oil 1/4, leek, carrot]
    timers: [{en: Leek, fr: Poireau, es: Puerro}]
    en: Sweat the leek and carrots in a little of the oil in a {pan} pot over medium heat for 5 minutes, until the leek is soft but not colored.
    fr: Dans une marmite de {pan}, faites suer le poireau et les carottes 5 minutes à feu moyen avec une partie de l'huile, sans les colorer.
    es: Rehoga el puerro y las zanahorias en una olla de {pan} con un poco de aceite, 5 minutos a fuego medio, hasta que el puerro se ablande sin dorarse.
  - uses: [potato, water, salt 3/4]
    timers: [{en: Potato, fr: Pommes de terre, es: Patata}]
    en: Add the potato, water and most of the salt. Bring to a boil and simmer for 10 minutes, until the potato is nearly tender.
    fr: Ajoutez les pommes de terre, l'eau et la plus grande partie du sel. Portez à ébullition et laissez frémir 10 minutes, jusqu'à ce que les pommes de terre soient presque tendres.
    es: Añade la patata, el agua y casi toda la sal. Lleva a ebullición y cuece a fuego suave 10 minutos, hasta que la patata esté casi tierna.
  - uses: [green-beans, zucchini, white-beans, small-pasta]
    timers: [{en: Soup, fr: Soupe, es: Sopa}]
    en: Add the green beans, zucchini and white beans, and the pasta once it boils again. Simmer for 12 minutes, until the pasta and green beans are soft.
    fr: Ajoutez les haricots verts, les courgettes et les haricots blancs, puis les pâtes à la reprise de l'ébullition. Laissez frémir 12 minutes, jusqu'à ce que tout soit tendre.
    es: Echa las judías verdes, el calabacín y las alubias, y la pasta cuando vuelva a hervir. Cuece 12 minutos, hasta que la pasta y las judías estén tiernas.
  - uses: [tomato, garlic-clove, salt 1/4, basil, olive-oil 3/4]
    en: Meanwhile, halve the tomatoes and grate their flesh. Pound the garlic with the remaining salt, then with the basil, to a paste. Work in the rest of the oil and the tomato pulp.
    fr: Pendant ce temps, coupez les tomates en deux et râpez leur chair. Pilez l'ail avec le reste du sel, puis avec le basilic, jusqu'à obtenir une pommade. Incorporez le reste de l'huile et la pulpe de tomate pour terminer le pistou.
    es: Mientras, parte los tomates por la mitad y ralla la pulpa. Maja el ajo con la sal restante y luego con la albahaca, hasta obtener una pasta. Liga este pistou con el resto del aceite y el tomate.
  - uses: [black-pepper, country-bread]
    en: Take the pot off the heat, since pistou must never boil. Stir in half of it, season with pepper and pass the rest at the table. Serve with bread.
    fr: Retirez la marmite du feu, car le pistou ne doit jamais bouillir. Incorporez-en la moitié à la soupe, poivrez et présentez le reste à table. Accompagnez de pain.
    es: Aparta la olla del fuego, porque el pistou no debe hervir. Mezcla la mitad con la sopa, añade pimienta y sirve aparte el pistou restante. Acompaña con pan.
