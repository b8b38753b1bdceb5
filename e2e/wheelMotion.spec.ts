import {expect, test} from './support/test';
import {dragWheel, steepestName, underFork, watchTurns} from './support/wheel';

const sum = (numbers) => numbers.reduce((total, one) => total + one, 0);

const expectForkOnWinner = async (app) => {
  const title = await app.winner();
  const slice = await underFork(app);
  expect(slice.title).toBe(title);
  expect(slice.offset, 'clear of a border').toBeLessThan(0.4);
  return title;
};

test.beforeEach(async ({app}) => {
  await app.open();
  await app.pick({meal: 'dinner'});
  await app.button('Spin').click();
});

test('the arrival spin and Spin again stop with the winner under the fork', async ({app}) => {
  const first = await expectForkOnWinner(app);
  const titles = await app.sliceTitles();
  expect(await app.respin('wheel.spinAgain')).not.toBe(first);
  await expectForkOnWinner(app);
  expect(await app.sliceTitles()).toEqual(titles);
});

for (const [way, sign] of Object.entries({clockwise: 1, anticlockwise: -1})) {
  test(`a flick ${way} spins that way, to the winner`, async ({app}) => {
    let previous = await app.winner();
    for (const {from, speed} of [
      {from: 45, speed: 600},
      {from: 200, speed: 1500},
    ]) {
      const turns = await watchTurns(app);
      await dragWheel(app, {from, by: sign * 100, speed});
      await expect(app.text('The fork is deciding…')).toBeVisible();
      const title = await expectForkOnWinner(app);
      expect(title).not.toBe(previous);
      expect(sign * sum(await turns())).toBeGreaterThan(360);
      expect((await turns()).filter((turn) => sign * turn < -0.01)).toEqual([]);
      previous = title;
    }
  });

  test(`a slow drag ${way} shows the slice that it brings under the fork`, async ({app}) => {
    const first = await app.winner();
    const turns = await watchTurns(app);
    await dragWheel(app, {from: 90, by: sign * 100, speed: 120});
    await expect.poll(async () => (await underFork(app)).offset).toBeLessThan(0.4);
    expect(Math.abs(sum(await turns()) - sign * 100)).toBeLessThan(25);
    expect(await expectForkOnWinner(app)).not.toBe(first);

    await app.button('Spin again').click();
    await expectForkOnWinner(app);
  });
}

test('a tap brings a slice under the fork, and no name rests upside down', async ({app}) => {
  const first = await app.winner();
  const titles = await app.sliceTitles();
  const opposite = (titles.indexOf(first) + 4) % 8;
  await app.part('wheel-slice').nth(opposite).tap({force: true});
  await expect(app.part('wheel-result')).toHaveText(titles[opposite]);
  await expect.poll(async () => (await underFork(app)).offset).toBeLessThan(0.001);
  expect(await steepestName(app)).toBeLessThan(91);

  await app.respin('wheel.spinAgain');
  expect(await steepestName(app)).toBeLessThan(91);
});

test('taps, a flick and turning the phone during a spin give no wrong result', async ({
  app,
  page,
}) => {
  await app.part('wheel').tap({force: true});
  await dragWheel(app, {from: 90, by: -100, speed: 900});
  await page.setViewportSize({width: 844, height: 390});
  await expectForkOnWinner(app);
});

test('leaving during a spin gives no result, and the next spin is right', async ({app}) => {
  await app.button('Go back').click();
  await app.choose('Drink');
  await app.button('Spin').click();
  await expectForkOnWinner(app);
  await expect(app.page.getByTestId('wheel-result')).toHaveCount(1);
});

test('nothing jumps when the result appears', async ({app}) => {
  const places = async () => {
    const buttons = [app.button('Spin again'), app.button('View recipe')];
    return Promise.all(
      [app.part('wheel').locator('..'), ...buttons].map((one) => one.boundingBox()),
    );
  };
  await expect(app.part('wheel')).toBeVisible();
  const whileSpinning = await places();
  await app.winner();
  expect(await places()).toEqual(whileSpinning);
});

test('coming back from a recipe shows the wheel as it was', async ({app}) => {
  const view = async () => [await app.winner(), await app.sliceTitles(), await underFork(app)];
  const before = await view();
  const turns = await watchTurns(app);
  await app.button('View recipe').click();
  await app.addFavorite();
  await app.button('Go back').click();
  expect(await view()).toEqual(before);
  expect(await turns()).toEqual([]);
});

test.describe('under Reduce Motion', () => {
  test.use({contextOptions: {reducedMotion: 'reduce'}});

  test('the wheel fades to its winner in place of turning', async ({app}) => {
    const first = await expectForkOnWinner(app);
    const turns = await watchTurns(app);
    expect(await app.respin('wheel.spinAgain')).not.toBe(first);
    await expectForkOnWinner(app);
    expect(await turns()).toHaveLength(1);
    await expect(app.part('wheel')).toHaveCSS('opacity', '1');
  });
});
