import {
  blob,
  browned,
  clipped,
  darker,
  flat,
  gloss,
  glow,
  lighter,
  line,
  mottle,
  move,
  oval,
  polar,
  shaded,
  solid,
  specks,
  times,
  tube,
  upright,
  wall,
} from '../kit';
import {strawberry} from './fruit';

/** The side of a round cake whose top is centred on the origin. */
const drum = (rx: number, ry: number, height: number, base = rx): string =>
  `M${-rx} 0L${-base} ${height}A${base} ${ry} 0 0 0 ${base} ${height}L${rx} 0Z`;

/** A whole cake with a wedge gone. `accent` is the crumb. */
export const cutRoundCake = upright('', '#dc9a3e', 76, ({colour, accent = '#fbe59a', random}) => {
  const top = 'M0 0L-34 30A74 34 0 1 1 44 27Z';
  const faces = 'M0 0L-34 30V68L0 38L44 65V27Z';
  return [
    glow(4, 44, 84, 34, '#3a1604', 0.35),
    wall('M-74 0V38A74 34 0 0 0 -34 68V0ZM74 0V38A74 34 0 0 1 44 65V0Z', lighter(colour, 0.1)),
    flat(faces, accent),
    flat('M0 0L-34 30V68L0 38Z', darker(accent, 0.14)),
    clipped(faces, move(specks(random, 70, 46, 36, darker(accent, 0.25), 0.9, 0.5), 4, 36)),
    line('M-34 30V68L0 38L44 65V27', colour, 2),
    browned(random, top, colour, 68, 30),
  ];
});

export const basqueCheesecake = upright('cream-cheese', '#5a260e', 70, ({colour, random}) => {
  const top = 'M-72 -6L26 -52Q66 -50 72 -14Q62 0 46 4Z';
  return [
    glow(4, 54, 84, 20, '#3a1604', 0.5),
    solid('M14 -48L24 -72L42 -60L58 -68L66 -48L84 -44L80 -20L86 -8L74 44L40 58Z', '#c99a5e'),
    line('M42 -60L38 -40M66 -48L56 -30M80 -20L72 40', '#8c5a2a', 1.2, 0.6),
    wall('M44 2L72 -16Q76 16 68 42L44 60Z', '#b96c26'),
    shaded('M-72 -6L47 2Q52 30 45 60L-70 46Q-75 20 -72 -6Z', '#fbe6ac'),
    glow(-26, 26, 46, 20, '#fbd270', 0.7),
    line('M-70 46L45 60Q52 30 47 2', '#d6913c', 3),
    line('M-70 -3L46 6', '#d98f35', 6, 0.8),
    solid(top, '#a4551a', 0.6),
    clipped(top, [
      glow(16, -20, 78, 32, colour, 1),
      move(mottle(random, 12, 40, 16, '#2b1208', 14, 0.7), 16, -20),
    ]),
    line('M-30 -19L16 -40', '#ffffff', 2, 0.3),
  ];
});

export const caramelFlan = upright('egg', '#f9d677', 60, ({colour}) => [
  solid(oval(76, 27, 0, 44), '#b85d14', 0.5),
  line('M-66 50Q-54 63 -24 66', '#ffffff', 2, 0.5),
  move(
    [
      wall(drum(45, 22, 58, 59), colour),
      glow(0, 18, 46, 16, '#d98a26', 0.6),
      shaded(
        'M-45 0L-48 16Q-42 22 -37 20L-40 46q4 8 8 0L-28 24Q-14 22 -6 27V38q4 7 8 0V27Q14 22 22 24L26 58q5 8 8 -1L31 21Q42 18 47 12L45 0Z',
        '#bf6616',
      ),
      shaded(oval(45, 19), '#96420e'),
      line('M-34 -3Q-24 -13 0 -13', '#ffffff', 3, 0.55),
    ],
    0,
    -20,
  ),
]);

export const lavaCake = upright('dark-chocolate', '#5b2f1b', 58, ({colour, random}) =>
  move(
    [
      glow(4, 62, 74, 26, '#3a1604', 0.5),
      wall(drum(50, 22, 56, 58), colour),
      shaded(oval(50, 22), lighter(colour, 0.1)),
      specks(random, 70, 46, 19, '#a5714c', 0.8),
      flat('M2 4L-22 20L-27 75L32 73L28 19Z', '#84492a'),
      move(specks(random, 50, 25, 27, '#3a1a0c', 1), 2, 46),
      solid(
        'M2 20C-16 22 -14 46 -20 62C-26 74 -52 72 -50 84C-46 100 50 102 58 84C60 72 30 74 24 60C18 44 20 22 2 20Z',
        '#34150a',
        0.8,
      ),
      line('M-3 30Q-7 52 -13 66M-38 83Q-26 91 -4 91M14 62Q20 78 38 82', '#e9c5a8', 2.4, 0.6),
    ],
    0,
    -28,
  ),
);

export const risenSouffle = upright(
  'egg-white',
  '#f9dc74',
  60,
  ({colour, accent = '#fbf9f4', random}) => [
    glow(4, 72, 72, 20, '#3a1604', 0.45),
    move(
      [
        wall(drum(58, 20, 50, 53), colour),
        move(mottle(random, 14, 44, 12, '#dd9a35', 8, 0.5), 0, 36),
        browned(random, blob(random, 60, 23, 0.04, 22), '#e9ad4b', 54, 20),
        glow(-4, -3, 42, 16, '#ffffff', 0.85),
        specks(random, 90, 48, 18, '#ffffff', 0.8),
      ],
      0,
      -48,
    ),
    wall('M-58 0Q0 34 58 0L54 58A54 20 0 0 1 -54 58Z', accent),
    line(
      times(11, (i) => `M${polar(20 + i * 14, 54, 17).join()}m0 13v44`).join(''),
      darker(accent, 0.25),
      2,
      0.5,
    ),
    tube('M-58 1Q0 35 58 1', accent, 6),
  ],
);

export const pavlovaShell = upright('egg-white', '#f8ead0', 72, ({colour, random}) => [
  glow(4, 38, 84, 26, '#3a1604', 0.45),
  [-1, 1, -0.75, 0.75, -0.45, 0.45, -0.15, 0.15].map((side) =>
    move(
      [
        solid('M-14 18C-22 -2 -6 -14 4 -32C10 -14 20 0 14 18Q0 27 -14 18Z', colour, 1),
        line('M-4 19Q-9 0 3 -22', darker(colour, 0.16), 1.3, 0.7),
      ],
      side * 60,
      32 - side ** 2 * 20,
      side * -8,
    ),
  ),
  solid(blob(random, 60, 25, 0.1, 22), '#fffdf8'),
]);

export const splitShortcake = upright('strawberry', '#e8b35e', 60, ({colour, random}) => [
  move(
    [
      wall(drum(54, 18, 20), colour),
      shaded(oval(54, 18), '#fbe9bc'),
      move(specks(random, 40, 48, 9, darker(colour), 1), 0, 24),
    ],
    0,
    22,
  ),
  solid(
    'M-52 16Q0 0 52 16Q52 30 34 35v12q-4 6 -8 0V37Q0 42 -22 37v8q-4 6 -8 0V35Q-52 30 -52 16Z',
    '#c91f32',
    0.5,
  ),
  [-44, 44, -23, 23, 0].map((x) =>
    move(
      strawberry.draw({colour: '#e02b36', accent: undefined, random}),
      x,
      20 - x ** 2 / 200,
      x / 2,
      1.45,
    ),
  ),
  move(solid(blob(random, 56, 16, 0.14, 22), '#fffdf6'), 0, -7),
  move(
    [
      wall(drum(48, 15, 14), lighter(colour, 0.3)),
      browned(random, blob(random, 50, 20, 0.06, 20), colour, 46, 18),
    ],
    2,
    -35,
    5,
  ),
]);

export const mugCakeDome = upright('cocoa', '#59301c', 56, ({colour, random}) => [
  solid('M-54 4C-62 -24 -34 -46 0 -45C36 -46 62 -24 54 4C44 33 -44 33 -54 4Z', colour),
  move(specks(random, 90, 48, 28, '#2e150a', 1.3), 0, -8),
  move(specks(random, 60, 48, 28, '#98623e', 0.9), 0, -8),
  line('M-42 -8l10 -4l5 -12M24 -26l9 9l12 2M-20 16l10 -6M22 6l10 7', '#2a1208', 2),
  move([solid(blob(random, 23, 13, 0.2), '#2e1309', 0.5), gloss(16)], 0, -12),
]);

/** From the side. `accent` is the filling and the icing. */
export const cakeSlice = upright('', '#5b2e1a', 66, ({colour, accent = '#fbeed5', random}) => [
  glow(6, 46, 76, 20, '#3a1604', 0.5),
  wall('M50 -14Q66 -24 66 -40V22Q66 38 50 48Z', darker(accent, 0.1)),
  shaded('M-66 -28L52 -14V48L-66 34Z', colour),
  move(
    [
      specks(random, 70, 56, 25, darker(colour, 0.45), 1),
      specks(random, 50, 56, 25, lighter(colour), 0.8),
    ],
    -7,
    10,
    7,
  ),
  [-9, 12].map((y) => flat(`M-66 ${y}l118 14v8l-118 -14Z`, accent)),
  wall('M47 -14h6V48l-6 -.7Z', accent),
  solid('M-67 -29L30 -58Q60 -54 66 -40Q66 -22 52 -9L-67 -23Z', accent, 1),
  line('M-64 -28L50 -15', lighter(accent, 0.6), 1.5, 0.7),
]);
