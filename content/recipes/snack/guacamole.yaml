title: {en: Guacamole, fr: Guacamole, es: Guacamole}
short: {en: Guacamole, fr: Guacamole, es: Guacamole}
description:
  en: Chunky avocado, sharp with lime and green chili, made for scooping.
  fr: De l'avocat écrasé à la fourchette, relevé de citron vert et de piment.
  es: Aguacate con tropezones, lima y jalapeño, para mojar un totopo tras otro.
cuisine: mexican
category: dip
picture:
  vessel: plate
  colour: clay
  layers:
    - {part: chip, n: 11, place: ring, spread: 68, size: 1.1}
    - {part: ramekin, size: 2.5, accent: slate, colour: lime}
    - {part: sauce, spread: 46, colour: '#93bb42'}
    - {part: chunk, of: avocado, n: 16, spread: 36, size: 0.8, colour: '#b4d25e'}
    - {part: dice, of: tomato, n: 11, spread: 36, size: 0.9}
    - {part: dice, of: onion, n: 8, spread: 36, size: 0.6, colour: white}
    - {part: flat-leaf, n: 3, spread: 18, size: 1.2}
vibes: [fresh]
effort: easy
servings: 4
minutes: {active: 15, total: 15}
needs: []
ingredients:
  - {item: onion, amount: 1/2, prep: finely-chopped}
  - {item: jalapeno, amount: 1, prep: seeded-chopped}
  - {item: cilantro, amount: 4 tbsp, prep: chopped}
  - {item: salt, amount: 3/4 tsp}
  - {item: avocado, amount: 3, prep: ripe}
  - {item: lime-juice, amount: 2 tbsp}
  - {item: tomato, amount: 1, prep: seeded-chopped}
  - {item: tortilla-chips, amount: 150 g}
steps:
  - uses: [onion, jalapeno, cilantro 1/2, salt]
    en: Pound the onion, jalapeño and half the cilantro with the salt in a mortar, or crush them under the flat of a knife, until juicy.
    fr: Pilez l'oignon, le piment et la moitié de la coriandre avec le sel, au mortier ou sous le plat d'un couteau, jusqu'à ce qu'ils rendent leur jus.
    es: Maja la cebolla, el jalapeño y la mitad del cilantro con la sal, en el mortero o aplastándolos con la hoja de un cuchillo, hasta que suelten su jugo.
  - uses: [avocado]
    en: Halve and pit the avocados and scoop the flesh into a bowl. Add the pounded mixture and mash with a fork, leaving plenty of lumps.
    fr: Ouvrez les avocats, dénoyautez-les et mettez leur chair dans un saladier. Ajoutez le mélange pilé et écrasez à la fourchette en gardant des morceaux.
    es: Abre los aguacates, quítales el hueso y pasa la pulpa a un bol. Añade el majado y aplasta con un tenedor, dejando bastantes trozos.
  - uses: [lime-juice, tomato, cilantro 1/2]
    en: Fold in the lime juice, tomato and remaining cilantro, gently, so that the tomato keeps its shape.
    fr: Incorporez délicatement le jus de citron vert, le reste de la coriandre et la tomate, sans écraser celle-ci.
    es: Incorpora el zumo de lima, el tomate y el resto del cilantro, con cuidado de no deshacer el tomate.
  - uses: [tortilla-chips]
    en: Serve at once with the tortilla chips. If it must wait, press plastic wrap onto the surface and chill it so that it stays green.
    fr: Servez aussitôt avec les chips de maïs. Si le guacamole doit attendre, filmez-le au contact et gardez-le au frais pour qu'il reste vert.
    es: Sirve el guacamole enseguida con los totopos. Si tiene que esperar, guárdalo en la nevera con film pegado a la superficie para que no se oscurezca.
