title: {en: Colombian calentado, fr: Calentado colombien, es: Calentado paisa}
short: {en: Calentado, fr: Calentado, es: Calentado}
description:
  en: Rice and red beans warmed in a soft tomato and onion hogao, with an egg on top.
  fr: Riz et haricots rouges réchauffés dans un hogao de tomate et d'oignon, coiffés d'un œuf.
  es: Arroz con frijoles, recalentado en hogao de tomate y cebolla, con un huevo encima.
cuisine: colombian
category: rice
picture:
  vessel: plate
  colour: yellow
  layers:
    - {part: rice, at: [-8, 0], spread: 66, colour: '#e3a468'}
    - {part: beans, n: 44, at: [-8, 0], spread: 56, size: 1.3}
    - {part: dice, of: tomato, n: 12, at: [-8, 0], spread: 54, colour: tomato}
    - {part: spring-onion, n: 14, spread: 54}
    - {part: avocado, n: 3, place: fan, at: [58, 22], spread: 12, size: 1.6, turn: 20}
    - {part: fried-egg, at: [-12, -10], size: 1.45}
alsoFor: [lunch, dinner]
vibes: [comforting, cozy]
effort: easy
servings: 4
minutes: {active: 30, total: 30}
needs: []
ahead: {en: cold cooked rice, fr: du riz cuit et refroidi, es: arroz cocido y frío}
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: vegetable-oil, amount: 3 tbsp}
  - {item: spring-onion, amount: 4, prep: finely-chopped}
  - {item: garlic-clove, amount: 2, prep: finely-chopped}
  - {item: tomato, amount: 3, prep: finely-diced}
  - {item: ground-cumin, amount: 1 tsp}
  - {item: salt, amount: 3/4 tsp}
  - {item: kidney-beans, amount: 400 g}
  - {item: water, amount: 120 ml}
  - {item: cooked-rice, amount: 450 g, prep: cold}
  - {item: egg, amount: 4, whole: true}
  - {item: avocado, amount: 1, prep: sliced}
steps:
  - uses: [vegetable-oil 2/3, spring-onion, garlic-clove]
    timers: [{en: Scallions, fr: Oignons, es: Cebolletas}]
    en: Heat most of the oil in a {pan} sauté pan over medium heat. Cook the scallions and garlic for 2 minutes, until limp and fragrant.
    fr: Chauffez la plus grande partie de l'huile à feu moyen dans une sauteuse de {pan}. Faites suer les oignons nouveaux et l'ail 2 minutes, jusqu'à ce qu'ils embaument.
    es: Calienta la mayor parte del aceite a fuego medio en una sartén honda de {pan}. Sofríe las cebolletas finas y el ajo 2 minutos, hasta que se ablanden.
  - uses: [tomato, ground-cumin, salt]
    timers: [{en: Hogao, fr: Hogao, es: Hogao}]
    en: Add the tomatoes, cumin and salt and cook for 6–7 minutes, until they collapse into a thick sauce. This is the hogao.
    fr: Ajoutez les tomates, le cumin et le sel, et laissez compoter 6 à 7 minutes, jusqu'à obtenir une sauce épaisse, le hogao.
    es: Añade los tomates, el comino y la sal, y cocina de 6 a 7 minutos, hasta que se deshagan en una salsa espesa, el hogao.
  - uses: [kidney-beans, water]
    timers: [{en: Beans, fr: Haricots, es: Frijoles}]
    en: Tip in the beans and water. Simmer for 3 minutes, crushing some of the beans, until the liquid turns creamy.
    fr: Versez les haricots et l'eau. Laissez frémir 3 minutes en écrasant quelques haricots, jusqu'à ce que le jus devienne crémeux.
    es: Echa los frijoles (alubias rojas) y el agua. Cuece 3 minutos, aplastando algunos, hasta que el caldo se vuelva cremoso.
  - uses: [cooked-rice]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Add the rice, which should have been chilled promptly and be no more than a day old. Break up the lumps and stir for 4–5 minutes, until steaming hot all through.
    fr: Ajoutez le riz, mis au frais sans tarder après sa cuisson et datant au plus de la veille. Égrenez-le et remuez 4 à 5 minutes, jusqu'à ce qu'il soit brûlant à cœur.
    es: Agrega el arroz, que debe haberse refrigerado poco después de la cocción y ser como mucho de la víspera. Separa los granos y remueve de 4 a 5 minutos, hasta que todo esté muy caliente y humee.
  - uses: [vegetable-oil 1/3, egg]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Meanwhile, in another pan, fry the eggs in the remaining oil over medium heat for 3 minutes, until the whites set, in batches if need be. For anyone vulnerable, use pasteurized eggs or cook the yolks firm.
    fr: Pendant ce temps, dans une poêle, cuisez les œufs 3 minutes à feu moyen dans le reste de l'huile, jusqu'à ce que le blanc soit pris. Procédez en plusieurs fois au besoin. Pour les personnes fragiles, prenez des œufs pasteurisés ou cuisez bien le jaune.
    es: Mientras, en otra sartén, fríe los huevos en el resto del aceite a fuego medio 3 minutos, hasta que cuaje la clara, por tandas si no caben. Para personas vulnerables, usa huevos pasteurizados o cuaja bien la yema.
  - uses: [avocado]
    en: Mound the rice on plates, crown each with an egg and lay the avocado alongside.
    fr: Dressez le riz en dôme dans les assiettes, coiffez chaque portion d'un œuf et accompagnez d'avocat.
    es: Sirve el calentado con un huevo encima y el aguacate al lado.
