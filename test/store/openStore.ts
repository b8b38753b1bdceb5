import {startI18n} from '../../src/i18n';
import {openApp} from '../../src/redux/features/app/startUp';
import {createAppStore} from '../../src/redux/store';
import {appState} from '../phone/appState';
import {endProcess, running, settle} from '../phone/process';

startI18n('en');

/** The app's state, storage and timers after a launch, with no screen and no fetching. */
export const openStore = async (onCreated = () => {}) => {
  appState.currentState = 'active';
  const store = createAppStore();
  running.store = store;
  onCreated(store);
  await store.dispatch(openApp());
  await settle();
  return store;
};

export const reopenStore = async () => {
  await endProcess();
  return openStore();
};
