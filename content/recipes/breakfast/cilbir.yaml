title: {en: Turkish eggs on garlic yogurt, fr: Œufs pochés à la turque, es: Huevos turcos con yogur al ajo}
short: {en: Çılbır, fr: Çılbır, es: Çılbır}
description:
  en: Çılbır sets poached eggs on garlicky yogurt under a slick of foaming chili butter.
  fr: Le çılbır, des œufs pochés sur un yaourt à l'ail, arrosés de beurre pimenté.
  es: El çılbır, huevos escalfados sobre yogur con ajo y mantequilla picante.
cuisine: turkish
category: eggs
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: mash, spread: 72, colour: '#fbf3e0'}
    - {part: ladled, of: butter, at: [2, -4], spread: [54, 48], colour: '#e8601c'}
    - {part: soft-poached-egg, at: [-24, -18], size: 1.15, turn: 20}
    - {part: soft-poached-egg, at: [28, 4], size: 1.15, turn: -20}
    - {part: flakes, n: 22, spread: 50, colour: red}
    - {part: dill, n: 4, spread: 52, size: 1.1}
    - {part: bread, at: [-34, 58], size: 1.15, turn: 25}
alsoFor: [lunch, dinner]
vibes: [adventurous, indulgent]
effort: easy
servings: 2
minutes: {active: 20, total: 22}
needs: []
ingredients:
  - {item: greek-yogurt, amount: 250 g, prep: room-temperature}
  - {item: garlic-clove, amount: 1, prep: finely-grated}
  - {item: salt, amount: 1/2 tsp}
  - {item: white-wine-vinegar, amount: 1 tbsp}
  - {item: egg, amount: 4, whole: true}
  - {item: butter, amount: 45 g}
  - {item: chili-flakes, amount: 1/2 tsp}
  - {item: paprika, amount: 1 tsp}
  - {item: dill, amount: 1 tbsp, prep: chopped}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [greek-yogurt, garlic-clove, salt]
    en: Put a wide, deep pan of water on to heat. Beat the yogurt with the garlic and salt until silky. Spread it in warm shallow bowls, making a hollow for the eggs.
    fr: Faites chauffer de l'eau dans une sauteuse profonde. Fouettez le yaourt avec l'ail et le sel jusqu'à obtenir une crème soyeuse. Étalez-la dans des assiettes creuses tièdes en ménageant un puits pour les œufs.
    es: Pon a calentar agua en una cazuela ancha. Bate el yogur con el ajo y la sal hasta que quede sedoso. Extiéndelo en platos hondos templados y haz un hueco para los huevos.
  - uses: [white-wine-vinegar, egg]
    en: When the water is at a bare simmer, add the vinegar. Crack each egg into a cup. The yolks stay runny, so use pasteurized eggs for anyone vulnerable.
    fr: Quand l'eau frémit à peine, versez le vinaigre. Cassez chaque œuf dans une tasse. Le jaune restant coulant, prenez des œufs pasteurisés pour les personnes fragiles.
    es: Cuando el agua apenas burbujee, añade el vinagre. Casca cada huevo en una taza. La yema queda líquida, así que usa huevos pasteurizados para personas vulnerables.
  - timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Slip the eggs in close to the surface, a few at a time, and poach for 3 minutes, until the whites are firm and the yolks wobble. Lift out with a slotted spoon and blot on paper towels.
    fr: Glissez les œufs au ras de l'eau, quelques-uns à la fois, et pochez-les 3 minutes, jusqu'à ce que le blanc soit ferme et le jaune tremblotant. Sortez-les à l'écumoire et épongez-les.
    es: Echa los huevos con cuidado, de pocos en pocos, acercando la taza al agua, y escálfalos 3 minutos, hasta que la clara esté firme y la yema tiemble. Sácalos con una espumadera y sécalos sobre papel de cocina.
  - uses: [butter, chili-flakes, paprika]
    timers: [{en: Butter, fr: Beurre, es: Mantequilla}]
    en: While the eggs poach, cook the butter in a small pan over medium heat for 2–3 minutes, until it smells nutty and shows brown specks. Off the heat, swirl in the chili flakes and paprika.
    fr: Pendant que les œufs pochent, chauffez le beurre 2 à 3 minutes à feu moyen dans une petite casserole, jusqu'à ce qu'il soit noisette. Hors du feu, incorporez le piment et le paprika.
    es: Mientras se escalfan los huevos, calienta la mantequilla en un cazo a fuego medio de 2 a 3 minutos, hasta que huela a avellana y tenga motas tostadas. Fuera del fuego, añade los copos de guindilla y el pimentón.
  - uses: [dill, country-bread]
    en: Nestle the eggs in the yogurt, pour over the warm red butter and scatter with dill. Serve with bread for mopping.
    fr: Déposez les œufs sur le yaourt, arrosez de beurre pimenté encore chaud et parsemez d'aneth. Servez avec du pain pour saucer.
    es: Acomoda los huevos en el yogur, riega con la mantequilla especiada caliente y esparce el eneldo. Sirve con pan para mojar.
