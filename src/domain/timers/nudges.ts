export const NUDGE_KINDS = ['turn', 'stir', 'baste', 'shake', 'swap', 'check'] as const;

/** Something to do while a timer runs. It is said once, and needs no dismissing. */
export interface Nudge {
  kind: (typeof NUDGE_KINDS)[number];
  /** It is due when the timer has this long left. */
  leftSec: number;
}

interface StatedTime {
  seconds: number;
  fromSeconds: number | null;
  halfway: Nudge['kind'] | null;
}

/** Halfway through "8–10 minutes" is after 4½, and the food may be ready after 8. */
export const nudgesFor = ({seconds, fromSeconds, halfway}: StatedTime): Nudge[] => {
  const nudges: Nudge[] = [];
  const likely = (seconds + (fromSeconds ?? seconds)) / 2;
  if (halfway) nudges.push({kind: halfway, leftSec: seconds - likely / 2});
  if (fromSeconds !== null) nudges.push({kind: 'check', leftSec: seconds - fromSeconds});
  return nudges;
};
