title: {en: Spaghetti with meat sauce, fr: Spaghettis à la sauce bolognaise rapide, es: Espaguetis con carne y tomate}
short: {en: Meat sauce spaghetti, fr: Bolognaise rapide, es: Espaguetis con carne}
description:
  en: A quick beef and tomato sauce that simmers while the pasta cooks.
  fr: Une sauce au bœuf et à la tomate qui mijote pendant que les pâtes cuisent.
  es: Una salsa rápida de carne y tomate que se hace mientras cuece la pasta.
cuisine: american
category: pasta
picture:
  vessel: side-plate
  colour: teal
  layers:
    - {part: spaghetti-mound, at: [0, 12], size: 1.05}
    - {part: ladled, at: [0, -14], spread: [46, 27], colour: '#c4381a'}
    - {part: mince, n: 24, at: [0, -18], spread: [36, 20], size: 1.3, colour: '#a5441e'}
    - {part: grated-cheese, n: 14, at: [0, -30], spread: [18, 8], size: 1.2}
vibes: [comforting, cozy]
effort: easy
servings: 4
minutes: {active: 20, total: 30}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: olive-oil, amount: 1 tbsp}
  - {item: ground-beef, amount: 450 g}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: garlic-clove, amount: 3, prep: finely-chopped}
  - {item: tomato-paste, amount: 2 tbsp}
  - {item: dried-oregano, amount: 2 tsp}
  - {item: passata, amount: 720 ml}
  - {item: salt, amount: to taste}
  - {item: spaghetti, amount: 350 g}
  - {item: black-pepper, amount: to taste}
  - {item: parmesan, amount: 40 g, prep: grated}
steps:
  - uses: [olive-oil, ground-beef, onion]
    timers: [{en: Beef, fr: Bœuf, es: Carne}]
    en: Put a large pot of water on to boil. Heat the oil in a deep {pan} skillet over medium-high heat and fry the beef and onion for 7 minutes, breaking up the meat, until browned and at 71 °C (160 °F).
    fr: Mettez une grande casserole d'eau à bouillir. Dans une sauteuse de {pan}, faites dorer le bœuf et l'oignon dans l'huile 7 minutes à feu assez vif, en égrenant la viande, jusqu'à ce qu'elle atteigne 71 °C (160 °F).
    es: Pon a hervir una olla grande de agua. Sofríe la carne y la cebolla en el aceite 7 minutos a fuego medio-alto en una sartén honda de {pan}, deshaciendo la carne, hasta que se dore y alcance 71 °C (160 °F).
  - uses: [garlic-clove, tomato-paste, dried-oregano, passata, salt]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Stir in the garlic, tomato paste and oregano until fragrant. Add the passata and some salt and simmer, half covered, for 13 minutes, until thick.
    fr: Ajoutez l'ail, le concentré de tomate et l'origan et remuez jusqu'à ce qu'ils embaument. Versez le coulis, salez et laissez mijoter 13 minutes à demi couvert, jusqu'à ce que la sauce épaississe.
    es: Rehoga el ajo, el concentrado de tomate y el orégano hasta que suelten su aroma. Añade el tomate triturado y algo de sal, y cuece 13 minutos a fuego suave, a medio tapar, hasta que la salsa espese.
  - uses: [spaghetti, salt]
    timers: [{en: Spaghetti, fr: Spaghettis, es: Espaguetis}]
    en: Meanwhile, salt the boiling water and cook the spaghetti for 9 minutes, until al dente. Save a ladleful of the water and drain.
    fr: Pendant ce temps, salez l'eau bouillante et cuisez-y les spaghettis 9 minutes, jusqu'à ce qu'ils soient al dente. Gardez une louche d'eau de cuisson et égouttez.
    es: Mientras, sala el agua hirviendo y cuece los espaguetis 9 minutos, hasta que estén al dente. Reserva un cucharón del agua de cocción y escúrrelos.
  - uses: [black-pepper, parmesan]
    en: Toss the spaghetti in the sauce with enough pasta water to coat every strand. Season with pepper and serve with the Parmesan.
    fr: Mêlez les pâtes à la sauce en la détendant avec un peu d'eau de cuisson. Poivrez et servez avec le parmesan.
    es: Mezcla la pasta con la salsa y el agua reservada que necesite para quedar bien cubierta. Añade pimienta y sirve con el parmesano.
