import {readdirSync} from 'node:fs';
import {join} from 'node:path';

import {MIGRATIONS} from '../../src/dao/migrations';
import {loadOnlineRecipe} from '../../src/redux/features/online/thunks';
import {recordSpin} from '../../src/redux/features/picks/thunks';
import {selectRecipe} from '../../src/redux/features/recipes/useRecipe';
import {restoreDatabase} from '../databases/restore';
import {disk} from '../phone/disk';
import {endProcess} from '../phone/process';
import {openStore} from './openStore';

const schema = () =>
  disk
    .column('SELECT sql FROM sqlite_schema ORDER BY name')
    .map((sql) => sql?.replace(/\s+/g, ' '));

test('every format version has a dump', () => {
  const files = readdirSync(join(__dirname, '../databases'));
  expect(files).toEqual(expect.arrayContaining(MIGRATIONS.map((_, index) => `v${index + 1}.sql`)));
});

test('a version 1 database ends with the tables of a new one, and none is emptied', async () => {
  await openStore();
  const current = schema();
  await endProcess();
  disk.reset();
  restoreDatabase(1);
  const tables = disk.tables();
  await openStore();

  expect(schema()).toEqual(current);
  expect(tables.filter((table) => disk.count(table) === 0)).toEqual([]);
});

test('a version 1 database opens whole', async () => {
  restoreDatabase(1);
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
      notes: {'tomato-soup': {text: "Mamie's way 🍅\nMore basil."}},
      meals: [
        {recipeId: 'online-beans', cookedAt: 1798905000000, servings: 6, rating: null},
        {recipeId: 'tomato-soup', rating: 4, mealType: 'lunch', vibe: 'cozy', effort: 'easy'},
      ],
    },
    cook: {recipeId: 'tomato-soup', servings: 3, step: 2, ticked: [0, 1]},
    timers: {
      list: [
        {label: 'Soupe', state: 'running', endsAt: 1799200600000, stepRef: {step: 2}},
        {label: 'Pain', state: 'paused', remainingSec: 90},
      ],
    },
    online: {summaries: [{title: 'Bean pot', mealTypes: ['lunch', 'dinner']}]},
  });
  expect(selectRecipe(getState(), 'online-beans').steps).toHaveLength(2);
});

test('a migration that fails at its last statement is rolled back', async () => {
  disk.run("CREATE TABLE errorLog (message); INSERT INTO errorLog VALUES ('in the way')");
  const {getState} = await openStore();

  expect(getState().app.failure).toBe('unreadable');
  expect(disk.tables()).toEqual(['errorLog']);
  expect(disk.column('PRAGMA user_version')).toEqual([0]);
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
