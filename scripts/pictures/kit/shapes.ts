import {type Random, times} from './random';

export type Point = [x: number, y: number];

/** Degrees run clockwise from the right. */
export const polar = (degrees: number, rx: number, ry = rx): Point => [
  Math.cos((degrees * Math.PI) / 180) * rx,
  Math.sin((degrees * Math.PI) / 180) * ry,
];

export const pointWithin = (random: Random, rx: number, ry = rx): Point => {
  const reach = Math.sqrt(random());
  return polar(random(0, 360), rx * reach, ry * reach);
};

export const oval = (rx: number, ry: number, x = 0, y = 0): string =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;

export const circle = (radius: number, x = 0, y = 0): string => oval(radius, radius, x, y);

/** A centred rectangle with round corners. */
export const box = (width: number, height: number, round = 2, x = 0, y = 0): string => {
  const [w, h, r] = [width - 2 * round, height - 2 * round, round];
  return `M${x - w / 2} ${y - height / 2}h${w}q${r} 0 ${r} ${r}v${h}q0 ${r} ${-r} ${r}h${-w}q${-r} 0 ${-r} ${-r}v${-h}q0 ${-r} ${r} ${-r}Z`;
};

export const polyline = (points: Point[]): string => `M${points.join('L')}`;

/** A closed curve that rounds off the given corners. */
export const smooth = (points: Point[]): string => {
  const halfway = (index: number): Point => {
    const [x1, y1] = points[index % points.length] ?? [0, 0];
    const [x2, y2] = points[(index + 1) % points.length] ?? [0, 0];
    return [(x1 + x2) / 2, (y1 + y2) / 2];
  };
  const curves = points.map((point, i) => `Q${point.join()} ${halfway(i).join()}`);
  return `M${halfway(points.length - 1).join()}${curves.join('')}Z`;
};

/** An uneven oval. More `corners` give a finer, frillier edge. */
export const blob = (random: Random, rx: number, ry = rx, rough = 0.14, corners = 9): string =>
  smooth(
    times(corners, (i) => {
      const reach = random(1 - rough, 1 + rough) / Math.cos(Math.PI / corners);
      return polar((360 * i) / corners, rx * reach, ry * reach);
    }),
  );

/** Something cut with a knife: flat sides and blunt corners. */
export const hunk = (random: Random, rx: number, ry = rx): string =>
  smooth(
    times(5, (i) => {
      const [angle, reach] = [i * 72 + random(-16, 16), random(1, 1.22)];
      return [-9, 9].map((side) => polar(angle + side, rx * reach, ry * reach));
    }).flat(),
  );

export const scalloped = (rx: number, ry: number, lobes: number, depth: number): string =>
  smooth(
    times(lobes * 2, (i) => {
      const bump = i % 2 ? depth : -depth;
      return polar((180 * i) / lobes, rx + bump, ry + bump);
    }),
  );

/** Pointed at both ends, lying left to right. */
export const leafShape = (length: number, width: number): string =>
  `M${-length / 2} 0C${-length / 3} ${-width * 0.75} ${length / 5} ${-width * 0.6} ${length / 2} 0C${length / 5} ${width * 0.6} ${-length / 3} ${width * 0.75} ${-length / 2} 0Z`;

export const arc = (radius: number, from: number, to: number): string =>
  `M${polar(from, radius).join()}A${radius} ${radius} 0 ${to - from > 180 ? 1 : 0} 1 ${polar(to, radius).join()}`;
