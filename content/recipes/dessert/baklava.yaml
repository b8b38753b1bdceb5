title: {en: Pistachio and walnut baklava, fr: Baklava aux pistaches et aux noix, es: Baklava de pistachos y nueces}
short: {en: Baklava, fr: Baklava, es: Baklava}
description:
  en: Layer upon layer of buttered phyllo and nuts, crackling with lemon syrup.
  fr: Des feuilles de filo beurrées une à une, des fruits secs et un sirop citronné.
  es: Capas y capas de pasta filo y frutos secos, crujientes y bañadas en almíbar.
cuisine: turkish
category: pastry
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: baklava-diamond, at: [0, -50], size: 1.05}
    - {part: baklava-diamond, at: [-42, -14], size: 1.05}
    - {part: baklava-diamond, at: [42, -14], size: 1.05}
    - {part: baklava-diamond, at: [0, 24], size: 1.2}
    - {part: nuts, n: 12, at: [0, 50], spread: [60, 22], size: 0.7, colour: '#8fb23e'}
vibes: [indulgent, adventurous]
effort: project
servings: 12
minutes: {active: 55, total: 370}
needs: [oven]
smallest: {servings: 6, because: tin}
pan: {kind: tin, cm: [23, 33]}
ingredients:
  - {item: sugar, amount: 350 g}
  - {item: water, amount: 240 ml}
  - {item: lemon-juice, amount: 1 tbsp}
  - {item: walnuts, amount: 200 g}
  - {item: pistachios, amount: 200 g}
  - {item: salt, amount: 1/4 tsp}
  - {item: phyllo-sheet, amount: 450 g, prep: room-temperature}
  - {item: ghee, amount: 240 g, prep: melted}
steps:
  - uses: [sugar, water, lemon-juice]
    timers: [{en: Syrup, fr: Sirop, es: Almíbar}]
    en: Dissolve the sugar in the water over medium heat. Add the lemon juice and simmer for 10 minutes, until like thin honey. Leave to cool completely.
    fr: Faites fondre le sucre dans l'eau à feu moyen. Ajoutez le jus de citron et laissez frémir 10 minutes, jusqu'à obtenir la consistance d'un miel fluide. Laissez refroidir complètement.
    es: Disuelve el azúcar en el agua a fuego medio. Añade el zumo de limón y cuece 10 minutos, hasta que parezca una miel ligera. Deja que el almíbar se enfríe del todo.
  - uses: [walnuts, pistachios, salt]
    en: Heat the oven to 170 °C (340 °F). Chop the walnuts and pistachios with the salt to coarse crumbs, and set a little aside for the top.
    fr: Préchauffez le four à 170 °C (340 °F). Hachez les noix et les pistaches au couteau avec le sel, sans les réduire en poudre. Réservez-en un peu pour le décor.
    es: Precalienta el horno a 170 °C (340 °F). Pica las nueces y los pistachos a cuchillo con la sal, sin hacerlos polvo. Reserva una pequeña parte para decorar.
  - uses: [phyllo-sheet 2/5, ghee 1/3]
    en: Trim the phyllo, fully thawed if frozen, to fit a {pan} metal pan and keep it under a barely damp cloth. Brush the pan with ghee and lay in just under half the sheets, brushing each one.
    fr: Recoupez les feuilles de filo, décongelées au besoin, au format d'un moule en métal de {pan} et gardez-les sous un linge à peine humide. Graissez le moule de ghee et empilez-y un peu moins de la moitié des feuilles, en badigeonnant chacune.
    es: Recorta la pasta filo, descongelada del todo si era congelada, a la medida de un molde metálico de {pan} y tápala con un paño apenas húmedo. Pinta el molde con ghee y apila algo menos de la mitad de las hojas, pintando cada una.
  - uses: [phyllo-sheet 3/5, ghee 1/2]
    en: Scatter over half the nuts, add a few more sheets of phyllo, then the other nuts. Finish with the remaining sheets, still brushing each with ghee and saving the best for last.
    fr: Étalez la moitié des fruits secs, posez quelques feuilles de filo, puis ajoutez le reste des fruits secs. Terminez par les feuilles restantes, toujours badigeonnées de ghee, en gardant la plus belle pour le dessus.
    es: Reparte la mitad de los frutos secos, pon unas hojas de filo y luego el resto de los frutos secos. Termina con las hojas restantes, siempre pintadas con ghee, y deja la mejor para el final.
  - uses: [ghee 1/6]
    timers: [{en: Baklava, fr: Baklava, es: Baklava}]
    en: Cut into small diamonds right down to the base and drizzle with the last of the ghee. Bake for 55–60 minutes, until deep golden, with crisp inner layers.
    fr: Découpez en petits losanges jusqu'au fond et arrosez du reste de ghee. Enfournez 55 à 60 minutes, jusqu'à ce que le baklava soit bien doré et croustillant à cœur.
    es: Corta en rombos pequeños hasta el fondo y riega con el ghee que queda. Hornea de 55 a 60 minutos, hasta que el baklava esté bien dorado y crujiente también por dentro.
  - timers: [{en: Baklava soaking, fr: Repos du baklava, es: Reposo del baklava}]
    en: Pour the cold syrup over the hot pastry, where it should sizzle, and sprinkle with the reserved nuts. Leave uncovered for 4 hours, until absorbed, and cut again to serve.
    fr: Versez le sirop froid sur le baklava brûlant, qui doit grésiller, et parsemez des fruits secs réservés. Laissez reposer 4 heures à découvert, le temps qu'il s'imbibe, puis recoupez pour servir.
    es: Vierte el almíbar frío sobre el baklava caliente, que debe chisporrotear, y esparce los frutos secos reservados. Déjalo destapado 4 horas, hasta que absorba el almíbar, y repasa los cortes antes de servir.
