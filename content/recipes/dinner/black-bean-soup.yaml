title: {en: Quick black bean soup, fr: Soupe express aux haricots noirs, es: Sopa rápida de frijoles negros}
short: {en: Black bean soup, fr: Soupe de haricots, es: Sopa de frijoles}
description:
  en: Canned beans turn thick and smoky with cumin and bell pepper, and no blender.
  fr: Des haricots en conserve, du cumin et du poivron pour une soupe épaisse, sans mixeur.
  es: Frijoles de bote, comino y pimiento en una sopa espesa, sin batidora.
cuisine: cuban
category: soup
picture:
  vessel: side-bowl
  colour: orange
  layers:
    - {part: sauce, colour: '#54362e'}
    - {part: beans, n: 46, size: 1.4, colour: '#33262c'}
    - {part: chip, n: 2, place: row, at: [46, -36], spread: 14, size: 1.2, turn: 20, over: true}
    - {part: dice, of: avocado, n: 10, place: heap, at: [-6, -12], spread: [20, 10], size: 2, colour: '#b9d466'}
    - {part: dice, of: green-bell-pepper, n: 8, colour: green}
    - {part: citrus-wedge, at: [-56, -26], size: 1.3, turn: -25, colour: lime, over: true}
alsoFor: [lunch]
vibes: [cozy, light]
effort: easy
servings: 4
minutes: {active: 20, total: 30}
needs: []
pan: {kind: skillet, cm: [24]}
ingredients:
  - {item: olive-oil, amount: 3 tbsp}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: green-bell-pepper, amount: 1, prep: finely-diced}
  - {item: ground-cumin, amount: 2 tsp}
  - {item: smoked-paprika, amount: 1 tsp}
  - {item: garlic-powder, amount: 1 tsp}
  - {item: black-beans, amount: 750 g, prep: then-rinsed}
  - {item: water, amount: 720 ml}
  - {item: salt, amount: 1 tsp}
  - {item: lime, amount: 1, prep: juiced}
  - {item: avocado, amount: 1, prep: diced}
  - {item: tortilla-chips, amount: to serve}
steps:
  - uses: [olive-oil, onion, green-bell-pepper]
    timers: [{en: Vegetables, fr: Légumes, es: Sofrito}]
    en: Heat the oil in a {pan} pot over medium-high heat. Cook the onion and bell pepper for 5 minutes, until soft.
    fr: Chauffez l'huile à feu assez vif dans une cocotte de {pan}. Faites-y fondre l'oignon et le poivron 5 minutes.
    es: Calienta el aceite a fuego medio-alto en una olla de {pan}. Sofríe la cebolla y el pimiento 5 minutos, hasta que estén tiernos.
  - uses: [ground-cumin, smoked-paprika, garlic-powder, black-beans, water, salt]
    timers: [{en: Soup, fr: Soupe, es: Sopa}]
    en: Stir in the cumin, paprika and garlic powder, then the beans, water and salt. Cover, bring to a boil and simmer for 8 minutes, until the beans are very soft.
    fr: Ajoutez le cumin, le paprika et l'ail en poudre, puis les haricots, l'eau et le sel. Couvrez, portez à ébullition et laissez mijoter 8 minutes, jusqu'à ce que les haricots soient fondants.
    es: Añade el comino, el pimentón y el ajo en polvo, y luego los frijoles, el agua y la sal. Tapa, lleva a ebullición y cuece 8 minutos, hasta que los frijoles estén muy tiernos.
  - uses: [lime, avocado, tortilla-chips]
    en: Mash some of the beans in the pot to thicken the soup. Add the lime juice, top with the avocado and serve with tortilla chips.
    fr: Écrasez une partie des haricots pour lier la soupe. Ajoutez le jus de citron vert, garnissez d'avocat et servez avec des chips de maïs.
    es: Machaca parte de los frijoles para espesar la sopa. Añade el zumo de lima y sirve con el aguacate y unos totopos.
