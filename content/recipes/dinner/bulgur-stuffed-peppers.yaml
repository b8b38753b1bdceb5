title: {en: Stuffed peppers with herbed bulgur, fr: Poivrons farcis au boulgour et aux herbes, es: Pimientos rellenos de bulgur y hierbas}
short: {en: Stuffed peppers, fr: Poivrons farcis, es: Pimientos rellenos}
description:
  en: Sweet roasted peppers, heaped with lemony bulgur, mint and dill.
  fr: Des poivrons rôtis, garnis de boulgour citronné, de menthe et d'aneth.
  es: Pimientos asados y colmados de bulgur con limón, menta y eneldo.
cuisine: turkish
category: vegetables
picture:
  vessel: plate
  colour: sky
  layers:
    - {part: bulgur-pepper, at: [-36, -18], size: 1.15, turn: -22}
    - {part: bulgur-pepper, at: [38, -16], size: 1.15, turn: 24}
    - {part: bulgur-pepper, at: [0, 36], size: 1.15, turn: 80}
    - {part: chickpeas, n: 4, at: [-36, -18], spread: 18}
    - {part: chickpeas, n: 4, at: [38, -16], spread: 18}
    - {part: chickpeas, n: 4, at: [0, 36], spread: 18}
    - {part: herbs, n: 9, at: [-36, -18], spread: 20, size: 1.3}
    - {part: herbs, n: 9, at: [38, -16], spread: 20, size: 1.3}
    - {part: herbs, n: 9, at: [0, 36], spread: 20, size: 1.3}
    - {part: leaf, at: [-36, -18]}
    - {part: leaf, at: [38, -16]}
    - {part: leaf, at: [0, 36]}
alsoFor: [lunch]
vibes: [light, fresh]
effort: medium
servings: 4
minutes: {active: 25, total: 55}
needs: [oven]
ingredients:
  - {item: red-bell-pepper, amount: 4, prep: halved, whole: true}
  - {item: olive-oil, amount: 3 tbsp}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: tomato-paste, amount: 1 tbsp}
  - {item: allspice, amount: 1/2 tsp}
  - {item: bulgur, amount: 160 g}
  - {item: chickpeas, amount: 240 g}
  - {item: water, amount: 360 ml}
  - {item: parsley, amount: 30 g, prep: chopped}
  - {item: mint, amount: 4 tbsp, prep: chopped}
  - {item: dill, amount: 2 tbsp, prep: chopped}
  - {item: tomato, amount: 2, prep: finely-diced}
  - {item: lemon, amount: 1, prep: zested-juiced}
  - {item: pine-nuts, amount: 30 g, prep: toasted}
steps:
  - uses: [red-bell-pepper, olive-oil 1/3, salt 1/3]
    en: Heat the oven to 220 °C (425 °F). Pull the seeds from the peppers, leaving the stems so that they hold their shape. Rub with a little of the oil and salt and lay cut side down on a large baking sheet, or more than one.
    fr: Préchauffez le four à 220 °C (425 °F). Épépinez les poivrons en gardant la queue, pour qu'ils se tiennent. Frottez-les d'un peu d'huile et de sel et posez-les sur une ou plusieurs grandes plaques, côté coupé dessous.
    es: Precalienta el horno a 220 °C (425 °F). Quita las semillas a los pimientos y déjales el rabito para que no pierdan la forma. Úntalos con parte del aceite y de la sal y ponlos con el corte hacia abajo en una bandeja grande, o en varias.
  - timers: [{en: Peppers, fr: Poivrons, es: Pimientos}]
    en: Roast for 25 minutes, until tender and blistered but not collapsed. If you use several sheets, swap them partway through. Make the filling while the peppers cook.
    fr: Enfournez 25 minutes, jusqu'à ce que les poivrons soient tendres et cloqués, sans s'affaisser. S'il y a plusieurs plaques, intervertissez-les en cours de cuisson. Préparez la farce pendant ce temps.
    es: Ásalos 25 minutos, hasta que estén tiernos y con la piel tostada, pero sin perder la forma. Si usas varias bandejas, intercámbialas durante la cocción. Mientras, prepara el relleno.
  - uses: [olive-oil 2/3, onion, tomato-paste, allspice]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Soften the onion in the remaining oil in a saucepan over medium heat for 6 minutes, until translucent. Stir in the tomato paste and allspice.
    fr: Dans une casserole, faites suer l'oignon 6 minutes à feu moyen dans le reste de l'huile, jusqu'à ce qu'il soit translucide. Ajoutez le concentré et le piment de la Jamaïque.
    es: Pocha la cebolla en un cazo con el aceite restante 6 minutos a fuego medio, hasta que esté transparente. Añade el concentrado de tomate y la pimienta de Jamaica.
  - uses: [bulgur, chickpeas, water, salt 2/3]
    timers: [{en: Bulgur, fr: Boulgour, es: Bulgur}]
    en: Add the bulgur, chickpeas, water and remaining salt. Bring to a boil, cover and cook over low heat for 12 minutes, until the water is absorbed. Add a splash of water if the bulgur dries before it is tender.
    fr: Ajoutez le boulgour, les pois chiches, l'eau et le reste du sel. Portez à ébullition, couvrez et cuisez 12 minutes à feu doux, jusqu'à absorption. Ajoutez un peu d'eau si le boulgour sèche avant d'être tendre.
    es: Incorpora el bulgur, los garbanzos, el agua y el resto de la sal. Cuando hierva, tapa y cuece 12 minutos a fuego bajo, hasta que el bulgur absorba el agua. Añade un chorrito más si se seca antes de estar tierno.
  - uses: [parsley, mint, dill, tomato, lemon]
    en: Tip into a wide bowl and fork through until it stops steaming. Fold in the parsley, mint, dill, tomatoes and the lemon zest and juice.
    fr: Versez dans un saladier et égrenez à la fourchette jusqu'à ce que la vapeur se dissipe. Incorporez le persil, la menthe, l'aneth, les tomates, le zeste et le jus du citron.
    es: Pásalo a un bol ancho y suéltalo con un tenedor hasta que deje de humear. Mezcla con el perejil, la menta, el eneldo, los tomates y la ralladura y el zumo del limón.
  - uses: [pine-nuts]
    en: Turn the peppers over and heap with the bulgur. Spoon on their roasting juices, scatter with the pine nuts and serve warm.
    fr: Retournez les poivrons et garnissez-les généreusement de boulgour. Arrosez de leur jus de cuisson, parsemez de pignons et servez tiède.
    es: Da la vuelta a los pimientos y cólmalos de bulgur. Riégalos con el jugo del asado, decóralos con los piñones y sírvelos templados.
