import {stopClock} from './support/clock';
import {expect, test as base} from './support/test';

const MINUTE = 60;
const BANNER = 'Notifications are off, so alerts only sound while the app is open.';

const test = base.extend({
  /** Time stands still, but for `wait(seconds)`. */
  wait: [async ({page}, run) => run(await stopClock(page)), {auto: true}],
});

const countdown = (app, testId) => app.part(testId).getByRole('timer');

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

test('a chip starts one timer, and is its countdown from then on', async ({app, wait}) => {
  await simmerSoup(app);
  await wait(75);
  await app.part('timer-chip').click();
  await app.button('Next').click();
  await expect(app.part('timer-chip')).toBeHidden();
  await expect(app.part('running-timer')).toHaveText([/^8:45\s*Soup$/]);
  await app.button('Back').click();
  await expect(countdown(app, 'timer-chip')).toHaveText('8:45');
});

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
  await expect(app.button('Timers: Soup').getByRole('timer')).toHaveText('0:01');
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

test('+1 minute lengthens a running timer, and restarts one that rings', async ({app, wait}) => {
  await simmerSoup(app);
  await app.part('running-timer').click();
  await app.button('+1 minute, Soup').click();
  await expect(countdown(app, 'timer-row')).toHaveText('11:00');
  await app.closeTimers();

  await wait(11 * MINUTE + 20);
  await app.part('alarm').getByRole('button', {name: '+1 minute'}).click();
  await expect(app.part('alarm')).toBeHidden();
  await expect(countdown(app, 'timer-chip')).toHaveText('1:00');
  await wait(MINUTE);
  await expect(app.part('alarm')).toBeVisible();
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
    await app.databaseIdle();
    await app.page.goto('about:blank');
    await wait(seconds);
    await app.open('/cook/tomato-soup');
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
  await expect(app.button('Timers: 3, soonest Rice').getByRole('timer')).toHaveText('5:00');

  await wait(5 * MINUTE);
  await expect(app.role('alert')).toHaveText(['Rice', 'Beans']);
  await app.button('Dismiss, Rice').click();
  await expect(app.role('alert')).toHaveText(['Beans']);
});

test('a custom timer runs from 1 second to 12 hours', async ({app}) => {
  await app.open();
  await app.openTimers();
  const refusals = [
    [{seconds: 0}, 'A timer runs from 1 second to 12 hours.'],
    [{seconds: 'ten'}, 'Use only digits for hours, minutes and seconds.'],
    [{hours: 12, seconds: 1}, 'A timer runs from 1 second to 12 hours.'],
  ];
  for (const [fields, message] of refusals) {
    await app.submitTimer(fields);
    await expect(app.role('alert')).toHaveText(message);
  }
  await app.submitTimer({seconds: ''});
  await expect(app.part('timer-row')).toHaveText([/^12 h timer\s*12:00:00/]);
  await app.submitTimer({seconds: 1});
  await expect(countdown(app, 'timer-row')).toHaveText(['12:00:00', '0:01']);
});

test('the eleventh timer is refused, and a paused one counts', async ({app}) => {
  await app.open();
  await app.openTimers();
  await app.addTimers([...'ABCDEFGHIJ'].map((letter) => `Pan ${letter}`));
  await app.button('Pause, Pan A').click();
  await app.submitTimer({label: 'Pan K', minutes: 5});
  await expect(app.text('You can have 10 timers at most. Cancel one first.')).toBeVisible();
  await expect(app.part('timer-row')).toHaveCount(10);
  await expect(app.field('Label')).toHaveValue('Pan K');

  await app.button('Cancel, Pan B').click();
  await app.button('Start timer').click();
  await expect(app.button('Pause, Pan K')).toBeVisible();
});

test('a banner says that alerts need the app open, while a timer runs', async ({app}) => {
  await app.startCooking('tomato-soup');
  await expect(app.text(BANNER)).toBeHidden();
  await app.part('timer-chip').click();
  await expect(app.text(BANNER)).toBeVisible();
  await app.openTimers();
  await expect(app.dialog('Timers').getByText(BANNER)).toBeVisible();
  await app.button('Cancel, Onion').click();
  await expect(app.text(BANNER)).toHaveCount(0);
});
