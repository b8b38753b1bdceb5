title: {en: Croque monsieur, fr: Croque-monsieur, es: Croque monsieur}
short: {en: Croque monsieur, fr: Croque-monsieur, es: Croque monsieur}
description:
  en: The café ham sandwich, under bubbling béchamel and Gruyère.
  fr: Comme au bistrot, sous une béchamel gratinée au gruyère.
  es: El sándwich de los cafés de París, gratinado con bechamel y gruyer.
cuisine: french
category: sandwich
picture:
  vessel: side-plate
  colour: blue
  layers:
    - {part: leaves, at: [52, 14], spread: [36, 30], size: 0.75}
    - {part: croque-stack, at: [-6, 10], size: 1.15}
alsoFor: [dinner]
vibes: [indulgent, comforting, cozy]
effort: easy
servings: 4
minutes: {active: 20, total: 35}
needs: [oven]
ingredients:
  - {item: butter, amount: 60 g, prep: softened}
  - {item: flour, amount: 3 tbsp}
  - {item: milk, amount: 300 ml}
  - {item: nutmeg, amount: pinch}
  - {item: salt, amount: 1/4 tsp}
  - {item: bread-slice, amount: 8, whole: true}
  - {item: dijon-mustard, amount: 1 tbsp}
  - {item: ham-slice, amount: 4, whole: true}
  - {item: gruyere, amount: 180 g, prep: grated}
  - {item: salad-leaves, amount: to serve}
steps:
  - uses: [butter 1/2, flour]
    timers: [{en: Roux, fr: Roux, es: Harina}]
    en: Preheat the oven to 220 °C (425 °F). Melt half the butter in a small saucepan over medium heat, add the flour and stir for 1 minute, until foamy but still pale.
    fr: Préchauffez le four à 220 °C (425 °F). Faites fondre la moitié du beurre à feu moyen dans une petite casserole, ajoutez la farine et remuez 1 minute, jusqu'à ce que le roux mousse sans colorer.
    es: Precalienta el horno a 220 °C (425 °F). Derrite la mitad de la mantequilla en un cazo a fuego medio, añade la harina y remueve 1 minuto, hasta que espume sin tomar color.
  - uses: [milk, nutmeg, salt]
    timers: [{en: Béchamel, fr: Béchamel, es: Bechamel}]
    en: Whisk in the milk a splash at a time. Simmer for 3–4 minutes, whisking, until thick enough to spread, then add the nutmeg and salt.
    fr: Versez le lait petit à petit en fouettant. Laissez frémir 3 à 4 minutes sans cesser de fouetter, jusqu'à ce que la sauce soit assez épaisse pour être étalée, puis ajoutez la muscade et le sel.
    es: Vierte la leche poco a poco, batiendo. Cuece de 3 a 4 minutos sin dejar de remover, hasta que la bechamel esté tan espesa que se pueda untar, y añade la nuez moscada y la sal.
  - uses: [bread-slice, butter 1/2, dijon-mustard]
    en: Spread one side of the bread with the remaining butter. Lay half the slices butter side down on a lined baking sheet, or more than one, and spread them with the mustard and a thin layer of béchamel.
    fr: Tartinez une face de chaque tranche de pain avec le reste du beurre. Posez la moitié des tranches sur une plaque couverte de papier cuisson, ou sur plusieurs, côté beurré dessous, et étalez-y la moutarde et un voile de béchamel.
    es: Unta una cara de cada rebanada con el resto de la mantequilla. Pon la mitad de las rebanadas en una bandeja con papel de horno, o en varias, con la cara untada hacia abajo, y extiende encima la mostaza y un poco de bechamel.
  - uses: [ham-slice, gruyere]
    en: Add the ham and half the Gruyère and close the sandwiches, butter side up. Cover the tops right to the edges with the remaining béchamel, then the rest of the cheese.
    fr: Ajoutez le jambon et la moitié du gruyère, puis refermez, côté beurré dessus. Nappez jusqu'aux bords avec la béchamel restante et couvrez du reste de fromage.
    es: Reparte el jamón y la mitad del gruyer y cierra los sándwiches, con la cara untada hacia arriba. Cúbrelos hasta los bordes con la bechamel que queda y el resto del queso.
  - uses: [salad-leaves]
    timers: [{en: Croques, fr: Croque-monsieur, es: Sándwiches}]
    en: Bake in the upper part of the oven for 10–12 minutes, one sheet at a time, until bubbling and spotted brown. Serve with a green salad.
    fr: Enfournez 10 à 12 minutes sur la grille du haut, une plaque à la fois, jusqu'à ce que le dessus bouillonne et gratine. Accompagnez de mesclun.
    es: Hornéalos en la parte alta del horno de 10 a 12 minutos, sin meter más de una bandeja a la vez, hasta que burbujeen y se doren. Acompaña con una ensalada verde.
