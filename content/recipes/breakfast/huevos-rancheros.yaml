title: {en: Huevos rancheros, fr: Huevos rancheros, es: Huevos rancheros}
short: {en: Huevos rancheros, fr: Huevos rancheros, es: Huevos rancheros}
description:
  en: Fried eggs on corn tortillas, bathed in a fiery charred tomato salsa.
  fr: Des œufs au plat sur tortillas de maïs, nappés d'une sauce piquante aux tomates grillées.
  es: Huevos fritos sobre tortillas de maíz, bañados en salsa picante de tomate tatemado.
cuisine: mexican
category: eggs
picture:
  vessel: plate
  colour: blue
  layers:
    - {part: dough, at: [-26, -22], spread: 46, colour: '#f0c864'}
    - {part: dough, at: [24, 22], spread: 46, colour: '#f0c864'}
    - {part: sauce, at: [-26, -22], spread: 36}
    - {part: sauce, at: [24, 22], spread: 36}
    - {part: fried-egg, at: [-26, -22], size: 1.15}
    - {part: fried-egg, at: [24, 22], size: 1.15}
    - {part: dice, of: tomato, n: 12, spread: 50, size: 0.8, colour: tomato}
    - {part: avocado, n: 3, place: fan, at: [46, -42], spread: 11, size: 1.3, turn: -45}
    - {part: chili, n: 4, place: heap, at: [-42, 44], size: 1.4, colour: green}
    - {part: flat-leaf, n: 5, spread: 52}
alsoFor: [lunch, dinner]
vibes: [cozy, adventurous]
effort: easy
servings: 2
minutes: {active: 32, total: 35}
needs: [blender]
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: tomato, amount: 3, prep: halved}
  - {item: onion, amount: 1/2, prep: in-wedges}
  - {item: jalapeno, amount: 2}
  - {item: garlic-clove, amount: 1, prep: peeled}
  - {item: salt, amount: 1/2 tsp}
  - {item: vegetable-oil, amount: 3 tbsp}
  - {item: corn-tortilla, amount: 4}
  - {item: egg, amount: 4, whole: true}
  - {item: avocado, amount: 1/2, prep: sliced}
  - {item: cilantro, amount: 2 tbsp, prep: chopped}
steps:
  - uses: [tomato, onion, jalapeno, garlic-clove]
    timers: [{en: Vegetables, fr: Légumes, es: Verduras}]
    en: Char the tomatoes, skin down, with the onion, jalapeños and garlic in a dry heavy pan over high heat for 8 minutes, until blackened in patches. Turn the smaller pieces often and lift out the garlic once spotted. Work in batches if space is short.
    fr: Dans une poêle épaisse à feu vif, faites griller à sec les tomates côté peau, l'oignon, les jalapeños et l'ail 8 minutes, jusqu'à ce qu'ils noircissent par endroits. Retournez souvent les petits morceaux et retirez l'ail dès qu'il colore. Procédez en plusieurs fois si la place manque.
    es: Asa los tomates con la piel hacia abajo, la cebolla, los jalapeños y el ajo en una sartén gruesa sin aceite, 8 minutos a fuego fuerte, hasta que tengan manchas negras. Gira a menudo los trozos pequeños y saca el ajo en cuanto se tueste. Hazlo por tandas si falta espacio.
  - uses: [salt]
    en: Pull the stems off the chilies, and remove the seeds for less heat. Pulse all the vegetables with the salt in a blender, lid vented, to a chunky salsa, in batches if need be.
    fr: Équeutez les piments, et épépinez-les pour une sauce plus douce. Mixez grossièrement tous les légumes avec le sel, en laissant la vapeur s'échapper du couvercle. Procédez en plusieurs fois au besoin.
    es: Quita el rabito a los jalapeños, y también las semillas si quieres que piquen menos. Tritura brevemente las verduras con la sal en la batidora, con la tapa entreabierta para que salga el vapor, hasta tener una salsa con tropezones. Hazlo por tandas si no caben.
  - uses: [vegetable-oil 1/3]
    timers: [{en: Salsa, fr: Sauce, es: Salsa}]
    en: Heat a third of the oil in a saucepan over medium heat. Add the salsa, which will spit, and simmer for 6 minutes, until darker and thick enough to coat a spoon.
    fr: Chauffez un tiers de l'huile dans une casserole à feu moyen. Versez la sauce, en prenant garde aux projections, et laissez mijoter 6 minutes, jusqu'à ce qu'elle fonce et nappe la cuillère.
    es: Calienta un tercio del aceite en un cazo a fuego medio. Vierte la salsa, con cuidado porque salpica, y cuécela 6 minutos, hasta que se oscurezca y nape la cuchara.
  - uses: [vegetable-oil 2/3, corn-tortilla]
    en: Heat the remaining oil in a {pan} nonstick pan over medium heat. Fry each tortilla briefly, turning once, until blistered but still supple. Drain and lay on plates.
    fr: Chauffez le reste de l'huile à feu moyen dans une poêle antiadhésive de {pan}. Passez-y chaque tortilla quelques instants en la retournant, pour qu'elle cloque tout en restant souple. Égouttez et posez sur les assiettes.
    es: Calienta el resto del aceite a fuego medio en una sartén antiadherente de {pan}. Fríe un momento las tortillas, de una en una y dándoles la vuelta, hasta que hagan burbujas sin endurecerse. Escúrrelas y ponlas en los platos.
  - uses: [egg]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Fry the eggs in the same pan for 3 minutes, until the whites are set and the yolks still runny. Use pasteurized eggs for anyone vulnerable.
    fr: Cassez les œufs dans la même poêle et cuisez-les 3 minutes, jusqu'à ce que le blanc soit pris et le jaune coulant. Prenez des œufs pasteurisés pour les personnes fragiles.
    es: Fríe los huevos en la misma sartén 3 minutos, hasta que la clara cuaje y la yema siga líquida. Usa huevos pasteurizados para personas vulnerables.
  - uses: [avocado, cilantro]
    en: Slide an egg onto each tortilla, spoon the hot salsa over the whites and add the avocado and cilantro.
    fr: Glissez un œuf sur chaque tortilla, nappez les blancs de sauce brûlante et ajoutez l'avocat et la coriandre.
    es: Coloca un huevo sobre cada tortilla, baña las claras con la salsa caliente y añade el aguacate y el cilantro.
