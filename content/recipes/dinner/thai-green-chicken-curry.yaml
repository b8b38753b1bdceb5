title: {en: Thai green chicken curry, fr: Curry vert de poulet, es: Curry verde de pollo}
short: {en: Green curry, fr: Curry vert, es: Curry verde}
description:
  en: Chicken and eggplant in a fiery coconut broth scented with lime leaves and basil.
  fr: Poulet et aubergine dans un lait de coco bien relevé, parfumé au combava et au basilic.
  es: Pollo y berenjena en un caldo de coco bien picante, con lima makrut y albahaca.
cuisine: thai
category: curry
picture:
  vessel: side-bowl
  colour: navy
  layers:
    - {part: broth, colour: '#bcd068', accent: '#6f9a2c'}
    - {part: stewed-eggplant, n: 5, spread: [60, 24], size: 1.1}
    - {part: chicken, n: 6, spread: [54, 22], size: 1.25, colour: '#f6e2b4'}
    - {part: chili, n: 5, spread: [56, 24], size: 1.4}
    - {part: sprig, at: [0, -24], size: 1.5}
    - {part: ramekin, at: [-62, 62], size: 1.3, colour: white, accent: sky, over: true}
    - {part: rice, at: [-62, 61], spread: 23, over: true}
alsoFor: [lunch]
vibes: [cozy, adventurous]
effort: easy
servings: 4
minutes: {active: 25, total: 35}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: jasmine-rice, amount: 300 g, prep: rinsed}
  - {item: water, amount: 600 ml}
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: coconut-milk, amount: 480 ml}
  - {item: green-curry-paste, amount: 3 tbsp}
  - {item: chicken-thigh, amount: 600 g, prep: in-strips}
  - {item: eggplant, amount: 1, prep: diced}
  - {item: makrut-lime-leaf, amount: 4, prep: torn}
  - {item: fish-sauce, amount: 2 tbsp}
  - {item: brown-sugar, amount: 2 tsp}
  - {item: thai-basil, amount: 20 g, prep: leaves}
  - {item: red-chili, amount: 1, prep: in-thin-rounds}
steps:
  - uses: [jasmine-rice, water 3/4]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Bring the rice to a boil with most of the water. Cover and cook on the lowest heat for 12 minutes, until dry, then leave it off the heat with the lid on.
    fr: Portez le riz à ébullition avec la plus grande partie de l'eau. Couvrez, laissez cuire 12 minutes à feu minimum, jusqu'à absorption, puis réservez hors du feu sans découvrir.
    es: Lleva a ebullición el arroz con la mayor parte del agua. Tapa, cuece 12 minutos a fuego mínimo, hasta que absorba el agua, y apártalo del fuego sin destaparlo.
  - uses: [vegetable-oil, coconut-milk 1/4, green-curry-paste]
    timers: [{en: Curry paste, fr: Pâte de curry, es: Pasta de curry}]
    en: Meanwhile, in a {pan} wok or deep pan over medium heat, fry the curry paste with the oil and the thick top of the coconut milk for 3–4 minutes, until green oil seeps out.
    fr: Pendant ce temps, dans un wok ou une sauteuse de {pan}, à feu moyen, faites revenir la pâte de curry avec l'huile et la partie épaisse du lait de coco 3 à 4 minutes, jusqu'à voir perler une huile verte.
    es: Mientras, en un wok o una cazuela de {pan}, a fuego medio, fríe la pasta de curry con el aceite y la parte espesa de la leche de coco de 3 a 4 minutos, hasta que suelte un aceite verde.
  - uses: [chicken-thigh]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Turn the chicken in the paste for 2 minutes, until coated and white on the outside.
    fr: Ajoutez le poulet et remuez 2 minutes, jusqu'à ce qu'il soit bien enrobé et blanchisse en surface.
    es: Rehoga el pollo en la pasta de curry 2 minutos, hasta que esté bien impregnado y blanco por fuera.
  - uses: [coconut-milk 3/4, water 1/4, eggplant, makrut-lime-leaf]
    timers: [{en: Curry, fr: Curry, es: Curry}]
    en: Add the remaining coconut milk and water, the eggplant and the lime leaves. Simmer for 10–12 minutes, pushing the eggplant under, until it is soft and the chicken reaches 74 °C (165 °F).
    fr: Ajoutez le reste du lait de coco et de l'eau, l'aubergine et les feuilles de combava. Laissez frémir 10 à 12 minutes en immergeant l'aubergine, jusqu'à ce qu'elle soit fondante et que le poulet atteigne 74 °C (165 °F).
    es: Añade el resto de la leche de coco y del agua, la berenjena y las hojas de lima. Cuece de 10 a 12 minutos, hundiendo la berenjena, hasta que esté blanda y el pollo llegue a 74 °C (165 °F).
  - uses: [fish-sauce, brown-sugar, thai-basil, red-chili]
    en: Season with the fish sauce and sugar. Turn off the heat, stir in the basil and chili, and spoon over the rice.
    fr: Assaisonnez avec la sauce nuoc-mâm et la cassonade. Coupez le feu, incorporez le basilic et le piment, puis servez sur le riz.
    es: Sazona con la salsa de pescado y el azúcar. Apaga el fuego, echa la albahaca y la guindilla y sirve sobre el arroz.
