title: {en: Kale chips, fr: Chips de chou kale, es: Chips de kale}
short: {en: Kale chips, fr: Chips de kale, es: Chips de kale}
description:
  en: Feather-light leaves that shatter, with garlic and a little lemon.
  fr: Des feuilles légères et craquantes, à l'ail et au zeste de citron.
  es: Hojas ligerísimas que se quiebran al morder, con ajo y un toque de limón.
cuisine: american
category: nibbles
picture:
  vessel: bowl
  colour: saffron
  layers:
    - {part: kale, n: 19, spread: 56, size: 1.1}
    - {part: julienne, of: lemon-zest, n: 14, size: 0.35, colour: yellow}
vibes: [light]
effort: easy
servings: 4
minutes: {active: 10, total: 35}
needs: [oven]
ingredients:
  - {item: kale, amount: 250 g}
  - {item: olive-oil, amount: 1 tbsp}
  - {item: garlic-powder, amount: 1/4 tsp}
  - {item: salt, amount: 1/4 tsp}
  - {item: lemon-zest, amount: 1/2 tsp}
steps:
  - uses: [kale]
    en: Heat the oven to 150 °C (300 °F). Tear the kale off its ribs in large pieces, wash it and dry it completely; damp leaves steam and never crisp.
    fr: Préchauffez le four à 150 °C (300 °F). Ôtez les côtes du chou, déchirez les feuilles en grands morceaux, lavez-les et séchez-les parfaitement, sinon elles resteront molles.
    es: Precalienta el horno a 150 °C (300 °F). Quita los tallos a la col, rompe las hojas en trozos grandes, lávalas y sécalas del todo, o quedarán blandas.
  - uses: [olive-oil, garlic-powder, salt]
    en: Rub the olive oil into every frill with your fingers, then toss with the garlic powder and salt.
    fr: Massez les feuilles avec l'huile d'olive jusque dans les replis, puis mélangez-les avec l'ail en poudre et le sel.
    es: Masajea las hojas con el aceite, hasta impregnar todos los pliegues, y sazónalas con el ajo en polvo y la sal.
  - timers: [{en: Kale, fr: Chou kale, es: Kale}]
    en: Spread on sheet pans with no leaves overlapping. Bake for 16–20 minutes, swapping the pans halfway, until dry and rustling but still green. Brown kale is bitter. For a crowd, bake in batches.
    fr: Étalez les feuilles sur des plaques sans les superposer. Enfournez 16 à 20 minutes en intervertissant les plaques à mi-cuisson. Les feuilles doivent sécher en restant vertes, car elles deviennent amères en brunissant. Pour une grande tablée, faites plusieurs fournées.
    es: Extiéndelas en bandejas sin que se solapen. Hornea de 16 a 20 minutos, intercambiando las bandejas a media cocción, hasta que las hojas estén secas pero aún verdes. Si se tuestan, amargan. Si preparas mucha cantidad, hornea por tandas.
  - uses: [lemon-zest]
    timers: [{en: "Kale, cooling", fr: Repos des chips, es: Reposo de las hojas}]
    en: Sprinkle with the lemon zest and leave on the pans for 3 minutes, until brittle.
    fr: Parsemez de zeste de citron et laissez 3 minutes sur les plaques, le temps que les chips deviennent cassantes.
    es: Espolvoréalas con la ralladura de limón y déjalas 3 minutos en las bandejas, hasta que estén quebradizas.
