import {
  type Art,
  box,
  clipped,
  darker,
  flat,
  glow,
  hollow,
  lighter,
  line,
  move,
  oval,
  polar,
  type Setting,
  shaded,
  times,
  tube,
  vessel,
  wall,
} from '../kit';

const GLASS = '#cfe4ec';

const ground = (y: number, rx: number): Art => glow(4, y, rx, rx * 0.17, '#2a1608', 0.4);

const EDGE = '#8fb0bf';

/** A glass whose sides run from the lip at `top` down to `bottom`, with `under` as its foot. */
const glass = (
  colour: string,
  sides: string,
  lip: number,
  top: number,
  bottom: number,
  under: Art,
  shine: string,
): Setting => {
  const outline = `M${-lip} ${top}${sides}A${lip} ${lip * 0.17} 0 0 0 ${-lip} ${top}Z`;
  const rim = oval(lip, lip * 0.17, 0, top);
  return {
    back: [under, flat(outline, colour, 0.35)],
    front: [
      line(outline, '#ffffff', 4, 0.45),
      line(outline, EDGE, 1.1, 0.9),
      line(rim, EDGE, 2.2, 0.7),
      line(rim, '#ffffff', 1.2),
      line(shine, '#ffffff', 4.5, 0.45),
    ],
    area: {x: 0, y: (top + bottom) / 2, rx: lip + 8, ry: (bottom - top) / 2, square: true},
    mouth: {x: 0, y: top, rx: lip - 1, ry: lip * 0.17},
    // Open above, for a straw or a stalk to lean out.
    clip: `M${-lip} ${top}${sides}l${(top + 100) * 0.9} ${-100 - top}H${-lip - (top + 100) * 0.9}Z`,
  };
};

const foot = (path: string, colour: string): Art => [
  wall(path, colour, 0.85),
  line(path, EDGE, 1, 0.8),
];

const stem = (from: number, colour: string): Art => [
  ground(89, 50),
  foot(oval(34, 6.5, 0, 86), colour),
  foot(
    `M-9 ${from - 2}Q-3 ${from + 4} -3 ${from + 14}V76Q-3 84 -10 86H10Q3 84 3 76V${from + 14}Q3 ${from + 4} 9 ${from - 2}Z`,
    colour,
  ),
];

/** An opaque vessel seen a little from above, whose food lies in its opening and may rise from it. */
const china = (
  colour: string,
  sides: string,
  rx: number,
  ry: number,
  y: number,
  behind: Art,
): Setting => ({
  back: [
    behind,
    wall(`M${-rx} ${y}${sides}Z`, colour),
    flat(oval(rx, ry, 0, y), lighter(colour, 0.45)),
    shaded(oval(rx - 3.5, ry - 3, 0, y), '#f3ead8'),
    hollow(oval(rx - 3.5, ry - 3, 0, y)),
    clipped(
      `M${-rx} ${y}${sides}Z`,
      line(`M${-rx * 0.8} ${y + ry * 0.6 + 12}q2 14 11 26`, '#ffffff', 4, 0.35),
    ),
  ],
  area: {x: 0, y: y + 3, rx: rx - 7, ry: ry - 6},
  outline: oval(rx - 7, ry - 6),
  clip: `M${3.5 - rx} -100V${y}A${rx - 3.5} ${ry - 3} 0 0 0 ${rx - 3.5} ${y}V-100Z`,
});

const dish = (colour: string, rx: number, ry: number, y: number): Art => [
  glow(2, y + 12, rx + 3, ry + 2, '#2a1608', 0.45),
  wall(oval(rx, ry, 0, y + 4), darker(colour, 0.14)),
  flat(oval(rx, ry, 0, y), colour),
  hollow(oval(rx * 0.8, ry * 0.76, 0, y), 1.5),
  line(oval(rx, ry, 0, y), darker(colour, 0.15), 0.7),
];

export const tallGlass = vessel(GLASS, (colour) =>
  glass(
    colour,
    'L-37 76Q0 88 37 76L46 -64',
    46,
    -64,
    83,
    [ground(89, 58), foot('M-37 74L-36 86Q0 98 36 86L37 74Z', colour)],
    'M-35 -44L-28 66',
  ),
);

export const shortGlass = vessel(GLASS, (colour) =>
  glass(
    colour,
    'L-53 60Q0 78 53 60L61 -44',
    61,
    -44,
    70,
    [ground(81, 78), foot('M-53 58L-52 75Q0 94 52 75L53 58Z', colour)],
    'M-48 -22L-42 52',
  ),
);

export const wineGlass = vessel(GLASS, (colour) =>
  glass(
    colour,
    'C-62 -20 -46 30 0 32C46 30 62 -20 44 -70',
    44,
    -70,
    32,
    stem(31, colour),
    'M-37 -50Q-45 -14 -28 10',
  ),
);

export const coupe = vessel(GLASS, (colour) =>
  glass(
    colour,
    'C-70 -4 -30 16 0 17C30 16 70 -4 70 -50',
    70,
    -50,
    17,
    stem(16, colour),
    'M-57 -30Q-50 -8 -30 2',
  ),
);

export const jar = vessel(GLASS, (colour) => {
  const setting = glass(
    colour,
    'V-40Q-57 -36 -57 -22V68Q-57 88 0 88Q57 88 57 68V-22Q57 -36 49 -40V-56',
    49,
    -56,
    88,
    ground(87, 76),
    'M-45 -20V64',
  );
  return {
    ...setting,
    front: [
      setting.front ?? '',
      line('M-50 -49Q0 -33 50 -49M-50 -42Q0 -26 50 -42', '#ffffff', 2, 0.6),
    ],
  };
});

export const glassMug = vessel(GLASS, (colour) =>
  glass(
    colour,
    'V62Q-50 84 0 84Q50 84 50 62V-52',
    50,
    -52,
    84,
    [
      ground(84, 70),
      line('M53 -26C94 -30 94 48 53 48', EDGE, 11),
      line('M53 -26C94 -30 94 48 53 48', lighter(colour), 8.5),
    ],
    'M-39 -30V58',
  ),
);

export const mug = vessel('#d1503a', (colour) =>
  china(colour, 'V52C-58 92 58 92 58 52V-38', 58, 28, -38, [
    ground(79, 80),
    tube('M56 -14C98 -22 98 52 56 48', colour, 12),
  ]),
);

export const cup = vessel('#fbf9f4', (colour) =>
  china(colour, 'C-66 30 -40 62 0 62C40 62 66 30 66 -26', 66, 34, -26, [
    dish(colour, 92, 32, 48),
    glow(4, 58, 52, 14, '#2a1608', 0.4),
    tube('M62 -8C98 -18 94 34 48 34', colour, 9),
  ]),
);

export const sideBowl = vessel('#1f8583', (colour) =>
  china(colour, 'C-90 46 -52 80 0 80C52 80 90 46 90 -12', 90, 48, -12, [
    ground(84, 72),
    wall(box(70, 16, 7, 0, 77), darker(colour, 0.2)),
  ]),
);

export const sidePlate = vessel('#fbf9f4', (colour) => ({
  back: dish(colour, 95, 42, 38),
  area: {x: 0, y: 38, rx: 74, ry: 30},
}));

/** A low, footed dish, which leaves room above it for a tall heap. */
export const sundaeDish = vessel('#cfe4ec', (colour) => {
  const bowl = 'M-72 -2C-70 44 -34 60 0 60S70 44 72 -2';
  const front = `${bowl}Q0 26 -72 -2Z`;
  const foot = 'M-12 58Q-4 74 -34 84Q0 98 34 84Q4 74 12 58Z';
  return {
    back: [
      glow(4, 88, 54, 9, '#2a1608', 0.4),
      wall(foot, colour),
      line(foot, darker(colour), 1),
      flat(`${bowl}Q0 -26 -72 -2Z`, colour, 0.7),
    ],
    front: [
      flat(front, colour, 0.16),
      line(front, darker(colour), 1.4),
      line('M-72 -2Q0 26 72 -2', '#ffffff', 2.4, 0.85),
      line('M-58 16Q-52 38 -32 46', '#ffffff', 4, 0.5),
    ],
    area: {x: 0, y: 29, rx: 76, ry: 31},
    clip: `${bowl}V-100H-72Z`,
  };
});

export const crock = vessel('#9c4a24', (colour) => {
  const setting = china(colour, 'C-92 30 -70 78 0 78C70 78 92 30 76 -16', 76, 40, -16, [
    ground(76, 84),
    [-1, 1].map((side) =>
      tube(`M${side * 74} 2C${side * 100} -4 ${side * 100} 28 ${side * 74} 30`, colour, 9),
    ),
  ]);
  return {
    ...setting,
    back: [setting.back, line('M-74 34Q0 80 74 34', lighter(colour, 0.6), 3, 0.8)],
  };
});

export const flutedRamekin = vessel('#fbf9f4', (colour) => {
  const setting = china(colour, 'L-76 42C-70 94 70 94 76 42L82 -12', 82, 46, -12, ground(76, 92));
  const flutes = times(13, (i) => {
    const [x, y] = polar(24 + i * 11, 79, 44);
    return `M${x} ${y - 2}l${x * -0.06} 34`;
  });
  return {...setting, back: [setting.back, line(flutes.join(''), darker(colour, 0.3), 2.4, 0.5)]};
});

/** Open, with its lid standing behind it. */
export const tagine = vessel('#c4622f', (colour) => {
  const cone = 'M-70 10Q-22 -30 -10 -74H10Q22 -30 70 10Z';
  return china(colour, 'C-88 68 -50 88 0 88C50 88 88 68 93 32', 93, 42, 32, [
    ground(86, 80),
    move(
      [
        wall(cone, colour),
        clipped(cone, [
          line('M-50 -30Q0 -12 50 -30', '#1f7583', 15),
          line(
            `M-36 -22${times(6, (i) => `l6 ${i < 3 ? -5 : -7}l6 ${i < 3 ? 7 : 5}`).join('')}`,
            '#fbeecb',
            1.8,
          ),
          line('M-30 -52Q0 -42 30 -52', '#fbeecb', 2.4),
        ]),
        wall(box(30, 13, 6, 0, -77), darker(colour, 0.12)),
      ],
      10,
      -8,
      8,
    ),
  ]);
});
