title: {en: Lemon sorbet, fr: Sorbet au citron, es: Sorbete de limón}
short: {en: Lemon sorbet, fr: Sorbet au citron, es: Sorbete de limón}
description:
  en: Snow-white, smooth and piercingly lemony, made without an ice cream machine.
  fr: Blanc comme neige, lisse et très citronné, sans sorbetière.
  es: Blanco como la nieve, fino y con mucho limón, hecho sin heladera.
cuisine: italian
category: frozen
picture:
  vessel: sundae-dish
  colour: sky
  layers:
    - {part: scoop, at: [0, 30], size: 1.9, colour: '#fdf6cc'}
    - {part: scoop, n: 2, place: row, at: [0, -2], spread: 32, size: 1.65, colour: '#fdf6cc'}
    - {part: scoop, at: [0, -42], size: 1.75, colour: '#fdf8d6'}
    - {part: citrus-slice, at: [52, -38], size: 1.7, over: true}
    - {part: julienne, of: lemon-zest, n: 9, at: [0, -44], spread: [22, 16], size: 0.45, colour: yellow, over: true}
vibes: [fresh, light]
effort: project
servings: 6
minutes: {active: 25, total: 480}
needs: [blender]
smallest: {servings: 2, because: blend}
ingredients:
  - {item: sugar, amount: 250 g}
  - {item: lemon-zest, amount: 1 tbsp}
  - {item: water, amount: 480 ml}
  - {item: salt, amount: pinch}
  - {item: lemon-juice, amount: 240 ml}
steps:
  - uses: [sugar, lemon-zest, water, salt]
    timers: [{en: Syrup, fr: Sirop, es: Almíbar}]
    en: Rub the sugar and lemon zest together in a saucepan until fragrant. Add the water and salt, bring to a boil over medium heat and simmer for 2 minutes, until clear.
    fr: Dans une casserole, frottez le sucre avec le zeste pour le parfumer. Ajoutez l'eau et le sel, portez à ébullition à feu moyen et laissez frémir 2 minutes, jusqu'à ce que le sirop soit limpide.
    es: Frota el azúcar con la ralladura en un cazo hasta que suelte su aroma. Añade el agua y la sal, lleva a ebullición a fuego medio y cuece 2 minutos, hasta que el almíbar quede transparente.
  - uses: [lemon-juice]
    timers: [{en: Syrup cooling, fr: Refroidissement du sirop, es: Enfriar el almíbar}]
    en: Stand the pan in cold water for 30 minutes, until the syrup is cool. Add the freshly squeezed lemon juice and strain into a shallow metal dish.
    fr: Posez la casserole 30 minutes dans de l'eau froide, jusqu'à ce que le sirop ait refroidi. Ajoutez le jus de citron fraîchement pressé et filtrez dans un plat en métal.
    es: Pon el cazo en agua fría 30 minutos, hasta que el almíbar se enfríe. Añade el zumo de limón recién exprimido y cuela sobre una fuente metálica baja.
  - timers: [{en: 'Sorbet, stir', fr: Sorbet à remuer, es: 'Sorbete, remover'}, {en: Sorbet freezing, fr: Prise du sorbet, es: Sorbete en el congelador}]
    en: Freeze for 2 hours, until icy at the edges, and stir well with a fork. Freeze for 3 hours more, until there is no liquid left.
    fr: Placez 2 heures au congélateur, jusqu'à ce que les bords prennent, et remuez bien à la fourchette. Remettez 3 heures au congélateur, jusqu'à ce qu'il n'y ait plus de liquide.
    es: Congela 2 horas, hasta que se hielen los bordes, y remueve bien con un tenedor. Congela 3 horas más, hasta que no quede líquido.
  - timers: [{en: Sorbet blending, fr: Mixage du sorbet, es: Triturar el sorbete}]
    en: Break into chunks and whirl in a food processor for 1 minute, until white and smooth, in batches if need be. Work fast, so that it does not melt.
    fr: Cassez en morceaux et mixez 1 minute au robot, en plusieurs fois au besoin, jusqu'à ce que le sorbet soit blanc et lisse. Faites vite, pour qu'il ne fonde pas.
    es: Parte el sorbete en trozos y tritúralo 1 minuto en el robot de cocina, por tandas si no cabe, hasta que esté blanco y fino. Date prisa para que no se derrita.
  - timers: [{en: Sorbet firming, fr: Sorbet en bac, es: Endurecer el sorbete}]
    en: Pack into a cold tub, cover and freeze for 2 hours, until firm enough to scoop. Serve in chilled glasses.
    fr: Tassez dans un bac froid, couvrez et congelez 2 heures, jusqu'à ce que le sorbet soit assez ferme pour former des boules. Servez dans des coupes glacées.
    es: Pásalo a un recipiente frío, tapa y congela 2 horas, hasta que puedas hacer bolas. Sirve en copas heladas.
