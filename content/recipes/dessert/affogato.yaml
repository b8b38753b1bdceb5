title: {en: Affogato with hazelnuts, fr: Affogato aux noisettes, es: Affogato con avellanas}
short: {en: Affogato, fr: Affogato, es: Affogato}
description:
  en: Cold vanilla ice cream drowned in hot, bitter coffee.
  fr: Une glace à la vanille noyée sous un café brûlant et corsé.
  es: Helado de vainilla ahogado en un café intenso y muy caliente.
cuisine: italian
category: frozen
picture:
  vessel: short-glass
  layers:
    - {part: liquid, level: [0, 0.5], colour: '#4a2410'}
    - {part: liquid, level: [0.42, 0.55], colour: '#c9935a'}
    - {part: scoop, at: [0, -12], size: 2.2}
    - {part: scoop-sauce, at: [0, -12], size: 2.2, colour: '#6b3718'}
    - {part: nuts, n: 9, at: [0, -42], spread: [22, 9], size: 1.1}
    - {part: coffee-bean, n: 3, at: [-66, 80], spread: [14, 5], size: 1.3, over: true}
vibes: [indulgent]
effort: easy
servings: 2
minutes: {active: 10, total: 15}
needs: [coffee-maker]
ingredients:
  - {item: vanilla-ice-cream, amount: 200 g}
  - {item: hazelnuts, amount: 2 tbsp}
  - {item: coffee, amount: 120 ml, prep: hot}
  - {item: dark-chocolate, amount: 1 tbsp, prep: grated}
steps:
  - uses: [vanilla-ice-cream]
    timers: [{en: Ice cream, fr: Glace, es: Helado}]
    en: Scoop the ice cream into small cups or heatproof glasses and freeze for 10 minutes, until the scoops are hard.
    fr: Déposez des boules de glace dans des tasses ou des verres résistant à la chaleur, et placez le tout 10 minutes au congélateur pour bien raffermir la glace.
    es: Reparte bolas de helado en tazas o vasos resistentes al calor y mételos en el congelador 10 minutos, hasta que el helado esté bien duro.
  - uses: [hazelnuts]
    timers: [{en: Hazelnuts, fr: Noisettes, es: Avellanas}]
    en: Meanwhile, shake the hazelnuts in a dry pan over medium heat for 4 minutes, until fragrant. Rub off the loose skins in a cloth and chop roughly.
    fr: Pendant ce temps, torréfiez les noisettes 4 minutes à sec, à feu moyen, en secouant la poêle, jusqu'à ce qu'elles embaument. Frottez-les dans un torchon pour ôter la peau et concassez-les.
    es: Mientras, tuesta las avellanas en una sartén sin grasa a fuego medio 4 minutos, hasta que suelten su aroma. Frótalas con un paño para quitar la piel y trocéalas.
  - uses: [coffee]
    en: Brew the coffee at the last moment, in an espresso machine or moka pot, and pour it over the ice cream at the table.
    fr: Préparez le café au dernier moment, à la machine à expresso ou à la cafetière italienne, et versez-le sur la glace, à table.
    es: Haz el café en el último momento, en cafetera exprés o italiana, y viértelo sobre el helado ya en la mesa.
  - uses: [dark-chocolate]
    en: Scatter with the hazelnuts and chocolate, and eat with a spoon as it melts.
    fr: Parsemez de noisettes et de chocolat, et dégustez à la cuillère sans attendre.
    es: Esparce las avellanas y el chocolate, y toma el helado con cuchara mientras se derrite.
