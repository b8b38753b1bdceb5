title: {en: Sticky gochujang tofu with rice, fr: Riz et tofu laqué au gochujang, es: Tofu glaseado al gochujang con arroz}
short: {en: Gochujang tofu, fr: Tofu au gochujang, es: Tofu con gochujang}
description:
  en: Crisp tofu in a sweet chili glaze, with cool cucumber.
  fr: Du tofu croustillant laqué d'une sauce douce et pimentée, avec du concombre frais.
  es: Tofu crujiente con un glaseado dulce y picante, y pepino fresco.
cuisine: korean
category: rice
picture:
  vessel: stoneware-bowl
  colour: teal
  layers:
    - {part: rice}
    - {part: cucumber, n: 6, place: fan, at: [-36, -36], spread: 30, size: 1.35, turn: -45}
    - {part: ladled, at: [16, 16], spread: 46, colour: '#a82410'}
    - {part: seared-cube, n: 10, at: [14, 14], spread: 36, size: 1.4, colour: '#f08a3c', accent: '#c42c12'}
vibes: [adventurous, cozy]
effort: easy
servings: 4
minutes: {active: 20, total: 25}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: rice, amount: 300 g, prep: rinsed}
  - {item: water, amount: 540 ml}
  - {item: firm-tofu, amount: 600 g, prep: cubed}
  - {item: cornstarch, amount: 3 tbsp}
  - {item: vegetable-oil, amount: 3 tbsp}
  - {item: gochujang, amount: 2 tbsp}
  - {item: soy-sauce, amount: 3 tbsp}
  - {item: maple-syrup, amount: 3 tbsp}
  - {item: rice-vinegar, amount: 2 tbsp}
  - {item: cucumber, amount: 1, prep: in-thin-rounds}
steps:
  - uses: [rice, water]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Bring the rice and water to a boil in a saucepan. Cover and cook on low for 15 minutes, until the water is absorbed, adding a splash more if the rice dries too soon. Leave covered off the heat. Prepare the rest while it cooks.
    fr: Portez le riz et l'eau à ébullition dans une casserole. Couvrez et laissez cuire 15 minutes à feu doux, jusqu'à absorption, en ajoutant un peu d'eau si le riz sèche trop vite. Gardez à couvert hors du feu. Préparez la suite pendant la cuisson.
    es: Lleva a ebullición el arroz con el agua en un cazo. Tapa y cuece 15 minutos a fuego suave, hasta que se absorba el agua; añade un chorrito más si el arroz se seca antes de tiempo. Déjalo tapado fuera del fuego. Prepara lo demás mientras se hace.
  - uses: [firm-tofu, cornstarch, vegetable-oil]
    timers: [{en: Tofu, fr: Tofu, es: Tofu}]
    en: Pat the tofu dry and toss with the cornstarch. Fry in the oil in a {pan} nonstick skillet over medium-high heat for 10 minutes, turning now and then, until crisp.
    fr: Épongez le tofu et enrobez-le de fécule. Faites-le dorer dans l'huile 10 minutes à feu assez vif, dans une poêle antiadhésive de {pan}, en le retournant de temps en temps, jusqu'à ce qu'il croustille.
    es: Seca el tofu y rebózalo en la maicena. En una sartén antiadherente de {pan}, dóralo en el aceite 10 minutos a fuego medio-alto, dándole la vuelta de vez en cuando, hasta que esté crujiente.
  - uses: [gochujang, soy-sauce, maple-syrup, rice-vinegar, cucumber]
    en: Mix the gochujang, soy sauce, syrup and vinegar. Pour over the tofu on low heat and toss until sticky. Serve on the rice with the cucumber.
    fr: Mélangez le gochujang, la sauce soja, le sirop et le vinaigre. Versez sur le tofu à feu doux et remuez jusqu'à ce qu'il soit laqué. Servez sur le riz avec le concombre.
    es: Mezcla el gochujang, la salsa de soja, el sirope y el vinagre. Baja el fuego, vierte la mezcla sobre el tofu y remueve hasta que quede glaseado. Sirve sobre el arroz, con el pepino.
