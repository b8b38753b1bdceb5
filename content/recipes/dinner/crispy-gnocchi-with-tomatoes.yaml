title: {en: Crispy gnocchi with tomatoes and mozzarella, fr: Gnocchis poêlés à la tomate et à la mozzarella, es: Ñoquis dorados con tomate y mozzarella}
short: {en: Crispy gnocchi, fr: Gnocchis poêlés, es: Ñoquis dorados}
description:
  en: Gnocchi fried straight from the package, with burst tomatoes and melting cheese.
  fr: Des gnocchis dorés à la poêle, des tomates éclatées et du fromage fondant.
  es: Ñoquis directos a la sartén, con tomates cherry y queso fundido.
cuisine: italian
category: pasta
picture:
  vessel: skillet
  layers:
    - {part: sauce, colour: '#c9542a'}
    - {part: gnocchi, n: 28, size: 1.4, colour: '#ecb452'}
    - {part: cherry-tomato, n: 12, size: 1.3}
    - {part: mozzarella-pool, n: 5, size: 0.85}
    - {part: leaf, n: 6, size: 1.4}
vibes: [indulgent, fresh]
effort: easy
servings: 2
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: olive-oil, amount: 2 tbsp}
  - {item: gnocchi, amount: 400 g}
  - {item: cherry-tomato, amount: 300 g, prep: halved}
  - {item: garlic-clove, amount: 2, prep: sliced}
  - {item: water, amount: 60 ml}
  - {item: salt, amount: 1/4 tsp}
  - {item: mozzarella, amount: 125 g, prep: torn}
  - {item: basil, amount: 10 g, prep: leaves}
steps:
  - uses: [olive-oil, gnocchi]
    timers: [{en: Gnocchi, fr: Gnocchis, es: Ñoquis}]
    en: Heat the oil in a {pan} nonstick skillet over medium-high heat. Fry the gnocchi for 6 minutes, tossing halfway, until golden.
    fr: Chauffez l'huile à feu assez vif dans une poêle antiadhésive de {pan}. Faites-y dorer les gnocchis 6 minutes en remuant à mi-cuisson.
    es: Calienta el aceite a fuego medio-alto en una sartén antiadherente de {pan}. Dora los ñoquis 6 minutos, removiendo a media cocción.
  - uses: [cherry-tomato, garlic-clove, water, salt]
    timers: [{en: Tomatoes, fr: Tomates, es: Tomates}]
    en: Add the tomatoes, garlic, water and salt. Cook for 4 minutes, pressing the tomatoes, until saucy.
    fr: Ajoutez les tomates, l'ail, l'eau et le sel. Cuisez 4 minutes en écrasant les tomates, jusqu'à obtenir une sauce.
    es: Añade los tomates, el ajo, el agua y la sal. Cuece 4 minutos, aplastando los tomates, hasta que formen una salsa.
  - uses: [mozzarella, basil]
    timers: [{en: Mozzarella, fr: Mozzarella, es: Mozzarella}]
    en: Dot with the mozzarella and cover for 1 minute, until it softens. Scatter with the basil.
    fr: Répartissez la mozzarella et laissez 1 minute à couvert, le temps qu'elle ramollisse. Parsemez de basilic.
    es: Reparte la mozzarella y deja la sartén tapada 1 minuto, hasta que el queso se ablande. Termina con la albahaca.
