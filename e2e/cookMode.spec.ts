import {fontSizeOf} from './support/kitchen';
import {expect, test} from './support/test';
import {swipe} from './support/touch';

const expectStep = async (app, step) => {
  await expect(app.heading(`Step ${step} of 5`)).toBeVisible();
  await expect(app.marker(step)).toHaveAttribute('aria-selected', 'true');
};

test('a step shows large text, its scaled ingredients and the next step', async ({app}) => {
  await app.openRecipe('buttermilk-pancakes');
  for (let servings = 4; servings < 8; servings++) await app.button('More servings').click();
  await app.startCooking();

  await expect(app.part('step-text')).toHaveText(/^Whisk the flour/);
  expect(await fontSizeOf(app.part('step-text'))).toBeGreaterThanOrEqual(22);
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

test('on the smallest phone, a long step keeps its timer chip in view', async ({app, page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await app.startCooking('lasagna-bolognese');
  await app.marker(3).click();
  await expect(app.part('timer-chip')).toBeInViewport({ratio: 1});
});

test('the big view is remembered, and a knuckle turns the page but never finishes', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 844, height: 390});
  await app.startCooking('tomato-soup');
  await app.marker(3).click();
  await app.part('timer-chip').click();
  await app.button('Big view').click();
  await app.reload();
  await expect(app.part('step-text')).toBeInViewport({ratio: 1});
  expect(await fontSizeOf(app.part('step-text'))).toBeGreaterThanOrEqual(32);
  expect(await fontSizeOf(app.role('timer'))).toBeGreaterThanOrEqual(40);
  await expect(app.role('checkbox')).toHaveCount(0);

  for (const y of [70, 310, 70, 200, 310]) await page.mouse.click(830, y);
  await expect(app.heading('Step 5 of 5')).toBeVisible();
  await expect(app.button('Finish')).toBeVisible();
  await page.touchscreen.tap(60, 100);
  await expect(app.heading('Step 4 of 5')).toBeVisible();
});
