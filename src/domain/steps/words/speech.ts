import type {Translated} from '../../language';
import type {Scale} from '../scales';

export interface SpokenUnit {
  seconds: number;
  /** The word for one is spelled out where a voice could get its gender wrong. */
  one: [count: string, name: string];
  other: string;
}

interface SpeechWords {
  /** The longest first. */
  units: SpokenUnit[];
  to: string;
  minus: string;
  degrees: Record<Scale | 'unnamed', string>;
  /** Other abbreviations, and what is said for them. */
  expansions: [RegExp, string][];
}

export const SPEECH_WORDS: Translated<SpeechWords> = {
  en: {
    units: [
      {seconds: 3600, one: ['1', 'hour'], other: 'hours'},
      {seconds: 60, one: ['1', 'minute'], other: 'minutes'},
      {seconds: 1, one: ['1', 'second'], other: 'seconds'},
    ],
    to: 'to',
    minus: 'minus',
    degrees: {C: 'degrees Celsius', F: 'degrees Fahrenheit', unnamed: 'degrees'},
    expansions: [
      [/\bapprox\b(\.(?= \S))?/gi, 'about'],
      [/\bmins\b/gi, 'minutes'],
      [/\bsecs\b/gi, 'seconds'],
      [/\bhrs\b/gi, 'hours'],
    ],
  },
  fr: {
    units: [
      {seconds: 3600, one: ['une', 'heure'], other: 'heures'},
      {seconds: 60, one: ['une', 'minute'], other: 'minutes'},
      {seconds: 1, one: ['une', 'seconde'], other: 'secondes'},
    ],
    to: 'à',
    minus: 'moins',
    degrees: {C: 'degrés Celsius', F: 'degrés Fahrenheit', unnamed: 'degrés'},
    expansions: [
      [/\bth\.? ?(?=\d)/gi, 'thermostat '],
      [/\benv\.(?= \d)/gi, 'environ'],
    ],
  },
  es: {
    units: [
      {seconds: 3600, one: ['una', 'hora'], other: 'horas'},
      {seconds: 60, one: ['un', 'minuto'], other: 'minutos'},
      {seconds: 1, one: ['un', 'segundo'], other: 'segundos'},
    ],
    to: 'a',
    minus: 'menos',
    degrees: {C: 'grados centígrados', F: 'grados Fahrenheit', unnamed: 'grados'},
    expansions: [
      [/\bvel\.? ?(?=\d)/gi, 'velocidad '],
      [/\baprox\b(\.(?= \d))?/gi, 'aproximadamente'],
    ],
  },
};
