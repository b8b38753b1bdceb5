title: {en: Steak haché with shallots and green beans, fr: Steak haché à l'échalote et haricots verts, es: Filete de carne picada con chalota y judías}
short: {en: Steak haché, fr: Steak haché, es: Steak haché}
description:
  en: 'The French weeknight plate: a seared beef patty, shallot sauce and green beans.'
  fr: Le classique des soirs de semaine, avec un jus à l'échalote et des haricots verts.
  es: 'La cena francesa de diario: carne picada a la plancha, salsa de chalota y judías verdes.'
cuisine: french
category: meat
picture:
  vessel: plate
  colour: sky
  layers:
    - {part: green-bean, n: 14, at: [32, -30], spread: [20, 22], size: 1.7, turn: 40}
    - {part: ladled, at: [-18, 18], spread: [54, 48], colour: '#b9743a'}
    - {part: seared-medallion, of: ground-beef, at: [-20, 12], size: 2, colour: '#96522c'}
    - {part: onion-ring, n: 4, place: heap, at: [-22, 8], spread: 12, size: 0.8, colour: '#d9a070'}
    - {part: bread, at: [48, 50], size: 0.85, turn: -40}
alsoFor: [lunch]
vibes: [comforting]
effort: easy
servings: 2
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [26]}
ingredients:
  - {item: green-beans, amount: 300 g, prep: trimmed}
  - {item: water, amount: 240 ml}
  - {item: salt, amount: 1/2 tsp}
  - {item: ground-beef, amount: 300 g}
  - {item: black-pepper, amount: to taste}
  - {item: vegetable-oil, amount: 1 tsp}
  - {item: butter, amount: 20 g}
  - {item: shallot, amount: 2, prep: snipped}
  - {item: beef-stock, amount: 60 ml}
  - {item: dijon-mustard, amount: 1 tsp}
  - {item: baguette, amount: to serve}
steps:
  - uses: [green-beans, water, salt 1/2]
    timers: [{en: Green beans, fr: Haricots verts, es: Judías}]
    en: Put the beans, water and half the salt in a covered pan over high heat. Once boiling, cook for 7 minutes, until tender, adding water if the pan dries, then drain and keep covered. Start the beef meanwhile.
    fr: Mettez les haricots, l'eau et la moitié du sel dans une casserole couverte, à feu vif. Comptez 7 minutes d'ébullition, en rajoutant de l'eau s'il en manque, jusqu'à ce que les haricots soient tendres, puis égouttez-les et gardez-les à couvert. Occupez-vous de la viande pendant ce temps.
    es: Pon las judías, el agua y la mitad de la sal en un cazo tapado, a fuego fuerte. Cuando hierva, cuece las judías 7 minutos, hasta que estén tiernas; añade más agua si se evapora. Escúrrelas y déjalas tapadas. Mientras, empieza con la carne.
  - uses: [ground-beef, salt 1/2, black-pepper, vegetable-oil]
    timers: [{en: Patties, fr: Steaks, es: Filetes}]
    en: Shape the beef into finger-thick ovals and season with pepper and the remaining salt. Sear in the oil in a {pan} skillet over medium-high heat for 8 minutes, turning halfway, until crusty and at 71 °C (160 °F). Move to plates.
    fr: Façonnez le bœuf en steaks ovales épais d'un doigt, poivrez-les et assaisonnez-les avec le reste du sel. Saisissez-les dans l'huile 8 minutes à feu assez vif, dans une poêle de {pan}, en les retournant à mi-cuisson, jusqu'à ce qu'ils soient bien dorés et à 71 °C (160 °F) à cœur. Réservez.
    es: Forma con la carne filetes ovalados de un dedo de grosor y sazónalos con pimienta y el resto de la sal. Dóralos en el aceite 8 minutos a fuego medio-alto en una sartén de {pan}, dándoles la vuelta a media cocción, hasta que formen costra y alcancen 71 °C (160 °F). Pásalos a los platos.
  - uses: [butter, shallot, beef-stock, dijon-mustard, baguette]
    timers: [{en: Shallots, fr: Échalotes, es: Chalotas}]
    en: Lower the heat and soften the shallots in the butter in the same pan for 2 minutes. Add the stock and mustard and boil until glossy. Spoon over the beef and beans, and serve with baguette.
    fr: Baissez le feu et faites fondre les échalotes 2 minutes au beurre dans la même poêle. Déglacez au bouillon, ajoutez la moutarde et laissez réduire jusqu'à obtenir un jus brillant. Nappez-en les steaks et les haricots, et servez avec la baguette.
    es: Baja el fuego y pocha las chalotas con la mantequilla 2 minutos en la misma sartén. Añade el caldo y la mostaza y deja reducir hasta que la salsa brille. Salsea la carne y las judías y sirve con pan.
