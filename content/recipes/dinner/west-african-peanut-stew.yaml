title: {en: West African peanut stew, fr: Mafé de légumes, es: Mafé de verduras con cacahuete}
short: {en: Peanut stew, fr: Mafé de légumes, es: Mafé de verduras}
description:
  en: Sweet potato and greens in a thick, hot sauce of peanut, tomato and ginger.
  fr: Patate douce et chou dans une sauce épaisse et pimentée à l'arachide.
  es: Boniato y col en una salsa espesa y picante de cacahuete, tomate y jengibre.
cuisine: west-african
category: stew
picture:
  vessel: pot
  colour: yellow
  layers:
    - {part: sauce, colour: '#c46a28'}
    - {part: kale, n: 7, size: 0.7}
    - {part: chunk, of: sweet-potato, n: 10, spread: 58, size: 1.5, colour: '#f9902a'}
    - {part: nuts, n: 16, place: heap, spread: 24, size: 1.4, colour: '#f3d9a4'}
    - {part: chili, n: 5, spread: 50, size: 1.3}
alsoFor: [lunch]
vibes: [adventurous, cozy, comforting]
effort: medium
servings: 4
minutes: {active: 25, total: 55}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [24]}
ingredients:
  - {item: vegetable-oil, amount: 2 tbsp}
  - {item: onion, amount: 1, prep: chopped}
  - {item: garlic-clove, amount: 4, prep: chopped}
  - {item: ginger, amount: 30 g, prep: peeled-grated}
  - {item: red-chili, amount: 2, prep: seeded-chopped}
  - {item: tomato-paste, amount: 3 tbsp}
  - {item: peanut-butter, amount: 160 g}
  - {item: vegetable-stock, amount: 840 ml, prep: hot}
  - {item: sweet-potato, amount: 700 g, prep: peeled-chunks}
  - {item: salt, amount: 1 tsp}
  - {item: rice, amount: 250 g, prep: rinsed}
  - {item: water, amount: 420 ml}
  - {item: kale, amount: 150 g, prep: shredded}
  - {item: lime-juice, amount: 2 tbsp}
  - {item: peanuts, amount: 30 g, prep: cracked}
steps:
  - uses: [vegetable-oil, onion]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Fry the onion in the oil in a {pan} pot over medium heat for 6 minutes, until the edges brown.
    fr: Dans une marmite de {pan}, faites revenir l'oignon dans l'huile 6 minutes à feu moyen, jusqu'à ce qu'il commence à dorer.
    es: En una olla de {pan}, sofríe la cebolla en el aceite 6 minutos a fuego medio, hasta que se doren los bordes.
  - uses: [garlic-clove, ginger, red-chili, tomato-paste]
    timers: [{en: Tomato paste, fr: Concentré de tomate, es: Sofrito}]
    en: Add the garlic, ginger, chilies and tomato paste. Stir for 3 minutes, until the paste turns brick red.
    fr: Ajoutez l'ail, le gingembre, les piments et le concentré de tomate. Remuez 3 minutes, jusqu'à ce que le concentré vire au rouge brique.
    es: Añade el ajo, el jengibre, las guindillas y el concentrado de tomate. Remueve 3 minutos, hasta que el concentrado tome color teja.
  - uses: [peanut-butter, vegetable-stock, sweet-potato, salt 1/2]
    timers: [{en: Stew, fr: Mafé, es: Guiso}]
    en: Whisk the peanut butter smooth with the stock and pour it in. Add the sweet potatoes and half the salt. Simmer, half covered, over low heat for 25 minutes, stirring often, until tender and beaded with oil.
    fr: Délayez le beurre de cacahuète au fouet dans le bouillon et versez dans la marmite. Ajoutez les patates douces et la moitié du sel. Laissez mijoter 25 minutes à feu doux, à demi couvert, en remuant souvent, jusqu'à ce que les patates douces soient tendres et que l'huile perle.
    es: Deslíe la crema de cacahuete en el caldo y vierte la mezcla en la olla. Añade el boniato y la mitad de la sal. Cuece medio tapado 25 minutos a fuego bajo, removiendo a menudo, hasta que el boniato esté tierno y el aceite asome en la superficie.
  - uses: [rice, water, salt 1/2]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Meanwhile, bring the rice, water and remaining salt to a boil. Cover and cook over low heat for 15 minutes, until dry, then leave the lid on.
    fr: Pendant ce temps, portez à ébullition le riz, l'eau et le reste du sel. Cuisez 15 minutes à couvert et à feu doux, jusqu'à absorption, puis gardez couvert.
    es: Mientras, pon a hervir el arroz con el agua y el resto de la sal. Tapa y cuece 15 minutos a fuego bajo, hasta que el arroz absorba el agua, y déjalo tapado.
  - uses: [kale]
    timers: [{en: Kale, fr: Chou kale, es: Col kale}]
    en: Stir the kale into the stew and cook for 5 minutes, until soft. Crush a few pieces of sweet potato against the pot to thicken the sauce.
    fr: Incorporez le chou kale et laissez-le s'attendrir 5 minutes. Écrasez quelques morceaux de patate douce contre la paroi pour lier la sauce.
    es: Incorpora la col al guiso y cuece 5 minutos, hasta que esté tierna. Aplasta unos trozos de boniato contra la olla para espesar la salsa.
  - uses: [lime-juice, peanuts]
    en: Sharpen with the lime juice, ladle over the rice and sprinkle with the peanuts.
    fr: Relevez de jus de citron vert, servez sur le riz et parsemez de cacahuètes.
    es: Añade el zumo de lima, sirve sobre el arroz y esparce los cacahuetes.
