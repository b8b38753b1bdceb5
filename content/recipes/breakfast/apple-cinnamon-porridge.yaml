title: {en: Apple cinnamon porridge, fr: Porridge pomme-cannelle, es: Gachas de avena con manzana y canela}
short: {en: Apple porridge, fr: Porridge aux pommes, es: Gachas con manzana}
description:
  en: Creamy oats under a spoonful of warm, maple-glazed apple.
  fr: Un porridge crémeux sous des dés de pomme poêlés au sirop d'érable.
  es: Avena cremosa coronada con manzana caliente glaseada con sirope de arce.
cuisine: british
category: grains
picture:
  vessel: bowl
  colour: blue
  layers:
    - {part: grains, size: 1.7, colour: '#ecd9ae'}
    - {part: sauce, at: [4, -6], spread: [42, 36], colour: caramel}
    - {part: fruit-slice, n: 6, place: fan, at: [0, -12], spread: 34, size: 1.75, turn: -15, colour: '#f3cb7a'}
    - {part: ridged-nut-half, n: 5, at: [-4, 46], spread: [32, 10], size: 1.2}
    - {part: dusting, of: cinnamon, at: [-42, 30], spread: 20}
vibes: [cozy, comforting]
effort: easy
servings: 2
minutes: {active: 15, total: 20}
needs: []
ingredients:
  - {item: apple, amount: 2}
  - {item: maple-syrup, amount: 2 tbsp}
  - {item: cinnamon, amount: 1 tsp}
  - {item: oats, amount: 90 g}
  - {item: oat-milk, amount: 360 ml}
  - {item: water, amount: 180 ml}
  - {item: salt, amount: pinch}
  - {item: walnuts, amount: 30 g, prep: cracked}
steps:
  - uses: [apple]
    en: Core the apples. Coarsely grate half of the fruit, skin and all, and cut the rest into small dice.
    fr: Retirez le cœur des pommes. Râpez grossièrement la moitié des fruits, avec la peau, et coupez le reste en petits dés.
    es: Descorazona las manzanas. Ralla la mitad de la fruta con su piel, por el lado grueso del rallador, y corta el resto en daditos.
  - uses: [maple-syrup, cinnamon 1/2]
    timers: [{en: Apple, fr: Pomme, es: Manzana}]
    en: Put the diced apple in a skillet with the maple syrup and half the cinnamon. Cook over medium heat for 5–6 minutes, tossing now and then, until tender and glossy.
    fr: Mettez les dés de pomme dans une poêle avec le sirop d'érable et la moitié de la cannelle. Faites-les sauter 5 à 6 minutes à feu moyen, jusqu'à ce qu'ils soient tendres et brillants.
    es: Pon los dados de manzana en una sartén con el sirope de arce y la mitad de la canela. Saltéalos a fuego medio de 5 a 6 minutos, hasta que estén tiernos y brillantes.
  - uses: [oats, oat-milk, water, salt, cinnamon 1/2]
    en: Meanwhile, in a saucepan, stir the oats, oat milk, water, salt and remaining cinnamon with the grated apple. Bring to a simmer over medium heat.
    fr: Pendant ce temps, mélangez dans une casserole les flocons d'avoine, la boisson à l'avoine, l'eau, le sel, le reste de cannelle et la pomme râpée. Portez à frémissement à feu moyen.
    es: Mientras, mezcla en un cazo los copos de avena, la bebida de avena, el agua, la sal, el resto de la canela y la manzana rallada. Calienta a fuego medio hasta que empiece a hervir.
  - timers: [{en: Porridge, fr: Porridge, es: Gachas}]
    en: Turn the heat to low and cook for 5–7 minutes, stirring often, until the porridge drops slowly from the spoon. Stop while it is still a little loose, as it thickens in the bowl.
    fr: Baissez le feu et laissez cuire 5 à 7 minutes en remuant souvent, jusqu'à ce que le porridge tombe lentement de la cuillère. Gardez-le un peu souple, car il épaissit dans le bol.
    es: Baja el fuego y cuece de 5 a 7 minutos, removiendo a menudo, hasta que las gachas caigan despacio de la cuchara. Retíralas aún algo fluidas, porque espesan en el cuenco.
  - uses: [walnuts]
    en: Ladle into bowls and top with the glazed apple, its syrup and the walnuts.
    fr: Servez dans des bols et ajoutez les dés de pomme, leur sirop et les cerneaux de noix.
    es: Reparte en cuencos y termina con la manzana glaseada, su jugo y las nueces.
