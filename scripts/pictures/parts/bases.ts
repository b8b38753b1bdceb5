import {
  type Art,
  arc,
  blob,
  cast,
  clipped,
  cover,
  type CoverBrush,
  darker,
  evenPoints,
  flat,
  glow,
  heaped,
  hollow,
  leafShape,
  lighter,
  line,
  mottle,
  move,
  oval,
  pointWithin,
  polar,
  scalloped,
  shaded,
  shadow,
  solid,
  specks,
  times,
  toasted,
  tube,
  circle,
} from '../kit';

const wet = ({random, rx, ry}: CoverBrush, count: number): Art =>
  line(
    times(
      count,
      () => `M${pointWithin(random, rx * 0.85, ry * 0.85).join()}q1.5 -2 ${random(3, 6)} -2`,
    ).join(''),
    '#ffffff',
    1,
    0.4,
  );

export const sauce = cover('', '#d93b20', (brush) => {
  const {path, colour, accent = darker(colour, 0.35), random, rx, ry} = brush;
  return [
    line(path, darker(colour, 0.12), 2.5, 0.6),
    shaded(path, colour),
    clipped(path, [
      mottle(random, rx / 4, rx, ry, accent, 11, 0.45),
      mottle(random, rx / 5, rx, ry, lighter(colour, 0.3), 8, 0.45),
      specks(random, rx / 2, rx, ry, darker(colour, 0.5), 0.7, 0.45),
      wet(brush, rx / 7),
    ]),
  ];
});

export const broth = cover('', '#dca548', ({path, colour, accent = '#ffd970', random, rx, ry}) => {
  const drops = times(rx / 2.5, () =>
    circle(random(0.8, 3), ...pointWithin(random, rx * 0.93, ry * 0.93)),
  ).join('');
  return [
    line(path, colour, 3, 0.45),
    shaded(path, colour),
    flat(drops, accent, 0.4),
    line(drops, lighter(accent), 0.4, 0.5),
    hollow(path),
    glow(-rx * 0.45, -ry * 0.5, rx * 0.35, ry * 0.2, '#ffffff', 0.3),
  ];
});

/** Smooth and set or stirred: a velouté, a custard, a ganache. */
export const puree = cover('', '#f0a23a', ({path, colour, rx, ry}) => [
  line(path, darker(colour, 0.15), 2, 0.7),
  shaded(path, colour),
  move(
    line(arc(84, 195, 250) + arc(58, 20, 100), lighter(colour, 0.6), 3, 0.4),
    0,
    0,
    0,
    rx / 100,
    ry / 100,
  ),
  glow(-rx * 0.35, -ry * 0.4, rx * 0.4, ry * 0.25, '#ffffff', 0.25),
]);

export const mash = cover('', '#f7e3a6', ({path, colour, random, rx, ry}) => {
  const folds = times(7, (i) => {
    const from = random(0, 360);
    return arc(16 + i * 11, from, from + random(110, 200));
  }).join('');
  return [
    solid(path, colour, 2),
    move(
      [
        cast(3, line(folds, darker(colour, 0.25), 7, 0.35)),
        line(folds, colour, 7),
        cast(-2, line(folds, lighter(colour, 0.6), 3.5, 0.7)),
      ],
      0,
      0,
      0,
      rx / 100,
      ry / 100,
    ),
  ];
});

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

export const noodles = cover(
  'spaghetti tagliatelle egg-noodles ramen-noodles rice-noodles rice-vermicelli soba udon',
  '#f3d283',
  ({colour, random, rx, ry, size}) => {
    const reach = Math.min(rx, ry, 60) * 0.42;
    const width = 3.1 * size;
    const twirl = (): Art => {
      const from = random(0, 360);
      return tube(
        times(Math.max(2, (reach * 0.6) / width), (i) =>
          arc(reach - i * (width + 0.2), from + random(-25, 25), from + random(170, 250)),
        ).join(''),
        colour,
        width,
      );
    };
    const points = heaped([...evenPoints(random, 25, {rx: rx - reach, ry: ry - reach}), [0, 0]]);
    return [
      solid(blob(random, rx * 0.86, ry * 0.86, 0.04), darker(colour, 0.25), 2),
      points.map((point) => move(twirl(), ...point, random(0, 360), 1.1, 0.9)),
    ];
  },
);

export const leaves = cover(
  'salad-leaves romaine lettuce-leaf spinach arugula kale bok-choy cabbage napa-cabbage',
  '#74b53e',
  ({colour, random, rx, ry, size}) =>
    heaped(
      evenPoints(random, 4 + (rx * ry) / 190 / size ** 2, {rx: rx - 13 * size, ry: ry - 13 * size}),
    ).map((point, i) => {
      const tone = [darker(colour, 0.25), colour, lighter(colour, 0.28)][i % 3] ?? colour;
      const veins = 'M-18 0Q0 -2 16 0M-9 -1l8 -8M-9 -1l8 8M1 -1l7 -7M1 -1l7 7';
      return move(
        [
          solid(blob(random, 21, 14, 0.17, 20), tone),
          flat(leafShape(32, 9), lighter(tone, 0.5), 0.35),
          line(veins, lighter(tone, 0.6), 1, 0.7),
        ],
        ...point,
        random(0, 360),
        size,
      );
    }),
);

/** A fluted round of pastry. Its filling is a cover with a smaller spread. */
export const crust = cover('', '#e2a652', ({colour, random, rx, ry}) => [
  solid(scalloped(rx - 1, ry - 1, 26, 3), colour, 2),
  times(26, (i) =>
    glow(
      ...polar((360 * (i + 0.5)) / 26, rx - 4, ry - 4),
      5,
      5,
      darker(colour, 0.4),
      random(0.3, 0.7),
    ),
  ),
  tube(oval(rx - 10, ry - 10), lighter(colour, 0.2), 4),
]);

/** A flatbread, a pizza base, a crêpe or an omelette. */
export const dough = cover(
  '',
  '#edc37c',
  ({path, colour, accent = toasted(colour, 0.7), random, rx, ry}) => [
    solid(path, colour, 2),
    clipped(path, [
      line(path, darker(colour, 0.3), 7, 0.3),
      mottle(random, rx / 2, rx, ry, accent, 6, 0.6),
    ]),
  ],
);

export const meltedCheese = cover(
  'mozzarella cheddar gruyere emmental parmesan pecorino reblochon camembert manchego vegetarian-hard-cheese',
  '#f9dc8a',
  (brush) => {
    const {path, colour, random, rx, ry} = brush;
    return [
      solid(path, colour, 0.8),
      clipped(path, [
        line(path, '#c9701f', 8, 0.3),
        mottle(random, rx / 3, rx * 1.15, ry * 1.15, '#e9992d', 17, 0.7),
        mottle(random, rx / 2.2, rx * 1.1, ry * 1.1, '#a44c14', 4.5, 0.8),
        wet(brush, rx / 6),
      ]),
    ];
  },
);
