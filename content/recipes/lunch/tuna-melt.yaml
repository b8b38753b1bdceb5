title: {en: Tuna melt, fr: Tartines gratinées au thon, es: Tostas gratinadas de atún}
short: {en: Tuna melt, fr: Tartines au thon, es: Tostas de atún}
description:
  en: Creamy tuna salad and tomato on toast, under a blanket of cheddar.
  fr: Thon mayonnaise et tomate sur pain grillé, sous une couche de cheddar.
  es: Atún con mayonesa y tomate sobre pan tostado, bajo un manto de cheddar.
cuisine: american
category: sandwich
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: toast, size: 1.55, turn: -10}
    - {part: canned-tuna-flake, n: 26, at: [0, 4], spread: [44, 46], size: 1.25, colour: '#ecc8a8'}
    - {part: dice, of: celery-stalk, n: 14, at: [0, 4], spread: 50, colour: lime}
    - {part: tomato-slice, n: 2, place: row, at: [0, -2], spread: 22, size: 1.7, turn: 50}
    - {part: ladled, of: cheddar, at: [2, 2], spread: [48, 32], turn: -40, colour: '#fbbc34'}
    - {part: mozzarella-pool, of: cheddar, n: 3, place: row, at: [2, 2], spread: 22, turn: -40, colour: '#f9ae2c'}
    - {part: spring-onion, n: 7, spread: 30, size: 1.3}
    - {part: cucumber, n: 3, place: row, at: [62, 44], spread: 12, turn: -55, colour: '#b9c468'}
alsoFor: [dinner]
vibes: [comforting, indulgent]
effort: easy
servings: 2
minutes: {active: 15, total: 20}
needs: [oven]
ingredients:
  - {item: canned-tuna, amount: 200 g}
  - {item: mayonnaise, amount: 4 tbsp}
  - {item: celery-stalk, amount: 1, prep: finely-diced}
  - {item: spring-onion, amount: 1, prep: thinly-sliced}
  - {item: cornichon, amount: 4, prep: chopped}
  - {item: black-pepper, amount: 1/4 tsp}
  - {item: bread-slice, amount: 4}
  - {item: tomato, amount: 1, prep: in-thin-rounds}
  - {item: salt, amount: pinch}
  - {item: cheddar, amount: 100 g, prep: grated}
steps:
  - uses: [canned-tuna, mayonnaise]
    en: Heat the broiler to high. Press the tuna dry in a sieve, then mash it with the mayonnaise.
    fr: Allumez le gril du four au maximum. Pressez le thon dans une passoire, puis écrasez-le avec la mayonnaise.
    es: Enciende el grill del horno al máximo. Escurre bien el atún en un colador y mézclalo con la mayonesa.
  - uses: [celery-stalk, spring-onion, cornichon, black-pepper]
    en: Fold in the celery, scallion, cornichons and pepper.
    fr: Incorporez le céleri, l'oignon nouveau, les cornichons et le poivre.
    es: Incorpora el apio, la cebolleta fina, los pepinillos y la pimienta.
  - uses: [bread-slice]
    timers: [{en: Toast, fr: Pain, es: Pan}]
    en: Broil the bread on a baking sheet for 1–2 minutes, until golden on top, then turn it over. For a crowd, fill several sheets and broil them one at a time.
    fr: Posez le pain sur une plaque et passez-le sous le gril 1 à 2 minutes, jusqu'à ce qu'il dore, puis retournez-le. Pour une grande tablée, garnissez plusieurs plaques et enfournez-les l'une après l'autre.
    es: Tuesta el pan en una bandeja bajo el grill de 1 a 2 minutos, hasta que se dore, y dale la vuelta. Si preparas mucha cantidad, usa varias bandejas y mételas de una en una.
  - uses: [tomato, salt, cheddar]
    en: Spread the tuna right to the crusts, so that they don't burn. Add the tomato, sprinkle with the salt and cover with the cheddar.
    fr: Étalez le thon sur le pain jusqu'aux bords, pour que ceux-ci ne brûlent pas. Ajoutez la tomate et le sel, puis couvrez de cheddar.
    es: Extiende el atún hasta los bordes del pan para que no se quemen. Añade el tomate y la sal y cubre con el cheddar.
  - timers: [{en: Cheese, fr: Fromage, es: Queso}]
    en: Broil on the middle rack for 3–4 minutes, until the cheese blisters and the filling is warm.
    fr: Faites gratiner à mi-hauteur 3 à 4 minutes, jusqu'à ce que le fromage cloque et que la garniture soit chaude.
    es: Gratina a media altura de 3 a 4 minutos, hasta que el queso burbujee y el relleno esté caliente.
