title: {en: Falafel in pita, fr: Falafels en pita, es: Falafel en pan de pita}
short: {en: Falafel, fr: Falafels, es: Falafel}
description:
  en: Made from soaked dried chickpeas, crunchy outside and bright green within.
  fr: Des boulettes croustillantes dehors et toutes vertes dedans, à base de pois chiches trempés.
  es: De garbanzos remojados, crujiente por fuera y bien verde por dentro.
cuisine: middle-eastern
category: pulses
picture:
  vessel: none
  layers:
    - {part: pita-pocket-back, at: [0, 6], size: 1.15}
    - {part: cucumber, n: 4, place: row, at: [0, -28], spread: 54, size: 1.3}
    - {part: tomato-slice, n: 3, place: row, at: [0, -32], spread: 38, size: 1.3}
    - {part: ball, of: dried-chickpeas, n: 3, place: row, at: [0, -24], spread: 42, size: 1.6, colour: '#96561f'}
    - {part: split-falafel, n: 3, place: row, at: [0, -2], spread: 40, size: 1.25}
    - {part: drizzle, of: tahini, at: [0, -22], spread: [50, 14], colour: '#f3e4c0'}
    - {part: pita-pocket-front, at: [0, 14], size: 1.15}
alsoFor: [dinner]
vibes: [adventurous, indulgent]
effort: project
servings: 4
minutes: {active: 50, total: 1170}
needs: [blender, deep-frying]
smallest: {servings: 2, because: blend}
ingredients:
  - {item: dried-chickpeas, amount: 250 g}
  - {item: onion, amount: 1/2, prep: roughly-chopped}
  - {item: garlic-clove, amount: 3}
  - {item: parsley, amount: 30 g}
  - {item: cilantro, amount: 30 g}
  - {item: ground-cumin, amount: 2 tsp}
  - {item: ground-coriander, amount: 2 tsp}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: tahini, amount: 80 g}
  - {item: lemon-juice, amount: 3 tbsp}
  - {item: water, amount: 60 ml, prep: cold}
  - {item: baking-powder, amount: 1 tsp}
  - {item: vegetable-oil, amount: for frying}
  - {item: pita, amount: 4, whole: true}
  - {item: tomato, amount: 2, prep: diced}
  - {item: cucumber, amount: 1/2, prep: diced}
steps:
  - uses: [dried-chickpeas]
    en: Cover the chickpeas with plenty of cold water and soak in the fridge for 18 hours, until doubled in size. Drain, rinse and dry well. Don't boil them, as cooked or canned ones fall apart in the oil.
    fr: Couvrez largement les pois chiches d'eau froide et laissez-les tremper 18 heures au réfrigérateur, jusqu'à ce qu'ils doublent de volume. Égouttez, rincez et séchez bien. Ne les faites pas bouillir, car cuits ou en conserve ils se défont dans l'huile.
    es: Cubre los garbanzos con mucha agua fría y déjalos en remojo 18 horas en la nevera, hasta que doblen su tamaño. Escúrrelos, lávalos y sécalos bien. No los cuezas, porque cocidos o de bote se deshacen en el aceite.
  - uses: [onion, garlic-clove, parsley, cilantro, ground-cumin, ground-coriander, salt 5/6]
    en: Grind them in a food processor with the onion, garlic, parsley, cilantro, cumin, coriander and most of the salt, until as fine as couscous and a squeezed handful holds. Don't taste it raw. Work in batches if need be.
    fr: Au robot, mixez les pois chiches avec l'oignon, l'ail, le persil, la coriandre fraîche, le cumin, la coriandre moulue et la plus grande partie du sel, jusqu'à obtenir une semoule qui se tient quand on la presse. Ne la goûtez pas crue. Procédez en plusieurs fois au besoin.
    es: Pícalos en un robot de cocina con la cebolla, el ajo, el perejil, el cilantro fresco, el comino, el cilantro molido y la mayor parte de la sal, hasta obtener una masa de grano fino, como el cuscús, que se compacte al apretarla. No la pruebes cruda. Hazlo por tandas si hace falta.
  - timers: [{en: Chickpea mixture, fr: Pâte à falafels, es: Masa de garbanzos}]
    en: Cover and chill for 30 minutes, until the mixture binds more readily.
    fr: Couvrez et réservez 30 minutes au frais, le temps que le mélange se lie.
    es: Tapa y refrigera 30 minutos, hasta que la masa ligue mejor.
  - uses: [tahini, lemon-juice, water, salt 1/6]
    en: Whisk the tahini with the lemon juice and remaining salt. It will seize; whisk in the water until it pours like cream.
    fr: Fouettez le tahini avec le jus de citron et le reste du sel. Le mélange va épaissir ; détendez-le avec l'eau, en fouettant, jusqu'à ce qu'il coule comme une crème.
    es: Bate el tahini con el zumo de limón y el resto de la sal. Se espesará de golpe; añade el agua, sin dejar de batir, hasta obtener una salsa cremosa y fluida.
  - uses: [baking-powder]
    en: Stir the baking powder into the chickpea mixture. Press into walnut-sized balls with wet hands and flatten them a little, so that they cook through.
    fr: Incorporez la levure aux pois chiches. Les mains mouillées, façonnez des boulettes grosses comme une noix et aplatissez-les un peu pour qu'elles cuisent à cœur.
    es: Mezcla la levadura con la masa. Con las manos mojadas, forma bolas del tamaño de una nuez y aplánalas un poco para que se hagan por dentro.
  - uses: [vegetable-oil]
    timers: [{en: Falafel, fr: Falafels, es: Falafel}]
    en: Fill a deep pot a third full of oil and heat to 170 °C (340 °F). Fry a few at a time for 5–6 minutes, turning, until dark brown. Break one open; it should be fluffy and steaming, with no wet center.
    fr: Remplissez d'huile une casserole haute, au tiers seulement, et chauffez à 170 °C (340 °F). Faites frire quelques falafels à la fois 5 à 6 minutes, en les retournant, jusqu'à ce qu'ils soient bien bruns. Ouvrez-en un ; le cœur doit être fumant et aéré, jamais humide.
    es: Llena de aceite una cazuela honda hasta un tercio de su altura y caliéntalo a 170 °C (340 °F). Fríe las bolas en tandas pequeñas, de 5 a 6 minutos, dándoles la vuelta, hasta que estén bien tostadas. Abre una; debe estar esponjosa y humeante, sin humedad en el centro.
  - uses: [pita, tomato, cucumber]
    en: Drain the falafel on paper towels. Warm the pitas in a dry pan, stuff with the falafel, tomatoes and cucumber and pour in the sauce.
    fr: Égouttez les falafels sur du papier absorbant. Tiédissez les pains pita à la poêle et garnissez-les de falafels, de tomates et de concombre. Arrosez de sauce.
    es: Escurre el falafel sobre papel de cocina. Calienta los panes de pita en una sartén, rellénalos con el falafel, el tomate y el pepino y riega con la salsa.
