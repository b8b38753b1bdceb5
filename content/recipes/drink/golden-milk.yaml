title: {en: Golden milk, fr: Lait d'or au curcuma, es: Leche dorada}
short: {en: Golden milk, fr: Lait d'or, es: Leche dorada}
description:
  en: Warm milk with turmeric, ginger and honey, for the end of a long day.
  fr: Un lait chaud au curcuma, au gingembre et au miel, pour finir la journée en douceur.
  es: Leche caliente con cúrcuma, jengibre y miel para cerrar un día largo.
cuisine: indian
category: hot-drink
picture:
  vessel: mug
  colour: teal
  layers:
    - {part: puree, colour: '#f7c22e'}
    - {part: milk-froth, at: [0, -35], spread: [34, 13], colour: '#fbd862'}
    - {part: dusting, of: cinnamon, at: [0, -35], spread: [22, 9], colour: '#a9561a'}
    - {part: ginger-knob, at: [-50, 72], size: 1.3, over: true}
    - {part: disc, of: turmeric, n: 3, at: [40, 80], spread: [18, 4], colour: orange, over: true}
vibes: [cozy, comforting]
effort: easy
servings: 2
minutes: {active: 8, total: 15}
needs: []
ingredients:
  - {item: milk, amount: 480 ml}
  - {item: turmeric, amount: 3/4 tsp}
  - {item: ginger, amount: 10 g, prep: thinly-sliced}
  - {item: cardamom-pod, amount: 2, prep: crushed}
  - {item: black-pepper, amount: pinch}
  - {item: honey, amount: 1 tbsp}
  - {item: cinnamon, amount: for dusting}
steps:
  - uses: [milk, turmeric, ginger, cardamom-pod, black-pepper]
    en: Whisk the milk and turmeric in a saucepan with room to spare, until evenly yellow. Add the ginger, cardamom and pepper, and bring to a simmer over medium heat.
    fr: Dans une casserole assez grande, fouettez le lait et le curcuma jusqu'à obtenir un jaune uniforme. Ajoutez le gingembre, la cardamome et le poivre, puis portez à frémissement à feu moyen.
    es: Bate la leche con la cúrcuma, en un cazo donde quepa con holgura, hasta que tome un color amarillo uniforme. Añade el jengibre, el cardamomo y la pimienta, y calienta a fuego medio hasta que empiece a hervir.
  - timers: [{en: Milk, fr: Lait, es: Leche}]
    en: Turn the heat to low and cook for 5 minutes, stirring often, until the color deepens and the turmeric no longer smells raw.
    fr: Laissez cuire 5 minutes à feu doux en remuant souvent, jusqu'à ce que la couleur fonce et que le curcuma perde son odeur terreuse.
    es: Baja el fuego y cuece 5 minutos, removiendo a menudo, hasta que el color se intensifique y la cúrcuma deje de oler a crudo.
  - uses: [honey, cinnamon]
    en: Stir in the honey off the heat. Strain into mugs from a little height to raise a froth, and dust with cinnamon.
    fr: Incorporez le miel hors du feu. Filtrez dans les tasses en versant d'assez haut pour faire mousser, et poudrez de cannelle.
    es: Añade la miel fuera del fuego. Cuela la leche sobre las tazas desde cierta altura para que haga espuma y espolvorea con canela.
