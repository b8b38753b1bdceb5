title: {en: Miso udon soup with mushrooms, fr: Soupe d'udon au miso et aux shiitakés, es: Sopa de udon con miso y setas}
short: {en: Miso udon, fr: Udon au miso, es: Udon con miso}
description:
  en: Fat, slippery noodles and greens in a gentle broth of shiitake and miso.
  fr: De grosses nouilles fondantes et de la verdure dans un bouillon doux au miso.
  es: Fideos gruesos y verduras en un caldo suave de shiitake y miso.
cuisine: japanese
category: noodles
picture:
  vessel: stoneware-bowl
  colour: '#9c2a20'
  layers:
    - {part: broth, colour: '#d4a458'}
    - {part: noodles, spread: 62, size: 2.1, colour: '#fdf3dc'}
    - {part: spinach, n: 5, place: heap, at: [-44, -22], spread: 16, size: 1.2}
    - {part: mushroom, n: 4, place: heap, at: [38, -30], spread: 16, size: 1.3, colour: '#96603c'}
    - {part: cheese-cube, n: 6, place: heap, at: [26, 42], spread: 20, size: 1.2}
    - {part: carrot, n: 4, place: row, at: [-32, 42], spread: 16, size: 1.3, turn: 35}
    - {part: spring-onion, n: 14, place: heap, spread: 16, size: 1.2}
    - {part: dice, of: nori-sheet, n: 6, at: [0, -52], spread: 12, size: 1.4, colour: '#24382c'}
alsoFor: [lunch]
vibes: [cozy, light, comforting]
effort: easy
servings: 4
minutes: {active: 15, total: 30}
needs: []
pan: {kind: skillet, cm: [24]}
ingredients:
  - {item: sesame-oil, amount: 2 tsp}
  - {item: shiitake, amount: 250 g, prep: sliced}
  - {item: ginger, amount: 15 g, prep: in-matchsticks}
  - {item: water, amount: 1440 ml}
  - {item: soy-sauce, amount: 2 tbsp}
  - {item: mirin, amount: 2 tbsp}
  - {item: carrot, amount: 1, prep: in-thin-rounds}
  - {item: udon, amount: 600 g}
  - {item: spinach, amount: 150 g}
  - {item: silken-tofu, amount: 300 g, prep: diced}
  - {item: miso, amount: 6 tbsp}
  - {item: spring-onion, amount: 2, prep: in-thin-rounds}
  - {item: nori-sheet, amount: 1}
steps:
  - uses: [sesame-oil, shiitake, ginger]
    timers: [{en: Mushrooms, fr: Shiitakés, es: Setas}]
    en: Cook the shiitake and ginger in the sesame oil in a {pan} pot over medium heat for 4 minutes, until the mushrooms slump and begin to color.
    fr: Dans un faitout de {pan}, faites revenir les shiitakés et le gingembre dans l'huile de sésame 4 minutes à feu moyen, jusqu'à ce que les champignons commencent à colorer.
    es: En una olla de {pan}, rehoga las setas y el jengibre en el aceite de sésamo 4 minutos a fuego medio, hasta que las setas se ablanden y empiecen a tomar color.
  - uses: [water, soy-sauce, mirin, carrot]
    timers: [{en: Broth, fr: Bouillon, es: Caldo}]
    en: Add the water, soy sauce, mirin and carrot. Bring to a boil and simmer for 7 minutes, until the carrot is tender and the broth amber.
    fr: Ajoutez l'eau, la sauce soja, le mirin et la carotte. Portez à ébullition et laissez frémir 7 minutes, jusqu'à ce que la carotte soit tendre et le bouillon ambré.
    es: Añade el agua, la salsa de soja, el mirin y la zanahoria. Cuando hierva, cuece 7 minutos, hasta que la zanahoria esté tierna y el caldo tenga color ámbar.
  - uses: [udon, spinach, silken-tofu]
    timers: [{en: Udon, fr: Udon, es: Udon}]
    en: Drop in the udon and cook for 2 minutes, until the strands come apart by themselves. Press in the spinach, add the tofu and turn off the heat.
    fr: Plongez-y les udon 2 minutes, le temps que les nouilles se séparent. Ajoutez les épinards et le tofu, immergez-les et coupez le feu.
    es: Echa los fideos udon y cuécelos 2 minutos, hasta que se separen solos. Sumerge las espinacas, añade el tofu y apaga el fuego.
  - uses: [miso]
    en: Dissolve the miso in a ladleful of broth and stir it gently back in. Do not boil the soup again, or it will lose its aroma.
    fr: Délayez le miso dans une louche de bouillon et incorporez-le délicatement à la soupe. Ne la faites plus bouillir, car elle perdrait son parfum.
    es: Disuelve el miso en un cucharón de caldo y devuélvelo a la olla, removiendo con suavidad. No dejes que la sopa vuelva a hervir o perderá el aroma.
  - uses: [spring-onion, nori-sheet]
    en: Share the noodles among deep bowls, ladle over the rest and finish with the scallions and crumbled nori.
    fr: Répartissez les nouilles dans de grands bols, couvrez de soupe et terminez par les oignons nouveaux et le nori émietté.
    es: Reparte los fideos en cuencos hondos, cúbrelos de sopa y termina con la cebolleta fina y el nori desmenuzado.
