title: {en: Minestrone, fr: Minestrone, es: Sopa minestrone}
short: {en: Minestrone, fr: Minestrone, es: Minestrone}
description:
  en: A thick, hearty pot of vegetables, white beans and small pasta.
  fr: Une marmite généreuse de légumes, de haricots blancs et de petites pâtes.
  es: Una olla bien cargada de verduras, alubias y pasta menuda.
cuisine: italian
category: soup
picture:
  vessel: side-bowl
  colour: sage
  layers:
    - {part: broth, colour: '#d2522a'}
    - {part: macaroni, n: 14, size: 1.2}
    - {part: beans, n: 16, size: 1.3, colour: cream}
    - {part: cucumber, n: 5, size: 0.85}
    - {part: dice, of: carrot, n: 10, size: 1.3, colour: orange}
    - {part: dice, of: celery-stalk, n: 8, colour: lime}
    - {part: sprig, at: [0, -16], size: 1.2}
alsoFor: [dinner]
vibes: [cozy, light, comforting]
effort: medium
servings: 6
minutes: {active: 30, total: 65}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: olive-oil, amount: 3 tbsp}
  - {item: onion, amount: 1, prep: chopped}
  - {item: carrot, amount: 2, prep: peeled-diced}
  - {item: celery-stalk, amount: 2, prep: diced}
  - {item: salt, amount: 1 tsp}
  - {item: garlic-clove, amount: 3, prep: chopped}
  - {item: rosemary-sprig, amount: 1}
  - {item: canned-tomatoes, amount: 400 g}
  - {item: cabbage, amount: 200 g, prep: in-strips}
  - {item: vegetable-stock, amount: 1.8 l}
  - {item: white-beans, amount: 480 g}
  - {item: zucchini, amount: 1, prep: diced}
  - {item: small-pasta, amount: 100 g}
  - {item: basil, amount: 15 g, prep: torn}
  - {item: black-pepper, amount: to taste}
steps:
  - uses: [olive-oil 2/3, onion, carrot, celery-stalk, salt]
    timers: [{en: Vegetables, fr: Légumes, es: Sofrito}]
    en: Heat two thirds of the olive oil in a large pot over medium heat. Cook the onion, carrots and celery with the salt for 10 minutes, until sweet and lightly golden. For a crowd, divide the ingredients among several pots.
    fr: Chauffez les deux tiers de l'huile à feu moyen dans une marmite. Faites revenir l'oignon, les carottes et le céleri avec le sel 10 minutes, jusqu'à ce qu'ils blondissent. Pour une grande tablée, répartissez les ingrédients dans plusieurs marmites.
    es: Calienta dos tercios del aceite en una olla grande a fuego medio. Sofríe la cebolla, las zanahorias y el apio con la sal 10 minutos, hasta que tomen algo de color. Si preparas mucha cantidad, reparte los ingredientes entre varias ollas.
  - uses: [garlic-clove, rosemary-sprig, canned-tomatoes]
    timers: [{en: Tomatoes, fr: Tomates, es: Tomate}]
    en: Stir in the garlic and rosemary, then the tomatoes. Cook for 5 minutes, until thick and jammy.
    fr: Incorporez l'ail et le romarin, puis les tomates. Laissez compoter 5 minutes, jusqu'à épaississement.
    es: Añade el ajo y el romero, y después el tomate. Cocina 5 minutos, hasta que el tomate esté espeso y concentrado.
  - uses: [cabbage, vegetable-stock]
    timers: [{en: Soup, fr: Soupe, es: Sopa}]
    en: Add the cabbage and stock and bring to a boil. Simmer half covered over medium-low heat for 15 minutes, until the cabbage is tender.
    fr: Ajoutez le chou et le bouillon et portez à ébullition. Laissez mijoter 15 minutes à demi couvert, à feu assez doux, jusqu'à ce que le chou soit tendre.
    es: Agrega el repollo y el caldo y lleva a ebullición. Cuece a medio tapar y a fuego medio-bajo 15 minutos, hasta que el repollo esté tierno.
  - uses: [white-beans, zucchini, small-pasta]
    timers: [{en: Pasta, fr: Pâtes, es: Pasta}]
    en: Mash a handful of the beans to thicken the broth. Add them with the whole beans, zucchini and pasta and simmer for 10 minutes, stirring often, until the pasta is cooked.
    fr: Écrasez une poignée de haricots pour lier le bouillon. Ajoutez cette purée avec les haricots entiers, la courgette et les pâtes, et laissez frémir 10 minutes en remuant souvent, jusqu'à ce que les pâtes soient cuites.
    es: Aplasta un puñado de alubias para espesar el caldo. Añádelas junto con las alubias enteras, el calabacín y la pasta y cuece 10 minutos, removiendo a menudo, hasta que la pasta esté hecha.
  - uses: [basil, black-pepper, olive-oil 1/3]
    en: Fish out the rosemary. Stir in the basil and plenty of pepper, and drizzle each bowl with the remaining oil.
    fr: Retirez le romarin. Incorporez le basilic et poivrez généreusement, puis arrosez chaque assiette du reste d'huile.
    es: Retira el romero. Añade la albahaca y bastante pimienta y riega cada plato con el resto del aceite.
