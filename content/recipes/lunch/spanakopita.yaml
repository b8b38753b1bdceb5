title: {en: Spanakopita, fr: Spanakopita aux épinards et à la feta, es: Spanakopita de espinacas y feta}
short: {en: Spanakopita, fr: Spanakopita, es: Spanakopita}
description:
  en: Spinach, feta and dill between buttery layers of shattering phyllo.
  fr: Épinards, feta et aneth entre des feuilles de filo beurrées et craquantes.
  es: Espinacas, feta y eneldo entre capas crujientes de pasta filo con mantequilla.
cuisine: greek
category: pie
picture:
  vessel: side-plate
  colour: blue
  layers:
    - {part: phyllo-square, at: [26, -24], size: 1.05}
    - {part: phyllo-square, at: [-14, 14], size: 1.3}
alsoFor: [dinner]
vibes: [indulgent, cozy]
effort: project
servings: 6
minutes: {active: 45, total: 105}
needs: [oven]
smallest: {servings: 3, because: tin}
pan: {kind: dish, cm: [23, 33]}
ahead: {en: "thawed phyllo, if frozen", fr: "de la pâte filo fraîche ou décongelée", es: "pasta filo descongelada, si la compras congelada"}
ingredients:
  - {item: frozen-spinach, amount: 750 g}
  - {item: olive-oil, amount: 2 tbsp}
  - {item: spring-onion, amount: 8, prep: sliced}
  - {item: egg, amount: 3, prep: beaten}
  - {item: feta, amount: 300 g, prep: crumbled}
  - {item: dill, amount: 25 g, prep: chopped}
  - {item: nutmeg, amount: 1/4 tsp}
  - {item: black-pepper, amount: 1/2 tsp}
  - {item: salt, amount: 1/4 tsp}
  - {item: butter, amount: 100 g, prep: melted}
  - {item: phyllo-sheet, amount: 10}
steps:
  - uses: [frozen-spinach]
    en: Preheat the oven to 190 °C (375 °F). Thaw the spinach in a sieve under warm running water. Wring it in a clean towel until no more drips, then chop it.
    fr: Préchauffez le four à 190 °C (375 °F). Décongelez les épinards dans une passoire sous l'eau tiède. Essorez-les à fond dans un torchon, puis hachez-les.
    es: Precalienta el horno a 190 °C (375 °F). Descongela las espinacas en un colador bajo un chorro de agua tibia. Estrújalas en un paño hasta que no goteen y pícalas.
  - uses: [olive-oil, spring-onion]
    timers: [{en: Scallions, fr: Oignons, es: Cebolletas}]
    en: Cook the scallions in the olive oil in a skillet over medium heat for 3 minutes, until soft. Mix with the spinach in a large bowl.
    fr: Faites fondre les oignons nouveaux dans l'huile 3 minutes à feu moyen, jusqu'à ce qu'ils soient tendres. Mélangez-les aux épinards dans un saladier.
    es: Rehoga las cebolletas finas con el aceite a fuego medio 3 minutos, hasta que se ablanden. Mézclalas con las espinacas en un bol grande.
  - uses: [egg, feta, dill, nutmeg, black-pepper, salt]
    en: Stir in the eggs, feta, dill, nutmeg, pepper and salt, keeping some lumps of cheese.
    fr: Incorporez les œufs, la feta, l'aneth, la muscade, le poivre et le sel, en gardant des morceaux de feta.
    es: Incorpora los huevos, el feta, el eneldo, la nuez moscada, la pimienta y la sal, sin deshacer del todo el queso.
  - uses: [butter 1/2, phyllo-sheet 1/2]
    en: Brush a {pan} baking dish with butter. Line it with half the phyllo, fresh or thawed, buttering each sheet and letting the edges overhang. Keep the rest under a damp towel.
    fr: Badigeonnez de beurre un plat de {pan}. Tapissez-le de la moitié des feuilles de filo, fraîches ou décongelées, beurrées une à une, en les laissant déborder. Gardez les autres sous un linge humide.
    es: Pinta con mantequilla una fuente de {pan}. Fórrala con la mitad de la pasta filo, fresca o descongelada, untando cada hoja con mantequilla y dejando que sobresalga. Guarda el resto bajo un paño húmedo.
  - uses: [butter 1/2, phyllo-sheet 1/2]
    en: Spread in the filling and fold the edges over it. Cover with the remaining phyllo, brushing each sheet with butter and tucking it in. Score the top layers into squares.
    fr: Étalez la garniture et rabattez les bords. Couvrez du reste de filo en badigeonnant chaque feuille de beurre et en rentrant ses bords. Incisez le dessus en carrés.
    es: Extiende el relleno y dobla los bordes encima. Cubre con el resto de la pasta filo, pintando cada hoja con mantequilla y remetiéndola. Marca cuadrados en las capas de arriba.
  - timers: [{en: Spanakopita, fr: Spanakopita, es: Spanakopita}, {en: "Pie, cooling", fr: Repos de la tourte, es: Reposo de la spanakopita}]
    en: Bake low in the oven for 40–45 minutes, until deep gold and crisp. If there are several dishes, bake them side by side or in turn. Cool uncovered for 10 minutes, until the filling firms, then cut along the marks.
    fr: Enfournez sur la grille du bas 40 à 45 minutes, jusqu'à ce que la pâte soit bien dorée et craquante. S'il y a plusieurs plats, cuisez-les côte à côte ou l'un après l'autre. Laissez la garniture se raffermir 10 minutes, sans couvrir, puis découpez en suivant les incisions.
    es: Hornea en la parte baja del horno de 40 a 45 minutos, hasta que la spanakopita esté muy dorada y crujiente. Si hay varias fuentes, hornéalas una junto a otra o por turnos. Deja reposar 10 minutos sin tapar, para que el relleno se asiente, y corta por las marcas.
