title: {en: Salade niçoise, fr: Salade niçoise, es: Ensalada nizarda}
short: {en: Salade niçoise, fr: Salade niçoise, es: Ensalada nizarda}
description:
  en: The bistro version, with tuna, eggs, green beans and new potatoes.
  fr: La version des bistrots, avec haricots verts et pommes de terre nouvelles.
  es: La versión de bistró, con atún, huevo, judías verdes y patatas nuevas.
cuisine: french
category: salad
picture:
  vessel: plate
  colour: blue
  layers:
    - {part: leaves, spread: 74}
    - {part: green-bean, n: 9, at: [-38, -22], spread: 14, size: 1.4, turn: 60}
    - {part: potato, n: 5, place: heap, at: [4, -48], spread: 16, colour: '#f3dc90'}
    - {part: tomato-wedge, n: 4, place: heap, at: [46, -14], spread: 14, size: 1.4}
    - {part: boiled-egg, n: 3, place: fan, at: [0, 52], spread: 34, size: 1.2}
    - {part: canned-tuna-flake, n: 8, place: heap, spread: 16, colour: '#dcb094'}
    - {part: anchovy-strip, n: 2, spread: 14}
    - {part: olive, n: 6, place: ring, spread: 36, size: 1.1, turn: 0}
alsoFor: [dinner]
vibes: [fresh]
effort: medium
servings: 4
minutes: {active: 30, total: 45}
needs: []
ingredients:
  - {item: new-potato, amount: 450 g, prep: scrubbed}
  - {item: salt, amount: 2 tsp}
  - {item: egg, amount: 4, whole: true}
  - {item: green-beans, amount: 250 g, prep: trimmed}
  - {item: shallot, amount: 1, prep: finely-chopped}
  - {item: red-wine-vinegar, amount: 2 tbsp}
  - {item: dijon-mustard, amount: 2 tsp}
  - {item: olive-oil, amount: 6 tbsp}
  - {item: lettuce-leaf, amount: 12}
  - {item: tomato, amount: 4, prep: in-wedges}
  - {item: canned-tuna, amount: 280 g}
  - {item: anchovy, amount: 8}
  - {item: black-olives, amount: 60 g}
  - {item: basil, amount: 15 g, prep: torn}
steps:
  - uses: [new-potato, salt 3/4]
    timers: [{en: Potatoes, fr: Pommes de terre, es: Patatas}]
    en: Cover the potatoes with plenty of cold water, add most of the salt and bring to a boil. Simmer for 15–18 minutes, until a knife slips in. Lift them out, keeping the water.
    fr: Couvrez largement d'eau froide les pommes de terre, ajoutez la plus grande partie du sel et portez à ébullition. Cuisez 15 à 18 minutes, jusqu'à ce que la lame d'un couteau s'enfonce sans effort. Sortez les pommes de terre en gardant l'eau de cuisson.
    es: Cubre las patatas con abundante agua fría, añade la mayor parte de la sal y lleva a ebullición. Cuece de 15 a 18 minutos, hasta que el cuchillo entre sin esfuerzo. Sácalas sin tirar el agua.
  - uses: [egg]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Meanwhile, lower the eggs into a small pan of boiling water and cook for 10 minutes, until just hard. Chill in cold water, peel and quarter.
    fr: Pendant ce temps, faites durcir les œufs 10 minutes dans une petite casserole d'eau bouillante. Rafraîchissez-les, écalez-les et coupez-les en quartiers.
    es: Mientras, cuece los huevos 10 minutos en un cazo de agua hirviendo, hasta que estén duros. Enfríalos en agua, pélalos y córtalos en cuartos.
  - uses: [green-beans]
    timers: [{en: Beans, fr: Haricots, es: Judías}]
    en: Boil the green beans in the potato water for 5–6 minutes, until just tender. Plunge into cold water and pat dry.
    fr: Cuisez les haricots verts 5 à 6 minutes dans l'eau des pommes de terre, jusqu'à ce qu'ils soient juste tendres. Plongez-les dans l'eau froide et épongez-les.
    es: Hierve las judías verdes en el agua de las patatas de 5 a 6 minutos, hasta que estén al dente. Pásalas a agua fría y sécalas.
  - uses: [shallot, red-wine-vinegar, dijon-mustard, salt 1/4, olive-oil]
    en: Shake the shallot, vinegar, mustard, remaining salt and olive oil in a jar. Slice the potatoes while warm and toss them and the beans with half of this dressing.
    fr: Secouez dans un bocal l'échalote, le vinaigre, la moutarde, le reste du sel et l'huile. Tranchez les pommes de terre encore tièdes et assaisonnez-les, avec les haricots, de la moitié de cette vinaigrette.
    es: Agita en un tarro la chalota, el vinagre, la mostaza, el aceite y el resto de la sal. Corta en rodajas las patatas aún templadas y alíñalas, junto con las judías, con la mitad de esta vinagreta.
  - uses: [lettuce-leaf, tomato, canned-tuna]
    en: Line a platter with the lettuce. Arrange the potatoes, beans, tomatoes, eggs and big chunks of tuna in separate heaps.
    fr: Tapissez un grand plat de laitue. Disposez-y en bouquets les pommes de terre, les haricots, les tomates, les œufs et le thon en gros morceaux.
    es: Cubre una fuente con la lechuga. Coloca en montones las patatas, las judías, los tomates, los huevos y el atún en trozos grandes.
  - uses: [anchovy, black-olives, basil]
    en: Add the anchovies, olives and basil and spoon over the rest of the dressing.
    fr: Ajoutez les anchois, les olives et le basilic, et arrosez du reste de vinaigrette.
    es: Reparte las anchoas, las aceitunas y la albahaca y riega con el resto de la vinagreta.
