title: {en: Mango sticky rice, fr: Riz gluant à la mangue, es: Arroz glutinoso con mango}
short: {en: Mango sticky rice, fr: Riz à la mangue, es: Arroz con mango}
description:
  en: Cool, ripe mango beside chewy steamed rice soaked in salted coconut milk.
  fr: De la mangue fraîche et un riz vapeur gorgé de lait de coco sucré-salé.
  es: Mango fresco y maduro con arroz al vapor empapado en leche de coco dulce con un punto de sal.
cuisine: thai
category: rice
picture:
  vessel: plate
  colour: spinach
  layers:
    - {part: rice, at: [-32, -4], spread: [44, 48], size: 1.2}
    - {part: sauce, at: [-32, -6], spread: [24, 26], colour: '#fffdf6'}
    - {part: fruit-slice, n: 6, place: row, at: [38, 2], spread: 44, turn: 92, size: 1.9, colour: '#f9b52a', accent: '#f59a1c'}
    - {part: seeds, n: 22, at: [-32, -6], spread: 26, colour: '#d9a850', size: 1.2}
vibes: [fresh, comforting, adventurous]
effort: project
servings: 4
minutes: {active: 20, total: 80}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: glutinous-rice, amount: 200 g, prep: rinsed}
  - {item: coconut-milk, amount: 300 ml}
  - {item: sugar, amount: 60 g}
  - {item: salt, amount: 1/2 tsp}
  - {item: cornstarch, amount: 1 tsp}
  - {item: mango, amount: 2, prep: ripe}
  - {item: sesame-seeds, amount: 2 tsp, prep: toasted}
steps:
  - uses: [glutinous-rice]
    timers: [{en: Rice soaking, fr: Trempage du riz, es: Arroz en remojo}]
    en: Cover the rice generously with very hot, not boiling, water. Soak for 30 minutes, until a grain breaks easily under your nail. Meanwhile, bring a steamer to a boil.
    fr: Couvrez largement le riz d'eau très chaude, mais non bouillante. Laissez tremper 30 minutes, jusqu'à ce qu'un grain casse sous l'ongle. Mettez un cuit-vapeur à chauffer.
    es: Cubre el arroz con abundante agua muy caliente, pero no hirviendo. Déjalo 30 minutos, hasta que un grano se parta con la uña. Mientras, pon a hervir agua en una vaporera.
  - timers: [{en: Rice steaming, fr: Riz à la vapeur, es: Arroz al vapor}]
    en: Drain and spread in the basket on a damp cloth. Cover and steam over medium-high heat for 25 minutes, turning the rice over once, until translucent with no chalky core.
    fr: Égouttez le riz et étalez-le dans le panier, sur un linge humide. Couvrez et faites cuire 25 minutes à feu assez vif en le retournant à mi-cuisson, jusqu'à ce qu'il soit translucide et tendre à cœur.
    es: Escurre el arroz y extiéndelo en la cesta sobre un paño húmedo. Tapa y cuece a fuego medio-alto 25 minutos, volteándolo a media cocción, hasta que esté translúcido y sin el centro duro.
  - uses: [coconut-milk 3/5, sugar 3/4, salt 1/2]
    timers: [{en: Coconut rice, fr: Riz au lait de coco, es: Reposo del arroz}]
    en: Warm a little over half the coconut milk with most of the sugar and half the salt until dissolved. Stir into the hot rice, cover and leave for 15 minutes, until absorbed.
    fr: Chauffez un peu plus de la moitié du lait de coco avec les trois quarts du sucre et la moitié du sel, jusqu'à dissolution. Mêlez au riz chaud, couvrez et laissez reposer 15 minutes, jusqu'à absorption.
    es: Calienta algo más de la mitad de la leche de coco con la mayor parte del azúcar y la mitad de la sal, hasta que se disuelvan. Mezcla esta leche con el arroz caliente, tapa y deja 15 minutos, hasta que la absorba.
  - uses: [coconut-milk 2/5, sugar 1/4, salt 1/2, cornstarch]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Meanwhile, whisk the cornstarch into the remaining cold coconut milk, sugar and salt. Simmer over medium heat for 1 minute, until it coats a spoon.
    fr: Pendant ce temps, délayez la fécule dans le reste du lait de coco froid, avec le reste du sucre et du sel. Faites frémir 1 minute à feu moyen, jusqu'à ce que la sauce nappe la cuillère.
    es: Mientras, disuelve la maicena en el resto de la leche de coco fría, con el azúcar y la sal que quedan. Hierve a fuego medio 1 minuto, hasta que la salsa nape la cuchara.
  - uses: [mango, sesame-seeds]
    en: Peel and slice the mangoes. Lay them beside mounds of rice, spoon over the sauce and sprinkle with the sesame seeds.
    fr: Pelez et tranchez les mangues. Disposez-les à côté du riz dressé en dômes, nappez de sauce et parsemez de sésame.
    es: Pela los mangos y córtalos en láminas. Sírvelos junto a un montoncito de arroz, con la salsa y el sésamo por encima.
