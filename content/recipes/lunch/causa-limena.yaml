title: {en: Causa limeña, fr: Causa péruvienne au thon, es: Causa limeña}
short: {en: Causa limeña, fr: Causa limeña, es: Causa limeña}
description:
  en: Chilled layers of golden chili-lime potato, tuna and avocado.
  fr: Un dôme de purée froide au piment jaune, garni de thon et d'avocat.
  es: Capas frías de patata con ají amarillo y lima, atún y aguacate.
cuisine: peruvian
category: salad
picture:
  vessel: side-plate
  colour: navy
  layers:
    - {part: causa-tower, at: [0, 6], size: 1.15}
    - {part: avocado, n: 3, place: row, at: [-22, -34], spread: 9, size: 1.15, turn: -100}
    - {part: boiled-egg, at: [18, -36], size: 1.3, turn: -15}
    - {part: olive, n: 3, at: [62, 54], spread: [12, 6], size: 1.3}
vibes: [adventurous, fresh]
effort: project
servings: 4
minutes: {active: 35, total: 125}
needs: []
ingredients:
  - {item: potato, amount: 800 g, prep: peeled-chunks}
  - {item: egg, amount: 2, whole: true}
  - {item: aji-amarillo-paste, amount: 3 tbsp}
  - {item: vegetable-oil, amount: 3 tbsp}
  - {item: lime-juice, amount: 4 tbsp}
  - {item: salt, amount: 1 tsp}
  - {item: canned-tuna, amount: 240 g}
  - {item: mayonnaise, amount: 5 tbsp}
  - {item: red-onion, amount: 1/2, prep: finely-chopped}
  - {item: avocado, amount: 1, prep: sliced}
  - {item: black-olives, amount: 30 g}
steps:
  - uses: [potato, egg]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}, {en: Potatoes, fr: Pommes de terre, es: Patatas}]
    en: Lower the potatoes, a floury yellow kind, and the eggs into boiling water. After 10 minutes, move the hard eggs to cold water. Give the potatoes 8–10 minutes more, until they crumble.
    fr: Plongez les pommes de terre, jaunes et farineuses, et les œufs dans l'eau bouillante. Après 10 minutes, mettez les œufs durs dans l'eau froide. Laissez cuire les pommes de terre encore 8 à 10 minutes, jusqu'à ce qu'elles s'écrasent facilement.
    es: Echa en agua hirviendo los huevos y las patatas, de una variedad amarilla y harinosa. A los 10 minutos, pasa los huevos duros a agua fría. Deja las patatas de 8 a 10 minutos más, hasta que se desmenucen al pincharlas.
  - timers: [{en: Cooling potato, fr: Repos de la purée, es: Enfriar el puré}]
    en: Drain well and press through a ricer, or mash very smooth. Spread on a tray and leave for 10 minutes, until no longer steaming.
    fr: Égouttez bien les pommes de terre et passez-les au presse-purée. Étalez sur un plateau et laissez tiédir 10 minutes, jusqu'à ce que la purée ne fume plus.
    es: Escúrrelas bien y pásalas por el pasapurés o aplástalas hasta que no queden grumos. Extiende el puré en una bandeja y déjalo 10 minutos, hasta que no humee.
  - uses: [aji-amarillo-paste, vegetable-oil, lime-juice 3/4, salt]
    en: Knead in the ají amarillo, oil, most of the lime juice and the salt, until evenly yellow and as pliable as dough.
    fr: Pétrissez la purée avec l'ají amarillo, l'huile, le sel et la plus grande partie du jus de citron vert, jusqu'à obtenir une pâte souple et bien jaune.
    es: Amásalo con el ají amarillo, el aceite, la sal y la mayor parte del zumo de lima, hasta obtener una masa moldeable y de un amarillo uniforme.
  - uses: [canned-tuna, mayonnaise, red-onion, lime-juice 1/4]
    en: Mix the tuna with the mayonnaise, onion and remaining lime juice.
    fr: Mélangez le thon avec la mayonnaise, l'oignon et le reste du jus de citron vert.
    es: Mezcla el atún con la mayonesa, la cebolla y el resto del zumo.
  - uses: [avocado]
    timers: [{en: Causa, fr: Causa, es: Causa}]
    en: Line small bowls with plastic wrap. Press in half the potato, add the avocado and tuna, then seal with the rest of the potato. Refrigerate for 1 hour, until cold and firm.
    fr: Chemisez de petits bols de film alimentaire. Tassez-y la moitié de la purée, ajoutez l'avocat et le thon, puis recouvrez du reste de purée. Réfrigérez 1 heure, jusqu'à ce que la causa soit froide et ferme.
    es: Forra unos cuencos pequeños con film. Aprieta dentro la mitad de la masa, añade el aguacate y el atún y cubre con el resto de la masa. Refrigera 1 hora, hasta que la causa esté fría y firme.
  - uses: [black-olives]
    en: Turn out onto plates and lift off the wrap. Peel and quarter the eggs and arrange them on top with the olives.
    fr: Démoulez sur les assiettes et ôtez le film. Décorez avec les œufs, écalés et coupés en quartiers, et les olives.
    es: Desmolda en los platos y retira el film. Decora con los huevos, pelados y en cuartos, y las aceitunas.
