title: {en: Bircher muesli, fr: Muesli Bircher, es: Muesli Bircher}
short: {en: Bircher muesli, fr: Muesli Bircher, es: Muesli Bircher}
description:
  en: The Swiss bowl that is more grated apple than oats, ready after a short soak.
  fr: Le bol suisse qui compte plus de pomme râpée que d'avoine, prêt après un court repos.
  es: El cuenco suizo con más manzana rallada que avena, listo tras un remojo corto.
cuisine: swiss
category: grains
picture:
  vessel: side-bowl
  colour: sky
  layers:
    - {part: grains, size: 1.8, colour: '#f2e6cb'}
    - {part: julienne, of: apple, n: 34, spread: [58, 26], colour: '#f7eec0'}
    - {part: julienne, of: apple, n: 10, spread: [56, 24], size: 0.8, colour: '#d9564a'}
    - {part: raisin, n: 10, size: 1.2}
    - {part: nuts, n: 10, at: left, size: 1.5, colour: caramel}
    - {part: blueberry, n: 11, place: heap, at: [30, -16], spread: [26, 16], size: 1.6}
    - {part: fruit-slice, n: 3, place: fan, at: [-26, -32], spread: 12, size: 1.3}
vibes: [light, fresh]
effort: easy
servings: 2
minutes: {active: 10, total: 25}
needs: []
ingredients:
  - {item: oats, amount: 60 g}
  - {item: raisins, amount: 2 tbsp}
  - {item: apple-juice, amount: 120 ml}
  - {item: apple, amount: 2}
  - {item: lemon-juice, amount: 1 tbsp}
  - {item: yogurt, amount: 180 g}
  - {item: honey, amount: 2 tsp}
  - {item: hazelnuts, amount: 25 g, prep: cracked}
  - {item: blueberry, amount: 75 g}
steps:
  - uses: [oats, raisins, apple-juice]
    timers: [{en: Oats, fr: Avoine, es: Remojo de la avena}]
    en: Stir the oats and raisins into the apple juice and soak for 20 minutes, until the flakes are soft and most of the juice has gone.
    fr: Faites tremper les flocons d'avoine et les raisins secs 20 minutes dans le jus de pomme, jusqu'à ce qu'ils soient tendres et aient presque tout absorbé.
    es: Remoja los copos de avena y las pasas en el zumo de manzana 20 minutos, hasta que se ablanden y absorban casi todo el zumo.
  - uses: [apple, lemon-juice]
    en: Near the end of the soak, coarsely grate the unpeeled apples down to the core. Toss at once with the lemon juice to keep them pale.
    fr: Vers la fin du trempage, râpez grossièrement les pommes non pelées jusqu'au trognon. Arrosez-les aussitôt de jus de citron pour qu'elles ne noircissent pas.
    es: Hacia el final del remojo, ralla las manzanas sin pelar por el lado grueso del rallador, hasta llegar al corazón. Mézclalas enseguida con el zumo de limón para que no se oscurezcan.
  - uses: [yogurt, honey]
    en: Fold the apple, yogurt and honey into the oats. The muesli should be soft enough to settle in the bowl.
    fr: Incorporez la pomme, le yaourt et le miel à l'avoine. Le muesli doit être assez souple pour s'étaler dans le bol.
    es: Incorpora a la avena la manzana, el yogur y la miel. El muesli debe quedar meloso, no compacto.
  - uses: [hazelnuts, blueberry]
    en: Divide between bowls and scatter with the hazelnuts and blueberries.
    fr: Répartissez dans des bols et parsemez de noisettes et de myrtilles.
    es: Sirve en cuencos con las avellanas y los arándanos por encima.
