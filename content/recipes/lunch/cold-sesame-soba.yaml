title: {en: Cold sesame soba, fr: Soba froides au sésame, es: Soba fría con sésamo}
short: {en: Sesame soba, fr: Soba au sésame, es: Soba con sésamo}
description:
  en: Chilled buckwheat noodles with cucumber, radish and a gingery dressing.
  fr: Nouilles de sarrasin bien fraîches, concombre, radis et sauce au gingembre.
  es: Fideos de trigo sarraceno fríos con pepino, rabanitos y aliño de jengibre.
cuisine: japanese
category: noodles
picture:
  vessel: bowl
  colour: black
  layers:
    - {part: noodles, size: 0.9, colour: '#b39570'}
    - {part: cucumber, n: 4, place: fan, at: [-38, -26], spread: 16, size: 1.3, turn: -50}
    - {part: radish, n: 5, place: fan, at: [38, -22], spread: 18, size: 1.4, turn: 50}
    - {part: peas, n: 16, at: [0, 34], spread: [44, 22], size: 1.6, colour: '#86bd48'}
    - {part: spring-onion, n: 10, place: heap}
    - {part: seeds, n: 40}
    - {part: chopsticks, at: [10, 58], turn: -20, colour: tan}
alsoFor: [dinner]
vibes: [fresh]
effort: easy
servings: 4
minutes: {active: 20, total: 25}
needs: []
ingredients:
  - {item: sesame-seeds, amount: 3 tbsp}
  - {item: soy-sauce, amount: 4 tbsp}
  - {item: rice-vinegar, amount: 3 tbsp}
  - {item: sesame-oil, amount: 1 tbsp}
  - {item: sugar, amount: 1 tbsp}
  - {item: ginger, amount: 15 g, prep: peeled-grated}
  - {item: edamame, amount: 150 g}
  - {item: soba, amount: 300 g}
  - {item: cucumber, amount: 1, prep: in-matchsticks}
  - {item: radish, amount: 8, prep: in-thin-rounds}
  - {item: spring-onion, amount: 2, prep: thinly-sliced}
steps:
  - uses: [sesame-seeds]
    timers: [{en: Sesame, fr: Sésame, es: Sésamo}]
    en: Bring a large pot of unsalted water to a boil. Meanwhile, shake the sesame seeds in a dry pan over medium heat for 3 minutes, until golden, then crush them coarsely in a mortar.
    fr: Portez à ébullition une grande casserole d'eau non salée. Pendant ce temps, faites dorer le sésame à sec 3 minutes à feu moyen en secouant la poêle, puis pilez-le grossièrement au mortier.
    es: Pon a hervir una olla grande de agua sin sal. Mientras, tuesta el sésamo en una sartén sin aceite 3 minutos a fuego medio, hasta que se dore, y májalo un poco en el mortero.
  - uses: [soy-sauce, rice-vinegar, sesame-oil, sugar, ginger]
    en: In a large bowl, stir the seeds with the soy sauce, vinegar, sesame oil, sugar and ginger until the sugar dissolves.
    fr: Dans un saladier, mélangez le sésame pilé avec la sauce soja, le vinaigre, l'huile de sésame, le sucre et le gingembre, jusqu'à dissolution du sucre.
    es: Mézclalo en un bol grande con la salsa de soja, el vinagre, el aceite de sésamo, el azúcar y el jengibre, hasta que el azúcar se disuelva.
  - uses: [edamame, soba]
    timers: [{en: Soba, fr: Soba, es: Soba}]
    en: Drop the edamame into the pot. When it boils again, add the soba and cook for 4–5 minutes, until tender with no hard core.
    fr: Plongez les edamames dans l'eau bouillante. À la reprise de l'ébullition, ajoutez les soba et laissez cuire 4 à 5 minutes, jusqu'à ce qu'elles soient tendres à cœur.
    es: Echa el edamame a la olla. Cuando el agua vuelva a hervir, añade los fideos soba y cuece de 4 a 5 minutos, hasta que estén tiernos y no tengan el centro duro.
  - en: Drain and rinse under cold running water, rubbing the noodles gently until they feel cold and no longer sticky. Shake very dry.
    fr: Égouttez et rincez à l'eau froide en frottant doucement les nouilles, jusqu'à ce qu'elles soient froides et ne collent plus. Secouez bien la passoire.
    es: Cuela los fideos y el edamame y enjuágalos bajo el grifo, frotando los fideos con suavidad hasta que estén fríos y no se peguen. Escúrrelos a conciencia.
  - uses: [cucumber, radish, spring-onion]
    en: Toss the noodles and edamame in the dressing with the cucumber and radishes. Top with the scallions.
    fr: Mélangez nouilles et edamames à la sauce avec le concombre et les radis. Parsemez d'oignons nouveaux.
    es: Mezcla los fideos y el edamame con el aliño, el pepino y los rabanitos. Termina con las cebolletas finas.
