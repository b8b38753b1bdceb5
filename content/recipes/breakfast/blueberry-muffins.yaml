title: {en: Blueberry muffins, fr: Muffins aux myrtilles, es: Muffins de arándanos}
short: {en: Blueberry muffins, fr: Muffins myrtille, es: Muffins de arándanos}
description:
  en: Tender yogurt muffins, bursting with fruit under a crackly sugar top.
  fr: Des muffins moelleux au yaourt, gorgés de fruits sous une croûte de sucre.
  es: Tiernos, con yogur, repletos de fruta y con costra de azúcar.
cuisine: american
category: cake
picture:
  vessel: side-plate
  colour: sky
  layers:
    - {part: muffin, at: [36, -14], size: 1.15, accent: '#413a7c'}
    - {part: muffin, at: [-22, 8], size: 1.45, accent: '#413a7c'}
    - {part: blueberry, n: 5, at: [-22, -16], spread: [34, 16], size: 1.2}
    - {part: blueberry, n: 5, place: heap, at: [48, 50], spread: [16, 8], size: 1.6}
alsoFor: [snack]
vibes: [comforting, cozy]
effort: medium
servings: 12
minutes: {active: 20, total: 55}
needs: [oven]
smallest: {servings: 6, because: dough}
ingredients:
  - {item: flour, amount: 310 g}
  - {item: baking-powder, amount: 1 tbsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: blueberry, amount: 275 g}
  - {item: egg, amount: 2}
  - {item: sugar, amount: 150 g}
  - {item: butter, amount: 115 g, prep: melted}
  - {item: yogurt, amount: 185 g}
  - {item: milk, amount: 60 ml}
  - {item: lemon-zest, amount: 1 tsp}
  - {item: brown-sugar, amount: 2 tbsp}
steps:
  - en: Heat the oven to 200 °C (400 °F) and line a standard muffin pan with paper liners, one per serving.
    fr: Préchauffez le four à 200 °C (400 °F) et garnissez un moule à muffins de caissettes, une par portion.
    es: Precalienta el horno a 200 °C (400 °F) y pon cápsulas de papel en un molde para muffins, una por ración.
  - uses: [flour, baking-powder, salt, blueberry]
    en: Whisk the flour, baking powder and salt in a large bowl. Toss in the blueberries, so that each one is coated.
    fr: Mélangez la farine, la levure et le sel dans un saladier. Ajoutez les myrtilles et roulez-les dans ce mélange.
    es: Mezcla la harina, la levadura y la sal en un bol grande. Añade los arándanos y remueve para enharinarlos.
  - uses: [egg, sugar, butter, yogurt, milk, lemon-zest]
    en: In another bowl, beat the eggs with the sugar until frothy, then beat in the butter, yogurt, milk and lemon zest.
    fr: À part, fouettez les œufs avec le sucre jusqu'à ce que le mélange mousse, puis incorporez le beurre, le yaourt, le lait et le zeste de citron.
    es: En otro bol, bate los huevos con el azúcar hasta que espumen y agrega la mantequilla, el yogur, la leche y la ralladura de limón.
  - uses: [brown-sugar]
    en: Fold the wet mixture into the dry just until the flour disappears; the batter will be thick. Fill the liners to the rim and sprinkle with the brown sugar.
    fr: Versez sur le mélange sec et remuez juste assez pour faire disparaître la farine ; la pâte doit être épaisse. Remplissez les caissettes à ras bord et saupoudrez de cassonade.
    es: Mezcla los ingredientes líquidos con los secos solo hasta que no se vea harina; la masa queda espesa. Llena las cápsulas hasta el borde y espolvorea con el azúcar moreno.
  - timers: [{en: Muffins, fr: Muffins, es: Muffins}]
    en: Bake for 20–24 minutes, until domed and golden and a skewer comes out with no wet batter on it.
    fr: Enfournez 20 à 24 minutes, jusqu'à ce que les muffins soient bombés et dorés et qu'une pique en ressorte sans pâte.
    es: Hornea los muffins de 20 a 24 minutos, hasta que tengan copete dorado y al pincharlos el palillo salga sin masa cruda.
  - timers: [{en: "Muffins, cooling", fr: Repos des muffins, es: Enfriar los muffins}]
    en: Leave in the pan for 10 minutes, until firm enough to lift out. They are best still warm.
    fr: Attendez 10 minutes qu'ils se raffermissent avant de les démouler. Ils sont meilleurs tièdes.
    es: Déjalos 10 minutos en el molde, hasta que puedas sacarlos sin que se rompan. Templados es como mejor están.
