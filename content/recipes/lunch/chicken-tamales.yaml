title: {en: Red chicken tamales, fr: Tamales rouges au poulet, es: Tamales rojos de pollo}
short: {en: Tamales, fr: Tamales, es: Tamales}
description:
  en: Fluffy corn masa and smoky chicken, steamed in husks to unwrap at the table.
  fr: Pâte de maïs moelleuse et poulet au chipotle, cuits à la vapeur dans leur feuille.
  es: Masa esponjosa y pollo al chipotle, cocidos al vapor en hojas de maíz.
cuisine: mexican
category: dumpling
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: tied-tamale, at: [-4, -40], turn: -14}
    - {part: tied-tamale, at: [4, -8], size: 1.05, turn: -8}
    - {part: open-tamale, at: [2, 36], size: 1.05, turn: -10}
alsoFor: [dinner]
vibes: [adventurous, comforting, cozy]
effort: project
servings: 6
minutes: {active: 75, total: 205}
needs: [blender, mixer]
smallest: {servings: 3, because: dough}
ingredients:
  - {item: corn-husk, amount: 24}
  - {item: chicken-thigh, amount: 600 g}
  - {item: chicken-stock, amount: 840 ml}
  - {item: canned-tomatoes, amount: 400 g}
  - {item: onion, amount: 1/2, prep: roughly-chopped}
  - {item: garlic-clove, amount: 3}
  - {item: chipotle, amount: 2 tbsp}
  - {item: ground-cumin, amount: 1 tsp}
  - {item: salt, amount: 2 tsp}
  - {item: lard, amount: 170 g, prep: room-temperature}
  - {item: baking-powder, amount: 2 tsp}
  - {item: masa-harina, amount: 400 g}
steps:
  - uses: [corn-husk]
    timers: [{en: Husks, fr: Feuilles de maïs, es: Hojas}]
    en: Cover the corn husks with hot water, weigh them down with a plate and soak for 45 minutes, until pliable. Carry on with the filling meanwhile.
    fr: Couvrez d'eau chaude les feuilles de maïs, lestez-les d'une assiette et laissez-les s'assouplir 45 minutes. Préparez la farce pendant ce temps.
    es: Cubre las hojas de maíz con agua caliente, ponles un plato encima y déjalas en remojo 45 minutos, hasta que estén flexibles. Mientras, prepara el relleno.
  - uses: [chicken-thigh, chicken-stock]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Simmer the chicken in the stock, covered, over low heat for 25 minutes, until tender and at least 74 °C (165 °F). Lift it out and shred it, and let the stock cool to lukewarm.
    fr: Pochez le poulet dans le bouillon 25 minutes à couvert et à feu doux, jusqu'à ce qu'il soit tendre et à 74 °C (165 °F) au moins. Sortez-le, effilochez-le et laissez tiédir le bouillon.
    es: Cuece el pollo en el caldo, tapado y a fuego bajo, 25 minutos, hasta que esté tierno y al menos a 74 °C (165 °F). Sácalo, desmenúzalo y deja templar el caldo.
  - uses: [canned-tomatoes, onion, garlic-clove, chipotle, ground-cumin, salt 1/4]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Blend the tomatoes, onion, garlic, chipotle paste, cumin and a quarter of the salt. Simmer in a pan over medium heat for 12–15 minutes, until thick and brick red, then stir in the chicken.
    fr: Mixez les tomates, l'oignon, l'ail, la pâte de chipotle, le cumin et le quart du sel. Faites réduire dans une casserole 12 à 15 minutes à feu moyen, jusqu'à obtenir une sauce épaisse et rouge brique, puis incorporez le poulet.
    es: Tritura el tomate, la cebolla, el ajo, la pasta de chipotle, el comino y un cuarto de la sal. Cuece esta salsa en un cazo a fuego medio de 12 a 15 minutos, hasta que espese y tome color teja, y añade el pollo.
  - uses: [lard, baking-powder, salt 3/4]
    timers: [{en: Lard, fr: Saindoux, es: Manteca}]
    en: With an electric mixer, beat the lard, baking powder and remaining salt for 3 minutes, until white and fluffy.
    fr: Au batteur, fouettez le saindoux, la levure et le reste du sel 3 minutes, jusqu'à ce que le mélange soit blanc et léger.
    es: Bate con varillas eléctricas la manteca, la levadura y el resto de la sal 3 minutos, hasta que la mezcla esté blanca y esponjosa.
  - uses: [masa-harina]
    timers: [{en: Masa, fr: Pâte, es: Masa}]
    en: Beat in the masa harina by turns with most of the stock, enough to make a dough that spreads like hummus. Beat for 5 minutes more, until a pinch floats in cold water.
    fr: Incorporez la masa harina en alternant avec presque tout le bouillon, pour obtenir une pâte facile à étaler, comme du houmous. Battez encore 5 minutes, jusqu'à ce qu'une noisette de pâte flotte dans l'eau froide.
    es: Añade la harina de maíz alternándola con casi todo el caldo, hasta obtener una masa que se pueda untar. Bate 5 minutos más, hasta que una bolita flote en agua fría.
  - en: Set a few husks aside. Spread an egg-sized scoop of masa over the wide half of each of the others and lay chicken down the middle. Fold in the sides so that the masa meets, then fold up the tip.
    fr: Réservez quelques feuilles. Sur la partie large de chacune des autres, étalez une portion de pâte grosse comme un œuf et déposez du poulet au centre. Rabattez les côtés pour enfermer la farce, puis repliez la pointe.
    es: Aparta unas hojas. En la mitad ancha de cada una de las demás, extiende una porción de masa del tamaño de un huevo y pon pollo en el centro. Junta los lados para que la masa envuelva el relleno y dobla la punta.
  - timers: [{en: Tamales, fr: Tamales, es: Tamales}]
    en: Stand them open end up in a steamer, or more than one, over simmering water and cover with the spare husks and a lid. Steam for 70–80 minutes, topping up the water, until a husk peels away cleanly.
    fr: Rangez les tamales debout, ouverture en haut, dans un cuit-vapeur, ou dans plusieurs, au-dessus d'une eau frémissante. Couvrez des feuilles réservées et du couvercle. Faites cuire 70 à 80 minutes en rajoutant de l'eau au besoin, jusqu'à ce que la feuille se détache sans coller à la pâte.
    es: Coloca los tamales de pie, con la abertura hacia arriba, en una vaporera, o en varias, sobre agua que hierva suavemente, y cúbrelos con las hojas apartadas y la tapa. Cuece de 70 a 80 minutos, reponiendo agua, hasta que la hoja se despegue con facilidad.
  - timers: [{en: Resting tamales, fr: Repos des tamales, es: Reposo de los tamales}]
    en: Rest uncovered for 15 minutes, until the masa firms up. Unwrap to eat, and discard the husks.
    fr: Laissez la pâte se raffermir 15 minutes à découvert. Chacun déballe ses tamales, car la feuille ne se mange pas.
    es: Déjalos reposar destapados 15 minutos, hasta que la masa se asiente. Se desenvuelven en el plato; la hoja no se come.
