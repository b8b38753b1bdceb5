title: {en: Yosenabe hot pot, fr: Marmite japonaise yosenabe, es: Olla japonesa yosenabe}
short: {en: Yosenabe, fr: Yosenabe, es: Yosenabe}
description:
  en: Chicken, seafood, tofu and greens in one steaming pot of clear broth.
  fr: Poulet, poisson, tofu et légumes réunis dans une marmite de bouillon clair.
  es: Pollo, pescado, tofu y verduras en una misma olla de caldo claro y humeante.
cuisine: japanese
category: soup
picture:
  vessel: pot
  colour: '#5a4034'
  layers:
    - {part: broth, colour: '#e2c078'}
    - {part: lettuce-scoop, of: napa-cabbage, n: 2, place: fan, at: [-30, -38], spread: 14, size: 0.8, turn: -35, colour: '#c9df94'}
    - {part: cheese-cube, n: 4, place: grid, at: [38, -34], spread: 13, size: 1.55}
    - {part: chicken, n: 4, place: heap, at: [-48, 14], spread: 13, colour: '#ecd4a4'}
    - {part: flaky-loin, at: [-14, 48], size: 0.85}
    - {part: shrimp, n: 3, place: row, at: [40, 30], spread: 20, size: 1.35, turn: -55}
    - {part: scored-shiitake, n: 3, place: ring, spread: 16, size: 1.1}
    - {part: carrot, n: 3, place: row, at: [0, -50], spread: 14, size: 1.1, turn: 80}
    - {part: onion-ring, n: 3, at: [56, -2], spread: 10, size: 0.7, colour: lime}
vibes: [cozy, light]
effort: medium
servings: 4
minutes: {active: 30, total: 60}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: kombu, amount: 10 g}
  - {item: water, amount: 1200 ml, prep: cold}
  - {item: bonito-flakes, amount: 20 g}
  - {item: soy-sauce, amount: 4 tbsp}
  - {item: mirin, amount: 3 tbsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: chicken-thigh, amount: 300 g, prep: bite-size}
  - {item: carrot, amount: 1, prep: in-thin-rounds}
  - {item: leek, amount: 1, prep: in-rounds}
  - {item: napa-cabbage, amount: 500 g, prep: in-chunks}
  - {item: shiitake, amount: 8, prep: trimmed}
  - {item: firm-tofu, amount: 250 g, prep: cubed}
  - {item: cod-fillet, amount: 250 g, prep: in-chunks}
  - {item: shrimp, amount: 150 g}
  - {item: udon, amount: 400 g}
steps:
  - uses: [kombu, water]
    timers: [{en: Kombu, fr: Kombu, es: Kombu}]
    en: Soak the kombu in the water in a pot for 20 minutes, until it unfurls. Use the time to cut up everything else.
    fr: Faites tremper le kombu dans l'eau 20 minutes, dans une casserole, jusqu'à ce qu'il se déploie. Profitez-en pour découper tout le reste.
    es: En una olla, remoja el kombu en el agua durante 20 minutos, hasta que se despliegue. Aprovecha para cortar todo lo demás.
  - uses: [bonito-flakes]
    timers: [{en: Bonito, fr: Bonite, es: Bonito}]
    en: Bring slowly to the edge of a boil over medium heat and remove the kombu. Add the bonito flakes, turn off the heat and wait 3 minutes, until they sink.
    fr: Chauffez à feu moyen et retirez le kombu juste avant l'ébullition. Ajoutez la bonite, éteignez le feu et attendez 3 minutes, le temps que les flocons tombent au fond.
    es: Calienta a fuego medio y saca el kombu justo antes de que el agua hierva. Añade los copos de bonito, apaga el fuego y espera 3 minutos, hasta que se hundan.
  - uses: [soy-sauce, mirin, salt, chicken-thigh, carrot]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Strain into a shallow {pan} pot and add the soy sauce, mirin and salt. Add the chicken and carrot and simmer over medium heat for 5 minutes, skimming until the broth is clear.
    fr: Filtrez dans une marmite basse de {pan}, puis assaisonnez avec la sauce soja, le mirin et le sel. Ajoutez le poulet et la carotte et laissez frémir 5 minutes à feu moyen, en écumant pour garder le bouillon limpide.
    es: Cuela el caldo sobre una cazuela baja de {pan} y añade la salsa de soja, el mirin y la sal. Echa el pollo y la zanahoria y cuece 5 minutos a fuego medio, espumando hasta que el caldo quede limpio.
  - uses: [leek, napa-cabbage, shiitake, firm-tofu]
    timers: [{en: Vegetables, fr: Légumes, es: Verduras}]
    en: Arrange the leek, cabbage, shiitake and tofu in the pot, each in its own cluster. Cover and simmer for 6 minutes, until the cabbage wilts.
    fr: Disposez dans la marmite le poireau, le chou, les shiitakés et le tofu côte à côte, sans les mélanger. Couvrez et laissez frémir 6 minutes, jusqu'à ce que le chou s'affaisse.
    es: Coloca el puerro, la col, las setas y el tofu por grupos, sin mezclarlos. Tapa y cuece 6 minutos, hasta que la col se ablande.
  - uses: [cod-fillet, shrimp]
    timers: [{en: Seafood, fr: Poisson, es: Pescado}]
    en: Tuck in the cod and shrimp and cover for 4 minutes, until both are opaque and the chicken has reached 74 °C (165 °F). Bring the pot to the table and let everyone help themselves.
    fr: Glissez-y le cabillaud et les crevettes et laissez cuire 4 minutes à couvert, jusqu'à ce qu'ils soient opaques et que le poulet atteigne 74 °C (165 °F). Posez la marmite sur la table, où chacun se sert.
    es: Añade el bacalao y las gambas y cuécelos tapados 4 minutos, hasta que estén opacos y el pollo alcance 74 °C (165 °F). Lleva la cazuela a la mesa para que cada cual se sirva.
  - uses: [udon]
    timers: [{en: Udon, fr: Udon, es: Udon}]
    en: When only broth is left, bring it back to a boil and heat the udon in it for 2 minutes, until the strands loosen, to end the meal.
    fr: Pour clore le repas, quand il ne reste que le bouillon, ramenez-le à ébullition et réchauffez-y les udon 2 minutes, jusqu'à ce que les nouilles se séparent.
    es: Cuando solo quede caldo, vuelve a hervirlo y calienta en él los fideos udon 2 minutos, hasta que se suelten, para rematar la cena.
