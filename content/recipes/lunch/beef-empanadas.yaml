title: {en: Beef empanadas, fr: Empanadas au bœuf, es: Empanadas criollas de carne}
short: {en: Empanadas, fr: Empanadas, es: Empanadas}
description:
  en: Juicy baked Argentine turnovers with cumin, green olives and egg.
  fr: Les chaussons argentins, juteux, au cumin, aux olives vertes et à l'œuf dur.
  es: Jugosas y al horno, con comino, aceitunas, huevo duro y su repulgue.
cuisine: argentinian
category: pastry
picture:
  vessel: board
  colour: slate
  layers:
    - {part: dumpling, at: [-36, -34], size: 1.6, turn: -15, colour: '#e5a343'}
    - {part: dumpling, at: [38, -22], size: 1.6, turn: 20, colour: '#e5a343'}
    - {part: dumpling, at: [-20, 32], size: 1.85, turn: -5, colour: '#e5a343'}
    - {part: mince, n: 9, place: heap, at: [48, 40], spread: 14, size: 1.3}
    - {part: olive, n: 3, at: [54, 42], spread: 16, size: 1.2, colour: olive}
alsoFor: [dinner]
vibes: [comforting, cozy]
effort: project
servings: 4
minutes: {active: 70, total: 160}
needs: [oven]
smallest: {servings: 4, because: dough}
ingredients:
  - {item: olive-oil, amount: 3 tbsp}
  - {item: onion, amount: 350 g, prep: finely-chopped}
  - {item: ground-beef, amount: 400 g}
  - {item: paprika, amount: 1 tbsp}
  - {item: ground-cumin, amount: 1 1/2 tsp}
  - {item: chili-flakes, amount: 1/2 tsp}
  - {item: salt, amount: 2 tsp}
  - {item: beef-stock, amount: 120 ml}
  - {item: flour, amount: 375 g}
  - {item: butter, amount: 90 g, prep: melted}
  - {item: water, amount: 150 ml, prep: warm}
  - {item: egg, amount: 3, whole: true}
  - {item: green-olives, amount: 60 g, prep: chopped}
steps:
  - uses: [olive-oil, onion]
    timers: [{en: Onions, fr: Oignons, es: Cebolla}]
    en: Heat the olive oil in a wide pot over medium heat and cook the onions for 10 minutes, until soft and translucent.
    fr: Chauffez l'huile à feu moyen dans une large cocotte et faites-y fondre les oignons 10 minutes, jusqu'à ce qu'ils soient translucides.
    es: Calienta el aceite a fuego medio en una cazuela ancha y pocha la cebolla 10 minutos, hasta que esté blanda y transparente.
  - uses: [ground-beef, paprika, ground-cumin, chili-flakes, salt 1/2, beef-stock]
    timers: [{en: Beef, fr: Bœuf, es: Carne}]
    en: Break in the beef with the paprika, cumin, chili flakes and half the salt. Add the stock and cook for 7–8 minutes, until still moist but at 71 °C (160 °F), with no pink left.
    fr: Émiettez le bœuf dans la poêle et ajoutez le paprika, le cumin, le piment et la moitié du sel. Mouillez avec le bouillon et cuisez 7 à 8 minutes, jusqu'à ce que la viande, encore juteuse, ne soit plus rosée et atteigne 71 °C (160 °F).
    es: Añade la carne, desmenuzándola, con el pimentón, el comino, los copos de guindilla y la mitad de la sal. Moja con el caldo y cocina de 7 a 8 minutos, hasta que la carne, aún jugosa, alcance 71 °C (160 °F) y ya no esté rosada.
  - timers: [{en: Filling, fr: Farce au frais, es: Relleno}]
    en: Spread in a dish and chill for 1 hour, until the juices set. They will melt again inside the pastry.
    fr: Étalez la farce dans un plat et réservez 1 heure au frais, le temps que le jus fige. Il refondra dans la pâte.
    es: Extiende el relleno en una fuente y refrigéralo 1 hora, hasta que el jugo cuaje. Volverá a fundirse dentro de la masa.
  - uses: [flour, salt 1/2, butter, water]
    timers: [{en: Kneading, fr: Pétrissage, es: Amasado}, {en: Resting dough, fr: Repos de la pâte, es: Reposo de la masa}]
    en: Meanwhile, mix the flour, remaining salt, butter and water. Knead for 6 minutes, until smooth and firm, then cover and rest for 30 minutes, until easy to roll.
    fr: Pendant ce temps, mélangez la farine, le reste du sel, le beurre et l'eau. Pétrissez 6 minutes, jusqu'à obtenir une pâte lisse et ferme, puis laissez-la se détendre 30 minutes à couvert.
    es: Mientras, mezcla la harina, el resto de la sal, la mantequilla y el agua. Amasa 6 minutos, hasta que la masa esté lisa y firme, y déjala tapada 30 minutos para que se estire bien.
  - uses: [egg 2/3, green-olives]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Keep back a third of the eggs for glazing and boil the rest for 10 minutes, until hard. Cool, peel and chop them, and fold into the cold filling with the olives.
    fr: Gardez le tiers des œufs pour la dorure et faites durcir les autres 10 minutes à l'eau bouillante. Rafraîchissez-les, écalez-les et hachez-les, puis incorporez-les à la farce froide avec les olives.
    es: Reserva un tercio de los huevos para pintar y cuece el resto 10 minutos, hasta que estén duros. Enfríalos, pélalos, pícalos y mézclalos con el relleno frío y las aceitunas.
  - en: Heat the oven to 220 °C (425 °F). Roll the dough between sheets of parchment until as thin as a coin and cut 13 cm (5-inch) rounds, rerolling the scraps.
    fr: Préchauffez le four à 220 °C (425 °F). Entre des feuilles de papier cuisson, abaissez la pâte à l'épaisseur d'une pièce de monnaie et découpez des disques de 13 cm (5 po), en réutilisant les chutes.
    es: Precalienta el horno a 220 °C (425 °F). Estira la masa entre hojas de papel de horno hasta dejarla fina como una moneda y corta discos de 13 cm (5 pulgadas), aprovechando los recortes.
  - en: Put a heaped spoonful of filling on each, wet the rim and fold into a half-moon. Press shut, then turn the edge over itself in small pleats, like a rope.
    fr: Garnissez chaque disque d'une grosse cuillerée de farce, mouillez le bord et pliez en demi-lune. Soudez, puis repliez le bord sur lui-même à petits plis, comme une torsade.
    es: Pon una cucharada colmada de relleno en cada disco, moja el borde y dobla la masa en forma de media luna. Sella y haz el repulgue, plegando el borde sobre sí mismo como un cordón.
  - uses: [egg 1/3]
    timers: [{en: Empanadas, fr: Empanadas, es: Empanadas}]
    en: Set on a parchment-lined sheet pan, or more than one, and brush with the remaining egg, beaten. Bake for 20–22 minutes, one pan at a time, until well browned. Bite carefully, as the juice is hot.
    fr: Posez les empanadas sur une plaque tapissée de papier cuisson, ou sur plusieurs, et badigeonnez-les de l'œuf réservé, battu. Enfournez 20 à 22 minutes, une plaque à la fois, jusqu'à ce que les empanadas soient bien dorées. Attention au jus brûlant.
    es: Pon las empanadas en una bandeja con papel de horno, o en varias, y píntalas con el huevo restante, batido. Hornea cada bandeja por separado de 20 a 22 minutos, hasta que las empanadas estén bien doradas. Muerde con cuidado, que el jugo quema.
