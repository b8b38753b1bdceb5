import {
  arc,
  type Art,
  blob,
  box,
  browned,
  cast,
  clipped,
  cover,
  darker,
  evenPoints,
  gloss,
  glow,
  heaped,
  lighter,
  line,
  mottle,
  move,
  piece,
  polar,
  slab,
  smooth,
  solid,
  specks,
  times,
  toasted,
} from '../kit';

/** Flat ribbons, in loose loops. */
export const ribbonNest = cover(
  'tagliatelle egg-noodles',
  '#f6dc96',
  ({colour, random, rx, ry}) => {
    const reach = Math.min(rx, ry) * 0.44;
    const loop = (): Art => {
      const path = arc(reach * random(0.75, 1), 0, random(190, 260));
      return [
        cast(1.4, line(path, darker(colour, 0.6), 9, 0.35)),
        line(path, darker(colour, 0.2), 8.4),
        line(path, lighter(colour, random(0, 0.3)), 7),
      ];
    };
    const points = heaped(evenPoints(random, 8 + rx / 2.6, {rx: rx - reach, ry: ry - reach}));
    return [
      solid(blob(random, rx * 0.86, ry * 0.86, 0.04), darker(colour, 0.14), 2),
      points.map((point) => move(loop(), ...point, random(0, 360), 1.1, 0.85)),
    ];
  },
);

/** A thin cutlet with a ragged edge. `accent` is the colour of its crumbs, if it has any. */
export const poundedCutlet = piece('chicken-breast', '#e3a040', 44, ({colour, accent, random}) => {
  const path = smooth(
    times(40, (i) => {
      const reach = 1 + Math.sin(i * 0.47 + 1) * 0.09 + random(-0.035, 0.035);
      return polar(i * 9, 46 * reach, 27 * reach);
    }),
  );
  return [
    slab(path, colour, toasted(colour, 0.8), 2.4),
    clipped(path, [
      mottle(random, 18, 46, 27, toasted(colour, 0.75), 9, 0.6),
      line(path, toasted(colour, 0.8), 4, 0.4),
      !!accent && [
        specks(random, 130, 48, 29, toasted(colour, 0.8), 0.9, 0.6),
        specks(random, 150, 48, 29, accent, 0.9),
      ],
    ]),
  ];
});

/** A clump of braised meat, coming apart along its grain. */
export const pulledClump = piece(
  'pork-shoulder stewing-beef chicken-breast cooked-chicken',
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

export const stewedZucchini = piece('zucchini', '#e6dc8c', 12, ({colour, random}) => {
  const path = 'M-13 4C-14 -15 14 -15 13 4Q0 7 -13 4Z';
  return [
    slab(path, colour, darker(colour, 0.25), 3),
    glow(random(-3, 3), -2, 8, 5, '#d08a2c', 0.6),
    line('M-13 4C-14 -15 14 -15 13 4', '#3f7a2c', 2.6),
  ];
});

/** `accent` is the skin. */
export const stewedEggplant = piece(
  'eggplant',
  '#dcb068',
  11,
  ({colour, accent = '#4a2048', random}) => [
    solid(box(21, 19, 5), accent, 1.6),
    browned(random, box(20, 10, 3, 0, 5), colour, 9, 6),
    line('M-6 -6h9', '#ffffff', 1.3, 0.45),
  ],
);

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
