title: {en: Cuban sandwich, fr: Sandwich cubain, es: Sándwich cubano}
short: {en: Cubano, fr: Sandwich cubain, es: Sándwich cubano}
description:
  en: Garlicky pork, ham, cheese and pickles, pressed flat and crisp.
  fr: Porc à l'ail, jambon, emmental et cornichons dans un pain pressé et doré.
  es: Cerdo al mojo, jamón, queso y pepinillos en un pan prensado y crujiente.
cuisine: cuban
category: sandwich
picture:
  vessel: side-plate
  colour: teal
  layers:
    - {part: cuban-half, at: [16, -24], size: 1.1, turn: 5}
    - {part: cuban-half, at: [-10, 26], size: 1.22}
alsoFor: [dinner]
vibes: [indulgent]
effort: medium
servings: 4
minutes: {active: 45, total: 50}
needs: []
ingredients:
  - {item: pork-tenderloin, amount: 400 g}
  - {item: garlic-clove, amount: 2, prep: finely-grated}
  - {item: ground-cumin, amount: 1/2 tsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: olive-oil, amount: 1 tbsp}
  - {item: orange-juice, amount: 60 ml}
  - {item: sandwich-roll, amount: 4, whole: true}
  - {item: yellow-mustard, amount: 3 tbsp}
  - {item: emmental, amount: 160 g, prep: in-slices}
  - {item: ham-slice, amount: 4}
  - {item: dill-pickle, amount: 2, prep: thinly-sliced}
  - {item: butter, amount: 30 g, prep: softened}
steps:
  - uses: [pork-tenderloin, garlic-clove, ground-cumin, salt, olive-oil]
    en: Cut the pork into finger-thick medallions and flatten them with your palm. Rub with the garlic, cumin, salt and olive oil.
    fr: Détaillez le porc en médaillons épais d'un doigt et aplatissez-les avec la paume. Frottez-les avec l'ail, le cumin, le sel et l'huile.
    es: Corta el solomillo en medallones de un dedo de grosor y aplástalos con la palma. Úntalos con el ajo, el comino, la sal y el aceite.
  - timers: [{en: Pork, fr: Porc, es: Cerdo}]
    en: Sear in a large frying pan, in batches if need be, over medium-high heat for 5 minutes, turning once, until browned and 63 °C (145 °F) inside.
    fr: Saisissez les médaillons 5 minutes à feu assez vif dans une grande poêle, en les retournant une fois, jusqu'à ce qu'ils soient dorés et à 63 °C (145 °F) à cœur. Procédez en plusieurs fois au besoin.
    es: Márcalos en una sartén grande a fuego medio-alto 5 minutos, dándoles la vuelta una vez, hasta que estén dorados y a 63 °C (145 °F) por dentro. Hazlo por tandas si no caben.
  - uses: [orange-juice]
    timers: [{en: Resting pork, fr: Repos du porc, es: Reposo de la carne}]
    en: Pour in the orange juice and let it bubble to a glaze. Rest the meat on a plate for 3 minutes, until the juices settle, then slice it thinly. Wash and dry the pan.
    fr: Versez le jus d'orange sur la viande et faites-le réduire jusqu'à consistance sirupeuse. Laissez reposer la viande 3 minutes sur une assiette, le temps que les sucs se répartissent, puis émincez-la. Lavez et séchez la poêle.
    es: Vierte el zumo de naranja y redúcelo hasta que glasee la carne. Déjala reposar 3 minutos en un plato, para que se asienten los jugos, y córtala en lonchas finas. Lava y seca la sartén.
  - uses: [sandwich-roll, yellow-mustard, emmental, ham-slice, dill-pickle, butter]
    en: Split the rolls and spread with the mustard. Fill with Emmental, ham, pork, pickles and more Emmental. Close and spread the butter over the outsides.
    fr: Ouvrez les petits pains et tartinez-les de moutarde. Garnissez d'emmental, de jambon, de porc, de cornichons et encore d'emmental. Refermez et étalez le beurre à l'extérieur.
    es: Abre los panecillos y úntalos con la mostaza. Rellénalos con emmental, jamón, cerdo, pepinillos y más emmental. Ciérralos y úntalos por fuera con la mantequilla.
  - timers: [{en: 'Sandwiches, first side', fr: 'Sandwichs, première face', es: 'Sándwiches, primera cara'}, {en: 'Sandwiches, second side', fr: 'Sandwichs, seconde face', es: 'Sándwiches, segunda cara'}]
    en: Put them in the pan, in batches if need be, over medium-low heat and weigh down with a heavy pot. Cook for 4 minutes, until crisp, then turn and press for 3 minutes more, until the cheese oozes. Halve on the diagonal.
    fr: Mettez les sandwichs dans la poêle à feu assez doux, en plusieurs fois au besoin, et posez une cocotte lourde dessus. Laissez-les dorer 4 minutes, puis retournez-les et pressez-les encore 3 minutes, jusqu'à ce que le fromage coule. Coupez en biais.
    es: Ponlos en la sartén, por tandas si hace falta, a fuego medio-bajo con una olla pesada encima. Tuéstalos 4 minutos, hasta que estén crujientes; dales la vuelta y prénsalos otros 3 minutos, hasta que el queso se derrita. Córtalos en diagonal.
