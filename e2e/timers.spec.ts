import {stopClock} from './support/clock';
import {bottomOf, countdown} from './support/kitchen';
import {expect, test as base} from './support/test';

const MINUTE = 60;
const BANNER = 'Notifications are off, so alerts only sound while the app is open.';

const test = base.extend({
  /** Time stands still, but for `wait(seconds)`. */
  wait: [async ({page}, run) => run(await stopClock(page)), {auto: true}],
});

/** Starts the soup's "10 minutes". */
const simmerSoup = async (app) => {
  await app.startCooking('tomato-soup');
  await app.marker(3).click();
  await app.button('Start timer: 10 min Soup').click();
  await expect(countdown(app, 'timer-chip')).toHaveText('10:00');
};

/** What it gives tells whether the page is playing a sound. */
const listen = async (page) => {
  await page.addInitScript(() => {
    const {play} = HTMLMediaElement.prototype;
    globalThis.players = [];
    HTMLMediaElement.prototype.play = function () {
      globalThis.players.push(this);
      return play.call(this);
    };
  });
  return () => page.evaluate(() => globalThis.players.some((player) => !player.paused));
};

test('a range runs to its upper bound, and says "check now" from its lower', async ({
  app,
  wait,
}) => {
  await app.startCooking('buttermilk-pancakes');
  await app.marker(4).click();
  await expect(app.part('step-text')).toContainText('2–3 minutes');
  await app.button('Start timer: 3 min First side').click();
  await expect(countdown(app, 'timer-chip')).toHaveText('3:00');
  await wait(2 * MINUTE - 1);
  await expect(countdown(app, 'timer-chip')).toHaveText('1:01');
  await wait(1);
  await expect(countdown(app, 'timer-chip')).toHaveText('1:00 check now');
});

test('a timer rings on any screen until it is dismissed', async ({app, page, wait}) => {
  const isRinging = await listen(page);
  await simmerSoup(app);
  await app.finish();
  await app.rate();
  await app.goTo('settings');
  await wait(10 * MINUTE - 1);
  await expect(app.button('Timers: Soup 0:01')).toBeVisible();
  await expect(app.part('alarm')).toBeHidden();
  expect(await isRinging()).toBe(false);

  await wait(1);
  await expect(app.part('alarm').getByRole('alert')).toHaveText('Soup');
  await wait(42);
  await expect(countdown(app, 'alarm')).toHaveText('Ended 0:42 ago');
  await expect.poll(isRinging).toBe(true);

  await app.button('Dismiss, Soup').click();
  await expect(app.part('alarm')).toBeHidden();
  await expect.poll(isRinging).toBe(false);
  await expect(app.button('Timers')).toBeVisible();
});

test('a paused timer keeps its time, through a reload, until it resumes', async ({app, wait}) => {
  await simmerSoup(app);
  await wait(MINUTE);
  await app.openTimers();
  await app.button('Pause, Soup').click();
  await expect(countdown(app, 'timer-row')).toHaveText('9:00 paused');
  await wait(60 * MINUTE);
  await app.reload();
  await expect(countdown(app, 'timer-chip')).toHaveText('9:00 paused');

  await app.openTimers();
  await app.button('Resume, Soup').click();
  await expect(countdown(app, 'timer-row')).toHaveText('9:00');
  await wait(30);
  await expect(countdown(app, 'timer-row')).toHaveText('8:30');
});

test('a timer runs on while the app is closed, and is overdue after', async ({app, wait}) => {
  const closeFor = async (seconds) => {
    const url = app.page.url();
    await app.databaseIdle();
    await app.page.goto('about:blank');
    await wait(seconds);
    await app.open(url);
  };
  await simmerSoup(app);
  await closeFor(4 * MINUTE);
  await expect(countdown(app, 'timer-chip')).toHaveText('6:00');
  await closeFor(11 * MINUTE);
  await expect(countdown(app, 'alarm')).toHaveText('Ended 5:00 ago');

  await app.button('Dismiss, Soup').click();
  await app.reload();
  await expect(app.button('Start timer: 10 min Soup')).toBeVisible();
  await expect(app.part('alarm')).toBeHidden();
});

test('timers that end together each show, and the badge has the soonest', async ({app, wait}) => {
  await app.open();
  await app.openTimers();
  await app.addTimers(['Roast'], {hours: 1});
  await app.addTimers(['Rice', 'Beans'], {minutes: 5});
  await app.closeTimers();
  await expect(app.button('Timers: 3, soonest Rice 5:00')).toBeVisible();

  await wait(5 * MINUTE);
  await expect(app.role('alert')).toHaveText(['Rice', 'Beans']);
  await app.button('Dismiss, Rice').click();
  await expect(app.role('alert')).toHaveText(['Beans']);
});

test('it is said once that alerts need the app open, and the sheet keeps saying so', async ({
  app,
}) => {
  await simmerSoup(app);
  await expect(app.text(BANNER)).toHaveCount(1);
  await app.reload();
  await app.button('Back').click();
  await app.part('timer-chip').click();
  await app.openTimers();
  await expect(app.dialog('Timers').getByText(BANNER)).toBeVisible();
  await expect(app.text(BANNER)).toHaveCount(1);
});

test('an alarm covers nothing, leaves Next in place, and is dismissed beside a dialog', async ({
  app,
  page,
  wait,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await simmerSoup(app);
  const next = await app.button('Next').boundingBox();
  await wait(10 * MINUTE);
  const edge = await bottomOf(app.part('alarm'));
  expect(await app.button('Next').boundingBox()).toEqual(next);
  expect((await app.button('Go back').boundingBox()).y).toBeGreaterThanOrEqual(edge);

  await app.openTimers();
  await app.closeTimers();
  await app.finish();
  await app.button('Dismiss, Soup').click();
  await expect(app.part('alarm')).toBeHidden();
  await app.rate(5);
});
