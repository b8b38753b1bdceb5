title: {en: Butter croissants, fr: Croissants au beurre, es: Cruasanes de mantequilla}
short: {en: Croissants, fr: Croissants, es: Cruasanes}
description:
  en: An overnight dough, patiently folded around butter into dozens of crisp layers.
  fr: Une détrempe de la veille, patiemment tourée pour un feuilletage bien croustillant.
  es: Masa de un día para otro, plegada con paciencia en decenas de capas crujientes.
cuisine: french
category: pastry
picture:
  vessel: plate
  colour: sky
  layers:
    - {part: butter-croissant, at: [0, 2], size: 1.42, turn: -18}
vibes: [indulgent, adventurous]
effort: project
servings: 12
minutes: {active: 90, total: 1000}
needs: [oven]
smallest: {servings: 6, because: dough}
ingredients:
  - {item: bread-flour, amount: 500 g}
  - {item: sugar, amount: 55 g}
  - {item: yeast, amount: 1 tbsp}
  - {item: salt, amount: 2 tsp}
  - {item: milk, amount: 180 ml, prep: cold}
  - {item: water, amount: 120 ml, prep: cold}
  - {item: butter, amount: 320 g}
  - {item: flour, amount: for dusting}
  - {item: egg, amount: 1, prep: beaten}
steps:
  - uses: [bread-flour, sugar, yeast, salt, milk, water, butter 1/8]
    timers: [{en: Knead dough, fr: Pétrissage de la pâte, es: Amasado}, {en: Cold rise, fr: Pâte au frais, es: Reposo en frío}]
    en: Knead the bread flour, sugar, yeast, salt, milk, water and an eighth of the butter, softened, for 6 minutes, until smooth and firm. Flatten, wrap and chill for 8 hours, until slightly puffed.
    fr: Pétrissez 6 minutes la farine de force, le sucre, la levure, le sel, le lait, l'eau et un huitième du beurre, préalablement ramolli, jusqu'à obtenir une pâte lisse et ferme. Aplatissez, filmez et réfrigérez 8 heures, le temps qu'elle gonfle un peu.
    es: Amasa durante 6 minutos la harina de fuerza, el azúcar, la levadura, la sal, la leche, el agua y un octavo de la mantequilla, en pomada, hasta obtener una masa lisa y firme. Aplánala, envuélvela y refrigérala 8 horas, hasta que se hinche un poco.
  - uses: [butter 7/8]
    timers: [{en: Butter chilling, fr: Beurre au frais, es: Enfriar la mantequilla}]
    en: Between sheets of parchment, beat and roll the remaining cold butter into a square 1 cm (½ inch) thick. Chill for 15 minutes, until it is cold yet bends without cracking.
    fr: Entre des feuilles de papier cuisson, tapez puis étalez le reste du beurre froid en un carré de 1 cm (½ po) d'épaisseur. Réfrigérez 15 minutes, pour qu'il soit froid mais plie sans casser.
    es: Entre hojas de papel de horno, golpea y estira el resto de la mantequilla fría en un cuadrado de 1 cm (½ pulgada) de grosor. Refrigera 15 minutos, hasta que esté fría pero se doble sin romperse.
  - uses: [flour]
    en: On a counter dusted with flour, roll the dough to a square half as wide again as the butter. Set the butter on it like a diamond, fold the corners over to meet and pinch the seams shut.
    fr: Sur un plan de travail saupoudré de farine, abaissez la pâte en un carré d'une fois et demie la largeur du beurre. Posez le beurre dessus, en losange, rabattez les coins de la pâte vers le centre et soudez bien.
    es: En la encimera con un poco de harina, estira la masa en un cuadrado de una vez y media el ancho de la mantequilla. Pon esta encima, girada como un rombo, dobla las esquinas de la masa hacia el centro y sella las juntas.
  - timers: [{en: Chill after first fold, fr: Repos après le premier tour, es: Primer pliegue}]
    en: Roll into a long strip 8 mm (⅓ inch) thick, brush off loose flour and fold like a letter. Wrap and chill for 40 minutes, until firm. Whenever the butter feels soft, stop and chill.
    fr: Allongez la pâte en une bande de 8 mm (⅓ po) d'épaisseur, brossez l'excès de farine et pliez en trois. Filmez et laissez raffermir 40 minutes au frais. Dès que le beurre mollit, remettez la pâte au froid.
    es: Estira la masa en una tira larga de 8 mm (⅓ de pulgada) de grosor, retira la harina suelta y pliega en tríptico. Envuelve y enfría 40 minutos, hasta que esté firme. Siempre que notes blanda la mantequilla, vuelve a meter la masa en la nevera.
  - timers: [{en: Chill after next fold, fr: Repos après le deuxième tour, es: Segundo pliegue}, {en: Chill after last fold, fr: Repos après le dernier tour, es: Último pliegue}]
    en: With an open end facing you, roll and fold in the same way and chill for 40 minutes. Roll and fold one last time, then chill for 1 hour, until the dough is firm and relaxed.
    fr: Un côté ouvert face à vous, donnez un nouveau tour identique et réfrigérez 40 minutes. Donnez un dernier tour, puis réfrigérez 1 heure, jusqu'à ce que la pâte soit ferme et détendue.
    es: Con un extremo abierto hacia ti, estira y dobla igual y enfría 40 minutos. Estira y dobla por última vez y enfría 1 hora, hasta que la masa esté firme y haya perdido tensión.
  - en: Roll into a band 30 cm (12 inches) wide and 5 mm (¼ inch) thick and trim the edges. Cut across it into tall triangles with a 9 cm (3.5-inch) base.
    fr: Abaissez en une bande de 30 cm (12 po) de large et 5 mm (¼ po) d'épaisseur et parez les bords. Détaillez en triangles allongés de 9 cm (3,5 po) de base.
    es: Estira en una banda de 30 cm (12 pulgadas) de ancho y 5 mm (¼ de pulgada) de grosor y recorta los bordes. Corta triángulos altos de 9 cm (3,5 pulgadas) de base.
  - timers: [{en: Final rise, fr: Pousse des croissants, es: Fermentación}]
    en: Stretch each triangle gently and roll it up from the base. Space on lined sheets, tip underneath, cover loosely and proof for 2–3 hours, no warmer than 25 °C (77 °F), until they wobble and the layers show.
    fr: Étirez doucement chaque triangle et roulez-le depuis la base. Espacez les croissants sur des plaques couvertes de papier cuisson, pointe dessous, couvrez sans serrer et laissez pousser 2 à 3 heures, à 25 °C (77 °F) au plus, jusqu'à ce qu'ils tremblotent et que les feuillets se voient.
    es: Alarga un poco cada triángulo y enróllalo desde la base. Coloca los cruasanes separados en bandejas forradas, con la punta debajo, tápalos sin apretar y deja que fermenten de 2 a 3 horas, a no más de 25 °C (77 °F), hasta que tiemblen y se vean las capas.
  - uses: [egg]
    timers: [{en: Croissants, fr: Croissants, es: Cruasanes}]
    en: Heat the oven to 200 °C (400 °F). Brush the tops with the egg, avoiding the cut edges. Bake one sheet at a time for 18–20 minutes, until a rich brown even in the creases.
    fr: Préchauffez le four à 200 °C (400 °F). Dorez le dessus à l'œuf sans toucher la tranche. Enfournez une plaque à la fois 18 à 20 minutes, jusqu'à ce que les croissants soient bien colorés, même dans les plis.
    es: Precalienta el horno a 200 °C (400 °F). Pinta los cruasanes con el huevo sin tocar los cortes. Hornea cada bandeja por separado de 18 a 20 minutos, hasta que estén bien dorados, también en los pliegues.
  - timers: [{en: "Croissants, cooling", fr: Repos des croissants, es: Enfriar los cruasanes}]
    en: Cool on a rack for 15 minutes, until the crust crackles and the inside has set.
    fr: Laissez tiédir 15 minutes sur une grille, le temps que la croûte devienne croustillante et que la mie se tienne.
    es: Déjalos 15 minutos sobre una rejilla, hasta que la corteza cruja y la miga se asiente.
