title: {en: Enchiladas verdes, fr: Enchiladas à la sauce verte, es: Enchiladas verdes}
short: {en: Enchiladas verdes, fr: Enchiladas, es: Enchiladas verdes}
description:
  en: Chicken rolled in corn tortillas, bathed in tart tomatillo sauce and cream.
  fr: Des tortillas garnies de poulet, roulées et nappées de sauce acidulée aux tomatilles et de crème.
  es: Tortillas rellenas de pollo, bañadas en salsa de tomatillo, con nata agria y queso fresco.
cuisine: mexican
category: tortillas
picture:
  vessel: platter
  colour: clay
  layers:
    - {part: sauce, colour: '#7fa334'}
    - {part: roll, of: corn-tortilla, n: 4, place: row, spread: 51, size: 1.45, turn: 8, colour: '#f3d488', accent: '#c9925a'}
    - {part: ladled, at: [0, -6], spread: [68, 26], turn: 8, colour: '#8fb63a'}
    - {part: dice, of: queso-fresco, n: 16, at: [0, -6], spread: [56, 20], size: 0.9, colour: white}
    - {part: onion-ring, n: 3, place: row, at: [0, -6], spread: 36, colour: white}
    - {part: flat-leaf, n: 3, at: [0, -6], spread: [46, 14], size: 1.6}
alsoFor: [lunch]
vibes: [comforting, indulgent]
effort: medium
servings: 4
minutes: {active: 40, total: 55}
needs: [blender]
smallest: {servings: 2, because: blend}
ingredients:
  - {item: chicken-breast, amount: 500 g}
  - {item: chicken-stock, amount: 600 ml}
  - {item: tomatillo, amount: 700 g}
  - {item: jalapeno, amount: 2}
  - {item: garlic-clove, amount: 2, prep: peeled}
  - {item: onion, amount: 1, prep: thin-half-moons}
  - {item: cilantro, amount: 30 g}
  - {item: salt, amount: 1 tsp}
  - {item: vegetable-oil, amount: 4 tbsp}
  - {item: corn-tortilla, amount: 12}
  - {item: sour-cream, amount: 120 g}
  - {item: queso-fresco, amount: 100 g, prep: crumbled}
steps:
  - uses: [chicken-breast, chicken-stock]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Put the chicken and stock in a snug pan and bring to a simmer. Cover and poach over low heat for 15–18 minutes, turning once, until it reaches 74 °C (165 °F). Shred it and keep the stock.
    fr: Mettez le poulet et le bouillon dans une petite casserole et portez à frémissement. Pochez le poulet 15 à 18 minutes à couvert et à feu doux, en le retournant une fois, jusqu'à 74 °C (165 °F) à cœur. Effilochez-le et gardez le bouillon.
    es: Pon el pollo con el caldo en un cazo y, cuando hierva, tapa y cuece a fuego bajo de 15 a 18 minutos, dándole la vuelta una vez, hasta que alcance 74 °C (165 °F). Desmenúzalo y guarda el caldo.
  - uses: [tomatillo, jalapeno]
    timers: [{en: Tomatillos, fr: Tomatilles, es: Tomatillos}]
    en: Meanwhile, husk and rinse the tomatillos and stem the jalapeños. Simmer both in water for 8 minutes, until olive green but not burst, and drain. Canned tomatillos need only draining.
    fr: Pendant ce temps, ôtez l'enveloppe des tomatilles, rincez-les et équeutez les jalapeños. Pochez le tout 8 minutes à l'eau, jusqu'à ce que les tomatilles virent au vert olive sans éclater, et égouttez. Si elles sont en conserve, il suffit de les égoutter.
    es: Mientras, quita la envoltura seca a los tomatillos, lávalos y retira el rabito de los jalapeños. Cuece unos y otros en agua 8 minutos, hasta que tomen un color verde oliva, sin que revienten, y escúrrelos. Si los tomatillos son de lata, basta con escurrirlos.
  - uses: [garlic-clove, onion 1/2, cilantro, salt]
    en: Blend them with the garlic, half the onion, the cilantro, the salt and about half the poaching stock, lid vented, until smooth. Work in batches if need be.
    fr: Mixez finement les tomatilles et les jalapeños avec l'ail, la moitié de l'oignon, la coriandre, le sel et environ la moitié du bouillon de cuisson, en laissant la vapeur s'échapper. Procédez en plusieurs fois au besoin.
    es: Tritura los tomatillos y los jalapeños con el ajo, la mitad de la cebolla, el cilantro, la sal y más o menos la mitad del caldo, con la tapa de la batidora entreabierta para que salga el vapor, hasta obtener una salsa fina. Hazlo por tandas si hace falta.
  - uses: [vegetable-oil 1/4]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Heat a little of the oil in a deep pan over medium heat and pour in the sauce, which will spit. Simmer for 10 minutes, until it coats a spoon. Moisten the chicken with a ladleful.
    fr: Chauffez une partie de l'huile à feu moyen dans une sauteuse et versez-y la sauce, en prenant garde aux projections. Laissez réduire 10 minutes, jusqu'à ce qu'elle nappe la cuillère. Mouillez le poulet d'une louche de sauce.
    es: Calienta parte del aceite en una cazuela a fuego medio y vierte la salsa con cuidado, porque salpica. Cuece 10 minutos, hasta que nape la cuchara. Moja el pollo con un cucharón de salsa.
  - uses: [vegetable-oil 3/4, corn-tortilla]
    en: Heat the remaining oil in a small frying pan over medium-high heat. Pass each tortilla through it, turning once, just until pliable. Fill with chicken, roll up and lay on warm plates.
    fr: Chauffez le reste de l'huile à feu assez vif dans une petite poêle. Passez-y chaque tortilla sur ses deux faces, juste pour l'assouplir. Garnissez de poulet, roulez et posez sur des assiettes chaudes.
    es: Calienta el aceite restante en una sartén pequeña a fuego medio-alto. Pasa por él cada tortilla, vuelta y vuelta, solo para ablandarla. Rellénalas de pollo, enróllalas y ponlas en platos calientes.
  - uses: [sour-cream, queso-fresco, onion 1/2]
    en: Flood with the very hot sauce, top with Mexican crema or sour cream, the queso fresco (or mild feta) and the remaining onion, and eat before the tortillas go soft.
    fr: Nappez largement de sauce brûlante, garnissez de crème, de queso fresco (ou de feta douce) et du reste de l'oignon, et servez avant que les tortillas ne ramollissent.
    es: Báñalas con la salsa muy caliente, termina con crema mexicana o nata agria, el queso fresco (o un feta suave) y el resto de la cebolla, y sirve antes de que las tortillas se reblandezcan.
