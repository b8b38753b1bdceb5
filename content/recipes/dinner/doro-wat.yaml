title: {en: Doro wat, fr: Poulet éthiopien doro wat, es: Pollo etíope doro wat}
short: {en: Doro wat, fr: Doro wat, es: Doro wat}
description:
  en: Chicken and eggs in a dark, blazing sauce of berbere and very slowly melted onions.
  fr: Poulet et œufs dans une sauce sombre aux oignons longuement fondus, très relevée au berbéré.
  es: Pollo y huevos en una salsa oscura y muy picante de berbere y cebolla bien pochada.
cuisine: ethiopian
category: stew
picture:
  vessel: pot
  colour: '#3c3234'
  layers:
    - {part: sauce, colour: '#7a1c10', accent: '#4d1208'}
    - {part: drumstick, at: [-22, -38], size: 1.45, turn: -15, colour: '#c4521f'}
    - {part: drumstick, at: [-26, 4], size: 1.45, turn: 10, colour: '#c4521f'}
    - {part: stewed-egg, at: [52, -14], size: 1.15, turn: 60}
    - {part: boiled-egg, n: 2, place: row, at: [-14, 50], spread: 17, size: 1.15, turn: 10, accent: yellow}
    - {part: tortilla-quarter, at: [48, 46], size: 1.15, turn: -45, colour: '#f3dcaa', over: true}
vibes: [adventurous, cozy]
effort: project
servings: 4
minutes: {active: 60, total: 140}
needs: [blender]
pan: {kind: skillet, cm: [28]}
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: bone-in-chicken-thigh, amount: 8, prep: skinless, whole: true}
  - {item: lemon-juice, amount: 2 tbsp}
  - {item: salt, amount: 2 tsp}
  - {item: red-onion, amount: 1 kg, prep: quartered}
  - {item: butter, amount: 100 g}
  - {item: garlic-clove, amount: 6, prep: grated}
  - {item: ginger, amount: 30 g, prep: peeled-grated}
  - {item: berbere, amount: 4 tbsp}
  - {item: water, amount: 360 ml}
  - {item: egg, amount: 4, whole: true}
  - {item: ground-cardamom, amount: 1/2 tsp}
  - {item: pita, amount: to serve}
steps:
  - uses: [bone-in-chicken-thigh, lemon-juice, salt 1/2]
    en: Slash the chicken to the bone so that the sauce can get in. Rub with the lemon juice and half the salt, and refrigerate while you cook the onions.
    fr: Entaillez le poulet jusqu'à l'os pour que la sauce pénètre. Frottez-le de jus de citron et de la moitié du sel, et réservez au frais le temps de cuire les oignons.
    es: Haz unos cortes al pollo hasta el hueso para que entre la salsa. Frótalo con el zumo de limón y la mitad de la sal y guárdalo en la nevera mientras haces la cebolla.
  - uses: [red-onion, salt 1/2]
    timers: [{en: Onions, fr: Oignons, es: Cebolla}]
    en: Mince the onions almost to a purée in a food processor, in batches if need be. Cook them with the remaining salt and no fat in a heavy {pan} pot over medium-low heat for 35–40 minutes, stirring often, until dry, shrunken and tan.
    fr: Hachez les oignons au robot, presque en purée, en plusieurs fois au besoin. Faites-les cuire sans matière grasse avec le reste du sel, dans une cocotte de {pan}, 35 à 40 minutes à feu assez doux, en remuant souvent, jusqu'à ce qu'ils aient réduit et soient secs et blonds.
    es: Tritura las cebollas en la picadora hasta casi hacerlas puré, por tandas si hace falta. Cocínalas sin grasa, con la sal restante, en una cazuela gruesa de {pan}, de 35 a 40 minutos a fuego medio-bajo, removiendo a menudo, hasta que estén secas y tostadas.
  - uses: [butter 3/4, garlic-clove, ginger]
    timers: [{en: Garlic and ginger, fr: Ail et gingembre, es: Ajo y jengibre}]
    en: Add most of the butter, the garlic and the ginger and fry for 10 minutes, until the onions are brown and jammy.
    fr: Ajoutez presque tout le beurre, l'ail et le gingembre et faites revenir 10 minutes, jusqu'à obtenir une compotée brune.
    es: Añade casi toda la mantequilla, el ajo y el jengibre y sofríe 10 minutos, hasta que la cebolla esté oscura y melosa.
  - uses: [berbere, water 1/3]
    timers: [{en: Berbere, fr: Berbéré, es: Berbere}]
    en: Stir in the berbere and cook on low for 15 minutes, adding splashes of the water whenever it sticks, until the paste is maroon and no longer tastes dusty.
    fr: Incorporez le berbéré et laissez cuire 15 minutes à feu doux, avec un trait d'eau dès que le mélange attache, jusqu'à ce que la pâte soit bordeaux et ait perdu son âcreté.
    es: Incorpora el berbere y cocina 15 minutos a fuego suave, añadiendo un chorrito de agua cada vez que se pegue, hasta que la pasta esté granate y no sepa a especia cruda.
  - uses: [water 2/3]
    timers: [{en: Chicken, fr: Poulet, es: Pollo}]
    en: Turn the chicken in the paste, add the rest of the water and cover. Simmer gently for 40 minutes, turning occasionally, until it pulls from the bone and is past 74 °C (165 °F).
    fr: Roulez le poulet dans la pâte, versez le reste de l'eau et couvrez. Laissez mijoter 40 minutes en le retournant de temps en temps, jusqu'à ce qu'il se détache de l'os et dépasse 74 °C (165 °F).
    es: Echa el pollo y remueve para cubrirlo con la pasta, añade el resto del agua y tapa. Guisa 40 minutos a fuego suave, dándole alguna vuelta, hasta que la carne se separe del hueso y supere los 74 °C (165 °F).
  - uses: [egg]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: While it simmers, boil the eggs for 10 minutes, until hard. Cool them in cold water, peel, and score the whites lightly from end to end.
    fr: Pendant ce temps, cuisez les œufs 10 minutes à l'eau bouillante, pour qu'ils soient durs. Rafraîchissez-les, écalez-les et incisez légèrement le blanc dans la longueur.
    es: Mientras, hierve los huevos 10 minutos, hasta que estén duros. Enfríalos en agua, pélalos y hazles unos cortes superficiales a lo largo.
  - uses: [butter 1/4, ground-cardamom, pita]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Add the eggs, cardamom and remaining butter and cook uncovered for 10 minutes, until the sauce is thick and red fat gleams on top. Scoop it up with injera if you can buy it, or with pita.
    fr: Ajoutez les œufs, la cardamome et le reste du beurre et laissez épaissir 10 minutes à découvert, jusqu'à ce qu'un gras rouge perle en surface. Mangez avec de l'injera si vous en trouvez, sinon avec du pain pita.
    es: Añade los huevos, el cardamomo y la mantequilla restante y cuece destapado 10 minutos, hasta que la salsa espese y aflore una grasa roja. Come el guiso con injera, si la encuentras, o con pan de pita, a modo de cuchara.
