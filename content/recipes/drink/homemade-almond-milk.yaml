title: {en: Homemade almond milk, fr: Lait d'amande maison, es: Leche de almendras casera}
short: {en: Almond milk, fr: Lait d'amande, es: Leche de almendras}
description:
  en: Clean, white and faintly sweet, from soaked almonds and dates.
  fr: Tout blanc et à peine sucré, fait d'amandes trempées et de dattes.
  es: Blanca, suave y apenas dulce, de almendras remojadas y dátiles.
cuisine: spanish
category: cold-drink
picture:
  vessel: jar
  layers:
    - {part: liquid, level: [0, 0.88], colour: '#fcf7ea', accent: '#f0e4cc'}
    - {part: whole-almond, n: 9, at: [-34, 72], spread: [44, 9], size: 1.4, over: true}
    - {part: whole-almond, n: 2, at: [56, 80], spread: [12, 5], size: 1.4, over: true}
vibes: [light, comforting]
effort: project
servings: 4
minutes: {active: 20, total: 680}
needs: [blender]
smallest: {servings: 2, because: blend}
ingredients:
  - {item: almonds, amount: 140 g}
  - {item: water, amount: 960 ml, prep: cold}
  - {item: date, amount: 3}
  - {item: salt, amount: pinch}
  - {item: vanilla, amount: 1/2 tsp}
steps:
  - uses: [almonds]
    timers: [{en: Almonds, fr: Trempage des amandes, es: Almendras}]
    en: Cover the almonds generously with tap water and soak in the fridge for 10 hours, until plump.
    fr: Couvrez largement les amandes d'eau du robinet et laissez-les gonfler 10 heures au réfrigérateur.
    es: Cubre bien las almendras con agua del grifo y déjalas 10 horas en la nevera, hasta que se hinchen.
  - uses: [water, date, salt]
    timers: [{en: Almonds blending, fr: Mixage des amandes, es: Triturado de las almendras}]
    en: Drain and rinse them. Blend with the listed water, the dates and the salt on high for 2 minutes, until white and foamy, in batches if need be.
    fr: Égouttez et rincez les amandes. Mixez-les avec la quantité d'eau indiquée, les dattes et le sel 2 minutes à pleine vitesse, jusqu'à obtenir un liquide blanc et mousseux. Procédez en plusieurs fois au besoin.
    es: Escúrrelas y enjuágalas. Tritúralas con el agua indicada, los dátiles y la sal 2 minutos a máxima potencia, hasta obtener un líquido blanco y espumoso. Hazlo por tandas si no cabe todo.
  - en: Pour into a fine cloth set over a bowl. Gather the corners and wring until the pulp is dry and crumbly; it is good in oatmeal or cakes.
    fr: Versez dans une étamine posée sur un saladier. Rassemblez les coins et tordez jusqu'à ce que la pulpe soit sèche ; elle servira dans un porridge ou un gâteau.
    es: Vierte el líquido en un paño fino colocado sobre un bol. Junta las puntas y retuerce el paño hasta que la pulpa quede seca; te servirá para gachas o bizcochos.
  - uses: [vanilla]
    timers: [{en: Almond milk, fr: Lait d'amande, es: Leche de almendras}]
    en: Add the vanilla, bottle and refrigerate for 1 hour, until cold. Shake before pouring, as it separates, and drink it within a couple of days.
    fr: Ajoutez la vanille, mettez en bouteille et laissez refroidir 1 heure au réfrigérateur. Secouez avant de servir, car le lait se sépare, et buvez-le au plus tard le surlendemain.
    es: Añade la vainilla, embotella la leche y déjala 1 hora en la nevera, hasta que esté fría. Agítala antes de servir, porque se separa, y consúmela en un par de días como máximo.
