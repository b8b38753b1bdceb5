title: {en: Slow-simmered masala chai, fr: Masala chai longuement infusé, es: Masala chai a fuego lento}
short: {en: Masala chai, fr: Masala chai, es: Masala chai}
description:
  en: Whole spices toasted and simmered, then boiled up with strong tea and milk.
  fr: Des épices entières grillées et longuement infusées, puis bouillies avec du thé fort et du lait.
  es: Especias enteras tostadas y cocidas sin prisa, con té fuerte y leche.
cuisine: indian
category: hot-drink
picture:
  vessel: cup
  colour: clay
  layers:
    - {part: puree, colour: '#c48c52'}
    - {part: milk-froth, at: [0, -23], spread: [30, 12], colour: '#d9ac78'}
    - {part: cinnamon-stick, at: [-44, 60], turn: 18, size: 1.2, over: true}
    - {part: whole-almond, n: 4, at: [44, 62], spread: [20, 7], size: 0.9, colour: '#93ad52', over: true}
    - {part: ginger-knob, at: [-70, 40], size: 0.7, over: true}
    - {part: rising-steam, at: [0, -74], over: true}
vibes: [cozy, comforting]
effort: medium
servings: 4
minutes: {active: 15, total: 45}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: cardamom-pod, amount: 8}
  - {item: cinnamon-stick, amount: 1}
  - {item: clove, amount: 4}
  - {item: peppercorns, amount: 1/2 tsp}
  - {item: fennel-seeds, amount: 1/2 tsp}
  - {item: water, amount: 720 ml}
  - {item: ginger, amount: 30 g, prep: crushed}
  - {item: black-tea, amount: 2 tbsp}
  - {item: milk, amount: 480 ml}
  - {item: sugar, amount: 3 tbsp}
steps:
  - uses: [cardamom-pod, cinnamon-stick, clove, peppercorns, fennel-seeds]
    timers: [{en: Spices toasting, fr: Torréfaction des épices, es: Tostado de las especias}]
    en: Toast the cardamom, cinnamon, cloves, peppercorns and fennel in a deep, dry saucepan over medium heat for 2 minutes, until fragrant. Crush coarsely in a mortar.
    fr: Dans une casserole haute, faites griller à sec la cardamome, la cannelle, les clous de girofle, le poivre et le fenouil 2 minutes à feu moyen, jusqu'à ce que les épices embaument. Concassez-les au mortier.
    es: Tuesta el cardamomo, la canela, los clavos, la pimienta y el hinojo en un cazo hondo, sin grasa, 2 minutos a fuego medio, hasta que suelten su aroma. Machácalos un poco en el mortero.
  - uses: [water, ginger]
    timers: [{en: Spices simmering, fr: Infusion des épices, es: Cocción de las especias}]
    en: Return them to the pan with the water and ginger. Simmer, half covered, over low heat for 20 minutes, until brown and reduced by about a quarter.
    fr: Remettez les épices dans la casserole avec l'eau et le gingembre. Laissez frémir 20 minutes à feu doux, à demi couvert, jusqu'à ce que l'eau brunisse et réduise d'environ un quart.
    es: Devuélvelos al cazo con el agua y el jengibre. Cuece medio tapado 20 minutos a fuego bajo, hasta que el agua se oscurezca y merme una cuarta parte.
  - uses: [black-tea]
    timers: [{en: Tea, fr: Thé, es: Té}]
    en: Add the tea and simmer for 3 minutes, until nearly black.
    fr: Ajoutez le thé et laissez frémir 3 minutes, jusqu'à ce que l'infusion soit presque noire.
    es: Añade el té y cuece 3 minutos, hasta que la infusión esté casi negra.
  - uses: [milk, sugar]
    timers: [{en: Milk, fr: Lait, es: Leche}]
    en: Add the milk and sugar and raise the heat. When the foam climbs the pan, turn it to low and simmer for 4 minutes, until caramel colored. Strain into cups.
    fr: Ajoutez le lait et le sucre et augmentez le feu. Dès que le lait mousse et monte, passez à feu doux et laissez frémir 4 minutes, jusqu'à obtenir une couleur caramel. Filtrez dans les tasses.
    es: Incorpora la leche y el azúcar y sube el fuego. Cuando suba la espuma, baja el fuego y cuece 4 minutos, hasta que el chai tenga color caramelo. Cuélalo sobre las tazas.
