title: {en: Hibiscus agua fresca, fr: Agua fresca à l'hibiscus, es: Agua de jamaica}
short: {en: Hibiscus cooler, fr: Eau d'hibiscus, es: Agua de jamaica}
description:
  en: Ruby red and as tart as cranberries, finished with fresh lime.
  fr: Rouge rubis et acidulée comme la groseille, avec un trait de citron vert.
  es: De color rubí, ácida y refrescante, con lima recién exprimida.
cuisine: mexican
category: cold-drink
picture:
  vessel: tall-glass
  layers:
    - {part: liquid, level: [0, 0.88], colour: '#b3123a'}
    - {part: ice, n: 5, at: [0, 0], spread: [22, 40]}
    - {part: citrus-slice, at: rim, colour: lime, size: 1.5}
    - {part: hibiscus-bloom, at: [-52, 58], size: 1.35, over: true}
vibes: [light, fresh]
effort: medium
servings: 6
minutes: {active: 10, total: 55}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: dried-hibiscus, amount: 40 g, prep: rinsed}
  - {item: water, amount: 1440 ml, prep: cold}
  - {item: sugar, amount: 100 g}
  - {item: lime, amount: 2}
  - {item: ice-cube, amount: to serve}
steps:
  - uses: [dried-hibiscus, water 1/2]
    timers: [{en: Hibiscus, fr: Hibiscus, es: Jamaica}]
    en: Bring the hibiscus and half the water to a boil in a stainless steel pan. Simmer over low heat for 5 minutes, until the flowers open out.
    fr: Portez à ébullition l'hibiscus et la moitié de l'eau dans une casserole en inox. Laissez frémir 5 minutes à feu doux, jusqu'à ce que les fleurs s'ouvrent.
    es: Lleva a ebullición la jamaica con la mitad del agua en un cazo de acero inoxidable. Cuece 5 minutos a fuego bajo, hasta que las flores se abran.
  - uses: [sugar]
    timers: [{en: Hibiscus steeping, fr: Infusion de l'hibiscus, es: Reposo de la jamaica}]
    en: Stir in the sugar off the heat and steep for 20 minutes, until as dark as wine.
    fr: Hors du feu, ajoutez le sucre, remuez et laissez infuser 20 minutes, jusqu'à obtenir une couleur lie-de-vin.
    es: Disuelve el azúcar fuera del fuego y deja reposar 20 minutos, hasta que la infusión esté oscura como el vino.
  - uses: [water 1/2]
    timers: [{en: Pitcher chilling, fr: Pichet au frais, es: Enfriar la jarra}]
    en: Strain into a heatproof pitcher, or more than one, pressing the flowers and minding the splashes, which stain. Add the remaining water and stand the pitcher in iced water for 20 minutes, until cool.
    fr: Filtrez dans un pichet résistant à la chaleur, ou dans plusieurs, en pressant les fleurs ; attention, le jus tache. Ajoutez le reste de l'eau et laissez rafraîchir le pichet 20 minutes dans de l'eau glacée.
    es: Cuélala sobre una jarra resistente al calor, o sobre varias, apretando las flores, con cuidado porque mancha. Añade el resto del agua y deja la jarra 20 minutos en agua con hielo, hasta que esté fresca.
  - uses: [lime, ice-cube]
    en: Cut a few slices from the limes for the glasses, squeeze in the rest and serve over ice.
    fr: Coupez quelques rondelles de citron vert pour les verres, pressez le reste dans le pichet et servez sur des glaçons.
    es: Corta unas rodajas de lima para los vasos, exprime el resto en la jarra y sirve con hielo.
