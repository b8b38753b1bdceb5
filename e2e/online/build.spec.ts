import {expect, test} from '@playwright/test';
import {cpSync, readFileSync, rmSync} from 'node:fs';

import {filesUnder} from '../../scripts/fingerprint';
import {buildOnlineApp} from '../../scripts/onlineBuild';
import {BACKEND_URL} from '../../scripts/testBackend';
import {ONLINE_DIST} from './onlineTest';

const namesBackend = (folder) =>
  filesUnder(`${folder}/_expo`).some((file) => readFileSync(file).includes(BACKEND_URL));

test('a build holds its own backend address, though builds share a cache', async () => {
  test.setTimeout(600_000);
  rmSync(ONLINE_DIST, {recursive: true, force: true});
  cpSync(await buildOnlineApp(), ONLINE_DIST, {recursive: true});
  expect(namesBackend(ONLINE_DIST)).toBe(true);
  expect(namesBackend(process.env.E2E_DIST ?? 'dist')).toBe(false);
});
