title: {en: Loaded baked potatoes, fr: Pommes de terre au four garnies, es: Patatas asadas rellenas}
short: {en: Baked potatoes, fr: Patates garnies, es: Patatas rellenas}
description:
  en: Crisp skins and buttery middles, heaped with cheddar, bacon and sour cream.
  fr: Peau croustillante et cœur beurré, sous le cheddar, les lardons et la crème.
  es: Piel crujiente e interior mantecoso, con cheddar, beicon y nata agria.
cuisine: american
category: vegetables
picture:
  vessel: side-plate
  colour: blue
  layers:
    - {part: split-baked-potato, at: [0, 14], size: 1.25}
    - {part: scrambled-egg, of: potato, n: 14, at: [0, 2], spread: [46, 20], size: 1.4, colour: '#fdeeb8'}
    - {part: ladled, of: cheddar, at: [0, 2], spread: [46, 20], colour: '#fbb030'}
    - {part: grated-cheese, n: 14, at: [0, 2], spread: [46, 20], size: 1.6, colour: '#fbc040'}
    - {part: whip, of: sour-cream, at: [0, -22], size: 1.05}
    - {part: lardon, n: 9, at: [0, 8], spread: [50, 16], size: 1.3}
    - {part: spring-onion, n: 12, at: [0, -2], spread: [44, 24], size: 1.1}
alsoFor: [dinner]
vibes: [indulgent, comforting, cozy]
effort: medium
servings: 4
minutes: {active: 20, total: 70}
needs: [oven]
ingredients:
  - {item: potato, amount: 1.2 kg, prep: scrubbed}
  - {item: olive-oil, amount: 1 tbsp}
  - {item: salt, amount: 1 tsp}
  - {item: bacon, amount: 150 g, prep: in-lardons}
  - {item: butter, amount: 45 g}
  - {item: black-pepper, amount: to taste}
  - {item: cheddar, amount: 150 g, prep: grated}
  - {item: sour-cream, amount: 120 g}
  - {item: chives, amount: 3 tbsp, prep: snipped}
steps:
  - uses: [potato, olive-oil, salt 1/2]
    en: Preheat the oven to 220 °C (425 °F). Dry the potatoes, large floury ones, and halve them lengthwise. Rub with the olive oil and half the salt and lay cut side down on a lined baking sheet, or more than one.
    fr: Préchauffez le four à 220 °C (425 °F). Séchez les pommes de terre, grosses et farineuses, et fendez-les dans la longueur. Frottez-les d'huile et de la moitié du sel et posez-les, face coupée dessous, sur une plaque couverte de papier cuisson, ou sur plusieurs.
    es: Precalienta el horno a 220 °C (425 °F). Seca las patatas, que deben ser grandes y harinosas, y pártelas por la mitad a lo largo. Frótalas con el aceite y la mitad de la sal y ponlas con el corte hacia abajo en una bandeja con papel de horno, o en varias.
  - timers: [{en: Potatoes, fr: Pommes de terre, es: Patatas}]
    en: Bake for 35–40 minutes, until the skins are crisp and a knife meets no resistance. If there are several sheets, swap them halfway.
    fr: Enfournez 35 à 40 minutes, jusqu'à ce que la peau croustille et que la lame d'un couteau s'enfonce sans résistance. S'il y a plusieurs plaques, intervertissez-les à mi-cuisson.
    es: Ásalas de 35 a 40 minutos, hasta que la piel esté crujiente y el cuchillo entre sin resistencia. Si hay varias bandejas, intercámbialas a media cocción.
  - uses: [bacon]
    timers: [{en: Bacon, fr: Lardons, es: Beicon}]
    en: Meanwhile, fry the bacon in a dry pan over medium heat for 7 minutes, until crunchy. Drain on paper towels.
    fr: Pendant ce temps, faites rissoler les lardons à sec 7 minutes à feu moyen, jusqu'à ce qu'ils croustillent. Égouttez sur du papier absorbant.
    es: Mientras, fríe el beicon sin aceite a fuego medio 7 minutos, hasta que esté crujiente. Escúrrelo sobre papel de cocina.
  - uses: [butter, salt 1/2, black-pepper]
    en: Turn the potatoes over and slash the golden faces. Holding each in a towel, fork the butter, remaining salt and some pepper into the flesh until fluffy.
    fr: Retournez les pommes de terre et entaillez la face dorée. En les tenant dans un torchon, écrasez la chair à la fourchette avec le beurre, le reste du sel et un peu de poivre, pour la rendre légère.
    es: Da la vuelta a las patatas y haz unos cortes en la cara dorada. Sujetándolas con un paño, ahueca la pulpa con un tenedor y mézclala con la mantequilla, el resto de la sal y un poco de pimienta.
  - uses: [cheddar]
    timers: [{en: Cheese, fr: Fromage, es: Queso}]
    en: Pile on the cheddar and return to the oven for 5–7 minutes, until it bubbles down the sides.
    fr: Couvrez de cheddar et remettez au four 5 à 7 minutes, jusqu'à ce que le fromage bouillonne et coule sur les côtés.
    es: Cubre las patatas con el cheddar y hornea de 5 a 7 minutos, hasta que el queso burbujee y chorree por los lados.
  - uses: [sour-cream, chives]
    en: Crown with the sour cream, bacon and chives.
    fr: Garnissez de crème, de lardons et de ciboulette.
    es: Termina con la nata agria, el beicon y el cebollino.
