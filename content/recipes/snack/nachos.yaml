title: {en: Sheet-pan nachos, fr: Nachos gratinés, es: Nachos con queso y frijoles}
short: {en: Nachos, fr: Nachos, es: Nachos}
description:
  en: Layers of chips, smoky beans and molten cheese, eaten straight from the pan.
  fr: Chips de maïs, haricots au chipotle et fromage coulant, à piocher dans le plat.
  es: Capas de totopos, frijoles y queso fundido, para comer de la bandeja.
cuisine: mexican
category: tortillas
picture:
  vessel: tray
  layers:
    - {part: chip, n: 26, size: 1.2}
    - {part: melted-cheese, spread: [52, 40], colour: '#f7b02e'}
    - {part: chip, n: 5, spread: [50, 38]}
    - {part: beans, n: 22, colour: black, spread: [60, 48]}
    - {part: dice, of: tomato, n: 18, spread: [60, 48]}
    - {part: chili, n: 9, colour: green, spread: [58, 46], size: 1.4}
    - {part: dollop, size: 1.3}
    - {part: flat-leaf, n: 6}
vibes: [indulgent, comforting]
effort: easy
servings: 4
minutes: {active: 15, total: 25}
needs: [oven]
ingredients:
  - {item: black-beans, amount: 240 g}
  - {item: chipotle, amount: 2 tsp}
  - {item: ground-cumin, amount: 1/2 tsp}
  - {item: tortilla-chips, amount: 200 g}
  - {item: cheddar, amount: 200 g, prep: grated}
  - {item: jalapeno, amount: 1, prep: in-thin-rounds}
  - {item: tomato, amount: 2, prep: seeded-chopped}
  - {item: red-onion, amount: 1/2, prep: finely-chopped}
  - {item: cilantro, amount: 3 tbsp, prep: chopped}
  - {item: lime-juice, amount: 1 tbsp}
  - {item: salt, amount: 1/4 tsp}
  - {item: sour-cream, amount: 120 g}
steps:
  - uses: [black-beans, chipotle, ground-cumin]
    en: Heat the oven to 200 °C (400 °F) and line a sheet pan with parchment, or more than one for a crowd. Stir the beans with the chipotle paste and cumin, crushing some so that they cling.
    fr: Préchauffez le four à 200 °C (400 °F) et tapissez une plaque de papier cuisson, ou plusieurs pour une grande tablée. Mélangez les haricots, en les écrasant un peu, avec la pâte de chipotle et le cumin.
    es: Precalienta el horno a 200 °C (400 °F) y forra una bandeja con papel de horno, o varias si hay muchos comensales. Mezcla los frijoles con la pasta de chipotle y el comino, aplastándolos un poco.
  - uses: [tortilla-chips, cheddar, jalapeno]
    en: Spread half the tortilla chips on the pan and scatter with half the beans and cheddar. Repeat the layers, going right to the edges, and top with the jalapeño.
    fr: Étalez la moitié des chips sur la plaque et couvrez de la moitié des haricots et du cheddar. Répétez ces couches en garnissant bien jusqu'aux bords, puis parsemez de jalapeño.
    es: Extiende en la bandeja la mitad de los totopos y reparte encima la mitad de los frijoles y del queso. Repite las capas, llegando a los bordes, y termina con el jalapeño.
  - timers: [{en: Nachos, fr: Nachos, es: Nachos}]
    en: Bake for 7–9 minutes, one pan at a time, until the cheese has melted right through and the tips of the chips are browning.
    fr: Enfournez 7 à 9 minutes, une plaque à la fois, jusqu'à ce que le fromage soit fondu à cœur et que la pointe des chips brunisse.
    es: Hornea de 7 a 9 minutos, sin meter más de una bandeja a la vez, hasta que todo el queso se funda y se tuesten las puntas de los totopos.
  - uses: [tomato, red-onion, cilantro, lime-juice, salt]
    en: Meanwhile, toss the tomatoes, onion and cilantro with the lime juice and salt.
    fr: Pendant ce temps, assaisonnez les tomates, l'oignon et la coriandre avec le jus de citron vert et le sel.
    es: Mientras, aliña los tomates, la cebolla y el cilantro con el zumo de lima y la sal para hacer un pico de gallo.
  - uses: [sour-cream]
    en: Spoon the salsa over the nachos, leaving its juice behind, dot with the sour cream and eat while hot.
    fr: Répartissez cette salsa, sans son jus, sur les nachos, ajoutez des touches de crème et servez bien chaud.
    es: Reparte el pico de gallo escurrido sobre los nachos, corona con la nata agria y sirve bien caliente.
