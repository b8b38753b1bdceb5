title: {en: Tofu and broccoli stir-fry, fr: Tofu sauté au brocoli, es: Salteado de tofu y brócoli}
short: {en: Tofu and broccoli, fr: Tofu au brocoli, es: Tofu con brócoli}
description:
  en: Seared tofu and plenty of crisp vegetables in a thin, gingery soy glaze.
  fr: Du tofu doré et beaucoup de légumes croquants, à peine laqués de sauce soja au gingembre.
  es: Tofu dorado y mucha verdura crujiente con un glaseado ligero de soja y jengibre.
cuisine: chinese
category: stir-fry
picture:
  vessel: bowl
  colour: red
  layers:
    - {part: rice}
    - {part: sauce, at: [8, 6], spread: 60, colour: '#8a4a1e'}
    - {part: broccoli, n: 8, at: [8, 6], spread: 48, size: 1.45}
    - {part: pepper-strip, n: 7, at: [8, 6], spread: 46, size: 1.2}
    - {part: cheese-cube, n: 10, at: [8, 6], spread: 44, size: 1.55, colour: '#e5a84c'}
    - {part: seeds, n: 30, at: [8, 6], spread: 50}
alsoFor: [lunch]
vibes: [light]
effort: easy
servings: 4
minutes: {active: 30, total: 30}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: jasmine-rice, amount: 280 g, prep: rinsed}
  - {item: soy-sauce, amount: 4 tbsp}
  - {item: rice-vinegar, amount: 1 tbsp}
  - {item: brown-sugar, amount: 2 tsp}
  - {item: cornstarch, amount: 2 tsp}
  - {item: water, amount: 180 ml}
  - {item: firm-tofu, amount: 600 g, prep: cubed}
  - {item: salt, amount: 1/4 tsp}
  - {item: vegetable-oil, amount: 2 tbsp}
  - {item: broccoli, amount: 500 g, prep: in-florets}
  - {item: red-bell-pepper, amount: 1, prep: in-strips}
  - {item: garlic-clove, amount: 3, prep: finely-chopped}
  - {item: ginger, amount: 4 tsp, prep: finely-chopped}
  - {item: sesame-seeds, amount: 1 tbsp, prep: toasted}
steps:
  - uses: [jasmine-rice]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Boil the rice in plenty of water for 10–12 minutes, until tender, then drain and cover it. Carry on while it cooks.
    fr: Faites cuire le riz 10 à 12 minutes dans un grand volume d'eau bouillante, jusqu'à ce qu'il soit tendre, puis égouttez-le et couvrez-le. Poursuivez la recette pendant la cuisson.
    es: Cuece el arroz de 10 a 12 minutos en abundante agua hirviendo, hasta que esté tierno; escúrrelo y tápalo. Sigue con la receta mientras se hace.
  - uses: [soy-sauce, rice-vinegar, brown-sugar, cornstarch, water 2/3]
    en: Shake the soy sauce, vinegar, sugar, cornstarch and most of the water together in a jar.
    fr: Secouez dans un bocal la sauce soja, le vinaigre, la cassonade, la fécule et la plus grande partie de l'eau.
    es: Agita en un tarro la salsa de soja, el vinagre, el azúcar, la maicena y la mayor parte del agua.
  - uses: [firm-tofu, salt, vegetable-oil 1/2]
    timers: [{en: Tofu, fr: Tofu, es: Tofu}]
    en: Press the tofu dry in a cloth and sprinkle with the salt. Sear it in half the oil in a {pan} nonstick pan over medium-high heat for 8 minutes, until golden on several sides. Take it out.
    fr: Pressez le tofu dans un torchon pour le sécher, puis saupoudrez-le de sel. Dorez-le sur plusieurs faces dans la moitié de l'huile, 8 minutes à feu assez vif, dans une poêle antiadhésive de {pan}. Réservez.
    es: Seca el tofu con un paño y espolvoréalo con la sal. Dóralo por varias caras con la mitad del aceite, 8 minutos a fuego medio-alto, en una sartén antiadherente de {pan}. Sácalo.
  - uses: [broccoli, red-bell-pepper, water 1/3]
    timers: [{en: Broccoli, fr: Brocoli, es: Brócoli}]
    en: Add the broccoli, bell pepper and remaining water. Cover and steam for 3 minutes, until vivid and still snappy, adding a splash of water if needed. Uncover and let the pan cook dry.
    fr: Mettez le brocoli, le poivron et le reste de l'eau dans la poêle. Couvrez et laissez cuire 3 minutes, jusqu'à ce que les légumes soient d'une couleur vive et encore croquants, en rajoutant un peu d'eau au besoin. Découvrez et laissez le liquide s'évaporer.
    es: Echa el brócoli, el pimiento y el agua restante. Tapa y cuece 3 minutos, hasta que las verduras tengan un color vivo y sigan crujientes, añadiendo un chorrito de agua si hace falta. Destapa y deja que se evapore el líquido.
  - uses: [vegetable-oil 1/2, garlic-clove, ginger]
    en: Clear a space in the middle and fry the garlic and ginger there in the rest of the oil, just until fragrant.
    fr: Dégagez le centre de la poêle et faites-y revenir l'ail et le gingembre dans le reste d'huile, juste jusqu'à ce qu'ils embaument.
    es: Haz un hueco en el centro y sofríe ahí el ajo y el jengibre con el resto del aceite, solo hasta que suelten su aroma.
  - uses: [sesame-seeds]
    timers: [{en: Glaze, fr: Sauce, es: Glaseado}]
    en: Put back the tofu, shake the sauce again and pour it in. Toss for 1 minute, until it turns clear and clings, and sprinkle with the sesame seeds. Serve over the rice.
    fr: Remettez le tofu, secouez de nouveau la sauce et versez-la. Remuez 1 minute, jusqu'à ce qu'elle soit translucide et nappante, puis parsemez de sésame. Servez sur le riz.
    es: Devuelve el tofu a la sartén, agita otra vez la salsa y viértela. Saltea 1 minuto, hasta que la salsa se vuelva transparente y lo envuelva todo, y esparce el sésamo. Sirve sobre el arroz.
