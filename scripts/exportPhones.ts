import {mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {exportApp} from './expoCli';
import {findHermesc} from './hermesc';

const BUDGET_BYTES = 15_000_000;
const PHONES = ['ios', 'android'] as const;

interface ExportMetadata {
  fileMetadata: Record<(typeof PHONES)[number], {bundle: string; assets: {path: string}[]}>;
}

const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(2)} MB`;

const checkSizes = (folder: string, codeKind: string): void => {
  const metadata = readFileSync(join(folder, 'metadata.json'), 'utf8');
  const {fileMetadata} = JSON.parse(metadata) as ExportMetadata;
  const sizeOf = (path: string): number => statSync(join(folder, path)).size;

  for (const phone of PHONES) {
    const {bundle, assets} = fileMetadata[phone];
    const codeBytes = sizeOf(bundle);
    const assetBytes = assets.reduce((sum, {path}) => sum + sizeOf(path), 0);
    const total = codeBytes + assetBytes;
    const fits = total <= BUDGET_BYTES;
    console.log(
      `${phone}: ${megabytes(codeBytes)} of ${codeKind} + ${megabytes(assetBytes)} of assets = ` +
        `${megabytes(total)}, ${fits ? 'within' : 'OVER'} the budget of ${megabytes(BUDGET_BYTES)}`,
    );
    if (!fits) process.exitCode = 1;
  }
};

/** Catches the imports and syntax that only a browser accepts, and holds the app to its size. */
const exportPhones = async (): Promise<void> => {
  const folder = mkdtempSync(join(tmpdir(), 'forkspin-phones-'));
  process.on('exit', () => rmSync(folder, {recursive: true, force: true}));
  const bytecode = findHermesc() !== null;
  await exportApp([
    ...PHONES.flatMap((phone) => ['--platform', phone]),
    ...(bytecode ? [] : ['--no-bytecode']),
    ...['--output-dir', folder],
  ]);
  checkSizes(folder, bytecode ? 'bytecode' : 'JavaScript (hermesc cannot run here)');
};

void exportPhones();
