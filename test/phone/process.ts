import {setImmediate as nextTurn} from 'node:timers/promises';

import {clearAllListeners} from '@reduxjs/toolkit';

import {deleteDatabase} from '../../src/dao/database';
import {appState} from './appState';
import {disk} from './disk';
import {notifications} from './notifications';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

/** Every test begins on a Wednesday at dinner time, a little past a whole second. */
export const START = new Date(2027, 0, 6, 18, 30, 0, 250).getTime();

/** The store of the app that is running. */
export const running = {store: null};

/** Lets everything that waits on no clock run to its end. */
export const settle = async () => {
  do {
    while (disk.busy > 0) await nextTurn();
    await jest.advanceTimersByTimeAsync(0);
  } while (disk.busy > 0);
};

/** Time passes with no JavaScript running, as in the background. */
export const sleep = async (ms) => {
  jest.setSystemTime(Date.now() + ms);
  await notifications.deliverDue();
};

/** The app loses its services, and the writes still queued. The file and the system's alarms stay. */
export const endProcess = async () => {
  running.store?.dispatch(clearAllListeners());
  running.store = null;
  const {file, latencyMs} = disk;
  disk.latencyMs = 0;
  disk.held.forEach((release) => release());
  disk.held.clear();
  await deleteDatabase();
  await settle();
  await deleteDatabase();
  Object.assign(disk, {file, latencyMs});
  notifications.forgetProcess();
  appState.currentState = 'background';
};
