title: {en: Moules marinières, fr: Moules marinières, es: Mejillones al vino blanco}
short: {en: Mussels in wine, fr: Moules marinières, es: Mejillones al vino}
description:
  en: A steaming pot of mussels in white wine and shallots, with bread for the broth.
  fr: Une marmite fumante de moules au vin blanc et à l'échalote, et du pain pour le jus.
  es: Una olla humeante de mejillones con vino y chalota, y pan para el caldo.
cuisine: french
category: fish
picture:
  vessel: pot
  colour: sky
  layers:
    - {part: broth, colour: '#e9d498'}
    - {part: mussel, n: 26, size: 1.5}
    - {part: dice, of: shallot, n: 12, size: 0.6, colour: blush}
    - {part: herbs, n: 30, size: 1.3}
    - {part: bread, at: [50, 52], size: 0.95, turn: -40, over: true}
alsoFor: [lunch]
vibes: [light, cozy]
effort: medium
servings: 4
minutes: {active: 35, total: 40}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: mussels, amount: 2.5 kg}
  - {item: butter, amount: 30 g}
  - {item: shallot, amount: 4, prep: snipped}
  - {item: garlic-clove, amount: 2, prep: finely-chopped}
  - {item: white-wine, amount: 240 ml}
  - {item: thyme-sprig, amount: 3}
  - {item: bay-leaf, amount: 1}
  - {item: parsley, amount: 20 g, prep: chopped}
  - {item: black-pepper, amount: to taste}
  - {item: baguette, amount: 1}
steps:
  - uses: [mussels]
    en: Scrub the mussels under cold running water and pull off their beards. Throw away any that are cracked, or that stay open when tapped.
    fr: Grattez les moules sous l'eau froide et ébarbez-les. Jetez celles qui sont cassées ou qui ne se referment pas quand vous les tapotez.
    es: Raspa los mejillones bajo el grifo y arráncales las barbas. Tira los rotos y los que no se cierren al darles un golpecito.
  - uses: [butter, shallot, garlic-clove]
    timers: [{en: Shallots, fr: Échalotes, es: Chalotas}]
    en: In a deep {pan} pot, soften the shallots and garlic in the butter over medium heat for 4 minutes, until clear but not colored.
    fr: Dans un faitout de {pan}, faites suer les échalotes et l'ail dans le beurre 4 minutes à feu moyen, sans coloration.
    es: En una olla alta de {pan}, pocha las chalotas y el ajo en la mantequilla 4 minutos a fuego medio, hasta que estén transparentes pero sin tomar color.
  - uses: [white-wine, thyme-sprig, bay-leaf]
    timers: [{en: Wine, fr: Vin, es: Vino}]
    en: Add the wine, thyme and bay leaf and boil over high heat for 2 minutes, until it no longer smells of alcohol.
    fr: Ajoutez le vin, le thym et le laurier et faites bouillir 2 minutes à feu vif, jusqu'à ce que l'odeur d'alcool se dissipe.
    es: Añade el vino, el tomillo y el laurel y hierve 2 minutos a fuego fuerte, hasta que no huela a alcohol.
  - timers: [{en: Mussels, fr: Moules, es: Mejillones}]
    en: Tip in the mussels, clamp on the lid and steam for 5–7 minutes, shaking the pot now and then, until the shells gape. Discard any that stay shut.
    fr: Versez les moules, couvrez et laissez cuire 5 à 7 minutes en secouant le faitout de temps en temps, jusqu'à ce qu'elles soient bien ouvertes. Jetez celles restées fermées.
    es: Echa los mejillones, tapa y cuece de 5 a 7 minutos, sacudiendo la olla de vez en cuando, hasta que se abran bien. Desecha los que sigan cerrados.
  - uses: [parsley, black-pepper, baguette]
    en: Toss with the parsley and pepper; the broth is salty enough. Ladle into deep bowls, leaving the gritty last drops behind, and serve with the baguette.
    fr: Ajoutez le persil et du poivre, et mélangez ; le jus est assez salé. Servez en assiettes creuses, avec la baguette, en laissant dans le faitout le fond de jus sableux.
    es: Añade el perejil y la pimienta y mezcla; el caldo no necesita sal. Sirve en platos hondos, sin apurar el fondo de la olla por si tiene arena, y acompaña con el pan.
