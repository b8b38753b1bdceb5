title: {en: Tequeños, fr: Tequeños, es: Tequeños}
short: {en: Tequeños, fr: Tequeños, es: Tequeños}
description:
  en: Salty cheese sticks wound in tender dough, the star of any Venezuelan party.
  fr: Des bâtonnets de fromage enrubannés de pâte, rois des fêtes vénézuéliennes.
  es: Palitos de queso envueltos en masa; en Venezuela no hay fiesta sin ellos.
cuisine: venezuelan
category: pastry
picture:
  vessel: platter
  colour: red
  layers:
    - {part: tequeno-stick, n: 5, place: row, spread: 54, turn: 8, size: 1.1}
    - {part: tequeno-stick, at: [-6, 6], turn: -20, size: 1.2, accent: '#fffaea'}
vibes: [indulgent, comforting]
effort: project
servings: 6
minutes: {active: 60, total: 115}
needs: [deep-frying]
smallest: {servings: 3, because: dough}
ingredients:
  - {item: flour, amount: 250 g}
  - {item: sugar, amount: 1 1/2 tbsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: butter, amount: 60 g, prep: cold-cubed}
  - {item: egg, amount: 1}
  - {item: water, amount: 60 ml, prep: cold}
  - {item: frying-cheese, amount: 400 g}
  - {item: vegetable-oil, amount: for frying}
steps:
  - uses: [flour, sugar, salt, butter]
    en: Mix the flour, sugar and salt and rub in the butter until it looks like sand.
    fr: Mélangez la farine, le sucre et le sel, puis sablez avec le beurre du bout des doigts.
    es: Mezcla la harina, el azúcar y la sal e incorpora la mantequilla con los dedos hasta obtener una textura arenosa.
  - uses: [egg, water]
    timers: [{en: Kneading the dough, fr: Pétrissage de la pâte, es: Amasado}, {en: Dough, fr: Repos de la pâte, es: Masa}]
    en: Add the egg and water and knead for 5 minutes, until smooth. Wrap and rest for 30 minutes, until it stretches without springing back.
    fr: Ajoutez l'œuf et l'eau, et pétrissez 5 minutes pour obtenir une pâte lisse. Filmez-la et laissez-la reposer 30 minutes, jusqu'à ce qu'elle s'étire sans se rétracter.
    es: Añade el huevo y el agua y amasa 5 minutos, hasta que la masa esté lisa. Envuélvela y déjala reposar 30 minutos, hasta que se estire sin encogerse.
  - uses: [frying-cheese]
    en: Use a firm queso blanco made for frying or, failing that, rinsed halloumi. Cut it into sticks the size of your little finger and dry them well.
    fr: Prenez un queso blanco ferme, à frire, ou à défaut du halloumi rincé. Taillez-le en bâtonnets gros comme le petit doigt et séchez-les bien.
    es: Usa un queso blanco firme, tipo llanero, o en su defecto halloumi enjuagado. Córtalo en bastones del tamaño del meñique y sécalos bien.
  - en: Between sheets of parchment, roll the dough into a rectangle as thin as a coin and cut it into long ribbons as wide as your thumb.
    fr: Entre des feuilles de papier cuisson, abaissez la pâte en un rectangle fin comme une pièce de monnaie et découpez de longs rubans larges comme le pouce.
    es: Estira la masa entre hojas de papel de horno hasta obtener un rectángulo fino como una moneda y córtala en cintas largas, del ancho del pulgar.
  - timers: [{en: 'Tequeños, freezer', fr: Tequeños au congélateur, es: Congelar los tequeños}]
    en: Cap one end of a stick with a ribbon and wind it down in overlapping turns. Pinch the ends and roll gently, so that no cheese shows. Space them out on a lined tray and freeze for 20 minutes, until firm.
    fr: Couvrez le bout d'un bâtonnet avec un ruban de pâte, puis enroulez ce ruban tout du long en faisant se chevaucher les tours. Pincez les extrémités et roulez pour bien enfermer le fromage. Laissez raffermir 20 minutes au congélateur, sur un plateau tapissé de papier cuisson.
    es: Cubre la punta de un bastón con una cinta y enróllala en espiral, solapando las vueltas. Pellizca los extremos y haz rodar el bastón para que no asome el queso. Congela los tequeños, separados en una bandeja con papel de horno, 20 minutos, hasta que estén firmes.
  - uses: [vegetable-oil]
    timers: [{en: Tequeños, fr: Tequeños, es: Tequeños}]
    en: Fill a deep pot a third full of oil and heat to 180 °C (350 °F). Fry in batches for 3–4 minutes, turning, until blistered and golden. Drain and serve while the cheese is soft.
    fr: Remplissez d'huile une casserole haute jusqu'au tiers et chauffez à 180 °C (350 °F). Faites frire les tequeños en plusieurs fois, 3 à 4 minutes en les retournant, jusqu'à ce qu'ils soient cloqués et dorés. Égouttez et servez tant que le fromage est tendre.
    es: Llena de aceite una cazuela honda hasta un tercio de su altura y caliéntalo a 180 °C (350 °F). Fríe los tequeños por tandas de 3 a 4 minutos, dándoles la vuelta, hasta que se doren y les salgan burbujitas. Escúrrelos y sírvelos con el queso aún blando.
