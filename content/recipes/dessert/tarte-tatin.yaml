title: {en: Tarte Tatin, fr: Tarte Tatin, es: Tarta Tatin}
short: {en: Tarte Tatin, fr: Tarte Tatin, es: Tarta Tatin}
description:
  en: Apples cooked to amber in caramel, baked under pastry and turned out warm.
  fr: Des pommes confites au caramel, cuites sous la pâte et renversées encore chaudes.
  es: Manzanas confitadas en caramelo, horneadas bajo la masa y volteadas en caliente.
cuisine: french
category: pie
picture:
  vessel: plate
  colour: white
  layers:
    - {part: tatin-apples, size: 1.05}
vibes: [cozy, indulgent, comforting]
effort: project
servings: 6
minutes: {active: 45, total: 130}
needs: [oven]
smallest: {servings: 4, because: tin}
pan: {kind: tin, cm: [25]}
ingredients:
  - {item: puff-pastry, amount: 250 g, prep: cold}
  - {item: apple, amount: 8}
  - {item: sugar, amount: 150 g}
  - {item: water, amount: 3 tbsp}
  - {item: butter, amount: 60 g, prep: cubed}
  - {item: salt, amount: 1/4 tsp}
  - {item: sour-cream, amount: to serve}
steps:
  - uses: [puff-pastry, apple]
    en: Roll out the pastry between sheets of parchment, cut a round a little wider than your skillet, prick it and refrigerate. Peel, quarter and core the apples, choosing a firm kind such as Braeburn.
    fr: Étalez la pâte entre deux feuilles de papier cuisson, découpez un disque un peu plus large que la poêle, piquez-le et gardez-le au frais. Épluchez des pommes fermes, des reinettes par exemple, coupez-les en quartiers et ôtez le cœur.
    es: Estira el hojaldre entre dos hojas de papel de horno, corta un disco algo más ancho que la sartén, pínchalo y guárdalo en la nevera. Pela unas manzanas firmes, como las golden, córtalas en cuartos y quítales el corazón.
  - uses: [sugar, water, butter, salt]
    timers: [{en: Caramel, fr: Caramel, es: Caramelo}]
    en: In a {pan} ovenproof skillet, cook the sugar and water over medium heat for 7–9 minutes without stirring, until amber. Off the heat, stir in the butter and salt; it will spit.
    fr: Dans une poêle de {pan} allant au four, cuisez le sucre et l'eau 7 à 9 minutes à feu moyen sans remuer, jusqu'à obtenir un caramel ambré. Hors du feu, incorporez le beurre et le sel, en prenant garde aux projections.
    es: En una sartén de {pan} apta para horno, cuece el azúcar y el agua a fuego medio de 7 a 9 minutos sin remover, hasta obtener un caramelo de color ámbar. Fuera del fuego, añade la mantequilla y la sal, con cuidado porque salpica.
  - timers: [{en: Apples, fr: Pommes, es: Manzanas}]
    en: Pack in the apples in tight, overlapping rings, keeping your fingers clear of the scalding caramel. Simmer over medium heat for 15–20 minutes, basting, until they have shrunk and the juices are syrupy.
    fr: Serrez les pommes en rosace, sans mettre les doigts dans le caramel brûlant. Laissez-les confire 15 à 20 minutes à feu moyen en les arrosant, jusqu'à ce qu'elles se tassent et que le jus soit sirupeux.
    es: Coloca las manzanas en círculos muy apretados, sin tocar con los dedos el caramelo, que quema. Cuécelas a fuego medio de 15 a 20 minutos, regándolas con su jugo, hasta que encojan y el líquido espese como un almíbar.
  - timers: [{en: Apples cooling, fr: Repos des pommes, es: Reposo de las manzanas}]
    en: Cool for 15 minutes, until no longer steaming, and heat the oven to 200 °C (400 °F). Lay the pastry on top, tuck the edge down around the fruit and cut a slit in the middle.
    fr: Laissez tiédir 15 minutes, jusqu'à ce que les pommes ne fument plus, et préchauffez le four à 200 °C (400 °F). Posez la pâte dessus, rentrez les bords autour des fruits et faites une entaille au centre.
    es: Deja templar 15 minutos, hasta que las manzanas dejen de humear, y precalienta el horno a 200 °C (400 °F). Cubre con el hojaldre, remete los bordes y haz un corte en el centro.
  - timers: [{en: Tart, fr: Tarte, es: Tarta}, {en: Tart resting, fr: Repos de la tarte, es: Reposo de la tarta}]
    en: Bake for 30–35 minutes, until the pastry is deep brown and crisp. Rest for 10 minutes, until the caramel stops bubbling and thickens.
    fr: Enfournez 30 à 35 minutes, jusqu'à ce que la pâte soit bien dorée et croustillante. Laissez reposer 10 minutes, le temps que le caramel épaississe.
    es: Hornea de 30 a 35 minutos, hasta que el hojaldre esté bien tostado y crujiente. Deja reposar 10 minutos, hasta que el caramelo deje de burbujear y espese.
  - uses: [sour-cream]
    en: Loosen the edge and cover with a wide, rimmed plate. Wearing oven mitts, flip in one firm move. Nudge stray apples back into place and serve warm with sour cream.
    fr: Décollez le bord et couvrez d'un grand plat à rebord. Avec des maniques, retournez d'un geste franc. Replacez les pommes qui auraient bougé et servez chaud, avec la crème fraîche.
    es: Despega el borde y tapa con un plato amplio y algo hondo. Ponte manoplas y da la vuelta a la tarta con decisión. Recoloca las manzanas que se hayan movido y sirve la tarta templada con la nata agria.
