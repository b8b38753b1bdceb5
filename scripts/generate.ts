import {existsSync, readFileSync} from 'node:fs';

import {filesUnder, fingerprint} from './fingerprint';
import {generatedPath, writeGenerated} from './generatedFiles';
import {runNode} from './runNode';

const INPUTS = ['assets', 'content', 'scripts', 'src', 'package-lock.json'];
const BUILDS = ['scripts/buildCatalog.ts', 'scripts/buildAssets.ts'];
const STAMP = 'stamp.json';

interface Stamp {
  inputs: string;
  outputs: string[];
}

const isCurrent = (inputs: string): boolean => {
  if (!existsSync(generatedPath(STAMP))) return false;
  const stamp = JSON.parse(readFileSync(generatedPath(STAMP), 'utf8')) as Stamp;
  return stamp.inputs === inputs && stamp.outputs.every((file) => existsSync(file));
};

/** Runs the catalog and asset builds, unless nothing has changed since they last passed. */
const generate = async (): Promise<void> => {
  const inputs = fingerprint(INPUTS.flatMap(filesUnder));
  if (isCurrent(inputs)) return;
  for (const build of BUILDS) {
    // Nothing may reach stdout, which `inspect` keeps for its JSON.
    await runNode(['--import', 'tsx', build], {stdio: ['ignore', 2, 2]});
  }
  const stamp: Stamp = {inputs, outputs: filesUnder(generatedPath('.'))};
  writeGenerated(STAMP, JSON.stringify(stamp));
};

void generate();
