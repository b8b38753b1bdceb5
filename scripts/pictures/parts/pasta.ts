import {
  arc,
  around,
  type Art,
  blob,
  box,
  cast,
  circle,
  cover,
  darker,
  evenPoints,
  flat,
  gloss,
  glow,
  heaped,
  lighter,
  line,
  move,
  oval,
  piece,
  solid,
  times,
  tube,
  upright,
} from '../kit';

export const noodles = cover(
  'spaghetti tagliatelle egg-noodles ramen-noodles rice-noodles rice-vermicelli soba udon',
  '#f3d283',
  ({colour, random, rx, ry, size}) => {
    const reach = Math.min(rx, ry, 60) * 0.42;
    const width = 3.1 * size;
    const twirl = (): Art => {
      const from = random(0, 360);
      return tube(
        times(Math.max(2, (reach * 0.6) / width), (i) =>
          arc(reach - i * (width + 0.2), from + random(-25, 25), from + random(170, 250)),
        ).join(''),
        colour,
        width,
      );
    };
    // Wound about the outside, so that no bare patch shows between the twirls.
    const nest = times(reach / width, (i) =>
      oval(rx * 0.88 - i * width, ry * 0.88 - i * width, random(-1.5, 1.5), random(-1.5, 1.5)),
    );
    const points = heaped([...evenPoints(random, 19, {rx: rx - reach, ry: ry - reach}), [0, 0]]);
    return [
      solid(oval(rx * 0.86, ry * 0.86), darker(colour, 0.12), 2),
      nest.map((path) => tube(path, colour, width)),
      points.map((point) => move(twirl(), ...point, random(0, 360), 1.1, 0.9)),
    ];
  },
);

/** Flat ribbons, in loose loops. */
export const ribbonNest = cover(
  'tagliatelle egg-noodles',
  '#f6dc96',
  ({colour, random, rx, ry}) => {
    const reach = Math.min(rx, ry) * 0.44;
    const loop = (): Art => {
      const path = arc(reach * random(0.75, 1), 0, random(190, 260));
      return [
        cast(1.4, line(path, darker(colour, 0.6), 9, 0.35)),
        line(path, darker(colour, 0.2), 8.4),
        line(path, lighter(colour, random(0, 0.3)), 7),
      ];
    };
    const points = heaped(evenPoints(random, 8 + rx / 2.6, {rx: rx - reach, ry: ry - reach}));
    return [
      solid(blob(random, rx * 0.86, ry * 0.86, 0.04), darker(colour, 0.14), 2),
      points.map((point) => move(loop(), ...point, random(0, 360), 1.1, 0.85)),
    ];
  },
);

export const penne = piece('penne', '#f1c96e', 12, ({colour}) => [
  solid('M-14 4.5L-8 -4.5H14L8 4.5Z', colour),
  line('M-9 -2H10M-10 .3H9M-11 2.5H7', darker(colour), 0.6, 0.6),
  move(flat(oval(1.4, 4), darker(colour, 0.5)), 10.6, 0, 34),
]);

export const macaroni = piece('macaroni small-pasta', '#f6cb5e', 8, ({colour}) => [
  tube('M-6.5 3C-6 -6 6 -6 6.5 3', colour, 6),
  flat(oval(1.7, 1.1, 6.5, 4), darker(colour, 0.45)),
]);

export const gnocchi = piece('gnocchi potato', '#f4d995', 10, ({colour}) => [
  solid(box(19, 13, 6.4), colour),
  line('M-4.5 -5q2 5 0 10M0 -5.5q2 5 0 11M4.5 -5q2 5 0 10', darker(colour), 1, 0.6),
]);

export const squareRaviolo = piece('ricotta', '#f5d57e', 24, ({colour}) => [
  solid(box(42, 42, 2), colour),
  around(4, () => [
    flat(times(7, (i) => circle(2.8, i * 6 - 18, -21)).join(''), colour),
    line(times(7, (i) => `M${i * 6 - 15} -22v5`).join(''), darker(colour), 0.9, 0.7),
  ]),
  solid(circle(13), lighter(colour, 0.12), 1.6),
  glow(1, 1, 11, 11, '#7ea347', 0.45),
  gloss(12),
]);

export const tteokCylinder = piece('korean-rice-cakes', '#f28a52', 20, ({colour}) => [
  solid(box(40, 14, 6), colour),
  glow(6, 3, 17, 6, '#d12c10', 0.8),
  line('M-14 -3H8', '#fff0dc', 2, 0.7),
]);

/** Wound into a mound, from the side. */
export const spaghettiMound = upright('spaghetti', '#f5d274', 66, ({colour, random}) => [
  solid('M-68 24C-60 -58 60 -58 68 24C50 54 -50 54 -68 24Z', darker(colour, 0.25), 2),
  times(34, (i) => {
    const height = i / 33;
    const rx = 72 * Math.sqrt(1 - height * 0.93) + random(-3, 3);
    return move(
      tube(oval(rx, rx * 0.38), i % 3 ? colour : lighter(colour, 0.2), 4.2),
      random(-3, 3),
      24 - height * 58,
      random(-9, 9),
    );
  }),
]);
