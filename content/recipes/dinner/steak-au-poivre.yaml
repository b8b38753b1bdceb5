title: {en: Steak au poivre, fr: Steak au poivre, es: Filete a la pimienta}
short: {en: Steak au poivre, fr: Steak au poivre, es: Filete a la pimienta}
description:
  en: Bistro steak in a crust of cracked pepper, with a brandy and cream pan sauce.
  fr: Le steak du bistrot en croûte de poivre, avec sa sauce à la crème et au cognac.
  es: Lomo de ternera con costra de pimienta y una salsa de nata y brandy, como en un bistró.
cuisine: french
category: meat
picture:
  vessel: plate
  colour: navy
  layers:
    - {part: leaves, at: [28, -44], spread: [40, 30], size: 0.75}
    - {part: ladled, at: [-4, 20], spread: [66, 48], colour: '#e5bc80'}
    - {part: steak, at: [-16, 6], size: 1.25, turn: -20}
    - {part: flakes, n: 50, at: [-16, 4], spread: [38, 22], size: 1.8}
    - {part: meat-slice, n: 3, place: row, at: [36, 26], spread: 15, size: 1.25, turn: 20}
    - {part: peas, of: peppercorns, n: 12, at: [-14, 50], spread: [36, 10], size: 0.8, colour: black}
vibes: [indulgent]
effort: easy
servings: 4
minutes: {active: 25, total: 30}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: peppercorns, amount: 2 tbsp}
  - {item: sirloin, amount: 800 g, prep: patted-dry}
  - {item: salt, amount: 1 1/4 tsp}
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: butter, amount: 40 g}
  - {item: shallot, amount: 2, prep: snipped}
  - {item: brandy, amount: 60 ml}
  - {item: beef-stock, amount: 180 ml}
  - {item: heavy-cream, amount: 180 ml}
  - {item: dijon-mustard, amount: 1 tsp}
  - {item: salad-leaves, amount: to serve}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [peppercorns, sirloin, salt]
    en: Crack the peppercorns coarsely under a heavy pan. Cut the sirloin into thumb-thick steaks, season with the salt and press them into the pepper.
    fr: Concassez le poivre sous une casserole lourde. Taillez le faux-filet en steaks épais comme le pouce, assaisonnez-les avec le sel et pressez-les dans le poivre.
    es: Machaca la pimienta en trozos gruesos con el fondo de un cazo pesado. Corta el lomo en filetes gruesos como el pulgar, sazónalos con la sal y apriétalos contra la pimienta.
  - uses: [vegetable-oil]
    timers: [{en: 'Steaks, first side', fr: 'Steaks, première face', es: 'Filetes, primera cara'}]
    en: Heat the oil in a heavy {pan} frying pan over medium-high heat. Sear the steaks without moving them for 3 minutes, until darkly crusted.
    fr: Chauffez l'huile à feu assez vif dans une poêle épaisse de {pan}. Saisissez les steaks 3 minutes sans y toucher, jusqu'à ce qu'une croûte brune se forme.
    es: Calienta el aceite a fuego medio-alto en una sartén de {pan} de fondo grueso. Marca los filetes 3 minutos sin moverlos, hasta que formen una costra oscura.
  - uses: [butter 1/2]
    timers: [{en: 'Steaks, second side', fr: 'Steaks, seconde face', es: 'Filetes, segunda cara'}]
    en: Turn them, add half the butter and baste for 2–3 minutes, to 54 °C (130 °F) for medium-rare or 63 °C (145 °F) for anyone vulnerable. Let them rest on a warm plate while you make the sauce.
    fr: Retournez-les, ajoutez la moitié du beurre et arrosez-les 2 à 3 minutes, jusqu'à 54 °C (130 °F) pour une viande saignante ou 63 °C (145 °F) pour les personnes fragiles. Laissez reposer sur un plat chaud le temps de faire la sauce.
    es: Dales la vuelta, añade la mitad de la mantequilla y riégalos con ella de 2 a 3 minutos, hasta que alcancen 54 °C (130 °F) si los quieres poco hechos o 63 °C (145 °F) para personas vulnerables. Déjalos reposar en un plato caliente mientras haces la salsa.
  - uses: [butter 1/2, shallot, brandy]
    timers: [{en: Shallots, fr: Échalotes, es: Chalotas}]
    en: Pour off the fat and soften the shallots in the remaining butter over medium heat for 2 minutes, until golden. Turn off the burner before adding the brandy, since it can catch fire, and scrape the pan.
    fr: Jetez le gras et faites blondir les échalotes dans le reste du beurre 2 minutes à feu moyen. Éteignez le feu avant de verser le cognac, qui peut s'enflammer, et décollez les sucs.
    es: Retira la grasa y dora las chalotas en el resto de la mantequilla 2 minutos a fuego medio. Apaga el fuego antes de echar el brandy, que puede prender, y raspa el fondo.
  - uses: [beef-stock, heavy-cream, dijon-mustard]
    timers: [{en: Stock, fr: Bouillon, es: Caldo}, {en: Cream, fr: Crème, es: Nata}]
    en: Add the stock and boil over high heat for 3 minutes, until syrupy. Whisk in the cream and mustard and simmer for 3 minutes, until a spoon leaves a trail.
    fr: Ajoutez le bouillon et faites-le réduire 3 minutes à feu vif, jusqu'à consistance sirupeuse. Incorporez la crème et la moutarde au fouet et laissez frémir 3 minutes, jusqu'à ce que la sauce nappe la cuillère.
    es: Añade el caldo y redúcelo 3 minutos a fuego fuerte, hasta que tenga textura de almíbar. Incorpora la nata y la mostaza y cuece 3 minutos, hasta que la cuchara deje surco.
  - uses: [salad-leaves, country-bread]
    en: Stir the resting juices into the sauce and pour it over the steaks. Serve with the salad leaves and bread.
    fr: Incorporez à la sauce le jus rendu par les steaks, puis nappez-en la viande. Accompagnez de mesclun et de pain.
    es: Añade a la salsa el jugo que haya soltado la carne y viértela sobre los filetes. Acompaña con la mezcla de lechugas y pan.
