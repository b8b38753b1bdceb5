import {
  blob,
  box,
  circle,
  clipped,
  cover,
  darker,
  flat,
  glow,
  lighter,
  line,
  oval,
  piece,
  pointWithin,
  solid,
  times,
  upright,
} from '../kit';

/** A band of a glass, given by the layer's `level`. `accent` colours its depths. */
export const liquid = cover('', '#f7c744', ({colour, accent = darker(colour, 0.2), rx, ry}) => {
  const band = `M${-rx} ${-ry}H${rx}V${ry}Q0 ${ry + 14} ${-rx} ${ry}Z`;
  return [
    flat(band, colour),
    clipped(band, [
      glow(0, ry, rx * 2, ry * 1.5, accent, 0.9),
      glow(-rx * 0.3, -ry * 0.2, rx * 0.5, ry * 1.1, lighter(colour, 0.5), 0.4),
      glow(rx, 0, rx * 0.55, ry * 3, darker(colour, 0.4), 0.45),
    ]),
    flat(oval(rx, 7, 0, -ry), lighter(colour, 0.3)),
  ];
});

export const bubbles = cover('', '#ffffff', ({colour, random, rx, ry, size}) =>
  line(
    times(36, () => circle(random(0.6, 2) * size, random(-rx, rx), random(-ry, ry))).join(''),
    colour,
    0.6,
    0.7,
  ),
);

export const ice = piece('ice-cube', '#ffffff', 17, ({colour}) => [
  flat(box(26, 25, 6), colour, 0.3),
  line(box(26, 25, 6), colour, 1, 0.6),
  line('M-8 4V-5Q-8 -8 -5 -8H4', colour, 2.2, 0.75),
]);

export const latteHeart = upright('milk oat-milk', '#fdf8e8', 30, ({colour}) => [
  flat('M0 15C-44 0 -24 -22 0 -8C24 -22 44 0 0 15Z', colour),
  line('M-34 -4Q-38 12 -8 19M34 -4Q38 12 8 19', colour, 2.4, 0.8),
]);

export const risingSteam = upright('', '#c9bdb2', 24, ({colour}) =>
  line(
    'M-18 18q-8 -8 0 -16t0 -14M0 16q-8 -10 0 -19t0 -17M18 18q-8 -8 0 -16t0 -14',
    colour,
    3.2,
    0.65,
  ),
);

/** Syrup clinging to the wall of a glass. */
export const syrupStreaks = cover('', '#8a4514', ({colour, random, ry}) =>
  times(6, (i) => {
    const x = i * 14 - 35;
    return line(
      `M${x} ${ry}q${random(-12, 12)} ${-ry * 0.6} 0 ${-ry}t${random(-4, 4)} ${-ry * random(0.3, 0.9)}`,
      colour,
      random(3, 8),
      0.5,
    );
  }),
);

export const milkFroth = cover('', '#fffdf6', ({colour, random, rx, ry}) => [
  solid(blob(random, rx, ry, 0.06, 26), colour, 0.5),
  line(
    times(26, () => circle(random(0.8, 2.4), ...pointWithin(random, rx * 0.9, ry * 0.8))).join(''),
    darker(colour, 0.25),
    0.6,
    0.6,
  ),
]);
