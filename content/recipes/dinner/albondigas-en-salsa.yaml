title: {en: Spanish meatballs in sauce, fr: Boulettes en sauce à l'espagnole, es: Albóndigas en salsa}
short: {en: Albóndigas, fr: Albóndigas, es: Albóndigas}
description:
  en: Tender garlic and parsley meatballs in a golden onion and wine gravy.
  fr: Des boulettes moelleuses à l'ail et au persil, dans une sauce à l'oignon et au vin blanc.
  es: Tiernas, con ajo y perejil, en una salsa de cebolla y vino que pide pan.
cuisine: spanish
category: meat
picture:
  vessel: earthen-casserole
  colour: clay
  layers:
    - {part: sauce, colour: '#d99a3c'}
    - {part: dice, of: carrot, n: 18, colour: orange}
    - {part: peas, n: 30, size: 1.2}
    - {part: meatball, n: 7, place: ring, spread: 52, size: 1.45}
    - {part: meatball, n: 2, place: row, spread: 17, size: 1.35, turn: 30}
    - {part: herbs, n: 26, size: 1.2}
alsoFor: [lunch]
vibes: [comforting, cozy]
effort: medium
servings: 4
minutes: {active: 50, total: 75}
needs: [blender]
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [26]}
ingredients:
  - {item: bread-slice, amount: 2, prep: torn}
  - {item: milk, amount: 60 ml}
  - {item: ground-beef, amount: 300 g}
  - {item: ground-pork, amount: 300 g}
  - {item: egg, amount: 1}
  - {item: garlic-clove, amount: 2, prep: finely-chopped}
  - {item: parsley, amount: 4 tbsp, prep: finely-chopped}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: flour, amount: 4 tbsp}
  - {item: olive-oil, amount: 4 tbsp}
  - {item: onion, amount: 2, prep: chopped}
  - {item: carrot, amount: 2, prep: in-thin-rounds}
  - {item: white-wine, amount: 120 ml}
  - {item: chicken-stock, amount: 480 ml}
  - {item: peas, amount: 120 g}
  - {item: baguette, amount: 1}
steps:
  - uses: [bread-slice, milk, ground-beef, ground-pork, egg, garlic-clove, parsley, salt 2/3]
    en: Mash the bread with the milk to a paste. Add the beef, pork, egg, garlic, parsley and most of the salt, and mix lightly with your hands.
    fr: Écrasez le pain dans le lait. Ajoutez le bœuf, le porc, l'œuf, l'ail, le persil et la plus grande partie du sel, puis mélangez à la main sans trop travailler.
    es: Empapa las rebanadas de pan en la leche y aplástalas hasta formar una pasta. Añade la carne de ternera y la de cerdo, el huevo, el ajo, el perejil y la mayor parte de la sal, y mezcla con las manos sin amasar.
  - uses: [flour, olive-oil]
    timers: [{en: Browning meatballs, fr: Coloration des boulettes, es: Dorar las albóndigas}]
    en: Shape walnut-sized balls and roll them in the flour. Fry in the oil in a {pan} pot over medium-high heat, in batches, for 5 minutes, until golden all over. Lift out.
    fr: Formez des boulettes de la taille d'une noix et roulez-les dans la farine. Faites-les dorer 5 minutes de tous côtés dans une sauteuse de {pan}, avec l'huile, à feu assez vif et en plusieurs fois. Réservez.
    es: Forma bolas del tamaño de una nuez y pásalas por la harina. En una cazuela de {pan}, fríelas en el aceite a fuego medio-alto, 5 minutos por tanda, hasta que se doren. Resérvalas.
  - uses: [onion, carrot, salt 1/3]
    timers: [{en: Onions, fr: Oignons, es: Sofrito}]
    en: In the same oil, cook the onions and carrots with the remaining salt over medium heat for 10 minutes, until soft and well colored.
    fr: Dans la même huile, faites revenir les oignons et les carottes avec le reste du sel 10 minutes à feu moyen, jusqu'à ce qu'ils soient tendres et colorés.
    es: En el mismo aceite, pocha las cebollas y las zanahorias con el resto de la sal 10 minutos a fuego medio, hasta que estén blandas y doradas.
  - uses: [white-wine, chicken-stock]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Add the wine and boil it down by half. Add the stock and simmer for 5 minutes, until the carrots crush easily, then blend smooth. If you use a jar blender, vent the lid and work in batches if need be.
    fr: Versez le vin et faites-le réduire de moitié. Ajoutez le bouillon, laissez frémir 5 minutes, jusqu'à ce que les carottes s'écrasent facilement, puis mixez finement. Au blender, laissez la vapeur s'échapper et procédez en plusieurs fois au besoin.
    es: Vierte el vino y redúcelo a la mitad. Añade el caldo, cuece 5 minutos, hasta que la zanahoria se aplaste fácilmente, y tritura hasta obtener una salsa fina. Si usas batidora de vaso, deja la tapa entreabierta y hazlo por tandas si no cabe.
  - uses: [peas, baguette]
    timers: [{en: Meatballs in sauce, fr: Boulettes en sauce, es: Albóndigas en salsa}]
    en: Return the meatballs with the peas. Simmer, half covered, over low heat for 12 minutes, shaking the pot now and then, until they reach 71 °C (160 °F) inside. Serve with the baguette for the sauce.
    fr: Remettez les boulettes avec les petits pois. Laissez mijoter 12 minutes à feu doux, à demi couvert, en secouant la sauteuse de temps en temps, jusqu'à 71 °C (160 °F) à cœur. Servez avec la baguette pour saucer.
    es: Devuelve las albóndigas a la salsa y añade los guisantes. Cuécelas a medio tapar 12 minutos a fuego bajo, moviendo la cazuela de vez en cuando, hasta que alcancen 71 °C (160 °F) por dentro. Sirve con el pan para mojar.
