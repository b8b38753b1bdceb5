title: {en: Pão de queijo, fr: Pão de queijo, es: Pan de queso brasileño}
short: {en: Pão de queijo, fr: Pão de queijo, es: Pan de queso}
description:
  en: Brazilian tapioca cheese rolls with a thin crust and a stretchy middle.
  fr: Les petits pains brésiliens au tapioca et au fromage, au cœur élastique.
  es: Panecillos de almidón de yuca, de corteza fina y miga elástica.
cuisine: brazilian
category: bread
picture:
  vessel: side-bowl
  colour: '#b9803e'
  layers:
    - {part: pao-de-queijo, n: 3, place: row, at: [0, -34], spread: 42, size: 1.25}
    - {part: pao-de-queijo, n: 4, place: row, at: [0, 0], spread: 54, size: 1.15}
    - {part: pao-de-queijo, at: [4, -22], size: 1.3}
alsoFor: [breakfast]
vibes: [comforting, cozy, indulgent]
effort: medium
servings: 6
minutes: {active: 20, total: 55}
needs: [oven]
smallest: {servings: 3, because: dough}
ingredients:
  - {item: milk, amount: 120 ml}
  - {item: vegetable-oil, amount: 60 ml}
  - {item: salt, amount: 3/4 tsp}
  - {item: tapioca-starch, amount: 250 g}
  - {item: egg, amount: 1, prep: beaten}
  - {item: parmesan, amount: 70 g, prep: finely-grated}
  - {item: mozzarella, amount: 100 g, prep: grated}
steps:
  - uses: [milk, vegetable-oil, salt]
    en: Heat the oven to 200 °C (400 °F). Bring the milk, oil and salt to a full boil in a small saucepan over medium heat.
    fr: Préchauffez le four à 200 °C (400 °F). Portez à franche ébullition le lait, l'huile et le sel dans une petite casserole, à feu moyen.
    es: Precalienta el horno a 200 °C (400 °F). Calienta la leche, el aceite y la sal en un cazo a fuego medio hasta que hiervan con fuerza.
  - uses: [tapioca-starch]
    timers: [{en: Scalded starch, fr: Repos de la pâte, es: Almidón escaldado}]
    en: Pour it, still boiling, over the tapioca starch and stir; it will look dry and lumpy. Leave for 10 minutes, until cool enough to handle.
    fr: Versez le liquide bouillant sur la fécule de tapioca et remuez. Le mélange reste sec et grumeleux. Laissez-le tiédir 10 minutes, jusqu'à ce qu'il ne brûle plus les doigts.
    es: Vierte el líquido hirviendo sobre el almidón de yuca y remueve; la mezcla quedará seca y con grumos. Espera 10 minutos, hasta que puedas tocarla sin quemarte.
  - uses: [egg, parmesan, mozzarella]
    timers: [{en: Kneading the dough, fr: Pétrissage de la pâte, es: Amasado}]
    en: Work in the egg, then the Parmesan and mozzarella. Knead in the bowl for 4–5 minutes, until the crumbs become a soft, slightly tacky dough.
    fr: Incorporez l'œuf, puis le parmesan et la mozzarella. Pétrissez 4 à 5 minutes dans le saladier, jusqu'à obtenir une pâte souple et un peu collante.
    es: Incorpora el huevo y después el parmesano y la mozzarella. Amasa en el bol de 4 a 5 minutos, hasta obtener una masa blanda y algo pegajosa.
  - en: With wet hands, roll into walnut-sized balls and space them well apart on a parchment-lined baking sheet, or more than one.
    fr: Les mains mouillées, roulez des boules de la taille d'une noix et espacez-les sur une plaque tapissée de papier cuisson, ou sur plusieurs.
    es: Con las manos mojadas, forma bolas del tamaño de una nuez y colócalas separadas en una bandeja con papel de horno, o en varias.
  - timers: [{en: Rolls, fr: Petits pains, es: Panecillos}]
    en: Bake for 20–24 minutes, until puffed, cracked and freckled with gold. If there are several sheets, swap them halfway. Eat the rolls hot; the middle is meant to be chewy.
    fr: Enfournez 20 à 24 minutes, jusqu'à ce que les petits pains soient gonflés, craquelés et tachetés d'or. S'il y a plusieurs plaques, intervertissez-les à mi-cuisson. Servez bien chaud ; le cœur doit rester élastique.
    es: Hornea los panecillos de 20 a 24 minutos, hasta que se inflen, se agrieten y tengan motas doradas. Si hay varias bandejas, intercámbialas a media cocción. Sirve los panecillos calientes; el centro debe quedar elástico.
