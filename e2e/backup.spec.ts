import {readFileSync} from 'node:fs';

import {expect, test} from './support/test';

const SAMPLE = 'test/backups/v1.json';

test('a chosen file is restored once confirmed, and downloads again the same', async ({
  app,
  page,
}) => {
  const choose = async (file) => {
    const choosing = page.waitForEvent('filechooser');
    await app.button(/^Restore a backup/).click();
    await (await choosing).setFiles(file);
  };
  await app.open('/settings');
  await choose({name: 'a.json', mimeType: '', buffer: readFileSync(SAMPLE).subarray(0, 500)});
  await expect(app.text(/^That backup is cut off/)).toBeVisible();

  await choose(SAMPLE);
  await expect(app.dialog()).toContainText(/2 meals.*2 favorites.*1 note.*1 online recipe/s);
  await app.button('Restore').click();
  await expect(app.radio('Dark')).toBeChecked();

  const downloading = page.waitForEvent('download');
  await app.button(/^Save a backup/).click();
  const [saved, sample] = [await (await downloading).path(), SAMPLE].map((path) =>
    JSON.parse(readFileSync(path, 'utf8')),
  );
  expect(saved).toEqual({...sample, savedAt: expect.any(Number)});

  await app.goTo('meals');
  await app.button(/^Bean pot/).click();
  await expect(app.text('Rinse the beans.')).toBeVisible();
});
