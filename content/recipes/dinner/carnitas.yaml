title: {en: Pork carnitas tacos, fr: Tacos de carnitas, es: Tacos de carnitas}
short: {en: Carnitas, fr: Carnitas, es: Carnitas}
description:
  en: Pork slowly cooked in lard and orange until it falls apart, then crisped for tacos.
  fr: Du porc confit au saindoux et à l'orange, effiloché puis grillé pour garnir des tacos.
  es: Cerdo confitado en manteca y naranja hasta deshacerse, y dorado al final para los tacos.
cuisine: mexican
category: tortillas
picture:
  vessel: square-dinner-plate
  colour: blue
  layers:
    - {part: warm-round, at: [-32, -26], size: 1.2}
    - {part: shreds, n: 12, place: heap, at: [-32, -26], spread: 23, size: 1.15}
    - {part: dice, of: onion, n: 9, at: [-32, -26], spread: 22, size: 0.8, colour: white}
    - {part: flat-leaf, n: 3, at: [-32, -26], spread: 20, size: 1.3}
    - {part: warm-round, at: [32, 28], size: 1.2}
    - {part: shreds, n: 12, place: heap, at: [32, 28], spread: 23, size: 1.15}
    - {part: dice, of: onion, n: 9, at: [32, 28], spread: 22, size: 0.8, colour: white}
    - {part: flat-leaf, n: 3, at: [32, 28], spread: 20, size: 1.3}
    - {part: chili, n: 2, at: [32, 28], spread: 18, size: 1.2, colour: green}
    - {part: citrus-wedge, at: [50, -48], size: 1.4, turn: 35, colour: lime}
    - {part: citrus-wedge, at: [-50, 52], size: 1.4, turn: 35, colour: orange}
alsoFor: [lunch]
vibes: [indulgent, comforting]
effort: project
servings: 6
minutes: {active: 35, total: 230}
needs: [oven]
smallest: {servings: 4, because: simmer}
ingredients:
  - {item: pork-shoulder, amount: 1.6 kg, prep: in-chunks}
  - {item: salt, amount: 3 tsp}
  - {item: dried-oregano, amount: 2 tsp}
  - {item: ground-cumin, amount: 1 tsp}
  - {item: orange, amount: 1, prep: quartered}
  - {item: onion, amount: 2}
  - {item: garlic-clove, amount: 6, prep: crushed}
  - {item: bay-leaf, amount: 3}
  - {item: lard, amount: 200 g, prep: melted}
  - {item: cilantro, amount: 30 g, prep: chopped}
  - {item: jalapeno, amount: 2, prep: seeded-chopped}
  - {item: lime, amount: 3}
  - {item: corn-tortilla, amount: 18}
steps:
  - uses: [pork-shoulder, salt 5/6, dried-oregano, ground-cumin]
    en: Heat the oven to 150 °C (300 °F). Rub the pork, fat and all, with the oregano, cumin and most of the salt, and pack it into a Dutch oven just big enough to hold it.
    fr: Préchauffez le four à 150 °C (300 °F). Frottez le porc, sans le dégraisser, avec l'origan, le cumin et presque tout le sel, et serrez-le dans une cocotte juste à sa taille.
    es: Precalienta el horno a 150 °C (300 °F). Sin quitarle la grasa, frota el cerdo con el orégano, el comino y casi toda la sal, y acomódalo en una cazuela de hierro en la que quepa justo.
  - uses: [orange, onion 1/2, garlic-clove, bay-leaf, lard]
    en: Squeeze the orange over the meat and wedge the peel in the gaps, along with half the onions in thick pieces, the garlic and the bay leaves. Pour the lard over everything.
    fr: Pressez l'orange sur la viande et glissez les écorces entre les morceaux, avec la moitié des oignons en quartiers, l'ail et le laurier. Arrosez de saindoux.
    es: Exprime la naranja sobre la carne y encaja las cáscaras en los huecos, con la mitad de las cebollas en trozos, los ajos y el laurel. Báñalo todo con la manteca.
  - timers: [{en: Pork, fr: Porc, es: Carnitas}]
    en: Cover and cook in the oven for 3 hours, until a fork twists in the meat with no effort.
    fr: Couvrez et laissez confire 3 heures au four, jusqu'à ce qu'une fourchette tourne dans la viande sans effort.
    es: Tapa y confita en el horno 3 horas, hasta que un tenedor gire en la carne sin esfuerzo.
  - uses: [onion 1/2, cilantro, jalapeno, lime 1/3, salt 1/6]
    en: Dice the remaining onion finely and rinse it. Mix with the cilantro, jalapeños, a good squeeze of lime and the rest of the salt.
    fr: Ciselez le reste d'oignon et rincez-le. Mélangez-le avec la coriandre, les piments, un bon trait de jus de citron vert et le reste du sel.
    es: Pica fina la cebolla restante y enjuágala. Mézclala con el cilantro, los jalapeños, un buen chorro de zumo de lima y el resto de la sal.
  - en: Lift the pork onto a rimmed baking sheet and pull it into rough pieces. Strain the liquid, let the fat rise, and moisten the meat with some of the juices and a few spoonfuls of fat.
    fr: Déposez le porc sur une plaque à rebords et effilochez-le grossièrement. Filtrez le liquide, laissez remonter le gras, puis arrosez la viande d'un peu de jus et de quelques cuillerées de graisse.
    es: Pasa el cerdo a una bandeja y desmenúzalo en trozos grandes. Cuela el líquido, deja que suba la grasa y riega la carne con parte del jugo y un poco de esa grasa.
  - timers: [{en: Crisping pork, fr: Porc sous le gril, es: Dorar las carnitas}]
    en: Broil on high for 8–10 minutes, tossing halfway, until the tips are dark and crunchy. If the meat is piled up, broil it in batches.
    fr: Passez sous le gril bien chaud 8 à 10 minutes, en remuant à mi-cuisson, jusqu'à ce que les bords de la viande soient bruns et croustillants. Si elle est entassée, faites plusieurs fournées.
    es: Dora la carne bajo el grill, al máximo, de 8 a 10 minutos, removiendo a media cocción, hasta que las puntas estén tostadas y crujientes. Si queda amontonada, hazlo por tandas.
  - uses: [corn-tortilla, lime 2/3]
    en: Soften the tortillas in a hot dry pan and fill with pork and the onion relish. Cut the remaining limes into wedges for the table.
    fr: Assouplissez les tortillas à sec dans une poêle bien chaude et garnissez-les de porc et de condiment à l'oignon. Servez avec les citrons verts restants, en quartiers.
    es: Ablanda las tortillas en una sartén bien caliente, sin aceite, y rellénalas con las carnitas y la cebolla aliñada. Sirve con las limas restantes en gajos.
