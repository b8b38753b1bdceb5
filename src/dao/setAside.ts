import * as v from 'valibot';

import {write} from './database';
import {logLocally} from './errorLog';
import type {Schema} from './schemas';

/** Keeps a copy of a damaged value, and only then removes it. On a full disk it just stays. */
export const setAside = async (
  place: string,
  value: unknown,
  remove: () => Promise<void>,
): Promise<void> => {
  const copy = typeof value === 'string' ? value : JSON.stringify(value);
  await write('INSERT INTO setAside VALUES (?, ?, ?)', Date.now(), place, copy)
    .then(remove)
    .catch(() => undefined);
  await logLocally([`A damaged value was set aside: ${place}`]);
};

export const sift = <Value, Item>(
  schema: Schema<Value>,
  items: Item[],
): {sound: Value[]; damaged: Item[]} => {
  const sound: Value[] = [];
  const damaged: Item[] = [];
  for (const item of items) {
    const result = v.safeParse(schema, item);
    if (result.success) sound.push(result.output);
    else damaged.push(item);
  }
  return {sound, damaged};
};

export const keepSoundRows = async <Value, Key extends string>(
  table: string,
  key: Key,
  schema: Schema<Value>,
  rows: Record<Key, string>[],
): Promise<Value[]> => {
  const {sound, damaged} = sift(schema, rows);
  for (const row of damaged)
    await setAside(`${table} ${row[key]}`, row, () =>
      write(`DELETE FROM ${table} WHERE ${key} = ?`, row[key]),
    );
  return sound;
};
