export interface ClockParts {
  hours: number;
  minutes: number;
  seconds: number;
}

export const clockParts = (wholeSeconds: number): ClockParts => ({
  hours: Math.floor(wholeSeconds / 3600),
  minutes: Math.floor(wholeSeconds / 60) % 60,
  seconds: wholeSeconds % 60,
});

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "9:05" or "1:09:05". */
export const clockFace = (wholeSeconds: number): string => {
  const {hours, minutes, seconds} = clockParts(wholeSeconds);
  const head = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${head}:${twoDigits(seconds)}`;
};
