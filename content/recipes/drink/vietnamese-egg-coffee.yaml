title: {en: Vietnamese egg coffee, fr: Café vietnamien à l'œuf, es: Café vietnamita con huevo}
short: {en: Egg coffee, fr: Café à l'œuf, es: Café con huevo}
description:
  en: Hanoi's bitter black coffee under a sweet cloud of whipped yolk.
  fr: Le café noir de Hanoï, sous un nuage sucré de jaune d'œuf fouetté.
  es: El café amargo de Hanói bajo una nube dulce de yema batida.
cuisine: vietnamese
category: hot-drink
picture:
  vessel: short-glass
  layers:
    - {part: liquid, level: [0, 0.48], colour: '#35170a'}
    - {part: liquid, level: [0.45, 0.97], colour: '#f9dc8c', accent: '#e9b458'}
    - {part: milk-froth, at: [0, -44], spread: [58, 12], colour: '#fbe6a4', over: true}
    - {part: dusting, of: cocoa, at: [0, -44], spread: [28, 8], colour: '#63341a', over: true}
vibes: [adventurous, indulgent]
effort: easy
servings: 2
minutes: {active: 15, total: 15}
needs: [mixer]
smallest: {servings: 2, because: dough}
ingredients:
  - {item: egg-yolk, amount: 2, prep: room-temperature, whole: true}
  - {item: condensed-milk, amount: 4 tbsp}
  - {item: vanilla, amount: 1/4 tsp}
  - {item: coffee, amount: 180 ml, prep: hot}
  - {item: cocoa, amount: for dusting}
steps:
  - uses: [egg-yolk, condensed-milk, vanilla]
    en: Put the yolks, condensed milk and vanilla in a narrow, deep bowl. The yolks stay raw, so use pasteurized eggs for anyone pregnant, very young, elderly or unwell.
    fr: Mettez les jaunes, le lait concentré et la vanille dans un bol haut et étroit. Les jaunes restent crus ; prenez donc des œufs pasteurisés pour les femmes enceintes, les enfants et les personnes âgées ou fragiles.
    es: Pon las yemas, la leche condensada y la vainilla en un bol alto y estrecho. Las yemas quedan crudas, así que usa huevos pasteurizados para embarazadas, niños pequeños y personas mayores o enfermas.
  - timers: [{en: Yolks, fr: Jaunes, es: Yemas}]
    en: Beat with an electric mixer on high for 4–5 minutes, until pale, much increased in volume and light enough for a drop to float on water.
    fr: Fouettez au batteur électrique 4 à 5 minutes à pleine vitesse, jusqu'à obtenir une mousse pâle et gonflée, assez légère pour qu'une goutte flotte sur l'eau.
    es: Bate con varillas eléctricas de 4 a 5 minutos a máxima velocidad, hasta lograr una crema pálida, voluminosa y tan aireada que una gota flote en agua.
  - uses: [coffee, cocoa]
    en: Pour the coffee into small heatproof glasses, spoon the foam gently on top and dust with cocoa. Stand each glass in a bowl of hot water to keep it warm, and serve with a spoon.
    fr: Versez le café dans de petits verres à thé, déposez délicatement la mousse dessus et poudrez de cacao. Servez avec une cuillère, chaque verre posé dans un bol d'eau chaude pour que le café ne refroidisse pas.
    es: Reparte el café en vasitos resistentes al calor, cúbrelo con cuidado con la crema y espolvorea con cacao. Pon cada vasito en un cuenco con agua caliente, para que no se enfríe, y sirve con cuchara.
