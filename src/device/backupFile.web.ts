import type {ChosenFile} from '../domain/backup/types';

/** Some browsers read a download's address a moment after the click. */
const DOWNLOAD_BEGUN_MS = 1000;

/** A browser writes no copy of its own. */
export const removeBackupCopies = (): void => undefined;

export const offerBackupFile = (name: string, text: string): Promise<void> => {
  const href = URL.createObjectURL(new Blob([text], {type: 'application/json'}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_BEGUN_MS);
  return Promise.resolve();
};

export const withChosenFile = async <Result>(
  read: (file: ChosenFile) => Promise<Result>,
): Promise<Result | null> => {
  const input = Object.assign(document.createElement('input'), {type: 'file', hidden: true});
  // Safari tells only an input that is in the page.
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();

  const file = input.files?.[0];
  if (!file) return null;
  return read({size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer())});
};
