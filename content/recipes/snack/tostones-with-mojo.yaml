title: {en: Tostones with garlic mojo, fr: Tostones et sauce mojo à l'ail, es: Tostones con mojo de ajo}
short: {en: Tostones, fr: Tostones, es: Tostones}
description:
  en: Green plantain fried, smashed and fried again, with a sharp garlic dip.
  fr: De la banane plantain frite, aplatie puis refrite, et une sauce à l'ail et aux agrumes.
  es: Plátano verde frito, aplastado y vuelto a freír, con un mojo de ajo y cítricos.
cuisine: cuban
category: nibbles
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: smashed-toston, n: 7, place: ring, spread: 54, size: 1.02}
    - {part: ramekin, size: 1.25, colour: '#e9cf62'}
    - {part: dice, of: garlic-clove, n: 12, spread: 16, size: 0.5, colour: white}
    - {part: herbs, n: 8, spread: 15}
vibes: [adventurous, indulgent]
effort: medium
servings: 4
minutes: {active: 50, total: 55}
needs: [deep-frying]
smallest: {servings: 2, because: frying}
ingredients:
  - {item: garlic-clove, amount: 4}
  - {item: salt, amount: 1 tsp}
  - {item: dried-oregano, amount: 1/2 tsp}
  - {item: olive-oil, amount: 60 ml}
  - {item: orange-juice, amount: 3 tbsp}
  - {item: lime-juice, amount: 2 tbsp}
  - {item: plantain, amount: 3}
  - {item: vegetable-oil, amount: for frying}
steps:
  - uses: [garlic-clove, salt 1/2, dried-oregano, olive-oil, orange-juice, lime-juice]
    en: Pound the garlic with half the salt and the oregano and put it in a heatproof bowl. Warm the olive oil until it shimmers and pour it over. When the sizzling stops, stir in the orange juice and lime juice.
    fr: Pilez l'ail avec l'origan et la moitié du sel, puis mettez le tout dans un bol résistant à la chaleur. Faites bien chauffer l'huile d'olive et versez-la dessus. Quand elle ne grésille plus, incorporez les jus d'orange et de citron vert pour terminer le mojo.
    es: Maja el ajo con el orégano y la mitad de la sal y ponlo en un cuenco resistente al calor. Calienta bien el aceite de oliva, viértelo encima y, cuando deje de chisporrotear, añade los zumos de naranja y de lima.
  - uses: [plantain]
    en: Use hard, green plantains. Trim the ends, slit the skin along the ridges and pry it off with your thumb. Cut into rounds as thick as two fingers.
    fr: Prenez des bananes plantains vertes et dures. Ôtez les bouts, fendez la peau le long des arêtes et décollez-la avec le pouce. Coupez des tronçons de deux doigts d'épaisseur.
    es: Usa plátanos machos verdes y duros. Corta las puntas, haz unos cortes a lo largo de la piel y despégala con el pulgar. Corta los plátanos en rodajas de dos dedos de grosor.
  - uses: [vegetable-oil]
    timers: [{en: 'Plantain, first fry', fr: 'Plantain, premier bain', es: 'Plátano, primera fritura'}]
    en: Fill a deep pan a third full of vegetable oil and heat to 160 °C (325 °F). Fry the rounds, in batches if they crowd the pan, for 6–7 minutes, turning, until bright yellow and tender to a knife. Lift out.
    fr: Remplissez d'huile neutre une sauteuse haute jusqu'au tiers et chauffez à 160 °C (325 °F). Faites frire les tronçons, en plusieurs fois au besoin, 6 à 7 minutes en les tournant, jusqu'à ce qu'ils soient jaune vif et tendres. Égouttez.
    es: Llena de aceite de girasol una sartén honda hasta un tercio de su altura y caliéntalo a 160 °C (325 °F). Fríe las rodajas, por tandas si hace falta, de 6 a 7 minutos, dándoles la vuelta, hasta que estén de un amarillo vivo y tiernas. Sácalas.
  - en: While they are hot, flatten each one between sheets of parchment with the bottom of a mug, to the thickness of a pencil.
    fr: Tant que les tronçons sont chauds, aplatissez-les sous le fond d'une tasse, entre des feuilles de papier cuisson, à l'épaisseur d'un crayon.
    es: Aún calientes, aplástalas entre hojas de papel de horno con la base de una taza hasta dejarlas del grosor de un lápiz.
  - timers: [{en: 'Plantain, second fry', fr: 'Plantain, second bain', es: 'Plátano, segunda fritura'}]
    en: Raise the oil to 190 °C (375 °F) and fry in batches for 2–3 minutes, turning once, until golden with crisp, ragged edges.
    fr: Montez l'huile à 190 °C (375 °F) et faites frire les tostones en plusieurs fois, 2 à 3 minutes, en les retournant à mi-cuisson, jusqu'à ce que les bords soient dorés et croustillants.
    es: Sube la temperatura del aceite a 190 °C (375 °F) y fríelas por tandas de 2 a 3 minutos, dándoles la vuelta una vez, hasta que estén doradas y con los bordes crujientes.
  - uses: [salt 1/2]
    en: Drain on paper towels, sprinkle with the remaining salt and dip in the mojo.
    fr: Égouttez sur du papier absorbant, saupoudrez du reste de sel et servez avec le mojo.
    es: Escurre los tostones sobre papel de cocina, sazónalos con el resto de la sal y sírvelos con el mojo.
