title: {en: Shoyu ramen, fr: Ramen shoyu, es: Ramen shoyu}
short: {en: Shoyu ramen, fr: Ramen shoyu, es: Ramen shoyu}
description:
  en: Clear homemade chicken broth with soy-glazed pork belly and a jammy egg.
  fr: Un bouillon de volaille maison, du porc laqué au soja et un œuf mollet mariné.
  es: Caldo claro de pollo hecho en casa, con panceta glaseada y huevo marinado.
cuisine: japanese
category: noodles
vibes: [cozy, adventurous, comforting]
effort: project
servings: 4
minutes: {active: 55, total: 270}
needs: []
ingredients:
  - {item: chicken-wing, amount: 1 kg}
  - {item: pork-belly, amount: 500 g}
  - {item: water, amount: 2.4 l}
  - {item: ginger, amount: 30 g, prep: sliced}
  - {item: garlic-clove, amount: 4, prep: crushed}
  - {item: spring-onion, amount: 4}
  - {item: soy-sauce, amount: 180 ml}
  - {item: mirin, amount: 60 ml}
  - {item: sugar, amount: 2 tsp}
  - {item: egg, amount: 4}
  - {item: kombu, amount: 10 g}
  - {item: ramen-noodles, amount: 320 g}
  - {item: nori-sheet, amount: 1, prep: quartered}
steps:
  - uses: [chicken-wing, pork-belly, water]
    en: Put the chicken wings and the pork belly, in one piece, in a stockpot with the water. Bring slowly to a simmer over medium heat, skimming off all the foam.
    fr: Mettez les ailes de poulet et la poitrine de porc entière dans un grand faitout avec l'eau. Portez lentement à frémissement, à feu moyen, en écumant avec soin.
    es: Pon las alitas y la panceta, en una pieza, en una olla con el agua. Llévala despacio a un hervor suave, a fuego medio, retirando toda la espuma.
  - uses: [ginger, garlic-clove, spring-onion 1/2]
    timers: [{en: Pork, fr: Porc, es: Panceta}]
    en: Add the ginger, garlic and half the spring onions. Keep at a bare simmer, uncovered, for 2 hours, until the pork is skewer-tender and both meats are well past 74 °C (165 °F). Boiling clouds the broth.
    fr: Ajoutez le gingembre, l'ail et la moitié des oignons. Laissez à peine frémir 2 heures à découvert, jusqu'à ce que le porc soit fondant et les viandes bien au-delà de 74 °C (165 °F). L'ébullition troublerait le bouillon.
    es: Añade el jengibre, el ajo y la mitad de las cebolletas. Cuece muy suave y sin tapar 2 horas, hasta que la panceta esté tierna y las carnes pasen de sobra los 74 °C (165 °F). Si hierve fuerte, se enturbia.
  - uses: [soy-sauce, mirin, sugar]
    timers: [{en: Seasoning, fr: Tare, es: Tare}]
    en: Meanwhile, simmer the soy sauce, mirin and sugar for 2 minutes, until the smell of alcohol goes, and let it cool. This is the tare, which seasons everything.
    fr: Pendant ce temps, faites frémir la sauce soja, le mirin et le sucre 2 minutes, pour chasser l'alcool, et laissez refroidir. C'est le tare, qui assaisonnera tout le reste.
    es: Mientras, hierve suave la salsa de soja, el mirin y el azúcar 2 minutos, hasta que no huela a alcohol, y deja enfriar. Es el tare, que lo sazonará todo.
  - uses: [egg]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Boil the eggs for 7 minutes, for set whites and jammy yolks, then chill in ice water and peel. Use pasteurized eggs for anyone pregnant, very young, elderly or unwell.
    fr: Cuisez les œufs 7 minutes à l'eau bouillante pour les avoir mollets, refroidissez-les dans l'eau glacée et écalez-les. Prenez des œufs pasteurisés pour les femmes enceintes, les jeunes enfants et les personnes fragiles.
    es: Cuece los huevos 7 minutos, para que la yema quede melosa, enfríalos en agua con hielo y pélalos. Usa huevos pasteurizados para embarazadas, niños pequeños, mayores o personas delicadas.
  - timers: [{en: Marinating, fr: Marinade, es: Marinado}]
    en: Lift out the pork, let it stop steaming and put it in a bag with the eggs and the tare. Chill for 1 hour, turning once, until stained brown. Leave the broth simmering meanwhile.
    fr: Sortez le porc, laissez-le tiédir et enfermez-le dans un sachet avec les œufs et le tare. Laissez mariner 1 heure au frais en retournant le sachet, jusqu'à ce que tout soit coloré. Le bouillon continue de frémir.
    es: Saca la panceta, deja que se temple y métela en una bolsa con los huevos y el tare. Enfría 1 hora, dándole la vuelta, hasta que se tiñan. El caldo sigue cociendo mientras tanto.
  - uses: [kombu]
    timers: [{en: Kombu, fr: Kombu, es: Kombu}]
    en: Take the broth off the heat and steep the kombu in it for 15 minutes, until soft. Strain into a clean pan, stir in the tare from the bag little by little, until well seasoned, and bring back to a boil.
    fr: Hors du feu, laissez infuser le kombu 15 minutes dans le bouillon, jusqu'à ce qu'il soit souple. Filtrez, assaisonnez peu à peu avec le tare du sachet, en goûtant, et portez de nouveau à ébullition.
    es: Aparta el caldo del fuego e infusiona el kombu 15 minutos, hasta que se ablande. Cuélalo, sazónalo poco a poco con el tare de la bolsa, probando, y vuelve a llevarlo a ebullición.
  - timers: [{en: Searing, fr: Porc grillé, es: Dorar panceta}]
    en: Slice the pork thinly and sear in a dry frying pan over medium-high heat for 2 minutes, turning once, until hot and caramelized at the edges.
    fr: Tranchez finement le porc et saisissez-le à sec 2 minutes à feu assez vif, en le retournant, jusqu'à ce que les bords caramélisent.
    es: Corta la panceta en lonchas y márcalas en una sartén sin aceite a fuego medio-alto, 2 minutos entre ambas caras, hasta que se caramelicen los bordes.
  - uses: [ramen-noodles]
    timers: [{en: Noodles, fr: Nouilles, es: Fideos}]
    en: Cook the noodles in plenty of unsalted boiling water for 3–4 minutes, until just springy. Shake dry and divide among warm bowls.
    fr: Cuisez les nouilles 3 à 4 minutes dans beaucoup d'eau bouillante non salée, en les gardant fermes. Égouttez et répartissez dans des bols chauds.
    es: Cuece los fideos en abundante agua sin sal de 3 a 4 minutos, hasta que estén al dente. Escúrrelos bien y repártelos en cuencos calientes.
  - uses: [spring-onion 1/2, nori-sheet]
    en: Ladle over the broth. Top with the pork, the halved eggs, the nori and the remaining spring onions, finely sliced, and eat at once.
    fr: Versez le bouillon brûlant. Garnissez de porc, des œufs coupés par le milieu, de nori et du reste des oignons ciselés, et dégustez aussitôt.
    es: Vierte el caldo bien caliente. Corona con la panceta, los huevos partidos, el nori y el resto de las cebolletas en aros finos, y sirve enseguida.
