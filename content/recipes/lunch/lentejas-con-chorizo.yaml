title: {en: Spanish lentils with chorizo, fr: Lentilles au chorizo, es: Lentejas con chorizo}
short: {en: Chorizo lentils, fr: Lentilles au chorizo, es: Lentejas con chorizo}
description:
  en: Spain's weekday stew, smoky and thick with potato and carrot.
  fr: Le plat mijoté de toutes les familles espagnoles, épais et fumé.
  es: El plato de cuchara de toda la vida, con su patata y su pimentón.
cuisine: spanish
category: stew
picture:
  vessel: crock
  colour: cream
  layers:
    - {part: lentils, colour: '#a56630', size: 0.9}
    - {part: potato, n: 3, size: 1.1}
    - {part: carrot, n: 4}
    - {part: sausage-slice, n: 5, spread: [48, 18], size: 1.55}
    - {part: leaf, at: [-36, -30], size: 1.6, turn: 20, colour: '#7a8a3c'}
alsoFor: [dinner]
vibes: [cozy, comforting]
effort: medium
servings: 4
minutes: {active: 25, total: 75}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: olive-oil, amount: 2 tbsp}
  - {item: chorizo, amount: 200 g, prep: in-thick-slices}
  - {item: onion, amount: 1, prep: finely-chopped}
  - {item: green-bell-pepper, amount: 1/2, prep: finely-diced}
  - {item: carrot, amount: 2, prep: in-rounds}
  - {item: garlic-clove, amount: 3, prep: chopped}
  - {item: smoked-paprika, amount: 2 tsp}
  - {item: tomato, amount: 1, prep: grated}
  - {item: brown-lentils, amount: 300 g, prep: rinsed}
  - {item: bay-leaf, amount: 1}
  - {item: water, amount: 1.5 l}
  - {item: potato, amount: 300 g, prep: peeled-diced}
  - {item: salt, amount: 1 1/4 tsp}
  - {item: sherry-vinegar, amount: 2 tsp}
steps:
  - uses: [olive-oil, chorizo]
    timers: [{en: Chorizo, fr: Chorizo, es: Chorizo}]
    en: Fry the chorizo in the olive oil in a large pot over medium heat for 2 minutes, until the oil turns red. Lift it onto a plate. For a crowd, divide the ingredients among several pots.
    fr: Dans une cocotte, faites revenir le chorizo dans l'huile 2 minutes à feu moyen, jusqu'à ce que l'huile rougisse. Réservez le chorizo sur une assiette. Pour une grande tablée, répartissez les ingrédients dans plusieurs cocottes.
    es: Rehoga el chorizo con el aceite en una olla a fuego medio 2 minutos, hasta que el aceite se tiña de rojo. Saca el chorizo a un plato. Si preparas mucha cantidad, reparte los ingredientes entre varias ollas.
  - uses: [onion, green-bell-pepper, carrot, garlic-clove]
    timers: [{en: Vegetables, fr: Légumes, es: Sofrito}]
    en: Cook the onion, bell pepper, carrots and garlic in the same fat for 7 minutes, until the onion is translucent.
    fr: Dans la même graisse, faites fondre l'oignon, le poivron, les carottes et l'ail 7 minutes, jusqu'à ce que l'oignon soit translucide.
    es: Sofríe en esa grasa la cebolla, el pimiento, las zanahorias y los ajos 7 minutos, hasta que la cebolla esté transparente.
  - uses: [smoked-paprika, tomato]
    timers: [{en: Tomato, fr: Tomate, es: Tomate}]
    en: Stir in the paprika and, straight after, the tomato. Cook for 2 minutes, until its water has gone.
    fr: Incorporez le paprika et, aussitôt après, la tomate. Laissez réduire 2 minutes, jusqu'à ce que le jus se soit évaporé.
    es: Añade el pimentón y, acto seguido, el tomate. Cocina 2 minutos, hasta que pierda el agua.
  - uses: [brown-lentils, bay-leaf, water]
    timers: [{en: Lentils, fr: Lentilles, es: Lentejas}]
    en: Add the lentils, bay leaf, water and chorizo. Bring to a boil, skim, then simmer half covered over low heat for 20 minutes, until the lentils have swollen.
    fr: Ajoutez les lentilles, le laurier, l'eau et le chorizo. Faites bouillir, écumez, puis laissez mijoter 20 minutes à feu doux, à demi couvert, jusqu'à ce que les lentilles aient gonflé.
    es: Incorpora las lentejas, el laurel, el agua y el chorizo. Lleva a ebullición, retira la espuma y cuece a medio tapar y a fuego suave 20 minutos, hasta que las lentejas se hinchen.
  - uses: [potato, salt]
    timers: [{en: Potatoes, fr: Pommes de terre, es: Patatas}]
    en: Add the potatoes and salt and simmer for 20 minutes more, shaking the pot now and then, until both potatoes and lentils are soft. Add hot water if the lentils are no longer covered.
    fr: Ajoutez les pommes de terre et le sel et poursuivez la cuisson 20 minutes, en secouant la cocotte de temps en temps, jusqu'à ce que tout soit fondant. Ajoutez de l'eau chaude si les lentilles ne sont plus couvertes.
    es: Echa las patatas y la sal y cuece otros 20 minutos, moviendo la olla de vez en cuando, hasta que todo esté tierno. Añade agua caliente si las lentejas dejan de estar cubiertas.
  - uses: [sherry-vinegar]
    en: Remove the bay leaf and crush a few pieces of potato into the broth to thicken it. Sharpen with the vinegar and serve in shallow bowls.
    fr: Ôtez le laurier et écrasez quelques morceaux de pomme de terre pour lier le jus. Relevez avec le vinaigre et servez en assiettes creuses.
    es: Retira el laurel y aplasta unos trozos de patata para espesar el caldo. Añade el vinagre y sirve en platos hondos.
