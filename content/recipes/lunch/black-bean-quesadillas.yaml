title: {en: Black bean quesadillas, fr: Quesadillas aux haricots noirs, es: Quesadillas de frijoles negros}
short: {en: Quesadillas, fr: Quesadillas, es: Quesadillas}
description:
  en: Crisp tortillas folded over smoky beans and stretchy cheese.
  fr: Des tortillas croustillantes, des haricots au chipotle et du fromage qui file.
  es: Tortillas crujientes con frijoles al chipotle y mucho queso fundido.
cuisine: mexican
category: tortillas
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: quesadilla-wedge, at: [-34, -30], size: 1.05, turn: -20}
    - {part: quesadilla-wedge, at: [36, -26], size: 1.05, turn: 18}
    - {part: quesadilla-wedge, at: [-4, 18], size: 1.15, turn: -4}
    - {part: ramekin, at: [52, 48], size: 1.05, colour: white, accent: clay}
    - {part: flat-leaf, n: 3, at: [-48, 44], spread: 12, size: 1.4}
alsoFor: [dinner]
vibes: [comforting, indulgent]
effort: easy
servings: 4
minutes: {active: 30, total: 30}
needs: []
ingredients:
  - {item: vegetable-oil, amount: 2 tbsp}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: ground-cumin, amount: 1 tsp}
  - {item: chipotle, amount: 2 tsp}
  - {item: black-beans, amount: 400 g}
  - {item: water, amount: 60 ml}
  - {item: salt, amount: 1/2 tsp}
  - {item: flour-tortilla, amount: 6}
  - {item: oaxaca-cheese, amount: 225 g, prep: pulled}
  - {item: cilantro, amount: 15 g, prep: chopped}
  - {item: sour-cream, amount: to serve}
steps:
  - uses: [vegetable-oil 1/2, onion]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Heat half the oil in a saucepan over medium heat and fry the onion for 5 minutes, until it starts to color.
    fr: Chauffez la moitié de l'huile à feu moyen dans une casserole et faites blondir l'oignon 5 minutes.
    es: Calienta la mitad del aceite en un cazo a fuego medio y sofríe la cebolla 5 minutos, hasta que empiece a dorarse.
  - uses: [ground-cumin, chipotle, black-beans, water, salt]
    timers: [{en: Beans, fr: Haricots, es: Frijoles}]
    en: Stir in the cumin and chipotle, then the beans, water and salt. Cook for 3 minutes, crushing with a fork, until you have a thick, chunky paste.
    fr: Incorporez le cumin et le chipotle, puis les haricots, l'eau et le sel. Laissez cuire 3 minutes en écrasant à la fourchette, jusqu'à obtenir une purée épaisse et grossière.
    es: Añade el comino y el chipotle, y después los frijoles, el agua y la sal. Cocina 3 minutos, aplastando con un tenedor, hasta obtener una pasta espesa con tropezones.
  - uses: [flour-tortilla, oaxaca-cheese, cilantro]
    en: Spread the beans over one half of each tortilla. Top with the Oaxaca cheese (or grated mozzarella or cheddar) and the cilantro, fold and press shut.
    fr: Étalez les haricots sur une moitié de chaque tortilla. Couvrez de fromage Oaxaca (à défaut, de mozzarella ou de cheddar râpés) et de coriandre, puis pliez les tortillas et appuyez pour les fermer.
    es: Extiende los frijoles sobre la mitad de cada tortilla. Cubre con el queso Oaxaca (o mozzarella o cheddar rallados) y el cilantro, dobla las tortillas y presiónalas para cerrarlas.
  - uses: [vegetable-oil 1/2]
    timers: [{en: 'Quesadillas, first side', fr: 'Quesadillas, première face', es: 'Quesadillas, primera cara'}, {en: 'Quesadillas, second side', fr: 'Quesadillas, seconde face', es: 'Quesadillas, segunda cara'}]
    en: Brush a large frying pan with the remaining oil and set over medium heat. Cook in batches for 2 minutes, until freckled brown, then flip and cook for 2 minutes more, until the cheese has melted.
    fr: Badigeonnez une grande poêle du reste d'huile et chauffez-la à feu moyen. En plusieurs fois, faites dorer les quesadillas 2 minutes, puis retournez-les et comptez encore 2 minutes, jusqu'à ce que le fromage ait fondu.
    es: Pinta una sartén grande con el resto del aceite y ponla a fuego medio. Dora las quesadillas por tandas 2 minutos, dales la vuelta y déjalas otros 2 minutos, hasta que el queso se funda.
  - uses: [sour-cream]
    en: Cut into wedges and serve with sour cream for dipping.
    fr: Coupez en triangles et servez avec de la crème fraîche.
    es: Córtalas en triángulos y sírvelas con nata agria para mojar.
