import {
  blob,
  browned,
  cast,
  circle,
  clipped,
  darker,
  flat,
  glow,
  hollow,
  hunk,
  leafShape,
  lighter,
  line,
  mottle,
  move,
  piece,
  polar,
  slab,
  solid,
  specks,
  times,
} from '../kit';

export const salmon = piece('salmon-fillet smoked-salmon', '#f2844b', 38, ({colour, random}) => {
  const path = 'M-42 -12Q-42 -19 -32 -20Q10 -23 38 -15Q45 0 39 15Q0 22 -36 19Q-44 16 -42 -12Z';
  return [
    slab(path, colour, darker(colour, 0.2), 4),
    clipped(path, [
      line(times(9, (i) => `M${i * 10 - 46} -22q12 16 2 44`).join(''), '#ffdcc0', 1.2, 0.75),
      mottle(random, 12, 40, 20, '#a84414', 9, 0.5),
      glow(-10, -9, 24, 5, '#ffffff', 0.4),
    ]),
  ];
});

export const fishFillet = piece(
  'cod-fillet hake-fillet sole-fillet white-fish sea-bream',
  '#f8ecd3',
  36,
  ({colour, accent = '#d9922f', random}) => {
    const path = 'M-40 0C-42 -26 10 -24 42 -5Q45 0 42 5C10 24 -38 26 -40 0Z';
    return [
      slab(path, colour, darker(colour, 0.15), 3),
      clipped(path, [
        mottle(random, 14, 36, 16, accent, 10, 0.55),
        line(
          times(7, (i) => `M${i * 10 - 24} -20q-3 12 -9 20q6 8 9 20`).join(''),
          darker(colour, 0.35),
          0.9,
          0.5,
        ),
      ]),
    ];
  },
);

/** A thick piece of white fish, parting into flakes. `accent` is a crust of spice. */
export const flakyLoin = piece(
  'cod-fillet hake-fillet white-fish',
  '#fffaf0',
  26,
  ({colour, accent, random}) => {
    const path =
      'M-28 -15Q-27 -20 -18 -19L20 -14Q27 -13 28 -6L24 -2L30 2L27 11Q25 15 18 15L-22 19Q-28 19 -27 12Q-24 0 -28 -15Z';
    const seams = times(
      4,
      (i) => `M${i * 11 - 22} -20q${random(5, 9)} 8 9 19q-2 10 ${random(-9, -5)} 21`,
    ).join('');
    return [
      slab(path, accent ?? colour, darker(colour, 0.12), 4),
      clipped(path, [
        accent
          ? [
              mottle(random, 14, 27, 18, darker(accent, 0.9), 7, 0.8),
              specks(random, 40, 27, 18, lighter(accent, 0.4)),
            ]
          : [glow(-4, -3, 26, 15, '#efb654', 0.8), mottle(random, 6, 18, 10, '#c9761f', 4, 0.5)],
        cast(0.8, line(seams, darker(colour, 0.35), 1.2, 0.45)),
        line(seams, colour, 0.9, 0.85),
      ]),
    ];
  },
);

/** Head to the left. `accent` is the flesh, bared where the skin has been lifted. */
export const bakedWholeFish = piece(
  'sea-bream whole-sea-bass',
  '#9fadb5',
  70,
  ({colour, accent, random}) => {
    const body = 'M-76 3C-58 -40 16 -40 56 -7V7C16 38 -56 38 -76 3Z';
    const flesh = 'M-32 -18Q6 -26 38 -6V6Q6 24 -32 18Q-24 0 -32 -18Z';
    const fin = darker(colour, 0.3);
    return [
      solid('M50 -5Q66 -12 82 -27Q73 0 82 27Q66 12 50 5Z', fin),
      line('M57 -3L76 -18M57 0H73M57 3L76 18', lighter(colour), 0.9, 0.7),
      solid(
        'M-34 -24L-24 -39L-18 -34L-10 -40L-4 -33L5 -37L10 -30L20 -31L38 -14ZM8 22L24 32L36 14Z',
        fin,
      ),
      solid(body, colour, 2.4),
      clipped(body, [
        glow(-10, 24, 80, 26, '#fffaf0', 1),
        glow(-10, -30, 80, 18, darker(colour, 0.6), 0.8),
        mottle(random, 16, 56, 22, '#cf8a2e', 11, 0.55),
        line(
          times(40, (i) => `M${(i >> 2) * 8 - 34 + (i % 2) * 4} ${(i % 4) * 10 - 20}q4 4 0 8`).join(
            '',
          ),
          fin,
          0.6,
          0.45,
        ),
      ]),
      accent
        ? [
            solid(flesh, accent, 0.5),
            clipped(
              flesh,
              line(
                times(8, (i) => `M${i * 8 - 18} -24q-2 16 -8 24q6 8 8 24`).join(''),
                darker(accent, 0.3),
                1,
                0.7,
              ),
            ),
          ]
        : times(3, (i) =>
            move(
              [flat(leafShape(38, 8), darker(fin, 0.4)), flat(leafShape(34, 5.5), '#fff6e0')],
              i * 20 - 16,
              -1,
              102,
              1 - i * 0.12,
            ),
          ),
      line('M-46 -22Q-32 0 -46 23M-75 4l9 2', darker(fin, 0.4), 1.5, 0.8),
      solid(circle(5, -58, -5), '#fbf3dc', 0.4),
      flat(circle(2.6, -58, -5), '#2b2729'),
    ];
  },
);

export const saltShell = piece('coarse-salt', '#f7f2e8', 14, ({colour, random}) => {
  const path = hunk(random, 15, 11);
  return [
    slab(path, colour, '#d9ccb4', 3),
    clipped(path, [
      mottle(random, 2, 12, 9, '#e0b872', 9, 0.6),
      specks(random, 14, 14, 10, '#c9bca4', 0.7),
    ]),
  ];
});

/** Baking paper, slit open and twisted at both ends. */
export const papillote = piece('', '#efd9ae', 80, ({colour, random}) => {
  const opening = blob(random, 62, 44, 0.07, 16);
  return [
    [0, 180].map((turn) =>
      move(
        [
          solid('M64 -8L90 -26L86 -12L95 -4L88 6L92 22L64 8Z', colour),
          line('M70 -4L86 -14M70 0H88M70 4L86 14', darker(colour, 0.35), 1, 0.7),
        ],
        0,
        0,
        turn,
      ),
    ),
    browned(
      random,
      'M-78 -6L-60 -42L-34 -52L-14 -62L16 -57L38 -56L62 -38L78 -6V6L60 42L36 52L12 62L-16 57L-40 55L-62 38L-78 6Z',
      colour,
      70,
      54,
    ),
    line(
      times(
        22,
        (i) => `M${polar(i * 16.4, 60, 42).join()}L${polar(i * 16.4 + 5, 72, 56).join()}`,
      ).join(''),
      darker(colour, 0.35),
      1,
      0.6,
    ),
    flat(opening, lighter(colour, 0.3)),
    hollow(opening, 5),
    line(opening, lighter(colour, 0.7), 2.2),
  ];
});

export const anchovyStrip = piece('anchovy', '#96624a', 20, ({colour}) => [
  solid(leafShape(46, 8), colour, 0.8),
  line('M-18 0H18', '#d8c6b6', 1, 0.7),
]);

export const cannedTunaFlake = piece('canned-tuna', '#e0b394', 12, ({colour}) => [
  solid('M-13 -5L-4 -9L3 -7L12 -8L10 -2L14 2L9 7L0 6L-9 9L-10 3Z', colour),
  line('M-5 -8q-4 7 -1 15M2 -7q-4 6 -1 13M8 -7q-3 6 0 13', darker(colour, 0.3), 1, 0.7),
]);
