title: {en: Esquites, fr: Esquites (maïs grillé à la mexicaine), es: Esquites}
short: {en: Esquites, fr: Esquites, es: Esquites}
description:
  en: Cups of charred street corn with mayonnaise, salty cheese, chili and lime.
  fr: Du maïs grillé en gobelet, avec mayonnaise, fromage, piment et citron vert.
  es: Vasitos de maíz salteado con mayonesa, queso, chile y lima, como en la calle.
cuisine: mexican
category: vegetables
picture:
  vessel: side-bowl
  colour: navy
  layers:
    - {part: sauce, colour: '#d9a52a'}
    - {part: corn, n: 110, at: [0, -10], spread: [76, 42], size: 1.9}
    - {part: flakes, of: corn, n: 16, at: [0, -14], spread: [60, 30], size: 1.6, colour: '#63300f'}
    - {part: dollop, at: [0, -26], size: 1.3}
    - {part: dice, of: queso-fresco, n: 20, at: [0, -20], spread: [42, 22], size: 0.7, colour: white}
    - {part: dusting, of: cayenne, at: [0, -26], spread: [22, 14], colour: red}
    - {part: flat-leaf, n: 4, at: [0, -14], spread: [54, 24]}
    - {part: citrus-wedge, at: [62, -42], colour: lime, size: 1.5, turn: 30, over: true}
vibes: [indulgent, adventurous, comforting]
effort: easy
servings: 4
minutes: {active: 25, total: 25}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: corn, amount: 500 g, prep: patted-dry}
  - {item: butter, amount: 20 g}
  - {item: onion, amount: 1/2, prep: finely-chopped}
  - {item: jalapeno, amount: 1, prep: seeded-chopped}
  - {item: salt, amount: 1/2 tsp}
  - {item: water, amount: 120 ml}
  - {item: lime-juice, amount: 2 tbsp}
  - {item: cilantro, amount: 3 tbsp, prep: chopped}
  - {item: mayonnaise, amount: 4 tbsp}
  - {item: queso-fresco, amount: 60 g, prep: crumbled}
  - {item: cayenne, amount: 1/4 tsp}
steps:
  - uses: [vegetable-oil, corn]
    timers: [{en: Corn, fr: Maïs, es: Maíz}]
    en: Heat the oil in a {pan} skillet over high heat. Add the corn and cook for 6–7 minutes, seldom stirring, until well spotted with brown. Stand back, as kernels may jump.
    fr: Chauffez l'huile à feu vif dans une poêle de {pan}. Faites-y griller le maïs 6 à 7 minutes en remuant peu, jusqu'à ce qu'il soit tacheté de brun. Attention, les grains peuvent sauter.
    es: Calienta el aceite a fuego fuerte en una sartén de {pan}. Saltea el maíz de 6 a 7 minutos, removiendo poco, hasta que tenga manchas oscuras. Cuidado, que algún grano salta.
  - uses: [butter, onion, jalapeno, salt]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Lower the heat to medium. Add the butter, onion, jalapeño and salt and stir for 3 minutes, until the onion softens.
    fr: Baissez à feu moyen. Ajoutez le beurre, l'oignon, le jalapeño et le sel, et remuez 3 minutes, le temps que l'oignon fonde.
    es: Añade la mantequilla, la cebolla, el jalapeño y la sal y rehoga 3 minutos a fuego medio, hasta que la cebolla se ablande.
  - uses: [water]
    timers: [{en: Broth, fr: Réduction du jus, es: Caldo}]
    en: Pour in the water, scrape up the browned bits and simmer for 2 minutes, until only a little buttery broth is left.
    fr: Versez l'eau, décollez les sucs et laissez frémir 2 minutes, jusqu'à ce qu'il ne reste qu'un fond de jus.
    es: Vierte el agua, raspa el fondo y deja hervir 2 minutos, hasta que quede solo un poco de caldo.
  - uses: [lime-juice, cilantro]
    en: Off the heat, stir in the lime juice and cilantro and spoon into cups.
    fr: Hors du feu, incorporez le jus de citron vert et la coriandre, puis répartissez dans des gobelets.
    es: Fuera del fuego, agrega el zumo de lima y el cilantro y reparte en vasos.
  - uses: [mayonnaise, queso-fresco, cayenne]
    en: Top with the mayonnaise, queso fresco (or cotija or feta) and cayenne, and let everyone stir their own while it is hot.
    fr: Garnissez de mayonnaise, de queso fresco (ou de feta) et de piment de Cayenne. Chacun mélange sa part tant qu'elle est chaude.
    es: Termina con la mayonesa, el queso fresco (o cotija o feta) y la cayena. Sirve caliente y deja que cada comensal mezcle su ración.
