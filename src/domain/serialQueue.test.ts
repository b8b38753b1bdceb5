import {setImmediate} from 'node:timers/promises';

import {createSerialQueue} from './serialQueue';

test('a task starts only when the one before it has ended', async () => {
  const enqueue = createSerialQueue();
  const events = [];
  const task = (name) => async () => {
    events.push(`${name} starts`);
    await setImmediate();
    events.push(`${name} ends`);
    return name;
  };
  expect(await Promise.all([enqueue(task('a')), enqueue(task('b'))])).toEqual(['a', 'b']);
  expect(events).toEqual(['a starts', 'a ends', 'b starts', 'b ends']);
});

test.each([
  ['rejects', () => Promise.reject(new Error('Disk full'))],
  [
    'throws',
    () => {
      throw new Error('Disk full');
    },
  ],
])('a task that %s fails its own caller, and the next one still runs', async (_, failing) => {
  const enqueue = createSerialQueue();
  const [first, second] = [enqueue(failing), enqueue(async () => 'saved')];
  await expect(first).rejects.toThrow('Disk full');
  await expect(second).resolves.toBe('saved');
});
