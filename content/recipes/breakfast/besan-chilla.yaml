title: {en: Besan chilla with cilantro chutney, fr: Galettes de pois chiche et chutney de coriandre, es: Tortitas de garbanzo con chutney de cilantro}
short: {en: Besan chilla, fr: Besan chilla, es: Besan chilla}
description:
  en: Savory chickpea pancakes with a sharp, hot, bright green chutney.
  fr: Les chillas du nord de l'Inde, servies avec un chutney vert, vif et piquant.
  es: Las chillas del norte de la India, con un chutney verde, ácido y picante.
cuisine: indian
category: pancakes
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: folded-pancake, at: [-8, -30], size: 1.1, turn: -14}
    - {part: folded-pancake, at: [-10, 22], size: 1.1, turn: -14}
    - {part: dice, of: tomato, n: 14, at: [-10, -6], spread: [44, 40], size: 0.75, colour: tomato}
    - {part: dice, of: red-onion, n: 14, at: [-10, -4], spread: [44, 40], size: 0.65, colour: '#a5508a'}
    - {part: herbs, n: 30, at: [-10, -6], spread: 46}
    - {part: ramekin, at: [46, 52], size: 1.4, colour: green}
alsoFor: [lunch]
vibes: [adventurous, fresh, light]
effort: medium
servings: 4
minutes: {active: 50, total: 60}
needs: [blender]
smallest: {servings: 2, because: blend}
ingredients:
  - {item: chickpea-flour, amount: 200 g}
  - {item: cumin-seeds, amount: 1 tsp}
  - {item: turmeric, amount: 1/2 tsp}
  - {item: salt, amount: 1 tsp}
  - {item: water, amount: 360 ml}
  - {item: cilantro, amount: 60 g, prep: roughly-chopped}
  - {item: mint, amount: 4 tbsp, prep: chopped}
  - {item: green-chili, amount: 2, prep: seeded-chopped}
  - {item: ginger, amount: 1 tbsp, prep: peeled-grated}
  - {item: lime-juice, amount: 2 tbsp}
  - {item: red-onion, amount: 1, prep: finely-chopped}
  - {item: tomato, amount: 1, prep: finely-diced}
  - {item: vegetable-oil, amount: 4 tsp}
steps:
  - uses: [chickpea-flour, cumin-seeds, turmeric, salt 3/4, water 5/6]
    timers: [{en: Batter, fr: Repos de la pâte, es: Reposo de la masa}]
    en: Mix the chickpea flour, cumin, turmeric and most of the salt. Gradually whisk in most of the water, keeping a little for the chutney. Rest for 20 minutes, until smooth and like pouring cream.
    fr: Mélangez la farine de pois chiche, le cumin, le curcuma et les trois quarts du sel. Réservez un peu d'eau pour le chutney et incorporez le reste petit à petit, au fouet. Laissez reposer 20 minutes, jusqu'à ce que la pâte soit lisse et nappante.
    es: Mezcla la harina de garbanzo, el comino, la cúrcuma y la mayor parte de la sal. Añade casi toda el agua poco a poco, batiendo, y guarda el resto para el chutney. Deja reposar 20 minutos, hasta que la masa quede lisa y fluida como la nata líquida.
  - uses: [cilantro, mint, green-chili 1/2, ginger 1/2, lime-juice, salt 1/4, water 1/6]
    en: Blend the cilantro, stems included, with the mint, half the chilies, half the ginger, the lime juice and the remaining salt and water, to a smooth green chutney.
    fr: Mixez la coriandre et ses tiges avec la menthe, la moitié des piments et du gingembre, le jus de citron vert et le reste du sel et de l'eau, jusqu'à obtenir un chutney lisse.
    es: Tritura el cilantro con sus tallos, la menta, la mitad de las guindillas y del jengibre, el zumo de lima y el resto de la sal y del agua, hasta tener un chutney fino.
  - uses: [red-onion, tomato, green-chili 1/2, ginger 1/2]
    en: Stir the onion, tomato and the rest of the chilies and ginger into the batter.
    fr: Incorporez à la pâte l'oignon, la tomate et le reste des piments et du gingembre.
    es: Incorpora a la masa la cebolla, el tomate y el resto de las guindillas y del jengibre.
  - uses: [vegetable-oil]
    timers: [{en: "Chilla, flip", fr: Galette à retourner, es: Primera cara}]
    en: Film a nonstick pan with a little of the oil over medium heat. Add a ladle of batter and spread it to about 16 cm (6 inches) with the back of the ladle. Cook for 2 minutes, until the top is dry.
    fr: Graissez une poêle antiadhésive avec un peu d'huile, à feu moyen. Versez une louche de pâte et étalez-la sur environ 16 cm (6 po) avec le dos de la louche. Cuisez 2 minutes, jusqu'à ce que le dessus soit sec.
    es: Unta una sartén antiadherente con un poco de aceite, a fuego medio. Vierte un cucharón de masa y extiéndelo en círculo hasta que mida unos 16 cm (6 pulgadas). Cocina 2 minutos, hasta que la superficie se seque.
  - timers: [{en: Chilla, fr: Galette, es: Segunda cara}]
    en: Flip, press lightly and cook for 1–2 minutes, until spotted brown and cooked through. Repeat with the rest, oiling the pan each time, and serve folded, with the chutney.
    fr: Retournez, appuyez un peu et cuisez 1 à 2 minutes, jusqu'à ce que la galette soit tachetée et cuite à cœur. Continuez en huilant la poêle à chaque fois, et servez les galettes pliées avec le chutney.
    es: Da la vuelta a la tortita, presiónala un poco y cocínala de 1 a 2 minutos, hasta que tenga manchas tostadas y esté hecha por dentro. Repite con el resto de la masa, engrasando la sartén cada vez, y sirve las tortitas dobladas con el chutney.
