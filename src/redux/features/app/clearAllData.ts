import {compactDatabase, eraseAllRows} from '../../../dao/database';
import {clearImageCache} from '../../../device/imageCache';
import {deviceSettings} from '../../../device/locale';
import {stopAnnouncing, stopReading} from '../../../device/speech';
import {dataCleared} from '../../lifecycle';
import type {AppThunk} from '../../store';
import {cancelAllTimers} from '../timers/thunks';
import {messageChanged, wipeBegan} from './slice';

export const clearAllData = (): AppThunk => async (dispatch) => {
  dispatch(wipeBegan());
  stopAnnouncing();
  stopReading();
  try {
    await dispatch(cancelAllTimers());
    await eraseAllRows();
    dispatch(dataCleared({settings: deviceSettings()}));
    await Promise.all([compactDatabase(), clearImageCache()]);
    dispatch(messageChanged('dataCleared'));
  } catch {
    dispatch(messageChanged('clearFailed'));
  }
};
