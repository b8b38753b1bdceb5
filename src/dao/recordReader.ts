import {version} from '../../package.json';
import type {OnlineRecord} from '../domain/online/record';
import {recipeFromRecord} from '../domain/online/recipeFromRecord';
import {summaryFromRecord} from '../domain/online/summaryFromRecord';
import type {MealType} from '../domain/recipes/tags';
import type {Recipe} from '../domain/recipes/types';
import {lookUpIngredient as lookUp} from './lexicon';
import type {CachedRecipe, StoredRecord} from './onlineRecipes';
import {imageOrigins} from './recipeSource';

/** Another release may know other ingredients or allow other image origins. */
export const THIS_BUILD = [version, ...imageOrigins].join(' ');

export const toCached = (
  record: OnlineRecord,
  mealTypes: MealType[],
  fetchedAt: number,
): CachedRecipe => ({
  record,
  summary: summaryFromRecord(record, {mealTypes, lookUp, imageOrigins}),
  readBy: THIS_BUILD,
  fetchedAt,
});

export const recipeFromStored = ({record, mealTypes, fetchedAt}: StoredRecord): Recipe =>
  recipeFromRecord(record, {mealTypes, lookUp, imageOrigins, fetchedAt});
