title: {en: Arroz con leche, fr: Riz au lait à l'espagnole, es: Arroz con leche}
short: {en: Arroz con leche, fr: Riz au lait, es: Arroz con leche}
description:
  en: Creamy rice pudding, slowly stirred with cinnamon and lemon peel.
  fr: Un riz crémeux, longuement mijoté avec de la cannelle et du citron.
  es: Cremoso y hecho sin prisa, con canela y piel de limón.
cuisine: spanish
category: rice
picture:
  vessel: bowl
  colour: clay
  layers:
    - {part: puree, colour: '#fbf1d8'}
    - {part: seeds, of: short-grain-rice, n: 150, spread: 68, size: 2.3, colour: '#fffdf4'}
    - {part: dusting, of: cinnamon, spread: 30, colour: '#a15a24'}
    - {part: dusting, of: cinnamon, spread: 46, colour: '#a15a24'}
    - {part: cinnamon-stick, at: [8, -4], turn: -35, size: 1.7}
    - {part: julienne, of: lemon, n: 2, at: [-22, -26], spread: 8, size: 1.5, colour: yellow}
vibes: [comforting, cozy]
effort: medium
servings: 4
minutes: {active: 30, total: 70}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: short-grain-rice, amount: 120 g}
  - {item: water, amount: 240 ml}
  - {item: salt, amount: pinch}
  - {item: lemon, amount: 1/2}
  - {item: milk, amount: 1 l}
  - {item: cinnamon-stick, amount: 1}
  - {item: sugar, amount: 90 g}
  - {item: butter, amount: 15 g}
  - {item: cinnamon, amount: for dusting}
steps:
  - uses: [short-grain-rice, water, salt]
    timers: [{en: Rice in water, fr: Riz à l'eau, es: Arroz en agua}]
    en: Put the unrinsed rice, water and salt in a wide, heavy saucepan. Simmer over medium heat for 5 minutes, until the water has almost gone.
    fr: Mettez le riz non rincé, l'eau et le sel dans une grande casserole à fond épais. Laissez frémir 5 minutes à feu moyen, jusqu'à ce que l'eau soit presque absorbée.
    es: Pon el arroz sin lavar, el agua y la sal en una cazuela ancha de fondo grueso. Cuece a fuego medio 5 minutos, hasta que casi no quede agua.
  - uses: [lemon, milk, cinnamon-stick]
    en: Pare the lemon peel in strips, leaving the bitter pith behind. Add it with the milk and cinnamon stick and bring to a simmer, stirring.
    fr: Prélevez le zeste du citron en rubans, sans la peau blanche. Ajoutez ces rubans au riz avec le lait et le bâton de cannelle, et portez à frémissement en remuant.
    es: Saca la piel del limón en tiras, sin la parte blanca. Añádela con la leche y la rama de canela, y remueve hasta que rompa a hervir.
  - timers: [{en: Rice in milk, fr: Riz au lait, es: Arroz con leche}]
    en: Cook uncovered over low heat for 35–40 minutes, scraping the bottom often, until the grains are completely soft and the milk is like cream. Add a splash of hot water if it thickens too soon.
    fr: Laissez mijoter 35 à 40 minutes à découvert et à feu doux, en raclant souvent le fond, jusqu'à ce que les grains soient fondants et le lait crémeux. Ajoutez un peu d'eau chaude si le riz épaissit trop vite.
    es: Cuece destapado a fuego bajo de 35 a 40 minutos, rascando el fondo a menudo, hasta que el grano esté muy tierno y la leche cremosa. Añade un chorrito de agua caliente si espesa antes de tiempo.
  - uses: [sugar, butter]
    timers: [{en: Rice with sugar, fr: Riz sucré, es: Arroz con azúcar}]
    en: Add the sugar and butter and stir for 5 minutes, until glossy but still loose, since it thickens as it cools. Remove the peel and cinnamon stick.
    fr: Ajoutez le sucre et le beurre et remuez 5 minutes. Le riz doit briller et rester coulant, car il épaissit en refroidissant. Retirez le zeste et le bâton de cannelle.
    es: Añade el azúcar y la mantequilla y remueve 5 minutos, hasta que el arroz esté brillante pero aún algo caldoso, porque espesa al enfriarse. Retira la piel de limón y la rama de canela.
  - uses: [cinnamon]
    en: Ladle into bowls and dust with cinnamon. Eat it warm, or refrigerate promptly to serve cold the next day.
    fr: Versez dans des bols et poudrez de cannelle moulue. Dégustez le riz tiède, ou mettez-le sans tarder au réfrigérateur pour le servir froid le lendemain.
    es: Reparte en cuencos y espolvorea con canela molida. Tómalo templado, o guárdalo cuanto antes en la nevera para servirlo frío al día siguiente.
