title: {en: Cuban picadillo with rice, fr: Picadillo cubain et riz blanc, es: Picadillo a la habanera con arroz}
short: {en: Picadillo, fr: Picadillo, es: Picadillo}
description:
  en: Ground beef simmered with tomato, olives and raisins, over white rice.
  fr: Du bœuf haché mijoté avec tomate, olives et raisins secs, sur du riz blanc.
  es: Carne picada guisada con tomate, aceitunas y pasas, sobre arroz blanco.
cuisine: cuban
category: meat
picture:
  vessel: plate
  colour: yellow
  layers:
    - {part: rice, spread: 72}
    - {part: sauce, at: [8, 8], spread: 50, colour: '#a5421f'}
    - {part: mince, n: 70, at: [8, 8], spread: 46, size: 1.4, colour: '#94451f'}
    - {part: dice, of: green-bell-pepper, n: 7, at: [8, 8], spread: 40, colour: green}
    - {part: raisin, n: 12, at: [8, 8], spread: 42, size: 1.3}
    - {part: olive, n: 10, at: [8, 8], spread: 40, size: 1.3, colour: '#9aa83c'}
vibes: [comforting, cozy]
effort: easy
servings: 4
minutes: {active: 20, total: 35}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: olive-oil, amount: 2 tbsp}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: green-bell-pepper, amount: 1, prep: finely-diced}
  - {item: ground-beef, amount: 500 g}
  - {item: garlic-clove, amount: 3, prep: finely-chopped}
  - {item: ground-cumin, amount: 2 tsp}
  - {item: dried-oregano, amount: 1 tsp}
  - {item: rice, amount: 280 g}
  - {item: passata, amount: 300 ml}
  - {item: green-olives, amount: 60 g, prep: halved}
  - {item: raisins, amount: 40 g}
  - {item: salt, amount: to taste}
  - {item: red-wine-vinegar, amount: 2 tsp}
steps:
  - uses: [olive-oil, onion, green-bell-pepper]
    timers: [{en: Sofrito, fr: Oignon et poivron, es: Sofrito}]
    en: Put a pot of water on to boil. Soften the onion and bell pepper in the oil in a {pan} skillet over medium-high heat for 4 minutes.
    fr: Mettez une casserole d'eau à bouillir. Dans une poêle de {pan}, faites fondre l'oignon et le poivron dans l'huile 4 minutes à feu assez vif.
    es: Pon a hervir una olla de agua. En una sartén de {pan}, sofríe la cebolla y el pimiento en el aceite 4 minutos a fuego medio-alto, hasta que se ablanden.
  - uses: [ground-beef, garlic-clove, ground-cumin, dried-oregano]
    timers: [{en: Beef, fr: Bœuf, es: Carne}]
    en: Add the beef, garlic, cumin and oregano. Fry for 5 minutes, breaking up the meat, until no pink remains and it reaches 71 °C (160 °F).
    fr: Ajoutez le bœuf, l'ail, le cumin et l'origan. Faites revenir 5 minutes en égrenant la viande, jusqu'à ce qu'elle ne soit plus rosée et atteigne 71 °C (160 °F).
    es: Añade la carne, el ajo, el comino y el orégano. Rehoga 5 minutos, desmenuzando la carne, hasta que pierda el color rosado y alcance 71 °C (160 °F).
  - uses: [rice, salt]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Salt the boiling water and cook the rice for 13 minutes, until tender, then drain.
    fr: Salez l'eau bouillante et cuisez-y le riz 13 minutes, jusqu'à ce qu'il soit tendre, puis égouttez-le.
    es: Sala el agua hirviendo, cuece el arroz 13 minutos, hasta que esté tierno, y escúrrelo.
  - uses: [passata, green-olives, raisins, salt, red-wine-vinegar]
    timers: [{en: Picadillo, fr: Picadillo, es: Picadillo}]
    en: Meanwhile, add the passata, olives and raisins to the beef. Cover and simmer over low heat for 12 minutes, until thick but juicy. Season with salt and the vinegar and serve over the rice.
    fr: Pendant ce temps, ajoutez à la viande le coulis, les olives et les raisins. Couvrez et laissez mijoter 12 minutes à feu doux, jusqu'à ce que le mélange soit épais mais encore juteux. Salez, ajoutez le vinaigre et servez sur le riz.
    es: Mientras, añade a la carne el tomate, las aceitunas y las pasas. Tapa y cuece 12 minutos a fuego bajo, hasta que el picadillo quede espeso pero jugoso. Ajusta de sal, añade el vinagre y sirve sobre el arroz.
