title: {en: Dan dan noodles, fr: Nouilles dan dan, es: Fideos dan dan}
short: {en: Dan dan noodles, fr: Nouilles dan dan, es: Fideos dan dan}
description:
  en: Noodles and crisp pork over a hidden pool of sesame, chili oil and Sichuan pepper.
  fr: Nouilles et porc croustillant sur une sauce au sésame, au piment et au poivre du Sichuan.
  es: Fideos y cerdo crujiente sobre una salsa de sésamo, aceite de chile y pimienta de Sichuan.
cuisine: chinese
category: noodles
picture:
  vessel: stoneware-bowl
  colour: navy
  layers:
    - {part: broth, colour: '#b92c14', accent: orange}
    - {part: noodles, spread: 64, size: 1.2}
    - {part: halved-bok-choy, n: 2, place: row, at: [-40, -24], spread: 13, size: 1.2, turn: 35}
    - {part: mince, n: 40, place: heap, at: [12, 6], spread: 26, size: 1.4}
    - {part: nuts, n: 14, at: [28, 28], spread: 22}
    - {part: spring-onion, n: 14, at: [12, 0], spread: 26, size: 1.1}
    - {part: chopsticks, at: [6, -62], turn: 18, colour: tan, over: true}
alsoFor: [lunch]
vibes: [adventurous, indulgent]
effort: easy
servings: 4
minutes: {active: 30, total: 30}
needs: []
ingredients:
  - {item: sichuan-pepper, amount: 2 tsp}
  - {item: tahini, amount: 4 tbsp}
  - {item: soy-sauce, amount: 4 tbsp}
  - {item: chili-crisp, amount: 4 tbsp}
  - {item: rice-vinegar, amount: 1 tbsp}
  - {item: sugar, amount: 2 tsp}
  - {item: garlic-clove, amount: 2, prep: grated}
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: ground-pork, amount: 300 g}
  - {item: hoisin, amount: 1 tbsp}
  - {item: five-spice, amount: 1/2 tsp}
  - {item: egg-noodles, amount: 350 g}
  - {item: bok-choy, amount: 300 g, prep: quartered}
  - {item: peanuts, amount: 40 g, prep: cracked}
  - {item: spring-onion, amount: 2, prep: in-thin-rounds}
steps:
  - uses: [sichuan-pepper]
    timers: [{en: Pepper, fr: Poivre, es: Pimienta}]
    en: Put a big pot of water on to boil. Shake the Sichuan pepper in a dry wok over medium heat for 1 minute, until aromatic, then grind it.
    fr: Mettez une grande casserole d'eau à bouillir. Torréfiez le poivre du Sichuan à sec dans un wok 1 minute à feu moyen, en remuant, jusqu'à ce qu'il embaume, puis broyez-le.
    es: Pon a hervir una olla grande de agua. Tuesta la pimienta de Sichuan en un wok sin aceite 1 minuto a fuego medio, hasta que suelte su aroma, y muélela.
  - uses: [tahini, soy-sauce 3/4, chili-crisp, rice-vinegar, sugar, garlic-clove]
    en: Whisk the ground pepper with the tahini, most of the soy sauce, the chili crisp, vinegar, sugar and garlic. Share this among the serving bowls.
    fr: Fouettez ce poivre avec le tahini, presque toute la sauce soja, l'huile pimentée, le vinaigre, le sucre et l'ail. Répartissez au fond des bols.
    es: Bate la pimienta con el tahini, casi toda la salsa de soja, el aceite de chile, el vinagre, el azúcar y el ajo. Reparte esta salsa en el fondo de los cuencos.
  - uses: [vegetable-oil, ground-pork, hoisin, five-spice, soy-sauce 1/4]
    timers: [{en: Pork, fr: Porc, es: Carne}, {en: Pork glaze, fr: Porc en sauce, es: Glasear la carne}]
    en: Fry the pork in the oil, in batches if crowded, over high heat for 6 minutes, chopping it small, until crisp and past 71 °C (160 °F). Add the hoisin, five-spice and remaining soy sauce and stir for 1 minute, until dark and dry.
    fr: Faites rissoler le porc dans l'huile, en plusieurs fois au besoin, 6 minutes à feu vif en l'émiettant, jusqu'à ce qu'il croustille et dépasse 71 °C (160 °F). Ajoutez la sauce hoisin, le cinq-épices et le reste de sauce soja et remuez 1 minute, jusqu'à évaporation.
    es: Fríe la carne en el aceite de girasol, por tandas si hace falta, 6 minutos a fuego fuerte, desmenuzándola, hasta que esté crujiente y supere los 71 °C (160 °F). Añade la salsa hoisin, las cinco especias y el resto de la salsa de soja y remueve 1 minuto, hasta que la carne quede oscura y seca.
  - uses: [egg-noodles, bok-choy]
    timers: [{en: Noodles, fr: Nouilles, es: Fideos}, {en: Bok choy, fr: Pak-choï, es: Pak choi}]
    en: Boil the noodles for 3 minutes, until almost tender, then add the bok choy for 1 minute, until it brightens. Thin the sauce in each bowl with a small ladle of the water before draining.
    fr: Cuisez les nouilles 3 minutes à l'eau bouillante, jusqu'à ce qu'elles soient presque tendres, puis ajoutez le pak-choï et comptez 1 minute, le temps qu'il devienne vert vif. Avant d'égoutter, délayez la sauce de chaque bol avec une petite louche d'eau de cuisson.
    es: Hierve los fideos 3 minutos, hasta que estén casi tiernos, añade el pak choi y cuécelo 1 minuto, hasta que tome un color verde vivo. Antes de escurrir, aligera la salsa de cada cuenco con un poco del agua de cocción.
  - uses: [peanuts, spring-onion]
    en: Heap the noodles and greens on the sauce and top with the pork, peanuts and scallions. Stir well from the bottom before eating.
    fr: Déposez les nouilles et le pak-choï sur la sauce, puis le porc, les cacahuètes et les oignons nouveaux. Mélangez bien depuis le fond avant de manger.
    es: Pon los fideos y la verdura sobre la salsa y corona con la carne, los cacahuetes y la cebolleta fina. Remueve bien desde el fondo antes de comer.
