import './pluralRules';

import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';

import type {Language} from '../domain/language';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const startI18n = (language: Language): void =>
  void i18next.use(initReactI18next).init({
    lng: language,
    resources: {en: {translation: en}, fr: {translation: fr}, es: {translation: es}},
    initAsync: false,
    // React shows text as text, so escaping would only show "&#39;" for a quote.
    interpolation: {escapeValue: false},
  });
