title: {en: Calabacitas with black beans, fr: Courgettes à la mexicaine et haricots noirs, es: Calabacitas a la mexicana con frijoles}
short: {en: Calabacitas, fr: Calabacitas, es: Calabacitas}
description:
  en: Zucchini and corn stewed with tomato, with black beans and warm tortillas.
  fr: Des courgettes et du maïs mijotés à la tomate, avec haricots noirs et tortillas chaudes.
  es: Calabacín y maíz guisados con tomate y frijoles negros, con tortillas calientes al lado.
cuisine: mexican
category: vegetables
picture:
  vessel: skillet
  layers:
    - {part: sauce, colour: '#d97a3a'}
    - {part: stewed-zucchini, n: 18, size: 1.35}
    - {part: corn, n: 44, size: 1.5}
    - {part: beans, n: 20, size: 1.4, colour: '#33262c'}
    - {part: dice, of: tomato, n: 10, size: 1.4}
    - {part: flat-leaf, n: 3, size: 1.3}
    - {part: tortilla-quarter, at: [-48, 46], size: 1.25, turn: 45, over: true}
alsoFor: [lunch]
vibes: [light, fresh]
effort: easy
servings: 4
minutes: {active: 25, total: 30}
needs: []
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: vegetable-oil, amount: 2 tbsp}
  - {item: onion, amount: 1, prep: chopped}
  - {item: garlic-clove, amount: 2, prep: finely-chopped}
  - {item: jalapeno, amount: 1, prep: seeded-chopped}
  - {item: zucchini, amount: 3, prep: diced}
  - {item: corn, amount: 240 g}
  - {item: tomato, amount: 3, prep: diced}
  - {item: salt, amount: 1 tsp}
  - {item: black-beans, amount: 480 g}
  - {item: corn-tortilla, amount: 12}
  - {item: cilantro, amount: 15 g, prep: chopped}
  - {item: lime, amount: 1, prep: in-wedges}
steps:
  - uses: [vegetable-oil, onion, garlic-clove, jalapeno]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Soften the onion, garlic and jalapeño in the oil in a {pan} sauté pan over medium-high heat for 3 minutes.
    fr: Dans une sauteuse de {pan}, faites fondre l'oignon, l'ail et le piment dans l'huile 3 minutes à feu assez vif.
    es: En una sartén honda de {pan}, sofríe la cebolla, el ajo y el jalapeño en el aceite 3 minutos a fuego medio-alto, hasta que se ablanden.
  - uses: [zucchini, corn, tomato, salt]
    timers: [{en: Zucchini, fr: Courgettes, es: Calabacín}]
    en: Add the zucchini, corn, tomatoes and salt. Cover and cook over medium heat for 10 minutes, stirring halfway, until the zucchini is just tender. Add a splash of water if it starts to stick.
    fr: Ajoutez les courgettes, le maïs, les tomates et le sel. Couvrez et cuisez 10 minutes à feu moyen, en remuant à mi-cuisson, jusqu'à ce que les courgettes soient juste tendres. Ajoutez un peu d'eau si le fond attache.
    es: Añade el calabacín, el maíz, el tomate y la sal. Tapa y cuece 10 minutos a fuego medio, removiendo a media cocción, hasta que el calabacín esté tierno. Añade un chorrito de agua si empieza a pegarse.
  - uses: [black-beans]
    timers: [{en: Beans, fr: Haricots, es: Frijoles}]
    en: Fold in the beans and simmer uncovered for 3 minutes, until hot.
    fr: Incorporez les haricots et réchauffez-les 3 minutes à découvert.
    es: Incorpora los frijoles y cuece 3 minutos sin tapa, hasta que estén calientes.
  - uses: [corn-tortilla, cilantro, lime]
    en: Meanwhile, warm the tortillas in a dry skillet. Scatter the vegetables with cilantro and serve with the tortillas and lime.
    fr: Pendant ce temps, chauffez les tortillas à sec dans une poêle. Parsemez les légumes de coriandre et servez avec les tortillas et le citron vert.
    es: Mientras, calienta las tortillas en una sartén sin aceite. Esparce el cilantro sobre las verduras y sirve con las tortillas y la lima.
