/** Milliseconds of rest and vibration, in turn. */
export const ALARM_VIBRATION = [0, 500, 250, 500, 1000];
