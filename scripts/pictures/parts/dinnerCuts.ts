import {
  type Art,
  blob,
  box,
  browned,
  clipped,
  darker,
  glow,
  grillMarks,
  lighter,
  line,
  mottle,
  move,
  oval,
  piece,
  shaded,
  shadow,
  slab,
  solid,
  specks,
  times,
  toasted,
  tube,
  upright,
} from '../kit';

export const crispThigh = piece(
  'chicken-thigh bone-in-chicken-thigh chicken-breast',
  '#d88f3a',
  26,
  ({colour, accent = toasted(colour, 0.8), random}) => {
    const path = 'M-28 2C-30 -18 -8 -24 10 -19C26 -16 32 -4 27 8C22 20 6 19 -6 21S-27 16 -28 2Z';
    return [
      shadow(path, 3),
      browned(random, path, colour, 27, 20),
      clipped(path, [
        mottle(random, 9, 24, 16, accent, 6, 0.75),
        line('M-20 -6q8 -8 18 -6M-16 6q12 -8 26 -5M2 12q10 0 17 -8', darker(colour, 0.45), 1, 0.45),
      ]),
      line('M-19 -9q8 -7 17 -6M-8 0q8 -3 15 -2', '#fff3d6', 1.3, 0.55),
    ];
  },
);

export const boneInChop = piece('pork-chop', '#dda35a', 44, ({colour, random}) => {
  const path = 'M-40 -4C-42 -34 0 -36 22 -20Q32 -12 44 -10L44 2Q28 6 20 18C4 38 -38 30 -40 -4Z';
  return [
    slab(path, colour, darker(colour, 0.3), 5),
    browned(random, path, colour, 38, 28),
    clipped(path, [glow(-10, 0, 28, 22, '#9c4a14', 0.7), line(path, '#f6dca4', 7, 0.7)]),
    grillMarks(oval(25, 19, -10, 0), 13),
    tube('M-8 -29Q14 -26 28 -14Q38 -7 58 -6', '#f3e4c4', 7),
  ];
});

/** A cutlet cut into strips, which show the white meat. `accent` is the crust or the skin. */
export const carvedCutlet = piece(
  'chicken-breast chicken-thigh',
  '#fbeedb',
  50,
  ({colour, accent = '#dd9635', random}) =>
    times(6, (i) => {
      const height = 54 - (i - 2.5) ** 2 * 3.2;
      const crust = box(13, height, 4, -2, 0);
      return move(
        [
          solid(box(17, height - 2, 4, 1, 0), colour, 1.6),
          browned(random, crust, accent, 7, height / 2),
          specks(random, 24, 6, height / 2, lighter(accent, 0.55), 0.9),
        ],
        40 - i * 16.5,
        0,
        6 + random(-3, 3),
      );
    }),
);

/** A slice of poached breast under its smooth outside. */
export const poachedSlice = piece('chicken-breast', '#f9ead6', 22, ({colour}) => [
  solid('M-25 5C-25 -14 25 -14 25 5Q0 12 -25 5Z', colour, 1.4),
  line('M-24 3C-22 -12 22 -12 24 3', '#e9c07c', 2.6),
  line('M-12 -2l3 7M-3 -4l3 9M7 -3l3 8', darker(colour, 0.15), 0.7, 0.7),
]);

export const searedMedallion = piece('pork-tenderloin', '#dba868', 21, ({colour, random}) => {
  const path = blob(random, 21, 18, 0.06, 10);
  return [
    slab(path, colour, darker(colour, 0.3), 5),
    browned(random, path, colour, 20, 17),
    glow(0, 0, 17, 14, toasted(colour, 1), 0.7),
    grillMarks(path, 11),
  ];
});

export const braisedChuck = piece('stewing-beef', '#7a3c20', 46, ({colour, random}) => {
  const path =
    'M-44 -18Q-40 -34 -16 -31T24 -32L30 -24L40 -22L33 -12L45 -6L36 2L44 12L32 16L34 26Q10 34 -14 30Q-42 34 -45 14T-44 -18Z';
  return [
    slab(path, colour, darker(colour, 0.4), 6),
    browned(random, path, colour, 44, 30),
    clipped(path, [
      line(
        times(11, (i) => `M-48 ${i * 6 - 30}q24 ${random(-7, 3)} 48 0t48 0`).join(''),
        darker(colour, 0.6),
        0.9,
        0.5,
      ),
      line('M-20 -32q-8 16 2 28t-4 36M8 -32q8 14 0 30t6 34', darker(colour, 0.8), 2, 0.6),
      tube(
        times(11, (i) => `M${random(14, 26)} ${i * 5 - 25}q12 ${random(-3, 3)} 26 0`).join(''),
        lighter(colour, 0.22),
        3.4,
      ),
    ]),
  ];
});

/** From the side, with two slices cut. `accent` is the glaze. */
export const glazedMeatloaf = upright(
  'ground-beef',
  '#a06c4a',
  66,
  ({colour, accent = '#bd2a18', random}) => {
    const face = 'M-30 24V-8C-30 -30 30 -30 30 -8V24Q0 28 -30 24Z';
    const slice = (): Art => [
      move(solid(face, darker(colour, 0.5), 2), 5, -3),
      move(line('M-29 -10C-26 -29 26 -29 29 -10', accent, 6), 4, -3),
      shaded(face, colour),
      clipped(face, [
        specks(random, 70, 34, 28, darker(colour, 0.4), 1.2),
        specks(random, 40, 34, 28, lighter(colour, 0.45), 1),
      ]),
      tube('M-29 -9C-27 -29 27 -29 29 -9', accent, 5),
    ];
    return [
      browned(random, 'M-20 -20L30 -48Q70 -52 74 -28V0L30 26Z', darker(colour, 0.4), 70, 40),
      solid('M-22 -21L28 -50Q70 -56 75 -28Q70 -16 64 -19T54 -8T42 -6T30 -4Z', accent, 1),
      line('M4 -30L34 -45M22 -28L46 -40', '#ffffff', 1.8, 0.45),
      times(3, (i) => move(slice(), i * -20, i * 12, i * -5)),
    ];
  },
);
