title: {en: Chawanmushi, fr: Chawanmushi, es: Chawanmushi}
short: {en: Chawanmushi, fr: Chawanmushi, es: Chawanmushi}
description:
  en: A trembling savory custard of egg and dashi, steamed in a cup.
  fr: Un flan japonais salé et tremblotant, au dashi, cuit à la vapeur dans sa tasse.
  es: Un flan salado japonés, tembloroso, de huevo y dashi, cocido al vapor en taza.
cuisine: japanese
category: eggs
picture:
  vessel: side-bowl
  colour: navy
  layers:
    - {part: puree, colour: '#f9e49e'}
    - {part: shrimp, at: [-24, -12], size: 1.7}
    - {part: mushroom, n: 2, at: [32, -8], spread: [14, 10], size: 1.6, colour: '#b98a5a'}
    - {part: spring-onion, n: 8, at: [2, 4], spread: [20, 12], size: 1.2}
    - {part: rising-steam, at: [0, -74], size: 0.9, over: true}
vibes: [light, adventurous, cozy]
effort: medium
servings: 4
minutes: {active: 20, total: 45}
needs: []
smallest: {servings: 2, because: dough}
ingredients:
  - {item: egg, amount: 3}
  - {item: dashi, amount: 420 ml, prep: room-temperature}
  - {item: soy-sauce, amount: 2 tsp}
  - {item: mirin, amount: 2 tsp}
  - {item: salt, amount: 1/4 tsp}
  - {item: shrimp, amount: 80 g, prep: diced}
  - {item: shiitake, amount: 2, prep: thinly-sliced}
  - {item: spring-onion, amount: 1, prep: thinly-sliced}
steps:
  - uses: [egg, dashi, soy-sauce, mirin, salt]
    en: Stir the eggs with chopsticks until blended, without making foam. Mix in the dashi, soy sauce, mirin and salt, and pour through a fine sieve into a pitcher.
    fr: Mélangez les œufs avec des baguettes, sans les faire mousser. Incorporez le dashi, la sauce soja, le mirin et le sel, puis filtrez à la passoire fine.
    es: Remueve los huevos con unos palillos chinos, sin hacer espuma. Añade el dashi, la salsa de soja, el mirin y la sal y pasa la mezcla por un colador fino a una jarra.
  - uses: [shrimp, shiitake]
    en: Divide the shrimp and shiitake among heatproof teacups or ramekins. Pour in the egg, pop any bubbles and cover each with foil.
    fr: Répartissez les crevettes et les shiitakés dans des tasses ou des ramequins résistant à la chaleur. Versez l'appareil, crevez les bulles et couvrez de papier d'aluminium.
    es: Reparte las gambas y las setas en tazas o flaneras. Vierte la mezcla de huevo, rompe las burbujas y tapa cada taza con papel de aluminio.
  - en: Lay a cloth in a wide pot, or more than one, and add enough water to come halfway up the cups. Bring it to a simmer, turn the heat to low and carefully set the cups in.
    fr: Tapissez d'un linge un faitout, ou plusieurs, et versez assez d'eau pour arriver à mi-hauteur des tasses. Portez l'eau à frémissement, baissez à feu doux et déposez-y les tasses avec précaution.
    es: Pon un paño en el fondo de una cazuela ancha, o de varias, y añade agua suficiente para que llegue a media altura de las tazas. Cuando empiece a hervir, baja el fuego y mete las tazas con cuidado.
  - timers: [{en: Custards, fr: Flans, es: Flanes}]
    en: Steam with the lid ajar for 18–22 minutes, never boiling, until set but wobbly. A skewer should release clear juice, and the center should reach 71 °C (160 °F).
    fr: Cuisez 18 à 22 minutes, couvercle entrouvert et sans ébullition, jusqu'à ce que les flans soient pris mais tremblotants. Quand on les pique, ils doivent rendre un jus clair, et le cœur doit atteindre 71 °C (160 °F).
    es: Cuece de 18 a 22 minutos con la tapa entreabierta y sin que el agua hierva, hasta que los flanes estén cuajados pero aún tiemblen. Al pincharlos debe salir jugo claro y el centro debe llegar a 71 °C (160 °F).
  - uses: [spring-onion]
    en: Lift out, uncover and top with the scallion. Eat hot, with a small spoon.
    fr: Sortez les tasses, découvrez-les et parsemez d'oignon nouveau. Dégustez chaud, à la petite cuillère.
    es: Saca las tazas, destápalas y reparte la cebolleta fina. Sirve los flanes calientes, con cucharilla.
