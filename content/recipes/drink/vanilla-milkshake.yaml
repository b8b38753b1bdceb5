title: {en: Vanilla milkshake, fr: Milk-shake à la vanille, es: Batido helado de vainilla}
short: {en: Milkshake, fr: Milk-shake, es: Batido de vainilla}
description:
  en: A diner shake so thick that the straw stands up in it.
  fr: Si épais que la paille y tient debout, comme dans un diner américain.
  es: Tan espeso que la pajita se queda de pie, como en una cafetería americana.
cuisine: american
category: cold-drink
picture:
  vessel: tall-glass
  layers:
    - {part: straw, at: [16, -32], turn: 8}
    - {part: liquid, level: [0, 1], colour: '#fbefcc'}
    - {part: bubbles, level: [0, 0.9], colour: '#5e3a18', size: 0.25}
    - {part: whip, n: 2, place: row, at: [0, -62], spread: 22, size: 0.85, over: true}
    - {part: whip, at: [0, -66], size: 1.05, over: true}
vibes: [indulgent, comforting]
effort: easy
servings: 2
minutes: {active: 7, total: 12}
needs: [blender]
ingredients:
  - {item: vanilla-ice-cream, amount: 350 g}
  - {item: heavy-cream, amount: 60 ml, prep: cold}
  - {item: milk, amount: 180 ml, prep: cold}
  - {item: vanilla, amount: 1 tsp}
  - {item: salt, amount: pinch}
steps:
  - uses: [vanilla-ice-cream]
    timers: [{en: Ice cream, fr: Glace, es: Helado}]
    en: Put tall glasses in the freezer. Scoop the ice cream into a blender and leave it for 5 minutes, until the edges shine. For a crowd, make the shakes in batches.
    fr: Placez de grands verres au congélateur. Mettez la glace dans le blender et laissez-la ramollir 5 minutes, jusqu'à ce que les bords brillent. Pour une grande tablée, procédez en plusieurs fois.
    es: Mete unos vasos altos en el congelador. Pon el helado en la batidora y déjalo 5 minutos, hasta que brillen los bordes. Si preparas mucha cantidad, haz el batido por tandas.
  - uses: [heavy-cream]
    en: Meanwhile, whip the cream until it holds soft peaks.
    fr: Pendant ce temps, montez la crème en chantilly souple.
    es: Mientras, monta la nata hasta que forme picos blandos.
  - uses: [milk, vanilla, salt]
    timers: [{en: Milkshake, fr: Milk-shake, es: Batido}]
    en: Add the milk, vanilla and salt to the blender and run it on low for 20 seconds, just until smooth; any longer thins the shake. Pour into the glasses and top with the whipped cream.
    fr: Ajoutez le lait, la vanille et le sel dans le blender, puis mixez 20 secondes à petite vitesse, juste assez pour que le mélange soit lisse ; trop mixé, il se liquéfie. Versez dans les verres et couronnez de chantilly.
    es: Añade a la batidora la leche, la vainilla y la sal, y bate 20 segundos a velocidad baja, lo justo para que el batido quede homogéneo; si bates más, perderá espesor. Sirve en los vasos y corona con la nata.
