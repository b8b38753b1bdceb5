title: {en: Chicken pot pie, fr: Tourte au poulet et aux légumes, es: Pastel de pollo con hojaldre}
short: {en: Chicken pot pie, fr: Tourte au poulet, es: Pastel de pollo}
description:
  en: Chicken, carrots and peas in creamy gravy under a golden puff pastry lid.
  fr: Poulet, carottes et petits pois en sauce crémeuse, sous un couvercle feuilleté.
  es: Pollo, zanahoria y guisantes en salsa cremosa, bajo una tapa de hojaldre dorado.
cuisine: american
category: pie
picture:
  vessel: earthen-casserole
  colour: teal
  layers:
    - {part: sauce, colour: '#f6e3b0'}
    - {part: chicken, n: 6, at: [36, 40], spread: 28, colour: '#f0d09c'}
    - {part: carrot, n: 5, at: [36, 40], spread: 26}
    - {part: peas, n: 16, at: [36, 40], spread: 32, size: 1.25}
    - {part: pot-pie-lid, over: true}
vibes: [cozy, comforting, indulgent]
effort: medium
servings: 4
minutes: {active: 35, total: 75}
needs: [oven]
smallest: {servings: 2, because: tin}
pan: {kind: dish, cm: [23]}
ingredients:
  - {item: butter, amount: 50 g}
  - {item: chicken-thigh, amount: 600 g, prep: bite-size}
  - {item: onion, amount: 1, prep: chopped}
  - {item: carrot, amount: 2, prep: peeled-diced}
  - {item: celery-stalk, amount: 2, prep: diced}
  - {item: flour, amount: 45 g}
  - {item: chicken-stock, amount: 360 ml}
  - {item: milk, amount: 180 ml}
  - {item: dried-thyme, amount: 1 tsp}
  - {item: peas, amount: 140 g}
  - {item: salt, amount: to taste}
  - {item: black-pepper, amount: to taste}
  - {item: puff-pastry, amount: 230 g, prep: cold}
  - {item: egg, amount: 1, prep: beaten}
steps:
  - uses: [butter, chicken-thigh, onion, carrot, celery-stalk]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Heat the oven to 200 °C (400 °F). In a wide pot, cook the chicken, onion, carrots and celery in the butter over medium-high heat for 9 minutes, until the chicken is opaque and the onion soft.
    fr: Préchauffez le four à 200 °C (400 °F). Dans une large cocotte, faites revenir le poulet, l'oignon, les carottes et le céleri au beurre 9 minutes à feu assez vif, jusqu'à ce que le poulet soit opaque et l'oignon tendre.
    es: Precalienta el horno a 200 °C (400 °F). En una cazuela ancha, rehoga el pollo, la cebolla, la zanahoria y el apio en la mantequilla 9 minutos a fuego medio-alto, hasta que el pollo esté opaco y la cebolla blanda.
  - uses: [flour, chicken-stock, milk, dried-thyme, peas, salt, black-pepper]
    timers: [{en: Gravy, fr: Sauce, es: Salsa}]
    en: Stir in the flour, then gradually the stock and milk. Add the thyme and simmer for 5 minutes, until thick. Off the heat, add the peas and season.
    fr: Ajoutez la farine en remuant, puis délayez peu à peu avec le bouillon et le lait. Parfumez de thym et laissez mijoter 5 minutes, jusqu'à ce que la sauce épaississe. Hors du feu, incorporez les petits pois et assaisonnez.
    es: Añade la harina y, poco a poco, el caldo y la leche. Agrega el tomillo y cuece 5 minutos, hasta que la salsa espese. Fuera del fuego, incorpora los guisantes y salpimienta.
  - uses: [puff-pastry, egg]
    timers: [{en: Cooling filling, fr: Repos de la garniture, es: Templar el relleno}]
    en: Spread in a deep {pan} pie dish and cool for 10 minutes. Cover with the pastry, press it to the rim, brush with egg and cut a few slits.
    fr: Versez dans un plat creux de {pan} et laissez tiédir 10 minutes. Couvrez de pâte, soudez-la au bord, dorez à l'œuf et pratiquez quelques entailles.
    es: Pasa el relleno a una fuente honda de {pan} y deja que se temple 10 minutos. Cubre con el hojaldre, presiónalo contra el borde para sellarlo, píntalo con huevo y hazle unos cortes.
  - timers: [{en: Pie, fr: Tourte, es: Pastel}]
    en: Bake on a sheet pan for 28 minutes, until the pastry is deep golden and the filling bubbles and reaches 74 °C (165 °F).
    fr: Enfournez 28 minutes sur une plaque, jusqu'à ce que la pâte soit bien dorée et que la garniture bouillonne et atteigne 74 °C (165 °F).
    es: Hornea 28 minutos sobre una bandeja, hasta que el hojaldre esté bien dorado y el relleno burbujee y alcance 74 °C (165 °F).
