title: {en: Gougères, fr: Gougères, es: Gougères de queso}
short: {en: Gougères, fr: Gougères, es: Gougères}
description:
  en: Burgundy's cheese puffs, crisp outside and full of warm air.
  fr: Les choux bourguignons au fromage, dorés, aériens et servis tout chauds.
  es: Los bocaditos de queso de Borgoña, crujientes, huecos y recién horneados.
cuisine: french
category: pastry
picture:
  vessel: side-plate
  colour: navy
  layers:
    - {part: gougere-puff, n: 3, place: row, at: [0, 4], spread: 48, size: 1.2}
    - {part: gougere-puff, n: 2, place: row, at: [0, 38], spread: 32, size: 1.3}
    - {part: gougere-puff, n: 2, place: row, at: [0, -26], spread: 22, size: 1.2}
vibes: [indulgent, cozy]
effort: medium
servings: 8
minutes: {active: 30, total: 60}
needs: [oven]
smallest: {servings: 4, because: dough}
ingredients:
  - {item: water, amount: 240 ml}
  - {item: butter, amount: 90 g, prep: cubed}
  - {item: salt, amount: 1/2 tsp}
  - {item: flour, amount: 140 g}
  - {item: egg, amount: 4, prep: beaten}
  - {item: gruyere, amount: 160 g, prep: grated}
  - {item: nutmeg, amount: pinch}
  - {item: black-pepper, amount: 1/4 tsp}
steps:
  - uses: [water, butter, salt]
    en: Heat the oven to 200 °C (400 °F) and line baking sheets with parchment. In a saucepan over medium heat, bring the water, butter and salt just to a boil.
    fr: Préchauffez le four à 200 °C (400 °F) et tapissez des plaques de papier cuisson. Dans une casserole à feu moyen, portez tout juste à ébullition l'eau, le beurre et le sel.
    es: Precalienta el horno a 200 °C (400 °F) y forra unas bandejas con papel de horno. Calienta en un cazo el agua, la mantequilla y la sal a fuego medio hasta que la mezcla rompa a hervir.
  - uses: [flour]
    timers: [{en: Drying the paste, fr: Pâte sur le feu, es: Secar la masa}]
    en: Off the heat, tip in all the flour and beat smooth. Stir over medium heat for 2 minutes, until it forms a ball and leaves a film on the pan.
    fr: Hors du feu, versez la farine d'un coup et mélangez vivement. Desséchez la pâte 2 minutes à feu moyen en remuant, jusqu'à ce qu'elle forme une boule et laisse une pellicule au fond.
    es: Fuera del fuego, echa la harina de golpe y remueve con energía. Trabaja la masa 2 minutos a fuego medio, hasta que forme una bola y deje una película en el fondo.
  - uses: [egg]
    timers: [{en: "Paste, cooling", fr: Repos de la pâte, es: Templar la masa}]
    en: Cool in a bowl for 5 minutes, until just warm. Beat in the eggs a little at a time, stopping when the paste is glossy and hangs from the spoon in a point.
    fr: Laissez tiédir 5 minutes dans un saladier. Incorporez les œufs petit à petit en battant, et arrêtez-vous quand la pâte brille et forme un bec au bout de la spatule.
    es: Déjala templar 5 minutos en un bol. Incorpora los huevos poco a poco y detente cuando la masa brille y cuelgue de la cuchara formando un pico.
  - uses: [gruyere 3/4, nutmeg, black-pepper]
    en: Fold in most of the Gruyère with the nutmeg and pepper.
    fr: Incorporez la muscade, le poivre et la plus grande partie du gruyère.
    es: Añade la nuez moscada, la pimienta y la mayor parte del queso.
  - uses: [gruyere 1/4]
    en: Spoon or pipe walnut-sized mounds onto the sheets, well apart, and top with the remaining Gruyère.
    fr: Dressez à la cuillère ou à la poche des choux gros comme une noix, bien espacés, et parsemez-les du reste de gruyère.
    es: Con una cuchara o una manga pastelera, forma en las bandejas montoncitos del tamaño de una nuez, bien separados, y reparte encima el resto del queso.
  - timers: [{en: Gougères, fr: Gougères, es: Gougères}]
    en: Bake for 22–25 minutes, until puffed, firm and browned even in the cracks. Keep the door shut until they have risen and colored, then swap the sheets if there are several. Prick each puff to let out the steam and serve warm.
    fr: Enfournez 22 à 25 minutes, jusqu'à ce que les gougères soient gonflées, fermes et dorées jusque dans les fissures. N'ouvrez le four qu'une fois qu'elles ont levé et blondi, pour intervertir les plaques s'il y en a plusieurs. Piquez les choux pour libérer la vapeur et servez chaud.
    es: Hornea de 22 a 25 minutos, hasta que las gougères estén infladas, firmes y doradas incluso en las grietas. No abras el horno hasta que suban y tomen color; entonces, si hay varias bandejas, intercámbialas. Pincha las gougères para que salga el vapor y sírvelas calientes.
