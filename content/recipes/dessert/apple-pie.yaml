title: {en: Apple pie, fr: Tourte aux pommes à l'américaine, es: Pastel de manzana americano}
short: {en: Apple pie, fr: Tourte aux pommes, es: Pastel de manzana}
description:
  en: Cinnamon apples piled high between two layers of flaky butter crust.
  fr: Des pommes à la cannelle entre deux abaisses de pâte brisée pur beurre.
  es: Manzanas con canela entre dos capas de masa hojaldrada de mantequilla.
cuisine: american
category: pie
picture:
  vessel: tart-tin
  colour: red
  layers:
    - {part: apple-pie-lid}
    - {part: fruit-slice, n: 3, place: fan, at: [48, 52], spread: 16, turn: -30, size: 1.4, over: true}
vibes: [cozy, comforting, indulgent]
effort: project
servings: 8
minutes: {active: 45, total: 290}
needs: [oven]
smallest: {servings: 4, because: tin}
pan: {kind: tin, cm: [23]}
ingredients:
  - {item: flour, amount: 320 g}
  - {item: salt, amount: 1 tsp}
  - {item: butter, amount: 225 g, prep: cold-cubed}
  - {item: water, amount: 120 ml, prep: cold}
  - {item: apple, amount: 7, prep: peeled-sliced}
  - {item: sugar, amount: 130 g}
  - {item: cornstarch, amount: 3 tbsp}
  - {item: cinnamon, amount: 2 tsp}
  - {item: lemon-juice, amount: 1 tbsp}
  - {item: egg, amount: 1, prep: beaten}
steps:
  - uses: [flour, salt, butter, water]
    timers: [{en: Chilling dough, fr: Pâte au frais, es: Enfriar la masa}]
    en: Rub the butter into the flour and salt, leaving pea-sized bits. Stir in just enough of the water to make a dough. Divide in half, flatten, wrap and chill for 1 hour, until firm.
    fr: Sablez la farine, le sel et le beurre en gardant des morceaux gros comme des petits pois. Ajoutez juste assez d'eau pour lier. Partagez la pâte en deux, aplatissez, filmez et réfrigérez 1 heure, jusqu'à ce qu'elle soit ferme.
    es: Mezcla con los dedos la mantequilla, la harina y la sal, dejando trocitos como guisantes. Añade el agua justa para ligar la masa. Divídela por la mitad, aplana y envuelve las porciones y refrigéralas 1 hora, hasta que estén firmes.
  - uses: [apple, sugar, cornstarch, cinnamon, lemon-juice]
    en: Heat the oven to 200 °C (400 °F) with a sheet pan on the lowest rack. Toss the apples with the sugar, cornstarch, cinnamon and lemon juice.
    fr: Préchauffez le four à 200 °C (400 °F), avec une plaque tout en bas. Mélangez les pommes avec le sucre, la fécule, la cannelle et le jus de citron.
    es: Precalienta el horno a 200 °C (400 °F) con una bandeja en la posición más baja. Mezcla las manzanas con el azúcar, la maicena, la canela y el zumo de limón.
  - uses: [egg]
    en: Roll both pieces of dough 3 mm (⅛ inch) thick between sheets of parchment. Line a {pan} pie pan with one, pack in the apples and cover with the other. Trim, crimp, brush with egg and cut a few vents.
    fr: Abaissez les pâtons à 3 mm (⅛ po) entre des feuilles de papier cuisson. Foncez un moule à tourte de {pan} avec l'un, tassez-y les pommes et couvrez avec l'autre. Égalisez et pincez les bords, dorez à l'œuf et entaillez le dessus.
    es: Entre hojas de papel de horno, estira las porciones de masa hasta dejarlas de 3 mm (⅛ de pulgada) de grosor. Forra un molde de {pan} con una de ellas, llénalo de manzana y cubre con la otra. Recorta y sella el borde, pinta con huevo y haz unos cortes para que salga el vapor.
  - timers: [{en: "Pie, turn oven down", fr: "Tourte, baisser le four", es: "Pastel, bajar el horno"}, {en: Pie, fr: Tourte, es: Pastel}]
    en: Bake on the hot sheet pan for 20 minutes. Lower the oven to 180 °C (350 °F) and bake for 45 minutes more, until deep golden with juices bubbling through the vents.
    fr: Enfournez 20 minutes sur la plaque chaude. Baissez à 180 °C (350 °F) et poursuivez 45 minutes, jusqu'à ce que la pâte soit bien dorée et que le jus bouillonne par les entailles.
    es: Hornea 20 minutos sobre la bandeja caliente. Baja el horno a 180 °C (350 °F) y hornea 45 minutos más, hasta que el pastel esté bien dorado y el jugo burbujee por los cortes.
  - timers: [{en: Cooling pie, fr: Refroidissement de la tourte, es: Enfriar el pastel}]
    en: Cool on a rack for 2 hours, so that the juices set before you slice it.
    fr: Laissez refroidir 2 heures sur une grille, pour que le jus prenne avant la découpe.
    es: Antes de cortarlo, deja enfriar el pastel 2 horas sobre una rejilla, para que el jugo cuaje.
