title: {en: Bun cha, fr: Bun cha de Hanoï, es: Bun cha de Hanói}
short: {en: Bun cha, fr: Bun cha, es: Bun cha}
description:
  en: Charred caramel pork in a tangy dipping broth, with cool noodles and a heap of herbs.
  fr: Du porc grillé au caramel dans un bouillon aigre-doux, des vermicelles et beaucoup d'herbes.
  es: Cerdo caramelizado a la parrilla en un caldo agridulce, con fideos fríos y muchas hierbas.
cuisine: vietnamese
category: noodles
picture:
  vessel: board
  colour: '#5c4030'
  layers:
    - {part: lettuce-scoop, at: [46, -38]}
    - {part: noodles, at: [46, 34], spread: 40, size: 0.75, colour: '#fffaf0'}
    - {part: sprig, at: [50, -40], size: 1.7}
    - {part: flat-leaf, n: 4, at: [30, -50], spread: 18, size: 1.5}
    - {part: ramekin, at: [-34, -2], size: 2.45, colour: '#dc9a3c'}
    - {part: carrot, n: 6, place: ring, at: [-34, -2], spread: 36}
    - {part: seared-medallion, of: ground-pork, n: 4, place: ring, at: [-34, -2], spread: 21, size: 0.85, colour: '#9c5228'}
    - {part: chili, n: 5, at: [-34, -2], spread: 30}
alsoFor: [lunch]
vibes: [fresh, adventurous]
effort: project
servings: 4
minutes: {active: 60, total: 115}
needs: [oven]
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: sugar, amount: 8 tbsp}
  - {item: water, amount: 480 ml}
  - {item: fish-sauce, amount: 6 tbsp}
  - {item: shallot, amount: 3, prep: finely-chopped}
  - {item: garlic-clove, amount: 6, prep: finely-chopped}
  - {item: black-pepper, amount: 1 tsp}
  - {item: ground-pork, amount: 400 g}
  - {item: pork-belly, amount: 300 g, prep: thinly-sliced}
  - {item: carrot, amount: 2, prep: in-thin-rounds}
  - {item: radish, amount: 8, prep: in-thin-rounds}
  - {item: rice-vinegar, amount: 4 tbsp}
  - {item: rice-vermicelli, amount: 300 g}
  - {item: lime-juice, amount: 3 tbsp}
  - {item: red-chili, amount: 2, prep: in-thin-rounds}
  - {item: lettuce-leaf, amount: 12}
  - {item: mint, amount: 30 g}
  - {item: cilantro, amount: 30 g}
steps:
  - uses: [sugar 1/4, water 1/8]
    timers: [{en: Caramel, fr: Caramel, es: Caramelo}]
    en: Melt a quarter of the sugar in a little pan over medium heat for 4–5 minutes, until as dark as coffee. Off the heat, standing well back, add a splash of the water and swirl to dissolve. Let it cool.
    fr: Faites fondre le quart du sucre 4 à 5 minutes à feu moyen, jusqu'à obtenir un caramel couleur café. Hors du feu, ajoutez un peu d'eau en prenant garde aux projections, et remuez pour dissoudre le caramel. Laissez refroidir.
    es: En un cazo, funde una cuarta parte del azúcar a fuego medio de 4 a 5 minutos, hasta que esté oscuro como el café. Fuera del fuego, con mucho cuidado porque salpica, añade una pequeña parte del agua y mueve el cazo hasta que el caramelo se disuelva. Deja enfriar.
  - uses: [fish-sauce 1/3, shallot, garlic-clove 2/3, black-pepper, ground-pork, pork-belly]
    timers: [{en: Marinade, fr: Marinade, es: Adobo del cerdo}]
    en: Mix the caramel with a third of the fish sauce, the shallots, most of the garlic and the pepper. Knead half into the ground pork and toss the belly in the rest. Chill for 1 hour, until firm and stained brown.
    fr: Mélangez le caramel avec le tiers de la sauce nuoc-mâm, les échalotes, le poivre et presque tout l'ail. Malaxez la moitié de cette marinade avec le porc haché et enrobez la poitrine avec l'autre moitié. Laissez la viande mariner et raffermir 1 heure au frais.
    es: Mezcla el caramelo con un tercio de la salsa de pescado, las chalotas, casi todo el ajo y la pimienta. Amasa la mitad de este adobo con la carne picada y adoba la panceta con el resto. Deja 1 hora en la nevera, hasta que las carnes estén firmes y oscuras.
  - uses: [carrot, radish, rice-vinegar, sugar 1/4]
    timers: [{en: Pickles, fr: Légumes marinés, es: Encurtido}]
    en: Meanwhile, toss the carrots and radishes with the vinegar and another quarter of the sugar. Leave for 30 minutes, until bendy but still crunchy.
    fr: Pendant ce temps, mélangez les carottes et les radis avec le vinaigre et un autre quart du sucre. Laissez mariner 30 minutes, jusqu'à ce que les légumes soient souples mais encore croquants.
    es: Mientras, mezcla las zanahorias y los rabanitos con el vinagre y otra cuarta parte del azúcar. Déjalos 30 minutos, hasta que estén flexibles pero sigan crujientes.
  - uses: [rice-vermicelli]
    timers: [{en: Vermicelli, fr: Vermicelles, es: Fideos}]
    en: Cook the vermicelli in boiling water for 3–4 minutes, until soft. Rinse cold, drain and twist into small nests on a platter.
    fr: Cuisez les vermicelles 3 à 4 minutes à l'eau bouillante, jusqu'à ce qu'ils soient tendres. Rafraîchissez-les, égouttez-les et enroulez-les en petits nids sur un plat.
    es: Cuece los fideos de 3 a 4 minutos en agua hirviendo, hasta que estén blandos. Refréscalos, escúrrelos y forma nidos pequeños en una fuente.
  - uses: [water 7/8, sugar 1/2, fish-sauce 2/3, lime-juice, garlic-clove 1/3, red-chili]
    en: Warm the remaining water, sugar and fish sauce until the sugar dissolves. Off the heat, add the lime juice, the rest of the garlic and the chilies. It should be mild enough to sip.
    fr: Faites tiédir le reste de l'eau, du sucre et de la sauce nuoc-mâm, jusqu'à dissolution. Hors du feu, ajoutez le jus de citron vert, le reste d'ail et les piments. Le bouillon doit être assez doux pour se boire tel quel.
    es: Templa el resto del agua, del azúcar y de la salsa de pescado hasta que el azúcar se disuelva. Fuera del fuego, añade el zumo de lima, el ajo restante y las guindillas. El caldo debe quedar lo bastante suave como para beberlo.
  - timers: [{en: Pork, fr: Porc, es: Cerdo}]
    en: Heat a grill or the broiler to high. Flatten walnut-sized balls of the ground pork into patties. Grill them and the belly, in batches if need be, for 8–10 minutes, turning halfway, until charred at the edges and at 71 °C (160 °F).
    fr: Chauffez fortement le barbecue ou le gril du four. Aplatissez des boulettes de porc haché grosses comme une noix. Grillez-les avec la poitrine, en plusieurs fois au besoin, 8 à 10 minutes en les retournant à mi-cuisson, jusqu'à ce que les bords brunissent et que le cœur soit à 71 °C (160 °F).
    es: Calienta al máximo la parrilla o el grill. Forma bolas de carne picada del tamaño de una nuez y aplástalas. Ásalas con la panceta, por tandas si no caben, de 8 a 10 minutos, dándoles la vuelta a media cocción, hasta que los bordes se tuesten y la carne alcance 71 °C (160 °F).
  - uses: [lettuce-leaf, mint, cilantro]
    en: Put the hot pork and drained pickles in bowls and pour the warm broth over. Heap the lettuce, mint and cilantro by the noodles, and dunk a little of each into the bowl as you eat.
    fr: Répartissez le porc chaud et les légumes égouttés dans des bols et couvrez de bouillon tiède. Présentez la laitue, la menthe et la coriandre avec les vermicelles, à tremper dans le bouillon au fur et à mesure.
    es: Reparte el cerdo caliente y el encurtido escurrido en cuencos y cubre con el caldo templado. Sirve la lechuga, la menta y el cilantro junto a los fideos, para ir mojando un poco de todo en el cuenco.
