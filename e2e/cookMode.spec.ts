import {stopClock} from './support/clock';
import {expect, test} from './support/test';
import {swipe} from './support/touch';

const DAY = 24 * 60 * 60;

const expectStep = async (app, step) => {
  await expect(app.heading(`Step ${step} of 5`)).toBeVisible();
  await expect(app.marker(step)).toHaveAttribute('aria-selected', 'true');
};

const leaveForHome = async (app) => {
  await app.button('Go back').click();
  await app.button('Go back').click();
  await expect(app.button('Spin')).toBeVisible();
};

test('a step shows large text, its scaled ingredients and the next step', async ({app}) => {
  await app.openRecipe('buttermilk-pancakes');
  for (let servings = 4; servings < 8; servings++) await app.button('More servings').click();
  await app.startCooking();

  await expect(app.part('step-text')).toHaveText(/^Whisk the flour/);
  const size = await app.part('step-text').evaluate((text) => getComputedStyle(text).fontSize);
  expect(parseFloat(size)).toBeGreaterThanOrEqual(22);
  await expect(app.part('step-ingredient')).toHaveText([
    '4 cups flour',
    '¼ cup sugar',
    '4 tsp baking powder',
    '1 tsp baking soda',
    '1 tsp salt',
  ]);
  await expect(app.part('next-step')).toHaveText(/^Then: Beat the buttermilk/);
  for (const name of ['Back', 'Next'])
    expect((await app.button(name).boundingBox()).height).toBeGreaterThanOrEqual(56);
});

const PAGE_TURNS = {
  'Next and Back': (app, onward) => app.button(onward ? 'Next' : 'Back').click(),
  'the arrow keys': (app, onward) => app.page.keyboard.press(onward ? 'ArrowRight' : 'ArrowLeft'),
  swipes: (app, onward) => swipe(app.part('step-text'), onward ? -200 : 200),
};

for (const [name, turn] of Object.entries(PAGE_TURNS)) {
  test(`${name} turn the page`, async ({app}) => {
    await app.startCooking('tomato-soup');
    await expect(app.button('Back')).toBeDisabled();
    await turn(app, true);
    await expectStep(app, 2);
    await turn(app, true);
    await expectStep(app, 3);
    await turn(app, false);
    await expectStep(app, 2);
    await expect(app.part('step-text')).toHaveText(/^Add the garlic/);
  });
}

test('the arrow keys stop at both ends, and rest while the timers are open', async ({
  app,
  page,
}) => {
  await app.startCooking('tomato-soup');
  for (const key of ['ArrowLeft', ...Array(6).fill('ArrowRight')]) await page.keyboard.press(key);
  await expectStep(app, 5);
  await app.openTimers();
  await app.field('Label').press('ArrowLeft');
  await app.closeTimers();
  await page.keyboard.press('ArrowLeft');
  await expectStep(app, 4);
});

test('each page opens at its top', async ({app}) => {
  await app.startCooking('tomato-soup');
  await app.role('checkbox').last().click();
  await expect(app.part('step-text')).not.toBeInViewport({ratio: 1});
  await app.button('Next').click();
  await expectStep(app, 2);
  await expect(app.part('step-text')).toBeInViewport({ratio: 1});
});

test('the step, servings and ticks survive a reload and a change of units', async ({app}) => {
  await app.openRecipe('tomato-soup');
  await app.button('Fewer servings').click();
  await app.startCooking();
  for (const name of [/olive oil/, /carrot/, /olive oil/]) await app.role('checkbox', name).click();
  await app.marker(3).click();
  await app.reload();
  await expectStep(app, 3);

  await app.button('Go back').click();
  await app.goTo('settings');
  await app.choose('Metric');
  await app.goTo('home');
  await app.button(/^Resume cooking/).click();
  await expectStep(app, 3);
  await expect(app.heading('All ingredients, for 3 servings')).toBeVisible();
  await expect(app.part('step-ingredient').first()).toHaveText(/^600 g /);
  await expect(app.page.getByRole('checkbox', {checked: true})).toHaveText([/carrot/]);
});

test('Home offers to resume for three days', async ({app, page}) => {
  const wait = await stopClock(page);
  await app.startCooking('tomato-soup');
  await leaveForHome(app);
  await wait(3 * DAY - 60);
  await app.reload();
  await expect(app.button(/^Resume cooking/)).toContainText('Tomato soup');
  await wait(120);
  await app.reload();
  await expect(app.button('Spin')).toBeVisible();
  await expect(app.button(/^Resume cooking/)).toBeHidden();
});

test('a discarded cook is gone for good', async ({app}) => {
  await app.startCooking('tomato-soup');
  await leaveForHome(app);
  await app.button('Discard').click();
  await expect(app.button(/^Resume cooking/)).toBeHidden();
  await app.reload('/cook/tomato-soup');
  await expect(app.button('Start cooking')).toBeVisible();
});

test('starting another recipe asks before it replaces the cook in progress', async ({app}) => {
  await app.startCooking('tomato-soup');
  await app.marker(4).click();
  await app.openRecipe('buttermilk-pancakes');
  await app.button('Start cooking').click();
  await expect(app.dialog('Start this recipe instead?')).toContainText('Tomato soup');
  await app.button('Cancel').click();
  await app.reload('/cook/tomato-soup');
  await expectStep(app, 4);

  await app.openRecipe('buttermilk-pancakes');
  await app.button('Start cooking').click();
  await app.button('Replace').click();
  await expect(app.heading('Step 1 of 6')).toBeVisible();
  await leaveForHome(app);
  await expect(app.button(/^Resume cooking/)).toContainText('Buttermilk pancakes');
});
