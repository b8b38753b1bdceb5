import {
  around,
  type Art,
  blob,
  box,
  browned,
  circle,
  clipped,
  darker,
  flat,
  gloss,
  glow,
  leafShape,
  lighter,
  line,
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

export const squareRaviolo = piece('ricotta', '#f5d57e', 24, ({colour}) => [
  solid(box(42, 42, 2), colour),
  around(4, () => [
    flat(times(7, (i) => circle(2.8, i * 6 - 18, -21)).join(''), colour),
    line(times(7, (i) => `M${i * 6 - 15} -22v5`).join(''), darker(colour), 0.9, 0.7),
  ]),
  solid(circle(13), lighter(colour, 0.12), 1.6),
  glow(1, 1, 11, 11, '#7ea347', 0.45),
  gloss(12),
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

export const splitFalafel = piece('dried-chickpeas', '#8e5220', 17, ({colour, random}) => [
  browned(random, blob(random, 17, 17, 0.06, 14), colour, 17),
  shaded(blob(random, 13, 13, 0.08), '#8fae3e'),
  specks(random, 30, 12, 12, '#3f7429', 1),
  specks(random, 22, 12, 12, '#e3d88a', 1),
]);
