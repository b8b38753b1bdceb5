title: {en: Mapo tofu with shiitake, fr: Mapo tofu aux shiitakés, es: Mapo tofu con shiitake}
short: {en: Mapo tofu, fr: Mapo tofu, es: Mapo tofu}
description:
  en: Trembling tofu in a hot, tongue-numbing Sichuan sauce, with mushrooms for the meat.
  fr: Du tofu soyeux dans une sauce végétale à la sichuanaise, qui pique et engourdit la langue.
  es: Tofu sedoso en una salsa de Sichuan que pica y adormece la lengua, con setas en vez de carne.
cuisine: chinese
category: stir-fry
picture:
  vessel: stoneware-bowl
  colour: blue
  layers:
    - {part: broth, colour: '#b52812', accent: '#f0701c'}
    - {part: cheese-cube, n: 24, size: 1.7, colour: '#fbdcac'}
    - {part: flakes, n: 20, size: 1.6, colour: '#a81c0c'}
    - {part: dice, of: shiitake, n: 18, size: 1, colour: '#5c301c'}
    - {part: spring-onion, n: 16, spread: 52, size: 1.2}
vibes: [adventurous, cozy]
effort: easy
servings: 4
minutes: {active: 35, total: 35}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: jasmine-rice, amount: 300 g, prep: rinsed}
  - {item: water, amount: 480 ml}
  - {item: sichuan-pepper, amount: 2 tsp}
  - {item: vegetable-oil, amount: 4 tbsp}
  - {item: shiitake, amount: 200 g, prep: finely-chopped}
  - {item: doubanjiang, amount: 3 tbsp}
  - {item: garlic-clove, amount: 3, prep: finely-chopped}
  - {item: ginger, amount: 1 tbsp, prep: finely-chopped}
  - {item: chili-flakes, amount: 1 tsp}
  - {item: vegetable-stock, amount: 300 ml, prep: cold}
  - {item: soy-sauce, amount: 2 tsp}
  - {item: silken-tofu, amount: 600 g, prep: cubed}
  - {item: cornstarch, amount: 1 tbsp}
  - {item: spring-onion, amount: 3, prep: in-thin-rounds}
steps:
  - uses: [jasmine-rice, water]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Start with the rice. Bring it to a boil with the water, then cover and steam on very low heat for 12 minutes, until holes dot the surface. Add a splash of water if the rice dries before it is tender. Keep it covered, off the heat.
    fr: Commencez par le riz. Portez-le à ébullition avec l'eau, couvrez et comptez 12 minutes à feu très doux, jusqu'à ce que la surface se creuse de petits trous. Ajoutez un peu d'eau si le riz sèche avant d'être tendre. Gardez à couvert hors du feu.
    es: Empieza por el arroz. Llévalo a ebullición con el agua, tápalo y déjalo 12 minutos a fuego muy suave, hasta que salgan agujeritos en la superficie. Añade un chorrito de agua si el arroz se seca antes de estar tierno. Resérvalo tapado, fuera del fuego.
  - uses: [sichuan-pepper]
    timers: [{en: Pepper, fr: Poivre, es: Pimienta}]
    en: Toast the Sichuan pepper in a dry pan over medium heat for 1 minute, until it smells citrusy, and pound it to a powder.
    fr: Grillez le poivre du Sichuan à sec dans une poêle, 1 minute à feu moyen, jusqu'à ce qu'il sente les agrumes, puis pilez-le finement.
    es: Tuesta la pimienta de Sichuan en una sartén sin aceite 1 minuto a fuego medio, hasta que huela a cítrico, y muélela en el mortero.
  - uses: [vegetable-oil, shiitake]
    timers: [{en: Mushrooms, fr: Shiitakés, es: Setas}]
    en: Heat the oil in a {pan} skillet or a wok and fry the shiitake over high heat for 5 minutes, until shrunken and chewy.
    fr: Chauffez l'huile dans une sauteuse de {pan} ou un wok et faites rissoler les shiitakés 5 minutes à feu vif, jusqu'à ce qu'ils aient réduit et soient dorés.
    es: Calienta el aceite en una sartén honda de {pan} o un wok y fríe las setas 5 minutos a fuego fuerte, hasta que mengüen y queden firmes.
  - uses: [doubanjiang, garlic-clove, ginger, chili-flakes]
    timers: [{en: Chili paste, fr: Pâte pimentée, es: Sofrito}]
    en: Lower the heat to medium and stir in the doubanjiang, garlic, ginger and chili flakes for 2 minutes, until the oil runs deep red.
    fr: Passez à feu moyen et faites revenir le doubanjiang, l'ail, le gingembre et le piment 2 minutes en remuant, jusqu'à ce que l'huile soit rouge sombre.
    es: Baja a fuego medio y sofríe el doubanjiang, el ajo, el jengibre y los copos de guindilla 2 minutos, hasta que el aceite se tiña de rojo.
  - uses: [vegetable-stock 4/5, soy-sauce, silken-tofu]
    timers: [{en: Tofu, fr: Tofu, es: Tofu}]
    en: Pour in the soy sauce and most of the stock. Slide in the tofu and simmer for 5 minutes, until hot and stained with sauce, nudging it rather than stirring.
    fr: Mouillez avec la sauce soja et presque tout le bouillon. Glissez-y le tofu et laissez frémir 5 minutes, jusqu'à ce qu'il soit chaud et imprégné de sauce. Poussez-le délicatement au lieu de le remuer.
    es: Moja con la salsa de soja y casi todo el caldo. Añade el tofu y cuece 5 minutos, moviéndolo con cuidado para no romperlo, hasta que esté caliente y teñido de salsa.
  - uses: [cornstarch, vegetable-stock 1/5, spring-onion]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Mix the cornstarch with the remaining cold stock, drizzle it in and bubble for 1 minute, until glossy. Sprinkle with the ground pepper and scallions and serve with the rice.
    fr: Délayez la fécule dans le reste de bouillon froid, versez en filet et laissez bouillonner 1 minute, jusqu'à ce que la sauce soit brillante. Parsemez de poivre pilé et d'oignons nouveaux et servez avec le riz.
    es: Disuelve la maicena en el caldo frío restante, viértela en hilo y hierve 1 minuto, hasta que la salsa brille. Esparce la pimienta de Sichuan molida y la cebolleta fina y sirve con el arroz.
