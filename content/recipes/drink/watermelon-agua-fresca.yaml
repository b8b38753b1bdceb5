title: {en: Watermelon agua fresca, fr: Agua fresca à la pastèque, es: Agua fresca de sandía}
short: {en: Watermelon cooler, fr: Eau de pastèque, es: Agua de sandía}
description:
  en: Cold watermelon and lime, thin enough to drink by the pitcher.
  fr: Pastèque glacée et citron vert, à boire par pichets entiers.
  es: Sandía fría y lima, tan ligera que la jarra se acaba sola.
cuisine: mexican
category: cold-drink
picture:
  vessel: tall-glass
  layers:
    - {part: liquid, level: [0, 0.88], colour: '#f55a68'}
    - {part: ice, n: 5, at: [0, 0], spread: [22, 40]}
    - {part: sprig, at: [-16, -62], size: 1.3, over: true}
    - {part: watermelon-wedge, at: [46, -58], turn: 25, size: 1.15, over: true}
vibes: [fresh, light]
effort: easy
servings: 4
minutes: {active: 15, total: 15}
needs: [blender]
ingredients:
  - {item: watermelon, amount: 800 g, prep: cubed}
  - {item: water, amount: 360 ml, prep: cold}
  - {item: sugar, amount: 1 tbsp}
  - {item: salt, amount: pinch}
  - {item: lime-juice, amount: 3 tbsp}
  - {item: mint, amount: to serve}
  - {item: ice-cube, amount: to serve}
steps:
  - uses: [watermelon, water, sugar, salt]
    timers: [{en: Watermelon, fr: Pastèque, es: Sandía}]
    en: Blend the watermelon, water, sugar and salt on low speed for 30 seconds, in batches if need be, until the flesh is liquid but any seeds are still whole.
    fr: Mixez la pastèque, l'eau, le sucre et le sel 30 secondes à petite vitesse, en plusieurs fois au besoin, pour liquéfier la chair sans broyer les pépins.
    es: Tritura la sandía con el agua, el azúcar y la sal 30 segundos a velocidad baja, por tandas si hace falta, hasta licuar la pulpa sin romper las pepitas.
  - uses: [lime-juice]
    en: Pour through a coarse sieve into a pitcher and stir in the lime juice. For a crowd, use several pitchers.
    fr: Filtrez dans un pichet à travers une passoire à grosses mailles et incorporez le jus de citron vert. Pour une grande tablée, prévoyez plusieurs pichets.
    es: Pásala a una jarra por un colador no muy fino y añade el zumo de lima. Si preparas mucha cantidad, usa varias jarras.
  - uses: [mint, ice-cube]
    en: Clap the mint between your palms and drop it in. Serve over ice, stirring before each pour, as the pulp settles.
    fr: Froissez la menthe entre vos paumes et plongez-la dans le pichet. Servez sur des glaçons, en remuant avant de verser, car la pulpe se dépose.
    es: Golpea la menta entre las palmas de las manos y échala a la jarra. Sirve con hielo y remueve antes de llenar cada vaso, porque la pulpa se posa.
