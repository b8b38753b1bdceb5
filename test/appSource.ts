import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {filesUnder} from '../scripts/fingerprint';

/** The text of every module in src, bar tests and those whose names end with `except`. */
export const appSource = (...except) =>
  filesUnder(join(__dirname, '../src'))
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file) && !except.some((end) => file.endsWith(end)))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
