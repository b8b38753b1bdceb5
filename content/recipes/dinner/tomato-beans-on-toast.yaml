title: {en: Tomato and sage beans on toast, fr: Tartines de haricots blancs à la tomate, es: Tostas de alubias con tomate y salvia}
short: {en: Beans on toast, fr: Tartines de haricots, es: Tostas de alubias}
description:
  en: Garlicky white beans and burst tomatoes on bread fried in olive oil.
  fr: Haricots blancs à l'ail et tomates éclatées sur du pain doré à l'huile d'olive.
  es: Alubias blancas con ajo y tomatitos sobre pan dorado en aceite de oliva.
cuisine: italian
category: pulses
picture:
  vessel: plate
  colour: navy
  layers:
    - {part: bread, at: [0, 4], size: 2.2, turn: -15}
    - {part: ladled, spread: [58, 34], turn: -15, colour: '#e5702e'}
    - {part: beans, n: 34, spread: [52, 30], size: 1.7, colour: '#fbe6c0'}
    - {part: cherry-tomato, n: 6, spread: [48, 28], size: 1.35}
    - {part: leaf, n: 3, spread: [34, 18], size: 1.3, colour: '#5f8548'}
    - {part: beans, n: 5, at: [14, 56], spread: [24, 7], size: 1.7, colour: '#fbe6c0'}
alsoFor: [lunch]
vibes: [comforting, cozy]
effort: easy
servings: 2
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: olive-oil, amount: 4 tbsp}
  - {item: country-bread, amount: 140 g}
  - {item: cherry-tomato, amount: 250 g, prep: halved}
  - {item: garlic-clove, amount: 2, prep: sliced}
  - {item: sage-leaf, amount: 4}
  - {item: white-beans, amount: 400 g, prep: then-rinsed}
  - {item: water, amount: 60 ml}
  - {item: salt, amount: 1/2 tsp}
steps:
  - uses: [olive-oil 1/2, country-bread]
    timers: [{en: Toast, fr: Pain, es: Pan}]
    en: Heat half the oil in a {pan} skillet over medium-high heat. Slice the bread thickly and fry it for 3 minutes, turning halfway, until golden. Move to plates.
    fr: Chauffez la moitié de l'huile à feu assez vif dans une poêle de {pan}. Coupez le pain en tranches épaisses et faites-le dorer 3 minutes en le retournant à mi-cuisson. Posez-le dans les assiettes.
    es: Calienta la mitad del aceite a fuego medio-alto en una sartén de {pan}. Corta el pan en rebanadas gruesas y dóralo 3 minutos, dándole la vuelta a media cocción. Ponlo en los platos.
  - uses: [olive-oil 1/2, cherry-tomato, garlic-clove, sage-leaf]
    timers: [{en: Tomatoes, fr: Tomates, es: Tomates}]
    en: Add the remaining oil, tomatoes, garlic and sage. Cook for 4 minutes, until the tomatoes collapse.
    fr: Mettez dans la poêle le reste de l'huile, les tomates, l'ail et la sauge. Laissez cuire 4 minutes, jusqu'à ce que les tomates éclatent.
    es: Añade el resto del aceite, los tomates, el ajo y la salvia. Sofríe 4 minutos, hasta que los tomates se deshagan.
  - uses: [white-beans, water, salt]
    timers: [{en: Beans, fr: Haricots, es: Alubias}]
    en: Add the beans, water and salt and simmer for 3 minutes, crushing a few, until creamy. Spoon over the toast.
    fr: Ajoutez les haricots, l'eau et le sel et laissez mijoter 3 minutes en écrasant quelques haricots, jusqu'à obtenir une sauce crémeuse. Répartissez sur le pain.
    es: Añade las alubias, el agua y la sal y cuece 3 minutos, aplastando unas pocas, hasta que queden cremosas. Repártelas sobre el pan.
