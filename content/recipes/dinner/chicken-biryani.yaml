title: {en: Chicken biryani, fr: Biryani de poulet, es: Biryani de pollo}
short: {en: Biryani, fr: Biryani, es: Biryani}
description:
  en: Saffron rice, fried onions and spiced chicken, layered and steamed in a sealed pot.
  fr: Riz au safran, oignons frits et poulet épicé, cuits en couches à l'étouffée.
  es: Arroz con azafrán, cebolla frita y pollo especiado, cocidos por capas en cazuela sellada.
cuisine: indian
category: rice
picture:
  vessel: earthen-casserole
  colour: '#b9742c'
  layers:
    - {part: rice, size: 1.25}
    - {part: rice, at: [-24, -26], spread: [40, 30], size: 1.25, colour: saffron}
    - {part: rice, at: [26, 32], spread: [42, 30], size: 1.25, colour: '#f29a2a'}
    - {part: chicken, n: 7, size: 1.55, colour: '#c9621f'}
    - {part: onion-sliver, n: 22, colour: '#8a4518'}
    - {part: leaf, n: 6, size: 1.2}
    - {part: cinnamon-stick, at: [4, 0], turn: 40}
vibes: [adventurous, indulgent, cozy]
effort: project
servings: 6
minutes: {active: 55, total: 165}
needs: []
pan: {kind: skillet, cm: [26]}
smallest: {servings: 4, because: frying}
ingredients:
  - {item: chicken-thigh, amount: 900 g, prep: halved}
  - {item: yogurt, amount: 250 g}
  - {item: garlic-clove, amount: 6, prep: grated}
  - {item: ginger, amount: 40 g, prep: peeled-grated}
  - {item: garam-masala, amount: 1 tbsp}
  - {item: turmeric, amount: 1/2 tsp}
  - {item: cayenne, amount: 1 tsp}
  - {item: lemon-juice, amount: 2 tbsp}
  - {item: salt, amount: 6 tsp}
  - {item: basmati-rice, amount: 500 g}
  - {item: saffron, amount: pinch}
  - {item: milk, amount: 60 ml, prep: hot}
  - {item: vegetable-oil, amount: for frying}
  - {item: onion, amount: 3, prep: thin-half-moons}
  - {item: cardamom-pod, amount: 6}
  - {item: cinnamon-stick, amount: 1}
  - {item: clove, amount: 4}
  - {item: mint, amount: 20 g, prep: leaves}
  - {item: cilantro, amount: 20 g, prep: chopped}
  - {item: butter, amount: 50 g, prep: melted}
steps:
  - uses: [chicken-thigh, yogurt, garlic-clove, ginger, garam-masala, turmeric, cayenne, lemon-juice, salt 1/3]
    timers: [{en: Marinade, fr: Marinade, es: Marinar el pollo}]
    en: Coat the chicken in the yogurt, garlic, ginger, garam masala, turmeric, cayenne, lemon juice and a third of the salt. Refrigerate for at least 1 hour, so that the spices sink in.
    fr: Enrobez le poulet de yaourt, d'ail, de gingembre, de garam masala, de curcuma, de piment, de jus de citron et du tiers du sel. Laissez-le mariner au moins 1 heure au frais.
    es: Unta bien el pollo con el yogur, el ajo, el jengibre, el garam masala, la cúrcuma, la cayena, el zumo de limón y un tercio de la sal. Déjalo al menos 1 hora en la nevera para que tome sabor.
  - uses: [basmati-rice, saffron, milk]
    timers: [{en: Soaking rice, fr: Trempage du riz, es: Remojo del arroz}]
    en: Meanwhile, wash the rice until the water runs clear and soak it for 30 minutes, until the grains turn opaque. Crumble the saffron into the hot milk.
    fr: Pendant ce temps, lavez le riz jusqu'à ce que l'eau soit claire et faites-le tremper 30 minutes, jusqu'à ce que les grains soient opaques. Émiettez le safran dans le lait chaud.
    es: Mientras, lava el arroz hasta que el agua salga clara y déjalo en remojo 30 minutos, hasta que el grano esté opaco. Desmenuza el azafrán en la leche caliente.
  - uses: [vegetable-oil, onion]
    timers: [{en: Onions, fr: Oignons, es: Cebolla}]
    en: Fry the onions in a shallow layer of oil in a heavy {pan} pot over medium-high heat for 18–22 minutes, stirring often, until evenly brown. Spread on paper towel to crisp. Pour off all but a generous film of oil.
    fr: Dans une cocotte de {pan}, faites frire les oignons dans une bonne couche d'huile 18 à 22 minutes à feu assez vif, en remuant souvent, jusqu'à ce qu'ils soient bien bruns. Étalez-les sur du papier absorbant. Ne gardez qu'un fond d'huile dans la cocotte.
    es: Fríe las cebollas en un dedo de aceite, en una cazuela gruesa de {pan}, de 18 a 22 minutos a fuego medio-alto, removiendo a menudo, hasta que estén bien doradas. Extiéndelas sobre papel de cocina para que queden crujientes. Deja en la cazuela solo un fondo de aceite.
  - timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Add the chicken, its marinade and half the fried onions. Cook over medium heat for 10 minutes, until it sits in a thick gravy, and take it off the heat.
    fr: Ajoutez le poulet, sa marinade et la moitié des oignons frits. Faites cuire 10 minutes à feu moyen, jusqu'à obtenir une sauce épaisse, puis retirez du feu.
    es: Añade el pollo con su marinada y la mitad de la cebolla frita. Cocina 10 minutos a fuego medio, hasta que quede una salsa espesa, y aparta del fuego.
  - uses: [cardamom-pod, cinnamon-stick, clove, salt 2/3]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Boil a big pot of water with the cardamom, cinnamon, cloves and remaining salt. Cook the drained rice in it for 4–5 minutes, until soft outside with a hard core, and drain at once.
    fr: Faites bouillir une grande casserole d'eau avec la cardamome, la cannelle, les clous de girofle et le reste du sel. Plongez-y le riz égoutté 4 à 5 minutes ; il doit être tendre en surface mais encore dur à cœur. Égouttez aussitôt.
    es: Pon a hervir abundante agua con el cardamomo, la canela, los clavos y la sal restante. Cuece el arroz escurrido de 4 a 5 minutos, hasta que esté blando por fuera y duro por dentro, y cuélalo enseguida.
  - uses: [mint, cilantro, butter]
    en: Pile the rice loosely on the chicken in layers, with the mint, cilantro and remaining onions between them. Streak with the saffron milk and butter. Seal the pot with foil and then its lid.
    fr: Déposez le riz en couches sur le poulet, sans tasser, en intercalant la menthe, la coriandre et le reste des oignons. Arrosez de lait safrané et de beurre. Fermez la cocotte avec du papier d'aluminium, puis posez le couvercle.
    es: Reparte el arroz sobre el pollo en capas, sin apretar, intercalando la menta, el cilantro y el resto de la cebolla. Riega con la leche de azafrán y la mantequilla. Sella la cazuela con papel de aluminio y ponle la tapa.
  - timers: [{en: 'Biryani, turn heat down', fr: 'Biryani, baisser le feu', es: 'Biryani, bajar el fuego'}, {en: Steaming biryani, fr: Biryani à l'étouffée, es: Biryani al vapor}, {en: Resting biryani, fr: Repos du biryani, es: Reposo del biryani}]
    en: Set over medium heat for 4 minutes, until you hear it sizzle, then on the lowest heat for 20 minutes. Rest unopened for 10 minutes. The rice should be fluffy and the chicken at least 74 °C (165 °F).
    fr: Chauffez 4 minutes à feu moyen, jusqu'à entendre grésiller, puis 20 minutes à feu très doux. Laissez reposer 10 minutes sans ouvrir. Le riz doit être léger et le poulet à 74 °C (165 °F) au moins.
    es: Pon la cazuela 4 minutos a fuego medio, hasta que oigas un chisporroteo, y luego 20 minutos con el fuego al mínimo. Deja reposar 10 minutos sin destapar. El arroz debe estar suelto y el pollo, al menos a 74 °C (165 °F).
  - en: Open at the table and dig down from the edge, so that every plate gets white rice, golden rice and chicken.
    fr: Ouvrez à table et servez en plongeant la cuillère jusqu'au fond, pour que chacun ait du riz blanc, du riz doré et du poulet.
    es: Destapa en la mesa y sirve hundiendo la cuchara hasta el fondo, para que a todos les toque arroz blanco, arroz dorado y pollo.
