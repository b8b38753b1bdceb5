import {stopClock} from './support/clock';
import {countdown, dishTab, findAnotherDish} from './support/kitchen';
import {expect, test} from './support/test';

test('a main and a dessert cook together, with a restart between', async ({app, page}) => {
  const wait = await stopClock(page);
  await app.openRecipe('lasagna-bolognese');
  for (let servings = 8; servings > 6; servings--) await app.button('Fewer servings').click();
  await app.startCooking();
  await app.role('checkbox', /onion/).click();
  await app.role('switch', 'Auto-read').click();
  await app.marker(3).click();
  await app.part('timer-chip').click();

  await findAnotherDish(app, 'fudgy brownies');
  await app.startCooking();
  await app.role('tab').last().click();
  await app.part('timer-chip').click();
  await wait(60);
  await expect(dishTab(app, 'Lasagna').getByRole('timer')).toHaveText('1:29:00');
  await expect(app.role('timer')).toHaveText(['1:29:00', '29:00']);

  await app.reload('/');
  await expect(app.button(/^Resume cooking/)).toHaveCount(2);
  await app.button(/^Resume cooking, Brownies/).click();
  await expect(countdown(app, 'timer-chip')).toHaveText('29:00');
  await expect(app.role('switch', 'Auto-read')).not.toBeChecked();

  const back = await app.button('Go back').elementHandle();
  await dishTab(app, 'Lasagna').click();
  await expect(app.heading('Step 3 of 8')).toBeVisible();
  expect(await back.isVisible(), 'the frame stays mounted').toBe(true);
  await expect(app.heading('All ingredients, for 6 servings')).toBeVisible();
  await expect(page.getByRole('checkbox', {checked: true})).toHaveText([/onion/]);
  await expect(app.role('switch', 'Auto-read')).toBeChecked();

  await wait(29 * 60);
  await app.part('alarm').getByText('Brownies cooling').click();
  await expect(app.part('step-text')).toHaveText(/^Cool in the pan/);
  await app.button(/^Dismiss/).click();
  await app.button('Finish').click();
  await app.button('5 stars').click();
  await expect(app.heading('Step 3 of 8')).toBeVisible();
  await expect(app.part('cook-tab')).toHaveCount(0);

  await app.finish();
  await app.rate(4);
  await app.goTo('meals');
  await expect(app.part('meal-entry')).toHaveCount(2);
});
