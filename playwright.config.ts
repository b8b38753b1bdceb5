import {defineConfig} from '@playwright/test';

import {BROWSER_FLAGS, findBrowser} from './scripts/browser';

const {E2E_PORT = '4817'} = process.env;
const url = `http://127.0.0.1:${E2E_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  retries: 0,
  reporter: 'dot',
  timeout: 120_000,
  expect: {timeout: 10_000},
  use: {
    baseURL: url,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findBrowser(), args: [...BROWSER_FLAGS, '--disable-gpu']},
  },
  projects: [
    {name: 'online build', testMatch: 'online/build.spec.ts'},
    {name: 'app', testIgnore: 'online/**'},
    // One at a time, since they share the backend's port.
    {
      name: 'online',
      testMatch: 'online/*.spec.ts',
      testIgnore: 'online/build.spec.ts',
      dependencies: ['online build'],
      workers: 1,
    },
  ],
  // It serves the folder in E2E_DIST, or dist.
  webServer: {command: 'npx tsx scripts/serve.ts', env: {E2E_PORT}, url},
});
