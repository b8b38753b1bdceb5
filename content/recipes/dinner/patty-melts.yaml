title: {en: Patty melts, fr: Croques au steak haché et aux oignons, es: Sándwiches de hamburguesa con queso}
short: {en: Patty melts, fr: Patty melts, es: Patty melts}
description:
  en: A diner burger with browned onions, griddled between slices of bread.
  fr: Un steak haché, des oignons dorés et du fromage, entre deux tranches de pain grillé.
  es: Hamburguesa, cebolla dorada y queso fundido en pan tostado a la plancha.
cuisine: american
category: sandwich
picture:
  vessel: side-plate
  colour: red
  layers:
    - {part: patty-melt-half, at: [-14, -26], size: 1.25, turn: -6}
    - {part: patty-melt-half, at: [14, 18], size: 1.29, turn: 4}
    - {part: cucumber, n: 3, place: row, at: [-60, 54], spread: 13, turn: 25, colour: '#bfc468', accent: '#5c7030'}
alsoFor: [lunch]
vibes: [indulgent, comforting]
effort: easy
servings: 2
minutes: {active: 30, total: 30}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: butter, amount: 30 g}
  - {item: onion, amount: 1, prep: thin-half-moons}
  - {item: ground-beef, amount: 260 g}
  - {item: salt, amount: 1/2 tsp}
  - {item: bread-slice, amount: 4}
  - {item: emmental, amount: 80 g, prep: grated}
  - {item: dill-pickle, amount: 2}
steps:
  - uses: [butter 1/3, onion]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Melt a little of the butter in a {pan} skillet over medium-high heat. Fry the onion for 7 minutes, until soft and browned. Lift it onto a plate.
    fr: Faites fondre un peu de beurre à feu assez vif dans une poêle de {pan}. Faites-y revenir l'oignon 7 minutes, jusqu'à ce qu'il soit tendre et doré. Réservez-le sur une assiette.
    es: Derrite parte de la mantequilla a fuego medio-alto en una sartén de {pan}. Sofríe la cebolla 7 minutos, hasta que esté tierna y dorada. Pásala a un plato.
  - uses: [ground-beef, salt]
    timers: [{en: Patties, fr: Steaks, es: Hamburguesas}]
    en: Press the beef into thin patties the shape of the bread and season with the salt. Sear for 6 minutes, turning halfway, until crusty and at 71 °C (160 °F).
    fr: Aplatissez le bœuf en steaks fins de la forme du pain et salez-les. Saisissez-les 6 minutes en les retournant à mi-cuisson, jusqu'à ce qu'ils soient bien dorés et à 71 °C (160 °F) à cœur.
    es: Haz con la carne hamburguesas finas, dales la forma del pan y sálalas. Dóralas 6 minutos, dándoles la vuelta a media cocción, hasta que formen costra y alcancen 71 °C (160 °F).
  - uses: [bread-slice, emmental, butter 2/3, dill-pickle]
    timers: [{en: Sandwiches, fr: Croques, es: Sándwiches}]
    en: Sandwich the patties, onion and cheese in the bread. Wipe the pan, melt the remaining butter over medium heat and toast for 5 minutes, turning halfway, until golden. Serve with the pickles.
    fr: Garnissez la moitié des tranches de pain avec les steaks, l'oignon et le fromage, et couvrez des autres. Dans la poêle essuyée, faites dorer les croques 5 minutes à feu moyen avec le reste du beurre, en les retournant à mi-cuisson. Servez avec les cornichons.
    es: Monta los sándwiches con el pan, las hamburguesas, la cebolla y el queso. Limpia la sartén y dora los sándwiches 5 minutos a fuego medio con el resto de la mantequilla, dándoles la vuelta a media cocción. Sirve con los pepinillos.
