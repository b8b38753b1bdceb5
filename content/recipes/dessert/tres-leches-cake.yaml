title: {en: Tres leches cake, fr: Gâteau tres leches, es: Pastel de tres leches}
short: {en: Tres leches, fr: Tres leches, es: Tres leches}
description:
  en: An airy sponge that drinks up sweet milk until every forkful is cool and moist.
  fr: Un biscuit aérien gorgé de lait sucré, servi bien frais sous la crème fouettée.
  es: Un bizcocho ligero bien empapado en leche dulce, frío y cubierto de nata.
cuisine: mexican
category: cake
picture:
  vessel: side-plate
  colour: teal
  layers:
    - {part: puree, at: [0, 44], spread: [74, 26], colour: '#fdf6e2'}
    - {part: tres-leches-square, at: [0, -2], size: 1.12}
vibes: [comforting, indulgent]
effort: project
servings: 12
minutes: {active: 35, total: 455}
needs: [oven, mixer]
smallest: {servings: 6, because: tin}
pan: {kind: tin, cm: [23, 33]}
ingredients:
  - {item: butter, amount: for greasing}
  - {item: egg, amount: 5, prep: separated, whole: true}
  - {item: sugar, amount: 180 g}
  - {item: milk, amount: 80 ml}
  - {item: vanilla, amount: 2 tsp}
  - {item: flour, amount: 140 g}
  - {item: baking-powder, amount: 1 1/2 tsp}
  - {item: salt, amount: 1/4 tsp}
  - {item: condensed-milk, amount: 395 g}
  - {item: evaporated-milk, amount: 360 ml}
  - {item: heavy-cream, amount: 480 ml, prep: cold}
  - {item: cinnamon, amount: for dusting}
steps:
  - uses: [butter, egg, sugar 1/3]
    timers: [{en: Whites, fr: Blancs, es: Claras}]
    en: Heat the oven to 180 °C (350 °F) and butter only the base of a {pan} dish. Beat the egg whites with an electric mixer for 4 minutes, gradually adding a third of the sugar, until firm and glossy.
    fr: Préchauffez le four à 180 °C (350 °F) et beurrez seulement le fond d'un plat de {pan}. Montez les blancs au batteur 4 minutes en ajoutant peu à peu un tiers du sucre, jusqu'à ce qu'ils soient fermes et brillants.
    es: Precalienta el horno a 180 °C (350 °F) y unta con mantequilla solo el fondo de una fuente de {pan}. Monta las claras con varillas eléctricas 4 minutos, añadiendo poco a poco un tercio del azúcar, hasta que estén firmes y brillantes.
  - uses: [sugar 2/3, milk, vanilla]
    timers: [{en: Yolks, fr: Jaunes, es: Yemas}]
    en: In another bowl, beat the yolks with the remaining sugar for 3 minutes, until pale and thick. Stir in the whole milk and vanilla.
    fr: Dans un autre saladier, battez les jaunes et le reste du sucre 3 minutes, jusqu'à ce que le mélange blanchisse et épaississe. Ajoutez le lait entier et la vanille.
    es: En otro bol, bate las yemas con el resto del azúcar 3 minutos, hasta que blanqueen y espesen. Añade la leche entera y la vainilla.
  - uses: [flour, baking-powder, salt]
    en: Sift the flour, baking powder and salt over the yolks and fold in. Fold in the whites in stages, keeping all the air you can, and spread in the dish.
    fr: Tamisez la farine, la levure et le sel sur les jaunes et mélangez. Incorporez les blancs en plusieurs fois, sans les casser, et étalez dans le plat.
    es: Tamiza la harina, la levadura y la sal sobre las yemas y mezcla. Incorpora las claras por tandas, sin que bajen, y extiende la masa en la fuente.
  - timers: [{en: Sponge, fr: Biscuit, es: Bizcocho}, {en: Sponge cooling, fr: Repos du biscuit, es: Reposo del bizcocho}]
    en: Bake for 22–25 minutes, until golden and springy. Cool in the dish for 30 minutes, until barely warm, then prick it all over with a fork.
    fr: Enfournez 22 à 25 minutes, jusqu'à ce que le biscuit soit doré et souple sous le doigt. Laissez-le tiédir 30 minutes dans le plat, puis piquez-le partout à la fourchette.
    es: Hornea de 22 a 25 minutos, hasta que el bizcocho esté dorado y recupere la forma al tocarlo. Déjalo templar 30 minutos en la fuente y pínchalo por toda la superficie con un tenedor.
  - uses: [condensed-milk, evaporated-milk, heavy-cream 1/4]
    timers: [{en: Cake soaking, fr: Gâteau au frais, es: Pastel en la nevera}]
    en: Whisk the condensed milk and evaporated milk with a quarter of the cream. Pour slowly over the sponge, edges included. Cover and refrigerate for 6 hours, until it is all absorbed.
    fr: Fouettez le lait concentré sucré, le lait concentré non sucré et un quart de la crème. Versez lentement sur le biscuit, sans oublier les bords. Couvrez et réfrigérez 6 heures, jusqu'à ce que tout soit absorbé.
    es: Mezcla la leche condensada y la leche evaporada con un cuarto de la nata. Vierte despacio sobre el bizcocho, también por los bordes. Tapa y deja 6 horas en la nevera, hasta que lo absorba todo.
  - uses: [heavy-cream 3/4, cinnamon]
    en: Whip the remaining cream to soft peaks and spread it over the top. Dust with cinnamon and serve cold, in squares.
    fr: Montez le reste de la crème en chantilly souple et couvrez-en le gâteau. Poudrez de cannelle et servez bien frais, en carrés.
    es: Monta el resto de la nata sin que quede muy firme y extiéndela por encima. Espolvorea con canela y sirve el pastel frío, cortado en cuadrados.
