import {
  ANY,
  around,
  blob,
  box,
  browned,
  clipped,
  darker,
  flat,
  gloss,
  glow,
  grillMarks,
  hollow,
  leafShape,
  lighter,
  line,
  mottle,
  move,
  oval,
  piece,
  polar,
  scalloped,
  shaded,
  slab,
  solid,
  specks,
  times,
  toasted,
  tube,
  upright,
} from '../kit';

/** Half a pepper from above. `accent` is the grain heaped in it. */
export const bulgurPepper = upright(
  'red-bell-pepper',
  '#d5301c',
  36,
  ({colour, accent = '#dfa95a', random}) => {
    const path =
      'M0 -32C16 -44 34 -34 32 -10C31 14 26 38 12 38Q4 38 0 34Q-4 38 -12 38C-26 38 -31 14 -32 -10C-34 -34 -16 -44 0 -32Z';
    return [
      tube('M0 -32q-1 -10 6 -15', '#4f8a2c', 7),
      solid(path, colour, 2.4),
      line('M-27 -22q3 -11 13 -11', '#ffffff', 1.8, 0.55),
      solid(blob(random, 23, 29, 0.06, 18), accent),
      [darker(accent, 0.3), lighter(accent, 0.5), lighter(accent, 0.2)].map((tone) =>
        specks(random, 55, 22, 28, tone, 1.4, 1),
      ),
    ];
  },
);

export const vineLeafRoll = piece('grape-leaves', '#5c7030', 24, ({colour, random}) => {
  const path = box(50, 21, 10);
  return [
    solid(path, colour, 2),
    clipped(path, [
      mottle(random, 5, 22, 8, darker(colour, 0.5), 8),
      line(
        'M-6 -11Q2 0 -2 11M-3 -6L-16 2M-1 0L-12 9M-3 -6L12 -1M-1 1L14 8',
        lighter(colour, 0.4),
        0.9,
        0.8,
      ),
      line('M-17 -11q-4 11 0 22M18 -11q4 11 0 22', darker(colour, 0.5), 1, 0.6),
    ]),
    line('M-16 -6H8', '#ffffff', 1.6, 0.4),
  ];
});

export const halvedBokChoy = piece('bok-choy', '#357d2e', 28, ({colour, random}) => [
  [-22, 22, 0].map((turn) =>
    move(move(solid(blob(random, 16, 10, 0.1, 12), colour), 34, 0), -20, 0, turn * 0.8),
  ),
  solid('M-28 0C-28 -14 -8 -10 12 -11L-2 -4L20 0L-2 4L12 11C-8 10 -28 14 -28 0Z', '#dcedb4', 0.8),
  line('M-24 -2Q-14 -6 -2 -4M-24 2Q-14 6 -2 4', '#94bd62', 1),
]);

export const charredCauliflower = piece('cauliflower', '#f3dca4', 34, ({colour, random}) => [
  solid('M-7 32L-6 14L-26 -4L0 -16L26 -4L6 14L7 32Z', lighter(colour), 2),
  line('M0 28V-4M0 14L-16 -2M0 14L16 -2', toasted(colour, 0.5), 1.6, 0.7),
  [170, 10, 205, 335, 245, 295, 270].map((turn) =>
    move(
      [
        browned(random, scalloped(11, 10, 7, 1.6), colour, 10),
        mottle(random, 2, 7, 7, '#6b2e0e', 5, 0.7),
      ],
      ...polar(turn, 25, turn === 270 ? 12 : 22),
    ),
  ),
]);

export const lettuceScoop = piece('lettuce-leaf romaine', '#7cbd42', 36, ({colour, random}) => {
  const inside = blob(random, 31, 24, 0.06, 16);
  return [
    solid(blob(random, 39, 32, 0.1, 30), colour, 2),
    shaded(inside, lighter(colour, 0.35)),
    line(
      `M-38 0H32${times(4, (i) => `M${i * 14 - 14} -25q-4 16 -16 25q12 9 16 25`).join('')}`,
      lighter(colour, 0.7),
      1.4,
      0.8,
    ),
    hollow(inside, 2),
  ];
});

export const panFriedBanana = piece('banana', '#f3c455', 44, ({colour, random}) => {
  const path = 'M-48 -10Q-44 -15 -36 -10Q0 8 36 -10Q44 -15 48 -10C40 28 -40 28 -48 -10Z';
  return [
    browned(random, path, colour, 44, 16),
    clipped(path, glow(0, 8, 36, 7, '#9c4a14', 0.7)),
    line('M-38 -4Q0 20 38 -4', lighter(colour), 0.9, 0.7),
  ];
});

export const phoStarAnise = piece('star-anise', '#7a3a1c', 11, ({colour}) =>
  around(8, () =>
    move([solid(leafShape(11, 5), colour, 0.6), flat(oval(2, 0.9), '#dda35a')], 6, 0),
  ),
);
export const goldenGarlic = piece('garlic-clove', '#f6dea0', 8, ({colour, random}) =>
  browned(random, 'M-8 2C-8 -7 4 -6 10 -5C6 0 6 7 -2 7Q-7 7 -8 2Z', colour, 7, 5),
);
export const uncutChili = piece(
  'red-chili green-chili jalapeno scotch-bonnet',
  '#d5251c',
  20,
  ({colour}) => [
    tube('M-17 0q-6 0 -8 -5', '#5c8a2c', 2.4),
    solid('M-18 0C-18 -9 6 -2 23 -7C14 7 -18 10 -18 0Z', colour),
    line('M-13 -2Q-2 -1 8 -1', '#ffffff', 1.1, 0.6),
  ],
);
export const halloumiPlank = piece('halloumi', '#fbeec8', 26, ({colour, random}) => {
  const path = box(52, 23, 5);
  return [
    slab(path, colour, darker(colour, 0.15), 4),
    clipped(path, [
      glow(0, 0, 30, 13, '#dd8f28', 0.95),
      mottle(random, 7, 20, 7, '#a5510f', 6, 0.7),
    ]),
    grillMarks(path, 12),
  ];
});
export const stewedEgg = piece('egg', '#eeb476', 17, ({colour}) => [
  solid('M-17 0C-17 -17 19 -15 19 0C19 15 -17 17 -17 0Z', colour, 2),
  line('M-9 -5Q0 -8 10 -4M-10 2Q0 0 11 3', '#a5381a', 1, 0.6),
  gloss(13),
]);
export const boiledNewPotato = piece('new-potato', '#efcf82', 13, ({colour, random}) => [
  solid(blob(random, 14, 11, 0.05), colour, 1.8),
  specks(random, 5, 10, 8, darker(colour, 0.45), 0.6),
  gloss(9),
]);
export const wiltedRibbon = piece(ANY, '#d9dc94', 16, ({colour, random}) => {
  const bend = random(-12, -4);
  return [
    solid(`M-17 -2Q0 ${bend - 4} 17 -3L15 4Q0 ${bend + 6} -16 5Z`, colour, 1),
    line(`M-14 1Q0 ${bend + 1} 14 0`, lighter(colour, 0.5), 1, 0.8),
  ];
});
export const restingChopsticks = piece('', '#8a2c1c', 80, ({colour}) => [
  solid('M-80 -3L82 -11V-5L-80 -1Z', colour, 2.4),
  solid('M-80 4L82 4V10L-80 6Z', colour, 2.4),
  line('M64 -9v4M64 5v4', '#e9c46a', 3),
]);
