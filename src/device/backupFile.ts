import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Platform} from 'react-native';

import type {ChosenFile} from '../domain/backup/types';

const copies = (): Directory => new Directory(Paths.cache, 'backups');

/** Android's sheet returns as soon as an app is chosen, and a mail or cloud app reads the file later. */
const HAND_OVER_MS = 5 * 60 * 1000;

let removal: ReturnType<typeof setTimeout> | undefined;

export const removeBackupCopies = (): void => {
  clearTimeout(removal);
  const folder = copies();
  if (folder.exists) folder.delete();
};

/** Resolves once the share sheet has closed, which does not tell whether the file was taken. */
export const offerBackupFile = async (name: string, text: string): Promise<void> => {
  removeBackupCopies();
  try {
    const file = new File(copies(), name);
    file.create({intermediates: true, overwrite: true});
    file.write(text);
    await shareAsync(file.uri, {mimeType: 'application/json', UTI: 'public.json'});
  } catch (error) {
    removeBackupCopies();
    throw error;
  }
  if (Platform.OS === 'android') removal = setTimeout(removeBackupCopies, HAND_OVER_MS);
  else removeBackupCopies();
};

/** Gives null if the user picks none. Any type may be picked, since mail and cloud apps mislabel JSON. */
export const withChosenFile = async <Result>(
  read: (file: ChosenFile) => Promise<Result>,
): Promise<Result | null> => {
  const {result: file} = await File.pickFileAsync({mimeTypes: ['*/*']});
  if (!file) return null;
  try {
    return await read(file);
  } finally {
    // iOS hands over a copy, and Android the user's own file.
    if (Platform.OS === 'ios' && file.exists) file.delete();
  }
};
