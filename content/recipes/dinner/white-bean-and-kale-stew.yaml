title: {en: White bean and kale skillet stew, fr: Mijoté de haricots blancs au chou kale, es: Guiso rápido de alubias y col kale}
short: {en: Beans and kale, fr: Haricots au kale, es: Alubias con kale}
description:
  en: Brothy beans and dark greens with rosemary, garlic and a squeeze of lemon.
  fr: Des haricots et du chou dans un bouillon au romarin et à l'ail, avec un trait de citron.
  es: Alubias caldosas con hojas verdes, romero, ajo y un chorrito de limón.
cuisine: italian
category: stew
picture:
  vessel: pot
  colour: blue
  layers:
    - {part: broth, colour: '#dca04c'}
    - {part: kale, n: 8, size: 0.9, colour: '#357030'}
    - {part: beans, n: 46, size: 1.6, colour: '#fbf0d8'}
    - {part: cherry-tomato, n: 7, size: 1.2}
    - {part: needles, at: [-8, -6], size: 1.5, turn: -30}
    - {part: bread, at: [46, 54], size: 1.1, turn: -40, over: true}
alsoFor: [lunch]
vibes: [cozy, light, comforting]
effort: easy
servings: 4
minutes: {active: 15, total: 30}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: olive-oil, amount: 2 tbsp}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: salt, amount: 3/4 tsp}
  - {item: garlic-clove, amount: 4, prep: sliced}
  - {item: rosemary-sprig, amount: 1}
  - {item: chili-flakes, amount: 1/4 tsp}
  - {item: cherry-tomato, amount: 250 g, prep: halved}
  - {item: white-beans, amount: 720 g, prep: then-rinsed}
  - {item: vegetable-stock, amount: 480 ml}
  - {item: kale, amount: 250 g}
  - {item: lemon-juice, amount: 1 tbsp}
  - {item: black-pepper, amount: to taste}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [olive-oil, onion, salt]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: In a deep {pan} skillet, cook the onion with the oil and salt over medium heat for 5 minutes, until soft.
    fr: Dans une sauteuse de {pan}, faites fondre l'oignon avec l'huile et le sel 5 minutes à feu moyen.
    es: En una sartén honda de {pan}, pocha la cebolla con el aceite y la sal 5 minutos a fuego medio, hasta que esté blanda.
  - uses: [garlic-clove, rosemary-sprig, chili-flakes, cherry-tomato]
    timers: [{en: Tomatoes, fr: Tomates, es: Tomates}]
    en: Add the garlic, rosemary, chili flakes and tomatoes and cook for 4 minutes, until the tomatoes give up their juice.
    fr: Ajoutez l'ail, le romarin, le piment et les tomates et laissez cuire 4 minutes, jusqu'à ce que les tomates rendent leur jus.
    es: Añade el ajo, el romero, la guindilla y los tomates y sofríe 4 minutos, hasta que los tomates suelten su jugo.
  - uses: [white-beans, vegetable-stock]
    timers: [{en: Beans, fr: Haricots, es: Alubias}]
    en: Tip in the beans and stock and crush a corner of the beans with a fork. Simmer for 6 minutes, until the broth turns cloudy and gains some body.
    fr: Versez les haricots et le bouillon et écrasez une partie des haricots à la fourchette. Laissez frémir 6 minutes, jusqu'à ce que le bouillon se trouble et prenne du corps.
    es: Incorpora las alubias y el caldo y aplasta parte de las alubias con un tenedor. Cuece 6 minutos, hasta que el caldo se enturbie y tome cuerpo.
  - uses: [kale]
    timers: [{en: Kale, fr: Chou kale, es: Col kale}]
    en: Strip the kale from its ribs and tear it into the pan. Cover and cook for 6 minutes, until tender to chew.
    fr: Ôtez les côtes du chou kale et ajoutez les feuilles déchirées en morceaux. Couvrez et laissez cuire 6 minutes, jusqu'à ce qu'elles soient tendres.
    es: Quita los nervios a la col, trocéala con las manos y échala a la sartén. Tapa y cuece 6 minutos, hasta que esté tierna.
  - uses: [lemon-juice, black-pepper, country-bread]
    en: Pull out the rosemary and sharpen with the lemon juice and pepper. Ladle into shallow bowls. Serve with bread.
    fr: Retirez le romarin et relevez avec le jus de citron et du poivre. Servez dans des assiettes creuses, avec du pain.
    es: Retira el romero y sazona con el zumo de limón y pimienta. Sirve en platos hondos, con pan.
