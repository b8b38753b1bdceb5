title: {en: Tropical fruit salad with mint, fr: Salade de fruits exotiques à la menthe, es: Macedonia tropical con menta}
short: {en: Tropical fruit salad, fr: Fruits exotiques, es: Macedonia tropical}
description:
  en: Pineapple, mango and kiwi tossed in pounded mint and lime sugar.
  fr: Ananas, mangue et kiwi, enrobés d'un sucre pilé à la menthe et au citron vert.
  es: Piña, mango y kiwi con un majado de azúcar, menta y lima.
cuisine: caribbean
category: fruit
picture:
  vessel: bowl
  colour: white
  layers:
    - {part: puree, colour: '#f8d566'}
    - {part: chunk, of: pineapple, n: 18, size: 1.4, colour: '#fbe063'}
    - {part: cheese-cube, of: mango, n: 14, size: 1.4, colour: '#fb9f1e'}
    - {part: banana, n: 6, size: 1.3}
    - {part: kiwi, n: 6, size: 1.25}
    - {part: julienne, of: shredded-coconut, n: 20, size: 0.45, colour: white}
    - {part: sprig, size: 1.2}
alsoFor: [dessert, snack]
vibes: [fresh, light]
effort: easy
servings: 4
minutes: {active: 20, total: 30}
needs: []
ingredients:
  - {item: mint, amount: 3 tbsp, prep: chopped}
  - {item: sugar, amount: 1 tbsp}
  - {item: lime, amount: 1, prep: zested-juiced}
  - {item: pineapple, amount: 450 g, prep: cubed}
  - {item: mango, amount: 1, prep: peeled-diced}
  - {item: kiwi, amount: 3, prep: peeled-diced}
  - {item: banana, amount: 2, prep: in-rounds}
  - {item: shredded-coconut, amount: 2 tbsp}
steps:
  - uses: [mint, sugar, lime]
    en: Pound the mint, sugar and lime zest in a mortar to a damp green sand, then stir in the lime juice.
    fr: Pilez au mortier la menthe, le sucre et le zeste de citron vert jusqu'à obtenir un sucre vert et humide, puis délayez avec le jus.
    es: Maja en el mortero la menta, el azúcar y la ralladura de lima hasta obtener un azúcar verde y húmedo, y dilúyelo con el zumo de la lima.
  - uses: [pineapple, mango, kiwi]
    timers: [{en: Fruit, fr: Fruits, es: Enfriar la fruta}]
    en: Toss the pineapple, mango and kiwis with this dressing in a large bowl. Chill for 10 minutes, until juice pools at the bottom.
    fr: Dans un saladier, mélangez l'ananas, la mangue et les kiwis avec ce sirop. Réservez 10 minutes au frais, le temps que les fruits rendent leur jus.
    es: Mezcla la piña, el mango y los kiwis con este aliño en un bol grande. Enfría 10 minutos, hasta que la fruta suelte su jugo.
  - uses: [shredded-coconut]
    timers: [{en: Coconut, fr: Noix de coco, es: Coco}]
    en: Meanwhile, stir the coconut in a dry pan over medium-low heat for 2 minutes, until pale gold. Tip it out at once, as it burns quickly.
    fr: Pendant ce temps, faites blondir la noix de coco à sec 2 minutes à feu assez doux, en remuant. Retirez-la aussitôt de la poêle, car elle brûle vite.
    es: Mientras, tuesta el coco en una sartén sin grasa a fuego medio-bajo 2 minutos, removiendo, hasta que se dore ligeramente. Sácalo enseguida, porque se quema rápido.
  - uses: [banana]
    en: Fold in the bananas last so that they stay firm. Serve with the juices and a sprinkling of toasted coconut.
    fr: Ajoutez les bananes en dernier pour qu'elles restent fermes. Servez avec le jus et parsemez de noix de coco grillée.
    es: Añade los plátanos al final para que sigan firmes. Sirve con el jugo y el coco tostado por encima.
