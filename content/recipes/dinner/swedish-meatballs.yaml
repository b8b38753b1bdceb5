title: {en: Swedish meatballs, fr: Boulettes suédoises, es: Albóndigas suecas}
short: {en: Swedish meatballs, fr: Boulettes suédoises, es: Albóndigas suecas}
description:
  en: Little allspice meatballs in cream gravy, with mash and tart lingonberries.
  fr: De petites boulettes épicées en sauce à la crème, avec purée et airelles.
  es: Albondiguitas especiadas en salsa de nata, con puré y arándanos rojos.
cuisine: swedish
category: meat
picture:
  vessel: plate
  colour: blue
  layers:
    - {part: mash, at: [-28, -30], spread: [42, 36]}
    - {part: sauce, at: [10, 22], spread: [58, 46], colour: '#e0bc84'}
    - {part: meatball, n: 6, place: ring, at: [10, 22], spread: [38, 29], size: 1.15}
    - {part: meatball, at: [10, 22], size: 1.15}
    - {part: sauce, of: lingonberry-jam, at: [44, -38], spread: 20, colour: berry}
    - {part: peas, of: lingonberry-jam, n: 14, at: [44, -38], spread: 15, size: 1.1, colour: '#c41e3a'}
vibes: [comforting, indulgent, cozy]
effort: medium
servings: 4
minutes: {active: 50, total: 60}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: breadcrumbs, amount: 40 g}
  - {item: milk, amount: 240 ml}
  - {item: ground-beef, amount: 300 g}
  - {item: ground-pork, amount: 250 g}
  - {item: onion, amount: 1/2, prep: grated}
  - {item: egg, amount: 1}
  - {item: allspice, amount: 1/2 tsp}
  - {item: salt, amount: 2 tsp}
  - {item: potato, amount: 900 g, prep: peeled-chunks}
  - {item: butter, amount: 80 g}
  - {item: flour, amount: 2 tbsp}
  - {item: beef-stock, amount: 360 ml}
  - {item: heavy-cream, amount: 180 ml}
  - {item: soy-sauce, amount: 2 tsp}
  - {item: lingonberry-jam, amount: to serve}
steps:
  - uses: [breadcrumbs, milk 1/3]
    timers: [{en: Breadcrumbs, fr: Chapelure, es: Pan rallado}]
    en: Soak the breadcrumbs in some of the milk in a large bowl for 5 minutes, until swollen.
    fr: Dans un saladier, faites gonfler la chapelure 5 minutes dans une partie du lait.
    es: En un bol grande, remoja el pan rallado en parte de la leche durante 5 minutos, hasta que se hinche.
  - uses: [ground-beef, ground-pork, onion, egg, allspice, salt 1/2]
    en: Add the beef, pork, onion, egg, allspice and half the salt, and mix until sticky. With wet hands, roll into balls a little smaller than a walnut.
    fr: Ajoutez le bœuf, le porc, l'oignon, l'œuf, le piment de la Jamaïque et la moitié du sel, et malaxez jusqu'à obtenir une farce collante. Les mains mouillées, roulez des boulettes un peu plus petites qu'une noix.
    es: Añade la carne de ternera y la de cerdo, la cebolla, el huevo, la pimienta de Jamaica y la mitad de la sal, y amasa hasta que la mezcla esté pegajosa. Con las manos mojadas, forma bolas algo más pequeñas que una nuez.
  - uses: [potato, salt 1/4]
    timers: [{en: Potatoes, fr: Pommes de terre, es: Patatas}]
    en: Start the potatoes in cold water with a quarter of the salt and simmer for 18 minutes, until they crush easily. Fry the meatballs as they cook.
    fr: Mettez les pommes de terre dans l'eau froide avec un quart du sel et comptez 18 minutes à petits bouillons, jusqu'à ce qu'elles s'écrasent facilement. Passez aux boulettes pendant ce temps.
    es: Pon las patatas en agua fría con una cuarta parte de la sal y déjalas hervir 18 minutos, hasta que se aplasten fácilmente. Mientras, pasa a freír las albóndigas.
  - uses: [butter 1/2]
    timers: [{en: Meatballs, fr: Boulettes, es: Albóndigas}]
    en: Foam half the butter in a deep {pan} frying pan over medium heat. Fry the meatballs in batches for 6 minutes, shaking the pan to keep them round, until well browned. Lift out.
    fr: Faites mousser la moitié du beurre à feu moyen dans une sauteuse de {pan}. En plusieurs fois, faites-y bien dorer les boulettes 6 minutes, en la secouant pour qu'elles restent rondes. Réservez-les.
    es: Calienta la mitad de la mantequilla a fuego medio en una sartén honda de {pan}. Fríe las albóndigas 6 minutos por tanda, moviendo la sartén para que queden redondas, hasta que se doren. Sácalas.
  - uses: [flour, beef-stock, heavy-cream, soy-sauce]
    timers: [{en: Gravy, fr: Sauce, es: Salsa}]
    en: Stir the flour into the fat until nut brown, then whisk in the stock, cream and soy sauce. Return the meatballs and simmer for 6 minutes, until the gravy thickens and they reach 71 °C (160 °F).
    fr: Faites roussir la farine dans le gras de cuisson, puis versez en fouettant le bouillon, la crème et la sauce soja. Remettez les boulettes et laissez frémir 6 minutes, jusqu'à ce que la sauce épaississe et que les boulettes atteignent 71 °C (160 °F).
    es: Tuesta la harina en la grasa hasta que tome color avellana y, sin dejar de batir, añade el caldo, la nata y la salsa de soja. Devuelve las albóndigas a la sartén y cuécelas 6 minutos, hasta que la salsa espese y el centro de las albóndigas alcance 71 °C (160 °F).
  - uses: [butter 1/2, milk 2/3, salt 1/4, lingonberry-jam]
    en: Drain the potatoes and mash over low heat with the remaining butter, milk and salt. Serve under the meatballs and gravy, with lingonberry jam on the side.
    fr: Égouttez les pommes de terre et écrasez-les à feu doux avec le reste du beurre, du lait et du sel. Servez avec les boulettes, leur sauce et de la confiture d'airelles.
    es: Escurre las patatas y aplástalas a fuego bajo con el resto de la mantequilla, de la leche y de la sal. Sirve las albóndigas y su salsa sobre el puré, con la mermelada de arándanos rojos al lado.
