import {
  around,
  blob,
  box,
  browned,
  cast,
  circle,
  clipped,
  darker,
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

export const frenchOmelet = upright('egg', '#fad75c', 70, ({colour, random}) => {
  const path = 'M-76 2C-60 -40 60 -40 76 -2C62 36 -60 38 -76 2Z';
  return [
    solid(path, colour, 3),
    clipped(path, [
      mottle(random, 14, 70, 26, lighter(colour, 0.5), 11),
      glow(6, 30, 80, 20, '#d99a1c', 0.7),
      specks(random, 70, 72, 28, '#4f8d2c', 1.1),
    ]),
    line('M-72 4Q-10 26 70 2M-60 -10q-5 10 0 20M60 -12q5 10 0 20', darker(colour, 0.25), 1.4, 0.6),
    glow(-14, -14, 40, 7, '#ffffff', 0.6),
  ];
});

export const tamagoyakiSlice = upright('egg', '#fbd548', 28, ({colour}) => [
  slab(box(56, 36, 13), colour, '#dc9c28', 9),
  line(
    'M-4 0H8q6 -6 -2 -6H-9C-19 -6 -19 6 -9 6H11C24 6 24 -12 11 -12H-12C-29 -12 -29 12 -12 12H16',
    '#cf8a22',
    1.5,
    0.8,
  ),
]);

/** `accent` is a sauce that coats it. */
export const softPoachedEgg = upright('egg', '#fffdf6', 26, ({colour, accent, random}) => [
  solid(blob(random, 28, 23, 0.07), colour, 2.5),
  accent
    ? solid(
        'M-22 -4C-24 -30 24 -30 24 -4Q25 4 21 8V26q-4 8 -8 0V14Q8 8 2 14V36q-5 8 -10 0V12Q-22 8 -22 -4Z',
        accent,
        0.9,
      )
    : [
        glow(0, -2, 16, 14, '#fbc95a', 0.7),
        solid(
          'M-2 -6Q10 -8 9 4Q10 14 17 20Q22 32 6 32Q-8 32 -3 20Q1 12 -4 4Q-7 -3 -2 -6Z',
          '#f9a410',
          0.6,
        ),
      ],
  gloss(18, 0, -3),
]);

export const quesadillaWedge = upright('flour-tortilla', '#efc880', 42, ({colour, random}) => {
  const path = 'M0 38L-40 -26Q0 -48 40 -26Z';
  return [
    move(solid(path, colour, 2), 0, 15),
    move(solid(path, '#fde27e', 0.5), 0, 11),
    [-1, 1].map((side) =>
      times(4, (i) =>
        solid(oval(4.6, 3.4, side * (5 + i * 10), 37 - i * 16 + random(-2, 2)), '#35252b', 0.4),
      ),
    ),
    browned(random, path, colour, 34),
    clipped(path, mottle(random, 16, 32, 32, '#984a12', 4.5, 0.8)),
  ];
});
