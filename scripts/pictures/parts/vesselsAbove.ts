import {
  type Art,
  arc,
  box,
  circle,
  darker,
  flat,
  hollow,
  lighter,
  line,
  move,
  oval,
  scalloped,
  shaded,
  shadow,
  times,
  vessel,
} from '../kit';

const CHINA = '#fbf9f4';

const body = (path: string, colour: string): Art => [
  shadow(path, 2.2),
  flat(path, colour),
  shaded(path, colour, 0.45),
  line(path, darker(colour, 0.25), 0.7, 0.6),
];
const well = (path: string, colour: string, depth: number): Art => [
  line(path, lighter(colour, 0.35), 1.6),
  flat(path, colour),
  hollow(path, depth),
];
const glint = (radius: number): Art => line(arc(radius, 200, 245), '#ffffff', 1.8, 0.5);
const round = (radius: number): {area: {x: 0; y: 0; rx: number; ry: number}; outline: string} => ({
  area: {x: 0, y: 0, rx: radius, ry: radius},
  outline: circle(radius),
});

export const none = vessel(CHINA, () => ({back: '', area: round(84).area}));

export const plate = vessel(CHINA, (colour) => ({
  back: [
    body(circle(94), colour),
    line(circle(91), lighter(colour, 0.6), 1),
    well(circle(77), colour, 1.6),
    glint(86),
  ],
  area: round(74).area,
}));

export const platter = vessel(CHINA, (colour) => ({
  back: [body(oval(95, 74), colour), well(oval(83, 61), colour, 1.6)],
  area: {x: 0, y: 0, rx: 80, ry: 58},
}));

export const bowl = vessel('#2f6db3', (colour) => ({
  back: [body(circle(94), colour), well(circle(86), '#f7f0e1', 5), glint(90)],
  front: hollow(circle(86), 2),
  clip: circle(86),
  ...round(79),
}));

export const skillet = vessel('#4a494e', (colour) => ({
  back: [
    move(
      [body(box(46, 19, 9, 100, 0), colour), flat(oval(5, 3.5, 112, 0), darker(colour, 0.8))],
      0,
      0,
      45,
    ),
    body(circle(90), colour),
    line(circle(89.5), lighter(colour, 0.3), 1),
    well(circle(84), darker(colour, 0.3), 4),
    glint(87),
  ],
  clip: circle(84),
  ...round(79),
}));

export const pot = vessel('#c8452c', (colour) => ({
  back: [
    [-45, 135].map((turn) =>
      move(line('M84 -20q20 0 20 12v16q0 12 -20 12', darker(colour, 0.12), 8), 0, 0, turn),
    ),
    body(circle(91), colour),
    well(circle(83), darker(colour, 0.45), 5),
    glint(87),
  ],
  front: hollow(circle(83), 2.5),
  clip: circle(83),
  ...round(80),
}));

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
