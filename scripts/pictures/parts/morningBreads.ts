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
  gloss,
  glow,
  hollow,
  lighter,
  line,
  mottle,
  move,
  oval,
  piece,
  polar,
  polyline,
  shaded,
  shadow,
  slab,
  solid,
  specks,
  times,
  toasted,
  tube,
  upright,
  wall,
} from '../kit';

export const khachapuriBoat = upright('bread-flour', '#dd9440', 90, ({colour, random}) => {
  const cheese = 'M-64 0C-36 -44 36 -44 64 0C36 44 -36 44 -64 0Z';
  return [
    browned(
      random,
      'M-96 -6Q-80 -8 -70 -18C-36 -62 36 -62 70 -18Q80 -8 96 -6Q102 0 96 6Q80 8 70 18C36 62 -36 62 -70 18Q-80 8 -96 6Q-102 0 -96 -6Z',
      colour,
      84,
      46,
    ),
    line('M-88 -6l6 13M-77 -11l8 22M82 -7l6 13M69 -11l8 22', darker(colour, 0.4), 1.6, 0.7),
    shaded(cheese, '#fdf0c2'),
    clipped(cheese, mottle(random, 22, 60, 32, '#e59a32', 5, 0.7)),
    hollow(cheese),
    solid(blob(random, 27, 22, 0.08), '#fffdf5', 0.6),
    solid(circle(15), '#f9a410'),
    gloss(14),
  ];
});

/** From the side, with its near end torn open. */
export const briocheLoaf = upright('bread-flour', '#c8701f', 76, ({colour, random}) => {
  const end = 'M-29 38L-32 -6C-46 -46 46 -46 32 -6L29 38Q0 42 -29 38Z';
  return [
    glow(10, 42, 84, 24, '#3a1604', 0.45),
    [3, 2, 1].map((i) =>
      move(
        [
          solid(end, '#e9b058'),
          solid('M-33 -4C-48 -52 48 -52 34 -2Q0 8 -33 -4Z', colour),
          gloss(26, 14, -18),
        ],
        i * 25 - 32,
        18 - i * 10,
      ),
    ),
    move(
      [
        solid(end, colour, 2),
        move(shaded(end, '#fde7a4'), -1, 1, 0, 0.9),
        line(
          times(26, () => `M${random(-22, 22)} ${random(-26, 26)}q2 4 0 8`).join(''),
          '#e6bb5e',
          1,
          0.7,
        ),
      ],
      -36,
      20,
    ),
  ];
});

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

export const sesameBagel = piece('bagel bread-flour', '#d68a35', 40, ({colour, random}) => [
  shadow(circle(40), 2),
  tube(circle(25), colour, 30),
  line(circle(24), toasted(colour), 14, 0.3),
  flat(circle(10), '#6a3a16', 0.6),
  times(60, (i) =>
    move(flat(oval(2.2, 1.1), '#fdf0cd'), ...polar(i * 137.5, random(15, 35)), random(0, 180)),
  ),
]);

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

export const msemenSquare = piece('semolina', '#f0c97c', 44, ({colour, random}) => {
  const path = box(78, 78, 7);
  return [
    [6, 3].map((step) => move(solid(path, lighter(colour)), step * 0.6, step, random(-3, 3))),
    solid(path, colour),
    clipped(path, [
      mottle(random, 34, 40, 40, '#b8611b', 7, 0.75),
      mottle(random, 14, 36, 36, '#7a3510', 3, 0.8),
    ]),
    line('M-14 -38q4 38 -1 76M16 -38q-3 40 1 76', darker(colour, 0.35), 1.2, 0.6),
  ];
});

/** A slice of a tin loaf, from above. */
export const tinLoafToast = upright('bread-slice', '#eebd6c', 46, ({colour, random}) => {
  const path = 'M-37 40Q-40 10 -36 -16C-56 -52 56 -52 36 -16Q40 10 37 40Q0 44 -37 40Z';
  return [
    slab(path, '#b46a26', '#8c4c1b', 5),
    move(browned(random, path, colour, 38), 0, 0, 0, 0.9),
  ];
});

export const baguetteHalf = piece('baguette', '#f3d9a0', 66, ({colour, random}) => [
  slab(box(140, 50, 24), '#cd8434', '#9c5a20', 5),
  browned(random, box(130, 41, 20), colour, 62, 19),
]);
