title: {en: Sea bream baked on potatoes and fennel, fr: Dorade au four sur lit de fenouil et pommes de terre, es: Dorada al horno con patatas e hinojo}
short: {en: Baked sea bream, fr: Dorade au four, es: Dorada al horno}
description:
  en: Whole fish roasted with lemon over thin vegetables that catch its juices.
  fr: Un poisson entier rôti au citron, sur des légumes émincés qui s'imprègnent de son jus.
  es: Pescado entero asado con limón sobre una cama de verduras que recoge su jugo.
cuisine: spanish
category: fish
picture:
  vessel: baking-dish
  colour: blue
  layers:
    - {part: sauce, colour: '#f3dc98'}
    - {part: disc, of: potato, n: 26, size: 1.6, colour: '#f6dc8c', accent: golden}
    - {part: onion-sliver, n: 14, size: 1.3, colour: '#e3eab8'}
    - {part: baked-whole-fish, size: 1.12, turn: -22}
    - {part: citrus-slice, n: 3, place: row, at: [0, 0], spread: 21, size: 0.7, turn: -22}
    - {part: citrus-slice, at: [50, 40], size: 1.2}
    - {part: citrus-slice, at: [-52, -40], size: 1.2}
    - {part: herbs, n: 26}
vibes: [light, fresh]
effort: medium
servings: 4
minutes: {active: 20, total: 70}
needs: [oven]
smallest: {servings: 2, because: whole}
pan: {kind: dish, cm: [28, 38]}
ingredients:
  - {item: potato, amount: 600 g, prep: peeled-sliced}
  - {item: fennel-bulb, amount: 2, prep: thinly-sliced}
  - {item: olive-oil, amount: 3 tbsp}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: white-wine, amount: 120 ml}
  - {item: sea-bream, amount: 1400 g, prep: patted-dry}
  - {item: lemon, amount: 2}
  - {item: parsley, amount: 25 g, prep: finely-chopped}
  - {item: garlic-clove, amount: 1, prep: finely-grated}
steps:
  - uses: [potato, fennel-bulb, olive-oil 1/3, salt 1/2, white-wine]
    en: Heat the oven to 200 °C (400 °F). In a {pan} roasting pan, toss the potatoes and fennel with a little of the oil and half the salt. Spread them thinly and pour in the wine.
    fr: Préchauffez le four à 200 °C (400 °F). Dans un plat de {pan}, mélangez les pommes de terre et le fenouil avec une partie de l'huile et la moitié du sel. Étalez en couche mince et versez le vin.
    es: Precalienta el horno a 200 °C (400 °F). En una fuente de {pan}, mezcla las patatas y el hinojo con parte del aceite y la mitad de la sal. Extiéndelos en una capa fina y riega con el vino.
  - timers: [{en: Vegetables, fr: Légumes, es: Verduras}]
    en: Cover with foil and bake for 25 minutes, until a fork goes almost through the potatoes.
    fr: Couvrez de papier d'aluminium et enfournez 25 minutes, jusqu'à ce que les pommes de terre soient presque tendres.
    es: Tapa con papel de aluminio y hornea 25 minutos, hasta que las patatas estén casi tiernas.
  - uses: [sea-bream, olive-oil 1/3, salt 1/2, lemon 1/2]
    en: Meanwhile, slash the scaled and gutted bream to the bone on both sides. Rub inside and out with more oil and the remaining salt. Slice half the lemons and tuck the slices into the cuts and bellies.
    fr: Pendant ce temps, entaillez les dorades, écaillées et vidées, jusqu'à l'arête sur les deux faces. Frottez-les dedans et dehors d'un peu d'huile et du reste du sel. Émincez la moitié des citrons et glissez les rondelles dans les entailles et le ventre.
    es: Mientras, haz unos cortes hasta la espina en ambos lados de las doradas, ya limpias y sin escamas. Úntalas por dentro y por fuera con más aceite y la sal restante. Corta la mitad de los limones en rodajas y mételas en los cortes y en el vientre.
  - timers: [{en: Fish, fr: Poisson, es: Pescado}]
    en: Lay the fish on the vegetables and bake uncovered for 20–25 minutes, until the flesh is opaque and lifts cleanly from the backbone.
    fr: Couchez les poissons sur les légumes et enfournez 20 à 25 minutes à découvert, jusqu'à ce que la chair soit opaque et se détache de l'arête.
    es: Pon el pescado sobre las verduras y hornea sin tapar de 20 a 25 minutos, hasta que la carne esté opaca y se separe bien de la espina.
  - uses: [lemon 1/2, parsley, garlic-clove, olive-oil 1/3]
    en: Squeeze the remaining lemon and mix with the parsley, garlic and last of the oil. Lift the fillets off the bone, set them on the vegetables and spoon the dressing over.
    fr: Pressez le reste des citrons et mélangez le jus avec le persil, l'ail et le reste de l'huile. Levez les filets, servez-les sur les légumes et arrosez-les de cette sauce.
    es: Exprime el limón restante y mezcla el zumo con el perejil, el ajo y el resto del aceite. Saca los lomos, sírvelos sobre las verduras y riégalos con el aliño.
