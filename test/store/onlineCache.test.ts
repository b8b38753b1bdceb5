import {finishCook, startCook} from '../../src/redux/features/cooks/thunks';
import {addFavorite, saveNote} from '../../src/redux/features/history/thunks';
import {
  loadOnlineRecipe,
  refreshRecipes,
  resummarizeCache,
} from '../../src/redux/features/online/thunks';
import {selectCookRecipe, selectRecipe} from '../../src/redux/features/recipes/useRecipe';
import {changeSetting} from '../../src/redux/features/settings/thunks';
import {backend, record} from '../phone/backend';
import {disk} from '../phone/disk';
import {HOUR, MINUTE, settle, sleep} from '../phone/process';
import {describeWithSharedData, readSharedJson} from '../sharedData';
import {openStore, reopenStore} from './openStore';

let store;
beforeEach(async () => {
  store = await openStore();
});

const summaries = () => store.getState().online.summaries;
const cachedIds = () => disk.column('SELECT id FROM onlineRecipes ORDER BY id');
const errorLog = () => disk.column('SELECT message FROM errorLog ORDER BY id');
const records = (count) => Array.from({length: count}, (_, index) => record(`filler-${index}`));

const fetchLater = async (mealType, reply) => {
  await sleep(HOUR);
  backend.replies[mealType] = reply;
  const stored = store.dispatch(refreshRecipes(mealType));
  await settle();
  // A long reply gives the screen its turns.
  await jest.advanceTimersByTimeAsync(100);
  await stored;
};

const open = async (id) => {
  await store.dispatch(loadOnlineRecipe(id));
  return selectRecipe(store.getState(), id);
};

test('a record served for two meal types, even at once, is one recipe in both', async () => {
  backend.replies = {lunch: [record('beans')], dinner: [record('beans')]};
  await Promise.all(['lunch', 'dinner'].map((meal) => store.dispatch(refreshRecipes(meal))));
  store = await reopenStore();

  expect(summaries()).toMatchObject([{id: 'online-beans', mealTypes: ['lunch', 'dinner']}]);
});

test('a later fetch updates a recipe in place, and keeps its favorite', async () => {
  await fetchLater('dinner', [record('beans')]);
  await store.dispatch(addFavorite('online-beans'));
  await open('online-beans');
  const fetchedAt = Date.now() + HOUR;
  await fetchLater('dinner', [record('beans', {title: 'Better beans'})]);

  expect(summaries()).toMatchObject([{title: 'Better beans'}]);
  expect(await open('online-beans')).toMatchObject({title: 'Better beans', fetchedAt});
  expect(disk.column('SELECT recipeId FROM favorites')).toEqual(cachedIds());
});

test('a cook keeps the text that it began with', async () => {
  await fetchLater('dinner', [record('beans')]);
  const began = await open('online-beans');
  store.dispatch(startCook(began, 2, {}));
  await fetchLater('dinner', [
    record('beans', {ingredients: [{name: 'peanuts', measure: '1 cup'}]}),
  ]);
  const state = (await reopenStore()).getState();

  expect(selectCookRecipe(state, state.cooks[0]).ingredients).toEqual(began.ingredients);
});

test('a meal type is asked for again after 15 minutes, and no sooner, even by a new launch', async () => {
  await fetchLater('dinner', []);
  backend.replies.dinner = [record('beans')];
  await sleep(14 * MINUTE);
  store = await reopenStore();
  await store.dispatch(refreshRecipes('dinner'));
  expect(cachedIds()).toEqual([]);

  await sleep(MINUTE);
  await store.dispatch(refreshRecipes('dinner'));
  expect(cachedIds()).toEqual(['online-beans']);
});

test('a recipe that a good reply no longer lists leaves only that wheel', async () => {
  await fetchLater('lunch', [record('beans')]);
  await fetchLater('dinner', [record('beans'), record('peas'), record('rice')]);
  await fetchLater('dinner', [record('rice')]);
  await fetchLater('dinner', [null, 'nothing readable']);

  for (const {online} of [store.getState(), (await reopenStore()).getState()])
    expect(Object.fromEntries(online.summaries.map((one) => [one.id, one.mealTypes]))).toEqual({
      'online-beans': ['lunch'],
      'online-peas': [],
      'online-rice': ['dinner'],
    });
});

test('a withdrawn recipe goes with the next reply, unless the user refers to it', async () => {
  const kept = ['cooked', 'cooking', 'favorite', 'hidden', 'noted', 'open'];
  await fetchLater(
    'lunch',
    [...kept, 'unused'].map((id) => record(id)),
  );
  const cook = async (id) => store.dispatch(startCook(await open(`online-${id}`), 2, {}));
  await store.dispatch(finishCook(await cook('cooked')));
  await cook('cooking');
  await store.dispatch(addFavorite('online-favorite'));
  await store.dispatch(changeSetting('hiddenRecipeIds', ['online-hidden']));
  await store.dispatch(saveNote('online-noted', 'Less salt'));
  await fetchLater('lunch', []);
  store = await reopenStore();
  await open('online-open');
  await fetchLater('dinner', []);

  expect(cachedIds()).toEqual(kept.map((id) => `online-${id}`));
  expect(summaries().map(({mealTypes}) => mealTypes)).toEqual(kept.map(() => []));
  expect((await open('online-favorite')).steps).toHaveLength(2);
});

describe('a reply that comes again', () => {
  const reply = [record('beans'), record('peas')];
  const moreBeans = record('beans', {ingredients: [{name: 'beans', measure: '3 cups'}]});
  const texts = () => disk.column('SELECT record FROM onlineRecipes ORDER BY id');

  beforeEach(() => fetchLater('dinner', reply));

  test('is neither written nor given to the screens, even by a new launch', async () => {
    const storedAt = disk.column('SELECT fetchedAt FROM onlineRecipes');
    const askedAgainAt = Date.now() + HOUR;
    store = await reopenStore();
    const before = summaries();
    await fetchLater('dinner', reply);

    expect(summaries()).toBe(before);
    expect(disk.column('SELECT fetchedAt FROM onlineRecipes')).toEqual(storedAt);
    expect(disk.column('SELECT askedAt FROM recipeFetches')).toEqual([askedAgainAt]);
  });

  test("is left alone after another meal type's new recipes", async () => {
    await fetchLater('lunch', [record('rice')]);
    const before = summaries();
    await fetchLater('dinner', reply);

    expect(summaries()).toBe(before);
  });

  test('comes to rest where two meal types share its records', async () => {
    for (const meal of ['lunch', 'dinner']) await fetchLater(meal, reply);
    const before = summaries();
    for (const meal of ['lunch', 'dinner']) await fetchLater(meal, reply);

    expect(summaries()).toBe(before);
  });

  test('removes what it withdrew the first time', async () => {
    await fetchLater('dinner', [record('peas')]);
    await fetchLater('dinner', [record('peas')]);

    expect(cachedIds()).toEqual(['online-peas']);
    expect(summaries()).toMatchObject([{id: 'online-peas'}]);
  });

  test.each([
    ['another meal type changed an amount', () => fetchLater('lunch', [moreBeans])],
    ['a row was lost', () => disk.run("DELETE FROM onlineRecipes WHERE id = 'online-beans'")],
    ['a summary was damaged', () => disk.run("UPDATE onlineRecipes SET summary = '{'")],
  ])('is stored again after %s', async (_, change) => {
    const before = texts();
    await change();
    store = await reopenStore();
    await fetchLater('dinner', reply);

    expect(texts()).toEqual(before);
    expect(summaries().filter(({mealTypes}) => mealTypes.includes('dinner'))).toHaveLength(2);
  });
});

test.each([0, 200, 449])('a change to record %i of a long reply is stored', async (index) => {
  const reply = records(450);
  await fetchLater('dinner', reply);
  await fetchLater('dinner', reply.with(index, {...reply[index], title: 'Renamed'}));

  expect(summaries().filter(({title}) => title === 'Renamed')).toHaveLength(1);
});

test('a record that is nested without end costs none of the others', async () => {
  const abyss = JSON.parse('['.repeat(100_000) + ']'.repeat(100_000));
  await fetchLater('dinner', [record('a', {abyss})]);
  await fetchLater('dinner', [record('a', {abyss}), record('b')]);

  expect(cachedIds()).toEqual(['online-a', 'online-b']);
});

test("the largest reply pushes out none of another meal type's recipes", async () => {
  await fetchLater('lunch', [record('beans')]);
  await fetchLater('dinner', records(2000));
  expect([disk.count('onlineRecipes'), summaries().length]).toEqual([2001, 2001]);
});

test('a malformed record is skipped and logged, and the rest are kept', async () => {
  await fetchLater('dinner', [record('a'), record('b', {title: ' '}), record('c'), null]);

  expect(cachedIds()).toEqual(['online-a', 'online-c']);
  expect(errorLog()).toEqual([
    'Skipped dinner record 1: title is blank',
    'Skipped dinner record 3: record is not an object',
  ]);
  expect(store.getState().online.failedFor).toEqual({});
});

test('the log keeps its latest 200 entries, each cut to 500 characters', async () => {
  await fetchLater('dinner', Array(300).fill(null));
  await fetchLater('dinner', new Error('x'.repeat(9000)));

  expect(errorLog()).toHaveLength(200);
  expect(errorLog()[0]).toMatch(/^Skipped dinner record 101:/);
  expect(errorLog()[199]).toHaveLength(500);
});

test.each([
  ['a failed reply', new Error('The server answered with status 500.'), false],
  ['a reply that cannot be written', [record('beans', {title: 'Other'}), record('peas')], true],
])('%s leaves the cache as it was', async (_, reply, full) => {
  await fetchLater('dinner', [record('beans')]);
  const cache = () => [summaries(), disk.rows('SELECT * FROM onlineRecipes')];
  const before = cache();
  disk.full = full;
  await fetchLater('dinner', reply);

  expect(cache()).toEqual(before);
  expect(store.getState().online.failedFor).toEqual({dinner: true});
});

test('after an upgrade, the summaries are derived again from their records', async () => {
  await fetchLater('lunch', records(120));
  const current = disk.rows('SELECT id, readBy, summary FROM onlineRecipes ORDER BY id');
  disk.run(
    `UPDATE onlineRecipes SET readBy = '0.9.0', summary = json_set(summary, '$.effort', 'project')`,
  );
  store = await reopenStore();
  await store.dispatch(resummarizeCache());

  expect(disk.rows('SELECT id, readBy, summary FROM onlineRecipes ORDER BY id')).toEqual(current);
  expect(summaries().map(({effort}) => effort)).toEqual(Array(120).fill('easy'));
});

describeWithSharedData('published records', () => {
  test('all 600 are stored, and open after a relaunch', async () => {
    await fetchLater('dinner', readSharedJson('meals.json'));
    await fetchLater('drink', readSharedJson('drinks.json'));
    store = await reopenStore();
    expect(summaries()).toHaveLength(600);
    expect(errorLog()).toEqual([]);

    for (const summary of summaries()) {
      const recipe = await open(summary.id);
      expect(recipe).toMatchObject(summary);
      expect(Math.min(recipe.steps.length, recipe.ingredients.length)).toBeGreaterThan(0);
    }
  });
});
