title: {en: Honey-roasted peaches, fr: Pêches rôties au miel, es: Melocotones asados con miel}
short: {en: Roasted peaches, fr: Pêches rôties, es: Melocotón asado}
description:
  en: Hot, slumping peaches in their own honey and thyme syrup.
  fr: Des pêches chaudes et fondantes dans leur sirop de miel au thym.
  es: Melocotones calientes y tiernos en su propio almíbar de miel y tomillo.
cuisine: french
category: fruit
picture:
  vessel: baking-dish
  colour: sky
  layers:
    - {part: broth, colour: '#dc962c'}
    - {part: roasted-peach-half, n: 6, place: grid, spread: [48, 30], size: 0.98}
    - {part: dollop, at: [0, 0], size: 1.3}
    - {part: needles, n: 3, spread: [52, 40], size: 1.2}
    - {part: nuts, n: 14, size: 0.8, colour: '#93b844'}
vibes: [light, cozy]
effort: easy
servings: 4
minutes: {active: 10, total: 35}
needs: [oven]
pan: {kind: dish, cm: [23, 23]}
ingredients:
  - {item: peach, amount: 4, prep: ripe}
  - {item: thyme-sprig, amount: 4}
  - {item: honey, amount: 3 tbsp}
  - {item: orange-juice, amount: 60 ml}
  - {item: cinnamon, amount: 1/4 tsp}
  - {item: pistachios, amount: 2 tbsp, prep: chopped}
  - {item: yogurt, amount: to serve}
steps:
  - uses: [peach, thyme-sprig]
    en: Heat the oven to 220 °C (425 °F). Halve and pit the peaches and fit them snugly in a {pan} baking dish, cut side up. Tuck the thyme between them.
    fr: Préchauffez le four à 220 °C (425 °F). Ouvrez et dénoyautez les pêches, puis serrez-les dans un plat de {pan}, face coupée vers le haut. Glissez le thym entre les fruits.
    es: Precalienta el horno a 220 °C (425 °F). Parte los melocotones por la mitad, deshuésalos y colócalos bien juntos en una fuente de {pan}, con el corte hacia arriba. Mete el tomillo entre ellos.
  - uses: [honey, orange-juice, cinnamon]
    en: Stir the honey, orange juice and cinnamon together and spoon over the fruit, filling the hollows.
    fr: Délayez le miel et la cannelle dans le jus d'orange et nappez-en les fruits, en remplissant les creux.
    es: Mezcla la miel, el zumo de naranja y la canela, y riega la fruta, llenando los huecos.
  - timers: [{en: Peaches, fr: Pêches, es: Melocotones}]
    en: Roast for 18–20 minutes, basting once, until a knife slides in easily and the edges begin to brown. Add a splash of water if the syrup starts to dry up.
    fr: Enfournez 18 à 20 minutes en arrosant à mi-cuisson, jusqu'à ce qu'une lame s'enfonce sans effort et que les bords dorent. Ajoutez un peu d'eau si le sirop réduit trop.
    es: Asa los melocotones de 18 a 20 minutos, regándolos con su jugo a media cocción, hasta que el cuchillo entre sin esfuerzo y los bordes empiecen a dorarse. Añade un chorrito de agua si el almíbar se reduce demasiado.
  - uses: [pistachios, yogurt]
    en: Serve hot with the syrup from the dish, the pistachios and a spoonful of yogurt.
    fr: Servez chaud avec le sirop du plat, les pistaches et un peu de yaourt.
    es: Sírvelos calientes con el almíbar de la fuente, los pistachos y un poco de yogur.
