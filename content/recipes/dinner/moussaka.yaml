title: {en: Moussaka, fr: Moussaka, es: Musaka}
short: {en: Moussaka, fr: Moussaka, es: Musaka}
description:
  en: Melting eggplant and cinnamon-scented lamb beneath a thick, golden béchamel.
  fr: Aubergines fondantes et agneau à la cannelle sous une épaisse béchamel dorée.
  es: Berenjena melosa y cordero con canela bajo una gruesa capa de bechamel dorada.
cuisine: greek
category: casserole
picture:
  vessel: side-plate
  colour: teal
  layers:
    - {part: moussaka-square, at: [0, 4], size: 1.1}
    - {part: eggplant, n: 2, place: row, at: [56, 54], spread: 12, size: 0.95, turn: -25}
alsoFor: [lunch]
vibes: [comforting, indulgent, cozy]
effort: project
servings: 6
minutes: {active: 55, total: 160}
needs: [oven]
smallest: {servings: 3, because: tin}
pan: {kind: dish, cm: [23, 33]}
ingredients:
  - {item: eggplant, amount: 1 kg, prep: in-thick-slices}
  - {item: potato, amount: 500 g, prep: peeled-sliced}
  - {item: olive-oil, amount: 6 tbsp}
  - {item: salt, amount: 3 tsp}
  - {item: onion, amount: 2, prep: finely-chopped}
  - {item: ground-lamb, amount: 700 g}
  - {item: garlic-clove, amount: 3, prep: finely-chopped}
  - {item: cinnamon, amount: 1 tsp}
  - {item: dried-oregano, amount: 2 tsp}
  - {item: red-wine, amount: 120 ml}
  - {item: canned-tomatoes, amount: 400 g}
  - {item: butter, amount: 70 g}
  - {item: flour, amount: 70 g}
  - {item: milk, amount: 720 ml}
  - {item: nutmeg, amount: 1/4 tsp}
  - {item: pecorino, amount: 80 g, prep: grated}
  - {item: egg, amount: 2, prep: beaten}
steps:
  - uses: [eggplant, potato, olive-oil 5/6, salt 1/2]
    timers: [{en: Vegetables, fr: Légumes, es: Verduras}]
    en: Heat the oven to 220 °C (425 °F). Spread the eggplant and potatoes on lined baking sheets, brush with most of the oil and sprinkle with half the salt. Roast for 30 minutes, in batches if need be, swapping the sheets halfway, until soft and browned.
    fr: Préchauffez le four à 220 °C (425 °F). Étalez aubergines et pommes de terre sur des plaques chemisées, avec presque toute l'huile et la moitié du sel. Rôtissez-les 30 minutes, par fournées au besoin, en intervertissant les plaques à mi-cuisson, jusqu'à ce qu'elles soient tendres et dorées.
    es: Precalienta el horno a 220 °C (425 °F). Extiende las berenjenas y las patatas en bandejas forradas, píntalas con casi todo el aceite y sazónalas con la mitad de la sal. Ásalas 30 minutos, por tandas si hace falta, intercambiando las bandejas a media cocción, hasta que estén tiernas y doradas.
  - uses: [olive-oil 1/6, onion, ground-lamb, salt 1/3]
    timers: [{en: Onions, fr: Oignons, es: Cebolla}, {en: Lamb, fr: Agneau, es: Cordero}]
    en: Meanwhile, soften the onions in the remaining oil in a wide pan over medium heat for 6 minutes. Add the lamb and most of the remaining salt and brown over high heat for 8 minutes, in batches if crowded, until past 71 °C (160 °F). Spoon off the fat.
    fr: Pendant ce temps, faites fondre les oignons dans le reste d'huile 6 minutes à feu moyen, dans une sauteuse. Ajoutez l'agneau et une bonne part du sel restant et faites dorer 8 minutes à feu vif, en plusieurs fois au besoin, jusqu'à ce que la viande dépasse 71 °C (160 °F). Dégraissez.
    es: Mientras, pocha las cebollas con el aceite restante en una sartén ancha, 6 minutos a fuego medio. Añade el cordero y buena parte de la sal que queda y dóralo 8 minutos a fuego fuerte, por tandas si hace falta, hasta que supere los 71 °C (160 °F). Retira la grasa.
  - uses: [garlic-clove, cinnamon, dried-oregano, red-wine, canned-tomatoes]
    timers: [{en: Meat sauce, fr: Sauce, es: Salsa}]
    en: Stir in the garlic, cinnamon and oregano, then the wine and tomatoes. Simmer uncovered for 20 minutes, until no liquid pools when you draw a spoon through.
    fr: Incorporez l'ail, la cannelle et l'origan, puis le vin et les tomates. Laissez mijoter 20 minutes à découvert, jusqu'à ce qu'il ne reste plus de jus au fond.
    es: Agrega el ajo, la canela y el orégano, y luego el vino y el tomate. Cuece destapado 20 minutos, hasta que no quede líquido en el fondo.
  - uses: [butter, flour, milk]
    timers: [{en: Roux, fr: Roux, es: Harina}, {en: Béchamel, fr: Béchamel, es: Bechamel}]
    en: Cook the butter and flour together in a saucepan over medium heat for 2 minutes, until sandy. Gradually whisk in the milk and simmer for 4 minutes, until the whisk leaves tracks.
    fr: Faites un roux blanc avec le beurre et la farine, 2 minutes à feu moyen. Incorporez peu à peu le lait au fouet et laissez frémir 4 minutes, jusqu'à ce que le fouet laisse des traces.
    es: Cocina la mantequilla con la harina en un cazo 2 minutos a fuego medio, hasta que la mezcla quede arenosa. Añade la leche poco a poco, batiendo, y cuece 4 minutos, hasta que las varillas dejen marca.
  - uses: [nutmeg, salt 1/6, pecorino 1/2, egg]
    en: Off the heat, beat in the nutmeg, the last of the salt and half the pecorino. When the sauce stops steaming, whisk in the eggs. Lower the oven to 180 °C (350 °F).
    fr: Hors du feu, incorporez la muscade, le reste du sel et la moitié du pecorino. Quand la sauce ne fume plus, ajoutez les œufs en fouettant. Baissez le four à 180 °C (350 °F).
    es: Fuera del fuego, añade la nuez moscada, el resto de la sal y la mitad del queso. Cuando la bechamel deje de humear, incorpora los huevos. Baja el horno a 180 °C (350 °F).
  - uses: [pecorino 1/2]
    en: Line a {pan} dish with the potatoes. Add half the eggplant, all the meat and the other half. Smooth the béchamel on top and scatter with the remaining pecorino.
    fr: Tapissez de pommes de terre un plat de {pan}. Superposez la moitié des aubergines, la viande, puis les autres aubergines. Lissez la béchamel dessus et parsemez du reste de pecorino.
    es: Cubre con las patatas el fondo de una fuente de {pan}. Pon la mitad de la berenjena, toda la carne y el resto de la berenjena. Extiende encima la bechamel y esparce el queso restante.
  - timers: [{en: Moussaka, fr: Moussaka, es: Musaka}, {en: Resting moussaka, fr: Repos de la moussaka, es: Reposo de la musaka}]
    en: Bake for 40–45 minutes, until puffed and patched with brown. Let it settle for 25 minutes, until firm enough to slice.
    fr: Enfournez 40 à 45 minutes, jusqu'à ce que le dessus soit gonflé et bien doré. Laissez tiédir 25 minutes pour que la moussaka se tienne à la découpe.
    es: Hornea de 40 a 45 minutos, hasta que la musaka suba y se dore por zonas. Déjala asentarse 25 minutos para poder cortarla.
