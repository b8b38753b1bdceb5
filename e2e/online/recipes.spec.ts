import {once} from 'node:events';
import {createServer} from 'node:http';

import {BACKEND_URL} from '../../scripts/testBackend';
import {layoutFaults} from '../access/layoutFaults';
import {AWKWARD_TEXT} from '../support/awkwardText';
import {expect} from '../support/test';
import {record, test} from './onlineTest';

const SMALL_PHONE = {width: 320, height: 568};

test('an online recipe scales, and names its timer after its step', async ({app, fetchDinners}) => {
  await fetchDinners([
    record('a', {instructions: 'Boil 2 cups of water.\nAdd the onion; wait 10 minutes.'}),
  ]);
  await app.openRecipe('online-a');
  await expect(app.text('Original language')).toBeVisible();
  await expect(app.text('The source gives no servings, so 4 is an estimate.')).toBeVisible();
  await app.button('Fewer servings').click();
  await app.startCooking();
  await expect(app.text(/^The amounts in this text are for 4 servings/)).toBeVisible();
  await app.button('Next').click();
  await expect(app.part('step-ingredient')).toHaveText(['1½ onions']);
  await expect(app.button('Start timer: 10 min Stew a, step 2')).toBeVisible();
});

test.describe('in French', () => {
  test.use({locale: 'fr-FR'});

  test('an online recipe stays in English, and says so', async ({app, fetchDinners}) => {
    await fetchDinners([record('a')]);
    await app.openRecipe('online-a');
    await expect(app.text(app.t('recipe.originalLanguage'))).toBeVisible();
    await expect(app.text('Chop the onion.')).toBeVisible();
  });
});

test('an image is loaded from the backend, and from nowhere else', async ({
  app,
  backend,
  fetchDinners,
}) => {
  const strayRequests = [];
  const elsewhere = createServer((request, response) => {
    strayRequests.push(request.url);
    response.end();
  });
  await once(elsewhere.listen(0, '127.0.0.1').unref(), 'listening');
  await fetchDinners([
    record('near', {image: `${BACKEND_URL}/near.svg`}),
    record('far', {image: `http://127.0.0.1:${elsewhere.address().port}/far.svg`}),
    record('lost', {image: `${BACKEND_URL}/lost.svg`}),
  ]);
  backend.answer = ({url}, response) =>
    response
      .writeHead(url === '/near.svg' ? 200 : 404, {'Content-Type': 'image/svg+xml'})
      .end(
        url === '/near.svg' ? '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>' : '',
      );

  const PICTURES = {near: /^data:image\/svg/, far: /\/assets\//, lost: /\/assets\//};
  for (const [id, source] of Object.entries(PICTURES)) {
    await app.openRecipe(`online-${id}`);
    const picture = app.role('main').locator('img');
    await expect(picture).toHaveAttribute('src', source);
    await expect(picture).not.toHaveJSProperty('naturalWidth', 0);
  }
  elsewhere.close();
  expect(strayRequests).toEqual([]);
});

test('an 80-character title fits the wheel, the recipe and My Meals', async ({
  app,
  page,
  fetchDinners,
}) => {
  const dish = 'Slow-braised Worcestershire beef cheeks with horseradish dumplings and onion';
  await page.setViewportSize(SMALL_PHONE);
  // So many that one is sure to be on the wheel, and numbered, as a shared title counts once.
  await fetchDinners(
    Array.from({length: 300}, (_, id) => record(id, {title: `${dish} ${100 + id}`})),
  );
  let title = await app.spin({meal: 'dinner', vibe: 'comforting', effort: 'easy'});
  while (!title.startsWith(dish)) title = await app.respin('wheel.newWheel');
  expect(title).toHaveLength(80);
  await expect(app.text('Original language')).toBeVisible();
  expect(await layoutFaults(page)).toEqual([]);

  await app.button('View recipe').click();
  await expect(app.heading('Method')).toBeVisible();
  expect(await layoutFaults(page)).toEqual([]);
  await app.logMeal();
  await app.goTo('meals');
  await expect(app.text(title)).toBeVisible();
  expect(await layoutFaults(page)).toEqual([]);
});

test('quotes, emoji, SQL and HTML stay text in a title', async ({app, fetchDinners}) => {
  // A record's tags are dropped, so this is how it holds them as text.
  await fetchDinners([record('a', {title: AWKWARD_TEXT.replaceAll('<', '&lt;')})]);
  await app.openRecipe('online-a');
  await expect(app.heading(AWKWARD_TEXT)).toBeVisible();
  await app.startCooking();
  await app.finish();
  await app.rate();
  await app.goTo('meals');
  await app.button('Delete meal').click();
  await expect(app.dialog()).toContainText(AWKWARD_TEXT);
});

test('the markers of 42 steps keep the current one in view', async ({app, page, fetchDinners}) => {
  const steps = Array.from({length: 42}, (_, index) => `Lay on pancake number ${index + 1}.`);
  await page.setViewportSize(SMALL_PHONE);
  await fetchDinners([record('cake', {instructions: steps.join('\n')})]);
  await app.startCooking('online-cake');
  await expect(app.role('tab')).toHaveCount(42);
  for (let turns = 0; turns < 20; turns++) await page.keyboard.press('ArrowRight');
  await expect(app.marker(21)).toBeInViewport({ratio: 1});

  await app.marker(41).click();
  await expect(app.part('step-text')).toHaveText(steps[40]);
  await app.reload();
  await expect(app.heading('Step 41 of 42')).toBeVisible();
  await expect(app.marker(41)).toBeInViewport({ratio: 1});
  expect(await layoutFaults(page)).toEqual([]);
});
