title: {en: Vegetable maki rolls, fr: Makis aux légumes, es: Makis de verduras}
short: {en: Vegetable maki, fr: Makis aux légumes, es: Makis de verduras}
description:
  en: Vinegared rice rolled around crisp cucumber, carrot and avocado.
  fr: Du riz vinaigré roulé autour de concombre, de carotte et d'avocat.
  es: Arroz avinagrado enrollado con pepino crujiente, zanahoria y aguacate.
cuisine: japanese
category: rice
picture:
  vessel: board
  layers:
    - {part: vegetable-maki, n: 6, place: grid, at: [0, -18], spread: [52, 26], size: 1.08}
    - {part: ramekin, at: [52, 52], size: 0.9, colour: '#3d1d10'}
    - {part: dollop, of: wasabi, at: [16, 54], size: 0.8, colour: lime}
    - {part: chopsticks, at: [-40, 54], size: 0.52, turn: 8}
alsoFor: [dinner]
vibes: [fresh, light, adventurous]
effort: project
servings: 4
minutes: {active: 50, total: 110}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: short-grain-rice, amount: 400 g}
  - {item: water, amount: 480 ml}
  - {item: rice-vinegar, amount: 5 tbsp}
  - {item: sugar, amount: 2 tbsp}
  - {item: salt, amount: 1 tsp}
  - {item: cucumber, amount: 1/2}
  - {item: carrot, amount: 1, prep: peeled}
  - {item: avocado, amount: 1, prep: ripe}
  - {item: nori-sheet, amount: 6}
  - {item: sesame-seeds, amount: 1 tbsp, prep: toasted}
  - {item: soy-sauce, amount: to serve}
  - {item: wasabi, amount: to serve}
steps:
  - uses: [short-grain-rice, water]
    timers: [{en: Soak rice, fr: Trempage du riz, es: Remojo del arroz}]
    en: Wash the rice, ideally sushi rice, in several changes of water and drain. Put it in a heavy saucepan with the listed water and soak for 30 minutes, until opaque.
    fr: Lavez le riz, à sushi de préférence, dans plusieurs eaux et égouttez-le. Mettez-le dans une casserole à fond épais avec la quantité d'eau indiquée et laissez-le tremper 30 minutes, jusqu'à ce qu'il soit opaque.
    es: Lava el arroz, a ser posible de sushi, cambiando el agua varias veces, y escúrrelo. Déjalo 30 minutos en remojo con el agua indicada en un cazo de fondo grueso, hasta que esté opaco.
  - timers: [{en: Rice, fr: Riz, es: Arroz}, {en: "Rice, resting", fr: Repos du riz, es: Reposo del arroz}]
    en: Cover, bring to a boil, then cook over very low heat for 13 minutes, until dry on top. Keeping the lid on, let it stand off the heat for 10 minutes.
    fr: Couvrez, portez à ébullition, puis cuisez 13 minutes à tout petit feu, jusqu'à ce que la surface soit sèche. Laissez reposer 10 minutes hors du feu, à couvert.
    es: Tapa, lleva a ebullición y cuece a fuego muy bajo 13 minutos, hasta que la superficie esté seca. Aparta el cazo del fuego y déjalo tapado 10 minutos.
  - uses: [rice-vinegar, sugar, salt]
    timers: [{en: "Rice, cooling", fr: Riz vinaigré, es: Templar el arroz}]
    en: Dissolve the sugar and salt in the vinegar. Tip the rice into a wide dish, sprinkle with the vinegar and fold with slicing strokes, fanning, until glossy. Leave under a damp cloth for 15 minutes, until barely warm.
    fr: Dissolvez le sucre et le sel dans le vinaigre. Arrosez-en le riz étalé dans un grand plat et mélangez sans l'écraser, en l'éventant, jusqu'à ce qu'il brille. Laissez tiédir 15 minutes sous un linge humide.
    es: Disuelve el azúcar y la sal en el vinagre. Pasa el arroz a una fuente ancha, rocíalo con el vinagre y mézclalo sin aplastar, abanicando, hasta que brille. Déjalo templar 15 minutos bajo un paño húmedo.
  - uses: [cucumber, carrot, avocado]
    en: Seed the cucumber and cut it into long, thin sticks. Cut the carrot into fine matchsticks, and peel, pit and slice the avocado.
    fr: Épépinez le concombre et taillez-le en longs bâtonnets. Coupez la carotte en fine julienne et la chair de l'avocat en lamelles.
    es: Quita las semillas al pepino y córtalo en bastones largos. Corta la zanahoria en juliana fina y la pulpa del aguacate en tiras.
  - uses: [nori-sheet, sesame-seeds]
    en: Lay a nori sheet shiny side down on a bamboo mat. With wet fingers, spread a thin layer of rice over it, leaving a bare strip at the far edge. Sprinkle with sesame seeds and line up vegetables near you.
    fr: Posez une feuille de nori sur une natte en bambou, face brillante dessous. Les doigts mouillés, étalez une fine couche de riz en laissant une bande libre en haut. Parsemez de sésame et alignez des légumes en bas.
    es: Pon una hoja de nori en la esterilla, con la cara brillante hacia abajo. Con los dedos mojados, extiende una capa fina de arroz, dejando libre una franja en el borde más alejado. Espolvorea con sésamo y coloca una hilera de verduras en el borde más cercano.
  - en: Holding the filling in place, lift the mat and roll away from you, tightening as you go. Dampen the bare strip to seal, rest the roll on its seam and make the others.
    fr: En retenant la garniture, soulevez la natte et roulez vers l'avant en serrant. Humectez la bande libre pour souder, posez le rouleau sur sa jointure et préparez les suivants.
    es: Sujetando el relleno, levanta la esterilla y enrolla hacia delante, apretando. Humedece la franja libre para sellar, apoya el rollo sobre el cierre y haz los demás.
  - uses: [soy-sauce, wasabi]
    en: Cut into thick slices with a sharp, wet knife, wiping it between cuts. Serve straight away with soy sauce and wasabi.
    fr: Détaillez en tronçons avec une lame affûtée et mouillée, essuyée après chaque coupe. Servez sans attendre avec la sauce soja et le wasabi.
    es: Corta los rollos en rodajas gruesas con un cuchillo afilado y mojado, limpiándolo cada vez. Sirve enseguida con salsa de soja y wasabi.
