import {writeFileSync} from 'node:fs';
import {relative} from 'node:path';

import {compileCatalog, releasedIdsFile} from './catalog/compileCatalog';
import {writeCatalog} from './catalog/writeCatalog';

const CONTENT_DIR = 'content';

const onlyUnder = process.argv.slice(2).map((path) => relative('.', path));
const catalog = compileCatalog(CONTENT_DIR);
const problems = catalog.problems.filter(
  ({file}) => onlyUnder.length === 0 || onlyUnder.some((path) => file.startsWith(path)),
);

for (const {file, field, message} of problems) console.error(`${file}: ${field}: ${message}`);
process.exitCode = problems.length > 0 ? 1 : 0;

if (onlyUnder.length === 0) writeCatalog(catalog);
if (catalog.problems.length === 0) {
  const ids = catalog.recipes.map(({entry}) => entry.id).sort();
  writeFileSync(releasedIdsFile(CONTENT_DIR), `${ids.join('\n')}\n`);
}
