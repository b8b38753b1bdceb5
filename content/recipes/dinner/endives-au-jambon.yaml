title: {en: Endive and ham gratin, fr: Endives au jambon, es: Endibias gratinadas con jamón}
short: {en: Endives au jambon, fr: Endives au jambon, es: Endibias con jamón}
description:
  en: Braised endives rolled in ham and baked under cheese sauce, with bread to mop up.
  fr: Des endives braisées, roulées dans du jambon et gratinées à la béchamel.
  es: Endibias estofadas, envueltas en jamón y gratinadas con bechamel.
cuisine: french
category: casserole
picture:
  vessel: baking-dish
  colour: navy
  layers:
    - {part: melted-cheese, colour: '#fbe8b0'}
    - {part: endive-in-ham, n: 3, place: row, spread: 42, size: 1.15, turn: 90}
    - {part: mozzarella-pool, of: emmental, n: 3, place: row, at: [-4, -42], spread: 18, colour: '#f9d674'}
    - {part: mozzarella-pool, of: emmental, n: 3, place: row, at: [-2, 0], spread: 18, colour: '#f9d674'}
    - {part: mozzarella-pool, of: emmental, n: 3, place: row, at: [-4, 42], spread: 18, colour: '#f9d674'}
    - {part: grated-cheese, n: 16, spread: [34, 54], size: 1.3}
vibes: [cozy, comforting]
effort: medium
servings: 4
minutes: {active: 25, total: 65}
needs: [oven]
pan: {kind: dish, cm: [20, 30]}
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: belgian-endive, amount: 8, prep: trimmed, whole: true}
  - {item: butter, amount: 60 g}
  - {item: sugar, amount: 2 tsp}
  - {item: water, amount: 120 ml}
  - {item: salt, amount: to taste}
  - {item: flour, amount: 40 g}
  - {item: milk, amount: 600 ml}
  - {item: nutmeg, amount: pinch}
  - {item: emmental, amount: 120 g, prep: grated}
  - {item: ham-slice, amount: 8, whole: true}
  - {item: baguette, amount: 1}
steps:
  - uses: [belgian-endive, butter 1/3, sugar, water, salt]
    timers: [{en: Endives, fr: Endives, es: Endibias}]
    en: Put the endives in a wide pan (or several) with a third of the butter, the sugar, water and some salt. Cover and simmer over low heat for 25 minutes, turning halfway, until tender, topping up if dry. Drain and press out their liquid.
    fr: Mettez les endives dans une sauteuse (ou plusieurs) avec le tiers du beurre, le sucre, l'eau et du sel. Cuisez 25 minutes à couvert et à feu doux, en les retournant à mi-cuisson, jusqu'à ce qu'elles soient tendres ; rajoutez de l'eau au besoin. Égouttez-les en les pressant.
    es: Pon las endibias en una cazuela (o varias) con un tercio de la mantequilla, el azúcar, el agua y sal. Cuécelas tapadas 25 minutos a fuego bajo, dándoles la vuelta a media cocción, hasta que estén tiernas; repón agua si hace falta. Escúrrelas bien, presionándolas.
  - uses: [butter 2/3, flour, milk, nutmeg, emmental 1/2, salt]
    timers: [{en: Sauce, fr: Béchamel, es: Bechamel}]
    en: Meanwhile, heat the oven to 200 °C (400 °F). Melt the remaining butter over medium heat, stir in the flour and gradually whisk in the milk. Simmer for 5 minutes, whisking, until thick. Add the nutmeg, half the cheese and a little salt.
    fr: Pendant ce temps, préchauffez le four à 200 °C (400 °F). Faites fondre le reste du beurre à feu moyen, incorporez la farine, puis délayez peu à peu avec le lait. Faites épaissir 5 minutes en fouettant. Ajoutez la muscade, la moitié du fromage et un peu de sel.
    es: Mientras, precalienta el horno a 200 °C (400 °F). Derrite la mantequilla restante a fuego medio, rehoga la harina y añade la leche poco a poco. Cuece 5 minutos, batiendo, hasta que la bechamel espese. Agrega la nuez moscada, la mitad del queso y algo de sal.
  - uses: [ham-slice, emmental 1/2]
    en: Roll each endive in a slice of ham and lay them in a {pan} baking dish. Cover with the sauce and the remaining cheese.
    fr: Roulez chaque endive dans une tranche de jambon et rangez-les dans un plat de {pan}. Nappez de béchamel et parsemez du reste du fromage.
    es: Envuelve cada endibia en una loncha de jamón y colócalas en una fuente de {pan}. Cubre con la bechamel y el queso restante.
  - uses: [baguette]
    timers: [{en: Gratin, fr: Gratin, es: Gratinado}]
    en: Bake for 22 minutes, until browned and bubbling. Serve with the baguette.
    fr: Enfournez 22 minutes, jusqu'à ce que le gratin dore et bouillonne. Servez avec la baguette.
    es: Hornea 22 minutos, hasta que el queso se dore y burbujee. Sirve con el pan.
