import {doubleText} from './access/largeText';
import {catalog, entryTitled, standIns, titlesMatching} from './support/catalog';
import {localTime} from './support/clock';
import {bottomOf} from './support/kitchen';
import {expect, test} from './support/test';

const checkedMeal = (app) =>
  app.role('radiogroup', 'What are we having?').getByRole('radio', {checked: true});

const suggestions = async (app) => {
  await expect(app.part('suggestion')).toHaveCount(3);
  const names = await app.part('suggestion').allInnerTexts();
  return names.map((name) => catalog.find((entry) => entry.shortTitle.en === name).title.en);
};

const comeBackAt = async (app, time) => {
  await app.goTo('settings');
  await app.page.clock.setFixedTime(time);
  await app.goTo('home');
};

test.use({contextOptions: {reducedMotion: 'reduce'}});

test.beforeEach(async ({app, page}) => {
  await page.clock.setFixedTime(localTime('19:00'));
  await app.open();
});

test('a second tap clears a vibe or an effort, but not the meal', async ({app}) => {
  await app.pick({meal: 'dinner', vibe: 'cozy', effort: 'easy'});
  await expect(app.text('Hot, steamy or spiced, for a cold day.')).toBeVisible();
  for (const name of ['Dinner', 'Cozy', 'Easy']) await app.radio(name).click();
  await expect(app.page.getByRole('radio', {checked: true})).toHaveAccessibleName('Dinner, Now');
});

test('each vibe and effort counts the recipes that it would give', async ({app}) => {
  const count = (name) => async () =>
    Number((await app.radio(name).getAttribute('aria-label')).match(/(\d+) recipes?$/)[1]);
  const inCatalog = (picks) => titlesMatching({meal: 'dinner', ...picks}).length;
  const online = standIns.filter(({servedFor}) => servedFor.includes('dinner')).length;
  const total = async () =>
    (await count('Easy')()) + (await count('Medium')()) + (await count('Project')());
  await expect.poll(total).toBe(inCatalog({}) + online);

  // No online dinner is a project, or light.
  await app.choose('Project');
  await expect.poll(count('Cozy')).toBe(inCatalog({vibe: 'cozy', effort: 'project'}));
  await app.choose('Light');
  await expect.poll(count('Easy')).toBe(inCatalog({vibe: 'light', effort: 'easy'}));
  await app.chooseDiet('vegan');
  await expect.poll(count('Easy')).toBe(inCatalog({vibe: 'light', effort: 'easy', diet: 'vegan'}));
});

test('three suggestions suit the hour and stay until the time band changes', async ({app}) => {
  const mealsOf = (titles) => titles.map((title) => entryTitled(title).mealTypes);
  const evening = await suggestions(app);
  expect(mealsOf(evening)).toEqual(Array(3).fill(expect.arrayContaining(['dinner'])));

  await app.choose('Drink');
  await comeBackAt(app, localTime('21:59'));
  expect(await suggestions(app)).toEqual(evening);
  await app.reload();
  expect(await suggestions(app)).toEqual(evening);

  await comeBackAt(app, localTime('08:00', 16));
  await expect(checkedMeal(app)).toHaveAccessibleName('Breakfast, Now');
  const morning = await suggestions(app);
  expect(mealsOf(morning)).toEqual(Array(3).fill(expect.arrayContaining(['breakfast'])));
  await app.part('suggestion').nth(1).click();
  await expect(app.heading(morning[1])).toBeVisible();
});

test('a diet is remembered, applies to suggestions, and is never relaxed', async ({app}) => {
  await app.chooseDiet('vegan');
  await app.reload();
  await expect(app.button('Household: Vegan')).toContainText('Vegan');
  const vegan = titlesMatching({meal: 'dinner', diet: 'vegan'});
  expect(vegan).toEqual(expect.arrayContaining(await suggestions(app)));

  await app.spin({meal: 'dinner', vibe: 'indulgent', effort: 'project'});
  await expect(app.text(/was relaxed/)).toBeVisible();
  expect(vegan).toEqual(expect.arrayContaining((await app.sliceTitles()).filter(entryTitled)));
});

test('a message stands clear of Spin', async ({app, page}) => {
  await app.part('suggestion').first().click();
  await app.startCooking();
  await app.reload('/');
  await app.press('home.discard');
  const gap = async () => {
    const undo = await app.button('Undo').boundingBox();
    return (await app.button('Spin').boundingBox()).y - (undo.y + undo.height);
  };
  await expect.poll(gap).toBeGreaterThan(0);
  await page.setViewportSize({width: 844, height: 390});
  await expect.poll(gap).toBeGreaterThan(0);
});

test('Add a dish shows that the first is kept, and no message covers the next', async ({
  app,
  page,
}) => {
  await app.startCooking('turkey-meatballs');
  await app.press('cook.addDish');
  await expect(app.button(/^Resume cooking/)).toBeInViewport();
  const messages = page
    .locator('[aria-live]:not([role=main] *)')
    .filter({hasText: /\S/, visible: true});
  // With no waiting, since a message would leave by itself.
  expect(await messages.allInnerTexts()).toEqual([]);
  await app.part('suggestion').first().click();
  await expect(app.part('ingredient-line').first()).toBeVisible();
  expect(await messages.allInnerTexts()).toEqual([]);
});

test.describe('in French', () => {
  test.use({locale: 'fr-FR'});

  test('a message stands clear of buttons that large text has stacked', async ({app, page}) => {
    await page.setViewportSize({width: 320, height: 568});
    await app.spin();
    await app.respin('wheel.notThisOne');
    await app.press('wheel.hide');
    const message = page.locator('[aria-live]').filter({has: app.button(app.t('common.undo'))});
    await expect(message).toBeVisible();
    await doubleText(page);
    const gap = async () =>
      (await app.button(app.t('wheel.spinAgain')).boundingBox()).y - (await bottomOf(message));
    await expect.poll(gap).toBeGreaterThan(0);
  });

  test("a real phone shows the suggestions' names, and a small one the effort", async ({
    app,
    page,
  }) => {
    await page.setViewportSize({width: 390, height: 763});
    for (const card of await app.part('suggestion').all())
      await expect(card).toBeInViewport({ratio: 0.99});
    await page.setViewportSize({width: 375, height: 647});
    await expect(app.role('radiogroup', app.t('home.effort'))).toBeInViewport({ratio: 0.99});
  });
});
