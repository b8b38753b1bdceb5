title: {en: Baked eggs with mushrooms and cream, fr: Œufs cocotte aux champignons, es: Huevos en cocotte con champiñones}
short: {en: Eggs en cocotte, fr: Œufs cocotte, es: Huevos en cocotte}
description:
  en: Little pots of egg, cream and Gruyère, with toast fingers for dipping.
  fr: De petits pots d'œuf, de crème et de gruyère, avec leurs mouillettes.
  es: Cazuelitas de huevo, nata y gruyer, con tiras de pan tostado para mojar.
cuisine: french
category: eggs
picture:
  vessel: fluted-ramekin
  colour: red
  layers:
    - {part: melted-cheese, colour: '#fbe8b0'}
    - {part: mushroom, n: 3, at: [-48, -6], spread: [12, 16], size: 1.25, colour: '#c48a4c'}
    - {part: fried-egg, at: [0, -8], size: 1.45}
    - {part: flakes, n: 8}
    - {part: fries, of: bread-slice, n: 2, place: row, at: [50, -42], spread: 10, size: 2, turn: 24, colour: '#e5ac58', over: true}
alsoFor: [lunch]
vibes: [cozy, indulgent]
effort: easy
servings: 4
minutes: {active: 20, total: 35}
needs: [oven]
ingredients:
  - {item: butter, amount: 20 g}
  - {item: mushroom, amount: 200 g, prep: finely-diced}
  - {item: shallot, amount: 1, prep: finely-chopped}
  - {item: salt, amount: 1/4 tsp}
  - {item: egg, amount: 4, whole: true}
  - {item: heavy-cream, amount: 120 ml}
  - {item: gruyere, amount: 40 g, prep: grated}
  - {item: black-pepper, amount: to taste}
  - {item: bread-slice, amount: 4}
steps:
  - uses: [butter 1/4]
    en: Heat the oven to 180 °C (350 °F) and put some water on to boil. Use a little of the butter to grease one ramekin per person, and stand them in a baking dish, or more than one.
    fr: Préchauffez le four à 180 °C (350 °F) et mettez de l'eau à bouillir. Graissez un ramequin par personne avec un peu de beurre et rangez-les dans un plat à four, ou dans plusieurs.
    es: Precalienta el horno a 180 °C (350 °F) y pon agua a hervir. Engrasa una cazuelita por persona con un poco de mantequilla y colócalas todas en una fuente de horno, o en varias.
  - uses: [butter 3/4, mushroom, shallot, salt]
    timers: [{en: Mushrooms, fr: Champignons, es: Champiñones}]
    en: Fry the mushrooms and shallot with the salt in the remaining butter over medium-high heat for 6 minutes, until dry and browned. Divide among the ramekins.
    fr: Faites sauter les champignons et l'échalote avec le sel dans le reste du beurre, 6 minutes à feu assez vif, jusqu'à ce qu'ils soient secs et dorés. Répartissez dans les ramequins.
    es: Saltea los champiñones y la chalota con la sal en el resto de la mantequilla, 6 minutos a fuego medio-alto, hasta que pierdan el agua y se doren. Repártelos en las cazuelitas.
  - uses: [egg, heavy-cream, gruyere, black-pepper]
    en: Crack an egg into each, pour the cream around the yolk and add the Gruyère and pepper. The yolks stay runny, so use pasteurized eggs for anyone vulnerable.
    fr: Cassez un œuf dans chacun, versez la crème autour du jaune, puis ajoutez le gruyère et le poivre. Le jaune restant coulant, prenez des œufs pasteurisés pour les personnes fragiles.
    es: Casca un huevo en cada una, vierte la nata alrededor de la yema y añade el gruyer y la pimienta. La yema queda líquida, así que usa huevos pasteurizados para personas vulnerables.
  - timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Pour boiling water into the dish to come halfway up the ramekins. Bake for 12–15 minutes, until the whites are opaque and the yolks still tremble.
    fr: Versez de l'eau bouillante dans le plat à mi-hauteur des ramequins. Enfournez 12 à 15 minutes, jusqu'à ce que le blanc soit opaque et que le jaune tremble encore.
    es: Echa agua hirviendo en la fuente hasta media altura de las cazuelitas. Hornea de 12 a 15 minutos, hasta que la clara esté opaca y la yema aún tiemble.
  - uses: [bread-slice]
    en: While they bake, toast the bread and cut it into fingers. Serve the eggs as soon as they leave the oven, since they keep cooking in their pots.
    fr: Pendant la cuisson, faites griller les tranches de pain et taillez-les en mouillettes. Servez dès la sortie du four, car les œufs continuent de cuire.
    es: Mientras, tuesta las rebanadas de pan y córtalas en tiras. Sirve los huevos nada más sacarlos, porque siguen cuajando en la cazuelita.
