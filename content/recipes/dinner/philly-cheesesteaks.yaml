title: {en: Philly cheesesteaks, fr: Cheesesteaks de Philadelphie, es: Bocadillos de ternera al estilo de Filadelfia}
short: {en: Cheesesteaks, fr: Cheesesteaks, es: Cheesesteaks}
description:
  en: Thin-sliced steak, onion and pepper under melted cheese, in a soft roll.
  fr: Bœuf émincé, oignon et poivron sous du fromage fondu, dans un pain moelleux.
  es: Ternera en tiras finas, cebolla y pimiento con queso fundido, en pan tierno.
cuisine: american
category: sandwich
picture:
  vessel: none
  layers:
    - {part: hoagie-far-side, size: 1.08, turn: -10}
    - {part: meat-strip, n: 30, at: [0, -12], spread: [62, 22], size: 1.25, turn: -14, colour: '#8f4a26'}
    - {part: ladled, of: cheddar, at: [-28, -12], spread: [28, 13], turn: -10, colour: '#fbbc30'}
    - {part: ladled, of: cheddar, at: [30, -22], spread: [28, 13], turn: -10, colour: '#fbbc30'}
    - {part: pepper-strip, n: 5, at: [0, -18], spread: [54, 16], colour: green}
    - {part: onion-sliver, n: 4, at: [0, -14], spread: [50, 14]}
    - {part: hoagie-near-side, at: [2, 10], size: 1.08, turn: -10}
alsoFor: [lunch]
vibes: [indulgent]
effort: easy
servings: 2
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: onion, amount: 1, prep: thin-half-moons}
  - {item: green-bell-pepper, amount: 1, prep: in-thin-strips}
  - {item: sirloin, amount: 300 g, prep: in-thin-strips}
  - {item: salt, amount: 1/2 tsp}
  - {item: black-pepper, amount: to taste}
  - {item: cheddar, amount: 100 g, prep: grated}
  - {item: sandwich-roll, amount: 2, whole: true}
steps:
  - uses: [vegetable-oil, onion, green-bell-pepper]
    timers: [{en: Vegetables, fr: Légumes, es: Verduras}]
    en: Fry the onion and bell pepper in the oil in a {pan} skillet over medium-high heat for 7 minutes, until soft and browned. Slice the steak meanwhile, as thinly as you can.
    fr: Faites revenir l'oignon et le poivron dans l'huile 7 minutes à feu assez vif, dans une poêle de {pan}, jusqu'à ce qu'ils soient tendres et dorés. Pendant ce temps, émincez la viande le plus finement possible.
    es: Sofríe la cebolla y el pimiento en el aceite 7 minutos a fuego medio-alto, en una sartén de {pan}, hasta que estén tiernos y dorados. Mientras, corta la carne lo más fina que puedas.
  - uses: [sirloin, salt, black-pepper]
    timers: [{en: Steak, fr: Bœuf, es: Carne}]
    en: Push the vegetables aside and turn the heat to high. Sear the steak with the salt and pepper for 3 minutes, until browned, then mix everything.
    fr: Poussez les légumes sur le côté et passez à feu vif. Saisissez la viande salée et poivrée 3 minutes, jusqu'à ce qu'elle soit dorée, puis mélangez-la aux légumes.
    es: Aparta las verduras a un lado y sube el fuego al máximo. Saltea la carne salpimentada 3 minutos, hasta que se dore, y mézclalo todo.
  - uses: [cheddar, sandwich-roll]
    timers: [{en: Cheese, fr: Fromage, es: Queso}]
    en: Scatter with the cheese and cover off the heat for 1 minute, until melted. Split the rolls and scoop the filling in.
    fr: Parsemez de cheddar, couvrez et laissez-le fondre 1 minute hors du feu. Fendez les pains et garnissez-les.
    es: Reparte el queso y tapa 1 minuto fuera del fuego, hasta que se funda. Abre los panecillos y rellénalos.
