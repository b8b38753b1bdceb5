title: {en: Korean sweet rice punch, fr: Sikhye au riz et au malt, es: Sikhye de arroz y malta}
short: {en: Sikhye, fr: Sikhye, es: Sikhye}
description:
  en: Barley malt slowly turns rice sweet, for an icy drink with floating grains.
  fr: Le malt d'orge sucre lentement le riz, pour une boisson coréenne glacée où flottent les grains.
  es: La malta endulza despacio el arroz en esta bebida coreana helada, con granos flotando.
cuisine: korean
category: cold-drink
picture:
  vessel: side-bowl
  colour: sage
  layers:
    - {part: broth, colour: '#e9dcb4', accent: '#f6eed2'}
    - {part: seeds, of: cooked-rice, n: 80, at: [0, -8], spread: [58, 27], size: 2, colour: '#ffffff'}
    - {part: seeds, n: 6, at: [0, -10], spread: [20, 9], size: 2.8, colour: '#dfb05c'}
vibes: [adventurous]
effort: project
servings: 6
minutes: {active: 35, total: 660}
needs: [rice-cooker]
ahead: {en: freshly cooked rice, fr: du riz tout juste cuit, es: arroz recién cocido}
smallest: {servings: 3, because: simmer}
ingredients:
  - {item: barley-malt-flour, amount: 150 g}
  - {item: water, amount: 1800 ml, prep: warm}
  - {item: cooked-rice, amount: 200 g, prep: hot}
  - {item: sugar, amount: 80 g}
  - {item: ginger, amount: 15 g, prep: sliced}
  - {item: pine-nuts, amount: 1 tbsp}
steps:
  - uses: [barley-malt-flour, water]
    timers: [{en: Malt, fr: Trempage du malt, es: Malta}]
    en: Stir the malted barley flour, sold in Korean stores as yeotgireum, into the water. Soak for 30 minutes, then knead it in the bowl until the water is milky. Strain, squeeze and discard the husks.
    fr: Délayez dans l'eau la farine d'orge maltée, vendue en épicerie coréenne sous le nom de yeotgireum. Laissez tremper 30 minutes, puis malaxez jusqu'à ce que l'eau soit laiteuse. Filtrez en pressant et jetez le son.
    es: Mezcla con el agua la harina de malta, que en tiendas coreanas se llama yeotgireum. Déjala en remojo 30 minutos y amásala en el bol hasta que el agua quede lechosa. Cuela el líquido, escurre el salvado apretándolo y deséchalo.
  - timers: [{en: Malt settling, fr: Décantation du malt, es: Reposo de la malta}]
    en: Let the liquid stand for 1 hour, until a white sediment has settled under a clear amber layer.
    fr: Laissez décanter 1 heure, jusqu'à ce qu'un dépôt blanc se forme sous un liquide clair et ambré.
    es: Deja reposar el líquido 1 hora, hasta que quede claro y ambarino sobre un poso blanco.
  - uses: [cooked-rice]
    en: Pour the clear liquid into a pot, leaving the sediment. Add the rice, freshly cooked, and break up any clumps. Warm over low heat to 62 °C (144 °F); much hotter and the malt stops working.
    fr: Versez le liquide clair dans une casserole, sans le dépôt. Ajoutez le riz tout juste cuit et égrenez-le. Chauffez à feu doux jusqu'à 62 °C (144 °F), guère plus, sinon le malt n'agit plus.
    es: Pasa el líquido claro a una olla, sin el poso. Añade el arroz recién cocido y separa bien los granos. Calienta a fuego bajo hasta 62 °C (144 °F); con mucho más calor, la malta deja de actuar.
  - timers: [{en: Rice and malt, fr: Riz et malt, es: Arroz con malta}]
    en: Move to a large rice cooker, or more than one, and leave on the keep-warm setting for 4–5 hours, until several grains float. Check now and then that it stays above 60 °C (140 °F), so that it sweetens without souring.
    fr: Transvasez dans un grand cuiseur à riz, ou dans plusieurs, et laissez en mode maintien au chaud 4 à 5 heures, jusqu'à ce que plusieurs grains flottent. Vérifiez de temps en temps que le liquide reste au-dessus de 60 °C (140 °F), pour qu'il s'adoucisse sans tourner.
    es: Pásalo todo a una arrocera grande, o a varias, y déjalo con la función de mantener caliente de 4 a 5 horas, hasta que floten varios granos. Comprueba de vez en cuando que sigue por encima de 60 °C (140 °F), para que se endulce sin agriarse.
  - uses: [sugar, ginger]
    timers: [{en: Sikhye boiling, fr: Ébullition du sikhye, es: Hervor del sikhye}]
    en: Return it to the pot with the sugar and ginger. Boil over medium heat for 10 minutes, skimming until no more foam rises, then remove the ginger.
    fr: Remettez le tout dans la casserole avec le sucre et le gingembre. Faites bouillir 10 minutes à feu moyen, en écumant jusqu'à ce qu'il n'y ait plus de mousse, puis ôtez le gingembre.
    es: Devuélvelo a la olla con el azúcar y el jengibre. Hiérvelo 10 minutos a fuego medio, retirando la espuma hasta que deje de formarse, y saca el jengibre.
  - uses: [pine-nuts]
    timers: [{en: Sikhye chilling, fr: Sikhye au frais, es: Sikhye en la nevera}]
    en: Cool the pot quickly in a sink of cold water, then refrigerate for 3 hours, until icy. Serve in cups with some of the rice and a few pine nuts.
    fr: Refroidissez vite la casserole dans l'eau froide, puis placez-la 3 heures au réfrigérateur, jusqu'à ce que la boisson soit glacée. Servez avec un peu de riz et quelques pignons.
    es: Pon la olla en el fregadero con agua fría para bajar rápido la temperatura y refrigera el sikhye 3 horas, hasta que esté muy frío. Sírvelo en tazas con un poco de arroz y unos piñones.
