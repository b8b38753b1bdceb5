title: {en: Tostones with garlic mojo, fr: Tostones et sauce mojo à l'ail, es: Tostones con mojo de ajo}
short: {en: Tostones, fr: Tostones, es: Tostones}
description:
  en: Green plantain fried, smashed and fried again, with a sharp garlic dip.
  fr: De la banane plantain frite, aplatie puis refrite, et une sauce ail et agrumes.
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
minutes: {active: 45, total: 45}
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
    fr: Pilez l'ail avec la moitié du sel et l'origan, dans un bol résistant à la chaleur. Versez dessus l'huile d'olive bien chaude. Quand elle ne grésille plus, ajoutez les jus d'orange et de citron vert.
    es: Maja el ajo con la mitad de la sal y el orégano en un cuenco que aguante el calor. Vierte encima el aceite de oliva bien caliente y, cuando deje de chisporrotear, añade los zumos de naranja y de lima.
  - uses: [plantain]
    en: Use hard, green plantains. Trim the ends, slit the skin along the ridges and pry it off with your thumb. Cut into rounds as thick as two fingers.
    fr: Prenez des bananes plantains vertes et dures. Ôtez les bouts, fendez la peau le long des arêtes et décollez-la au pouce. Coupez des tronçons de deux doigts d'épaisseur.
    es: Usa plátanos machos verdes y duros. Corta las puntas, raja la piel a lo largo y despégala con el pulgar. Pártelos en rodajas de dos dedos de grosor.
  - uses: [vegetable-oil]
    timers: [{en: 'Plantain, first fry', fr: 'Plantain, premier bain', es: 'Plátano, primera fritura'}]
    en: Fill a deep pan a third full of vegetable oil and heat to 160 °C (325 °F). Fry the rounds for 6–7 minutes, turning, until bright yellow and tender to a knife. Lift out.
    fr: Remplissez une sauteuse haute d'huile neutre au tiers et chauffez à 160 °C (325 °F). Faites frire les tronçons 6 à 7 minutes en les tournant, jusqu'à ce qu'ils soient jaune vif et tendres. Égouttez.
    es: Llena una sartén honda de aceite de girasol hasta un tercio y caliéntalo a 160 °C (325 °F). Fríe las rodajas de 6 a 7 minutos, girándolas, hasta que estén amarillas y tiernas. Sácalas.
  - en: While they are hot, flatten each one between sheets of parchment with the bottom of a mug, to the thickness of a pencil.
    fr: Tant qu'ils sont chauds, aplatissez-les sous le fond d'une tasse, entre des feuilles de papier cuisson, à l'épaisseur d'un crayon.
    es: Aún calientes, aplástalas entre hojas de papel de horno con la base de una taza hasta dejarlas del grosor de un lápiz.
  - timers: [{en: 'Plantain, second fry', fr: 'Plantain, second bain', es: 'Plátano, segunda fritura'}]
    en: Raise the oil to 190 °C (375 °F) and fry in batches for 2–3 minutes, turning once, until golden with crisp, ragged edges.
    fr: Montez l'huile à 190 °C (375 °F) et faites-les frire en plusieurs fois, 2 à 3 minutes, en les retournant, jusqu'à ce que les bords soient dorés et croustillants.
    es: Sube el aceite a 190 °C (375 °F) y fríelas por tandas de 2 a 3 minutos, dándoles la vuelta, hasta que estén doradas y con los bordes crujientes.
  - uses: [salt 1/2]
    en: Drain on paper towels, sprinkle with the remaining salt and dip in the mojo.
    fr: Égouttez sur du papier absorbant, saupoudrez du reste de sel et servez avec le mojo.
    es: Escurre los tostones sobre papel, échales el resto de la sal y sírvelos con el mojo.
