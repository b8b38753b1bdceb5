title: {en: Pozole verde, fr: Pozole verde, es: Pozole verde}
short: {en: Pozole verde, fr: Pozole verde, es: Pozole verde}
description:
  en: Chicken and hominy in a tangy green broth of tomatillos and pumpkin seeds.
  fr: Poulet et gros grains de maïs dans un bouillon vert acidulé, lié aux graines de courge.
  es: Pollo y maíz pozolero en un caldo verde de tomatillo y pipas de calabaza.
cuisine: mexican
category: soup
picture:
  vessel: bowl
  colour: clay
  layers:
    - {part: broth, colour: '#8fae3e'}
    - {part: corn, n: 44, size: 1.7, colour: '#f9efcf'}
    - {part: shreds, n: 8, size: 1.04, colour: '#ecd0a0'}
    - {part: julienne, of: lettuce-leaf, n: 14, place: heap, at: [-22, -30], spread: 14, colour: '#c3e08a'}
    - {part: radish, n: 5, place: fan, at: [34, -14], spread: 22, size: 1.4, turn: 65}
    - {part: avocado, n: 3, place: fan, at: [-22, 34], spread: 10, size: 1.3, turn: 110}
    - {part: citrus-wedge, at: [40, 46], size: 1.3, turn: -40, colour: lime}
alsoFor: [dinner]
vibes: [cozy, adventurous]
effort: project
servings: 6
minutes: {active: 55, total: 125}
needs: [oven, blender]
smallest: {servings: 3, because: simmer}
ingredients:
  - {item: bone-in-chicken-thigh, amount: 1.2 kg, prep: skinless}
  - {item: water, amount: 1.8 l}
  - {item: onion, amount: 2, prep: quartered}
  - {item: garlic-clove, amount: 4}
  - {item: salt, amount: 1 tbsp}
  - {item: pumpkin-seeds, amount: 80 g}
  - {item: tomatillo, amount: 500 g}
  - {item: green-bell-pepper, amount: 1, prep: quartered}
  - {item: jalapeno, amount: 3, prep: halved}
  - {item: cilantro, amount: 30 g}
  - {item: dried-oregano, amount: 2 tsp}
  - {item: vegetable-oil, amount: 2 tbsp}
  - {item: hominy, amount: 800 g, prep: then-rinsed}
  - {item: radish, amount: 6, prep: in-thin-rounds}
  - {item: lettuce-leaf, amount: 6, prep: shredded}
  - {item: avocado, amount: 1, prep: peeled-diced}
  - {item: lime, amount: 2, prep: in-wedges}
steps:
  - uses: [bone-in-chicken-thigh, water, onion 1/2, garlic-clove 1/2, salt]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Bring the chicken, water, salt and half the onion and garlic to a boil in a large pot, or more than one. Skim, half cover and simmer for 45 minutes, until the meat leaves the bone and is at least 74 °C (165 °F).
    fr: Dans un faitout, ou dans plusieurs, portez à ébullition le poulet, l'eau, le sel et la moitié des oignons et de l'ail. Écumez et laissez frémir 45 minutes à demi couvert, jusqu'à ce que la chair se détache de l'os et atteigne au moins 74 °C (165 °F).
    es: Lleva a ebullición en una olla, o en varias, el pollo, el agua, la sal y la mitad de la cebolla y del ajo. Retira la espuma y cuece a fuego suave 45 minutos, medio tapado, hasta que la carne se suelte del hueso y esté al menos a 74 °C (165 °F).
  - uses: [pumpkin-seeds]
    timers: [{en: Seeds, fr: Graines, es: Pipas}]
    en: Meanwhile, stir the pumpkin seeds in a dry pan over medium heat for 3–4 minutes, until they swell and pop. Grind to a powder in a blender.
    fr: Pendant ce temps, grillez les graines de courge à sec 3 à 4 minutes à feu moyen, en remuant, jusqu'à ce qu'elles gonflent et crépitent. Réduisez-les en poudre au blender.
    es: Mientras, tuesta las pipas en una sartén sin aceite a fuego medio de 3 a 4 minutos, hasta que se hinchen y salten. Muélelas en la batidora de vaso hasta reducirlas a polvo.
  - uses: [tomatillo, green-bell-pepper, jalapeno, onion 1/2, garlic-clove 1/2]
    timers: [{en: Vegetables, fr: Légumes, es: Verduras}]
    en: Heat the broiler. Husk and rinse the tomatillos, and stem and seed the bell pepper and jalapeños. Broil them with the remaining onion and garlic for 10–12 minutes, until soft and blistered. Canned tomatillos need only draining.
    fr: Allumez le gril. Ôtez l'enveloppe des tomatilles et rincez-les. Équeutez et épépinez le poivron et les piments. Faites griller le tout 10 à 12 minutes avec le reste des oignons et de l'ail, jusqu'à ce que les légumes soient tendres et cloqués. Les tomatilles en conserve sont seulement égouttées.
    es: Enciende el grill. Quita la envoltura a los tomatillos y lávalos; retira el tallo y las semillas del pimiento y de los jalapeños. Ásalo todo con el resto de la cebolla y del ajo de 10 a 12 minutos, hasta que se ablande y se tueste. Si los tomatillos son de lata, solo escúrrelos.
  - uses: [cilantro, dried-oregano]
    en: Let the vegetables cool a little, then blend them with the seeds, cilantro, oregano and a ladle of broth until very smooth. Work in batches if need be.
    fr: Laissez tiédir les légumes, puis mixez-les très finement avec les graines, la coriandre, l'origan et une louche de bouillon. Procédez en plusieurs fois au besoin.
    es: Deja templar las verduras y tritúralas con las pipas, el cilantro, el orégano y un cucharón de caldo hasta obtener una salsa muy fina. Hazlo por tandas si hace falta.
  - en: Lift out the chicken and shred it, discarding the bones. Strain the broth into a bowl and wipe the pot dry.
    fr: Sortez le poulet, désossez-le et effilochez-le. Filtrez le bouillon dans un saladier et essuyez le faitout.
    es: Saca el pollo, deshuésalo y desmenúzalo. Cuela el caldo en un bol y seca la olla.
  - uses: [vegetable-oil]
    timers: [{en: Green sauce, fr: Sauce verte, es: Salsa verde}]
    en: Heat the oil in the pot over medium heat and pour in the purée, which will spit. Stir for 10 minutes, until thick and olive green.
    fr: Chauffez l'huile à feu moyen dans le faitout et versez-y la purée de légumes, en prenant garde aux projections. Remuez 10 minutes, jusqu'à ce qu'elle épaississe et vire au vert olive.
    es: Calienta el aceite en la olla a fuego medio y vierte la salsa con cuidado, que salpica. Sofríe 10 minutos, removiendo, hasta que espese y se oscurezca.
  - uses: [hominy]
    timers: [{en: Pozole, fr: Pozole, es: Pozole}, {en: Reheat chicken, fr: Poulet dans la soupe, es: Calentar el pollo}]
    en: Add the broth and hominy and simmer gently for 25 minutes, until the kernels are plump, adding water if it gets too thick. Return the chicken for 5 minutes, until hot through.
    fr: Ajoutez le bouillon et le maïs, et laissez mijoter 25 minutes, jusqu'à ce que les grains soient gonflés, en allongeant d'eau au besoin. Remettez le poulet 5 minutes pour bien le réchauffer.
    es: Añade el caldo y el maíz y cuece a fuego suave 25 minutos, hasta que los granos se hinchen; agrega agua si espesa demasiado. Devuelve el pollo a la olla y déjalo 5 minutos, hasta que esté bien caliente.
  - uses: [radish, lettuce-leaf, avocado, lime]
    en: Ladle into deep bowls and pass the radishes, lettuce, avocado and limes at the table.
    fr: Servez dans de grands bols. Chacun ajoute à table radis, laitue, avocat et citron vert.
    es: Sirve en cuencos hondos y lleva a la mesa los rabanitos, la lechuga, el aguacate y las limas.
