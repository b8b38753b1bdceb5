import {
  ANY,
  arc,
  blob,
  cast,
  circle,
  clipped,
  cover,
  darker,
  flat,
  glow,
  hollow,
  lighter,
  line,
  mottle,
  move,
  pointWithin,
  polar,
  polyline,
  shaded,
  solid,
  specks,
  times,
  tube,
  wet,
} from '../kit';

export const sauce = cover('', '#d93b20', (brush) => {
  const {path, colour, accent = darker(colour, 0.35), random, rx, ry} = brush;
  return [
    line(path, darker(colour, 0.12), 2.5, 0.6),
    shaded(path, colour),
    clipped(path, [
      mottle(random, rx / 4, rx, ry, accent, 11, 0.45),
      mottle(random, rx / 5, rx, ry, lighter(colour, 0.3), 8, 0.45),
      specks(random, rx / 2, rx, ry, darker(colour, 0.5), 0.7, 0.45),
      wet(random, rx / 7, rx, ry),
    ]),
  ];
});

export const broth = cover('', '#dca548', ({path, colour, accent = '#ffd970', random, rx, ry}) => {
  const drops = times(rx / 2.5, () =>
    circle(random(0.8, 3), ...pointWithin(random, rx * 0.93, ry * 0.93)),
  ).join('');
  return [
    line(path, colour, 3, 0.45),
    shaded(path, colour),
    flat(drops, accent, 0.4),
    line(drops, lighter(accent), 0.4, 0.5),
    hollow(path),
    glow(-rx * 0.45, -ry * 0.5, rx * 0.35, ry * 0.2, '#ffffff', 0.3),
  ];
});

/** Smooth and set or stirred: a velouté, a custard, a ganache. */
export const puree = cover('', '#f0a23a', ({path, colour, rx, ry}) => [
  line(path, darker(colour, 0.15), 2, 0.7),
  shaded(path, colour),
  move(
    line(arc(84, 195, 250) + arc(58, 20, 100), lighter(colour, 0.6), 3, 0.4),
    0,
    0,
    0,
    rx / 100,
    ry / 100,
  ),
  glow(-rx * 0.35, -ry * 0.4, rx * 0.4, ry * 0.25, '#ffffff', 0.25),
]);

export const mash = cover('', '#f7e3a6', ({path, colour, random, rx, ry}) => {
  const folds = times(7, (i) => {
    const from = random(0, 360);
    return arc(16 + i * 11, from, from + random(110, 200));
  }).join('');
  return [
    solid(path, colour, 2),
    move(
      [
        cast(3, line(folds, darker(colour, 0.25), 7, 0.35)),
        line(folds, colour, 7),
        cast(-2, line(folds, lighter(colour, 0.6), 3.5, 0.7)),
      ],
      0,
      0,
      0,
      rx / 100,
      ry / 100,
    ),
  ];
});

export const drizzle = cover('', '#fbf3df', ({colour, random, rx, ry, size}) => {
  const passes = times(7, (i) => {
    const x = ((i - 3) / 3.6) * rx;
    const y = (i % 2 ? 1 : -1) * ry * Math.sqrt(1 - (x / rx) ** 2) * random(0.8, 1);
    return `S${x - rx * 0.2} ${y} ${x} ${y}`;
  });
  return tube(`M${-rx * 0.92} ${ry * 0.25}${passes.join('')}`, colour, 2.6 * size);
});

export const swirl = cover('', '#fdf6e4', ({colour, random, rx, ry, size}) => {
  const start = random(0, 360);
  const spiral = (offset: number): [number, number][] =>
    times(70, (i) => {
      const edge = offset * Math.sin((i / 69) * Math.PI) * (1 + Math.sin(i / 5) * 0.4);
      return polar(start + i * 11, (rx * (i + 4)) / 73 + edge, (ry * (i + 4)) / 73 + edge);
    });
  const ribbon = `${polyline([...spiral(2.4 * size), ...spiral(-2.4 * size).reverse()])}Z`;
  return [line(ribbon, colour, 3, 0.25), flat(ribbon, colour, 0.95)];
});

/** A ground spice, cocoa or powdered sugar. */
export const dusting = cover(ANY, '#a8401c', ({colour, random, rx, ry, size}) => [
  glow(0, 0, rx, ry, colour, 0.4),
  specks(random, rx * 2, rx, ry, colour, 0.55 * size),
]);

/** Ladled over something, so that it runs in lobes. */
export const ladled = cover('', '#d93b20', ({colour, random, rx, ry}) => {
  const path = blob(random, rx, ry, 0.17, 17);
  return [
    solid(path, colour, 0.8),
    clipped(path, [
      mottle(random, rx / 6, rx, ry, darker(colour, 0.3), 9, 0.4),
      wet(random, rx / 8, rx, ry),
    ]),
  ];
});
