title: {en: French hot chocolate, fr: Chocolat chaud à l'ancienne, es: Chocolate caliente a la francesa}
short: {en: Hot chocolate, fr: Chocolat chaud, es: Chocolate caliente}
description:
  en: Dark, glossy and thick enough to coat the spoon, under a cap of cream.
  fr: Noir, brillant et onctueux, sous un nuage de crème fouettée.
  es: Oscuro, brillante y espeso, con un copete de nata.
cuisine: french
category: hot-drink
picture:
  vessel: cup
  colour: white
  layers:
    - {part: puree, colour: '#47200f'}
    - {part: whip, at: [0, -36], size: 1.25, over: true}
    - {part: chocolate-tile, n: 2, at: [-56, 58], spread: [12, 4], over: true}
vibes: [indulgent, cozy, comforting]
effort: easy
servings: 2
minutes: {active: 15, total: 15}
needs: []
ingredients:
  - {item: heavy-cream, amount: 60 ml, prep: cold}
  - {item: milk, amount: 420 ml}
  - {item: brown-sugar, amount: 2 tsp}
  - {item: salt, amount: pinch}
  - {item: dark-chocolate, amount: 100 g, prep: finely-chopped}
steps:
  - uses: [heavy-cream]
    en: Whisk the cream in a cold bowl until it falls in soft mounds, and keep it in the fridge.
    fr: Fouettez la crème dans un bol froid jusqu'à ce qu'elle soit mousseuse et souple, puis gardez-la au frais.
    es: Bate la nata en un bol frío hasta que esté semimontada y guárdala en la nevera.
  - uses: [milk, brown-sugar, salt]
    timers: [{en: Milk, fr: Lait, es: Leche}]
    en: Warm the milk with the sugar and salt in a saucepan with room to spare, over medium heat for 3–4 minutes, until tiny bubbles ring the edge.
    fr: Dans une casserole assez grande, chauffez le lait avec la cassonade et le sel 3 à 4 minutes à feu moyen, jusqu'aux premiers frémissements.
    es: Calienta la leche con el azúcar y la sal en un cazo donde quepa con holgura, a fuego medio, de 3 a 4 minutos, hasta que asomen burbujitas por el borde.
  - uses: [dark-chocolate]
    timers: [{en: Chocolate, fr: Chocolat, es: Chocolate}]
    en: Off the heat, whisk in the chocolate until melted. Return to low heat and whisk for 3 minutes at the barest simmer, until it coats a spoon.
    fr: Hors du feu, faites-y fondre le chocolat en fouettant. Remettez à feu doux et fouettez 3 minutes à tout petits frémissements, jusqu'à ce que le chocolat nappe la cuillère.
    es: Fuera del fuego, añade el chocolate y bate hasta fundirlo. Vuelve a poner el cazo a fuego bajo y bate 3 minutos, con un hervor muy suave, hasta que el chocolate nape la cuchara.
  - en: Pour into small warmed cups and float a spoonful of the whipped cream on each.
    fr: Versez dans de petites tasses chaudes et déposez sur chacune un peu de crème fouettée.
    es: Sirve en tacitas calientes y corona cada una con un poco de nata semimontada.
