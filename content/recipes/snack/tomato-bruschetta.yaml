title: {en: Tomato bruschetta, fr: Bruschetta à la tomate, es: Bruschetta de tomate}
short: {en: Bruschetta, fr: Bruschetta, es: Bruschetta}
description:
  en: Juicy tomatoes and basil heaped on garlic-rubbed toast.
  fr: Des tomates juteuses et du basilic sur du pain grillé frotté d'ail.
  es: Tomate jugoso y albahaca sobre pan tostado frotado con ajo.
cuisine: italian
category: bread
picture:
  vessel: board
  colour: '#7a4a2c'
  layers:
    - {part: topped-toast, n: 3, place: row, spread: 52, turn: 8, size: 1.2}
    - {part: leaf, n: 6, spread: [58, 28], size: 1.1}
vibes: [fresh]
effort: easy
servings: 4
minutes: {active: 20, total: 25}
needs: []
ingredients:
  - {item: tomato, amount: 500 g, prep: finely-diced}
  - {item: salt, amount: 1/2 tsp}
  - {item: country-bread, amount: 200 g}
  - {item: garlic-clove, amount: 1, prep: halved, whole: true}
  - {item: basil, amount: 15 g, prep: torn}
  - {item: olive-oil, amount: 2 tbsp}
  - {item: red-wine-vinegar, amount: 1 tsp}
  - {item: black-pepper, amount: to taste}
steps:
  - uses: [tomato, salt]
    timers: [{en: Tomatoes, fr: Tomates, es: Tomate}]
    en: Toss the tomatoes with the salt and leave in a sieve for 10 minutes, until they stop dripping.
    fr: Mélangez les tomates avec le sel, puis laissez-les dégorger 10 minutes dans une passoire, jusqu'à ce qu'elles ne gouttent plus.
    es: Mezcla el tomate con la sal y déjalo 10 minutos en un colador, hasta que deje de gotear.
  - uses: [country-bread]
    timers: [{en: Toast, fr: Pain, es: Pan}]
    en: Cut the bread into finger-thick slices. Toast on a grill pan over high heat for 3–4 minutes, turning once, until striped and crisp outside. Work in batches if need be.
    fr: Coupez le pain en tranches d'un doigt d'épaisseur. Faites-les griller 3 à 4 minutes à feu vif dans une poêle-gril, en les retournant une fois, jusqu'à ce qu'elles soient marquées et croustillantes. Procédez en plusieurs fois au besoin.
    es: Corta el pan en rebanadas de un dedo de grosor. Tuéstalas en una plancha a fuego fuerte de 3 a 4 minutos, dándoles la vuelta una vez, hasta que estén marcadas y crujientes. Hazlo por tandas si hace falta.
  - uses: [garlic-clove]
    en: Rub the hot toast lightly with the cut side of the garlic.
    fr: Frottez légèrement le pain encore chaud avec la face coupée de l'ail.
    es: Frota ligeramente el pan aún caliente con la cara cortada del ajo.
  - uses: [basil, olive-oil, red-wine-vinegar, black-pepper]
    en: Dress the tomatoes with the basil, olive oil, vinegar and pepper. Heap them on the toast only as you serve it.
    fr: Assaisonnez les tomates avec le basilic, l'huile d'olive, le vinaigre et le poivre. Garnissez-en le pain au dernier moment.
    es: Aliña el tomate con la albahaca, el aceite, el vinagre y la pimienta. Ponlo sobre el pan justo antes de servir.
