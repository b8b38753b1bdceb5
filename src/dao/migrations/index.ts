import {TO_VERSION_1} from './toVersion1';
import {TO_VERSION_2} from './toVersion2';
import {TO_VERSION_3} from './toVersion3';

/**
 * Entry n takes the database from format version n to n + 1. A released entry never changes: add
 * another, and a dump of the new version to `test/databases`.
 */
export const MIGRATIONS: readonly string[] = [TO_VERSION_1, TO_VERSION_2, TO_VERSION_3];
