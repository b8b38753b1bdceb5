title: {en: Halloumi with herby couscous, fr: Halloumi grillé et semoule aux herbes, es: Halloumi con cuscús de hierbas}
short: {en: Halloumi couscous, fr: Halloumi aux herbes, es: Halloumi con cuscús}
description:
  en: Golden, honeyed cheese on couscous that is green with mint, parsley and cucumber.
  fr: Du fromage doré au miel sur une semoule toute verte de menthe, de persil et de concombre.
  es: Queso dorado con miel sobre un cuscús cargado de menta, perejil y pepino.
cuisine: middle-eastern
category: grains
picture:
  vessel: plate
  colour: clay
  layers:
    - {part: grains, spread: 76, size: 1.3, colour: '#cfd078', accent: '#8fb54c'}
    - {part: herbs, n: 30, size: 1.4}
    - {part: dice, of: cucumber, n: 12, size: 1.4, colour: '#8fc45c'}
    - {part: raisin, n: 22, spread: 66, size: 1.2, colour: '#c91f40'}
    - {part: halloumi-plank, n: 3, place: row, spread: 34, size: 1.25, turn: 20}
    - {part: leaf, n: 2, place: row, spread: 52, size: 1.3, turn: 110}
alsoFor: [lunch]
vibes: [fresh]
effort: easy
servings: 4
minutes: {active: 25, total: 25}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: couscous, amount: 240 g}
  - {item: salt, amount: 1/2 tsp}
  - {item: water, amount: 300 ml, prep: boiling}
  - {item: lemon, amount: 2, prep: zested-juiced}
  - {item: olive-oil, amount: 4 tbsp}
  - {item: spring-onion, amount: 3, prep: in-thin-rounds}
  - {item: cucumber, amount: 1, prep: finely-diced}
  - {item: parsley, amount: 40 g, prep: chopped}
  - {item: mint, amount: 20 g, prep: snipped}
  - {item: halloumi, amount: 450 g, prep: in-slices}
  - {item: honey, amount: 1 tbsp}
  - {item: pomegranate-seeds, amount: 100 g}
steps:
  - uses: [couscous, salt, water]
    timers: [{en: Couscous, fr: Semoule, es: Cuscús}]
    en: Stir the couscous, salt and boiling water in a wide bowl. Cover for 5 minutes, until swollen, then rake it with a fork and let the steam escape.
    fr: Mélangez la semoule, le sel et l'eau bouillante dans un grand plat. Couvrez et laissez gonfler 5 minutes, puis égrenez la semoule à la fourchette et laissez tiédir.
    es: Mezcla el cuscús, la sal y el agua hirviendo en un bol ancho. Tapa y deja reposar 5 minutos, hasta que el cuscús se hinche, suéltalo con un tenedor y deja que se temple.
  - uses: [lemon, olive-oil 3/4, spring-onion]
    en: Whisk the lemon zest and juice with most of the oil, add the scallions and pour over the warm grains.
    fr: Fouettez le zeste et le jus des citrons avec presque toute l'huile, ajoutez les oignons nouveaux et versez sur la semoule tiède.
    es: Bate la ralladura y el zumo de los limones con casi todo el aceite, añade la cebolleta fina y vierte este aliño sobre el cuscús templado.
  - uses: [cucumber, parsley, mint]
    en: When the couscous has cooled a little more, toss through the cucumber, parsley and mint.
    fr: Quand la semoule a encore un peu refroidi, ajoutez le concombre, le persil et la menthe, et mélangez.
    es: Cuando el cuscús se haya enfriado un poco más, mézclalo con el pepino, el perejil y la menta.
  - uses: [halloumi, olive-oil 1/4]
    timers: [{en: Halloumi, fr: Halloumi, es: Halloumi}]
    en: Blot the halloumi and fry it in the remaining oil in a {pan} nonstick pan over medium-high heat for 4 minutes, turning halfway, until browned and soft in the middle.
    fr: Épongez le halloumi et faites-le revenir avec le reste d'huile dans une poêle antiadhésive de {pan}, 4 minutes à feu assez vif, en le retournant à mi-cuisson, jusqu'à ce qu'il soit doré et souple au centre.
    es: Seca el halloumi y fríelo con el aceite restante en una sartén antiadherente de {pan} a fuego medio-alto, 4 minutos, dándole la vuelta a media cocción, hasta que esté dorado y blando por dentro.
  - uses: [honey, pomegranate-seeds]
    en: Trickle the honey over the cheese, lay it on the couscous and scatter with the pomegranate seeds. Eat while the cheese is hot.
    fr: Arrosez le fromage de miel, posez-le sur la semoule et parsemez de graines de grenade. Dégustez tant que le halloumi est chaud.
    es: Riega el queso con la miel, colócalo sobre el cuscús y esparce los granos de granada. Sirve mientras el queso siga caliente.
