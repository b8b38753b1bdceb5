import {entryTitled} from './support/catalog';
import {localTime} from './support/clock';
import {limitTime, ruleOut, search} from './support/household';
import {expect, test} from './support/test';

test.use({contextOptions: {reducedMotion: 'reduce'}});
test.beforeEach(async ({app, page}) => {
  await page.clock.setSystemTime(localTime('19:00'));
  await app.open();
});

test('a parent with 20 minutes is offered no peanuts, and is warned of them', async ({app}) => {
  await ruleOut(app, ['Peanuts', 'Mushrooms']);
  await limitTime(app, 20);
  await app.spin();
  await expect(app.text(/^\d+\smin · Ready at 7:\d\d\sPM$/)).toBeVisible();
  for (const entry of (await app.sliceTitles()).map(entryTitled)) {
    expect(entry.totalMinutes).toBeLessThanOrEqual(20);
    expect(entry.contains.filter((group) => ['peanut', 'mushroom'].includes(group))).toEqual([]);
  }

  await app.openRecipe('shrimp-pad-thai');
  await expect(app.role('alert')).toContainText('Not for your householdContains peanuts');
  await expect(app.text(/^Contains: .*shellfish/)).toBeVisible();
  await app.press('common.goBack');
  await expect(app.householdButton()).toHaveText(/No peanuts \+1$/);
  await expect(app.button('Time limit')).toBeVisible();
});

test('someone who cooks for one, and leaves out tomato in every form', async ({app}) => {
  await app.householdButton().click();
  await app.button('More people').click();
  await app.role('searchbox', 'Find an ingredient').fill('tomatos');
  await app.role('checkbox', 'Tomatoes').click();
  await expect(app.text(/^Also .*tomato/)).toBeVisible();
  await app.button('Done').click();

  await app.openRecipe('chili-con-carne');
  await expect(app.role('alert')).toContainText('Contains tomatoes');
  await app.openRecipe('soft-scrambled-eggs');
  await expect(app.text('1 serving')).toBeVisible();
});

test('a dish can be hidden for good after Not this one, and restored', async ({app}) => {
  const title = await app.spin();
  await app.respin('wheel.notThisOne');
  await app.button('Hide for good').click();
  await app.button('Undo').click();
  await app.button('Hide for good').click();
  await expect(app.text(`${title} stays off the wheel.`)).toBeVisible();

  await app.reload('/');
  await app.householdButton().click();
  await app.button(`Restore: ${title}`).click();
  await expect(app.text(/^None yet/)).toBeVisible();
});

test('favorites of none, one and two that fit', async ({app}) => {
  await ruleOut(app, ['Peanuts', 'Pork']);
  for (const id of ['shrimp-pad-thai', 'carrot-som-tam', 'quiche-lorraine']) {
    await app.openRecipe(id);
    await app.addFavorite();
  }
  await app.reload('/wheel?of=favorites');
  await expect(app.text('“No peanuts” rules out the most.')).toBeVisible();
  await app.button('Change household').click();
  await app.role('checkbox', 'Pork').click();
  await app.button('Done').click();
  expect(await app.winner()).toMatch(/^Quiche/);
  await expect(app.part('wheel')).toBeHidden();

  await app.openRecipe('tomato-soup');
  await app.addFavorite();
  await app.reload('/wheel?of=favorites');
  const first = await app.winner();
  await expect(app.role('listitem')).toHaveCount(2);
  expect(await app.respin('wheel.spinAgain')).not.toBe(first);
});

test('search forgives a slip, spins its results, and recalls the winner', async ({app}) => {
  await ruleOut(app, ['Peanuts']);
  await search(app, 'shrimp pad thai');
  await expect(app.part('search-result').first()).toContainText('Contains peanuts');
  await app.role('searchbox').fill('chiken noodles');
  await app.button('Spin these').click();
  const title = await app.winner();
  for (const {ingredientIds, contains} of (await app.sliceTitles()).map(entryTitled)) {
    expect(ingredientIds.join()).toContain('chicken');
    expect(contains).not.toContain('peanut');
  }

  await app.reload('/search');
  await expect(app.heading('Recent winners')).toBeVisible();
  await app.part('search-result').click();
  await expect(app.heading(title)).toBeVisible();
});

test('a keystroke draws a screenful of results, and scrolling brings the rest', async ({app}) => {
  await search(app, 'chocolate');
  const total = parseInt(await app.text(/^\d+ recipes$/).innerText(), 10);
  const rows = app.part('search-result');
  expect(await rows.count()).toBeLessThan(total);
  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    expect(await rows.count()).toBe(total);
  }).toPass();
});
