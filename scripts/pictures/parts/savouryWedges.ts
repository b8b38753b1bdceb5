import {
  type Art,
  box,
  browned,
  circle,
  clipped,
  evenPoints,
  flat,
  glow,
  lighter,
  line,
  mottle,
  move,
  type Point,
  shaded,
  solid,
  times,
  toasted,
  tube,
  upright,
  wall,
} from '../kit';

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

/** A whole round from the side, with a slice gone. */
export const spanishOmelet = upright('potato', '#efb745', 80, ({colour, random}) => {
  const top = 'M0 -8L-34 30C-106 12 -84 -50 0 -50S108 8 46 27Z';
  const cut = 'M-34 30L0 -8L46 27V55L0 22L-34 58Z';
  return [
    solid('M-78 -8V18Q-74 48 -34 58L0 22L46 55Q76 44 79 16V-8Z', toasted(colour, 0.3), 2),
    shaded(cut, '#f8d566'),
    clipped(
      cut,
      times(18, (i) => {
        const x = (i % 6) * 14 - 29 + random(-3, 3);
        return move(
          solid(box(17, 6, 3), '#fdf1c4', 0.4),
          x,
          Math.abs(x) * (x < 0 ? 1.1 : 0.75) + Math.floor(i / 6) * 9 - 2,
          x < 0 ? -45 : 35,
        );
      }),
    ),
    solid(top, colour, 0.5),
    clipped(top, [
      mottle(random, 30, 78, 50, '#c26a16', 12, 0.65),
      mottle(random, 26, 74, 48, '#8e4410', 4, 0.6),
    ]),
  ];
});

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

export const croqueStack = upright('gruyere', '#f9dc8a', 66, ({colour, random}) => {
  const slice = 'M-64 -8L-8 -44L64 -18L10 22Z';
  const bread = (y: number): Art =>
    move([solid('M-64 -8v12L10 34L64 -6v-12Z', '#d4923e'), shaded(slice, '#eec680')], 0, y);
  const cheese =
    'M-62 -12L-8 -47L63 -21Q66 -12 54 -8V6q-4 7 -8 0V-2L26 12V26q-4 7 -8 0V18Q8 24 -10 16V26q-4 7 -8 0V12L-40 4V14q-4 6 -8 0V0Q-66 -4 -62 -12Z';
  return [
    bread(20),
    tube('M-63 10q8 9 18 7t18 7t19 7t20 6t18 -12t17 -13t16 -13', '#e98d8a', 7),
    bread(-2),
    solid(cheese, colour, 0.8),
    clipped(
      cheese,
      move(
        [
          mottle(random, 18, 50, 26, '#e08f24', 14, 0.75),
          mottle(random, 24, 48, 24, '#96430f', 4.5, 0.85),
        ],
        0,
        -14,
      ),
    ),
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
