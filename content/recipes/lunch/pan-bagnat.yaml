title: {en: Pan bagnat, fr: Pan bagnat, es: Pan bagnat de Niza}
short: {en: Pan bagnat, fr: Pan bagnat, es: Pan bagnat}
description:
  en: The picnic roll of Nice, soaked in olive oil and packed with tuna and raw vegetables.
  fr: Le casse-croûte niçois, baigné d'huile d'olive, au thon et aux crudités.
  es: El bocadillo de Niza, bañado en aceite y repleto de atún y hortalizas.
cuisine: french
category: sandwich
picture:
  vessel: side-plate
  colour: sky
  layers:
    - {part: bun-bottom, at: [0, 42], size: 1.15}
    - {part: filling, of: tomato, at: [0, 28], size: 1.05, colour: tomato}
    - {part: frill, of: canned-tuna, at: [0, 16], colour: '#d5ab8a'}
    - {part: pepper-strip, n: 4, at: [0, 6], spread: [50, 3], size: 1.3, turn: 0, colour: green}
    - {part: boiled-egg, n: 3, place: row, at: [0, 10], spread: 40}
    - {part: radish, n: 2, place: row, at: [0, 26], spread: 22}
    - {part: olive, n: 2, place: row, at: [0, 22], spread: 58, size: 1.2}
    - {part: leaf, n: 4, at: [0, -6], spread: [56, 3], size: 1.4}
    - {part: bun-top, at: [0, -32], size: 1.15, colour: '#dba35a'}
vibes: [fresh]
effort: easy
servings: 4
minutes: {active: 22, total: 35}
needs: []
ingredients:
  - {item: egg, amount: 3, whole: true}
  - {item: tomato, amount: 3, prep: in-rounds}
  - {item: salt, amount: 1/4 tsp}
  - {item: red-wine-vinegar, amount: 1 tbsp}
  - {item: sandwich-roll, amount: 4}
  - {item: garlic-clove, amount: 1, prep: halved, whole: true}
  - {item: olive-oil, amount: 6 tbsp}
  - {item: canned-tuna, amount: 200 g}
  - {item: green-bell-pepper, amount: 1/2, prep: in-thin-strips}
  - {item: radish, amount: 6, prep: in-thin-rounds}
  - {item: spring-onion, amount: 2, prep: thinly-sliced}
  - {item: anchovy, amount: 8}
  - {item: black-olives, amount: 40 g}
  - {item: basil, amount: 15 g, prep: leaves}
steps:
  - uses: [egg]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Lower the eggs into boiling water and cook for 10 minutes, until hard. Cool under the tap, peel and slice.
    fr: Plongez les œufs dans l'eau bouillante et laissez-les durcir 10 minutes. Rafraîchissez-les, écalez-les et coupez-les en rondelles.
    es: Cuece los huevos 10 minutos en agua hirviendo, hasta que estén duros. Enfríalos bajo el grifo, pélalos y córtalos en rodajas.
  - uses: [tomato, salt, red-wine-vinegar]
    en: While they cook, sprinkle the tomatoes with the salt and vinegar in a shallow dish.
    fr: Pendant que les œufs cuisent, mettez les tomates dans une assiette creuse et assaisonnez-les de sel et de vinaigre.
    es: Mientras se cuecen, aliña los tomates con la sal y el vinagre en un plato hondo.
  - uses: [sandwich-roll, garlic-clove, olive-oil]
    en: Split the rolls, round ones if possible, and pull out a little crumb. Rub with the garlic, then soak both sides with the olive oil and the juice from the tomatoes.
    fr: Ouvrez les petits pains, ronds de préférence, et ôtez un peu de mie. Frottez-les d'ail, puis imbibez-les d'huile et du jus des tomates.
    es: Abre los panecillos, mejor redondos, y quítales algo de miga. Frótalos con el ajo y empápalos con el aceite y el jugo de los tomates.
  - uses: [canned-tuna, green-bell-pepper, radish, spring-onion, anchovy, black-olives, basil]
    en: Layer in the tomatoes, tuna, bell pepper, radishes and scallions. Finish with the eggs, anchovies, olives and basil.
    fr: Garnissez de tomates, de thon, de poivron, de radis et d'oignons nouveaux. Terminez par les œufs, les anchois, les olives et le basilic.
    es: Rellénalos con los tomates, el atún, el pimiento, los rabanitos y las cebolletas finas. Termina con los huevos, las anchoas, las aceitunas y la albahaca.
  - timers: [{en: Sandwiches, fr: Pans bagnats, es: Bocadillos}]
    en: Close, wrap tightly and press under a heavy board for 10 minutes, until the crumb is moist. They keep in the fridge until evening.
    fr: Refermez les pains, emballez-les bien serré et laissez-les 10 minutes sous une planche lourde, pour que la mie s'imprègne. Les pans bagnats se gardent au frais jusqu'au soir.
    es: Ciérralos, envuélvelos bien y déjalos 10 minutos bajo una tabla pesada, hasta que la miga se empape. Se conservan en la nevera hasta la noche.
