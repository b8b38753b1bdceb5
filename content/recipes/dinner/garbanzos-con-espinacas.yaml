title: {en: Seville chickpeas with spinach, fr: Pois chiches aux épinards à la sévillane, es: Garbanzos con espinacas}
short: {en: Spanish chickpeas, fr: Pois chiches mijotés, es: Garbanzos sevillanos}
description:
  en: A thick, smoky stew bound with fried bread, garlic and cumin.
  fr: Un ragoût épais et fumé, lié au pain frit, à l'ail et au cumin.
  es: El guiso de las tabernas de Sevilla, con su majado de pan frito, ajo y comino.
cuisine: spanish
category: pulses
picture:
  vessel: earthen-casserole
  colour: clay
  layers:
    - {part: sauce, colour: '#a5521f'}
    - {part: spinach, n: 26, size: 1.25, colour: '#2f6428'}
    - {part: chickpeas, n: 60, size: 1.45}
    - {part: bread, at: [46, 50], turn: -40, over: true}
alsoFor: [lunch]
vibes: [comforting, cozy]
effort: easy
servings: 4
minutes: {active: 20, total: 30}
needs: []
pan: {kind: skillet, cm: [26]}
ingredients:
  - {item: olive-oil, amount: 5 tbsp}
  - {item: country-bread, amount: 60 g, prep: cubed}
  - {item: garlic-clove, amount: 5, prep: sliced}
  - {item: ground-cumin, amount: 1 1/2 tsp}
  - {item: sherry-vinegar, amount: 1 tbsp}
  - {item: salt, amount: 1 tsp}
  - {item: water, amount: 300 ml}
  - {item: smoked-paprika, amount: 2 tsp}
  - {item: passata, amount: 120 ml}
  - {item: spinach, amount: 500 g}
  - {item: chickpeas, amount: 720 g, prep: then-rinsed}
  - {item: baguette, amount: to serve}
steps:
  - uses: [olive-oil 4/5, country-bread, garlic-clove]
    timers: [{en: Bread, fr: Pain, es: Pan}]
    en: Heat most of the oil in a {pan} pot over medium heat. Fry the bread and garlic for 4 minutes, turning, until golden all over, and scoop them into a mortar.
    fr: Chauffez presque toute l'huile dans une cocotte de {pan}, à feu moyen. Faites-y frire le pain de campagne et l'ail 4 minutes en les retournant, jusqu'à ce qu'ils soient dorés partout, puis mettez-les dans un mortier.
    es: Calienta casi todo el aceite en una cazuela de {pan} a fuego medio. Fríe el pan de hogaza y los ajos 4 minutos, dándoles vueltas, hasta que estén dorados por igual, y pásalos al mortero.
  - uses: [ground-cumin, sherry-vinegar, salt, water 1/5]
    en: Pound them with the cumin, vinegar and salt, working in a splash of the water to make a thick paste.
    fr: Pilez-les avec le cumin, le vinaigre et le sel, en ajoutant un peu d'eau pour obtenir une pâte épaisse.
    es: Májalos con el comino, el vinagre y la sal, añadiendo una pequeña parte del agua hasta tener una pasta espesa.
  - uses: [olive-oil 1/5, smoked-paprika, passata]
    timers: [{en: Tomato, fr: Coulis de tomate, es: Tomate}]
    en: Off the heat, stir the paprika into the pot with the remaining oil, then quickly add the passata so that it cannot scorch. Cook over medium heat for 3 minutes, until jammy.
    fr: Hors du feu, mettez le reste d'huile et le paprika dans la cocotte, remuez, puis versez aussitôt le coulis pour que l'épice ne brûle pas. Faites épaissir 3 minutes à feu moyen.
    es: Fuera del fuego, echa a la cazuela el aceite restante y el pimentón, y, para que este no se queme, añade enseguida el tomate. Sofríelo 3 minutos a fuego medio, hasta que espese.
  - uses: [spinach]
    timers: [{en: Spinach, fr: Épinards, es: Espinacas}]
    en: Add the spinach by the handful and turn it for 3 minutes, until it has all wilted.
    fr: Ajoutez les épinards par poignées et remuez 3 minutes, jusqu'à ce qu'ils soient tombés.
    es: Añade las espinacas a puñados y dales vueltas 3 minutos, hasta que mengüen.
  - uses: [chickpeas, water 4/5, baguette]
    timers: [{en: Chickpeas, fr: Pois chiches, es: Garbanzos}]
    en: Stir in the chickpeas, the bread paste and the rest of the water. Simmer gently for 10 minutes, until moist and creamy rather than soupy. Add a splash of water if it starts to stick. Serve with the baguette.
    fr: Incorporez les pois chiches, la pâte de pain et le reste de l'eau. Laissez mijoter 10 minutes, jusqu'à ce que l'ensemble soit onctueux, sans être liquide. Ajoutez un peu d'eau si le fond attache. Servez avec de la baguette.
    es: Incorpora los garbanzos, el majado y el resto del agua. Cuece a fuego suave 10 minutos, hasta que queden melosos, no caldosos. Añade un chorrito de agua si empiezan a pegarse. Sirve con el pan de barra.
