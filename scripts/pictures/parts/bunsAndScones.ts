import {
  type Art,
  blob,
  box,
  browned,
  cast,
  circle,
  clipped,
  darker,
  flat,
  glow,
  lighter,
  line,
  move,
  oval,
  piece,
  pointWithin,
  polar,
  polyline,
  shadow,
  solid,
  specks,
  times,
  toasted,
  tube,
  upright,
  wall,
} from '../kit';

export const conchaRoll = piece('bread-flour', '#fbeed0', 36, ({colour, random}) => {
  const shell = blob(random, 33, 33, 0.02, 14);
  const ribs = times(7, (i) => `M0 31Q${(i - 3) * 19} 8 ${polar(-90 + (i - 3) * 27, 36).join()}`);
  return [
    solid(circle(37), '#dc9a45', 3),
    solid(shell, colour, 0.8),
    clipped(shell, [
      specks(random, 60, 32, 32, darker(colour, 0.25), 0.6, 0.5),
      line(ribs.join(''), '#e2a550', 3.2),
      glow(18, 22, 34, 28, '#3a1604', 0.2),
    ]),
  ];
});

export const butterCroissant = piece('butter', '#d9872c', 60, ({colour, random}) => {
  const turn = (width: number, height: number): Art => {
    const path = `M${-width} ${-height * 0.75}Q0 ${-height * 1.3} ${width} ${-height * 0.75}Q${width * 1.2} 0 ${width * 0.5} ${height * 0.85}Q0 ${height * 1.15} ${-width * 0.5} ${height * 0.85}Q${-width * 1.2} 0 ${-width} ${-height * 0.75}Z`;
    return [
      browned(random, path, colour, width, height),
      line(path, '#f8d992', 2.2, 0.9),
      move(line(path, '#f3c670', 1, 0.6), 0, 0, 0, 0.72, 0.95),
    ];
  };
  return [
    [-1, 1].map((side) => [
      move(turn(11, 9), side * 53, 25, side * 80),
      move(turn(13, 16), side * 45, 9, side * 55),
      move(turn(15, 24), side * 27, -5, side * 26),
    ]),
    move(turn(20, 30), 0, -10),
  ];
});

export const icedCinnamonRoll = piece('cinnamon', '#e8b064', 30, ({colour, random}) => {
  const spiral = polyline(times(70, (i) => polar(i * 14, 2 + i * 0.35)));
  return [
    browned(random, box(60, 60, 26), colour, 29),
    line(spiral, '#6b2d10', 4),
    cast(-2.6, line(spiral, lighter(colour, 0.5), 1.5, 0.7)),
    tube('M-22 -10Q-8 -26 -10 -14T-14 14Q-10 18 2 -14T6 16Q10 22 21 -6', '#fffaf0', 3.6),
  ];
});

/** From the side. `accent` is a gravy that runs down it. */
export const southernBiscuit = upright('buttermilk', '#e2a24c', 38, ({colour, accent, random}) => [
  shadow(oval(37, 17, 0, 22), 2),
  wall('M-36 -12Q-40 6 -36 22C-30 44 30 44 36 22Q40 6 36 -12Z', '#f5d99c'),
  line(
    times(4, (i) => `M-36 ${i * 8 - 3}q${random(10, 20)} 16 36 15t36 -15`).join(''),
    '#c78c3e',
    1.4,
    0.7,
  ),
  move(browned(random, blob(random, 37, 19, 0.04, 14), colour, 35, 18), 0, -12),
  accent
    ? solid(
        'M-28 -14C-30 -34 30 -36 32 -14Q33 -6 28 -2V22q-5 9 -10 0V8Q12 0 6 8V34q-6 9 -12 0V6Q-26 2 -28 -14Z',
        accent,
      )
    : '',
]);

export const cheeseScone = upright('cheddar', '#f3d28a', 36, ({colour, random}) => [
  solid('M-33 -16Q-37 4 -34 24C-28 42 28 42 34 24Q37 4 33 -16Z', colour, 2),
  line('M-33 8l12 7l10 -1l12 5l14 -4l18 -7', toasted(colour, 0.6), 2, 0.7),
  line('M-32 26C-24 40 24 40 32 26', toasted(colour, 0.6), 3, 0.7),
  move(specks(random, 18, 30, 17, '#4c8a2e', 1.1, 1), 0, 14),
  move(
    [
      browned(random, blob(random, 35, 17, 0.1, 18), '#eca534', 32, 15),
      times(14, () =>
        move(
          tube('M-5 0q5 -2 10 0', '#f6b93a', 2.2),
          ...pointWithin(random, 25, 10),
          random(-40, 40),
        ),
      ),
    ],
    0,
    -16,
  ),
]);

/** From the side. `accent` dots its top. */
export const muffin = upright('', '#e2a552', 38, ({colour, accent, random}) => [
  glow(3, 40, 38, 9, '#3a1604', 0.5),
  solid('M-33 0L-24 37Q0 45 24 37L33 0Z', '#f3e2c2'),
  line(times(7, (i) => `M${(i - 3) * 9} 4L${(i - 3) * 6.6} 38`).join(''), '#c7a674', 1.2, 0.7),
  browned(random, 'M-39 0C-44 -22 -20 -38 0 -38S44 -22 39 0Q0 18 -39 0Z', colour, 36, 32),
  move(specks(random, 24, 30, 15, lighter(colour, 0.6), 0.8), 0, -13),
  accent
    ? move(
        times(9, (i) =>
          flat(
            circle(3.6, ...polar(i * 137.5, 10.5 * Math.sqrt(i), 6 * Math.sqrt(i))),
            accent,
            0.9,
          ),
        ),
        0,
        -13,
      )
    : '',
]);

export const gougerePuff = upright('gruyere', '#eab557', 26, ({colour, random}) => [
  solid('M-25 8C-30 28 30 28 25 8Z', toasted(colour, 0.3), 2),
  solid(blob(random, 26, 21, 0.04, 12), '#f9e0a0'),
  [
    [0, -11],
    [-13, 3],
    [13, 4],
  ].map(([x = 0, y = 0]) => move(browned(random, blob(random, 13, 12, 0.1), colour, 12), x, y)),
  times(9, () =>
    move(tube('M-4 -9q4 -2 8 0', '#f9cd4e', 1.8), ...pointWithin(random, 11, 6), random(-40, 40)),
  ),
]);

export const paoDeQueijo = piece('tapioca-starch', '#f8e2a4', 22, ({colour, random}) => [
  solid(blob(random, 22, 21, 0.04, 12), colour, 2),
  glow(-2, -2, 16, 15, '#efb652', 0.6),
  specks(random, 26, 18, 18, '#d3822a', 1.3),
  line('M-11 -2l7 -3l6 3l8 -5M2 -2l1 8', '#fff6d8', 1.6),
]);
