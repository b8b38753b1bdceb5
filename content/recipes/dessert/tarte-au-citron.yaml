title: {en: French lemon tart, fr: Tarte au citron, es: Tarta de limón francesa}
short: {en: Lemon tart, fr: Tarte au citron, es: Tarta de limón}
description:
  en: Bracingly sharp lemon cream in a crisp, sweet pastry shell.
  fr: Une crème au citron bien acidulée sur une pâte sucrée croquante.
  es: Crema de limón bien ácida sobre una base dulce y crujiente.
cuisine: french
category: pie
picture:
  vessel: tart-tin
  layers:
    - {part: crust}
    - {part: puree, spread: 72, colour: '#fbd93e'}
    - {part: citrus-slice, n: 3, place: fan, at: [22, 26], spread: 22, turn: -45, size: 1.4}
    - {part: julienne, of: lemon-zest, n: 12, at: [-18, -20], spread: 34, size: 0.5, colour: '#fff3a8'}
vibes: [fresh, indulgent]
effort: project
servings: 8
minutes: {active: 50, total: 370}
needs: [oven]
smallest: {servings: 4, because: tin}
pan: {kind: tin, cm: [23]}
ingredients:
  - {item: flour, amount: 200 g}
  - {item: powdered-sugar, amount: 60 g}
  - {item: salt, amount: 1/4 tsp}
  - {item: butter, amount: 220 g, prep: cold-cubed}
  - {item: egg-yolk, amount: 1, whole: true}
  - {item: water, amount: 2 tbsp, prep: cold}
  - {item: sugar, amount: 170 g}
  - {item: lemon-zest, amount: 1 tbsp}
  - {item: egg, amount: 4}
  - {item: lemon-juice, amount: 180 ml}
steps:
  - uses: [flour, powdered-sugar, salt, butter 1/2, egg-yolk, water]
    timers: [{en: Dough, fr: Pâte au frais, es: Enfriar la masa}]
    en: Rub half the butter into the flour, powdered sugar and salt until sandy. Add the yolk and just enough of the water to bind. Flatten, wrap and refrigerate for 1 hour, until firm.
    fr: Sablez la farine, le sucre glace et le sel avec la moitié du beurre. Ajoutez le jaune et juste assez d'eau pour lier. Aplatissez, filmez et laissez raffermir 1 heure au frais.
    es: Trabaja con los dedos la mitad de la mantequilla con la harina, el azúcar glas y la sal hasta obtener una mezcla arenosa. Añade la yema y el agua justa para ligar. Aplana la masa, envuélvela y refrigérala 1 hora, hasta que esté firme.
  - timers: [{en: 'Tart shell, freezer', fr: Fond de tarte au froid, es: Base en el congelador}]
    en: Roll out thinly between sheets of parchment and line a {pan} tart pan. Trim, prick and freeze for 15 minutes, until hard. Heat the oven to 180 °C (350 °F).
    fr: Abaissez finement la pâte entre des feuilles de papier cuisson et foncez un moule à tarte de {pan}. Coupez l'excédent, piquez le fond et laissez durcir 15 minutes au congélateur. Préchauffez le four à 180 °C (350 °F).
    es: Estírala fina entre hojas de papel de horno y forra con ella un molde de {pan}. Recorta el borde, pincha el fondo y congela 15 minutos, hasta que la masa esté dura. Precalienta el horno a 180 °C (350 °F).
  - timers: [{en: 'Tart shell, weighted', fr: Fond de tarte lesté, es: Base con peso}, {en: Tart shell, fr: Fond de tarte, es: Base sin peso}]
    en: Line with parchment, fill with pie weights and bake for 18 minutes, until the rim is set. Remove both and bake for 10–12 minutes more, until golden all over. Leave the oven on.
    fr: Garnissez de papier et de billes de cuisson et enfournez 18 minutes, jusqu'à ce que le bord soit pris. Retirez le papier et les billes et poursuivez la cuisson 10 à 12 minutes, pour bien dorer le fond. Laissez le four allumé.
    es: Cubre con papel y bolitas de cerámica, y hornea 18 minutos, hasta que el borde esté firme. Retira el papel y las bolitas y hornea de 10 a 12 minutos más, hasta que toda la base esté dorada. No apagues el horno.
  - uses: [sugar, lemon-zest, egg, lemon-juice]
    timers: [{en: Lemon cream, fr: Crème au citron, es: Crema de limón}]
    en: In a saucepan, whisk the sugar, zest and eggs, then add the lemon juice. Stir over medium-low heat for 8–10 minutes, without boiling, until it thickly coats the spoon, at 80 °C (175 °F).
    fr: Dans une casserole, fouettez le sucre, le zeste et les œufs, puis ajoutez le jus de citron. Remuez 8 à 10 minutes à feu assez doux, sans laisser bouillir, jusqu'à ce que la crème nappe bien la cuillère, à 80 °C (175 °F).
    es: En un cazo, bate el azúcar, la ralladura y los huevos, y añade el zumo de limón. Remueve a fuego medio-bajo de 8 a 10 minutos, sin que hierva, hasta que la crema nape bien la cuchara y alcance 80 °C (175 °F).
  - uses: [butter 1/2]
    timers: [{en: Tart, fr: Tarte, es: Tarta}]
    en: Strain, whisk in the remaining butter piece by piece and pour into the shell. Bake for 6–8 minutes, until the edge is set and the center barely trembles.
    fr: Filtrez, incorporez au fouet le reste du beurre, morceau par morceau, et versez sur le fond de tarte. Enfournez 6 à 8 minutes, jusqu'à ce que le bord soit pris et que le centre tremble à peine.
    es: Cuélala, incorpora el resto de la mantequilla dado a dado y vierte sobre la base. Hornea de 6 a 8 minutos, hasta que el borde cuaje y el centro apenas tiemble.
  - timers: [{en: Tart cooling, fr: Repos de la tarte, es: Reposo de la tarta}, {en: Tart chilling, fr: Tarte au frais, es: Tarta en la nevera}]
    en: Cool on a rack for 30 minutes, until lukewarm, then refrigerate for 3 hours, until it slices cleanly.
    fr: Laissez tiédir 30 minutes sur une grille, puis réfrigérez 3 heures, jusqu'à ce que la tarte se découpe nettement.
    es: Deja templar 30 minutos sobre una rejilla y enfría 3 horas en la nevera, hasta que el corte salga limpio.
