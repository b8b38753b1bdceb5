title: {en: Cheesy polenta with garlic mushrooms, fr: Polenta crémeuse aux champignons, es: Polenta cremosa con champiñones al ajo}
short: {en: Mushroom polenta, fr: Polenta crémeuse, es: Polenta cremosa}
description:
  en: A soft bowl of quick polenta under buttery mushrooms and spinach.
  fr: Une polenta express bien moelleuse, avec champignons au beurre et épinards.
  es: Polenta rápida y suave con champiñones a la mantequilla y espinacas.
cuisine: italian
category: grains
picture:
  vessel: stoneware-bowl
  colour: navy
  layers:
    - {part: mash, colour: '#f9cf4a'}
    - {part: spinach, n: 9, spread: 36, size: 1.2}
    - {part: mushroom, n: 13, place: heap, spread: 32, size: 1.35, colour: '#b9824c'}
    - {part: grated-cheese, n: 16, spread: 60, size: 1.2, colour: '#f9b040'}
vibes: [cozy, indulgent]
effort: easy
servings: 2
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: butter, amount: 40 g}
  - {item: mushroom, amount: 300 g, prep: sliced}
  - {item: salt, amount: 1/2 tsp}
  - {item: water, amount: 540 ml}
  - {item: instant-polenta, amount: 120 g}
  - {item: cheddar, amount: 60 g, prep: grated}
  - {item: garlic-clove, amount: 2, prep: finely-chopped}
  - {item: spinach, amount: 100 g}
steps:
  - uses: [butter 1/2, mushroom, salt 1/2]
    timers: [{en: Mushrooms, fr: Champignons, es: Champiñones}]
    en: Melt half the butter in a {pan} skillet over medium-high heat. Fry the mushrooms with half the salt for 8 minutes, until browned.
    fr: Faites fondre la moitié du beurre à feu assez vif dans une poêle de {pan}. Faites-y dorer les champignons 8 minutes avec la moitié du sel.
    es: Derrite la mitad de la mantequilla a fuego medio-alto en una sartén de {pan}. Dora los champiñones 8 minutos con la mitad de la sal.
  - uses: [water, salt 1/2, instant-polenta, butter 1/2, cheddar]
    timers: [{en: Polenta, fr: Polenta, es: Polenta}]
    en: Meanwhile, boil the water with the remaining salt. Whisk in the polenta and stir on low for 4 minutes, until thick. Beat in the cheese and the rest of the butter.
    fr: Pendant ce temps, faites bouillir l'eau avec le reste du sel. Versez la polenta en pluie en fouettant, puis remuez 4 minutes à feu doux, jusqu'à ce qu'elle épaississe. Incorporez le fromage et le reste du beurre.
    es: Mientras, hierve el agua con el resto de la sal. Echa la polenta en forma de lluvia, batiendo con las varillas, y remueve 4 minutos a fuego suave, hasta que espese. Incorpora el queso y el resto de la mantequilla.
  - uses: [garlic-clove, spinach]
    en: Toss the garlic and spinach with the mushrooms until wilted, and spoon over the polenta.
    fr: Ajoutez l'ail et les épinards aux champignons, remuez jusqu'à ce que les feuilles soient tombées et servez sur la polenta.
    es: Saltea el ajo y las espinacas con los champiñones hasta que las hojas pierdan volumen y sirve sobre la polenta.
