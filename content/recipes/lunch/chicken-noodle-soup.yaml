title: {en: Chicken noodle soup, fr: Soupe de poulet aux nouilles, es: Sopa de pollo con fideos}
short: {en: Chicken soup, fr: Soupe de poulet, es: Sopa de pollo}
description:
  en: Clear golden broth, tender chicken and soft noodles for a fragile day.
  fr: Bouillon clair, poulet tendre et nouilles, pour les jours de petite forme.
  es: Caldo dorado, pollo tierno y fideos, para cuando el cuerpo pide mimos.
cuisine: american
category: soup
picture:
  vessel: side-bowl
  colour: red
  layers:
    - {part: broth, colour: '#e9bb52'}
    - {part: noodles, spread: [62, 32], size: 1.5, colour: '#f8e09a'}
    - {part: carrot, n: 8, size: 1.15}
    - {part: shreds, n: 7, size: 1.12, colour: '#f1dcb8'}
    - {part: dice, of: celery-stalk, n: 8, colour: lime}
    - {part: herbs, n: 14}
alsoFor: [dinner]
vibes: [comforting, cozy, light]
effort: medium
servings: 4
minutes: {active: 20, total: 65}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: olive-oil, amount: 1 tbsp}
  - {item: onion, amount: 1, prep: chopped}
  - {item: celery-stalk, amount: 2, prep: diced}
  - {item: bone-in-chicken-thigh, amount: 4, prep: skinless, whole: true}
  - {item: chicken-stock, amount: 1.8 l}
  - {item: thyme-sprig, amount: 3}
  - {item: bay-leaf, amount: 1}
  - {item: carrot, amount: 3, prep: in-rounds}
  - {item: egg-noodles, amount: 120 g}
  - {item: parsley, amount: 3 tbsp, prep: chopped}
  - {item: salt, amount: to taste}
  - {item: black-pepper, amount: to taste}
steps:
  - uses: [olive-oil, onion, celery-stalk]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Sweat the onion and celery in the olive oil in a large pot over medium heat for 5 minutes, until translucent. For a crowd, divide the ingredients among several pots.
    fr: Dans un faitout, faites suer l'oignon et le céleri dans l'huile 5 minutes à feu moyen, jusqu'à ce qu'ils soient translucides. Pour une grande tablée, répartissez les ingrédients dans plusieurs faitouts.
    es: En una olla grande, rehoga la cebolla y el apio con el aceite 5 minutos a fuego medio, hasta que estén transparentes. Si preparas mucha cantidad, reparte los ingredientes entre varias ollas.
  - uses: [bone-in-chicken-thigh, chicken-stock, thyme-sprig, bay-leaf]
    timers: [{en: Broth, fr: Bouillon, es: Caldo}]
    en: Add the chicken, stock, thyme and bay leaf. Bring just to a boil, skim off the foam and simmer half covered over low heat for 20 minutes, until the broth is clear and fragrant.
    fr: Ajoutez le poulet, le bouillon, le thym et le laurier. Portez juste à ébullition, écumez et laissez frémir 20 minutes à feu doux, à demi couvert, jusqu'à ce que le bouillon soit clair et parfumé.
    es: Añade el pollo, el caldo, el tomillo y el laurel. Cuando rompa a hervir, retira la espuma y cuece medio tapado y a fuego bajo 20 minutos, hasta que el caldo esté limpio y aromático.
  - uses: [carrot]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Add the carrots and simmer for 10 minutes, until the chicken is at least 74 °C (165 °F) at the bone. Lift it onto a plate and discard the thyme and bay leaf.
    fr: Ajoutez les carottes et poursuivez la cuisson 10 minutes, jusqu'à ce que le poulet atteigne au moins 74 °C (165 °F) près de l'os. Sortez-le et jetez le thym et le laurier.
    es: Echa las zanahorias y cuece 10 minutos, hasta que el pollo alcance al menos 74 °C (165 °F) junto al hueso. Sácalo a un plato y desecha el tomillo y el laurel.
  - uses: [egg-noodles]
    timers: [{en: Noodles, fr: Nouilles, es: Fideos}]
    en: Raise the heat to medium and cook the noodles in the broth for 5–7 minutes, until soft. Meanwhile, pull the meat from the bones with forks.
    fr: Passez à feu moyen et cuisez les nouilles dans le bouillon 5 à 7 minutes, jusqu'à ce qu'elles soient tendres. Pendant ce temps, désossez et effilochez la viande.
    es: Cuece los fideos en el caldo a fuego medio de 5 a 7 minutos, hasta que estén tiernos. Mientras, deshuesa y desmenuza el pollo.
  - uses: [parsley, salt, black-pepper]
    en: Return the chicken to the pot with the parsley. Add salt a little at a time until the broth tastes full, then some pepper.
    fr: Remettez le poulet dans le faitout avec le persil. Salez peu à peu, en goûtant, puis poivrez.
    es: Devuelve el pollo a la olla con el perejil. Añade sal poco a poco, hasta que el caldo esté sabroso, y un toque de pimienta.
