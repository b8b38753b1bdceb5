import type {Area} from './parts';
import {type Random, times} from './random';
import {type Point, pointWithin} from './shapes';

/** Points that look random but leave no gaps: each is the loneliest of a few tries. */
export const evenPoints = (
  random: Random,
  count: number,
  {rx, ry, square}: Omit<Area, 'x' | 'y'>,
): Point[] => {
  const points: Point[] = [];
  const room = ([x, y]: Point): number =>
    points.reduce((least, [px, py]) => Math.min(least, (px - x) ** 2 + (py - y) ** 2), Infinity);
  while (points.length < count) {
    const tries = times(7, (): Point =>
      square ? [random(-rx, rx), random(-ry, ry)] : pointWithin(random, rx, ry),
    );
    points.push(tries.reduce((best, point) => (room(point) > room(best) ? point : best)));
  }
  return points;
};

/** Outermost first, so that the middle lies on top. */
export const heaped = (points: Point[]): Point[] =>
  [...points].sort((a, b) => Math.hypot(...b) - Math.hypot(...a));
