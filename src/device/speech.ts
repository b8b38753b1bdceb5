import {say, type SpeechOutcome, type Utterance} from './say';

export type {SpeechOutcome, Utterance};

/** An engine that fails may never report the end, and must not hold up the steps for ever. */
const LONGEST_ANNOUNCEMENT_MS = 20_000;

interface Reading {
  utterance: Utterance;
  resolve: (outcome: SpeechOutcome) => void;
  /** Null while it waits for an announcement. */
  attempt: AbortController | null;
  cutOff: boolean;
}

let reading: Reading | null = null;
let announcement: AbortController | null = null;
let announcementRepeats = false;

const readingWatchers = new Set<() => void>();

const replaceReading = (next: Reading | null, outcome: SpeechOutcome): void => {
  reading?.attempt?.abort();
  reading?.resolve(outcome);
  reading = next;
  readingWatchers.forEach((notify) => notify());
};

const readIfFree = (): void => {
  if (!reading || reading.attempt || announcement) return;
  // Between an alarm's announcements it would only be cut off again.
  if (reading.cutOff && announcementRepeats) return;
  const attempt = new AbortController();
  reading.attempt = attempt;
  void say(reading.utterance, attempt.signal).then((outcome) => {
    if (!attempt.signal.aborted) replaceReading(null, outcome);
  });
};

/** Also true of a reading that waits for an announcement. */
export const isReading = (): boolean => reading !== null;

export const watchReading = (notify: () => void): (() => void) => {
  readingWatchers.add(notify);
  return () => readingWatchers.delete(notify);
};

/** Replaces any other reading. If an announcement cuts it off, it starts again afterwards. */
export const read = (utterance: Utterance): Promise<SpeechOutcome> =>
  new Promise((resolve) => {
    replaceReading({utterance, resolve, attempt: null, cutOff: false}, 'stopped');
    readIfFree();
  });

export const stopReading = (): void => replaceReading(null, 'stopped');

/** Cuts into a reading. With `repeats`, as for an alarm, that reading waits for `stopAnnouncing`. */
export const announce = async (utterance: Utterance, {repeats = false} = {}): Promise<void> => {
  if (reading?.attempt) {
    reading.attempt.abort();
    reading = {...reading, attempt: null, cutOff: true};
  }
  announcement?.abort();
  const current = new AbortController();
  announcement = current;
  announcementRepeats ||= repeats;

  const tooLong = setTimeout(() => current.abort(), LONGEST_ANNOUNCEMENT_MS);
  await say(utterance, current.signal);
  clearTimeout(tooLong);
  if (announcement !== current) return;
  announcement = null;
  readIfFree();
};

export const stopAnnouncing = (): void => {
  announcement?.abort();
  announcement = null;
  announcementRepeats = false;
  readIfFree();
};
