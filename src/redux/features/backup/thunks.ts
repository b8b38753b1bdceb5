import dayjs from 'dayjs';
import {t} from 'i18next';

import {collectBackup, mergeBackup} from '../../../dao/backup';
import {backupText, readBackupFile} from '../../../dao/backupFormat';
import {toCached} from '../../../dao/recordReader';
import {offerBackupFile, withChosenFile} from '../../../device/backupFile';
import {type Backup, type BackupReading, MAX_BACKUP_MB} from '../../../domain/backup/types';
import {readRecord} from '../../../domain/online/record';
import type {AppThunk} from '../../store';
import {messageChanged} from '../app/slice';
import {loadLibrary} from '../app/startUp';
import {enqueueCacheJob, untilWipe} from '../online/cacheQueue';
import {settingsChanged} from '../settings/slice';

export const saveBackup = (): AppThunk => async (dispatch) => {
  try {
    const backup = await collectBackup(Date.now());
    const name = `forkspin-backup-${dayjs(backup.savedAt).format('YYYY-MM-DD')}.json`;
    await offerBackupFile(name, backupText(backup));
  } catch {
    dispatch(messageChanged({text: t('backup.saveFailed')}));
  }
};

/** Changes nothing. Gives null if the user picks no file, or one that is refused. */
export const chooseBackup = (): AppThunk<Promise<Backup | null>> => async (dispatch) => {
  const reading = await withChosenFile(readBackupFile).catch((): BackupReading => ({
    fault: 'unreadable',
  }));
  if (!reading || 'backup' in reading) return reading?.backup ?? null;
  const {fault, place} = reading;
  dispatch(messageChanged({text: t(`backup.refused.${fault}`, {place, limit: MAX_BACKUP_MB})}));
  return null;
};

export const restoreBackup =
  (backup: Backup): AppThunk =>
  (dispatch) => {
    const isWanted = dispatch(untilWipe());
    return enqueueCacheJob(async () => {
      if (!isWanted()) return;
      const recipes = backup.recipes
        // A file is held to the limits that a backend is.
        .filter(({record}) => 'record' in readRecord({...record, id: record.sourceId}))
        .map(({record, mealTypes, fetchedAt}) => toCached(record, mealTypes, fetchedAt));
      const settings = await mergeBackup(backup, recipes);
      if (!isWanted()) return;
      dispatch(settingsChanged(settings));
      await dispatch(loadLibrary());
      dispatch(messageChanged({text: t('backup.restored')}));
    }).catch(() => void dispatch(messageChanged({text: t('backup.restoreFailed')})));
  };
