import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';

export const generatedPath = (name: string): string => join('generated', name);

/** Leaves an unchanged file alone, so that a running Metro does not reload for nothing. */
export const writeGenerated = (name: string, content: string | Buffer): void => {
  const path = generatedPath(name);
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  if (existsSync(path) && readFileSync(path).equals(bytes)) return;
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, bytes);
};

/** A module of `require` calls that run on first use, since Metro resolves no computed path. */
export const lazyRequireModule = (
  {name, type, imports = ''}: {name: string; type: string; imports?: string},
  paths: [key: string, path: string][],
): string =>
  [
    imports,
    `export const ${name} = new Map<string, () => ${type}>([`,
    ...paths.map(([key, path]) => `  ['${key}', () => require('${path}')],`),
    ']);\n',
  ].join('\n');
