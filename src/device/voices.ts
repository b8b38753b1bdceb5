import {getAvailableVoicesAsync, type Voice, VoiceQuality, type WebVoice} from 'expo-speech';

import type {Language} from '../domain/language';
import {wait} from '../domain/wait';

const VOICE_LIST_TIMEOUT_MS = 1000;

/** The accent that the app's text is written for. */
const HOME_REGION: Record<Language, string> = {en: 'us', fr: 'fr', es: 'es'};

export interface VoiceChoice {
  language: Language;
  /** Unknown when the device does not list its voices. */
  voice: string | undefined;
}

// Android flags no voice as needing the network, but its ids say so.
const worksOffline = (voice: Voice | WebVoice): boolean =>
  'localService' in voice ? voice.localService : !voice.identifier.includes('network');

// iOS lists joke and robot voices, such as Bubbles, among the real ones.
const isNovelty = ({identifier}: Voice): boolean => /speech\.synthesis|eloquence/.test(identifier);

const bestVoice = (voices: Voice[], language: Language): Voice | undefined => {
  const tagOf = (voice: Voice): string[] => voice.language.toLowerCase().split(/[-_]/);
  const score = (voice: Voice): number =>
    8 * Number(worksOffline(voice)) +
    4 * Number(!isNovelty(voice)) +
    2 * Number(tagOf(voice)[1] === HOME_REGION[language]) +
    Number(voice.quality === VoiceQuality.Enhanced);
  return voices
    .filter((voice) => tagOf(voice)[0] === language)
    .sort((a, b) => score(b) - score(a))[0];
};

/** Falls back to English where the device lists voices and has none for the language. */
export const chooseVoice = async (language: Language): Promise<VoiceChoice> => {
  // Asked each time, as the list can hang or be empty now and be complete later.
  const voices = await Promise.race([
    getAvailableVoicesAsync().catch(() => []),
    wait(VOICE_LIST_TIMEOUT_MS).then(() => []),
  ]);
  const spoken = voices.length === 0 || bestVoice(voices, language) ? language : 'en';
  return {language: spoken, voice: bestVoice(voices, spoken)?.identifier};
};
