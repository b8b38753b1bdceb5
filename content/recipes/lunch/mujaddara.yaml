title: {en: Mujaddara, fr: Moujaddara, es: Mujaddara de lentejas y arroz}
short: {en: Mujaddara, fr: Moujaddara, es: Mujaddara}
description:
  en: Cumin-scented lentils and rice under a tangle of dark, sweet onions.
  fr: Lentilles et riz au cumin sous une montagne d'oignons caramélisés.
  es: Lentejas y arroz al comino bajo una montaña de cebolla bien tostada.
cuisine: lebanese
category: pulses
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: rice, spread: 70, size: 1.3, colour: '#e2c084'}
    - {part: chickpeas, of: brown-lentils, n: 64, spread: 64, size: 0.8, colour: '#8a5a2c'}
    - {part: onion-ring, n: 7, place: heap, spread: 22, size: 1.2, colour: '#9c4a18'}
    - {part: onion-sliver, n: 12, place: heap, spread: 24, size: 1.3, colour: '#c4742a'}
    - {part: flat-leaf, n: 6, spread: 52, size: 1.5}
    - {part: citrus-wedge, at: [52, 52], size: 1.6, turn: -45}
alsoFor: [dinner]
vibes: [comforting, cozy]
effort: medium
servings: 4
minutes: {active: 40, total: 75}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: olive-oil, amount: 6 tbsp}
  - {item: onion, amount: 4, prep: thin-half-moons}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: brown-lentils, amount: 200 g, prep: rinsed}
  - {item: ground-cumin, amount: 2 tsp}
  - {item: allspice, amount: 1/2 tsp}
  - {item: basmati-rice, amount: 180 g, prep: rinsed}
  - {item: water, amount: 420 ml}
  - {item: parsley, amount: 15 g, prep: chopped}
  - {item: lemon, amount: 1, prep: in-wedges}
steps:
  - uses: [olive-oil, onion, salt 1/3]
    timers: [{en: Onions, fr: Oignons, es: Cebollas}]
    en: Heat the olive oil in a heavy {pan} pot over medium-high heat. Fry the onions with a third of the salt for 25–30 minutes, stirring often and lowering the heat as they color, until chestnut brown. Start the lentils meanwhile.
    fr: Chauffez l'huile à feu assez vif dans une cocotte de {pan}. Faites revenir les oignons avec un tiers du sel 25 à 30 minutes, en remuant souvent et en baissant le feu peu à peu, jusqu'à ce qu'ils soient bien bruns. Faites cuire les lentilles pendant ce temps.
    es: Calienta el aceite en una cazuela de {pan} con fondo grueso, a fuego medio-alto. Fríe las cebollas con un tercio de la sal de 25 a 30 minutos, removiendo a menudo y bajando el fuego a medida que se doren, hasta que tomen un color castaño. Mientras, ve cociendo las lentejas.
  - uses: [brown-lentils]
    timers: [{en: Lentils, fr: Lentilles, es: Lentejas}]
    en: Boil the lentils in a saucepan of unsalted water for 15–18 minutes, until nearly tender but still whole. Drain.
    fr: Cuisez les lentilles 15 à 18 minutes dans une casserole d'eau bouillante non salée, jusqu'à ce qu'elles soient presque tendres mais encore entières. Égouttez.
    es: Hierve las lentejas en un cazo con agua sin sal de 15 a 18 minutos, hasta que estén casi tiernas pero enteras. Escúrrelas.
  - uses: [ground-cumin, allspice, basmati-rice]
    timers: [{en: Spices, fr: Riz et épices, es: Especias}]
    en: Lift half the onions onto a plate. Stir the cumin, allspice and rice into the rest for 1 minute, until the grains glisten.
    fr: Réservez la moitié des oignons. Ajoutez dans la cocotte le cumin, le piment de la Jamaïque et le riz, et remuez 1 minute pour nacrer les grains.
    es: Reserva la mitad de la cebolla en un plato. Añade al resto el comino, la pimienta de Jamaica y el arroz y remueve 1 minuto, hasta que los granos brillen.
  - uses: [water, salt 2/3]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Add the lentils, water and remaining salt and bring to a boil. Cover tightly and cook over low heat for 15 minutes, until the water is absorbed.
    fr: Ajoutez les lentilles, l'eau et le reste du sel, et portez à ébullition. Couvrez bien et cuisez 15 minutes à feu doux, jusqu'à absorption.
    es: Incorpora las lentejas, el agua y el resto de la sal y lleva a ebullición. Tapa bien y cuece 15 minutos a fuego bajo, hasta que no quede líquido.
  - uses: [parsley, lemon]
    timers: [{en: "Mujaddara, resting", fr: Repos du riz, es: Reposo del arroz}]
    en: Leave covered off the heat for 10 minutes, until the grains firm up. Fluff with a fork, heap with the saved onions and the parsley, and serve with the lemon.
    fr: Laissez reposer 10 minutes à couvert, hors du feu, pour que les grains se raffermissent. Égrenez à la fourchette, couvrez des oignons réservés et de persil, et servez avec le citron.
    es: Deja reposar 10 minutos sin destapar y fuera del fuego, para que el grano quede suelto. Ahueca con un tenedor, cubre con la cebolla reservada y el perejil y sirve con el limón.
