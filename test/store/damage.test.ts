import {resummarizeCache} from '../../src/redux/features/online/thunks';
import {restoreDatabase} from '../databases/restore';
import {disk} from '../phone/disk';
import {openStore, reopenStore} from './openStore';

const open = async (opening = openStore) => {
  const store = await opening();
  await store.dispatch(resummarizeCache());
  const {app, settings, cooks, timers, history, online} = store.getState();
  return {
    stage: app.stage,
    language: settings.language,
    diet: settings.diet,
    cooks: cooks.filter(({stage}) => stage === 'cooking').length,
    timers: timers.list.length,
    meals: history.meals.length,
    favorites: history.favorites.length,
    notes: history.notes.length,
    online: online.summaries.length,
  };
};

const WHOLE = {
  stage: 'complete',
  language: 'fr',
  diet: 'vegetarian',
  cooks: 1,
  timers: 2,
  meals: 2,
  favorites: 2,
  notes: 1,
  online: 1,
};

const set = (table, where, value) => `UPDATE ${table} SET value = ${value} WHERE ${where};`;
const CUT_OFF = 'substr(value, 1, length(value) - 2)';
const timers = (value) => set('kitchen', "key = 'timers'", value);
const cooks = (value) => set('kitchen', "key LIKE 'cook%'", value);

describe.each([1, 2])('in a version %i database', (version) => {
  const ticked = version === 1 ? '$.ticked' : '$[0].ticked';

  // prettier-ignore
  test.each([
    ['a setting that is cut off', set('settings', "key = 'language'", CUT_OFF), {language: 'en'}],
    ['an unknown language', set('settings', "key = 'language'", `'"de"'`), {language: 'en'}],
    ['an unknown diet', set('settings', "key = 'diet'", `'"keto"'`), {diet: null}],
    ['timers that are cut off', timers(CUT_OFF), {timers: 0}],
    ['timers that are no list', timers("'{}'"), {timers: 0}],
    ['a timer that is null', timers("json_insert(value, '$[#]', NULL)"), {}],
    ['a timer that is text', timers("json_insert(value, '$[#]', 'soon')"), {}],
    ['a running timer with no end', timers("json_set(value, '$[0].endsAt', NULL)"), {timers: 1}],
    ['a cook that is cut off', cooks(CUT_OFF), {cooks: 0}],
    ['a cook whose ticks are null', cooks(`json_set(value, '${ticked}', NULL)`), {cooks: 0}],
    ['a meal of an unknown type', "UPDATE mealLogs SET mealType = 'brunch' WHERE id = 'meal-1';", {meals: 1}],
    ['a favorite with no date', "UPDATE favorites SET createdAt = 'x' WHERE recipeId = 'tomato-soup';", {favorites: 1}],
    ['a summary that is cut off', 'UPDATE onlineRecipes SET summary = substr(summary, 1, 40);', {}],
    ['a record that is cut off', "UPDATE onlineRecipes SET readBy = '', record = substr(record, 1, 40);", {online: 0}],
    ['a record under another id', "UPDATE onlineRecipes SET readBy = '', record = json_set(record, '$.sourceId', 'peas');", {online: 0}],
  ])('%s alone is set aside, once', async (_, damage, lost) => {
    restoreDatabase(version, damage);
    const logged = disk.count('errorLog');

    expect(await open()).toEqual({...WHOLE, ...lost});
    expect(await open(reopenStore)).toEqual({...WHOLE, ...lost});
    expect([disk.count('setAside'), disk.count('errorLog')]).toEqual([1, logged + 1]);
  });
});

test('on a full disk a damaged value stays, and the app still opens', async () => {
  restoreDatabase(3, timers(CUT_OFF));
  disk.full = true;
  expect(await open()).toEqual({...WHOLE, timers: 0});
});

test('the user is told of a damaged setting, which may have been a food to leave out', async () => {
  restoreDatabase(
    2,
    `REPLACE INTO settings VALUES ('language', '"en"'), ('leftOutGroups', '["pea');`,
  );
  expect((await openStore()).getState().app.message.text).toMatch(/Check Household/);
});
