title: {en: Buttered stovetop popcorn, fr: Pop-corn au beurre, es: Palomitas con mantequilla}
short: {en: Popcorn, fr: Pop-corn, es: Palomitas}
description:
  en: A big hot bowl, buttery and salty, ready before the movie starts.
  fr: Un grand saladier tout chaud, prêt avant le début du film.
  es: Un bol enorme y calentito, listo antes de que empiece la película.
cuisine: american
category: nibbles
picture:
  vessel: side-bowl
  colour: red
  layers:
    - {part: sauce, colour: '#dcb866'}
    - {part: popped-corn, n: 60, at: [0, -16], spread: [70, 48], size: 1.25}
    - {part: popped-corn, n: 3, at: [-50, 82], spread: [34, 4], size: 1.1, over: true}
vibes: [comforting, cozy]
effort: easy
servings: 4
minutes: {active: 12, total: 12}
needs: []
ingredients:
  - {item: butter, amount: 40 g}
  - {item: vegetable-oil, amount: 2 tbsp}
  - {item: popcorn-kernels, amount: 100 g}
  - {item: salt, amount: 1/2 tsp}
steps:
  - uses: [butter]
    timers: [{en: Butter, fr: Beurre, es: Mantequilla}]
    en: Melt the butter in a small pan over low heat and let it bubble for 2 minutes, until the sputtering dies down. With its water gone, it won't make the popcorn soggy.
    fr: Faites fondre le beurre à feu doux et laissez-le mousser 2 minutes, jusqu'à ce qu'il cesse de crépiter. Débarrassé de son eau, il ne ramollira pas le pop-corn.
    es: Derrite la mantequilla en un cazo a fuego bajo y déjala burbujear 2 minutos, hasta que deje de chisporrotear. Así pierde el agua y no ablanda las palomitas.
  - uses: [vegetable-oil, popcorn-kernels]
    en: Heat the oil with a few of the popcorn kernels in a large covered pot over medium heat. When they pop, add the rest, cover again and shake to coat. If they would not fit in a single layer, pop them in batches.
    fr: Chauffez l'huile à feu moyen dans un grand faitout couvert, avec quelques grains de maïs. Dès qu'ils éclatent, versez les autres, couvrez et secouez. S'ils ne tiennent pas en une seule couche, procédez en plusieurs fois.
    es: Calienta el aceite a fuego medio en una olla grande tapada, con unos granos de maíz. Cuando exploten, echa el resto, vuelve a tapar y agita la olla. Si no caben en una sola capa, hazlos por tandas.
  - timers: [{en: Popcorn, fr: Pop-corn, es: Palomitas}]
    en: Cook for 3–4 minutes, shaking often, with the lid open a crack on the far side to let out steam. Take it off the heat when you hear only the odd pop.
    fr: Laissez éclater le maïs 3 à 4 minutes en secouant souvent, couvercle à peine entrouvert pour que la vapeur sorte loin de vous. Retirez du feu quand les claquements s'espacent.
    es: Cocina de 3 a 4 minutos, agitando a menudo y con la tapa apenas entreabierta por el lado más alejado de ti, para que salga el vapor. Aparta la olla del fuego cuando solo se oiga algún estallido suelto.
  - uses: [salt]
    en: Tip into a very large bowl. Drizzle with the butter and sprinkle with the salt in stages, tossing as you go.
    fr: Versez dans un très grand saladier. Ajoutez le beurre et le sel en plusieurs fois, en mélangeant bien le pop-corn.
    es: Pasa las palomitas a un bol muy grande. Añade la mantequilla y la sal en varias veces, removiendo para que se repartan.
