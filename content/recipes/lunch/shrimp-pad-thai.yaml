title: {en: Shrimp pad thai, fr: Pad thaï aux crevettes, es: Pad thai de gambas}
short: {en: Pad thai, fr: Pad thaï, es: Pad thai}
description:
  en: Chewy noodles seared with tamarind, fish sauce, chili and peanuts.
  fr: Des nouilles saisies au wok avec tamarin, nuoc-mâm, piment et cacahuètes.
  es: Tallarines al wok con tamarindo, salsa de pescado, guindilla y cacahuetes.
cuisine: thai
category: noodles
picture:
  vessel: plate
  colour: white
  layers:
    - {part: noodles, spread: 70, size: 1.5, colour: '#e3a050'}
    - {part: scrambled-egg, n: 6, spread: 46, size: 0.8}
    - {part: julienne, of: bean-sprouts, n: 16, spread: 50, colour: white}
    - {part: shrimp, n: 5, place: ring, spread: 34, size: 1.35}
    - {part: julienne, of: spring-onion, n: 10, spread: 50, colour: green}
    - {part: nuts, n: 16, place: heap, at: [-48, 44], spread: 13}
    - {part: citrus-wedge, at: [52, 48], size: 1.5, turn: -45, colour: lime}
alsoFor: [dinner]
vibes: [adventurous]
effort: easy
servings: 2
minutes: {active: 30, total: 32}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: rice-noodles, amount: 150 g}
  - {item: tamarind-paste, amount: 2 tbsp}
  - {item: fish-sauce, amount: 2 tbsp}
  - {item: brown-sugar, amount: 3 tbsp}
  - {item: water, amount: 60 ml}
  - {item: chili-flakes, amount: 1/2 tsp}
  - {item: vegetable-oil, amount: 3 tbsp}
  - {item: shrimp, amount: 200 g, prep: patted-dry}
  - {item: shallot, amount: 1, prep: thin-half-moons}
  - {item: garlic-clove, amount: 2, prep: chopped}
  - {item: egg, amount: 2, prep: beaten}
  - {item: bean-sprouts, amount: 120 g, prep: rinsed}
  - {item: spring-onion, amount: 2, prep: in-strips}
  - {item: peanuts, amount: 30 g, prep: chopped}
  - {item: lime, amount: 1, prep: in-wedges}
steps:
  - uses: [rice-noodles]
    timers: [{en: Soak noodles, fr: Trempage des nouilles, es: Remojo de los tallarines}]
    en: Cover the noodles with just-boiled water and soak for 5–7 minutes, until bendy but still too firm to eat. Rinse cold and drain.
    fr: Couvrez les nouilles d'eau bouillante et laissez-les tremper 5 à 7 minutes, jusqu'à ce qu'elles soient souples mais encore fermes. Rincez à l'eau froide et égouttez.
    es: Cubre los tallarines con agua recién hervida y déjalos de 5 a 7 minutos, hasta que estén flexibles pero aún duros. Pásalos por agua fría y escúrrelos.
  - uses: [tamarind-paste, fish-sauce, brown-sugar, water, chili-flakes]
    en: Stir together the tamarind, fish sauce, sugar, water and chili flakes. If your tamarind is the black, tarry kind, use only half of it.
    fr: Mélangez le tamarin, le nuoc-mâm, la cassonade, l'eau et le piment. Si votre tamarin est un concentré noir et épais, n'en mettez que la moitié.
    es: Mezcla el tamarindo, la salsa de pescado, el azúcar, el agua y la guindilla. Si tu tamarindo es un concentrado negro y denso, usa solo la mitad.
  - uses: [vegetable-oil 1/3, shrimp]
    timers: [{en: Shrimp, fr: Crevettes, es: Gambas}]
    en: Heat a third of the oil in a {pan} wok over high heat. Sear the shrimp for 2–3 minutes, until pink and opaque, then lift them out.
    fr: Chauffez un tiers de l'huile à feu vif dans un wok de {pan}. Saisissez les crevettes 2 à 3 minutes, jusqu'à ce qu'elles soient roses et opaques, puis réservez.
    es: Calienta un tercio del aceite en un wok de {pan} a fuego fuerte. Saltea las gambas de 2 a 3 minutos, hasta que estén rosadas y opacas, y sácalas.
  - uses: [vegetable-oil 2/3, shallot, garlic-clove]
    timers: [{en: Noodles, fr: Nouilles, es: Tallarines}]
    en: Sizzle the shallot and garlic in the remaining oil until fragrant. Add the noodles and sauce and toss for 2–3 minutes, until tender and the wok is nearly dry.
    fr: Faites revenir l'échalote et l'ail dans le reste d'huile, jusqu'à ce qu'ils embaument. Ajoutez les nouilles et la sauce et faites sauter 2 à 3 minutes, jusqu'à ce que les nouilles soient tendres et aient tout absorbé.
    es: Sofríe un momento la chalota y el ajo en el resto del aceite. Añade los tallarines y la salsa y saltea de 2 a 3 minutos, hasta que estén tiernos y hayan absorbido la salsa.
  - uses: [egg]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Push the noodles aside and pour the eggs into the gap. Scramble for 1 minute, until set, then toss everything together.
    fr: Poussez les nouilles sur le côté et versez les œufs. Brouillez-les 1 minute, jusqu'à ce qu'ils soient pris, puis mélangez le tout.
    es: Aparta los tallarines a un lado y vierte los huevos en el hueco. Revuélvelos 1 minuto, hasta que cuajen, y mezcla todo.
  - uses: [bean-sprouts, spring-onion, peanuts, lime]
    timers: [{en: Sprouts, fr: Crevettes et pousses, es: Brotes}]
    en: Add the shrimp, bean sprouts and scallions and toss for 1–2 minutes, until steaming hot. Serve with the peanuts and lime.
    fr: Ajoutez les crevettes, les pousses de haricot mungo et les oignons nouveaux et faites sauter 1 à 2 minutes, jusqu'à ce que tout soit brûlant. Servez avec les cacahuètes et le citron vert.
    es: Añade las gambas, los brotes y las cebolletas finas y saltea de 1 a 2 minutos, hasta que todo esté bien caliente. Sirve con los cacahuetes y la lima.
