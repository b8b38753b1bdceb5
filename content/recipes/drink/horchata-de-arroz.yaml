title: {en: Mexican rice horchata, fr: Horchata de riz, es: Horchata de arroz}
short: {en: Horchata, fr: Horchata, es: Horchata de arroz}
description:
  en: Rice and cinnamon, soaked and blended into something like iced rice pudding.
  fr: Une boisson glacée au goût de riz au lait, faite de riz et de cannelle longuement trempés.
  es: Arroz y canela remojados y triturados, como un arroz con leche para beber.
cuisine: mexican
category: cold-drink
picture:
  vessel: tall-glass
  layers:
    - {part: liquid, level: [0, 0.9], colour: '#f6ead4', accent: '#e6d0aa'}
    - {part: ice, n: 5, at: [0, 0], spread: [22, 40]}
    - {part: dusting, of: cinnamon, at: [0, -50], spread: [36, 9], colour: '#a15a24'}
    - {part: cinnamon-stick, at: [18, -64], turn: -68, size: 1.3}
    - {part: rice, at: [-56, 80], spread: [28, 11], size: 1.2, over: true}
vibes: [comforting, indulgent]
effort: project
servings: 6
minutes: {active: 20, total: 560}
needs: [blender]
smallest: {servings: 2, because: blend}
ingredients:
  - {item: rice, amount: 185 g, prep: rinsed}
  - {item: cinnamon-stick, amount: 1}
  - {item: water, amount: 960 ml, prep: cold}
  - {item: evaporated-milk, amount: 360 ml}
  - {item: condensed-milk, amount: 200 g}
  - {item: vanilla, amount: 1 tsp}
  - {item: ice-cube, amount: to serve}
  - {item: cinnamon, amount: for dusting}
steps:
  - uses: [rice, cinnamon-stick, water]
    timers: [{en: Rice soaking, fr: Trempage du riz, es: Arroz en remojo}]
    en: Put the rice and broken cinnamon stick in a large bowl with the water. Cover and soak in the fridge for 8 hours, until a grain crumbles between your fingers.
    fr: Mettez le riz et le bâton de cannelle brisé dans un saladier avec l'eau. Couvrez et laissez tremper 8 heures au réfrigérateur, jusqu'à ce qu'un grain s'effrite entre les doigts.
    es: Pon el arroz y la rama de canela troceada en un bol grande con el agua. Tapa y deja en remojo 8 horas en la nevera, hasta que el grano se deshaga entre los dedos.
  - timers: [{en: Rice blending, fr: Mixage du riz, es: Triturado del arroz}]
    en: Blend everything, soaking water included, on high for 3 minutes, until the rice is as fine as sand. Work in batches if need be.
    fr: Mixez le tout, eau de trempage comprise, 3 minutes à pleine vitesse, jusqu'à ce que le riz soit fin comme du sable. Procédez en plusieurs fois au besoin.
    es: Tritura todo, con el agua del remojo, 3 minutos a máxima potencia, hasta que el arroz quede fino como arena. Hazlo por tandas si no cabe.
  - en: Strain through a fine cloth into a large pitcher, or more than one, twisting to get out all the liquid. If it still feels chalky, strain again.
    fr: Filtrez dans un ou plusieurs grands pichets à travers une étamine, en la tordant bien. Si la boisson reste farineuse, filtrez de nouveau.
    es: Cuela la horchata con un paño fino sobre una o varias jarras grandes y retuércelo para sacar todo el líquido. Si la horchata aún queda arenosa, cuélala otra vez.
  - uses: [evaporated-milk, condensed-milk, vanilla]
    timers: [{en: Horchata, fr: Horchata, es: Horchata}]
    en: Whisk in the evaporated milk, condensed milk and vanilla. Refrigerate for 1 hour, until very cold.
    fr: Incorporez au fouet le lait concentré non sucré, le lait concentré sucré et la vanille. Placez 1 heure au réfrigérateur, pour que l'horchata soit très froide.
    es: Añade la leche evaporada, la leche condensada y la vainilla, y bate. Refrigera 1 hora, hasta que la horchata esté muy fría.
  - uses: [ice-cube, cinnamon]
    en: Stir up from the bottom, pour over ice and dust with ground cinnamon. Keep it cold and finish it by the next day.
    fr: Remuez bien, versez sur des glaçons et poudrez de cannelle. Gardez l'horchata au frais et buvez-la le lendemain au plus tard.
    es: Remueve desde el fondo, sirve con hielo y espolvorea con la canela molida. Guarda la horchata en la nevera y consúmela, como muy tarde, al día siguiente.
