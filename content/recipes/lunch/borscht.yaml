title: {en: Borscht, fr: Bortsch, es: Borsch}
short: {en: Borscht, fr: Bortsch, es: Borsch}
description:
  en: A ruby, sweet-sour pot of beets and cabbage, with dill and sour cream.
  fr: Une soupe rubis aigre-douce de betterave et de chou, à l'aneth et à la crème.
  es: Sopa agridulce de remolacha y repollo, color rubí, con eneldo y nata agria.
cuisine: ukrainian
category: soup
picture:
  vessel: side-bowl
  colour: white
  layers:
    - {part: broth, colour: '#a5163c', accent: '#e0503c'}
    - {part: julienne, of: beet, n: 24, size: 1.2, colour: '#7c1034'}
    - {part: julienne, of: cabbage, n: 8, colour: '#d9607a'}
    - {part: dice, of: potato, n: 6, size: 1.4, colour: '#e98a78'}
    - {part: dollop, at: [0, -12], size: 1.5}
    - {part: dill, at: [4, -14], turn: -20}
    - {part: herbs, n: 12}
alsoFor: [dinner]
vibes: [cozy, light]
effort: medium
servings: 6
minutes: {active: 35, total: 70}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: vegetable-oil, amount: 2 tbsp}
  - {item: onion, amount: 1, prep: chopped}
  - {item: carrot, amount: 2, prep: peeled-grated}
  - {item: beet, amount: 500 g, prep: peeled-grated}
  - {item: tomato-paste, amount: 3 tbsp}
  - {item: red-wine-vinegar, amount: 2 tbsp}
  - {item: sugar, amount: 2 tsp}
  - {item: vegetable-stock, amount: 2 l}
  - {item: potato, amount: 350 g, prep: peeled-diced}
  - {item: bay-leaf, amount: 2}
  - {item: cabbage, amount: 300 g, prep: shredded}
  - {item: garlic-clove, amount: 3}
  - {item: salt, amount: 1 tsp}
  - {item: dill, amount: 15 g, prep: chopped}
  - {item: sour-cream, amount: to serve}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [vegetable-oil, onion, carrot]
    timers: [{en: Onion, fr: Oignon, es: Sofrito}]
    en: Heat the oil in a large frying pan over medium heat and cook the onion and carrots for 6 minutes, until soft and the oil is orange.
    fr: Chauffez l'huile à feu moyen dans une sauteuse et faites fondre l'oignon et les carottes 6 minutes, jusqu'à ce qu'ils soient tendres et l'huile orangée.
    es: Calienta el aceite en una sartén grande a fuego medio y sofríe la cebolla y las zanahorias 6 minutos, hasta que se ablanden y tiñan el aceite.
  - uses: [beet, tomato-paste, red-wine-vinegar, sugar, vegetable-stock 1/8]
    timers: [{en: Beets, fr: Betteraves, es: Remolacha}]
    en: Add the beets, tomato paste, vinegar, sugar and a big ladle of the stock. Cover and stew over low heat for 20 minutes, until tender, adding more stock if the pan dries. The vinegar keeps them red.
    fr: Ajoutez les betteraves, le concentré de tomate, le vinaigre, le sucre et une grande louche de bouillon. Couvrez et laissez étuver 20 minutes à feu doux, jusqu'à ce que les betteraves soient tendres, en rajoutant du bouillon si elles attachent. Le vinaigre fixe leur couleur.
    es: Añade la remolacha, el concentrado de tomate, el vinagre, el azúcar y un buen cucharón de caldo. Tapa y estofa 20 minutos a fuego bajo, hasta que la remolacha esté tierna, añadiendo más caldo si la sartén se queda seca. El vinagre mantiene el color.
  - uses: [vegetable-stock 7/8, potato, bay-leaf, cabbage]
    timers: [{en: Potatoes, fr: Pommes de terre, es: Patatas}]
    en: Meanwhile, bring the remaining stock to a boil in a large pot. Add the potatoes, bay leaves and cabbage and simmer for 15 minutes, until the potatoes are fully soft.
    fr: Pendant ce temps, portez à ébullition le reste du bouillon dans une marmite. Ajoutez les pommes de terre, le laurier et le chou et laissez frémir 15 minutes, jusqu'à ce que les pommes de terre soient bien cuites.
    es: Mientras, hierve el resto del caldo en una olla grande. Añade las patatas, el laurel y el repollo y cuece 15 minutos, hasta que la patata esté bien blanda.
  - timers: [{en: Soup, fr: Soupe, es: Sopa}]
    en: Scrape the beets into the pot and keep at the barest simmer for 5 minutes, until the broth is deep red.
    fr: Versez les betteraves dans la marmite et laissez à peine frémir 5 minutes, jusqu'à ce que le bouillon soit d'un rouge profond.
    es: Pasa la remolacha a la olla y deja que hierva muy suavemente 5 minutos, hasta que el caldo sea de un rojo intenso.
  - uses: [garlic-clove, salt, dill]
    timers: [{en: Resting soup, fr: Repos de la soupe, es: Reposo de la sopa}]
    en: Crush the garlic with the salt and stir it in with the dill. Cover and leave off the heat for 10 minutes, until the garlic mellows.
    fr: Pilez l'ail avec le sel et incorporez le tout à la soupe avec l'aneth. Couvrez et laissez infuser 10 minutes hors du feu, le temps que l'ail s'adoucisse.
    es: Maja los ajos con la sal y añádelos con el eneldo. Tapa y deja reposar 10 minutos fuera del fuego, hasta que el ajo se suavice.
  - uses: [sour-cream, country-bread]
    en: Remove the bay leaves and top each bowl with a spoonful of sour cream. Serve with bread.
    fr: Retirez le laurier et servez avec une cuillerée de crème dans chaque bol. Accompagnez de pain.
    es: Retira el laurel y sirve cada plato con un poco de nata agria. Acompaña con pan.
