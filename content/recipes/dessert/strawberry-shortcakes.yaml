title: {en: Strawberry shortcakes, fr: Shortcakes aux fraises, es: Shortcakes de fresas con nata}
short: {en: Shortcakes, fr: Shortcakes fraise, es: Shortcakes de fresa}
description:
  en: Crumbly butter biscuits, split and heaped with juicy berries and whipped cream.
  fr: De petits pains sablés débordant de fraises juteuses et de crème fouettée.
  es: Panecillos de mantequilla abiertos y colmados de fresas jugosas y nata montada.
cuisine: american
category: cake
picture:
  vessel: side-plate
  colour: sky
  layers:
    - {part: split-shortcake, at: [0, -2], size: 1.2}
    - {part: whip, at: [4, -58], size: 0.7}
    - {part: strawberry, at: [26, -62], size: 1.4, turn: 20}
vibes: [fresh, indulgent]
effort: medium
servings: 6
minutes: {active: 30, total: 65}
needs: [oven]
smallest: {servings: 2, because: dough}
ingredients:
  - {item: strawberry, amount: 700 g, prep: quartered}
  - {item: sugar, amount: 100 g}
  - {item: lemon-juice, amount: 1 tbsp}
  - {item: flour, amount: 250 g}
  - {item: baking-powder, amount: 1 tbsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: butter, amount: 100 g, prep: cold-cubed}
  - {item: buttermilk, amount: 180 ml, prep: cold}
  - {item: heavy-cream, amount: 240 ml, prep: cold}
  - {item: vanilla, amount: 1 tsp}
steps:
  - uses: [strawberry, sugar 1/2, lemon-juice]
    en: Heat the oven to 220 °C (425 °F). Toss the strawberries with half the sugar and the lemon juice, crushing a few, and leave them to give up their juice.
    fr: Préchauffez le four à 220 °C (425 °F). Mélangez les fraises avec la moitié du sucre et le jus de citron, écrasez-en quelques-unes et laissez macérer.
    es: Precalienta el horno a 220 °C (425 °F). Mezcla las fresas con el zumo de limón y la mitad del azúcar, aplastando unas pocas, y déjalas macerar para que suelten su jugo.
  - uses: [flour, baking-powder, salt, sugar 1/2, butter]
    en: Mix the flour, baking powder, salt and remaining sugar. Rub in the butter until the largest bits are the size of peas.
    fr: Mélangez la farine, la levure, le sel et le reste du sucre. Sablez avec le beurre en laissant des morceaux gros comme des petits pois.
    es: Mezcla la harina, la levadura, la sal y el resto del azúcar. Incorpora la mantequilla con los dedos hasta que queden trocitos del tamaño de un guisante.
  - uses: [buttermilk]
    en: Stir in the buttermilk with a fork, keeping back a little to glaze. Pat the shaggy dough out on parchment, fold it over and pat to 2.5 cm (1 inch) thick. Cut a square per person and brush the tops.
    fr: Réservez un peu de lait fermenté pour la dorure et incorporez le reste à la fourchette. Aplatissez la pâte sur du papier cuisson, repliez-la et ramenez-la à 2,5 cm (1 po) d'épaisseur. Coupez un carré par personne et dorez le dessus.
    es: Incorpora el suero de mantequilla con un tenedor, reservando un poco. Aplasta la masa sobre papel de horno, dóblala y déjala de 2,5 cm (1 pulgada) de grosor. Corta un cuadrado por persona y pinta la superficie con el suero reservado.
  - timers: [{en: Shortcakes, fr: Shortcakes, es: Panecillos}, {en: Shortcakes cooling, fr: Repos des shortcakes, es: Reposo de los panecillos}]
    en: Space them out on a baking sheet and bake for 14–16 minutes, until tall and golden. Cool on a rack for 15 minutes, until barely warm.
    fr: Espacez les carrés sur une plaque et enfournez 14 à 16 minutes, jusqu'à ce qu'ils soient levés et dorés. Laissez tiédir 15 minutes sur une grille.
    es: Coloca los cuadrados separados en una bandeja y hornea de 14 a 16 minutos, hasta que suban y se doren. Déjalos 15 minutos en una rejilla, hasta que estén apenas tibios.
  - uses: [heavy-cream, vanilla]
    en: Whip the cream and vanilla to soft peaks. Split the shortcakes, pile on the berries with their juice and the cream, and put the lids back.
    fr: Montez la crème avec la vanille en chantilly souple. Ouvrez les shortcakes, garnissez-les de fraises, de leur jus et de crème, puis replacez les chapeaux.
    es: Monta la nata con la vainilla sin que quede muy firme. Abre los panecillos, rellénalos con las fresas, su jugo y la nata, y vuelve a taparlos.
