import {
  blob,
  browned,
  CHICKEN,
  clipped,
  darker,
  glow,
  grillMarks,
  hunk,
  lighter,
  line,
  mottle,
  oval,
  piece,
  polar,
  shaded,
  slab,
  smooth,
  solid,
  times,
  toasted,
  tube,
} from '../kit';

const RED_MEAT =
  'sirloin stewing-beef lamb-shoulder pork-shoulder pork-belly pork-tenderloin pork-chop';

export const meat = piece(RED_MEAT, '#8a4524', 12, ({colour, random}) => [
  browned(random, hunk(random, 12, 10.5), colour, 12, 10),
  line('M-6 -4q5 -2 11 0M-7 1q6 -2 13 0M-4 5q4 -1 8 0', darker(colour, 0.5), 0.7, 0.5),
]);

/** Sliced thin and seared, so that its edges curl. */
export const meatStrip = piece(`${RED_MEAT} ${CHICKEN}`, '#8f4a26', 15, ({colour, random}) => {
  const bend = random(-5, 5);
  const path = `M-17 -4L-13 -7Q-5 ${bend - 9} 2 -6T16 -7L18 -1L15 5Q7 ${bend + 3} 0 6T-16 5Z`;
  return [
    slab(path, colour, darker(colour, 0.4), 1.6),
    clipped(path, [
      mottle(random, 4, 15, 5, darker(colour, 0.6), 5, 0.7),
      line('M-10 -6l-2 11M-3 -7l-2 12M4 -6l-2 11M11 -6l-2 10', lighter(colour, 0.3), 0.9, 0.6),
    ]),
  ];
});

/** `accent` is the inside: pink for beef, cream for chicken or pork. */
export const meatSlice = piece(
  `${RED_MEAT} ${CHICKEN}`,
  '#733619',
  20,
  ({colour, accent = '#d9766a', random}) => [
    solid(blob(random, 24, 9, 0.05, 10), colour),
    shaded(oval(21, 6.2, 0, -1), lighter(accent, 0.25)),
    glow(0, -1, 18, 5, accent, 1),
    line('M-12 -4l3 6M-4 -5l3 8M4 -5l3 8M12 -4l2 5', lighter(accent, 0.5), 0.6, 0.5),
  ],
);

/** A clump of braised meat, coming apart along its grain. */
export const shreds = piece(
  `${RED_MEAT} ${CHICKEN} canned-tuna`,
  '#b9702f',
  15,
  ({colour, random}) => {
    const path = smooth(
      times(18, (i) => polar(i * 20, i % 2 ? random(10, 14) : random(17, 23), random(7, 9))),
    );
    return [
      browned(random, path, colour, 15, 7),
      line('M-13 -3q10 -3 22 -1M-11 3q10 2 23 -1', darker(colour, 0.5), 0.9, 0.6),
      line('M-12 0q10 -2 24 -1M-7 5h12', lighter(colour, 0.4), 1.1, 0.7),
    ];
  },
);

export const steak = piece(`${RED_MEAT} ${CHICKEN}`, '#8d4522', 40, ({colour, random}) => {
  const path =
    'M-42 0C-44 -26 -10 -30 14 -25C48 -22 50 14 28 21C10 26 0 18 -14 24C-32 29 -41 16 -42 0Z';
  return [
    slab(path, colour, darker(colour, 0.4), 4),
    browned(random, path, colour, 42, 26),
    grillMarks(path, 13),
  ];
});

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
