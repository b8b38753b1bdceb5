import {join} from 'node:path';

import {exportApp} from './expoCli';
import {BACKEND_URL} from './testBackend';

/** Builds the web app to fetch from the test backend, and gives its folder. */
export const buildOnlineApp = async (): Promise<string> => {
  const folder = join('.expo', 'dist-online');
  await exportApp(['--platform', 'web', '--output-dir', folder], {
    EXPO_PUBLIC_RECIPE_API_URL: BACKEND_URL,
  });
  return folder;
};
