title: {en: Hachis parmentier, fr: Hachis parmentier, es: Pastel parmentier de carne y patata}
short: {en: Hachis parmentier, fr: Hachis parmentier, es: Pastel parmentier}
description:
  en: Savory beef under buttery mashed potato and a golden Gruyère crust.
  fr: Du bœuf bien mijoté sous une purée au beurre, gratinée au gruyère.
  es: Carne jugosa bajo un puré con mantequilla y una costra dorada de gruyer.
cuisine: french
category: casserole
picture:
  vessel: baking-dish
  colour: blue
  layers:
    - {part: sauce, colour: '#6b3419'}
    - {part: mince, n: 44, at: [46, 36], spread: [34, 30], size: 1.4}
    - {part: dice, of: carrot, n: 8, at: [46, 38], spread: 26, colour: orange}
    - {part: forked-crust}
    - {part: grated-cheese, n: 16, at: [-20, -14], spread: 44}
    - {part: herbs, n: 12}
alsoFor: [lunch]
vibes: [comforting, cozy, indulgent]
effort: medium
servings: 4
minutes: {active: 40, total: 75}
needs: [oven]
smallest: {servings: 2, because: tin}
pan: {kind: dish, cm: [20, 28]}
ingredients:
  - {item: potato, amount: 1 kg, prep: peeled-chunks}
  - {item: butter, amount: 80 g}
  - {item: onion, amount: 2, prep: finely-chopped}
  - {item: carrot, amount: 1, prep: finely-diced}
  - {item: ground-beef, amount: 500 g}
  - {item: garlic-clove, amount: 2, prep: chopped}
  - {item: tomato-paste, amount: 1 tbsp}
  - {item: beef-stock, amount: 240 ml}
  - {item: salt, amount: 2 tsp}
  - {item: parsley, amount: 4 tbsp, prep: chopped}
  - {item: black-pepper, amount: to taste}
  - {item: milk, amount: 180 ml, prep: hot}
  - {item: nutmeg, amount: pinch}
  - {item: gruyere, amount: 80 g, prep: grated}
  - {item: salad-leaves, amount: to serve}
steps:
  - uses: [potato, salt 1/2]
    timers: [{en: Potatoes, fr: Pommes de terre, es: Patatas}]
    en: Cover the potatoes with cold salted water, bring to a boil and simmer for 18–20 minutes, until they slip off a knife. Heat the oven to 220 °C (425 °F).
    fr: Couvrez les pommes de terre d'eau froide salée, portez à ébullition et cuisez 18 à 20 minutes, jusqu'à ce qu'une lame s'y enfonce sans résistance. Préchauffez le four à 220 °C (425 °F).
    es: Cubre las patatas con agua fría, añade sal, llévalas a ebullición y cuécelas de 18 a 20 minutos, hasta que el cuchillo entre sin resistencia. Precalienta el horno a 220 °C (425 °F).
  - uses: [butter 1/4, onion, carrot]
    timers: [{en: Onions, fr: Oignons, es: Cebolla}]
    en: Meanwhile, cook the onions and carrot in a little of the butter in a wide pan over medium heat for 7 minutes, until soft.
    fr: Pendant ce temps, faites fondre les oignons et la carotte 7 minutes à feu moyen dans une sauteuse, avec un peu de beurre.
    es: Mientras, pocha la cebolla y la zanahoria con parte de la mantequilla en una sartén amplia, 7 minutos a fuego medio, hasta que estén blandas.
  - uses: [ground-beef, garlic-clove]
    timers: [{en: Beef, fr: Bœuf, es: Carne}]
    en: Turn the heat to high, add the beef and garlic and fry for 5 minutes, breaking up the meat, until browned. Work in batches if space is short.
    fr: Passez à feu vif, ajoutez le bœuf et l'ail et faites dorer 5 minutes en émiettant la viande. Procédez en plusieurs fois si la place manque.
    es: Sube el fuego, añade la carne y el ajo y saltea 5 minutos, desmenuzando la carne, hasta que se dore. Hazlo por tandas si falta espacio.
  - uses: [tomato-paste, beef-stock, salt 1/4, parsley, black-pepper]
    timers: [{en: Meat sauce, fr: Viande en sauce, es: Carne en salsa}]
    en: Add the tomato paste, stock and half the remaining salt. Simmer over medium heat for 8 minutes, until moist but not soupy. Add the parsley and pepper, and spread in a {pan} baking dish.
    fr: Ajoutez le concentré, le bouillon et la moitié du sel restant. Laissez réduire 8 minutes à feu moyen, jusqu'à ce que la viande, encore moelleuse, ne baigne plus dans le jus. Ajoutez le persil et du poivre, puis étalez dans un plat de {pan}.
    es: Añade el concentrado de tomate, el caldo y la mitad de la sal que queda. Reduce 8 minutos a fuego medio, hasta que la carne quede jugosa pero sin caldo. Agrega el perejil y la pimienta, y extiende la carne en una fuente de {pan}.
  - uses: [butter 3/4, milk, nutmeg, salt 1/4]
    en: Drain the potatoes and mash with the remaining butter, then beat in the milk, nutmeg and the rest of the salt.
    fr: Égouttez les pommes de terre et écrasez-les avec le reste du beurre, puis incorporez le lait, la muscade et le reste du sel.
    es: Escurre las patatas y aplástalas con la mantequilla restante. Incorpora la leche, la nuez moscada y el resto de la sal.
  - uses: [gruyere, salad-leaves]
    timers: [{en: Parmentier, fr: Parmentier, es: Pastel}]
    en: Spread the mash over the meat, ridge it with a fork and scatter with the Gruyère. Bake for 20 minutes, until golden, bubbling at the sides and at least 71 °C (160 °F) in the center. Serve with a green salad.
    fr: Étalez la purée sur la viande, striez-la à la fourchette et parsemez de gruyère. Enfournez 20 minutes, jusqu'à ce que le dessus soit doré, que les bords bouillonnent et que le cœur soit à 71 °C (160 °F) au moins. Accompagnez de mesclun.
    es: Cubre la carne con el puré, márcale unos surcos con un tenedor y reparte el gruyer. Hornea 20 minutos, hasta que el pastel esté dorado, burbujee por los bordes y alcance al menos 71 °C (160 °F) en el centro. Acompaña con la mezcla de lechugas.
