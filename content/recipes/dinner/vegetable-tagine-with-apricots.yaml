title: {en: Vegetable tagine with apricots, fr: Tajine de légumes aux abricots, es: Tayín de verduras con orejones}
short: {en: Vegetable tagine, fr: Tajine de légumes, es: Tayín de verduras}
description:
  en: Squash, carrots and chickpeas in a sweet, warmly spiced broth, over couscous.
  fr: Courge, carottes et pois chiches dans un jus doux et épicé, avec de la semoule.
  es: Calabaza, zanahoria y garbanzos en un caldo dulce y especiado, con cuscús.
cuisine: moroccan
category: stew
picture:
  vessel: tagine
  layers:
    - {part: grains, size: 1.2, colour: '#f3d88c'}
    - {part: ladled, at: [0, 30], spread: [62, 26], colour: '#c45a1c'}
    - {part: chunk, of: butternut-squash, n: 6, at: [0, 22], spread: [44, 18], size: 1.5, colour: '#f59a24'}
    - {part: chickpeas, n: 16, at: [0, 32], spread: [54, 20], size: 1.2}
    - {part: carrot, n: 4, at: [0, 28], spread: [48, 18], size: 1.1, colour: '#ec6a1c'}
    - {part: disc, of: dried-apricot, n: 3, at: [0, 20], spread: [34, 14], size: 1.1, colour: '#fcc040'}
    - {part: olive, n: 5, at: [0, 30], spread: [50, 18], size: 1.2, colour: olive}
    - {part: flat-leaf, n: 4, at: [0, 20], spread: [40, 16], size: 1.5}
vibes: [cozy, adventurous]
effort: medium
servings: 4
minutes: {active: 25, total: 65}
needs: []
smallest: {servings: 2, because: simmer}
pan: {kind: skillet, cm: [26]}
ingredients:
  - {item: olive-oil, amount: 4 tbsp}
  - {item: onion, amount: 2, prep: thin-half-moons}
  - {item: garlic-clove, amount: 3, prep: chopped}
  - {item: ras-el-hanout, amount: 1 tbsp}
  - {item: harissa, amount: 2 tsp}
  - {item: cinnamon-stick, amount: 1}
  - {item: carrot, amount: 3, prep: peeled-chunks}
  - {item: vegetable-stock, amount: 480 ml}
  - {item: salt, amount: 1 tsp}
  - {item: butternut-squash, amount: 500 g, prep: peeled-chunks}
  - {item: chickpeas, amount: 240 g}
  - {item: dried-apricot, amount: 100 g, prep: halved}
  - {item: couscous, amount: 250 g}
  - {item: water, amount: 300 ml, prep: boiling}
  - {item: green-olives, amount: 60 g}
  - {item: lemon-juice, amount: 1 tbsp}
  - {item: sliced-almonds, amount: 30 g, prep: toasted}
  - {item: cilantro, amount: 4 tbsp, prep: chopped}
steps:
  - uses: [olive-oil 3/4, onion]
    timers: [{en: Onions, fr: Oignons, es: Cebolla}]
    en: Warm most of the oil in a heavy {pan} pot over medium heat and cook the onions for 8 minutes, until soft and golden.
    fr: Dans une cocotte de {pan}, faites blondir les oignons 8 minutes à feu moyen dans la plus grande partie de l'huile, jusqu'à ce qu'ils soient fondants.
    es: Pocha la cebolla con casi todo el aceite en una cazuela de {pan}, 8 minutos a fuego medio, hasta que esté blanda y dorada.
  - uses: [garlic-clove, ras-el-hanout, harissa, cinnamon-stick]
    timers: [{en: Spices, fr: Épices, es: Especias}]
    en: Stir in the garlic, ras el hanout, harissa and cinnamon for 1 minute, until fragrant.
    fr: Ajoutez l'ail, le ras el-hanout, la harissa et la cannelle, et remuez 1 minute, jusqu'à ce que les épices embaument.
    es: Añade el ajo, el ras el hanout, la harissa y la canela, y remueve 1 minuto, hasta que suelten su aroma.
  - uses: [carrot, vegetable-stock, salt 1/2]
    timers: [{en: Carrots, fr: Carottes, es: Zanahorias}]
    en: Add the carrots, stock and half the salt. Cover and simmer over medium-low heat for 10 minutes, until the carrots begin to give.
    fr: Ajoutez les carottes, le bouillon et la moitié du sel. Couvrez et laissez frémir 10 minutes à feu assez doux, jusqu'à ce que les carottes commencent à s'attendrir.
    es: Incorpora las zanahorias, el caldo y la mitad de la sal. Tapa y cuece 10 minutos a fuego medio-bajo, hasta que las zanahorias empiecen a ablandarse.
  - uses: [butternut-squash, chickpeas, dried-apricot]
    timers: [{en: Tagine, fr: Tajine, es: Tayín}]
    en: Tuck in the squash, chickpeas and apricots. Cover again and cook for 20 minutes without stirring, until a knife slides into the squash.
    fr: Ajoutez la courge, les pois chiches et les abricots. Couvrez et poursuivez la cuisson 20 minutes sans remuer, jusqu'à ce qu'un couteau traverse la courge sans effort.
    es: Añade la calabaza, los garbanzos y los orejones. Vuelve a tapar y cuece 20 minutos sin remover, hasta que el cuchillo entre con facilidad en la calabaza.
  - uses: [couscous, olive-oil 1/4, salt 1/2, water]
    timers: [{en: Couscous, fr: Semoule, es: Cuscús}]
    en: Meanwhile, rub the couscous with the remaining oil and salt. Pour on the boiling water, cover for 5 minutes, until swollen, and fluff with a fork.
    fr: Pendant ce temps, mélangez la semoule avec le reste de l'huile et du sel. Versez l'eau bouillante, laissez gonfler 5 minutes à couvert et égrenez à la fourchette.
    es: Mientras, mezcla el cuscús con el resto del aceite y de la sal. Vierte el agua hirviendo, tapa y deja reposar 5 minutos, hasta que se hinche, y suéltalo con un tenedor.
  - uses: [green-olives, lemon-juice, sliced-almonds, cilantro]
    en: Stir the olives and lemon juice gently into the tagine and remove the cinnamon. Spoon over the couscous and scatter with the almonds and cilantro.
    fr: Incorporez délicatement les olives et le jus de citron au tajine, et retirez la cannelle. Servez sur la semoule et parsemez d'amandes et de coriandre.
    es: Incorpora al tayín, con cuidado, las aceitunas y el zumo de limón, y retira la canela. Sirve sobre el cuscús, con las almendras y el cilantro por encima.
