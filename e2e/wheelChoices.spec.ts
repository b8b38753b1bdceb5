import {titlesMatching} from './support/catalog';
import {limitTime} from './support/household';
import {expect, test} from './support/test';
import {underFork} from './support/wheel';

const RARE = {meal: 'drink', vibe: 'adventurous', effort: 'project'};

test.use({contextOptions: {reducedMotion: 'reduce'}});
test.beforeEach(({app}) => app.open());

test('the result names its time and picks, and the candidates read as a list', async ({app}) => {
  await app.spin({meal: 'dinner', vibe: 'light', effort: 'easy'});
  for (const tag of [/^\d+ (min|h)/, 'Light', 'Easy']) await expect(app.text(tag)).toBeVisible();
  await expect(app.role('list', 'Recipes on the wheel').getByRole('listitem')).toHaveCount(8);
  await expect(app.role('status')).toBeHidden();
  await expect(app.button('Loosen filters')).toBeHidden();
});

test('Not this one replaces the winner and keeps the others', async ({app}) => {
  const rejected = await app.spin({meal: 'dinner'});
  const others = (await app.sliceTitles()).filter((title) => title !== rejected);
  const winner = await app.respin('wheel.notThisOne');

  const titles = await app.sliceTitles();
  expect(titles).toHaveLength(8);
  expect(titles).toEqual(expect.arrayContaining(others));
  expect(titles).not.toContain(rejected);
  expect((await underFork(app)).title).toBe(winner);
});

test('Not this one is offered until only three recipes are left', async ({app}) => {
  await app.chooseDiet('vegan');
  await limitTime(app, 30);
  const rejected = [];
  let winner = await app.spin({meal: 'dessert'});
  while (await app.button('Not this one').isVisible()) {
    rejected.push(winner);
    winner = await app.respin('wheel.notThisOne');
    expect((await app.sliceTitles()).filter((title) => rejected.includes(title))).toEqual([]);
    expect((await underFork(app)).title).toBe(winner);
  }
  const titles = await app.sliceTitles();
  expect(titles).toHaveLength(6);
  expect(titles.filter((title, index) => title === titles.at(index - 1))).toEqual([]);
  await expect(app.role('listitem')).toHaveCount(3);
});

test('New wheel brings recipes that have not been shown', async ({app}) => {
  const shown = new Set();
  await app.spin({meal: 'dinner'});
  for (const wheels of [1, 2, 3]) {
    for (const title of await app.sliceTitles()) shown.add(title);
    expect(shown.size).toBe(8 * wheels);
    expect(await app.respin('wheel.newWheel')).toBe((await underFork(app)).title);
  }
});

test('Loosen filters drops the next filter, and then leads Home', async ({app}) => {
  await app.spin(RARE);
  await app.respin('wheel.loosen');
  await expect(app.role('status')).toContainText(
    'Only 1 Project match, so effort was relaxed. Vibe was relaxed, as you asked.',
  );
  expect(await app.sliceTitles()).toEqual(expect.arrayContaining(titlesMatching(RARE)));
  await expect(app.role('listitem')).toHaveCount(8);

  await app.button('Loosen filters').click();
  await expect(app.button('Spin')).toBeVisible();
  await expect(app.text(/^No filter is left to loosen/)).toBeVisible();
});

test.describe('in French, with a notice', () => {
  test.use({locale: 'fr-FR'});

  for (const [width, height] of [
    [390, 763],
    [375, 647],
    [320, 568],
  ]) {
    test(`at ${width}×${height} all is in view, and a late notice moves nothing`, async ({
      app,
      page,
      context,
    }) => {
      await page.setViewportSize({width, height});
      await app.spin(RARE);
      const actions = ['notThisOne', 'loosen', 'spinAgain', 'viewRecipe'];
      const parts = [
        app.part('wheel-result'),
        ...actions.map((key) => app.button(app.t(`wheel.${key}`))),
      ];
      for (const part of parts) await expect(part).toBeInViewport({ratio: 0.99});

      const places = () =>
        Promise.all([app.part('wheel'), ...parts].map((one) => one.boundingBox()));
      const before = await places();
      await context.setOffline(true);
      await expect(app.text(app.t('wheel.savedRecipes'))).toBeInViewport();
      expect(await places()).toEqual(before);
    });
  }
});
