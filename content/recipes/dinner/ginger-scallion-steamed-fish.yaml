title: {en: Ginger-scallion steamed fish, fr: Poisson vapeur au gingembre, es: Pescado al vapor con jengibre y cebolleta}
short: {en: Steamed fish, fr: Poisson vapeur, es: Pescado al vapor}
description:
  en: Delicate Cantonese fillets under a tangle of ginger and herbs, finished with sizzling oil.
  fr: Des filets délicats à la cantonaise, sous des herbes saisies d'un filet d'huile brûlante.
  es: Filetes delicados al estilo cantonés, con hierbas y un chorro de aceite muy caliente.
cuisine: chinese
category: fish
picture:
  vessel: platter
  colour: sky
  layers:
    - {part: broth, spread: [78, 56], colour: '#8f5020'}
    - {part: halved-bok-choy, n: 2, place: row, at: [0, 0], spread: 42, size: 1.3, turn: 90}
    - {part: fish-fillet, at: [0, 0], size: 1.75, colour: '#fffaf0', accent: cream}
    - {part: julienne, of: ginger, n: 14, spread: [26, 12], colour: '#f3cf6c'}
    - {part: julienne, of: spring-onion, n: 18, spread: [30, 14], colour: '#5cab3c'}
    - {part: flat-leaf, n: 4, spread: [24, 10], size: 1.4}
vibes: [light, fresh]
effort: easy
servings: 4
minutes: {active: 20, total: 30}
needs: []
ingredients:
  - {item: jasmine-rice, amount: 280 g, prep: rinsed}
  - {item: white-fish, amount: 600 g, prep: patted-dry}
  - {item: salt, amount: 1/4 tsp}
  - {item: ginger, amount: 40 g, prep: in-matchsticks}
  - {item: bok-choy, amount: 500 g, prep: halved}
  - {item: soy-sauce, amount: 3 tbsp}
  - {item: sugar, amount: 1 tsp}
  - {item: water, amount: 3 tbsp, prep: hot}
  - {item: spring-onion, amount: 4, prep: shredded}
  - {item: cilantro, amount: 15 g}
  - {item: vegetable-oil, amount: 2 tbsp}
steps:
  - uses: [jasmine-rice]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Boil the rice in plenty of water for 10–12 minutes, until tender, then drain and cover it. Carry on while it cooks.
    fr: Faites cuire le riz 10 à 12 minutes dans un grand volume d'eau bouillante, jusqu'à ce qu'il soit tendre, puis égouttez-le et couvrez-le. Poursuivez la recette pendant la cuisson.
    es: Cuece el arroz de 10 a 12 minutos en abundante agua hirviendo, hasta que esté tierno; escúrrelo y tápalo. Sigue con la receta mientras se hace.
  - uses: [white-fish, salt, ginger 1/2]
    en: Set a rack in a lidded wok and bring a shallow pool of water to a boil beneath it. Lay the fish on a heatproof plate that fits inside, and sprinkle with the salt and half the ginger. If the fish does not fit in a single layer, steam it in batches.
    fr: Faites bouillir un fond d'eau sous une grille, dans un wok à couvercle. Prenez une assiette qui résiste à la chaleur et entre dans le wok. Disposez-y le poisson avec le sel et la moitié du gingembre. Si les filets ne tiennent pas en une seule couche, cuisez-les en plusieurs fois.
    es: Coloca una rejilla en un wok con tapa y pon a hervir un fondo de agua. Dispón el pescado en un plato resistente al calor que quepa en el wok y esparce por encima la sal y la mitad del jengibre. Si el pescado no cabe en una sola capa, cuécelo por tandas.
  - timers: [{en: Fish, fr: Poisson, es: Pescado}]
    en: Set the plate on the rack and steam, covered, over high heat for 7–9 minutes, until a chopstick slips through the thickest part. Lift out the plate with a cloth, tip away its liquid and cover it to keep warm.
    fr: Posez l'assiette sur la grille, couvrez et laissez cuire à la vapeur 7 à 9 minutes à feu vif, jusqu'à ce qu'une baguette traverse la chair sans résistance. Sortez l'assiette avec un torchon, jetez le jus et couvrez pour garder au chaud.
    es: Pon el plato en la rejilla, tapa y cuece al vapor de 7 a 9 minutos a fuego fuerte, hasta que un palillo chino atraviese la parte más gruesa sin resistencia. Saca el plato con un paño, tira el líquido y tapa el pescado para que no se enfríe.
  - uses: [bok-choy]
    timers: [{en: Bok choy, fr: Pak-choï, es: Pak choi}]
    en: Put the bok choy on the rack, in batches if need be, and steam, covered, for 3 minutes, until the stems are crisp-tender.
    fr: Posez le pak-choï sur la grille et cuisez-le 3 minutes à la vapeur, à couvert, en plusieurs fois au besoin ; les côtes doivent rester un peu croquantes.
    es: Pon el pak choi en la rejilla, por tandas si hace falta, tapa y cuécelo al vapor 3 minutos, hasta que las pencas estén tiernas pero firmes.
  - uses: [soy-sauce, sugar, water, spring-onion, cilantro, ginger 1/2]
    en: Stir the soy sauce, sugar and hot water together and pour around the fish. Mound the scallions, cilantro and remaining ginger on top.
    fr: Mélangez la sauce soja, le sucre et l'eau chaude et versez autour du poisson. Couvrez-le d'oignons nouveaux, de coriandre et du reste de gingembre.
    es: Mezcla la salsa de soja, el azúcar y el agua caliente y vierte este aliño alrededor del pescado. Amontona encima la cebolleta fina, el cilantro y el resto del jengibre.
  - uses: [vegetable-oil]
    en: Heat the oil in a small pan until it shimmers and pour it over the herbs, which should hiss loudly. Serve straight away with the rice and greens.
    fr: Chauffez l'huile dans une petite casserole jusqu'à ce qu'elle soit brûlante et versez-la sur les herbes, qui doivent crépiter. Servez sans attendre avec le riz et le pak-choï.
    es: Calienta el aceite en un cacito hasta que casi humee y échalo sobre las hierbas, que deben chisporrotear. Sirve al momento con el arroz y el pak choi.
