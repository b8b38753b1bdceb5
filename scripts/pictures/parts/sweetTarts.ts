import {
  around,
  type Art,
  blob,
  browned,
  circle,
  darker,
  flat,
  gloss,
  hollow,
  hunk,
  leafShape,
  line,
  mottle,
  move,
  oval,
  piece,
  scalloped,
  shaded,
  slab,
  solid,
  specks,
  toasted,
  tube,
  upright,
} from '../kit';

/** A top crust with its vents. */
export const applePieLid = upright('apple', '#e8ae58', 84, ({colour, random}) => [
  browned(random, circle(78), colour, 72),
  around(6, () =>
    move(
      [flat(leafShape(34, 13), '#8a3f12'), move(shaded(leafShape(24, 7), '#f3cb62'), 0, 1)],
      34,
      0,
    ),
  ),
  around(26, () => move(solid(oval(11, 7.5), toasted(colour, 0.15)), 80, 0, 50)),
]);

export const tatinApples = upright('apple', '#cf771e', 76, ({colour, random}) => {
  const quarter = (): Art => [
    browned(random, 'M-20 5C-18 -20 18 -20 20 5Q0 14 -20 5Z', colour, 18, 11),
    line('M-11 -4Q-3 -11 7 -8', '#fff3d6', 1.8, 0.7),
  ];
  return [
    solid(blob(random, 79, 79, 0.02, 24), '#e3b062', 2),
    flat(circle(73), '#74300c'),
    around(15, () => move(quarter(), 54, 0, 15)),
    around(7, () => move(quarter(), 22, 0, 25, 0.9)),
    move(quarter(), 0, 2, 0, 0.7),
  ];
});

export const santiagoCake = upright('ground-almonds', '#d3913c', 78, ({colour, random}) => [
  slab(circle(77), colour, darker(colour), 4),
  flat(blob(random, 72, 72, 0.02, 30), '#fffcf6'),
  specks(random, 110, 74, 74, '#e6c99a', 0.7),
  flat(
    'M0 64L-8 20L-5 -8H-24Q-24 4 -36 2Q-30 -4 -35 -9L-52 -14L-35 -19Q-30 -24 -36 -30Q-24 -32 -24 -20H-5V-38Q-20 -38 -14 -49L0 -64L14 -49Q20 -38 5 -38V-20H24Q24 -32 36 -30Q30 -24 35 -19L52 -14L35 -9Q30 -4 36 2Q24 4 24 -8H5L8 20Z',
    darker(colour, 0.12),
  ),
]);

export const pastelDeNata = piece('puff-pastry', '#f9c93c', 34, ({colour, random}) => [
  browned(random, blob(random, 34, 34, 0.03, 18), '#e0a552', 33),
  line(blob(random, 31, 31, 0.04, 16), '#f9e0a8', 1.2),
  line(blob(random, 28.5, 28.5, 0.04, 16), '#a9641f', 0.9),
  shaded(circle(26), colour),
  hollow(circle(26), 2),
  mottle(random, 6, 15, 15, '#b4540e', 10, 0.8),
  mottle(random, 6, 15, 15, '#3a1404', 6, 0.95),
  gloss(20),
]);

export const bruleeCrust = upright('heavy-cream', '#e59f2e', 70, ({colour, random}) => [
  solid(scalloped(78, 78, 36, 2), '#fbf9f4', 3),
  shaded(circle(69), '#f9d977'),
  flat(blob(random, 64, 64, 0.03, 20), colour, 0.85),
  mottle(random, 26, 52, 52, '#b4560e', 16, 0.7),
  mottle(random, 12, 48, 48, '#5e2406', 9, 0.7),
  hollow(circle(69)),
  flat('M4 0L24 -10L44 4L42 28L20 38L2 22Z', '#fdf0b8'),
  line('M4 0L-18 -12L-30 -34M24 -10L28 -36M2 22L-26 28M20 38L14 56M-18 -12L-42 -4', '#fde9a8', 1.3),
  move(slab(hunk(random, 9, 6), '#b9620f'), 8, 8, 30),
  tube('M36 24L78 76', '#c3c9ce', 7),
  move(solid(oval(17, 12), '#d3d8dc'), 30, 17, 50),
]);
