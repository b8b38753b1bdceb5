import {deleteDatabase} from '../../src/dao/database';
import {appState} from './appState';
import {disk} from './disk';
import {notifications} from './notifications';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

/** Every test begins on a Wednesday at dinner time, a little past a whole second. */
export const START = new Date(2027, 0, 6, 18, 30, 0, 250).getTime();

/** Lets everything that waits on no clock run to its end. */
export const settle = () => jest.advanceTimersByTimeAsync(0);

/** Time passes with no JavaScript running, as in the background. */
export const sleep = async (ms) => {
  jest.setSystemTime(Date.now() + ms);
  await notifications.deliverDue();
};

/** The app loses its connection and its listeners. The file and the system's alarms stay. */
export const endProcess = async () => {
  const {file} = disk;
  await deleteDatabase();
  disk.file = file;
  notifications.forgetProcess();
  appState.currentState = 'background';
};
