title: {en: Jerk chicken with mango salsa, fr: Poulet jerk et salsa de mangue, es: Pollo jerk con salsa de mango}
short: {en: Jerk chicken, fr: Poulet jerk, es: Pollo jerk}
description:
  en: Fiery Jamaican chicken, dark with allspice and cooled by mango and lime.
  fr: Un poulet jamaïcain très épicé, adouci par la mangue et le citron vert.
  es: Pollo jamaicano muy picante y especiado, refrescado con mango y lima.
cuisine: caribbean
category: poultry
picture:
  vessel: plate
  colour: yellow
  layers:
    - {part: rice, at: [-38, -32], spread: 38}
    - {part: dice, of: mango, n: 18, place: heap, at: [32, -44], spread: 20, size: 1.7, colour: '#f99a1c'}
    - {part: dice, of: red-onion, n: 7, at: [32, -44], spread: 20, colour: '#9a3c8c'}
    - {part: herbs, n: 8, at: [32, -44], spread: 20}
    - {part: crisp-thigh, at: [42, 10], size: 1.2, turn: 60, colour: '#8a441c', accent: '#1f0f0a'}
    - {part: carved-cutlet, at: [-10, 34], size: 1.05, turn: 14, colour: '#f0d4ac', accent: '#5c2a12'}
    - {part: citrus-wedge, at: [46, 54], size: 1.1, turn: -40, colour: lime}
vibes: [adventurous, fresh]
effort: medium
servings: 4
minutes: {active: 25, total: 75}
needs: [oven, blender]
smallest: {servings: 2, because: blend}
ingredients:
  - {item: scotch-bonnet, amount: 1}
  - {item: spring-onion, amount: 5, prep: roughly-chopped}
  - {item: garlic-clove, amount: 3, prep: peeled}
  - {item: ginger, amount: 4 tsp, prep: chopped}
  - {item: allspice, amount: 1 tbsp}
  - {item: dried-thyme, amount: 2 tsp}
  - {item: brown-sugar, amount: 1 tbsp}
  - {item: soy-sauce, amount: 2 tbsp}
  - {item: vegetable-oil, amount: 2 tbsp}
  - {item: lime-juice, amount: 4 tbsp}
  - {item: salt, amount: 1 tsp}
  - {item: chicken-thigh, amount: 800 g}
  - {item: rice, amount: 250 g, prep: rinsed}
  - {item: mango, amount: 2, prep: peeled-diced}
  - {item: red-onion, amount: 1/2, prep: finely-chopped}
  - {item: cilantro, amount: 20 g, prep: chopped}
steps:
  - uses: [scotch-bonnet, spring-onion, garlic-clove, ginger, allspice, dried-thyme, brown-sugar, soy-sauce, vegetable-oil, lime-juice 1/2, salt 3/4]
    en: Wearing gloves, stem and seed the Scotch bonnet. Blend it to a paste with the scallions, garlic, ginger, allspice, thyme, sugar, soy sauce, oil, half the lime juice and most of the salt.
    fr: Mettez des gants pour équeuter et épépiner le piment antillais. Réduisez-le en pâte au mixeur avec les oignons nouveaux, l'ail, le gingembre, le piment de la Jamaïque, le thym, la cassonade, la sauce soja, l'huile, la moitié du jus de citron vert et presque tout le sel.
    es: Con guantes, quita el rabito y las semillas al habanero. Tritúralo con las cebolletas finas, el ajo, el jengibre, la pimienta de Jamaica, el tomillo, el azúcar, la salsa de soja, el aceite, la mitad del zumo de lima y casi toda la sal, hasta obtener una pasta.
  - uses: [chicken-thigh]
    timers: [{en: Marinade, fr: Marinade, es: Marinar el pollo}]
    en: Score the chicken and work the paste into the cuts. Marinate in the fridge for 30 minutes, or overnight if you can. Toward the end, heat the oven to 230 °C (450 °F).
    fr: Entaillez le poulet et faites-y pénétrer la pâte. Laissez mariner 30 minutes au frais, ou toute la nuit si possible. Vers la fin, préchauffez le four à 230 °C (450 °F).
    es: Haz unos cortes al pollo y úntalo bien con la pasta. Déjalo marinar 30 minutos en la nevera, o toda la noche si puedes. Hacia el final, precalienta el horno a 230 °C (450 °F).
  - timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Spread the pieces on a foil-lined sheet and roast near the top for 20 minutes, until they reach 74 °C (165 °F). If you need several sheets, roast and then broil them one at a time.
    fr: Étalez les morceaux sur une plaque couverte d'aluminium et enfournez 20 minutes sur la grille du haut, jusqu'à 74 °C (165 °F) à cœur. S'il faut plusieurs plaques, passez-les une à une au four, puis sous le gril.
    es: Reparte las piezas en una bandeja con papel de aluminio y ásalas en la parte alta del horno 20 minutos, hasta que alcancen 74 °C (165 °F). Si necesitas varias bandejas, pásalas de una en una por el horno y luego por el grill.
  - uses: [rice]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: While they roast, cook the rice in boiling water for 12 minutes, until tender, and drain.
    fr: Pendant la cuisson, plongez le riz 12 minutes dans l'eau bouillante, jusqu'à ce qu'il soit tendre, et égouttez-le.
    es: Mientras se asan, cuece el arroz 12 minutos en agua hirviendo, hasta que esté tierno, y escúrrelo.
  - uses: [mango, red-onion, cilantro, lime-juice 1/2, salt 1/4]
    en: Toss the mangoes, red onion and cilantro with the remaining lime juice and salt.
    fr: Mélangez les mangues, l'oignon rouge et la coriandre avec le reste du jus de citron vert et du sel.
    es: Mezcla los mangos, la cebolla morada y el cilantro con el resto del zumo de lima y de la sal.
  - timers: [{en: Charring chicken, fr: Poulet au gril, es: Pollo al grill}]
    en: Switch to the broiler for 3 minutes, until the chicken blackens at the edges. Slice and serve with the rice and a heap of salsa.
    fr: Passez le poulet 3 minutes sous le gril, jusqu'à ce que les bords noircissent. Tranchez et servez avec le riz et beaucoup de salsa.
    es: Enciende el grill y asa el pollo 3 minutos más, hasta que los bordes se tuesten bien. Córtalo y sirve con el arroz y abundante salsa de mango.
