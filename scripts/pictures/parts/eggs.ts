import {
  blob,
  box,
  circle,
  clipped,
  darker,
  flat,
  gloss,
  glow,
  lighter,
  line,
  mottle,
  move,
  piece,
  shaded,
  slab,
  solid,
  specks,
  times,
  toasted,
  upright,
} from '../kit';

export const friedEgg = piece('egg', '#fffdf6', 25, ({colour, random}) => {
  const white = blob(random, 25, 23, 0.12, 11);
  return [
    solid(white, colour, 1),
    line(white, '#dca04c', 1.3, 0.6),
    flat(blob(random, 17), '#ffffff', 0.7),
    solid(circle(10, 1, -1), '#fba916', 1),
    gloss(10, 1, -1),
  ];
});

/** Fried, and cut through so that the yolk runs. */
export const brokenEgg = piece('egg', '#fffdf6', 25, ({colour, random}) => {
  const white = blob(random, 25, 22, 0.14, 13);
  return [
    solid(white, colour, 1),
    line(white, '#d08f3c', 1.8, 0.7),
    line('M-16 -10L14 9', '#d9c8a4', 1),
    solid(
      'M-10 -4C-8 -14 9 -13 10 -2Q11 5 19 7T27 16Q24 22 17 17T6 14Q0 22 -5 15T-10 -4Z',
      '#fba916',
      0.6,
    ),
    gloss(10, 0, -2),
  ];
});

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

export const boiledEgg = piece('egg', '#fffdf6', 15, ({colour, accent = '#f9a81c'}) => [
  slab('M-17 0C-17 -17 18 -15 18 0C18 15 -17 17 -17 0Z', colour, '#e3cfa8'),
  flat(circle(8, -2, 0), lighter(accent, 0.35)),
  shaded(circle(6.2, -2, 0), accent),
  gloss(6, -2, 0),
]);

export const stewedEgg = piece('egg', '#eeb476', 17, ({colour}) => [
  solid('M-17 0C-17 -17 19 -15 19 0C19 15 -17 17 -17 0Z', colour, 2),
  line('M-9 -5Q0 -8 10 -4M-10 2Q0 0 11 3', '#a5381a', 1, 0.6),
  gloss(13),
]);

export const scrambledEgg = piece('egg', '#f9d557', 10, ({colour, random}) => [
  solid(blob(random, 11, 8, 0.28, 11), colour, 1),
  line('M-6 0q3 -5 6 -1t6 -2', lighter(colour, 0.6), 1.6, 0.8),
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

/** A whole round from the side, with a slice gone. */
export const spanishOmelet = upright('potato', '#efb745', 80, ({colour, random}) => {
  const top = 'M0 -8L-34 30C-106 12 -84 -50 0 -50S108 8 46 27Z';
  const cut = 'M-34 30L0 -8L46 27V55L0 22L-34 58Z';
  return [
    solid('M-78 -8V18Q-74 48 -34 58L0 22L46 55Q76 44 79 16V-8Z', toasted(colour, 0.3), 2),
    shaded(cut, '#f8d566'),
    clipped(
      cut,
      times(18, (i) => {
        const x = (i % 6) * 14 - 29 + random(-3, 3);
        return move(
          solid(box(17, 6, 3), '#fdf1c4', 0.4),
          x,
          Math.abs(x) * (x < 0 ? 1.1 : 0.75) + Math.floor(i / 6) * 9 - 2,
          x < 0 ? -45 : 35,
        );
      }),
    ),
    solid(top, colour, 0.5),
    clipped(top, [
      mottle(random, 30, 78, 50, '#c26a16', 12, 0.65),
      mottle(random, 26, 74, 48, '#8e4410', 4, 0.6),
    ]),
  ];
});

/** A wedge of herb omelette, pointing down. */
export const kukuWedge = piece('egg', '#44762a', 34, ({colour, random}) => {
  const path = 'M0 30L-27 -22Q0 -36 27 -22Z';
  return [
    slab(path, colour, '#86b545', 6),
    clipped(path, [
      mottle(random, 9, 24, 26, '#6b5a1c', 8, 0.7),
      specks(random, 60, 26, 30, '#234a1a', 1.2),
      specks(random, 30, 26, 30, '#a9c756', 0.9),
    ]),
  ];
});
