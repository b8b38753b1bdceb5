title: {en: Spanish potato and tuna salad, fr: Salade russe à l'espagnole, es: Ensaladilla rusa}
short: {en: Ensaladilla rusa, fr: Salade russe, es: Ensaladilla rusa}
description:
  en: 'The tapas bar staple: potato, tuna, egg and olives in mayonnaise, served cold.'
  fr: 'Le classique des bars à tapas : pommes de terre, thon, œuf et olives à la mayonnaise.'
  es: 'La reina de la barra: patata, atún, huevo y aceitunas con mayonesa, bien fría.'
cuisine: spanish
category: salad
picture:
  vessel: side-plate
  colour: blue
  layers:
    - {part: mash, at: [0, 20], spread: [68, 40], colour: '#faefcb'}
    - {part: dice, of: potato, n: 44, at: [0, 8], spread: [56, 38], size: 2, colour: '#fdf0c4'}
    - {part: dice, of: carrot, n: 16, at: [0, 12], spread: [56, 36], size: 1.1, colour: '#f49a3c'}
    - {part: peas, n: 20, at: [0, 14], spread: [58, 36], size: 1.1}
    - {part: canned-tuna-flake, n: 4, at: [0, -20], spread: [22, 8], size: 1.1}
    - {part: dice, of: roasted-peppers, n: 7, at: [0, -8], spread: [38, 20], size: 1.1, colour: red}
    - {part: boiled-egg, at: [-54, 48], size: 1.25, turn: 15}
    - {part: olive, n: 3, at: [54, 52], spread: [14, 7], size: 1.4, colour: olive}
    - {part: bread, at: [50, -18], size: 0.9, turn: -55}
alsoFor: [snack, dinner]
vibes: [comforting]
effort: project
servings: 4
minutes: {active: 25, total: 120}
needs: []
ingredients:
  - {item: potato, amount: 750 g, prep: peeled-diced}
  - {item: carrot, amount: 2, prep: peeled-diced}
  - {item: salt, amount: to taste}
  - {item: peas, amount: 120 g}
  - {item: egg, amount: 3, whole: true}
  - {item: canned-tuna, amount: 200 g}
  - {item: green-olives, amount: 60 g, prep: in-rounds}
  - {item: mayonnaise, amount: 200 g}
  - {item: roasted-peppers, amount: 60 g, prep: in-strips}
  - {item: baguette, amount: 1}
steps:
  - uses: [potato, carrot, salt, peas]
    timers: [{en: Potatoes, fr: Pommes de terre, es: Patatas}, {en: Peas, fr: Petits pois, es: Guisantes}]
    en: Cover the potatoes and carrots with salted water, bring to a boil and simmer for 9 minutes, until nearly tender. Add the peas and cook for 3 minutes more, until everything is tender.
    fr: Couvrez d'eau salée les pommes de terre et les carottes, portez à ébullition et cuisez 9 minutes, en les gardant un peu fermes. Ajoutez les petits pois et poursuivez la cuisson 3 minutes, jusqu'à ce que tout soit tendre.
    es: Cubre las patatas y las zanahorias con agua y sal, lleva a ebullición y cuece 9 minutos, hasta que estén casi hechas. Añade los guisantes y cuece 3 minutos más, hasta que todo esté tierno.
  - uses: [egg]
    timers: [{en: Eggs, fr: Œufs, es: Huevos}]
    en: Meanwhile, boil the eggs for 11 minutes, until hard. Cool them in cold water, peel and chop.
    fr: Pendant ce temps, faites durcir les œufs 11 minutes à l'eau bouillante. Rafraîchissez-les, écalez-les et hachez-les.
    es: Mientras, cuece los huevos 11 minutos, hasta que estén duros. Enfríalos en agua, pélalos y pícalos.
  - timers: [{en: Cooling vegetables, fr: Refroidissement des légumes, es: Enfriar las verduras}]
    en: Drain the vegetables well and spread them on a tray for 20 minutes, until cool and dry.
    fr: Égouttez bien les légumes et laissez-les refroidir et sécher 20 minutes, étalés sur un plateau.
    es: Escurre bien las verduras y déjalas extendidas en una bandeja 20 minutos, hasta que estén frías y secas.
  - uses: [canned-tuna, green-olives, mayonnaise, salt]
    timers: [{en: Chilling salad, fr: Salade au frais, es: Ensaladilla}]
    en: Fold them with the eggs, tuna, olives and mayonnaise, crushing a little of the potato. Season with salt, cover and refrigerate for 1 hour, until cold.
    fr: Mêlez les légumes aux œufs, au thon, aux olives et à la mayonnaise, en écrasant un peu les pommes de terre. Salez, couvrez et réfrigérez 1 heure.
    es: Mézclalas con el huevo, el atún, las aceitunas y la mayonesa, aplastando un poco la patata. Ajusta de sal, tapa y refrigera 1 hora, hasta que la ensaladilla esté bien fría.
  - uses: [roasted-peppers, baguette]
    en: Top with the pepper strips and serve with the bread.
    fr: Décorez de lanières de poivron et servez avec la baguette.
    es: Decora con las tiras de pimiento y sirve con el pan.
