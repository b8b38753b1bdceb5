import type {UnitSystem} from '../amounts/types';
import {type Language, LANGUAGES} from '../language';
import type {Diet, Equipment, FoodGroup} from '../recipes/tags';

export const THEMES = ['system', 'light', 'dark'] as const;
export const SPEECH_RATE = {min: 0.5, max: 1.5, step: 0.1};

export const stepSpeechRate = (rate: number, direction: number): number => {
  const {min, max, step} = SPEECH_RATE;
  return Math.min(max, Math.max(min, Number((rate + direction * step).toFixed(1))));
};

/** Who is eating, and what the kitchen lacks. None of it is ever relaxed. */
export interface Household {
  people: number | null;
  diet: Diet | null;
  leftOutGroups: FoodGroup[];
  /** Lexicon ids. */
  leftOutIngredients: string[];
  missingEquipment: Equipment[];
  hiddenRecipeIds: string[];
}

export interface Settings extends Household {
  language: Language;
  units: UnitSystem;
  speechRate: number;
  autoRead: boolean;
  bigView: boolean;
  theme: (typeof THEMES)[number];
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
  bigView: false,
  theme: 'system',
  people: null,
  diet: null,
  leftOutGroups: [],
  leftOutIngredients: [],
  missingEquipment: [],
  hiddenRecipeIds: [],
});
