title: {en: Corn chowder, fr: Chaudrée de maïs, es: Sopa cremosa de maíz}
short: {en: Corn chowder, fr: Chaudrée de maïs, es: Sopa de maíz}
description:
  en: Sweet corn and potato in a thick, creamy soup with smoky bacon.
  fr: Maïs doux et pommes de terre dans une soupe épaisse à la crème et aux lardons.
  es: Maíz dulce y patata en una sopa espesa con nata y beicon.
cuisine: american
category: soup
picture:
  vessel: side-bowl
  colour: teal
  layers:
    - {part: puree, colour: '#f7e2a0'}
    - {part: dice, of: potato, n: 12, size: 1.5, colour: '#f8e8b8'}
    - {part: corn, n: 70, size: 1.35}
    - {part: lardon, of: lardons, n: 9, place: heap, spread: [26, 12], size: 1.4}
    - {part: herbs, n: 18}
alsoFor: [dinner]
vibes: [cozy, indulgent, comforting]
effort: medium
servings: 4
minutes: {active: 25, total: 50}
needs: [blender]
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: lardons, amount: 150 g}
  - {item: butter, amount: 15 g}
  - {item: onion, amount: 1, prep: chopped}
  - {item: celery-stalk, amount: 2, prep: finely-diced}
  - {item: flour, amount: 2 tbsp}
  - {item: chicken-stock, amount: 720 ml}
  - {item: potato, amount: 400 g, prep: peeled-diced}
  - {item: dried-thyme, amount: 1/2 tsp}
  - {item: corn, amount: 500 g}
  - {item: heavy-cream, amount: 180 ml}
  - {item: salt, amount: 1/2 tsp}
  - {item: cayenne, amount: pinch}
  - {item: chives, amount: 2 tbsp, prep: snipped}
steps:
  - uses: [lardons]
    timers: [{en: Bacon, fr: Lardons, es: Beicon}]
    en: Cook the bacon in a large, heavy pot over medium heat for 7 minutes, until crisp. Scoop it out, leaving the fat.
    fr: Faites rissoler les lardons 7 minutes à feu moyen dans une cocotte, jusqu'à ce qu'ils croustillent. Retirez-les en laissant la graisse.
    es: Dora el beicon en una olla de fondo grueso a fuego medio 7 minutos, hasta que esté crujiente. Sácalo y deja la grasa en la olla.
  - uses: [butter, onion, celery-stalk, flour]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}, {en: Flour, fr: Farine, es: Harina}]
    en: Add the butter, onion and celery and cook for 5 minutes, until soft. Sprinkle in the flour and stir for 1 minute, until it smells toasty.
    fr: Ajoutez le beurre, l'oignon et le céleri et laissez fondre 5 minutes. Saupoudrez de farine et remuez 1 minute, jusqu'à ce qu'elle sente le biscuit.
    es: Añade la mantequilla, la cebolla y el apio y pocha 5 minutos, hasta que las verduras se ablanden. Espolvorea la harina y remueve 1 minuto, hasta que huela a tostado.
  - uses: [chicken-stock, potato, dried-thyme]
    timers: [{en: Potatoes, fr: Pommes de terre, es: Patatas}]
    en: Gradually pour in the stock, scraping the bottom. Add the potatoes and thyme and simmer over medium-low heat for 12 minutes, until almost tender.
    fr: Mouillez peu à peu avec le bouillon en grattant le fond. Ajoutez les pommes de terre et le thym et laissez mijoter 12 minutes à feu assez doux, jusqu'à ce que les pommes de terre soient presque tendres.
    es: Vierte el caldo poco a poco, raspando el fondo. Añade las patatas y el tomillo y cuece 12 minutos a fuego medio-bajo, hasta que las patatas estén casi tiernas.
  - uses: [corn, heavy-cream]
    timers: [{en: Corn, fr: Maïs, es: Maíz}]
    en: Stir in the corn and cream and simmer gently for 6–8 minutes, until the kernels are tender and the potatoes soft.
    fr: Incorporez le maïs et la crème et laissez frémir 6 à 8 minutes, jusqu'à ce que les grains soient tendres et les pommes de terre fondantes.
    es: Incorpora el maíz y la nata y cuece a fuego suave de 6 a 8 minutos, hasta que los granos estén tiernos y las patatas, blandas.
  - uses: [salt, cayenne, chives]
    en: Off the heat, give the soup a few bursts with an immersion blender, to thicken it while leaving it chunky. Season with the salt and cayenne and top with the bacon and chives.
    fr: Hors du feu, donnez quelques coups de mixeur plongeant pour épaissir la soupe en gardant des morceaux. Ajoutez le sel et le piment de Cayenne, puis garnissez de lardons et de ciboulette.
    es: Fuera del fuego, da unos toques con la batidora de mano para espesar la sopa sin perder los tropezones. Sazona con la sal y la cayena y sirve con el beicon y el cebollino.
