title: {en: Madeleines, fr: Madeleines, es: Madeleines francesas}
short: {en: Madeleines, fr: Madeleines, es: Madeleines}
description:
  en: Little buttery shells with honey, lemon and the famous hump.
  fr: De petites coquilles au beurre, au miel et au citron, avec leur fameuse bosse.
  es: Pequeñas conchas de mantequilla, miel y limón, con su famoso copete.
cuisine: french
category: cake
picture:
  vessel: plate
  colour: navy
  layers:
    - {part: madeleine-shell, n: 6, place: ring, spread: 50, size: 1.08}
    - {part: citrus-slice, size: 1.1}
alsoFor: [snack]
vibes: [comforting, indulgent]
effort: medium
servings: 6
minutes: {active: 20, total: 75}
needs: [oven, madeleine-pan]
smallest: {servings: 3, because: dough}
ingredients:
  - {item: butter, amount: 110 g}
  - {item: honey, amount: 1 tbsp}
  - {item: egg, amount: 2}
  - {item: sugar, amount: 80 g}
  - {item: lemon-zest, amount: 2 tsp}
  - {item: flour, amount: 110 g}
  - {item: baking-powder, amount: 1 tsp}
  - {item: salt, amount: pinch}
steps:
  - uses: [butter 1/11]
    en: Rub a little of the butter into every ridge of your madeleine pans and put them in the fridge.
    fr: Avec une petite partie du beurre, graissez chaque rainure de vos moules à madeleines, puis placez-les au réfrigérateur.
    es: Unta con una pequeña parte de la mantequilla cada estría de los moldes de concha y mételos en la nevera.
  - uses: [butter 10/11, honey]
    en: Melt the rest of the butter over low heat, stir in the honey and leave until lukewarm.
    fr: Faites fondre le reste du beurre à feu doux, ajoutez le miel et laissez tiédir.
    es: Derrite el resto de la mantequilla a fuego bajo, añade la miel y deja que se temple.
  - uses: [egg, sugar, lemon-zest, flour, baking-powder, salt]
    timers: [{en: Eggs and sugar, fr: Œufs et sucre, es: Huevos y azúcar}]
    en: Whisk the eggs, sugar and lemon zest for 2 minutes, until foamy. Sift in the flour, baking powder and salt, mix, then stir in the melted butter.
    fr: Fouettez les œufs, le sucre et le zeste 2 minutes, jusqu'à ce que le mélange mousse. Incorporez la farine, la levure et le sel tamisés, puis le beurre fondu.
    es: Bate los huevos, el azúcar y la ralladura 2 minutos, hasta que espumen. Incorpora la harina, la levadura y la sal tamizadas, y después la mantequilla derretida.
  - timers: [{en: Batter, fr: Pâte au frais, es: Enfriar la masa}]
    en: Spoon into the molds, stopping short of the rim. Refrigerate for 30 minutes, until cold and firm, which makes the hump. Meanwhile, heat the oven to 200 °C (400 °F).
    fr: Garnissez les alvéoles sans aller jusqu'au bord. Réfrigérez 30 minutes, car c'est une pâte froide et ferme qui donne la bosse. Pendant ce temps, préchauffez le four à 200 °C (400 °F).
    es: Llena los huecos sin llegar al borde. Enfría 30 minutos en la nevera, hasta que la masa esté firme; así sale el copete. Mientras, precalienta el horno a 200 °C (400 °F).
  - timers: [{en: Madeleines, fr: Madeleines, es: Madeleines}]
    en: Bake one pan at a time, straight from the fridge, for 10–12 minutes, until the edges are golden and the humps spring back. Tip out at once and eat barely warm.
    fr: Enfournez un moule à la fois, dès sa sortie du réfrigérateur, pour 10 à 12 minutes, jusqu'à ce que les bords soient dorés et la bosse souple sous le doigt. Démoulez aussitôt les madeleines et dégustez-les à peine tièdes.
    es: Hornea cada molde por separado, recién sacado de la nevera, de 10 a 12 minutos, hasta que los bordes se doren y el copete recupere la forma al tocarlo. Desmolda enseguida las madeleines y tómalas apenas templadas.
