/** The slices' share of the wheel's radius. The rest is the rim. */
export const FACE_RADIUS = 0.95;

// Shares of the face's radius, from the hub.
const NAME_TOP = 0.96;
const NAME_BOTTOM = 0.68;
const NAME_WAIST = 0.72;
const WIDEST_NAME = 0.66;
const FONT_SIZE = 0.083;
/** The width of a letter in a wide bold word, in font sizes. */
const LETTER_WIDTH = 0.65;

interface LabelSizes {
  width: number;
  height: number;
  /** From the hub to the label's middle. */
  lift: number;
  nameHeight: number;
  /** For the dish. */
  room: number;
  font: {fontSize: number; lineHeight: number};
}

/** A slice's label on a wheel that is `size` across. */
export const labelSizes = (name: string, sliceCount: number, size: number): LabelSizes => {
  const radius = (size / 2) * FACE_RADIUS;
  const halfAngle = Math.PI / sliceCount;
  const width = radius * Math.min(2 * NAME_WAIST * Math.tan(halfAngle), WIDEST_NAME);
  const nameHeight = radius * (NAME_TOP - NAME_BOTTOM);
  // The largest circle that fits the slice beneath the name.
  const room = (2 * radius * NAME_BOTTOM) / (1 + 1 / Math.sin(halfAngle));
  const height = nameHeight + room;
  const longestWord = Math.max(...name.split(/[ -]/).map((word) => word.length));
  const fontSize = Math.min(radius * FONT_SIZE, width / (longestWord * LETTER_WIDTH));
  const font = {fontSize, lineHeight: fontSize * 1.12};
  return {width, height, lift: radius * NAME_TOP - height / 2, nameHeight, room, font};
};
