title: {en: Curry laksa, fr: Laksa au curry, es: Laksa de curry}
short: {en: Curry laksa, fr: Laksa, es: Laksa}
description:
  en: Noodles, chicken and shrimp in a fiery coconut broth with a homemade paste.
  fr: Nouilles, poulet et crevettes dans un bouillon de coco relevé d'une pâte d'épices maison.
  es: Fideos, pollo y gambas en un caldo picante de coco con pasta de especias casera.
cuisine: malaysian
category: noodles
picture:
  vessel: side-bowl
  colour: black
  layers:
    - {part: broth, colour: '#ee8a2c', accent: '#d9381a'}
    - {part: noodles, at: [-8, -14], spread: [54, 28], size: 0.8, colour: '#fbeed0'}
    - {part: shreds, n: 4, at: [-44, -4], spread: [14, 10], colour: '#ecc890'}
    - {part: julienne, of: bean-sprouts, n: 10, at: [-22, -34], spread: [14, 6], size: 1.2, colour: white}
    - {part: shrimp, n: 3, place: row, at: [28, -6], spread: 28, size: 1.5, turn: -20}
    - {part: chili, n: 5, size: 1.2}
    - {part: sprig, at: [2, -34], size: 1.2}
    - {part: citrus-wedge, at: [-60, 68], size: 1.5, turn: 15, colour: lime, over: true}
alsoFor: [dinner]
vibes: [adventurous, cozy, indulgent]
effort: medium
servings: 4
minutes: {active: 40, total: 55}
needs: [blender]
smallest: {servings: 2, because: blend}
ingredients:
  - {item: lemongrass-stalk, amount: 2}
  - {item: shallot, amount: 4, prep: roughly-chopped}
  - {item: garlic-clove, amount: 4}
  - {item: ginger, amount: 30 g, prep: peeled-sliced}
  - {item: red-chili, amount: 3, prep: roughly-chopped}
  - {item: cashews, amount: 30 g}
  - {item: vegetable-oil, amount: 4 tbsp}
  - {item: curry-powder, amount: 2 tbsp}
  - {item: chicken-stock, amount: 900 ml}
  - {item: chicken-thigh, amount: 350 g, prep: bite-size}
  - {item: rice-vermicelli, amount: 250 g}
  - {item: coconut-milk, amount: 400 ml}
  - {item: fish-sauce, amount: 3 tbsp}
  - {item: brown-sugar, amount: 2 tsp}
  - {item: shrimp, amount: 200 g}
  - {item: bean-sprouts, amount: 150 g, prep: rinsed}
  - {item: mint, amount: 15 g, prep: leaves}
  - {item: lime, amount: 1, prep: in-wedges}
steps:
  - uses: [lemongrass-stalk, shallot, garlic-clove, ginger, red-chili, cashews, vegetable-oil]
    en: Thinly slice the tender core of the lemongrass. Blend it with the shallots, garlic, ginger, chilies, cashews and oil to a smooth paste, scraping down the sides.
    fr: Émincez le cœur tendre de la citronnelle. Réduisez-le en pâte lisse au mixeur avec les échalotes, l'ail, le gingembre, les piments, les noix de cajou et l'huile, en raclant les parois.
    es: Corta en rodajas finas el corazón tierno de la hierba limón. Tritúralo con las chalotas, los ajos, el jengibre, las guindillas, los anacardos y el aceite hasta obtener una pasta lisa.
  - uses: [curry-powder]
    timers: [{en: Spice paste, fr: Pâte d'épices, es: Pasta de especias}]
    en: Fry the paste with the curry powder in a large pot over medium-low heat for 10 minutes, stirring often, until it darkens and the oil seeps out. For a crowd, divide the ingredients among several pots.
    fr: Dans une cocotte, faites revenir cette pâte avec le curry 10 minutes à feu assez doux, en remuant souvent, jusqu'à ce qu'elle fonce et rende son huile. Pour une grande tablée, répartissez les ingrédients dans plusieurs cocottes.
    es: Sofríe la pasta con el curry en una olla a fuego medio-bajo 10 minutos, removiendo a menudo, hasta que se oscurezca y suelte el aceite. Si preparas mucha cantidad, reparte los ingredientes entre varias ollas.
  - uses: [chicken-stock, chicken-thigh]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Add the stock and chicken and bring to a boil. Simmer for 12 minutes, until the meat is tender and 74 °C (165 °F) inside.
    fr: Ajoutez le bouillon et le poulet et portez à ébullition. Laissez frémir 12 minutes, jusqu'à ce que la viande soit tendre et à 74 °C (165 °F) à cœur.
    es: Añade el caldo y el pollo y lleva a ebullición. Cuece a fuego suave 12 minutos, hasta que la carne esté tierna y a 74 °C (165 °F) por dentro.
  - uses: [rice-vermicelli]
    timers: [{en: Vermicelli, fr: Vermicelles, es: Fideos}]
    en: Meanwhile, cover the vermicelli with boiling water for 4 minutes, until soft. Drain and divide among deep bowls.
    fr: Pendant ce temps, couvrez les vermicelles d'eau bouillante et laissez-les tremper 4 minutes, jusqu'à ce qu'ils soient tendres. Égouttez et répartissez dans de grands bols.
    es: Mientras, cubre los fideos con agua hirviendo y déjalos 4 minutos, hasta que se ablanden. Escúrrelos y repártelos en cuencos hondos.
  - uses: [coconut-milk, fish-sauce, brown-sugar, shrimp, bean-sprouts]
    timers: [{en: Shrimp, fr: Crevettes, es: Gambas}]
    en: Stir the coconut milk, fish sauce and sugar into the pot and return to a simmer. Add the shrimp and bean sprouts and cook for 3 minutes, until the shrimp are pink and opaque.
    fr: Ajoutez le lait de coco, le nuoc-mâm et la cassonade dans la cocotte, remuez et ramenez à frémissement. Plongez-y les crevettes et les pousses de haricot mungo, puis laissez cuire 3 minutes, jusqu'à ce que les crevettes soient roses et opaques.
    es: Agrega a la olla la leche de coco, la salsa de pescado y el azúcar. Cuando vuelva a hervir, echa las gambas y los brotes y cuece 3 minutos, hasta que las gambas estén rosadas y opacas.
  - uses: [mint, lime]
    en: Ladle over the noodles, top with the mint and squeeze in the lime at the table.
    fr: Versez la soupe sur les vermicelles, parsemez de menthe et pressez le citron vert à table.
    es: Sirve la sopa sobre los fideos, pon encima la menta y exprime la lima en la mesa.
