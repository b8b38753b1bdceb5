title: {en: Ham croquetas, fr: Croquettes au jambon serrano, es: Croquetas de jamón}
short: {en: Croquetas, fr: Croquetas, es: Croquetas}
description:
  en: A thin, crisp shell around a near-liquid béchamel full of serrano ham.
  fr: Une fine coque croustillante autour d'une béchamel coulante au jambon.
  es: Rebozado fino y una bechamel cremosísima, cargada de jamón.
cuisine: spanish
category: nibbles
picture:
  vessel: platter
  colour: navy
  layers:
    - {part: ham-croqueta, n: 4, place: row, at: [0, -14], spread: 52, turn: 8, size: 1.1}
    - {part: ham-croqueta, at: [-34, 34], turn: 10, size: 1.1, accent: '#fdf3d8'}
    - {part: ham-croqueta, at: [38, 36], turn: 170, size: 1.1, accent: '#fdf3d8'}
vibes: [indulgent, comforting]
effort: project
servings: 6
minutes: {active: 75, total: 345}
needs: [deep-frying]
smallest: {servings: 3, because: frying}
ingredients:
  - {item: butter, amount: 80 g}
  - {item: onion, amount: 1/2, prep: finely-chopped}
  - {item: serrano-ham, amount: 130 g, prep: finely-chopped}
  - {item: flour, amount: 120 g}
  - {item: milk, amount: 720 ml, prep: hot}
  - {item: nutmeg, amount: pinch}
  - {item: salt, amount: to taste}
  - {item: egg, amount: 2, prep: beaten}
  - {item: breadcrumbs, amount: 150 g}
  - {item: vegetable-oil, amount: for frying}
steps:
  - uses: [butter, onion, serrano-ham]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Melt the butter in a wide saucepan over medium-low heat and cook the onion for 8 minutes, until soft but not browned. Stir in the ham just until its fat turns clear.
    fr: Faites fondre le beurre dans une sauteuse à feu assez doux et laissez-y suer l'oignon 8 minutes, sans coloration. Ajoutez le jambon et remuez, juste le temps que son gras devienne translucide.
    es: Derrite la mantequilla en una cazuela a fuego medio-bajo y pocha la cebolla 8 minutos, hasta que esté blanda, sin que tome color. Añade el jamón y rehógalo solo hasta que su grasa se transparente.
  - uses: [flour 3/4]
    timers: [{en: Roux, fr: Roux, es: Harina}]
    en: Add three quarters of the flour and stir for 3 minutes, until it smells toasty.
    fr: Versez les trois quarts de la farine et remuez 3 minutes, jusqu'à ce qu'elle sente le biscuit.
    es: Echa tres cuartas partes de la harina y rehógala 3 minutos, hasta que pierda el olor a crudo.
  - uses: [milk, nutmeg, salt]
    timers: [{en: Béchamel, fr: Béchamel, es: Bechamel}]
    en: Whisk in the milk a ladle at a time. Stir constantly for 15–20 minutes, until very thick and pulling away from the pan. Add the nutmeg and taste before you salt.
    fr: Incorporez le lait louche par louche, au fouet. Remuez sans cesse 15 à 20 minutes, jusqu'à ce que la béchamel, très épaisse, se détache des parois. Ajoutez la muscade et goûtez avant de saler.
    es: Incorpora la leche cucharón a cucharón, con varillas. Remueve sin parar de 15 a 20 minutos, hasta que la bechamel espese mucho y se despegue de las paredes. Añade la nuez moscada y rectifica de sal.
  - timers: [{en: "Béchamel, chilling", fr: Béchamel au frais, es: Masa en la nevera}]
    en: Spread in a shallow dish and press plastic wrap onto the surface. Once it stops steaming, chill for 4 hours, until firm.
    fr: Étalez la béchamel dans un plat et filmez-la au contact. Dès qu'elle ne fume plus, réservez-la 4 heures au réfrigérateur, jusqu'à ce qu'elle soit ferme.
    es: Extiende la masa en una fuente y tápala con film pegado a la superficie. Cuando se temple, enfríala 4 horas en la nevera, hasta que esté firme.
  - uses: [flour 1/4, egg, breadcrumbs]
    en: Shape spoonfuls into logs the size of a cork. Roll them in the remaining flour, then the egg, then the breadcrumbs, leaving no bare spot, or they will burst.
    fr: Façonnez des croquettes de la taille d'un bouchon. Passez-les dans le reste de farine, puis dans l'œuf et enfin dans la chapelure, en les enrobant entièrement, sinon elles éclateront.
    es: Forma croquetas del tamaño de un tapón de corcho. Pásalas por el resto de la harina, el huevo y el pan rallado, cubriéndolas por completo para que no revienten.
  - uses: [vegetable-oil]
    timers: [{en: Croquetas, fr: Croquettes, es: Croquetas}]
    en: Fill a deep pot a third full of oil and heat to 180 °C (350 °F). Fry a few at a time for 2–3 minutes, until golden and hot inside. Drain on paper towels and let them cool a little.
    fr: Remplissez d'huile une casserole haute jusqu'au tiers et chauffez à 180 °C (350 °F). Faites frire les croquettes par petites quantités, 2 à 3 minutes, jusqu'à ce qu'elles soient dorées et chaudes à cœur. Égouttez-les sur du papier absorbant et laissez-les tiédir un peu.
    es: Llena de aceite una cazuela honda hasta un tercio de su altura y caliéntalo a 180 °C (350 °F). Fríe las croquetas en tandas pequeñas, de 2 a 3 minutos, hasta que estén doradas y calientes por dentro. Escúrrelas sobre papel de cocina y deja que se templen un poco.
