title: {en: Butter chicken, fr: Poulet au beurre à l'indienne, es: Pollo a la mantequilla}
short: {en: Butter chicken, fr: Butter chicken, es: Pollo makhani}
description:
  en: Charred, yogurt-marinated chicken in a velvety tomato and cream sauce.
  fr: Du poulet mariné au yaourt et grillé, dans une sauce veloutée à la tomate et à la crème.
  es: El pollo makhani, marinado en yogur y tostado, en una salsa aterciopelada de tomate y nata.
cuisine: indian
category: curry
picture:
  vessel: stoneware-bowl
  colour: '#3c3a44'
  layers:
    - {part: sauce, colour: '#e35a1c'}
    - {part: rice, at: [-50, -34], spread: [38, 46]}
    - {part: swirl, at: [14, 12], spread: 58, size: 1}
    - {part: chicken, n: 9, at: [14, 12], spread: 48, size: 1.45, colour: '#f3a04c'}
    - {part: flat-leaf, n: 3, place: heap, at: [14, 10], size: 1.4}
vibes: [indulgent, comforting, cozy]
effort: medium
servings: 4
minutes: {active: 40, total: 65}
needs: [oven, blender]
smallest: {servings: 2, because: blend}
ingredients:
  - {item: chicken-thigh, amount: 700 g, prep: in-chunks}
  - {item: greek-yogurt, amount: 100 g}
  - {item: garam-masala, amount: 4 tsp}
  - {item: garlic-clove, amount: 4, prep: finely-grated}
  - {item: ginger, amount: 30 g, prep: peeled-grated}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: butter, amount: 80 g}
  - {item: onion, amount: 1, prep: chopped}
  - {item: paprika, amount: 2 tsp}
  - {item: cayenne, amount: 1/4 tsp}
  - {item: passata, amount: 480 ml}
  - {item: sugar, amount: 2 tsp}
  - {item: basmati-rice, amount: 280 g, prep: rinsed}
  - {item: heavy-cream, amount: 180 ml}
  - {item: cilantro, amount: to serve}
steps:
  - uses: [chicken-thigh, greek-yogurt, garam-masala 1/2, garlic-clove 1/2, ginger 1/2, salt 1/2]
    timers: [{en: Marinade, fr: Marinade, es: Marinar el pollo}]
    en: Coat the chicken in the yogurt and half each of the garam masala, garlic, ginger and salt. Marinate for 25 minutes while you make the sauce.
    fr: Mélangez le poulet avec le yaourt et la moitié du garam masala, de l'ail, du gingembre et du sel. Laissez mariner 25 minutes pendant que vous préparez la sauce.
    es: Unta bien el pollo con el yogur y la mitad del garam masala, del ajo, del jengibre y de la sal. Déjalo marinar 25 minutos mientras haces la salsa.
  - uses: [butter 1/2, onion]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Melt half the butter in a deep pan over medium heat and cook the onion for 7 minutes, until soft and golden.
    fr: Dans une sauteuse, faites fondre l'oignon 7 minutes à feu moyen dans la moitié du beurre, jusqu'à ce qu'il blondisse.
    es: Derrite la mitad de la mantequilla en una cazuela a fuego medio y pocha la cebolla 7 minutos, hasta que esté blanda y dorada.
  - uses: [garam-masala 1/2, garlic-clove 1/2, ginger 1/2, paprika, cayenne, passata, sugar, salt 1/2]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Fry the remaining garam masala, garlic and ginger with the paprika and cayenne until fragrant. Add the passata, sugar and remaining salt. Simmer, half covered, over low heat for 15 minutes, until thick, then blend smooth, in batches if need be.
    fr: Faites-y revenir le reste du garam masala, de l'ail et du gingembre avec le paprika et le piment, jusqu'à ce que le mélange embaume. Ajoutez le coulis, le sucre et le reste du sel. Laissez épaissir 15 minutes à feu doux, à demi couvert, puis mixez finement, en plusieurs fois au besoin.
    es: Rehoga el resto del garam masala, del ajo y del jengibre con el pimentón y la cayena hasta que suelten su aroma. Añade el tomate, el azúcar y la sal restante. Cuece a medio tapar 15 minutos a fuego bajo, hasta que la salsa espese, y tritúrala bien, por tandas si hace falta.
  - timers: [{en: Broiled chicken, fr: Poulet au gril, es: Pollo al grill}]
    en: Heat the broiler to high. Spread the chicken on a foil-lined sheet and broil close to the heat for 10 minutes, turning once, until charred at the edges. Work in batches if it does not fit in one layer.
    fr: Allumez le gril du four au maximum. Étalez le poulet sur une plaque couverte d'aluminium et grillez-le 10 minutes tout en haut du four, en le retournant une fois, jusqu'à ce que les bords noircissent un peu. Faites plusieurs fournées s'il ne tient pas en une seule couche.
    es: Enciende el grill del horno al máximo. Extiende el pollo en una bandeja con papel de aluminio y ásalo en la parte más alta del horno 10 minutos, dándole la vuelta una vez, hasta que se tuesten los bordes. Hazlo por tandas si no cabe en una sola capa.
  - uses: [basmati-rice]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender. Drain and cover.
    fr: Pendant ce temps, cuisez le riz 10 minutes dans beaucoup d'eau bouillante, jusqu'à ce qu'il soit tendre. Égouttez et couvrez.
    es: Mientras, hierve el arroz 10 minutos en abundante agua, hasta que esté tierno. Escúrrelo y tápalo.
  - uses: [heavy-cream]
    timers: [{en: Chicken in sauce, fr: Poulet en sauce, es: Pollo en salsa}]
    en: Add the cream and the chicken with its juices to the sauce. Simmer gently for 6 minutes, until the thickest piece reaches 74 °C (165 °F).
    fr: Ajoutez à la sauce la crème et le poulet avec son jus. Laissez frémir 6 minutes, jusqu'à ce que le plus gros morceau atteigne 74 °C (165 °F).
    es: Añade a la salsa la nata y el pollo con su jugo. Cuece a fuego suave 6 minutos, hasta que el trozo más grueso alcance 74 °C (165 °F).
  - uses: [butter 1/2, cilantro]
    en: Off the heat, swirl in the rest of the butter until glossy. Scatter with cilantro and serve with the rice.
    fr: Hors du feu, incorporez le reste du beurre pour faire briller la sauce. Parsemez de coriandre et servez avec le riz.
    es: Fuera del fuego, liga la salsa con el resto de la mantequilla hasta que brille. Esparce cilantro y sirve con el arroz.
