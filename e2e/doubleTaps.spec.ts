import {expect, test} from './support/test';
import {doubleTap} from './support/touch';

test.use({contextOptions: {reducedMotion: 'reduce'}});

test('from the wheel to the last step, no double tap presses what it uncovers', async ({app}) => {
  await app.open();
  await app.spin();
  await doubleTap(app.button('View recipe'), 250);
  await expect(app.button('Start cooking')).toBeVisible();

  await app.openRecipe('tomato-soup');
  await doubleTap(app.button('Start cooking'), 80);
  await expect(app.heading('Step 1 of 5')).toBeVisible();
  await doubleTap(app.button('Next'));
  await expect(app.heading('Step 3 of 5')).toBeVisible();
  await app.press('cook.next');
  await doubleTap(app.button('Next'));
  await expect(app.heading('Step 5 of 5')).toBeVisible();
  await expect(app.dialog()).toBeHidden();

  await app.page.waitForTimeout(400);
  await doubleTap(app.button('Finish'));
  await expect(app.dialog('How was it?')).toBeVisible();
});
