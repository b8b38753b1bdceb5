title: {en: Crêpes with butter and sugar, fr: Crêpes beurre-sucre, es: Crepes con mantequilla y azúcar}
short: {en: Crêpes, fr: Crêpes, es: Crepes}
description:
  en: Thin, lacy and folded warm around melting butter and sugar.
  fr: Fines et dentelées, pliées toutes chaudes sur du beurre et du sucre.
  es: Finas, con puntilla y dobladas en caliente sobre mantequilla y azúcar.
cuisine: french
category: pancakes
picture:
  vessel: plate
  colour: navy
  layers:
    - {part: quartered-crepe, at: [-30, -14], size: 1.05, turn: -38}
    - {part: quartered-crepe, at: [4, -10], size: 1.1, turn: -4}
    - {part: quartered-crepe, at: [30, 12], size: 1.05, turn: 36}
    - {part: dusting, of: sugar, spread: 44, colour: white}
    - {part: butter-pat, at: [24, 8]}
    - {part: citrus-wedge, at: [-36, 52], size: 1.4, turn: 20}
alsoFor: [dessert, snack]
vibes: [comforting, indulgent]
effort: medium
servings: 4
minutes: {active: 40, total: 70}
needs: []
smallest: {servings: 2, because: dough}
ingredients:
  - {item: butter, amount: 80 g}
  - {item: flour, amount: 190 g}
  - {item: sugar, amount: 4 tbsp}
  - {item: salt, amount: 1/4 tsp}
  - {item: egg, amount: 3}
  - {item: milk, amount: 480 ml}
  - {item: vegetable-oil, amount: for greasing}
  - {item: lemon, amount: 1, prep: in-wedges}
steps:
  - uses: [butter 1/2]
    timers: [{en: Butter, fr: Beurre, es: Mantequilla}]
    en: Melt half the butter over medium heat and cook for 2–3 minutes, until it turns hazelnut brown. Set it aside to cool a little.
    fr: Faites fondre la moitié du beurre à feu moyen et faites-le cuire 2 à 3 minutes, jusqu'à ce qu'il soit noisette. Laissez-le tiédir.
    es: Derrite la mitad de la mantequilla a fuego medio y cocínala de 2 a 3 minutos, hasta que tome color avellana. Deja que se temple.
  - uses: [flour, sugar 1/4, salt, egg, milk]
    en: Mix the flour, a quarter of the sugar and the salt. Whisk in the eggs with a splash of the milk to make a smooth paste, then thin it gradually with the rest of the milk and the browned butter.
    fr: Mélangez la farine, un quart du sucre et le sel. Incorporez au fouet les œufs et un peu de lait pour obtenir une pâte lisse, puis délayez peu à peu avec le reste du lait et le beurre noisette.
    es: Mezcla la harina, un cuarto del azúcar y la sal. Bate con los huevos y un chorro de leche hasta tener una pasta lisa, y aligérala poco a poco con el resto de la leche y la mantequilla tostada.
  - timers: [{en: Batter, fr: Repos de la pâte, es: Reposo de la masa}]
    en: Cover and rest for 30 minutes, until the froth has gone and the batter pours like light cream.
    fr: Couvrez et laissez reposer 30 minutes, jusqu'à ce que la mousse retombe et que la pâte coule comme une crème liquide.
    es: Tapa y deja reposar 30 minutos, hasta que baje la espuma y la masa caiga como nata líquida.
  - uses: [vegetable-oil]
    timers: [{en: Crêpe, fr: Crêpe, es: Crepe}]
    en: Heat a 24 cm (9-inch) nonstick pan over medium-high heat and wipe it with oil. Pour in a small ladle of batter, swirling to coat the base. Cook for 1 minute, until the edges brown and lift.
    fr: Chauffez une crêpière de 24 cm (9 po) à feu assez vif et passez-y un papier imbibé d'huile. Versez une petite louche de pâte en inclinant la crêpière pour l'étaler. Cuisez 1 minute, jusqu'à ce que les bords dorent et se décollent.
    es: Calienta una sartén antiadherente de 24 cm (9 pulgadas) a fuego medio-alto y úntala de aceite. Vierte un cucharón pequeño de masa, girando la sartén para cubrir el fondo. Cocina 1 minuto, hasta que los bordes se doren y se despeguen.
  - en: Flip and cook briefly, until freckled. Stack on a covered plate and carry on, stirring the batter before each crêpe.
    fr: Retournez et cuisez quelques instants, jusqu'à l'apparition de taches blondes. Empilez sur une assiette couverte et continuez, en remuant la pâte avant chaque crêpe.
    es: Da la vuelta a la crepe y cocínala un momento, hasta que le salgan manchas doradas. Haz las demás, removiendo la masa antes de cada una, y apílalas en un plato tapado.
  - uses: [butter 1/2, sugar 3/4, lemon]
    en: Rub the warm crêpes with the remaining butter, sprinkle with the remaining sugar and fold into triangles. Offer the lemon for squeezing.
    fr: Tartinez les crêpes chaudes du reste de beurre, saupoudrez du reste de sucre et pliez-les en triangle. Proposez le citron à part.
    es: Unta las crepes calientes con el resto de la mantequilla, espolvoréalas con el azúcar que queda y dóblalas en triángulo. Sirve el limón aparte.
