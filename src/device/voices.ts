import {getLocales} from 'expo-localization';
import {getAvailableVoicesAsync, type Voice, VoiceQuality, type WebVoice} from 'expo-speech';

import type {Language} from '../domain/language';
import {wait} from '../domain/wait';

/** Android answers only once its engine has started, and a browser with no voices never does. */
const VOICE_LIST_TIMEOUT_MS = 3000;
const ACCENTS_TO_TRY = 3;

/** The accent that the app's text is written for. */
const HOME_REGION: Record<Language, string> = {en: 'US', fr: 'FR', es: 'ES'};

/** Many regions have no voice of their own, and are nearer to these than to the home accent. */
const NEIGHBOURS: Partial<Record<Language, {regions: string; accents: string[]}>> = {
  en: {regions: 'AU IE IN NZ ZA', accents: ['GB']},
  es: {
    regions: '419 AR BO CL CO CR CU DO EC GT HN MX NI PA PE PR PY SV US UY VE',
    accents: ['MX', 'US'],
  },
};

export interface VoiceChoice {
  language: Language;
  /** Unknown when the device does not list its voices. */
  voice: string | undefined;
}

// Browsers and our patch for Android give `localService`. In Expo Go only the id tells.
const worksOffline = (voice: Voice | WebVoice): boolean =>
  'localService' in voice ? voice.localService : !voice.identifier.includes('network');

// iOS lists joke and robot voices, such as Bubbles, among the real ones.
const isNovelty = ({identifier}: Voice): boolean => /speech\.synthesis|eloquence/.test(identifier);

// iOS reports its best voices, the premium ones, as of default quality.
const isEnhanced = ({identifier, quality}: Voice): boolean =>
  quality === VoiceQuality.Enhanced || identifier.includes('.premium.');

const languageOf = (voice: Voice): string | undefined =>
  voice.language.toLowerCase().split(/[-_]/)[0];
const regionOf = (voice: Voice): string => voice.language.toUpperCase().split(/[-_]/)[1] ?? '';

/** The regions whose accent the user expects, likeliest first. */
const accentsFor = (language: Language): string[] => {
  const locales = getLocales();
  const own = [
    locales.find(({languageCode}) => languageCode === language)?.languageRegionCode,
    locales[0].regionCode,
  ];
  const {regions = '', accents = []} = NEIGHBOURS[language] ?? {};
  return [
    ...own.flatMap((region) =>
      region ? [region, ...(regions.split(' ').includes(region) ? accents : [])] : [],
    ),
    HOME_REGION[language],
  ];
};

/** One voice for each accent, since a voice that is not downloaded fails with its whole accent. */
const bestVoices = (voices: Voice[], language: Language): VoiceChoice[] => {
  const accents = accentsFor(language);
  const distance = (voice: Voice): number => [...accents, regionOf(voice)].indexOf(regionOf(voice));
  return voices
    .filter((voice) => languageOf(voice) === language && worksOffline(voice))
    .sort(
      (a, b) =>
        Number(isNovelty(a)) - Number(isNovelty(b)) ||
        distance(a) - distance(b) ||
        Number(isEnhanced(b)) - Number(isEnhanced(a)),
    )
    .filter((voice, at, all) => all.findIndex((it) => regionOf(it) === regionOf(voice)) === at)
    .slice(0, ACCENTS_TO_TRY)
    .map(({identifier}) => ({language, voice: identifier}));
};

/** The voices to try in turn: the language's, then English. None is known to need the network. */
export const voicesToTry = async (language: Language): Promise<VoiceChoice[]> => {
  // Asked each time, as the list can hang or be empty now and be complete later.
  const voices = await Promise.race([
    getAvailableVoicesAsync().catch(() => []),
    wait(VOICE_LIST_TIMEOUT_MS).then(() => []),
  ]);
  if (voices.length === 0) return [{language, voice: undefined}];
  return [...new Set<Language>([language, 'en'])].flatMap((each) => bestVoices(voices, each));
};
