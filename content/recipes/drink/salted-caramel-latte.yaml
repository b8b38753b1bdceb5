title: {en: Salted caramel latte, fr: Latte au caramel beurre salé, es: Café con leche y caramelo salado}
short: {en: Caramel latte, fr: Latte caramel, es: Café con caramelo}
description:
  en: Real butter caramel, made from scratch and melted into frothy, milky coffee.
  fr: Un vrai caramel au beurre fait maison, fondu dans un café au lait mousseux.
  es: Caramelo casero de mantequilla, fundido en un café con leche espumoso.
cuisine: international
category: hot-drink
picture:
  vessel: glass-mug
  layers:
    - {part: liquid, level: [0, 0.2], colour: '#a9561a'}
    - {part: liquid, level: [0.18, 0.95], colour: '#d3a26c', accent: '#b9783c'}
    - {part: syrup-streaks, level: [0.1, 0.7], colour: '#a9561a'}
    - {part: whip, at: [0, -54], size: 1.4, over: true}
    - {part: drizzle, at: [0, -60], spread: [32, 16], colour: caramel, size: 1.2, over: true}
vibes: [indulgent, cozy]
effort: medium
servings: 4
minutes: {active: 25, total: 40}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: sugar, amount: 100 g}
  - {item: water, amount: 2 tbsp}
  - {item: heavy-cream, amount: 180 ml}
  - {item: butter, amount: 20 g}
  - {item: salt, amount: 1/4 tsp}
  - {item: milk, amount: 720 ml}
  - {item: coffee, amount: 240 ml, prep: hot}
steps:
  - uses: [sugar, water]
    timers: [{en: Caramel, fr: Caramel, es: Caramelo}]
    en: Dissolve the sugar in the water in a deep saucepan over medium heat. Boil for 6–8 minutes, swirling but not stirring, until deep amber. Stay close, and never touch or taste it hot.
    fr: Faites fondre le sucre avec l'eau à feu moyen dans une casserole haute. Laissez bouillir 6 à 8 minutes sans remuer, en faisant tourner la casserole, jusqu'à obtenir une couleur ambrée soutenue. Surveillez le caramel sans le toucher ni le goûter, car il est brûlant.
    es: Disuelve el azúcar en el agua en un cazo hondo a fuego medio. Deja que hierva de 6 a 8 minutos, moviendo el cazo pero sin remover, hasta que tome un color ámbar oscuro. Vigílalo y no lo toques ni lo pruebes, porque quema mucho.
  - uses: [heavy-cream 1/2, butter, salt]
    en: Warm half the cream. Off the heat, pour it slowly into the caramel at arm's length, as it will surge. Add the butter and salt and stir over low heat until smooth.
    fr: Tiédissez la moitié de la crème. Hors du feu, versez-la lentement, bras tendu, dans le caramel, qui va bouillonner. Ajoutez le beurre et le sel, puis remuez à feu doux jusqu'à ce que le caramel soit lisse.
    es: Templa la mitad de la nata. Fuera del fuego, viértela despacio en el caramelo, con el brazo estirado, porque subirá de golpe. Añade la mantequilla y la sal y remueve a fuego bajo hasta que el caramelo quede liso.
  - uses: [heavy-cream 1/2]
    timers: [{en: Caramel cooling, fr: Repos du caramel, es: Reposo del caramelo}]
    en: Cool the caramel for 15 minutes, until it falls in a ribbon. Meanwhile, whip the remaining cold cream to soft peaks.
    fr: Laissez tiédir le caramel 15 minutes, jusqu'à ce qu'il coule en ruban. Pendant ce temps, montez le reste de la crème bien froide en chantilly souple.
    es: Deja templar el caramelo 15 minutos, hasta que caiga de la cuchara formando una cinta. Mientras, semimonta el resto de la nata bien fría.
  - uses: [milk]
    timers: [{en: Milk, fr: Lait, es: Leche}]
    en: Heat the milk over medium heat for 5 minutes, until steaming, then whisk hard or use a frother until foamy.
    fr: Chauffez le lait 5 minutes à feu moyen, jusqu'à ce qu'il fume, puis faites-le mousser au fouet ou au mousseur.
    es: Calienta la leche 5 minutos a fuego medio, hasta que humee, y espúmala con varillas o con un espumador.
  - uses: [coffee]
    en: Share most of the caramel among mugs and stir in the coffee. Fill with the milk, top with the whipped cream and drizzle with the last of the caramel.
    fr: Répartissez presque tout le caramel dans les tasses et délayez-le avec le café. Complétez de lait, couronnez de chantilly et nappez du caramel restant.
    es: Reparte casi todo el caramelo en las tazas y disuélvelo con el café. Completa con la leche, corona con la nata y termina con un hilo del caramelo restante.
