import type {UnitSystem} from '../amounts/types';
import {type Language, LANGUAGES} from '../language';
import type {Diet} from '../recipes/tags';

export const THEMES = ['system', 'light', 'dark'] as const;
export const SPEECH_RATE = {min: 0.5, max: 1.5, step: 0.1};

export interface Settings {
  language: Language;
  units: UnitSystem;
  speechRate: number;
  autoRead: boolean;
  theme: (typeof THEMES)[number];
  diet: Diet | null;
}

export interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

const US_UNIT_REGIONS = ['US', 'LR', 'MM'];

/** `locales` is in the device's order of preference. */
export const defaultSettings = (locales: DeviceLocale[]): Settings => ({
  language:
    locales.flatMap(({languageCode}) => LANGUAGES.filter((known) => known === languageCode))[0] ??
    'en',
  units: US_UNIT_REGIONS.includes(locales[0]?.regionCode ?? '') ? 'us' : 'metric',
  speechRate: 1,
  autoRead: false,
  theme: 'system',
  diet: null,
});
