import {readFileSync} from 'node:fs';
import {setImmediate as nextTurn} from 'node:timers/promises';

import initSqlJs from 'sql.js/dist/sql-wasm.js';

// Real SQLite behind expo-sqlite's async methods. The file outlives the app, as on a phone.

let SQL;
let live = null;
let stored = null;

export const loadSqlite = async () => {
  const wasmBinary = readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'));
  SQL ??= await initSqlJs({wasmBinary});
};

const rowsOf = (db, sql, params = []) => {
  const statement = db.prepare(sql, params);
  const rows = [];
  while (statement.step()) rows.push(statement.getAsObject());
  statement.free();
  return rows;
};

const succeeds = (sql) => {
  try {
    live.exec(sql);
    return true;
  } catch {
    return false;
  }
};

// sql.js exports neither an open transaction, which closing undoes, nor a file that it cannot read.
const close = () => {
  if (!live) return;
  succeeds('ROLLBACK');
  if (succeeds('PRAGMA user_version')) stored = live.export();
  live.close();
  live = null;
};

export const disk = {
  full: false,
  unreadable: false,
  /** Every query takes a turn of the event loop, and this long on the test's clock besides. */
  latencyMs: 0,
  /** Queries that wait on no clock. */
  busy: 0,
  /** Lets go of those that do. */
  held: new Set(),

  /** The bytes of the database, or null if there is none. */
  get file() {
    return live ? live.export() : stored;
  },
  set file(bytes) {
    close();
    stored = bytes;
  },

  /** Runs SQL behind the app's back. */
  run(sql) {
    live ??= new SQL.Database(stored);
    live.exec(`PRAGMA query_only = OFF; ${sql}`);
  },

  rows(sql) {
    if (live) return rowsOf(live, sql);
    const db = new SQL.Database(stored);
    const rows = rowsOf(db, sql);
    db.close();
    return rows;
  },

  column: (sql) => disk.rows(sql).map((row) => Object.values(row)[0]),
  tables: () => disk.column("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name"),
  count: (table) => disk.column(`SELECT count(*) FROM ${table}`)[0],

  reset() {
    Object.assign(disk, {file: null, full: false, unreadable: false, latencyMs: 0});
  },
};

const connected = () => {
  if (!live) throw new Error('Access to closed resource');
  live.exec(`PRAGMA query_only = ${disk.full}`);
  return live;
};

const slowly =
  (query) =>
  async (...args) => {
    if (disk.latencyMs > 0)
      await new Promise((resolve) => {
        disk.held.add(resolve);
        setTimeout(resolve, disk.latencyMs);
      });
    disk.busy++;
    await nextTurn();
    disk.busy--;
    return query(...args);
  };

const database = {
  execAsync: slowly((sql) => void connected().exec(sql)),
  runAsync: slowly((sql, params) => void connected().run(sql, params)),
  getAllAsync: slowly((sql, params) => rowsOf(connected(), sql, params)),
  getFirstAsync: slowly((sql, params) => rowsOf(connected(), sql, params)[0] ?? null),
  closeAsync: async () => close(),
  withTransactionAsync: async (task) => {
    try {
      await database.execAsync('BEGIN');
      await task();
      await database.execAsync('COMMIT');
    } catch (error) {
      await database.execAsync('ROLLBACK');
      throw error;
    }
  },
};

export const expoSqlite = {
  openDatabaseAsync: async () => {
    if (disk.unreadable) throw new Error('unable to open database file');
    live ??= new SQL.Database(stored);
    return database;
  },
  deleteDatabaseAsync: async () => {
    disk.file = null;
  },
};
