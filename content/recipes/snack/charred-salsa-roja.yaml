title: {en: Charred salsa roja with baked chips, fr: Salsa roja et chips de maïs au four, es: Salsa roja tatemada con totopos al horno}
short: {en: Salsa roja, fr: Salsa roja, es: Salsa roja}
description:
  en: Blistered tomatoes brightened with raw onion, cilantro and lime.
  fr: Des tomates saisies au gril, réveillées d'oignon cru, de coriandre et de citron vert.
  es: Tomates asados, avivados con cebolla cruda, cilantro y lima.
cuisine: mexican
category: dip
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: chip, n: 9, at: [0, 48], spread: [54, 18], size: 1.15}
    - {part: chip, n: 2, place: row, at: [0, 18], spread: 64, size: 1.1}
    - {part: ramekin, at: [0, -20], size: 2.7, accent: white}
    - {part: sauce, at: [0, -20], spread: 49, colour: '#bf2c16'}
    - {part: dice, n: 16, of: tomato, at: [0, -20], spread: 38}
    - {part: dice, of: onion, n: 14, at: [0, -20], spread: 40, size: 0.6, colour: white}
    - {part: flakes, of: tomato, n: 24, at: [0, -20], spread: 38, size: 1.7}
    - {part: flat-leaf, n: 4, at: [0, -20], spread: 26, size: 1.2}
vibes: [fresh, light]
effort: medium
servings: 4
minutes: {active: 22, total: 50}
needs: [oven, blender]
smallest: {servings: 2, because: blend}
ingredients:
  - {item: tomato, amount: 500 g}
  - {item: jalapeno, amount: 2}
  - {item: garlic-clove, amount: 2}
  - {item: corn-tortilla, amount: 6}
  - {item: vegetable-oil, amount: 2 tsp}
  - {item: salt, amount: 1 tsp}
  - {item: onion, amount: 1/2, prep: finely-chopped}
  - {item: cilantro, amount: 15 g, prep: chopped}
  - {item: lime-juice, amount: 2 tbsp}
steps:
  - uses: [tomato, jalapeno, garlic-clove]
    timers: [{en: Tomatoes, fr: Tomates, es: Tomates}]
    en: Heat the broiler to high. Broil the whole tomatoes, jalapeños and unpeeled garlic on a sheet pan for 10–12 minutes, turning once, until blackened in patches. Take out the garlic as soon as it is soft.
    fr: Allumez le gril du four au maximum. Sur une plaque, faites griller les tomates entières, les piments et l'ail en chemise 10 à 12 minutes, en les retournant une fois, jusqu'à ce qu'ils noircissent par endroits. Sortez l'ail dès qu'il est tendre.
    es: Enciende el grill al máximo. Asa los tomates y los jalapeños enteros y los ajos sin pelar de 10 a 12 minutos, dándoles la vuelta una vez, hasta que tengan manchas negras. Saca los ajos en cuanto estén blandos.
  - uses: [corn-tortilla, vegetable-oil, salt 1/4]
    en: Leave them to cool and set the oven to 180 °C (350 °F). Brush the tortillas thinly with the oil, cut into wedges, spread on baking sheets and sprinkle with a little of the salt.
    fr: Laissez refroidir les légumes et réglez le four à 180 °C (350 °F). Badigeonnez les tortillas d'un voile d'huile, coupez-les en triangles, étalez-les sur des plaques et saupoudrez-les d'un peu de sel.
    es: Deja enfriar las verduras y pon el horno a 180 °C (350 °F). Pinta las tortillas con el aceite, córtalas en triángulos, extiéndelas en bandejas y échales un poco de sal.
  - timers: [{en: Chips, fr: Chips, es: Totopos}]
    en: Bake for 12–15 minutes, turning halfway, until golden and curling. They crisp further as they cool. If there are several sheets, swap them halfway.
    fr: Enfournez les tortillas 12 à 15 minutes en les retournant à mi-cuisson, jusqu'à ce qu'elles dorent et se recourbent. Elles deviendront croustillantes en refroidissant. S'il y a plusieurs plaques, intervertissez-les à mi-cuisson.
    es: Hornea de 12 a 15 minutos, dando la vuelta a los totopos a media cocción, hasta que se doren y se curven. Al enfriarse quedan más crujientes. Si hay varias bandejas, intercámbialas a media cocción.
  - uses: [salt 3/4]
    en: Peel the garlic and stem the jalapeños, seeding them for less heat. Pulse in a blender with the tomatoes, black skin and all, and the remaining salt to a rough purée. Work in batches if need be.
    fr: Pelez l'ail et équeutez les piments, en les épépinant si vous voulez une salsa plus douce. Mixez le tout grossièrement avec les tomates non pelées et le reste du sel. Procédez en plusieurs fois au besoin.
    es: Pela los ajos y quita el tallo a los jalapeños, y también las semillas si quieres menos picante. Tritúralos a golpes cortos con el resto de la sal y los tomates, piel quemada incluida, hasta obtener un puré grueso. Hazlo por tandas si hace falta.
  - uses: [onion, cilantro, lime-juice]
    en: Rinse the onion in cold water and stir it in with the cilantro and lime juice. Serve cool, with the chips.
    fr: Rincez l'oignon à l'eau froide et mélangez-le à la salsa avec la coriandre et le jus de citron vert. Servez frais, avec les chips.
    es: Pasa la cebolla por agua fría y añádela con el cilantro y el zumo de lima. Sirve la salsa fría, con los totopos.
