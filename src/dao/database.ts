import {deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase} from 'expo-sqlite';

import {createSerialQueue} from '../domain/serialQueue';
import {MIGRATIONS} from './migrations';

const DATABASE_NAME = 'forkspin.db';

export class NewerDatabaseError extends Error {}

// One connection and one queue, because a transaction absorbs any query that overlaps it.
const enqueue = createSerialQueue();
let connection: SQLiteDatabase | undefined;

const PRAGMAS = 'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;';

/** In as few calls as can be, since each waits for the first render to give it a turn. */
const migrate = async (db: SQLiteDatabase): Promise<void> => {
  const row = await db.getFirstAsync<{user_version: number}>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`Format version ${version}`);

  const transactions = MIGRATIONS.map(
    (sql, index) => `BEGIN; ${sql} PRAGMA user_version = ${index + 1}; COMMIT;`,
  );
  await db.execAsync(PRAGMAS + transactions.slice(version).join(''));
};

const connect = async (): Promise<SQLiteDatabase> => {
  const db = await openDatabaseAsync(DATABASE_NAME);
  try {
    await migrate(db);
    return db;
  } catch (error) {
    // Closing also rolls back a migration that failed halfway.
    await db.closeAsync();
    throw error;
  }
};

export const withDatabase = <T>(task: (db: SQLiteDatabase) => Promise<T>): Promise<T> =>
  enqueue(async () => task((connection ??= await connect())));

export const inTransaction = <T>(task: (db: SQLiteDatabase) => Promise<T>): Promise<T> =>
  withDatabase(async (db) => {
    let result!: T;
    await db.withTransactionAsync(async () => void (result = await task(db)));
    return result;
  });

type Param = string | number | null;

export const write = (sql: string, ...params: Param[]): Promise<void> =>
  withDatabase(async (db) => {
    await db.runAsync(sql, params);
  });

const waiting = new Map<string, {sql: string; params: Param[]; done: Promise<void>}>();

/** Takes the place of a write with the same key that has not begun, so that none piles up. */
export const writeLatest = (key: string, sql: string, ...params: Param[]): Promise<void> => {
  const earlier = waiting.get(key);
  if (earlier) return Object.assign(earlier, {sql, params}).done;
  const done = enqueue(async () => {
    if (waiting.get(key) === latest) waiting.delete(key);
    await (connection ??= await connect()).runAsync(latest.sql, latest.params);
  });
  const latest = {sql, params, done};
  waiting.set(key, latest);
  return done;
};

export const readAll = <Row>(sql: string, ...params: (string | number)[]): Promise<Row[]> =>
  withDatabase((db) => db.getAllAsync<Row>(sql, params));

/** For a query that gives one value, named `json`. */
export const readJson = async <Value>(sql: string): Promise<Value> => {
  const row = await withDatabase((db) => db.getFirstAsync<{json: string}>(sql));
  return JSON.parse(row?.json ?? 'null') as Value;
};

export const eraseAllRows = (): Promise<void> => {
  // A later write must not be moved ahead of this.
  waiting.clear();
  return inTransaction(async (db) => {
    const tables = await db.getAllAsync<{name: string}>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    );
    await db.execAsync(tables.map(({name}) => `DELETE FROM "${name}"`).join(';'));
  });
};

/** Leaves no deleted text in the file or its journal. */
export const compactDatabase = (): Promise<void> =>
  withDatabase((db) => db.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)'));

/** The last resort for a file that will not open. */
export const deleteDatabase = (): Promise<void> =>
  enqueue(async () => {
    await connection?.closeAsync();
    connection = undefined;
    await deleteDatabaseAsync(DATABASE_NAME);
  });
