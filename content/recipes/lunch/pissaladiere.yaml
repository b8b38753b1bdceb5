title: {en: Pissaladière, fr: Pissaladière, es: Pissaladière}
short: {en: Pissaladière, fr: Pissaladière, es: Pissaladière}
description:
  en: A thick layer of sweet onions on olive oil bread, latticed with anchovies.
  fr: Une épaisse couche d'oignons confits sur une pâte à pain, quadrillée d'anchois.
  es: Una capa gruesa de cebolla confitada sobre masa de pan, con anchoas y aceitunas.
cuisine: french
category: pizza
picture:
  vessel: tray
  layers:
    - {part: pissaladiere-slab}
    - {part: olive, n: 6, place: grid, spread: [48, 24], size: 1.3}
    - {part: needles, n: 2, spread: 40, size: 0.8}
alsoFor: [dinner, snack]
vibes: [adventurous, cozy]
effort: project
servings: 6
minutes: {active: 50, total: 150}
needs: [oven]
smallest: {servings: 3, because: dough}
pan: {kind: tin, cm: [30, 40]}
ingredients:
  - {item: flour, amount: 300 g}
  - {item: yeast, amount: 1 tsp}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: water, amount: 180 ml, prep: warm}
  - {item: olive-oil, amount: 6 tbsp}
  - {item: onion, amount: 1.5 kg, prep: thin-half-moons}
  - {item: garlic-clove, amount: 2, prep: finely-chopped}
  - {item: thyme-sprig, amount: 4}
  - {item: bay-leaf, amount: 1}
  - {item: anchovy, amount: 18}
  - {item: black-olives, amount: 60 g}
  - {item: black-pepper, amount: to taste}
steps:
  - uses: [flour, yeast, salt 2/3, water, olive-oil 1/3]
    timers: [{en: Knead dough, fr: Pétrissage, es: Amasado}, {en: Dough rising, fr: Pousse de la pâte, es: Levado de la masa}]
    en: Mix the flour, yeast, two thirds of the salt, the water and a third of the olive oil. Knead for 8 minutes, until elastic, then cover and leave for 90 minutes, until doubled.
    fr: Mélangez la farine, la levure, les deux tiers du sel, l'eau et le tiers de l'huile. Pétrissez 8 minutes jusqu'à obtenir une pâte élastique, puis couvrez-la et laissez-la lever 90 minutes, jusqu'à ce qu'elle double de volume.
    es: Mezcla la harina, la levadura, dos tercios de la sal, el agua y un tercio del aceite. Amasa 8 minutos, hasta que la masa esté elástica; tápala y déjala levar 90 minutos, hasta que doble su volumen.
  - uses: [olive-oil 2/3, onion, garlic-clove, thyme-sprig, bay-leaf, salt 1/3]
    timers: [{en: Onions, fr: Oignons, es: Cebolla}]
    en: Meanwhile, put the remaining oil and salt in a wide pot, or more than one, with the onions, garlic, thyme and bay leaf. Cover and cook over medium-low heat for 40 minutes, stirring now and then, until meltingly soft.
    fr: Pendant ce temps, réunissez dans une cocotte, ou dans plusieurs, le reste de l'huile et du sel, les oignons, l'ail, le thym et le laurier. Laissez compoter 40 minutes à couvert et à feu assez doux, en remuant de temps en temps, jusqu'à ce que les oignons soient fondants.
    es: Mientras, pon en una cazuela ancha, o en varias, el resto del aceite y de la sal, la cebolla, el ajo, el tomillo y el laurel. Tapa y pocha a fuego medio-bajo 40 minutos, removiendo de vez en cuando, hasta que la cebolla esté muy blanda.
  - uses: [anchovy 1/3]
    timers: [{en: "Onions, drying", fr: Oignons à découvert, es: Secar la cebolla}]
    en: Uncover and cook over medium heat for 20–25 minutes, until dry and blond, not brown. Remove the herbs, mash in a third of the anchovies and let cool a little.
    fr: Découvrez et poursuivez la cuisson 20 à 25 minutes à feu moyen, jusqu'à ce que les oignons soient blonds, sans brunir, et leur jus évaporé. Retirez les herbes, écrasez le tiers des anchois dans les oignons et laissez tiédir.
    es: Destapa y cocina a fuego medio de 20 a 25 minutos, hasta que la cebolla esté seca y apenas dorada, sin tostarse. Retira las hierbas, incorpora un tercio de las anchoas, aplastándolas, y deja templar.
  - en: Heat the oven to 220 °C (425 °F). Press the dough out on a parchment-lined {pan} sheet pan, pausing if it springs back, and spread the onions almost to the edge.
    fr: Préchauffez le four à 220 °C (425 °F). Étirez la pâte sur une plaque de {pan} tapissée de papier cuisson, en la laissant se détendre si elle résiste. Étalez les oignons presque jusqu'au bord.
    es: Precalienta el horno a 220 °C (425 °F). Estira la masa en una bandeja de {pan} con papel de horno, dejándola reposar si se encoge, y reparte la cebolla casi hasta el borde.
  - uses: [anchovy 2/3, black-olives]
    en: Split the remaining anchovies lengthwise and lay them in a diamond lattice, with the olives in the gaps.
    fr: Fendez le reste des anchois dans la longueur, disposez-les en croisillons et placez les olives dans les losanges.
    es: Abre a lo largo el resto de las anchoas, colócalas formando rombos y pon las aceitunas en los huecos.
  - uses: [black-pepper]
    timers: [{en: Pissaladière, fr: Pissaladière, es: Pissaladière}]
    en: Bake low in the oven for 20–25 minutes, one pan at a time, until the crust is golden underneath. Grind over some pepper and serve warm, in squares.
    fr: Enfournez sur la grille du bas 20 à 25 minutes, une plaque à la fois, jusqu'à ce que le dessous soit doré. Donnez un tour de moulin à poivre et servez chaud ou tiède, en carrés.
    es: Hornea en la parte baja del horno de 20 a 25 minutos, sin meter más de una bandeja a la vez, hasta que la base esté dorada. Termina con pimienta recién molida y sirve la pissaladière caliente o templada, en cuadrados.
