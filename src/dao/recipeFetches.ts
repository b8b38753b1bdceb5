import type {MealType} from '../domain/recipes/tags';
import {readAll, write} from './database';

/** When the last reply that was stored had been asked for. */
export const readLastFetch = async (mealType: MealType): Promise<number | undefined> =>
  (
    await readAll<{askedAt: number}>(
      'SELECT askedAt FROM recipeFetches WHERE mealType = ?',
      mealType,
    )
  )[0]?.askedAt;

export const saveLastFetch = (mealType: MealType, askedAt: number): Promise<void> =>
  write('INSERT OR REPLACE INTO recipeFetches VALUES (?, ?)', mealType, askedAt);
