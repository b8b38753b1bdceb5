title: {en: Chocolate mousse, fr: Mousse au chocolat, es: Mousse de chocolate}
short: {en: Chocolate mousse, fr: Mousse au chocolat, es: Mousse de chocolate}
description:
  en: The bistro classic, intensely dark and lifted by nothing but egg whites.
  fr: Celle des bistrots, intense et aérée par les seuls blancs en neige.
  es: La clásica de bistró, intensa y aireada solo con claras montadas.
cuisine: french
category: cream
picture:
  vessel: fluted-ramekin
  layers:
    - {part: mash, at: [0, -14], spread: [77, 43], colour: '#7f4828', over: true}
    - {part: grated-cheese, of: dark-chocolate, n: 16, at: [-8, -12], spread: [46, 22], size: 1.5, colour: '#3a1c10', over: true}
    - {part: spoon, at: [38, -14], turn: 26, accent: '#8a5230', over: true}
    - {part: chocolate-tile, at: [-24, -34], turn: -20, size: 1.5, over: true}
    - {part: chocolate-tile, n: 2, place: row, at: [-58, 72], spread: 14, size: 1.2, over: true}
vibes: [indulgent, comforting]
effort: project
servings: 6
minutes: {active: 25, total: 270}
needs: []
smallest: {servings: 2, because: dough}
ingredients:
  - {item: dark-chocolate, amount: 200 g, prep: chopped}
  - {item: butter, amount: 30 g}
  - {item: egg-yolk, amount: 4, prep: room-temperature, whole: true}
  - {item: egg-white, amount: 6, prep: room-temperature, whole: true}
  - {item: salt, amount: pinch}
  - {item: sugar, amount: 30 g}
steps:
  - uses: [dark-chocolate, butter]
    timers: [{en: Chocolate, fr: Chocolat, es: Reposo del chocolate}]
    en: Melt the chocolate and butter in a large bowl over barely simmering water. Take off the heat and leave for 5 minutes, until just warm and still fluid.
    fr: Faites fondre le chocolat et le beurre dans un saladier, au bain-marie frémissant. Laissez reposer 5 minutes hors du feu, pour que le mélange soit tiède mais encore fluide.
    es: Funde el chocolate y la mantequilla en un bol grande al baño maría, a fuego suave. Retira el bol y espera 5 minutos, hasta que el chocolate esté templado pero aún fluido.
  - uses: [egg-yolk]
    en: Stir in the yolks one by one. The eggs are never cooked, so use pasteurized ones for anyone vulnerable.
    fr: Incorporez les jaunes un à un. Comme les œufs restent crus, choisissez-les pasteurisés pour les personnes fragiles.
    es: Incorpora las yemas de una en una. Los huevos quedan crudos, así que úsalos pasteurizados para personas vulnerables.
  - uses: [egg-white, salt, sugar]
    timers: [{en: Whites, fr: Blancs, es: Claras}]
    en: Beat the whites and salt to a foam, then sprinkle in the sugar. Whisk briskly for 3–5 minutes, until the peaks are glossy and bend at the tip.
    fr: Faites mousser les blancs avec le sel, puis versez le sucre en pluie. Fouettez vivement 3 à 5 minutes, jusqu'à ce que les blancs brillent et forment un bec d'oiseau.
    es: Bate las claras con la sal hasta que espumen y añade el azúcar en lluvia. Sigue batiendo con energía de 3 a 5 minutos, hasta que hagan picos brillantes y flexibles.
  - en: Briskly whisk a large scoop of the whites into the chocolate to loosen it. Fold in the rest in stages, lifting from the bottom, just until no white shows.
    fr: Détendez le chocolat en y incorporant vivement au fouet une louche de blancs. Ajoutez le reste en plusieurs fois, en soulevant la masse, jusqu'à ce qu'il n'y ait plus de trace blanche.
    es: Aligera el chocolate batiéndolo con un cucharón de las claras. Incorpora el resto por tandas, con movimientos envolventes, solo hasta que no queden vetas blancas.
  - timers: [{en: Mousse, fr: Mousse, es: Mousse}]
    en: Spoon into cups, cover and refrigerate for 4 hours, until set. Eat by the next day.
    fr: Répartissez dans des coupes, couvrez et laissez prendre 4 heures au réfrigérateur. Dégustez au plus tard le lendemain.
    es: Reparte en copas, tapa y deja 4 horas en la nevera, hasta que la mousse cuaje. Consúmela, como muy tarde, al día siguiente.
