title: {en: Boeuf bourguignon, fr: Bœuf bourguignon, es: Ternera a la borgoñona}
short: {en: Boeuf bourguignon, fr: Bœuf bourguignon, es: Ternera borgoñona}
description:
  en: Beef braised for an afternoon in red wine, with bacon, mushrooms and glazed shallots.
  fr: Du bœuf mijoté tout un après-midi au vin rouge, avec lardons, champignons et échalotes.
  es: Ternera guisada toda una tarde en vino tinto, con beicon, champiñones y chalotas.
cuisine: french
category: stew
picture:
  vessel: pot
  colour: orange
  layers:
    - {part: sauce, colour: '#5c1f1c'}
    - {part: meat, n: 12, size: 1.55, colour: '#74321e'}
    - {part: carrot, n: 9, size: 1.25}
    - {part: ball, of: shallot, n: 7, size: 0.72, colour: '#e9bc7c'}
    - {part: mushroom, n: 6, size: 1.1}
    - {part: lardon, of: lardons, n: 10, size: 1.2}
    - {part: needles, size: 1.5, turn: -30}
vibes: [cozy, comforting, indulgent]
effort: project
servings: 6
minutes: {active: 60, total: 240}
needs: [oven]
smallest: {servings: 4, because: simmer}
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: lardons, amount: 200 g}
  - {item: stewing-beef, amount: 1.5 kg, prep: in-chunks}
  - {item: salt, amount: 2 tsp}
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: onion, amount: 1, prep: chopped}
  - {item: carrot, amount: 4, prep: peeled-chunks}
  - {item: garlic-clove, amount: 4, prep: crushed}
  - {item: tomato-paste, amount: 1 tbsp}
  - {item: flour, amount: 3 tbsp}
  - {item: red-wine, amount: 720 ml}
  - {item: beef-stock, amount: 360 ml}
  - {item: thyme-sprig, amount: 4}
  - {item: bay-leaf, amount: 2}
  - {item: butter, amount: 40 g}
  - {item: shallot, amount: 300 g, prep: peeled}
  - {item: mushroom, amount: 400 g, prep: quartered}
  - {item: black-pepper, amount: to taste}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [lardons]
    timers: [{en: Bacon, fr: Lardons, es: Beicon}]
    en: Heat the oven to 160 °C (325 °F). In a {pan} Dutch oven over medium heat, render the bacon for 6 minutes, until golden. Lift it out, leaving the fat.
    fr: Préchauffez le four à 160 °C (325 °F). Dans une cocotte de {pan}, faites dorer les lardons 6 minutes à feu moyen. Retirez-les en laissant le gras.
    es: Precalienta el horno a 160 °C (325 °F). En una cazuela de hierro de {pan}, dora el beicon 6 minutos a fuego medio. Sácalo y deja la grasa.
  - uses: [stewing-beef, salt 3/4, vegetable-oil]
    timers: [{en: Browning beef, fr: Coloration du bœuf, es: Dorar la carne}]
    en: Dry the beef and season it with most of the salt. Add the oil, raise the heat and brown the meat in roomy batches for 7 minutes each, until mahogany on all sides. Set it with the bacon.
    fr: Épongez le paleron et assaisonnez-le avec presque tout le sel. Ajoutez l'huile, montez le feu et saisissez la viande en plusieurs fois, 7 minutes par fournée, jusqu'à ce qu'elle soit bien colorée sur toutes ses faces. Réservez-la avec les lardons.
    es: Seca la ternera y sazónala con casi toda la sal. Añade el aceite, sube el fuego y dora la carne sin amontonarla, 7 minutos por tanda, hasta que esté tostada por todas partes. Resérvala con el beicon.
  - uses: [onion, carrot, garlic-clove, tomato-paste, flour]
    timers: [{en: Vegetables, fr: Légumes, es: Verduras}, {en: Flour, fr: Farine, es: Harina}]
    en: Over medium heat, cook the onion and carrots for 5 minutes, until lightly colored. Stir in the garlic, tomato paste and flour for 2 minutes, until brick red.
    fr: À feu moyen, faites légèrement colorer l'oignon et les carottes 5 minutes. Ajoutez l'ail, le concentré et la farine et remuez 2 minutes, jusqu'à obtenir une teinte brique.
    es: A fuego medio, rehoga la cebolla y las zanahorias 5 minutos, hasta que tomen color. Añade el ajo, el concentrado de tomate y la harina y remueve 2 minutos, hasta que la mezcla tome color ladrillo.
  - uses: [red-wine, beef-stock 2/3, thyme-sprig, bay-leaf]
    timers: [{en: Wine, fr: Vin, es: Vino}]
    en: Pour in the wine, scrape the bottom clean and boil for 5 minutes, until it smells mellow. Add the meats, most of the stock, the thyme and bay leaves, and return to a simmer.
    fr: Versez le vin, grattez bien le fond et faites bouillir 5 minutes, pour qu'il perde son âpreté. Ajoutez les viandes, la plus grande partie du bouillon, le thym et le laurier, et ramenez à frémissement.
    es: Vierte el vino, rasca bien el fondo y hierve 5 minutos, hasta que pierda el olor a alcohol. Añade la ternera, el beicon, la mayor parte del caldo, el tomillo y el laurel y deja que vuelva a hervir.
  - timers: [{en: Beef stew, fr: Bourguignon, es: Guiso}]
    en: Cover and braise in the oven for 2 hours 30 minutes, until a spoon cuts through the beef. Add a little water if it looks dry.
    fr: Couvrez et enfournez 2 heures 30 minutes, jusqu'à ce que la viande se coupe à la cuillère. Ajoutez un peu d'eau si la sauce réduit trop.
    es: Tapa y guisa en el horno 2 horas y 30 minutos, hasta que la carne se parta con una cuchara. Añade un poco de agua si el guiso se queda seco.
  - uses: [butter 1/2, shallot, beef-stock 1/3]
    timers: [{en: Shallots, fr: Échalotes, es: Dorar las chalotas}, {en: Glazing shallots, fr: Glaçage des échalotes, es: Glasear las chalotas}]
    en: Toward the end, roll the shallots in half the butter in a frying pan over medium heat for 5 minutes, until browned. Add the remaining stock and cook, half covered, for 15 minutes, until tender and glazed. Remove them.
    fr: Vers la fin, dorez les échalotes à la poêle dans la moitié du beurre, 5 minutes à feu moyen. Ajoutez le reste du bouillon et couvrez à demi. Laissez glacer les échalotes 15 minutes, jusqu'à ce qu'elles soient fondantes. Réservez.
    es: Hacia el final, dora las chalotas en una sartén con la mitad de la mantequilla, 5 minutos a fuego medio. Añade el caldo restante y cuece 15 minutos a medio tapar, hasta que estén tiernas y glaseadas. Sácalas.
  - uses: [butter 1/2, mushroom, salt 1/4]
    timers: [{en: Mushrooms, fr: Champignons, es: Champiñones}]
    en: In the same pan, fry the mushrooms with the rest of the butter and salt over high heat for 7 minutes, until dry and golden. Work in batches if space is short.
    fr: Dans la même poêle, faites sauter les champignons avec le reste du beurre et du sel 7 minutes à feu vif, jusqu'à ce qu'ils soient secs et dorés. Procédez en plusieurs fois si la place manque.
    es: En la misma sartén, saltea los champiñones con el resto de la mantequilla y de la sal 7 minutos a fuego fuerte, hasta que estén secos y dorados. Hazlo por tandas si falta espacio.
  - uses: [black-pepper, country-bread]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Skim the fat from the stew and discard the herbs. Add the shallots and mushrooms and simmer uncovered for 10 minutes, until the sauce coats the meat. Season with pepper and serve with bread.
    fr: Dégraissez la sauce et ôtez les herbes. Ajoutez les échalotes et les champignons et laissez frémir 10 minutes à découvert, jusqu'à ce que la sauce enrobe la viande. Poivrez et servez avec du pain.
    es: Desgrasa el guiso y quita las hierbas. Incorpora las chalotas y los champiñones y cuece destapado 10 minutos, hasta que la salsa nape la carne. Añade pimienta y sirve con pan.
