title: {en: Aloo paratha, fr: Parathas farcis à la pomme de terre, es: Parathas rellenos de patata}
short: {en: Aloo paratha, fr: Aloo paratha, es: Aloo paratha}
description:
  en: Punjabi griddle breads, stuffed to the edges with spiced potato.
  fr: Les galettes du Pendjab, farcies jusqu'aux bords de pomme de terre épicée.
  es: Panes planos del Punyab, rellenos hasta el borde de patata especiada.
cuisine: indian
category: bread
picture:
  vessel: plate
  colour: navy
  layers:
    - {part: dough, at: [-14, -14], spread: 60, colour: '#ecc272', accent: '#7d3a10'}
    - {part: tortilla-quarter, of: whole-wheat-flour, n: 3, place: fan, at: [-10, 14], spread: 26, size: 1.75, turn: -10, colour: '#f0c468'}
    - {part: herbs, n: 22, at: [-10, -4], spread: [48, 36]}
    - {part: butter-pat, at: [-8, 0], size: 1.5}
    - {part: ramekin, at: [52, 48], size: 1.3, colour: white, accent: clay}
    - {part: uncut-chili, at: [62, -22], size: 1.3, turn: 70, colour: green}
alsoFor: [lunch]
vibes: [cozy, comforting, adventurous]
effort: project
servings: 4
minutes: {active: 70, total: 115}
needs: []
smallest: {servings: 2, because: dough}
ingredients:
  - {item: potato, amount: 500 g, prep: scrubbed}
  - {item: whole-wheat-flour, amount: 270 g}
  - {item: salt, amount: 1.5 tsp}
  - {item: water, amount: 180 ml, prep: warm}
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: green-chili, amount: 2, prep: seeded-chopped}
  - {item: ginger, amount: 2 tsp, prep: finely-grated}
  - {item: cilantro, amount: 3 tbsp, prep: finely-chopped}
  - {item: garam-masala, amount: 1 tsp}
  - {item: ground-cumin, amount: 1 tsp}
  - {item: lemon-juice, amount: 2 tsp}
  - {item: flour, amount: for dusting}
  - {item: butter, amount: 50 g, prep: melted}
  - {item: yogurt, amount: to serve}
steps:
  - uses: [potato]
    timers: [{en: Potatoes, fr: Pommes de terre, es: Patatas}, {en: "Potatoes, cooling", fr: Repos des pommes de terre, es: Enfriar las patatas}]
    en: Boil the potatoes whole in their skins for 25–30 minutes, until a knife slides to the center. Drain and leave for 20 minutes, until dry and cool.
    fr: Faites cuire à l'eau les pommes de terre entières, avec la peau, 25 à 30 minutes, jusqu'à ce qu'un couteau y entre sans effort. Égouttez-les et laissez-les sécher et refroidir 20 minutes.
    es: Cuece las patatas enteras y con piel de 25 a 30 minutos, hasta que el cuchillo entre sin esfuerzo. Escúrrelas y déjalas 20 minutos, hasta que estén secas y frías.
  - uses: [whole-wheat-flour, salt 1/3, water, vegetable-oil]
    timers: [{en: Knead dough, fr: Pétrissage de la pâte, es: Amasado}, {en: Dough, fr: Repos de la pâte, es: Reposo de la masa}]
    en: While they cook, knead the whole wheat flour, a third of the salt, the water and the oil for 6 minutes, until as soft as an earlobe. Cover and rest for 30 minutes, until it stretches easily.
    fr: Pendant leur cuisson, pétrissez la farine complète, un tiers du sel, l'eau et l'huile 6 minutes, jusqu'à ce que la pâte soit très souple. Couvrez-la et laissez-la reposer 30 minutes, jusqu'à ce qu'elle s'étire facilement.
    es: Mientras se cuecen, amasa la harina integral, un tercio de la sal, el agua y el aceite 6 minutos, hasta que la masa esté blanda como el lóbulo de la oreja. Tapa y deja 30 minutos, hasta que se estire con facilidad.
  - uses: [green-chili, ginger, cilantro, garam-masala, ground-cumin, lemon-juice, salt 2/3]
    en: Peel and grate the potatoes, since any lump would tear the dough. Mix with the chilies, ginger, cilantro, garam masala, cumin, lemon juice and remaining salt.
    fr: Pelez et râpez les pommes de terre, car le moindre morceau percerait la pâte. Mélangez la pulpe obtenue avec les piments, le gingembre, la coriandre, le garam masala, le cumin, le jus de citron et le reste du sel.
    es: Pela y ralla las patatas, porque cualquier grumo rompería la masa. Mézclalas con las guindillas, el jengibre, el cilantro, el garam masala, el comino, el zumo de limón y el resto de la sal.
  - en: Shape the dough into egg-sized balls and the filling into as many again. Flatten a ball of dough to the size of your palm, set a ball of filling on it, pleat the edges over and pinch shut. Keep the filled balls under a damp cloth.
    fr: Formez des boules de pâte de la taille d'un œuf, et autant de boules de farce. Aplatissez chaque boule de pâte à la taille de la paume, posez la farce dessus, refermez en bourse et pincez. Gardez les boules farcies sous un linge humide.
    es: Forma bolas de masa del tamaño de un huevo y otras tantas de relleno. Aplana cada bola de masa hasta el tamaño de la palma de la mano, pon encima una de relleno, recoge los bordes y pellizca para cerrar. Ve dejándolas bajo un paño húmedo.
  - uses: [flour]
    en: Dust with flour, pat flat with the seam down and roll with very light pressure to 18 cm (7 inches) across. Patch any tear with a little more flour.
    fr: Saupoudrez de farine, aplatissez soudure dessous et étalez sans appuyer en un disque de 18 cm (7 po). Colmatez les déchirures avec un peu de farine.
    es: Espolvorea cada bola con harina, aplástala con el cierre hacia abajo y estírala con el rodillo, sin apenas presionar, hasta que mida 18 cm (7 pulgadas) de diámetro. Tapa cualquier rotura con un poco más de harina.
  - timers: [{en: "Paratha, dry pan", fr: Paratha à sec, es: Paratha en seco}]
    en: Heat a heavy skillet over medium-high heat. Cook a paratha dry for 2 minutes, turning once, until it blisters and pale spots appear.
    fr: Chauffez une poêle épaisse à feu assez vif. Cuisez un paratha à sec 2 minutes en le retournant, jusqu'à ce qu'il cloque et se couvre de taches claires.
    es: Calienta una sartén gruesa a fuego medio-alto. Cocina un paratha en seco 2 minutos, dándole la vuelta, hasta que se formen burbujas y le salgan manchas claras.
  - uses: [butter, yogurt]
    timers: [{en: "Paratha, buttered", fr: Paratha au beurre, es: Dorar el paratha}]
    en: Brush both sides with butter and cook for 2 minutes more, turning and pressing the edges, until crisp with brown patches. Keep in a cloth while you cook the others, and serve with yogurt.
    fr: Badigeonnez de beurre chaque face du paratha et cuisez-le encore 2 minutes, en le retournant et en pressant les bords, jusqu'à ce qu'il soit croustillant et tacheté. Gardez-le dans un torchon, cuisez les autres et servez avec du yaourt.
    es: Pinta ambas caras con mantequilla y cocina 2 minutos más, dándole la vuelta y presionando los bordes, hasta que esté crujiente y con manchas tostadas. Guárdalo en un paño, haz los demás y sirve con yogur.
