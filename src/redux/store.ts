import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import {logLocally} from '../dao/errorLog';
import {appServices} from './features/app/services';
import {appSlice} from './features/app/slice';
import {cooksSlice} from './features/cooks/slice';
import {historySlice} from './features/history/slice';
import {restoreOnUndo} from './features/household/thunks';
import {onlineSlice} from './features/online/slice';
import {picksSlice} from './features/picks/slice';
import {settingsSlice} from './features/settings/slice';
import {timerServices} from './features/timers/services';
import {timersSlice} from './features/timers/slice';
import type {Service} from './services';

const reducer = combineSlices(
  appSlice,
  cooksSlice,
  historySlice,
  onlineSlice,
  picksSlice,
  settingsSlice,
  timersSlice,
);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & {dispatch: AppDispatch};
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  unknown,
  UnknownAction
>;

export const createAppStore = (moreServices: Service[] = []): AppStore => {
  const listeners = createListenerMiddleware<RootState, AppDispatch>({
    onError: (error) => void logLocally([`A service failed: ${String(error)}`]),
  });
  for (const service of [...appServices, ...timerServices, restoreOnUndo, ...moreServices])
    service(listeners.startListening);

  return configureStore({
    reducer,
    devTools: false,
    // The development checks walk every logged meal on every action.
    middleware: (defaults) =>
      defaults({immutableCheck: false, serializableCheck: false}).prepend(listeners.middleware),
  });
};
