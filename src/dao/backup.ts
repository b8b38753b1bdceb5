import type {SQLiteDatabase} from 'expo-sqlite';

import {mergeNotes, mergeSettings} from '../domain/backup/merge';
import type {Backup} from '../domain/backup/types';
import type {Note} from '../domain/history/types';
import type {Settings} from '../domain/settings/settings';
import {inTransaction} from './database';
import {readDocuments} from './documents';
import {readFavorites, readMeals, readNotes} from './history';
import {type CachedRecipe, INTO_CACHE, readRecordsInUse} from './onlineRecipes';

export const collectBackup = async (savedAt: number): Promise<Backup> => {
  const [{settings}, favorites, notes, meals, recipes] = await Promise.all([
    readDocuments(),
    readFavorites(),
    readNotes(),
    readMeals(),
    readRecordsInUse(),
  ]);
  return {savedAt, settings, favorites, notes, meals, recipes};
};

/** Takes its rows from one JSON list, whose keys are named as the columns are. */
const into = (table: string, columns: string): string => `
  INTO ${table} (${columns})
  SELECT ${columns.replace(/\w+/g, "value ->> '$&'")} FROM json_each(?) WHERE true`;

const ADD_FAVORITES = `INSERT OR IGNORE ${into('favorites', 'recipeId, createdAt')}`;
const PUT_NOTES = `INSERT OR REPLACE ${into('notes', 'recipeId, id, text, updatedAt')}`;
const ADD_MEALS = `
  INSERT ${into('mealLogs', 'id, recipeId, cookedAt, servings, rating, mealType, vibe, effort')}
  ON CONFLICT (id) DO UPDATE SET rating = excluded.rating WHERE rating IS NULL`;
const PUT_SETTINGS = `INSERT OR REPLACE ${into('settings', 'key, value')}`;

const storedSettings = async (db: SQLiteDatabase): Promise<Partial<Settings>> => {
  const rows = await db.getAllAsync<{key: string; value: string}>('SELECT * FROM settings');
  return Object.fromEntries(
    rows.map(({key, value}): [string, unknown] => [key, JSON.parse(value)]),
  );
};

/** Merges all of it or none, and gives the settings that are then stored. */
export const mergeBackup = (backup: Backup, recipes: CachedRecipe[]): Promise<Partial<Settings>> =>
  inTransaction(async (db) => {
    const settings = mergeSettings(await storedSettings(db), backup.settings);
    const notes = mergeNotes(await db.getAllAsync<Note>('SELECT * FROM notes'), backup.notes);
    const run = (sql: string, rows: unknown[]): Promise<unknown> =>
      db.runAsync(sql, [JSON.stringify(rows)]);

    await run(`INSERT OR IGNORE ${INTO_CACHE}`, recipes);
    await run(ADD_FAVORITES, backup.favorites);
    await run(PUT_NOTES, notes);
    await run(ADD_MEALS, backup.meals);
    await run(
      PUT_SETTINGS,
      Object.entries(settings).map(([key, value]) => ({key, value: JSON.stringify(value)})),
    );
    return settings;
  });
