import {expect, test} from '@playwright/test';
import {cpSync, existsSync, rmSync} from 'node:fs';
import {join} from 'node:path';

import {buildOnlineApp} from '../../scripts/onlineBuild';
import {ONLINE_DIST} from './onlineTest';

test('the app builds with a backend address', async () => {
  test.setTimeout(600_000);
  rmSync(ONLINE_DIST, {recursive: true, force: true});
  cpSync(await buildOnlineApp(), ONLINE_DIST, {recursive: true});
  expect(existsSync(join(ONLINE_DIST, 'index.html'))).toBe(true);
});
