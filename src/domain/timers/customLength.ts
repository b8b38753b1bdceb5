import type {ClockParts} from './clockFace';
import {MAX_TIMER_SECONDS} from './timer';

export type TypedLength = Record<keyof ClockParts, string>;

// A French or Spanish keypad types a decimal comma.
const readField = (text: string): number =>
  /^\d*[.,]?\d*$/.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;

/** Any field may be blank or overflow into the next, as "90" minutes does. */
export const readCustomLength = (
  typed: TypedLength,
): {seconds: number} | {error: 'notANumber' | 'outOfRange'} => {
  const seconds =
    readField(typed.hours) * 3600 + readField(typed.minutes) * 60 + readField(typed.seconds);
  if (Number.isNaN(seconds)) return {error: 'notANumber'};
  if (seconds < 1 || seconds > MAX_TIMER_SECONDS) return {error: 'outOfRange'};
  return {seconds: Math.round(seconds)};
};
