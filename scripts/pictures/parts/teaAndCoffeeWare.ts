import {
  around,
  circle,
  darker,
  flat,
  gloss,
  glow,
  lighter,
  line,
  move,
  oval,
  solid,
  tube,
  upright,
  vessel,
  wall,
} from '../kit';

export const moroccanTeapot = upright('gunpowder-tea', '#bcc3c9', 50, ({colour}) => [
  tube('M-26 -12C-62 -28 -58 30 -28 24', colour, 6),
  solid('M26 28C54 26 42 -8 62 -22L58 -27C32 -18 42 6 24 6Z', colour),
  wall('M-18 38L-24 50H24L18 38Z', darker(colour, 0.15)),
  solid('M-17 -22C-20 -4 -40 4 -35 24Q-30 43 0 43T35 24C40 4 20 -4 17 -22Z', colour),
  solid('M-20 -22Q-18 -38 -3 -46L0 -60L3 -46Q18 -38 20 -22Q0 -16 -20 -22Z', colour),
  line(
    'M-31 10Q0 22 31 10M-33 27Q0 40 33 27M-27 16l7 11l7 -8l7 11l6 -9l6 9l7 -11l7 8l7 -11',
    darker(colour, 0.5),
    1,
    0.8,
  ),
  gloss(26, 0, 12),
]);

/** A small glass of tea with a gilt band, to stand beside the pot. */
export const gildedTeaGlass = upright('gunpowder-tea', '#d9a52a', 40, ({colour}) => [
  glow(3, 46, 36, 8, '#2a1608', 0.4),
  wall('M-30 -42L-23 44Q0 52 23 44L30 -42Z', '#cfe4ec', 0.8),
  wall('M-28 -28L-22 38Q0 45 22 38L28 -28Z', colour),
  flat(oval(28, 5, 0, -28), '#f9efc4'),
  line('M-27 -8Q0 0 27 -8M-25 16Q0 24 25 16', '#1f8583', 3),
  line('M-25 4l8 -7l8 10l9 -8l9 8l8 -10l8 7l-8 10l-8 -7l-9 10l-9 -10l-8 7Z', '#fff3c4', 1.3),
  line(oval(30, 5, 0, -42), '#c9962a', 1.8),
]);

/** A pot-bellied Mexican mug of painted clay. */
export const clayJarrito = vessel('#b4552c', (colour) => ({
  back: [
    glow(4, 82, 66, 13, '#2a1608', 0.4),
    tube('M46 -24C98 -34 94 44 54 44', colour, 11),
    wall('M-52 -42Q-40 -16 -54 4C-78 44 -52 84 0 84S78 44 54 4Q40 -16 52 -42Z', colour),
    line('M-53 6Q0 30 53 6M-54 60Q0 84 54 60', '#f9ebcb', 2.4),
    [-38, 0, 38].map((x) =>
      move(
        [
          around(6, () => flat(oval(5, 3, 7, 0), '#fdf3dc')),
          flat(circle(3.4), x ? '#2f6db3' : '#f3b62f'),
        ],
        x,
        46 - Math.abs(x) / 6,
      ),
    ),
    flat(oval(53, 24, 0, -42), lighter(colour, 0.2)),
    flat(oval(48, 20, 0, -42), darker(colour, 0.5)),
  ],
  area: {x: 0, y: -40, rx: 46, ry: 18},
  outline: oval(46, 18),
}));
