title: {en: Tapenade toasts, fr: Toasts à la tapenade, es: Tostas de tapenade}
short: {en: Tapenade, fr: Tapenade, es: Tapenade}
description:
  en: A dark, briny Provençal spread of olives, capers and anchovies.
  fr: Olives noires, câpres et anchois, tout le caractère de l'apéritif provençal.
  es: Un paté provenzal oscuro e intenso, de aceitunas, alcaparras y anchoas.
cuisine: french
category: dip
picture:
  vessel: plate
  colour: white
  layers:
    - {part: topped-toast, n: 3, place: row, spread: 46, turn: 60, size: 1.15, colour: '#3d2c30', accent: '#5e5230'}
    - {part: olive, n: 4, at: [58, -40], spread: 12, size: 1.5}
    - {part: needles, at: [-48, 48], turn: 30, size: 1.2}
vibes: [adventurous]
effort: easy
servings: 4
minutes: {active: 20, total: 20}
needs: []
ingredients:
  - {item: capers, amount: 2 tbsp, prep: rinsed}
  - {item: anchovy, amount: 4}
  - {item: garlic-clove, amount: 1, prep: chopped}
  - {item: thyme-sprig, amount: 2, prep: leaves}
  - {item: black-olives, amount: 150 g}
  - {item: olive-oil, amount: 3 tbsp}
  - {item: lemon-juice, amount: 2 tsp}
  - {item: black-pepper, amount: to taste}
  - {item: baguette, amount: 1/2}
steps:
  - uses: [capers, anchovy, garlic-clove, thyme-sprig]
    en: Grind the capers, anchovies, garlic and thyme to a paste in a mortar, or chop and crush them with a knife.
    fr: Réduisez en pâte les câpres, les anchois, l'ail et le thym, au mortier ou au couteau.
    es: Maja las alcaparras, las anchoas, el ajo y el tomillo en el mortero, o pícalos a cuchillo, hasta obtener una pasta.
  - uses: [black-olives]
    en: Finely chop the olives, the wrinkled or Kalamata kind if you can, and pound them into the paste, leaving a little texture.
    fr: Hachez finement les olives, à la grecque de préférence, et pilez-les avec cette pâte en gardant un peu de texture.
    es: Pica finas las aceitunas, mejor si son de Aragón o kalamata, y májalas con lo demás sin llegar a hacer puré.
  - uses: [olive-oil, lemon-juice, black-pepper]
    en: Stir in the olive oil, lemon juice and plenty of pepper. It will be salty enough already.
    fr: Incorporez à la cuillère l'huile d'olive, le jus de citron et une bonne dose de poivre. Inutile de saler.
    es: Incorpora con una cuchara el aceite, el zumo de limón y bastante pimienta. No hace falta salar.
  - uses: [baguette]
    timers: [{en: Toasts, fr: Toasts, es: Tostas}]
    en: Slice the baguette on a slant and toast in a dry skillet over medium-high heat for 2–3 minutes, turning once, until golden, in batches if need be. Spread with the tapenade.
    fr: Tranchez la baguette en biais et faites dorer les tranches à sec dans une poêle 2 à 3 minutes à feu assez vif, en les retournant à mi-cuisson et en procédant en plusieurs fois au besoin. Tartinez-les de tapenade.
    es: Corta el pan en rebanadas al bies y tuéstalo en una sartén sin grasa, a fuego medio-alto, de 2 a 3 minutos, dándole la vuelta una vez, hasta que se dore. Hazlo por tandas si hace falta. Unta el pan con la tapenade.
