title: {en: Quinoa and roasted vegetable salad, fr: Salade de quinoa aux légumes rôtis, es: Ensalada de quinoa con verduras asadas}
short: {en: Quinoa salad, fr: Salade de quinoa, es: Ensalada de quinoa}
description:
  en: More vegetables than grain, with arugula, mint and plenty of lemon.
  fr: Plus de légumes que de graines, avec roquette, menthe et beaucoup de citron.
  es: Más verdura que grano, con rúcula, menta y mucho limón.
cuisine: international
category: salad
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: grains, spread: 72, size: 1.2, colour: '#ecd298'}
    - {part: spinach, n: 7, spread: 58, size: 1.2, colour: green}
    - {part: stewed-eggplant, n: 6, spread: 50, size: 1.2}
    - {part: stewed-zucchini, n: 6, spread: 52, size: 1.25}
    - {part: chunk, of: red-bell-pepper, n: 7, spread: 52, size: 1.05, colour: '#dc3a22'}
    - {part: onion-sliver, n: 5, spread: 46, size: 1.2, colour: '#9a3c7c'}
    - {part: almond-flake, n: 8, spread: 50}
    - {part: sprig, size: 1.1}
alsoFor: [dinner]
vibes: [light]
effort: medium
servings: 4
minutes: {active: 20, total: 55}
needs: [oven]
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: eggplant, amount: 1, prep: cubed}
  - {item: zucchini, amount: 1, prep: cubed}
  - {item: red-bell-pepper, amount: 2, prep: in-chunks}
  - {item: red-onion, amount: 1, prep: in-wedges}
  - {item: olive-oil, amount: 3 tbsp}
  - {item: ground-coriander, amount: 2 tsp}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: quinoa, amount: 180 g, prep: rinsed}
  - {item: water, amount: 360 ml}
  - {item: lemon, amount: 1, prep: zested-juiced}
  - {item: arugula, amount: 60 g}
  - {item: mint, amount: 15 g, prep: chopped}
  - {item: sliced-almonds, amount: 30 g, prep: toasted}
steps:
  - uses: [eggplant, zucchini, red-bell-pepper, red-onion, olive-oil 2/3, ground-coriander, salt 2/3]
    en: Preheat the oven to 220 °C (425 °F). On a large lined baking sheet, toss the eggplant, zucchini, bell peppers and onion with the coriander and most of the olive oil and salt.
    fr: Préchauffez le four à 220 °C (425 °F). Sur une grande plaque couverte de papier cuisson, mélangez l'aubergine, la courgette, les poivrons et l'oignon avec la coriandre et la plus grande partie de l'huile et du sel.
    es: Precalienta el horno a 220 °C (425 °F). En una bandeja grande con papel de horno, mezcla la berenjena, el calabacín, los pimientos y la cebolla con el cilantro molido y la mayor parte del aceite y de la sal.
  - timers: [{en: Vegetables, fr: Légumes, es: Verduras}]
    en: Spread in a single layer, on more sheets if need be, and roast for 30 minutes, turning once, until the eggplant is creamy and the edges are brown. If there are several sheets, swap them halfway.
    fr: Étalez en une seule couche, sur plusieurs plaques au besoin, et faites rôtir 30 minutes en remuant une fois, jusqu'à ce que l'aubergine soit fondante et les bords dorés. S'il y a plusieurs plaques, intervertissez-les à mi-cuisson.
    es: Extiende las verduras en una sola capa, en varias bandejas si hace falta, y ásalas 30 minutos, removiendo una vez, hasta que la berenjena esté cremosa y los bordes, tostados. Si hay varias bandejas, intercámbialas a media cocción.
  - uses: [quinoa, water, salt 1/3]
    timers: [{en: Quinoa, fr: Quinoa, es: Quinoa}]
    en: Meanwhile, bring the quinoa, water and remaining salt to a boil. Cover and cook over low heat for 15 minutes, until dry and each grain shows a white ring.
    fr: Pendant ce temps, portez à ébullition le quinoa, l'eau et le reste du sel. Couvrez et cuisez 15 minutes à feu doux, jusqu'à ce que l'eau soit absorbée et le germe visible.
    es: Mientras, lleva a ebullición la quinoa con el agua y el resto de la sal. Tapa y cuece 15 minutos a fuego bajo, hasta que la quinoa absorba el agua y cada grano muestre un anillo blanco.
  - uses: [lemon, olive-oil 1/3]
    timers: [{en: "Salad, cooling", fr: Repos de la salade, es: Ensalada}]
    en: Fork the quinoa into a wide bowl with the lemon zest and juice and the remaining oil. Add the vegetables and leave for 5 minutes, until just warm.
    fr: Égrenez le quinoa dans un grand saladier avec le zeste et le jus du citron et le reste d'huile. Ajoutez les légumes et laissez tiédir 5 minutes.
    es: Ahueca la quinoa con un tenedor y mézclala en una ensaladera con la ralladura y el zumo del limón y el resto del aceite. Añade las verduras y deja templar 5 minutos.
  - uses: [arugula, mint, sliced-almonds]
    en: Fold in the arugula and mint and scatter the almonds on top.
    fr: Incorporez la roquette et la menthe, puis parsemez d'amandes.
    es: Incorpora la rúcula y la menta y esparce las almendras por encima.
