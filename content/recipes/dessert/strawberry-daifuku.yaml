title: {en: Strawberry daifuku, fr: Daifuku à la fraise, es: Daifuku de fresa}
short: {en: Daifuku, fr: Daifuku, es: Daifuku}
description:
  en: A whole juicy strawberry inside sweet bean paste and soft, stretchy mochi.
  fr: Une fraise entière enrobée de pâte de haricots rouges et d'un mochi tout souple.
  es: Una fresa entera envuelta en pasta dulce de judía y mochi blando y elástico.
cuisine: japanese
category: sweets
picture:
  vessel: side-plate
  colour: black
  layers:
    - {part: syrup-ball, of: glutinous-rice-flour, at: [4, -26], size: 2.1, colour: '#fbe9e8'}
    - {part: daifuku-half, at: [-42, 22], size: 1.08, turn: -6}
    - {part: daifuku-half, at: [42, 26], size: 1.08, turn: 6}
vibes: [adventurous, fresh]
effort: medium
servings: 6
minutes: {active: 35, total: 45}
needs: [microwave]
smallest: {servings: 3, because: dough}
ingredients:
  - {item: strawberry, amount: 6, prep: hulled, whole: true}
  - {item: red-bean-paste, amount: 150 g, prep: cold}
  - {item: glutinous-rice-flour, amount: 100 g}
  - {item: sugar, amount: 30 g}
  - {item: water, amount: 150 ml}
  - {item: cornstarch, amount: for dusting}
steps:
  - uses: [strawberry, red-bean-paste]
    en: Dry the strawberries well. Flatten a ball of bean paste for each and mold it around the fruit, leaving the tip bare. Keep in the fridge.
    fr: Séchez bien les fraises. Aplatissez une boule de pâte de haricots pour chacune et enrobez-en le fruit en laissant la pointe nue. Gardez au frais.
    es: Seca bien las fresas. Aplasta una bola de pasta de judía para cada una y envuelve con ella la fruta, dejando la punta al aire. Guarda las fresas en la nevera.
  - uses: [glutinous-rice-flour, sugar, water]
    timers: [{en: 'Mochi, stir', fr: Mochi à remuer, es: 'Mochi, remover'}]
    en: Whisk the rice flour, sugar and water in a glass bowl until smooth. Cover loosely and microwave at full power for 1 minute, until partly set, then stir with a wet spatula.
    fr: Fouettez la farine de riz, le sucre et l'eau dans un bol en verre. Couvrez sans fermer hermétiquement et passez 1 minute au micro-ondes à pleine puissance, jusqu'à ce que la pâte commence à prendre. Remuez à la spatule mouillée.
    es: Bate la harina de arroz, el azúcar y el agua en un bol de cristal hasta que no queden grumos. Tapa sin cerrar del todo y cuece 1 minuto en el microondas a máxima potencia, hasta que la masa empiece a cuajar. Remueve con una espátula mojada.
  - timers: [{en: Mochi, fr: Mochi, es: Mochi}]
    en: Microwave for 60–90 seconds more, until puffed and slightly translucent with no milky patches. A big batch takes longer, and a small one less time. Beat until glossy and elastic.
    fr: Remettez 60 à 90 secondes au micro-ondes, jusqu'à ce que la pâte soit gonflée, un peu translucide et sans trace laiteuse. Comptez plus de temps pour une grande quantité, moins pour une petite. Battez la pâte pour la rendre brillante et élastique.
    es: Cuece de 60 a 90 segundos más, hasta que la masa se hinche y esté algo translúcida, sin zonas lechosas. Si haces mucha cantidad tardará más, y si haces poca, menos. Trabájala hasta que quede brillante y elástica.
  - uses: [cornstarch]
    timers: [{en: Mochi cooling, fr: Repos du mochi, es: Reposo del mochi}]
    en: Scrape onto a tray thickly dusted with cornstarch and dust the top. Wait 5 minutes, until you can handle it, then cut a piece for each strawberry and stretch into palm-sized rounds.
    fr: Versez sur un plateau couvert de fécule et poudrez le dessus. Laissez tiédir 5 minutes, jusqu'à ce que la pâte ne brûle plus les doigts, puis coupez un morceau par fraise et étirez-le en un disque grand comme la paume.
    es: Vuélcala en una bandeja cubierta de maicena y espolvorea más por encima. Espera 5 minutos, hasta que no queme, corta un trozo por fresa y estira cada uno hasta formar un disco del tamaño de la palma de la mano.
  - en: Brush off the loose starch. Set a strawberry tip down on each round, draw up the edges and pinch shut. Turn over and round it in your hands.
    fr: Brossez l'excédent de fécule. Posez une fraise pointe en bas sur chaque disque, remontez les bords et pincez pour fermer. Retournez et arrondissez entre vos mains.
    es: Sacude la maicena sobrante. Pon una fresa con la punta hacia abajo en cada disco, sube los bordes y pellizca para cerrar. Da la vuelta a cada daifuku y redondéalo con las manos.
  - en: Serve the same day, cut open. Mochi is very chewy, so take small bites and do not give it to young children or anyone who has trouble swallowing.
    fr: Servez les daifukus le jour même, coupés en deux. Le mochi étant très collant, mangez-le par petites bouchées et n'en donnez ni aux jeunes enfants ni aux personnes qui ont du mal à avaler.
    es: Sírvelos el mismo día, cortados por la mitad. El mochi es muy pegajoso, así que cómelo a bocaditos y no se lo des a niños pequeños ni a quien trague con dificultad.
