title: {en: Potato rösti with fried egg, fr: Rösti et œuf au plat, es: Rösti de patata con huevo frito}
short: {en: Rösti and egg, fr: Rösti à l'œuf, es: Rösti con huevo}
description:
  en: The Bernese farmer's breakfast, a buttery potato cake with a shattering crust.
  fr: Le petit déjeuner du paysan bernois, une galette de pommes de terre dorée au beurre.
  es: El desayuno del granjero bernés, una torta de patata con costra crujiente.
cuisine: swiss
category: vegetables
picture:
  vessel: skillet
  layers:
    - {part: rosti-cake}
    - {part: fried-egg, at: [8, -6], size: 1.5}
    - {part: herbs, n: 20, spread: 48}
    - {part: flakes, n: 8, spread: 26}
alsoFor: [lunch, dinner]
vibes: [comforting, indulgent, cozy]
effort: medium
servings: 4
minutes: {active: 35, total: 55}
needs: []
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: potato, amount: 900 g, prep: peeled}
  - {item: salt, amount: 1 tsp}
  - {item: nutmeg, amount: pinch}
  - {item: butter, amount: 60 g}
  - {item: vegetable-oil, amount: 2 tbsp}
  - {item: egg, amount: 4, whole: true}
  - {item: chives, amount: 1 tbsp, prep: snipped}
  - {item: black-pepper, amount: to taste}
steps:
  - uses: [potato, salt, nutmeg]
    en: Coarsely grate the potatoes. Wring them hard in a clean towel until no more liquid runs out, then toss with the salt and nutmeg.
    fr: Râpez les pommes de terre avec une râpe à gros trous. Essorez-les fortement dans un torchon, puis mélangez-les avec le sel et la muscade.
    es: Ralla las patatas por el lado grueso del rallador. Estrújalas con fuerza en un paño hasta que no suelten más líquido y mézclalas con la sal y la nuez moscada.
  - uses: [butter 1/2, vegetable-oil 1/2]
    timers: [{en: "Rösti, flip", fr: Rösti à retourner, es: Primera cara del rösti}]
    en: Heat half the butter and half the oil in a {pan} nonstick pan over medium heat. Add the potatoes, pat into a cake and cook for 14–16 minutes, until deep golden underneath and sliding freely.
    fr: Chauffez la moitié du beurre et de l'huile à feu moyen dans une poêle antiadhésive de {pan}. Tassez-y les pommes de terre en galette et cuisez 14 à 16 minutes, jusqu'à ce que la galette soit bien dorée dessous et glisse d'un bloc.
    es: Calienta la mitad de la mantequilla y del aceite a fuego medio en una sartén antiadherente de {pan}. Forma una torta con la patata y cocínala de 14 a 16 minutos, hasta que esté bien dorada por debajo y se deslice entera.
  - uses: [butter 1/2]
    timers: [{en: Rösti, fr: Rösti, es: Segunda cara del rösti}]
    en: Protecting your hands with a thick towel, invert the rösti onto a large plate. Melt the remaining butter in the pan, slide the rösti back and cook for 12–14 minutes, until crisp and a knife meets no resistance.
    fr: En vous protégeant les mains avec un torchon épais, retournez le rösti sur une grande assiette. Faites fondre le reste du beurre dans la poêle, faites-y glisser la galette et cuisez 12 à 14 minutes, jusqu'à ce qu'elle soit croustillante et tendre à cœur.
    es: Protégete las manos con un paño grueso y vuelca el rösti en un plato grande. Derrite el resto de la mantequilla en la sartén, devuelve a ella el rösti, deslizándolo, y cocínalo de 12 a 14 minutos, hasta que esté crujiente y el cuchillo entre sin resistencia.
  - uses: [vegetable-oil 1/2, egg]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Slide it onto a board. Fry the eggs in the remaining oil over medium heat for 3 minutes, until the whites are set and the yolks runny. Use pasteurized eggs for anyone vulnerable.
    fr: Faites glisser le rösti sur une planche. Cuisez les œufs 3 minutes à feu moyen dans le reste de l'huile, jusqu'à ce que le blanc soit pris et le jaune coulant. Prenez des œufs pasteurisés pour les personnes fragiles.
    es: Pasa el rösti a una tabla. Fríe los huevos en el resto del aceite a fuego medio 3 minutos, hasta que cuaje la clara y la yema siga líquida. Usa huevos pasteurizados para personas vulnerables.
  - uses: [chives, black-pepper]
    en: Cut the rösti into wedges, set an egg on each and finish with the chives and pepper.
    fr: Coupez le rösti en parts, posez un œuf sur chacune et terminez par la ciboulette et le poivre.
    es: Corta el rösti en porciones, pon un huevo sobre cada una y termina con el cebollino y la pimienta.
