title: {en: Tartiflette, fr: Tartiflette, es: Tartiflette saboyana}
short: {en: Tartiflette, fr: Tartiflette, es: Tartiflette}
description:
  en: Alpine potatoes, bacon and onions, drowned in melting Reblochon.
  fr: Pommes de terre, lardons et oignons, noyés sous un reblochon fondant.
  es: Patatas, beicon y cebolla bajo un reblochon fundido, como en los Alpes.
cuisine: french
category: casserole
picture:
  vessel: earthen-casserole
  colour: red
  layers:
    - {part: sauce, colour: '#f3dc9c'}
    - {part: disc, of: potato, n: 24, size: 1.8, colour: '#f9d880', accent: '#d08a30'}
    - {part: ladled, of: reblochon, spread: 54, colour: '#fdf0c4'}
    - {part: melted-cheese, of: reblochon, at: [-22, -14], spread: [24, 20]}
    - {part: melted-cheese, of: reblochon, at: [24, -12], spread: [22, 20]}
    - {part: melted-cheese, of: reblochon, at: [0, 26], spread: [26, 20]}
    - {part: lardon, of: lardons, n: 16, spread: 64, size: 1.4}
vibes: [indulgent, cozy, comforting]
effort: medium
servings: 4
minutes: {active: 25, total: 70}
needs: [oven]
smallest: {servings: 2, because: tin}
pan: {kind: dish, cm: [20, 28]}
ingredients:
  - {item: potato, amount: 1 kg, prep: peeled}
  - {item: salt, amount: to taste}
  - {item: lardons, amount: 200 g}
  - {item: onion, amount: 2, prep: thin-half-moons}
  - {item: white-wine, amount: 120 ml}
  - {item: garlic-clove, amount: 1, prep: halved, whole: true}
  - {item: heavy-cream, amount: 60 ml}
  - {item: black-pepper, amount: to taste}
  - {item: reblochon, amount: 450 g}
  - {item: salad-leaves, amount: to serve}
steps:
  - uses: [potato, salt]
    timers: [{en: Potatoes, fr: Pommes de terre, es: Patatas}]
    en: Heat the oven to 200 °C (400 °F). Slice the potatoes, ideally waxy ones, as thick as a finger. Simmer in salted water for 10 minutes, until barely tender, and drain.
    fr: Préchauffez le four à 200 °C (400 °F). Coupez les pommes de terre, à chair ferme de préférence, en rondelles épaisses d'un doigt. Cuisez-les 10 minutes à l'eau frémissante salée, jusqu'à ce qu'elles soient à peine tendres, et égouttez.
    es: Calienta el horno a 200 °C (400 °F). Corta las patatas, mejor de carne firme, en rodajas de un dedo de grosor. Cuécelas 10 minutos en agua con sal, hasta que estén casi tiernas, y escúrrelas.
  - uses: [lardons, onion]
    timers: [{en: Bacon, fr: Lardons, es: Beicon}, {en: Onions, fr: Oignons, es: Cebollas}]
    en: Meanwhile, fry the bacon in a large dry pan over medium heat for 4 minutes, until the fat runs. Add the onions and cook for 8 minutes, until soft and golden.
    fr: Pendant ce temps, faites revenir les lardons à sec 4 minutes à feu moyen dans une grande poêle, jusqu'à ce qu'ils rendent leur gras. Ajoutez les oignons et laissez-les fondre et blondir 8 minutes.
    es: Mientras, fríe el beicon sin aceite en una sartén grande 4 minutos a fuego medio, hasta que suelte la grasa. Añade las cebollas y póchalas 8 minutos, hasta que estén tiernas y doradas.
  - uses: [white-wine]
    timers: [{en: Wine, fr: Vin, es: Vino}]
    en: Add the wine and boil for 2 minutes, until nearly gone. Tip over the drained potatoes in their pot and mix gently.
    fr: Versez le vin et faites-le réduire 2 minutes, presque à sec. Ajoutez le tout aux pommes de terre égouttées, dans leur casserole, et mélangez délicatement.
    es: Vierte el vino y deja que hierva 2 minutos, hasta que casi se evapore. Échalo todo sobre las patatas escurridas, en su olla, y mezcla con cuidado.
  - uses: [garlic-clove, heavy-cream, black-pepper, reblochon]
    en: Rub a {pan} baking dish with the garlic and fill with the potatoes. Add the cream and some pepper. Split the Reblochon (or a ripe Brie or Taleggio) through its thickness, cut it into wedges and lay them on top, rind up.
    fr: Frottez d'ail un plat de {pan} et versez-y les pommes de terre. Ajoutez la crème et du poivre. Fendez le reblochon (à défaut, un brie bien fait ou un taleggio) dans l'épaisseur, recoupez-le en quartiers et posez-les sur les pommes de terre, croûte vers le haut.
    es: Frota con el ajo una fuente de {pan} y llénala con las patatas. Añade la nata y un poco de pimienta. Abre el reblochon (o un brie o un taleggio maduros) en horizontal, córtalo en cuñas y ponlas encima con la corteza hacia arriba.
  - uses: [salad-leaves]
    timers: [{en: Tartiflette, fr: Tartiflette, es: Tartiflette}]
    en: Bake for 25 minutes, until the cheese has melted down through the potatoes and the rind is crisp. Serve very hot with salad leaves.
    fr: Enfournez 25 minutes, jusqu'à ce que le fromage ait coulé entre les pommes de terre et que la croûte croustille. Servez très chaud avec du mesclun.
    es: Hornea 25 minutos, hasta que el queso se funda entre las patatas y la corteza esté crujiente. Sirve muy caliente con la mezcla de lechugas.
