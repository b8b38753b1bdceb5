import * as v from 'valibot';

import type {Cook} from '../domain/cooking/cook';
import type {Settings} from '../domain/settings/settings';
import type {Timer} from '../domain/timers/timer';
import {readJson, write, writeLatest} from './database';
import {CookSchema, fromJson, type Schema, SETTING_SCHEMAS, TimerSchema} from './schemas';
import {setAside, sift} from './setAside';

// The small state that the first screen needs, as one JSON value for each key.

interface Kitchen {
  timers: Timer[];
  cooks: Cook[];
  /** Android would ask for notifications again after a first refusal. */
  askedForAlerts: boolean;
}

export interface Documents {
  /** Only what the user has changed, so that the rest keeps following the device. */
  settings: Partial<Settings>;
  kitchen: Partial<Kitchen>;
}

type Row = [table: keyof Documents, key: string, value: string];

const List = v.array(v.unknown());

const SCHEMAS: Record<keyof Documents, Map<string, Schema<unknown>>> = {
  settings: new Map(Object.entries(SETTING_SCHEMAS)),
  kitchen: new Map(Object.entries({timers: List, cooks: List, askedForAlerts: v.boolean()})),
};

export const saveDocument = <
  Table extends keyof Documents,
  Key extends keyof Documents[Table] & string,
>(
  table: Table,
  key: Key,
  value: Documents[Table][Key],
): Promise<void> =>
  writeLatest(
    `${table} ${key}`,
    `INSERT OR REPLACE INTO ${table} VALUES (?, ?)`,
    key,
    JSON.stringify(value),
  );

/** One damaged timer or cook costs none of the others. */
const keepSoundItems = async <Key extends 'timers' | 'cooks'>(
  key: Key,
  schema: Schema<Kitchen[Key][number]>,
  items: unknown[] = [],
): Promise<Kitchen[Key]> => {
  const {sound, damaged} = sift(schema, items);
  const kept = sound as Kitchen[Key];
  if (damaged.length > 0)
    await setAside(`kitchen ${key}`, damaged, () => saveDocument('kitchen', key, kept));
  return kept;
};

export const readDocuments = async (): Promise<{
  settings: Partial<Settings>;
  kitchen: Kitchen;
  /** The user has to know, as it may have been a food to leave out. */
  lostSetting: boolean;
}> => {
  const rows = await readJson<Row[]>(
    `SELECT json_group_array(json_array(name, key, CAST(value AS TEXT))) AS json FROM (
       SELECT 'settings' AS name, * FROM settings UNION ALL SELECT 'kitchen', * FROM kitchen)`,
  );
  const documents: Documents = {settings: {}, kitchen: {}};
  let lostSetting = false;
  for (const [table, key, text] of rows) {
    const result = v.safeParse(fromJson(SCHEMAS[table].get(key) ?? v.never()), text);
    if (result.success) Object.assign(documents[table], {[key]: result.output});
    else
      await setAside(`${table} ${key}`, text, () =>
        write(`DELETE FROM ${table} WHERE key = ?`, key),
      );
    lostSetting ||= !result.success && table === 'settings';
  }

  const {timers, cooks, askedForAlerts = false} = documents.kitchen;
  const kitchen = {
    timers: await keepSoundItems('timers', TimerSchema, timers),
    cooks: await keepSoundItems('cooks', CookSchema, cooks),
    askedForAlerts,
  };
  return {settings: documents.settings, kitchen, lostSetting};
};
