import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import {dependencies} from '../../package.json';
import {writeGenerated} from '../generatedFiles';

interface Notice {
  name: string;
  licence: string;
  copyright: string;
}

/** Bundled works that are not a package's own code. */
const ARTWORK: Notice[] = [
  {name: 'Material Design Icons', licence: 'Apache-2.0', copyright: 'Copyright Pictogrammers'},
];

/** For each licence, a package that ships its plain text, and the words that its terms open with. */
const TEXT_SOURCES: Record<string, {from: string; opening: string}> = {
  'Apache-2.0': {from: 'sharp', opening: 'Apache License'},
  ISC: {from: 'intl-pluralrules', opening: 'Permission to use'},
  MIT: {from: 'react', opening: 'Permission is hereby granted'},
};

// Not `require.resolve`, as many packages export neither their manifest nor their licence.
const folderOf = (name: string): string => join(__dirname, '../../node_modules', name);

const licenceFileOf = (name: string): string => {
  const file = readdirSync(folderOf(name)).find((entry) => /^licen[cs]e/i.test(entry));
  if (!file) throw new Error(`${name} has no licence file`);
  return readFileSync(join(folderOf(name), file), 'utf8').replace(/\r/g, '');
};

const noticeOf = (name: string): Notice => {
  const manifest = readFileSync(join(folderOf(name), 'package.json'), 'utf8');
  const holders = licenceFileOf(name).match(/(?<=^[# ]*)Copyright .*/gm);
  if (!holders) throw new Error(`The licence of ${name} names no copyright holder`);
  const {license} = JSON.parse(manifest) as {license: string};
  return {name, licence: license, copyright: holders.join('\n')};
};

/** The terms alone, with each paragraph on one line so that a narrow screen can wrap it. */
const textOf = (licence: string): string => {
  const source = TEXT_SOURCES[licence];
  if (!source) throw new Error(`Add a source for the text of the ${licence} licence`);
  const file = licenceFileOf(source.from);
  const start = file.indexOf(source.opening);
  if (start < 0) throw new Error(`${source.from} no longer has the ${licence} licence`);
  return file
    .slice(start)
    .replace(/END OF TERMS AND CONDITIONS[^]*/, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
};

export const writeLicences = (): void => {
  const packages = [...ARTWORK, ...Object.keys(dependencies).map(noticeOf)];
  const licences = [...new Set(packages.map(({licence}) => licence))].sort();
  const texts = licences.map((licence) => ({licence, text: textOf(licence)}));
  writeGenerated('licences.json', JSON.stringify({packages, texts}));
};
