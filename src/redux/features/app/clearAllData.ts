import {t} from 'i18next';

import {compactDatabase, eraseAllRows} from '../../../dao/database';
import {removeBackupCopies} from '../../../device/backupFile';
import {clearImageCache} from '../../../device/imageCache';
import {deviceSettings} from '../../../device/locale';
import {stopAnnouncing, stopReading} from '../../../device/speech';
import {dataCleared} from '../../lifecycle';
import type {AppThunk} from '../../store';
import {timersChanged} from '../timers/slice';
import {messageChanged, wipeBegan} from './slice';

export const clearAllData = (): AppThunk => async (dispatch) => {
  dispatch(wipeBegan());
  dispatch(timersChanged([]));
  stopAnnouncing();
  stopReading();
  try {
    await eraseAllRows();
    dispatch(dataCleared({settings: deviceSettings()}));
    await Promise.all([compactDatabase(), clearImageCache()]);
    removeBackupCopies();
    dispatch(messageChanged({text: t('message.dataCleared')}));
  } catch {
    dispatch(messageChanged({text: t('message.clearFailed')}));
  }
};
