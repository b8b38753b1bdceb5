import type {OnlineRecord} from '../domain/online/record';
import type {RecipeSummary} from '../domain/recipes/types';
import {readAll, readJson, write} from './database';

const MAX_UNTOUCHED_RECIPES = 2000;

export interface CachedRecipe {
  record: OnlineRecord;
  /** Derived from the record, and stored so that a start need not read every record. */
  summary: RecipeSummary;
  /** The build that derived the summary. */
  readBy: string;
  fetchedAt: number;
}

const readCached = async (where: string, param: string): Promise<CachedRecipe[]> => {
  const rows = await readAll<
    Omit<CachedRecipe, 'record' | 'summary'> & {record: string; summary: string}
  >(`SELECT record, summary, readBy, fetchedAt FROM onlineRecipes WHERE ${where}`, param);
  return rows.map((row) => ({
    ...row,
    record: JSON.parse(row.record) as OnlineRecord,
    summary: JSON.parse(row.summary) as RecipeSummary,
  }));
};

export const readCachedRecipe = async (id: string): Promise<CachedRecipe | undefined> =>
  (await readCached('id = ?', id))[0];

export const readSomeFromOtherBuilds = (build: string): Promise<CachedRecipe[]> =>
  readCached('readBy != ? LIMIT 50', build);

export const readOnlineSummaries = (): Promise<RecipeSummary[]> =>
  readJson(`SELECT '[' || ifnull(group_concat(summary), '') || ']' AS json FROM onlineRecipes`);

export const upsertCachedRecipes = (recipes: CachedRecipe[]): Promise<void> =>
  write(
    `INSERT OR REPLACE INTO onlineRecipes
     SELECT value ->> '$.summary.id', value ->> 'fetchedAt', value ->> 'readBy',
            value -> 'summary', value -> 'record'
     FROM json_each(?)`,
    JSON.stringify(recipes),
  );

/** Drops and gives the oldest recipes past the limit, never one that the user's data refers to. */
export const evictUntouchedRecipes = (): Promise<{id: string}[]> =>
  readAll(
    `DELETE FROM onlineRecipes WHERE id IN (
       SELECT id FROM onlineRecipes
       WHERE id NOT IN (
         SELECT recipeId FROM favorites
         UNION SELECT recipeId FROM notes
         UNION SELECT recipeId FROM mealLogs
         UNION SELECT tree.atom FROM kitchen, json_tree(kitchen.value) AS tree WHERE tree.key = 'recipeId'
       )
       ORDER BY fetchedAt DESC LIMIT -1 OFFSET ?
     ) RETURNING id`,
    MAX_UNTOUCHED_RECIPES,
  );
