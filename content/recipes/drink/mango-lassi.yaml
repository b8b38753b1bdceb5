title: {en: Mango lassi, fr: Lassi à la mangue, es: Lassi de mango}
short: {en: Mango lassi, fr: Lassi mangue, es: Lassi de mango}
description:
  en: Ripe mango and cool yogurt, blended silky with a breath of cardamom.
  fr: Mangue mûre et yaourt frais, mixés avec un soupçon de cardamome.
  es: Mango maduro y yogur frío, batidos con un toque de cardamomo.
cuisine: indian
category: smoothie
picture:
  vessel: tall-glass
  layers:
    - {part: liquid, level: [0, 0.93], colour: '#fbc048'}
    - {part: nuts, n: 10, at: [0, -54], spread: [26, 5], size: 0.8, colour: '#86ad3a'}
    - {part: mango-hedgehog, at: [-48, 60], turn: -25, size: 1.15, over: true}
alsoFor: [snack]
vibes: [comforting, fresh]
effort: easy
servings: 2
minutes: {active: 8, total: 8}
needs: [blender]
ingredients:
  - {item: mango, amount: 1, prep: ripe}
  - {item: sugar, amount: 1 tbsp}
  - {item: ground-cardamom, amount: 1/4 tsp}
  - {item: milk, amount: 120 ml, prep: cold}
  - {item: yogurt, amount: 250 g}
  - {item: ice-cube, amount: 4}
  - {item: pistachios, amount: 2 tsp, prep: finely-chopped}
steps:
  - uses: [mango]
    en: Peel the mango and cut the flesh into a blender, scraping the pit to catch the juice. For a crowd, make the lassi in batches.
    fr: Pelez la mangue et coupez sa chair au-dessus du blender, en raclant le noyau pour ne pas perdre de jus. Pour une grande tablée, préparez le lassi en plusieurs fois.
    es: Pela el mango y corta la pulpa sobre el vaso de la batidora, raspando el hueso para aprovechar el jugo. Si preparas mucha cantidad, haz el lassi por tandas.
  - uses: [sugar, ground-cardamom, milk]
    timers: [{en: Mango, fr: Mangue, es: Mango}]
    en: Add the sugar, cardamom and milk, and blend for 1 minute, until no fibers remain.
    fr: Ajoutez le sucre, la cardamome et le lait, puis mixez 1 minute, jusqu'à ce qu'il ne reste plus de fibres.
    es: Añade el azúcar, el cardamomo y la leche, y tritura 1 minuto, hasta que no queden hebras.
  - uses: [yogurt, ice-cube, pistachios]
    en: Add the yogurt and ice and blend just until frothy. Pour into tall glasses and scatter with the pistachios.
    fr: Ajoutez le yaourt et les glaçons et mixez juste pour faire mousser. Servez dans de grands verres et parsemez de pistaches.
    es: Incorpora el yogur y el hielo y bate lo justo para que haga espuma. Sirve en vasos altos con los pistachos por encima.
