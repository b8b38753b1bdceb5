import {blob, darker, flat, glow, line, oval, piece, scalloped, slab, solid, tube} from '../kit';

export const seeds = piece(
  'sesame-seeds black-sesame-seeds chia-seeds cumin-seeds mustard-seeds pine-nuts pumpkin-seeds',
  '#faeecb',
  2,
  ({colour}) => [flat(oval(1.9, 1.1, 0.3, 0.4), '#3a1604', 0.25), flat(oval(1.8, 1), colour)],
);

export const nuts = piece(
  'almonds sliced-almonds peanuts cashews walnuts pecans hazelnuts pistachios pine-nuts',
  '#d6a260',
  5,
  ({colour, random}) => [
    slab(blob(random, 5, 3.2, 0.2, 6), colour, darker(colour, 0.4), 1),
    line('M-3 0h6', darker(colour), 0.5, 0.6),
  ],
);

export const wholeAlmond = piece('almonds cardamom-pod', '#b8713a', 11, ({colour}) => [
  solid('M12 0C2 -10 -11 -8 -11 0S2 10 12 0Z', colour),
  line('M-8 -2Q0 -5 8 -1M-8 2Q0 5 8 1M-7 0H7', darker(colour, 0.35), 0.6, 0.7),
]);

export const cashew = piece('cashews', '#ecc98a', 11, ({colour}) =>
  tube('M-8 4C-8 -8 8 -8 8 4', colour, 7.5),
);

export const ridgedNutHalf = piece('pecans walnuts', '#8f4a20', 13, ({colour}) => [
  solid(scalloped(13, 8, 9, 0.8), colour),
  line('M-11 0H11M-8 -4Q0 -5.5 8 -4M-8 4Q0 5.5 8 4', darker(colour, 0.55), 1.1),
]);

export const coffeeBean = piece('coffee ground-coffee', '#56301c', 8, ({colour}) => [
  solid(oval(8, 5.8), colour),
  line('M-7 0Q-3 -2 0 0T7 0', '#d0a070', 1),
]);

export const almondFlake = piece('sliced-almonds', '#fbe9bc', 7, ({colour, random}) => {
  const path = 'M8 0C2 -6 -7 -5.5 -7 0S2 6 8 0Z';
  return [
    solid(path, colour, 0.7),
    glow(random(-2, 2), 0, 5, 3.4, '#dd9a3c', 0.7),
    line(path, '#a55c22', 0.8),
  ];
});
