title: {en: Seafood paella, fr: Paella aux fruits de mer, es: Paella de marisco}
short: {en: Seafood paella, fr: Paella de la mer, es: Paella de marisco}
description:
  en: A thin layer of saffron rice with squid, shrimp, mussels and a toasted crust.
  fr: Une fine couche de riz safrané, calamars, crevettes et moules, sur un fond croustillant.
  es: Una capa fina de arroz con azafrán, calamar, gambas, mejillones y su socarrat.
cuisine: spanish
category: rice
picture:
  vessel: pot
  colour: slate
  layers:
    - {part: rice, size: 1.15, colour: saffron}
    - {part: squid-ring, n: 8, spread: 56}
    - {part: mussel, n: 6, place: ring, spread: 60, size: 1.25, turn: 50}
    - {part: shrimp, n: 5, place: ring, spread: 36, size: 1.3}
    - {part: citrus-slice, size: 1.05}
alsoFor: [lunch]
vibes: [adventurous, comforting]
effort: medium
servings: 4
minutes: {active: 40, total: 60}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [38]}
ingredients:
  - {item: fish-stock, amount: 1080 ml}
  - {item: saffron, amount: pinch}
  - {item: mussels, amount: 500 g, prep: scrubbed}
  - {item: olive-oil, amount: 5 tbsp}
  - {item: shrimp, amount: 250 g}
  - {item: squid, amount: 300 g, prep: bite-size}
  - {item: garlic-clove, amount: 3, prep: finely-chopped}
  - {item: paprika, amount: 2 tsp}
  - {item: tomato, amount: 2, prep: grated}
  - {item: short-grain-rice, amount: 350 g}
  - {item: salt, amount: 3/4 tsp}
  - {item: lemon, amount: 1, prep: in-wedges}
steps:
  - uses: [fish-stock, saffron, mussels]
    timers: [{en: Mussels, fr: Moules, es: Mejillones}]
    en: Simmer the stock with the saffron. Debeard the mussels, discard any that are cracked or won't close when tapped, and cook the rest in it, covered, for 3–4 minutes, until they open. Lift them out, throw away any still shut, and keep the stock hot.
    fr: Faites frémir le fumet avec le safran. Ébarbez les moules, jetez celles qui sont cassées ou ne se referment pas quand on les tapote, et faites ouvrir les autres dans le fumet 3 à 4 minutes à couvert. Sortez-les, jetez celles restées fermées et gardez le fumet au chaud.
    es: Pon a hervir el caldo con el azafrán. Quita las barbas a los mejillones, desecha los rotos y los que no se cierren al golpearlos y cuece los demás en el caldo, tapados, de 3 a 4 minutos, hasta que se abran. Sácalos, tira los que sigan cerrados y mantén el caldo caliente.
  - uses: [olive-oil, shrimp, squid]
    timers: [{en: Shrimp, fr: Crevettes, es: Gambas}, {en: Squid, fr: Calamars, es: Calamares}]
    en: Heat the oil in a {pan} paella pan over medium-high heat. Sear the shrimp for 1 minute, until just pink, and set aside. Fry the squid for 4 minutes, until dry and golden.
    fr: Chauffez l'huile à feu assez vif dans une poêle à paella de {pan}. Saisissez les crevettes 1 minute, juste pour les rosir, et réservez. Faites revenir les calamars 4 minutes, jusqu'à ce que leur eau s'évapore et qu'ils dorent.
    es: Calienta el aceite a fuego medio-alto en una paellera de {pan}. Marca las gambas 1 minuto, hasta que cambien de color, y resérvalas. Sofríe los calamares 4 minutos, hasta que pierdan el agua y se doren.
  - uses: [garlic-clove, paprika, tomato]
    timers: [{en: Sofrito, fr: Tomates, es: Sofrito}]
    en: Over medium heat, stir in the garlic, then the paprika, and add the tomatoes before it can scorch. Cook for 6 minutes, until dark and thick.
    fr: À feu moyen, ajoutez l'ail, puis le paprika, en remuant, et versez aussitôt les tomates pour que l'épice ne brûle pas. Laissez réduire 6 minutes, jusqu'à obtenir une pâte sombre.
    es: A fuego medio, añade el ajo, luego el pimentón y enseguida el tomate, antes de que el pimentón se queme. Cocina 6 minutos, hasta que el sofrito esté oscuro y espeso.
  - uses: [short-grain-rice, salt]
    timers: [{en: 'Rice, turn heat down', fr: 'Riz, baisser le feu', es: 'Arroz, bajar el fuego'}]
    en: Stir in the rice to coat it. Strain in the stock, add the salt and level the rice, then stir no more. Boil over high heat for 8 minutes, turning the pan, until the grains show.
    fr: Ajoutez le riz et remuez pour bien l'enrober. Versez le fumet en le filtrant, ajoutez le sel, égalisez la surface et ne remuez plus. Faites bouillir 8 minutes à feu vif en tournant la poêle, jusqu'à ce que les grains affleurent.
    es: Rehoga el arroz. Vierte el caldo colado, añade la sal, reparte bien el grano y no lo toques más. Cuece 8 minutos a fuego fuerte, girando la paellera, hasta que asome el arroz.
  - timers: [{en: Rice and shrimp, fr: Riz et crevettes, es: Arroz y gambas}]
    en: Press the shrimp into the rice and cook over low heat for 9 minutes, until the stock has gone, the rice is just tender and the shrimp are opaque.
    fr: Enfoncez les crevettes dans le riz et poursuivez la cuisson 9 minutes à feu doux, jusqu'à ce que le fumet soit absorbé, le riz juste tendre et les crevettes opaques.
    es: Hunde las gambas en el arroz y cuece 9 minutos más a fuego bajo, hasta que no quede caldo, el grano esté en su punto y las gambas, opacas.
  - timers: [{en: Crust, fr: Croûte du riz, es: Socarrat}]
    en: Set the mussels on top and raise the heat for 1 minute, until the base crackles and smells toasted, not burnt.
    fr: Disposez les moules sur le riz et montez le feu 1 minute, jusqu'à ce que le fond crépite et sente le grillé, sans brûler.
    es: Coloca encima los mejillones y sube el fuego 1 minuto, hasta que el fondo crepite y huela a tostado, no a quemado.
  - uses: [lemon]
    timers: [{en: Resting paella, fr: Repos de la paella, es: Reposo de la paella}]
    en: Rest off the heat under a cloth for 5 minutes, so that the top grains finish cooking. Serve from the pan with the lemon.
    fr: Laissez reposer 5 minutes hors du feu sous un torchon, pour que les grains du dessus finissent de cuire. Servez dans la poêle, avec le citron.
    es: Deja reposar 5 minutos fuera del fuego bajo un paño, para que terminen de hacerse los granos de arriba. Sirve en la paellera, con el limón.
