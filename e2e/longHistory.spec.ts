import {expect, test} from './support/test';
import {swipe} from './support/touch';

const MEALS = 300;

// A soup on each day up to January 15, 2030, written through the app's own SQLite worker.
const SOUP_EVERY_DAY = `
  WITH RECURSIVE days (ago) AS (SELECT 0 UNION SELECT ago + 1 FROM days LIMIT ${MEALS})
  INSERT INTO mealLogs
  SELECT 'meal-' || ago, 'tomato-soup', 1000 * (unixepoch('2030-01-15 17:00') - ago * 86400),
    2, 4, 'lunch', 'cozy', 'easy'
  FROM days`;

const mealOn = (app, date) => app.part('meal-entry').filter({hasText: date});

const scrollDownTo = async (app, meal) => {
  await app.role('main').hover();
  const scrollOn = async () => {
    if (await meal.isVisible()) return true;
    await app.page.mouse.wheel(0, 600);
    return false;
  };
  await expect.poll(scrollOn, {intervals: [50], timeout: 40_000}).toBe(true);
  await meal.scrollIntoViewIfNeeded();
};

test.beforeEach(async ({app, page}) => {
  await app.open('/meals');
  await expect(app.text('No meals yet — spin the fork')).toBeVisible();
  await app.databaseIdle();
  await page.evaluate((source) => {
    globalThis.databaseWorker.postMessage({
      id: -1,
      type: 'exec',
      data: {nativeDatabaseId: 0, source},
    });
  }, SOUP_EVERY_DAY);
  await app.reload();
  await expect(mealOn(app, 'Jan 15, 2030')).toBeInViewport();
});

test(`My Meals scrolls to the oldest of ${MEALS} meals`, async ({app}) => {
  await scrollDownTo(app, mealOn(app, 'Mar 22, 2029'));
  await expect(mealOn(app, 'Mar 22, 2029')).toBeInViewport();
});

test('far down, the list keeps its place through a recipe and a tab, and a swipe deletes', async ({
  app,
}) => {
  const meal = mealOn(app, 'Oct 15, 2029');
  await scrollDownTo(app, meal);
  await meal.getByRole('button', {name: 'Tomato soup'}).click();
  await expect(app.heading('Ingredients')).toBeVisible();
  await app.button('Go back').click();
  await expect(meal).toBeInViewport();
  await app.goTo('settings');
  await expect(app.heading('Language')).toBeVisible();
  await app.goTo('meals');
  await expect(meal).toBeInViewport();

  await swipe(meal, -160);
  await app.button('Delete').click();
  await expect(meal).toBeHidden();
  for (const neighbour of ['Oct 16, 2029', 'Oct 14, 2029'])
    await expect(mealOn(app, neighbour)).toBeVisible();
});
