import {
  around,
  type Art,
  blob,
  cast,
  circle,
  clipped,
  cover,
  type CoverBrush,
  darker,
  evenPoints,
  flat,
  gloss,
  glow,
  lighter,
  line,
  move,
  oval,
  piece,
  pointWithin,
  polar,
  shaded,
  shadow,
  solid,
  times,
  toasted,
} from '../kit';

/** Short strokes in a few batches, which is far quicker than a shape for each grain. */
const granules =
  (length: number, width: number) =>
  ({path, colour, accent, random, rx, ry, size}: CoverBrush): Art => {
    const count = Math.min(480, (rx * ry * 0.9) / ((length + width) * width * size * size));
    const batch = (tone: string): Art => {
      const strokes = times(
        count,
        () =>
          `M${pointWithin(random, rx - 1, ry - 1).join()}l${polar(random(0, 360), length * size).join()}`,
      ).join('');
      return [
        cast(0.7, line(strokes, darker(colour, 0.4), width * size + 0.3, 0.3)),
        line(strokes, tone, width * size),
      ];
    };
    return [
      shadow(path, 1.8),
      shaded(path, darker(colour, 0.06)),
      [colour, accent ?? lighter(colour, 0.2), lighter(colour, 0.4)].map(batch),
      clipped(path, glow(rx * 0.6, ry * 0.7, rx, ry * 0.8, darker(colour, 0.5), 0.22)),
    ];
  };

export const rice = cover(
  'rice basmati-rice jasmine-rice cooked-rice risotto-rice short-grain-rice glutinous-rice flattened-rice orzo',
  '#f8f1df',
  granules(4.6, 2.8),
);

export const grains = cover(
  'couscous bulgur quinoa pearl-barley oats polenta semolina brown-lentils green-lentils red-lentils small-pasta',
  '#e9c878',
  granules(0.8, 3.2),
);

export const crumbs = cover('', '#dda04b', granules(1.6, 4.6));

export const beans = piece(
  'kidney-beans black-beans dried-black-beans white-beans dried-large-white-beans canned-fava-beans',
  '#862b22',
  5.5,
  ({colour}) => [
    solid('M-6 0C-6 -6 6 -6 6 0C6 5 2 2.5 0 2.5S-6 5 -6 0Z', colour, 0.8),
    line('M-3 -2q2 -1.3 4 -1', '#ffffff', 0.9, 0.55),
  ],
);

export const chickpeas = piece('chickpeas dried-chickpeas', '#e5b663', 5, ({colour, random}) => [
  solid(blob(random, 4.6, 4.3, 0.08, 7), colour, 0.8),
  line('M1 -3q2 3 0 6', darker(colour), 0.5, 0.7),
]);

export const peas = piece('peas edamame capers', '#6db738', 3.5, ({colour}) => [
  solid(circle(3.3), colour, 0.7),
  gloss(3.3),
]);

export const corn = piece('corn hominy', '#fbcd3a', 3.5, ({colour}) =>
  solid('M-3 -2.6Q0 -4 3 -2.6L2.2 3H-2.2Z', colour, 0.7),
);

export const poppedCorn = piece('popcorn-kernels', '#fdf3d2', 11, ({colour, random}) => [
  around(4, () => solid(circle(random(4.5, 6.5), 5.5, random(-1, 1)), colour, 0.6)),
  glow(0, 0, 7, 7, '#f3b62f', 0.8),
  shaded(circle(4, -1, -2), '#fffcf0'),
]);

export const edamamePod = piece('edamame-pods', '#72b03a', 26, ({colour}) => [
  solid('M-28 2Q-22 -9 -10 -6Q0 -12 9 -6Q20 -9 29 -3Q22 10 10 7Q0 11 -9 7Q-20 11 -28 2Z', colour),
  [-16, 0, 16].map((x) => glow(x, -1, 7, 5.5, lighter(colour, 0.5), 0.9)),
]);

export const lentils = cover(
  'green-lentils brown-lentils',
  '#8a7a3c',
  ({path, colour, random, rx, ry, size}) => [
    solid(path, darker(colour, 0.3), 1.6),
    [darker(colour, 0.12), toasted(colour, 0.25), colour, lighter(colour, 0.18)].map((tone) => {
      const points = evenPoints(random, (rx * ry) / 75 / size ** 2, {rx: rx - 3, ry: ry - 3});
      const discs = (radius: number): string =>
        points.map((point) => circle(radius * size, ...point)).join('');
      return [
        cast(1, flat(discs(4.5), darker(colour, 0.6), 0.6)),
        flat(discs(4.2), tone),
        cast(-1.3, flat(discs(1.8), lighter(tone, 0.4), 0.6)),
      ];
    }),
  ],
);

/** Oats baked into a cluster. */
export const oatCluster = piece('oats', '#dda552', 11, ({colour, random}) => [
  solid(blob(random, 11, 9, 0.25, 14), toasted(colour, 0.3)),
  evenPoints(random, 8, {rx: 8, ry: 6}).map((point, i) =>
    move(
      [
        flat(oval(3, 2), lighter(colour, 0.1 + (i % 3) * 0.2)),
        line('M-2 0h4', toasted(colour, 0.4), 0.5),
      ],
      ...point,
      random(0, 180),
    ),
  ),
]);
