import * as Speech from 'expo-speech';

import type {Language} from '../domain/language';
import {wait} from '../domain/wait';
import {allowSound} from './audioMode';
import {chooseVoice} from './voices';

/** An engine that fails may never report the end, and must not hold up the steps for ever. */
const LONGEST_ANNOUNCEMENT_MS = 8000;

export interface Utterance {
  language: Language;
  rate: number;
  /** The words, in `language` or, where that has no voice, in English. */
  textIn: (language: Language) => string;
}

// Each call takes a turn, and a call whose turn has passed while it waited says nothing.
let readingTurn = 0;
let announcingTurn = 0;
let reading = false;
let announcement: Promise<void> | null = null;

const readingWatchers = new Set<() => void>();

const setReading = (value: boolean): void => {
  reading = value;
  readingWatchers.forEach((notify) => notify());
};

export const isReading = (): boolean => reading;

export const watchReading = (notify: () => void): (() => void) => {
  readingWatchers.add(notify);
  return () => readingWatchers.delete(notify);
};

const say = async (utterance: Utterance, isCurrent: () => boolean): Promise<void> => {
  const [{language, voice}] = await Promise.all([chooseVoice(utterance.language), allowSound()]);
  if (!isCurrent()) return;
  await Speech.stop();
  if (!isCurrent()) return;
  await new Promise<void>((resolve) => {
    Speech.speak(utterance.textIn(language).slice(0, Speech.maxSpeechInputLength), {
      language,
      voice,
      rate: utterance.rate,
      // An Android engine too slow to list its voices holds the text where `stop` misses it.
      onStart: () => {
        if (voice === undefined && !isCurrent()) void Speech.stop();
      },
      onDone: resolve,
      onStopped: resolve,
      onError: () => resolve(),
    });
  });
};

/** Replaces any other reading, and waits for an announcement. */
export const read = async (utterance: Utterance): Promise<void> => {
  const turn = ++readingTurn;
  setReading(true);
  while (announcement) await announcement;
  await say(utterance, () => turn === readingTurn);
  if (turn === readingTurn) setReading(false);
};

export const stopReading = (): void => {
  readingTurn++;
  if (reading && !announcement) void Speech.stop();
  setReading(false);
};

/** Cuts into a reading. */
export const announce = (utterance: Utterance): Promise<void> => {
  const turn = ++announcingTurn;
  if (!announcement) {
    readingTurn++;
    setReading(false);
  }
  const isCurrent = (): boolean => turn === announcingTurn;
  const spoken = Promise.race([say(utterance, isCurrent), wait(LONGEST_ANNOUNCEMENT_MS)]).finally(
    () => {
      if (isCurrent()) announcement = null;
    },
  );
  announcement = spoken;
  return spoken;
};

export const stopAnnouncing = (): void => {
  announcingTurn++;
  if (announcement) void Speech.stop();
  announcement = null;
};
