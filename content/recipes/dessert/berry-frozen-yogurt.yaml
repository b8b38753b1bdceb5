title: {en: Instant berry frozen yogurt, fr: Yaourt glacé minute aux fruits rouges, es: Yogur helado exprés de frutos rojos}
short: {en: Frozen yogurt, fr: Yaourt glacé, es: Yogur helado}
description:
  en: Tangy, deep pink and ready as fast as the food processor can spin.
  fr: Acidulé, d'un rose profond, et prêt en quelques tours de robot.
  es: Refrescante, de un rosa intenso y listo en un momento con el robot de cocina.
cuisine: international
category: frozen
picture:
  vessel: sundae-dish
  layers:
    - {part: liquid, level: [0, 0.9], colour: '#d9508a'}
    - {part: soft-serve, at: [0, -22], size: 1.3, colour: '#e2629a'}
    - {part: raspberry, n: 2, place: row, at: [-44, 0], spread: 10, size: 1.8, over: true}
    - {part: blueberry, n: 3, place: row, at: [42, 2], spread: 13, turn: -20, size: 1.6, over: true}
    - {part: sprig, at: [28, -48], size: 1.3, over: true}
alsoFor: [snack]
vibes: [fresh, light]
effort: easy
servings: 4
minutes: {active: 10, total: 10}
needs: [blender]
smallest: {servings: 2, because: blend}
ingredients:
  - {item: greek-yogurt, amount: 200 g, prep: cold}
  - {item: honey, amount: 4 tbsp}
  - {item: lemon-juice, amount: 2 tsp}
  - {item: mixed-berries, amount: 450 g, prep: frozen}
  - {item: mint, amount: to serve}
steps:
  - uses: [greek-yogurt, honey, lemon-juice]
    en: Stir the yogurt, honey and lemon juice together first, since honey hardens if it lands on frozen fruit.
    fr: Mélangez d'abord le yaourt, le miel et le jus de citron, car le miel durcit au contact des fruits surgelés.
    es: Mezcla primero el yogur, la miel y el zumo de limón, porque la miel se endurece al tocar la fruta congelada.
  - uses: [mixed-berries]
    en: Take the berries straight from the freezer, choosing a pack labeled ready to eat, and pulse them to fine crumbs in a food processor. If they would fill it more than halfway, work in batches, sharing out the yogurt mixture.
    fr: Vérifiez sur le sachet que les fruits rouges peuvent se consommer sans cuisson. Dès leur sortie du congélateur, réduisez-les en miettes au robot, par à-coups. Si le bol doit être rempli à plus de la moitié, procédez en plusieurs fois, en répartissant le mélange au yaourt.
    es: Saca los frutos rojos del congelador, comprueba en el envase que se pueden comer crudos y tritúralos a intervalos cortos en el robot de cocina hasta hacerlos migas. Si ocupan más de la mitad del vaso, hazlo por tandas y reparte entre ellas la mezcla de yogur.
  - timers: [{en: Frozen yogurt, fr: Yaourt glacé, es: Yogur helado}]
    en: Add the yogurt mixture and process for 1–2 minutes, scraping down the bowl, until smooth and thick. Stop before it starts to melt.
    fr: Ajoutez le yaourt sucré et mixez 1 à 2 minutes en raclant le bol, jusqu'à obtenir une glace lisse et épaisse. Arrêtez avant qu'elle ne fonde.
    es: Añade la mezcla de yogur y tritura de 1 a 2 minutos, rebañando el vaso, hasta obtener una crema lisa y espesa. Detén el robot antes de que el helado empiece a derretirse.
  - uses: [mint]
    en: Swirl into cold glasses, top with mint and serve at once.
    fr: Dressez dans des verres bien froids, décorez de menthe et servez sans attendre.
    es: Sirve enseguida en vasos bien fríos, con un poco de menta.
