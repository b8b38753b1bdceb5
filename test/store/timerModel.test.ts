import {setImmediate as nextTurn} from 'node:timers/promises';

import fc from 'fast-check';

import {addMinute, cancel, pause, resume} from '../../src/domain/timers/timer';
import {
  changeTimer,
  reviewTimers,
  settleTimers,
  startTimer,
} from '../../src/redux/features/timers/thunks';
import {appState} from '../phone/appState';
import {disk} from '../phone/disk';
import {notifications} from '../phone/notifications';
import {endProcess, MINUTE, SECOND, sleep} from '../phone/process';
import {openStore} from './openStore';

// Random use of the timers, on the real store and SQL, beside a plain model of what should hold.
// A model timer has `endsAt` while it runs, `leftMs` while paused, and neither once it has ended.

let store;
let model;
/** The labels of the timers that the app has begun to ring, since the last action. */
let rung = [];
let labelCount;

const timers = () => store.getState().timers;
const isRunning = (timer) => timer.endsAt !== undefined;
const isPaused = (timer) => timer.leftMs !== undefined;
const modelOf = ({label, state, endsAt, remainingSec}) =>
  ({
    running: {label, endsAt},
    paused: {label, leftMs: Math.round(remainingSec * SECOND)},
    done: {label},
  })[state];

const launch = async () => {
  store = await openStore();
  let ringing = [];
  store.subscribe(() => {
    const {list, ringingIds} = timers();
    const begun = list.filter(({id}) => ringingIds.includes(id) && !ringing.includes(id));
    rung.push(...begun.map(({label}) => label));
    ringing = ringingIds;
  });
  await store.dispatch(reviewTimers(true));
};

const moveTo = async (state) => {
  appState.currentState = state;
  await store.dispatch(reviewTimers(state === 'active'));
};

/** `expected` gives the model's timer after the change, or null for none. */
const changing =
  (transition, expected) =>
  async ({pick}) => {
    const index = pick % model.length;
    if (model.length === 0) return;
    await store.dispatch(changeTimer(timers().list[index].id, transition));
    const next = model.with(index, expected(model[index], Date.now())).filter(Boolean);
    if (isWithinLimit(next)) model = next;
  };

const isWithinLimit = (list) => list.filter((one) => isRunning(one) || isPaused(one)).length <= 10;

const start = async ({seconds}) => {
  const label = `Pan ${++labelCount}`;
  await store.dispatch(startTimer({label, totalSec: seconds, checkSec: 0, stepRef: null}));
  // The notification and the prompt follow in the background.
  await nextTurn();
  const next = [...model, {label, endsAt: Date.now() + seconds * SECOND}];
  if (isWithinLimit(next)) model = next;
};

const ACTIONS = {
  start,
  startFour: async (input) => {
    for (let count = 0; count < 4; count++) await start(input);
  },
  pause: changing(pause, (timer, now) =>
    isRunning(timer) ? {label: timer.label, leftMs: timer.endsAt - now} : timer,
  ),
  resume: changing(resume, (timer, now) =>
    isPaused(timer) ? {label: timer.label, endsAt: now + timer.leftMs} : timer,
  ),
  addMinute: changing(addMinute, (timer, now) =>
    isPaused(timer)
      ? {...timer, leftMs: timer.leftMs + MINUTE}
      : {...timer, endsAt: (timer.endsAt ?? now) + MINUTE},
  ),
  cancel: changing(cancel, () => null),
  wait: async ({seconds}) => {
    await sleep(seconds * SECOND);
    await store.dispatch(settleTimers());
  },
  stayAway: async ({seconds}) => {
    await moveTo('background');
    await sleep(seconds * SECOND);
    await moveTo('active');
  },
  killAndRelaunch: async ({seconds}) => {
    await endProcess();
    await sleep(seconds * SECOND);
    await launch();
  },
  changePermission: async () => {
    await moveTo('background');
    notifications.permission = notifications.permission === 'granted' ? 'denied' : 'granted';
    await moveTo('active');
  },
  /** Scheduling calls fail from now on, or work again, and a pass follows. */
  toggleFailure: async () => {
    notifications.failing = !notifications.failing;
    await moveTo('active');
  },
};

const step = async ({action, ...input}) => {
  rung = [];
  notifications.sounded = [];
  const wasFailing = notifications.failing;
  await ACTIONS[action](input);

  const ended = model.filter((timer) => timer.endsAt <= Date.now());
  model = model.map((timer) => (ended.includes(timer) ? {label: timer.label} : timer));
  expect(timers().list.map(modelOf)).toEqual(model);

  const labels = ended.map(({label}) => label);
  const heard = [...rung, ...notifications.sounded.map(({content}) => content.title)];
  expect(labels).toEqual(expect.arrayContaining(rung));
  expect(new Set(rung).size).toBe(rung.length);
  // A system that refuses changes may also sound an alarm that it was given before. A new process
  // cannot know what was refused, so there the timer only shows as overdue.
  if (!wasFailing) expect(heard.toSorted()).toEqual(labels.toSorted());
  else if (action !== 'killAndRelaunch') expect(heard).toEqual(expect.arrayContaining(labels));

  if (notifications.failing) return;
  const pending = notifications
    .pending()
    .map(({content, trigger}) => [content.title, trigger.date]);
  expect(pending.toSorted()).toEqual(
    model
      .filter(isRunning)
      .map(({label, endsAt}) => [label, endsAt])
      .toSorted(),
  );
};

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    seconds: fc.integer({min: 1, max: 120}),
    pick: fc.nat(),
  }),
  {minLength: 1, maxLength: 16, size: 'max'},
);

test('in 1,000 random sequences, notifications match the timers and each ends once', async () => {
  // On whole seconds, a notification is due at the very moment that its timer ends.
  jest.setSystemTime(new Date().setMilliseconds(0));
  await openStore();

  await fc.assert(
    fc.asyncProperty(fc.constantFrom('granted', 'denied'), steps, async (answer, sequence) => {
      disk.run('DELETE FROM kitchen');
      notifications.reset();
      notifications.answer = answer;
      [model, labelCount] = [[], 0];
      await launch();
      for (const one of sequence) await step(one);
    }),
    {seed: 6, numRuns: 1000},
  );
}, 180_000);
