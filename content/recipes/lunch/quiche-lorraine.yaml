title: {en: Quiche lorraine, fr: Quiche lorraine, es: Quiche lorraine}
short: {en: Quiche lorraine, fr: Quiche lorraine, es: Quiche lorraine}
description:
  en: Smoky bacon in a softly set cream custard, in a homemade butter crust.
  fr: La vraie, aux lardons fumés et à la crème, sur une pâte brisée maison.
  es: Beicon ahumado y una crema suave de huevo y nata sobre masa quebrada casera.
cuisine: french
category: pie
picture:
  vessel: side-plate
  colour: teal
  layers:
    - {part: leaves, at: [-44, 0], spread: [38, 30], size: 0.8}
    - {part: quiche-wedge, at: [2, 10], size: 1.2, accent: '#c0553a'}
alsoFor: [dinner]
vibes: [indulgent, comforting]
effort: project
servings: 6
minutes: {active: 35, total: 165}
needs: [oven]
smallest: {servings: 4, because: tin}
pan: {kind: tin, cm: [24]}
ingredients:
  - {item: flour, amount: 200 g}
  - {item: salt, amount: 3/4 tsp}
  - {item: butter, amount: 100 g, prep: cold-cubed}
  - {item: water, amount: 3 tbsp, prep: cold}
  - {item: bacon, amount: 200 g, prep: in-lardons}
  - {item: egg, amount: 4}
  - {item: heavy-cream, amount: 240 ml}
  - {item: milk, amount: 120 ml}
  - {item: nutmeg, amount: pinch}
  - {item: black-pepper, amount: 1/4 tsp}
  - {item: salad-leaves, amount: to serve}
steps:
  - uses: [flour, salt 2/3, butter, water]
    timers: [{en: Dough, fr: Pâte au frais, es: Masa}]
    en: Rub the butter into the flour with two thirds of the salt, leaving a few flakes. Add the water and press into a disk without kneading. Wrap and chill for 40 minutes, until firm.
    fr: Sablez la farine avec le beurre et les deux tiers du sel, en laissant quelques parcelles de beurre. Ajoutez l'eau et rassemblez en galette, sans pétrir. Filmez et laissez raffermir 40 minutes au frais.
    es: Mezcla con los dedos la mantequilla, la harina y dos tercios de la sal, dejando algún trocito de mantequilla. Añade el agua y forma un disco sin amasar. Envuélvelo y refrigéralo 40 minutos, hasta que esté firme.
  - timers: [{en: "Shell, freezing", fr: Fond au congélateur, es: Base en el congelador}]
    en: Roll out thinly between sheets of parchment and line a {pan} tart pan, patching any cracks. Freeze for 15 minutes, until hard, while the oven heats to 200 °C (400 °F).
    fr: Abaissez finement la pâte entre des feuilles de papier cuisson et foncez un moule de {pan}, sans laisser de fissure. Faites durcir le fond de tarte 15 minutes au congélateur et préchauffez le four à 200 °C (400 °F).
    es: Estira la masa bien fina entre hojas de papel de horno y forra con ella un molde de tarta de {pan}, tapando cualquier grieta. Congélala 15 minutos, hasta que se endurezca; mientras, precalienta el horno a 200 °C (400 °F).
  - timers: [{en: Blind bake, fr: Cuisson à blanc, es: Horneado en blanco}, {en: "Shell, no weights", fr: Fond sans les billes, es: Base sin peso}]
    en: Line with parchment, fill with baking weights and bake for 18 minutes, until the rim is set. Lift them out and bake for 7 minutes more, until the base is dry and pale gold.
    fr: Couvrez de papier cuisson, lestez de billes de cuisson et enfournez 18 minutes, jusqu'à ce que les bords tiennent. Retirez le papier et les billes et poursuivez la cuisson 7 minutes, pour que le fond sèche et blondisse.
    es: Cubre la masa con papel de horno y bolitas de cerámica y hornea 18 minutos, hasta que el borde esté firme. Retira el papel y las bolitas y hornea 7 minutos más, hasta que el fondo esté seco y algo dorado.
  - uses: [bacon]
    timers: [{en: Bacon, fr: Lardons, es: Beicon}]
    en: Meanwhile, fry the bacon in a dry pan over medium heat for 5–6 minutes, until lightly browned but still tender. Drain on paper towels.
    fr: Pendant ce temps, faites rissoler les lardons à sec, 5 à 6 minutes à feu moyen, pour qu'ils dorent légèrement sans se dessécher. Égouttez sur du papier absorbant.
    es: Mientras, saltea el beicon sin aceite a fuego medio de 5 a 6 minutos, hasta que se dore sin resecarse. Escúrrelo sobre papel de cocina.
  - uses: [egg, heavy-cream, milk, nutmeg, black-pepper, salt 1/3]
    en: Lower the oven to 170 °C (340 °F). Whisk the eggs with the cream, milk, nutmeg, pepper and remaining salt, until smooth but not frothy.
    fr: Baissez le four à 170 °C (340 °F). Battez les œufs avec la crème, le lait, la muscade, le poivre et le reste du sel, jusqu'à obtenir un appareil lisse, sans le faire mousser.
    es: Baja el horno a 170 °C (340 °F). Bate los huevos con la nata, la leche, la nuez moscada, la pimienta y el resto de la sal, sin hacer espuma.
  - uses: [salad-leaves]
    timers: [{en: Quiche, fr: Quiche, es: Quiche}, {en: "Quiche, resting", fr: Repos de la quiche, es: Reposo de la quiche}]
    en: Scatter the bacon in the shell and pour in the custard. Bake for 30–35 minutes, until golden and set, with the faintest wobble. Rest for 15 minutes, so that it slices cleanly, and serve with salad.
    fr: Répartissez les lardons sur le fond de tarte et versez l'appareil. Enfournez 30 à 35 minutes, jusqu'à ce que la quiche soit dorée et prise, à peine tremblotante. Attendez 15 minutes avant de la couper et servez avec le mesclun.
    es: Reparte el beicon por la base y vierte la mezcla. Hornea de 30 a 35 minutos, hasta que la quiche esté dorada y cuajada y apenas tiemble. Déjala reposar 15 minutos para que se corte bien y sírvela con ensalada.
