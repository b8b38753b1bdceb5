import {expect, test} from './support/test';

const NOTE = 'Grandmother adds a spoon of miso';

/** Runs in the page, over the database and any journal beside it. */
const filesHolding = async (text) => {
  const countIn = async (folder) => {
    let count = 0;
    for await (const entry of folder.values()) {
      if (entry.kind === 'directory') count += await countIn(entry);
      else if ((await (await entry.getFile()).text()).includes(text)) count++;
    }
    return count;
  };
  return countIn(await navigator.storage.getDirectory());
};

test('clearing all data leaves no note text in any stored file', async ({app, page}) => {
  await app.openRecipe('tomato-soup');
  await app.writeNote(NOTE);
  expect(await page.evaluate(filesHolding, NOTE)).toBeGreaterThan(0);

  await app.button('Go back').click();
  await app.goTo('settings');
  for (const name of ['Clear all my data', 'Continue', 'Clear everything'])
    await app.button(name).click();
  await expect(app.text('All your data has been cleared.')).toBeVisible();
  expect(await page.evaluate(filesHolding, NOTE)).toBe(0);
});
