import {
  arc,
  type Art,
  blob,
  box,
  browned,
  circle,
  clipped,
  cover,
  darker,
  evenPoints,
  flat,
  glow,
  leafShape,
  lighter,
  line,
  mottle,
  move,
  oval,
  type Point,
  polar,
  scalloped,
  shaded,
  shadow,
  solid,
  times,
  toasted,
  tube,
  upright,
  wall,
} from '../kit';

/** A fluted round of pastry. Its filling is a cover with a smaller spread. */
export const crust = cover('', '#e2a652', ({colour, random, rx, ry}) => [
  solid(scalloped(rx - 1, ry - 1, 26, 3), colour, 2),
  times(26, (i) =>
    glow(
      ...polar((360 * (i + 0.5)) / 26, rx - 4, ry - 4),
      5,
      5,
      darker(colour, 0.4),
      random(0.3, 0.7),
    ),
  ),
  tube(oval(rx - 10, ry - 10), lighter(colour, 0.2), 4),
]);

/** A pastry lid, with one slice gone to show what lies beneath. */
export const potPieLid = upright('puff-pastry', '#eab258', 84, ({colour, random}) => {
  const path = `${arc(80, 85, 370)}L4 2Z`;
  return [
    shadow(path, 4),
    browned(random, path, colour, 76),
    times(22, (i) =>
      move(
        browned(random, oval(8, 10), lighter(colour, 0.1), 7),
        ...polar(90 + i * 13.1, 78),
        120 + i * 13.1,
      ),
    ),
    line(`M${polar(85, 70).join()}L4 2L${polar(10, 70).join()}`, '#fbe6b4', 3),
    [135, 190, 245, 305].map((turn) =>
      move(
        [solid(leafShape(30, 10), lighter(colour, 0.4), 0.4), flat(leafShape(25, 6), '#8a4516')],
        ...polar(turn, 36),
        turn,
      ),
    ),
  ];
});

/** A puffed and blistered rim, for a pizza whose sauce is drawn first. */
export const blisteredRim = upright('', '#ecbd72', 90, ({colour, random}) => [
  tube(blob(random, 82, 82, 0.015, 16), colour, 18),
  times(34, (i) =>
    glow(
      ...polar(i * 10.6 + random(-5, 5), random(79, 86)),
      random(3, 7),
      random(3, 6),
      i % 3 ? '#b9671c' : '#3d1c0c',
      0.8,
    ),
  ),
  line(
    times(3, (i) => `M${polar(i * 60 + 15, 90).join()}L${polar(i * 60 + 195, 90).join()}`).join(''),
    '#6b2410',
    1.3,
    0.55,
  ),
]);

export const phylloSquare = upright('phyllo-sheet', '#e6ab4c', 50, ({colour, random}) => {
  const top = 'M-52 -6L-4 -36L54 -12L8 20Z';
  return [
    [30, 27].map((y) => move(solid(top, lighter(colour, 0.2)), 0, y)),
    shaded('M-50 -4L8 18L52 -10V12L8 43L-50 18Z', '#3f7029'),
    times(22, (i) =>
      flat(
        circle(
          random(1.2, 2.8),
          i * 4.6 - 47,
          34 - Math.abs(i - 12) * (i < 12 ? 1.9 : 3) + random(-6, 5),
        ),
        '#faf5df',
      ),
    ),
    [7, 3.5].map((y) => move(solid(top, lighter(colour, 0.4), 0.7), 0, y, random(-3, 3))),
    browned(random, top, colour, 44, 24),
    line('M-30 -8l14 -8l12 4M2 6l16 -10l12 2M-6 -24l18 6', lighter(colour, 0.6), 1.4, 0.8),
  ];
});

export const pissaladiereSlab = upright('anchovy', '#d99a3e', 76, ({colour, random}) => {
  const onions = box(142, 114, 8);
  return [
    browned(random, box(160, 132, 12), '#e5b162', 80, 66),
    shaded(onions, '#eab95c'),
    clipped(onions, [
      [colour, lighter(colour)].map((tone) =>
        tube(
          times(
            70,
            () => `M${random(-76, 66)} ${random(-56, 56)}q7 ${random(-10, 10)} 15 ${random(-8, 8)}`,
          ).join(''),
          tone,
          2.6,
        ),
      ),
      tube(
        times(5, (i) => `M${i * 48 - 168} -72l144 144M${168 - i * 48} -72l-144 144`).join(''),
        '#7e4e3c',
        5.5,
      ),
    ]),
  ];
});

/** From the side. `accent` is its bacon. */
export const quicheWedge = upright('egg', '#f6cd62', 66, ({colour, accent = '#c0553a', random}) => {
  const face = 'M-66 -14L52 4V40L-66 20Z';
  const top = 'M-66 -14L24 -50Q74 -36 52 4Z';
  const lardon = (point: Point): Art =>
    move(solid(box(10, 6, 2.4), accent, 0.4), ...point, random(-40, 40));
  return [
    glow(4, 34, 78, 20, '#3a1604', 0.5),
    wall('M52 4Q62 -10 60 -26V12Q62 28 52 40Z', toasted(colour, 0.6)),
    shaded(face, '#fae49a'),
    move(evenPoints(random, 10, {rx: 50, ry: 9, square: true}).map(lardon), -7, 12, 9),
    browned(random, top, colour, 60, 44),
    clipped(top, mottle(random, 34, 64, 48, '#a95413', 6, 0.6)),
    move(evenPoints(random, 7, {rx: 34, ry: 12}).map(lardon), 10, -21),
    tube('M-65 21L52 40V4', '#dc9f4c', 6),
    times(8, (i) =>
      solid(circle(6.5, 24 + i * 11.4 - i * i * 1.05, -50 + i * 3.5 + i * i * 0.6), '#dc9f4c', 0.8),
    ),
  ];
});
