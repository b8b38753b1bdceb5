title: {en: Mango smoothie bowl, fr: Smoothie bowl à la mangue, es: Bol helado de mango}
short: {en: Mango bowl, fr: Bowl à la mangue, es: Bol de mango}
description:
  en: Frozen mango blended thick enough for a spoon, with fruit and seeds on top.
  fr: Un smoothie de mangue glacée, si épais qu'il se mange à la cuillère, avec fruits et graines.
  es: Un batido de mango tan espeso que se come con cuchara, coronado con fruta y semillas.
cuisine: international
category: smoothie
picture:
  vessel: bowl
  colour: teal
  layers:
    - {part: puree, colour: '#fdb827'}
    - {part: kiwi, n: 4, place: row, at: [-34, -6], spread: 38, size: 1.35, turn: 100}
    - {part: seeds, n: 70, at: [-2, 0], spread: [7, 62], colour: black}
    - {part: julienne, of: shredded-coconut, n: 30, at: [14, 2], spread: [6, 56], size: 0.45, colour: white}
    - {part: raspberry, n: 7, at: [44, 4], spread: [10, 38], size: 1.5}
alsoFor: [snack]
vibes: [fresh, light]
effort: easy
servings: 2
minutes: {active: 10, total: 12}
needs: [blender]
ingredients:
  - {item: frozen-mango, amount: 350 g}
  - {item: orange-juice, amount: 120 ml}
  - {item: banana, amount: 1, prep: ripe}
  - {item: ginger, amount: 1 tsp, prep: finely-grated}
  - {item: kiwi, amount: 1, prep: peeled-sliced}
  - {item: raspberry, amount: 60 g}
  - {item: chia-seeds, amount: 2 tsp}
  - {item: shredded-coconut, amount: 1 tbsp}
steps:
  - uses: [frozen-mango]
    timers: [{en: Mango, fr: Mangue, es: Atemperar el mango}]
    en: Leave the mango out for 5 minutes, until the frost on it melts, and put the bowls in the freezer meanwhile.
    fr: Sortez la mangue 5 minutes à l'avance, le temps que le givre fonde, et placez les bols au congélateur.
    es: Deja el mango a temperatura ambiente 5 minutos, hasta que pierda la escarcha. Mientras, mete los cuencos en el congelador.
  - uses: [orange-juice, banana, ginger]
    en: Put the orange juice, peeled banana and ginger in a blender, with the mango on top, in batches if need be. Pulse to break up the pieces.
    fr: Mettez dans un blender le jus d'orange, la banane pelée et le gingembre, puis la mangue, en plusieurs fois au besoin. Mixez par à-coups pour casser les morceaux.
    es: Pon en la batidora de vaso el zumo de naranja, el plátano pelado y el jengibre, y encima el mango, por tandas si no cabe todo. Tritura con toques cortos para romper los trozos.
  - timers: [{en: Smoothie, fr: Smoothie, es: Triturar el mango}]
    en: Blend for 1–2 minutes, switching off to scrape the sides as needed, until as smooth and thick as soft sorbet.
    fr: Mixez 1 à 2 minutes, en arrêtant l'appareil pour racler les parois, jusqu'à obtenir la texture d'un sorbet souple.
    es: Tritura de 1 a 2 minutos, apagando la batidora para rebañar las paredes cuando haga falta, hasta lograr la textura de un sorbete blando.
  - uses: [kiwi, raspberry, chia-seeds, shredded-coconut]
    en: Spoon into the cold bowls, arrange the kiwi, raspberries, chia seeds and coconut on top, and eat right away.
    fr: Répartissez dans les bols froids, disposez le kiwi, les framboises, les graines de chia et la noix de coco, et dégustez sans attendre.
    es: Reparte en los cuencos fríos, coloca encima el kiwi, las frambuesas, las semillas de chía y el coco, y tómalo al momento.
