title: {en: Meatloaf with mashed potatoes, fr: Pain de viande et purée, es: Pastel de carne con puré de patatas}
short: {en: Meatloaf, fr: Pain de viande, es: Pastel de carne}
description:
  en: A ketchup-glazed loaf, sliced thick and served with mashed potatoes and peas.
  fr: Un pain de viande laqué au ketchup, en tranches épaisses, avec purée et petits pois.
  es: Pastel de carne glaseado con kétchup, en rodajas gruesas, con puré y guisantes.
cuisine: american
category: meat
picture:
  vessel: side-plate
  colour: sky
  layers:
    - {part: mash, at: [-50, -2], spread: [36, 28]}
    - {part: glazed-meatloaf, at: [8, 8], size: 1.12}
    - {part: peas, n: 36, place: heap, at: [42, 50], spread: [28, 11], size: 1.3}
vibes: [comforting, cozy]
effort: project
servings: 6
minutes: {active: 30, total: 90}
needs: [oven]
smallest: {servings: 3, because: tin}
ingredients:
  - {item: breadcrumbs, amount: 80 g}
  - {item: milk, amount: 360 ml}
  - {item: egg, amount: 2}
  - {item: onion, amount: 1, prep: grated}
  - {item: worcestershire, amount: 2 tbsp}
  - {item: salt, amount: 3 tsp}
  - {item: ground-beef, amount: 900 g}
  - {item: ketchup, amount: 8 tbsp}
  - {item: brown-sugar, amount: 1 tbsp}
  - {item: potato, amount: 1200 g, prep: peeled-chunks}
  - {item: peas, amount: 400 g}
  - {item: butter, amount: 60 g}
steps:
  - uses: [breadcrumbs, milk 1/3, egg, onion, worcestershire, salt 1/2, ground-beef]
    en: Heat the oven to 180 °C (350 °F). Mix the breadcrumbs with a third of the milk, the eggs, onion, Worcestershire sauce and half the salt. Work in the beef lightly.
    fr: Préchauffez le four à 180 °C (350 °F). Mélangez la chapelure, le tiers du lait, les œufs, l'oignon, la sauce Worcestershire et la moitié du sel. Incorporez le bœuf sans trop le travailler.
    es: Precalienta el horno a 180 °C (350 °F). Mezcla el pan rallado con un tercio de la leche, los huevos, la cebolla, la salsa Worcestershire y la mitad de la sal. Incorpora la carne sin amasar mucho.
  - uses: [ketchup, brown-sugar]
    timers: [{en: Meatloaf, fr: Pain de viande, es: Pastel de carne}]
    en: On a lined sheet pan, shape a loaf 6 cm (2½ inches) high. Spread with the ketchup mixed with the sugar. Bake for 60 minutes, until the center reaches 71 °C (160 °F).
    fr: Sur une plaque tapissée de papier cuisson, façonnez un pain de 6 cm (2½ po) de haut. Nappez-le du ketchup mêlé à la cassonade. Enfournez 60 minutes, jusqu'à 71 °C (160 °F) à cœur.
    es: En una bandeja con papel de horno, forma una barra de 6 cm (2½ pulgadas) de alto. Úntala con el kétchup mezclado con el azúcar. Hornea 60 minutos, hasta que el centro alcance 71 °C (160 °F).
  - uses: [potato]
    timers: [{en: Potatoes, fr: Pommes de terre, es: Patatas}]
    en: When the loaf is half done, cover the potatoes with cold water, bring to a boil and simmer for 18 minutes, until tender. Drain and keep covered.
    fr: Quand le pain de viande est à moitié cuit, couvrez les pommes de terre d'eau froide, portez à ébullition et cuisez 18 minutes, jusqu'à ce qu'elles soient tendres. Égouttez et couvrez.
    es: Con el pastel a medio hacer, cubre las patatas con agua fría, llévalas a ebullición y cuécelas 18 minutos, hasta que estén tiernas. Escúrrelas y tápalas.
  - uses: [peas]
    timers: [{en: Resting meatloaf, fr: Repos de la viande, es: Reposo del pastel}, {en: Peas, fr: Petits pois, es: Guisantes}]
    en: Rest the meatloaf for 10 minutes, so that it slices cleanly. Meanwhile, boil the peas for 3 minutes, until tender, and drain.
    fr: Laissez reposer le pain de viande 10 minutes, pour qu'il se tienne à la découpe. Pendant ce temps, cuisez les petits pois 3 minutes à l'eau bouillante, jusqu'à ce qu'ils soient tendres, et égouttez-les.
    es: Deja reposar el pastel 10 minutos, para que no se rompa al cortarlo. Mientras, hierve los guisantes 3 minutos, hasta que estén tiernos, y escúrrelos.
  - uses: [butter, milk 2/3, salt 1/2]
    en: Warm the remaining milk with the butter and remaining salt and mash into the potatoes. Serve with thick slices of meatloaf and the peas.
    fr: Chauffez le reste du lait avec le beurre et le reste du sel, puis écrasez-y les pommes de terre. Servez avec d'épaisses tranches de pain de viande et les petits pois.
    es: Calienta la leche restante con la mantequilla y el resto de la sal y añádela a las patatas mientras las aplastas. Sirve con el pastel en rodajas gruesas y los guisantes.
