title: {en: Chicken katsu curry, fr: Curry japonais au poulet katsu, es: Curry japonés con pollo katsu}
short: {en: Katsu curry, fr: Katsu curry, es: Katsu curry}
description:
  en: A crunchy panko cutlet with steamed rice and a mild, sweet curry gravy.
  fr: Une escalope croustillante au panko, du riz et une sauce curry toute douce.
  es: Filete crujiente empanado en panko, con arroz y una salsa de curry suave y dulce.
cuisine: japanese
category: curry
picture:
  vessel: plate
  colour: navy
  layers:
    - {part: sauce, at: [22, 18], spread: 54, colour: '#a5601c'}
    - {part: rice, at: [-26, -26], spread: 48}
    - {part: chunk, of: carrot, n: 6, at: [32, 42], spread: [28, 18], size: 0.9, colour: orange}
    - {part: carved-cutlet, at: [-4, -6], size: 1.3, turn: -35}
vibes: [indulgent, comforting]
effort: medium
servings: 4
minutes: {active: 50, total: 65}
needs: [blender]
smallest: {servings: 2, because: blend}
ingredients:
  - {item: butter, amount: 40 g}
  - {item: onion, amount: 1, prep: chopped}
  - {item: carrot, amount: 2, prep: in-thin-rounds}
  - {item: curry-powder, amount: 2 tbsp}
  - {item: flour, amount: 6 tbsp}
  - {item: chicken-stock, amount: 600 ml}
  - {item: apple, amount: 1/2, prep: peeled-grated}
  - {item: soy-sauce, amount: 2 tbsp}
  - {item: short-grain-rice, amount: 300 g, prep: rinsed}
  - {item: water, amount: 420 ml}
  - {item: chicken-breast, amount: 600 g}
  - {item: salt, amount: 3/4 tsp}
  - {item: egg, amount: 2, prep: beaten}
  - {item: panko, amount: 120 g}
  - {item: vegetable-oil, amount: for frying}
steps:
  - uses: [butter, onion, carrot]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Melt the butter in a saucepan over medium heat and cook the onion and carrots for 10 minutes, until the onion is golden.
    fr: Faites fondre le beurre à feu moyen dans une casserole et laissez-y revenir l'oignon et les carottes 10 minutes, jusqu'à ce que l'oignon dore.
    es: Derrite la mantequilla en un cazo a fuego medio y pocha la cebolla y las zanahorias 10 minutos, hasta que la cebolla se dore.
  - uses: [curry-powder, flour 1/3, chicken-stock, apple, soy-sauce]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Stir in the curry powder and a little of the flour until fragrant, then the stock, gradually. Add the apple and soy sauce and simmer over low heat for 15 minutes, until thick. Blend smooth, lid vented and in batches if need be, and keep warm.
    fr: Faites revenir un instant le curry et un peu de farine, puis délayez peu à peu avec le bouillon. Ajoutez la pomme et la sauce soja et laissez épaissir 15 minutes à feu doux. Mixez finement, en plusieurs fois au besoin et en laissant sortir la vapeur. Gardez au chaud.
    es: Rehoga el curry y parte de la harina hasta que suelten su aroma, y añade el caldo poco a poco. Echa la manzana y la salsa de soja y cuece 15 minutos a fuego bajo, hasta que la salsa espese. Tritúrala, por tandas si hace falta y dejando salir el vapor, y mantenla caliente.
  - uses: [short-grain-rice, water]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: While it simmers, bring the rice and water to a boil. Cover and cook over the lowest heat for 15 minutes, until absorbed, then set aside with the lid on.
    fr: Pendant ce temps, portez le riz et l'eau à ébullition. Couvrez, cuisez 15 minutes à feu très doux, jusqu'à absorption, et réservez à couvert.
    es: Mientras, lleva a ebullición el arroz con el agua. Tapa, cuece 15 minutos con el fuego al mínimo, hasta que se absorba el agua, y apártalo sin destapar.
  - uses: [chicken-breast, salt, flour 2/3, egg, panko]
    en: Slice the chicken through its thickness into cutlets no thicker than a finger, and season with the salt. Coat in the remaining flour, then the egg, then the panko, pressing it on firmly.
    fr: Tranchez le poulet en escalopes d'un doigt d'épaisseur au plus et assaisonnez-les avec le sel. Passez-les dans le reste de la farine, dans l'œuf, puis dans le panko en appuyant bien.
    es: Corta el pollo en filetes de un dedo de grosor como mucho y sazónalos con la sal. Pásalos por la harina restante, el huevo y el panko, apretando bien.
  - uses: [vegetable-oil]
    timers: [{en: 'Cutlets, first side', fr: 'Escalopes, première face', es: 'Filetes, primera cara'}, {en: 'Cutlets, second side', fr: 'Escalopes, seconde face', es: 'Filetes, segunda cara'}]
    en: Heat a finger's depth of oil in a deep pan to 175 °C (350 °F). In batches, fry for 3 minutes, turn and fry for 3 minutes more, until deep gold and 74 °C (165 °F) inside. Drain on a rack.
    fr: Chauffez un doigt d'huile à 175 °C (350 °F) dans une sauteuse. En plusieurs fois, faites frire les escalopes 3 minutes, retournez-les et comptez encore 3 minutes, jusqu'à ce que la panure soit dorée et le cœur à 74 °C (165 °F). Égouttez sur une grille.
    es: Calienta un dedo de aceite a 175 °C (350 °F) en una sartén honda. Fríe los filetes por tandas 3 minutos, dales la vuelta y déjalos otros 3 minutos, hasta que estén dorados y a 74 °C (165 °F) por dentro. Escúrrelos en una rejilla.
  - en: Cut the cutlets into strips and lean them on the rice. Pour the curry beside them, so that the crust stays crisp.
    fr: Tranchez les escalopes et posez-les contre le riz. Versez la sauce à côté, pour que la panure reste croustillante.
    es: Corta los filetes en tiras y apóyalos en el arroz. Sirve la salsa al lado, para que el empanado siga crujiente.
