// Angles are degrees, clockwise. At rotation 0, the middle of slice 0 is under the fork.
// The functions marked as worklets also run on the UI thread, once a frame.

const TURN = 360;
/** How far from its middle a slice may rest, as a share of its width. */
const MAX_REST_OFFSET = 0.32;
const SHORTEST_SPIN_S = 2.5;
const USUAL_SPIN_S = 3;
const LONGEST_SPIN_S = 3.5;
const USUAL_EASING_POWER = 3;
const FORK_MAX_TILT = 26;

/** Degrees a second. Anything slower is a drag. */
export const MIN_FLICK_SPEED = 300;
export const BUTTON_SPIN_SPEED = 1300;

interface Point {
  x: number;
  y: number;
}

export interface SpinPlan {
  to: number;
  durationMs: number;
  /** The power of the ease-out curve that starts at exactly the given speed. */
  easingPower: number;
}

const modulo = (value: number, divisor: number): number => {
  'worklet';
  return ((value % divisor) + divisor) % divisor;
};

const clamp = (value: number, low: number, high: number): number => {
  'worklet';
  return Math.min(high, Math.max(low, value));
};

/** Where the fork is on its slice, from −0.5 to 0.5, growing as the wheel turns clockwise. */
const offsetOnSlice = (rotation: number, sliceCount: number): number => {
  'worklet';
  const slices = (rotation * sliceCount) / TURN;
  return slices - Math.round(slices);
};

export const sliceUnderFork = (rotation: number, sliceCount: number): number => {
  'worklet';
  return modulo(-Math.round((rotation * sliceCount) / TURN), sliceCount);
};

/** The nearest rotation that keeps the fork clear of a border. */
export const restingRotation = (rotation: number, sliceCount: number): number => {
  'worklet';
  const offset = offsetOnSlice(rotation, sliceCount);
  const clear = clamp(offset, -MAX_REST_OFFSET, MAX_REST_OFFSET);
  return rotation + ((clear - offset) * TURN) / sliceCount;
};

/** The rotation that brings a slice's middle under the fork by the shorter way. */
export const rotationFor = (slice: number, from: number, sliceCount: number): number => {
  'worklet';
  return from + modulo((-slice * TURN) / sliceCount - from + TURN / 2, TURN) - TURN / 2;
};

/** The slice at a point, which is measured from the hub. */
export const sliceAt = (point: Point, rotation: number, sliceCount: number): number => {
  'worklet';
  return sliceUnderFork(rotation - (Math.atan2(point.x, -point.y) * 180) / Math.PI, sliceCount);
};

/** Whether text at this angle would be read upside down. */
export const isInverted = (angle: number): boolean => Math.abs(modulo(angle, TURN) - 180) < 90;

/** A border's peg pushes the fork aside as it nears, and lets it swing back once past. */
export const forkTilt = (rotation: number, sliceCount: number, direction: number): number => {
  'worklet';
  const toBorder = 0.5 - Math.abs(offsetOnSlice(rotation, sliceCount));
  const reach = 0.5 - MAX_REST_OFFSET;
  return -direction * FORK_MAX_TILT * Math.max(0, 1 - toBorder / reach);
};

/** The turn from one finger position to the next, both measured from the hub. */
export const turnBetween = (from: Point, to: Point): number => {
  'worklet';
  const radians = Math.atan2(from.x * to.y - from.y * to.x, from.x * to.x + from.y * to.y);
  return (radians * 180) / Math.PI;
};

/** Degrees a second. `minRadius` keeps a finger near the hub from giving an absurd speed. */
export const turningSpeed = (finger: Point, velocity: Point, minRadius: number): number => {
  'worklet';
  const radius = Math.hypot(finger.x, finger.y);
  if (radius === 0) return 0;
  const along = (finger.x * velocity.y - finger.y * velocity.x) / radius;
  return ((along / Math.max(radius, minRadius)) * 180) / Math.PI;
};

export interface Target {
  slice: number;
  /** From 0 to 1: where on the slice to stop. */
  aim: number;
}

/** Where a spin ends, give or take whole turns. */
export const targetRotation = ({slice, aim}: Target, sliceCount: number): number => {
  'worklet';
  return (((aim * 2 - 1) * MAX_REST_OFFSET - slice) * TURN) / sliceCount;
};

interface Throw extends Target {
  from: number;
  speed: number;
  sliceCount: number;
}

export const planSpin = ({from, speed, slice, sliceCount, aim}: Throw): SpinPlan => {
  'worklet';
  const direction = Math.sign(speed);
  const pace = Math.abs(speed);
  const target = targetRotation({slice, aim}, sliceCount);
  const leastTravel = (pace * USUAL_SPIN_S) / USUAL_EASING_POWER - TURN / 4;
  const travel = leastTravel + modulo(direction * (target - from) - leastTravel, TURN);
  const seconds = clamp((USUAL_EASING_POWER * travel) / pace, SHORTEST_SPIN_S, LONGEST_SPIN_S);
  return {
    to: from + direction * travel,
    durationMs: seconds * 1000,
    easingPower: (pace * seconds) / travel,
  };
};
