import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {Platform} from 'react-native';

import {clearAllData} from '../../src/redux/features/app/clearAllData';
import {chooseBackup, restoreBackup, saveBackup} from '../../src/redux/features/backup/thunks';
import {saveNote} from '../../src/redux/features/history/thunks';
import {refreshRecipes} from '../../src/redux/features/online/thunks';
import {changeSetting} from '../../src/redux/features/settings/thunks';
import {backend, record} from '../phone/backend';
import {disk} from '../phone/disk';
import {files} from '../phone/files';
import {endProcess, settle} from '../phone/process';
import {openStore, reopenStore} from './openStore';

const SAMPLE = readFileSync(join(__dirname, '../backups/v1.json'), 'utf8');
const {settings, favorites, notes, meals, recipes} = JSON.parse(SAMPLE);

let store;
beforeEach(async () => {
  store = await openStore();
});

const message = () => store.getState().app.message?.text;
const allRows = () => disk.tables().map((table) => disk.rows(`SELECT * FROM ${table}`));

const restore = async (text) => {
  files.choose(text);
  await store.dispatch(restoreBackup(await store.dispatch(chooseBackup())));
};

const save = async () => {
  const saving = store.dispatch(saveBackup());
  await settle();
  files.closeSheet();
  await saving;
  return files.shared.at(-1);
};

test("a version 1 file restores whole, and only the user's own file is left", async () => {
  await restore(SAMPLE);

  for (const state of [store.getState(), (await reopenStore()).getState()])
    expect(state).toMatchObject({
      settings,
      history: {favorites, notes, meals},
      online: {summaries: [{title: 'Bean pot', mealTypes: ['lunch', 'dinner']}]},
    });
  expect([...files.stored.keys()]).toEqual([files.toPick]);
});

test('10,000 meals go round unchanged, with only the recipes in use', async () => {
  backend.replies.snack = [record('unused'), record('hidden')];
  await store.dispatch(refreshRecipes('snack'));
  await store.dispatch(changeSetting('hiddenRecipeIds', ['online-hidden']));
  await restore(SAMPLE);
  disk.run(`
    WITH RECURSIVE days (n) AS (SELECT 1 UNION SELECT n + 1 FROM days LIMIT 9998)
    INSERT INTO mealLogs SELECT n, 'tomato-soup', n * 1000, 3, nullif(n % 6, 0), 'lunch', 'cozy', 'easy' FROM days`);
  store = await reopenStore();
  const before = store.getState();
  const {name, mimeType, text} = await save();
  expect([name, mimeType]).toEqual(['forkspin-backup-2027-01-06.json', 'application/json']);

  await endProcess();
  disk.reset();
  store = await openStore();
  await restore(text);
  const after = store.getState();
  expect(after.history.meals).toHaveLength(10_000);
  expect(JSON.stringify(after.history)).toBe(JSON.stringify(before.history));
  expect(after.settings).toEqual(before.settings);
  expect(after.online.summaries.map(({id}) => id)).toEqual(['online-beans', 'online-hidden']);
});

test('a merge loses nothing on the device, and a second one adds nothing', async () => {
  backend.replies.dinner = [record('beans', {title: 'Newer beans'})];
  await store.dispatch(refreshRecipes('dinner'));
  await store.dispatch(saveNote('tomato-soup', 'Less salt'));
  await store.dispatch(changeSetting('leftOutGroups', ['egg']));
  disk.run(`INSERT INTO mealLogs VALUES
    ('meal-1', 'tomato-soup', 1, 2, NULL, 'lunch', 'cozy', 'easy'),
    ('meal-2', 'online-beans', 2, 6, 5, 'dinner', 'light', 'easy'),
    ('mine', 'shakshuka', 3, 1, 2, 'lunch', 'cozy', 'easy')`);
  await restore(SAMPLE);

  expect(store.getState()).toMatchObject({
    settings: {leftOutGroups: ['egg', 'peanut']},
    history: {
      notes: [{text: `Less salt\n\n${notes[0].text}`}],
      meals: [{rating: 2}, {rating: 5}, {rating: 4}],
    },
    online: {summaries: [{title: 'Newer beans'}]},
  });
  const once = allRows();
  await restore(SAMPLE);
  expect(allRows()).toEqual(once);
});

test('a merge that fails at its last write changes nothing', async () => {
  disk.run("CREATE TRIGGER full BEFORE INSERT ON settings BEGIN SELECT RAISE(ABORT, 'full'); END");
  const before = allRows();
  await restore(SAMPLE);

  expect(message()).toMatch(/could not be restored, and nothing has changed/);
  expect(allRows()).toEqual(before);
});

test("a recipe past a backend's limits is left out, and its meal is kept", async () => {
  await restore(SAMPLE.replace(recipes[0].record.title, 'Beans '.repeat(4000)));
  expect(store.getState()).toMatchObject({history: {meals}, online: {summaries: []}});
});

test('a cancelled picker says nothing, and a refused file names the cause', async () => {
  expect([await store.dispatch(chooseBackup()), message()]).toEqual([null, undefined]);
  files.choose(SAMPLE.replace('"rating": 4', '"rating": 9'));
  expect(await store.dispatch(chooseBackup())).toBeNull();
  expect(message()).toMatch(/damaged value \(meals\.1\.rating\)/);
  expect(files.keptByApp()).toEqual([]);
});

test('a backup that cannot be written says so, and leaves no copy', async () => {
  files.full = true;
  await store.dispatch(saveBackup());
  expect(message()).toMatch(/^The backup could not be saved/);
  expect(files.keptByApp()).toEqual([]);
});

test('the shared copy goes with the sheet on iOS, and on Android once it could be read', async () => {
  await save();
  jest.advanceTimersByTime(4 * 60_000);
  expect(files.keptByApp()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  jest.advanceTimersByTime(60_000);
  expect(files.keptByApp()).toEqual([]);
});

test.each([
  ['Clear all my data', () => store.dispatch(clearAllData())],
  ['the next launch', reopenStore],
])('%s removes the copy of a share that never ended', async (_, act) => {
  void store.dispatch(saveBackup());
  await settle();
  expect(files.keptByApp()).toHaveLength(1);
  await act();
  expect(files.keptByApp()).toEqual([]);
});
