title: {en: Creamy smoked salmon tagliatelle, fr: Tagliatelles au saumon fumé, es: Tallarines con salmón ahumado}
short: {en: Salmon tagliatelle, fr: Pâtes au saumon, es: Pasta con salmón}
description:
  en: A lemon cream sauce with peas, made while the pasta boils.
  fr: Une crème citronnée et des petits pois, prêts le temps de cuire les pâtes.
  es: Salsa de nata y limón con guisantes, lista mientras se cuece la pasta.
cuisine: french
category: pasta
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: sauce, spread: 74, colour: '#f9ecc8'}
    - {part: ribbon-nest, spread: 76, colour: '#f9e4a8'}
    - {part: peas, n: 20, spread: 58, size: 1.3}
    - {part: ruffled-slice, n: 6, spread: 48, size: 1, colour: '#f5824c'}
    - {part: dill, n: 3, spread: 40, size: 0.9}
vibes: [indulgent, comforting]
effort: easy
servings: 2
minutes: {active: 10, total: 20}
needs: []
ingredients:
  - {item: salt, amount: to taste}
  - {item: tagliatelle, amount: 200 g}
  - {item: peas, amount: 100 g}
  - {item: heavy-cream, amount: 120 ml}
  - {item: lemon-zest, amount: 1 tsp}
  - {item: black-pepper, amount: to taste}
  - {item: smoked-salmon, amount: 120 g, prep: in-strips}
  - {item: dill, amount: 1 tbsp, prep: chopped}
steps:
  - uses: [salt, tagliatelle, peas]
    timers: [{en: Pasta, fr: Pâtes, es: Pasta}]
    en: Bring a covered pot of salted water to a boil. Cook the tagliatelle and peas for 7 minutes, until al dente. Save a ladle of the water and drain.
    fr: Portez à ébullition un faitout d'eau salée, à couvert. Cuisez-y les tagliatelles et les petits pois 7 minutes, jusqu'à ce que les pâtes soient al dente. Gardez une louche d'eau de cuisson et égouttez.
    es: Pon a hervir agua con sal en una olla tapada. Cuece los tallarines y los guisantes 7 minutos, hasta que la pasta esté al dente. Reserva un cucharón del agua de cocción y escurre el resto.
  - uses: [heavy-cream, lemon-zest, black-pepper]
    timers: [{en: Cream, fr: Crème, es: Nata}]
    en: While the pasta cooks, simmer the cream, zest and pepper in a saucepan for 2 minutes, until slightly thickened.
    fr: Pendant la cuisson des pâtes, faites frémir la crème avec le zeste de citron et le poivre 2 minutes dans une casserole, jusqu'à ce qu'elle épaississe un peu.
    es: Mientras se hace la pasta, cuece la nata con la ralladura y la pimienta 2 minutos en un cazo, hasta que espese un poco.
  - uses: [smoked-salmon, dill]
    en: Return the pasta and peas to their pot and toss with the cream, loosening with the saved water. Off the heat, fold in the salmon and dill.
    fr: Remettez les pâtes et les petits pois dans le faitout et mélangez-les à la crème, en la détendant avec l'eau de cuisson. Hors du feu, incorporez délicatement le saumon et l'aneth.
    es: Devuelve la pasta y los guisantes a la olla, mézclalos con la nata y aligera la salsa con el agua reservada. Fuera del fuego, incorpora el salmón y el eneldo.
