/** The longest that the two halves of a double tap take, from lift to lift. */
const DOUBLE_TAP_MS = 350;
/** How far a finger strays between them, in points. */
const STRAY = 30;

export interface Tap {
  control: string;
  at: number;
  x: number;
  y: number;
}

/**
 * Tells whether a tap counts. The second half of a double tap does not, when another control has
 * come under the finger. Any number of taps on one control all count.
 */
export const createTapFilter = (): ((tap: Tap) => boolean) => {
  let last: Tap | undefined;
  return (tap) => {
    const isSlip =
      last !== undefined &&
      last.control !== tap.control &&
      Math.abs(tap.at - last.at) < DOUBLE_TAP_MS &&
      Math.hypot(tap.x - last.x, tap.y - last.y) < STRAY;
    // A run of taps stays with the control that it began on, however long it goes on.
    last = isSlip && last ? {...tap, control: last.control} : tap;
    return !isSlip;
  };
};
