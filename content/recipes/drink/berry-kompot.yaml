title: {en: Berry kompot, fr: Kompot aux fruits rouges, es: Kompot de frutos rojos}
short: {en: Berry kompot, fr: Kompot, es: Kompot}
description:
  en: A grandmother's clear, gently sweet fruit drink, good warm or cold.
  fr: La boisson fruitée des grands-mères d'Europe de l'Est, douce et limpide, à boire tiède ou froide.
  es: La bebida de fruta de las abuelas de Europa del Este, clara y dulce, tibia o fría.
cuisine: ukrainian
category: cold-drink
picture:
  vessel: jar
  layers:
    - {part: liquid, level: [0, 0.85], colour: '#d9364a'}
    - {part: fruit-slice, n: 3, at: [0, 0], spread: [30, 18], size: 1.2}
    - {part: cherry, n: 5, at: [0, 54], spread: [38, 20], size: 1.3}
    - {part: raspberry, n: 6, at: [0, 36], spread: [40, 36], size: 1.3}
    - {part: blueberry, n: 10, at: [0, 44], spread: [44, 34], size: 1.2}
vibes: [comforting, light]
effort: medium
servings: 6
minutes: {active: 15, total: 75}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: water, amount: 1.5 l}
  - {item: sugar, amount: 80 g}
  - {item: apple, amount: 1, prep: cored-sliced}
  - {item: cherry, amount: 200 g, prep: pitted}
  - {item: mixed-berries, amount: 300 g}
  - {item: lemon-juice, amount: 1 tbsp}
steps:
  - uses: [water, sugar, apple]
    timers: [{en: Apple, fr: Pomme, es: Manzana}]
    en: Bring the water and sugar to a boil in a large pot. Add the apple and simmer over medium heat for 5 minutes, until its edges turn translucent.
    fr: Portez l'eau et le sucre à ébullition dans un faitout. Ajoutez la pomme et laissez frémir 5 minutes à feu moyen, jusqu'à ce que ses bords soient translucides.
    es: Hierve el agua con el azúcar en una olla. Añade la manzana y cuece 5 minutos a fuego medio, hasta que los bordes se transparenten.
  - uses: [cherry, mixed-berries]
    timers: [{en: Berries, fr: Fruits rouges, es: Frutos rojos}]
    en: Add the cherries and berries, fresh or frozen. Once it simmers again, cook over low heat for 8 minutes, until the fruit pales. Do not stir, or it will cloud.
    fr: Ajoutez les cerises et les fruits rouges, frais ou surgelés. À la reprise du frémissement, comptez 8 minutes à feu doux, jusqu'à ce que les fruits pâlissent. Ne remuez pas, le jus se troublerait.
    es: Echa las cerezas y los frutos rojos, frescos o congelados. Cuando vuelva a hervir, cuece 8 minutos a fuego bajo, hasta que la fruta pierda color. No remuevas, o el líquido se enturbiará.
  - uses: [lemon-juice]
    timers: [{en: Kompot, fr: Kompot, es: Kompot}]
    en: Add the lemon juice, cover and leave off the heat for 40 minutes, until the fruit sinks and the liquid is garnet red.
    fr: Ajoutez le jus de citron, couvrez et laissez infuser 40 minutes hors du feu, jusqu'à ce que les fruits tombent au fond et que le jus soit grenat.
    es: Añade el zumo de limón, tapa y deja reposar 40 minutos fuera del fuego, hasta que la fruta se hunda y el líquido esté granate.
  - en: Strain into a pitcher, or more than one, and serve warm, with a little fruit in each glass. Keep the rest in the fridge to drink cold.
    fr: Filtrez dans un ou plusieurs pichets et servez tiède, avec quelques fruits dans chaque verre. Gardez le reste au réfrigérateur pour le boire frais.
    es: Cuela sobre una o varias jarras y sirve tibio, con algo de fruta en cada vaso. Guarda el resto en la nevera para tomarlo frío.
