export const SAMPLE_BACKUP = 'test/backups/v1.json';

/** From Settings. `file` is a path, or a name with its bytes. */
export const chooseBackup = async (app, file) => {
  const choosing = app.page.waitForEvent('filechooser');
  await app.button(new RegExp(`^${app.t('backup.restore')}`)).click();
  await (await choosing).setFiles(file);
};
