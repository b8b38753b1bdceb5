title: {en: Spanish garlic chicken, fr: Poulet à l'ail à l'espagnole, es: Pollo al ajillo}
short: {en: Pollo al ajillo, fr: Poulet à l'ail, es: Pollo al ajillo}
description:
  en: Chicken fried with plenty of garlic and white wine, with bread and a salad.
  fr: Du poulet doré avec beaucoup d'ail et du vin blanc, servi avec du pain et une salade.
  es: Pollo dorado con mucho ajo y vino blanco, con ensalada y pan para mojar.
cuisine: spanish
category: poultry
picture:
  vessel: earthen-casserole
  colour: clay
  layers:
    - {part: broth, colour: '#eec458'}
    - {part: chicken, n: 10, spread: 54, size: 1.8, colour: '#cf8230'}
    - {part: golden-garlic, n: 12, size: 1.25, colour: '#fdf3d4'}
    - {part: leaf, at: [0, 0], size: 1.7, colour: '#6f8a3c'}
    - {part: herbs, n: 26, size: 1.3}
alsoFor: [lunch]
vibes: [comforting, cozy]
effort: easy
servings: 4
minutes: {active: 25, total: 30}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: olive-oil, amount: 6 tbsp}
  - {item: garlic-clove, amount: 10, prep: crushed}
  - {item: chicken-thigh, amount: 750 g, prep: in-chunks}
  - {item: salt, amount: to taste}
  - {item: white-wine, amount: 180 ml}
  - {item: bay-leaf, amount: 1}
  - {item: romaine, amount: 1, prep: torn}
  - {item: sherry-vinegar, amount: 1 tbsp}
  - {item: parsley, amount: 2 tbsp, prep: chopped}
  - {item: country-bread, amount: 250 g}
steps:
  - uses: [olive-oil 2/3, garlic-clove]
    timers: [{en: Garlic, fr: Ail, es: Ajos}]
    en: Fry the garlic in two thirds of the oil in a {pan} skillet over medium heat for 3 minutes, until pale gold. Lift it out.
    fr: Dans une poêle de {pan}, faites blondir l'ail 3 minutes à feu moyen dans les deux tiers de l'huile. Réservez-le.
    es: Dora ligeramente los ajos 3 minutos a fuego medio en una sartén de {pan} con dos tercios del aceite. Sácalos.
  - uses: [chicken-thigh, salt]
    timers: [{en: Browning chicken, fr: Poulet, es: Dorar el pollo}]
    en: Dry and salt the chicken. Fry it in the same oil over medium-high heat for 9 minutes, turning halfway, until well browned.
    fr: Épongez et salez le poulet. Faites-le bien dorer dans la même huile 9 minutes à feu assez vif, en le retournant à mi-cuisson.
    es: Seca y sala el pollo. Fríelo en el mismo aceite 9 minutos a fuego medio-alto, dándole la vuelta a media cocción, hasta que esté bien dorado.
  - uses: [white-wine, bay-leaf]
    timers: [{en: Chicken in wine, fr: Poulet au vin, es: Pollo con vino}]
    en: Off the heat, add the wine, bay leaf and garlic; it will spit. Return to the heat and simmer for 7 minutes, until reduced to a glossy sauce and the chicken reaches 74 °C (165 °F).
    fr: Hors du feu, ajoutez le vin, le laurier et l'ail, en prenant garde aux projections. Remettez sur le feu et laissez réduire 7 minutes, jusqu'à ce que la sauce brille et que le poulet atteigne 74 °C (165 °F).
    es: Fuera del fuego, añade el vino, el laurel y los ajos, con cuidado porque salpica. Vuelve a poner la sartén al fuego y cuece 7 minutos, hasta que la salsa se reduzca y brille y el pollo alcance 74 °C (165 °F).
  - uses: [romaine, olive-oil 1/3, sherry-vinegar, salt, parsley, country-bread]
    en: Dress the lettuce with the remaining oil, the vinegar and salt. Scatter the chicken with parsley and serve with the salad and bread.
    fr: Assaisonnez la romaine avec le reste de l'huile, le vinaigre et du sel. Parsemez le poulet de persil et servez avec la salade et le pain.
    es: Aliña la lechuga con el aceite restante, el vinagre y sal. Esparce el perejil sobre el pollo y sirve con la ensalada y el pan.
