title: {en: Teriyaki salmon with udon, fr: Saumon teriyaki et udon, es: Salmón teriyaki con udon}
short: {en: Teriyaki salmon, fr: Saumon teriyaki, es: Salmón teriyaki}
description:
  en: Sticky glazed salmon on thick noodles and snow peas.
  fr: Du saumon laqué sur de grosses nouilles et des pois gourmands.
  es: Salmón glaseado sobre fideos gruesos y tirabeques.
cuisine: japanese
category: fish
picture:
  vessel: bowl
  colour: black
  layers:
    - {part: noodles, size: 1.9, colour: '#e9c58a'}
    - {part: green-bean, n: 9, size: 1.3}
    - {part: salmon, size: 1.4, turn: -20, colour: '#d9652c'}
    - {part: drizzle, of: soy-sauce, spread: [38, 20], size: 1.4, turn: -20, colour: '#6b2a0e'}
vibes: [comforting, light]
effort: easy
servings: 2
minutes: {active: 20, total: 20}
needs: []
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: salmon-fillet, amount: 2, prep: patted-dry, whole: true}
  - {item: soy-sauce, amount: 3 tbsp}
  - {item: honey, amount: 2 tbsp}
  - {item: rice-vinegar, amount: 1 tbsp}
  - {item: ginger, amount: 2 tsp, prep: grated}
  - {item: udon, amount: 400 g}
  - {item: snow-peas, amount: 150 g}
  - {item: water, amount: 60 ml}
steps:
  - uses: [vegetable-oil, salmon-fillet]
    timers: [{en: Salmon, fr: Saumon, es: Salmón}]
    en: Heat the oil in a {pan} nonstick skillet over medium-high heat. Starting skin side down, fry the salmon for 7 minutes, turning halfway, until golden and nearly opaque.
    fr: Chauffez l'huile à feu assez vif dans une poêle antiadhésive de {pan}. Faites dorer le saumon 7 minutes, côté peau d'abord, en le retournant à mi-cuisson, jusqu'à ce qu'il soit presque opaque.
    es: Calienta el aceite a fuego medio-alto en una sartén antiadherente de {pan}. Dora el salmón 7 minutos, empezando por el lado de la piel y dándole la vuelta a media cocción, hasta que esté casi opaco.
  - uses: [soy-sauce, honey, rice-vinegar, ginger]
    timers: [{en: Glaze, fr: Laquage du saumon, es: Glaseado}]
    en: Lower the heat and add the soy sauce, honey, vinegar and ginger. Spoon over the fish for 1 minute, until it is glazed and flakes easily. Lift it out.
    fr: Baissez le feu et ajoutez la sauce soja, le miel, le vinaigre et le gingembre. Arrosez le saumon de cette sauce pendant 1 minute, jusqu'à ce qu'il soit laqué et s'effeuille. Réservez-le.
    es: Baja el fuego y añade la salsa de soja, la miel, el vinagre y el jengibre. Riega el salmón con esta salsa durante 1 minuto, hasta que quede glaseado y se abra en lascas. Sácalo.
  - uses: [udon, snow-peas, water]
    timers: [{en: Noodles, fr: Nouilles, es: Fideos}]
    en: Add the udon, snow peas and water to the pan. Cover for 3 minutes, until the noodles loosen, then toss in the sauce. Top with the salmon.
    fr: Mettez les udon, les pois gourmands et l'eau dans la poêle. Couvrez et laissez cuire 3 minutes, jusqu'à ce que les nouilles se séparent, puis enrobez-les de sauce. Posez le saumon dessus.
    es: Echa en la sartén los fideos, los tirabeques y el agua. Tapa y cuece 3 minutos, hasta que los fideos se suelten, y mézclalos con la salsa. Sirve con el salmón encima.
