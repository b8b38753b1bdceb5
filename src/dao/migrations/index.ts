import type {SQLiteDatabase} from 'expo-sqlite';

import {toVersion1} from './toVersion1';
import {toVersion2} from './toVersion2';

/**
 * Entry n takes the database from format version n to n + 1. A released entry never changes: add
 * another, and a dump of the new version to `test/databases`.
 */
export const MIGRATIONS: readonly ((db: SQLiteDatabase) => Promise<void>)[] = [
  toVersion1,
  toVersion2,
];
