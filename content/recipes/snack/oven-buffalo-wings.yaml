title: {en: Oven Buffalo wings, fr: Ailes de poulet Buffalo au four, es: Alitas Buffalo al horno}
short: {en: Buffalo wings, fr: Ailes Buffalo, es: Alitas Buffalo}
description:
  en: Crackling skin, hot buttery sauce and a cool blue cheese dip.
  fr: Une peau croustillante, un beurre pimenté et une sauce fraîche au bleu.
  es: Piel crujiente, salsa picante con mantequilla y crema de queso azul para mojar.
cuisine: american
category: poultry
picture:
  vessel: platter
  colour: white
  layers:
    - {part: crudite-stick, of: celery-stalk, n: 4, place: row, at: [50, 30], spread: 14, turn: 30, size: 1.1, colour: '#a4cf62'}
    - {part: buffalo-wing, n: 8, at: [-22, 2], spread: [42, 38], size: 1.15}
    - {part: ramekin, at: [52, -28], colour: '#f6f2e2', accent: navy, size: 1.2}
    - {part: dice, of: blue-cheese, n: 6, at: [52, -28], spread: 13, size: 0.6, colour: '#a9bcc0'}
vibes: [indulgent]
effort: medium
servings: 4
minutes: {active: 20, total: 70}
needs: [oven]
ingredients:
  - {item: chicken-wing, amount: 1 kg}
  - {item: baking-powder, amount: 2 tsp}
  - {item: salt, amount: 3/4 tsp}
  - {item: garlic-powder, amount: 1 tsp}
  - {item: blue-cheese, amount: 60 g, prep: crumbled}
  - {item: sour-cream, amount: 120 g}
  - {item: lemon-juice, amount: 2 tsp}
  - {item: butter, amount: 50 g}
  - {item: hot-sauce, amount: 5 tbsp}
  - {item: honey, amount: 2 tsp}
  - {item: celery-stalk, amount: 3, prep: in-sticks}
steps:
  - uses: [chicken-wing]
    en: Heat the oven to 220 °C (425 °F) and set a rack in a foil-lined sheet pan. Cut the wings apart at the joints, discard the tips and pat very dry.
    fr: Préchauffez le four à 220 °C (425 °F) et posez une grille sur une plaque couverte de papier d'aluminium. Coupez les ailes aux articulations, jetez les pointes et épongez bien.
    es: Precalienta el horno a 220 °C (425 °F) y pon una rejilla sobre una bandeja forrada con papel de aluminio. Corta las alitas por las articulaciones, desecha las puntas y seca muy bien los trozos.
  - uses: [baking-powder, salt, garlic-powder]
    en: Toss them with the baking powder, salt and garlic powder, which will dry and blister the skin. Space them out on the rack, or more than one, and wash your hands.
    fr: Enrobez les ailes de levure chimique, de sel et d'ail en poudre, qui feront croustiller la peau. Espacez-les sur la grille, ou sur plusieurs, et lavez-vous les mains.
    es: Mezcla las alitas con la levadura química, la sal y el ajo en polvo, que dejarán la piel crujiente. Colócalas separadas sobre la rejilla, o sobre varias, y lávate las manos.
  - timers: [{en: Wings, fr: Ailes, es: Alitas}]
    en: Roast for 45–50 minutes, turning halfway, until browned, crisp and at least 74 °C (165 °F) next to the bone. If there are several pans, swap them halfway.
    fr: Faites rôtir les ailes 45 à 50 minutes en les retournant à mi-cuisson, jusqu'à ce qu'elles soient dorées, croustillantes et à 74 °C (165 °F) au moins près de l'os. S'il y a plusieurs plaques, intervertissez-les à mi-cuisson.
    es: Ásalas de 45 a 50 minutos, dándoles la vuelta a media cocción, hasta que estén doradas, crujientes y al menos a 74 °C (165 °F) junto al hueso. Si hay varias bandejas, intercámbialas a media cocción.
  - uses: [blue-cheese, sour-cream, lemon-juice]
    en: Meanwhile, mash the blue cheese into the sour cream and lemon juice, and chill.
    fr: Pendant ce temps, écrasez le bleu avec la crème et le jus de citron, puis réservez au frais.
    es: Mientras, aplasta el queso azul con la nata agria y el zumo de limón y guarda esta crema en la nevera.
  - uses: [butter, hot-sauce, honey]
    en: Melt the butter over low heat and whisk in the honey and hot sauce, ideally a mild, vinegary cayenne one. Don't let it boil.
    fr: Faites fondre le beurre à feu doux et incorporez au fouet le miel et la sauce piquante, de préférence vinaigrée et pas trop forte. Ne laissez pas bouillir.
    es: Derrite la mantequilla a fuego bajo y bátela con la miel y la salsa picante, a ser posible una de cayena, suave y avinagrada. No dejes que hierva.
  - uses: [celery-stalk]
    en: Toss the hot wings with the sauce in a clean bowl and serve with the celery and the dip.
    fr: Dans un saladier propre, enrobez les ailes brûlantes de ce beurre pimenté. Servez avec le céleri et la sauce au bleu.
    es: Mezcla las alitas calientes con la salsa en un bol limpio y sírvelas con el apio y la crema de queso azul.
