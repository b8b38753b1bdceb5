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

test('the arrival spin and Spin again stop with the winner under the fork, and nothing jumps', async ({
  app,
}) => {
  const parts = [
    app.part('wheel').locator('..'),
    app.button('Spin again'),
    app.button('View recipe'),
  ];
  const places = () => Promise.all(parts.map((part) => part.boundingBox()));
  await expect(app.part('wheel')).toBeVisible();
  const whileSpinning = await places();
  const first = await expectForkOnWinner(app);
  expect(await places()).toEqual(whileSpinning);

  const titles = await app.sliceTitles();
  expect(await app.respin('wheel.spinAgain')).not.toBe(first);
  await expectForkOnWinner(app);
  expect(await app.sliceTitles()).toEqual(titles);
});

test('a flick either way spins that way, to the winner', async ({app}) => {
  for (const {sign, from, speed} of [
    {sign: 1, from: 200, speed: 1500},
    {sign: -1, from: 45, speed: 600},
  ]) {
    const previous = await app.winner();
    const turns = await watchTurns(app);
    await dragWheel(app, {from, by: sign * 100, speed});
    await expect(app.text('The fork is deciding…')).toBeVisible();
    expect(await expectForkOnWinner(app)).not.toBe(previous);
    expect(sign * sum(await turns())).toBeGreaterThan(360);
    expect((await turns()).filter((turn) => sign * turn < -0.01)).toEqual([]);
  }
});

test('a slow drag either way shows the slice that it brings under the fork', async ({app}) => {
  for (const by of [100, -100]) {
    const previous = await app.winner();
    const turns = await watchTurns(app);
    await dragWheel(app, {from: 90, by, speed: 120});
    await expect(app.part('wheel-result')).not.toHaveText(previous);
    await expect.poll(async () => (await underFork(app)).offset).toBeLessThan(0.4);
    expect(Math.abs(sum(await turns()) - by)).toBeLessThan(25);
    await expectForkOnWinner(app);
  }
  await app.respin('wheel.spinAgain');
  await expectForkOnWinner(app);
});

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
