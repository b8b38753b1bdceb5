title: {en: Tabbouleh, fr: Taboulé libanais, es: Tabulé libanés}
short: {en: Tabbouleh, fr: Taboulé, es: Tabulé}
description:
  en: A heap of parsley and mint, sharp with lemon, scooped up in lettuce.
  fr: Une montagne de persil et de menthe bien citronnée, servie dans des feuilles de laitue.
  es: Una montaña de perejil y menta con limón, para comer en hojas de lechuga.
cuisine: lebanese
category: salad
picture:
  vessel: bowl
  colour: white
  layers:
    - {part: lettuce-scoop, n: 3, place: fan, at: [0, -42], spread: 40, size: 0.95, colour: '#a5d060'}
    - {part: grains, at: [0, 10], spread: [66, 62], colour: '#4f8d2c', accent: '#e6cf98'}
    - {part: herbs, n: 130, at: [0, 10], spread: [58, 54], size: 1.4}
    - {part: seeds, of: bulgur, n: 50, at: [0, 10], spread: [56, 52], colour: '#e9d6a0'}
    - {part: dice, of: tomato, n: 26, at: [0, 10], spread: [54, 50], colour: tomato}
    - {part: sprig, at: [0, 6]}
vibes: [fresh, light]
effort: easy
servings: 4
minutes: {active: 25, total: 30}
needs: []
ingredients:
  - {item: bulgur, amount: 100 g}
  - {item: water, amount: 180 ml, prep: boiling}
  - {item: parsley, amount: 180 g}
  - {item: mint, amount: 30 g, prep: leaves}
  - {item: tomato, amount: 4, prep: finely-diced}
  - {item: spring-onion, amount: 4, prep: thinly-sliced}
  - {item: salt, amount: 1 tsp}
  - {item: allspice, amount: 1/4 tsp}
  - {item: lemon-juice, amount: 5 tbsp}
  - {item: olive-oil, amount: 4 tbsp}
  - {item: lettuce-leaf, amount: 12}
steps:
  - uses: [bulgur, water]
    timers: [{en: Bulgur, fr: Boulgour, es: Bulgur}]
    en: Put the bulgur, fine if you can get it, in a bowl with the boiling water. Cover and leave for 15 minutes, until tender with a little chew.
    fr: Mettez le boulgour, fin de préférence, dans un bol avec l'eau bouillante. Couvrez et laissez gonfler 15 minutes, jusqu'à ce qu'il soit tendre mais encore un peu ferme sous la dent.
    es: Pon el bulgur, mejor si es fino, en un bol con el agua hirviendo. Tapa y déjalo reposar 15 minutos, hasta que esté tierno pero entero.
  - uses: [parsley, mint]
    en: Meanwhile, wash the parsley and mint and dry them very well. Discard the thick stems, bunch the leaves tightly and slice them finely with a sharp knife.
    fr: Pendant ce temps, lavez le persil et la menthe et séchez-les avec soin. Ôtez les grosses tiges, serrez les feuilles en bouquet et ciselez-les avec un couteau bien affûté.
    es: Mientras, lava el perejil y la menta y sécalos muy bien. Quita los tallos gruesos, aprieta las hojas en un manojo y córtalas finas con un cuchillo afilado.
  - uses: [tomato, spring-onion, salt, allspice]
    en: Drain off any water left in the bulgur and spread it around a large bowl to cool. Mix in the tomatoes, scallions, salt and allspice.
    fr: Égouttez le boulgour au besoin et étalez-le dans un saladier pour le refroidir. Incorporez les tomates, les oignons nouveaux, le sel et le piment de la Jamaïque.
    es: Escurre el bulgur si hace falta y extiéndelo en una ensaladera para que se enfríe. Mézclalo con los tomates, las cebolletas finas, la sal y la pimienta de Jamaica.
  - uses: [lemon-juice, olive-oil]
    en: Add the herbs, lemon juice and olive oil and toss lightly. It should taste distinctly sour.
    fr: Ajoutez les herbes, le jus de citron et l'huile, puis mélangez délicatement. Le taboulé doit être franchement acidulé.
    es: Añade las hierbas, el zumo de limón y el aceite y mezcla sin apelmazar. El tabulé debe quedar bien ácido.
  - uses: [lettuce-leaf]
    en: Serve right away, with the lettuce leaves as scoops.
    fr: Servez sans attendre, avec les feuilles de laitue en guise de cuillères.
    es: Sirve enseguida, con las hojas de lechuga a modo de cuchara.
