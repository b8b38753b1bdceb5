title: {en: Pork tenderloin in mustard sauce, fr: Filet mignon à la moutarde, es: Solomillo de cerdo a la mostaza}
short: {en: Mustard pork, fr: Porc à la moutarde, es: Cerdo a la mostaza}
description:
  en: Pork medallions in mustard cream, with tagliatelle and green beans.
  fr: Des médaillons de porc à la crème moutardée, avec tagliatelles et haricots verts.
  es: Medallones de solomillo en crema de mostaza, con tallarines y judías verdes.
cuisine: french
category: meat
picture:
  vessel: plate
  colour: navy
  layers:
    - {part: ribbon-nest, at: [-32, -34], spread: 42}
    - {part: green-bean, n: 10, at: [40, -32], spread: 16, size: 1.4, turn: 50}
    - {part: sauce, at: [0, 28], spread: [64, 44], colour: '#efcb60'}
    - {part: seared-medallion, n: 3, place: row, at: [0, 26], spread: 38, size: 1.15}
    - {part: sauce, at: [2, 40], spread: [40, 11], colour: '#f3d678'}
    - {part: flakes, n: 14, at: [0, 30], spread: [50, 30]}
vibes: [comforting, indulgent]
effort: easy
servings: 4
minutes: {active: 25, total: 30}
needs: []
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: pork-tenderloin, amount: 600 g}
  - {item: salt, amount: to taste}
  - {item: black-pepper, amount: to taste}
  - {item: butter, amount: 30 g}
  - {item: green-beans, amount: 300 g, prep: trimmed}
  - {item: tagliatelle, amount: 250 g}
  - {item: shallot, amount: 2, prep: finely-chopped}
  - {item: chicken-stock, amount: 120 ml}
  - {item: heavy-cream, amount: 180 ml}
  - {item: dijon-mustard, amount: 2 tbsp}
steps:
  - uses: [pork-tenderloin, salt, black-pepper, butter]
    timers: [{en: Searing pork, fr: Porc à saisir, es: Dorar el solomillo}]
    en: Put a large pot of salted water on to boil. Cut the pork into 2 cm (¾-inch) slices and season. Brown in the butter in a {pan} skillet over medium-high heat for 5 minutes, turning halfway, then lift out.
    fr: Mettez une grande casserole d'eau salée à bouillir. Coupez le porc en médaillons de 2 cm (¾ po) et assaisonnez-les. Dans une poêle de {pan}, faites-les dorer au beurre 5 minutes à feu assez vif, en les retournant à mi-cuisson. Réservez.
    es: Pon a hervir una olla de agua con sal. Corta el solomillo en medallones de 2 cm (¾ de pulgada) y salpimiéntalos. En una sartén de {pan}, dóralos en la mantequilla 5 minutos a fuego medio-alto, dándoles la vuelta a media cocción, y sácalos.
  - uses: [green-beans, tagliatelle]
    timers: [{en: Green beans, fr: Haricots verts, es: Judías verdes}, {en: Pasta, fr: Pâtes, es: Pasta}]
    en: Once the water boils, cook the green beans for 3 minutes, until bright green. Add the tagliatelle and boil for 5–6 minutes, until both are tender, then drain.
    fr: Quand l'eau bout, cuisez-y les haricots 3 minutes, jusqu'à ce qu'ils soient vert vif. Ajoutez les tagliatelles et comptez encore 5 à 6 minutes, jusqu'à ce que tout soit tendre, puis égouttez.
    es: Cuando hierva el agua, cuece las judías 3 minutos, hasta que tomen un color verde vivo. Añade los tallarines, cuece de 5 a 6 minutos más, hasta que todo esté tierno, y escurre.
  - uses: [shallot, chicken-stock, heavy-cream]
    timers: [{en: Shallots, fr: Échalotes, es: Chalotas}, {en: Sauce, fr: Sauce, es: Salsa}]
    en: Meanwhile, soften the shallots in the pork pan over medium heat for 2 minutes. Add the stock and cream, scrape the pan and boil for 3 minutes, until slightly thickened.
    fr: Pendant ce temps, faites fondre les échalotes 2 minutes à feu moyen dans la poêle où le porc a doré. Déglacez avec le bouillon et la crème et laissez épaissir 3 minutes.
    es: Mientras, pocha las chalotas 2 minutos a fuego medio en la sartén de la carne. Añade el caldo y la nata, raspa el fondo y hierve 3 minutos, hasta que la salsa espese un poco.
  - uses: [dijon-mustard]
    timers: [{en: Pork in sauce, fr: Porc en sauce, es: Solomillo en salsa}, {en: Resting pork, fr: Repos du porc, es: Reposo de la carne}]
    en: Stir in the mustard, return the pork and simmer gently for 3 minutes, until it reaches 63 °C (145 °F). Rest off the heat for 3 minutes and serve with the pasta and beans.
    fr: Incorporez la moutarde, remettez le porc et laissez frémir 3 minutes, jusqu'à 63 °C (145 °F) à cœur. Laissez reposer 3 minutes hors du feu et servez avec les pâtes et les haricots.
    es: Incorpora la mostaza, devuelve la carne a la sartén y cuécela a fuego suave 3 minutos, hasta que alcance 63 °C (145 °F). Deja reposar 3 minutos fuera del fuego y sirve con los tallarines y las judías.
