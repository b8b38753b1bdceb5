import fc from 'fast-check';

import {mapLanguages} from '../../src/domain/language';
import {addMinute, cancel, pause, resume} from '../../src/domain/timers/timer';
import {startCook} from '../../src/redux/features/cooks/thunks';
import {selectRecipesById} from '../../src/redux/features/recipes/summaries';
import {changeTimer, startTimer} from '../../src/redux/features/timers/thunks';
import {appState} from '../phone/appState';
import {disk} from '../phone/disk';
import {notifications} from '../phone/notifications';
import {endProcess, MINUTE, SECOND, settle, sleep} from '../phone/process';
import {sound} from '../phone/sound';
import {openStore} from './openStore';

// Random use of the timers of three dishes, on the real store and SQL, beside a plain model. A
// model timer has `endsAt` while it runs, `leftMs` while paused, and `ringing` once it has ended.
// `nudgeMs` is how long before the end its nudge is due, until it has been given.

const DISHES = ['tomato-soup', 'buttermilk-pancakes', 'shakshuka'];

let store;
let model;
let labelCount;
/** What the app has shown as a message since the last action. */
let shown;

const timers = () => store.getState().timers.list;
const isRunning = (timer) => timer.endsAt !== undefined;
const isPaused = (timer) => timer.leftMs !== undefined;
const isWithinLimit = (list) => list.filter((one) => isRunning(one) || isPaused(one)).length <= 10;
const labelIn = (text) => /Pan \d+/.exec(text)?.[0];

const modelOf = ({label: {en: label}, state, endsAt, remainingSec, ringing, nudges}) => {
  const nudgeMs = nudges[0] && nudges[0].leftSec * SECOND;
  return {
    running: {label, endsAt, nudgeMs},
    paused: {label, leftMs: Math.round(remainingSec * SECOND), nudgeMs},
    done: {label, ringing},
  }[state];
};

const launch = async () => {
  let message = null;
  await openStore((opening) => {
    store = opening;
    store.subscribe(() => {
      const latest = store.getState().app.message;
      if (latest && latest !== message) shown.push(...latest.text.split('. '));
      message = latest;
    });
  });
};

const become = async (state) => {
  appState.become(state);
  await settle();
};

/** `expected` gives the model's timer after the change, or null for none. */
const changing =
  (transition, expected) =>
  ({pick}) => {
    const index = pick % model.length;
    if (model.length === 0) return;
    store.dispatch(changeTimer(timers()[index].id, transition));
    const next = model.with(index, expected(model[index], Date.now())).filter(Boolean);
    if (isWithinLimit(next)) model = next;
  };

const start = ({seconds, pick}) => {
  const label = `Pan ${++labelCount}`;
  const cook = store.getState().cooks[pick % (DISHES.length + 1)];
  const leftSec = Math.floor(seconds / 2);
  store.dispatch(
    startTimer({
      label: mapLanguages(() => label),
      totalSec: seconds,
      nudges: leftSec > 0 ? [{kind: 'turn', leftSec}] : [],
      stepRef: cook ? {cookId: cook.id, step: 0, chip: labelCount} : null,
    }),
  );
  const next = [
    ...model,
    {label, endsAt: Date.now() + seconds * SECOND, nudgeMs: leftSec * SECOND || undefined},
  ];
  if (isWithinLimit(next)) model = next;
};

const ACTIONS = {
  start,
  startFour: ({seconds, pick}) =>
    [0, 1, 2, 3].forEach((more) => start({seconds, pick: pick + more})),
  pause: changing(pause, ({endsAt, ...timer}, now) =>
    endsAt ? {...timer, leftMs: endsAt - now} : timer,
  ),
  resume: changing(resume, ({leftMs, ...timer}, now) =>
    leftMs ? {...timer, endsAt: now + leftMs} : timer,
  ),
  addMinute: changing(addMinute, ({label, leftMs, endsAt, nudgeMs}, now) => ({
    label,
    nudgeMs: nudgeMs && nudgeMs + MINUTE,
    ...(leftMs ? {leftMs: leftMs + MINUTE} : {endsAt: (endsAt ?? now) + MINUTE}),
  })),
  cancel: changing(cancel, () => null),
  wait: async ({seconds}) => {
    await sleep((seconds - 1) * SECOND);
    await jest.advanceTimersByTimeAsync(SECOND);
    await notifications.deliverDue();
  },
  stayAway: async ({seconds}) => {
    await become('background');
    await sleep(seconds * SECOND);
    await become('active');
  },
  killAndRelaunch: async ({seconds}) => {
    await become('background');
    await endProcess();
    await sleep(seconds * SECOND);
    await launch();
  },
  changePermission: async () => {
    await become('background');
    notifications.permission = notifications.permission === 'granted' ? 'denied' : 'granted';
    await become('active');
  },
};

const step = async ({action, ...input}) => {
  shown = [];
  notifications.sounded = [];
  await ACTIONS[action](input);
  await settle();

  const now = Date.now();
  const isAway = ['stayAway', 'killAndRelaunch'].includes(action);
  const systemTells = isAway && notifications.permission === 'granted';
  const ended = model.filter(({endsAt}) => endsAt <= now);
  const nudged = model.filter(({endsAt, nudgeMs}) => endsAt - nudgeMs <= now);
  model = model.map((timer) => {
    if (ended.includes(timer))
      return {label: timer.label, ringing: !systemTells || now - timer.endsAt <= 10 * MINUTE};
    return nudged.includes(timer) ? {...timer, nudgeMs: undefined} : timer;
  });
  expect(timers().map(modelOf)).toEqual(model);
  expect(sound.chimes()).toBe(Number(model.some(({ringing}) => ringing)));

  // Each nudge is given once, by the system while away and by the app in front. Past the end it is dropped.
  const sounded = notifications.sounded.map(({content}) => content.title);
  const nudgesIn = (texts) =>
    texts
      .filter((text) => text.endsWith(': turn'))
      .map(labelIn)
      .toSorted();
  const labelsOf = (list) => list.map(({label}) => label).toSorted();
  expect(nudgesIn(shown)).toEqual(
    systemTells ? [] : labelsOf(nudged.filter((timer) => !ended.includes(timer))),
  );
  if (systemTells) {
    expect(nudgesIn(sounded)).toEqual(labelsOf(nudged));
    expect(sounded.map(labelIn)).toEqual(expect.arrayContaining(labelsOf(ended)));
  }

  const pending = notifications
    .pending()
    .map(({content, trigger}) => [labelIn(content.title), trigger.date]);
  const running = model.filter(isRunning);
  expect(pending).toEqual(
    expect.arrayContaining(running.map(({label, endsAt}) => [label, endsAt])),
  );
  // Nothing that is paused, dismissed or long over can sound again.
  const alerting = labelsOf(model.filter((timer) => isRunning(timer) || timer.ringing));
  expect(alerting).toEqual(expect.arrayContaining(pending.map(([label]) => label)));
};

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    seconds: fc.oneof(
      {weight: 4, arbitrary: fc.integer({min: 1, max: 120})},
      {weight: 1, arbitrary: fc.constant(700)},
    ),
    pick: fc.nat(),
  }),
  {minLength: 1, maxLength: 16, size: 'max'},
);

test('in 150 random sequences, no end or nudge is lost, and none comes twice', async () => {
  // On whole seconds, a notification is due at the very moment that its timer ends.
  jest.setSystemTime(new Date().setMilliseconds(0));

  await fc.assert(
    fc.asyncProperty(fc.constantFrom('granted', 'denied'), steps, async (answer, sequence) => {
      await endProcess();
      [disk, notifications].forEach((part) => part.reset());
      notifications.answer = answer;
      [model, labelCount, shown] = [[], 0, []];
      await launch();
      for (const id of DISHES)
        store.dispatch(startCook(selectRecipesById(store.getState()).get(id), 2, {}));
      await settle();
      for (const one of sequence) await step(one);
    }),
    {seed: 6, numRuns: 150},
  );
});
