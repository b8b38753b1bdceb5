title: {en: Sheet-pan chicken with potatoes and broccoli, fr: "Poulet, pommes de terre et brocoli rôtis au four", es: Pollo al horno con patatas y brócoli}
short: {en: Sheet-pan chicken, fr: Poulet au four, es: Pollo al horno}
description:
  en: Crisp paprika chicken thighs and their vegetables, all roasted on one pan.
  fr: Des hauts de cuisse croustillants au paprika et leurs légumes, rôtis sur une seule plaque.
  es: Contramuslos crujientes al pimentón con sus verduras, todo en una sola bandeja.
cuisine: american
category: poultry
picture:
  vessel: tray
  layers:
    - {part: crisp-thigh, n: 4, place: grid, spread: [40, 34], size: 1.1, turn: -15, colour: '#d4742c'}
    - {part: new-potato, n: 5, place: row, spread: 64, colour: '#e9b858'}
    - {part: broccoli, n: 4, place: row, spread: 54, size: 1.15, turn: 90}
    - {part: broccoli, n: 2, place: row, at: [0, 0], spread: 36}
    - {part: new-potato, n: 2, place: row, at: [0, 58], spread: 68, size: 0.9, colour: '#e9b858'}
    - {part: citrus-wedge, at: [64, -56], size: 1.1, turn: 40}
vibes: [cozy, comforting]
effort: medium
servings: 4
minutes: {active: 15, total: 60}
needs: [oven]
ingredients:
  - {item: new-potato, amount: 700 g, prep: halved}
  - {item: bone-in-chicken-thigh, amount: 8, whole: true}
  - {item: olive-oil, amount: 3 tbsp}
  - {item: paprika, amount: 2 tsp}
  - {item: garlic-powder, amount: 1 tsp}
  - {item: dried-oregano, amount: 1 tsp}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: broccoli, amount: 400 g, prep: in-florets}
  - {item: lemon, amount: 1, prep: in-wedges}
steps:
  - uses: [new-potato, bone-in-chicken-thigh, olive-oil 2/3, paprika, garlic-powder, dried-oregano, salt]
    en: Heat the oven to 220 °C (425 °F). Pat the chicken dry and toss it and the potatoes with two thirds of the oil, the paprika, garlic powder, oregano and salt.
    fr: Préchauffez le four à 220 °C (425 °F). Épongez le poulet. Mélangez-le avec les pommes de terre, les deux tiers de l'huile, le paprika, l'ail en poudre, l'origan et le sel.
    es: Calienta el horno a 220 °C (425 °F). Seca el pollo y mézclalo con las patatas, dos tercios del aceite, el pimentón, el ajo en polvo, el orégano y la sal.
  - timers: [{en: "Chicken, add broccoli", fr: "Poulet, ajouter le brocoli", es: "Pollo, añadir el brócoli"}]
    en: Spread in a single layer on a large sheet pan, or more than one, with the chicken skin side up. Roast for 25 minutes, until starting to brown.
    fr: Étalez le tout en une seule couche sur une ou plusieurs grandes plaques, la peau du poulet vers le haut. Enfournez 25 minutes, jusqu'à ce que le poulet commence à dorer.
    es: Extiéndelo todo en una sola capa en una bandeja grande, o en varias, con la piel del pollo hacia arriba. Asa 25 minutos, hasta que empiece a dorarse.
  - uses: [broccoli, olive-oil 1/3]
    timers: [{en: Chicken and broccoli, fr: Poulet et brocoli, es: Pollo y brócoli}]
    en: Toss the broccoli with the remaining oil and tuck it into the gaps. Swap the pans if there are several. Roast for 15 minutes, until the potatoes are tender and the chicken reaches 74 °C (165 °F).
    fr: Enrobez le brocoli du reste de l'huile et glissez-le entre les morceaux. Intervertissez les plaques s'il y en a plusieurs. Poursuivez la cuisson 15 minutes, jusqu'à ce que les pommes de terre soient tendres et que le poulet atteigne 74 °C (165 °F).
    es: Mezcla el brócoli con el aceite restante y repártelo por los huecos. Intercambia las bandejas si hay varias. Asa 15 minutos, hasta que las patatas estén tiernas y el pollo alcance 74 °C (165 °F).
  - uses: [lemon]
    en: Turn the vegetables in the pan juices and squeeze the lemon over everything.
    fr: Retournez les légumes dans le jus de cuisson et arrosez le tout de jus de citron.
    es: Remueve las verduras en los jugos de la bandeja y exprime el limón por encima.
