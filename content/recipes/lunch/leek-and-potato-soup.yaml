title: {en: Leek and potato soup, fr: Soupe poireaux-pommes de terre, es: Crema de puerro y patata}
short: {en: Leek soup, fr: Soupe de poireaux, es: Crema de puerros}
description:
  en: Buttery leeks and floury potatoes, simmered into a mild, soothing bowl.
  fr: Des poireaux fondus au beurre pour la plus douce des soupes de famille.
  es: Puerros pochados en mantequilla y patata, en una crema suave que reconforta.
cuisine: french
category: soup
picture:
  vessel: side-bowl
  colour: navy
  layers:
    - {part: puree, colour: '#e6e6ae'}
    - {part: swirl, spread: [54, 25]}
    - {part: disc, of: leek, n: 5, at: [-16, -12], spread: [26, 12], colour: '#a9cf6e'}
    - {part: onion-ring, n: 5, at: [-16, -12], spread: [26, 12], size: 0.7, colour: '#6fa53c'}
    - {part: chunk, of: potato, n: 4, at: [32, -6], spread: [18, 12], colour: '#f8e09a'}
    - {part: herbs, n: 20}
    - {part: bread, at: [52, 66], turn: -15, over: true}
alsoFor: [dinner]
vibes: [comforting, cozy]
effort: medium
servings: 4
minutes: {active: 25, total: 55}
needs: [blender]
smallest: {servings: 2, because: blend}
ingredients:
  - {item: leek, amount: 3}
  - {item: butter, amount: 40 g}
  - {item: salt, amount: 3/4 tsp}
  - {item: potato, amount: 500 g, prep: peeled-diced}
  - {item: vegetable-stock, amount: 1 l}
  - {item: bay-leaf, amount: 1}
  - {item: heavy-cream, amount: 60 ml}
  - {item: black-pepper, amount: to taste}
  - {item: chives, amount: 2 tbsp, prep: snipped}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [leek]
    en: Trim the roots and dark tops from the leeks. Slice the rest thinly, swish in a bowl of water and lift out, leaving the grit behind.
    fr: Ôtez les racines et le vert foncé des poireaux. Émincez le reste, brassez-le dans un saladier d'eau et sortez-le à la main pour laisser le sable au fond.
    es: Quita a los puerros la raíz y la parte verde oscura. Córtalos en rodajas finas, lávalos en un bol de agua y sácalos con la mano para que la tierra se quede en el fondo.
  - uses: [butter, salt]
    timers: [{en: Leeks, fr: Poireaux, es: Puerros}]
    en: Melt the butter in a large pot over medium-low heat. Add the leeks and salt, cover and cook for 10 minutes, stirring now and then, until silky with no browning.
    fr: Faites fondre le beurre dans une marmite à feu assez doux. Ajoutez les poireaux et le sel, couvrez et laissez étuver 10 minutes en remuant de temps en temps, jusqu'à ce que les poireaux soient fondants, sans coloration.
    es: Derrite la mantequilla en una olla a fuego medio-bajo. Añade los puerros y la sal, tapa y pocha 10 minutos, removiendo de vez en cuando, hasta que estén melosos, sin que se doren.
  - uses: [potato, vegetable-stock, bay-leaf]
    timers: [{en: Soup, fr: Soupe, es: Crema}]
    en: Add the potatoes, stock and bay leaf and bring to a boil. Simmer half covered for 20 minutes, until the potatoes crush against the side of the pot.
    fr: Ajoutez les pommes de terre, le bouillon et le laurier, et portez à ébullition. Laissez mijoter 20 minutes à demi couvert, jusqu'à ce que les pommes de terre s'écrasent contre la paroi.
    es: Incorpora las patatas, el caldo y el laurel y lleva a ebullición. Cuece a medio tapar 20 minutos, hasta que la patata se deshaga al apretarla.
  - en: Take off the heat and remove the bay leaf. Purée with an immersion blender only until smooth; longer makes potato gluey.
    fr: Hors du feu, retirez le laurier. Passez la soupe au mixeur plongeant juste assez pour qu'elle soit lisse ; trop mixée, elle deviendrait collante.
    es: Aparta del fuego y retira el laurel. Tritura con la batidora de mano solo hasta obtener una crema fina; si te pasas, la patata se volverá pegajosa.
  - uses: [heavy-cream, black-pepper, chives, country-bread]
    en: Stir in the cream and some pepper and warm through without boiling. Serve sprinkled with the chives, with bread.
    fr: Incorporez la crème, poivrez et réchauffez sans faire bouillir. Parsemez de ciboulette et servez avec du pain.
    es: Añade la nata y un poco de pimienta y calienta sin que hierva. Sirve con el cebollino por encima y acompaña con pan.
