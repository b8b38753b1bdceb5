import {isAnyOf} from '@reduxjs/toolkit';

import {saveDocument} from '../../../dao/documents';
import {isInFront, watchInFront} from '../../../device/appState';
import {removeBackupCopies} from '../../../device/backupFile';
import {timeBandAt} from '../../../domain/spin/timeBand';
import {dataCleared, opened} from '../../lifecycle';
import {onceOpen, type Service} from '../../services';
import type {AppThunk, RootState} from '../../store';
import {dropStaleCooks} from '../cooks/thunks';
import {clockRead} from '../picks/slice';
import {persist} from './persist';
import {frontChanged} from './slice';
import {loadLibrary} from './startUp';

/** Brings what depends on the hour up to date. */
export const readClock = (): AppThunk<void> => (dispatch) => {
  dispatch(clockRead(timeBandAt(Date.now())));
  dispatch(dropStaleCooks());
};

const watchFront = onceOpen(({dispatch}) => {
  const report = (inFront: boolean): void => {
    dispatch(frontChanged(inFront ? Date.now() : null));
    if (inFront) dispatch(readClock());
  };
  report(isInFront());
  return watchInFront(report);
});

/** The store is told first here: neither a slow nor a full disk may hold up the cooking. */
const keepSaved =
  (select: (state: RootState) => unknown, save: (state: RootState) => Promise<void>): Service =>
  (startListening) =>
    startListening({
      predicate: (action, state, before) =>
        !isAnyOf(opened, dataCleared)(action) && select(state) !== select(before),
      effect: (_, store) => void store.dispatch(persist(save(store.getState()))),
    });

export const appServices: Service[] = [
  keepSaved(
    ({cooks}) => cooks,
    ({cooks}) => saveDocument('kitchen', 'cooks', cooks),
  ),
  keepSaved(
    ({timers}) => timers.list,
    ({timers}) => saveDocument('kitchen', 'timers', timers.list),
  ),
  watchFront,
  onceOpen(({dispatch}) => void dispatch(loadLibrary())),
  // The app may have been killed during a share.
  onceOpen(removeBackupCopies),
];
