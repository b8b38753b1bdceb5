import brand from '../../assets/brand.json';

/** The side of the square that the logo is drawn in. */
export const LOGO_SIZE = 1024;

const MIDDLE = LOGO_SIZE / 2;
const WHEEL = {y: 644, radius: 292, face: 256, hub: 38};

/** Clockwise from the winner, under the fork. */
const SLICE_FILLS = [brand.yellow, '#FF9457', '#FFF6D6', '#9BD66B', '#FFB9A0', '#FFF6D6'];

const TINE = 'l4 108q2 22 8 22t8-22l3-108';
const BETWEEN_TINES = 'a9 9 0 0 1 18 0';

/** Tines down, centred on x = 0. */
const FORK = [
  'M73 330C73 268 16 276 17 232L29 108a29 29 0 1 0-58 0L-17 232C-16 276-73 268-73 330',
  Array.from({length: 4}, () => TINE).join(BETWEEN_TINES),
  'Z',
].join('');

/** The part of the wheel that is cut away behind the tines. */
const NOTCH = `<rect x="${MIDDLE - 92}" y="280" width="184" height="202" rx="40" fill="#000"/>`;

const circle = (radius: number, paint: string): string =>
  `<circle cx="${MIDDLE}" cy="${WHEEL.y}" r="${radius}" ${paint}/>`;

/** The point at `radius` on the edge that opens slice number `slice`. */
const edgePoint = (slice: number, radius: number): string => {
  const angle = ((slice - 0.5) * 2 * Math.PI) / SLICE_FILLS.length;
  return `${MIDDLE + radius * Math.sin(angle)} ${WHEEL.y - radius * Math.cos(angle)}`;
};

const slices = (ink?: string): string =>
  SLICE_FILLS.map((fill, slice) => {
    const {face, y} = WHEEL;
    const arc = `A${face} ${face} 0 0 1 ${edgePoint(slice + 1, face)}`;
    return `<path d="M${MIDDLE} ${y}L${edgePoint(slice, face)}${arc}Z" fill="${ink ?? fill}"/>`;
  }).join('');

/** The gaps are cut out and not painted, so that one drawing suits any background. */
const gaps = (): string => {
  const spokes = SLICE_FILLS.map(
    (_, slice) => `M${MIDDLE} ${WHEEL.y}L${edgePoint(slice, WHEEL.face)}`,
  );
  return [
    `<mask id="gaps"><rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" fill="#FFF"/>`,
    `<path d="${spokes.join('')}" stroke="#000" stroke-width="18"/>`,
    circle(WHEEL.face, 'fill="none" stroke="#000" stroke-width="18"'),
    circle(WHEEL.hub + 18, 'fill="#000"'),
    NOTCH,
    '</mask>',
  ].join('');
};

/** A fork that points down at a sliced wheel. With `ink`, it is a silhouette in that colour. */
export const logoMark = (ink?: string): string =>
  [
    gaps(),
    '<g mask="url(#gaps)">',
    circle(WHEEL.radius, `fill="${ink ?? brand.yellow}"`),
    slices(ink),
    '</g>',
    circle(WHEEL.hub, `fill="${ink ?? brand.yellow}"`),
    `<path transform="translate(${MIDDLE})" d="${FORK}" fill="${ink ?? '#FFF'}"/>`,
  ].join('');
