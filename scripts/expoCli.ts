import {mkdirSync, readdirSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {version} from '../package.json';
import {fingerprint} from './fingerprint';
import {runNode} from './runNode';

/**
 * A build writes the EXPO_PUBLIC_ values and the app config into the code, and Metro's cache does
 * not notice when they change. That cache lives in the temporary folder, so each set gets its own.
 */
const tempFolderForSettings = (env: NodeJS.ProcessEnv): string => {
  const files = readdirSync('.').filter((name) => /^\.env|^(app|babel)\.config\./.test(name));
  const values = Object.entries(env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .map((entry) => entry.join('='))
    .sort();
  const folder = join(
    tmpdir(),
    `forkspin-${fingerprint(files, [process.cwd(), version, ...values])}`,
  );
  mkdirSync(folder, {recursive: true});
  return folder;
};

/** Runs Expo's command line with no network, account or telemetry. */
export const runExpo = (args: string[], settings: Record<string, string> = {}): Promise<void> => {
  const env = {...process.env, ...settings};
  const temp = tempFolderForSettings(env);
  return runNode([require.resolve('expo/bin/cli'), ...args], {
    env: {...env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TMPDIR: temp, TEMP: temp},
  });
};
