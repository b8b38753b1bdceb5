title: {en: Buttermilk pancakes, fr: Pancakes au lait fermenté, es: Tortitas americanas}
short: {en: Pancakes, fr: Pancakes, es: Tortitas}
description:
  en: A tall, tender stack with crisp buttery edges.
  fr: Une pile bien moelleuse, aux bords dorés au beurre.
  es: Una torre tierna y esponjosa, con los bordes dorados en mantequilla.
cuisine: american
category: pancakes
picture:
  vessel: side-plate
  colour: teal
  layers:
    - {part: sauce, at: [0, 46], spread: [68, 20], colour: '#b86a18'}
    - {part: pancake-stack, at: [0, 0], size: 1.15, accent: '#a5510f'}
    - {part: butter-pat, at: [0, -40], size: 1.4}
vibes: [cozy, comforting]
effort: easy
servings: 4
minutes: {active: 30, total: 35}
needs: []
ingredients:
  - {item: flour, amount: 2 cups}
  - {item: sugar, amount: 2 tbsp}
  - {item: baking-powder, amount: 2 tsp}
  - {item: baking-soda, amount: 1/2 tsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: buttermilk, amount: 2 cups}
  - {item: egg, amount: 2}
  - {item: butter, amount: 60 g, prep: melted}
  - {item: maple-syrup, amount: to serve}
steps:
  - uses: [flour, sugar, baking-powder, baking-soda, salt]
    en: Whisk the flour, sugar, baking powder, baking soda and salt in a large bowl, so that no pocket of leavening is left.
    fr: Dans un saladier, fouettez la farine, le sucre, la levure, le bicarbonate et le sel pour bien les répartir.
    es: Mezcla con unas varillas la harina, el azúcar, la levadura, el bicarbonato y la sal en un bol grande, hasta que todo quede bien repartido.
  - uses: [buttermilk, egg, butter 3/4]
    en: Beat the buttermilk, eggs and most of the butter in a pitcher. Pour into the bowl and fold just until no dry flour shows; lumps are fine.
    fr: Battez le lait fermenté avec les œufs et la plus grande partie du beurre. Versez dans le saladier et mélangez juste assez pour absorber la farine, même s'il reste des grumeaux.
    es: Bate el suero de mantequilla con los huevos y casi toda la mantequilla. Viértelo todo en el bol y mezcla lo justo para que no se vea harina seca, aunque queden grumos.
  - timers: [{en: Batter, fr: Repos de la pâte, es: Reposo de la masa}]
    en: Rest the batter for 5 minutes, until it thickens and bubbles. Meanwhile, warm a large skillet over medium heat.
    fr: Laissez reposer la pâte 5 minutes, le temps qu'elle épaississe et fasse des bulles. Pendant ce temps, chauffez une grande poêle à feu moyen.
    es: Deja reposar la masa 5 minutos, hasta que espese y haga burbujas. Mientras, calienta una sartén grande a fuego medio.
  - uses: [butter 1/4]
    timers: [{en: First side, fr: "Pancakes, première face", es: Primera cara}]
    en: Brush the pan with a little of the remaining butter and add small ladles of batter, well apart. Cook for 2–3 minutes, until bubbles burst on top and the edges look dry.
    fr: Graissez la poêle avec une partie du beurre restant et déposez-y de petites louches de pâte bien espacées. Laissez cuire 2 à 3 minutes, jusqu'à ce que les bulles éclatent et que les bords sèchent.
    es: Unta la sartén con parte de la mantequilla restante y echa la masa con un cucharón pequeño, en porciones bien separadas. Cocina de 2 a 3 minutos, hasta que las burbujas revienten y los bordes se vean secos.
  - timers: [{en: Second side, fr: "Pancakes, seconde face", es: Segunda cara}]
    en: Flip and cook for 1–2 minutes, until golden and springy in the middle. Keep them under a cloth while you cook the rest, buttering the pan each time.
    fr: Retournez et laissez dorer 1 à 2 minutes, jusqu'à ce que le centre soit souple sous le doigt. Gardez les pancakes sous un torchon et continuez en beurrant la poêle à chaque fournée.
    es: Da la vuelta a las tortitas y cocínalas de 1 a 2 minutos, hasta que estén doradas y el centro esté esponjoso al tacto. Tápalas con un paño y haz el resto, engrasando la sartén en cada tanda.
  - uses: [maple-syrup]
    en: Stack the pancakes on warm plates and pour over the maple syrup.
    fr: Empilez les pancakes sur des assiettes chaudes et arrosez-les de sirop d'érable.
    es: Apila las tortitas en platos templados y riégalas con el sirope de arce.
