title: {en: Cheese scones, fr: Scones au cheddar, es: Scones de queso}
short: {en: Cheese scones, fr: Scones au cheddar, es: Scones de queso}
description:
  en: Tall, fluffy and crusted with cheddar, to split and butter while warm.
  fr: Hauts, moelleux et gratinés, à ouvrir et à beurrer encore chauds.
  es: Altos, esponjosos y con costra de cheddar, para abrir y untar en caliente.
cuisine: british
category: bread
picture:
  vessel: side-plate
  colour: teal
  layers:
    - {part: cheese-scone, at: [0, -22], size: 1.15}
    - {part: cheese-scone, at: [-42, 22], size: 1.12}
    - {part: cheese-scone, at: [42, 28], size: 1.12}
alsoFor: [breakfast]
vibes: [cozy, comforting]
effort: medium
servings: 8
minutes: {active: 20, total: 45}
needs: [oven]
smallest: {servings: 4, because: dough}
ingredients:
  - {item: flour, amount: 300 g}
  - {item: baking-powder, amount: 1 tbsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: cayenne, amount: pinch}
  - {item: butter, amount: 100 g, prep: cold-cubed}
  - {item: cheddar, amount: 160 g, prep: grated}
  - {item: chives, amount: 2 tbsp, prep: snipped}
  - {item: milk, amount: 180 ml, prep: cold}
  - {item: dijon-mustard, amount: 2 tsp}
steps:
  - uses: [flour, baking-powder, salt, cayenne, butter 3/4]
    en: Heat the oven to 220 °C (425 °F). Mix the flour, baking powder, salt and cayenne, then rub in most of the butter with your fingertips until it looks like coarse crumbs.
    fr: Préchauffez le four à 220 °C (425 °F). Mélangez la farine, la levure, le sel et le piment, puis sablez du bout des doigts avec la plus grande partie du beurre.
    es: Precalienta el horno a 220 °C (425 °F). Mezcla la harina, la levadura, la sal y la cayena e incorpora con los dedos la mayor parte de la mantequilla hasta obtener migas gruesas.
  - uses: [cheddar 3/4, chives, milk, dijon-mustard]
    en: Toss in the chives and most of the cheddar. Whisk the milk with the mustard, keep back a little for brushing and stir in the rest with a knife, just until it clumps.
    fr: Ajoutez la ciboulette et la plus grande partie du cheddar. Fouettez le lait et la moutarde, gardez un peu de ce mélange pour la dorure et incorporez le reste à la farine avec un couteau, juste assez pour amalgamer la pâte.
    es: Añade el cebollino y la mayor parte del queso. Bate la leche con la mostaza, reserva un poco para pintar e incorpora el resto con un cuchillo, lo justo para unir la masa.
  - en: Turn onto parchment, fold the dough over itself a few times without kneading, and pat into a round as thick as two fingers. Cut into wedges and space them out on a baking sheet.
    fr: Sur du papier cuisson, repliez la pâte quelques fois sans la pétrir et formez un disque épais de deux doigts. Découpez-le en parts, que vous espacerez sur une plaque.
    es: Sobre papel de horno, pliega la masa unas cuantas veces sin amasar y forma un disco de dos dedos de grosor. Córtalo en cuñas y colócalas separadas en una bandeja.
  - uses: [cheddar 1/4]
    timers: [{en: Scones, fr: Scones, es: Scones}]
    en: Brush the tops with the saved milk and pile on the remaining cheddar. Bake for 15–18 minutes, until well risen and golden underneath.
    fr: Badigeonnez le dessus avec le lait réservé et couvrez du reste de cheddar. Enfournez 15 à 18 minutes, jusqu'à ce que les scones soient bien levés et dorés dessous.
    es: Pinta los scones con la leche reservada y cúbrelos con el resto del queso. Hornea de 15 a 18 minutos, hasta que suban y estén dorados por debajo.
  - uses: [butter 1/4]
    timers: [{en: "Scones, cooling", fr: Repos des scones, es: Reposo de los scones}]
    en: Cool on a rack for 5 minutes, until the crumb sets, then pull apart and spread with the remaining butter.
    fr: Laissez tiédir les scones 5 minutes sur une grille, le temps que la mie se raffermisse, puis ouvrez-les et tartinez-les du reste de beurre.
    es: Déjalos 5 minutos en una rejilla para que se asiente la miga, ábrelos y úntalos con el resto de la mantequilla.
