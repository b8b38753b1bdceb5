title: {en: Chocolate mug cake, fr: Mug cake au chocolat, es: Bizcocho de chocolate en taza}
short: {en: Mug cake, fr: Mug cake, es: Bizcocho en taza}
description:
  en: Warm, soft chocolate cake from the microwave, with a melted middle.
  fr: Un gâteau tout chaud au cœur fondant, cuit au micro-ondes.
  es: Un bizcocho tierno y caliente hecho al microondas, con el centro fundido.
cuisine: american
category: cake
picture:
  vessel: mug
  colour: sky
  layers:
    - {part: puree, colour: chocolate}
    - {part: mug-cake-dome, at: [0, -40], over: true}
    - {part: chocolate-tile, at: [24, -66], turn: 20, size: 0.9, over: true}
alsoFor: [snack]
vibes: [comforting, indulgent, cozy]
effort: easy
servings: 2
minutes: {active: 7, total: 10}
needs: [microwave]
ingredients:
  - {item: butter, amount: 45 g}
  - {item: milk, amount: 6 tbsp}
  - {item: vanilla, amount: 1/2 tsp}
  - {item: flour, amount: 60 g}
  - {item: sugar, amount: 50 g}
  - {item: cocoa, amount: 3 tbsp}
  - {item: baking-powder, amount: 1/2 tsp}
  - {item: salt, amount: pinch}
  - {item: dark-chocolate, amount: 30 g, prep: roughly-chopped}
steps:
  - uses: [butter]
    timers: [{en: Butter, fr: Beurre, es: Mantequilla}]
    en: Microwave the butter in a covered bowl for 30 seconds, until just melted.
    fr: Passez le beurre 30 secondes au micro-ondes dans un bol couvert, juste pour le faire fondre.
    es: Calienta la mantequilla en un bol tapado 30 segundos en el microondas, lo justo para que se derrita.
  - uses: [milk, vanilla, flour, sugar, cocoa, baking-powder, salt]
    en: Stir in the milk and vanilla. Add the flour, sugar, cocoa, baking powder and salt, and mix with a fork until no dry streaks remain.
    fr: Ajoutez le lait et la vanille, puis la farine, le sucre, le cacao, la levure et le sel. Mélangez à la fourchette jusqu'à obtenir une pâte lisse.
    es: Añade la leche y la vainilla, y después la harina, el azúcar, el cacao, la levadura y la sal. Mezcla con un tenedor hasta que no quede nada seco.
  - uses: [dark-chocolate]
    en: Divide among large microwave-safe mugs, filling them no more than halfway. Push the chocolate into the middle of each.
    fr: Répartissez dans de grands mugs allant au micro-ondes, sans dépasser la mi-hauteur. Enfoncez le chocolat au centre.
    es: Reparte la masa en tazas grandes aptas para microondas, sin pasar de media altura. Hunde el chocolate en el centro de cada una.
  - timers: [{en: Cake, fr: Gâteau, es: Bizcocho}]
    en: Microwave each mug on its own at full power for 60–80 seconds, until risen and just set on top. Stop while it still has a slight shine, or it will turn rubbery.
    fr: Faites cuire chaque mug séparément 60 à 80 secondes à pleine puissance, jusqu'à ce que le gâteau soit gonflé et tout juste pris. Il doit encore briller un peu, sinon il sera caoutchouteux.
    es: Mete las tazas de una en una en el microondas, de 60 a 80 segundos a máxima potencia, hasta que el bizcocho suba y la superficie esté apenas cuajada. Sácalo cuando aún brille un poco, o quedará gomoso.
  - timers: [{en: Cake resting, fr: Repos du gâteau, es: Reposo del bizcocho}]
    en: Let stand for 2 minutes, until the middle is cool enough to eat, and serve in the mug.
    fr: Patientez 2 minutes, le temps que le cœur ne soit plus brûlant, et dégustez dans le mug.
    es: Espera 2 minutos, hasta que el centro deje de quemar, y sirve el bizcocho en la misma taza.
