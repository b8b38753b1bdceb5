meal-breakfast:
  vessel: skillet
  layers:
    - {part: bacon, n: 2, place: row, at: [28, 30], spread: 11, turn: 45, size: 1.4}
    - {part: fried-egg, at: [-34, 8], size: 1.55}
    - {part: fried-egg, at: [14, -36], size: 1.5}
    - {part: cherry-tomato, n: 3, place: heap, at: [-22, 58], size: 1.2}
    - {part: herbs, n: 16}
    - {part: flakes, n: 14, spread: 50}
meal-lunch:
  vessel: side-plate
  colour: sky
  layers:
    - {part: bun-bottom, at: [0, 40], size: 1.15}
    - {part: frill, at: [0, 26], size: 1.15}
    - {part: filling, at: [0, 12], size: 1.12}
    - {part: frill, at: [0, -1], colour: saffron, size: 1.05}
    - {part: filling, at: [0, -9], colour: tomato, size: 1.05}
    - {part: bun-top, at: [0, -32], size: 1.15}
    - {part: seeds, n: 26, at: [0, -42], spread: [48, 18], size: 1.4}
meal-dinner:
  vessel: plate
  colour: blue
  layers:
    - {part: noodles, spread: 78}
    - {part: sauce, spread: 44}
    - {part: meatball, n: 5, place: ring, spread: 27, size: 1.2}
    - {part: grated-cheese, n: 26, spread: 42}
    - {part: sprig, size: 1.2}
meal-snack:
  vessel: board
  layers:
    - {part: bread, n: 3, place: row, at: [-38, -6], spread: 36, turn: 75, size: 1.2}
    - {part: ramekin, at: [44, -34], colour: cream, accent: teal, size: 1.5}
    - {part: olive, n: 8, place: heap, at: [44, -34], colour: olive, size: 1.2}
    - {part: cheese-cube, n: 7, place: heap, at: [50, 36], colour: butter, size: 1.4}
    - {part: cherry-tomato, n: 4, place: heap, at: [8, 48], size: 1.3}
    - {part: needles, at: [14, 6], turn: -50, size: 1.4}
meal-drink:
  vessel: tall-glass
  layers:
    - {part: liquid, level: [0, 0.88], colour: saffron, accent: tomato}
    - {part: ice, n: 5, at: [0, 0], spread: [22, 40]}
    - {part: bubbles, level: [0, 0.8]}
    - {part: straw, at: [-10, -22], size: 1.15, turn: -24, colour: teal}
    - {part: citrus-slice, at: rim, colour: orange, size: 1.8}
meal-dessert:
  vessel: side-plate
  colour: blush
  layers:
    - {part: cake-slice, at: [0, 6], size: 1.15}
    - {part: whip, at: [36, -46], size: 0.8}
    - {part: strawberry, at: [36, -68], size: 1.4, turn: 15}
    - {part: raspberry, n: 3, place: row, at: [-36, 58], spread: 17, turn: 12, size: 1.3}
