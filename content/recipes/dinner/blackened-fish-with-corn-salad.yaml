title: {en: Blackened fish with corn salad, fr: Poisson aux épices cajuns et salade de maïs, es: Pescado cajún con ensalada de maíz}
short: {en: Blackened fish, fr: Poisson cajun, es: Pescado cajún}
description:
  en: White fish in a dark, peppery crust, with a cool salad of corn and tomatoes.
  fr: Du poisson blanc en croûte d'épices, avec une salade fraîche de maïs et de tomates.
  es: Pescado blanco con costra de especias y una ensalada fresca de maíz y tomate.
cuisine: american
category: fish
picture:
  vessel: plate
  colour: sky
  layers:
    - {part: corn, n: 80, at: [-26, -26], spread: 44, size: 1.7}
    - {part: cherry-tomato, n: 6, at: [-28, -28], spread: 36, size: 1.2}
    - {part: spring-onion, n: 12, at: [-26, -26], spread: 40, size: 1.2}
    - {part: flaky-loin, at: [16, 20], size: 1.85, turn: -40, accent: '#a5441a'}
    - {part: citrus-wedge, at: [-44, 50], size: 1.4, turn: 30, colour: lime}
vibes: [fresh, light, adventurous]
effort: easy
servings: 2
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: corn, amount: 280 g, prep: drained}
  - {item: cherry-tomato, amount: 200 g, prep: halved}
  - {item: spring-onion, amount: 2, prep: in-thin-rounds}
  - {item: lime-juice, amount: 2 tbsp}
  - {item: olive-oil, amount: 2 tbsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: paprika, amount: 2 tsp}
  - {item: dried-thyme, amount: 1/2 tsp}
  - {item: garlic-powder, amount: 1/2 tsp}
  - {item: cayenne, amount: 1/4 tsp}
  - {item: white-fish, amount: 350 g, prep: patted-dry}
steps:
  - uses: [corn, cherry-tomato, spring-onion, lime-juice, olive-oil 1/2, salt 1/2]
    en: Toss the corn, tomatoes and scallions with the lime juice, half the oil and half the salt.
    fr: Mélangez le maïs, les tomates et les oignons nouveaux avec le jus de citron vert, la moitié de l'huile et la moitié du sel.
    es: Mezcla el maíz, los tomates y las cebolletas finas con el zumo de lima, la mitad del aceite y la mitad de la sal.
  - uses: [paprika, dried-thyme, garlic-powder, cayenne, salt 1/2, white-fish]
    en: Mix the paprika, thyme, garlic powder, cayenne and remaining salt, and press onto both sides of the fish.
    fr: Mélangez le paprika, le thym, l'ail en poudre, le piment de Cayenne et le reste du sel, puis enrobez-en le poisson.
    es: Mezcla el pimentón, el tomillo, el ajo en polvo, la cayena y el resto de la sal, y cubre el pescado por ambos lados con esta mezcla, presionando.
  - uses: [olive-oil 1/2]
    timers: [{en: Fish, fr: Poisson, es: Pescado}]
    en: Heat the rest of the oil in a {pan} nonstick skillet over medium-high heat. Fry the fish for 6 minutes, turning halfway, until dark outside and flaking within. Serve on the salad.
    fr: Chauffez le reste de l'huile à feu assez vif dans une poêle antiadhésive de {pan}. Cuisez le poisson 6 minutes en le retournant à mi-cuisson, jusqu'à ce qu'il soit bien brun en surface et que sa chair s'effeuille. Servez sur la salade.
    es: Calienta el resto del aceite a fuego medio-alto en una sartén antiadherente de {pan}. Fríe el pescado 6 minutos, dándole la vuelta a media cocción, hasta que esté oscuro por fuera y se separe en lascas. Sirve sobre la ensalada.
