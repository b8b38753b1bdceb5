title: {en: Ratatouille, fr: Ratatouille, es: Ratatouille}
short: {en: Ratatouille, fr: Ratatouille, es: Ratatouille}
description:
  en: Summer vegetables, browned separately and then stewed together with thyme.
  fr: Les légumes d'été, dorés un à un puis mijotés ensemble avec du thym.
  es: Verduras de verano doradas por separado y guisadas juntas con tomillo.
cuisine: french
category: vegetables
picture:
  vessel: pot
  colour: yellow
  layers:
    - {part: sauce, colour: '#cf4a22'}
    - {part: chunk, of: red-bell-pepper, n: 10, size: 1.2, colour: '#e8401c'}
    - {part: stewed-eggplant, n: 12, size: 1.25}
    - {part: stewed-zucchini, n: 11, size: 1.2}
    - {part: tomato-wedge, n: 4}
    - {part: sprig, size: 1.5}
alsoFor: [lunch]
vibes: [light, comforting]
effort: medium
servings: 4
minutes: {active: 40, total: 70}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: olive-oil, amount: 4 tbsp}
  - {item: eggplant, amount: 500 g, prep: cubed}
  - {item: zucchini, amount: 500 g, prep: cubed}
  - {item: onion, amount: 1, prep: thin-half-moons}
  - {item: red-bell-pepper, amount: 2, prep: in-strips}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: garlic-clove, amount: 4, prep: chopped}
  - {item: tomato, amount: 600 g, prep: diced}
  - {item: thyme-sprig, amount: 4}
  - {item: bay-leaf, amount: 1}
  - {item: basil, amount: 10 g, prep: torn}
  - {item: black-pepper, amount: to taste}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [olive-oil 1/2, eggplant]
    timers: [{en: Eggplant, fr: Aubergines, es: Berenjena}]
    en: Heat half the oil in a heavy {pan} pot over medium-high heat. Fry the eggplant for 8 minutes, turning now and then, until golden and starting to slump. Move it to a bowl.
    fr: Chauffez la moitié de l'huile à feu assez vif dans une cocotte de {pan}. Faites-y revenir les aubergines 8 minutes en les retournant de temps en temps, jusqu'à ce qu'elles dorent et commencent à fondre. Réservez-les.
    es: Calienta la mitad del aceite a fuego medio-alto en una cazuela de {pan}. Saltea la berenjena 8 minutos, hasta que se dore y empiece a ablandarse. Pásala a un bol.
  - uses: [olive-oil 1/4, zucchini]
    timers: [{en: Zucchini, fr: Courgettes, es: Calabacín}]
    en: Add a little more oil and brown the zucchini for 5 minutes, until colored but still firm. Put it with the eggplant.
    fr: Rajoutez un peu d'huile et saisissez les courgettes 5 minutes, pour qu'elles colorent en restant fermes. Réservez-les avec les aubergines.
    es: Echa un poco más de aceite y dora el calabacín 5 minutos, hasta que tome color sin ablandarse. Júntalo con la berenjena.
  - uses: [olive-oil 1/4, onion, red-bell-pepper, salt]
    timers: [{en: Peppers, fr: Poivrons, es: Pimientos}]
    en: Lower the heat to medium. Cook the onion and peppers in the last of the oil with the salt for 8 minutes, until limp and sweet.
    fr: Baissez à feu moyen. Faites fondre l'oignon et les poivrons 8 minutes avec le reste de l'huile et le sel, jusqu'à ce qu'ils soient souples.
    es: Sofríe la cebolla y los pimientos con la sal y el resto del aceite 8 minutos a fuego medio, hasta que estén blandos.
  - uses: [garlic-clove, tomato, thyme-sprig, bay-leaf]
    timers: [{en: Tomatoes, fr: Tomates, es: Tomate}]
    en: Add the garlic, tomatoes, thyme and bay leaf. Cook for 5 minutes, scraping the bottom, until the tomatoes collapse.
    fr: Ajoutez l'ail, les tomates, le thym et le laurier. Laissez cuire 5 minutes en grattant le fond, jusqu'à ce que les tomates se défassent.
    es: Añade el ajo, el tomate, el tomillo y el laurel. Cocina 5 minutos raspando el fondo, hasta que el tomate se deshaga.
  - timers: [{en: Ratatouille, fr: Ratatouille, es: Ratatouille}]
    en: Return the browned vegetables and simmer, half covered, over low heat for 25 minutes, until everything is soft and the juices are thick.
    fr: Remettez les légumes dorés et laissez mijoter 25 minutes à feu doux, à demi couvert, jusqu'à ce que tout soit fondant et le jus épais.
    es: Vuelve a poner en la cazuela las verduras doradas y guisa 25 minutos a fuego bajo, a medio tapar, hasta que todo esté tierno y el jugo espese.
  - uses: [basil, black-pepper, country-bread]
    en: Pick out the thyme and bay, then fold in the basil and some black pepper. Serve warm rather than hot, with bread.
    fr: Retirez le thym et le laurier, puis incorporez délicatement le basilic et poivrez. Servez tiède plutôt que brûlant, avec du pain.
    es: Retira el tomillo y el laurel, y añade la albahaca y pimienta. Sirve más templado que caliente, con pan.
