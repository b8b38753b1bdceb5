title: {en: Summer rice salad, fr: Salade de riz d'été, es: Ensalada de arroz}
short: {en: Rice salad, fr: Salade de riz, es: Ensalada de arroz}
description:
  en: Rice with tomatoes, corn, chickpeas and olives in a shallot vinaigrette.
  fr: Du riz, des tomates, du maïs, des pois chiches et des olives, en vinaigrette à l'échalote.
  es: Arroz con tomate, maíz, garbanzos y aceitunas, con vinagreta de chalota.
cuisine: french
category: salad
picture:
  vessel: stoneware-bowl
  colour: blue
  layers:
    - {part: rice, size: 1.15}
    - {part: corn, n: 36, size: 1.35}
    - {part: chickpeas, n: 14, size: 1.25}
    - {part: dice, of: cucumber, n: 14, size: 1.5, colour: '#8fc45c'}
    - {part: tomato-wedge, n: 8}
    - {part: olive, n: 9, size: 1.15}
    - {part: sprig, size: 1.3}
alsoFor: [lunch]
vibes: [fresh, light]
effort: easy
servings: 4
minutes: {active: 20, total: 30}
needs: []
ingredients:
  - {item: rice, amount: 240 g}
  - {item: salt, amount: to taste}
  - {item: corn, amount: 160 g}
  - {item: shallot, amount: 1, prep: finely-chopped}
  - {item: red-wine-vinegar, amount: 2 tbsp}
  - {item: olive-oil, amount: 5 tbsp}
  - {item: black-pepper, amount: to taste}
  - {item: tomato, amount: 3, prep: diced}
  - {item: cucumber, amount: 1/2, prep: diced}
  - {item: chickpeas, amount: 240 g}
  - {item: black-olives, amount: 60 g, prep: halved}
  - {item: basil, amount: 10 g, prep: torn}
steps:
  - uses: [rice, salt, corn]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Bring a pot of salted water to a boil and cook the rice for 13 minutes, until tender, adding the corn near the end. Cut the vegetables while it cooks.
    fr: Portez une casserole d'eau salée à ébullition et cuisez-y le riz 13 minutes, jusqu'à ce qu'il soit tendre, en ajoutant le maïs vers la fin. Coupez les légumes pendant ce temps.
    es: Lleva a ebullición una olla de agua con sal y cuece el arroz 13 minutos, hasta que esté tierno, añadiendo el maíz hacia el final. Mientras, corta las verduras.
  - uses: [shallot, red-wine-vinegar, olive-oil, salt, black-pepper]
    en: In a large bowl, whisk the shallot, vinegar and oil with salt and pepper.
    fr: Dans un saladier, fouettez l'échalote, le vinaigre et l'huile avec du sel et du poivre.
    es: En una ensaladera, bate la chalota, el vinagre y el aceite con sal y pimienta.
  - en: Drain the rice and corn, rinse under cold water until cool and shake very dry.
    fr: Égouttez le riz et le maïs, rafraîchissez-les sous l'eau froide et égouttez de nouveau soigneusement.
    es: Cuela el arroz y el maíz, enfríalos bajo el grifo y escúrrelos muy bien.
  - uses: [tomato, cucumber, chickpeas, black-olives, basil]
    en: Toss in the dressing with the tomatoes, cucumber, chickpeas, olives and basil. Serve at once, or refrigerate and eat by the next day.
    fr: Mêlez-les à la vinaigrette avec les tomates, le concombre, les pois chiches, les olives et le basilic. Servez aussitôt, ou gardez au réfrigérateur jusqu'au lendemain au plus tard.
    es: Mézclalos con la vinagreta, el tomate, el pepino, los garbanzos, las aceitunas y la albahaca. Sirve la ensalada enseguida o guárdala en la nevera, como mucho hasta el día siguiente.
