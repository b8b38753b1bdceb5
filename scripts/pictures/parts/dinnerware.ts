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
  type Setting,
  shaded,
  shadow,
  vessel,
} from '../kit';

// These show their thickness and cast no soft shadow, whose transparency is costly on a curve.
const thick = (path: string, colour: string): Art => [
  cast(3, flat(path, darker(colour, 0.4))),
  flat(path, colour),
  shaded(path, colour, 0.45),
];
const dip = (path: string, colour: string, depth: number): Art => [
  flat(path, colour),
  hollow(path, depth),
];
const glint = (radius: number): Art => line(arc(radius, 200, 245), '#ffffff', 1.8, 0.45);

const roundPan = (colour: string, radius: number, handles: Art): Setting => ({
  back: [
    handles,
    thick(circle(radius + 7), colour),
    dip(circle(radius), darker(colour, 0.3), 3),
    glint(radius + 3.5),
  ],
  front: hollow(circle(radius), 2.5),
  clip: circle(radius),
  area: {x: 0, y: 0, rx: radius - 3, ry: radius - 3},
  outline: circle(radius),
});
const atBothEnds = (handle: Art): Art => [-45, 135].map((turn) => move(handle, 0, 0, turn));

export const stonewarePlate = vessel('#fbf9f4', (colour) => ({
  back: [thick(circle(92), colour), dip(circle(82), colour, 1.6), glint(87)],
  area: {x: 0, y: 0, rx: 74, ry: 74},
}));

export const stonewareBowl = vessel('#2f6db3', (colour) => ({
  ...roundPan(colour, 82, ''),
  back: [thick(circle(92), colour), dip(circle(82), darker(colour, 0.25), 4), glint(87)],
}));

export const earthenCasserole = vessel('#bb5f36', (colour) =>
  roundPan(colour, 82, atBothEnds(flat(box(30, 42, 10, 88, 0), darker(colour, 0.15)))),
);

export const ironFryingPan = vessel('#4a494e', (colour) =>
  roundPan(colour, 82, move(flat(box(46, 19, 9, 100, 0), darker(colour, 0.15)), 0, 0, 45)),
);

export const squareDinnerPlate = vessel('#fbf9f4', (colour) => ({
  back: [
    shadow(box(178, 178, 30), 2.2),
    flat(box(178, 178, 30), colour),
    shaded(box(178, 178, 30), colour, 0.45),
    dip(box(160, 160, 24), colour, 1.6),
  ],
  area: {x: 0, y: 0, rx: 74, ry: 74},
}));
