import {
  ANY,
  clipped,
  cover,
  darker,
  flat,
  glow,
  lighter,
  line,
  oval,
  polar,
  polyline,
  specks,
  times,
  tube,
  circle,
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
