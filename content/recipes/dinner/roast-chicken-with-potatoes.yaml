title: {en: Roast chicken with potatoes, fr: Poulet rôti aux pommes de terre, es: Pollo asado con patatas}
short: {en: Roast chicken, fr: Poulet rôti, es: Pollo asado}
description:
  en: The Sunday bird, with crackling skin and potatoes that roast in its drippings.
  fr: Le poulet du dimanche, peau craquante et pommes de terre confites dans son jus.
  es: El pollo de los domingos, con la piel crujiente y las patatas hechas en su jugo.
cuisine: french
category: poultry
picture:
  vessel: baking-dish
  colour: blue
  layers:
    - {part: sauce, colour: '#7f4420'}
    - {part: potato, n: 30, size: 1.25, colour: '#f6d070'}
    - {part: roast-bird, at: [0, -4], size: 1.05}
    - {part: citrus-wedge, at: [-58, 44], size: 1.2, turn: 30}
    - {part: needles, at: [58, 38], size: 1.3, turn: -60}
alsoFor: [lunch]
vibes: [comforting, cozy]
effort: project
servings: 4
minutes: {active: 30, total: 175}
needs: [oven]
smallest: {servings: 4, because: whole}
pan: {kind: dish, cm: [28, 38]}
ingredients:
  - {item: whole-chicken, amount: 1.8 kg}
  - {item: salt, amount: 3 tsp}
  - {item: black-pepper, amount: 1/2 tsp}
  - {item: potato, amount: 1 kg, prep: peeled-chunks}
  - {item: garlic-clove, amount: 8}
  - {item: olive-oil, amount: 2 tbsp}
  - {item: butter, amount: 40 g, prep: softened}
  - {item: thyme-sprig, amount: 6}
  - {item: lemon, amount: 1, prep: halved}
  - {item: chicken-stock, amount: 180 ml}
steps:
  - uses: [whole-chicken, salt 2/3, black-pepper]
    timers: [{en: Salting chicken, fr: Salage du poulet, es: Pollo en sal}]
    en: Dry the chicken with paper towel, without washing it. Rub it inside and out with the pepper and most of the salt, and chill uncovered for at least 45 minutes, until the salt has sunk in. For a crowd, use several birds rather than a bigger one.
    fr: Séchez le poulet au papier absorbant, sans le laver. Frottez-le dedans et dehors avec le poivre et la plus grande partie du sel. Laissez-le au moins 45 minutes au réfrigérateur, à découvert, pour que le sel pénètre. Pour une grande tablée, prenez plusieurs poulets plutôt qu'un plus gros.
    es: Seca el pollo con papel de cocina, sin lavarlo. Frótalo por dentro y por fuera con la pimienta y la mayor parte de la sal, y déjalo destapado en la nevera al menos 45 minutos, hasta que la sal penetre. Si hay muchos comensales, usa varios pollos en vez de uno más grande.
  - uses: [potato, garlic-clove, olive-oil, salt 1/3]
    en: Heat the oven to 220 °C (425 °F). Toss the potatoes and unpeeled garlic with the oil and remaining salt in a {pan} flameproof roasting pan, and clear a space in the middle.
    fr: Préchauffez le four à 220 °C (425 °F). Dans un plat à rôtir de {pan} allant sur le feu, mélangez les pommes de terre et l'ail en chemise avec l'huile et le reste du sel. Dégagez le centre.
    es: Calienta el horno a 220 °C (425 °F). En una bandeja honda de {pan} apta para el fuego, mezcla las patatas y los ajos sin pelar con el aceite y la sal restante. Deja un hueco en el centro.
  - uses: [butter, thyme-sprig, lemon]
    en: Blot the bird again. Ease the skin from the breast with your fingers and spread the butter under it and over the legs. Put the thyme and lemon inside, tie the legs and set it in the pan.
    fr: Épongez de nouveau la volaille. Décollez du doigt la peau des blancs, glissez-y du beurre et étalez le reste sur les cuisses. Mettez le thym et le citron à l'intérieur, ficelez les cuisses et posez le poulet dans le plat.
    es: Vuelve a secar el pollo. Despega con los dedos la piel de la pechuga y unta la mantequilla por debajo y sobre los muslos. Rellena el pollo con el tomillo y el limón, átale las patas y ponlo en la bandeja.
  - timers: [{en: 'Chicken, turn oven down', fr: 'Poulet, baisser le four', es: 'Pollo, bajar el horno'}]
    en: Roast for 25 minutes, until the skin starts to color. Turn the potatoes in the fat and lower the oven to 190 °C (375 °F).
    fr: Enfournez 25 minutes, jusqu'à ce que la peau commence à dorer. Retournez les pommes de terre dans le gras et baissez le four à 190 °C (375 °F).
    es: Asa 25 minutos, hasta que la piel empiece a dorarse. Da la vuelta a las patatas en la grasa y baja el horno a 190 °C (375 °F).
  - timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Roast for 45–55 minutes more, until the thickest part of the thigh reads 74 °C (165 °F), away from the bone.
    fr: Poursuivez la cuisson 45 à 55 minutes, jusqu'à ce qu'un thermomètre piqué au plus épais de la cuisse, sans toucher l'os, indique 74 °C (165 °F).
    es: Sigue asando de 45 a 55 minutos, hasta que la parte más gruesa del muslo alcance 74 °C (165 °F), medidos lejos del hueso.
  - timers: [{en: Resting chicken, fr: Repos du poulet, es: Reposo del pollo}]
    en: Tip the juices from the cavity into the pan and rest the chicken on a board for 15 minutes, so that it stays moist when carved. Keep the potatoes hot in a dish in the switched-off oven.
    fr: Inclinez le poulet pour vider son jus dans le plat, puis laissez-le reposer 15 minutes sur une planche, pour qu'il reste moelleux. Gardez les pommes de terre au chaud dans un autre plat, dans le four éteint.
    es: Vierte en la bandeja el jugo de la cavidad y deja reposar el pollo 15 minutos en una tabla, para que quede jugoso. Mantén las patatas calientes en una fuente, dentro del horno apagado.
  - uses: [chicken-stock]
    timers: [{en: Pan juices, fr: Jus, es: Salsa}]
    en: Spoon the fat from the pan and set it over medium-high heat. Add the stock and boil for 3 minutes, scraping, until slightly syrupy. Squeeze in some of the soft garlic. Carve, and pass the juices at the table.
    fr: Dégraissez le plat, posez-le sur feu assez vif, déglacez au bouillon et faites réduire 3 minutes, jusqu'à obtenir un jus un peu sirupeux. Pressez-y un peu d'ail confit. Découpez le poulet et servez le jus en saucière.
    es: Retira la grasa y pon la bandeja a fuego medio-alto. Vierte el caldo y deja hervir 3 minutos, raspando el fondo, hasta que espese un poco. Añade la pulpa de algunos ajos asados. Trincha y sirve la salsa aparte.
