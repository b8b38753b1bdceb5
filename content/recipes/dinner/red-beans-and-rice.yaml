title: {en: Quick red beans and rice, fr: Haricots rouges et riz à la louisianaise, es: Alubias rojas con arroz al estilo de Luisiana}
short: {en: Red beans and rice, fr: Haricots rouges, es: Alubias con arroz}
description:
  en: Louisiana's Monday supper, made fast with canned beans and smoked sausage.
  fr: Le plat du lundi en Louisiane, en version rapide, à la saucisse fumée.
  es: La cena de los lunes en Luisiana, en versión rápida, con salchicha ahumada.
cuisine: american
category: pulses
picture:
  vessel: stoneware-bowl
  colour: sky
  layers:
    - {part: sauce, colour: '#8f3422'}
    - {part: beans, n: 70, size: 1.5, colour: '#9c2c24'}
    - {part: dice, of: green-bell-pepper, n: 12, colour: green}
    - {part: sausage-slice, n: 8, place: ring, spread: 56, size: 1.45, colour: '#c9744c'}
    - {part: rice, spread: 32}
vibes: [cozy, comforting]
effort: easy
servings: 4
minutes: {active: 20, total: 35}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: smoked-sausage, amount: 350 g, prep: in-rounds}
  - {item: onion, amount: 1, prep: chopped}
  - {item: green-bell-pepper, amount: 1, prep: diced}
  - {item: celery-stalk, amount: 2, prep: finely-diced}
  - {item: rice, amount: 280 g}
  - {item: salt, amount: to taste}
  - {item: smoked-paprika, amount: 2 tsp}
  - {item: dried-thyme, amount: 1 tsp}
  - {item: kidney-beans, amount: 720 g}
  - {item: chicken-stock, amount: 420 ml}
  - {item: hot-sauce, amount: to serve}
steps:
  - uses: [vegetable-oil, smoked-sausage, onion, green-bell-pepper, celery-stalk]
    timers: [{en: Sausage, fr: Saucisse, es: Salchicha}]
    en: Put a pot of water on to boil. Fry the sausage, onion, bell pepper and celery in the oil in a deep {pan} pan over medium-high heat for 7 minutes, until browning.
    fr: Mettez une casserole d'eau à bouillir. Dans une sauteuse de {pan}, faites dorer la saucisse, l'oignon, le poivron et le céleri dans l'huile 7 minutes à feu assez vif.
    es: Pon a hervir una olla de agua. En una cazuela de {pan}, sofríe en el aceite la salchicha, la cebolla, el pimiento y el apio 7 minutos a fuego medio-alto, hasta que se doren.
  - uses: [rice, salt]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Salt the boiling water and cook the rice for 13 minutes, until tender, then drain.
    fr: Salez l'eau bouillante et cuisez-y le riz 13 minutes, jusqu'à ce qu'il soit tendre, puis égouttez-le.
    es: Sala el agua hirviendo, cuece el arroz 13 minutos, hasta que esté tierno, y escúrrelo.
  - uses: [smoked-paprika, dried-thyme, kidney-beans, chicken-stock]
    timers: [{en: Beans, fr: Haricots, es: Alubias}]
    en: Meanwhile, add the paprika, thyme, beans and stock to the sausage. Simmer for 12 minutes, until the vegetables are soft and the sausage reaches 71 °C (160 °F).
    fr: Pendant ce temps, ajoutez à la saucisse le paprika, le thym, les haricots et le bouillon. Laissez mijoter 12 minutes, jusqu'à ce que les légumes soient tendres et que la saucisse atteigne 71 °C (160 °F).
    es: Mientras, añade a la cazuela el pimentón, el tomillo, las alubias y el caldo. Cuece 12 minutos, hasta que las verduras estén tiernas y la salchicha alcance 71 °C (160 °F).
  - uses: [salt, hot-sauce]
    en: Mash some of the beans against the pan until the sauce is creamy. Check the salt and serve over the rice with hot sauce.
    fr: Écrasez une partie des haricots pour lier la sauce. Rectifiez l'assaisonnement et servez sur le riz, avec la sauce piquante.
    es: Aplasta parte de las alubias contra la cazuela hasta que el caldo quede cremoso. Ajusta de sal y sirve sobre el arroz, con salsa picante.
