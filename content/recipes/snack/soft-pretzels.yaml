title: {en: Soft pretzels, fr: Bretzels moelleux, es: Pretzels tiernos}
short: {en: Pretzels, fr: Bretzels, es: Pretzels}
description:
  en: Mahogany knots, chewy and salty, dipped in a soda bath before baking.
  fr: Des nœuds brun acajou, tendres et salés, pochés avant de passer au four.
  es: Lazos de color caoba, tiernos y salados, escaldados antes de hornear.
cuisine: german
category: bread
picture:
  vessel: board
  colour: '#e3c79a'
  layers:
    - {part: soft-pretzel, at: [0, -4], size: 1.25}
vibes: [cozy, comforting]
effort: project
servings: 8
minutes: {active: 50, total: 155}
needs: [oven]
smallest: {servings: 4, because: dough}
ingredients:
  - {item: bread-flour, amount: 500 g}
  - {item: yeast, amount: 2 tsp}
  - {item: brown-sugar, amount: 1 tbsp}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: milk, amount: 300 ml, prep: warm}
  - {item: butter, amount: 40 g, prep: softened}
  - {item: water, amount: 1.5 l}
  - {item: baking-soda, amount: 4 tbsp}
  - {item: egg, amount: 1, prep: beaten}
  - {item: flaky-salt, amount: 2 tsp}
steps:
  - uses: [bread-flour, yeast, brown-sugar, salt, milk, butter]
    timers: [{en: Kneading the dough, fr: Pétrissage de la pâte, es: Amasado}]
    en: Mix the flour, yeast, sugar and fine salt, then work in the milk and butter. Knead for 10 minutes, until smooth and quite stiff.
    fr: Mélangez la farine, la levure, la cassonade et le sel fin, puis incorporez le lait et le beurre. Pétrissez 10 minutes, jusqu'à obtenir une pâte lisse et assez ferme.
    es: Mezcla la harina, la levadura, el azúcar y la sal fina e incorpora la leche y la mantequilla. Amasa 10 minutos, hasta obtener una masa lisa y bastante firme.
  - timers: [{en: Dough rising, fr: Pousse de la pâte, es: Levado}]
    en: Cover and leave somewhere warm for 1 hour, until nearly doubled.
    fr: Couvrez et laissez lever 1 heure dans un endroit tiède, jusqu'à ce que la pâte ait presque doublé de volume.
    es: Tápala y déjala 1 hora en un sitio cálido, hasta que casi doble su tamaño.
  - en: Divide into lemon-sized pieces. On an unfloured counter, roll each into a rope as long as your arm, plump in the middle and thin at the ends.
    fr: Divisez la pâte en pâtons gros comme un citron. Sur le plan de travail non fariné, roulez chacun en un boudin long comme le bras, renflé au milieu et effilé aux bouts.
    es: Divídela en porciones del tamaño de un limón. Sin enharinar la mesa, estira cada una en un cordón largo como un brazo, grueso en el centro y fino en las puntas.
  - timers: [{en: Pretzels chilling, fr: Bretzels au frais, es: Pretzels en la nevera}]
    en: Bend each into a U, twist the ends around each other and press them onto the curve. Chill uncovered on parchment for 20 minutes, until firm. Heat the oven to 220 °C (425 °F).
    fr: Courbez chaque boudin en U, torsadez les bouts et rabattez-les sur l'arrondi en appuyant. Laissez raffermir 20 minutes au frais sur du papier cuisson, sans couvrir. Préchauffez le four à 220 °C (425 °F).
    es: Forma una U con cada cordón, retuerce las puntas entre sí y pégalas sobre la curva. Refrigera los pretzels sin tapar 20 minutos sobre papel de horno, hasta que estén firmes. Precalienta el horno a 220 °C (425 °F).
  - uses: [water, baking-soda]
    timers: [{en: Soda bath, fr: Pochage du bretzel, es: Escaldado}]
    en: Bring the water to a simmer in a deep stainless steel pot and add the baking soda slowly, as it foams up. Dip each pretzel for 30 seconds, until yellowed, and drain well.
    fr: Faites frémir l'eau dans un faitout en inox et versez-y le bicarbonate doucement, car il mousse. Pochez chaque bretzel 30 secondes, jusqu'à ce qu'il jaunisse, et égouttez bien.
    es: Lleva el agua a un hervor suave en una olla honda de acero inoxidable y añade el bicarbonato despacio, porque hace espuma. Sumerge cada pretzel 30 segundos, hasta que amarillee, y escúrrelo bien.
  - uses: [egg, flaky-salt]
    en: Space them on baking sheets lined with dry parchment. Brush with the egg, slash each plump belly and sprinkle with the flaky salt.
    fr: Espacez les bretzels sur des plaques couvertes de papier cuisson sec. Dorez à l'œuf, incisez la partie renflée et parsemez de fleur de sel.
    es: Coloca los pretzels separados en bandejas con papel de horno seco. Píntalos con el huevo, haz un corte en la parte gruesa y reparte la sal en escamas.
  - timers: [{en: Pretzels, fr: Bretzels, es: Pretzels}]
    en: Bake for 13–16 minutes, swapping the sheets halfway if there are several, until deep chestnut brown. The pretzels are best while still warm.
    fr: Enfournez 13 à 16 minutes, jusqu'à ce que les bretzels soient d'un brun soutenu. S'il y a plusieurs plaques, intervertissez-les à mi-cuisson. Dégustez les bretzels de préférence encore tièdes.
    es: Hornéalos de 13 a 16 minutos, hasta que tengan un color castaño oscuro. Si hay varias bandejas, intercámbialas a media cocción. Los pretzels están más ricos recién hechos.
