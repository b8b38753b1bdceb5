title: {en: Beef pho, fr: Phô au bœuf, es: Pho de ternera}
short: {en: Beef pho, fr: Phô au bœuf, es: Pho de ternera}
description:
  en: A clear bone broth of charred ginger and star anise, poured boiling over noodles and beef.
  fr: Un bouillon limpide au gingembre grillé et à la badiane, versé sur les nouilles et le bœuf.
  es: Caldo claro de huesos, jengibre tostado y anís, vertido hirviendo sobre tallarines y carne.
cuisine: vietnamese
category: soup
picture:
  vessel: stoneware-bowl
  colour: blue
  layers:
    - {part: broth, colour: '#c98c3c'}
    - {part: noodles, spread: 64, size: 1.4, colour: '#fdf6e4'}
    - {part: meat-slice, n: 5, place: fan, at: [-20, 24], spread: 32, size: 1.4, turn: 35, colour: '#b98468'}
    - {part: julienne, of: bean-sprouts, n: 16, place: heap, at: [26, -42], spread: 18, colour: white}
    - {part: sprig, at: [44, 8], size: 1.6}
    - {part: spring-onion, n: 20, spread: 56}
    - {part: chili, n: 5, spread: 44, size: 1.3}
    - {part: citrus-wedge, at: [-36, -44], size: 1.3, turn: -35, colour: lime}
    - {part: star-anise, at: [38, 44], size: 1.04}
alsoFor: [lunch]
vibes: [cozy, adventurous, light]
effort: project
servings: 6
minutes: {active: 50, total: 340}
needs: [oven]
smallest: {servings: 4, because: simmer}
ingredients:
  - {item: beef-bones, amount: 2 kg}
  - {item: stewing-beef, amount: 500 g}
  - {item: onion, amount: 2, prep: halved}
  - {item: ginger, amount: 100 g, prep: halved}
  - {item: water, amount: 4 l}
  - {item: salt, amount: 1 tbsp}
  - {item: star-anise, amount: 5}
  - {item: cinnamon-stick, amount: 1}
  - {item: clove, amount: 5}
  - {item: fish-sauce, amount: 4 tbsp}
  - {item: sugar, amount: 1 tbsp}
  - {item: rice-noodles, amount: 450 g}
  - {item: sirloin, amount: 300 g, prep: cold}
  - {item: spring-onion, amount: 4, prep: in-thin-rounds}
  - {item: bean-sprouts, amount: 200 g}
  - {item: thai-basil, amount: 30 g}
  - {item: red-chili, amount: 2, prep: in-thin-rounds}
  - {item: lime, amount: 2, prep: in-wedges}
steps:
  - uses: [beef-bones, stewing-beef]
    timers: [{en: Blanching bones, fr: Blanchiment des os, es: Escaldar los huesos}]
    en: Cover the bones and the whole piece of chuck with cold water in a large stockpot, or more than one, and boil hard for 5 minutes, until the scum rises. Drain, rinse every piece and wash the pot; this keeps the broth clear.
    fr: Dans une ou plusieurs grandes marmites, couvrez d'eau froide les os et le paleron, laissé en un seul morceau, et faites bouillir 5 minutes à gros bouillons, jusqu'à ce que l'écume monte. Égouttez, rincez chaque morceau et lavez la marmite ; le bouillon restera limpide.
    es: Cubre de agua fría los huesos y la aguja entera en una olla grande y alta, o en varias, y hierve a borbotones 5 minutos, hasta que suba la espuma. Escurre, enjuaga cada pieza y lava la olla; así el caldo saldrá claro.
  - uses: [onion, ginger]
    timers: [{en: Onions and ginger, fr: Oignons et gingembre, es: Cebolla y jengibre}]
    en: Char the onions and ginger under a hot broiler for 12–15 minutes, turning, until blackened in places. Rub off any loose burnt skin.
    fr: Passez les oignons et le gingembre sous le gril 12 à 15 minutes en les retournant, jusqu'à ce qu'ils noircissent par endroits. Ôtez les peaux brûlées.
    es: Tuesta las cebollas y el jengibre bajo el grill de 12 a 15 minutos, dándoles la vuelta, hasta que se ennegrezcan por zonas. Quita la piel quemada suelta.
  - uses: [water, salt]
    timers: [{en: Chuck, fr: Paleron, es: Cocer la aguja}]
    en: Return the bones and chuck to the pot with the water, salt, onions and ginger. Keep at a lazy simmer, uncovered, for 2 hours, skimming, until the meat is tender. Lift it out, cool it in cold water and refrigerate.
    fr: Remettez os et paleron dans la marmite avec l'eau indiquée, le sel, les oignons et le gingembre. Laissez à peine frémir 2 heures à découvert en écumant, jusqu'à ce que la viande soit tendre. Retirez-la, refroidissez-la dans l'eau froide et réfrigérez-la.
    es: Devuelve los huesos y la aguja a la olla con el agua indicada, la sal, las cebollas y el jengibre. Cuece a fuego muy suave, sin tapar, 2 horas, espumando, hasta que la carne esté tierna. Sácala, enfríala en agua y guárdala en la nevera.
  - uses: [star-anise, cinnamon-stick, clove]
    timers: [{en: Spices, fr: Épices, es: Especias}, {en: Broth, fr: Bouillon, es: Caldo}]
    en: Toast the star anise, cinnamon and cloves in a dry pan over medium heat for 2 minutes, until fragrant. Add them to the bones and simmer for 2 hours more, until the broth tastes deep and beefy. Top up with hot water to keep the bones covered.
    fr: Torréfiez la badiane, la cannelle et les clous de girofle à sec 2 minutes à feu moyen, jusqu'à ce qu'ils embaument. Ajoutez-les aux os et laissez frémir encore 2 heures, jusqu'à ce que le bouillon soit corsé. Ajoutez de l'eau chaude pour que les os restent immergés.
    es: Tuesta el anís estrellado, la canela y los clavos en una sartén sin grasa 2 minutos a fuego medio, hasta que suelten su aroma. Échalos a la olla y cuece 2 horas más, hasta que el caldo tenga mucho sabor. Añade agua caliente para que los huesos sigan cubiertos.
  - uses: [fish-sauce, sugar]
    en: Strain through a fine sieve into a clean pot and skim off most of the fat. Add the fish sauce and sugar. It should taste a touch too salty, as the noodles will soften it.
    fr: Filtrez au tamis fin dans une casserole propre et dégraissez. Ajoutez la sauce nuoc-mâm et le sucre. Le bouillon doit sembler un peu trop salé, car les nouilles l'adoucissent.
    es: Pasa el caldo a otra olla por un colador fino y retira casi toda la grasa. Añade la salsa de pescado y el azúcar. El caldo debe quedar algo salado, porque los tallarines lo suavizan.
  - uses: [rice-noodles, bean-sprouts]
    timers: [{en: Noodles, fr: Nouilles, es: Tallarines}]
    en: Boil the noodles in a separate pot for 4–6 minutes, until just tender, dropping in the bean sprouts at the end to scald them. Drain and share among large, warmed bowls.
    fr: À part, cuisez les nouilles 4 à 6 minutes à l'eau bouillante, jusqu'à ce qu'elles soient juste tendres, en ajoutant les pousses de haricot mungo à la fin pour les ébouillanter. Égouttez et répartissez dans de grands bols chauds.
    es: Hierve aparte los tallarines de 4 a 6 minutos, hasta que estén tiernos, y escalda con ellos los brotes al final. Escurre y reparte en cuencos grandes y calientes.
  - uses: [sirloin, spring-onion]
    en: Slice the chuck thinly and the raw sirloin paper-thin. Drape both over the noodles, add the scallions and ladle on broth at a full boil. For anyone vulnerable, cook the sirloin through in the pot first.
    fr: Coupez le paleron en tranches fines et le faux-filet cru en lamelles aussi fines qu'un carpaccio. Étalez-les sur les nouilles avec les oignons nouveaux et couvrez de bouillon en pleine ébullition. Pour les personnes fragiles, cuisez d'abord le faux-filet dans le bouillon.
    es: Corta la aguja en lonchas finas y el lomo bajo crudo en láminas finísimas. Extiende la carne sobre los tallarines con la cebolleta fina y cubre con el caldo en pleno hervor. Para personas vulnerables, cuece antes la carne cruda por completo en la olla.
  - uses: [thai-basil, red-chili, lime]
    en: Put the basil, chilies and limes on the table for everyone to tear, scatter and squeeze.
    fr: Posez sur la table le basilic, les piments et les citrons verts, pour que chacun assaisonne son bol.
    es: Saca a la mesa la albahaca, las guindillas y las limas para que cada cual aliñe su cuenco.
