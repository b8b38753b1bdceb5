title: {en: Pot roast, fr: Bœuf braisé aux carottes et pommes de terre, es: Ternera asada en cazuela}
short: {en: Pot roast, fr: Bœuf braisé, es: Ternera en cazuela}
description:
  en: A whole piece of chuck braised until fork-tender, with carrots, potatoes and gravy.
  fr: Une pièce de paleron longuement braisée, servie dans son jus avec carottes et pommes de terre.
  es: Una pieza de aguja guisada hasta deshacerse, con zanahorias, patatas y su salsa.
cuisine: american
category: stew
picture:
  vessel: platter
  layers:
    - {part: sauce, colour: '#8f4e26'}
    - {part: new-potato, n: 6, at: [-52, 4], spread: [16, 34], size: 1.1}
    - {part: chunk, of: carrot, n: 7, at: [54, 4], spread: [16, 34], size: 1.35, colour: orange}
    - {part: braised-chuck, at: [-2, -6], size: 1.05, turn: -14, colour: '#6b321a'}
    - {part: shreds, n: 4, at: [6, 40], spread: [22, 6], size: 1.1, colour: '#7f4224'}
    - {part: needles, at: [-10, -8], size: 1.5, turn: -30}
vibes: [cozy, comforting]
effort: project
servings: 6
minutes: {active: 30, total: 240}
needs: [oven]
smallest: {servings: 4, because: whole}
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: stewing-beef, amount: 1500 g}
  - {item: salt, amount: 2 tsp}
  - {item: black-pepper, amount: to taste}
  - {item: vegetable-oil, amount: 2 tbsp}
  - {item: onion, amount: 2, prep: in-wedges}
  - {item: garlic-clove, amount: 4, prep: crushed}
  - {item: tomato-paste, amount: 2 tbsp}
  - {item: flour, amount: 2 tbsp}
  - {item: beef-stock, amount: 720 ml}
  - {item: thyme-sprig, amount: 4}
  - {item: carrot, amount: 6, prep: peeled-chunks}
  - {item: new-potato, amount: 900 g}
steps:
  - uses: [stewing-beef, salt, black-pepper, vegetable-oil]
    timers: [{en: Browning beef, fr: Bœuf, es: Dorar la carne}]
    en: Heat the oven to 150 °C (300 °F). Dry the beef, in one piece for each pot, and season it. Brown it in the oil in a {pan} Dutch oven over medium-high heat for 10 minutes, turning halfway. Lift it out.
    fr: Préchauffez le four à 150 °C (300 °F). Épongez le bœuf, en un seul morceau par cocotte, et assaisonnez-le. Dans une cocotte de {pan}, faites-le dorer dans l'huile 10 minutes à feu assez vif, en le retournant à mi-cuisson. Réservez.
    es: Calienta el horno a 150 °C (300 °F). Seca la carne (una sola pieza por cazuela) y salpimiéntala. Dórala en el aceite 10 minutos a fuego medio-alto en una cazuela de hierro de {pan}, dándole la vuelta a media cocción. Sácala.
  - uses: [onion, garlic-clove, tomato-paste, flour, beef-stock, thyme-sprig]
    timers: [{en: Onions, fr: Oignons, es: Cebollas}]
    en: Brown the onions in the pot for 5 minutes. Stir in the garlic, tomato paste and flour, then the stock and thyme. Scrape the bottom and bring to a simmer.
    fr: Faites dorer les oignons 5 minutes dans la cocotte. Ajoutez l'ail, le concentré de tomate et la farine, remuez, puis incorporez le bouillon et le thym. Grattez les sucs et portez à frémissement.
    es: Dora las cebollas 5 minutos en la cazuela. Rehoga el ajo, el concentrado de tomate y la harina, y añade el caldo y el tomillo. Raspa el fondo y lleva a un hervor suave.
  - timers: [{en: "Beef, add vegetables", fr: "Bœuf, ajouter les légumes", es: "Carne, añadir las verduras"}]
    en: Return the beef, cover and braise in the oven for 2 hours, until it begins to yield to a fork.
    fr: Remettez le bœuf, couvrez et enfournez 2 heures, jusqu'à ce qu'il commence à céder sous la fourchette.
    es: Vuelve a poner la carne en la cazuela, tapa y hornea 2 horas, hasta que empiece a ceder al pincharla.
  - uses: [carrot, new-potato]
    timers: [{en: Beef and vegetables, fr: Bœuf et légumes, es: Carne y verduras}]
    en: Tuck in the carrots and potatoes, adding water if the liquid is low. Cover and cook for 75 minutes, until they are tender and the beef pulls apart.
    fr: Ajoutez les carottes et les pommes de terre, et un peu d'eau si le jus a trop réduit. Couvrez et poursuivez la cuisson 75 minutes, jusqu'à ce que les légumes soient tendres et que la viande se défasse.
    es: Añade las zanahorias y las patatas, y algo de agua si queda poco líquido. Tapa y hornea 75 minutos, hasta que estén tiernas y la carne se deshaga.
  - en: Skim the fat and discard the thyme. Pull the beef into large pieces and serve with the vegetables and gravy.
    fr: Dégraissez et retirez le thym. Séparez la viande en gros morceaux et servez-la avec les légumes et le jus.
    es: Desgrasa la salsa y retira el tomillo. Separa la carne en trozos grandes y sírvela con las verduras y la salsa.
