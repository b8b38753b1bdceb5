title: {en: Instant banana ice cream, fr: Glace minute à la banane, es: Helado exprés de plátano}
short: {en: Banana ice cream, fr: Glace à la banane, es: Helado de plátano}
description:
  en: Bananas already in your freezer whip into soft serve, with no cream or churn.
  fr: Des bananes déjà congelées deviennent une glace onctueuse, sans crème ni sorbetière.
  es: Con plátanos que ya tengas congelados, un helado suave sin nata ni heladera.
cuisine: international
category: frozen
picture:
  vessel: side-bowl
  colour: blue
  layers:
    - {part: soft-serve, at: [0, -26], size: 1.35}
    - {part: banana, n: 3, place: row, at: [-50, 6], spread: 16, turn: 30, size: 1.5}
    - {part: banana, n: 2, place: row, at: [52, 6], spread: 10, turn: -30, size: 1.5}
    - {part: dice, of: dairy-free-dark-chocolate, n: 22, at: [0, -30], spread: [34, 34], size: 0.6, colour: chocolate}
alsoFor: [snack]
vibes: [light, comforting]
effort: easy
servings: 4
minutes: {active: 7, total: 12}
needs: [blender]
ahead: {en: frozen banana slices, fr: des rondelles de banane congelées, es: rodajas de plátano congeladas}
smallest: {servings: 2, because: blend}
ingredients:
  - {item: frozen-banana-slices, amount: 450 g}
  - {item: oat-milk, amount: 60 ml, prep: cold}
  - {item: vanilla, amount: 1 tsp}
  - {item: salt, amount: pinch}
  - {item: dairy-free-dark-chocolate, amount: 2 tbsp, prep: grated}
steps:
  - uses: [frozen-banana-slices]
    timers: [{en: Banana, fr: Banane, es: Atemperar el plátano}]
    en: Tip the frozen banana into a food processor and leave for 5 minutes, until the slices come apart. If they crowd it, work in batches, sharing out the other ingredients. Put the serving bowls in the freezer.
    fr: Versez les rondelles de banane dans le bol d'un robot et attendez 5 minutes qu'elles se décollent. Si le bol est trop plein, procédez en plusieurs fois, en répartissant les autres ingrédients. Placez les coupes au congélateur.
    es: Pon el plátano congelado en un robot de cocina y espera 5 minutos, hasta que las rodajas se separen. Si el vaso queda muy lleno, hazlo por tandas y reparte entre ellas los demás ingredientes. Mete los cuencos en el congelador.
  - en: Pulse until the fruit looks like coarse gravel, then scrape down the sides.
    fr: Mixez par à-coups jusqu'à obtenir une grosse semoule, puis raclez les parois.
    es: Tritura a intervalos cortos hasta obtener migas gruesas y rebaña las paredes.
  - uses: [oat-milk, vanilla, salt]
    timers: [{en: Ice cream, fr: Glace, es: Helado}]
    en: Add the oat milk, vanilla and salt. Process for 2–3 minutes, scraping as needed, until the crumbs suddenly turn pale, smooth and airy.
    fr: Ajoutez la boisson à l'avoine, la vanille et le sel. Mixez 2 à 3 minutes en raclant au besoin, jusqu'à ce que la masse devienne d'un coup claire, lisse et aérée.
    es: Añade la bebida de avena, la vainilla y la sal. Tritura de 2 a 3 minutos, rebañando si hace falta, hasta que las migas se conviertan de pronto en una crema clara y aireada.
  - uses: [dairy-free-dark-chocolate]
    en: Spoon into the cold bowls, sprinkle with the chocolate and eat straight away.
    fr: Répartissez dans les coupes glacées, parsemez de chocolat et dégustez aussitôt.
    es: Reparte en los cuencos fríos, espolvorea con el chocolate y sirve al momento.
