title: {en: Chicken milanesa with tomato salad, fr: Milanaise de poulet et salade de tomates, es: Milanesa de pollo con ensalada}
short: {en: Chicken milanesa, fr: Milanaise de poulet, es: Milanesa de pollo}
description:
  en: Thin, crisp cutlets with garlic and parsley, a wedge of lemon and a salad.
  fr: De fines escalopes panées à l'ail et au persil, avec du citron et une salade.
  es: Filetes finos y crujientes con ajo y perejil, servidos con limón y ensalada.
cuisine: argentinian
category: poultry
picture:
  vessel: plate
  colour: sky
  layers:
    - {part: leaves, at: [34, -40], spread: [40, 34], size: 0.8}
    - {part: tomato-wedge, n: 4, at: [36, -42], spread: 20, size: 1.1}
    - {part: cutlet, at: [-6, 22], size: 1.6, turn: 22, accent: '#f9d98c'}
    - {part: herbs, n: 14, at: [-8, 20], spread: [48, 28]}
    - {part: citrus-wedge, at: [-44, -42], size: 1.6, turn: -30}
alsoFor: [lunch]
vibes: [comforting, indulgent]
effort: medium
servings: 4
minutes: {active: 45, total: 45}
needs: []
ingredients:
  - {item: chicken-breast, amount: 500 g}
  - {item: egg, amount: 2}
  - {item: garlic-clove, amount: 1, prep: finely-grated}
  - {item: parsley, amount: 2 tbsp, prep: finely-chopped}
  - {item: salt, amount: 1 tsp}
  - {item: breadcrumbs, amount: 150 g}
  - {item: vegetable-oil, amount: for frying}
  - {item: tomato, amount: 3, prep: in-wedges}
  - {item: salad-leaves, amount: 120 g}
  - {item: olive-oil, amount: 2 tbsp}
  - {item: red-wine-vinegar, amount: 1 tbsp}
  - {item: lemon, amount: 1, prep: in-wedges}
steps:
  - uses: [chicken-breast]
    en: Slice the chicken horizontally into cutlets and pound them between sheets of parchment until 5 mm (¼ inch) thick.
    fr: Tranchez le poulet en escalopes et aplatissez-les à 5 mm (¼ po) d'épaisseur entre des feuilles de papier cuisson.
    es: Corta el pollo en filetes y aplánalos entre hojas de papel de horno hasta dejarlos de 5 mm (¼ de pulgada) de grosor.
  - uses: [egg, garlic-clove, parsley, salt 3/4, breadcrumbs]
    en: Beat the eggs with the garlic, parsley and most of the salt. Dip each cutlet in the egg, then press firmly into the breadcrumbs.
    fr: Battez les œufs avec l'ail, le persil et la plus grande partie du sel. Trempez-y les escalopes, puis passez-les dans la chapelure en appuyant bien.
    es: Bate los huevos con el ajo, el perejil y casi toda la sal. Pasa los filetes por el huevo y luego por el pan rallado, apretando bien.
  - uses: [vegetable-oil]
    timers: [{en: Cutlets, fr: Escalopes, es: Milanesas}]
    en: Heat a shallow layer of oil in a large skillet over medium-high heat until a crumb sizzles. Fry each batch for 5 minutes, turning halfway, until golden and 74 °C (165 °F) inside. Drain on paper towels.
    fr: Chauffez un fond d'huile à feu assez vif dans une grande poêle, jusqu'à ce qu'une miette y grésille. En plusieurs fois, faites dorer les escalopes 5 minutes, en les retournant à mi-cuisson, jusqu'à 74 °C (165 °F) à cœur. Égouttez sur du papier absorbant.
    es: Calienta un fondo de aceite de girasol a fuego medio-alto en una sartén grande hasta que una miga chisporrotee. Fríe los filetes por tandas 5 minutos, dándoles la vuelta a media cocción, hasta que se doren y alcancen 74 °C (165 °F). Escúrrelos sobre papel de cocina.
  - uses: [tomato, salad-leaves, olive-oil, red-wine-vinegar, salt 1/4, lemon]
    en: While the last batch fries, toss the tomatoes and leaves with the olive oil, vinegar and remaining salt. Serve with the milanesas and lemon.
    fr: Pendant que les dernières escalopes cuisent, assaisonnez les tomates et la salade avec l'huile d'olive, le vinaigre et le reste du sel. Servez avec les escalopes et le citron.
    es: Mientras se fríe la última tanda, aliña el tomate y la lechuga con el aceite de oliva, el vinagre y la sal restante. Sirve con las milanesas y el limón.
