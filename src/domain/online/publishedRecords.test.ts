import {describeWithSharedData, readSharedJson} from '../../../test/sharedData';
import {UNIT_SYSTEMS} from '../amounts/types';
import {wordIngredient} from '../amounts/wordIngredient';
import {VIBES, type MealType} from '../recipes/tags';
import type {Recipe} from '../recipes/types';
import {showTemperatures} from '../steps/showTemperatures';
import {spokenText} from '../steps/spokenText';
import {stepSpans} from '../steps/stepSpans';
import {recipeFromRecord} from './recipeFromRecord';
import {readReply} from './reply';

const readFile = (file: string, mealType: MealType): Recipe[] =>
  [...readReply(readSharedJson<unknown[]>(file))].map((item) => {
    if ('reason' in item) throw new Error(`${file}, record ${item.index}: ${item.reason}`);
    const options = {
      mealTypes: [mealType],
      lookUp: () => undefined,
      imageOrigins: [],
      fetchedAt: 0,
    };
    return recipeFromRecord(item.record, options);
  });

describeWithSharedData('published records', () => {
  const recipes = [...readFile('meals.json', 'dinner'), ...readFile('drinks.json', 'drink')];

  test('all 600 open with steps and a vibe, and together reach every vibe', () => {
    expect(recipes).toHaveLength(600);
    expect(recipes.filter(({steps, vibes}) => steps.length === 0 || vibes.length === 0)).toEqual(
      [],
    );
    expect(new Set(recipes.flatMap(({vibes}) => vibes))).toEqual(new Set(VIBES));
  });

  test.each(UNIT_SYSTEMS)('every line and step is worded in %s units', (units) => {
    const texts = recipes.flatMap((recipe) => [
      ...recipe.ingredients.map(
        (line) => wordIngredient(line, {factor: 1.5, units, language: 'en'}).text,
      ),
      ...recipe.steps.map((step) =>
        spokenText(
          stepSpans(recipe, showTemperatures(step.text, 'en', units))
            .map(({text}) => text)
            .join(''),
          'en',
        ),
      ),
    ]);
    expect(texts.filter((text) => /^\s*$|NaN|undefined|\(\s*\)/.test(text))).toEqual([]);
  });
});
