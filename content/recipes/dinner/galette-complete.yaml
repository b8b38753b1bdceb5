title: {en: "Buckwheat galette with ham, egg and cheese", fr: Galette complète, es: "Galette bretona de jamón, huevo y queso"}
short: {en: Galette complète, fr: Galette complète, es: Galette bretona}
description:
  en: Brittany's lacy buckwheat crêpe, folded around ham, cheese and a runny egg.
  fr: La galette de sarrasin bretonne, repliée sur du jambon, du fromage et un œuf miroir.
  es: La crepe bretona de trigo sarraceno, doblada sobre jamón, queso y un huevo.
cuisine: french
category: pancakes
picture:
  vessel: plate
  colour: sky
  layers:
    - {part: leaves, at: [52, 46], spread: 34, size: 0.8}
    - {part: folded-galette, at: [-4, -4], size: 1.02, turn: 12}
    - {part: ruffled-slice, n: 4, place: ring, at: [-4, -4], spread: 22, size: 0.8, colour: pink}
    - {part: fried-egg, at: [-4, -4], size: 1.1}
    - {part: flakes, n: 8, spread: 24}
alsoFor: [lunch]
vibes: [comforting, cozy]
effort: medium
servings: 4
minutes: {active: 35, total: 65}
needs: []
smallest: {servings: 2, because: dough}
ingredients:
  - {item: buckwheat-flour, amount: 165 g}
  - {item: salt, amount: 1/2 tsp}
  - {item: water, amount: 360 ml, prep: cold}
  - {item: butter, amount: 40 g}
  - {item: egg, amount: 4, whole: true}
  - {item: emmental, amount: 140 g, prep: grated}
  - {item: ham-slice, amount: 4, whole: true}
  - {item: black-pepper, amount: to taste}
  - {item: salad-leaves, amount: 120 g}
  - {item: olive-oil, amount: 2 tbsp}
  - {item: cider-vinegar, amount: 2 tsp}
steps:
  - uses: [buckwheat-flour, salt, water]
    timers: [{en: Batter, fr: Repos de la pâte, es: Reposo de la masa}]
    en: Whisk the flour and salt with the water, adding it gradually, then beat hard until bubbly. Rest for 30 minutes. It should pour like heavy cream; thin it with water if not.
    fr: Délayez peu à peu la farine et le sel avec l'eau, puis battez vigoureusement jusqu'à ce que des bulles se forment. Laissez reposer 30 minutes. La pâte doit couler comme une crème liquide ; sinon, allongez-la d'eau.
    es: Mezcla la harina y la sal con el agua, poco a poco, y bate con fuerza hasta que la masa haga burbujas. Déjala reposar 30 minutos. Debe caer como nata líquida; si no, aligérala con agua.
  - uses: [butter 1/2]
    timers: [{en: Galette, fr: Galette, es: Galette}]
    en: Butter a 30 cm (12-inch) nonstick skillet over medium-high heat. Swirl in a ladleful of batter and cook for 2 minutes, until the edges lift. Flip briefly, slide out and repeat, making one for each person.
    fr: Beurrez une poêle antiadhésive de 30 cm (12 po) et chauffez-la à feu assez vif. Étalez-y une louche de pâte et cuisez 2 minutes, jusqu'à ce que les bords se décollent. Retournez la galette un instant, puis réservez-la. Faites-en une par personne.
    es: Calienta una sartén antiadherente de 30 cm (12 pulgadas), untada de mantequilla, a fuego medio-alto. Extiende un cucharón de masa y cocina 2 minutos, hasta que se despegue el borde. Da la vuelta a la galette, déjala un instante y sácala. Haz una por persona.
  - uses: [butter 1/2, egg, emmental, ham-slice]
    timers: [{en: Egg, fr: Œuf, es: Huevo}]
    en: Return a galette to the buttered pan over medium heat. Crack an egg onto it, spread the white and surround the yolk with cheese and ham. Cover for 3 minutes, until the white is set. Use pasteurized eggs for anyone vulnerable.
    fr: Remettez une galette dans la poêle beurrée, à feu moyen. Cassez-y un œuf, étalez le blanc et entourez le jaune de fromage et de jambon. Couvrez et cuisez 3 minutes, jusqu'à ce que le blanc soit pris. Prenez des œufs pasteurisés pour les personnes fragiles.
    es: Pon una galette en la sartén engrasada, a fuego medio. Casca encima un huevo, extiende la clara y rodea la yema de queso y jamón. Tapa y cocina 3 minutos, hasta que cuaje la clara. Usa huevos pasteurizados para personas vulnerables.
  - uses: [black-pepper, salad-leaves, olive-oil, cider-vinegar]
    en: Fold in the sides to make a square and add pepper. Fill the others the same way, serving each at once with the leaves tossed in the oil and vinegar.
    fr: Rabattez les bords en carré et poivrez. Garnissez les autres galettes de la même façon et servez au fur et à mesure, avec la salade assaisonnée d'huile et de vinaigre.
    es: Dobla los bordes formando un cuadrado y añade pimienta. Rellena las demás igual y sírvelas según salgan, con la lechuga aliñada con el aceite y el vinagre.
