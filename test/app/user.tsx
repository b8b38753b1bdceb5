// Loaded here, so that compiling it does not count against the first test's time limit.
import '../../src/navigation/parts';

import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';

import {createApp, createStore} from '../../App';
import {appState} from '../phone/appState';
import {notifications} from '../phone/notifications';
import {endProcess, running, settle, sleep} from '../phone/process';
import {system} from '../phone/system';

// What a person does with the phone. Each action resolves once the app has answered it.

/** Called each time that React commits anything. */
export const onCommit = jest.fn();

export const happen = async (event = () => {}) => {
  await act(async () => {
    await event();
    await settle();
  });
  // The first round renders, and this one is for what its effects began.
  await act(settle);
};

/** Time passes with the app in front. */
export const wait = async (ms) => {
  const until = Date.now() + ms;
  while (Date.now() < until) {
    const stop = Math.min(until, notifications.nextDueAt());
    await happen(async () => {
      await jest.advanceTimersByTimeAsync(Math.max(0, stop - Date.now()));
      await notifications.deliverDue();
    });
  }
};

export const launch = async (path?) => {
  system.link = path ? `forkspin://${path}` : null;
  appState.currentState = 'active';
  running.store = createStore();
  const App = createApp(running.store);
  render(
    <Profiler id="app" onRender={onCommit}>
      <App />
    </Profiler>,
  );
  await happen();
  await happen();
};

export const kill = async () => {
  screen.unmount();
  await endProcess();
};

export const relaunch = async (path?) => {
  await kill();
  await launch(path);
};

export const leaveApp = () => happen(() => appState.become('background'));
export const returnToApp = () => happen(() => appState.become('active'));

export const stayAway = async (ms) => {
  await leaveApp();
  await sleep(ms);
  await returnToApp();
};

export const button = (name) => screen.getByRole('button', {name});

let fingerTime = 0;

/** Every tap is on one spot, so that only the time since the last tells a double tap. */
export const tap = (element, sinceLastMs = 1000) =>
  happen(() =>
    fireEvent.press(element, {
      timeStamp: (fingerTime += sinceLastMs),
      nativeEvent: {pageX: 200, pageY: 700},
    }),
  );

export const press = (name, role = 'button') => tap(screen.getByRole(role, {name}));
export const openTab = (name) => press(name, 'tab');
export const pressBackButton = () => happen(system.pressBack);

export const type = (label, text) =>
  happen(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const textOf = (node) =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

/** Launches straight into cook mode, at a step counted from 1. */
export const cook = async (recipeId, step = 1) => {
  await launch(`recipe/${recipeId}`);
  await press(/^(Start cooking|Cuisiner)$/);
  if (step > 1) await press(new RegExp(`^(Step|Étape) ${step}$`), 'tab');
};

export const tapChip = () => tap(screen.getByTestId('timer-chip'));
export const openTimers = () => press(/^Timers/);

/** In the open sheet. `length` is what is typed, by the label of its field. */
export const addTimer = async (label, length) => {
  for (const [field, text] of Object.entries({Label: label, ...length}))
    fireEvent.changeText(screen.getByLabelText(field), String(text));
  await tap(screen.getByText('Start timer'));
};

export const clearAllData = async () => {
  await press('Clear all my data');
  await press('Continue');
  await press('Clear everything');
};
