title: {en: Brazilian moqueca, fr: Moqueca brésilienne, es: Moqueca brasileña}
short: {en: Moqueca, fr: Moqueca, es: Moqueca}
description:
  en: Lime-scented fish and shrimp, gently stewed with peppers in coconut milk.
  fr: Poisson et crevettes au citron vert, mijotés avec des poivrons dans le lait de coco.
  es: Pescado y gambas con lima, guisados con pimientos en leche de coco.
cuisine: brazilian
category: stew
picture:
  vessel: pot
  colour: '#3a302c'
  layers:
    - {part: sauce, colour: '#f09a38'}
    - {part: pepper-strip, n: 10, size: 1.3}
    - {part: tomato-slice, n: 4, place: ring, spread: 56, size: 1.1}
    - {part: onion-ring, n: 4, colour: cream}
    - {part: flaky-loin, n: 3, place: ring, spread: 26, size: 0.72}
    - {part: shrimp, n: 5, place: ring, spread: 54, size: 1.2}
    - {part: flat-leaf, n: 7, size: 1.3}
alsoFor: [lunch]
vibes: [adventurous, cozy]
effort: medium
servings: 4
minutes: {active: 25, total: 50}
needs: []
pan: {kind: skillet, cm: [28]}
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: white-fish, amount: 500 g, prep: in-chunks}
  - {item: shrimp, amount: 250 g}
  - {item: lime-juice, amount: 3 tbsp}
  - {item: garlic-clove, amount: 3, prep: finely-grated}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: olive-oil, amount: 2 tbsp}
  - {item: onion, amount: 1, prep: in-thin-rounds}
  - {item: red-bell-pepper, amount: 2, prep: in-thin-rounds}
  - {item: red-chili, amount: 1, prep: finely-chopped}
  - {item: paprika, amount: 2 tsp}
  - {item: tomato, amount: 3, prep: in-rounds}
  - {item: coconut-milk, amount: 400 ml}
  - {item: rice, amount: 250 g, prep: rinsed}
  - {item: cilantro, amount: 30 g, prep: chopped}
steps:
  - uses: [white-fish, shrimp, lime-juice 2/3, garlic-clove, salt 2/3]
    timers: [{en: Marinade, fr: Marinade, es: Adobo del pescado}]
    en: Turn the fish and shrimp in the garlic and most of the lime juice and salt. Chill for 20 minutes, until the surface whitens, while you start the vegetables.
    fr: Mélangez le poisson et les crevettes avec l'ail et la plus grande partie du jus de citron vert et du sel. Laissez mariner 20 minutes au frais, jusqu'à ce que la chair blanchisse, et passez aux légumes.
    es: Adoba el pescado y las gambas con el ajo y la mayor parte del zumo de lima y de la sal. Déjalos 20 minutos en la nevera, hasta que blanqueen por fuera, y sigue con las verduras.
  - uses: [olive-oil, onion, red-bell-pepper, red-chili, paprika]
    timers: [{en: Peppers, fr: Poivrons, es: Pimientos}]
    en: Heat the oil in a {pan} pot over medium heat. Cook the onion, bell peppers and chili for 7 minutes, until they bend, then stir in the paprika.
    fr: Chauffez l'huile à feu moyen dans une cocotte de {pan}. Faites-y revenir l'oignon, les poivrons et le piment 7 minutes, jusqu'à ce qu'ils soient souples, puis incorporez le paprika.
    es: Calienta el aceite a fuego medio en una cazuela de {pan}. Sofríe la cebolla, los pimientos y la guindilla 7 minutos, hasta que se ablanden, y añade el pimentón.
  - uses: [tomato, coconut-milk, salt 1/3]
    timers: [{en: Broth, fr: Sauce, es: Caldo}]
    en: Lay the tomatoes on top and add the coconut milk and remaining salt. Simmer for 10 minutes, until the tomatoes melt and the broth turns orange.
    fr: Disposez les tomates dessus, puis ajoutez le lait de coco et le reste du sel. Laissez frémir 10 minutes, jusqu'à ce que les tomates fondent et que la sauce soit orangée.
    es: Cubre con los tomates y añade la leche de coco y el resto de la sal. Cuece a fuego suave 10 minutos, hasta que el tomate se deshaga y el caldo se vuelva naranja.
  - uses: [rice]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Meanwhile, boil the rice in plenty of water for 12 minutes, until tender, then drain and cover it.
    fr: Pendant ce temps, cuisez le riz 12 minutes dans beaucoup d'eau bouillante, jusqu'à ce qu'il soit tendre, puis égouttez-le et couvrez-le.
    es: Mientras, cuece el arroz 12 minutos en abundante agua hirviendo, hasta que esté tierno; escúrrelo y tápalo.
  - timers: [{en: Fish, fr: Poisson, es: Pescado}]
    en: Sink the fish into the broth with its marinade and scatter the shrimp over. Cover and cook over medium-low heat for 7–8 minutes without stirring, until the fish flakes and the shrimp are opaque.
    fr: Plongez le poisson dans la sauce avec sa marinade et posez les crevettes dessus. Couvrez et cuisez 7 à 8 minutes à feu assez doux sans remuer, jusqu'à ce que le poisson s'effeuille et que les crevettes soient opaques.
    es: Sumerge el pescado en el caldo con su adobo y pon las gambas encima. Tapa y cuece de 7 a 8 minutos a fuego medio-bajo sin remover, hasta que el pescado se separe en lascas y las gambas estén opacas.
  - uses: [lime-juice 1/3, cilantro]
    en: Add the rest of the lime juice and the cilantro, swirl the pot and serve with the rice.
    fr: Ajoutez le reste du jus de citron vert et la coriandre, secouez doucement la cocotte et servez avec le riz.
    es: Añade el resto del zumo de lima y el cilantro, mueve la cazuela en vaivén y sirve con el arroz.
