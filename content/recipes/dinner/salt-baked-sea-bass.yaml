title: {en: Salt-baked sea bass with orange and fennel, fr: Bar en croûte de sel et salade de fenouil, es: Lubina a la sal con naranja e hinojo}
short: {en: Salt-baked bass, fr: Bar en croûte de sel, es: Lubina a la sal}
description:
  en: A whole fish cracked out of its salt shell, with a raw salad of citrus and herbs.
  fr: Un poisson entier sorti de sa coque de sel, avec une salade crue à l'orange et aux herbes.
  es: Un pescado entero recién salido de su costra, con ensalada de cítricos y hierbas.
cuisine: spanish
category: fish
picture:
  vessel: square-dinner-plate
  colour: navy
  layers:
    - {part: crumbs, of: coarse-salt, spread: [80, 50], size: 0.7, turn: -25, colour: '#f3ead8'}
    - {part: baked-whole-fish, size: 1.08, turn: -25, accent: '#fffaf0'}
    - {part: salt-shell, n: 4, place: row, at: [10, 36], spread: 40, size: 1.05, turn: -25}
    - {part: salt-shell, n: 3, place: row, at: [-12, -38], spread: 30, turn: -25}
    - {part: citrus-slice, n: 2, place: row, at: [54, 56], spread: 12, turn: -30, colour: orange}
    - {part: citrus-wedge, at: [-58, -56], size: 1.2, turn: -30}
    - {part: flat-leaf, n: 3, at: [30, 64], spread: 8, size: 1.4}
vibes: [light, fresh, adventurous]
effort: project
servings: 4
minutes: {active: 45, total: 80}
needs: [oven]
smallest: {servings: 4, because: whole}
ingredients:
  - {item: whole-sea-bass, amount: 1.5 kg}
  - {item: lemon, amount: 2}
  - {item: parsley, amount: 30 g}
  - {item: coarse-salt, amount: 2.5 kg}
  - {item: egg-white, amount: 3}
  - {item: water, amount: 120 ml}
  - {item: orange, amount: 3}
  - {item: fennel-bulb, amount: 2, prep: thinly-sliced}
  - {item: mint, amount: 15 g, prep: leaves}
  - {item: capers, amount: 1 tbsp, prep: chopped}
  - {item: olive-oil, amount: 3 tbsp}
  - {item: country-bread, amount: to serve}
steps:
  - uses: [whole-sea-bass, lemon 1/2, parsley 1/3]
    en: Have the sea bass gutted but not scaled, as the scales keep the salt out. Heat the oven to 200 °C (400 °F). Dry the fish, fill it with half the lemons in slices and the parsley stems, and press the belly shut. For a crowd, use several fish.
    fr: Faites vider le bar sans le faire écailler, car les écailles le protègent du sel. Préchauffez le four à 200 °C (400 °F). Séchez le poisson, garnissez-le de la moitié des citrons en rondelles et des tiges du persil, puis refermez bien le ventre. Pour une grande tablée, prenez plusieurs bars.
    es: Pide la lubina eviscerada pero con escamas, que la protegen de la sal. Calienta el horno a 200 °C (400 °F). Seca la lubina, rellénala con la mitad de los limones en rodajas y los tallos del perejil, y cierra bien el vientre. Si hay muchos comensales, usa varias lubinas.
  - uses: [coarse-salt, egg-white, water]
    en: Work the salt, egg whites and water together with your hands until the mixture holds its shape like wet sand.
    fr: Malaxez le gros sel, les blancs d'œufs et l'eau, jusqu'à ce que le mélange se tienne comme du sable mouillé.
    es: Trabaja con las manos la sal, las claras y el agua, hasta que la mezcla se compacte como arena mojada.
  - en: Pat a finger-thick bed of it onto a large lined rimmed baking sheet, one for each fish. Lay the fish on top and bury it, sealing every crack; the tail may stick out. Poke a hole for a thermometer just behind the head.
    fr: Tassez-en un lit épais d'un doigt sur une grande plaque à rebords tapissée de papier cuisson, une par poisson. Posez le poisson dessus et recouvrez-le du reste du mélange sans laisser de fissure ; la queue peut dépasser. Percez un trou pour le thermomètre derrière la tête.
    es: Forma una cama de sal de un dedo de grosor en una bandeja grande con papel de horno (una bandeja por lubina). Coloca encima el pescado y cúbrelo con el resto de la sal, sin dejar grietas; la cola puede asomar. Haz un agujero para el termómetro detrás de la cabeza.
  - timers: [{en: Fish, fr: Poisson, es: Lubina}, {en: Resting fish, fr: Repos du poisson, es: Reposo de la lubina}]
    en: Bake for 30–35 minutes, until the crust is hard and the flesh reads 57 °C (135 °F). Leave it sealed out of the oven for 10 minutes, to rise to 63 °C (145 °F).
    fr: Enfournez 30 à 35 minutes, jusqu'à ce que la croûte soit dure et la chair à 57 °C (135 °F). Laissez reposer 10 minutes hors du four, sans casser la croûte, pour que la chair atteigne 63 °C (145 °F).
    es: Hornea de 30 a 35 minutos, hasta que la costra esté dura y la carne alcance 57 °C (135 °F). Deja reposar la lubina 10 minutos fuera del horno, sin romper la costra, para que suba a 63 °C (145 °F).
  - uses: [orange, fennel-bulb, mint]
    en: While it bakes, cut the peel and pith from the oranges and slice out the segments over a bowl. Toss them and their juice with the fennel and mint.
    fr: Pendant la cuisson, pelez les oranges à vif et levez les suprêmes au-dessus d'un saladier. Mélangez-les, avec leur jus, au fenouil et à la menthe.
    es: Mientras se hornea, pela las naranjas a lo vivo y saca los gajos sobre un bol. Mezcla los gajos y su zumo con el hinojo y la menta.
  - uses: [parsley 2/3, capers, olive-oil, lemon 1/2]
    en: Chop the parsley leaves and stir them with the capers, oil and the juice of the remaining lemon. Spoon half of this over the salad.
    fr: Hachez les feuilles de persil et mélangez-les avec les câpres, l'huile et le jus du citron restant. Versez la moitié de cette sauce sur la salade.
    es: Pica las hojas de perejil y mézclalas con las alcaparras, el aceite y el zumo del limón restante. Vierte la mitad de este aliño sobre la ensalada.
  - uses: [country-bread]
    en: Crack the crust along its side, lift it off and brush away loose salt. Peel back the skin, ease off the top fillet, then pull out the spine to free the other. Serve with the salad, the rest of the dressing and bread.
    fr: Cassez la croûte sur le côté, soulevez-la et balayez le sel. Ôtez la peau, levez le filet du dessus, puis retirez l'arête centrale pour dégager celui du dessous. Servez avec la salade, le reste de la sauce et du pain.
    es: Rompe la costra por un lado, levántala y aparta la sal suelta. Quita la piel, saca el lomo de arriba y retira la espina para llegar al otro. Sirve con la ensalada, el resto del aliño y pan.
