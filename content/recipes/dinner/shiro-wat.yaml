title: {en: Shiro wat, fr: Shiro éthiopien, es: Shiro etíope}
short: {en: Shiro wat, fr: Shiro, es: Shiro}
description:
  en: A velvety, brick-red Ethiopian stew of toasted chickpea flour and fiery berbere.
  fr: Un ragoût velouté et rouge brique, à la farine de pois chiche grillée et au berbéré.
  es: Un guiso aterciopelado y rojizo de harina de garbanzo tostada y berbere picante.
cuisine: ethiopian
category: stew
picture:
  vessel: crock
  colour: '#5c4a42'
  layers:
    - {part: sauce, colour: '#dd6e26', accent: '#b53c14'}
    - {part: swirl, spread: [56, 26], size: 0.9, colour: '#a82c10'}
    - {part: dice, of: tomato, n: 7, at: [-26, -10], spread: [22, 12], size: 1.2}
    - {part: chili, n: 4, at: [-20, -14], spread: [30, 14], size: 1.4, colour: green}
    - {part: uncut-chili, at: [26, -14], size: 1.6, turn: -15, colour: green}
    - {part: rising-steam, at: [0, -72], over: true}
    - {part: tortilla-quarter, n: 2, place: row, at: [-44, 58], spread: 14, size: 1.2, turn: 10, colour: '#f3dcaa', over: true}
alsoFor: [lunch]
vibes: [adventurous, cozy]
effort: medium
servings: 4
minutes: {active: 30, total: 45}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: chickpea-flour, amount: 150 g}
  - {item: vegetable-oil, amount: 5 tbsp}
  - {item: red-onion, amount: 2, prep: finely-chopped}
  - {item: garlic-clove, amount: 5, prep: grated}
  - {item: berbere, amount: 2 tbsp}
  - {item: tomato, amount: 2, prep: grated}
  - {item: water, amount: 960 ml}
  - {item: salt, amount: 1 1/4 tsp}
  - {item: jalapeno, amount: 2, prep: halved}
  - {item: pita, amount: 4, whole: true}
steps:
  - uses: [chickpea-flour]
    timers: [{en: Flour, fr: Farine, es: Harina}]
    en: Stir the chickpea flour in a dry heavy pot over medium heat for 3–4 minutes, until a shade darker and nutty-smelling. Sift it into a bowl and wipe the pot.
    fr: Dans une cocotte à feu moyen, remuez la farine de pois chiche à sec 3 à 4 minutes, jusqu'à ce qu'elle fonce un peu et sente la noisette. Tamisez-la dans un bol et essuyez la cocotte.
    es: Tuesta la harina de garbanzo en una cazuela de fondo grueso, sin aceite, de 3 a 4 minutos a fuego medio, removiendo, hasta que tome algo de color y huela a frutos secos. Tamízala sobre un bol y limpia la cazuela.
  - uses: [vegetable-oil, red-onion]
    timers: [{en: Onions, fr: Oignons, es: Cebolla}]
    en: In the same pot, fry the onions in the oil over medium-high heat for 6 minutes, until soft and starting to brown.
    fr: Dans le même récipient, faites revenir les oignons dans l'huile 6 minutes à feu assez vif, jusqu'à ce qu'ils soient tendres et commencent à dorer.
    es: En el mismo recipiente, sofríe las cebollas en el aceite 6 minutos a fuego medio-alto, hasta que se ablanden y empiecen a dorarse.
  - uses: [garlic-clove, berbere, tomato]
    timers: [{en: Spices, fr: Épices, es: Sofrito}]
    en: Add the garlic, berbere and tomatoes and cook for 3 minutes, stirring, until thick and dark red.
    fr: Ajoutez l'ail, le berbéré et les tomates et remuez 3 minutes, jusqu'à obtenir une pâte rouge sombre.
    es: Añade el ajo, el berbere y los tomates y remueve 3 minutos, hasta obtener una pasta de color rojo oscuro.
  - uses: [water, salt]
    timers: [{en: Shiro, fr: Shiro, es: Shiro}]
    en: Whisk the water and salt gradually into the flour, pour into the pot and stir until it boils. Simmer on low, lid ajar, for 12 minutes, stirring often, until it has no raw taste and falls thickly from the spoon.
    fr: Au fouet, délayez peu à peu la farine avec l'eau et le sel, versez dans la cocotte et remuez jusqu'à ébullition. Laissez mijoter 12 minutes à feu doux, couvercle entrouvert, en remuant souvent, jusqu'à ce que le goût de cru disparaisse et que le shiro nappe la cuillère.
    es: Deslíe poco a poco la harina con el agua y la sal, vierte la mezcla en la cazuela y remueve hasta que hierva. Cuece 12 minutos a fuego suave, a medio tapar y removiendo a menudo, hasta que espese y no sepa a crudo.
  - uses: [jalapeno, pita]
    en: Push the jalapeños into the stew and serve it still bubbling, with warm pita for scooping, or injera if you can find it.
    fr: Plantez les piments dans le shiro et servez-le tout bouillonnant, avec les pains pita tièdes ou, si vous en trouvez, de l'injera.
    es: Hunde los jalapeños en el guiso y sírvelo aún burbujeando, con el pan de pita caliente para mojar, o con injera, si la encuentras.
