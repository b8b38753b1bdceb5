title: {en: Stuffed grape leaves, fr: Feuilles de vigne farcies, es: Hojas de parra rellenas}
short: {en: Dolmades, fr: Feuilles de vigne, es: Dolmades}
description:
  en: Tender little rolls of rice, dill and mint, served cool with lots of lemon.
  fr: De petits rouleaux de riz à l'aneth et à la menthe, servis frais et bien citronnés.
  es: Rollitos tiernos de arroz, eneldo y menta, servidos fríos y con mucho limón.
cuisine: greek
category: vegetables
picture:
  vessel: plate
  layers:
    - {part: cucumber, n: 5, place: row, at: [-40, 54], spread: 18, turn: 35}
    - {part: tomato-wedge, n: 3, place: row, at: [42, 52], spread: 16, size: 1.2, turn: -35}
    - {part: vine-leaf-roll, n: 5, place: row, at: [0, -34], spread: 50, size: 1.12}
    - {part: vine-leaf-roll, n: 5, place: row, at: [0, 18], spread: 50, size: 1.12}
    - {part: citrus-slice, at: [0, -8], size: 1.1}
    - {part: dill, at: [0, 62]}
    - {part: nuts, n: 8, spread: 54, size: 0.7, colour: cream}
alsoFor: [lunch]
vibes: [fresh, adventurous]
effort: project
servings: 4
minutes: {active: 65, total: 165}
needs: []
smallest: {servings: 4, because: simmer}
pan: {kind: skillet, cm: [24]}
ingredients:
  - {item: grape-leaves, amount: 250 g}
  - {item: olive-oil, amount: 120 ml}
  - {item: onion, amount: 2, prep: finely-chopped}
  - {item: pine-nuts, amount: 40 g}
  - {item: short-grain-rice, amount: 250 g, prep: rinsed}
  - {item: salt, amount: 1 tsp}
  - {item: water, amount: 720 ml}
  - {item: spring-onion, amount: 5, prep: finely-chopped}
  - {item: dill, amount: 40 g, prep: snipped}
  - {item: mint, amount: 30 g, prep: snipped}
  - {item: lemon-zest, amount: 2 tsp}
  - {item: lemon-juice, amount: 6 tbsp}
  - {item: tomato, amount: 3, prep: in-wedges}
  - {item: cucumber, amount: 1, prep: in-rounds}
steps:
  - uses: [grape-leaves]
    timers: [{en: Leaves, fr: Feuilles de vigne, es: Escaldar las hojas}]
    en: Unroll and rinse the grape leaves, then blanch them in boiling water for 2 minutes, until supple. Snip off the stems. Use the torn ones to line a heavy {pan} pot.
    fr: Déroulez et rincez les feuilles de vigne, puis blanchissez-les 2 minutes à l'eau bouillante pour les assouplir. Coupez les queues. Avec les feuilles abîmées, tapissez une cocotte de {pan}.
    es: Desenrolla y enjuaga las hojas de parra y escáldalas en agua hirviendo 2 minutos, hasta que estén flexibles. Corta los rabitos. Forra con las hojas rotas una cazuela de {pan}.
  - uses: [olive-oil 1/2, onion, pine-nuts]
    timers: [{en: Onions, fr: Oignons, es: Cebolla}]
    en: In another pot, cook the onions and pine nuts in half the oil over medium heat for 8 minutes, until the onions are soft and the nuts blond.
    fr: Dans une autre casserole, faites revenir les oignons et les pignons dans la moitié de l'huile 8 minutes à feu moyen, jusqu'à ce que les oignons soient fondants et les pignons blonds.
    es: En otra cazuela, pocha las cebollas con los piñones en la mitad del aceite 8 minutos a fuego medio, hasta que la cebolla esté blanda y los piñones, dorados.
  - uses: [short-grain-rice, salt, water 1/3]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Add the rice, salt and a third of the water and simmer for 5 minutes, until the liquid has gone. The grains will still be hard.
    fr: Ajoutez le riz, le sel et le tiers de l'eau et laissez frémir 5 minutes, jusqu'à absorption. Les grains restent durs.
    es: Añade el arroz, la sal y un tercio del agua y cuece 5 minutos, hasta que no quede líquido. El grano seguirá duro.
  - uses: [spring-onion, dill 3/4, mint 2/3, lemon-zest]
    en: Let it cool a little, then mix in the scallions, most of the dill and mint, and the lemon zest.
    fr: Laissez tiédir, puis incorporez les oignons nouveaux, presque tout l'aneth et la menthe, et le zeste de citron.
    es: Deja templar y mezcla con las cebolletas finas, la mayor parte del eneldo y de la menta, y la ralladura de limón.
  - en: Lay a leaf veins up and put a small spoonful of rice near the stem. Fold in the sides and roll like a cigar, snug but with room for the rice to swell. Pack the rolls in the pot, seams down, in tight layers.
    fr: Étalez une feuille, nervures vers le haut, et déposez une petite cuillerée de riz à sa base. Rabattez les côtés et roulez en cigare, sans trop serrer, car le riz gonfle. Rangez les rouleaux dans la cocotte en couches serrées, pli dessous.
    es: Extiende cada hoja con los nervios hacia arriba y pon un poco de arroz en la base. Dobla los lados y enrolla como un puro, sin apretar mucho, porque el arroz se hincha. Coloca los rollitos en la cazuela, muy juntos y en capas, con el cierre hacia abajo.
  - uses: [olive-oil 1/2, lemon-juice 1/2, water 2/3]
    timers: [{en: Rolls, fr: Rouleaux, es: Rollitos}]
    en: Pour over the remaining oil and water and half the lemon juice. Weigh down with a heatproof plate, cover and simmer on low for 35–40 minutes, until leaf and rice are both tender.
    fr: Arrosez du reste d'huile et d'eau et de la moitié du jus de citron. Lestez d'une assiette résistant à la chaleur, couvrez et laissez frémir 35 à 40 minutes à feu doux, jusqu'à ce que feuilles et riz soient tendres.
    es: Riega con el resto del aceite y del agua y la mitad del zumo de limón. Pon encima un plato resistente al calor, tapa y cuece de 35 a 40 minutos a fuego suave, hasta que la hoja y el arroz estén tiernos.
  - timers: [{en: Cooling rolls, fr: Repos des rouleaux, es: Enfriar los rollitos}]
    en: Uncover and cool for 45 minutes, until the rolls are firm enough to lift. Refrigerate any that you will not eat straight away.
    fr: Découvrez et laissez refroidir 45 minutes, le temps que les rouleaux se raffermissent. Réfrigérez ceux que vous ne mangez pas tout de suite.
    es: Destapa y deja enfriar 45 minutos, hasta que los rollitos estén firmes. Guarda en la nevera los que no vayas a comer enseguida.
  - uses: [tomato, cucumber, lemon-juice 1/2, dill 1/4, mint 1/3]
    en: Arrange on a platter with the tomatoes and cucumber, and finish everything with the rest of the lemon juice, dill and mint.
    fr: Dressez sur un plat avec les tomates et le concombre, et terminez par le reste du jus de citron, de l'aneth et de la menthe.
    es: Dispón los rollitos en una fuente con los tomates y el pepino y alíñalo todo con el resto del zumo de limón, del eneldo y de la menta.
