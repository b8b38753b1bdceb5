import {dietsOf} from '../ingredients/diets';
import {foodGroupsOf} from '../ingredients/foodGroups';
import type {LexiconEntry} from '../ingredients/types';
import type {Language} from '../language';
import type {MealType} from '../recipes/tags';
import type {RecipeSummary} from '../recipes/types';
import {splitSteps} from '../steps/splitSteps';
import {cuisineOf} from './cuisine';
import {isDrink} from './drinks';
import {effortOf} from './effort';
import {allowedImageUri} from './imageUri';
import type {OnlineRecord} from './record';
import {shortTitleOf} from './shortTitle';
import {vibesOf} from './vibes';

export interface SummaryOptions {
  /** Those that the record was served for. */
  mealTypes: MealType[];
  lookUp: (englishName: string) => LexiconEntry | undefined;
  imageOrigins: readonly string[];
  /** The language that the steps are written in. The backend's are in English. */
  language?: Language;
}

export const onlineRecipeId = ({sourceId}: Pick<OnlineRecord, 'sourceId'>): string =>
  `online-${sourceId}`;

/** Reads no measures, so that a whole cache can be summarized for the wheel. */
export const summaryFromRecord = (
  record: OnlineRecord,
  {mealTypes, lookUp, imageOrigins, language = 'en'}: SummaryOptions,
): RecipeSummary => {
  const cuisine = cuisineOf(record);
  const entries = record.ingredients.map(({name}) => lookUp(name));
  const known = entries.filter((entry) => entry !== undefined);
  return {
    id: onlineRecipeId(record),
    source: 'online',
    title: record.title,
    shortTitle: shortTitleOf(record.title),
    mealTypes,
    cuisine,
    vibes: vibesOf(record, cuisine, isDrink(record, mealTypes)),
    effort: effortOf(record.ingredients.length, splitSteps(record.instructions, language).length),
    diets: dietsOf(entries.map((entry) => entry?.kind)),
    ingredientIds: [...new Set(known.map(({id}) => id))],
    allIngredientsKnown: known.length === entries.length,
    contains: foodGroupsOf(known),
    needs: null,
    imageUri: allowedImageUri(record.image, imageOrigins),
    totalMinutes: null,
  };
};
