title: {en: Crispy roasted chickpeas, fr: Pois chiches rôtis croustillants, es: Garbanzos crujientes al horno}
short: {en: Crispy chickpeas, fr: Pois chiches rôtis, es: Garbanzos crujientes}
description:
  en: Crunchy by the handful, hot from the oven with cumin and smoked paprika.
  fr: Relevés de cumin et de paprika fumé, à croquer par poignées dès la sortie du four.
  es: Para comer a puñados recién hechos, con comino y pimentón ahumado.
cuisine: middle-eastern
category: nibbles
picture:
  vessel: side-bowl
  colour: teal
  layers:
    - {part: sauce, colour: '#a95a1e'}
    - {part: chickpeas, n: 110, at: [0, -16], spread: [72, 38], size: 1.55, colour: '#dc9038'}
    - {part: flakes, of: smoked-paprika, n: 24, at: [0, -16], spread: [60, 30], colour: '#a9240f'}
    - {part: chickpeas, n: 4, at: [-58, 80], spread: [22, 6], size: 1.5, colour: '#dc9038', over: true}
vibes: [light, cozy]
effort: medium
servings: 4
minutes: {active: 10, total: 60}
needs: [oven]
ingredients:
  - {item: chickpeas, amount: 480 g, prep: then-rinsed}
  - {item: olive-oil, amount: 1 tbsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: ground-cumin, amount: 1 tsp}
  - {item: smoked-paprika, amount: 1 tsp}
  - {item: sumac, amount: 1/2 tsp}
  - {item: cayenne, amount: pinch}
steps:
  - uses: [chickpeas]
    en: Heat the oven to 200 °C (400 °F). Roll the chickpeas in a clean towel until they look matte, and discard any skins that come loose.
    fr: Préchauffez le four à 200 °C (400 °F). Roulez les pois chiches dans un torchon jusqu'à ce qu'ils soient mats et jetez les peaux qui se détachent.
    es: Precalienta el horno a 200 °C (400 °F). Frota los garbanzos con un paño hasta que queden mates y tira las pieles que se suelten.
  - timers: [{en: Dry chickpeas, fr: Séchage des pois chiches, es: Secar los garbanzos}]
    en: Spread them in a single layer on a bare sheet pan, or more than one, and bake for 15 minutes, until dry to the touch.
    fr: Étalez les pois chiches en une seule couche sur une ou plusieurs plaques, sans matière grasse, et enfournez 15 minutes, jusqu'à ce qu'ils soient secs au toucher.
    es: Extiéndelos en una sola capa en una o varias bandejas, sin nada de grasa, y hornéalos 15 minutos, hasta que estén secos al tacto.
  - uses: [olive-oil, salt]
    timers: [{en: Roast chickpeas, fr: Cuisson des pois chiches, es: Tostar los garbanzos}]
    en: Toss with the olive oil and salt. Roast for 20–25 minutes, shaking now and then, until deep gold and rattling in the pan. If there are several pans, swap them halfway.
    fr: Enrobez-les d'huile d'olive et de sel. Faites rôtir 20 à 25 minutes en secouant de temps en temps, jusqu'à ce qu'ils soient bien dorés et roulent sur la plaque avec un bruit sec. S'il y a plusieurs plaques, intervertissez-les à mi-cuisson.
    es: Mézclalos con el aceite y la sal. Tuéstalos de 20 a 25 minutos, moviendo la bandeja de vez en cuando, hasta que estén bien dorados y suenen al rodar. Si hay varias bandejas, intercámbialas a media cocción.
  - uses: [ground-cumin, smoked-paprika, sumac, cayenne]
    timers: [{en: "Chickpeas, cooling", fr: Repos des pois chiches, es: Reposo de los garbanzos}]
    en: Toss straight away with the cumin, paprika, sumac and cayenne, which would have burned in the oven. Wait 5 minutes, until fully crunchy, and eat warm.
    fr: Ajoutez aussitôt le cumin, le paprika, le sumac et le piment, qui auraient brûlé au four, et mélangez. Attendez 5 minutes que les pois chiches soient bien croquants et servez-les encore chauds.
    es: Añade enseguida el comino, el pimentón, el zumaque y la cayena, que en el horno se quemarían. Espera 5 minutos, hasta que los garbanzos estén bien crujientes, y tómalos calientes.
