title: {en: Sooji halwa, fr: Halwa de semoule à la cardamome, es: Halwa de sémola con cardamomo}
short: {en: Sooji halwa, fr: Halwa de semoule, es: Halwa de sémola}
description:
  en: Semolina toasted in ghee and swollen with saffron and cardamom syrup.
  fr: Une semoule dorée au ghee, gorgée d'un sirop au safran et à la cardamome.
  es: Sémola tostada en ghee y empapada en almíbar de azafrán y cardamomo.
cuisine: indian
category: grains
picture:
  vessel: side-bowl
  colour: steel
  layers:
    - {part: grains, colour: '#f0ad36'}
    - {part: grains, at: [0, -22], spread: [62, 40], colour: '#f5b93e'}
    - {part: cashew, n: 7, at: [0, -20], spread: [50, 28], size: 1.2, colour: '#f9e6b8'}
    - {part: raisin, n: 14, at: [0, -16], spread: [58, 30], size: 1.4}
    - {part: julienne, of: saffron, n: 6, at: [0, -30], spread: [18, 10], size: 0.4, colour: tomato}
vibes: [cozy, comforting, indulgent]
effort: easy
servings: 4
minutes: {active: 25, total: 30}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: water, amount: 420 ml}
  - {item: sugar, amount: 120 g}
  - {item: saffron, amount: pinch}
  - {item: ground-cardamom, amount: 1/2 tsp}
  - {item: salt, amount: pinch}
  - {item: ghee, amount: 80 g}
  - {item: cashews, amount: 30 g}
  - {item: raisins, amount: 2 tbsp}
  - {item: semolina, amount: 120 g}
steps:
  - uses: [water, sugar, saffron, ground-cardamom, salt]
    en: Bring the water to a boil with the sugar, saffron, cardamom and salt, stirring until clear. Cover and keep hot over the lowest heat.
    fr: Portez l'eau à ébullition avec le sucre, le safran, la cardamome et le sel, en remuant jusqu'à dissolution. Couvrez et gardez ce sirop au chaud à feu très doux.
    es: Lleva a ebullición el agua con el azúcar, el azafrán, el cardamomo y la sal, removiendo hasta que el azúcar se disuelva. Tapa el almíbar y mantenlo caliente con el fuego al mínimo.
  - uses: [ghee, cashews, raisins]
    timers: [{en: Cashews, fr: Noix de cajou, es: Anacardos}]
    en: Melt the ghee in a deep, heavy pan over medium heat. Fry the cashews for 2 minutes, until golden, add the raisins just until they puff, and lift both out.
    fr: Faites fondre le ghee à feu moyen dans une cocotte. Dorez-y les noix de cajou 2 minutes, ajoutez les raisins le temps qu'ils gonflent, puis retirez le tout à l'écumoire.
    es: Derrite el ghee a fuego medio en una cazuela honda de fondo grueso. Fríe los anacardos 2 minutos, hasta que se doren, añade las pasas y, en cuanto se hinchen, sácalas junto con los anacardos.
  - uses: [semolina]
    timers: [{en: Semolina, fr: Semoule, es: Sémola}]
    en: Add the semolina to the pan and stir over medium-low heat for 7–9 minutes, until it is the color of sand and smells nutty.
    fr: Versez la semoule dans la cocotte et remuez 7 à 9 minutes à feu assez doux, jusqu'à ce qu'elle blondisse et sente la noisette.
    es: Echa la sémola en la cazuela y remueve a fuego medio-bajo de 7 a 9 minutos, hasta que tome color de arena y huela a tostado.
  - timers: [{en: Halwa, fr: Halwa, es: Halwa}]
    en: Turn the heat to low and pour in the syrup gradually, standing back, as it spits. Stir for 2–3 minutes, until the halwa comes away from the sides.
    fr: Baissez le feu et versez le sirop peu à peu, en prenant garde aux projections. Remuez 2 à 3 minutes, jusqu'à ce que le halwa se détache des parois.
    es: Baja el fuego y vierte el almíbar poco a poco, con cuidado porque salpica. Remueve de 2 a 3 minutos, hasta que el halwa se despegue de las paredes.
  - timers: [{en: Halwa resting, fr: Repos du halwa, es: Reposo del halwa}]
    en: Cover and rest off the heat for 5 minutes, until the grains are soft. Fluff with a spoon, fold in the cashews and raisins and serve hot.
    fr: Couvrez et laissez gonfler 5 minutes hors du feu, pour que le grain soit tendre. Aérez à la cuillère, ajoutez les noix de cajou et les raisins, et servez chaud.
    es: Tapa y deja reposar 5 minutos fuera del fuego, hasta que el grano esté tierno. Ahueca con una cuchara, añade los anacardos y las pasas, y sirve caliente.
