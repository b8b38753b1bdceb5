import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {disk} from '../phone/disk';

/** Puts the dump of a format version on the phone, and then runs `changes` on it. */
export const restoreDatabase = (version, changes = '') =>
  disk.run(readFileSync(join(__dirname, `v${version}.sql`), 'utf8') + changes);
