title: {en: Miso butterscotch sundae, fr: Coupe glacée au caramel et au miso, es: Copa de helado con caramelo de miso}
short: {en: Miso sundae, fr: Coupe au miso, es: Helado con miso}
description:
  en: Hot, deeply savory caramel over vanilla ice cream, with toasted sesame crunch.
  fr: Un caramel chaud et salé au miso sur une glace vanille, avec du sésame croquant.
  es: Caramelo caliente y salado de miso sobre helado de vainilla, con sésamo crujiente.
cuisine: international
category: frozen
picture:
  vessel: sundae-dish
  layers:
    - {part: liquid, level: [0, 0.7], colour: caramel}
    - {part: scoop, n: 2, place: row, at: [0, 0], spread: 32, size: 1.65}
    - {part: scoop-sauce, n: 2, place: row, at: [0, 0], spread: 32, size: 1.65}
    - {part: scoop, at: [0, -42], size: 1.8}
    - {part: scoop-sauce, at: [0, -42], size: 1.8}
    - {part: seeds, n: 26, at: [0, -60], spread: [22, 10], size: 1.2}
    - {part: seeds, n: 22, at: [0, -14], spread: [52, 6], size: 1.2}
vibes: [adventurous, indulgent]
effort: easy
servings: 4
minutes: {active: 15, total: 20}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: butter, amount: 40 g}
  - {item: panko, amount: 5 tbsp}
  - {item: sesame-seeds, amount: 2 tbsp}
  - {item: brown-sugar, amount: 100 g}
  - {item: heavy-cream, amount: 120 ml}
  - {item: miso, amount: 4 tsp}
  - {item: rice-vinegar, amount: 1/2 tsp}
  - {item: vanilla-ice-cream, amount: 400 g}
steps:
  - uses: [butter 1/4, panko, sesame-seeds]
    timers: [{en: Crumbs, fr: Panko, es: Panko}]
    en: Melt a quarter of the butter in a saucepan over medium heat. Stir in the panko and sesame seeds and toast for 3 minutes, until golden. Tip onto a plate and wipe the pan.
    fr: Faites fondre le quart du beurre dans une casserole à feu moyen. Dorez-y le panko et le sésame 3 minutes en remuant. Réservez sur une assiette et essuyez la casserole.
    es: Derrite una cuarta parte de la mantequilla en un cazo a fuego medio. Tuesta el panko y el sésamo 3 minutos, removiendo, hasta que se doren. Pásalos a un plato y limpia el cazo.
  - uses: [butter 3/4, brown-sugar, heavy-cream]
    timers: [{en: Sauce, fr: Caramel, es: Caramelo}]
    en: Add the remaining butter, the sugar and the cream, and stir until melted. Let it bubble over medium heat for 3–4 minutes, until it coats the spoon.
    fr: Dans la même casserole, faites fondre le reste du beurre avec la cassonade et la crème, en remuant. Laissez bouillonner 3 à 4 minutes à feu moyen, jusqu'à ce que la sauce nappe la cuillère.
    es: En el mismo cazo, funde el resto de la mantequilla con el azúcar y la nata. Deja borbotear a fuego medio de 3 a 4 minutos, hasta que la salsa de caramelo nape la cuchara.
  - uses: [miso, rice-vinegar]
    timers: [{en: Sauce cooling, fr: Repos du caramel, es: Reposo del caramelo}]
    en: Off the heat, whisk in the miso and vinegar until smooth. Cool for 5 minutes, until the sauce pours in a slow ribbon.
    fr: Hors du feu, incorporez le miso et le vinaigre au fouet. Laissez tiédir 5 minutes, jusqu'à ce que la sauce coule en ruban.
    es: Fuera del fuego, incorpora el miso y el vinagre con unas varillas. Deja templar 5 minutos, hasta que la salsa caiga despacio, formando una cinta.
  - uses: [vanilla-ice-cream]
    en: Scoop the ice cream into glasses, pour over the warm sauce and finish with the sesame crumbs.
    fr: Déposez des boules de glace dans des coupes, nappez de sauce tiède et terminez par le croquant au sésame.
    es: Reparte el helado en copas, báñalo con la salsa templada y termina con el crujiente de sésamo.
