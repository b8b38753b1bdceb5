title: {en: Creamy sausage and spinach gnocchi, fr: Gnocchis crémeux à la saucisse et aux épinards, es: Ñoquis cremosos con salchicha y espinacas}
short: {en: Sausage gnocchi, fr: Gnocchis crémeux, es: Ñoquis con salchicha}
description:
  en: The gnocchi simmer right in the sauce, so there is only one pan to wash.
  fr: 'Les gnocchis cuisent dans la sauce : une seule poêle à laver.'
  es: Los ñoquis se cuecen en la propia salsa y solo se mancha una sartén.
cuisine: italian
category: pasta
picture:
  vessel: skillet
  layers:
    - {part: sauce, colour: '#f0dcac'}
    - {part: spinach, n: 14, size: 1.25}
    - {part: gnocchi, n: 20, size: 1.5, colour: '#f6d88c'}
    - {part: mince, n: 16, size: 1.7, colour: '#a55c34'}
    - {part: grated-cheese, n: 10}
    - {part: flakes, n: 8}
vibes: [indulgent, cozy]
effort: easy
servings: 4
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: olive-oil, amount: 2 tsp}
  - {item: sausage, amount: 400 g}
  - {item: gnocchi, amount: 600 g}
  - {item: chicken-stock, amount: 240 ml}
  - {item: heavy-cream, amount: 120 ml}
  - {item: spinach, amount: 150 g}
  - {item: parmesan, amount: 30 g, prep: grated}
  - {item: black-pepper, amount: to taste}
steps:
  - uses: [olive-oil, sausage]
    timers: [{en: Sausage, fr: Saucisse, es: Salchicha}]
    en: Heat the oil in a deep {pan} skillet over medium-high heat. Squeeze the sausage out of its casings into the pan and fry for 6 minutes, breaking it up, until browned and at 71 °C (160 °F).
    fr: Chauffez l'huile à feu assez vif dans une sauteuse de {pan}. Ôtez la peau des saucisses et faites dorer la chair 6 minutes en l'émiettant, jusqu'à ce qu'elle atteigne 71 °C (160 °F).
    es: Calienta el aceite a fuego medio-alto en una sartén honda de {pan}. Quita la piel a las salchichas y dora la carne 6 minutos, desmenuzándola, hasta que alcance 71 °C (160 °F).
  - uses: [gnocchi, chicken-stock, heavy-cream]
    timers: [{en: Gnocchi, fr: Gnocchis, es: Ñoquis}]
    en: Add the gnocchi, stock and cream and bring to a simmer. Cover and cook over medium heat for 5 minutes, stirring halfway, until tender.
    fr: Ajoutez les gnocchis, le bouillon et la crème et portez à frémissement. Couvrez et cuisez 5 minutes à feu moyen en remuant à mi-cuisson, jusqu'à ce que les gnocchis soient tendres.
    es: Añade los ñoquis, el caldo y la nata. Cuando hierva, tapa y cuece 5 minutos a fuego medio, removiendo a media cocción, hasta que estén tiernos.
  - uses: [spinach, parmesan, black-pepper]
    en: Stir in the spinach until it wilts, then the Parmesan and pepper.
    fr: Faites tomber les épinards dans la sauce, puis incorporez le parmesan et poivrez.
    es: Incorpora las espinacas y, cuando pierdan volumen, el parmesano y la pimienta.
