title: {en: Homemade lemonade, fr: Citronnade maison, es: Limonada casera}
short: {en: Lemonade, fr: Citronnade, es: Limonada}
description:
  en: Rubbing the zest into the sugar makes it taste of the whole lemon.
  fr: Le zeste frotté dans le sucre lui donne tout le parfum du citron.
  es: La ralladura frotada con el azúcar le da todo el aroma del limón.
cuisine: american
category: cold-drink
picture:
  vessel: tall-glass
  layers:
    - {part: liquid, level: [0, 0.88], colour: '#fbe76a'}
    - {part: ice, n: 5, at: [0, 0], spread: [22, 40]}
    - {part: citrus-slice, n: 2, at: [0, 20], spread: [12, 36], size: 1.3}
    - {part: straw, at: [-10, -24], size: 1.15, turn: -24}
    - {part: citrus-slice, at: rim, size: 1.8}
vibes: [fresh, light]
effort: easy
servings: 4
minutes: {active: 12, total: 22}
needs: []
ingredients:
  - {item: lemon-zest, amount: 1 tbsp}
  - {item: sugar, amount: 100 g}
  - {item: lemon-juice, amount: 180 ml}
  - {item: water, amount: 840 ml, prep: cold}
  - {item: ice-cube, amount: to serve}
steps:
  - uses: [lemon-zest, sugar]
    timers: [{en: Lemon sugar, fr: Sucre citronné, es: Azúcar al limón}]
    en: Rub the zest into the sugar with your fingertips, then leave for 10 minutes, until damp, yellow and fragrant. Squeeze the lemons while you wait.
    fr: Frottez le zeste et le sucre du bout des doigts, puis laissez reposer 10 minutes, jusqu'à ce que le sucre soit jaune, humide et parfumé. Profitez-en pour presser les citrons.
    es: Frota la ralladura con el azúcar entre los dedos y deja reposar 10 minutos, hasta que el azúcar esté húmedo, amarillo y aromático. Aprovecha para exprimir los limones.
  - uses: [lemon-juice, water 1/4]
    en: Add the lemon juice and some of the water, and stir until you feel no grit under the spoon.
    fr: Ajoutez le jus de citron et une partie de l'eau, puis remuez jusqu'à ne plus sentir de grains sous la cuillère.
    es: Añade el zumo de limón y parte del agua, y remueve hasta que no notes granos de azúcar bajo la cuchara.
  - uses: [water 3/4, ice-cube]
    en: Strain into a pitcher, add the remaining water and serve in glasses filled with ice. For a crowd, use several pitchers.
    fr: Filtrez dans un pichet, complétez avec le reste de l'eau et servez dans des verres remplis de glaçons. Pour une grande tablée, prévoyez plusieurs pichets.
    es: Cuela la limonada sobre una jarra, completa con el resto del agua y sirve en vasos llenos de hielo. Si preparas mucha cantidad, usa varias jarras.
