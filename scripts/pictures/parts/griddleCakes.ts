import {
  arc,
  around,
  type Art,
  blob,
  box,
  browned,
  cast,
  circle,
  clipped,
  cover,
  darker,
  evenPoints,
  flat,
  gloss,
  glow,
  hollow,
  lighter,
  line,
  mottle,
  move,
  oval,
  piece,
  pointWithin,
  polar,
  scalloped,
  shaded,
  slab,
  solid,
  specks,
  times,
  toasted,
  upright,
  wall,
} from '../kit';

export const belgianWaffle = piece('yeast', '#e8ab4e', 50, ({colour}) => [
  slab(box(92, 92, 11), colour, darker(colour, 0.3), 6),
  times(16, (i) => {
    const [x, y] = [(i % 4) * 21 - 31.5, Math.floor(i / 4) * 21 - 31.5];
    return [
      flat(box(15.5, 15.5, 3, x, y), darker(colour, 0.5)),
      cast(1.7, flat(box(12, 12, 2.5, x, y), toasted(colour, 0.35))),
    ];
  }),
]);

/** Folded in four, with its point at the bottom. */
export const quarteredCrepe = upright('', '#f5d488', 46, ({colour, random}) => {
  const path = 'M0 44L-48 -16Q-40 -30 -26 -32Q-14 -41 0 -38Q14 -41 26 -32Q40 -30 48 -16Z';
  return [
    [-9, -4.5].map((y) =>
      move([solid(path, lighter(colour, 0.2)), line(path, toasted(colour), 1, 0.7)], 0, y),
    ),
    solid(path, colour),
    clipped(path, [
      mottle(random, 22, 42, 36, '#c9791f', 7, 0.6),
      line(
        times(24, () => circle(random(1, 3.4), ...pointWithin(random, 40, 36))).join(''),
        '#b5661c',
        1,
        0.4,
      ),
    ]),
  ];
});

/** `accent` is a filling that shows along the curved edge. */
export const foldedPancake = upright('', '#efb93a', 58, ({colour, accent, random}) => {
  const path = 'M-60 22C-60 -52 60 -52 60 22Q0 29 -60 22Z';
  return [
    move(solid(path, darker(colour, 0.1), 2), 0, -6),
    accent ? move(flat(path, accent), 0, -3) : '',
    browned(random, path, colour, 56, 32),
    clipped(path, mottle(random, 26, 56, 34, '#94480f', 3.5, 0.7)),
  ];
});

export const dutchBabyPuff = upright('egg', '#d98a30', 80, ({colour, random}) => {
  const middle = blob(random, 55, 55, 0.16, 15);
  return [
    browned(random, scalloped(80, 80, 9, 5), toasted(colour, 0.3), 80),
    around(9, () => move(browned(random, blob(random, 29, 15, 0.15), colour, 27, 14), 0, -65)),
    shaded(middle, '#fadc86'),
    clipped(middle, mottle(random, 12, 52, 52, '#e39d35', 13)),
    hollow(middle, 6),
  ];
});

export const rostiCake = upright('potato', '#e6a940', 72, ({colour, random}) => [
  browned(random, blob(random, 71, 71, 0.04, 30), colour, 70),
  [toasted(colour, 0.5), colour, '#f6cd6a'].map((tone) =>
    line(
      times(
        70,
        () => `M${pointWithin(random, 66).join()}l${polar(random(0, 360), 12).join()}`,
      ).join(''),
      tone,
      3.4,
      0.8,
    ),
  ),
]);

/** From the side. `accent` is a syrup that runs down it. */
export const pancakeStack = upright('', '#dc9638', 66, ({colour, accent, random}) => {
  const pancake = (): Art => [
    glow(2, 13, 66, 26, '#3a1604', 0.55),
    wall('M-62 0V6C-62 38 62 38 62 6V0Z', '#f6d895'),
    browned(random, oval(61, 23), colour, 56, 20),
    line(oval(61, 23), '#f0c574', 2.2),
  ];
  const syrup =
    'M-42 -32C-40 -50 44 -50 44 -30Q46 -20 38 -14V14q-4 8 -8 0V-4Q22 -14 12 -8V34q-5 9 -10 0V0Q-8 -14 -20 -9V10q-4 8 -8 0V-12Q-44 -20 -42 -32Z';
  return [
    times(5, (i) => move(pancake(), random(-3, 3), 24 - i * 13.5)),
    accent
      ? [
          solid(syrup, accent, 0.8),
          line('M-33 -34q8 -8 24 -8M5 4V28M33 -8V10', '#ffffff', 1.6, 0.5),
        ]
      : '',
  ];
});

export const msemenSquare = piece('semolina', '#f0c97c', 44, ({colour, random}) => {
  const path = box(78, 78, 7);
  return [
    [6, 3].map((step) => move(solid(path, lighter(colour)), step * 0.6, step, random(-3, 3))),
    solid(path, colour),
    clipped(path, [
      mottle(random, 34, 40, 40, '#b8611b', 7, 0.75),
      mottle(random, 14, 36, 36, '#7a3510', 3, 0.8),
    ]),
    line('M-14 -38q4 38 -1 76M16 -38q-3 40 1 76', darker(colour, 0.35), 1.2, 0.6),
  ];
});

export const blisteredSocca = upright('chickpea-flour', '#efbe4e', 76, ({colour, random}) => {
  const round = 'M0 0L74 16A76 76 0 1 1 58 -49Z';
  const wedge = 'M0 0L58 -49A76 76 0 0 1 74 16Z';
  const bake = (path: string): Art => [
    solid(path, colour),
    clipped(path, [
      line(circle(76), '#9c4c12', 9, 0.6),
      mottle(random, 30, 70, 70, '#c4701a', 13),
      mottle(random, 26, 70, 70, '#4d2008', 6, 0.85),
      specks(random, 120, 72, 72, '#2b1a12', 0.8),
    ]),
  ];
  return [bake(round), move(bake(wedge), 14, -3)];
});

/** A flatbread, a pizza base, a crêpe or an omelette. */
export const dough = cover(
  '',
  '#edc37c',
  ({path, colour, accent = toasted(colour, 0.7), random, rx, ry}) => [
    solid(path, colour, 2),
    clipped(path, [
      line(path, darker(colour, 0.3), 7, 0.3),
      mottle(random, rx / 2, rx, ry, accent, 6, 0.6),
    ]),
  ],
);

/** `accent` tears it open on the syrup. */
export const hotteokCake = piece('brown-sugar', '#f3d596', 38, ({colour, accent, random}) => {
  const path = accent ? 'M-38 6C-40 -46 40 -46 38 6Q0 14 -38 6Z' : blob(random, 38, 36, 0.03, 14);
  return [
    slab(path, colour, darker(colour), 5),
    clipped(path, [glow(0, 0, 38, 36, '#c9761e', 1), mottle(random, 10, 22, 22, '#96470f', 9)]),
    accent
      ? [
          solid(oval(37, 11, 0, 9), '#fbeecb', 0.5),
          solid('M-30 8Q0 -2 30 8Q26 15 14 16Q20 34 0 34T-12 16Q-26 15 -30 8Z', accent, 0.6),
          move(specks(random, 14, 18, 6, '#e2b878', 2, 1), 0, 11),
          gloss(10, 0, 28),
        ]
      : '',
  ];
});

export const scallionWedge = upright('spring-onion', '#efcb80', 36, ({colour, random}) => {
  const path = 'M0 34L-32 -24Q0 -42 32 -24Z';
  return [
    slab(path, colour, '#f6e2b0', 4),
    clipped(path, [
      mottle(random, 14, 28, 32, '#b4621a', 8, 0.75),
      move(
        line([22, 36, 48, 59].map((radius) => arc(radius, 230, 310)).join(''), '#b9772c', 1.1, 0.7),
        0,
        34,
      ),
      evenPoints(random, 20, {rx: 28, ry: 32}).map((point) =>
        move(flat(box(5.5, 3, 1), '#4c962e'), ...point, random(0, 180)),
      ),
    ]),
  ];
});
