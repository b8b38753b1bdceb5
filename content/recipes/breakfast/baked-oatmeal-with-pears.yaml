title: {en: Baked oatmeal with pears, fr: Gratin d'avoine aux poires, es: Avena al horno con peras}
short: {en: Baked oatmeal, fr: Gratin d'avoine, es: Avena al horno}
description:
  en: Soft as pudding inside, crisp on top and scented with ginger and cardamom.
  fr: Fondant dedans, croustillant dessus, parfumé au gingembre et à la cardamome.
  es: Tierna como un pudin, crujiente por arriba y con aroma de jengibre y cardamomo.
cuisine: american
category: grains
picture:
  vessel: baking-dish
  colour: navy
  layers:
    - {part: dough, colour: '#dda04e'}
    - {part: oat-cluster, n: 46, size: 1.25}
    - {part: fruit-slice, n: 5, place: row, at: [0, -28], spread: 50, size: 1.5, turn: 6, colour: '#fbe6a4', accent: '#8a9a2c'}
    - {part: fruit-slice, n: 5, place: row, at: [0, 30], spread: 50, size: 1.5, turn: 6, colour: '#fbe6a4', accent: '#8a9a2c'}
    - {part: chickpeas, of: hazelnuts, n: 7, size: 1.1, colour: '#9c5424'}
vibes: [cozy, comforting]
effort: medium
servings: 6
minutes: {active: 15, total: 65}
needs: [oven]
pan: {kind: dish, cm: [20, 20]}
smallest: {servings: 3, because: tin}
ingredients:
  - {item: butter, amount: 40 g, prep: melted}
  - {item: pear, amount: 3, prep: ripe}
  - {item: oats, amount: 180 g}
  - {item: baking-powder, amount: 1 tsp}
  - {item: ground-ginger, amount: 1 tsp}
  - {item: ground-cardamom, amount: 1/2 tsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: milk, amount: 420 ml}
  - {item: egg, amount: 2}
  - {item: brown-sugar, amount: 60 g}
  - {item: hazelnuts, amount: 50 g, prep: cracked}
  - {item: yogurt, amount: to serve}
steps:
  - uses: [butter 1/4, pear]
    en: Heat the oven to 190 °C (375 °F) and brush a {pan} baking dish with a quarter of the butter. Core the pears, dice most of them into the dish and slice the rest thinly for the top.
    fr: Préchauffez le four à 190 °C (375 °F) et graissez un plat de {pan} avec un quart du beurre. Retirez le cœur des poires. Émincez-en une petite partie pour le décor, coupez le reste en dés et étalez-les dans le plat.
    es: Precalienta el horno a 190 °C (375 °F) y unta una fuente de {pan} con un cuarto de la mantequilla. Descorazona las peras, pon la mayor parte en dados en la fuente y lamina el resto para la superficie.
  - uses: [oats, baking-powder, ground-ginger, ground-cardamom, salt]
    en: Mix the oats, baking powder, ginger, cardamom and salt, and spread over the diced fruit.
    fr: Mélangez les flocons d'avoine, la levure, le gingembre, la cardamome et le sel, et répartissez sur les dés de fruits.
    es: Mezcla los copos de avena, la levadura, el jengibre, el cardamomo y la sal, y repártelo todo sobre los dados de fruta.
  - uses: [milk, egg, brown-sugar 3/4, butter 3/4]
    en: Whisk the milk, eggs, most of the brown sugar and the remaining butter. Pour into the dish and nudge with a fork so that every flake is wet.
    fr: Fouettez le lait, les œufs, la plus grande partie de la cassonade et le reste du beurre. Versez dans le plat et remuez un peu à la fourchette pour bien imbiber les flocons.
    es: Bate la leche, los huevos, casi todo el azúcar moreno y el resto de la mantequilla. Vierte en la fuente y mueve con un tenedor para que se moje toda la avena.
  - uses: [hazelnuts, brown-sugar 1/4]
    timers: [{en: Oatmeal, fr: Gratin, es: Avena}]
    en: Fan the pear slices on top and scatter with the hazelnuts and remaining sugar. Bake for 35–40 minutes, until golden and set in the center.
    fr: Disposez les lamelles de poire en éventail sur l'avoine, puis parsemez de noisettes et du reste de cassonade. Enfournez 35 à 40 minutes, jusqu'à ce que le dessus soit doré et le centre pris.
    es: Coloca las láminas de pera en abanico y esparce las avellanas y el azúcar restante. Hornea de 35 a 40 minutos, hasta que la avena esté dorada y cuajada en el centro.
  - uses: [yogurt]
    timers: [{en: "Oatmeal, resting", fr: Repos du gratin, es: Reposo de la avena}]
    en: Let it settle for 5 minutes, until it stops bubbling, then spoon out and serve with cold yogurt.
    fr: Laissez reposer 5 minutes, le temps que le bouillonnement cesse, et servez à la cuillère avec du yaourt bien frais.
    es: Espera 5 minutos, hasta que deje de burbujear, y sirve con yogur frío.
