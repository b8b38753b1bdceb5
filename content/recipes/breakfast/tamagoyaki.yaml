title: {en: Japanese rolled omelet, fr: Omelette roulée japonaise, es: Tortilla japonesa enrollada}
short: {en: Tamagoyaki, fr: Tamagoyaki, es: Tamagoyaki}
description:
  en: Tamagoyaki is built from thin, sweet-savory layers, rolled one around the other.
  fr: Le tamagoyaki, de fines couches d'œuf sucrées-salées roulées les unes sur les autres.
  es: El tamagoyaki, finas capas de huevo dulces y saladas, enrolladas una sobre otra.
cuisine: japanese
category: eggs
picture:
  vessel: platter
  colour: navy
  layers:
    - {part: tamagoyaki-slice, n: 2, place: row, at: [-8, -22], spread: 33, size: 1.12}
    - {part: tamagoyaki-slice, n: 2, place: row, at: [-16, 20], spread: 33, size: 1.12}
    - {part: mash, of: radish, at: [64, 16], spread: 15, colour: '#f8dfe4'}
    - {part: chopsticks, at: [0, 66], turn: -4}
vibes: [adventurous, light]
effort: easy
servings: 2
minutes: {active: 18, total: 23}
needs: []
ingredients:
  - {item: egg, amount: 4}
  - {item: water, amount: 2 tbsp}
  - {item: mirin, amount: 1 tbsp}
  - {item: soy-sauce, amount: 2 tsp}
  - {item: sugar, amount: 1 tsp}
  - {item: vegetable-oil, amount: 2 tsp}
  - {item: radish, amount: 4, prep: finely-grated}
steps:
  - uses: [egg, water, mirin, soy-sauce, sugar]
    en: Stir the eggs with the water, mirin, soy sauce and sugar, without raising a foam. Strain into a pitcher for even, yellow layers.
    fr: Mélangez les œufs, l'eau, le mirin, la sauce soja et le sucre sans faire mousser. Filtrez dans un pichet pour obtenir des couches bien lisses.
    es: Mezcla los huevos con el agua, el mirin, la salsa de soja y el azúcar sin hacer espuma. Cuela la mezcla en una jarra para que las capas salgan lisas y de un amarillo uniforme.
  - uses: [vegetable-oil]
    en: Soak a folded paper towel in the oil and wipe it over a rectangular omelet pan or a 20 cm (8-inch) nonstick pan. Set over medium-low heat until a drop of egg sizzles gently.
    fr: Imbibez d'huile un papier absorbant plié et passez-le dans une poêle rectangulaire ou une poêle antiadhésive de 20 cm (8 po). Chauffez à feu assez doux, jusqu'à ce qu'une goutte d'œuf y grésille.
    es: Empapa en el aceite un papel de cocina doblado y pásalo por una sartén rectangular o una antiadherente de 20 cm (8 pulgadas). Calienta a fuego medio-bajo hasta que una gota de huevo chisporrotee.
  - en: Pour in just enough egg to coat the base. Cook briefly, until set underneath and tacky on top, then roll it toward you with a spatula, tucking in the sides if the pan is round.
    fr: Versez juste assez d'œuf pour couvrir le fond. Dès que le dessous est pris et le dessus encore collant, roulez vers vous à la spatule, en rabattant les côtés si la poêle est ronde.
    es: Vierte el huevo justo para cubrir el fondo. Cuando cuaje por debajo y la superficie siga pegajosa, enróllalo hacia ti con una espátula, doblando los lados si la sartén es redonda.
  - en: Push the roll to the far side, wipe with oil again and add another thin layer, lifting the roll so that it runs beneath. When it is nearly set, roll it up around the first. Repeat until the egg is used up, in several rolls for a crowd.
    fr: Repoussez le rouleau contre le bord opposé, huilez de nouveau et versez une autre fine couche, en soulevant le rouleau pour que l'œuf coule dessous. Dès que cette couche est presque prise, enroulez-la autour de la précédente. Continuez jusqu'à épuisement de l'œuf, en plusieurs rouleaux au besoin.
    es: Empuja el rollo al borde opuesto, engrasa de nuevo y vierte otra capa fina, levantando el rollo para que el huevo pase por debajo. Cuando la capa esté casi cuajada, enróllala sobre la anterior. Repite hasta acabar el huevo, en varios rollos si hay mucha cantidad.
  - timers: [{en: "Roll, firming", fr: Cuisson du rouleau, es: Cuajar el rollo}, {en: "Roll, resting", fr: Repos du rouleau, es: Reposo del rollo}]
    en: Turn the roll in the pan for 1 minute, until firm right through. Wrap it snugly in a sushi mat or foil, press into a block and rest for 5 minutes, until it keeps its shape.
    fr: Faites cuire le rouleau 1 minute sur toutes ses faces, jusqu'à ce qu'il soit ferme à cœur. Serrez-le en pavé dans une natte à sushis ou du papier d'aluminium et laissez-le prendre forme 5 minutes.
    es: Gira el rollo en la sartén 1 minuto, hasta que esté firme por dentro. Envuélvelo bien apretado en una esterilla de sushi o en papel de aluminio, dale forma de bloque y déjalo 5 minutos, hasta que conserve la forma.
  - uses: [radish]
    en: Cut into thick slices and serve with a small mound of radish, lightly squeezed.
    fr: Coupez en tranches épaisses et servez avec un petit dôme de radis légèrement pressés.
    es: Corta en rodajas gruesas y sirve con un montoncito de rabanito algo escurrido.
