import {readFileSync} from 'node:fs';
import {join} from 'node:path';

// Published recipes may not be redistributed, so tests read them from a folder outside the repo.
const dataDir = process.env.RECIPE_DATA_DIR;

const readText = (file: string): string => readFileSync(join(dataDir ?? '', file), 'utf8');

/** Without the folder the body is never run, so it may read the files at its top level. */
export const describeWithSharedData = (name: string, body: () => void): void => {
  if (dataDir) describe(name, body);
  else test.skip(`${name}: skipped because RECIPE_DATA_DIR is not set`, () => {});
};

export const readSharedJson = <T>(file: string): T => JSON.parse(readText(file)) as T;

export const readSharedJsonl = <T>(file: string): T[] =>
  readText(file)
    .split('\n')
    .filter((row) => row.trim() !== '')
    .map((row) => JSON.parse(row) as T);
