title: {en: Conchas, fr: Conchas mexicaines, es: Conchas}
short: {en: Conchas, fr: Conchas, es: Conchas}
description:
  en: Mexico's soft sweet rolls, in crumbly vanilla and cocoa seashell crusts.
  fr: Les petites brioches du Mexique, sous un craquelin vanille ou cacao strié comme un coquillage.
  es: El pan dulce más querido de México, con su costra de vainilla o de cacao.
cuisine: mexican
category: bread
picture:
  vessel: plate
  colour: blue
  layers:
    - {part: concha-roll, at: [0, -38], size: 1.12}
    - {part: concha-roll, at: [-38, 26], size: 1.12, turn: -25, colour: '#6b3c24'}
    - {part: concha-roll, at: [38, 28], size: 1.12, turn: 25}
alsoFor: [snack]
vibes: [comforting, indulgent]
effort: project
servings: 10
minutes: {active: 55, total: 275}
needs: [oven]
smallest: {servings: 5, because: dough}
ingredients:
  - {item: bread-flour, amount: 420 g}
  - {item: sugar, amount: 80 g}
  - {item: yeast, amount: 2 tsp}
  - {item: salt, amount: 1 tsp}
  - {item: cinnamon, amount: 1/2 tsp}
  - {item: milk, amount: 180 ml, prep: warm}
  - {item: egg, amount: 2}
  - {item: butter, amount: 170 g, prep: softened}
  - {item: powdered-sugar, amount: 90 g}
  - {item: flour, amount: 110 g}
  - {item: vanilla, amount: 1 tsp}
  - {item: cocoa, amount: 1 tbsp}
  - {item: vegetable-oil, amount: for greasing}
steps:
  - uses: [bread-flour, sugar, yeast, salt, cinnamon, milk, egg]
    timers: [{en: Knead dough, fr: Pétrissage de la pâte, es: Amasado}]
    en: Knead the bread flour, sugar, yeast, salt, cinnamon, milk and eggs for 8 minutes by hand, until the sticky dough begins to stretch.
    fr: Pétrissez la farine de force, le sucre, la levure, le sel, la cannelle, le lait et les œufs 8 minutes à la main, jusqu'à ce que la pâte, collante, commence à s'étirer.
    es: Amasa la harina de fuerza, el azúcar, la levadura, la sal, la canela, la leche y los huevos 8 minutos a mano, hasta que la masa, pegajosa, empiece a estirarse.
  - uses: [butter 1/2]
    timers: [{en: Kneading in the butter, fr: Pétrissage avec le beurre, es: Segundo amasado}, {en: First rise, fr: Première pousse, es: Primer levado}]
    en: Add half the butter bit by bit and knead for 8 minutes, until smooth and clearing the bowl. Cover and leave in a warm place for 90 minutes, until doubled.
    fr: Ajoutez peu à peu la moitié du beurre et pétrissez 8 minutes, jusqu'à ce que la pâte soit lisse et se décolle des parois. Couvrez-la et laissez-la lever 90 minutes au chaud, jusqu'à ce qu'elle ait doublé.
    es: Añade poco a poco la mitad de la mantequilla y amasa 8 minutos, hasta que la masa esté lisa y se despegue del bol. Tapa y deja en un sitio cálido 90 minutos, hasta que doble su volumen.
  - uses: [butter 1/2, powdered-sugar, flour, vanilla, cocoa]
    en: For the crust, work the remaining butter, powdered sugar, all-purpose flour and vanilla into a paste like modeling clay. Knead the cocoa into half of it. Keep covered somewhere cool.
    fr: Pour le craquelin, malaxez le reste du beurre, le sucre glace, la farine ordinaire et la vanille jusqu'à obtenir une texture de pâte à modeler. Incorporez le cacao à la moitié de ce mélange. Réservez à couvert, dans un endroit frais.
    es: Para la costra, trabaja el resto de la mantequilla, el azúcar glas, la harina común y la vainilla hasta obtener una pasta como plastilina. Mezcla la mitad con el cacao. Reserva las dos pastas tapadas en un sitio fresco.
  - uses: [vegetable-oil]
    en: Divide the dough into one piece per serving. With a little oil on your hands, roll into smooth balls, space them well apart on lined baking sheets and flatten slightly.
    fr: Divisez la pâte en un pâton par portion. Les mains légèrement huilées, formez des boules lisses, espacez-les bien sur des plaques couvertes de papier cuisson et aplatissez-les un peu.
    es: Divide la masa en una pieza por ración. Con las manos untadas de aceite, forma bolas lisas, colócalas bien separadas en bandejas forradas y aplástalas un poco.
  - en: Divide the paste the same way. Press each piece between sheets of plastic into a thin disk and drape it over a roll. With a small knife, score curved lines fanning from one point, through the paste only.
    fr: Partagez le craquelin de même. Aplatissez chaque part en un disque fin entre des feuilles de film alimentaire et posez-le sur une boule. Tracez au couteau des courbes en éventail, sans entamer la brioche.
    es: Divide del mismo modo la pasta de la costra. Aplasta cada porción entre plásticos hasta formar un disco fino y cubre con él una bola. Marca con un cuchillo curvas en abanico, cortando solo la costra.
  - timers: [{en: Second rise, fr: Seconde pousse, es: Último levado}]
    en: Cover loosely and let rise for 1 hour, until nearly doubled and the pattern has opened. Toward the end, heat the oven to 180 °C (350 °F).
    fr: Couvrez sans serrer et laissez pousser 1 heure, jusqu'à ce que les boules aient presque doublé et que le motif s'ouvre. Vers la fin, préchauffez le four à 180 °C (350 °F).
    es: Tapa sin apretar y deja levar 1 hora, hasta que las conchas casi doblen su volumen y se abra el dibujo. Hacia el final, precalienta el horno a 180 °C (350 °F).
  - timers: [{en: Conchas, fr: Conchas, es: Conchas}, {en: "Conchas, cooling", fr: Repos des conchas, es: Enfriar las conchas}]
    en: Bake a sheet at a time for 18–20 minutes, until the bread showing between the lines is golden. Cool for 15 minutes, until the crust firms up.
    fr: Enfournez plaque par plaque 18 à 20 minutes, jusqu'à ce que la brioche dore entre les stries. Laissez refroidir 15 minutes, le temps que le craquelin durcisse.
    es: Hornea cada bandeja por separado de 18 a 20 minutos, hasta que el pan se vea dorado entre las líneas. Deja enfriar 15 minutos, hasta que la costra se endurezca.
