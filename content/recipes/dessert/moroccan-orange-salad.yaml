title: {en: Moroccan orange salad with cinnamon, fr: Salade d'oranges à la cannelle, es: Naranjas con canela a la marroquí}
short: {en: Cinnamon oranges, fr: Salade d'oranges, es: Naranjas con canela}
description:
  en: Cool orange slices scented with orange blossom, cinnamon and mint.
  fr: Des rondelles d'orange bien fraîches, parfumées à la fleur d'oranger, à la cannelle et à la menthe.
  es: Rodajas frescas de naranja perfumadas con azahar, canela y menta.
cuisine: moroccan
category: fruit
picture:
  vessel: plate
  colour: blue
  layers:
    - {part: citrus-slice, n: 9, place: ring, spread: 50, colour: orange, size: 1.55}
    - {part: citrus-slice, n: 3, place: ring, spread: 18, colour: orange, size: 1.5}
    - {part: dusting, of: cinnamon, spread: 56, colour: '#96501e'}
    - {part: nuts, n: 14, spread: 60, colour: '#f6e4bc'}
    - {part: sprig, size: 1.2}
vibes: [fresh, light]
effort: easy
servings: 4
minutes: {active: 15, total: 30}
needs: []
ingredients:
  - {item: orange, amount: 5}
  - {item: orange-blossom-water, amount: 2 tsp}
  - {item: powdered-sugar, amount: 1 tbsp}
  - {item: sliced-almonds, amount: 2 tbsp}
  - {item: cinnamon, amount: 1/2 tsp}
  - {item: mint, amount: 2 tbsp, prep: leaves}
steps:
  - uses: [orange]
    en: Slice the ends off the oranges and cut away the peel with all the white pith, catching the juice in a bowl. Cut into thin rounds, remove any seeds and overlap them on a platter.
    fr: Pelez les oranges à vif en recueillant le jus dans un bol. Tranchez-les finement, ôtez les pépins et disposez les rondelles en rosace sur un plat.
    es: Pela las naranjas a cuchillo sin dejar nada de la parte blanca y recoge el zumo en un bol. Córtalas en rodajas finas, quita las pepitas y coloca las rodajas en una fuente, algo superpuestas.
  - uses: [orange-blossom-water, powdered-sugar]
    timers: [{en: Oranges, fr: Oranges, es: Macerar las naranjas}]
    en: Stir the orange blossom water and sugar into the saved juice and spoon it over the slices. Refrigerate for 15 minutes, until cool and fragrant.
    fr: Mélangez l'eau de fleur d'oranger et le sucre glace au jus recueilli, et arrosez-en les fruits. Réservez 15 minutes au frais, le temps qu'ils se parfument.
    es: Mezcla el agua de azahar y el azúcar glas con el zumo y riega las rodajas. Déjalas 15 minutos en la nevera, hasta que estén frescas y perfumadas.
  - uses: [sliced-almonds]
    timers: [{en: Almonds, fr: Amandes, es: Almendras}]
    en: Meanwhile, stir the almonds in a dry pan over medium heat for 2–3 minutes, until golden. Tip onto a plate to cool.
    fr: Pendant ce temps, faites blondir les amandes 2 à 3 minutes à sec, à feu moyen, en remuant. Laissez-les refroidir sur une assiette.
    es: Mientras, tuesta las almendras en una sartén sin grasa a fuego medio de 2 a 3 minutos, removiendo, hasta que se doren. Déjalas enfriar en un plato.
  - uses: [cinnamon, mint]
    en: Just before serving, dust with the cinnamon and scatter with the almonds and mint.
    fr: Au moment de servir, saupoudrez de cannelle et parsemez d'amandes et de menthe.
    es: Justo antes de servir, espolvorea las naranjas con la canela y reparte por encima las almendras y la menta.
