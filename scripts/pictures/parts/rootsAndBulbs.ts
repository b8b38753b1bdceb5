import {
  blob,
  box,
  browned,
  circle,
  darker,
  flat,
  gloss,
  glow,
  hunk,
  lighter,
  line,
  move,
  oval,
  piece,
  pointWithin,
  shaded,
  slab,
  solid,
  specks,
  tube,
} from '../kit';

const ONIONS = 'red-onion onion shallot leek fennel-bulb';

export const potato = piece(
  'potato new-potato sweet-potato turnip rutabaga celeriac',
  '#efc565',
  12,
  ({colour, random}) => browned(random, hunk(random, 13, 10.5), colour, 12, 10),
);

export const newPotato = piece('new-potato', '#efcf82', 13, ({colour, random}) => [
  solid(blob(random, 14, 11, 0.05), colour, 1.8),
  specks(random, 5, 10, 8, darker(colour, 0.45), 0.6),
  gloss(9),
]);

export const fries = piece(
  'potato frozen-fries sweet-potato',
  '#f5c756',
  17,
  ({colour, random}) => {
    const length = random(30, 42);
    return [
      slab(box(length, 5.5, 1.2), colour, darker(colour, 0.28), 1.7),
      line(`M${length / 2 - 1} -1.6v3.4M${1 - length / 2} -1.6v3.4`, '#bf7220', 1.8, 0.6),
    ];
  },
);

export const carrot = piece('carrot', '#f2841f', 8, ({colour}) => [
  slab(oval(8.5, 7.5), colour),
  line(oval(4, 3.4), lighter(colour), 1.3, 0.8),
]);

export const radish = piece('radish', '#d92f5a', 9, ({colour}) => [
  solid(circle(9), colour, 0.8),
  shaded(circle(7.5), '#fffafa'),
  glow(0, 0, 5, 5, '#f3c3cf', 0.6),
]);

export const onionRing = piece(ONIONS, '#a0407f', 12, ({colour, random}) => {
  const ring = oval(random(9, 13), random(9, 11));
  return [tube(ring, colour, 2.6), move(line(ring, '#f8ecf1', 1), 0, 0, 0, 0.9)];
});

export const onionSliver = piece(ONIONS, '#efd29a', 11, ({colour, random}) =>
  tube(`M-12 3Q0 ${random(-12, -6)} 12 3`, colour, 2.8),
);

export const springOnion = piece('spring-onion leek chives', '#55a936', 4, ({colour, random}) => {
  const ring = oval(3.3, random(2.2, 3.2), ...pointWithin(random, 1));
  return [flat(ring, '#e3f2bd', 0.7), tube(ring, colour, 1.5)];
});

export const goldenGarlic = piece('garlic-clove', '#f6dea0', 8, ({colour, random}) =>
  browned(random, 'M-8 2C-8 -7 4 -6 10 -5C6 0 6 7 -2 7Q-7 7 -8 2Z', colour, 7, 5),
);

export const gingerKnob = piece('ginger', '#dcb273', 26, ({colour}) => [
  solid(
    'M-26 6Q-30 -6 -16 -6Q-20 -22 -9 -21Q-2 -20 -3 -8Q4 -8 8 -18Q16 -26 20 -16Q20 -10 15 -4Q30 -4 28 7Q24 15 10 12Q-18 20 -26 6Z',
    colour,
  ),
  line(
    'M-14 -4q3 8 0 16M0 -5q3 8 0 16M14 -1q2 6 0 11M-15 -13h10M9 -14l8 4',
    darker(colour, 0.35),
    0.9,
    0.7,
  ),
  flat(oval(4, 7, 25, 4), '#f9e486'),
]);
