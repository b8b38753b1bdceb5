title: {en: Gazpacho, fr: Gaspacho andalou, es: Gazpacho andaluz}
short: {en: Gazpacho, fr: Gaspacho, es: Gazpacho}
description:
  en: Ice-cold, silky and raw, for days too hot to cook.
  fr: Glacé, soyeux et tout cru, pour les jours de canicule.
  es: Bien frío, fino y sin encender el fuego, para los días de más calor.
cuisine: spanish
category: soup
picture:
  vessel: side-bowl
  colour: blue
  layers:
    - {part: puree, colour: '#ea5a2c'}
    - {part: swirl, of: olive-oil, spread: [66, 32], size: 0.7, colour: '#ecc83a'}
    - {part: cucumber, n: 3, place: row, at: [-30, -16], spread: 14, size: 1.3, turn: -15}
    - {part: dice, of: green-bell-pepper, n: 8, at: [14, -4], spread: [22, 11], size: 1.3, colour: green}
    - {part: dice, of: cucumber, n: 8, at: [16, -10], spread: [22, 11], size: 1.3, colour: '#d9edb0'}
    - {part: ice, n: 2, at: [46, -20], spread: [10, 6], size: 0.8}
    - {part: tomato-slice, at: [-60, 64], size: 1.7, over: true}
    - {part: tomato-wedge, at: [-28, 80], size: 1.4, over: true}
vibes: [fresh, light]
effort: easy
servings: 4
minutes: {active: 25, total: 35}
needs: [blender]
smallest: {servings: 2, because: blend}
ahead: {en: well-chilled tomatoes, fr: des tomates bien froides, es: tomates bien fríos}
ingredients:
  - {item: tomato, amount: 1 kg, prep: cold}
  - {item: cucumber, amount: 1/2, prep: peeled}
  - {item: green-bell-pepper, amount: 1/2}
  - {item: garlic-clove, amount: 1, prep: sliced}
  - {item: sherry-vinegar, amount: 2 tbsp}
  - {item: salt, amount: 1 tsp}
  - {item: olive-oil, amount: 4 tbsp}
  - {item: ice-cube, amount: 8}
steps:
  - uses: [tomato, cucumber, green-bell-pepper]
    en: Use very ripe tomatoes, straight from the fridge. Core them and cut them into chunks with the cucumber and bell pepper, dicing a small handful finely for the garnish.
    fr: Prenez des tomates très mûres, tout juste sorties du réfrigérateur. Ôtez-leur le pédoncule et coupez-les en morceaux, comme le concombre et le poivron. Taillez une poignée de légumes en petits dés pour la garniture.
    es: Usa tomates muy maduros, recién sacados de la nevera. Quítales el pedúnculo y trocéalos con el pepino y el pimiento. Pica fino un puñado de verdura para la guarnición.
  - uses: [garlic-clove, sherry-vinegar, salt]
    timers: [{en: Vegetables, fr: Légumes, es: Verduras}]
    en: Toss the chunks with the garlic, vinegar and salt. Refrigerate for 10 minutes, until the juices run.
    fr: Mélangez les morceaux avec l'ail, le vinaigre et le sel. Laissez dégorger 10 minutes au réfrigérateur.
    es: Mezcla los trozos con el ajo, el vinagre y la sal. Déjalos 10 minutos en la nevera, hasta que suelten su jugo.
  - uses: [olive-oil]
    timers: [{en: Gazpacho, fr: Gaspacho, es: Gazpacho}]
    en: Blend on high speed for 2 minutes, until smooth. With the motor running, pour in the olive oil; the soup will turn orange and creamy. If need be, work in batches, sharing out the oil.
    fr: Mixez 2 minutes à pleine puissance, jusqu'à ce que tout soit lisse. Versez l'huile en filet sans arrêter le moteur, pour que la soupe devienne orangée et onctueuse. Au besoin, procédez en plusieurs fois en répartissant l'huile.
    es: Tritura a máxima potencia 2 minutos, hasta que no queden trozos. Sin parar la batidora, añade el aceite en hilo; el gazpacho se volverá anaranjado y cremoso. Si hace falta, hazlo por tandas, repartiendo el aceite.
  - uses: [ice-cube]
    en: Push through a sieve into a pitcher. Add the ice cubes and stir until they have mostly melted and the soup is very cold. For a crowd, use several pitchers.
    fr: Passez au chinois au-dessus d'un pichet. Ajoutez les glaçons et remuez jusqu'à ce qu'ils aient presque fondu et que la soupe soit glacée. Pour une grande tablée, prévoyez plusieurs pichets.
    es: Pásalo por un colador a una jarra. Añade los cubitos de hielo y remueve hasta que casi se deshagan y el gazpacho esté muy frío. Si preparas mucha cantidad, usa varias jarras.
  - en: Pour into glasses or bowls and top with the diced vegetables.
    fr: Servez dans des verres ou des bols, avec les dés de légumes.
    es: Sirve en vasos o cuencos con la guarnición por encima.
