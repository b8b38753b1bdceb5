import {readReply} from '../../domain/online/reply';
import {MEAL_TYPES} from '../../domain/recipes/tags';
import {lookUpIngredient} from '../lexicon';
import {standInSource} from './standInSource';

const builtWith = (apiUrl: string, imageOrigin: string): typeof import('.') => {
  process.env.EXPO_PUBLIC_RECIPE_API_URL = apiUrl;
  process.env.EXPO_PUBLIC_RECIPE_IMAGE_ORIGIN = imageOrigin;
  jest.resetModules();
  return jest.requireActual('.');
};

test('with no address set, the stand-in answers and no image is loaded', async () => {
  const {recipeSource, imageOrigins} = builtWith('', '');
  expect(await recipeSource.fetchRecipes('drink')).toEqual(
    await standInSource.fetchRecipes('drink'),
  );
  expect(imageOrigins).toEqual([]);
});

test("images may come from the backend's origin and the configured one", () => {
  expect(builtWith('https://api.example/v1', 'https://IMG.example/').imageOrigins).toEqual([
    'https://api.example',
    'https://img.example',
  ]);
});

test.each(MEAL_TYPES)(
  'the stand-in serves %s, with ingredients that diets can judge',
  async (meal) => {
    const items = [...readReply(await standInSource.fetchRecipes(meal))];
    expect(items).not.toEqual([]);
    const problems = items.flatMap((item) =>
      'reason' in item
        ? item.reason
        : item.record.ingredients.filter(({name}) => !lookUpIngredient(name)),
    );
    expect(problems).toEqual([]);
  },
);
