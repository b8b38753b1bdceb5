import type {CookInProgress} from '../domain/cooking/cook';
import type {Settings} from '../domain/settings/settings';
import type {Timer} from '../domain/timers/timer';
import {readJson, write} from './database';

// The small state that the first screen needs, as one JSON value for each key.

interface Kitchen {
  timers: Timer[];
  cook: CookInProgress | null;
}

export interface Documents {
  /** Only what the user has changed, so that the rest keeps following the device. */
  settings: Partial<Settings>;
  kitchen: Partial<Kitchen>;
}

export const saveDocument = <
  Table extends keyof Documents,
  Key extends keyof Documents[Table] & string,
>(
  table: Table,
  key: Key,
  value: Documents[Table][Key],
): Promise<void> =>
  write(`INSERT OR REPLACE INTO ${table} VALUES (?, ?)`, key, JSON.stringify(value));

export const readDocuments = (): Promise<Documents> =>
  readJson(
    `SELECT json_object(
       'settings', json((SELECT json_group_object(key, json(value)) FROM settings)),
       'kitchen', json((SELECT json_group_object(key, json(value)) FROM kitchen))
     ) AS json`,
  );
