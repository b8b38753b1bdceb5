title: {en: Lasagna bolognese, fr: Lasagnes à la bolognaise, es: Lasaña a la boloñesa}
short: {en: Lasagna, fr: Lasagnes, es: Lasaña}
description:
  en: Thin layers of slow-cooked ragù, béchamel and Parmesan, with crisp corners to fight over.
  fr: Ragù mijoté, béchamel et parmesan en fines couches, avec des coins gratinés à se disputer.
  es: Capas finas de ragú hecho a fuego lento, bechamel y parmesano, con las esquinas tostadas.
cuisine: italian
category: pasta
picture:
  vessel: side-plate
  colour: blue
  layers:
    - {part: sauce, at: [0, 44], spread: [72, 26], colour: '#bd3d1c'}
    - {part: lasagna-square, at: [0, 8], size: 1.1}
    - {part: grated-cheese, n: 14, at: [0, -28], spread: [40, 14]}
alsoFor: [lunch]
vibes: [comforting, indulgent, cozy]
effort: project
servings: 8
minutes: {active: 60, total: 230}
needs: [oven]
smallest: {servings: 4, because: simmer}
pan: {kind: dish, cm: [23, 33]}
ingredients:
  - {item: olive-oil, amount: 2 tbsp}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: carrot, amount: 2, prep: finely-diced}
  - {item: celery-stalk, amount: 2, prep: finely-diced}
  - {item: ground-beef, amount: 500 g}
  - {item: ground-pork, amount: 300 g}
  - {item: salt, amount: 3 tsp}
  - {item: tomato-paste, amount: 2 tbsp}
  - {item: white-wine, amount: 180 ml}
  - {item: passata, amount: 720 ml}
  - {item: water, amount: 360 ml}
  - {item: butter, amount: 80 g}
  - {item: flour, amount: 70 g}
  - {item: milk, amount: 1080 ml}
  - {item: nutmeg, amount: 1/4 tsp}
  - {item: lasagna-sheets, amount: 350 g}
  - {item: parmesan, amount: 150 g, prep: grated}
steps:
  - uses: [olive-oil, onion, carrot, celery-stalk]
    timers: [{en: Vegetables, fr: Légumes, es: Sofrito}]
    en: In a large heavy pot, cook the onion, carrots and celery in the oil over medium heat for 10 minutes, until soft and sweet.
    fr: Dans une grande cocotte, faites fondre l'oignon, les carottes et le céleri dans l'huile 10 minutes à feu moyen, jusqu'à ce qu'ils soient tendres.
    es: En una cazuela grande, pocha la cebolla, las zanahorias y el apio en el aceite 10 minutos a fuego medio, hasta que estén blandos.
  - uses: [ground-beef, ground-pork, salt 2/3, tomato-paste, white-wine]
    timers: [{en: Meat, fr: Viande, es: Carne}, {en: Wine, fr: Vin, es: Vino}]
    en: Raise the heat, add the beef, pork and most of the salt and crumble for 12 minutes, until the meat sizzles and browns. Stir in the tomato paste and wine and boil for 3 minutes, until dry.
    fr: Montez le feu, ajoutez le bœuf, le porc et la plus grande partie du sel, et faites revenir 12 minutes en égrenant la viande, jusqu'à ce qu'elle soit dorée. Incorporez le concentré et le vin et faites bouillir 3 minutes, jusqu'à évaporation.
    es: Sube el fuego, añade la carne de ternera, la de cerdo y la mayor parte de la sal y rehoga 12 minutos, desmenuzando la carne, hasta que se dore. Agrega el concentrado de tomate y el vino y hierve 3 minutos, hasta que se evapore el líquido.
  - uses: [passata, water]
    timers: [{en: Ragù, fr: Ragù, es: Ragú}]
    en: Add the passata and water. Cook at the barest bubble, lid ajar, for 90 minutes, stirring now and then, until rich but still loose; the dry pasta needs that moisture. Top up with water if it gets thick.
    fr: Versez le coulis et l'eau. Laissez à peine frémir 90 minutes, couvercle entrouvert, en remuant parfois. La sauce doit être corsée mais encore fluide, car les pâtes vont la boire. Ajoutez de l'eau si elle épaissit trop.
    es: Vierte el tomate triturado y el agua. Cuece 90 minutos con el fuego al mínimo, a medio tapar y removiendo de vez en cuando, hasta que el ragú esté concentrado pero aún jugoso, porque la pasta absorberá líquido. Añade agua si espesa demasiado.
  - uses: [butter, flour]
    timers: [{en: Roux, fr: Roux, es: Harina}]
    en: For the béchamel, melt the butter in a saucepan over medium heat and stir in the flour for 2 minutes, until foamy but pale.
    fr: Pour la béchamel, faites fondre le beurre à feu moyen et cuisez-y la farine 2 minutes en remuant, jusqu'à ce que le roux mousse sans colorer.
    es: Para la bechamel, derrite la mantequilla a fuego medio y rehoga la harina 2 minutos, hasta que espume sin dorarse.
  - uses: [milk, nutmeg, salt 1/3]
    timers: [{en: Béchamel, fr: Béchamel, es: Bechamel}]
    en: Whisk in the milk little by little, bring to a simmer and cook for 5 minutes, until like thin custard. Add the nutmeg and remaining salt. Heat the oven to 190 °C (375 °F).
    fr: Incorporez le lait petit à petit au fouet et laissez frémir 5 minutes, jusqu'à obtenir la consistance d'une crème anglaise. Ajoutez la muscade et le reste du sel. Préchauffez le four à 190 °C (375 °F).
    es: Añade la leche poco a poco, batiendo, y cuece 5 minutos desde que hierva, hasta que la salsa tenga la textura de unas natillas ligeras. Sazona con la nuez moscada y la sal restante. Precalienta el horno a 190 °C (375 °F).
  - uses: [lasagna-sheets, parmesan]
    en: Smear a {pan} dish with ragù. Build thin layers of lasagna sheets, ragù, béchamel and Parmesan, covering the pasta to its corners. Save enough béchamel and cheese to blanket the top.
    fr: Étalez un peu de ragù dans un plat de {pan}. Alternez en couches fines lasagnes, ragù, béchamel et parmesan, en couvrant bien les angles. Terminez par une bonne couche de béchamel et de fromage.
    es: Unta con ragú una fuente de {pan}. Alterna las placas de lasaña con capas finas de ragú, bechamel y parmesano, cubriendo bien la pasta hasta las esquinas. Termina con una buena capa de bechamel y queso.
  - timers: [{en: 'Lasagna, remove foil', fr: "Lasagnes, ôter l'aluminium", es: 'Lasaña, destapar'}, {en: Browning lasagna, fr: Lasagnes à découvert, es: Dorar la lasaña}]
    en: Tent with foil and bake for 25 minutes, until bubbling at the sides. Uncover and bake for 20–25 minutes, until blistered and tender under a knife.
    fr: Couvrez de papier d'aluminium et enfournez 25 minutes, jusqu'à ce que les bords bouillonnent. Découvrez et laissez gratiner 20 à 25 minutes ; une lame de couteau doit s'enfoncer sans peine.
    es: Cubre con papel de aluminio y hornea 25 minutos, hasta que burbujee por los lados. Destapa y hornea de 20 a 25 minutos más, hasta que la superficie se dore y el cuchillo entre sin esfuerzo.
  - timers: [{en: Resting lasagna, fr: Repos des lasagnes, es: Reposo de la lasaña}]
    en: Wait 20 minutes before cutting, so that the layers set and come out in clean squares.
    fr: Patientez 20 minutes avant de couper, pour que les parts se tiennent.
    es: Espera 20 minutos antes de cortar, para que las capas se asienten y las porciones salgan enteras.
