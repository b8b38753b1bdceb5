import {
  around,
  type Art,
  blob,
  box,
  browned,
  circle,
  evenPoints,
  flat,
  gloss,
  glow,
  lighter,
  line,
  move,
  oval,
  piece,
  polar,
  type Random,
  shaded,
  solid,
  specks,
  times,
  toasted,
  tube,
  upright,
} from '../kit';

const crumbed = (random: Random, path: string, colour: string, rx: number, ry: number): Art => [
  browned(random, path, colour, rx, ry),
  specks(random, rx * 2, rx * 0.95, ry * 0.92, lighter(colour, 0.5), 0.8),
  specks(random, rx, rx * 0.95, ry * 0.92, toasted(colour, 0.9), 0.7),
];

/** `accent` cuts it open on rice of that colour. */
export const arancino = piece('risotto-rice', '#db8f2e', 28, ({colour, accent, random}) => [
  crumbed(random, blob(random, 28, 28, 0.02, 18), colour, 28, 28),
  accent
    ? [
        flat(circle(24), accent),
        specks(random, 70, 22, 22, '#fdeeb0', 1.3),
        solid(blob(random, 11, 10), '#fffaea', 0.5),
        gloss(9),
      ]
    : '',
]);

/** `accent` opens one end on the béchamel. */
export const hamCroqueta = piece('serrano-ham', '#dc9636', 30, ({colour, accent, random}) => [
  crumbed(random, box(60, 29, 14), colour, 28, 14),
  accent
    ? move([solid(oval(13, 12), accent, 0.4), specks(random, 9, 9, 9, '#b93a3a', 2, 1)], 19, 0)
    : '',
]);

export const tequenoStick = piece('frying-cheese', '#e8b057', 44, ({colour, accent, random}) => [
  accent ? solid('M36 -8Q62 -10 60 2Q56 10 36 8Z', accent) : '',
  browned(random, box(86, 21, 8), colour, 42, 10),
  [-32, -18, -4, 10, 24].map((x) => [
    line(`M${x} 10q9 -6 10 -20`, toasted(colour, 0.9), 1.6, 0.8),
    line(`M${x + 2} 10q9 -6 10 -20`, '#fbe3a8', 1.2, 0.8),
  ]),
]);

/** `accent` opens it on the filling. */
export const friedSamosa = upright('peas', '#e2a548', 38, ({colour, accent, random}) => [
  browned(
    random,
    'M-4 -38Q0 -43 4 -38Q28 -8 39 24Q40 30 33 31Q0 37 -33 31Q-40 30 -39 24Q-28 -8 -4 -38Z',
    colour,
    32,
    32,
  ),
  line('M0 -37Q8 0 4 30', toasted(colour, 0.8), 1.4, 0.7),
  specks(random, 26, 20, 22, '#fbe2a4', 1.1),
  accent
    ? move(
        [
          solid(blob(random, 30, 13, 0.12, 14), accent, 0.6),
          evenPoints(random, 8, {rx: 24, ry: 8}).map((point) =>
            shaded(circle(3.4, ...point), '#5ea534'),
          ),
        ],
        0,
        22,
      )
    : line(times(11, (i) => `M${i * 6 - 30} 25v6`).join(''), toasted(colour, 0.8), 1.2, 0.7),
]);

export const onionPakora = piece('onion', '#dc9030', 26, ({colour, random}) => [
  browned(random, blob(random, 23, 22, 0.2, 14), colour, 20),
  times(9, (i) =>
    move(
      tube(
        `M${random(-22, -12)} ${random(-4, 10)}Q0 ${random(-34, -8)} ${random(12, 22)} ${random(-4, 10)}`,
        i % 3 ? lighter(colour, 0.15) : toasted(colour, 0.4),
        5.5,
      ),
      0,
      0,
      random(0, 360),
    ),
  ),
  specks(random, 7, 17, 17, '#3f7d28', 1.6, 1),
]);

export const smashedToston = piece('plantain', '#f3c443', 27, ({colour, random}) => [
  browned(random, blob(random, 27, 26, 0.12, 24), colour, 26),
  around(8, () => line(`M${random(12, 17)} 0l5 1.5l4 -1`, toasted(colour, 0.8), 1.1, 0.7)),
  glow(0, 0, 14, 14, '#fbe583', 0.9),
  specks(random, 10, 6, 6, '#6b4018', 0.8),
  specks(random, 10, 20, 20, '#ffffff', 0.8),
]);

export const zucchiniFritter = piece('zucchini', '#d9b04e', 28, ({colour, random}) => [
  browned(random, blob(random, 28, 27, 0.1, 22), colour, 27),
  ['#3f7f2a', '#9fc356'].map((green) =>
    line(
      evenPoints(random, 16, {rx: 21, ry: 21})
        .map((point) => `M${point.join()}l${polar(random(0, 360), 7).join()}`)
        .join(''),
      green,
      1.8,
      0.9,
    ),
  ),
  specks(random, 6, 20, 20, '#fdf9ec', 2, 1),
]);

export const splitFalafel = piece('dried-chickpeas', '#8e5220', 17, ({colour, random}) => [
  browned(random, blob(random, 17, 17, 0.06, 14), colour, 17),
  shaded(blob(random, 13, 13, 0.08), '#8fae3e'),
  specks(random, 30, 12, 12, '#3f7429', 1),
  specks(random, 22, 12, 12, '#e3d88a', 1),
]);
