title: {en: Rioja potato and chorizo stew, fr: Ragoût de pommes de terre au chorizo, es: Patatas a la riojana}
short: {en: Potato chorizo stew, fr: Ragoût au chorizo, es: Patatas a la riojana}
description:
  en: Potatoes simmered with chorizo and paprika until they thicken their own broth.
  fr: Des pommes de terre mijotées au chorizo et au paprika, dans un bouillon bien lié.
  es: Patatas chascadas y guisadas con chorizo y pimentón, con el caldo bien trabado.
cuisine: spanish
category: stew
picture:
  vessel: earthen-casserole
  colour: '#8f4a2c'
  layers:
    - {part: broth, colour: '#d4501c', accent: orange}
    - {part: potato, n: 13, size: 1.6, colour: '#f6c260'}
    - {part: sausage-slice, n: 9, size: 1.35, colour: '#a82818'}
    - {part: dice, of: green-bell-pepper, n: 9, size: 1.3, colour: green}
    - {part: leaf, at: [8, -6], size: 1.8, colour: '#6f8a3c'}
alsoFor: [lunch]
vibes: [cozy, comforting]
effort: medium
servings: 4
minutes: {active: 25, total: 60}
needs: []
pan: {kind: skillet, cm: [26]}
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: olive-oil, amount: 3 tbsp}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: green-bell-pepper, amount: 1, prep: diced}
  - {item: garlic-clove, amount: 2, prep: finely-chopped}
  - {item: chorizo, amount: 250 g, prep: in-thick-slices}
  - {item: potato, amount: 1100 g, prep: peeled}
  - {item: paprika, amount: 2 tsp}
  - {item: bay-leaf, amount: 1}
  - {item: water, amount: to cover}
  - {item: salt, amount: to taste}
steps:
  - uses: [olive-oil, onion, green-bell-pepper, garlic-clove, chorizo]
    timers: [{en: Vegetables, fr: Légumes, es: Sofrito}, {en: Chorizo, fr: Chorizo, es: Chorizo}]
    en: Soften the onion, bell pepper and garlic in the oil in a {pan} pot over medium heat for 8 minutes. Add the chorizo and fry for 2 minutes, until the oil turns red.
    fr: Dans une cocotte de {pan}, faites fondre l'oignon, le poivron et l'ail dans l'huile 8 minutes à feu moyen. Ajoutez le chorizo et faites-le revenir 2 minutes, jusqu'à ce que l'huile rougisse.
    es: Pocha la cebolla, el pimiento y el ajo en el aceite 8 minutos a fuego medio en una cazuela de {pan}. Añade el chorizo y rehógalo 2 minutos, hasta que tiña el aceite.
  - uses: [potato, paprika]
    en: Cut partway into the potatoes and snap off walnut-sized pieces; the rough edges thicken the broth. Stir them into the pot with the paprika.
    fr: 'Entaillez les pommes de terre et cassez-les en morceaux gros comme des noix : l''amidon libéré liera le bouillon. Mettez-les dans la cocotte avec le paprika et remuez.'
    es: Chasca las patatas (hunde el cuchillo y arranca el trozo) en pedazos del tamaño de una nuez, para que suelten almidón y espesen el caldo. Rehógalas en la cazuela con el pimentón.
  - uses: [bay-leaf, water, salt]
    timers: [{en: Potatoes, fr: Pommes de terre, es: Patatas}]
    en: Add the bay leaf, some salt and water just to cover. Simmer, half covered, for 25 minutes, topping up if needed, until the potatoes are very tender.
    fr: Ajoutez le laurier, salez et mouillez à hauteur. Laissez mijoter 25 minutes à demi couvert, en rajoutant de l'eau au besoin, jusqu'à ce que les pommes de terre soient fondantes.
    es: Añade el laurel, sal y el agua justa para cubrir. Cuece 25 minutos a medio tapar, reponiendo agua si hace falta, hasta que las patatas estén muy tiernas.
  - timers: [{en: Resting stew, fr: Repos du ragoût, es: Reposo del guiso}]
    en: Crush a few pieces of potato into the broth and rest off the heat for 5 minutes, until it thickens.
    fr: Écrasez quelques morceaux de pomme de terre dans le bouillon et laissez-le épaissir 5 minutes hors du feu.
    es: Aplasta algunos trozos de patata en el caldo y deja reposar 5 minutos fuera del fuego, hasta que el guiso espese.
