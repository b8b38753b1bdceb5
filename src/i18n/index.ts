import './pluralRules';

import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';

import {type Language, mapLanguages} from '../domain/language';
import {type Texts, textsIn} from './texts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Texts};
  }
}

export const startI18n = (language: Language): void =>
  void i18next.use(initReactI18next).init({
    lng: language,
    resources: mapLanguages((each) => ({translation: textsIn(each)})),
    initAsync: false,
    // Views take their language from the store.
    react: {bindI18n: false},
    // React shows text as text, so escaping would only show "&#39;" for a quote.
    interpolation: {escapeValue: false},
  });
