title: {en: Socca, fr: Socca niçoise, es: Socca de Niza}
short: {en: Socca, fr: Socca, es: Socca}
description:
  en: Nice's blistered chickpea pancake, peppery and eaten scalding hot.
  fr: La fine galette de pois chiche du Vieux-Nice, poivrée et servie brûlante.
  es: Una torta fina de garbanzo, tostada, con mucha pimienta y recién hecha.
cuisine: french
category: pancakes
picture:
  vessel: skillet
  layers:
    - {part: blistered-socca}
vibes: [cozy]
effort: medium
servings: 4
minutes: {active: 10, total: 55}
needs: [oven]
smallest: {servings: 2, because: tin}
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: chickpea-flour, amount: 100 g}
  - {item: salt, amount: 1/2 tsp}
  - {item: water, amount: 240 ml}
  - {item: olive-oil, amount: 3 tbsp}
  - {item: black-pepper, amount: to taste}
steps:
  - uses: [chickpea-flour, salt, water, olive-oil 1/3]
    en: Put the chickpea flour and salt in a bowl and gradually whisk in the water, then a third of the olive oil. The batter should be as thin as cream.
    fr: Délayez peu à peu au fouet la farine de pois chiche et le sel avec l'eau, puis ajoutez le tiers de l'huile. La pâte doit être très liquide.
    es: Pon la harina de garbanzo y la sal en un bol y añade el agua poco a poco, batiendo, y luego un tercio del aceite. La masa debe quedar muy líquida.
  - timers: [{en: Batter, fr: Repos de la pâte, es: Masa}]
    en: Rest it for 30 minutes, until the flour has swelled. Meanwhile, heat the oven to 250 °C (480 °F) with a {pan} cast-iron skillet on the upper rack.
    fr: Laissez reposer la pâte 30 minutes, le temps que la farine gonfle. Pendant ce temps, préchauffez le four à 250 °C (480 °F) avec une poêle en fonte de {pan} placée sur la grille du haut.
    es: Déjala reposar 30 minutos para que la harina se hidrate. Mientras, precalienta el horno a 250 °C (480 °F) con una sartén de hierro de {pan} en la parte alta.
  - uses: [olive-oil 2/3]
    timers: [{en: Socca, fr: Socca, es: Socca}]
    en: Wearing thick oven mitts, swirl the remaining oil around the skillet. Stir the batter, pour it in and bake for 8–10 minutes, until set and pulling from the sides. If there are several skillets, share out the oil and batter and bake one at a time.
    fr: Avec des gants de cuisine épais, répartissez le reste de l'huile dans la poêle. Remuez la pâte, versez-la et enfournez 8 à 10 minutes, jusqu'à ce qu'elle soit prise et se décolle des bords. S'il y a plusieurs poêles, partagez l'huile et la pâte et enfournez une poêle à la fois.
    es: Ponte unas manoplas de horno gruesas y reparte el resto del aceite por la sartén. Remueve la masa, viértela y hornea de 8 a 10 minutos, hasta que cuaje y se despegue de los bordes. Si usas varias sartenes, reparte el aceite y la masa entre ellas y hornéalas de una en una.
  - timers: [{en: 'Socca, browning', fr: Socca sous le gril, es: Socca al grill}]
    en: Switch to the broiler for 2–3 minutes, until the top blisters and browns in patches.
    fr: Passez sous le gril 2 à 3 minutes, jusqu'à ce que la surface cloque et brunisse par endroits.
    es: Gratina con el grill de 2 a 3 minutos, hasta que la superficie forme ampollas y se tueste por zonas.
  - uses: [black-pepper]
    en: Grind over lots of pepper, scrape out in rough pieces and eat with your fingers.
    fr: Donnez de généreux tours de moulin à poivre, découpez en morceaux irréguliers et mangez avec les doigts.
    es: Termina con abundante pimienta recién molida, parte la socca en trozos irregulares y cómela con los dedos.
