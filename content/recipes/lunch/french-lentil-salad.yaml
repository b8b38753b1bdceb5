title: {en: French lentil salad, fr: Salade de lentilles à la moutarde, es: Ensalada de lentejas a la francesa}
short: {en: Lentil salad, fr: Salade de lentilles, es: Lentejas en ensalada}
description:
  en: Warm green lentils in a mustard vinaigrette, with crisp celery and herbs.
  fr: Lentilles vertes tièdes, vinaigrette à l'échalote, céleri croquant et herbes.
  es: Lentejas templadas con vinagreta de mostaza, apio crujiente y hierbas.
cuisine: french
category: salad
picture:
  vessel: plate
  colour: blue
  layers:
    - {part: lentils, spread: 72, size: 1.1, colour: '#a09450'}
    - {part: dice, of: carrot, n: 14, spread: 60, size: 1.2, colour: orange}
    - {part: dice, of: celery-stalk, n: 10, spread: 60, size: 1.2, colour: '#c4e070'}
    - {part: radish, n: 5, place: fan, at: [26, 30], spread: 26, size: 1.5, turn: -40}
    - {part: flat-leaf, n: 5, at: [-12, -12], spread: 36, size: 1.8}
alsoFor: [dinner]
vibes: [light, fresh]
effort: medium
servings: 4
minutes: {active: 20, total: 55}
needs: []
ingredients:
  - {item: green-lentils, amount: 250 g, prep: rinsed}
  - {item: bay-leaf, amount: 1}
  - {item: thyme-sprig, amount: 2}
  - {item: carrot, amount: 2, prep: finely-diced}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: shallot, amount: 2, prep: finely-chopped}
  - {item: red-wine-vinegar, amount: 3 tbsp}
  - {item: dijon-mustard, amount: 1 tbsp}
  - {item: olive-oil, amount: 3 tbsp}
  - {item: celery-stalk, amount: 2, prep: finely-diced}
  - {item: radish, amount: 8, prep: in-thin-rounds}
  - {item: parsley, amount: 30 g, prep: chopped}
  - {item: tarragon, amount: 1 tbsp, prep: chopped}
  - {item: black-pepper, amount: to taste}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [green-lentils, bay-leaf, thyme-sprig]
    timers: [{en: Lentils, fr: Lentilles, es: Lentejas}]
    en: Put the lentils, bay leaf and thyme in a saucepan and cover generously with cold water. Bring to a boil, then simmer over low heat for 15 minutes, until plump but still chalky.
    fr: Mettez les lentilles, le laurier et le thym dans une casserole et couvrez largement d'eau froide. Portez à ébullition, puis laissez frémir 15 minutes à feu doux, jusqu'à ce que les lentilles soient gonflées mais encore fermes.
    es: Pon las lentejas, el laurel y el tomillo en una cazuela con abundante agua fría. Lleva a ebullición y cuece 15 minutos a fuego suave, hasta que estén hinchadas pero aún duras.
  - uses: [carrot, salt 2/3]
    timers: [{en: Carrots, fr: Lentilles et carottes, es: Zanahorias}]
    en: Add the carrots and most of the salt. Simmer for 8–10 minutes, until the lentils are tender but hold their shape.
    fr: Ajoutez les carottes et la plus grande partie du sel. Poursuivez la cuisson 8 à 10 minutes, jusqu'à ce que les lentilles soient tendres sans éclater.
    es: Añade las zanahorias y la mayor parte de la sal. Cuece de 8 a 10 minutos, hasta que las lentejas estén tiernas pero enteras.
  - uses: [shallot, red-wine-vinegar, salt 1/3, dijon-mustard, olive-oil]
    en: While they cook, stir the shallots, vinegar and remaining salt in a salad bowl. Whisk in the mustard, then the olive oil.
    fr: Pendant la cuisson, mélangez les échalotes, le vinaigre et le reste du sel dans un saladier. Incorporez au fouet la moutarde, puis l'huile.
    es: Mientras, mezcla las chalotas, el vinagre y el resto de la sal en una ensaladera. Añade la mostaza y después el aceite, batiendo.
  - timers: [{en: Cooling lentils, fr: Repos des lentilles, es: Templar las lentejas}]
    en: Drain the lentils, discard the bay leaf and thyme and toss with the dressing while hot. Leave for 15 minutes, until lukewarm and the dressing is absorbed.
    fr: Ôtez le laurier et le thym, égouttez les lentilles et versez-les toutes chaudes dans la vinaigrette. Mélangez et laissez tiédir 15 minutes, le temps qu'elles s'en imprègnent.
    es: Escurre las lentejas, retira el laurel y el tomillo y mézclalas, aún calientes, con la vinagreta. Déjalas 15 minutos, hasta que se templen y absorban el aliño.
  - uses: [celery-stalk, radish, parsley, tarragon, black-pepper, country-bread]
    en: Fold in the celery, radishes, parsley and tarragon and finish with pepper. Serve with bread.
    fr: Incorporez le céleri, les radis, le persil et l'estragon, et poivrez. Accompagnez de pain.
    es: Incorpora el apio, los rabanitos, el perejil y el estragón y termina con pimienta. Acompaña con pan.
