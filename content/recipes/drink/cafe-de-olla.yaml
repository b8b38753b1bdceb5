title: {en: Café de olla, fr: Café mexicain à la cannelle, es: Café de olla}
short: {en: Café de olla, fr: Café de olla, es: Café de olla}
description:
  en: Mexican pot coffee, dark with cane sugar and scented with cinnamon.
  fr: Un café infusé à la casserole, au sucre de canne complet et à la cannelle.
  es: Café de puchero a la mexicana, con piloncillo y aroma de canela.
cuisine: mexican
category: hot-drink
picture:
  vessel: clay-jarrito
  layers:
    - {part: puree, colour: '#3d1d0e'}
    - {part: cinnamon-stick, at: [22, -58], turn: -55, size: 1.2}
    - {part: rising-steam, at: [-16, -74]}
    - {part: coffee-bean, n: 4, at: [-66, 82], spread: [16, 6], size: 1.2}
vibes: [cozy]
effort: easy
servings: 4
minutes: {active: 5, total: 25}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: water, amount: 960 ml}
  - {item: piloncillo, amount: 60 g, prep: chopped}
  - {item: cinnamon-stick, amount: 1}
  - {item: clove, amount: 2}
  - {item: ground-coffee, amount: 45 g}
steps:
  - uses: [water, piloncillo, cinnamon-stick, clove]
    timers: [{en: Spices, fr: Épices, es: Especias}]
    en: Bring the water, piloncillo, cinnamon and cloves to a boil. Simmer over medium-low heat for 8 minutes, until the sugar has dissolved and the kitchen smells of spice.
    fr: Portez à ébullition l'eau, la panela, la cannelle et les clous de girofle. Laissez frémir 8 minutes à feu assez doux, jusqu'à ce que le sucre soit dissous et que les épices embaument.
    es: Lleva a ebullición el agua con el piloncillo, la canela y los clavos. Cuece 8 minutos a fuego medio-bajo, hasta que el piloncillo se disuelva y la cocina huela a especias.
  - uses: [ground-coffee]
    timers: [{en: Coffee, fr: Café, es: Café}]
    en: Turn off the heat and stir in the coffee. Cover and leave for 5 minutes, until most of the grounds have sunk.
    fr: Éteignez le feu et ajoutez le café en remuant. Couvrez et attendez 5 minutes que le marc descende au fond.
    es: Apaga el fuego, echa el café y remueve. Tapa y deja reposar 5 minutos, hasta que los posos bajen al fondo.
  - en: Pour slowly through a fine sieve or a cloth into mugs, leaving the last of the sediment behind.
    fr: Versez lentement dans les tasses à travers une passoire fine ou un linge, en laissant le dépôt dans la casserole.
    es: Vierte el café despacio en las tazas a través de un colador fino o de tela, dejando los posos en el fondo.
