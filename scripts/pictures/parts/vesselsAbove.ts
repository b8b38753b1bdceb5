import {
  arc,
  type Art,
  box,
  cast,
  circle,
  darker,
  flat,
  hollow,
  line,
  move,
  oval,
  scalloped,
  type Setting,
  shaded,
  shadow,
  times,
  vessel,
} from '../kit';

const CHINA = '#fbf9f4';

const round = (radius: number): {area: {x: 0; y: 0; rx: number; ry: number}; outline: string} => ({
  area: {x: 0, y: 0, rx: radius, ry: radius},
  outline: circle(radius),
});

const body = (path: string, colour: string): Art => [
  shadow(path, 2.2),
  flat(path, colour),
  shaded(path, colour, 0.45),
  line(path, darker(colour, 0.25), 0.7, 0.6),
];

const well = (path: string, colour: string, depth: number): Art => [
  flat(path, colour),
  hollow(path, depth),
];

const glint = (radius: number): Art => line(arc(radius, 200, 245), '#ffffff', 1.8, 0.5);

// A round vessel shows its thickness and casts no soft shadow, whose transparency is costly on a curve.
const thick = (path: string, colour: string): Art => [
  cast(3, flat(path, darker(colour, 0.4))),
  flat(path, colour),
  shaded(path, colour, 0.45),
];

const roundPan = (colour: string, radius: number, handles: Art): Setting => ({
  back: [
    handles,
    thick(circle(radius + 7), colour),
    well(circle(radius), darker(colour, 0.3), 3),
    glint(radius + 3.5),
  ],
  front: hollow(circle(radius), 2.5),
  clip: circle(radius),
  area: {x: 0, y: 0, rx: radius - 3, ry: radius - 3},
  outline: circle(radius),
});

const atBothEnds = (handle: Art): Art => [-45, 135].map((turn) => move(handle, 0, 0, turn));

export const none = vessel(CHINA, () => ({back: '', area: round(84).area}));

export const platter = vessel(CHINA, (colour) => ({
  back: [body(oval(95, 74), colour), well(oval(83, 61), colour, 1.6)],
  area: {x: 0, y: 0, rx: 80, ry: 58},
}));

export const bowl = vessel('#2f6db3', (colour) => ({
  back: [thick(circle(93), colour), well(circle(86), '#f7f0e1', 5), glint(90)],
  front: hollow(circle(86), 2),
  clip: circle(86),
  ...round(79),
}));

export const skillet = vessel('#4a494e', (colour) =>
  roundPan(
    colour,
    82,
    move(
      [
        flat(box(46, 19, 9, 100, 0), darker(colour, 0.15)),
        flat(oval(5, 3.5, 112, 0), darker(colour, 0.8)),
      ],
      0,
      0,
      45,
    ),
  ),
);

export const pot = vessel('#c8452c', (colour) =>
  roundPan(
    colour,
    83,
    atBothEnds(line('M84 -20q20 0 20 12v16q0 12 -20 12', darker(colour, 0.12), 8)),
  ),
);

export const bakingDish = vessel('#1f8583', (colour) => ({
  back: [
    body(box(192, 56, 10), darker(colour, 0.1)),
    body(box(174, 148, 22), colour),
    well(box(160, 134, 17), '#f3e8d2', 4),
  ],
  front: hollow(box(160, 134, 17), 2),
  area: {x: 0, y: 0, rx: 76, ry: 63, square: true},
  outline: box(154, 128, 15),
  clip: box(160, 134, 17),
}));

export const tray = vessel('#9aa2a9', (colour) => ({
  back: [
    body(box(188, 164, 12), colour),
    well(box(178, 154, 8), colour, 2),
    move(body(box(168, 144, 1), '#f4e6c8'), 0, 0, -2),
  ],
  area: {x: 0, y: 0, rx: 78, ry: 66, square: true},
  outline: box(156, 132, 6),
}));

export const board = vessel('#c8935a', (colour) => ({
  back: [
    body(box(188, 160, 20), colour),
    line(
      times(9, (i) => `M-86 ${i * 16 - 64}q40 ${(i % 3) * 4 - 5} 86 0t86 0`).join(''),
      darker(colour),
      0.9,
      0.35,
    ),
    line(box(176, 148, 15), darker(colour), 2, 0.4),
  ],
  area: {x: 0, y: 0, rx: 80, ry: 66, square: true},
}));

export const tartTin = vessel('#b4bbc1', (colour) => ({
  back: [body(scalloped(93, 93, 26, 3), colour), well(circle(87), darker(colour, 0.15), 2)],
  ...round(87),
}));

export const plate = vessel(CHINA, (colour) => ({
  back: [thick(circle(92), colour), well(circle(82), colour, 1.6), glint(87)],
  area: {x: 0, y: 0, rx: 74, ry: 74},
}));

export const stonewareBowl = vessel('#2f6db3', (colour) => ({
  ...roundPan(colour, 82, ''),
  back: [thick(circle(92), colour), well(circle(82), darker(colour, 0.25), 4), glint(87)],
}));

export const earthenCasserole = vessel('#bb5f36', (colour) =>
  roundPan(colour, 82, atBothEnds(flat(box(30, 42, 10, 88, 0), darker(colour, 0.15)))),
);

export const squareDinnerPlate = vessel(CHINA, (colour) => ({
  back: [body(box(178, 178, 30), colour), well(box(160, 160, 24), colour, 1.6)],
  area: round(74).area,
}));
