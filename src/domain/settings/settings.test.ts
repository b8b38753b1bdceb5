import {defaultSettings} from './settings';

const onDevice = (tags) =>
  defaultSettings(
    tags.map((tag) => {
      const [languageCode, regionCode = null] = tag.split('-');
      return {languageCode, regionCode};
    }),
  );

test.each([
  [['en-US'], 'en', 'us'],
  [['es-US'], 'es', 'us'],
  [['en-LR'], 'en', 'us'],
  [['my-MM'], 'en', 'us'],
  [['en-GB'], 'en', 'metric'],
  [['fr-CA', 'en-US'], 'fr', 'metric'],
  [['ca-ES', 'es-ES', 'fr-FR'], 'es', 'metric'],
  [['de-DE', 'ja-JP'], 'en', 'metric'],
  [['fr'], 'fr', 'metric'],
])('a device set to %j starts in %s with %s units', (tags, language, units) => {
  expect(onDevice(tags)).toMatchObject({language, units});
});

test('a device that names no locale starts in English and metric, with nothing switched on', () => {
  expect(onDevice([])).toEqual({
    language: 'en',
    units: 'metric',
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
});
