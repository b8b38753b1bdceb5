title: {en: Tomato soup, fr: Soupe à la tomate, es: Sopa de tomate}
short: {en: Tomato soup, fr: Soupe à la tomate, es: Sopa de tomate}
description:
  en: Smooth, sweet and steaming, from cans you already have.
  fr: Douce, veloutée et fumante, avec les conserves du placard.
  es: Suave, dulce y humeante, con las latas que ya tienes en casa.
cuisine: international
category: soup
picture:
  vessel: side-bowl
  colour: white
  layers:
    - {part: puree, colour: '#dc3f20'}
    - {part: swirl, spread: [54, 25], colour: '#ee7044'}
    - {part: sprig, at: [0, -14], size: 1.6}
    - {part: flakes, n: 12}
vibes: [cozy, comforting, light]
effort: easy
servings: 4
minutes: {active: 20, total: 30}
needs: [blender]
smallest: {servings: 2, because: blend}
ingredients:
  - {item: olive-oil, amount: 2 tbsp}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: carrot, amount: 1, prep: peeled-grated}
  - {item: garlic-clove, amount: 2, prep: sliced}
  - {item: tomato-paste, amount: 2 tbsp}
  - {item: canned-tomatoes, amount: 800 g}
  - {item: vegetable-stock, amount: 480 ml}
  - {item: sugar, amount: 1 tsp}
  - {item: salt, amount: to taste}
  - {item: black-pepper, amount: to taste}
  - {item: basil, amount: 10 g, prep: torn}
steps:
  - uses: [olive-oil, onion, carrot]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Warm the olive oil in a saucepan, or a large pot for a crowd, over medium heat. Cook the onion and carrot for 6 minutes, stirring often, until soft but not browned.
    fr: Chauffez l'huile d'olive à feu moyen dans une casserole, ou dans un faitout pour une grande tablée. Faites-y fondre l'oignon et la carotte 6 minutes en remuant souvent, sans les colorer.
    es: Calienta el aceite a fuego medio en una cazuela, o en una olla grande si preparas mucha cantidad. Pocha la cebolla y la zanahoria 6 minutos, removiendo a menudo, hasta que estén blandas, sin que se doren.
  - uses: [garlic-clove, tomato-paste]
    timers: [{en: Garlic, fr: Ail, es: Ajo}]
    en: Add the garlic and tomato paste and stir for 1 minute, until the paste turns brick red.
    fr: Ajoutez l'ail et le concentré de tomate, puis remuez 1 minute, jusqu'à ce que le concentré prenne une teinte brique.
    es: Añade el ajo y el concentrado de tomate y remueve 1 minuto, hasta que el concentrado tome un color teja.
  - uses: [canned-tomatoes, vegetable-stock, sugar]
    timers: [{en: Soup, fr: Soupe, es: Sopa}]
    en: Add the tomatoes, stock and sugar and bring to a boil. Simmer half covered over medium-low heat for 10 minutes, until the tomatoes collapse.
    fr: Ajoutez les tomates, le bouillon et le sucre, et portez à ébullition. Couvrez à demi et laissez mijoter 10 minutes à feu assez doux, jusqu'à ce que les tomates se défassent.
    es: Incorpora el tomate, el caldo y el azúcar y lleva a ebullición. Cuece a medio tapar y a fuego medio-bajo 10 minutos, hasta que el tomate se deshaga.
  - uses: [salt, black-pepper]
    en: Take the pan off the heat and purée with an immersion blender until completely smooth. Season with salt and pepper, tasting as you go.
    fr: Hors du feu, passez la soupe au mixeur plongeant jusqu'à ce qu'elle soit bien lisse. Goûtez, puis rectifiez l'assaisonnement.
    es: Aparta del fuego y tritura con la batidora de mano hasta que la sopa quede muy fina. Prueba y ajusta de sal y pimienta.
  - uses: [basil]
    en: Ladle into warm bowls and scatter with the basil.
    fr: Versez dans des bols chauds et parsemez de basilic.
    es: Sirve en cuencos calientes con la albahaca por encima.
