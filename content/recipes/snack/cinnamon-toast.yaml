title: {en: Cinnamon toast, fr: Tartines caramélisées à la cannelle, es: Tostadas de canela}
short: {en: Cinnamon toast, fr: Toasts à la cannelle, es: Tostadas de canela}
description:
  en: Soft and buttery underneath, with a crackly cinnamon-sugar crust.
  fr: Une mie tendre et beurrée sous une croûte craquante de sucre à la cannelle.
  es: Miga tierna y mantecosa bajo una costra crujiente de azúcar y canela.
cuisine: american
category: bread
picture:
  vessel: plate
  colour: sky
  layers:
    - {part: toast, at: [-22, -16], turn: -14, size: 1.1, accent: '#b06a2c'}
    - {part: toast, at: [24, 16], turn: 12, size: 1.1, accent: '#b06a2c'}
    - {part: cinnamon-stick, at: [-38, 56], turn: 25}
alsoFor: [breakfast]
vibes: [comforting, cozy]
effort: easy
servings: 4
minutes: {active: 8, total: 25}
needs: [oven]
ingredients:
  - {item: butter, amount: 60 g, prep: softened}
  - {item: sugar, amount: 3 tbsp}
  - {item: cinnamon, amount: 1 1/2 tsp}
  - {item: vanilla, amount: 1/2 tsp}
  - {item: salt, amount: pinch}
  - {item: bread-slice, amount: 4}
steps:
  - uses: [butter, sugar, cinnamon, vanilla, salt]
    en: Heat the oven to 180 °C (350 °F). Mash the butter with the sugar, cinnamon, vanilla and salt until evenly brown.
    fr: Préchauffez le four à 180 °C (350 °F). Travaillez le beurre à la fourchette avec le sucre, la cannelle, la vanille et le sel, jusqu'à ce que la couleur soit uniforme.
    es: Precalienta el horno a 180 °C (350 °F). Trabaja la mantequilla con el azúcar, la canela, la vainilla y la sal hasta que tenga un color uniforme.
  - uses: [bread-slice]
    en: Lay the bread on a baking sheet and spread the butter right to the crusts, since bare corners burn. If the slices don't all fit, bake them in batches.
    fr: Posez les tranches de pain sur une plaque et tartinez-les de ce beurre jusqu'aux bords, sinon ceux-ci brûleraient. Si les tranches ne tiennent pas toutes, faites plusieurs fournées.
    es: Coloca las rebanadas de pan en una bandeja y úntalas con la mezcla hasta los bordes, porque las esquinas sin cubrir se queman. Si no caben todas, hornéalas por tandas.
  - timers: [{en: Toast, fr: Tartines, es: Tostadas}]
    en: Bake for 7 minutes, until the butter has sunk into the bread.
    fr: Enfournez 7 minutes, le temps que le beurre imprègne la mie.
    es: Hornea 7 minutos, hasta que la mantequilla empape la miga.
  - timers: [{en: Sugar crust, fr: Croûte de sucre, es: Costra de azúcar}]
    en: Switch to the broiler and watch for 1–2 minutes, until the sugar bubbles all over. Let it cool to a crust before you bite, as it is scalding.
    fr: Passez sous le gril 1 à 2 minutes en surveillant, jusqu'à ce que le sucre bouillonne. Comme il est brûlant, laissez-le durcir avant de croquer.
    es: Enciende el grill y gratina las tostadas de 1 a 2 minutos sin perderlas de vista, hasta que el azúcar burbujee. Espera a que forme costra antes de comerlas, porque quema.
