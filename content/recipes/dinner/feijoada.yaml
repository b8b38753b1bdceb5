title: {en: Feijoada, fr: Feijoada brésilienne, es: Feijoada brasileña}
short: {en: Feijoada, fr: Feijoada, es: Feijoada}
description:
  en: Brazil's feast of black beans and smoky pork, with rice, garlicky greens and orange.
  fr: Le festin de haricots noirs et de porc fumé, avec riz, chou à l'ail et orange.
  es: El festín de frijoles negros y cerdo ahumado, con arroz, col al ajillo y naranja.
cuisine: brazilian
category: stew
picture:
  vessel: plate
  colour: sage
  layers:
    - {part: rice, at: [-36, -34], spread: 36}
    - {part: julienne, of: kale, n: 40, at: [36, -40], spread: [20, 16], colour: spinach}
    - {part: sauce, at: [0, 26], spread: [60, 46], colour: '#3f2a28'}
    - {part: beans, n: 44, at: [0, 26], spread: [52, 38], size: 1.3, colour: '#33262c'}
    - {part: meat, n: 4, at: [0, 26], spread: [36, 24], size: 1.2, colour: '#a5582c'}
    - {part: sausage-slice, n: 6, at: [0, 26], spread: [42, 28], size: 1.25}
    - {part: citrus-slice, n: 2, place: row, at: [62, 2], spread: 12, size: 1.2, turn: 80, colour: orange}
alsoFor: [lunch]
vibes: [cozy, comforting, indulgent]
effort: project
servings: 8
minutes: {active: 60, total: 710}
needs: []
pan: {kind: skillet, cm: [30]}
smallest: {servings: 4, because: simmer}
ingredients:
  - {item: dried-black-beans, amount: 600 g}
  - {item: water, amount: 2400 ml}
  - {item: bay-leaf, amount: 3}
  - {item: bacon, amount: 200 g, prep: diced}
  - {item: pork-ribs, amount: 700 g}
  - {item: pork-shoulder, amount: 500 g, prep: in-chunks}
  - {item: salt, amount: 3 tsp}
  - {item: smoked-sausage, amount: 400 g, prep: in-thick-slices}
  - {item: onion, amount: 2, prep: finely-chopped}
  - {item: garlic-clove, amount: 8, prep: finely-chopped}
  - {item: rice, amount: 500 g, prep: rinsed}
  - {item: vegetable-oil, amount: 2 tbsp}
  - {item: kale, amount: 400 g, prep: shredded}
  - {item: orange, amount: 4, prep: in-wedges}
steps:
  - uses: [dried-black-beans]
    timers: [{en: Soaking beans, fr: Trempage des haricots, es: Remojo de los frijoles}]
    en: Soak the beans under plenty of cold water for 8 hours, until plump, then drain and rinse them.
    fr: Faites tremper les haricots 8 heures dans beaucoup d'eau froide, jusqu'à ce qu'ils aient gonflé, puis égouttez-les et rincez-les.
    es: Pon los frijoles (alubias negras) en remojo 8 horas en abundante agua fría, hasta que se hinchen. Escúrrelos y enjuágalos.
  - uses: [water, bay-leaf]
    timers: [{en: 'Beans, hard boil', fr: Haricots à gros bouillons, es: 'Frijoles, hervor fuerte'}]
    en: Put them in a deep {pan} pot with the water and bay leaves. Boil hard for 10 minutes, skimming until the foam clears, then turn the heat to low.
    fr: Mettez-les dans un faitout de {pan} avec l'eau indiquée et le laurier. Faites bouillir 10 minutes à gros bouillons en écumant bien, puis passez à feu doux.
    es: Ponlos en una olla alta de {pan} con el agua indicada y el laurel. Hiérvelos a borbotones 10 minutos, espumando hasta que el caldo quede limpio, y baja el fuego.
  - uses: [bacon, pork-ribs, pork-shoulder, salt 1/2]
    timers: [{en: Bacon, fr: Poitrine fumée, es: Beicon}, {en: Pork, fr: Porc, es: Cerdo}]
    en: Crisp the bacon in a large frying pan over medium-high heat for 5 minutes and add it to the beans. Cut the ribs apart, season them and the shoulder with half the salt, and fry in the fat for 8 minutes a batch, until browned.
    fr: Dorez la poitrine fumée 5 minutes à feu assez vif dans une grande poêle et ajoutez-la aux haricots. Séparez les travers, assaisonnez-les, ainsi que l'épaule, avec la moitié du sel et faites colorer ces viandes dans le gras, 8 minutes par fournée.
    es: Dora el beicon 5 minutos a fuego medio-alto en una sartén grande y échalo a la olla. Separa las costillas y júntalas con la paleta. Sazona esta carne con la mitad de la sal y dórala en la grasa del beicon, 8 minutos por tanda.
  - timers: [{en: Beans, fr: Haricots, es: Frijoles}]
    en: Add the pork to the pot, keeping the fat in the pan. Simmer with the lid ajar for 2 hours, until the beans are creamy and the ribs loosen. Top up with hot water if the beans show.
    fr: Plongez le porc dans le faitout et gardez le gras dans la poêle. Laissez mijoter 2 heures, couvercle entrouvert, jusqu'à ce que les haricots soient fondants et que les os se détachent. Ajoutez de l'eau chaude si les haricots ne sont plus immergés.
    es: Pasa el cerdo a la olla y guarda la grasa en la sartén. Cuece 2 horas a medio tapar, hasta que los frijoles estén cremosos y la carne de las costillas se separe del hueso. Añade agua caliente si los frijoles quedan al descubierto.
  - uses: [smoked-sausage, onion, garlic-clove 3/4]
    timers: [{en: Onions, fr: Oignons, es: Sofrito}]
    en: Fry the sausage, onions and most of the garlic in the saved fat over medium heat for 10 minutes, until golden. Mash a few ladles of beans into them and scrape it all into the pot.
    fr: Faites dorer la saucisse, les oignons et presque tout l'ail dans le gras réservé, 10 minutes à feu moyen. Écrasez-y quelques louches de haricots et reversez le tout dans le faitout.
    es: Sofríe la salchicha, las cebollas y casi todo el ajo en la grasa reservada 10 minutos a fuego medio, hasta que se doren. Aplasta encima unos cucharones de frijoles y vuélcalo todo en la olla.
  - timers: [{en: Feijoada, fr: Feijoada, es: Feijoada}]
    en: Simmer uncovered for 30 minutes, stirring from the bottom now and then, until the broth is thick and black.
    fr: Laissez réduire 30 minutes à découvert en raclant parfois le fond, jusqu'à ce que le jus soit épais et noir.
    es: Cuece destapado 30 minutos, removiendo el fondo de vez en cuando, hasta que el caldo esté espeso y negro.
  - uses: [rice, salt 1/3]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: While it thickens, boil the rice in ample water with most of the remaining salt for 12 minutes, until tender, and drain.
    fr: Pendant ce temps, faites cuire le riz 12 minutes à grande eau avec une bonne part du sel restant. Égouttez-le dès qu'il est tendre.
    es: Mientras espesa, hierve el arroz 12 minutos en agua abundante con buena parte de la sal que queda, hasta que esté tierno, y escúrrelo.
  - uses: [vegetable-oil, garlic-clove 1/4, kale, salt 1/6, orange]
    timers: [{en: Greens, fr: Chou, es: Col}]
    en: Toss the kale in the oil with the last of the garlic and salt over high heat for 3 minutes, until glossy and just wilted. Serve the beans and meats with the rice, greens and oranges.
    fr: Faites sauter le chou dans l'huile avec le reste d'ail et de sel 3 minutes à feu vif, jusqu'à ce qu'il soit brillant et tout juste attendri. Servez haricots et viandes avec le riz, le chou et les oranges.
    es: Saltea la col en el aceite con el resto del ajo y de la sal 3 minutos a fuego fuerte, hasta que brille y se ablande un poco. Sirve los frijoles y las carnes con el arroz, la col y las naranjas.
