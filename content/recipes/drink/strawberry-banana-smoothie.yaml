title: {en: Strawberry banana smoothie, fr: Smoothie fraise-banane, es: Batido de fresa y plátano}
short: {en: Strawberry smoothie, fr: Smoothie fraise, es: Batido de fresa}
description:
  en: Pink, thick and sweetened only by the fruit.
  fr: Rose, épais et sans autre sucre que celui des fruits.
  es: Rosa, espeso y sin más dulzor que el de la fruta.
cuisine: american
category: smoothie
picture:
  vessel: tall-glass
  layers:
    - {part: straw, at: [-10, -22], size: 1.1, turn: -24, colour: teal}
    - {part: liquid, level: [0, 0.93], colour: '#f58f9e'}
    - {part: bubbles, level: [0, 0.9], colour: red, size: 0.5}
    - {part: cut-strawberry, n: 3, at: [0, 6], spread: [16, 36], size: 1.3}
    - {part: strawberry, at: rim, size: 2}
    - {part: banana, n: 3, place: row, at: [-52, 72], spread: 18, turn: 15, size: 1.6, over: true}
alsoFor: [breakfast, snack]
vibes: [fresh, comforting]
effort: easy
servings: 2
minutes: {active: 8, total: 8}
needs: [blender]
ingredients:
  - {item: milk, amount: 180 ml, prep: cold}
  - {item: greek-yogurt, amount: 125 g}
  - {item: banana, amount: 1, prep: ripe}
  - {item: strawberry, amount: 250 g, prep: hulled}
  - {item: ice-cube, amount: 4}
  - {item: lemon-juice, amount: 1 tsp}
steps:
  - uses: [milk, greek-yogurt, banana, strawberry, ice-cube]
    en: Pour the milk and yogurt into a blender first, so that the blades turn freely. Add the peeled banana in pieces, the strawberries and the ice. Work in batches if need be.
    fr: Versez d'abord le lait et le yaourt dans le blender, pour que les lames tournent bien. Ajoutez la banane pelée en morceaux, les fraises et les glaçons. Procédez en plusieurs fois au besoin.
    es: Echa primero la leche y el yogur en la batidora para que las cuchillas giren bien. Añade el plátano pelado y troceado, las fresas y el hielo. Hazlo por tandas si hace falta.
  - timers: [{en: Smoothie, fr: Smoothie, es: Batido}]
    en: Start on low speed, then blend on high for 1 minute, until the ice stops rattling and the color is even.
    fr: Démarrez à petite vitesse, puis mixez 1 minute à pleine vitesse, jusqu'à ce que les glaçons soient broyés et la couleur uniforme.
    es: Empieza a velocidad baja y bate después 1 minuto a máxima potencia, hasta que el hielo deje de sonar y el color sea uniforme.
  - uses: [lemon-juice]
    en: Stir in the lemon juice to wake up the berries, and serve right away.
    fr: Incorporez le jus de citron pour réveiller le goût des fruits et servez aussitôt.
    es: Añade el zumo de limón para avivar el sabor de la fruta y sirve enseguida.
