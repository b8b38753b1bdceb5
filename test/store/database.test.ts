import {readdirSync} from 'node:fs';
import {join} from 'node:path';

import {MIGRATIONS} from '../../src/dao/migrations';
import {loadOnlineRecipe} from '../../src/redux/features/online/thunks';
import {recordSpin} from '../../src/redux/features/picks/thunks';
import {selectRecipe} from '../../src/redux/features/recipes/useRecipe';
import {restoreDatabase} from '../databases/restore';
import {disk} from '../phone/disk';
import {endProcess} from '../phone/process';
import {openStore, reopenStore} from './openStore';

const VERSIONS = MIGRATIONS.map((_, index) => index + 1);

const schema = () =>
  disk
    .column('SELECT sql FROM sqlite_schema ORDER BY name')
    .map((sql) => sql?.replace(/\s+/g, ' '));

test('every format version has a dump', () => {
  const files = readdirSync(join(__dirname, '../databases'));
  expect(files).toEqual(expect.arrayContaining(VERSIONS.map((version) => `v${version}.sql`)));
});

test.each(VERSIONS)(
  'version %i ends with the tables of a new one, none emptied',
  async (version) => {
    await openStore();
    const current = schema();
    await endProcess();
    disk.reset();
    restoreDatabase(version);
    const tables = disk.tables().filter((table) => disk.count(table) > 0);
    await openStore();

    expect(schema()).toEqual(current);
    expect(tables.filter((table) => disk.count(table) === 0)).toEqual([]);
  },
);

test.each(VERSIONS)('a version %i database opens whole', async (version) => {
  restoreDatabase(version);
  jest.setSystemTime(1799200100000);
  const {dispatch, getState} = await openStore();
  await dispatch(loadOnlineRecipe('online-beans'));

  expect(getState()).toMatchObject({
    app: {stage: 'complete', failure: null},
    settings: {
      language: 'fr',
      units: 'metric',
      speechRate: 1.2,
      autoRead: true,
      theme: 'dark',
      diet: 'vegetarian',
    },
    history: {
      favorites: [{recipeId: 'online-beans'}, {recipeId: 'tomato-soup'}],
      notes: [{recipeId: 'tomato-soup', text: "Mamie's way 🍅\nMore basil."}],
      meals: [
        {recipeId: 'online-beans', cookedAt: 1798905000000, servings: 6, rating: null},
        {recipeId: 'tomato-soup', rating: 4, mealType: 'lunch', vibe: 'cozy', effort: 'easy'},
      ],
    },
    cooks: [
      {
        id: 'cook-1',
        recipeId: 'tomato-soup',
        servings: 3,
        step: 2,
        ticked: [0, 1],
        stage: 'cooking',
        autoRead: true,
      },
    ],
    timers: {
      list: [
        {
          label: {fr: 'Soupe'},
          state: 'running',
          endsAt: 1799200600000,
          stepRef: {cookId: 'cook-1', step: 2, chip: 0},
        },
        {label: {fr: 'Pain'}, state: 'paused', remainingSec: 90},
      ],
    },
    online: {summaries: [{title: 'Bean pot', mealTypes: ['lunch', 'dinner']}]},
  });
  expect(selectRecipe(getState(), 'online-beans').steps).toHaveLength(2);
});

test("each version 1 timer's copy of its cook becomes that cook", async () => {
  const timerOf = (id, recipeId) =>
    `json_set(value -> 0, '$.id', 'timer-${id}', '$.stepRef.cook.id', '${id}', '$.stepRef.cook.recipeId', '${recipeId}')`;
  restoreDatabase(
    1,
    `UPDATE kitchen SET value = json_insert(value, '$[#]', ${timerOf('meal-1', 'tomato-soup')}, '$[#]', ${timerOf('replaced', 'online-beans')}) WHERE key = 'timers'`,
  );
  const {cooks, timers} = (await openStore()).getState();

  expect(cooks).toMatchObject([
    {id: 'cook-1', stage: 'cooking', ticked: [0, 1]},
    {id: 'meal-1', stage: 'finished', step: 2},
    {id: 'replaced', stage: 'discarded', record: {title: 'Bean pot'}},
  ]);
  expect(timers.list.map(({stepRef}) => stepRef?.cookId)).toEqual([
    'cook-1',
    undefined,
    'meal-1',
    'replaced',
  ]);
});

test('a migration that fails at its last statement is rolled back', async () => {
  disk.run("CREATE TABLE errorLog (message); INSERT INTO errorLog VALUES ('in the way')");
  const {getState} = await openStore();

  expect(getState().app.failure).toBe('unreadable');
  expect(disk.tables()).toEqual(['errorLog']);
  expect(disk.column('PRAGMA user_version')).toEqual([0]);
});

test('on a full disk the upgrade waits, and loses nothing', async () => {
  restoreDatabase(2);
  disk.full = true;
  expect((await openStore()).getState().app.failure).toBe('unreadable');

  disk.full = false;
  expect((await reopenStore()).getState().history.meals).toHaveLength(2);
});

test('the latest 500 spins are kept', async () => {
  const {dispatch} = await openStore();
  const spin = {mealType: 'lunch', vibe: null, effort: null, candidateIds: [], resultId: null};
  for (let createdAt = 1; createdAt <= 503; createdAt++)
    await dispatch(recordSpin({...spin, id: `spin-${createdAt}`, createdAt}));

  expect(disk.rows('SELECT count(*) AS kept, min(createdAt) AS oldest FROM spinSessions')).toEqual([
    {kept: 500, oldest: 4},
  ]);
});
