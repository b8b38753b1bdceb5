title: {en: Lemon soufflés, fr: Soufflés au citron, es: Suflés de limón}
short: {en: Lemon soufflés, fr: Soufflés au citron, es: Suflés de limón}
description:
  en: Sharp, hot and almost weightless, to be rushed from oven to table.
  fr: Acidulés, chauds et aériens, ils passent du four à la table sans attendre.
  es: Ácidos, calientes y ligerísimos, van del horno a la mesa sin esperar.
cuisine: french
category: eggs
picture:
  vessel: none
  layers:
    - {part: risen-souffle, at: [0, 0], size: 1.12}
    - {part: citrus-slice, at: [62, 68], size: 1.5}
vibes: [light, fresh, adventurous]
effort: medium
servings: 4
minutes: {active: 35, total: 60}
needs: [oven]
smallest: {servings: 2, because: dough}
ingredients:
  - {item: butter, amount: for greasing}
  - {item: sugar, amount: 100 g}
  - {item: egg-yolk, amount: 2, whole: true}
  - {item: cornstarch, amount: 2 tbsp}
  - {item: milk, amount: 150 ml}
  - {item: lemon-juice, amount: 60 ml}
  - {item: lemon-zest, amount: 1 tbsp}
  - {item: egg-white, amount: 4, prep: room-temperature, whole: true}
  - {item: powdered-sugar, amount: for dusting}
steps:
  - uses: [butter, sugar 1/4]
    en: Brush 9 cm (3½-inch) ramekins with soft butter in upward strokes, one per person, and coat with a quarter of the sugar. Heat the oven to 190 °C (375 °F) with a baking sheet inside.
    fr: Prévoyez un ramequin de 9 cm (3½ po) par personne. Badigeonnez les ramequins de beurre mou, de bas en haut, et chemisez-les avec un quart du sucre. Préchauffez le four à 190 °C (375 °F) en y laissant une plaque.
    es: Pinta con mantequilla blanda, de abajo arriba, unos moldes de 9 cm (3½ pulgadas), uno por persona, y espolvoréalos por dentro con un cuarto del azúcar. Precalienta el horno a 190 °C (375 °F) con una bandeja dentro.
  - uses: [egg-yolk, sugar 1/4, cornstarch, milk]
    timers: [{en: Custard, fr: Crème, es: Crema}]
    en: In a small pan, whisk the yolks with another quarter of the sugar, the cornstarch and the milk. Whisk over medium heat for 3–4 minutes, until very thick and bubbling.
    fr: Dans une petite casserole, mélangez les jaunes, un autre quart du sucre, la fécule et le lait. Fouettez 3 à 4 minutes à feu moyen, jusqu'à ce que la crème épaississe et bouille.
    es: En un cazo, bate las yemas con otro cuarto del azúcar, la maicena y la leche. Remueve a fuego medio de 3 a 4 minutos, hasta que la crema espese mucho y borbotee.
  - uses: [lemon-juice, lemon-zest]
    timers: [{en: Custard cooling, fr: Repos de la crème, es: Reposo de la crema}]
    en: Off the heat, whisk in the lemon juice and zest. Scrape into a large bowl, cover the surface and leave for 10 minutes, until lukewarm.
    fr: Hors du feu, incorporez au fouet le jus et le zeste de citron. Versez dans un saladier, filmez au contact et laissez tiédir 10 minutes.
    es: Fuera del fuego, añade el zumo y la ralladura de limón. Pasa la crema a un bol grande, tápala con film pegado a la superficie y déjala 10 minutos, hasta que se temple.
  - uses: [egg-white, sugar 1/2]
    timers: [{en: Whites, fr: Blancs, es: Claras}]
    en: Beat the whites to a foam, then add the remaining sugar gradually. Beat for 2–3 minutes, until the peaks are glossy and curl at the tip.
    fr: Faites mousser les blancs, puis ajoutez peu à peu le reste du sucre. Battez 2 à 3 minutes, jusqu'à ce que les blancs brillent et forment un bec d'oiseau.
    es: Bate las claras hasta que espumen y añade poco a poco el resto del azúcar. Sigue batiendo de 2 a 3 minutos, hasta que hagan picos brillantes que se curven en la punta.
  - en: Whisk a big spoonful of the whites into the custard, then gently fold in the rest. Fill the ramekins, level the tops and run your thumb around the inside of each rim.
    fr: Détendez la crème au fouet avec une petite partie des blancs, puis incorporez délicatement le reste. Remplissez les ramequins, lissez et passez le pouce le long du bord intérieur.
    es: Aligera la crema con una cucharada grande de claras e incorpora el resto con suavidad. Llena los moldes, alisa la superficie y pasa el pulgar por el borde interior.
  - uses: [powdered-sugar]
    timers: [{en: Soufflés, fr: Soufflés, es: Suflés}]
    en: Bake on the hot sheet, door shut, for 12–14 minutes, until tall and golden with a slight wobble. Dust with powdered sugar and serve at once. The centers stay soft, so use pasteurized eggs for anyone vulnerable.
    fr: Enfournez sur la plaque chaude 12 à 14 minutes sans ouvrir, jusqu'à ce que les soufflés soient gonflés, dorés et à peine tremblotants. Poudrez de sucre glace et servez aussitôt. Le cœur restant crémeux, prenez des œufs pasteurisés pour les personnes fragiles.
    es: Hornea sobre la bandeja caliente de 12 a 14 minutos sin abrir el horno, hasta que los suflés suban y se doren, pero aún tiemblen un poco. Espolvorea con azúcar glas y sirve al momento. El centro queda cremoso, así que usa huevos pasteurizados para personas vulnerables.
