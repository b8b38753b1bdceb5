title: {en: Profiteroles, fr: Profiteroles, es: Profiteroles con chocolate}
short: {en: Profiteroles, fr: Profiteroles, es: Profiteroles}
description:
  en: Crisp choux puffs filled with ice cream and flooded with hot chocolate sauce.
  fr: Des choux croustillants garnis de glace et nappés de chocolat chaud.
  es: Bocaditos de pasta choux rellenos de helado y bañados en chocolate caliente.
cuisine: french
category: pastry
picture:
  vessel: side-plate
  colour: blush
  layers:
    - {part: sauce, at: [0, 46], spread: [62, 20], colour: chocolate}
    - {part: sauce-profiterole, n: 2, place: row, at: [0, 10], spread: 44, size: 1.15}
    - {part: sauce-profiterole, at: [0, 34], size: 1.25}
    - {part: sauce-profiterole, at: [0, -30], size: 1.25}
    - {part: nuts, n: 7, at: [0, -48], spread: [18, 8], size: 0.8, colour: '#f6e4bc'}
vibes: [indulgent]
effort: project
servings: 6
minutes: {active: 40, total: 105}
needs: [oven]
smallest: {servings: 3, because: dough}
ingredients:
  - {item: water, amount: 120 ml}
  - {item: butter, amount: 55 g, prep: cubed}
  - {item: sugar, amount: 1 tsp}
  - {item: salt, amount: 1/4 tsp}
  - {item: flour, amount: 70 g}
  - {item: egg, amount: 2, prep: beaten}
  - {item: heavy-cream, amount: 180 ml}
  - {item: dark-chocolate, amount: 150 g, prep: chopped}
  - {item: vanilla-ice-cream, amount: 450 g}
  - {item: sliced-almonds, amount: 2 tbsp, prep: toasted}
steps:
  - uses: [water, butter, sugar, salt]
    en: Heat the oven to 200 °C (400 °F) and line a large baking sheet, or more than one. Melt the butter in the water with the sugar and salt over medium heat, and bring just to a boil.
    fr: Préchauffez le four à 200 °C (400 °F) et couvrez une ou plusieurs grandes plaques de papier cuisson. Faites fondre le beurre dans l'eau avec le sucre et le sel, à feu moyen, et portez juste à ébullition.
    es: Precalienta el horno a 200 °C (400 °F) y forra una bandeja grande, o varias. Derrite la mantequilla en el agua con el azúcar y la sal a fuego medio, y espera a que rompa a hervir.
  - uses: [flour]
    timers: [{en: Dough, fr: Pâte sur le feu, es: Secar la masa}, {en: Dough cooling, fr: Repos de la pâte, es: Reposo de la masa}]
    en: Off the heat, beat in all the flour. Return to the heat and stir for 2 minutes, until it forms a ball and films the pan. Cool in a bowl for 5 minutes, until just warm.
    fr: Hors du feu, ajoutez toute la farine et mélangez vivement. Desséchez la pâte 2 minutes sur le feu en remuant, jusqu'à ce qu'elle forme une boule et laisse une pellicule au fond de la casserole. Laissez tiédir 5 minutes dans un saladier.
    es: Fuera del fuego, echa la harina de golpe y mezcla bien. Pon de nuevo al fuego y remueve 2 minutos, hasta que la masa forme una bola y deje una película en el fondo. Déjala templar 5 minutos en un bol.
  - uses: [egg]
    en: Beat in the egg a little at a time. Stop as soon as the dough is glossy and hangs from the spoon in a V, even if some egg is left.
    fr: Incorporez l'œuf petit à petit, en battant. Arrêtez dès que la pâte brille et retombe de la cuillère en pointe, même s'il reste un peu d'œuf.
    es: Incorpora el huevo poco a poco, batiendo. Deja de añadirlo en cuanto la masa brille y cuelgue de la cuchara en pico, aunque sobre algo de huevo.
  - timers: [{en: Puffs, fr: Choux, es: Profiteroles}]
    en: Pipe walnut-sized mounds well apart and flatten the tips with a wet finger. Bake a sheet at a time for 25–28 minutes without opening the door, until deep golden and firm.
    fr: Dressez à la poche des choux gros comme une noix, bien espacés, et aplatissez leur pointe avec un doigt mouillé. Enfournez plaque par plaque 25 à 28 minutes sans ouvrir, jusqu'à ce qu'ils soient fermes et bien dorés.
    es: Forma con la manga montoncitos del tamaño de una nuez, bien separados, y aplana las puntas con el dedo mojado. Hornea cada bandeja por separado de 25 a 28 minutos sin abrir el horno, hasta que los profiteroles estén firmes y bien dorados.
  - timers: [{en: Puffs drying, fr: Séchage des choux, es: Secado de los profiteroles}, {en: Puffs cooling, fr: Choux sur grille, es: Profiteroles en rejilla}]
    en: Once all are baked, pierce each puff and leave in the switched-off oven, door ajar, for 10 minutes to dry out. Move to a rack for 20 minutes, until cold.
    fr: Une fois tous les choux cuits, percez-les et laissez-les sécher 10 minutes dans le four éteint, porte entrouverte. Posez-les ensuite 20 minutes sur une grille, jusqu'à complet refroidissement.
    es: Una vez horneados todos los profiteroles, pínchalos y déjalos secar 10 minutos en el horno apagado y entreabierto. Pásalos a una rejilla y espera 20 minutos, hasta que se enfríen.
  - uses: [heavy-cream, dark-chocolate]
    en: Bring the cream to a simmer, pour it over the chocolate and let it soften, then stir from the center until glossy.
    fr: Portez la crème à frémissement, versez-la sur le chocolat et attendez qu'il ramollisse, puis lissez en partant du centre.
    es: Calienta la nata hasta que casi hierva, viértela sobre el chocolate, espera a que este se ablande y remueve desde el centro hasta obtener una salsa brillante.
  - uses: [vanilla-ice-cream, sliced-almonds]
    en: Split the puffs and fill with small scoops of ice cream. Pour over the hot sauce, scatter with the almonds and serve at once.
    fr: Ouvrez les choux et garnissez-les de petites boules de glace. Nappez de sauce chaude, parsemez d'amandes et servez aussitôt.
    es: Abre los profiteroles y rellénalos con bolitas de helado. Báñalos con la salsa caliente, esparce las almendras y sirve enseguida.
