title: {en: Turkish eggs on garlic yogurt, fr: Œufs pochés à la turque, es: Huevos turcos con yogur al ajo}
short: {en: Çılbır, fr: Çılbır, es: Çılbır}
description:
  en: Çılbır sets poached eggs on garlicky yogurt under a slick of foaming chili butter.
  fr: Le çılbır, des œufs pochés sur un yaourt à l'ail, arrosés de beurre pimenté.
  es: El çılbır, huevos escalfados sobre yogur con ajo y mantequilla picante.
cuisine: turkish
category: eggs
vibes: [adventurous, indulgent]
effort: easy
servings: 2
minutes: {active: 20, total: 20}
needs: []
ingredients:
  - {item: greek-yogurt, amount: 250 g, prep: room-temperature}
  - {item: garlic-clove, amount: 1, prep: finely-grated}
  - {item: salt, amount: 1/2 tsp}
  - {item: butter, amount: 45 g}
  - {item: chili-flakes, amount: 1/2 tsp}
  - {item: paprika, amount: 1 tsp}
  - {item: white-wine-vinegar, amount: 1 tbsp}
  - {item: egg, amount: 4}
  - {item: dill, amount: 1 tbsp, prep: chopped}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [greek-yogurt, garlic-clove, salt]
    en: Beat the yogurt with the garlic and salt until silky. Spread it in warm shallow bowls, making a hollow for the eggs.
    fr: Fouettez le yaourt avec l'ail et le sel jusqu'à ce qu'il soit soyeux. Étalez-le dans des assiettes creuses tièdes en ménageant un creux pour les œufs.
    es: Bate el yogur con el ajo y la sal hasta que quede sedoso. Extiéndelo en platos hondos templados y haz un hueco para los huevos.
  - uses: [butter, chili-flakes, paprika]
    timers: [{en: Butter, fr: Beurre, es: Mantequilla}]
    en: Cook the butter in a small pan over medium heat for 2–3 minutes, until it smells nutty and shows brown specks. Off the heat, swirl in the chili flakes and paprika.
    fr: Faites chauffer le beurre 2 à 3 minutes à feu moyen dans une petite casserole, jusqu'à ce qu'il soit noisette. Hors du feu, ajoutez le piment et le paprika.
    es: Calienta la mantequilla en un cazo a fuego medio de 2 a 3 minutos, hasta que huela a avellana y tenga motas tostadas. Fuera del fuego, añade los copos de guindilla y el pimentón.
  - uses: [white-wine-vinegar, egg]
    en: Bring a wide, deep pan of water to a bare simmer and add the vinegar. Crack each egg into a cup. The yolks stay runny, so use pasteurized eggs for anyone vulnerable.
    fr: Portez une sauteuse d'eau à léger frémissement et versez le vinaigre. Cassez chaque œuf dans une tasse. Le jaune restant coulant, prenez des œufs pasteurisés pour les personnes fragiles.
    es: Calienta agua en una cazuela ancha hasta que apenas burbujee y añade el vinagre. Casca cada huevo en una taza. La yema queda líquida, así que usa huevos pasteurizados para personas vulnerables.
  - timers: [{en: Poaching, fr: Pochage, es: Escalfar}]
    en: Slip the eggs in close to the surface and poach for 3 minutes, until the whites are firm and the yolks wobble. Lift out with a slotted spoon and blot on paper towel.
    fr: Glissez les œufs au ras de l'eau et pochez-les 3 minutes, jusqu'à ce que le blanc soit ferme et le jaune tremblotant. Sortez-les à l'écumoire et épongez-les.
    es: Desliza los huevos a ras del agua y escálfalos 3 minutos, hasta que la clara esté firme y la yema tiemble. Sácalos con una espumadera y sécalos sobre papel de cocina.
  - uses: [dill, country-bread]
    en: Nestle the eggs in the yogurt, pour over the warm red butter and scatter with dill. Serve with bread for mopping.
    fr: Nichez les œufs dans le yaourt, arrosez de beurre rouge encore chaud et parsemez d'aneth. Servez avec du pain pour saucer.
    es: Acomoda los huevos en el yogur, riega con la mantequilla roja caliente y esparce el eneldo. Sirve con pan para mojar.
