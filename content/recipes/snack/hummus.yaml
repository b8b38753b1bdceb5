title: {en: Hummus with warm pita, fr: Houmous et pita tiède, es: Hummus con pan de pita}
short: {en: Hummus, fr: Houmous, es: Hummus}
description:
  en: Chickpeas simmered soft, then whipped with tahini until silky.
  fr: Des pois chiches fondants, mixés au tahini en une crème toute lisse.
  es: Garbanzos muy tiernos, batidos con tahini hasta quedar como la seda.
cuisine: lebanese
category: dip
picture:
  vessel: bowl
  colour: blue
  layers:
    - {part: mash, colour: '#ecd09a'}
    - {part: swirl, spread: 50, colour: '#d6ab22', size: 1.6}
    - {part: dusting, of: paprika, spread: 46, colour: '#c4381a'}
    - {part: chickpeas, n: 10, place: heap, size: 1.4}
    - {part: chip, n: 3, place: fan, at: [44, 44], spread: 20, turn: -45, size: 1.3, colour: '#f0d6a0', over: true}
vibes: [comforting]
effort: easy
servings: 6
minutes: {active: 15, total: 35}
needs: [blender]
smallest: {servings: 3, because: blend}
ingredients:
  - {item: chickpeas, amount: 480 g}
  - {item: baking-soda, amount: 1/2 tsp}
  - {item: garlic-clove, amount: 1, prep: finely-grated}
  - {item: lemon-juice, amount: 60 ml}
  - {item: salt, amount: 3/4 tsp}
  - {item: tahini, amount: 120 g}
  - {item: water, amount: 120 ml, prep: cold}
  - {item: ground-cumin, amount: 1/2 tsp}
  - {item: pita, amount: 4}
  - {item: olive-oil, amount: 2 tbsp}
  - {item: paprika, amount: pinch}
steps:
  - uses: [chickpeas, baking-soda]
    timers: [{en: Chickpeas, fr: Pois chiches, es: Garbanzos}]
    en: Put the chickpeas and baking soda in a saucepan, cover well with water and bring to a boil. Simmer for 15 minutes, until the skins slip and they crush at a touch. Drain and rinse until cool.
    fr: Mettez les pois chiches et le bicarbonate dans une casserole, couvrez largement d'eau et portez à ébullition. Laissez frémir 15 minutes, jusqu'à ce que les peaux se détachent et que les pois chiches s'écrasent sous le doigt. Égouttez et rincez à l'eau froide.
    es: Pon los garbanzos y el bicarbonato en un cazo, cúbrelos bien de agua y llévalos a ebullición. Cuece 15 minutos, hasta que suelten la piel y se deshagan al tocarlos. Escúrrelos y enfríalos bajo el grifo.
  - uses: [garlic-clove, lemon-juice, salt]
    en: While they simmer, put the garlic, lemon juice and salt in a food processor and let them stand; the acid takes the sting out of the garlic.
    fr: Pendant la cuisson, laissez macérer l'ail avec le jus de citron et le sel dans le bol d'un robot ; l'acidité atténue le piquant de l'ail.
    es: Mientras cuecen, deja el ajo con el zumo de limón y la sal en el vaso de la batidora; el ácido suavizará el ajo.
  - uses: [tahini, water]
    en: Add the tahini and blend, pouring in the cold water little by little, until pale and creamy.
    fr: Ajoutez le tahini et mixez en versant l'eau froide petit à petit, jusqu'à obtenir une crème claire.
    es: Añade el tahini y bate, echando el agua fría poco a poco, hasta obtener una crema clara.
  - uses: [ground-cumin]
    timers: [{en: Hummus, fr: Houmous, es: Hummus}]
    en: Add the chickpeas and cumin and blend for 3 minutes, scraping down the sides, until no graininess is left.
    fr: Ajoutez les pois chiches et le cumin, puis mixez 3 minutes en raclant les parois, jusqu'à ce que la crème soit parfaitement lisse.
    es: Agrega los garbanzos y el comino y tritura 3 minutos, rebañando las paredes, hasta que no quede ningún grumo.
  - uses: [pita, olive-oil, paprika]
    en: Warm the pitas in a dry pan and cut into wedges. Swirl the hummus over a plate, fill the hollows with the olive oil and dust with paprika.
    fr: Tiédissez les pains pita à la poêle et coupez-les en triangles. Étalez le houmous en creusant un sillon, versez-y l'huile d'olive et poudrez de paprika.
    es: Calienta los panes de pita en una sartén y córtalos en triángulos. Extiende el hummus en un plato, marca un surco, llénalo con el aceite y espolvorea el pimentón.
