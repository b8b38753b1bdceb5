import {decimalValue} from '../amounts/numbers';
import type {ClockParts} from './clockFace';
import {MAX_TIMER_SECONDS} from './timer';

export type TypedLength = Record<keyof ClockParts, string>;

/** Any field may be blank or overflow into the next, as "90" minutes does. */
export const readCustomLength = (
  typed: TypedLength,
): {seconds: number} | {error: 'notANumber' | 'outOfRange'} => {
  const seconds =
    decimalValue(typed.hours) * 3600 +
    decimalValue(typed.minutes) * 60 +
    decimalValue(typed.seconds);
  if (Number.isNaN(seconds)) return {error: 'notANumber'};
  if (seconds < 1 || seconds > MAX_TIMER_SECONDS) return {error: 'outOfRange'};
  return {seconds: Math.round(seconds)};
};
