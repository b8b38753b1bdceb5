title: {en: Eggs Benedict, fr: Œufs Bénédicte, es: Huevos Benedict}
short: {en: Eggs Benedict, fr: Œufs Bénédicte, es: Huevos Benedict}
description:
  en: Poached eggs and ham on toasted muffins, cloaked in warm hollandaise.
  fr: Œufs pochés et jambon sur muffins grillés, nappés de sauce hollandaise.
  es: Huevos escalfados y jamón sobre muffins ingleses tostados, cubiertos de salsa holandesa.
cuisine: american
category: eggs
picture:
  vessel: side-plate
  colour: teal
  layers:
    - {part: bun-bottom, at: [-38, 22], size: 0.68}
    - {part: bun-bottom, at: [-38, 16], size: 0.68}
    - {part: frill, of: ham-slice, at: [-38, 4], size: 0.62, colour: '#e98d8a'}
    - {part: soft-poached-egg, at: [-38, -16], size: 1.25, accent: '#fbd040'}
    - {part: bun-bottom, at: [34, 44], size: 0.74}
    - {part: bun-bottom, at: [34, 38], size: 0.74}
    - {part: frill, of: ham-slice, at: [34, 25], size: 0.68, colour: '#e98d8a'}
    - {part: soft-poached-egg, at: [34, 2], size: 1.4, accent: '#fbd040'}
    - {part: herbs, n: 8, at: [-38, -26], spread: [18, 9]}
    - {part: herbs, n: 9, at: [34, -8], spread: [20, 10]}
alsoFor: [lunch]
vibes: [indulgent]
effort: medium
servings: 4
minutes: {active: 40, total: 40}
needs: []
smallest: {servings: 2, because: dough}
ingredients:
  - {item: egg-yolk, amount: 3}
  - {item: water, amount: 2 tbsp}
  - {item: butter, amount: 150 g, prep: melted}
  - {item: lemon-juice, amount: 1 tbsp}
  - {item: salt, amount: 1/4 tsp}
  - {item: cayenne, amount: pinch}
  - {item: english-muffin, amount: 4, prep: halved}
  - {item: ham-slice, amount: 4, prep: halved}
  - {item: white-wine-vinegar, amount: 2 tbsp}
  - {item: egg, amount: 8, whole: true}
  - {item: chives, amount: 1 tbsp, prep: snipped}
steps:
  - uses: [egg-yolk, water]
    timers: [{en: Yolks, fr: Sabayon, es: Yemas}]
    en: Put a wide pan of water on to heat for poaching. Whisk the yolks and water in a bowl over a pan at a bare simmer for 3–4 minutes, until pale and thick enough to hold a trail. Neither sauce nor eggs cook through, so use pasteurized eggs for anyone vulnerable.
    fr: Mettez une sauteuse d'eau à chauffer pour pocher. Fouettez les jaunes et l'eau 3 à 4 minutes au-dessus d'un bain-marie à peine frémissant, jusqu'à ce que le mélange pâlisse et que le fouet y laisse une trace. Sauce et œufs restant peu cuits, prenez des œufs pasteurisés pour les personnes fragiles.
    es: Pon a calentar una cazuela ancha con agua para escalfar. Bate las yemas con el agua al baño maría, a fuego muy suave, de 3 a 4 minutos, hasta que blanqueen, espesen y las varillas dejen rastro. Ni la salsa ni los huevos se cuecen del todo, así que usa huevos pasteurizados para personas vulnerables.
  - uses: [butter]
    en: Off the heat, whisk in the warm butter, by drops at first and then in a thin stream, until the sauce is thick and glossy. If it looks oily, stop pouring and whisk until it comes together.
    fr: Hors du feu, incorporez le beurre tiède au fouet, goutte à goutte puis en filet, jusqu'à obtenir une sauce épaisse et brillante. Si elle devient huileuse, cessez de verser et fouettez pour la lier.
    es: Fuera del fuego, añade la mantequilla templada sin dejar de batir, primero gota a gota y luego en hilo, hasta que la salsa espese y brille. Si se ve aceitosa, deja de verter y bate hasta que ligue.
  - uses: [lemon-juice, salt, cayenne]
    en: Season with the lemon juice, salt and cayenne. Cover and keep the bowl over lukewarm water, away from the burner.
    fr: Assaisonnez de jus de citron, de sel et de piment de Cayenne. Couvrez et gardez le bol sur un bain-marie tiède, hors du feu.
    es: Sazona con el zumo de limón, la sal y la cayena. Tapa y mantén el bol sobre agua tibia, lejos del fuego.
  - uses: [english-muffin, ham-slice]
    timers: [{en: Ham, fr: Jambon, es: Jamón}]
    en: Toast the muffins. Sear the ham in a dry pan over medium-high heat for 2 minutes, turning once, until lightly browned, in batches if need be. Fold a piece onto each muffin half.
    fr: Faites griller les muffins. Saisissez le jambon à sec 2 minutes à feu assez vif en le retournant, pour le dorer légèrement, en plusieurs fois au besoin. Pliez-en un morceau sur chaque moitié de muffin.
    es: Tuesta los muffins. Marca el jamón en una sartén sin grasa a fuego medio-alto 2 minutos, dándole la vuelta, hasta que se dore un poco, por tandas si no cabe. Pon un trozo doblado sobre cada mitad de muffin.
  - uses: [white-wine-vinegar, egg]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Add the vinegar to the barely simmering poaching water. Slide in the eggs from a cup, a few at a time, and poach for 3 minutes, until the whites are set and the yolks soft. Drain on a clean cloth.
    fr: Versez le vinaigre dans l'eau de pochage à peine frémissante. Glissez-y les œufs à l'aide d'une tasse, en plusieurs fois, et pochez-les 3 minutes, jusqu'à ce que le blanc soit pris et le jaune encore coulant. Égouttez sur un linge.
    es: Echa el vinagre en el agua de escalfar, que apenas debe hervir. Añade los huevos con ayuda de una taza, por tandas, y escálfalos 3 minutos, hasta que cuaje la clara y la yema siga blanda. Escúrrelos sobre un paño.
  - uses: [chives]
    en: Set the eggs on the ham, give the hollandaise a last whisk and spoon it over. Sprinkle with the chives and serve immediately.
    fr: Posez les œufs sur le jambon, donnez un dernier coup de fouet à la hollandaise et nappez-en les œufs. Parsemez de ciboulette et servez immédiatement.
    es: Pon los huevos sobre el jamón, bate la holandesa una última vez y cúbrelos con ella. Esparce el cebollino y sirve de inmediato.
