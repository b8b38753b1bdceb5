title: {en: Tomato and egg stir-fry, fr: Œufs sautés à la tomate, es: Salteado de huevo y tomate}
short: {en: Tomato and egg, fr: Œufs à la tomate, es: Huevo con tomate}
description:
  en: Soft eggs in sweet, juicy tomatoes over rice, as made in homes across China.
  fr: Des œufs moelleux et des tomates juteuses sur du riz, comme dans les familles chinoises.
  es: Huevo tierno y tomate jugoso sobre arroz, como en las casas de toda China.
cuisine: chinese
category: eggs
picture:
  vessel: bowl
  colour: blue
  layers:
    - {part: rice}
    - {part: sauce, at: [6, 4], spread: 62, colour: '#e5552a'}
    - {part: tomato-wedge, n: 11, at: [6, 4], spread: 48, size: 1.4}
    - {part: scrambled-egg, n: 13, at: [6, 4], spread: 46, size: 1.6}
    - {part: spring-onion, n: 16, spread: 48, size: 1.2}
alsoFor: [lunch]
vibes: [comforting, light]
effort: easy
servings: 4
minutes: {active: 15, total: 25}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: rice, amount: 300 g, prep: rinsed}
  - {item: water, amount: 540 ml}
  - {item: vegetable-oil, amount: 3 tbsp}
  - {item: egg, amount: 8, prep: beaten}
  - {item: salt, amount: 1 tsp}
  - {item: tomato, amount: 600 g, prep: in-wedges}
  - {item: sugar, amount: 2 tsp}
  - {item: spring-onion, amount: 3, prep: in-thin-rounds}
steps:
  - uses: [rice, water]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Bring the rice and water to a boil in a saucepan. Cover and cook on low for 15 minutes, until the water is absorbed, then leave covered off the heat. Prepare the rest while it cooks.
    fr: Portez le riz et l'eau à ébullition dans une casserole. Couvrez et laissez cuire 15 minutes à feu doux, jusqu'à absorption, puis gardez à couvert hors du feu. Préparez la suite pendant la cuisson.
    es: Lleva a ebullición el arroz con el agua en un cazo. Tapa y cuece 15 minutos a fuego suave, hasta que el arroz absorba el agua, y déjalo tapado fuera del fuego. Prepara lo demás mientras se hace.
  - uses: [vegetable-oil 2/3, egg, salt 1/2]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Heat most of the oil in a {pan} wok over medium-high heat. Add the eggs and half the salt and fold for 2 minutes, into large soft curds. Move to a plate.
    fr: Chauffez presque toute l'huile à feu assez vif dans un wok de {pan}. Versez les œufs et la moitié du sel et remuez 2 minutes, pour former de gros morceaux moelleux. Réservez.
    es: Calienta casi todo el aceite a fuego medio-alto en un wok de {pan}. Añade los huevos y la mitad de la sal y remueve 2 minutos, hasta que cuajen en trozos grandes y tiernos. Pásalos a un plato.
  - uses: [vegetable-oil 1/3, tomato, sugar, salt 1/2]
    timers: [{en: Tomatoes, fr: Tomates, es: Tomates}]
    en: Cook the tomatoes with the sugar and the remaining oil and salt for 5 minutes, until they slump into a sauce.
    fr: Faites revenir les tomates 5 minutes avec le sucre et le reste de l'huile et du sel, jusqu'à ce qu'elles fondent en sauce.
    es: Saltea los tomates 5 minutos con el azúcar y el resto del aceite y de la sal, hasta que se deshagan y formen una salsa.
  - uses: [spring-onion]
    en: Fold in the eggs and scallions until the eggs are set through. Spoon over the rice.
    fr: Ajoutez les œufs et les oignons nouveaux et remuez jusqu'à ce que les œufs soient bien pris. Servez sur le riz.
    es: Incorpora los huevos y las cebolletas finas y remueve hasta que el huevo cuaje del todo. Sirve sobre el arroz.
