import {loadLibrary, openApp} from '../../src/redux/features/app/startUp';
import {createAppStore} from '../../src/redux/store';
import {startI18n} from '../../src/i18n';
import {appState} from '../phone/appState';
import {endProcess} from '../phone/process';

startI18n('en');

/** The app's state and storage after a launch, with no screen. */
export const openStore = async () => {
  appState.currentState = 'active';
  const store = createAppStore();
  await store.dispatch(openApp());
  if (!store.getState().app.failure) await store.dispatch(loadLibrary());
  return store;
};

export const reopenStore = async () => {
  await endProcess();
  return openStore();
};
