title: {en: Date and oat energy bites, fr: Bouchées aux dattes et à l'avoine, es: Bolitas de dátil y avena}
short: {en: Date bites, fr: Bouchées aux dattes, es: Bolitas de dátil}
description:
  en: Soft, fudgy no-bake balls of dates, cocoa and peanut butter.
  fr: Des boules fondantes et sans cuisson, aux dattes, au cacao et à la cacahuète.
  es: Bocados tiernos y sin horno, de dátil, cacao y crema de cacahuete.
cuisine: international
category: sweets
picture:
  vessel: plate
  colour: sage
  layers:
    - {part: coconut-bite, n: 6, place: ring, spread: 49, size: 1.05}
    - {part: coconut-bite, size: 1.15}
vibes: [comforting]
effort: easy
servings: 6
minutes: {active: 15, total: 35}
needs: [blender]
smallest: {servings: 3, because: blend}
ingredients:
  - {item: date, amount: 200 g}
  - {item: oats, amount: 90 g}
  - {item: cocoa, amount: 2 tbsp}
  - {item: salt, amount: 1/4 tsp}
  - {item: peanut-butter, amount: 65 g}
  - {item: vanilla, amount: 1 tsp}
  - {item: shredded-coconut, amount: 30 g}
steps:
  - uses: [date]
    timers: [{en: Dates, fr: Dattes, es: Dátiles}]
    en: Cover the dates with very hot water and soak for 5 minutes, until they squash easily. Drain, saving a little of the water.
    fr: Couvrez les dattes d'eau très chaude et laissez-les ramollir 5 minutes. Égouttez-les en gardant un peu d'eau de trempage.
    es: Cubre los dátiles con agua muy caliente y déjalos 5 minutos, hasta que se ablanden. Escúrrelos y reserva parte del agua.
  - uses: [oats, cocoa, salt]
    en: Pulse the oats, cocoa and salt in a food processor to a coarse meal.
    fr: Au robot, mixez par à-coups les flocons d'avoine, le cacao et le sel jusqu'à obtenir une poudre grossière.
    es: Pica los copos de avena con el cacao y la sal en un robot de cocina hasta obtener una harina gruesa.
  - uses: [peanut-butter, vanilla]
    en: Add the dates, peanut butter and vanilla and blend until it clumps. If a pinch of it crumbles, work in a splash of the soaking water.
    fr: Ajoutez les dattes, le beurre de cacahuète et la vanille, et mixez jusqu'à ce que la pâte s'agglomère. Si elle s'effrite, ajoutez un filet d'eau de trempage.
    es: Añade los dátiles, la crema de cacahuete y la vainilla y tritura hasta que se forme una masa. Si se desmiga, echa un chorrito del agua del remojo.
  - uses: [shredded-coconut]
    en: With damp hands, roll into walnut-sized balls and turn them in the coconut.
    fr: Les mains humides, façonnez des boules de la taille d'une noix et roulez-les dans la noix de coco.
    es: Con las manos húmedas, forma bolas del tamaño de una nuez y pásalas por el coco.
  - timers: [{en: Date bites, fr: Bouchées, es: Bolitas}]
    en: Freeze for 15 minutes, until firm. Store any left over in a closed box in the fridge.
    fr: Laissez raffermir les bouchées 15 minutes au congélateur. Conservez celles qui restent au réfrigérateur, dans une boîte fermée.
    es: Mételas 15 minutos en el congelador, hasta que estén firmes. Guarda las que sobren en la nevera, en un recipiente cerrado.
