title: {en: Ginger congee with shiitake, fr: Congee au gingembre et aux shiitakés, es: Congee de jengibre con shiitake}
short: {en: Ginger congee, fr: Congee au gingembre, es: Congee de jengibre}
description:
  en: Rice simmered until silky, with ginger, soy-glazed mushrooms and scallion.
  fr: Une soupe de riz soyeuse au gingembre, garnie de champignons laqués au soja.
  es: Arroz cocido hasta quedar sedoso, con jengibre, setas a la soja y cebolleta fina.
cuisine: chinese
category: rice
picture:
  vessel: side-bowl
  colour: blue
  layers:
    - {part: puree, colour: '#f9f2e0'}
    - {part: seeds, of: jasmine-rice, n: 50, size: 2, colour: '#ffffff'}
    - {part: swirl, of: soy-sauce, spread: [62, 30], size: 0.6, colour: '#b9772c'}
    - {part: mushroom, n: 3, at: [-34, -10], spread: [22, 12], size: 1.5, turn: -15, colour: '#a5683a'}
    - {part: julienne, of: ginger, n: 10, place: heap, at: [14, 8], spread: [12, 6], size: 1.2, colour: '#f0c850'}
    - {part: spring-onion, n: 12, place: heap, at: [10, -26], spread: [20, 9], size: 1.5}
    - {part: spoon, at: [52, -12], turn: 28, colour: white, accent: '#f3e8cc', over: true}
alsoFor: [lunch]
vibes: [cozy, light, comforting]
effort: medium
servings: 4
minutes: {active: 20, total: 75}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: jasmine-rice, amount: 140 g, prep: rinsed}
  - {item: ginger, amount: 40 g, prep: in-matchsticks}
  - {item: water, amount: 1.8 l}
  - {item: salt, amount: 1 tsp}
  - {item: vegetable-oil, amount: 2 tsp}
  - {item: shiitake, amount: 200 g, prep: sliced}
  - {item: soy-sauce, amount: 2 tbsp}
  - {item: spring-onion, amount: 3, prep: in-thin-rounds}
  - {item: sesame-oil, amount: 2 tsp}
steps:
  - uses: [jasmine-rice, ginger 3/4, water, salt]
    en: Put the rice, most of the ginger, the water and the salt in a large heavy pot, or more than one. Bring to a boil over high heat, stirring so that no grains stick.
    fr: Mettez le riz, la plus grande partie du gingembre, l'eau et le sel dans une grande cocotte, ou dans plusieurs. Portez à ébullition à feu vif, en remuant pour que rien n'attache.
    es: Pon el arroz, casi todo el jengibre, el agua y la sal en una olla grande de fondo grueso, o en varias. Lleva a ebullición a fuego fuerte, removiendo para que no se pegue.
  - timers: [{en: Congee, fr: Congee, es: Congee}]
    en: Set the lid ajar and simmer over low heat for 50–55 minutes, scraping the bottom now and then, until the grains have burst and the liquid is milky. Add hot water if it gets too thick.
    fr: Couvrez à demi et laissez mijoter 50 à 55 minutes à feu doux, en raclant le fond de temps en temps, jusqu'à ce que les grains éclatent et que le bouillon soit laiteux. Ajoutez de l'eau chaude s'il épaissit trop.
    es: Deja la tapa entreabierta y cuece a fuego bajo de 50 a 55 minutos, rascando el fondo de vez en cuando, hasta que los granos se abran y el caldo quede lechoso. Añade agua caliente si espesa demasiado.
  - uses: [vegetable-oil, shiitake, soy-sauce 1/2]
    timers: [{en: Mushrooms, fr: Shiitakés, es: Setas}]
    en: Toward the end, sear the shiitake mushrooms in the vegetable oil over medium-high heat for 6 minutes, until browned, in batches if need be. Add half the soy sauce and toss until it is absorbed.
    fr: Vers la fin de la cuisson, faites dorer les shiitakés dans l'huile neutre 6 minutes à feu assez vif, en plusieurs fois au besoin. Ajoutez la moitié de la sauce soja et remuez jusqu'à ce qu'elle soit absorbée.
    es: Hacia el final, saltea las setas en el aceite de girasol a fuego medio-alto 6 minutos, hasta que se doren, por tandas si no caben. Añade la mitad de la salsa de soja y remueve hasta que la absorban.
  - timers: [{en: Whisk congee, fr: Congee au fouet, es: Batir el congee}]
    en: Whisk the congee briskly for 1 minute, until the rice breaks down and it pours like a creamy soup.
    fr: Fouettez vivement le congee 1 minute, jusqu'à ce que le riz se défasse et donne un velouté.
    es: Bate el congee con unas varillas 1 minuto, hasta que el arroz se deshaga y quede como una crema.
  - uses: [spring-onion, ginger 1/4, soy-sauce 1/2, sesame-oil]
    en: Ladle into bowls. Top with the mushrooms, scallions and remaining ginger, then trickle over the rest of the soy sauce and the sesame oil.
    fr: Servez dans des bols. Garnissez de champignons, d'oignons nouveaux et du reste de gingembre, puis arrosez du reste de sauce soja et d'huile de sésame.
    es: Sirve en cuencos con las setas, las cebolletas finas y el jengibre restante, y riega con el resto de la salsa de soja y el aceite de sésamo.
