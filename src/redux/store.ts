import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import {appSlice} from './features/app/slice';
import {cookSlice} from './features/cook/slice';
import {historySlice} from './features/history/slice';
import {onlineSlice} from './features/online/slice';
import {picksSlice} from './features/picks/slice';
import {settingsSlice} from './features/settings/slice';
import {timersSlice} from './features/timers/slice';

const reducer = combineSlices(
  appSlice,
  cookSlice,
  historySlice,
  onlineSlice,
  picksSlice,
  settingsSlice,
  timersSlice,
);

export type RootState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof configureStore<RootState>>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  undefined,
  UnknownAction
>;

export const createAppStore = (): AppStore =>
  configureStore({
    reducer,
    devTools: false,
    // The development checks walk every logged meal on every action.
    middleware: (defaults) => defaults({immutableCheck: false, serializableCheck: false}),
  });
