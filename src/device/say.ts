import * as Speech from 'expo-speech';

import type {Language} from '../domain/language';
import {holdSpeechFocus} from './audioMode';
import {type VoiceChoice, voicesToTry} from './voices';

/** An engine that has died, or a voice that iOS no longer has, reports nothing at all. */
const START_TIMEOUT_MS = 4000;

export interface Utterance {
  language: Language;
  rate: number;
  /** The words, in `language` or, where that has no voice that works, in English. */
  textIn: (language: Language) => string;
}

export type SpeechOutcome = 'spoken' | 'stopped' | 'noVoice' | 'failed';

const silence = (): Promise<void> => Speech.stop().catch(() => undefined);

const sayWith = (
  {language, voice}: VoiceChoice,
  {rate, textIn}: Utterance,
  signal: AbortSignal,
): Promise<SpeechOutcome> =>
  new Promise((resolve) => {
    const text = textIn(language).slice(0, Speech.maxSpeechInputLength);
    let over = false;
    const end = (outcome: SpeechOutcome): void => {
      over = true;
      clearTimeout(notStarted);
      resolve(outcome);
    };
    const cutShort = (outcome: SpeechOutcome): void => {
      if (over) return;
      end(outcome);
      void silence();
    };
    const notStarted = setTimeout(() => cutShort('failed'), START_TIMEOUT_MS);
    signal.addEventListener('abort', () => cutShort('stopped'));

    Speech.speak(text, {
      language,
      voice,
      rate,
      onStart: () => {
        clearTimeout(notStarted);
        // An Android engine too slow to list its voices holds the text where `stop` misses it.
        if (over && voice === undefined) void silence();
      },
      onDone: () => end('spoken'),
      onStopped: () => end('stopped'),
      onError: () => end('failed'),
    });
  });

/** Tries one voice after another, until one has spoken or `signal` stops it. Never rejects. */
export const say = async (utterance: Utterance, signal: AbortSignal): Promise<SpeechOutcome> => {
  const focus = holdSpeechFocus();
  try {
    const [choices] = await Promise.all([voicesToTry(utterance.language), focus.ready]);
    for (const choice of choices) {
      if (signal.aborted) return 'stopped';
      const outcome = await sayWith(choice, utterance, signal);
      if (outcome !== 'failed') return outcome;
    }
    return choices.some(({voice}) => voice !== undefined) ? 'failed' : 'noVoice';
  } catch {
    return 'failed';
  } finally {
    focus.release();
  }
};
