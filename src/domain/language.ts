export const LANGUAGES = ['en', 'fr', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Translated<T = string> = Record<Language, T>;

export const mapLanguages = <T>(make: (language: Language) => T): Translated<T> => ({
  en: make('en'),
  fr: make('fr'),
  es: make('es'),
});
