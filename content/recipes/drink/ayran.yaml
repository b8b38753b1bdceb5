title: {en: Ayran, fr: Ayran, es: Ayran}
short: {en: Ayran, fr: Ayran, es: Ayran}
description:
  en: Turkey's salty, sour yogurt drink, served ice-cold with a head of foam.
  fr: La boisson turque au yaourt, salée, acidulée et servie glacée sous sa mousse.
  es: La bebida turca de yogur, salada, ácida y servida helada con su espuma.
cuisine: turkish
category: cold-drink
picture:
  vessel: mug
  colour: '#c9743c'
  layers:
    - {part: puree, colour: '#fdfbf4'}
    - {part: milk-froth, at: [0, -44], spread: [55, 28], over: true}
    - {part: milk-froth, at: [0, -56], spread: [38, 19], over: true}
    - {part: herbs, n: 22, at: [0, -52], spread: [28, 14], over: true}
vibes: [light, adventurous]
effort: easy
servings: 2
minutes: {active: 5, total: 5}
needs: []
ingredients:
  - {item: yogurt, amount: 250 g, prep: cold}
  - {item: salt, amount: 1/4 tsp}
  - {item: water, amount: 240 ml, prep: cold}
  - {item: ice-cube, amount: 4}
  - {item: dried-mint, amount: pinch}
steps:
  - uses: [yogurt, salt]
    en: Whisk the yogurt and salt in a pitcher, or a large bowl for a crowd, until perfectly smooth. The sourer the yogurt, the better the drink.
    fr: Dans un pichet, ou un grand saladier pour une tablée nombreuse, fouettez le yaourt avec le sel jusqu'à ce qu'il soit bien lisse. Plus le yaourt est acide, meilleur sera l'ayran.
    es: Bate el yogur con la sal en una jarra, o en un bol grande si es para muchos, hasta que quede liso. Cuanto más ácido sea el yogur, mejor saldrá la bebida.
  - uses: [water]
    timers: [{en: Ayran, fr: Ayran, es: Batir el ayran}]
    en: Stir in the water gradually, then whisk hard for 1 minute, until a thick foam rises.
    fr: Ajoutez l'eau peu à peu, puis fouettez vivement 1 minute, jusqu'à ce qu'une mousse épaisse se forme.
    es: Añade el agua poco a poco y bate con fuerza durante 1 minuto, hasta que se forme una espuma densa.
  - uses: [ice-cube, dried-mint]
    en: Pour over the ice, share out the foam and rub the mint between your fingers over the top.
    fr: Versez sur les glaçons, répartissez la mousse et émiettez la menthe par-dessus.
    es: Sirve sobre el hielo, reparte la espuma y desmenuza la menta por encima con los dedos.
