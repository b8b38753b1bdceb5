title: {en: Grilled pineapple with chili and lime, fr: Ananas grillé au piment et au citron vert, es: Piña asada con guindilla y lima}
short: {en: Chili pineapple, fr: Ananas pimenté, es: Piña picante}
description:
  en: Charred, juicy spears that are sweet, sour, salty and hot all at once.
  fr: Des quartiers juteux et caramélisés, à la fois sucrés, acides, salés et piquants.
  es: Bastones jugosos y tostados, a la vez dulces, ácidos, salados y picantes.
cuisine: mexican
category: fruit
picture:
  vessel: platter
  colour: slate
  layers:
    - {part: fruit-spear, of: pineapple, n: 5, place: row, spread: 54, turn: 12, size: 1.15, accent: '#74340c'}
    - {part: flakes, n: 34, colour: red, size: 1.3}
    - {part: citrus-wedge, at: [58, 42], colour: lime, size: 1.4}
    - {part: sprig, at: [-50, -34], size: 1.3}
alsoFor: [snack]
vibes: [adventurous, light, fresh]
effort: easy
servings: 4
minutes: {active: 25, total: 25}
needs: []
ingredients:
  - {item: lime, amount: 1, prep: zested-juiced}
  - {item: brown-sugar, amount: 2 tbsp}
  - {item: chili-flakes, amount: 1/2 tsp}
  - {item: salt, amount: 1/4 tsp}
  - {item: pineapple, amount: 700 g}
  - {item: vegetable-oil, amount: 2 tsp}
  - {item: mint, amount: to serve}
steps:
  - uses: [lime, brown-sugar 1/2, chili-flakes, salt]
    en: Rub the lime zest with half the sugar, the chili flakes and the salt until it looks like damp sand. Keep the juice for later.
    fr: Frottez le zeste du citron vert avec la moitié de la cassonade, le piment et le sel, jusqu'à obtenir un sable humide. Réservez le jus.
    es: Frota la ralladura de lima con la mitad del azúcar, los copos de guindilla y la sal hasta que la mezcla parezca arena mojada. Reserva el zumo.
  - uses: [pineapple, vegetable-oil, brown-sugar 1/2]
    en: Set a ridged grill pan over medium-high heat. Cut the pineapple into thumb-thick spears, pat dry and toss with the oil and the remaining sugar.
    fr: Chauffez une poêle-gril à feu assez vif. Taillez l'ananas en bâtons épais comme le pouce, épongez-les et enrobez-les de l'huile et du reste de cassonade.
    es: Calienta una plancha acanalada a fuego medio-alto. Corta la piña en bastones de un dedo de grosor, sécalos y mézclalos con el aceite y el resto del azúcar.
  - timers: [{en: 'Pineapple, first side', fr: 'Ananas, première face', es: 'Piña, primera cara'}]
    en: Lay the spears in a single layer, in batches if need be, and leave them untouched for 3–4 minutes, until deeply striped.
    fr: Posez les bâtons côte à côte, en plusieurs fois au besoin, et laissez-les griller 3 à 4 minutes sans y toucher, jusqu'à ce qu'ils soient bien marqués.
    es: Coloca los bastones sin amontonarlos, por tandas si hace falta, y ásalos sin moverlos de 3 a 4 minutos, hasta que queden bien marcados.
  - timers: [{en: 'Pineapple, second side', fr: 'Ananas, seconde face', es: 'Piña, segunda cara'}]
    en: Turn and grill for 3 minutes more, until caramelized but still firm in the middle.
    fr: Retournez-les et poursuivez 3 minutes, pour qu'ils caramélisent en restant fermes à cœur.
    es: Dales la vuelta y ásalos 3 minutos más, hasta que se caramelicen pero sigan firmes por dentro.
  - uses: [mint]
    en: Move to a platter, pour over the lime juice and sprinkle with the chili sugar and a little mint.
    fr: Dressez sur un plat, arrosez du jus de citron vert et parsemez de sucre pimenté et d'un peu de menthe.
    es: Pásalos a una fuente, riégalos con el zumo de lima y espolvoréalos con el azúcar picante y un poco de menta.
