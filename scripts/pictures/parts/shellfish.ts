import {
  arc,
  blob,
  darker,
  gloss,
  leafShape,
  line,
  move,
  oval,
  piece,
  polar,
  shaded,
  solid,
  times,
  tube,
} from '../kit';

export const shrimp = piece('shrimp', '#f58a5c', 15, ({colour}) => [
  [25, 65].map((turn) =>
    move(solid(leafShape(12, 6), '#e1492c', 0.8), ...polar(92 - turn / 5, 12), turn + 110),
  ),
  solid(
    'M-15 4C-22 -16 6 -22 14 -6C18 4 12 13 3 14L2 9C8 6 8 -1 3 -4C-3 -7 -7 -2 -6 3Q-9 10 -15 4Z',
    colour,
  ),
  line(arc(7.5, 165, 400), '#ffe9d6', 2.8, 0.75),
  line(
    times(
      6,
      (i) => `M${polar(195 + i * 40, 7).join()}L${polar(200 + i * 40, 15.5 - i * 0.4).join()}`,
    ).join(''),
    darker(colour, 0.35),
    0.8,
    0.8,
  ),
  line(arc(13, 205, 265), '#ffffff', 1.2, 0.6),
]);

export const mussel = piece('mussels clams', '#2c3040', 16, ({colour, random}) => {
  const shell = 'M-19 0C-8 -15 19 -14 19 0C19 12 -6 11 -19 0Z';
  return [
    solid(shell, colour),
    move(shaded(shell, '#aeb6c6'), 0.5, 0, 0, 0.82, 0.74),
    move([solid(blob(random, 9, 5), '#f29a3e', 0.8), gloss(6)], 4, -0.5),
  ];
});

export const gapingClam = piece('clams', '#b9a58c', 14, ({colour, random}) => {
  const shell = 'M0 0C-20 -4 -14 -19 0 -19S20 -4 0 0Z';
  return [
    solid(shell, colour),
    line('M-9 -11Q0 -18 9 -11M-7 -7Q0 -12 7 -7', darker(colour, 0.4), 0.8, 0.8),
    move(
      [
        solid(shell, colour),
        move(shaded(shell, '#fbf4e8'), 0, -1.6, 0, 0.82),
        move(solid(blob(random, 6, 4), '#eeb46c', 0.6), 0, -10),
      ],
      0,
      -1,
      180,
    ),
  ];
});

export const squidRing = piece('squid', '#fcf1e0', 9, ({colour}) => tube(oval(8, 6.5), colour, 4));
