import {
  type Area,
  evenPoints,
  heaped,
  type Piece,
  type Point,
  polar,
  type Random,
  type Setting,
  times,
} from './kit';
import type {Layer} from './schema';

interface Spot {
  point: Point;
  turn: number;
}

const regionOf = ({area, mouth = area}: Setting, at: Layer['at']): Area => {
  if (at === undefined) return area;
  if (at === 'mouth') return mouth;
  if (at === 'rim') return {x: mouth.x + mouth.rx * 0.92, y: mouth.y, rx: 10, ry: 10};
  if (Array.isArray(at)) return {x: at[0], y: at[1], rx: 26, ry: 26};
  const dx = Number(at.includes('right')) - Number(at.includes('left'));
  const dy = Number(at.includes('bottom')) - Number(at.includes('top'));
  const reach = dx && dy ? 0.4 : 0.44;
  return {
    x: area.x + dx * reach * area.rx,
    y: area.y + dy * reach * area.ry,
    rx: area.rx * (dy && !dx ? 0.76 : 0.52),
    ry: area.ry * (dx && !dy ? 0.76 : 0.52),
  };
};

export const areaOf = (setting: Setting, {at, spread}: Layer): Area => {
  const region = regionOf(setting, at);
  if (spread === undefined) return region;
  const [rx, ry] = Array.isArray(spread) ? spread : [spread, spread];
  return {...region, rx, ry};
};

/** Where each copy of a piece lies, from the centre of its area. */
export const spotsOf = (layer: Layer, part: Piece, area: Area, random: Random): Spot[] => {
  const {n, place, turn = 0} = layer;
  if (n === 1) return [{point: [0, 0], turn}];
  const radius = part.radius * layer.size;
  // A given spread is where the centres go. Otherwise the pieces keep within the area.
  const inset = layer.spread === undefined ? radius * 0.8 : 0;
  const [rx, ry] = [Math.max(area.rx - inset, 0), Math.max(area.ry - inset, 0)];
  const along = (index: number, count = n): number =>
    count > 1 ? (2 * index) / (count - 1) - 1 : 0;
  const loosely = (point: Point): Spot => ({
    point,
    turn: part.upright || layer.turn !== undefined ? turn + random(-10, 10) : random(0, 360),
  });

  switch (place) {
    case 'scatter':
      return evenPoints(random, n, {...area, rx, ry})
        .sort((a, b) => a[1] - b[1])
        .map(loosely);
    case 'heap': {
      const reach = layer.spread === undefined ? radius * Math.sqrt(n) * 0.75 : Infinity;
      const points = evenPoints(random, n - 1, {rx: Math.min(rx, reach), ry: Math.min(ry, reach)});
      return heaped([...points, [0, 0]]).map(loosely);
    }
    case 'ring':
      return times(n, (i) => ({
        point: polar((360 * i) / n - 90, rx, ry),
        turn: (part.upright ? 0 : (360 * i) / n) + turn,
      }));
    case 'row':
      return times(n, (i) => ({
        point: polar(turn, along(i) * rx),
        turn: (part.upright ? 0 : turn + 90) + random(-4, 4),
      }));
    case 'fan':
      return times(n, (i) => {
        const angle = along(i) * Math.min(50, n * 8);
        const [x, y] = polar(turn, along(i) * rx);
        const [dx, dy] = polar(turn + 90, along(i) ** 2 * rx * 0.3);
        return {point: [x + dx, y + dy], turn: turn + angle + (part.upright ? 0 : 90)};
      });
    case 'grid': {
      const rows = Math.max(1, Math.round(Math.sqrt((n * area.ry) / (area.rx || 1))));
      const columns = Math.ceil(n / rows);
      return times(n, (i) => ({
        point: [along(i % columns, columns) * rx, along(Math.floor(i / columns), rows) * ry],
        turn: turn + random(-3, 3),
      }));
    }
  }
};
