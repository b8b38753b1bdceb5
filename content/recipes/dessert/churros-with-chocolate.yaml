title: {en: Churros with chocolate, fr: Churros et chocolat chaud épais, es: Churros con chocolate}
short: {en: Churros, fr: Churros, es: Churros}
description:
  en: Hot, crisp ridges of fried dough, with thick chocolate for dunking.
  fr: Des churros brûlants et croustillants, à tremper dans un chocolat bien épais.
  es: Recién fritos y crujientes, con un chocolate bien espeso para mojar.
cuisine: spanish
category: pastry
picture:
  vessel: plate
  colour: blue
  layers:
    - {part: churro-stick, n: 4, place: row, at: [-16, 14], spread: 36, turn: 25, size: 1.2}
    - {part: ramekin, at: [46, -40], colour: chocolate, size: 1.6}
    - {part: churro-stick, at: [6, 4], turn: -48, size: 1.15}
alsoFor: [breakfast, snack]
vibes: [indulgent, cozy]
effort: medium
servings: 4
minutes: {active: 45, total: 55}
needs: [deep-frying]
smallest: {servings: 2, because: dough}
ingredients:
  - {item: water, amount: 300 ml}
  - {item: salt, amount: 1/2 tsp}
  - {item: flour, amount: 200 g}
  - {item: cornstarch, amount: 1 tbsp}
  - {item: milk, amount: 480 ml}
  - {item: sugar, amount: 50 g}
  - {item: dark-chocolate, amount: 150 g, prep: chopped}
  - {item: vegetable-oil, amount: for frying}
steps:
  - uses: [water, salt, flour]
    timers: [{en: Dough, fr: Repos de la pâte, es: Templar la masa}]
    en: Bring the water and salt to a full boil. Off the heat, tip in all the flour and beat with a wooden spoon to a stiff, smooth dough. Leave for 10 minutes, until cool enough to handle.
    fr: Portez l'eau et le sel à franche ébullition. Hors du feu, jetez-y toute la farine et battez à la cuillère en bois pour obtenir une pâte ferme et lisse. Laissez tiédir 10 minutes, jusqu'à ce qu'elle ne brûle plus les doigts.
    es: Calienta el agua con la sal hasta que hierva a borbotones. Fuera del fuego, echa la harina de golpe y trabaja con una cuchara de madera hasta tener una masa firme y lisa. Déjala 10 minutos, hasta que no queme.
  - uses: [cornstarch, milk, sugar 1/2, dark-chocolate]
    timers: [{en: Chocolate, fr: Chocolat, es: Chocolate}]
    en: Whisk the cornstarch into the cold milk with half the sugar and bring to a simmer over medium heat, stirring. Add the chocolate and stir over low heat for 3 minutes, until thick. Cover and set aside.
    fr: Délayez la fécule dans le lait froid avec la moitié du sucre et portez à frémissement à feu moyen, en remuant. Ajoutez le chocolat et remuez 3 minutes à feu doux, jusqu'à épaississement. Couvrez et réservez.
    es: Disuelve la maicena en la leche fría con la mitad del azúcar y llévala a un hervor suave a fuego medio, removiendo. Añade el chocolate y remueve a fuego bajo 3 minutos, hasta que espese. Tapa y reserva.
  - en: Knead the dough briefly and pack it, with no air pockets, into a churro press or strong piping bag with a star tip. Pipe finger-thick lengths onto parchment. The ridges matter, as smooth churros can burst in the oil.
    fr: Pétrissez un peu la pâte et tassez-la, sans bulles d'air, dans une presse à churros ou une poche solide à douille cannelée. Dressez des bâtons épais comme un doigt sur du papier cuisson. Sans cannelures, les churros peuvent éclater dans l'huile.
    es: Trabaja un poco la masa y métela bien apretada, sin dejar aire, en una churrera o una manga resistente con boquilla de estrella. Forma tiras de un dedo de grosor sobre papel de horno. Las estrías importan, porque un churro liso puede reventar en el aceite.
  - uses: [vegetable-oil]
    en: Pour oil 4 cm (1½ inches) deep into a tall, heavy pot, keeping it well under half full. Heat to 190 °C (375 °F) over medium-high heat.
    fr: Versez 4 cm (1½ po) d'huile dans une cocotte haute, en restant bien sous la mi-hauteur. Chauffez à 190 °C (375 °F) à feu assez vif.
    es: Vierte 4 cm (1½ pulgadas) de aceite en una cazuela alta, sin llegar a media altura. Caliéntalo a 190 °C (375 °F) a fuego medio-alto.
  - timers: [{en: Churros, fr: Churros, es: Churros}]
    en: Lower in a few churros at a time, standing back, and fry for 3–4 minutes, turning once, until deep gold and crisp. Drain on paper towels.
    fr: Plongez-y quelques churros à la fois, en prenant garde aux projections, et faites-les frire 3 à 4 minutes en les retournant, jusqu'à ce qu'ils soient bien dorés et croustillants. Égouttez sur du papier absorbant.
    es: Introduce pocos churros cada vez, sin acercarte, porque el aceite salpica, y fríelos de 3 a 4 minutos, dándoles la vuelta, hasta que estén dorados y crujientes. Escúrrelos en papel de cocina.
  - uses: [sugar 1/2]
    en: Sprinkle with the remaining sugar. Rewarm the chocolate, pour it into cups and dunk.
    fr: Saupoudrez du reste du sucre. Réchauffez le chocolat, versez-le dans des tasses et trempez-y les churros.
    es: Espolvorea los churros con el resto del azúcar. Recalienta el chocolate y sírvelo en tazas para mojarlos.
