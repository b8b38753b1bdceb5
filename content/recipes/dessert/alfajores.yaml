title: {en: Alfajores, fr: Alfajores à la confiture de lait, es: Alfajores de maicena}
short: {en: Alfajores, fr: Alfajores, es: Alfajores}
description:
  en: Melting cornstarch cookies sandwiched with dulce de leche and edged in coconut.
  fr: Des sablés fondants fourrés de confiture de lait et roulés dans la noix de coco.
  es: Galletas que se deshacen en la boca, con mucho dulce de leche y borde de coco.
cuisine: argentinian
category: cookie
picture:
  vessel: side-plate
  colour: sky
  layers:
    - {part: coconut-alfajor, at: [-40, 28], size: 1.1}
    - {part: coconut-alfajor, at: [40, 36], size: 1.1}
    - {part: coconut-alfajor, at: [-38, -4], size: 1.1, turn: -3}
    - {part: coconut-alfajor, at: [14, -18], size: 1.25, turn: 24}
vibes: [indulgent, comforting]
effort: project
servings: 8
minutes: {active: 45, total: 175}
needs: [oven]
smallest: {servings: 4, because: dough}
ingredients:
  - {item: butter, amount: 130 g, prep: softened}
  - {item: powdered-sugar, amount: 100 g}
  - {item: egg-yolk, amount: 3}
  - {item: vanilla, amount: 1 tsp}
  - {item: lemon-zest, amount: 1 tsp}
  - {item: cornstarch, amount: 180 g}
  - {item: flour, amount: 120 g}
  - {item: baking-powder, amount: 1 1/2 tsp}
  - {item: salt, amount: pinch}
  - {item: dulce-de-leche, amount: 400 g}
  - {item: shredded-coconut, amount: 40 g}
steps:
  - uses: [butter, powdered-sugar, egg-yolk, vanilla, lemon-zest]
    timers: [{en: Butter and sugar, fr: Beurre et sucre, es: Mantequilla y azúcar}]
    en: Beat the butter and sugar for 3 minutes, until pale and fluffy. Beat in the yolks, vanilla and lemon zest.
    fr: Battez le beurre et le sucre glace 3 minutes, jusqu'à obtenir une crème pâle et légère. Incorporez les jaunes, la vanille et le zeste en battant.
    es: Bate la mantequilla y el azúcar glas 3 minutos, hasta que blanqueen y esponjen. Añade las yemas, la vainilla y la ralladura.
  - uses: [cornstarch, flour, baking-powder, salt]
    timers: [{en: Dough, fr: Pâte au frais, es: Enfriar la masa}]
    en: Sift in the cornstarch, flour, baking powder and salt. Press together into a soft dough without kneading, then wrap and refrigerate for 1 hour, until firm.
    fr: Tamisez dessus la fécule, la farine, la levure et le sel. Rassemblez la pâte sans la pétrir, filmez-la et laissez-la raffermir 1 heure au frais.
    es: Tamiza encima la maicena, la harina, la levadura y la sal. Une los ingredientes sin amasar hasta formar una masa blanda, envuélvela y enfríala 1 hora, hasta que esté firme.
  - en: Heat the oven to 180 °C (350 °F). Roll the dough 6 mm (1/4 inch) thick between sheets of parchment. Cut 5 cm (2-inch) rounds, rerolling the scraps, and space them on lined baking sheets.
    fr: Préchauffez le four à 180 °C (350 °F). Abaissez la pâte sur 6 mm (1/4 po) entre des feuilles de papier cuisson. Découpez des disques de 5 cm (2 po), en réutilisant les chutes, et espacez-les sur des plaques chemisées.
    es: Precalienta el horno a 180 °C (350 °F). Estira la masa entre hojas de papel de horno hasta dejarla de 6 mm (1/4 de pulgada) de grosor. Corta discos de 5 cm (2 pulgadas), aprovechando los recortes, y repártelos en bandejas forradas.
  - timers: [{en: Cookies, fr: Sablés, es: Tapas}, {en: Cookies cooling, fr: Repos des sablés, es: Reposo de las tapas}]
    en: Bake a sheet at a time for 9–11 minutes, until dry on top but still white. They are fragile, so leave them on the sheet for 30 minutes, until cold.
    fr: Enfournez plaque par plaque 9 à 11 minutes, jusqu'à ce que les sablés soient secs mais encore blancs. Comme ils sont fragiles, laissez-les refroidir 30 minutes sur la plaque.
    es: Hornea las bandejas por separado, de 9 a 11 minutos, hasta que las tapas de los alfajores estén secas por encima pero aún blancas. Son frágiles, así que déjalas enfriar 30 minutos sin moverlas.
  - uses: [dulce-de-leche]
    en: Turn half the cookies over and pipe a thick layer of dulce de leche on them. Top with the others and press gently until it bulges at the sides.
    fr: Retournez la moitié des sablés et garnissez-les, à la poche, d'une couche épaisse de confiture de lait. Couvrez avec les autres et pressez doucement pour que la confiture affleure sur les côtés.
    es: Da la vuelta a la mitad de las tapas y, usando una manga pastelera, cúbrelas con una buena capa de dulce de leche. Pon las otras encima y aprieta con suavidad hasta que el dulce asome por los lados.
  - uses: [shredded-coconut]
    en: Roll the edges in the coconut. Kept in a closed box, they are even softer the next day.
    fr: Roulez le pourtour dans la noix de coco. Gardés en boîte, les alfajores sont encore plus fondants le lendemain.
    es: Haz rodar los bordes por el coco. Guardados en una caja cerrada, al día siguiente los alfajores están aún más tiernos.
