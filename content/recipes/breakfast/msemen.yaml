title: {en: Msemen with honey, fr: Msemen au miel, es: Msemen con miel}
short: {en: Msemen, fr: Msemen, es: Msemen}
description:
  en: Moroccan square flatbreads, stretched paper-thin and folded into buttery layers.
  fr: Les crêpes feuilletées marocaines, étirées finement et pliées en carré.
  es: Los panes cuadrados de Marruecos, estirados finísimos y plegados en capas.
cuisine: moroccan
category: pancakes
picture:
  vessel: plate
  colour: blue
  layers:
    - {part: msemen-square, at: [-16, -14], size: 1.15, turn: -16}
    - {part: msemen-square, at: [6, 10], size: 1.15, turn: 10}
    - {part: drizzle, of: honey, at: [6, 10], spread: 36, size: 1.3, colour: '#e39a12'}
    - {part: ramekin, at: [58, 54], size: 1.1, colour: '#e39a12'}
alsoFor: [snack]
vibes: [adventurous, indulgent, cozy]
effort: project
servings: 4
minutes: {active: 80, total: 120}
needs: []
smallest: {servings: 2, because: dough}
ingredients:
  - {item: flour, amount: 250 g}
  - {item: semolina, amount: 120 g}
  - {item: sugar, amount: 1 tsp}
  - {item: salt, amount: 1 tsp}
  - {item: yeast, amount: 1/4 tsp}
  - {item: water, amount: 210 ml, prep: warm}
  - {item: vegetable-oil, amount: 60 ml}
  - {item: butter, amount: 60 g, prep: melted}
  - {item: honey, amount: 4 tbsp}
steps:
  - uses: [flour, semolina 3/4, sugar, salt, yeast, water]
    timers: [{en: Knead dough, fr: Pétrissage de la pâte, es: Amasado}]
    en: Mix the flour, most of the semolina (use a fine one), the sugar, salt and yeast with the water. Knead for 12 minutes, until very smooth, soft and elastic.
    fr: Mélangez la farine, la plus grande partie de la semoule fine, le sucre, le sel et la levure avec l'eau. Pétrissez 12 minutes, jusqu'à ce que la pâte soit très lisse, souple et élastique.
    es: Mezcla la harina, la mayor parte de la sémola fina, el azúcar, la sal y la levadura con el agua. Amasa 12 minutos, hasta que la masa esté muy lisa, blanda y elástica.
  - uses: [vegetable-oil 1/4]
    timers: [{en: Dough balls resting, fr: Repos des boules de pâte, es: Reposo de las bolas}]
    en: Pinch off egg-sized balls and coat them in a little of the oil. Cover and rest for 25 minutes, until they stretch without pulling back.
    fr: Détachez des boules de la taille d'un œuf et enduisez-les d'un peu d'huile. Couvrez et laissez reposer 25 minutes, jusqu'à ce qu'elles s'étirent sans se rétracter.
    es: Separa bolas del tamaño de un huevo y úntalas con un poco de aceite. Tapa y deja reposar 25 minutos, hasta que se estiren sin encogerse.
  - uses: [vegetable-oil 3/4]
    en: Use the remaining oil to keep your hands and the counter slick. Press a ball outward with your fingers until it is about 30 cm (12 inches) across and see-through. Small holes do no harm.
    fr: Avec le reste de l'huile, graissez bien vos mains et le plan de travail. Étalez une boule du bout des doigts sur environ 30 cm (12 po), jusqu'à voir au travers. Les petits trous sont sans importance.
    es: Con el resto del aceite, mantén engrasadas las manos y la encimera. Estira una bola con los dedos hasta que mida unos 30 cm (12 pulgadas) de diámetro y se transparente. No importa si sale algún agujerito.
  - uses: [butter 3/4, semolina 1/4]
    timers: [{en: Squares resting, fr: Repos des carrés, es: Reposo de los cuadrados}]
    en: Dab with butter and sprinkle with semolina. Fold like a letter, then fold the strip the same way into a square. Shape the others, saving a little butter, and rest for 15 minutes, until slack.
    fr: Badigeonnez de beurre et saupoudrez de semoule. Pliez en trois, puis repliez la bande de même pour former un carré. Façonnez les autres, en gardant un peu de beurre, et laissez-les se détendre 15 minutes.
    es: Unta con mantequilla y espolvorea con sémola. Pliega en tríptico y dobla igual la tira para formar un cuadrado. Haz los demás, guardando algo de mantequilla, y déjalos reposar 15 minutos, hasta que se estiren con facilidad.
  - timers: [{en: Msemen, fr: Msemen, es: Msemen}]
    en: Starting with the first you folded, pat each square to twice its width. Cook in a heavy pan over medium heat for 4–5 minutes, turning several times, until puffed and blotched with gold.
    fr: En commençant par le premier plié, aplatissez chaque carré pour doubler sa largeur. Cuisez-le 4 à 5 minutes à feu moyen dans une poêle épaisse, en le retournant plusieurs fois, jusqu'à ce qu'il gonfle et dore.
    es: Empezando por el primero que doblaste, aplana cada cuadrado hasta el doble de ancho. Cocínalo en una sartén gruesa a fuego medio de 4 a 5 minutos, dándole la vuelta varias veces, hasta que se hinche y se dore.
  - uses: [honey, butter 1/4]
    en: Scrunch each msemen lightly in a cloth to loosen its layers. Warm the honey with the remaining butter and pour it over.
    fr: Froissez légèrement chaque msemen dans un torchon pour décoller les feuillets. Faites tiédir le miel avec le reste du beurre et arrosez-en les msemen.
    es: Estruja un poco cada msemen con un paño para separar las capas. Templa la miel con el resto de la mantequilla y viértela por encima.
