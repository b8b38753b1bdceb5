import type {Nudge} from './nudges';
import {nudgeTime, type Timer} from './timer';

/** iOS keeps no more pending notifications than this. */
const MAX_ALERTS = 64;
/** One notification sounds once, so more follow it for this long. */
export const ALERTING_MS = 120_000;
const MOST_FOLLOW_UPS = 8;

export interface Alert {
  id: string;
  timer: Timer;
  /** Null for the timer's end. */
  nudge: Nudge | null;
  at: number;
}

/** When the system alerts for a moment. iOS would round down to the second, which is early. */
export const alertTime = (moment: number): number => Math.ceil(moment / 1000) * 1000;

export const timerIdOf = (alertId: string): string => alertId.split('/')[0] ?? '';

const firstAlerts = (timer: Timer): Alert[] =>
  timer.endsAt !== null
    ? [
        {id: timer.id, timer, nudge: null, at: alertTime(timer.endsAt)},
        ...timer.nudges.map((nudge) => ({
          id: `${timer.id}/${nudge.kind}`,
          timer,
          nudge,
          at: alertTime(nudgeTime(timer, nudge)),
        })),
      ]
    : [];

/** Counted from the timer's end, so that planning again moves none of them. */
const followUps = (timer: Timer, count: number, now: number): Alert[] => {
  const end = alertTime(timer.endsAt ?? now);
  const gap = alertTime(ALERTING_MS / count);
  const passed = Math.max(0, Math.floor((now - end) / gap));
  return Array.from({length: count}, (_, index) => {
    const turn = passed + index + 1;
    return {id: `${timer.id}/${turn}`, timer, nudge: null, at: end + turn * gap};
  });
};

/**
 * What the system should sound from `now` on. Every end and nudge has its place, and the follow-ups
 * share the rest, because the app may not run again before the last timer ends.
 */
export const planAlerts = (timers: Timer[], now: number): Alert[] => {
  const alerting = timers.filter((timer) => timer.state === 'running' || timer.ringing);
  const first = alerting.flatMap(firstAlerts).filter(({at}) => at > now);
  const share = Math.floor((MAX_ALERTS - first.length) / alerting.length);
  const count = Math.max(1, Math.min(MOST_FOLLOW_UPS, share));
  const repeats = alerting.flatMap((timer) => followUps(timer, count, now));
  return [...first, ...repeats.sort((a, b) => a.at - b.at)].slice(0, MAX_ALERTS);
};
