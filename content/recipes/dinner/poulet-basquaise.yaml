title: {en: Basque chicken with peppers, fr: Poulet basquaise, es: Pollo a la vasca con piperrada}
short: {en: Basque chicken, fr: Poulet basquaise, es: Pollo a la vasca}
description:
  en: Chicken braised on sweet peppers, tomato and ham, with a glow of Espelette.
  fr: Du poulet mijoté sur une piperade au jambon, relevée de piment d'Espelette.
  es: Pollo guisado sobre pimientos, tomate y jamón, con un punto de Espelette.
cuisine: french
category: poultry
picture:
  vessel: earthen-casserole
  colour: navy
  layers:
    - {part: sauce, colour: '#cf4420'}
    - {part: pepper-strip, n: 18, size: 1.4}
    - {part: pepper-strip, n: 14, size: 1.4, colour: green}
    - {part: crisp-thigh, n: 3, place: ring, spread: 38, size: 1.15}
    - {part: ruffled-slice, size: 0.7}
    - {part: needles, at: [4, 48], size: 1.1, turn: 70}
    - {part: flakes, n: 16, colour: red}
alsoFor: [lunch]
vibes: [cozy, comforting]
effort: medium
servings: 4
minutes: {active: 35, total: 75}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: bone-in-chicken-thigh, amount: 8, prep: patted-dry, whole: true}
  - {item: salt, amount: 1 tsp}
  - {item: olive-oil, amount: 1 tbsp}
  - {item: serrano-ham, amount: 60 g, prep: in-strips}
  - {item: onion, amount: 2, prep: thin-half-moons}
  - {item: red-bell-pepper, amount: 2, prep: in-strips}
  - {item: green-bell-pepper, amount: 2, prep: in-strips}
  - {item: garlic-clove, amount: 3, prep: sliced}
  - {item: white-wine, amount: 120 ml}
  - {item: canned-tomatoes, amount: 400 g}
  - {item: thyme-sprig, amount: 3}
  - {item: espelette-pepper, amount: 1 tsp}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [bone-in-chicken-thigh, salt, olive-oil]
    timers: [{en: Browning chicken, fr: Poulet côté peau, es: Dorar el pollo}]
    en: Season the chicken with the salt. Brown it in the oil in a {pan} pot over medium-high heat for 10 minutes, mostly on the skin side, until deep gold. Lift out and pour off all but a film of fat.
    fr: Frottez le poulet avec le sel. Dans une cocotte de {pan}, faites-le bien dorer dans l'huile 10 minutes à feu assez vif, surtout côté peau. Réservez-le et ne gardez qu'un fond de graisse.
    es: Sazona el pollo con la sal. Dóralo bien en el aceite 10 minutos a fuego medio-alto, sobre todo por el lado de la piel, en una cazuela de {pan}. Sácalo y deja solo un fondo de grasa.
  - uses: [serrano-ham, onion, red-bell-pepper, green-bell-pepper, garlic-clove]
    timers: [{en: Peppers, fr: Poivrons, es: Pimientos}]
    en: Over medium heat, sizzle the ham briefly, then add the onions, red and green peppers and garlic. Cook for 10 minutes, until limp.
    fr: À feu moyen, saisissez rapidement le jambon, puis ajoutez les oignons, les poivrons rouges et verts et l'ail. Laissez fondre 10 minutes, jusqu'à ce que les légumes soient souples.
    es: A fuego medio, saltea un momento el jamón y añade las cebollas, los pimientos rojos y verdes y el ajo. Sofríe 10 minutos, hasta que se ablanden.
  - uses: [white-wine, canned-tomatoes, thyme-sprig, espelette-pepper]
    en: Pour in the wine and scrape up the browned bits as it boils down by half. Stir in the tomatoes, thyme and Espelette pepper.
    fr: Déglacez au vin blanc et laissez réduire de moitié. Incorporez les tomates, le thym et le piment d'Espelette.
    es: Vierte el vino y raspa el fondo mientras se reduce a la mitad. Añade el tomate, el tomillo y el pimiento de Espelette.
  - timers: [{en: Chicken, fr: Poulet en sauce, es: Pollo}]
    en: Nestle in the chicken, skin up. Cover and simmer over low heat for 25 minutes, until tender and at least 74 °C (165 °F) by the bone.
    fr: Remettez le poulet, peau vers le haut. Couvrez et laissez mijoter 25 minutes à feu doux, jusqu'à ce qu'il soit tendre et à 74 °C (165 °F) au moins près de l'os.
    es: Acomoda el pollo con la piel hacia arriba. Tapa y guisa 25 minutos a fuego bajo, hasta que esté tierno y alcance al menos 74 °C (165 °F) junto al hueso.
  - uses: [country-bread]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Uncover and bubble over medium heat for 8 minutes, until the sauce clings to the peppers. Remove the thyme and serve with bread.
    fr: Découvrez et faites réduire 8 minutes à feu moyen, jusqu'à ce que la sauce enrobe les poivrons. Ôtez le thym et servez avec du pain.
    es: Destapa y reduce 8 minutos a fuego medio, hasta que la salsa envuelva los pimientos. Retira el tomillo y sirve con pan.
