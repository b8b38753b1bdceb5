import {around, circle, darker, flat, leafShape, line, oval, piece, slab, solid} from '../kit';

export const mushroom = piece('mushroom shiitake dried-porcini', '#dcb98a', 11, ({colour}) => [
  slab(
    'M-12 2C-13 -14 13 -14 12 2Q8 5 3.5 2L4.5 11Q0 13 -4.5 11L-3.5 2Q-8 5 -12 2Z',
    colour,
    darker(colour, 0.45),
    1.5,
  ),
  line('M-11.5 1C-12 -13 12 -13 11.5 1', darker(colour, 0.6), 1.8),
  flat(oval(3, 1.7, -6.3, 1) + oval(3, 1.7, 6.3, 1), darker(colour, 0.7), 0.8),
]);

export const scoredShiitake = piece('shiitake', '#6b3d22', 14, ({colour}) => [
  solid(circle(14), colour, 2),
  around(3, () => flat(leafShape(19, 3.6), '#f3e3c3')),
]);
