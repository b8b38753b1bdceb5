title: {en: Thai steak salad, fr: Salade de bœuf thaïe, es: Ensalada tailandesa de ternera}
short: {en: Thai steak salad, fr: Salade de bœuf thaïe, es: Ensalada de ternera}
description:
  en: Seared steak with cucumber and mint in a hot and sour lime dressing.
  fr: Bœuf saisi, concombre et menthe dans une sauce pimentée au citron vert.
  es: Ternera a la plancha con pepino, menta y un aliño picante de lima.
cuisine: thai
category: salad
picture:
  vessel: plate
  colour: slate
  layers:
    - {part: leaves, spread: 74}
    - {part: cucumber, n: 8, place: ring, spread: 54}
    - {part: cherry-tomato, n: 7, place: ring, spread: 52, size: 1.2, turn: 20}
    - {part: meat-slice, n: 6, place: fan, spread: 34, size: 1.6, turn: -15}
    - {part: leaf, n: 6, spread: 44}
    - {part: flakes, n: 18, colour: red}
alsoFor: [lunch]
vibes: [fresh, adventurous, light]
effort: easy
servings: 2
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [26]}
ingredients:
  - {item: vegetable-oil, amount: 2 tsp}
  - {item: sirloin, amount: 350 g, prep: patted-dry}
  - {item: lime-juice, amount: 3 tbsp}
  - {item: fish-sauce, amount: 2 tbsp}
  - {item: brown-sugar, amount: 2 tsp}
  - {item: chili-flakes, amount: 1/2 tsp}
  - {item: cucumber, amount: 1/2, prep: in-thin-rounds}
  - {item: cherry-tomato, amount: 150 g, prep: halved}
  - {item: mint, amount: 15 g, prep: leaves}
  - {item: salad-leaves, amount: 100 g}
steps:
  - uses: [vegetable-oil, sirloin]
    timers: [{en: Steak, fr: Bœuf, es: Carne}, {en: 'Steak, resting', fr: Repos du bœuf, es: Reposo de la carne}]
    en: Heat the oil in a {pan} skillet over high heat. Sear the steak for 6 minutes, turning halfway, until well browned and 54 °C (130 °F) inside for medium-rare, or longer, to 63 °C (145 °F), for anyone vulnerable. Rest it for 5 minutes while you make the salad.
    fr: Chauffez l'huile à feu vif dans une poêle de {pan}. Saisissez la viande 6 minutes en la retournant à mi-cuisson, jusqu'à 54 °C (130 °F) à cœur pour une viande saignante, ou 63 °C (145 °F) pour les personnes fragiles. Laissez-la reposer 5 minutes en préparant la salade.
    es: Calienta el aceite a fuego fuerte en una sartén de {pan}. Marca la carne 6 minutos, girándola a media cocción, hasta que se dore y el centro alcance 54 °C (130 °F) si la quieres poco hecha, o sigue hasta 63 °C (145 °F) para personas vulnerables. Déjala reposar 5 minutos mientras haces la ensalada.
  - uses: [lime-juice, fish-sauce, brown-sugar, chili-flakes]
    en: Stir the lime juice, fish sauce, sugar and chili flakes in a large bowl until the sugar dissolves.
    fr: Dans un saladier, mélangez le jus de citron vert, le nuoc-mâm, la cassonade et le piment jusqu'à ce que le sucre soit dissous.
    es: Mezcla en una ensaladera el zumo de lima, la salsa de pescado, el azúcar y la guindilla hasta que se disuelva el azúcar.
  - uses: [cucumber, cherry-tomato, mint, salad-leaves]
    en: Slice the steak thinly across the grain. Toss in the dressing with the cucumber, tomatoes and mint, and pile onto the greens.
    fr: Émincez la viande perpendiculairement aux fibres. Mélangez-la à la sauce avec le concombre, les tomates et la menthe, et dressez sur le mesclun.
    es: Corta la carne en tiras finas, a contrafibra. Mézclala con el aliño, el pepino, los tomates y la menta, y sirve sobre la mezcla de lechugas.
