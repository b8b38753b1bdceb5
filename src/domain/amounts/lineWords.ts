import type {Inflected} from '../ingredients/types';
import type {Language, Translated} from '../language';
import type {UnscaledAmount} from './catalogAmount';

interface LineWords {
  decimalMark: string;
  isPlural: (value: number) => boolean;
  /** Between a unit, or a fraction other than a half, and the name, with any space that follows. */
  afterUnit: string;
  afterPinch: string;
  rangeTo: string;
  egg: Inflected;
  beatenEgg: string;
  /** Marks an amount in a step as that of the whole recipe. */
  total: string;
  unscaled: Record<UnscaledAmount, string>;
}

export const LINE_WORDS: Translated<LineWords> = {
  en: {
    decimalMark: '.',
    isPlural: (value) => value > 1,
    afterUnit: '',
    afterPinch: 'of ',
    rangeTo: 'to',
    egg: {one: 'egg', other: 'eggs'},
    beatenEgg: 'beaten egg',
    total: 'total for the recipe',
    unscaled: {
      pinch: 'a pinch',
      'to taste': 'to taste',
      'to serve': 'to serve',
      'to cover': 'to cover',
      'for frying': 'for frying',
      'for greasing': 'for greasing',
      'for dusting': 'for dusting',
    },
  },
  fr: {
    decimalMark: ',',
    isPlural: (value) => value >= 2,
    afterUnit: 'de ',
    afterPinch: 'de ',
    rangeTo: 'à',
    egg: {one: 'œuf', other: 'œufs'},
    beatenEgg: "d'œuf battu",
    total: 'total de la recette',
    unscaled: {
      pinch: 'une pincée',
      'to taste': 'selon le goût',
      'to serve': 'pour servir',
      'to cover': 'pour couvrir',
      'for frying': 'pour frire',
      'for greasing': 'pour graisser',
      'for dusting': 'pour saupoudrer',
    },
  },
  es: {
    decimalMark: ',',
    isPlural: (value) => value > 1,
    afterUnit: 'de ',
    afterPinch: 'de ',
    rangeTo: 'a',
    egg: {one: 'huevo', other: 'huevos'},
    beatenEgg: 'de huevo batido',
    total: 'total de la receta',
    unscaled: {
      pinch: 'una pizca',
      'to taste': 'al gusto',
      'to serve': 'para servir',
      'to cover': 'para cubrir',
      'for frying': 'para freír',
      'for greasing': 'para engrasar',
      'for dusting': 'para espolvorear',
    },
  },
};

export const formFor = (value: number, language: Language): keyof Inflected =>
  LINE_WORDS[language].isPlural(value) ? 'other' : 'one';
