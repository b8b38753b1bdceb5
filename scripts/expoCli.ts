import type {SpawnOptions} from 'node:child_process';

import {runNode} from './runNode';

/** Runs Expo's command line with no network, account or telemetry. */
export const runExpo = (
  args: string[],
  settings: Record<string, string> = {},
  options: SpawnOptions = {},
): Promise<void> =>
  runNode([require.resolve('expo/bin/cli'), ...args], {
    ...options,
    env: {...process.env, ...settings, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
  });

/** It prints errors only, as the list of 400 pictures would bury a test's failure. */
export const exportApp = (args: string[], settings?: Record<string, string>): Promise<void> =>
  runExpo(['export', ...args], settings, {stdio: ['ignore', 'ignore', 'inherit']});
