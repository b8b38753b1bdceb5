import {expect, test} from './support/test';

test.use({contextOptions: {reducedMotion: 'reduce'}});

test('every screen opens after the network has gone', async ({app, context, page}) => {
  await page.goto('/', {waitUntil: 'networkidle'});
  await expect(app.button('Spin')).toBeVisible();
  await context.setOffline(true);

  await app.spin();
  await app.button('View recipe').click();
  await app.startCooking();
  await app.openTimers();
  await app.submitTimer({label: 'Eggs', seconds: 1});
  await app.button('Dismiss, Eggs').click();
  await app.closeTimers();
  await app.finish();
  await app.rate(5);

  await app.goTo('meals');
  await expect(app.part('meal-entry')).toHaveCount(1);
  await app.goTo('vibe');
  await expect(app.text('Cook a few meals to see your vibe')).toBeVisible();
  await app.goTo('settings');
  await app.button('Licenses').click();
  await expect(app.heading('MIT')).toBeVisible();
});
