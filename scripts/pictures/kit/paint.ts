import {darker, lighter, toasted} from './colours';
import {type Art, cast, glowFill, litFill, markup, move, wallFill} from './light';
import {hashOf, type Random, times} from './random';
import {circle, oval, pointWithin} from './shapes';

const SHADE = '#3a1604';

export const flat = (path: string, colour: string, opacity = 1): string =>
  `<path d="${path}" fill="${colour}" fill-opacity="${opacity}"/>`;

export const line = (path: string, colour: string, width = 1, opacity = 1): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;

/** Rounded by the light, with no shadow. */
export const shaded = (path: string, colour: string, opacity = 1): string =>
  flat(path, litFill(colour), opacity);

/** The side of something upright and round. */
export const wall = (path: string, colour: string, opacity = 1): string =>
  flat(path, wallFill(colour), opacity);

/** Soft by overlap, since a blur filter costs more than all the rest of a picture. */
export const shadow = (path: string, height = 1.3): string =>
  cast(height, [
    line(path, SHADE, height * 2.2, 0.06),
    line(path, SHADE, height, 0.08),
    flat(path, SHADE, 0.2),
  ]);

/** A thing with a body: its shadow, its lit surface and a fine edge. */
export const solid = (path: string, colour: string, height = 1.3): Art => [
  shadow(path, height),
  shaded(path, colour),
  line(path, darker(colour, 0.3), 0.5, 0.5),
];

/** A thick cut, whose side shows away from the light. */
export const slab = (path: string, top: string, side = darker(top), depth = 2): Art => [
  cast(depth, solid(path, side)),
  cast(depth / 2, flat(path, side)),
  shaded(path, top),
  line(path, lighter(top), 0.5, 0.5),
];

/** A round strand along an open path: a noodle, a bean, a sausage, a drizzle. */
export const tube = (path: string, colour: string, width: number): Art => [
  cast(0.5 + width * 0.12, line(path, SHADE, width + 0.8, 0.2)),
  line(path, darker(colour, 0.18), width),
  cast(-width * 0.09, line(path, colour, width * 0.74)),
  cast(-width * 0.2, line(path, lighter(colour, 0.55), width * 0.2, 0.7)),
];

/** A patch of colour that fades to nothing at its edge. */
export const glow = (
  x: number,
  y: number,
  rx: number,
  ry: number,
  colour: string,
  opacity = 0.6,
): string => flat(oval(rx, ry, x, y), glowFill(colour), opacity);

/** The wet highlight of something round, of the given radius. */
export const gloss = (radius: number, x = 0, y = 0): string =>
  cast(-radius * 0.48, glow(x, y, radius * 0.36, radius * 0.3, '#ffffff', 0.85));

/** The glints on a sauce. */
export const wet = (random: Random, count: number, rx: number, ry: number): string =>
  line(
    times(
      count,
      () => `M${pointWithin(random, rx * 0.85, ry * 0.85).join()}q1.5 -2 ${random(3, 6)} -2`,
    ).join(''),
    '#ffffff',
    1,
    0.4,
  );

export const clipped = (path: string, art: Art): string => {
  const id = `clip${hashOf(path)}`;
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${markup(art)}</g>`;
};

/** The shade that a rim throws into a hollow. */
export const hollow = (path: string, depth = 3): string =>
  clipped(
    path,
    cast(
      depth * 0.6,
      [3, 2, 1].map((step) => line(path, SHADE, depth * step, 0.05)),
    ),
  );

export const specks = (
  random: Random,
  count: number,
  rx: number,
  ry: number,
  colour: string,
  size = 0.6,
  opacity = 0.8,
): string =>
  flat(
    times(count, () => circle(size * random(0.5, 1.3), ...pointWithin(random, rx, ry))).join(''),
    colour,
    opacity,
  );

/** Soft patches, for browning, char or the unevenness of a sauce. */
export const mottle = (
  random: Random,
  count: number,
  rx: number,
  ry: number,
  colour: string,
  size = 6,
  opacity = 0.55,
): Art =>
  times(count, () =>
    glow(
      ...pointWithin(random, rx, ry),
      size * random(0.6, 1.4),
      size * random(0.5, 1.1),
      colour,
      opacity,
    ),
  );

/** A solid that has been seared, roasted or fried. */
export const browned = (random: Random, path: string, colour: string, rx: number, ry = rx): Art => {
  const size = Math.min(rx, ry);
  return [
    solid(path, colour, 1.2 + size / 25),
    clipped(path, [
      mottle(random, 3 + rx / 3, rx, ry, toasted(colour), 2.5 + size / 3, 0.6),
      specks(random, rx * 0.7, rx, ry, toasted(colour, 0.9), 0.55, 0.45),
      cast(1.6, line(path, lighter(colour, 0.55), 1.1, 0.45)),
    ]),
    cast(-size * 0.35, glow(0, 0, rx * 0.4, ry * 0.25, '#fff3d6', 0.45)),
  ];
};

export const grillMarks = (path: string, gap = 10): string =>
  clipped(
    path,
    line(times(13, (i) => `M${(i - 6) * gap - 25} 60l50 -120`).join(''), '#3d1706', gap / 4, 0.5),
  );

/** Copies turned evenly about the centre. */
export const around = (count: number, draw: (index: number) => Art): Art =>
  times(count, (i) => move(draw(i), 0, 0, (360 * i) / count));
