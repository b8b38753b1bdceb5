import {readFileSync} from 'node:fs';

import {chooseBackup, SAMPLE_BACKUP} from './support/backup';
import {expect, test} from './support/test';

test('a chosen file is restored once confirmed, and downloads again the same', async ({
  app,
  page,
}) => {
  await app.open('/settings');
  await chooseBackup(app, {
    name: 'a.json',
    mimeType: '',
    buffer: readFileSync(SAMPLE_BACKUP).subarray(0, 500),
  });
  await expect(app.text(/^That backup is cut off/)).toBeVisible();

  await chooseBackup(app, SAMPLE_BACKUP);
  await expect(app.dialog()).toContainText(/2 meals.*2 favorites.*1 note.*1 online recipe/s);
  await app.button('Restore').click();
  await expect(app.radio('Dark')).toBeChecked();

  const downloading = page.waitForEvent('download');
  await app.button(/^Save a backup/).click();
  const [saved, sample] = [await (await downloading).path(), SAMPLE_BACKUP].map((path) =>
    JSON.parse(readFileSync(path, 'utf8')),
  );
  expect(saved).toEqual({...sample, savedAt: expect.any(Number)});

  await app.goTo('meals');
  await app.button(/^Bean pot/).click();
  await expect(app.text('Rinse the beans.')).toBeVisible();
});
