title: {en: Mushroom risotto, fr: Risotto aux champignons, es: Risotto de setas}
short: {en: Mushroom risotto, fr: Risotto aux cèpes, es: Risotto de setas}
description:
  en: Creamy, buttery rice with porcini stirred through and seared mushrooms on top.
  fr: Un riz crémeux aux cèpes, lié au beurre et couvert de champignons dorés.
  es: Arroz meloso con boletus, ligado con mantequilla y coronado de champiñones dorados.
cuisine: italian
category: rice
picture:
  vessel: side-plate
  colour: navy
  layers:
    - {part: ladled, at: [0, 38], spread: [76, 28], colour: '#ecd08c'}
    - {part: rice, at: [0, 24], spread: [72, 36], size: 1.4, colour: '#f3d998'}
    - {part: rice, at: [0, 6], spread: [54, 36], size: 1.4, colour: '#f6dfa4'}
    - {part: mushroom, n: 4, at: [0, 32], spread: [54, 12], size: 1.25, colour: '#c48a4c'}
    - {part: herbs, n: 20, at: [0, 18], spread: [60, 30], size: 1.3}
    - {part: cheese-shaving, n: 3, at: [0, 6], spread: [40, 10], size: 1.2}
    - {part: mushroom, n: 3, at: [0, -16], spread: [30, 6], size: 1.6, turn: 0, colour: '#c48a4c'}
    - {part: flat-leaf, at: [4, -42], size: 2}
vibes: [comforting, indulgent, cozy]
effort: medium
servings: 4
minutes: {active: 45, total: 55}
needs: []
pan: {kind: skillet, cm: [26]}
ingredients:
  - {item: vegetable-stock, amount: 1200 ml}
  - {item: dried-porcini, amount: 15 g, prep: rinsed}
  - {item: olive-oil, amount: 2 tbsp}
  - {item: mushroom, amount: 400 g, prep: sliced}
  - {item: salt, amount: 1/2 tsp}
  - {item: butter, amount: 80 g, prep: cold-cubed}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: risotto-rice, amount: 320 g}
  - {item: white-wine, amount: 120 ml}
  - {item: vegetarian-hard-cheese, amount: 70 g, prep: finely-grated}
  - {item: parsley, amount: 2 tbsp, prep: chopped}
  - {item: black-pepper, amount: to taste}
steps:
  - uses: [vegetable-stock, dried-porcini]
    timers: [{en: Porcini, fr: Cèpes, es: Boletus}]
    en: Bring the stock to a simmer, add the porcini and leave over the lowest heat for 10 minutes, until supple. Lift them out and chop them, keeping the stock hot.
    fr: Faites frémir le bouillon, plongez-y les cèpes et laissez-les s'assouplir 10 minutes à feu très doux. Retirez-les, hachez-les et gardez le bouillon au chaud.
    es: Calienta el caldo hasta que hierva, añade los boletus y déjalos 10 minutos con el fuego al mínimo, hasta que se ablanden. Sácalos, pícalos y mantén el caldo caliente.
  - uses: [olive-oil, mushroom, salt]
    timers: [{en: Mushrooms, fr: Champignons, es: Champiñones}]
    en: Heat the oil in a heavy {pan} pot over high heat. Fry the mushrooms for 7–8 minutes, in batches if crowded, until their water has gone and they are well browned. Add the salt and keep warm in a covered bowl.
    fr: Chauffez l'huile à feu vif dans une sauteuse de {pan}. Saisissez-y les champignons de Paris 7 à 8 minutes, en plusieurs fois au besoin, jusqu'à ce que leur eau se soit évaporée et qu'ils soient bien dorés. Ajoutez le sel et réservez au chaud, à couvert.
    es: Calienta el aceite a fuego fuerte en una cazuela de {pan}. Saltea los champiñones de 7 a 8 minutos, por tandas si hace falta, hasta que pierdan el agua y se doren bien. Añade la sal y resérvalos tapados, al calor.
  - uses: [butter 1/4, onion]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Over medium-low heat, melt a little of the butter and soften the onion for 5 minutes, until translucent.
    fr: À feu assez doux, faites fondre une partie du beurre et laissez-y suer l'oignon 5 minutes, jusqu'à ce qu'il soit translucide.
    es: A fuego medio-bajo, derrite parte de la mantequilla y pocha la cebolla 5 minutos, hasta que esté transparente.
  - uses: [risotto-rice, white-wine]
    timers: [{en: Toast the rice, fr: Riz nacré, es: Nacarar el arroz}]
    en: Raise the heat to medium and stir in the rice and porcini for 2 minutes, until the grains turn glassy at the edges. Add the wine and let it bubble away.
    fr: Passez à feu moyen, ajoutez le riz et les cèpes et remuez 2 minutes, jusqu'à ce que les grains soient nacrés. Versez le vin et laissez-le s'évaporer.
    es: Sube a fuego medio y rehoga el arroz con los boletus 2 minutos, hasta que los granos se vean nacarados. Vierte el vino y deja que se evapore.
  - timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Ladle in the stock little by little, stirring often and letting each addition be absorbed, for 17–19 minutes, until the rice is tender with a slight bite. Leave any grit in the stock pan. If the stock runs out, use hot water.
    fr: Versez le bouillon louche par louche, en remuant souvent et en attendant qu'il soit absorbé, pendant 17 à 19 minutes, jusqu'à ce que le riz soit tendre mais encore ferme à cœur. Laissez le sable des cèpes au fond de la casserole. Si le bouillon manque, continuez à l'eau chaude.
    es: Añade el caldo cucharón a cucharón, removiendo a menudo y dejando que se absorba, de 17 a 19 minutos, hasta que el arroz esté al dente. No apures el fondo del caldo, que puede tener tierra. Si se acaba el caldo, sigue con agua caliente.
  - uses: [butter 3/4, vegetarian-hard-cheese]
    timers: [{en: Resting risotto, fr: Repos du risotto, es: Reposo del risotto}]
    en: Off the heat, beat in the remaining butter, the cheese and most of the mushrooms. Cover for 2 minutes; it should ripple when you shake the pot.
    fr: Hors du feu, incorporez vivement le reste du beurre, le fromage et la plupart des champignons. Laissez reposer 2 minutes à couvert ; le risotto doit onduler quand vous secouez la sauteuse.
    es: Fuera del fuego, incorpora con energía el resto de la mantequilla, el queso y casi todos los champiñones. Tapa y deja reposar 2 minutos; el risotto debe hacer ondas al mover la cazuela.
  - uses: [parsley, black-pepper]
    en: Spoon onto warm plates and finish with the last mushrooms, the parsley and plenty of pepper.
    fr: Servez dans des assiettes chaudes avec le reste des champignons, le persil et un bon tour de moulin à poivre.
    es: Sirve en platos calientes con los champiñones restantes, el perejil y bastante pimienta.
