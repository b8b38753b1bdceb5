title: {en: Smoked sausage and cabbage skillet, fr: Poêlée de chou à la saucisse fumée, es: Repollo salteado con salchicha ahumada}
short: {en: Sausage and cabbage, fr: Chou à la saucisse, es: Salchicha y repollo}
description:
  en: Browned sausage and sweet, soft cabbage, sharpened with mustard.
  fr: De la saucisse dorée et du chou fondant, relevés de moutarde.
  es: Salchicha dorada y repollo tierno, con un toque de mostaza.
cuisine: polish
category: meat
picture:
  vessel: skillet
  layers:
    - {part: sauce, colour: '#b9964c'}
    - {part: wilted-ribbon, of: cabbage, n: 56, size: 1.4, colour: '#dcd488'}
    - {part: sausage-slice, n: 14, size: 1.55, colour: '#c4623c'}
vibes: [cozy, comforting]
effort: easy
servings: 4
minutes: {active: 20, total: 30}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: smoked-sausage, amount: 450 g, prep: in-rounds}
  - {item: onion, amount: 1, prep: thin-half-moons}
  - {item: cabbage, amount: 700 g, prep: shredded}
  - {item: salt, amount: 1/2 tsp}
  - {item: water, amount: 120 ml}
  - {item: dijon-mustard, amount: 1 tbsp}
  - {item: cider-vinegar, amount: 1 tbsp}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [vegetable-oil, smoked-sausage]
    timers: [{en: Sausage, fr: Saucisse, es: Salchicha}]
    en: Heat the oil in a deep {pan} skillet over medium-high heat. Brown the sausage for 5 minutes, turning halfway. Cut the vegetables meanwhile.
    fr: Chauffez l'huile à feu assez vif dans une sauteuse de {pan}. Faites-y dorer la saucisse 5 minutes en la retournant à mi-cuisson. Pendant ce temps, coupez les légumes.
    es: Calienta el aceite a fuego medio-alto en una sartén honda de {pan}. Dora la salchicha 5 minutos, dándole la vuelta a media cocción. Mientras, corta las verduras.
  - uses: [onion, cabbage, salt, water]
    timers: [{en: Cabbage, fr: Chou, es: Repollo}]
    en: Add the onion, cabbage, salt and water. Cover and cook over medium heat for 12 minutes, stirring halfway, until tender and the sausage is at 71 °C (160 °F). Add a splash of water if it starts to stick.
    fr: Ajoutez l'oignon, le chou, le sel et l'eau. Couvrez et cuisez 12 minutes à feu moyen en remuant à mi-cuisson, jusqu'à ce que le chou soit tendre et la saucisse à 71 °C (160 °F). Ajoutez un peu d'eau si le fond attache.
    es: Añade la cebolla, el repollo, la sal y el agua. Tapa y cuece 12 minutos a fuego medio, removiendo a media cocción, hasta que el repollo esté tierno y la salchicha alcance 71 °C (160 °F). Añade un chorrito de agua si empieza a pegarse.
  - uses: [dijon-mustard, cider-vinegar, country-bread]
    en: Uncover and boil off any liquid. Stir in the mustard and vinegar and serve with bread.
    fr: Découvrez et laissez le liquide s'évaporer. Incorporez la moutarde et le vinaigre et servez avec du pain.
    es: Destapa y deja que se evapore el líquido. Incorpora la mostaza y el vinagre y sirve con pan.
