title: {en: Zucchini and herb fritters, fr: Galettes de courgette aux herbes, es: Tortitas de calabacín y hierbas}
short: {en: Zucchini fritters, fr: Galettes aux herbes, es: Tortitas de hierbas}
description:
  en: Green with dill, mint and parsley, and served with lemony yogurt.
  fr: Toutes vertes d'aneth, de menthe et de persil, avec un yaourt au citron.
  es: Verdes de tanto eneldo, menta y perejil, con yogur al limón.
cuisine: turkish
category: vegetables
picture:
  vessel: plate
  colour: white
  layers:
    - {part: zucchini-fritter, at: [-4, -44], size: 1.15}
    - {part: zucchini-fritter, at: [-42, -12], size: 1.15}
    - {part: zucchini-fritter, at: [-26, 38], size: 1.15}
    - {part: zucchini-fritter, at: [8, 2], size: 1.15}
    - {part: ramekin, at: [46, 38], colour: white, accent: blue, size: 1.15}
    - {part: dill, at: [46, 38]}
    - {part: citrus-wedge, at: [52, -26], size: 1.4, turn: 50}
alsoFor: [lunch]
vibes: [fresh]
effort: medium
servings: 4
minutes: {active: 35, total: 50}
needs: []
smallest: {servings: 2, because: dough}
ingredients:
  - {item: zucchini, amount: 500 g, prep: grated}
  - {item: salt, amount: 3/4 tsp}
  - {item: yogurt, amount: 180 g}
  - {item: lemon, amount: 1, prep: zested-juiced}
  - {item: egg, amount: 2}
  - {item: spring-onion, amount: 3, prep: thinly-sliced}
  - {item: dill, amount: 25 g, prep: chopped}
  - {item: mint, amount: 20 g, prep: chopped}
  - {item: parsley, amount: 25 g, prep: chopped}
  - {item: feta, amount: 80 g, prep: crumbled}
  - {item: flour, amount: 60 g}
  - {item: baking-powder, amount: 1/2 tsp}
  - {item: olive-oil, amount: 3 tbsp}
steps:
  - uses: [zucchini, salt]
    timers: [{en: Zucchini, fr: Courgettes, es: Calabacín}]
    en: Toss the zucchini with the salt and leave in a colander for 15 minutes, until wet and limp. Wring it as dry as you can in a towel.
    fr: Mélangez les courgettes avec le sel et laissez-les dégorger 15 minutes dans une passoire, jusqu'à ce qu'elles ramollissent. Essorez-les à fond dans un torchon.
    es: Mezcla el calabacín con la sal y déjalo 15 minutos en un colador, hasta que se ablande. Estrújalo en un paño todo lo que puedas.
  - uses: [yogurt, lemon 1/2, mint 1/2]
    en: Meanwhile, stir the yogurt with half the lemon zest and juice and half the mint, and chill.
    fr: Pendant ce temps, mélangez le yaourt avec la moitié du zeste et du jus de citron et la moitié de la menthe. Réservez au frais.
    es: Mientras, mezcla el yogur con la mitad de la ralladura y del zumo de limón y la mitad de la menta. Resérvalo en la nevera.
  - uses: [egg, spring-onion, dill, parsley, mint 1/2, feta, flour, baking-powder]
    en: Beat the eggs and mix in the zucchini, scallions, dill, parsley, remaining mint and feta. Fold in the flour and baking powder.
    fr: Battez les œufs et mêlez-y les courgettes, les oignons nouveaux, l'aneth, le persil, la feta et le reste de la menthe. Incorporez la farine et la levure.
    es: Bate los huevos y añade el calabacín, las cebolletas finas, el eneldo, el perejil, el feta y el resto de la menta. Incorpora la harina y la levadura.
  - uses: [olive-oil]
    timers: [{en: 'Fritters, first side', fr: 'Galettes, première face', es: 'Tortitas, primera cara'}]
    en: Heat some of the olive oil in a large nonstick pan over medium heat. Add heaped spoonfuls, flatten them and cook for 3–4 minutes, until browned underneath.
    fr: Chauffez une partie de l'huile à feu moyen dans une grande poêle antiadhésive. Déposez-y de grosses cuillerées de préparation, aplatissez-les et laissez dorer le dessous 3 à 4 minutes.
    es: Calienta parte del aceite a fuego medio en una sartén grande antiadherente. Echa cucharadas colmadas de masa, aplánalas y cocínalas de 3 a 4 minutos, hasta que se doren por debajo.
  - timers: [{en: 'Fritters, second side', fr: 'Galettes, seconde face', es: 'Tortitas, segunda cara'}]
    en: Flip and cook for 3 minutes, until firm in the center. Move to a rack and cook the rest, oiling the pan for each batch.
    fr: Retournez les galettes et faites-les cuire 3 minutes, jusqu'à ce que le centre soit ferme. Posez-les sur une grille et continuez en huilant la poêle à chaque fournée.
    es: Dales la vuelta y cocínalas 3 minutos, hasta que el centro esté firme. Pásalas a una rejilla y haz el resto, con más aceite en cada tanda.
  - uses: [lemon 1/2]
    en: Sprinkle with the remaining lemon zest and juice and serve warm or cool with the yogurt.
    fr: Parsemez du reste de zeste, arrosez du reste de jus de citron et servez tiède ou froid avec le yaourt.
    es: Termina con el resto de la ralladura y del zumo de limón y sirve las tortitas templadas o frías con el yogur.
