title: {en: Gulab jamun, fr: Gulab jamun, es: Gulab jamun}
short: {en: Gulab jamun, fr: Gulab jamun, es: Gulab jamun}
description:
  en: Slow-fried milk dumplings, served warm and swollen with rose and cardamom syrup.
  fr: Des boulettes de lait frites, servies chaudes dans un sirop de rose et de cardamome.
  es: Bolitas de leche fritas despacio, calientes y empapadas en almíbar de rosas.
cuisine: indian
category: sweets
picture:
  vessel: bowl
  colour: steel
  layers:
    - {part: broth, colour: '#e9a93a'}
    - {part: syrup-ball, of: milk-powder, n: 6, place: ring, spread: 46, size: 1.15, colour: '#96400f'}
    - {part: syrup-ball, of: milk-powder, size: 1.2, colour: '#a34812'}
    - {part: nuts, n: 20, spread: 56, size: 0.8, colour: '#93b844'}
vibes: [adventurous, indulgent, cozy]
effort: project
servings: 6
minutes: {active: 55, total: 180}
needs: [deep-frying]
smallest: {servings: 3, because: dough}
ingredients:
  - {item: sugar, amount: 300 g}
  - {item: water, amount: 360 ml}
  - {item: cardamom-pod, amount: 4, prep: crushed}
  - {item: lemon-juice, amount: 1 tsp}
  - {item: rose-water, amount: 1 tsp}
  - {item: milk-powder, amount: 125 g}
  - {item: flour, amount: 35 g}
  - {item: baking-powder, amount: 1/2 tsp}
  - {item: ghee, amount: 1 tbsp}
  - {item: milk, amount: 5 tbsp}
  - {item: vegetable-oil, amount: for frying}
  - {item: pistachios, amount: 2 tbsp, prep: chopped}
steps:
  - uses: [sugar, water, cardamom-pod, lemon-juice, rose-water]
    timers: [{en: Syrup, fr: Sirop, es: Almíbar}]
    en: In a wide pan, simmer the sugar, water and cardamom over medium heat for 5 minutes, until slightly sticky but still thin. Off the heat, add the lemon juice and rose water, and cover.
    fr: Dans une sauteuse, faites frémir le sucre, l'eau et la cardamome 5 minutes à feu moyen, pour obtenir un sirop un peu collant mais fluide. Hors du feu, ajoutez le jus de citron et l'eau de rose, et couvrez.
    es: En una cazuela ancha, cuece el azúcar, el agua y el cardamomo a fuego medio 5 minutos, hasta que el almíbar esté algo pegajoso pero fluido. Fuera del fuego, añade el zumo de limón y el agua de rosas, y tapa.
  - uses: [milk-powder, flour, baking-powder, ghee, milk]
    timers: [{en: Dough, fr: Repos de la pâte, es: Reposo de la masa}]
    en: Mix the milk powder, flour and baking powder and rub in the ghee. Add just enough milk to make a soft, tacky dough, without kneading. Cover for 5 minutes, until less sticky.
    fr: Mélangez le lait en poudre, la farine et la levure, puis sablez avec le ghee. Ajoutez juste assez de lait pour obtenir une pâte molle, sans pétrir. Couvrez-la et laissez-la reposer 5 minutes, le temps qu'elle colle moins.
    es: Mezcla la leche en polvo, la harina y la levadura, e incorpora el ghee con los dedos. Añade la leche justa para formar una masa blanda, sin amasar. Tápala y déjala reposar 5 minutos, hasta que se pegue menos.
  - uses: [vegetable-oil]
    en: With a little oil on your palms, lightly roll balls the size of a large marble and keep them under a damp cloth. They must be free of cracks, so dampen the dough if you see any.
    fr: Les paumes légèrement huilées, roulez sans serrer des boulettes de la taille d'une grosse bille et gardez-les sous un linge humide. Elles ne doivent avoir aucune fissure ; si vous en voyez, humectez la pâte.
    es: Con las manos untadas de aceite, forma sin apretar bolitas del tamaño de una canica grande y tápalas con un paño húmedo. No deben tener grietas; si las ves, humedece la masa.
  - uses: [vegetable-oil]
    en: Heat 5 cm (2 inches) of oil in a deep pan, no more than a third full, over medium-low heat to 145 °C (295 °F). A scrap of dough should sink, then rise slowly without coloring.
    fr: Versez 5 cm (2 po) d'huile dans une casserole haute, sans la remplir à plus du tiers, et chauffez à feu assez doux jusqu'à 145 °C (295 °F). Un petit morceau de pâte doit couler, puis remonter lentement sans colorer.
    es: Vierte 5 cm (2 pulgadas) de aceite en un cazo hondo, sin llenarlo más de un tercio, y caliéntalo a fuego medio-bajo hasta los 145 °C (295 °F). Un trocito de masa debe hundirse y subir despacio sin dorarse.
  - timers: [{en: Dumplings, fr: Boulettes, es: Bolitas}]
    en: Fry in batches for 6–8 minutes, keeping the balls gently rolling, until evenly chestnut brown. Drain briefly and slip into the syrup, which should be hot but not boiling.
    fr: Faites frire les boulettes en plusieurs fois, 6 à 8 minutes, en les faisant rouler doucement, jusqu'à ce qu'elles soient uniformément brunes. Égouttez-les et plongez-les dans le sirop chaud, mais non bouillant.
    es: Fríe las bolitas por tandas de 6 a 8 minutos, haciéndolas rodar con suavidad, hasta que tengan un color castaño uniforme. Escúrrelas y pásalas al almíbar, que debe estar caliente pero no hirviendo.
  - uses: [pistachios]
    timers: [{en: Dumplings soaking, fr: Boulettes dans le sirop, es: Bolitas en almíbar}]
    en: Soak for 2 hours, turning once, until swollen and soft to the center. Rewarm over low heat and serve with some syrup and the pistachios.
    fr: Laissez tremper les boulettes 2 heures en les retournant une fois, jusqu'à ce qu'elles soient gonflées et tendres à cœur. Réchauffez à feu doux et servez avec du sirop et les pistaches.
    es: Déjalas 2 horas en remojo, dándoles la vuelta a mitad de tiempo, hasta que se hinchen y estén tiernas por dentro. Caliéntalas a fuego bajo y sirve con algo de almíbar y los pistachos.
