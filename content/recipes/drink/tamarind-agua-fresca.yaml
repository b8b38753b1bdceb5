title: {en: Tamarind agua fresca, fr: Agua fresca au tamarin, es: Agua de tamarindo}
short: {en: Tamarind cooler, fr: Eau de tamarin, es: Agua de tamarindo}
description:
  en: Sweet, sour and earthy, worked by hand from whole tamarind pods.
  fr: Aigre-douce et parfumée, préparée à la main avec des gousses de tamarin entières.
  es: Agridulce e intensa, hecha a mano con vainas de tamarindo.
cuisine: mexican
category: cold-drink
picture:
  vessel: tall-glass
  layers:
    - {part: liquid, level: [0, 0.88], colour: '#b4702c'}
    - {part: ice, n: 5, at: [0, 0], spread: [22, 40]}
    - {part: straw, at: [-6, -22], size: 1.1, turn: -20, colour: green}
    - {part: tamarind-pod, at: [-52, 62], turn: -30, over: true}
    - {part: tamarind-pod, at: [-40, 80], turn: 4, over: true}
vibes: [adventurous, light]
effort: medium
servings: 6
minutes: {active: 30, total: 70}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: tamarind-pods, amount: 250 g}
  - {item: water, amount: 1440 ml, prep: cold}
  - {item: sugar, amount: 100 g}
  - {item: salt, amount: pinch}
  - {item: ice-cube, amount: to serve}
steps:
  - uses: [tamarind-pods]
    en: Crack the tamarind pods, pick off every bit of shell and pull out the woody strings.
    fr: Cassez les gousses de tamarin, ôtez toute la coque et retirez les fils ligneux.
    es: Rompe las vainas de tamarindo, quita toda la cáscara y tira de las hebras para sacarlas.
  - uses: [water 1/2]
    timers: [{en: Tamarind, fr: Tamarin, es: Tamarindo}]
    en: Bring the pulp to a boil with half the water and simmer over medium-low heat for 10 minutes, until it starts to fall from the seeds.
    fr: Portez la pulpe à ébullition avec la moitié de l'eau et laissez frémir 10 minutes à feu assez doux, jusqu'à ce qu'elle commence à se détacher des graines.
    es: Lleva la pulpa a ebullición con la mitad del agua y cuece 10 minutos a fuego medio-bajo, hasta que empiece a soltarse de las semillas.
  - uses: [sugar, salt]
    timers: [{en: Tamarind soaking, fr: Trempage du tamarin, es: Tamarindo en remojo}]
    en: Stir in the sugar and salt, and leave off the heat for 30 minutes, until very soft.
    fr: Ajoutez le sucre et le sel, remuez, puis laissez reposer 30 minutes hors du feu, jusqu'à ce que la pulpe soit très tendre.
    es: Añade el azúcar y la sal, remueve y deja reposar 30 minutos fuera del fuego, hasta que la pulpa esté muy blanda.
  - uses: [water 1/2, ice-cube]
    en: Add the remaining cold water and, once it is cool to the touch, rub the pulp off the seeds with your fingers. Press through a sieve into a pitcher, stir well and serve over ice. For a crowd, use several pitchers.
    fr: Ajoutez le reste de l'eau froide et, quand le mélange a refroidi, frottez la pulpe entre vos doigts pour dégager les graines. Passez au tamis dans un pichet, remuez et servez sur des glaçons. Pour une grande tablée, prévoyez plusieurs pichets.
    es: Añade el resto del agua, fría, y, cuando la pulpa no queme, sepárala de las semillas con los dedos. Pásalo todo a una jarra por un colador, apretando, remueve bien y sirve con hielo. Si preparas mucha cantidad, usa varias jarras.
