title: {en: Baked ziti, fr: Gratin de pâtes à la tomate et à la ricotta, es: Pasta al horno con tomate y ricota}
short: {en: Baked ziti, fr: Gratin de pâtes, es: Pasta al horno}
description:
  en: Pasta tubes baked with tomato sauce, pockets of ricotta and plenty of mozzarella.
  fr: Des pâtes gratinées à la sauce tomate, avec de la ricotta et beaucoup de mozzarella.
  es: Pasta gratinada con salsa de tomate, cucharadas de ricota y mucha mozzarella.
cuisine: american
category: casserole
picture:
  vessel: baking-dish
  colour: navy
  layers:
    - {part: sauce}
    - {part: penne, n: 50, size: 1.45, colour: '#ec9440'}
    - {part: melted-cheese, at: [-34, -22], spread: [30, 24]}
    - {part: melted-cheese, at: [36, 22], spread: [30, 26]}
    - {part: melted-cheese, at: [34, -36], spread: [22, 16]}
    - {part: melted-cheese, at: [-36, 36], spread: [24, 17]}
    - {part: mozzarella-pool, n: 5, size: 0.8}
    - {part: leaf, n: 5, size: 1.3}
vibes: [comforting, indulgent, cozy]
effort: medium
servings: 6
minutes: {active: 25, total: 60}
needs: [oven]
smallest: {servings: 2, because: simmer}
pan: {kind: dish, cm: [23, 33]}
ingredients:
  - {item: olive-oil, amount: 3 tbsp}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: garlic-clove, amount: 4, prep: finely-chopped}
  - {item: dried-oregano, amount: 2 tsp}
  - {item: passata, amount: 1080 ml}
  - {item: salt, amount: to taste}
  - {item: penne, amount: 450 g}
  - {item: ricotta, amount: 400 g}
  - {item: mozzarella, amount: 300 g, prep: grated}
  - {item: basil, amount: 10 g, prep: torn}
steps:
  - uses: [olive-oil, onion, garlic-clove, dried-oregano, passata, salt]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}, {en: Sauce, fr: Sauce, es: Salsa}]
    en: Heat the oven to 200 °C (400 °F) and put a large pot of salted water on to boil. In another large pot, soften the onion in the oil over medium heat for 5 minutes. Add the garlic, oregano, passata and some salt and simmer for 12 minutes, until slightly thickened.
    fr: Préchauffez le four à 200 °C (400 °F) et mettez de l'eau salée à bouillir. Dans une grande cocotte, faites fondre l'oignon 5 minutes à feu moyen dans l'huile. Ajoutez l'ail, l'origan et le coulis, salez et laissez épaissir 12 minutes.
    es: Precalienta el horno a 200 °C (400 °F) y pon a hervir una olla de agua con sal. En una cazuela grande, pocha la cebolla en el aceite 5 minutos a fuego medio. Añade el ajo, el orégano, el tomate y sal y cuece 12 minutos, hasta que la salsa espese un poco.
  - uses: [penne, salt]
    timers: [{en: Pasta, fr: Pâtes, es: Pasta}]
    en: Meanwhile, boil the pasta, penne or ziti, in the salted water for 8 minutes, until still quite firm. Drain and stir into the sauce.
    fr: 'Pendant ce temps, cuisez les pâtes 8 minutes dans l''eau salée : elles doivent rester bien fermes. Égouttez-les et mêlez-les à la sauce.'
    es: Mientras, cuece las plumas 8 minutos en el agua con sal, de modo que queden algo duras. Escúrrelas y mézclalas con la salsa.
  - uses: [ricotta, mozzarella]
    en: Spread half the pasta in a {pan} baking dish. Dot with the ricotta and half the mozzarella, then add the rest of the pasta and mozzarella.
    fr: Étalez la moitié des pâtes dans un plat de {pan}. Répartissez la ricotta et la moitié de la mozzarella, puis couvrez avec le reste des pâtes et le reste de la mozzarella.
    es: Extiende la mitad de la pasta en una fuente de {pan}. Reparte por encima la ricota en montoncitos y la mitad de la mozzarella, y cubre con el resto de la pasta y de la mozzarella.
  - uses: [basil]
    timers: [{en: Baked ziti, fr: Gratin, es: Gratinado}, {en: Resting ziti, fr: Repos du gratin, es: Reposo de la pasta}]
    en: Bake for 22 minutes, until bubbling and browned in spots. Rest for 5 minutes and scatter with the basil.
    fr: Enfournez 22 minutes, jusqu'à ce que le gratin bouillonne et dore. Laissez reposer 5 minutes et parsemez de basilic.
    es: Hornea 22 minutos, hasta que el queso burbujee y se dore por zonas. Deja reposar 5 minutos y esparce la albahaca.
