title: {en: Chicken adobo, fr: Poulet adobo, es: Adobo filipino de pollo}
short: {en: Chicken adobo, fr: Poulet adobo, es: Adobo de pollo}
description:
  en: Chicken braised in vinegar, soy and a lot of garlic until sharp and sticky.
  fr: Du poulet acidulé et bien laqué, braisé au vinaigre, à la sauce soja et à l'ail.
  es: Pollo guisado en vinagre, soja y mucho ajo hasta quedar ácido y meloso.
cuisine: filipino
category: poultry
picture:
  vessel: plate
  colour: sage
  layers:
    - {part: rice, at: [-30, -34], spread: [44, 38], size: 1.2}
    - {part: ladled, at: [10, 20], spread: [60, 48], colour: '#6b3214'}
    - {part: drumstick, at: [22, -2], size: 1.6, turn: -35, colour: '#c4722c'}
    - {part: drumstick, at: [4, 40], size: 1.6, turn: -20, colour: '#b9662a'}
    - {part: golden-garlic, n: 3, at: [-34, 26], spread: 16, size: 1.1}
    - {part: leaf, at: [-14, 10], size: 1.8, turn: -60, colour: '#7a9a3c'}
    - {part: spring-onion, n: 10, at: [6, 18], spread: 38, size: 1.3}
vibes: [adventurous, cozy]
effort: medium
servings: 4
minutes: {active: 25, total: 65}
needs: []
pan: {kind: skillet, cm: [30]}
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: bone-in-chicken-thigh, amount: 8, prep: patted-dry, whole: true}
  - {item: garlic-clove, amount: 10, prep: crushed}
  - {item: peppercorns, amount: 2 tsp}
  - {item: bay-leaf, amount: 4}
  - {item: rice-vinegar, amount: 120 ml}
  - {item: soy-sauce, amount: 5 tbsp}
  - {item: brown-sugar, amount: 1 tbsp}
  - {item: water, amount: 720 ml}
  - {item: jasmine-rice, amount: 300 g, prep: rinsed}
  - {item: spring-onion, amount: 2, prep: in-thin-rounds}
steps:
  - uses: [vegetable-oil, bone-in-chicken-thigh]
    timers: [{en: Chicken skin, fr: Poulet côté peau, es: Dorar el pollo}]
    en: Heat the oil in a {pan} pot over medium-high heat. Fry the chicken skin side down, in batches if crowded, for 8 minutes, until golden and the skin lets go of the pot. Lift out and spoon off most of the fat.
    fr: Chauffez l'huile à feu assez vif dans une cocotte de {pan}. Saisissez le poulet côté peau 8 minutes, en plusieurs fois au besoin, jusqu'à ce qu'il dore et se décolle seul. Réservez-le et retirez presque toute la graisse.
    es: Calienta el aceite a fuego medio-alto en una cazuela de {pan}. Fríe el pollo por el lado de la piel 8 minutos, por tandas si hace falta, hasta que la piel se dore y se despegue sola. Sácalo y retira casi toda la grasa.
  - uses: [garlic-clove, peppercorns, bay-leaf]
    timers: [{en: Garlic, fr: Ail, es: Ajo}]
    en: Over medium heat, stir the garlic, peppercorns and bay leaves for 1 minute, until the garlic starts to color.
    fr: À feu moyen, faites revenir l'ail, le poivre et le laurier 1 minute, jusqu'à ce que l'ail blondisse.
    es: A fuego medio, rehoga el ajo, la pimienta y el laurel 1 minuto, hasta que el ajo empiece a dorarse.
  - uses: [rice-vinegar, soy-sauce, brown-sugar, water 1/3]
    timers: [{en: Chicken, fr: Poulet, es: Guisar el pollo}]
    en: Add the vinegar, soy sauce, sugar and a third of the water. Return the chicken, cover and simmer over low heat for 30 minutes, turning once, until tender and at least 74 °C (165 °F).
    fr: Ajoutez le vinaigre, la sauce soja, la cassonade et le tiers de l'eau. Remettez le poulet, couvrez et laissez mijoter 30 minutes à feu doux en le retournant une fois, jusqu'à ce qu'il soit tendre et à 74 °C (165 °F) au moins.
    es: Añade el vinagre, la salsa de soja, el azúcar y un tercio del agua. Devuelve el pollo a la cazuela, tapa y guisa 30 minutos a fuego bajo, dándole la vuelta una vez, hasta que esté tierno y alcance al menos 74 °C (165 °F).
  - uses: [jasmine-rice, water 2/3]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Meanwhile, bring the rice and remaining water to a boil. Cover, cook over low heat for 12 minutes, until absorbed, and leave it to steam off the heat.
    fr: Pendant ce temps, portez à ébullition le riz et le reste de l'eau. Cuisez 12 minutes à couvert et à feu doux, jusqu'à absorption, puis laissez reposer hors du feu.
    es: Mientras, pon a hervir el arroz con el resto del agua. Tapa, cuece 12 minutos a fuego bajo, hasta que la absorba, y déjalo reposar fuera del fuego.
  - uses: [spring-onion]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Uncover the chicken and boil over medium-high heat for 8–10 minutes, basting, until the sauce is syrupy. Discard the bay and serve over the rice with the scallions.
    fr: Ôtez le couvercle de la cocotte et faites réduire 8 à 10 minutes à feu assez vif en arrosant le poulet, jusqu'à ce que la sauce soit sirupeuse. Retirez le laurier et servez sur le riz avec les oignons nouveaux.
    es: Destapa la cazuela y reduce la salsa de 8 a 10 minutos a fuego medio-alto, regando el pollo con ella, hasta que parezca un almíbar. Quita el laurel y sirve sobre el arroz con las cebolletas finas.
