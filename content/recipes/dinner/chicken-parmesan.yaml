title: {en: Chicken Parmesan, fr: Poulet pané à la parmigiana, es: Pollo a la parmesana}
short: {en: Chicken Parmesan, fr: Poulet parmigiana, es: Pollo a la parmesana}
description:
  en: Crisp cutlets under tomato sauce and bubbling mozzarella, with spaghetti.
  fr: Des escalopes panées sous la sauce tomate et la mozzarella fondue, avec des spaghettis.
  es: Filetes empanados con tomate y mozzarella fundida, acompañados de espaguetis.
cuisine: american
category: poultry
picture:
  vessel: plate
  colour: navy
  layers:
    - {part: noodles, at: [24, -28], spread: 50, size: 1.2, colour: '#ee9440'}
    - {part: sauce, at: [30, -36], spread: [20, 16]}
    - {part: cutlet, at: [-8, 20], size: 1.5, turn: 22, accent: '#f9d98c'}
    - {part: sauce, at: [-28, 12], spread: [28, 24]}
    - {part: sauce, at: [10, 28], spread: [32, 22], turn: 22}
    - {part: mozzarella-pool, n: 3, place: row, at: [-8, 20], spread: 27, size: 1.25, turn: 22}
    - {part: grated-cheese, n: 14, spread: 54}
vibes: [indulgent, comforting]
effort: medium
servings: 4
minutes: {active: 45, total: 60}
needs: [oven]
ingredients:
  - {item: olive-oil, amount: 1 tbsp}
  - {item: garlic-clove, amount: 3, prep: finely-chopped}
  - {item: passata, amount: 720 ml}
  - {item: salt, amount: to taste}
  - {item: chicken-breast, amount: 600 g}
  - {item: flour, amount: 40 g}
  - {item: egg, amount: 2, prep: beaten}
  - {item: breadcrumbs, amount: 120 g}
  - {item: parmesan, amount: 50 g, prep: finely-grated}
  - {item: vegetable-oil, amount: for frying}
  - {item: mozzarella, amount: 200 g, prep: in-slices}
  - {item: spaghetti, amount: 300 g}
steps:
  - uses: [olive-oil, garlic-clove, passata, salt]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Heat the oven to 220 °C (425 °F). Sizzle the garlic in the olive oil over medium heat until fragrant, add the passata and some salt and simmer gently for 15 minutes, until thick. Add a splash of water if it starts to stick.
    fr: Préchauffez le four à 220 °C (425 °F). Faites revenir l'ail à feu moyen dans l'huile d'olive jusqu'à ce qu'il embaume, ajoutez le coulis, salez et laissez épaissir 15 minutes à feu doux. Ajoutez un peu d'eau si la sauce attache.
    es: Precalienta el horno a 220 °C (425 °F). Sofríe el ajo a fuego medio en el aceite de oliva hasta que suelte su aroma, añade el tomate y algo de sal, y cuece 15 minutos a fuego suave, hasta que la salsa espese. Si empieza a pegarse, echa un chorrito de agua.
  - uses: [chicken-breast, salt, flour, egg, breadcrumbs, parmesan]
    en: Meanwhile, slice the chicken into cutlets 1 cm (½ inch) thick and salt them. Coat in the flour, then the egg, then the breadcrumbs mixed with the Parmesan.
    fr: Pendant ce temps, tranchez le poulet en escalopes de 1 cm (½ po) d'épaisseur et salez-les. Passez-les dans la farine, dans l'œuf, puis dans la chapelure mêlée au parmesan.
    es: Mientras, corta el pollo en filetes de 1 cm (½ pulgada) de grosor y sálalos. Pásalos por la harina, el huevo y el pan rallado mezclado con el parmesano.
  - uses: [vegetable-oil]
    timers: [{en: Frying cutlets, fr: Escalopes à la poêle, es: Freír los filetes}]
    en: Put a pot of salted water on to boil. Heat a shallow layer of oil in a large skillet over medium-high heat and fry each batch of cutlets for 5 minutes, turning halfway, until golden.
    fr: Mettez une casserole d'eau salée à bouillir. Chauffez un fond d'huile à feu assez vif dans une grande poêle et faites-y dorer les escalopes 5 minutes, en les retournant à mi-cuisson. Procédez en plusieurs fois.
    es: Pon a hervir una olla de agua con sal. Calienta un fondo de aceite de girasol en una sartén grande a fuego medio-alto y fríe los filetes por tandas 5 minutos, dándoles la vuelta a media cocción, hasta que se doren.
  - uses: [mozzarella]
    timers: [{en: Chicken in oven, fr: Poulet au four, es: Pollo al horno}]
    en: Lay the cutlets on a sheet pan and top each with a little sauce and the mozzarella. Bake for 10 minutes, until the cheese bubbles and the chicken reaches 74 °C (165 °F). If you need several pans, bake them one at a time.
    fr: Posez les escalopes sur une plaque et couvrez chacune d'un peu de sauce et de mozzarella. Enfournez 10 minutes, jusqu'à ce que le fromage bouillonne et que le poulet atteigne 74 °C (165 °F). S'il faut plusieurs plaques, enfournez-les l'une après l'autre.
    es: Pon los filetes en una bandeja y cubre cada uno con un poco de salsa y la mozzarella. Hornea 10 minutos, hasta que el queso burbujee y el pollo alcance 74 °C (165 °F). Si necesitas varias bandejas, hornéalas de una en una.
  - uses: [spaghetti]
    timers: [{en: Spaghetti, fr: Spaghettis, es: Espaguetis}]
    en: Meanwhile, boil the spaghetti for 9 minutes, until al dente. Drain, toss with the remaining sauce and serve with the chicken.
    fr: Pendant ce temps, cuisez les spaghettis 9 minutes, jusqu'à ce qu'ils soient al dente. Égouttez-les, mêlez-les au reste de la sauce et servez avec le poulet.
    es: Mientras, cuece los espaguetis 9 minutos, hasta que estén al dente. Escúrrelos, mézclalos con la salsa restante y sirve con el pollo.
