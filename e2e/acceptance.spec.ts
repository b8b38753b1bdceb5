import {entryTitled, titlesMatching} from './support/catalog';
import {localTime} from './support/clock';
import {expect, test} from './support/test';

const line = (app, text) => app.part('ingredient-line').filter({hasText: text});

const pancakesForTwo = async (app) => {
  await app.openRecipe('buttermilk-pancakes');
  await expect(app.text('4 servings')).toBeVisible();
  await expect(line(app, 'flour')).toHaveText('2 cups flour');
  await app.button('Fewer servings').click();
  await app.button('Fewer servings').click();
  await expect(app.text('2 servings')).toBeVisible();
};

test.use({contextOptions: {reducedMotion: 'reduce'}});

test('acceptance 1: at 08:30 a fresh install has Breakfast preselected', async ({app, page}) => {
  await page.clock.setFixedTime(localTime('08:30'));
  await app.open();
  await expect(page.getByRole('radio', {checked: true})).toHaveAccessibleName('Breakfast, Now');
});

test.describe('with motion', () => {
  test.use({contextOptions: {reducedMotion: 'no-preference'}});

  test('acceptance 2: the wheel spins, and lands on a dinner', async ({app}) => {
    const angle = () => app.part('wheel').evaluate((wheel) => getComputedStyle(wheel).transform);
    await app.open();
    await app.pick({meal: 'dinner', vibe: 'cozy', effort: 'easy'});
    await app.button('Spin').click();
    const early = await angle();
    await expect.poll(angle).not.toBe(early);

    const title = await app.winner();
    expect(await app.sliceTitles()).toContain(title);
    await app.button('View recipe').click();
    await expect(app.heading('Ingredients')).toBeVisible();
    await expect(app.heading(title)).toBeVisible();
    for (const tag of [/^Dinner · /, 'Cozy', 'Easy']) await expect(app.text(tag)).toBeVisible();
  });
});

test('acceptance 3: with one match, a notice names the relaxed filter', async ({app}) => {
  const picks = {meal: 'drink', vibe: 'adventurous', effort: 'project'};
  const matches = titlesMatching(picks);
  expect(matches).toHaveLength(1);
  await app.open();
  await app.spin(picks);

  await expect(app.text('Only 1 Project match, so effort was relaxed.')).toBeVisible();
  const titles = new Set(await app.sliceTitles());
  expect(titles.size).toBeGreaterThanOrEqual(3);
  expect(titles).toContain(matches[0]);
  for (const entry of [...titles].map(entryTitled).filter(Boolean))
    expect(entry).toMatchObject({
      mealTypes: expect.arrayContaining(['drink']),
      vibes: expect.arrayContaining(['adventurous']),
    });
});

test('acceptance 4: 2 cups of flour for four are 1 cup for two', async ({app}) => {
  await pancakesForTwo(app);
  await expect(line(app, 'flour')).toHaveText('1 cup flour');
});

test('acceptance 5: 1 cup of flour is 240 ml in metric', async ({app}) => {
  await pancakesForTwo(app);
  await expect(app.radio('US')).toBeChecked();
  await app.choose('Metric');
  await expect(line(app, 'flour')).toHaveText('240 ml flour');
});

test('acceptance 6: salt to taste does not scale', async ({app}) => {
  await app.openRecipe('tomato-soup');
  await expect(line(app, 'salt')).toHaveText('salt to taste');
  await app.button('More servings').click();
  await expect(line(app, 'sugar')).toHaveText('1¼ tsp sugar');
  await expect(line(app, 'salt')).toHaveText('salt to taste');
});

test('acceptance 9: a finished meal is in My Meals with its date and stars', async ({
  app,
  page,
}) => {
  // It is already the 16th in Greenwich.
  await page.clock.setSystemTime(localTime('21:30'));
  await app.open('/meals');
  await expect(app.text('No meals yet — spin the fork')).toBeVisible();
  await app.button('Go to Home').click();
  const title = await app.spin();
  await app.button('View recipe').click();
  await app.startCooking();
  await app.finish();
  await app.rate(4);

  await app.goTo('meals');
  const entry = app.part('meal-entry');
  await expect(entry).toHaveCount(1);
  await expect(entry).toContainText(title);
  await expect(entry).toContainText('Jan 15, 2030');
  await expect(entry.getByRole('img', {name: '4 stars'})).toHaveText('★★★★☆');
});

test('acceptance 10: two Cozy meals of three make Cozy the top vibe', async ({app}) => {
  await app.open();
  for (const vibe of ['fresh', 'cozy', 'cozy']) {
    if (!(await app.radio(app.t(`vibe.${vibe}`)).isChecked()))
      await app.pick({meal: 'lunch', vibe});
    await app.spin();
    await app.button('View recipe').click();
    await app.startCooking();
    await app.finish();
    await app.rate();
  }
  await app.goTo('vibe');
  const vibes = app.role('list', 'Top vibes').getByRole('listitem');
  await expect(vibes).toHaveText([/^Cozy\s*2 meals$/, /^Fresh\s*1 meal$/]);
});

test('acceptance 11: offline, the wheel is filled from saved recipes', async ({app, context}) => {
  await app.open();
  await app.spin({meal: 'dinner'});
  await expect(app.text('Showing saved recipes')).toBeHidden();
  await app.button('Go back').click();

  await context.setOffline(true);
  const title = await app.spin();
  await expect(app.text('Showing saved recipes')).toBeVisible();
  await expect(app.part('wheel-slice')).toHaveCount(8);
  expect(await app.sliceTitles()).toContain(title);
});

test('acceptance 12: clearing all data empties the history, and spinning works', async ({app}) => {
  await app.openRecipe('tomato-soup');
  await app.addFavorite();
  await app.writeNote('More basil');
  for (const stars of [3, 4, 5]) await app.logMeal('tomato-soup', stars);
  await app.goTo('vibe');
  await expect(app.heading('Top vibes')).toBeVisible();

  await app.goTo('settings');
  for (const name of ['Clear all my data', 'Continue', 'Clear everything'])
    await app.button(name).click();
  await expect(app.text('All your data has been cleared.')).toBeVisible();

  await app.goTo('meals');
  await expect(app.text('No meals yet — spin the fork')).toBeVisible();
  await app.goTo('vibe');
  await expect(app.text('Cook a few meals to see your vibe')).toBeVisible();
  await app.goTo('home');
  const title = await app.spin();
  expect(await app.sliceTitles()).toContain(title);

  await app.openRecipe('tomato-soup');
  await expect(app.button('Add to favorites')).toBeVisible();
  await expect(app.field('Notes')).toBeEmpty();
});
