import {BACKEND_URL} from '../../scripts/testBackend';
import {localTime} from '../support/clock';
import {expect} from '../support/test';
import {CATALOG_DINNERS, json, recipeCount, record, test} from './onlineTest';

const NOTICE = 'Showing saved recipes';

test('a request carries the meal type and nothing else', async ({app, backend, context}) => {
  await context.addCookies([{name: 'session', value: 'someone', url: BACKEND_URL}]);
  await app.open();
  await app.pick({meal: 'dinner', vibe: 'cozy', effort: 'easy'});
  await app.chooseDiet('vegan');
  await expect.poll(() => backend.requests.length).toBe(1);
  await app.choose('Dessert');
  await expect.poll(() => backend.requests.length).toBe(2);
  await app.spin();
  await expect(app.text(NOTICE)).toBeHidden();

  expect(backend.requests.map(({method, url}) => `${method} ${url}`)).toEqual([
    'GET /recipes?mealType=dinner',
    'GET /recipes?mealType=dessert',
  ]);
  const BROWSERS_OWN = /^(accept.*|cache-control|connection|host|origin|pragma|sec-.*|user-agent)$/;
  const names = backend.requests.flatMap(({headers}) => Object.keys(headers));
  expect(names.filter((name) => !BROWSERS_OWN.test(name))).toEqual([]);
});

test('a spin does not wait for a slow reply, nor change when it lands', async ({app, backend}) => {
  const asked = new Promise((resolve) => (backend.answer = (...call) => resolve(call)));
  await app.open();
  const call = await asked;
  const before = [await app.spin(), await app.sliceTitles()];
  await expect(app.text(NOTICE)).toBeHidden();

  json(Array.from({length: 200}, (_, id) => record(id)))(...call);
  // The fetch is noted last, once the store has its recipes.
  await expect
    .poll(() => app.page.evaluate(() => [...globalThis.statements].join()))
    .toContain('INTO recipeFetches');
  expect([await app.winner(), await app.sliceTitles()]).toEqual(before);

  await app.page.goBack();
  await expect.poll(() => recipeCount(app)).toBe(CATALOG_DINNERS + 200);
});

// Each kind of bad reply is tried in the source's own test.
test('when a reply hangs past 10 s the saved recipes stay, with a notice until one comes', async ({
  app,
  page,
  backend,
  fetchDinners,
}) => {
  await fetchDinners([record('old')]);
  await app.databaseIdle();
  backend.answer = () => undefined;
  // A good reply stands for 15 minutes.
  await page.clock.setSystemTime(localTime('19:30'));
  await Promise.all([page.waitForRequest(`${BACKEND_URL}/**`), app.open()]);
  await app.spin();
  await page.clock.fastForward(10_000);
  await expect(app.text(NOTICE)).toBeVisible();

  const asked = new Promise((resolve) => (backend.answer = (...call) => resolve(call)));
  await app.button('Go back').click();
  await expect.poll(() => recipeCount(app)).toBe(CATALOG_DINNERS + 1);
  json([record('old'), record('new')])(...(await asked));
  await expect.poll(() => recipeCount(app)).toBe(CATALOG_DINNERS + 2);
  await app.spin();
  await expect(app.text(NOTICE)).toBeHidden();
});
