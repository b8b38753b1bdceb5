import * as v from 'valibot';

import type {OnlineRecord} from '../domain/online/record';
import type {MealType} from '../domain/recipes/tags';
import type {RecipeSummary} from '../domain/recipes/types';
import {readAll, readJson, write} from './database';
import {fromJson, RecordSchema, SummarySchema} from './schemas';
import {keepSoundRows, setAside} from './setAside';

/** The recipes that the user's data refers to. */
const IDS_IN_USE = `
  SELECT recipeId FROM favorites
  UNION SELECT recipeId FROM notes
  UNION SELECT recipeId FROM mealLogs
  UNION SELECT hidden.atom FROM settings, json_each(settings.value) AS hidden
    WHERE settings.key = 'hiddenRecipeIds'`;

const LISTED_IDS = 'SELECT value FROM json_each(?)';

export interface CachedRecipe {
  record: OnlineRecord;
  /** Derived from the record, and stored so that a start need not read every record. */
  summary: RecipeSummary;
  /** The build that derived the summary. */
  readBy: string;
  fetchedAt: number;
}

/** A recipe whose summary was damaged is on no wheel until it is fetched again. */
const RowSchema = v.pipe(
  v.object({
    id: v.string(),
    fetchedAt: v.number(),
    record: fromJson(RecordSchema),
    summary: v.fallback(fromJson(v.pick(SummarySchema, ['mealTypes'])), {mealTypes: []}),
  }),
  v.check(({id, record}) => id === `online-${record.sourceId}`, 'Its record has another id'),
  v.transform(({record, summary, fetchedAt}) => ({
    record,
    mealTypes: summary.mealTypes,
    fetchedAt,
  })),
);

/** All that a recipe is made from. */
export type StoredRecord = v.InferOutput<typeof RowSchema>;

const readRecords = async (where: string, ...params: string[]): Promise<StoredRecord[]> =>
  keepSoundRows(
    'onlineRecipes',
    'id',
    RowSchema,
    await readAll(`SELECT * FROM onlineRecipes WHERE ${where}`, ...params),
  );

export const readStoredRecord = async (id: string): Promise<StoredRecord | undefined> =>
  (await readRecords('id = ?', id))[0];

export const readIdsFromOtherBuilds = async (build: string): Promise<string[]> =>
  (await readAll<{id: string}>('SELECT id FROM onlineRecipes WHERE readBy != ?', build)).map(
    ({id}) => id,
  );

export const readStoredRecords = (ids: string[]): Promise<StoredRecord[]> =>
  readRecords(`id IN (${LISTED_IDS})`, JSON.stringify(ids));

export const readRecordsInUse = (): Promise<StoredRecord[]> => readRecords(`id IN (${IDS_IN_USE})`);

/** A damaged summary is marked as another build's, and so is derived again from its record. */
export const readOnlineSummaries = async (): Promise<RecipeSummary[]> => {
  const rows = await readJson<[id: string, summary: unknown][]>(
    `SELECT json_group_array(json_array(id, iif(json_valid(summary), json(summary), summary))) AS json
     FROM onlineRecipes WHERE summary != 'null'`,
  );
  const summaries: RecipeSummary[] = [];
  for (const [id, summary] of rows) {
    if (v.is(SummarySchema, summary) && summary.id === id) summaries.push(summary);
    else
      await setAside(`onlineRecipes.summary ${id}`, summary, () =>
        write(`UPDATE onlineRecipes SET summary = 'null', readBy = '' WHERE id = ?`, id),
      );
  }
  return summaries;
};

/** Follows an INSERT, and takes a JSON list of cached recipes. */
export const INTO_CACHE = `
  INTO onlineRecipes
  SELECT value ->> '$.summary.id', value ->> 'fetchedAt', value ->> 'readBy',
         value -> 'summary', value -> 'record'
  FROM json_each(?)`;

export const upsertCachedRecipes = (recipes: CachedRecipe[]): Promise<void> =>
  write(`INSERT OR REPLACE ${INTO_CACHE}`, JSON.stringify(recipes));

/** Takes recipes off the wheel of one meal type. */
export const withdrawRecipes = (mealType: MealType, ids: string[]): Promise<void> =>
  write(
    `UPDATE onlineRecipes SET summary = json_set(summary, '$.mealTypes', json((
       SELECT json_group_array(value) FROM json_each(summary, '$.mealTypes') WHERE value != ?)))
     WHERE id IN (${LISTED_IDS})`,
    mealType,
    JSON.stringify(ids),
  );

/** Drops and gives those of the recipes that the user's data does not refer to. */
export const evictUnusedRecipes = (ids: string[]): Promise<{id: string}[]> =>
  readAll(
    `DELETE FROM onlineRecipes WHERE id IN (${LISTED_IDS}) AND id NOT IN (${IDS_IN_USE}) RETURNING id`,
    JSON.stringify(ids),
  );
