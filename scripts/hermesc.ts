import {spawnSync} from 'node:child_process';
import {join} from 'node:path';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** The path of Hermes's compiler. React Native ships none for some systems, such as Linux on Arm. */
export const findHermesc = (): string | null => {
  const file = HERMESC[process.platform];
  if (!file) return null;
  const path = join(require.resolve('hermes-compiler/package.json'), '../hermesc', file);
  return spawnSync(path, ['-version']).status === 0 ? path : null;
};
