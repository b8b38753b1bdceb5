title: {en: Lemon barley water, fr: Eau d'orge au citron, es: Agua de cebada con limón}
short: {en: Barley water, fr: Eau d'orge, es: Agua de cebada}
description:
  en: A soft, cloudy lemon drink from the English summer.
  fr: Une boisson citronnée, douce et un peu trouble, tout droit venue de l'été anglais.
  es: Un refresco de limón suave y turbio, típico del verano inglés.
cuisine: british
category: cold-drink
picture:
  vessel: short-glass
  layers:
    - {part: liquid, level: [0, 0.85], colour: '#f3e8b4'}
    - {part: ice, n: 4, at: [0, 6], spread: [32, 26]}
    - {part: citrus-wedge, at: rim, size: 1.6, turn: 30}
    - {part: grains, at: [-48, 76], spread: [38, 15], size: 2.2, colour: '#e0c286', over: true}
vibes: [light, fresh]
effort: medium
servings: 4
minutes: {active: 10, total: 65}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: pearl-barley, amount: 100 g}
  - {item: water, amount: 1320 ml}
  - {item: lemon, amount: 3, prep: scrubbed}
  - {item: honey, amount: 4 tbsp}
  - {item: ice-cube, amount: to serve}
steps:
  - uses: [pearl-barley, water]
    timers: [{en: Barley, fr: Orge, es: Cebada}]
    en: Rinse the barley until the water runs clear. Bring it to a boil with the listed water, half cover and simmer over low heat for 25 minutes, until the liquid is cloudy and silky.
    fr: Rincez l'orge perlé jusqu'à ce que l'eau soit claire. Portez-le à ébullition avec la quantité d'eau indiquée, couvrez à moitié et laissez frémir 25 minutes à feu doux, jusqu'à obtenir un liquide trouble et soyeux.
    es: Lava la cebada hasta que el agua salga clara. Llévala a ebullición con el agua indicada y cuécela 25 minutos a fuego bajo, con el cazo medio tapado, hasta que el líquido esté turbio y sedoso.
  - uses: [lemon, honey]
    en: Meanwhile, pare the zest from the lemons into a heatproof bowl and add the honey. Squeeze the juice and keep it cold.
    fr: Pendant ce temps, prélevez le zeste des citrons en rubans et mettez-le avec le miel dans un saladier résistant à la chaleur. Pressez les fruits et gardez le jus au frais.
    es: Mientras, saca tiras finas de la piel de los limones, sin la parte blanca, ponlas en un bol resistente al calor y añade la miel. Exprime los limones y guarda el zumo en la nevera.
  - timers: [{en: Barley water cooling, fr: Eau d'orge au frais, es: Enfriado del agua de cebada}]
    en: Strain the hot liquid over the zest and stir; save the grains for a soup. Stand the bowl in cold water for 25 minutes, until cool.
    fr: Filtrez le liquide chaud sur les zestes et remuez ; gardez les grains pour une soupe. Posez le saladier dans de l'eau froide et laissez refroidir 25 minutes.
    es: Cuela el líquido caliente sobre las pieles y remueve; guarda la cebada para una sopa. Deja el bol 25 minutos en un baño de agua fría, hasta que la bebida se enfríe.
  - uses: [ice-cube]
    en: Lift out the zest, stir in the lemon juice and pour over ice.
    fr: Retirez les zestes, incorporez le jus de citron et servez sur des glaçons.
    es: Retira las pieles, añade el zumo de limón y sirve con hielo.
