import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {disk} from '../phone/disk';
import {notifications} from '../phone/notifications';
import {MINUTE, SECOND, sleep} from '../phone/process';
import {sound} from '../phone/sound';
import {speech} from '../phone/speech';
import * as user from './user';

const alarms = () => screen.queryAllByTestId('alarm').map(user.textOf);
const noise = () => ({chimes: sound.chimes(), vibrating: sound.vibrating, saying: speech.saying()});
const SILENCE = {chimes: 0, vibrating: false, saying: []};
const ringing = (names) => ({chimes: 1, vibrating: true, saying: [`${names}: time is up.`]});

const startFiveSecondTimers = async (...labels) => {
  await user.launch();
  await user.openTimers();
  for (const label of labels) await user.addTimer(label, {Seconds: 5});
  await user.press('Close');
};

test('a timer rings, vibrates and says its name on any screen until it is dismissed', async () => {
  await startFiveSecondTimers('Eggs');
  await user.openTab('My Vibe');
  await user.wait(5 * SECOND - 1);
  expect(noise()).toEqual(SILENCE);

  await user.wait(1);
  expect(noise()).toEqual(ringing('Eggs'));
  await user.happen(speech.finish);
  await user.wait(12 * SECOND);
  expect(noise()).toEqual(ringing('Eggs'));
  expect(alarms()).toEqual([expect.stringMatching(/Eggs.*Ended 0:12 ago/)]);
  // Android's chime follows the media volume, so there the alarm channel sounds as well.
  expect(notifications.sounded).toHaveLength(Platform.select({android: 1, ios: 0}));

  await user.press('Dismiss, Eggs');
  await user.wait(20 * SECOND);
  expect(noise()).toEqual(SILENCE);
  expect([...alarms(), ...sound.players, ...notifications.tray]).toEqual([]);
});

test('+1 minute silences it, and it rings again a minute from then', async () => {
  await startFiveSecondTimers('Eggs');
  await user.wait(15 * SECOND);
  await user.press('+1 minute, Eggs');
  await user.wait(MINUTE - 1);
  expect(noise()).toEqual(SILENCE);
  expect(notifications.pendingEnds()).toHaveLength(1);

  await user.wait(1);
  expect(noise()).toEqual(ringing('Eggs'));
});

test('timers that end together each show, and ring until the last is dismissed', async () => {
  await startFiveSecondTimers('Eggs', 'Toast');
  await user.wait(5 * SECOND);
  expect(alarms()).toEqual([expect.stringContaining('Eggs'), expect.stringContaining('Toast')]);
  expect(noise()).toEqual(ringing('Eggs, Toast'));

  await user.press('Dismiss, Eggs');
  expect(noise()).toEqual(ringing('Toast'));
  await user.press('Dismiss, Toast');
  expect(noise()).toEqual(SILENCE);
});

test('a locked phone alerts for 2 minutes, and the timer rings on return until dismissed', async () => {
  await startFiveSecondTimers('Eggs');
  await user.kill();
  await sleep(3 * MINUTE);
  const times = notifications.sounded.map(({at}) => at);
  expect([times.length, times.at(-1) - times[0]]).toEqual([9, 2 * MINUTE]);

  await user.launch();
  expect(alarms()).toEqual([expect.stringMatching(/Eggs.*Ended 2:55 ago/)]);
  await user.relaunch();
  expect(noise()).toEqual(ringing('Eggs'));
  await user.press('Dismiss, Eggs');
  expect([...notifications.pending(), ...notifications.tray]).toEqual([]);
});

test('one that ended over 10 minutes before the return shows as overdue, and is silent', async () => {
  await startFiveSecondTimers('Eggs');
  await user.stayAway(11 * MINUTE);
  expect([alarms().length, noise(), notifications.tray.size]).toEqual([1, SILENCE, 0]);
});

test('locking the phone while it rings hands it back to notifications', async () => {
  await startFiveSecondTimers('Eggs');
  await user.wait(3 * MINUTE);
  await user.leaveApp();
  notifications.sounded = [];
  await sleep(3 * MINUTE);
  expect([noise(), notifications.sounded.length]).toEqual([SILENCE, 8]);
});

test('one that ended a moment before the return, too late for the system, rings', async () => {
  await startFiveSecondTimers('Eggs');
  await user.stayAway(5 * SECOND + 100);
  await user.wait(SECOND);
  expect(noise()).toEqual(ringing('Eggs'));
});

test('one that outlives a relaunch rings on time', async () => {
  await startFiveSecondTimers('Eggs');
  await user.wait(2 * SECOND);
  await user.relaunch();
  await user.wait(3 * SECOND);
  expect(noise()).toEqual(ringing('Eggs'));
});

test('one that could not be saved still rings', async () => {
  await startFiveSecondTimers();
  disk.full = true;
  await user.openTimers();
  await user.addTimer('Eggs', {Seconds: 5});
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();

  await user.wait(5 * SECOND);
  expect(noise()).toEqual(ringing('Eggs'));
});

test.each([
  ['during a call', 'inCall'],
  ['with no audio player to be had', 'broken'],
])('%s it shows and vibrates, and chimes as soon as it can', async (_, obstacle) => {
  await startFiveSecondTimers('Eggs');
  sound[obstacle] = true;
  await user.wait(5 * SECOND);
  expect(alarms()).toHaveLength(1);
  expect(noise()).toEqual({...ringing('Eggs'), chimes: 0});

  sound[obstacle] = false;
  await user.wait(2 * SECOND);
  expect(sound.chimes()).toBe(1);
});

test('it vibrates again after the screen has been off', async () => {
  await startFiveSecondTimers('Eggs');
  await user.wait(5 * SECOND);
  await user.leaveApp();
  sound.vibrating = false;
  await user.returnToApp();
  expect(sound.vibrating).toBe(true);
});
