import {BACKEND_URL} from '../../scripts/testBackend';
import {expect} from '../support/test';
import {CATALOG_DINNERS, json, recipeCount, record, test} from './onlineTest';

const NOTICE = 'Showing saved recipes';
const NEWER = [record('old', {title: 'Renamed'}), record('new')];

/** Home asks a moment after it shows, and only while it is in view. */
const openAndAsk = (app) => Promise.all([app.page.waitForRequest(`${BACKEND_URL}/**`), app.open()]);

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
  const countsOnHome = () => app.page.getByLabel(/^Easy, .* recipes$/).getAttribute('aria-label');
  const counted = await countsOnHome();
  const before = [await app.spin(), await app.sliceTitles()];
  await expect(app.text(NOTICE)).toBeHidden();

  json(Array.from({length: 200}, (_, id) => record(id)))(...call);
  // Home is beneath the wheel, and counts them as soon as they are stored.
  await expect.poll(countsOnHome).not.toBe(counted);
  expect([await app.winner(), await app.sliceTitles()]).toEqual(before);
});

test('a malformed record is skipped, and the rest are kept', async ({app, backend}) => {
  backend.answer = json([null, record('a'), {id: 'b'}, record('a'), record(7)]);
  await app.open();
  await expect.poll(() => recipeCount(app)).toBe(CATALOG_DINNERS + 2);
});

const FAILURES = {
  'hangs past 10 s': () => undefined,
  'trickles on past 10 s': (request, response) => {
    const drip = setInterval(() => response.write(' '), 200);
    response.on('close', () => clearInterval(drip));
  },
  'is refused': null,
  'has status 500': (request, response) => response.writeHead(500).end(JSON.stringify(NEWER)),
  'is HTML': (request, response) =>
    response
      .setHeader('Content-Type', 'text/html')
      .end('<html><h1>Sign in to the Wi-Fi</h1></html>'),
  'is cut off': (request, response) => {
    const body = JSON.stringify(NEWER);
    response.writeHead(200, {'Content-Length': body.length + 100});
    response.write(body, () => response.destroy());
  },
  'is over 5 MB': (request, response) => {
    // Written in parts, so that no header gives its length away.
    response.write(JSON.stringify(NEWER));
    response.end(' '.repeat(5 * 1024 * 1024));
  },
  'has over 2,000 records': json([...NEWER, ...Array.from({length: 1999}, (_, id) => record(id))]),
};

for (const [failure, answer] of Object.entries(FAILURES)) {
  test(`when the reply ${failure}, the saved recipes stay`, async ({
    app,
    backend,
    fetchDinners,
  }) => {
    await fetchDinners([record('old')]);
    if (answer) backend.answer = answer;
    else await backend.close();

    await app.databaseIdle();
    await openAndAsk(app);
    await app.spin();
    await expect(app.text(NOTICE)).toBeVisible({timeout: 20_000});
    await app.button('Go back').click();
    await expect.poll(() => recipeCount(app)).toBe(CATALOG_DINNERS + 1);
    await app.openRecipe('online-old');
    await expect(app.heading('Stew old')).toBeVisible();
  });
}

test('the notice goes once a fetch succeeds', async ({app, backend}) => {
  backend.answer = FAILURES['has status 500'];
  await openAndAsk(app);
  await app.spin();
  await expect(app.text(NOTICE)).toBeVisible();

  backend.answer = json(NEWER);
  await app.button('Go back').click();
  await expect.poll(() => recipeCount(app)).toBe(CATALOG_DINNERS + 2);
  await app.spin();
  await expect(app.text(NOTICE)).toBeHidden();
});
