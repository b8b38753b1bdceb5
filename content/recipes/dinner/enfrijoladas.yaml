title: {en: Enfrijoladas, fr: Enfrijoladas aux haricots noirs, es: Enfrijoladas}
short: {en: Enfrijoladas, fr: Enfrijoladas, es: Enfrijoladas}
description:
  en: Corn tortillas dipped in smooth black bean sauce, with avocado and red onion.
  fr: Des tortillas de maïs nappées de crème de haricots noirs, avec avocat et oignon rouge.
  es: Tortillas bañadas en salsa de frijol negro, con aguacate y cebolla morada.
cuisine: mexican
category: tortillas
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: dipped-tortilla, at: [-10, -36], size: 1.25, turn: -14}
    - {part: dipped-tortilla, at: [-4, -2], size: 1.4, turn: -14}
    - {part: dipped-tortilla, at: [2, 34], size: 1.35, turn: -14}
    - {part: beans, n: 9, at: [-8, 6], spread: [30, 44], size: 1.2, colour: '#33262c'}
    - {part: onion-ring, n: 4, at: [-8, -2], spread: [22, 42], size: 1.1, colour: '#c9509a'}
    - {part: avocado, n: 3, place: row, at: [50, 44], spread: 11, size: 1.25, turn: 50}
    - {part: flat-leaf, n: 5, at: [-6, 0], spread: [30, 48], size: 1.5}
alsoFor: [lunch]
vibes: [comforting, cozy]
effort: easy
servings: 4
minutes: {active: 30, total: 30}
needs: [blender]
pan: {kind: skillet, cm: [28]}
smallest: {servings: 2, because: blend}
ingredients:
  - {item: vegetable-oil, amount: 3 tbsp}
  - {item: onion, amount: 1, prep: chopped}
  - {item: garlic-clove, amount: 2, prep: chopped}
  - {item: black-beans, amount: 720 g}
  - {item: vegetable-stock, amount: 600 ml}
  - {item: chipotle, amount: 2 tsp}
  - {item: salt, amount: to taste}
  - {item: corn-tortilla, amount: 12}
  - {item: avocado, amount: 2, prep: sliced}
  - {item: red-onion, amount: 1/2, prep: thin-half-moons}
  - {item: cilantro, amount: to serve}
steps:
  - uses: [vegetable-oil 1/3, onion, garlic-clove]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Fry the onion and garlic in a third of the oil in a deep {pan} skillet over medium heat for 5 minutes, until golden.
    fr: Dans une sauteuse de {pan}, faites blondir l'oignon et l'ail 5 minutes à feu moyen dans le tiers de l'huile.
    es: En una sartén honda de {pan}, sofríe la cebolla y el ajo con un tercio del aceite 5 minutos a fuego medio, hasta que se doren.
  - uses: [black-beans, vegetable-stock, chipotle, salt]
    timers: [{en: Bean sauce, fr: Sauce aux haricots, es: Salsa de frijol}]
    en: Blend them with the beans, stock and chipotle until smooth, in batches if need be. Return to the skillet and simmer for 5 minutes, stirring often, until it coats a spoon. Season with salt.
    fr: Mixez finement l'oignon et l'ail avec les haricots, le bouillon et le chipotle, en plusieurs fois au besoin. Reversez dans la sauteuse et laissez frémir 5 minutes en remuant souvent, jusqu'à ce que la sauce soit nappante. Salez.
    es: Tritúralos con los frijoles, el caldo y el chipotle, por tandas si hace falta, hasta obtener una salsa fina. Viértela en la sartén y cuécela 5 minutos, removiendo a menudo, hasta que nape la cuchara. Ajusta de sal.
  - uses: [vegetable-oil 2/3, corn-tortilla]
    en: Meanwhile, brush the tortillas with the remaining oil and warm them, a few at a time, in another hot skillet, turning, until soft and pliable. Stack them under a towel.
    fr: Pendant ce temps, badigeonnez les tortillas du reste de l'huile et assouplissez-les des deux côtés dans une poêle chaude, plusieurs à la fois. Empilez-les sous un torchon.
    es: Mientras, pinta las tortillas con el aceite restante y caliéntalas por ambos lados en otra sartén, varias a la vez, hasta que estén flexibles. Apílalas bajo un paño.
  - uses: [avocado, red-onion, cilantro]
    en: Dip each tortilla in the sauce and fold it onto a plate. Spoon more sauce over and top with the avocado, red onion and cilantro.
    fr: Trempez chaque tortilla dans la sauce et pliez-la sur l'assiette. Nappez du reste de sauce et garnissez d'avocat, d'oignon rouge et de coriandre.
    es: Baña cada tortilla en la salsa y dóblala en el plato. Cubre con más salsa y termina con el aguacate, la cebolla morada y el cilantro.
