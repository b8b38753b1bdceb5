title: {en: Citrus kanten jelly, fr: Gelée d'agrumes à l'agar-agar, es: Gelatina de cítricos con agar-agar}
short: {en: Citrus jelly, fr: Gelée d'agrumes, es: Kanten de cítricos}
description:
  en: Orange and grapefruit segments in a cool, delicate Japanese agar jelly.
  fr: Des suprêmes d'orange et de pamplemousse dans une délicate gelée à la japonaise.
  es: El kanten japonés, una refrescante gelatina vegetal con gajos de naranja y pomelo.
cuisine: japanese
category: fruit
picture:
  vessel: side-plate
  colour: sky
  layers:
    - {part: jelly-cube, of: grapefruit, at: [0, -22], size: 1.35, colour: '#fba078', accent: '#ec5040'}
    - {part: jelly-cube, of: orange, at: [-38, 24], size: 1.35, colour: '#fcc44a', accent: '#f5841a'}
    - {part: jelly-cube, of: orange, at: [38, 26], size: 1.35, colour: '#fcc44a', accent: '#f06a48'}
    - {part: sprig, at: [0, -50], size: 1.2}
vibes: [light, fresh]
effort: medium
servings: 4
minutes: {active: 25, total: 75}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: orange, amount: 2}
  - {item: grapefruit, amount: 1}
  - {item: water, amount: 180 ml}
  - {item: agar, amount: 1 tsp}
  - {item: sugar, amount: 50 g}
  - {item: orange-juice, amount: 240 ml, prep: room-temperature}
  - {item: mint, amount: to serve}
steps:
  - uses: [orange, grapefruit]
    en: Cut the peel and pith from the oranges and grapefruit, then slice the segments out of their membranes. Drain them and divide among small, wide heatproof glasses.
    fr: Pelez à vif les oranges et le pamplemousse, puis levez les suprêmes. Égouttez-les et répartissez-les dans des verrines larges résistant à la chaleur.
    es: Pela a lo vivo las naranjas y el pomelo, y saca los gajos sin membrana. Escúrrelos y repártelos en vasitos anchos resistentes al calor.
  - uses: [water, agar]
    timers: [{en: Agar, fr: Agar-agar, es: Agar-agar}]
    en: Whisk the agar into the cold water in a small pan. Bring to a boil over medium heat and simmer for 2 minutes, stirring, until no specks cling to the spoon.
    fr: Délayez l'agar-agar dans l'eau froide, dans une petite casserole. Portez à ébullition à feu moyen et laissez frémir 2 minutes en remuant, jusqu'à dissolution complète.
    es: Mezcla el agar-agar con el agua fría en un cazo. Llévalo a ebullición a fuego medio y cuece 2 minutos, removiendo, hasta que no queden granitos en la cuchara.
  - uses: [sugar, orange-juice]
    en: Dissolve the sugar in it, then take off the heat and whisk in the orange juice. Boiling the juice would weaken the set, and cold juice would make lumps.
    fr: Faites-y fondre le sucre, puis ajoutez le jus d'orange hors du feu, en fouettant. Bouilli, le jus affaiblirait la prise ; trop froid, il ferait des grumeaux.
    es: Disuelve el azúcar en el cazo y, fuera del fuego, añade el zumo de naranja batiendo. Si el zumo hierve, la gelatina cuajará peor; si está frío, se formarán grumos.
  - timers: [{en: Jelly, fr: Gelée, es: Gelatina}]
    en: Pour over the fruit straight away. Stand the glasses in a dish of cold water and refrigerate for 50 minutes, until cool and set.
    fr: Versez aussitôt sur les fruits. Posez les verrines dans un plat d'eau froide et réfrigérez 50 minutes, jusqu'à ce que la gelée soit fraîche et prise.
    es: Vierte la mezcla enseguida sobre la fruta. Pon los vasitos en una fuente con agua fría y déjalos 50 minutos en la nevera, hasta que la gelatina esté fría y cuajada.
  - uses: [mint]
    en: Serve in the glasses, topped with small mint leaves.
    fr: Servez dans les verrines, avec de petites feuilles de menthe.
    es: Sirve en los mismos vasitos, con unas hojitas de menta.
