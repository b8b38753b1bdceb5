title: {en: Scallion pancakes, fr: Galettes chinoises aux oignons nouveaux, es: Tortas chinas de cebolleta}
short: {en: Scallion pancakes, fr: Galettes chinoises, es: Tortas de cebolleta}
description:
  en: Hot-water dough, coiled and rolled into crisp, chewy, oniony layers.
  fr: Une pâte ébouillantée, roulée en escargot pour un feuilletage croustillant.
  es: Masa escaldada y enroscada, que se abre en capas crujientes y elásticas.
cuisine: chinese
category: pancakes
picture:
  vessel: plate
  colour: navy
  layers:
    - {part: scallion-wedge, at: [0, -42]}
    - {part: scallion-wedge, at: [-38, -20], turn: -62}
    - {part: scallion-wedge, at: [-38, 24], turn: -122}
    - {part: scallion-wedge, at: [0, 44], turn: 180}
    - {part: scallion-wedge, at: [38, -20], turn: 62}
    - {part: ramekin, at: [46, 34], colour: '#47200f', size: 1.2}
    - {part: spring-onion, n: 5, at: [46, 34], spread: 12}
vibes: [adventurous, comforting]
effort: project
servings: 4
minutes: {active: 55, total: 100}
needs: []
smallest: {servings: 2, because: dough}
ingredients:
  - {item: flour, amount: 300 g}
  - {item: water, amount: 180 ml, prep: boiling}
  - {item: sesame-oil, amount: 2 tbsp}
  - {item: five-spice, amount: 1/2 tsp}
  - {item: salt, amount: 1 tsp}
  - {item: vegetable-oil, amount: 4 tbsp}
  - {item: spring-onion, amount: 6, prep: thinly-sliced}
  - {item: soy-sauce, amount: 2 tbsp}
  - {item: rice-vinegar, amount: 2 tbsp}
  - {item: chili-flakes, amount: pinch}
steps:
  - uses: [flour, water]
    timers: [{en: Kneading the dough, fr: Pétrissage de la pâte, es: Amasado}, {en: Dough, fr: Repos de la pâte, es: Reposo de la masa}]
    en: Set aside a small handful of the flour and stir the boiling water into the rest. Once cool enough, knead for 5 minutes, until smooth. Cover and rest for 30 minutes, until very supple.
    fr: Réservez une petite poignée de farine et versez l'eau bouillante sur le reste en remuant. Dès que la pâte ne brûle plus, pétrissez-la 5 minutes, jusqu'à ce qu'elle soit lisse. Couvrez et laissez-la s'assouplir 30 minutes.
    es: Aparta un puñadito de harina y vierte el agua hirviendo sobre el resto, removiendo. Cuando la masa no queme, amásala 5 minutos, hasta que esté lisa. Tápala y déjala reposar 30 minutos, hasta que esté muy flexible.
  - uses: [sesame-oil, five-spice, salt]
    en: Stir the saved flour with the sesame oil, five-spice and salt to a runny paste, which will keep the layers apart.
    fr: Délayez la farine réservée avec l'huile de sésame, le cinq-épices et le sel. Ce mélange fluide séparera les feuillets.
    es: Mezcla la harina apartada con el aceite de sésamo, las cinco especias y la sal. Esta pasta fluida mantendrá separadas las capas.
  - uses: [vegetable-oil 1/4, spring-onion]
    en: Rub the counter and rolling pin with a little of the vegetable oil. Cut the dough into a piece per person and roll each into an almost see-through rectangle. Spread with the paste and scatter with the scallions.
    fr: Graissez le plan de travail et le rouleau avec un peu d'huile neutre. Divisez la pâte en autant de parts que de convives et abaissez chacune en un rectangle presque transparent. Badigeonnez du mélange à l'huile de sésame et parsemez d'oignons nouveaux.
    es: Engrasa la encimera y el rodillo con un poco del aceite de girasol. Divide la masa en una porción por persona y estira cada una en un rectángulo casi transparente. Úntalo con la pasta y reparte la cebolleta fina.
  - timers: [{en: Coils resting, fr: Repos des galettes, es: Reposo de las espirales}]
    en: Roll each up from a long side, then coil the rope like a snail and tuck the end under. Cover for 15 minutes, until relaxed.
    fr: Roulez chaque rectangle par le grand côté, puis enroulez le boudin en escargot en glissant le bout dessous. Laissez la pâte se détendre 15 minutes à couvert.
    es: Enrolla cada rectángulo por el lado largo y enrosca el cordón como un caracol, con la punta debajo. Tapa las espirales y déjalas reposar 15 minutos, hasta que la masa pierda tensión.
  - uses: [soy-sauce, rice-vinegar, chili-flakes]
    en: Mix the soy sauce, vinegar and chili flakes for dipping. Gently roll the coils into 18 cm (7-inch) rounds; a little scallion breaking through is fine.
    fr: Mélangez la sauce soja, le vinaigre et le piment pour faire la sauce. Abaissez doucement les escargots en disques de 18 cm (7 po), même si un peu d'oignon perce.
    es: Mezcla la salsa de soja, el vinagre y los copos de guindilla en un cuenco, para mojar. Estira las espirales con suavidad en discos de 18 cm (7 pulgadas); no importa que asome algo de cebolleta.
  - uses: [vegetable-oil 3/4]
    timers: [{en: Pancake, fr: Galette, es: Torta}]
    en: In a skillet, fry each in a share of the remaining oil over medium heat for 5–6 minutes, turning often, until crisp and spotted brown. Scrunch between spatulas to loosen the layers, cut up and dip.
    fr: À la poêle, cuisez chaque galette 5 à 6 minutes à feu moyen dans un peu d'huile neutre, en la retournant souvent, jusqu'à ce qu'elle soit dorée et croustillante. Tassez-la par les côtés avec des spatules pour décoller les feuillets, découpez-la et servez avec la sauce.
    es: En una sartén, fríe cada torta con parte del aceite de girasol a fuego medio, de 5 a 6 minutos y girándola a menudo, hasta que esté dorada y crujiente. Estrújala entre espátulas para abrir las capas, córtala y sírvela con la salsa.
