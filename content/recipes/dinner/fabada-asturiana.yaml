title: {en: Fabada asturiana, fr: Fabada des Asturies, es: Fabada asturiana}
short: {en: Fabada, fr: Fabada, es: Fabada}
description:
  en: Big buttery beans simmered for hours with chorizo, blood sausage and saffron.
  fr: De gros haricots fondants, mijotés des heures avec chorizo, boudin et safran.
  es: Fabes mantecosas hechas sin prisa, con su compango de chorizo, morcilla y panceta.
cuisine: spanish
category: stew
picture:
  vessel: earthen-casserole
  colour: clay
  layers:
    - {part: broth, colour: '#e08c34'}
    - {part: beans, n: 56, size: 2, colour: '#faecd0'}
    - {part: sausage-slice, n: 4, place: ring, spread: 44, size: 1.8}
    - {part: sausage-slice, of: morcilla, n: 3, place: row, spread: 22, size: 1.7, turn: 30, colour: '#3a2228'}
    - {part: lardon, n: 2, place: row, spread: 52, size: 2.8, turn: 135, colour: '#d98a6c'}
alsoFor: [lunch]
vibes: [cozy, comforting, indulgent]
effort: project
servings: 6
minutes: {active: 25, total: 945}
needs: []
pan: {kind: skillet, cm: [28]}
smallest: {servings: 4, because: simmer}
ingredients:
  - {item: dried-large-white-beans, amount: 500 g}
  - {item: pancetta, amount: 200 g}
  - {item: water, amount: 1920 ml, prep: cold}
  - {item: onion, amount: 1, prep: halved}
  - {item: garlic-clove, amount: 2, prep: peeled}
  - {item: chorizo, amount: 250 g}
  - {item: morcilla, amount: 250 g}
  - {item: saffron, amount: pinch}
  - {item: salt, amount: 1 tsp}
steps:
  - uses: [dried-large-white-beans, pancetta]
    timers: [{en: Soaking beans, fr: Trempage des haricots, es: Remojo de las fabes}]
    en: Soak the beans in plenty of cold water for 12 hours, until swollen and smooth. Soak the pancetta, in one piece, in a separate bowl in the fridge to draw out some salt.
    fr: Faites tremper les haricots 12 heures dans beaucoup d'eau froide, jusqu'à ce qu'ils soient gonflés et lisses. Dessalez à part la pancetta, en un seul morceau, dans de l'eau au réfrigérateur.
    es: Deja las alubias (fabes) en remojo 12 horas en abundante agua fría, hasta que estén hinchadas y lisas. Para desalar la panceta, déjala entera en otro bol con agua, en la nevera.
  - uses: [water 3/4, onion, garlic-clove]
    timers: [{en: 'Beans, hard boil', fr: Haricots à gros bouillons, es: 'Fabes, hervor fuerte'}]
    en: Drain both and put them in a {pan} pot with most of the water, the onion and garlic. Boil hard for 10 minutes, skimming until no more foam rises.
    fr: Égouttez les haricots et la pancetta et mettez-les dans une cocotte de {pan} avec la plus grande partie de l'eau indiquée, l'oignon et l'ail. Faites bouillir 10 minutes à gros bouillons, en écumant jusqu'à ce que la surface soit nette.
    es: Escúrrelo todo y ponlo en una cazuela de {pan} con la mayor parte del agua indicada, la cebolla y los ajos. Hierve a borbotones 10 minutos, espumando hasta que la superficie quede limpia.
  - uses: [chorizo, water 1/4]
    timers: [{en: Beans, fr: Haricots, es: Fabes}]
    en: Add the whole chorizo and keep at a bare simmer on low, lid ajar, for 90 minutes, until the beans start to soften. Add splashes of the remaining cold water to keep them covered. Shake the pot, as a spoon would break them.
    fr: Ajoutez le chorizo entier et laissez frémir 90 minutes à feu doux, couvercle entrouvert, jusqu'à ce que les haricots s'attendrissent. Ajoutez peu à peu le reste d'eau froide pour qu'ils restent immergés. Secouez la cocotte au lieu de remuer, pour ne pas les briser.
    es: Añade el chorizo entero y cuece 90 minutos a fuego suave, a medio tapar, hasta que las fabes empiecen a ablandarse. Ve añadiendo chorritos del agua fría restante para que sigan cubiertas. Mueve la cazuela en vez de remover, porque la cuchara las rompería.
  - uses: [morcilla, saffron]
    timers: [{en: Beans and morcilla, fr: Haricots et boudin, es: Fabes y morcilla}]
    en: Prick the morcilla and lay it on top. Crush the saffron into a ladle of broth and pour it in. Simmer for 45–60 minutes more, until a bean melts on the tongue, skin and all.
    fr: Piquez le boudin et posez-le dessus. Écrasez le safran dans une louche de bouillon et versez dans la cocotte. Laissez frémir encore 45 à 60 minutes, jusqu'à ce que les haricots fondent en bouche, peau comprise.
    es: Pincha la morcilla y ponla encima. Deshaz el azafrán en un cucharón de caldo y añádelo. Cuece de 45 a 60 minutos más, hasta que las fabes se fundan en la boca y no se note la piel.
  - uses: [salt]
    timers: [{en: Resting fabada, fr: Repos de la fabada, es: Reposo de la fabada}]
    en: Mash the onion and garlic with a few beans and shake this back in. Taste before adding the salt, since the meats vary. Rest off the heat for 30 minutes, until the broth turns creamy.
    fr: Écrasez l'oignon et l'ail avec quelques haricots et remettez cette purée dans la cocotte, en secouant pour la répartir. Goûtez avant d'ajouter le sel, car les viandes en apportent. Laissez reposer 30 minutes hors du feu, jusqu'à ce que le bouillon soit lié.
    es: Aplasta la cebolla y los ajos con unas pocas fabes y devuelve este puré a la cazuela. Prueba antes de echar la sal, porque las carnes ya son saladas. Deja reposar 30 minutos fuera del fuego, hasta que el caldo quede cremoso.
  - en: Lift out the meats and cut them into chunks. Rewarm the beans gently and serve in deep plates, with a piece of each meat.
    fr: Sortez les viandes et coupez-les en morceaux. Réchauffez doucement les haricots et servez en assiettes creuses, avec un peu de chaque viande.
    es: Saca el compango (el chorizo, la morcilla y la panceta) y trocéalo. Calienta las fabes a fuego suave y sírvelas en plato hondo, con un trozo de cada carne.
