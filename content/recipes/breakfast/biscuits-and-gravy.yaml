title: {en: Buttermilk biscuits with sausage gravy, fr: Petits pains américains et sauce à la saucisse, es: Panecillos sureños con salsa de salchicha}
short: {en: Biscuits and gravy, fr: Biscuits and gravy, es: Panecillos en salsa}
description:
  en: Flaky Southern biscuits, split hot and smothered in peppery cream gravy.
  fr: Les petits pains feuilletés du sud des États-Unis, tout chauds sous une sauce blanche poivrée.
  es: Panecillos hojaldrados, abiertos en caliente y bañados en salsa cremosa con pimienta.
cuisine: american
category: bread
picture:
  vessel: side-plate
  colour: navy
  layers:
    - {part: ladled, at: [6, 46], spread: [66, 24], colour: '#f3e6cc'}
    - {part: southern-biscuit, at: [-36, -10], size: 1.2}
    - {part: southern-biscuit, at: [30, 10], size: 1.25, accent: '#f6ecd8'}
    - {part: mince, n: 4, at: [32, -10], spread: [22, 8], size: 1.1, colour: '#b07848'}
    - {part: mince, n: 6, at: [-22, 54], spread: [30, 8], size: 1.1, colour: '#b07848'}
    - {part: flakes, n: 8, at: [32, -8], spread: [26, 10]}
    - {part: leaf, n: 2, at: [-62, 40], spread: 8, size: 1.4, colour: '#7c9a68'}
vibes: [indulgent, comforting, cozy]
effort: medium
servings: 4
minutes: {active: 35, total: 45}
needs: [oven]
smallest: {servings: 2, because: dough}
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: flour, amount: 280 g}
  - {item: baking-powder, amount: 1 tbsp}
  - {item: salt, amount: 3/4 tsp}
  - {item: butter, amount: 90 g, prep: cold-cubed}
  - {item: buttermilk, amount: 180 ml, prep: cold}
  - {item: sausage, amount: 350 g, prep: skinless}
  - {item: sage-leaf, amount: 4, prep: finely-chopped}
  - {item: milk, amount: 540 ml}
  - {item: black-pepper, amount: 1 tsp}
steps:
  - uses: [flour 7/8, baking-powder, salt, butter]
    en: Heat the oven to 220 °C (425 °F). Set an eighth of the flour aside for the gravy and mix the rest with the baking powder and salt. Rub in the butter, leaving flat, pea-sized flakes.
    fr: Préchauffez le four à 220 °C (425 °F). Réservez un huitième de la farine pour la sauce et mélangez le reste avec la levure et le sel. Sablez avec le beurre en laissant des éclats de la taille d'un petit pois.
    es: Precalienta el horno a 220 °C (425 °F). Aparta una octava parte de la harina para la salsa y mezcla el resto con la levadura y la sal. Incorpora la mantequilla con los dedos, dejando trocitos del tamaño de un guisante.
  - uses: [buttermilk]
    en: Stir in the buttermilk to make a shaggy dough. On parchment paper, pat it flat and use the paper to fold it like a letter, then do so again. Pat to 2.5 cm (1 inch) thick and cut into palm-sized squares.
    fr: Ajoutez le lait fermenté pour former une pâte grossière. Sur du papier cuisson, aplatissez-la et pliez-la en portefeuille en vous aidant du papier, puis recommencez. Abaissez à 2,5 cm (1 po) d'épaisseur et coupez en carrés grands comme la paume.
    es: Añade el suero de mantequilla y une la masa sin trabajarla. Sobre papel de horno, aplánala y pliégala en tríptico con ayuda del papel, y repite. Déjala de 2,5 cm (1 pulgada) de grosor y córtala en cuadrados del tamaño de la palma de la mano.
  - timers: [{en: Biscuits, fr: Petits pains, es: Panecillos}]
    en: Slide the paper onto a baking sheet, ease the squares slightly apart and bake for 14–17 minutes, until tall and golden.
    fr: Glissez le papier sur une plaque, écartez un peu les carrés et enfournez 14 à 17 minutes, jusqu'à ce qu'ils soient hauts et dorés.
    es: Pasa el papel a una bandeja, separa un poco los cuadrados y hornea de 14 a 17 minutos, hasta que hayan subido y estén dorados.
  - uses: [sausage, sage-leaf]
    timers: [{en: Sausage, fr: Saucisse, es: Salchicha}]
    en: Meanwhile, crumble the sausages into a {pan} skillet over medium-high heat. Cook with the sage for 7–8 minutes, until browned, with no pink left, and at 71 °C (160 °F). Do not drain the fat.
    fr: Pendant ce temps, émiettez les saucisses dans une poêle de {pan} à feu assez vif. Faites-les rissoler avec la sauge 7 à 8 minutes, jusqu'à ce qu'elles ne soient plus rosées et atteignent 71 °C (160 °F). Gardez la graisse.
    es: Mientras, desmenuza las salchichas en una sartén de {pan} a fuego medio-alto. Dóralas con la salvia de 7 a 8 minutos, hasta que no quede nada rosado y alcancen 71 °C (160 °F). No retires la grasa.
  - uses: [flour 1/8, milk, black-pepper]
    timers: [{en: Gravy, fr: Sauce, es: Salsa}]
    en: Stir in the reserved flour until it vanishes, then add the milk gradually, scraping the pan. Add the pepper and simmer over medium-low heat for 5–6 minutes, until the gravy coats a spoon thickly.
    fr: Incorporez la farine réservée, puis versez le lait peu à peu en grattant les sucs. Ajoutez le poivre et laissez frémir 5 à 6 minutes à feu assez doux, jusqu'à ce que la sauce nappe bien la cuillère.
    es: Rehoga la harina reservada hasta que desaparezca y añade la leche poco a poco, rascando el fondo. Agrega la pimienta y cuece a fuego medio-bajo de 5 a 6 minutos, hasta que la salsa nape bien la cuchara.
  - en: Pull the hot biscuits apart and ladle the gravy over both halves.
    fr: Ouvrez les petits pains chauds à la main et nappez-les de sauce à la louche.
    es: Abre los panecillos calientes con las manos y cúbrelos con un buen cucharón de salsa.
