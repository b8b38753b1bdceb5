import {defaultSettings, type Settings} from '../domain/settings/settings';

/** In a browser, expo-localization loads each language's number formats, which is slow at start. */
export const deviceSettings = (): Settings =>
  defaultSettings(
    navigator.languages.map((tag) => {
      const [languageCode = null, ...subtags] = tag.split('-');
      return {
        languageCode,
        regionCode: subtags.find((subtag) => /^[A-Z]{2}$/.test(subtag)) ?? null,
      };
    }),
  );
