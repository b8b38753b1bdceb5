import {readdirSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';

import type {Part} from './kit';

const FOLDER = join(__dirname, 'parts');
const load = createRequire(__filename);

/** Every export of every file in `parts`, where `friedEgg` is named `fried-egg`. */
export const PARTS = new Map<string, Part & {file: string}>();

for (const file of readdirSync(FOLDER).sort()) {
  for (const [key, part] of Object.entries(load(join(FOLDER, file)) as Record<string, Part>)) {
    const name = key.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    const other = PARTS.get(name);
    if (other) throw new Error(`${file} and ${other.file} both have a part named "${name}"`);
    if (!part.kind) throw new Error(`${file} exports "${key}", which is not a part`);
    PARTS.set(name, {...part, file});
  }
}
