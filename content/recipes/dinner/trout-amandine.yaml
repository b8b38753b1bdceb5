title: {en: Trout amandine, fr: Truite aux amandes, es: Trucha con almendras}
short: {en: Trout amandine, fr: Truite aux amandes, es: Trucha con almendras}
description:
  en: Crisp trout fillets under almonds and lemony brown butter, with spinach.
  fr: Des filets de truite dorés, des amandes au beurre noisette et des épinards.
  es: Filetes de trucha dorados con almendras, mantequilla tostada y espinacas.
cuisine: french
category: fish
picture:
  vessel: platter
  colour: sky
  layers:
    - {part: spinach, n: 9, at: [-10, -34], spread: [48, 10], size: 1.4}
    - {part: ladled, of: butter, at: [0, 16], spread: [70, 34], colour: '#d9a040'}
    - {part: fish-fillet, of: trout-fillet, at: [0, 10], size: 1.85, turn: -6, colour: '#f0a868', accent: '#b95c1c'}
    - {part: almond-flake, n: 18, at: [-6, 10], spread: [50, 20], size: 1.25}
    - {part: citrus-wedge, at: [58, 44], size: 1.4, turn: -35}
vibes: [indulgent, fresh]
effort: easy
servings: 2
minutes: {active: 20, total: 20}
needs: []
ingredients:
  - {item: olive-oil, amount: 2 tbsp}
  - {item: spinach, amount: 250 g}
  - {item: salt, amount: 1/2 tsp}
  - {item: trout-fillet, amount: 2, prep: patted-dry, whole: true}
  - {item: flour, amount: 2 tbsp}
  - {item: butter, amount: 40 g}
  - {item: sliced-almonds, amount: 30 g}
  - {item: lemon-juice, amount: 1 tbsp}
  - {item: baguette, amount: to serve}
steps:
  - uses: [olive-oil 1/2, spinach, salt 1/2]
    timers: [{en: Spinach, fr: Épinards, es: Espinacas}]
    en: Heat half the oil in a large nonstick skillet over medium-high heat. Add the spinach by handfuls with half the salt and toss for 2 minutes, until wilted, in batches if need be. Keep it hot in a covered bowl and wipe the pan.
    fr: Chauffez la moitié de l'huile à feu assez vif dans une grande poêle antiadhésive. Faites-y tomber les épinards 2 minutes, par poignées, avec la moitié du sel, en remuant. Procédez en plusieurs fois au besoin. Gardez-les au chaud dans un bol couvert et essuyez la poêle.
    es: Calienta la mitad del aceite a fuego medio-alto en una sartén antiadherente grande. Añade las espinacas a puñados, con la mitad de la sal, y saltéalas 2 minutos, hasta que pierdan volumen, por tandas si no caben. Mantenlas calientes en un bol tapado y seca la sartén.
  - uses: [trout-fillet, salt 1/2, flour, olive-oil 1/2]
    timers: [{en: Trout, fr: Truite, es: Trucha}]
    en: Season the trout with the remaining salt and dust with the flour. Fry skin side down in the rest of the oil over medium-high heat for 5 minutes, turning halfway, until it flakes. Work in batches if need be. Lay on warm plates with the spinach.
    fr: 'Assaisonnez la truite avec le reste du sel et farinez-la. Cuisez-la 5 minutes à feu assez vif dans le reste de l''huile, côté peau d''abord, en la retournant à mi-cuisson : la chair doit s''effeuiller. Procédez en plusieurs fois au besoin. Dressez avec les épinards sur des assiettes chaudes.'
    es: Sazona la trucha con el resto de la sal y enharínala. Fríela 5 minutos a fuego medio-alto en el aceite restante, empezando por el lado de la piel y dándole la vuelta a media cocción, hasta que se abra en lascas. Hazlo por tandas si no cabe. Sírvela con las espinacas en platos calientes.
  - uses: [butter, sliced-almonds, lemon-juice, baguette]
    timers: [{en: Almonds, fr: Amandes, es: Almendras}]
    en: Wipe the pan and stir the butter and almonds over medium heat for 2 minutes, until golden. Off the heat, add the lemon juice. Pour over the fish and serve with baguette.
    fr: Essuyez la poêle et faites blondir les amandes dans le beurre 2 minutes à feu moyen, en remuant. Hors du feu, ajoutez le jus de citron. Versez le tout sur le poisson et servez avec la baguette.
    es: Limpia la sartén y dora las almendras en la mantequilla 2 minutos a fuego medio. Fuera del fuego, añade el zumo de limón. Viértelo todo sobre la trucha y sirve con pan.
