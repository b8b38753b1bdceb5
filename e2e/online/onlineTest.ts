import {serveDirectory} from '../../scripts/staticServer';
import {BACKEND_URL, serveBackend} from '../../scripts/testBackend';
import {titlesMatching} from '../support/catalog';
import {localTime} from '../support/clock';
import {expect, test as base} from '../support/test';

export const ONLINE_DIST = '.expo/e2e-online';
export const CATALOG_DINNERS = titlesMatching({meal: 'dinner'}).length;

export const record = (id, fields = {}) => ({
  id,
  title: `Stew ${id}`,
  category: 'Beef',
  area: 'British',
  instructions: 'Chop the onion.\nSimmer for 10 minutes.',
  ingredients: [{name: 'onion', measure: '2'}],
  ...fields,
});

export const json = (records) => (request, response) =>
  response.setHeader('Content-Type', 'application/json').end(JSON.stringify(records));

/** How many recipes Home has for the chosen meal. */
export const recipeCount = (app) =>
  app
    .role('radiogroup', app.t('home.effort'))
    .getByRole('radio')
    .evaluateAll((efforts) =>
      efforts.reduce((sum, {ariaLabel}) => sum + Number(ariaLabel.match(/(\d+) \S+$/)[1]), 0),
    );

/** Opens the build that has a backend, at dinner time. */
export const test = base.extend({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to see what is needed.
    async ({}, run) => {
      const {url, close} = await serveDirectory(ONLINE_DIST);
      await run(url);
      await close();
    },
    {scope: 'worker'},
  ],
  baseURL: ({site}, run) => run(site),
  recipeSource: BACKEND_URL,
  contextOptions: {reducedMotion: 'reduce'},

  /** A real server. A test sets `answer` to a request listener, and reads `requests`. */
  backend: async ({page}, run) => {
    await page.clock.setSystemTime(localTime('19:00'));
    const server = await serveBackend((request, response) => {
      backend.requests.push(request);
      backend.answer(request, response);
    });
    const backend = {answer: json([]), requests: []};
    await run(backend);
    await server.close();
  },

  /** Opens Home, and waits until it has stored these records as dinners. */
  fetchDinners: ({app, backend}, run) =>
    run(async (records) => {
      backend.answer = json(records);
      await app.open();
      // They are counted all at once, but for any whose title another recipe has.
      await expect.poll(() => recipeCount(app)).toBeGreaterThan(CATALOG_DINNERS);
    }),
});
