import {
  type Art,
  blob,
  box,
  browned,
  circle,
  clipped,
  darker,
  evenPoints,
  flat,
  gloss,
  glow,
  leafShape,
  lighter,
  line,
  mottle,
  move,
  oval,
  piece,
  pointWithin,
  polar,
  shaded,
  slab,
  solid,
  specks,
  times,
  toasted,
  tube,
  upright,
  wall,
} from '../kit';

export const openTamale = upright('corn-husk', '#f0bf62', 60, ({colour, random}) => [
  solid(leafShape(164, 66), '#e9d7a0', 2),
  line(times(7, (i) => `M-80 0Q-10 ${(i - 3) * 18} 80 0`).join(''), '#c2a763', 0.9, 0.7),
  slab(box(84, 34, 12), colour, darker(colour), 4),
  line('M-36 -9H26M-38 -2H26M-38 5H26M-34 11H26', darker(colour), 1, 0.5),
  solid(oval(9, 16, 35, 0), lighter(colour), 0.5),
  move(browned(random, blob(random, 6, 11, 0.2), '#bd3a1b', 6), 35, 0),
]);

export const tiedTamale = upright('corn-husk', '#e6cc86', 60, ({colour}) => [
  solid(
    'M-60 -14Q-60 -21 -48 -21H24Q40 -18 48 -5L70 -15L66 0L71 14L48 5Q40 18 24 21H-48Q-60 21 -60 14Z',
    colour,
    2,
  ),
  line(
    times(7, (i) => `M-58 ${(i - 3) * 5.5}H24L48 ${i - 3}L67 ${(i - 3) * 4}`).join(''),
    darker(colour, 0.3),
    0.8,
    0.6,
  ),
  tube('M47 -7V7M-14 -21V21M-14 0l-10 -9M-14 0l11 -8', '#b99449', 3.5),
]);

export const ricePaperRoll = piece('rice-paper', '#f6f3e4', 46, ({colour}) => {
  const path = box(98, 33, 15);
  return [
    solid(path, colour, 2),
    clipped(path, [
      tube('M-46 9H46', '#8cc24c', 8),
      tube('M-44 -10L44 -7M-42 2L44 4', '#f28a24', 3.6),
      [-28, 0, 28].map((x) =>
        move(
          [solid(leafShape(25, 18), '#2f8a35', 0.3), line('M-10 0H10', '#b9e0a0', 0.9)],
          x,
          -2,
          -30,
        ),
      ),
      flat(path, colour, 0.28),
    ]),
    line('M-36 -12H30', '#ffffff', 2, 0.75),
  ];
});

export const vegetableMaki = upright('nori-sheet', '#22301f', 24, ({colour, random}) => [
  slab(circle(23), colour, '#141c13', 6),
  shaded(circle(20), '#f1ead8'),
  line(
    times(
      46,
      (i) => `M${polar(i * 47, random(12, 17)).join()}l${polar(random(0, 360), 2.4).join()}`,
    ).join(''),
    '#ffffff',
    2.2,
  ),
  solid(box(10, 10, 2, -4, -5), '#f28a24', 0.4),
  solid(box(9, 11, 3, 5.5, -2), '#4f9d35', 0.4),
  solid(oval(8, 5, -1, 6), '#bcd65c', 0.4),
]);

export const splitBakedPotato = upright('potato', '#bb8042', 60, ({colour, random}) => [
  browned(random, blob(random, 64, 42, 0.04, 12), colour, 62, 40),
  solid(blob(random, 50, 29, 0.14, 20), '#fbeab4', 0.6),
  times(16, () =>
    move(solid(blob(random, 9, 7, 0.2), '#fdf0c4', 0.7), ...pointWithin(random, 42, 22)),
  ),
]);

/** From the side, wearing its lid. */
export const lidStuffedTomato = upright('tomato', '#dc3420', 36, ({colour, random}) => [
  solid('M-31 -12C-50 44 50 44 31 -12Z', colour, 2.5),
  line('M-18 2q-3 14 4 23M18 2q3 14 -4 23', darker(colour), 1.3, 0.6),
  gloss(20, -12, 16),
  move(
    [
      browned(random, blob(random, 31, 16, 0.1, 16), '#a0622f', 30, 15),
      specks(random, 16, 28, 13, '#4f8d2c', 1.1),
      specks(random, 24, 28, 13, '#e0b070', 1.2),
    ],
    0,
    -12,
  ),
  move(
    [
      solid('M-24 3C-22 -19 22 -19 24 3Q0 11 -24 3Z', colour),
      gloss(14, -5, 1),
      tube('M0 -10l-9 2M0 -10l9 3M0 -10l-2 6M0 -10l2 -8', '#4a7a2a', 2.6),
    ],
    3,
    -27,
    8,
  ),
]);

export const causaTower = upright('potato', '#f8c934', 60, ({colour, random}) => {
  const tier = (top: number, height: number, tone: string): Art => [
    wall(`M-54 ${top}v${height}c0 26 108 26 108 0v${-height}Z`, tone),
    shaded(oval(54, 19, 0, top), lighter(tone, 0.15)),
  ];
  return [
    glow(5, 46, 70, 24, '#3a1604', 0.55),
    tier(20, 20, colour),
    tier(7, 13, '#8fbd45'),
    tier(-11, 18, '#ecd0b4'),
    times(26, (i) =>
      move(
        solid(blob(random, 4, 2.4, 0.2), i % 4 ? '#d9ab8c' : '#9a4a7c', 0.3),
        ...polar(8 + i * 6.5, 53, random(8, 25)),
      ),
    ),
    tier(-31, 20, colour),
  ];
});

/** A pleated half moon: a gyoza, or an empanada in a darker colour. */
export const dumpling = piece('', '#f5e2b5', 25, ({colour, random}) => {
  const path = 'M-28 9C-26 -24 26 -24 28 9Q0 19 -28 9Z';
  return [
    solid(path, colour, 1.8),
    clipped(path, move(mottle(random, 7, 18, 4, toasted(colour, 0.7), 10), 0, 9)),
    tube('M-27 8C-25 -22 25 -22 27 8', colour, 4.5),
    line(
      times(7, (i) => `M${polar(200 + i * 23, 26, 16).join()}q3 3 ${5 - i * 1.3} 9`).join(''),
      darker(colour, 0.3),
      1.1,
      0.7,
    ),
  ];
});

/** Half a pepper from above. `accent` is the grain heaped in it. */
export const bulgurPepper = upright(
  'red-bell-pepper',
  '#d5301c',
  36,
  ({colour, accent = '#dfa95a', random}) => {
    const path =
      'M0 -32C16 -44 34 -34 32 -10C31 14 26 38 12 38Q4 38 0 34Q-4 38 -12 38C-26 38 -31 14 -32 -10C-34 -34 -16 -44 0 -32Z';
    return [
      tube('M0 -32q-1 -10 6 -15', '#4f8a2c', 7),
      solid(path, colour, 2.4),
      line('M-27 -22q3 -11 13 -11', '#ffffff', 1.8, 0.55),
      solid(blob(random, 23, 29, 0.06, 18), accent),
      [darker(accent, 0.3), lighter(accent, 0.5), lighter(accent, 0.2)].map((tone) =>
        specks(random, 55, 22, 28, tone, 1.4, 1),
      ),
    ];
  },
);

export const vineLeafRoll = piece('grape-leaves', '#5c7030', 24, ({colour, random}) => {
  const path = box(50, 21, 10);
  return [
    solid(path, colour, 2),
    clipped(path, [
      mottle(random, 5, 22, 8, darker(colour, 0.5), 8),
      line(
        'M-6 -11Q2 0 -2 11M-3 -6L-16 2M-1 0L-12 9M-3 -6L12 -1M-1 1L14 8',
        lighter(colour, 0.4),
        0.9,
        0.8,
      ),
      line('M-17 -11q-4 11 0 22M18 -11q4 11 0 22', darker(colour, 0.5), 1, 0.6),
    ]),
    line('M-16 -6H8', '#ffffff', 1.6, 0.4),
  ];
});

export const noriOnigiri = upright('nori-sheet', '#fdfbf3', 42, ({colour, accent, random}) => [
  slab(
    'M-14 -34Q0 -50 14 -34Q34 -8 42 16Q46 38 22 38H-22Q-46 38 -42 16Q-34 -8 -14 -34Z',
    colour,
    '#ddd4c0',
    4,
  ),
  line(
    evenPoints(random, 60, {rx: 31, ry: 31})
      .map(([x, y]) => `M${x} ${y + 5}l${polar(random(0, 360), 3).join()}`)
      .join(''),
    '#e2d9c4',
    1.5,
  ),
  solid(box(36, 34, 2, 0, 23), '#20301f', 0.5),
  accent
    ? move(
        [
          solid(blob(random, 12, 9, 0.2, 12), accent, 0.4),
          specks(random, 12, 9, 6, darker(accent), 1.2),
        ],
        0,
        -14,
      )
    : '',
]);
