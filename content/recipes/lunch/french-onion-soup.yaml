title: {en: French onion soup, fr: Soupe à l'oignon gratinée, es: Sopa de cebolla gratinada}
short: {en: Onion soup, fr: Soupe à l'oignon, es: Sopa de cebolla}
description:
  en: Slowly browned onions in beef broth, under a bubbling lid of Gruyère.
  fr: Des oignons longuement caramélisés, sous une croûte de gruyère qui file.
  es: Cebolla dorada sin prisa en caldo de carne, bajo una capa de queso burbujeante.
cuisine: french
category: soup
picture:
  vessel: crock
  colour: '#a5502a'
  layers:
    - {part: broth, colour: '#7f3c14'}
    - {part: onion-sliver, n: 22, size: 1.2, colour: '#d0903c'}
    - {part: cheese-lid, at: [4, -10], size: 1.05, over: true}
    - {part: needles, at: [0, -18], turn: -15, size: 1.3, over: true}
alsoFor: [dinner]
vibes: [cozy, comforting, indulgent]
effort: project
servings: 4
minutes: {active: 70, total: 135}
needs: [oven]
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: butter, amount: 50 g}
  - {item: onion, amount: 1.2 kg, prep: thin-half-moons}
  - {item: salt, amount: 1 tsp}
  - {item: flour, amount: 1 tbsp}
  - {item: white-wine, amount: 180 ml}
  - {item: beef-stock, amount: 1.2 l}
  - {item: thyme-sprig, amount: 3}
  - {item: bay-leaf, amount: 1}
  - {item: black-pepper, amount: to taste}
  - {item: baguette, amount: 1/2}
  - {item: garlic-clove, amount: 1, prep: halved, whole: true}
  - {item: gruyere, amount: 200 g, prep: grated}
steps:
  - uses: [butter, onion, salt]
    timers: [{en: Soften onions, fr: Oignons à couvert, es: Pochar la cebolla}]
    en: Melt the butter in a large heavy pot over medium heat. Add the onions and salt, cover and cook for 15 minutes, until collapsed and swimming in their juice. For a crowd, divide the ingredients among several pots.
    fr: Faites fondre le beurre à feu moyen dans une grande cocotte. Ajoutez les oignons et le sel, couvrez et laissez étuver 15 minutes, jusqu'à ce que les oignons soient fondus et baignent dans leur jus. Pour une grande tablée, répartissez les ingrédients dans plusieurs cocottes.
    es: Derrite la mantequilla a fuego medio en una cazuela grande de fondo grueso. Añade la cebolla y la sal, tapa y pocha 15 minutos, hasta que la cebolla merme y suelte su jugo. Si preparas mucha cantidad, reparte los ingredientes entre varias cazuelas.
  - timers: [{en: Brown onions, fr: Oignons confits, es: Dorar la cebolla}]
    en: Uncover and cook for 45–50 minutes, stirring often and lowering the heat as they dry, until jammy and chestnut brown. Whenever the bottom darkens, scrape it up with a splash of water.
    fr: Découvrez et cuisez 45 à 50 minutes en remuant souvent et en baissant le feu peu à peu, jusqu'à ce que les oignons soient confits et bruns. Dès que le fond attache, déglacez d'un trait d'eau.
    es: Destapa y cocina de 45 a 50 minutos, removiendo a menudo y bajando el fuego a medida que la cebolla se seque, hasta que esté melosa y de color castaño. Cada vez que el fondo se oscurezca, echa un chorrito de agua y ráspalo.
  - uses: [flour, white-wine]
    timers: [{en: Wine, fr: Vin, es: Vino}]
    en: Stir in the flour until it disappears. Pour in the wine and boil for 3 minutes, scraping the pot, until almost dry.
    fr: Saupoudrez de farine et mélangez. Mouillez avec le vin et faites réduire 3 minutes, presque à sec, en grattant les sucs.
    es: Añade la harina y remueve hasta que no se vea. Vierte el vino y deja que hierva 3 minutos, raspando el fondo, hasta que casi se evapore.
  - uses: [beef-stock, thyme-sprig, bay-leaf, black-pepper]
    timers: [{en: Soup, fr: Soupe, es: Sopa}]
    en: Add the stock, thyme and bay leaf and simmer gently, half covered, for 25 minutes, until dark and mellow, adding water if it gets too thick. Remove the herbs and season with pepper.
    fr: Ajoutez le bouillon, le thym et le laurier, et laissez frémir 25 minutes à demi couvert, jusqu'à ce que la soupe soit brune et parfumée, en l'allongeant d'eau au besoin. Retirez les herbes et poivrez.
    es: Agrega el caldo, el tomillo y el laurel y cuece a fuego suave 25 minutos, medio tapado, hasta que la sopa esté oscura y sabrosa; añade agua si espesa demasiado. Retira las hierbas y sazona con pimienta.
  - uses: [baguette, garlic-clove]
    timers: [{en: Toasts, fr: Croûtons, es: Pan}]
    en: Heat the broiler. Slice the baguette and toast for 3–4 minutes, turning once, until golden and dry. Rub with the garlic.
    fr: Allumez le gril du four. Coupez la baguette en tranches et faites-les griller 3 à 4 minutes en les retournant une fois, jusqu'à ce qu'elles soient dorées et sèches. Frottez-les d'ail.
    es: Enciende el grill. Corta el pan en rebanadas y tuéstalas de 3 a 4 minutos, dándoles la vuelta una vez, hasta que estén doradas y secas. Frótalas con el ajo.
  - uses: [gruyere]
    timers: [{en: Cheese, fr: Soupe sous le gril, es: Gratinado}]
    en: Ladle the soup into broiler-safe bowls on a sheet pan. Float the toasts, bury them in Gruyère and broil for 3–5 minutes, until browned and bubbling. The bowls will be very hot. Broil in batches if need be.
    fr: Versez la soupe dans des bols à gratiner posés sur une plaque. Couvrez de croûtons puis de gruyère et faites gratiner 3 à 5 minutes, jusqu'à ce que le fromage dore et bouillonne. Attention, les bols sont brûlants. Faites plusieurs fournées au besoin.
    es: Reparte la sopa en cuencos refractarios sobre una bandeja. Pon encima el pan, cúbrelo con el queso y gratina de 3 a 5 minutos, hasta que se dore y burbujee. Cuidado, los cuencos queman. Gratina por tandas si hace falta.
