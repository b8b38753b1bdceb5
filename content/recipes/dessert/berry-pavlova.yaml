title: {en: Pavlova with berries, fr: Pavlova aux fruits rouges, es: Pavlova de frutos rojos}
short: {en: Pavlova, fr: Pavlova, es: Pavlova}
description:
  en: A crisp meringue with a marshmallow heart, piled with cream and tart berries.
  fr: Une meringue craquante au cœur de guimauve, couverte de crème et de fruits acidulés.
  es: Merengue crujiente con corazón de nube, cubierto de nata y fruta fresca.
cuisine: australian
category: cake
picture:
  vessel: side-plate
  colour: teal
  layers:
    - {part: pavlova-shell, at: [0, 4], size: 1.08}
    - {part: sauce, at: [0, -4], spread: [46, 17], colour: berry}
    - {part: strawberry, n: 7, at: [0, -14], spread: [42, 14], size: 1.4}
    - {part: raspberry, n: 7, at: [0, -22], spread: [36, 18], size: 1.4}
    - {part: blueberry, n: 11, at: [0, -16], spread: [46, 20], size: 1.2}
    - {part: strawberry, at: [0, -44], size: 1.6}
vibes: [fresh, indulgent]
effort: project
servings: 8
minutes: {active: 35, total: 235}
needs: [oven, mixer]
smallest: {servings: 4, because: dough}
pan: {kind: tin, cm: [20]}
ingredients:
  - {item: egg-white, amount: 4, prep: room-temperature, whole: true}
  - {item: sugar, amount: 220 g}
  - {item: cornstarch, amount: 2 tsp}
  - {item: white-wine-vinegar, amount: 1 tsp}
  - {item: mixed-berries, amount: 500 g}
  - {item: powdered-sugar, amount: 1 tbsp}
  - {item: lemon-juice, amount: 1 tbsp}
  - {item: heavy-cream, amount: 300 ml, prep: cold}
  - {item: vanilla, amount: 1 tsp}
steps:
  - uses: [egg-white]
    timers: [{en: Whites, fr: Blancs, es: Claras}]
    en: Heat the oven to 120 °C (250 °F) and line a baking sheet. In a spotless bowl, beat the egg whites with an electric mixer at medium speed for 3 minutes, until they hold soft peaks.
    fr: Préchauffez le four à 120 °C (250 °F) et couvrez une plaque de papier cuisson. Dans un bol bien propre, montez les blancs au batteur 3 minutes à vitesse moyenne, jusqu'à obtenir une neige souple.
    es: Precalienta el horno a 120 °C (250 °F) y forra una bandeja. En un bol muy limpio, bate las claras con varillas eléctricas 3 minutos a velocidad media, hasta que hagan picos blandos.
  - uses: [sugar, cornstarch, white-wine-vinegar]
    timers: [{en: Whites and sugar, fr: Blancs et sucre, es: Claras con azúcar}]
    en: Add the sugar very gradually, then beat at high speed for 6–8 minutes, until stiff and no grains can be felt between your fingers. Fold in the cornstarch and vinegar.
    fr: Ajoutez le sucre très progressivement, puis battez 6 à 8 minutes à grande vitesse, jusqu'à ce que la meringue soit ferme et que le sucre ne se sente plus sous les doigts. Incorporez la fécule et le vinaigre.
    es: Añade el azúcar muy poco a poco y bate de 6 a 8 minutos a velocidad alta, hasta que el merengue esté firme y no notes granos de azúcar entre los dedos. Incorpora la maicena y el vinagre con movimientos envolventes.
  - timers: [{en: Meringue, fr: Meringue, es: Merengue}]
    en: Mound into a {pan} round, sweep up the sides with a spatula and hollow the top slightly. Bake for 75 minutes, until pale and dry to the touch.
    fr: Dressez la meringue en un disque de {pan} de diamètre, bien épais, lissez les côtés de bas en haut et creusez un peu le dessus. Enfournez 75 minutes, jusqu'à ce que la meringue soit sèche au toucher, sans colorer.
    es: Forma en la bandeja un disco alto de {pan}, alisa los lados de abajo arriba y ahueca un poco el centro. Hornea 75 minutos, hasta que esté seco al tacto pero pálido.
  - timers: [{en: Meringue cooling, fr: Repos de la meringue, es: Reposo del merengue}]
    en: Switch off the oven and leave the meringue inside, door shut, for 2 hours, until cold. A few cracks are normal.
    fr: Éteignez le four et laissez-y refroidir la meringue 2 heures, porte fermée. Quelques fissures sont normales.
    es: Apaga el horno y deja dentro el merengue 2 horas, con la puerta cerrada, hasta que se enfríe. Es normal que se agriete un poco.
  - uses: [mixed-berries 1/4, powdered-sugar, lemon-juice]
    en: Crush the softest berries with the powdered sugar and lemon juice, and press through a sieve to make a sauce.
    fr: Écrasez les fruits rouges les plus mûrs avec le sucre glace et le jus de citron, puis passez ce coulis au tamis.
    es: Aplasta los frutos rojos más maduros con el azúcar glas y el zumo de limón, y pasa la salsa por un colador.
  - uses: [heavy-cream, vanilla, mixed-berries 3/4]
    en: Just before serving, whip the cream and vanilla to soft peaks and spoon it onto the meringue. Heap on the remaining berries and drizzle with the sauce.
    fr: Au dernier moment, montez la crème avec la vanille en chantilly souple et déposez-la sur la meringue. Couvrez du reste des fruits rouges et arrosez de coulis.
    es: Justo antes de servir, monta la nata con la vainilla, sin que quede muy firme, y ponla sobre el merengue. Amontona el resto de los frutos rojos y riega con la salsa.
