title: {en: Shoyu ramen, fr: Ramen shoyu, es: Ramen shoyu}
short: {en: Shoyu ramen, fr: Ramen shoyu, es: Ramen shoyu}
description:
  en: Clear homemade chicken broth with soy-glazed pork belly and a jammy egg.
  fr: Un bouillon de volaille maison, du porc laqué au soja et un œuf mollet mariné.
  es: Caldo claro de pollo hecho en casa, con panceta glaseada y huevo marinado.
cuisine: japanese
category: noodles
picture:
  vessel: bowl
  colour: red
  layers:
    - {part: broth, colour: '#a5601f'}
    - {part: nori-square, n: 2, place: row, at: [36, -50], spread: 12, size: 1.2, turn: 30}
    - {part: noodles, spread: 58}
    - {part: meat-slice, n: 3, place: fan, at: [-34, 12], spread: 20, size: 1.6, turn: 70, colour: '#e9c09c', accent: brown}
    - {part: boiled-egg, n: 2, place: row, at: [36, 24], spread: 18, size: 1.35, turn: 120}
    - {part: spring-onion, n: 18, place: heap, at: [0, -22], size: 1.2}
alsoFor: [dinner]
vibes: [cozy, adventurous, comforting]
effort: project
servings: 4
minutes: {active: 60, total: 285}
needs: []
smallest: {servings: 4, because: simmer}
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
  - {item: egg, amount: 4, whole: true}
  - {item: kombu, amount: 10 g}
  - {item: ramen-noodles, amount: 320 g}
  - {item: nori-sheet, amount: 1, prep: quartered}
steps:
  - uses: [chicken-wing, pork-belly, water]
    en: Put the chicken wings and the pork belly, in one piece, in a stockpot with the water. Bring slowly to a simmer over medium heat, skimming off all the foam. For a crowd, divide the ingredients among several pots.
    fr: Mettez les ailes de poulet et la poitrine de porc, en un seul morceau, dans un grand faitout avec l'eau. Portez lentement à frémissement, à feu moyen, en écumant avec soin. Pour une grande tablée, répartissez les ingrédients dans plusieurs faitouts.
    es: Pon en una olla las alitas, la panceta sin trocear y el agua. Llévalo todo despacio a un hervor suave, a fuego medio, retirando toda la espuma. Si preparas mucha cantidad, reparte los ingredientes entre varias ollas.
  - uses: [ginger, garlic-clove, spring-onion 1/2]
    timers: [{en: Pork, fr: Porc, es: Panceta}]
    en: Add the ginger, garlic and half the scallions. Keep at a bare simmer, uncovered, for 2 hours, until the pork is skewer-tender and both meats are well past 74 °C (165 °F). Top up with hot water to keep the meat covered. Boiling clouds the broth.
    fr: Ajoutez le gingembre, l'ail et la moitié des oignons nouveaux. Laissez à peine frémir 2 heures à découvert, jusqu'à ce que le porc soit fondant et les viandes bien au-delà de 74 °C (165 °F). Rajoutez de l'eau chaude pour qu'elles restent immergées. L'ébullition troublerait le bouillon.
    es: Añade el jengibre, el ajo y la mitad de las cebolletas finas. Cuece 2 horas a fuego muy suave y sin tapar, hasta que la panceta esté tierna y las carnes superen de sobra los 74 °C (165 °F). Añade agua caliente para que sigan cubiertas. Si el caldo hierve fuerte, se enturbia.
  - uses: [soy-sauce, mirin, sugar]
    timers: [{en: Tare, fr: Sauce tare, es: Tare}]
    en: Meanwhile, simmer the soy sauce, mirin and sugar for 2 minutes, until the smell of alcohol goes, and let it cool. This is the tare, which seasons everything.
    fr: Pendant ce temps, faites frémir la sauce soja, le mirin et le sucre 2 minutes, pour chasser l'alcool, et laissez refroidir. Cette sauce, appelée tare, assaisonnera tout le reste.
    es: Mientras, cuece la salsa de soja, el mirin y el azúcar 2 minutos a fuego suave, hasta que la mezcla no huela a alcohol, y déjala enfriar. Esta salsa es el tare, que lo sazonará todo.
  - uses: [egg]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Cook the eggs in boiling water for 7 minutes, for set whites and jammy yolks, then chill in ice water and peel. Use pasteurized eggs for anyone pregnant, very young, elderly or unwell.
    fr: Cuisez les œufs 7 minutes à l'eau bouillante pour les avoir mollets, refroidissez-les dans l'eau glacée et écalez-les. Prenez des œufs pasteurisés pour les femmes enceintes, les jeunes enfants et les personnes fragiles.
    es: Cuece los huevos 7 minutos en agua hirviendo, para que la clara cuaje y la yema quede melosa; enfríalos en agua con hielo y pélalos. Usa huevos pasteurizados para embarazadas, niños pequeños y personas mayores o enfermas.
  - timers: [{en: Pork and eggs, fr: Porc et œufs, es: Panceta y huevos}]
    en: Lift out the pork and let it cool until just warm. Put it in one bag and the eggs in another, and share the tare between them. Chill for 1 hour, turning once, until stained brown. Leave the broth simmering meanwhile, topping it up.
    fr: Sortez le porc et laissez-le tiédir. Mettez-le dans un sachet, les œufs dans un autre, et répartissez-y le tare. Laissez mariner 1 heure au frais en retournant une fois, jusqu'à ce que le porc et les œufs brunissent. Pendant ce temps, laissez frémir le bouillon en rajoutant de l'eau.
    es: Saca la panceta y deja que se temple. Mete la carne en una bolsa y los huevos en otra, y reparte el tare entre ambas. Refrigéralas 1 hora, dándoles la vuelta una vez, hasta que la carne y los huevos tomen color. Mientras, deja el caldo a fuego suave y repón el agua que pierda.
  - uses: [kombu]
    timers: [{en: Kombu, fr: Kombu, es: Kombu}]
    en: Take the broth off the heat and steep the kombu in it for 15 minutes, until soft. Strain into a clean pan, stir in the tare from the bags little by little, until well seasoned, and bring back to a boil.
    fr: Hors du feu, laissez infuser le kombu 15 minutes dans le bouillon, jusqu'à ce que l'algue soit souple. Filtrez dans une casserole propre, assaisonnez peu à peu avec le tare des sachets, en goûtant, et portez de nouveau à ébullition.
    es: Aparta el caldo del fuego e infusiona en él el kombu 15 minutos, hasta que se ablande. Cuela el caldo, sazónalo poco a poco con el tare de las bolsas, probando, y vuelve a llevarlo a ebullición.
  - timers: [{en: Sear pork, fr: Porc grillé, es: Dorar la panceta}]
    en: Slice the pork thinly and sear in a dry skillet over medium-high heat for 2 minutes, turning once, until hot and caramelized at the edges. Work in batches if need be.
    fr: Tranchez finement le porc et saisissez-le à sec dans une poêle 2 minutes à feu assez vif, en le retournant une fois, jusqu'à ce que les bords caramélisent. Procédez en plusieurs fois au besoin.
    es: Corta la panceta en lonchas finas y márcalas en una sartén sin aceite a fuego medio-alto, 2 minutos, dándoles la vuelta una vez, hasta que se caramelicen los bordes. Hazlo por tandas si no caben.
  - uses: [ramen-noodles]
    timers: [{en: Noodles, fr: Nouilles, es: Fideos}]
    en: Cook the noodles in plenty of unsalted boiling water for 3–4 minutes, until just springy. Shake dry and divide among warm bowls. Work in batches if need be.
    fr: Cuisez les nouilles 3 à 4 minutes dans beaucoup d'eau bouillante non salée, en les gardant fermes. Égouttez et répartissez dans des bols chauds. Procédez en plusieurs fois au besoin.
    es: Cuece los fideos en abundante agua hirviendo sin sal de 3 a 4 minutos, hasta que estén al dente. Escúrrelos bien y repártelos en cuencos calientes. Hazlo por tandas si hace falta.
  - uses: [spring-onion 1/2, nori-sheet]
    en: Ladle over the broth. Top with the pork, the halved eggs, the nori and the remaining scallions, finely sliced, and eat at once.
    fr: Versez le bouillon brûlant. Ajoutez le porc, les œufs coupés dans la longueur, le nori et le reste des oignons nouveaux, ciselés, et dégustez aussitôt.
    es: Vierte el caldo bien caliente sobre los fideos. Corona con la panceta, los huevos partidos por la mitad, el nori y el resto de las cebolletas finas en aritos, y sirve enseguida.
